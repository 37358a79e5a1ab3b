import {
  isEarlyGrade,
  listFigureText,
  listKanji,
  parseExpression,
  shouldShowRuby,
} from '@pintoku/common';
import {explainProblem} from '../..';
import {E1_UNITS} from '../../curriculum/E1';
import {E2_UNITS} from '../../curriculum/E2';
import {createRandom} from '../../math/random';
import {reduceExpression} from '../../rules/arithmetic/evaluation';
import {getExplanation} from '../support/unitAssertions';

function formatCells(cells) {
  return cells
    .map(
      ({digit, point}) =>
        (digit || ' ') + ({shown: '.', crossed: 'x'}[point] ?? ''),
    )
    .join('');
}

describe('division without an instruction', () => {
  it.each([
    ['E3', '18÷4', ['4', '2']],
    ['E4', '20÷3', ['6', '2']],
    ['E4', '計算しましょう。18÷4', ['4', '2']],
    ['E5', '18÷4', ['4.5']],
    ['E6', '20÷3', ['\\frac{20}{3}']],
  ])('ends by the grade: %s %s', (grade, text, expectedValues) => {
    expect(getExplanation(text, grade).answer.values).toEqual(expectedValues);
  });

  it.each([
    ['E4', '18÷4', [['4', '2'], ['4.5']]],
    ['E5', '20÷3', [['6', '2'], ['6.7'], ['\\frac{20}{3}']]],
  ])(
    'offers an explainable choice for each ending: %s %s',
    (grade, text, expectedValues) => {
      const {reason, choices} = explainProblem({text, grade});
      expect(reason).toBe('needs_confirmation');
      expect(
        choices.map(choice => getExplanation(choice, grade).answer.values),
      ).toEqual(expectedValues);
    },
  );
});

// The verifier checks statements, not the digits of a figure.
it.each([
  ['4.68+12.7', ['4.68', '12.70', '17.38']],
  ['1003-47', ['1003', '47', '956']],
  ['364×207', ['364', '207', '2548', '728  ', '75348']],
  ['0.25×0.4', ['0.25', '0.4', '0.100']],
  ['745÷7', ['106', '745', '7  ', '45', '42', '3']],
  ['0.18÷2.4', [' 0.075', '0x1.800', '168 ', '120', '120', '0']],
  [
    '商は一の位まで求めて、あまりも出しましょう。8.53÷2.3',
    [' 3 ', '8x5.3', '69 ', '1.63'],
  ],
])('aligns the finished column figure of %s', (text, expectedRows) => {
  const {quotient, dividend, rows} = getExplanation(text, 'E4').slides.at(
    -1,
  ).figure;
  expect(
    [quotient, dividend, ...rows.map(row => row.cells)]
      .filter(Boolean)
      .map(formatCells),
  ).toEqual(expectedRows);
});

it.each([
  ['38+47', '75', 'くり上がりのたし忘れ'],
  ['72-35', '43', '下の数から上の数をひく'],
  ['58×34', '406', '位のずらし忘れ'],
  ['4.68+2.7', '4.95', '位のずれ'],
  ['18+4×7', '154', '左から順に計算する'],
  ['1/2+1/3', '$\\frac{2}{5}$', '分母どうしも計算する'],
])('diagnoses %s answered as %s', (text, answerText, name) => {
  expect(getExplanation(text, 'E5').mistakes).toContainEqual(
    expect.objectContaining({answerText, name}),
  );
});

it.each([
  '8は 3と □と □',
  '7と 9では どちらが いくつ 大きいですか。',
  '1、2、4、□、16',
  '10でわると35になる数はいくつですか。',
  '350を10倍した数を100でわった数はいくつですか。',
  '四捨五入して百の位までのがい数にすると2500になる数を書きましょう。',
  '約分すると$\\frac{2}{4}$になる分数を書きましょう。',
  '12の約数のうち、偶数をすべて書きましょう。',
  '三角形の2つの角が100°と90°のとき、残りの角は何度ですか。',
  '□÷5＝7あまり5',
  '□×0＝0',
  '8÷(3-3)',
])('rejects the partly understood or unsolvable %s', text => {
  expect(explainProblem({text, grade: 'E5'}).status).toBe('rejected');
});

it('explains random non-negative arithmetic with an elementary unit', () => {
  const {pickInteger, pickItem} = createRandom(1);
  const pickOperand = () =>
    pickItem([
      pickInteger(1, 9),
      pickInteger(10, 999),
      pickInteger(1, 99) / 10,
      `${pickItem(['', 2])}\\frac{${pickInteger(1, 6)}}{${pickInteger(7, 12)}}`,
    ]);
  const pickTerm = () => pickItem(['+', '-', '×', '÷']) + pickOperand();
  const unitIds = Array.from({length: 150}, () =>
    pickItem([
      pickOperand() + pickTerm(),
      pickOperand() + pickTerm() + pickTerm(),
      `(${pickOperand()}${pickTerm()})${pickTerm()}`,
    ]),
  )
    .filter(latex => reduceExpression(parseExpression(latex)))
    .map(latex => getExplanation(`$${latex}$`, 'E6').unitId);
  expect(unitIds.length).toBeGreaterThan(100);
  expect(unitIds.filter(unitId => !unitId.startsWith('E'))).toEqual([]);
});

it("writes E1 and E2 explanations with only that grade's kanji", () => {
  const unexpectedKanji = [...E1_UNITS, ...E2_UNITS]
    .flatMap(unit =>
      unit.examples.map(example => getExplanation(example, unit.grade)),
    )
    .filter(({methodGrade}) => isEarlyGrade(methodGrade))
    .flatMap(
      ({
        unitId,
        methodGrade,
        slides,
        mistakes,
        simplerExplanations,
        alternativeMethod,
      }) => {
        const texts = [
          ...slides.flatMap(({title, body, reason, figure}) => [
            title,
            body,
            reason,
            figure && listFigureText(figure),
          ]),
          ...mistakes.map(mistake => mistake.hint),
          ...simplerExplanations,
          alternativeMethod,
        ];
        return listKanji(texts.join())
          .filter(kanji => shouldShowRuby(kanji, 'difficult', methodGrade))
          .map(kanji => `${unitId}: ${kanji}`);
      },
    );
  expect(unexpectedKanji).toEqual([]);
});
