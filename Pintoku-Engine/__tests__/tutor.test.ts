import {COMMON_QUESTIONS} from '../tutor/commonQuestions';
import {GLOSSARY} from '../tutor/glossary';
import {composeSentences, splitSentences} from '../tutor/sentences';
import {verifyStatements} from '../verification/verifyStatements';

it('has only true statements in the glossary and the common questions', () => {
  const texts = [
    ...GLOSSARY.flatMap(({definition, example, reason = ''}) => [
      definition,
      example,
      reason,
    ]),
    ...COMMON_QUESTIONS.map(({reply}) => reply),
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

it.each([
  ['$30-4×5$\n$=30-20$', 'しきに すると $30-4×5=30-20$ だね。'],
  ['$1+4=□$', 'あとは $1+4$ を かんがえよう。'],
  ['10と 3で □', '10と 3で いくつかな。'],
  ['上の 数は 4。', '上の 数は 4だよ。'],
  ['だから、先に計算する。', '先に計算するよ。'],
  ['1だね。1だね。2だね。3だね。4だね。', '1だね。2だね。3だね。'],
])('composes %j as spoken sentences', (markup, expectedText) => {
  expect(composeSentences(markup)).toBe(expectedText);
});
