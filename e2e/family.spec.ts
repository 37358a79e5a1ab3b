import {strFromU8, unzipSync} from 'fflate';
import {readFile} from 'node:fs/promises';
import {startBackend} from './support/backend';
import {expect, test} from './support/fixtures';
import type {LessonDriver} from './support/LessonDriver';

const MARKUP_NICKNAME = '<b>$x$｜空《そら》';
const REVIEW_CARD = /^きょうの ふくしゅう/;

/** Has a backend of its own, whose clock it may move. */
const clockTest = test.extend({
  backendPorts: async ({}, provide) => {
    const {ports, stop} = await startBackend('succeed');
    await provide(ports);
    await stop();
  },
});

/** Returns the prompt that it solved. */
async function solveAddition(lesson: LessonDriver): Promise<string> {
  const prompt = await lesson.document.locator('.prompt').innerText();
  const [augend, addend] = prompt.match(/\d+/g)!.map(Number);
  await lesson.submitAnswer(String(augend + addend));
  await expect(lesson.getFeedback('correct')).toBeVisible();
  return prompt;
}

test('the guide leads to the gated answer page and to a printed sheet', async ({
  app,
  context,
  lesson,
  page,
}) => {
  const {account} = await lesson.openNewExplanation({
    problemText: 'あめが8こあります。5こもらうと、ぜんぶでなんこになりますか。',
  });
  await app.pressButton('メニュー');
  await app.pressButton(/^おうちの方へ/);
  await expect(app.getHeading('よくあるまちがい')).toBeVisible();
  await app.expectAccessible();

  await app.pressButton('式と答えを見る');
  await app.passParentGate(account.password);
  await expect(lesson.document.locator('.result')).toContainText(
    /式.*8.*5.*答え.*13/,
  );
  await expect(lesson.document.locator('li figure').first()).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('戻る');

  const [sheet] = await Promise.all([
    page.waitForEvent('popup'),
    app.pressButton('この単元のプリント'),
  ]);
  await expect(sheet.locator('.sheet rt').first()).toBeVisible();
  await expect(sheet.locator('.sheet').first().locator('.answer')).toHaveCount(
    0,
  );
  const pdf = (await sheet.pdf({preferCSSPageSize: true})).toString('latin1');
  expect(pdf.match(/MediaBox \[0 0 59[45][.\d]* 84[12]/g)).toHaveLength(2);
  await sheet.close();

  await context.setOffline(true);
  await app.pressButton('戻る');
  await expect(lesson.getAnswerStep()).toBeDisabled();
  await app.pressButton('メニュー');
  await app.pressButton(/^おうちの方へ/);
  await expect(app.getHeading('学校での教え方')).toBeVisible();
  await expect(app.getButton('式と答えを見る')).toBeDisabled();
});

test('a parent adds and removes siblings, exports the data and deletes the account on the web', async ({
  app,
  page,
}) => {
  const {account, explanationId} = await app.openWithExplanation({used: 1});
  const readDeviceData = () =>
    page.evaluate<string>(`caches.open('pintoku-media').then(cache => cache.keys())
      .then(requests => JSON.stringify([localStorage, requests.map(({url}) => url)]))`);
  await app.waitUntilCached();
  await app.pressButton('せってい');
  await app.pressButton(/^お子さまの管理/);
  await app.passParentGate(account.password);
  for (const nickname of [MARKUP_NICKNAME, 'ゆい', 'りく']) {
    await app.pressButton('お子さまを追加');
    await app.fillField(/ニックネーム/, nickname);
    await app.selectOption('中2');
    await app.pressButton('追加する');
  }
  await expect(app.getText('登録できるのは4人までです。')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('戻る');
  await app.pressButton('もどる');

  await app.pressButton('つかう 人を かえる');
  await app.selectOption(`${MARKUP_NICKNAME}、中2`);
  await expect(
    page.getByRole('heading', {name: MARKUP_NICKNAME}),
  ).toBeVisible();
  await expect(page.getByTestId('quota')).toContainText('4 / 5');
  await expect(app.getHistoryRows()).toHaveCount(0);

  await app.pressButton('使う人を切り替える');
  await app.pressButton('お子さまの管理');
  await app.passParentGate(account.password);
  await app.pressButton('ゆいさんのプロフィールを編集');
  await app.fillField(/ニックネーム/, 'ゆう');
  await app.pressButton('保存する');
  expect(await readDeviceData()).toContain(explanationId);
  await app.pressButton('はるさんのプロフィールを削除');
  await app.pressButton('削除する');
  await expect.poll(readDeviceData).not.toContain(explanationId);
  await expect.poll(readDeviceData).not.toContain('はる');
  await app.pressButton('戻る');

  await app.pressButton('設定');
  await app.pressButton('データの書き出し');
  await app.passParentGate(account.password);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('書き出す'),
  ]);
  const files = unzipSync(await readFile(await download.path()));
  expect(JSON.parse(strFromU8(files['account.json'])).profiles).toMatchObject([
    {nickname: MARKUP_NICKNAME},
    {nickname: 'ゆう'},
    {nickname: 'りく'},
  ]);
  expect(JSON.parse(strFromU8(files['history.json']))).toEqual([]);

  await page.goto(`${app.apiUrl}/account-deletion`);
  await app.expectAccessible();
  await app.fillField('メールアドレス', account.email);
  await app.fillField('パスワード', account.password);
  await page.getByRole('checkbox').check();
  await app.pressButton('アカウントを削除する');
  await expect(app.getHeading('アカウントを削除しました')).toBeVisible();
  expect(await app.callApi(account, 'GET', '/account')).toMatchObject({
    code: 'UNAUTHORIZED',
  });
});

