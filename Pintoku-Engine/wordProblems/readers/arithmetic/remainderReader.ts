import {getUnit} from '../../lexicon/counters';
import {buildDifference, buildProduct} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Story} from '../../parsing/types';
import {formatUnit} from '../../teaching/formatAmount';
import {getUnitNoun} from '../labels';
import {
  getDimension,
  hasValue,
  isAsked,
  isUnitAmount,
  listGivenAmounts,
} from '../mentions';
import {getQuestionText, getTextAfter} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

/** What the question does with the remainder. */
const QUESTIONS = {
  complement: /あと何|あとなん|あといくつ/,
  last: /(?:最後|さい後|さいご)の/,
  both: /(?:あま|余)[りる]/,
  roundUp: /少なくとも|何[列段日][目め]/,
};

function findQuestionKind(story: Story): string | undefined {
  const text = getQuestionText(story);
  return Object.entries(QUESTIONS).find(([, pattern]) =>
    pattern.test(text),
  )?.[0];
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const kind = findQuestionKind(story);
  const questions = story.mentions.filter(isAsked);
  const givens = listGivenAmounts(story).filter(
    mention => !hasValue(mention, 1),
  );
  const divisorMention = requireOne(
    givens.filter(mention =>
      /^(?:ずつ|入[りる]|の(?:束|たば)で|[^,。を]*同じ数ずつ|の[^,。]*をできるだけ)/.test(
        getTextAfter(story, mention),
      ),
    ),
    'divisor',
  );
  const totalMention = requireOne(
    givens.filter(mention => mention !== divisorMention),
    'dividend',
  );
  const {unit} = totalMention.amount;
  const noun = getUnitNoun(unit);
  const isSharing = getTextAfter(story, divisorMention).includes('同じ数ずつ');
  const isBundled = /^の(?:束|たば)でしか/.test(
    getTextAfter(story, divisorMention),
  );
  const asksItems =
    getDimension(questions.at(-1)!) ===
    (isSharing ? unit.dimension : getDimension(divisorMention));
  requireThat(
    (isSharing ||
      isBundled ||
      getDimension(divisorMention) === unit.dimension) &&
      questions.length === (kind === 'both' ? 2 : 1) &&
      (kind === 'roundUp'
        ? !isSharing && (isBundled || !asksItems)
        : asksItems) &&
      (kind !== 'complement' ||
        /(?:あまり|余り)が[出で]ない/.test(story.text)) &&
      (kind !== 'last' || !isSharing),
    'the amounts are not one division',
  );
  const divisor = createQuantity(
    divisorMention,
    isSharing ? '分ける 数' : `1つ分の ${noun}`,
  );
  const quotient = isSharing
    ? {label: `1${formatUnit(divisor.unit, '1')}分の ${noun}`, unit}
    : {
        label: 'まとまりの 数',
        unit:
          (kind === 'both' || !asksItems) && questions[0].amount.unit.isCounter
            ? questions[0].amount.unit
            : getUnit('つ'),
      };
  const remainder = {label: 'あまり', unit};
  builder.addRelation(
    'groups',
    createQuantity(totalMention, `全部の ${noun}`),
    isSharing
      ? buildProduct(quotient, divisor)
      : buildProduct(divisor, quotient),
    kind === 'roundUp'
      ? {quotientRounding: 'up'}
      : {quotientRounding: 'down', remainder},
  );
  builder.markStructural(
    ...story.mentions.filter(
      mention =>
        hasValue(mention, 1) &&
        (mention.amount.unit.isCounter || isUnitAmount(mention)),
    ),
  );
  if (kind === 'complement' || kind === 'last') {
    builder.model.orderings.push([1, remainder]);
  }
  const deriveComplement = () =>
    builder.deriveQuantity(
      'shortage',
      `たりない ${noun}`,
      unit,
      buildDifference(
        {...divisor, label: `もう 1回 分けるのに いる ${noun}`, unit},
        remainder,
      ),
    );
  const deriveBought = () =>
    builder.deriveQuantity(
      'groups',
      '買う 数',
      divisor.unit,
      buildProduct(divisor, quotient),
    );
  const targets = {
    both: () => [quotient, remainder],
    last: () => [remainder],
    complement: () => [deriveComplement()],
    roundUp: () => [asksItems ? deriveBought() : quotient],
  }[kind!]!();
  targets.forEach((target, index) =>
    builder.addTarget(target, questions[index]),
  );
}

/** One division whose question turns on the remainder: the last page, how many more, or at least how many. */
export const remainderReader: StoryReader = {
  questionWords: defineVocabulary(
    '少なくとも|あと|最後|さい[後ご]|(?<=何.)[目め]|前から',
  ),
  handledTags: [
    'divide',
    'put',
    'take',
    'progress',
    'buy',
    'remain',
    'remainder',
  ],
  vocabulary: defineVocabulary(
    'ずつ|同じ数|できるだけ多く|少なくとも|あと|最後|さい後|さいご|くみ出|切り[取と]|とれ|(?<=何.)[目め]',
    '(?:あまり|余り)が[出で]ない|でしか買えません|(?<=番号?)じゅん|前(?=から|の列)',
  ),
  isApplicable: story =>
    findQuestionKind(story) !== undefined &&
    /できるだけ|少なくとも|最後|さい[後ご]|[出で]ない|何.[目め]/.test(
      story.text,
    ),
  buildModel,
};
