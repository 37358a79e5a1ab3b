import {Polynomial} from '../../../math/Polynomial';
import {buildProduct, buildSum} from '../../model/formula';
import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {containsTag, hasTag} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {getUnitNoun} from '../labels';
import {
  findComparative,
  hasValue,
  isAsked,
  isGiven,
  isUnitAmount,
  listUnitFacts,
} from '../mentions';
import {getTextAfter} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

/** 「これは何秒ですか」 asks for the last amount itself. */
function isRestated({text}: Story): boolean {
  return /。[こそ]れは,?何[^。]*。$/.test(text);
}

function listConverted(story: Story): Mention[] {
  return story.mentions.filter(
    mention =>
      !listUnitFacts(story).includes(mention) &&
      !(
        isRestated(story) &&
        hasValue(mention, 1) &&
        (mention.amount.unit.isCounter || isUnitAmount(mention))
      ),
  );
}

function listUnits(story: Story) {
  const units = listConverted(story).flatMap(({amount}) => amount.printedUnits);
  return units
    .filter(
      (unit, index) =>
        units.findIndex(({symbol}) => symbol === unit.symbol) === index,
    )
    .sort((left, right) => left.size.compare(right.size));
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const [given, ...questions] = listConverted(story);
  const earlierTokens = story.tokens.filter(
    token =>
      token.offset < questions[0].clause.sentence[0].offset ||
      given.clause.tokens.includes(token),
  );
  requireThat(
    questions[0].clause.sentence.every(
      token =>
        !['noun', 'verb', 'adjective'].includes(token.kind) ||
        earlierTokens.some(
          ({lemma}) =>
            lemma === token.lemma ||
            (token.kind === 'verb' &&
              lemma[0] === token.lemma[0] &&
              /[一-鿿]/.test(lemma[0])),
        ) ||
        (token.lemma === '時間' && given.amount.unit.dimension === 'time') ||
        hasTag(
          token,
          'anaphor',
          'pronoun',
          'copula',
          'exist',
          'become',
          'ask',
          'total',
          'count',
          'equal',
        ),
    ) &&
      !containsTag(
        story.tokens,
        'distributive',
        'daily',
        'weekly',
        'monthly',
        'each',
        'remainder',
        'remain',
      ) &&
      (isRestated(story) || !containsTag(story.tokens, 'shape', 'side')) &&
      !getTextAfter(story, given).startsWith('半') &&
      !findComparative(given),
    'the question is not the same amount in another unit',
  );
  const [small, large] = listUnits(story);
  const noun = getUnitNoun(small);
  const size = {
    label: `1${large.spelling}の ${noun}`,
    unit: small,
    value: Polynomial.from(large.size.div(small.size)),
  };
  const count: Quantity = {
    label: `${large.spelling}の 数`,
    unit: {...large, dimension: large.symbol},
  };
  const rest: Quantity = {label: `はしたの ${noun}`, unit: small};
  const whole: Quantity = {label: `全部の ${noun}`, unit: small};
  const {value, printedUnits, unit} = given.amount;
  const isSplit =
    questions.flatMap(({amount}) => amount.printedUnits).length > 1;
  requireThat(
    printedUnits.length === 1 || !isSplit,
    'a compound amount is asked as a compound',
  );
  if (
    printedUnits.length > 1 &&
    questions[0].amount.unit.symbol === small.symbol
  ) {
    count.value = Polynomial.from(value!.div(size.value).coefficient.floor());
    rest.value = value!.sub(size.value.mul(count.value));
  } else {
    (unit.symbol === large.symbol ? count : whole).value = value;
  }
  const product = buildProduct(size, count);
  if (rest.value) {
    builder.addRelation(
      'combine',
      whole,
      buildSum(
        builder.deriveQuantity(
          'groups',
          `${count.value}${large.spelling}の ${noun}`,
          small,
          product,
        ),
        rest,
      ),
    );
  } else {
    builder.addRelation(
      'groups',
      whole,
      product,
      isSplit ? {remainder: rest, quotientRounding: 'down'} : {},
    );
  }
  builder.markStructural(...story.mentions);
  builder.model.targets.push(
    ...(whole.value ? [count, ...(isSplit ? [rest] : [])] : [whole]).map(
      quantity => ({quantity, units: [quantity.unit]}),
    ),
  );
  requireThat(!isSplit || whole.value, 'a larger unit is asked as a compound');
  builder.model.answerSeparator = '';
}

/** A larger unit as equal groups of a smaller one: 3週間は何日, 85秒は何分何秒. */
export const largeUnitReader: StoryReader = {
  handledWords: defineVocabulary('(?<=[りきみ])(?:つづ|続)け'),
  isApplicable(story) {
    const units = listUnits(story);
    const [given, ...questions] = listConverted(story);
    return (
      units.length === 2 &&
      units[0].dimension === units[1].dimension &&
      units[0].size.lt(units[1].size) &&
      units[0].dimension !== 'proportion' &&
      isGiven(given) &&
      given.amount.value!.isRational &&
      questions.every(isAsked) &&
      !story.mentions.some(({amount}) => amount.perUnit)
    );
  },
  buildModel,
};
