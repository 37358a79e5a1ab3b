import {formatLatex} from '@pintoku/common';
import {explainProblem, parseProblem, splitProblemTexts} from '..';

const parseText = text => parseProblem(splitProblemTexts(text)[0], 'J1');

describe('parseProblem', () => {
  it.each([
    ['(2) 3＋4', '3+4', {}],
    ['⑥364×2＝', '364\\times 2', {}],
    ['5. 6÷4', '6\\div 4', {}],
    ['5.6÷4', '5.6\\div 4', {}],
    ['(5)-(3)', '(5)-(3)', {}],
    ['１２ー５＝□　（5点）', '12-5', {}],
    ['1,200+300', '1200+300', {}],
    ['12 * 4 = ?', '12\\times 4', {}],
    ['12 x 4 =', '12\\times 4', {}],
    ['144 / 12 = ?', '144\\div 12', {}],
    ['8/4/2', '8\\div 4\\div 2', {}],
    ['1/2+1/3', '\\frac{1}{2}+\\frac{1}{3}', {}],
    ['2 3/4-1', '2\\frac{3}{4}-1', {}],
    ['What is 7 + 8?', '7+8', {task: 'calculate'}],
    ['Solve for x: 2x + 3 = 11', '2x+3=11', {task: 'solve'}],
    ['2x + 3 = 11, x = ?', '2x+3=11', {}],
    ['8+?=13', '8+\\square =13', {}],
    ['けいさんを しましょう。\n(4)　$7+3+5=$', '7+3+5', {task: 'calculate'}],
    ['23÷5＝□あまり□', '23\\div 5', {division: 'remainder'}],
    [
      'わりきれるまで計算しましょう。\n(2) $4\\overline{)18.6}$',
      '18.6\\div 4',
      {task: 'calculate', division: 'exact', method: 'column'},
    ],
    [
      '商は整数で求め、あまりも出しましょう。317÷42',
      '317\\div 42',
      {decimalPlaces: 0, division: 'remainder'},
    ],
    [
      '次の連立方程式を代入法で解け。\ny=2x …①\nx+y=6 …②',
      'y=2x,\\ x+y=6',
      {task: 'solve', method: 'substitution'},
    ],
    [
      '次の等式を〔 〕内の文字について解きなさい。\n$2x+y=6$ 〔y〕',
      '2x+y=6',
      {task: 'solve', targetVariable: 'y'},
    ],
    ['x²−9 を因数分解せよ。', 'x^{2}-9', {task: 'factor'}],
  ])('reads %s', (text, expectedLatex, expectedInstruction) => {
    const {notation, instruction} = parseText(text).calculation;
    expect([formatLatex(notation), instruction]).toEqual([
      expectedLatex,
      expectedInstruction,
    ]);
  });

  it.each([
    '3+4の2倍を求めましょう。',
    '3+4より大きい数',
    '17÷5のあまりを求めましょう。',
    '2x=6のとき、yの値を求めなさい。',
    '12cm+3mm',
    'hello+world',
    '6/2(1+2)',
    '展開しなさい。因数分解しなさい。x^2-1',
  ])('finds no calculation in the partly understood %s', text => {
    expect(parseText(text).calculation).toBeNull();
  });

  it.each([
    ['③ 8＋5＝', '$8+5=$'],
    ['144/12 = ?', '$144\\div 12=$'],
    ['面積は12cm²です。', '面積は12cm²です。'],
    ['\\frac{1}{4}Lのみました。', '$\\frac{1}{4}$Lのみました。'],
  ])('displays %s', (text, expected) => {
    expect(parseText(text).text).toBe(expected);
  });
});

describe('explainProblem', () => {
  it.each([
    ['かん字の 読みを 書きましょう。\n(1) 朝日\n(2) 図書', 'no_math'],
    ['たまご 248円\nパン 158円', 'no_math'],
    ['', 'no_math'],
    ['$\\log_2 8$ の値を求めよ。', 'too_advanced'],
    ['8+5（○○中学校・改）', 'entrance_exam'],
    ['1+'.repeat(600) + '1', 'unsupported'],
    ['('.repeat(200) + '1+1' + ')'.repeat(200), 'unsupported'],
  ])('rejects case %#', (text, reason) => {
    expect(explainProblem({text, grade: 'J3'})).toMatchObject({
      status: 'rejected',
      reason,
    });
  });

  it('offers each of several numbered problems as a choice', () => {
    expect(
      explainProblem({
        text: '計算しましょう。\n① 8+5  ② 9+4\n③ 7+6',
        grade: 'E1',
      }),
    ).toMatchObject({
      reason: 'needs_confirmation',
      choices: [
        '計算しましょう。\n$8+5$',
        '計算しましょう。\n$9+4$',
        '計算しましょう。\n$7+6$',
      ],
    });
  });
});

// prettier-ignore
it.each([
  ['3x2-2x2', ['$3x^{2}-2x^{2}$', '$3\\times 2-2\\times 2$']],
  ['x2-5x+6=0', ['$x^{2}-5x+6=0$']],
  ['(x+3)2を展開しなさい', ['$(x+3)^{2}$を展開しなさい']],
])('asks whether a digit of %s is an exponent in junior high', (text, expectedChoices) => {
  expect(explainProblem({text, grade: 'J3'})).toMatchObject({reason: 'needs_confirmation', choices: expectedChoices});
  for (const choice of expectedChoices) {
    expect(explainProblem({text: choice, grade: 'J3'}).status).toBe('ready');
  }
});

it.each([
  ['3x2-2x2', '2'],
  ['1m2=□cm2', '10000'],
  ['1m2cm=□cm', '102'],
])('reads the typed %s in elementary school', (text, expectedValue) => {
  expect(explainProblem({text, grade: 'E4'})).toMatchObject({
    explanation: {answer: {values: [expectedValue]}},
  });
});

// prettier-ignore
it.each([
  ['J2', '一次関数y=2x-4の傾きを答えなさい。また、グラフをかきなさい。', [['2'], []]],
  ['J3', '9の平方根を求め、絶対値を答えなさい。', []],
  ['E5', '12と18の最大公約数と最小公倍数の積を求めましょう。', []],
])('offers each independent question of %s %s', (grade, text, expectedValues) => {
  expect(
    explainProblem({text, grade}).choices.map(choice => explainProblem({text: choice, grade}).explanation.answer.values),
  ).toEqual(expectedValues);
});
