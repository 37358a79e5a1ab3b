import {randomInt, randomUUID} from 'node:crypto';
import {expect, test} from './support/fixtures';

test('a new family goes from sign-up and a photo to the narrated answer', async ({
  app,
  lesson,
  page,
}) => {
  const [left, right] = [randomInt(120, 480), randomInt(120, 480)];
  test
    .info()
    .annotations.push({type: 'problem', description: `${left}+${right}`});
  const statuses = new Set();
  page.on('websocket', socket =>
    socket.on('framereceived', ({payload}) =>
      statuses.add(/"status":"(\w+)"/.exec(payload)?.[1]),
    ),
  );

  await app.open();
  await app.pressButton('アカウントを作る');
  await app.fillField('メールアドレス', `${randomUUID()}@example.com`);
  await app.fillField('パスワード', 'pintoku123');
  await page.getByRole('checkbox').click();
  await app.pressButton('同意して登録する');
  await app.fillField('ニックネーム', 'あおい');
  await app.selectOption('小3');
  await expect(page.getByRole('radio', {name: 'すべて'})).toBeChecked();
  await app.expectAccessible();
  await app.pressButton('はじめる');

  await app.pickPhoto([
    '次の計算をしましょう。',
    `(1)　${left}＋${right}`,
    '',
    '(2)　901−77',
  ]);
  const {height} = await page.getByTestId('crop-photo').boundingBox();
  await app.dragBy(page.getByTestId('crop-right-bottom'), 0, -0.42 * height);
  await app.pressButton('おくる');

  // For a few operands the reader asks which reading is right.
  const correctReading = app.getButton(new RegExp(`${left}＋${right}$`));
  await expect(correctReading.or(lesson.frame)).toBeVisible();
  if (await correctReading.isVisible()) {
    await correctReading.click();
  }
  await expect(lesson.badge).toHaveText('ヒント 1');
  await expect(lesson.slide.locator('rt').first()).toBeVisible();
  await app.waitUntilAudioPlays();
  await expect
    .poll(() => [...statuses].filter(Boolean))
    .toEqual(['queued', 'reading', 'composing', 'voicing', 'ready']);
  await lesson.showAnswerSlide();
  await expect(lesson.slide).toContainText(String(left + right));

  await app.pressButton('もどる');
  await expect(app.getText('つかった 1 / 5')).toBeVisible();
  await app.expectAccessible();
});

test('a crop with two problems asks which one, and its answer slide leads to the other', async ({
  app,
  lesson,
}) => {
  await app.openNewAccount({grade: 'E1'});
  await app.sendPhoto(['(1)　9＋4＝', '', '(2)　15−7＝']);
  await expect(app.getButton(/^9＋4/)).toBeVisible();
  await app.expectAccessible();
  await app.pressButton(/^15−7/);
  await expect(lesson.badge).toHaveText('ヒント 1');
  await expect(app.getHeading(/ひき/)).toBeVisible();

  await lesson.showAnswerSlide();
  await lesson.getDocumentButton('ほかの 問題へ').click();
  await app.pressButton(/^9＋4/);
  await expect(app.getHeading(/たし/)).toBeVisible();
});

test('an unsupported problem offers a worked example and practice without using quota', async ({
  app,
  backend,
  lesson,
}) => {
  const {account, imageId} = await app.openWithExplanation({grade: 'E1'});
  await backend.setGeneratorMode('succeed', account.accountId);
  await app.callApi(account, 'POST', '/explanations', {
    imageId,
    problemText: 'えを みて、たしざんの おはなしを 2つ つくりましょう。',
  });
  await app.pressButton(/^せつめい できなかったよ/);
  await expect(app.getHeading(/まだ せつめい できないよ/)).toBeVisible();
  await app.expectAccessible();
  await app.getButton('おてほん').first().click();
  await expect(lesson.document.getByText('おてほん').first()).toBeVisible();
  await app.pressButton('もどる');
  await app.getButton('れんしゅう').first().click();
  await expect(app.getButton('こたえあわせ')).toBeVisible();
  expect((await app.callApi(account, 'GET', '/account')).usage.used).toBe(0);
});

test('a notification opens an explanation that finished while the child was on Home', async ({
  app,
  backend,
  lesson,
  page,
}) => {
  const {account, imageId} = await app.openWithExplanation();
  await app.waitUntilCached();
  await backend.setGeneratorMode('succeed', account.accountId);
  await app.callApi(account, 'POST', '/explanations', {
    imageId,
    problemText: '13-9',
  });
  await page.locator('.notification').click();
  await expect(lesson.badge).toHaveText('ヒント 1');
  await expect(app.getHeading(/ひき/)).toBeVisible();
});

test('a send whose response is lost is repeated without a second explanation', async ({
  app,
  backend,
  context,
  lesson,
  page,
}) => {
  await context.grantPermissions(['camera']);
  const account = await app.openNewAccount({used: 4});
  await backend.setGeneratorMode('succeed', account.accountId);
  await page.route(
    `${app.apiUrl}/explanations`,
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await app.pressButton('問題を とる');
  await expect(app.getButton('シャッター')).toBeEnabled();
  await app.expectAccessible();
  await app.pressButton('シャッター');
  await expect(page.getByTestId('crop-photo')).not.toHaveCSS(
    'border-top-width',
    '0px',
  );
  await app.pressButton('おくる');
  await expect(app.getText('ネットに つながらないよ')).toBeVisible();
  await app.pressButton('おくる');
  await expect(lesson.badge).toHaveText('ヒント 1');
  expect(
    (await app.callApi(account, 'GET', '/explanations')).explanations,
  ).toHaveLength(1);
});

test('Home and Generating show an explanation in progress', async ({
  app,
  page,
}) => {
  // The server cannot be paused, so its responses are held at one status.
  await page.route(/\/explanations(\?|\/[\w-]{36}$)/, async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replaceAll('"ready"', '"composing"'),
    });
  });
  await app.openWithExplanation();
  await app.pressButton(/^つくって いるよ/);
  await expect(
    page.getByRole('progressbar', {name: 'スライドを つくる'}),
  ).toBeVisible();
  await expect(app.getText('8＋5')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('ホームへ もどる');
  await expect(app.getButton('問題を とる')).toBeVisible();
  await page.unrouteAll({behavior: 'ignoreErrors'});
});
