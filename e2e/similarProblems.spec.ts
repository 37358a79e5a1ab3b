import {expect, test} from './support/fixtures';

/** Returns the keys for a whole number, a fraction or a mixed number, as an improper fraction. */
function listFractionKeys(answer: string): string {
  const [denominator, numerator, whole = 0] = answer
    .match(/\d+/g)!
    .map(Number)
    .reverse();
  return numerator === undefined
    ? `${denominator}`
    : `${whole * denominator + numerator}/${denominator}`;
}

test('similar problems take fractions, reveal a solution and lead to more practice', async ({
  app,
  lesson,
}) => {
  const {similarAnswers} = await lesson.openNewExplanation({
    grade: 'E5',
    problemText: '$\\frac{1}{2}+\\frac{1}{3}$',
  });
  await app.pressButton('にた問題');

  await lesson.submitAnswer('2/');
  await expect(lesson.getFeedback('notice')).toBeVisible();
  await lesson.submitAnswer(`⌫⌫${listFractionKeys(similarAnswers[0])}`);
  await expect(lesson.getFeedback('correct')).toBeVisible();
  await app.expectAccessible();

  await app.pressButton('つぎの問題');
  await expect(lesson.field).toBeEmpty();
  await lesson.pressKeys('47');
  await app.pressButton(/^1もんめ/);
  await expect(lesson.getFeedback('correct')).toBeVisible();
  await app.pressButton(/^2もんめ/);
  await expect(lesson.field).toHaveText('47');
  await app.pressButton('ヒント');
  await app.expectAccessible();
  await lesson.getDocumentButton('ときかたを見る').click();
  await expect(lesson.getFeedback('solution')).toContainText('こたえ');

  await app.pressButton('つぎの問題');
  await app.pressButton('とばす');
  await expect(app.getText('3もんのうち1もんできたよ。')).toBeVisible();
  await app.pressButton('もっとれんしゅう');
  await expect(lesson.field).toBeEmpty();
});
