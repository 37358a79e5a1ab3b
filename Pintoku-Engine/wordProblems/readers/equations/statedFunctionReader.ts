import {parsePolynomial} from '../../../math/evaluatePolynomial';
import type {Polynomial} from '../../../math/Polynomial';
import {getUnit, NO_UNIT} from '../../lexicon/counters';
import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildSignedSum,
  buildSquare,
} from '../../model/formula';
import {
  createConstant,
  createQuantity,
  type ModelBuilder,
} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Formula, Quantity} from '../../model/types';
import {
  containsLemma,
  containsTag,
  hasTag,
  isParticle,
} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {getMeasureNoun} from '../labels';
import {
  getDimension,
  hasValue,
  isAsked,
  isGiven,
  listLeadingTokens,
  listMentions,
} from '../mentions';
import {getQuestionText, getTextAfter} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

const ZERO_OUTPUT_PATTERN =
  /(?:真上|上げ).*(?:地上|地面|もとの位置)に(?:もど|戻|落ち)/;
const CHANGE_PATTERN = /^(?:だけ)?(?:上が|増|高くな|速くな|ふえ)/;

interface PrintedFunction {
  polynomial: Polynomial;
  /** The amount that is the function's expression, as the 5x²m of 「x秒間に5x²m落ちる」 is. */
  mention?: Mention;
}

function findPrintedFunction({
  tokens,
  mentions,
}: Story): PrintedFunction | undefined {
  const equation = tokens
    .find(token => token.kind === 'equation')
    ?.surface.replace(/^\((.*)\)m$/, 'y=$1');
  const mention = mentions.find(
    ({amount}) =>
      amount.value?.letters.length === 1 &&
      /../.test(amount.latex ?? '') &&
      mentions.some(
        other =>
          other.amount.latex === amount.value!.letters[0] &&
          other.amount.unit.dimension !== amount.unit.dimension,
      ),
  );
  const polynomial = equation
    ? parsePolynomial(equation.slice(2))
    : mention?.amount.value;
  return polynomial ? {polynomial, mention} : undefined;
}

function applyPolynomial(polynomial: Polynomial, input: Formula): Formula {
  return buildSignedSum(
    polynomial.splitTerms().map(term => {
      const value = term.substituteValues({[polynomial.letters[0]]: 1}).abs();
      const powers = [[], [input], [buildSquare(input)]][term.degree];
      return {
        formula: buildProduct(createConstant(`$${value}$`, value), ...powers),
        sign: term.hasMinusSign ? -1 : 1,
      };
    }),
  );
}

/** Keeps the printed unit, since a function's constants hold for that unit alone. */
export function createFunctionValue(
  mention: Mention,
  label: string,
  fallback = mention,
): Quantity {
  const {unit, perUnit} =
    mention.amount.unit === NO_UNIT ? fallback.amount : mention.amount;
  return {
    label,
    mention,
    value: mention.amount.value,
    unit: {
      ...unit,
      isCounter: false,
      dimension: `${unit.symbol}/${perUnit?.symbol ?? ''}`,
    },
  };
}

export function getVariableName(mention: Mention): string {
  const noun =
    getDimension(mention) === 'speed' ? '速さ' : getMeasureNoun(mention);
  return noun.replace('お金', '料金').replace('かさ', '量');
}

interface Variables {
  input: Mention;
  output?: Mention;
}