test('progress is empty until there are records, and repeated misses offer the prerequisite unit', async ({
  app,
  backend,
  page,
}) => {
  const account = await app.openNewAccount({grade: 'E1'});
  await app.pressButton(/^学習のようす/);
  await app.passParentGate(account.password);
  await expect(app.getHeading('最近の記録はありません')).toBeVisible();

  for (const missCount of [0, 3]) {
    await backend.seedAnsweredExplanation({...account, missCount});
  }
  await app.pressButton('戻る');
  await expect(app.getButton(/^おさらい しよう/)).toBeVisible();
  await app.pressButton(/^学習のようす/);
  await app.passParentGate(account.password);
  await expect(page.getByTestId('statistic')).toHaveText([
    '解説2件',
    '解いた問題6問',
    '1回で正解50%',
  ]);
  await expect(page.getByTestId('unit-accuracy')).toContainText('6問中3問');
  await expect(page.getByTestId('recurring-mistake')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('前の週');
  await expect(app.getText('この週の記録はありません')).toBeVisible();

  await app.pressButton('練習プリントを作る');
  await expect(app.getButton(/のプリントを印刷$/).first()).toBeEnabled();
  await app.pressButton('戻る');

  await app.pressButton('練習する');
  await expect(app.getButton('おてほん')).toBeVisible();
  await app.pressButton('もどる');
  await expect(app.getButton('問題を とる')).toBeVisible();
});

clockTest(
  'a miss returns after 1, 3 and 7 days, and April offers the next grade',
  async ({app, backend, lesson, page}) => {
    await backend.setTime('2030-03-24T23:00:00+09:00');
    const {account} = await lesson.openNewExplanation();
    await app.pressButton('にた問題');
    const prompts = [await lesson.document.locator('.prompt').innerText()];
    await lesson.submitAnswer('1');
    await expect(lesson.getFeedback('incorrect')).toBeVisible();
    await app.pressButton('もどる');
    await expect(lesson.badge).toBeVisible();

    for (const dueDay of [25, 27, 31]) {
      await backend.setTime(`2030-03-${dueDay - 1}T23:30:00+09:00`);
      expect(
        await app.callApi(
          account,
          'GET',
          `/profiles/${account.profileId}/reviews`,
        ),
      ).toMatchObject({reviews: []});
      await backend.setTime(`2030-03-${dueDay}T00:00:00+09:00`);
      await app.pressButton('もどる');
      await app.pressButton(REVIEW_CARD);
      prompts.push(await solveAddition(lesson));
      await app.pressButton('けっかを 見る');
    }
    expect(new Set(prompts).size).toBe(4);
    await app.pressButton('もっと れんしゅう');
    await expect(app.getHeading(/^れんしゅう\s1\s\/\s3$/)).toBeVisible();

    await backend.setTime('2030-04-01T00:00:00+09:00');
    await page.reload();
    await app.pressButton('小2に する');
    await expect(app.getButton('小1の まま')).toBeHidden();
    await expect(app.getButton(REVIEW_CARD)).toBeHidden();
    await app.pressButton(/^学習のようす/);
    await app.passParentGate(account.password);
    await expect(
      page.getByRole('img', {
        name: '3月31日：解説0件、解いた問題1問、1回で正解1問',
      }),
    ).toBeVisible();
    await backend.advanceDays(1);
    await app.pressButton('前の週');
    await expect(app.getText(/^時間がたったため.*確認します。$/)).toBeVisible();
    expect(await app.callApi(account, 'GET', '/account')).toMatchObject({
      profiles: [{grade: 'E2', offeredGrade: null}],
    });
  },
);
