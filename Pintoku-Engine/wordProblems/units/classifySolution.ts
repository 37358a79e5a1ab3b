import {isGradeAtLeast, isJuniorHigh} from '@pintoku/common';
import {
  isOperation,
  listQuantities,
  listRelatedQuantities,
} from '../model/formula';
import type {Meaning, Solution} from '../model/types';
import {getNumberForm} from '../model/writeValues';
import type {StoryUnitId} from './catalog';

const SUM_MEANINGS: Meaning[] = [
  'combine',
  'change',
  'age',
  'compare',
  'shortage',
];
const SQUARE_PATTERN = /2乗|\^2/;
/** First grade works within 20, and with whole tens up to 120. */
const FIRST_GRADE_LIMITS = {any: 20, tens: 120};

function summarizeSolution({steps, algebra, values, model}: Solution) {
  const relations = [...steps, ...(algebra?.equations ?? [])].map(
    ({relation}) => relation,
  );
  const quantities = relations.flatMap(listRelatedQuantities);
  const numbers = quantities.map(quantity => values.get(quantity)!.value);
  const isWhole = numbers.every(value => value.isInteger);
  return {
    numbers,
    hasMeaning: (...meanings: Meaning[]) =>
      relations.some(({meaning}) => meanings.includes(meaning)),
    hasDimension: (...dimensions: string[]) =>
      quantities.some(({unit}) => dimensions.includes(unit.dimension)),
    isAdditive: relations.every(({meaning}) => SUM_MEANINGS.includes(meaning)),
    hasFractions:
      !isWhole &&
      (getNumberForm(model.story) !== 'decimal' ||
        quantities.some(quantity =>
          values.get(quantity)!.latex.includes('frac'),
        )),
    isWhole,
    largest: Math.max(...numbers.map(value => value.toNumber())),
  };
}

type Rule = [StoryUnitId, isMatch: boolean];

function listEquationRules(solution: Solution): Rule[] {
  const {hasMeaning, hasDimension} = summarizeSolution(solution);
  const {equations, degree} = solution.algebra!;
  const isSystem = equations.length > 1;
  return [
    [
      'J3/functionStory',
      hasMeaning('function') &&
        (degree === 2 || SQUARE_PATTERN.test(solution.model.story.text)),
    ],
    ['J2/linearFunctionStory', hasMeaning('function')],
    [
      'J3/quadraticAreaStory',
      degree === 2 && hasMeaning('geometry', 'pythagoras'),
    ],
    ['J3/quadraticNumberStory', degree === 2],
    ['J3/pythagoreanStory', hasMeaning('pythagoras')],
    [
      'J2/systemRateStory',
      (isSystem && hasMeaning('speed', 'percent')) ||
        hasMeaning('concentration'),
    ],
    ['J2/systemNumberStory', isSystem && hasMeaning('phrase')],
    ['J2/systemPriceStory', isSystem],
    [
      'J3/similarityStory',
      hasMeaning('proportion') &&
        solution.model.story.grade === 'J3' &&
        /影|かげ/.test(solution.model.story.text),
    ],
    ['J1/proportionStory', hasMeaning('proportion')],
    ['J1/motionStory', hasMeaning('speed')],
    ['J1/surplusStory', equations[0].relation.meaning === 'shortage'],
    ['J1/numberAndAgeStory', hasMeaning('phrase') || hasDimension('age')],
    ['J1/priceStory', true],
  ];
}

function listAdditiveRules(solution: Solution): Rule[] {
  const {numbers, hasMeaning, hasDimension, hasFractions, isWhole, largest} =
    summarizeSolution(solution);
  const {steps, model} = solution;
  const [{relation, quantity, formula}] = steps;
  const isFirstGrade =
    largest <= FIRST_GRADE_LIMITS.any ||
    (largest <= FIRST_GRADE_LIMITS.tens &&
      (model.story.grade === 'E1' ||
        numbers.every(value => value.toNumber() % 10 === 0)));
  const isBackward =
    steps.length === 1 &&
    relation.meaning === 'change' &&
    quantity !== relation.result;
  return [
    ['E4/fractionSumStory', hasFractions],
    ['E3/decimalSumStory', !isWhole],
    ['E2/measureStory', hasDimension('length', 'volume', 'mass', 'time')],
    ['E2/hiddenNumberStory', isBackward && model.story.grade !== 'E1'],
    ['E2/sumStory', !isFirstGrade],
    [
      'E1/threeNumberStory',
      steps.length > 1 || listQuantities(formula).length > 2,
    ],
    ['E1/compareStory', hasMeaning('compare')],
    ['E1/additionStory', isOperation(formula) && formula.operator === '+'],
    ['E1/subtractionStory', true],
  ];
}

