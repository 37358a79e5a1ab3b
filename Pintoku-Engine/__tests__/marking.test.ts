import fc from 'fast-check';
import {
  buildKeypad,
  CURRICULUM_UNITS,
  explainProblem,
  markAnswer,
  markProblem,
} from '..';
import {WORD_PROBLEM_UNITS} from '../wordProblems';
import {getExplanation} from './support/unitAssertions';

describe('markAnswer', () => {
  describe.each([
    [
      '計算しましょう。',
      '11/4',
      'E5',
      {
        correct: ['2と3/4', '2 3/4', '２と４分の３', '2.75', '2\\frac{3}{4}'],
        unparsable: ['2/3/4', '', 'わからない', '1/0'],
        wrong_form: ['22/8', '2+3/4', '1と7/4'],
        incorrect: ['23/4'],
      },
    ],
    ['商を分数で表しましょう。', '7/2', 'E5', {wrong_form: ['3.5', '7÷2']}],
    ['計算しましょう。', '1/3', 'E5', {incorrect: ['0.3333333333']}],
    ['計算しましょう。', '1', 'E3', {correct: ['5/5', '1.0', 'いち']}],
    [
      '何円ですか。',
      '35000円',
      'E4',
      {
        correct: ['3万5千円', '35,000', '答えは３５０００えんです'],
        incorrect: ['35000人'],
      },
    ],
    [
      '何m何cmですか。',
      '1m20cm',
      'E2',
      {
        correct: ['1メートル20センチ'],
        wrong_form: ['120cm'],
        incorrect: ['1m2cm'],
      },
    ],
    [
      '何時何分ですか。',
      '午後4時30分',
      'E3',
      {correct: ['4時半', '4:30', 'ごご4じ30ぷん'], incorrect: ['午前4時30分']},
    ],
    [
      'あまりも答えましょう。',
      '9あまり1',
      'E3',
      {
        correct: ['9余り1', '９…１'],
        incorrect: ['1あまり9', '9'],
        unparsable: ['9あまり'],
      },
    ],
    [
      '約数をすべて書きましょう。',
      '1, 2, 4',
      'E5',
      {correct: ['4、2、1', '1 2 4'], incorrect: ['2,4']},
    ],
    [
      '比を簡単にしましょう。',
      '3:4',
      'E6',
      {correct: ['3対4'], wrong_form: ['6:8'], incorrect: ['4:3']},
    ],
    [
      '素因数分解しなさい。',
      '$2^2\\times 3$',
      'J1',
      {correct: ['3×2×2'], wrong_form: ['4×3', '12']},
    ],
    [
      '$x$ の式を計算しなさい。',
      '$2x-6$',
      'J1',
      {correct: ['ー6＋２Ｘ'], wrong_form: ['x+x-6', '2(x-3)', '2×x-6']},
    ],
    [
      '連立方程式 $x+y=4$ を解きなさい。',
      '$x=1,\\ y=3$',
      'J2',
      {correct: ['y=3 x=1', '(x,y)=(1,3)', '1,3'], incorrect: ['3,1']},
    ],
    [
      '方程式 $x^2-2x=1$ を解きなさい。',
      '$x=1\\pm\\sqrt{2}$',
      'J3',
      {
        correct: ['1-√2, 1+√(2)', '1+-ルート2'],
        wrong_form: ['(2±√8)/2'],
        incorrect: ['1+√2'],
      },
    ],
    [
      '$2x^2-8$ を因数分解しなさい。',
      '$2(x+2)(x-2)$',
      'J3',
      {correct: ['2(x-2)(2+x)'], wrong_form: ['2(x^2-4)', '(2x+4)(x-2)']},
    ],
    [
      '$y$ の変域を求めなさい。',
      '$-1\\leqq y<5$',
      'J2',
      {correct: ['5>y>=-1'], incorrect: ['-1<y<5']},
    ],
  ])('%s %s', (prompt, expected, grade, inputsByOutcome) => {
    const rows = Object.entries(inputsByOutcome).flatMap(([outcome, inputs]) =>
      inputs.map(input => [input, outcome]),
    );
    it.each(rows)('marks "%s" as %s', (input, outcome) => {
      expect(markAnswer({prompt, expected, input, grade})).toBe(outcome);
    });
  });

  it('accepts no random input as an answer that its alphabet cannot spell', () => {
    const unit = fc.constantFrom(
      ...'019x+-×÷/^=()√.,:± 十万分のと',
      'あまり',
      'cm',
      '\\frac{',
      '}',
    );
    fc.assert(
      fc.property(fc.string({unit, maxLength: 14}), input => {
        expect(
          markAnswer({prompt: '$x$', expected: '47.63', input, grade: 'J3'}),
        ).not.toBe('correct');
      }),
      {seed: 1, numRuns: 3000},
    );
  });
});

