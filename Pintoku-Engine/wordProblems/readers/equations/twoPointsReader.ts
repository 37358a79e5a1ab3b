import {NO_UNIT} from '../../lexicon/counters';
import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildSum,
} from '../../model/formula';
import {createConstant, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {containsTag} from '../../parsing/tokens';
import {formatUnit} from '../../teaching/formatAmount';
import {formatPrintedAmount} from '../labels';
import {
  getDimension,
  getQuestion,
  isUnitAmount,
  listGivenAmounts,
} from '../mentions';
import {getQuestionText} from '../phrases';
import type {StoryReader} from '../reader';
import {createFunctionValue, getVariableName} from './statedFunctionReader';

const LINEAR_PATTERN =
  /[1一]次関数|(?:のび|伸び)[^。]*比例|基本料金[^。]*比例|比例[^。]*基本料金/;
const STEADY_PATTERN =
  /(?:一定の(?:割合|速さ)|同じ割合)で(?:燃|増|減|短|水)|ろうそく|線香/;
const ZERO_INPUT_PATTERN = /つるさない|火をつける前|はじめ|もと|最初|基本料金/;
const ZERO_OUTPUT_PATTERN = /燃えつき|燃え尽き|なくなる|空になる/;

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const question = getQuestion(story);
  const letters = story.mentions.filter(({amount}) =>
    /^[a-z]$/.test(amount.latex ?? ''),
  );
  const numbers = listGivenAmounts(story).filter(
    mention => !letters.includes(mention),
  );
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
  builder.markStructural(...letters, ...story.mentions.filter(isUnitAmount));
  builder.model.allowsNegatives = true;
  const asked = getQuestionText(story);
  const [
    extra = story.directions.asksExpression
      ? letters.find(
          ({amount}) => amount.latex === 'x' && amount.unit !== NO_UNIT,
        )
      : undefined,
  ] = numbers.slice(4);
  const isExhausted = ZERO_OUTPUT_PATTERN.test(asked);
  requireThat(
    !/より|あと|のびは|何c?m(?:のび|短く|長く)/.test(asked),
    'the question is a change, not a value',
  );
  if (!extra && !isExhausted) {
    const phrases = asked.split(/と(?!き)/);
    const targets = phrases.map(phrase =>
      ZERO_INPUT_PATTERN.test(phrase)
        ? intercept
        : phrase.includes('あたり') &&
          Object.assign(slope, {unit: firstOutput.unit}),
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
          ? `1${formatUnit(inputs[0].amount.unit)}あたり`
          : ZERO_INPUT_PATTERN.exec(asked)![0],
      );
    });
    return;
  }
  const isForward =
    extra !== undefined && getDimension(extra) === getDimension(inputs[0]);
  const input = createFunctionValue(
    isForward ? extra : question,
    `そのときの ${inputName}`,
    inputs[0],
  );
  const outputMention = isForward ? question : extra;
  const output = outputMention
    ? createFunctionValue(outputMention, `そのときの ${outputName}`, outputs[0])
    : createConstant(`おわりの ${outputName}`, 0, firstOutput.unit);
  requireThat(
    input.unit.dimension === firstInput.unit.dimension &&
      output.unit.dimension === firstOutput.unit.dimension,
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
  handledTags: ['proportional'],
  isApplicable: story =>
    (LINEAR_PATTERN.test(story.text) || STEADY_PATTERN.test(story.text)) &&
    listGivenAmounts(story).filter(({amount}) => amount.value?.isRational)
      .length >= 4 &&
    !containsTag(story.tokens, 'distributive'),
  buildModel,
};