function listArithmeticRules(solution: Solution): Rule[] {
  const {
    numbers,
    hasMeaning,
    hasDimension,
    isAdditive,
    hasFractions,
    isWhole,
    largest,
  } = summarizeSolution(solution);
  const {steps, model} = solution;
  const {grade, directions} = model.story;
  const hasLetters = numbers.some(value => value.letters.length > 0);
  const divides = steps.some(
    ({formula}) => isOperation(formula) && formula.operator === '÷',
  );
  const isSquare =
    hasMeaning('function') && SQUARE_PATTERN.test(model.story.text);
  const hasRoot =
    numbers.some(value => value.hasRoot) ||
    steps.some(
      ({formula}) => isOperation(formula) && formula.operator === 'root',
    );
  return [
    ['J3/functionStory', isSquare],
    [
      'J3/similarityStory',
      (hasMeaning('similarity') &&
        (grade === 'J3' || /相似|錐/.test(model.story.text))) ||
        (hasMeaning('half') && model.story.text.includes('中点')),
    ],
    ['J3/pythagoreanStory', hasMeaning('pythagoras') || hasRoot],
    ['J1/dataStory', /確率|相対度数|範囲|四分位|無作為/.test(model.story.text)],
    [
      'J2/linearFunctionStory',
      hasMeaning('function') ||
        (hasLetters &&
          isGradeAtLeast(grade, 'J2') &&
          directions.askedSymbol !== undefined),
    ],
    ['J1/expressionStory', hasLetters && isJuniorHigh(grade)],
    ['E6/letterStory', hasLetters],
    [
      'J1/signedStory',
      hasMeaning('signed') || numbers.some(value => value.hasMinusSign),
    ],
    [
      'J1/figureStory',
      hasMeaning('geometry', 'similarity') &&
        (isJuniorHigh(grade) || /錐|球の[体表]/.test(model.story.text)),
    ],
    [
      'E4/angleStory',
      !hasMeaning('geometry') &&
        hasDimension('angle') &&
        /角|∠|はり|針/.test(model.story.text),
    ],
    ['E4/patternStory', hasMeaning('pattern')],
    ['E5/figureStory', hasMeaning('similarity')],
    ...(isAdditive ? listAdditiveRules(solution) : []),
    ['E1/lineUpStory', hasMeaning('ordinal', 'matching')],
    [
      'E6/ratioStory',
      model.answerSeparator === '：' || model.story.text.includes('比の値'),
    ],
    ['E5/commonMeasureStory', hasMeaning('commonMultiple', 'commonDivisor')],
    ['E2/clockStory', hasMeaning('clock')],
    ['E3/gapStory', hasMeaning('interval', 'overlap')],
    ['E4/unevenShareStory', hasMeaning('equalize')],
    ['E6/workStory', hasMeaning('work')],
    ['E6/scaleStory', hasMeaning('scale')],
    ['E6/ratioStory', hasMeaning('ratio')],
    ['E6/inverseStory', hasMeaning('constantProduct')],
    ['E5/averageStory', hasMeaning('average')],
    ['E5/speedStory', hasMeaning('speed')],
    ['E5/discountStory', hasMeaning('percentChange')],
    [
      'E5/figureStory',
      hasMeaning('geometry') &&
        (hasDimension('volume') ||
          /三角形.*面積|面積.*三角形|台形|平行四辺形|対角線|3\.14/.test(
            model.story.text + numbers.join(),
          )),
    ],
    ['E4/areaStory', hasMeaning('geometry') && hasDimension('area')],
    ['E2/perimeterStory', hasMeaning('geometry')],
    ['E5/perUnitStory', /人口密度|[こ混]んで/.test(model.story.text)],
    ['E6/fractionRateStory', hasFractions],
    ['E5/percentStory', hasMeaning('percent', 'concentration')],
    [
      'E5/perUnitStory',
      hasMeaning('perUnit') && (!isWhole || isGradeAtLeast(grade, 'E5')),
    ],
    ['E4/decimalRateStory', !isWhole],
    ['E3/remainderStory', steps.some(step => step.division)],
    [
      'E3/timesStory',
      hasMeaning('times', 'half') && (divides || grade !== 'E2'),
    ],
    [
      'E1/equalGroupsStory',
      grade === 'E1' &&
        !divides &&
        largest <= FIRST_GRADE_LIMITS.tens &&
        steps.every(
          ({formula}) =>
            !isOperation(formula) ||
            formula.operator !== '×' ||
            (solution.values.get(listQuantities(formula)[1])!.value.toNumber() %
              10 >
              1 &&
              solution.values
                .get(listQuantities(formula)[1])!
                .value.toNumber() < 10),
        ),
    ],
    [
      'E2/multiplicationStory',
      !divides && (steps.length === 1 || grade === 'E2'),
    ],
    ['E3/divisionStory', steps.length === 1],
    ['E3/twoStepStory', true],
  ];
}

/** Returns the unit that teaches the structure and the kind of number of `solution`. */
export function classifySolution(solution: Solution): StoryUnitId {
  const rules = solution.algebra
    ? listEquationRules(solution)
    : listArithmeticRules(solution);
  return rules.find(([, isMatch]) => isMatch)![0];
}
