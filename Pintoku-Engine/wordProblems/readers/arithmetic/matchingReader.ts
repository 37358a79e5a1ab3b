import {buildDifference, buildSum} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {containsLemma, containsTag} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {getTermLabel} from '../general/createTerm';
import {getRole} from '../general/getRole';
import {getUnitNoun, qualifyNoun} from '../labels';
import {
  findComparative,
  getParticle,
  getQuestion,
  hasValue,
  isDistributive,
  isGiven,
  isNegated,
} from '../mentions';
import {getTextAfter, getTextBefore} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary, NEGATED_PREDICATE} from '../vocabulary';

/** Things that one person takes one of, whether or not the story says so. */
const PERSONAL_ITEM_LEMMAS = [
  'いす',
  'ぼうし',
  '一輪車',
  '自転車',
  'かさ',
  '弁当',
];

/** The asked thing cannot be left over when it is the fewer, or be short when it is the more. */
const IMPOSSIBLE_ORDER: Record<string, number> = {remainder: -1, shortage: 1};

function listCounts({mentions}: Story): Mention[] {
  return mentions.filter(
    mention => isGiven(mention) && !isOneEach(mention, mentions),
  );
}

function isOneEach(mention: Mention, mentions: Mention[]): boolean {
  return (
    hasValue(mention, 1) &&
    getParticle(mention) !== 'と' &&
    mentions.some(
      other =>
        other.clause === mention.clause &&
        hasValue(other, 1) &&
        isDistributive(other),
    )
  );
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const question = getQuestion(story);
  const [first, second, asked] = [...listCounts(story), question].map(
    mention => {
      const {unit} = mention.amount;
      const role =
        isNegated(mention) && mention.verb?.lemma !== '足りる'
          ? 'remainder'
          : getRole(mention, unit.dimension, story);
      const isMarked = [
        'total',
        'remainder',
        'shortage',
        'difference',
      ].includes(role);
      const label = isMarked
        ? getTermLabel(mention, role, unit, [])
        : qualifyNoun(mention.item?.surface, getUnitNoun(unit));
      return {
        role,
        quantity: createQuantity(
          mention,
          unit.symbol === '人' && !isMarked ? '人の 数' : label,
        ),
      };
    },
  );
  builder.markStructural(
    ...story.mentions.filter(mention => isOneEach(mention, story.mentions)),
  );
  builder.addTarget(asked.quantity, question);
  if (
    ['remainder', 'shortage', 'difference'].includes(asked.role) ||
    findComparative(question)
  ) {
    const counts = [first.quantity, second.quantity];
    const [own, other] =
      counts[0].unit.symbol === asked.quantity.unit.symbol
        ? counts
        : counts.toReversed();
    requireThat(
      own.unit.symbol !== asked.quantity.unit.symbol ||
        own.value?.compare(other.value!) !== IMPOSSIBLE_ORDER[asked.role],
      `"${own.label}" has no ${asked.role}`,
    );
    builder.addRelation(
      'matching',
      asked.quantity,
      buildDifference(first.quantity, second.quantity),
      {isUnordered: true},
    );
    return;
  }
  requireThat(
    (asked.role === 'total' &&
      asked.quantity.unit.symbol === second.quantity.unit.symbol &&
      /あと|まだ|ほか|うしろ|後ろ|あい|空/.test(
        getTextBefore(story, second.quantity.mention!) +
          getTextAfter(story, second.quantity.mention!),
      )) ||
      containsTag(story.tokens, 'stand') ||
      ['remainder', 'shortage'].includes(second.role),
    'nothing is left over or totalled',
  );
  const matchingVerbs = story.mentions.flatMap(mention =>
    (isDistributive(mention) || isNegated(mention)) && mention.verb
      ? mention.verb.lemma
      : [],
  );
  const askedTokens = [...question.lead.slice(-3), ...question.clause.tokens];
  requireThat(
    !['remainder', 'shortage'].includes(second.role) ||
      !(
        containsLemma(askedTokens, ...matchingVerbs) ||
        containsTag(askedTokens, 'need')
      ),
    'the question is about the matched pairs, not the stock',
  );
  const isLeftoverAsked =
    asked.quantity.unit.dimension !== first.quantity.unit.dimension;
  const isSum = isLeftoverAsked !== (second.role === 'shortage');
  builder.addRelation(
    'matching',
    asked.quantity,
    (isSum ? buildSum : buildDifference)(first.quantity, second.quantity),
  );
}

/** People and things matched one to one: 7人にケーキを1こずつ. */
export const matchingReader: StoryReader = {
  questionWords: defineVocabulary(
    NEGATED_PREDICATE,
    '子ども|こども|人|ひと|あと|[空あ]いて|あま[るっ]|のこ[るっり]',
  ),
  handledWords: defineVocabulary(
    NEGATED_PREDICATE,
    '[空あ]いて|あと|まだ|ほか|あま|余|のこ|残|た[りら]|より|ちがい|おお|多|すくな|少な',
  ),
  isApplicable(story) {
    const counts = listCounts(story);
    const units = counts.map(({amount}) => amount.unit);
    const isStated = story.mentions.some(mention =>
      isOneEach(mention, story.mentions),
    );
    const isImplied =
      containsLemma(story.tokens, ...PERSONAL_ITEM_LEMMAS) &&
      units.some(unit => unit.symbol === '人') &&
      !containsTag(story.tokens, 'distributive', 'holding', 'each');
    return (
      counts.length === 2 &&
      units.every(unit => unit.isCounter) &&
      units[0].symbol !== units[1].symbol &&
      !counts.some(isDistributive) &&
      (isStated || isImplied)
    );
  },
  buildModel,
};
