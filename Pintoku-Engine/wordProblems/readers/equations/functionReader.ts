import {parsePolynomial} from '../../../math/evaluatePolynomial';
import {ZERO} from '../../../math/Polynomial';
import {NO_UNIT} from '../../lexicon/counters';
import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildSignedSum,
  buildSum,
} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Formula, Quantity} from '../../model/types';
import {containsLemma, containsTag} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {getMeasureNoun} from '../labels';
import {
  getDimension,
  getQuestion,
  hasValue,
  isAsked,
  listMentions,
} from '../mentions';
import type {StoryReader} from '../reader';

const LINEAR_PATTERN = /[1一]次関数|(?:のび|伸び)[^。]*比例/;
const STEADY_CHANGE_PATTERN =
  /一定の(?:割合|速さ)で(?:燃|増|減|短|水)|ろうそく|線香/;
const ZERO_INPUT_PATTERN =
  /つるさない|火をつける前|(?:はじめ|もと|最初)の[^。]*。$/;
const ZERO_OUTPUT_PATTERN =
  /(?:真上|上げ).*(?:地上|地面|もとの位置)に(?:もど|戻|落ち)|燃えつき|燃え尽き|なくなるの/;

/** 「火をつける前」 and 「燃えつきる」 give a value of 0 without a numeral. */
function listImpliedZeros(
  {text}: Story,
  pattern: RegExp,
  label: string,
): Quantity[] {
  return pattern.test(text) ? [{label, unit: NO_UNIT, value: ZERO}] : [];
}

function findEquation({tokens}: Story): string | undefined {
  return tokens
    .find(token => token.kind === 'equation')
    ?.surface.replace(/^\((.*)\)m$/, 'y=$1');
}