/** Relates the question to the function: one case of it, or its mean rate between two inputs. */
function relateQuestion(
  builder: ModelBuilder,
  numbers: Mention[],
  variables: Variables,
  applyFunction: (input: Formula) => Formula,
  latex: string,
): void {
  const {story} = builder;
  const questions = story.mentions.filter(isAsked);
  const [question] = questions;
  const inputName = getVariableName(variables.input);
  const isInput = (mention: Mention) =>
    getDimension(mention) === getDimension(variables.input);
  const outputVariable =
    variables.output ??
    [...numbers, question].find(mention => !isInput(mention));
  const outputName = outputVariable ? getVariableName(outputVariable) : '高さ';
  const inputs = numbers.filter(isInput);
  requireThat(
    questions.every(({token}) => token.surface === question.token.surface) &&
      !containsLemma(question.clause.tokens, 'より', 'あと') &&
      ![...numbers, question].some(mention =>
        CHANGE_PATTERN.test(getTextAfter(story, mention)),
      ),
    'the question is not one case of the function',
  );
  const insight = {
    notice: `式の 文字は、それぞれ どの 量を 表して いるかな。`,
    fact: `「${inputName}」と「${outputName}」は、いつも $${latex}$を 満たすね。`,
    reason: `「${inputName}」を きめると「${outputName}」が 1つに きまる 関係だから、わかって いる 値を 式に 代入すれば いいんだ。`,
  };
  builder.markStructural(...questions);
  builder.model.allowsNegatives = listMentions(story, 'temperature').length > 0;
  if (inputs.length === 2) {
    const [from, to] = inputs.map((mention, index) =>
      createFunctionValue(
        mention,
        `${['はじめ', 'おわり'][index]}の ${inputName}`,
      ),
    );
    const [start, end] = [from, to].map(input =>
      builder.deriveQuantity(
        'function',
        `${input.mention!.token.surface}後の ${outputName}`,
        getUnit('m'),
        applyFunction(input),
        insight,
      ),
    );
    const distance = builder.deriveQuantity(
      'compare',
      'その 間に 進む 距離',
      start.unit,
      buildDifference(end, start),
    );
    const isMean = getQuestionText(story).includes('平均の速さ');
    requireThat(
      /^後?から/.test(getTextAfter(story, inputs[0])) &&
        (outputVariable?.amount.unit.symbol ?? 'm') === 'm' &&
        (isMean || getDimension(question) === 'length'),
      'the inputs are not an interval',
    );
    const speed = {
      label: '平均の 速さ',
      unit: start.unit,
      perUnit: inputs[0].amount.unit,
    };
    if (isMean) {
      builder.addRelation(
        'speed',
        distance,
        buildProduct(
          speed,
          builder.deriveQuantity(
            'compare',
            'その 間の 時間',
            speed.perUnit,
            buildDifference(to, from),
          ),
        ),
      );
    }
    builder.addTarget(isMean ? speed : distance, question);
    return;
  }
  const createValue = (
    isForInput: boolean,
    name: string,
    variable?: Mention,
  ) => {
    const isAskedSide = isForInput === (inputs.length === 0);
    const mention = isAskedSide
      ? question
      : numbers.find(number => isInput(number) === isForInput);
    const value = mention && createFunctionValue(mention, name, variable);
    requireThat(
      !value ||
        !variable ||
        value.unit.dimension ===
          createFunctionValue(variable, '').unit.dimension,
      `"${mention?.token.surface}" is not in the function's unit`,
    );
    requireThat(
      value ?? ZERO_OUTPUT_PATTERN.test(story.text),
      `${name} has no value`,
    );
    return value ?? createConstant(`もどった ときの ${name}`, 0, getUnit('m'));
  };
  const [input, output] = [
    createValue(true, inputName, variables.input),
    createValue(false, outputName, variables.output),
  ];
  builder.addRelation('function', output, applyFunction(input), {insight});
  builder.addTarget(inputs.length === 0 ? input : output, question);
}

function listLetters({mentions}: Story): Mention[] {
  return mentions.filter(({amount}) =>
    /[a-z]/.test(amount.latex?.replace(/\\[a-z]+/g, '') ?? ''),
  );
}

/** The given numbers. 1往復 names the motion, and a launch speed is already in the printed function. */
function listNumbers(builder: ModelBuilder): Mention[] {
  const {story} = builder;
  const structural = [
    ...listLetters(story),
    ...listMentions(story, 'exponent').filter(mention => hasValue(mention, 2)),
    ...story.mentions.filter(
      mention =>
        hasTag(mention.after[0], 'roundTrip') ||
        (getDimension(mention) === 'speed' &&
          isGiven(mention) &&
          /真上|投げ上げ|打ち上げ/.test(story.text)),
    ),
  ];
  builder.markStructural(...structural);
  return story.mentions.filter(
    mention => isGiven(mention) && !structural.includes(mention),
  );
}

