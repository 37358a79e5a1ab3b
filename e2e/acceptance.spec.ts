import {expect, test} from './support/fixtures';
import {drawCatPhoto} from './support/photos';

const listExplanations = async (app, account) =>
  (await app.callApi(account, 'GET', '/explanations')).explanations;

test('1. Quota at limit: a sixth crop opens Plans and creates no explanation', async ({
  app,
  backend,
  page,
}) => {
  const account = await backend.seedAccount({used: 5});
  await backend.seedHistory({...account, count: 5, dayCount: 0});
  const uploadUrls = [];
  page.on(
    'request',
    request =>
      request.url().endsWith('/images') && uploadUrls.push(request.url()),
  );
  await app.open(account);
  await app.sendPhoto(['9＋3＝']);
  await expect(app.getText('今月の ぶんは ぜんぶ つかったよ')).toBeVisible();
  await app.passParentGate(account.password);
  await expect(app.getHeading('プラン')).toBeVisible();
  expect(uploadUrls).toEqual([]);
  expect(await listExplanations(app, account)).toHaveLength(5);
});

test('2. Invalid code at sign-up: consent is required and an expired code is refused', async ({
  app,
  backend,
  page,
}) => {
  const {code} = await backend.seedInviteCode({isExpired: true});
  await app.open();
  await expect(app.getHeading('ピンとく')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('招待コードをお持ちの方');
  await app.fillField('メールアドレス', `${code}@example.com`);
  await app.fillField('パスワード', 'pintoku123');
  await expect(app.getButton('同意して登録する')).toBeDisabled();
  await page.getByRole('checkbox').click();
  await app.fillField('招待コード', code);
  await app.pressButton('同意して登録する');
  await expect(app.getText('このコードは使えません')).toBeVisible();
  await expect(page.getByRole('textbox', {name: '招待コード'})).toBeFocused();
  await app.expectAccessible();
});

test('3. Slide order: a hint comes first and the answer is locked until the rest is viewed', async ({
  app,
  lesson,
}) => {
  const {slideCount} = await app.openWithExplanation();
  await lesson.openNewestExplanation();
  for (let viewedCount = 1; viewedCount < slideCount - 1; viewedCount++) {
    await expect(lesson.getAnswerStep()).toBeDisabled();
    const badge = await lesson.badge.textContent();
    await lesson.swipeSlide('next');
    await expect(lesson.badge).not.toHaveText(badge);
  }
  await lesson.getAnswerStep().click();
  await expect(lesson.badge).toHaveText('こたえ');
});

test('4. Furigana modes: "all" puts ruby on every kanji and "none" shows no ruby', async ({
  app,
  lesson,
  page,
}) => {
  await app.openWithExplanation({
    grade: 'E2',
    furiganaMode: 'all',
    problemText: '2/3+1/4',
  });
  await lesson.openNewestExplanation();
  const readings = lesson.document.locator('rt').filter({visible: true});
  await expect(readings.first()).toBeVisible();
  const textOutsideRuby = await lesson.slide.evaluate(slide => {
    const copy = slide.cloneNode(true);
    copy.querySelectorAll('ruby:has(rt)').forEach(ruby => ruby.remove());
    return copy.textContent;
  });
  expect(textOutsideRuby).not.toMatch(/\p{Script=Han}/u);

  await app.pressButton('もどる');
  await app.pressButton('せってい');
  await app.selectOption('なし');
  await app.pressButton('もどる');
  await lesson.openNewestExplanation();
  await expect(lesson.slide).toContainText(/[一-龯]/);
  await expect(readings).toHaveCount(0);
  await expect(page.getByTestId('ruby-reading')).toHaveCount(0);
});

test('5. Rejected photo: a cat is rejected and the counter stays at 4 / 5', async ({
  app,
  page,
}) => {
  await app.openNewAccount({used: 4});
  await app.sendPhoto(await drawCatPhoto());
  await expect(app.getHeading('算数の 問題が みつからないよ')).toBeVisible();
  await app.expectAccessible();
  await page.reload();
  await expect(app.getHistoryRows()).toHaveCount(1);
  await expect(app.getText('つかった 4 / 5')).toBeVisible();
});

test('6. Failed generation: a retry button appears and the quota is unchanged', async ({
  app,
  backend,
  lesson,
}) => {
  const account = await app.openNewAccount();
  await backend.setGeneratorMode('fail', account.accountId);
  await app.sendPhoto(['8＋5＝']);
  await expect(app.getHeading('つくれなかったよ')).toBeVisible();
  await app.expectAccessible();
  expect(await listExplanations(app, account)).toMatchObject([
    {status: 'failed'},
  ]);
  expect((await app.callApi(account, 'GET', '/account')).usage).toMatchObject({
    used: 0,
    reserved: 0,
  });

  await backend.setGeneratorMode('succeed', account.accountId);
  await app.pressButton('もういちど');
  await expect(lesson.badge).toHaveText('ヒント 1');
});

test('7. Chat limit: after 30 messages the input is disabled with a notice', async ({
  app,
  lesson,
}) => {
  await app.openWithExplanation({chatMessageCount: 30});
  await lesson.openNewestExplanation();
  await app.pressButton('しつもん');
  await expect(
    app.getText('この 問題で きけるのは ここまでだよ'),
  ).toBeVisible();
  await expect(lesson.chatInput).not.toBeEditable();
});

test('8. Similar problem marking: a wrong answer gets a hint and survives a restart', async ({
  app,
  lesson,
  page,
}) => {
  await app.openWithExplanation();
  await lesson.openNewestExplanation();
  await app.pressButton('にた問題');
  await lesson.submitAnswer('99');
  await expect(
    lesson.getFeedback('incorrect').locator('p').last(),
  ).not.toBeEmpty();
  const feedback = await lesson.getFeedback('incorrect').textContent();

  await page.reload();
  await lesson.openNewestExplanation();
  await app.pressButton('にた問題');
  await expect(lesson.getFeedback('incorrect')).toHaveText(feedback);
  await expect(lesson.field).toContainText('99');
});

test('9. Offline history: cached slides and audio play, and Send is disabled', async ({
  app,
  context,
  lesson,
}) => {
  await app.openWithExplanation();
  await app.waitUntilCached();
  await context.setOffline(true);
  await expect(app.getText('ネットに つながって いないよ')).toBeVisible();
  await app.pressButton('ぜんぶ 見る');
  await lesson.openNewestExplanation();
  await app.waitUntilAudioPlays();
  await lesson.showNextSlides(1);

  await app.pressButton('もどる');
  await app.pressButton('もどる');
  await app.pickPhoto(['9＋3＝']);
  await expect(app.getButton('おくる')).toBeDisabled();
  await app.expectAccessible();
});

test('10. Delete from history: a swiped and confirmed item does not return', async ({
  app,
  backend,
  page,
}) => {
  const {account} = await app.openWithExplanation({problemText: '13-9'});
  const older = await backend.seedExplanation({...account, daysAgo: 1});
  await app.pressButton('ぜんぶ 見る');
  await expect(app.getHeading('きのう')).toBeVisible();
  await expect(app.getHistoryRows()).toHaveCount(2);
  await app.expectAccessible();
  await app.dragBy(app.getHistoryRows().first(), -150, 0);
  await app.pressButton('けす');
  await expect(app.getHistoryRows()).toHaveCount(1);

  await page.reload();
  await expect(app.getHistoryRows()).toHaveText([/8＋5/]);
  expect(await listExplanations(app, account)).toMatchObject([
    {id: older.explanationId},
  ]);
});

test('11. Parent gate: a wrong password is denied', async ({app}) => {
  await app.openNewAccount();
  await app.pressButton('プラン');
  await app.passParentGate('incorrect1');
  await expect(app.getText('パスワードが違います')).toBeVisible();
  await expect(app.getHeading('プラン')).toBeHidden();
  await app.expectAccessible();
});

test('12. Purchase: standard monthly makes Home show x / 50', async ({app}) => {
  const {password} = await app.openNewAccount({used: 2});
  await app.pressButton('プラン');
  await app.passParentGate(password);
  await app.selectOption(/^スタンダード、月額/);
  await app.pressButton(/で購入する$/);
  await expect(app.getText('ご購入ありがとうございます')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('戻る');
  await expect(app.getText('48 / 50')).toBeVisible();
});
