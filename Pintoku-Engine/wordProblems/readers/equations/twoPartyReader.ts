import {isJuniorHigh} from '@pintoku/common';
import {Polynomial} from '../../../math/Polynomial';
import {NO_UNIT} from '../../lexicon/counters';
import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildSum,
} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {
  containsLemma,
  containsTag,
  hasLemma,
  hasTag,
  isParticle,
  listLemmas,
} from '../../parsing/tokens';
import type {Clause, Mention, Story, Token} from '../../parsing/types';
import {getDistinctName, getUnitNoun, qualifyNoun} from '../labels';
import {
  getDimension,
  getQuestion,
  hasMarker,
  hasValue,
  isDistributive,
  isGiven,
  listHeadcounts,
  listMentions,
} from '../mentions';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

/** The clause that says how the two amounts compare in the end: 「3倍になる」, 「等しくなる」. */
function findOutcome({clauses}: Story): Clause | undefined {
  return clauses.findLast(
    ({tokens}) =>
      tokens.some(
        token =>
          ['倍', ''].includes(token.amount?.unit.symbol ?? '-') &&
          token.amount!.status === 'given' &&
          token.amount!.unit !== NO_UNIT,
      ) ||
      (containsTag(tokens, 'same') && containsTag(tokens, 'become', 'do')),
  );
}

/** Returns how each party's amount changes: both grow, both shrink, or one gives to the other. */
function getSigns(story: Story, findParty: (token: Token) => number): number[] {
  const {tokens} = story;

  const transfer = story.clauses.find(
    ({predicate}) => hasTag(predicate, 'give') || hasLemma(predicate, '移す'),
  );
  if (transfer) {
    const recipient = transfer.tokens.findLast(
      (token, index) =>
        findParty(token) >= 0 &&
        transfer.tokens
          .slice(index + 1, index + 4)
          .find(word => isParticle(word, 'に', 'へ', 'が', 'は', 'から'))
          ?.lemma.match(/に|へ/),
    );
    requireThat(recipient, 'the transfer has no recipient');
    return [0, 1].map(index => (index === findParty(recipient) ? 1 : -1));
  }
  const isSpent = containsTag(tokens, 'buy', 'consume', 'pay');
  const isSaved = tokens.some(
    token =>
      hasTag(token, 'acquire', 'add') || hasLemma(token, '入れる', '貯金'),
  );
  requireThat(
    isSpent !== isSaved && containsTag(tokens, 'same', 'distributive'),
    'the parties do not change alike',
  );
  return isSpent ? [-1, -1] : [1, 1];
}