/** Returns the printed function, such as y=5x², as a formula of its input. */
function readPrintedFunction(equation: string): (input: Formula) => Formula {
  const polynomial = parsePolynomial(equation.slice(2));
  requireThat(
    polynomial?.letters.length === 1 &&
      polynomial.getDenominator().letters.length === 0,
    `"${equation}" is not a polynomial in one letter`,
  );
  return input =>
    buildSignedSum(
      polynomial.splitTerms().map(term => {
        const value = term.substituteValues({[polynomial.letters[0]]: 1}).abs();
        return {
          formula: buildProduct(
            {label: `$${value}$`, unit: NO_UNIT, value},
            ...Array<Formula>(term.degree).fill(input),
          ),
          sign: term.hasMinusSign ? -1 : 1,
        };
      }),
    );
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const question = getQuestion(story);
  const equation = findEquation(story);
  // 1往復 names the motion, and a launch speed is already in the printed function.
  const letters = story.mentions.filter(
    mention =>
      /^[a-z]$/.test(mention.amount.latex ?? '') ||
      containsTag(mention.after.slice(0, 1), 'roundTrip') ||
      (equation &&
        getDimension(mention) === 'speed' &&
        /真上|投げ上げ|打ち上げ/.test(story.text)),
  );
  const exponents = listMentions(story, 'exponent');
  const numbers = story.mentions.filter(
    mention =>
      !letters.includes(mention) &&
      !exponents.includes(mention) &&
      !isAsked(mention),
  );
  const outputLetter = equation?.[0] ?? 'y';
  const inputLetter = letters.find(
    ({amount}) =>
      amount.latex !== outputLetter &&
      amount.unit !== NO_UNIT &&
      /^[a-z]$/.test(amount.latex!),
  );
  const dimensions = numbers.map(getDimension);
  const inputDimension = inputLetter
    ? getDimension(inputLetter)
    : ['speed', 'time', 'mass'].find(dimension =>
        dimensions.includes(dimension),
      );
  const createValue = (mention: Mention) => ({
    ...createQuantity(
      mention,
      getDimension(mention) === 'speed' ? '速さ' : getMeasureNoun(mention),
    ),
    perUnit: undefined,
    unit: {
      ...mention.amount.unit,
      dimension: `${getDimension(mention)}:${mention.amount.unit.symbol}`,
    },
  });
  const [inputs, outputs] = [true, false].map(isInput =>
    numbers
      .filter(mention => (getDimension(mention) === inputDimension) === isInput)
      .map(createValue),
  );
  requireThat(
    inputDimension &&
      exponents.every(mention => hasValue(mention, 2)) &&
      new Set([...inputs, ...outputs].map(({unit}) => unit.dimension)).size <=
        2,
    'the function has no single input and output',
  );
  builder.markStructural(...letters, ...exponents);

  let applyFunction: (input: Formula) => Formula;
  if (equation) {
    applyFunction = readPrintedFunction(equation);
  } else if (exponents.length > 0) {
    const constant = {label: '比例定数', unit: NO_UNIT};
    applyFunction = input => buildProduct(constant, buildProduct(input, input));
    requireThat(
      inputs.length > 0 && outputs.length > 0,
      'the constant has no known case',
    );
    builder.addRelation(
      'function',
      outputs.shift()!,
      applyFunction(inputs.shift()!),
    );
  } else {
    requireThat(
      inputs.length >= 2 && outputs.length >= 2,
      'a linear function needs two known cases',
    );
    requireThat(
      [0, 1].every(index => {
        const [input, output] = [inputs, outputs].map(
          values => values[index].mention!,
        );
        return (
          input.clause.sentence === output.clause.sentence &&
          input.token.offset < output.token.offset
        );
      }),
      'an output does not follow its input',
    );
    const [[firstInput, secondInput], [firstOutput, secondOutput]] = [
      inputs.splice(0, 2),
      outputs.splice(0, 2),
    ];
    const slope = builder.deriveQuantity(
      'function',
      '変化の割合',
      NO_UNIT,
      buildQuotient(
        buildDifference(secondOutput, firstOutput),
        buildDifference(secondInput, firstInput),
      ),
    );
    const intercept = {label: 'はじめの 値', unit: firstOutput.unit};
    applyFunction = input => buildSum(buildProduct(slope, input), intercept);
    builder.addRelation('function', firstOutput, applyFunction(firstInput));
    builder.model.allowsNegatives = true;
  }

  const asked = {
    ...createValue(question),
    label: `そのときの ${getDimension(question) === 'speed' ? '速さ' : getMeasureNoun(question)}`,
  };
  if (containsTag(question.before, 'average')) {
    requireThat(inputs.length === 2, 'an average speed needs two times');
    const [start, end] = inputs.map(input =>
      builder.deriveQuantity(
        'function',
        `${input.mention!.token.surface}後の 距離`,
        NO_UNIT,
        applyFunction(input),
      ),
    );
    builder.addRelation(
      'speed',
      asked,
      buildQuotient(
        buildDifference(end, start),
        buildDifference(inputs[1], inputs[0]),
      ),
    );
  } else {
    const symbolic =
      story.directions.asksExpression && inputLetter
        ? [createValue(inputLetter)]
        : [];
    const [input = asked] = [
      ...inputs,
      ...symbolic,
      ...listImpliedZeros(story, ZERO_INPUT_PATTERN, 'はじめの ときの 値'),
    ];
    const [output = asked] = [
      ...outputs,
      ...listImpliedZeros(story, ZERO_OUTPUT_PATTERN, 'おわりの 値'),
    ];
    requireThat(
      input !== output &&
        [input, output].includes(asked) &&
        !containsLemma(question.clause.tokens, 'より', 'あと'),
      'the question is not one case of the function',
    );
    builder.addRelation('function', output, applyFunction(input));
  }
  builder.addTarget(asked, question);
}

/** A quantity that is a stated function of another: y＝5x², 2乗に比例, 一次関数. */
export const functionReader: StoryReader = {
  handledTags: ['proportional', 'average', 'roundTrip'],
  isApplicable: story =>
    findEquation(story) !== undefined ||
    ((LINEAR_PATTERN.test(story.text) ||
      STEADY_CHANGE_PATTERN.test(story.text)) &&
      story.mentions.filter(({amount}) => amount.value?.isRational).length >=
        4 &&
      !containsTag(story.tokens, 'distributive', 'per')) ||
    (containsTag(story.tokens, 'proportional') &&
      listMentions(story, 'exponent').length > 0),
  buildModel,
};
