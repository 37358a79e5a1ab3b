import {listVariables, parseNotation} from '@pintoku/common';
import {findUnit} from '../curriculum/registry';
import {GLOSSARY} from '../tutor/glossary';
import {getQuestionEmbedding} from '../tutor/model/messageModel';
import {COMMON_QUESTIONS} from '../tutor/questionBank';
import {composeSentences, splitSentences} from '../tutor/sentences';
import {
  listStatements,
  verifyStatements,
} from '../verification/verifyStatements';

/** False for y=ax or x+1=6, which define or constrain a letter and claim nothing. */
function isIdentity(statement) {
  const sides = parseNotation(statement)?.operands ?? [];
  return new Set(sides.map(side => listVariables(side).join())).size <= 1;
}

it('has only true statements in the glossary and the common questions', () => {
  const texts = [
    ...GLOSSARY.flatMap(({definition, example, reason = ''}) => [
      definition,
      example,
      reason,
    ]),
    ...listStatements(COMMON_QUESTIONS.map(({reply}) => reply))
      .filter(isIdentity)
      .map(statement => `$${statement}$`),
  ];
  expect(
    texts.flatMap(text => verifyStatements([text], {bindings: []})),
  ).toEqual([]);
});

it("leaves a sentence of each common reply for the problem's own step", () => {
  expect(
    COMMON_QUESTIONS.filter(({reply}) => splitSentences(reply).length > 2),
  ).toEqual([]);
});

it('has common questions only for known units', () => {
  const unitIds = new Set(
    COMMON_QUESTIONS.flatMap(question => question.unitIds),
  );
  expect([...unitIds].filter(id => !findUnit(id))).toEqual([]);
});

it('has a trained embedding of its own for every common question', () => {
  const ids = COMMON_QUESTIONS.map(({id}) => id);
  expect(
    ids.filter(
      (id, index) =>
        ids.indexOf(id) < index || !getQuestionEmbedding(id).some(Boolean),
    ),
  ).toEqual([]);
});

it.each([
  ['$30-4×5$\n$=30-20$', 'ここでは $30-4×5=30-20$ に なるね。'],
  ['$1+4=□$', 'あとは $1+4$ を かんがえよう。'],
  ['10と 3で □', '10と 3で いくつかな。'],
  ['上の 数は 4。', '上の 数は 4だよ。'],
  ['だから、先に計算する。', '先に計算するよ。'],
  ['1だね。1だね。2だね。3だね。4だね。', '1だね。2だね。3だね。'],
])('composes %j as spoken sentences', (markup, expectedText) => {
  expect(composeSentences(markup)).toBe(expectedText);
});