/** Elementary school closes the gap between the two amounts instead of writing an equation. */
function relateGap(
  builder: ModelBuilder,
  starts: Mention[],
  paces: Mention[],
  signs: number[],
  change: Quantity,
): void {
  const {unit} = starts[0].amount;
  const deriveDifference = (pair: Mention[], noun: string, label: string) => {
    const operands = pair.map((mention, index) =>
      createQuantity(
        mention,
        qualifyNoun(getDistinctName(starts[index], [starts[1 - index]]), noun),
      ),
    );
    return builder.addRelation(
      'compare',
      {label, unit},
      buildDifference(...operands),
      {isUnordered: true},
    ).result;
  };
  const getOrder = ([first, second]: Mention[]) =>
    first.amount
      .value!.mul(first.amount.unit.size)
      .compare(second.amount.value!.mul(second.amount.unit.size));
  requireThat(
    getOrder(starts) === -signs[0] * (paces.length > 0 ? getOrder(paces) : 1),
    'the gap widens',
  );
  const gap = deriveDifference(starts, getUnitNoun(unit), 'はじめの ちがい');
  if (paces.length > 0) {
    builder.addRelation(
      'groups',
      gap,
      buildProduct(
        deriveDifference(paces, '1回分', '1回で ちぢまる ちがい'),
        change,
      ),
    );
    return;
  }
  builder.addRelation('half', change, buildQuotient(gap, 2), {
    insight: {
      notice: '1つ わたすと、ちがいは いくつ ちぢまるかな。',
      fact: 'ちがいを 半分ずつに すれば、同じに なるね。',
    },
  });
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const question = getQuestion(story);
  const outcome = findOutcome(story)!;
  const structural = [
    ...listHeadcounts(story, 2).filter(
      mention => mention.amount.unit.symbol === '人',
    ),
    ...story.mentions.filter(
      mention => hasValue(mention, 1) || mention.amount.status === 'indefinite',
    ),
  ];
  const [comparison] = listMentions(story, 'proportion', 'ratio');
  const amounts = story.mentions.filter(
    mention =>
      isGiven(mention) &&
      mention !== comparison &&
      !structural.includes(mention),
  );
  const paces = amounts.filter(
    mention =>
      isDistributive(mention) ||
      mention.amount.perUnit ||
      hasMarker(mention, 'daily', 'weekly', 'monthly'),
  );
  const starts = amounts.filter(mention => !paces.includes(mention));
  requireThat(
    starts.length === 2 &&
      [0, 2].includes(paces.length) &&
      amounts.every(
        mention =>
          mention.amount.unit.dimension === starts[0].amount.unit.dimension,
      ),
    'the story does not have two starting amounts',
  );
  requireThat(
    starts.every(
      ({verb}) =>
        !verb ||
        hasTag(verb, 'hold', 'exist', 'copula') ||
        verb.inflections.includes('progressive'),
    ),
    'an amount is not a starting amount',
  );
  const {unit} = starts[0].amount;

  const ownLemmas = starts.map((start, index) =>
    listLemmas(start.descriptors).filter(
      lemma => !containsLemma(starts[1 - index].descriptors, lemma),
    ),
  );
  const findParty = (token: Token) =>
    ownLemmas.findIndex(lemmas => lemmas.includes(token.lemma));
  const signs = getSigns(story, findParty);
  const askedDimension = getDimension(question);
  requireThat(
    paces.length > 0
      ? ['months', 'time'].includes(askedDimension)
      : [unit.dimension, 'none'].includes(askedDimension) &&
          !containsTag(question.before, 'remainder', 'current') &&
          !hasTag(question.verb, 'become', 'hold', 'remain'),
    'the question is not about the change',
  );
  requireThat(
    !hasMarker(question, 'total') &&
      (!containsLemma(story.tokens, '出し合う') ||
        (hasLemma(question.verb, '出す', '出し合う') &&
          (isDistributive(question) ||
            question.clause.tokens.some(({amount}) =>
              amount?.value?.equals(1),
            )))),
    'the question is about the sum of both changes',
  );
  const changeLabel =
    paces.length > 0
      ? 'たつ 期間'
      : `${signs[0] === signs[1] ? (signs[0] > 0 ? '増える' : '使う') : 'わたす'} ${getUnitNoun(unit)}`;
  const change: Quantity = {
    label: changeLabel,
    unit: paces.length > 0 ? question.amount.unit : unit,
  };
  builder.markStructural(...structural);
  builder.addTarget(change, question);
  if (
    !isJuniorHigh(story.grade) &&
    !comparison &&
    (paces.length > 0 || signs[0] !== signs[1])
  ) {
    relateGap(builder, starts, paces, signs, change);
    return;
  }
  const finals = starts.map((start, index) => {
    const name = getDistinctName(start, [starts[1 - index]]);
    const label = qualifyNoun(name, getUnitNoun(unit));
    const step =
      paces.length > 0
        ? buildProduct(
            createQuantity(paces[index], qualifyNoun(name, '1回分')),
            change,
          )
        : change;
    return builder.deriveQuantity(
      'change',
      `そのときの ${label}`,
      unit,
      (signs[index] > 0 ? buildSum : buildDifference)(
        createQuantity(start, `はじめの ${label}`),
        step,
      ),
    );
  });

  const order = [
    ...new Set(outcome.tokens.map(findParty).filter(index => index >= 0)),
  ];
  const [subject, standard] = (order.length === 2 ? order : [0, 1]).map(
    index => finals[index],
  );
  if (comparison?.amount.ratioTerms) {
    const [first, second] = comparison.amount.ratioTerms.map(term => ({
      label: '比',
      unit: NO_UNIT,
      value: Polynomial.from(term),
    }));
    builder.addRelation(
      'proportion',
      second,
      buildQuotient(buildProduct(standard, first), subject),
    );
    builder.markStructural(comparison);
  } else {
    requireThat(
      !comparison || order.length === 2,
      'the multiple does not name both parties',
    );
    builder.addRelation(
      comparison ? 'times' : 'compare',
      subject,
      comparison
        ? buildProduct(
            standard,
            createQuantity(requireOne([comparison], 'multiple'), '倍'),
          )
        : standard,
    );
  }
}

/** Two amounts that change by an unknown until they compare in a stated way: spending, savings, a transfer. */
export const twoPartyReader: StoryReader = {
  questionWords: defineVocabulary('同じ|おなじ|[A-Z]|あげた|わたした'),
  handledWords: defineVocabulary('残|のこ'),
  handledTags: ['ratio'],
  isApplicable: story =>
    findOutcome(story) !== undefined &&
    containsTag(story.tokens, 'become', 'do'),
  buildModel,
};