describe('markProblem', () => {
  const markText = (text, grade, input) => {
    const {problemText, answer, mistakes} = getExplanation(text, grade);
    return markProblem(
      {prompt: problemText, answer, mistakes, hint: 'ヒント'},
      input,
      grade,
    );
  };

  it.each([
    ['8+5', 'E1', '15', '分けた数のひき忘れ'],
    ['8+5', 'E1', '99', null],
    ['412+235', 'E3', '947', '1つの位の計算まちがい'],
    ['412+235', 'E3', '64700', '位取りのずれ'],
  ])(
    'diagnoses %s at %s answered with %s',
    (text, grade, input, mistakeName) => {
      expect(markText(text, grade, input)).toMatchObject({
        outcome: 'incorrect',
        mistakeName,
      });
    },
  );

  it('marks the values of every unit example correct and each listed mistake not correct', () => {
    const faults = CURRICULUM_UNITS.filter(
      unit => !WORD_PROBLEM_UNITS.includes(unit),
    ).flatMap(unit =>
      unit.examples.flatMap(example => {
        const {
          problemText: prompt,
          answer,
          mistakes,
        } = getExplanation(example, unit.grade);
        const isCorrect = input =>
          markProblem(
            {prompt, answer, mistakes: [], hint: ''},
            input,
            unit.grade,
          ).outcome === 'correct';
        const typedValues =
          answer.values.length === 1 &&
          !answer.choices &&
          !/[<>≦≧]|\\[lg]eq/.test(answer.text)
            ? answer.values
            : [];
        return [
          ...typedValues.filter(value => !isCorrect(value)),
          ...mistakes.map(mistake => mistake.answerText).filter(isCorrect),
        ].map(
          input =>
            `${unit.id}: "${input}" against "${answer.text}" for ${example}`,
        );
      }),
    );
    expect(faults).toEqual([]);
  });
});

it.each([
  [
    {text: '13', values: ['13']},
    'E1',
    {keys: [], symbols: [], unitLabel: null},
  ],
  [
    {text: '900｜円《えん》', values: ['900']},
    'E5',
    {keys: ['decimalPoint'], unitLabel: '｜円《えん》'},
  ],
  [
    {text: '7あまり2', values: ['7', '2']},
    'E3',
    {keys: ['decimalPoint', 'remainder'], unitLabel: null},
  ],
  [
    {text: '3時20分', values: ['3', '20']},
    'E2',
    {keys: [], symbols: ['時', '分']},
  ],
  [
    {text: '$x=3$', values: ['3']},
    'J1',
    {keys: ['decimalPoint', 'fraction', 'minus'], symbols: []},
  ],
  [{text: '$3a+4b$', values: ['3a+4b']}, 'J2', {symbols: ['a', 'b']}],
])('builds the keypad for %j', (answer, grade, expected) => {
  expect(buildKeypad(answer, grade)).toMatchObject(expected);
});

it('starts the first hint from a wrong written answer only', () => {
  const getFirstHint = writtenAnswer =>
    explainProblem({text: '8+5=', grade: 'E1', writtenAnswer}).explanation
      .slides[0].body;
  expect(getFirstHint('12')).toMatch(
    /^12と かいたね。8から かぞえはじめたかな。/,
  );
  expect(getFirstHint('13')).toBe(getFirstHint(null));
});
