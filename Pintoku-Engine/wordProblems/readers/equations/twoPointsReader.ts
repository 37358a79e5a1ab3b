import {NO_UNIT} from '../../lexicon/counters';
import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildSum,
} from '../../model/formula';
import {createConstant, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {containsTag, joinSurfaces} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';
import {formatUnit} from '../../teaching/formatAmount';
import {formatPrintedAmount} from '../labels';
import {
  getDimension,
  getQuestion,
  isUnitAmount,
  listGivenAmounts,
} from '../mentions';
import {findAmounts, getQuestionText} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {createFunctionValue, getVariableName} from './statedFunctionReader';

const LINEAR_PATTERN =
  /[1一]次関数|(?:のび|伸び)[^。]*比例|基本料金[^。]*比例|比例[^。]*基本料金/;
const STEADY_PATTERN =
  /(?:一定の(?:割合|速さ)|同じ割合)で(?:燃|増|減|短|水)|ろうそく|線香/;
const ZERO_INPUT_PATTERN = /つるさない|火をつける前|はじめ|もと|最初|基本料金/;
const ZERO_OUTPUT_PATTERN = /燃えつき|燃え尽き|なくなる|空になる/;

/** A candle's length when it is lit, and one later case. */
const CANDLE_PATTERN =
  '<length>の(?:ろうそく|線香)(?:があ[^。]*。[^。\\d]*)?に火をつけ[^\\d]*<time>後[^。\\d]*<length>に(?:なっ|なり)';

interface Line {
  slope: Quantity;
  intercept: Quantity;
  /** The input and output of one case, for their names and units. */
  sample: Mention[];
  unused: Mention[];
}

function deriveLineFromStart(
  builder: ModelBuilder,
  [start, time, length, ...unused]: Mention[],
): Line {
  requireThat(
    length && getDimension(time) === 'time',
    'the later case is not two numbers',
  );
  const intercept = createFunctionValue(start, 'はじめの 長さ');
  const slope = builder.deriveQuantity(
    'function',
    '変化の 割合',
    NO_UNIT,
    buildQuotient(
      buildDifference(
        createFunctionValue(length, `${formatPrintedAmount(time)}後の 長さ`),
        intercept,
      ),
      createFunctionValue(time, '燃えた 時間'),
    ),
    {
      notice: `${formatPrintedAmount(time)}で、長さは どれだけ かわったかな。`,
      fact: '時間を $x$、長さを $y$と すると $y=ax+b$で、$b$は はじめの 長さだね。$a$は、$y$の 増加量を $x$の 増加量で わった 値だよ。',
      reason:
        '一定の 割合で 短く なるから、かわった 長さを 時間で わると、1あたりの 変化が わかるんだ。',
    },
  );
  return {slope, intercept, sample: [time, length], unused};
}

function deriveLineFromCases(builder: ModelBuilder, numbers: Mention[]): Line {
  const [inputs, outputs] = [0, 1].map(parity =>
    numbers.slice(0, 4).filter((_, index) => index % 2 === parity),
  );
  requireThat(
    outputs.length === 2 &&
      [inputs, outputs].every(
        ([first, second]) =>
          first.amount.unit.symbol === second.amount.unit.symbol,
      ) &&
      getDimension(inputs[0]) !== getDimension(outputs[0]) &&
      inputs.every(
        (input, index) =>
          input.clause.sentence === outputs[index].clause.sentence,
      ),
    'the story does not start with two cases',
  );
  const [inputName, outputName] = [inputs[0], outputs[0]].map(getVariableName);
  const [firstInput, secondInput] = inputs.map((mention, index) =>
    createFunctionValue(mention, `${index + 1}つ目の ${inputName}`),
  );
  const [firstOutput, secondOutput] = outputs.map((mention, index) =>
    createFunctionValue(
      mention,
      `${formatPrintedAmount(inputs[index])}の ときの ${outputName}`,
    ),
  );
  const slope = builder.deriveQuantity(
    'function',
    '変化の 割合',
    NO_UNIT,
    buildQuotient(
      buildDifference(secondOutput, firstOutput),
      buildDifference(secondInput, firstInput),
    ),
    {
      notice: `「${inputName}」が 1 ふえると、「${outputName}」は どれだけ かわるかな。`,
      fact: `「${inputName}」を $x$、「${outputName}」を $y$と すると $y=ax+b$だね。$a$は、$y$の 増加量を $x$の 増加量で わった 値だよ。`,
      reason: `「${outputName}」は 一定の 割合で かわるから、2つの 場合の 差を くらべると、1あたりの 変化が わかるんだ。`,
    },
  );
  const intercept = builder.deriveQuantity(
    'function',
    `${inputName}が 0の ときの ${outputName}`,
    firstOutput.unit,
    buildDifference(firstOutput, buildProduct(slope, firstInput)),
    {
      fact: `$y=ax+b$の $b$は、${formatPrintedAmount(inputs[0])}の ときの 値から、それまでに かわった ぶんを ひいた 値だね。`,
      reason: `「${inputName}」を 0まで もどすと、かわる 前の「${outputName}」が 残るんだ。`,
    },
  );
  return {
    slope,
    intercept,
    sample: [inputs[0], outputs[0]],
    unused: numbers.slice(4),
  };
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const question = getQuestion(story);
  const letters = story.mentions.filter(({amount}) =>
    /^[a-z]$/.test(amount.latex ?? ''),
  );
  const numbers = listGivenAmounts(story).filter(
    mention => !letters.includes(mention),
  );
  const {slope, intercept, sample, unused} = (
    findAmounts(story, CANDLE_PATTERN)[0] === numbers[0]
      ? deriveLineFromStart
      : deriveLineFromCases
  )(builder, numbers);
  const [inputName, outputName] = sample.map(getVariableName);
  builder.markStructural(...letters, ...story.mentions.filter(isUnitAmount));
  builder.model.allowsNegatives = true;
  const asked = getQuestionText(story);
  const [
    extra = story.directions.asksExpression
      ? letters.find(
          ({amount}) => amount.latex === 'x' && amount.unit !== NO_UNIT,
        )
      : undefined,
  ] = unused;
  const isExhausted = ZERO_OUTPUT_PATTERN.test(asked);
  requireThat(
    !/さらに|それから|その後/.test(joinSurfaces(question.clause.sentence)) &&
      !/より|あと|のびは|燃え[るた]|何c?m(?:のび|短く|長く)/.test(asked),
    'the question is a change, not a value',
  );
  if (!extra && !isExhausted) {
    const phrases = asked.split(/と(?!き)/);
    const targets = phrases.map(phrase =>
      ZERO_INPUT_PATTERN.test(phrase)
        ? intercept
        : phrase.includes('あたり') &&
          Object.assign(slope, {unit: intercept.unit}),
    );
    targets.forEach((target, index) => {
      requireThat(
        target,
        `"${phrases[index]}" is neither the start nor the rate`,
      );
      builder.addTarget(
        target,
        question,
        target === slope
          ? `1${formatUnit(sample[0].amount.unit)}あたり`
          : ZERO_INPUT_PATTERN.exec(asked)![0],
      );
    });
    return;
  }
  const isForward =
    extra !== undefined && getDimension(extra) === getDimension(sample[0]);
  const input = createFunctionValue(
    isForward ? extra : question,
    `${isExhausted ? 'なくなるまで' : 'そのとき'}の ${inputName}`,
    sample[0],
  );
  const outputMention = isForward ? question : extra;
  const output = outputMention
    ? createFunctionValue(outputMention, `そのときの ${outputName}`, sample[1])
    : createConstant(`おわりの ${outputName}`, 0, intercept.unit);
  requireThat(
    input.unit.dimension ===
      createFunctionValue(sample[0], inputName).unit.dimension &&
      output.unit.dimension === intercept.unit.dimension,
    'the last case is in other units',
  );
  builder.addRelation(
    'function',
    output,
    buildSum(buildProduct(slope, input), intercept),
    {
      insight: {
        fact: '$a$と $b$が きまったから、$y=ax+b$に わかって いる 値を 代入するよ。',
        reason: `「${inputName}」と「${outputName}」の どの 組も、同じ 式を 満たすからだよ。`,
      },
    },
  );
  builder.addAskedTargets();
}

/** A linear function known by two of its cases: a spring, a candle, a fee. */
export const twoPointsReader: StoryReader = {
  handledWords: defineVocabulary('残|のこ|短く|(?:つるさ|下げ)ない'),
  handledTags: ['proportional'],
  questionWords: defineVocabulary(
    ZERO_INPUT_PATTERN.source,
    ZERO_OUTPUT_PATTERN.source,
    'つる[しす]|入っていた|使っ|つく[るっ]|作[るっ]|残り',
  ),
  isApplicable: story =>
    (LINEAR_PATTERN.test(story.text) || STEADY_PATTERN.test(story.text)) &&
    (findAmounts(story, CANDLE_PATTERN).length > 0 ||
      listGivenAmounts(story).filter(({amount}) => amount.value?.isRational)
        .length >= 4) &&
    !containsTag(story.tokens, 'distributive'),
  buildModel,
};