/** A printed function, such as y＝5x², and one of its values. */
export const statedFunctionReader: StoryReader = {
  handledWords: defineVocabulary('もど|戻'),
  questionWords: defineVocabulary('地面|地上|落[ちと]|進[むん]|転が'),
  handledTags: ['proportional', 'average', 'roundTrip'],
  isApplicable: story =>
    story.tokens.some(token => token.kind === 'equation') ||
    (!story.directions.asksExpression &&
      findPrintedFunction(story) !== undefined),
  buildModel(builder) {
    const {story} = builder;
    const {polynomial, mention} = findPrintedFunction(story) ?? {};
    requireThat(
      polynomial?.letters.length === 1 &&
        polynomial.degree <= 2 &&
        polynomial.getDenominator().letters.length === 0,
      'the function is not a polynomial in one letter',
    );
    const findVariable = (letter: string) =>
      listLetters(story).find(
        ({amount}) => amount.latex === letter && amount.unit !== NO_UNIT,
      );
    const input = findVariable(polynomial.letters[0]);
    requireThat(input, `${polynomial.letters[0]} has no unit`);
    const numbers = listNumbers(builder);
    const question = story.mentions.find(isAsked)!;
    const leading = numbers.length === 1 ? listLeadingTokens(numbers[0]) : [];
    // A thrown ball passes each height twice.
    requireThat(
      polynomial.splitTerms().length < 2 ||
        polynomial.degree < 2 ||
        !leading.some(
          (token, index) =>
            hasTag(token, 'label', 'initial', 'sequence') ||
            /^\d|はじめて|初めて/.test(token.surface) ||
            (token.kind === 'verb' && !isParticle(leading[index + 1], 'から')),
        ),
      'the question selects one of two times',
    );
    const output = mention ?? findVariable('y') ?? findVariable('h');
    if (
      polynomial.degree === 1 &&
      output &&
      numbers.length === 1 &&
      [numbers[0], question].every(amount =>
        CHANGE_PATTERN.test(getTextAfter(story, amount)),
      )
    ) {
      requireThat(
        numbers[0].amount.unit.symbol === input.amount.unit.symbol,
        'the given change is not of the input',
      );
      const slope = createConstant(
        '変化の 割合',
        polynomial.getCoefficient(polynomial.letters[0]),
      );
      builder.addRelation(
        'function',
        createQuantity(question, `ふえる ${getVariableName(output)}`),
        buildProduct(
          slope,
          createQuantity(numbers[0], `${getVariableName(input)}の 増加量`),
        ),
        {
          insight: {
            notice: '聞かれて いるのは、値そのものかな、ふえる 量かな。',
            fact: `「${getVariableName(input)}」が 1 ふえるごとに、変化の 割合の ぶんだけ ふえるね。`,
            reason:
              '式の 定数の 部分は、前と 後で かわらないから、ふえる 量には 関係が ないんだ。',
          },
        },
      );
      builder.addAskedTargets();
      return;
    }
    relateQuestion(
      builder,
      numbers,
      {input, output},
      value => applyPolynomial(polynomial, value),
      `y=${polynomial}`,
    );
  },
};

/** A quantity proportional to the square of another, with one known case. */
export const squareProportionReader: StoryReader = {
  questionWords: defineVocabulary('何[A-Z]|走[るっ]|転が|進[むん]|落ち|地面'),
  handledTags: ['proportional', 'average', 'roundTrip'],
  isApplicable: story =>
    containsTag(story.tokens, 'proportional') &&
    listMentions(story, 'exponent').length > 0,
  buildModel(builder) {
    const {story} = builder;
    const numbers = listNumbers(builder);
    const letter = listLetters(story).find(
      ({amount}) => amount.latex === 'x' && amount.unit !== NO_UNIT,
    );
    const dimension = letter
      ? getDimension(letter)
      : ['speed', 'time'].find(name =>
          numbers.some(mention => getDimension(mention) === name),
        );
    const [input, output] = [true, false].map(expected =>
      numbers.find(
        mention => (getDimension(mention) === dimension) === expected,
      ),
    );
    requireThat(
      input &&
        output &&
        input.clause.sentence === output.clause.sentence &&
        numbers.indexOf(input) + numbers.indexOf(output) === 1,
      'the constant has no known case',
    );
    const constant = {label: '比例定数', unit: NO_UNIT};
    const [knownInput, knownOutput] = [input, output].map(mention =>
      createFunctionValue(mention, `わかって いる ${getVariableName(mention)}`),
    );
    builder.addRelation(
      'function',
      constant,
      buildQuotient(knownOutput, buildSquare(knownInput)),
      {
        insight: {
          notice: '「2乗に 比例する」関係は、どんな 形の 式に なるかな。',
          fact: `「${getVariableName(input)}」を $x$、「${getVariableName(output)}」を $y$と すると $y=ax^2$だね。$a$は $y$を $x^2$で わった 値だよ。`,
          reason:
            '2乗に 比例する ときは、$y$を $x^2$で わった 値が いつも 同じだから、1組の 値で 式が きまるんだ。',
        },
      },
    );
    const symbolic = story.directions.asksExpression && letter ? [letter] : [];
    relateQuestion(
      builder,
      [...numbers.slice(2), ...symbolic],
      {input, output},
      value => buildProduct(constant, buildSquare(value)),
      'y=ax^2',
    );
  },
};
