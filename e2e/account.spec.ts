import {expect, test} from './support/fixtures';

const countStoredItems = page =>
  page.evaluate(
    async () =>
      localStorage.length +
      (await (await caches.open('pintoku-media')).keys()).length,
  );

test('a parent resets a forgotten password with the emailed code', async ({
  app,
  backend,
}) => {
  const {email} = await backend.seedAccount({});
  await app.open();
  await app.pressButton('ログイン');
  await app.fillField('メールアドレス', email);
  await app.fillField('パスワード', 'forgotten1');
  await app.pressButton('ログインする');
  await expect(
    app.getText('メールアドレスまたはパスワードが違います。'),
  ).toBeVisible();
  await app.expectAccessible();

  await app.pressButton('パスワードを忘れた方');
  await app.pressButton('確認コードを送る');
  await expect.poll(() => backend.getResetCode(email)).toBeDefined();
  await app.fillField('確認コード', await backend.getResetCode(email));
  await app.fillField('新しいパスワード', 'short');
  await app.pressButton('再設定する');
  await expect(app.getText('8文字以上にしてください')).toBeVisible();
  await app.expectAccessible();
  await app.fillField('新しいパスワード', 'renewed123');
  await app.pressButton('再設定する');
  await expect(app.getHeading(/はるさん/)).toBeVisible();
});

test('changing the password needs the current one, and sign-out clears the device', async ({
  app,
  backend,
  page,
}) => {
  const account = await backend.seedAccount({grade: 'J3'});
  await backend.seedExplanation(account);
  await app.open(account);
  await app.pressButton('設定');
  await app.pressButton('パスワードの変更');
  await app.fillField('現在のパスワード', 'incorrect1');
  await app.fillField('新しいパスワード', 'changed123');
  await app.pressButton('変更する');
  await expect(app.getText('パスワードが違います。')).toBeVisible();
  await app.expectAccessible();

  await app.pressButton('戻る');
  await app.pressButton('入力を続ける');
  await app.fillField('現在のパスワード', account.password);
  await app.pressButton('変更する');
  await app.pressButton('設定へ戻る');
  await expect.poll(() => countStoredItems(page)).toBeGreaterThan(4);
  await app.pressButton('ログアウト');
  await app.pressButton('ログアウトする');
  await app.pressButton('ログイン');
  await expect.poll(() => countStoredItems(page)).toBe(0);

  await app.fillField('メールアドレス', account.email);
  await app.fillField('パスワード', 'changed123');
  await app.pressButton('ログインする');
  await expect(app.getHistoryRows()).toHaveCount(1);
});

test('redeeming an invite code warns that store billing continues', async ({
  app,
  backend,
}) => {
  const {code} = await backend.seedInviteCode({monthlyQuota: 80});
  await app.openNewAccount({grade: 'J3', planId: 'standard_monthly'});
  await app.pressButton('設定');
  await app.pressButton('招待コード');
  await expect(app.getText('請求は続きます')).toBeVisible();
  await app.expectAccessible();
  await app.fillField('招待コード', ` ${code.toLowerCase()} `);
  await app.pressButton('コードを使う');
  await app.pressButton('設定へ戻る');
  await app.pressButton('戻る');
  await expect(app.getText('80 / 80')).toBeVisible();
});

test('deleting the account needs the parent gate and signs out', async ({
  app,
  page,
}) => {
  const account = await app.openNewAccount({grade: 'J3'});
  await app.pressButton('設定');
  await app.pressButton('アカウントの削除');
  await app.passParentGate(account.password);
  await expect(app.getButton('完全に削除する')).toBeDisabled();
  await page.getByRole('checkbox').click();
  await app.expectAccessible();
  await app.pressButton('完全に削除する');
  await expect(app.getText('アカウントを削除しました')).toBeVisible();
  expect(await countStoredItems(page)).toBe(0);
  expect(
    await app.callApi(account, 'POST', '/auth/login', account),
  ).toMatchObject({code: 'BAD_PASSWORD'});
});

test('a revoked session returns to sign-in', async ({app, page}) => {
  const account = await app.openNewAccount({nickname: '｜春《はる》$1$'});
  await expect(app.getHeading(/｜春《はる》\$1\$さん$/)).toBeVisible();
  await app.callApi(account, 'POST', '/auth/logout', {});
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect(app.getText('ログインの有効期限が切れました')).toBeVisible();
});

test('Settings leads to the licences, in dark mode too', async ({
  app,
  page,
}) => {
  await page.emulateMedia({colorScheme: 'dark'});
  await app.openNewAccount();
  await app.pressButton('せってい');
  await expect(app.getHeading('ふりがな')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('ライセンス');
  for (const name of [
    'Zen Maru Gothic',
    'KaTeX',
    'Open JTalk',
    'HTS Voice "Mei"',
    'PP-OCR',
    'KANJIDIC2',
  ]) {
    await expect(app.getHeading(name)).toBeVisible();
  }
  await app.expectAccessible();
});
