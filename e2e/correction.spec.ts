import {expect, test} from './support/fixtures';

test('a tapped digit is corrected without LaTeX, and the new explanation replaces the old', async ({
  app,
  lesson,
  page,
}) => {
  const {account} = await lesson.openNewExplanation({
    grade: 'J3',
    problemText: '$\\sqrt{50}-\\frac{6}{\\sqrt{2}}$を計算しなさい。',
  });
  await lesson.getDocumentButton('写真を見る').click();
  await expect(page.getByRole('img', {name: /写真/})).toBeVisible();
  await lesson.getDocumentButton('直す').click();
  await expect(lesson.field).toHaveText('50−62を計算しなさい。');
  await expect(app.getButton('送信')).toBeDisabled();

  await lesson.field.getByText('6', {exact: true}).click();
  await lesson.pressKeys('⌫4');
  await app.expectAccessible();
  await app.pressButton('戻る');
  await page.getByRole('dialog').getByRole('button').last().click();
  await app.pressButton('送信');

  await expect(lesson.badge).toHaveText('ヒント 1');
  const {explanations} = await app.callApi(account, 'GET', '/explanations');
  expect(explanations).toMatchObject([
    {problemText: expect.stringContaining('\\frac{4}{\\sqrt{2}}')},
  ]);
});
