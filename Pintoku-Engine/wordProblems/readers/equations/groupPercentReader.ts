import {PROPORTION_UNIT} from '../../lexicon/counters';
import {
  buildDifference,
  buildProduct,
  buildSignedSum,
  buildSum,
} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {
  containsLemma,
  hasTag,
  isEntity,
  listDescriptors,
  splitTokens,
} from '../../parsing/tokens';
import type {Story} from '../../parsing/types';
import {addNamedTargets} from '../askedPhrases';
import {getDirection} from '../general/comparisonPhrases';
import {getUnitNoun, qualifyNoun} from '../labels';
import {
  getDimension,
  getQuestion,
  hasValue,
  isGiven,
  listHeadcounts,
  listLeadingTokens,
  listMentions,
} from '../mentions';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

const EARLIER_LEMMAS = ['去年', '先月', '先週', '昨日', '定価'];
const MEMBER_LEMMAS = ['生徒', '部員'];
const LATER_LEMMAS = ['今年', '今月', '今週', '今日'];

function listTotals({mentions}: Story) {
  return mentions.filter(
    mention =>
      isGiven(mention) &&
      getDimension(mention) !== 'proportion' &&
      !hasValue(mention, 1),
  );
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const question = getQuestion(story);
  const [before, after] = listTotals(story);
  const {unit} = before.amount;
  const noun = unit.dimension === 'money' ? '値段' : getUnitNoun(unit);
  requireThat(
    after.amount.unit.dimension === unit.dimension &&
      getDirection(before) === 0 &&
      !containsLemma(before.clause.tokens, ...LATER_LEMMAS),
    'the first total is not the base of the percentages',
  );
  const findPeriod = (lemmas: string[]) =>
    story.tokens.find(
      token => lemmas.includes(token.lemma) && token.lemma !== '定価',
    )?.surface;
  const isChange = listMentions(story, 'proportion').every(
    mention => getDirection(mention) !== 0,
  );
  const earlier = findPeriod(EARLIER_LEMMAS) ?? (isChange ? 'もと' : '');
  const later = isChange
    ? `${findPeriod(LATER_LEMMAS) ?? 'かわった あと'}の`
    : 'あてはまる';
  const groups = listMentions(story, 'proportion').map(mention => {
    const word = listDescriptors(listLeadingTokens(mention)).findLast(
      token => !hasTag(token, 'time') && !MEMBER_LEMMAS.includes(token.lemma),
    );
    requireThat(word, `"${mention.token.surface}" is of no group`);
    const base: Quantity = {
      label: qualifyNoun(qualifyNoun(earlier, word.surface), noun),
      unit,
    };
    return {
      word,
      base,
      share: createQuantity(
        mention,
        qualifyNoun(
          word.surface,
          `${['減る ', '', '増える '][getDirection(mention) + 1]}割合`,
        ),
      ),
      direction: getDirection(mention),
    };
  });
  requireThat(
    groups[0].word.lemma !== groups[1].word.lemma &&
      (groups[0].direction === 0) === (groups[1].direction === 0),
    'the percentages are not of two groups',
  );
  builder.addRelation(
    'combine',
    createQuantity(before, qualifyNoun(earlier, '合計')),
    buildSum(...groups.map(group => group.base)),
  );
  const deriveParts = () =>
    groups.map(({word, base, share, direction}) => {
      const factor = direction
        ? builder.deriveQuantity(
            'percentChange',
            `${later} ${word.surface}の 割合`,
            PROPORTION_UNIT,
            (direction > 0 ? buildSum : buildDifference)(1, share),
          )
        : share;
      return builder.deriveQuantity(
        'percent',
        qualifyNoun(`${later} ${word.surface}`, noun),
        unit,
        buildProduct(base, factor),
      );
    });
  const totalDirection = getDirection(after);
  const asksLater = containsLemma(question.before, ...LATER_LEMMAS);
  requireThat(
    asksLater ||
      containsLemma(question.clause.tokens, ...EARLIER_LEMMAS) ||
      (groups[0].direction === 0 &&
        question.before.every(token => token.kind !== 'verb')),
    'the question may be about either time',
  );
  requireThat(
    !asksLater || !containsLemma(question.clause.tokens, ...EARLIER_LEMMAS),
    'the question is about both times',
  );
  const firstShare = groups[0].share.mention!.token;
  const [baseTokens, shareTokens] = splitTokens(
    story.tokens.filter(token => !question.clause.sentence.includes(token)),
    token => token === firstShare,
  );
  requireThat(
    isChange ||
      !shareTokens ||
      question.clause.tokens
        .filter(
          token =>
            isEntity(token) ||
            (token.kind === 'verb' && !hasTag(token, 'copula', 'exist', 'ask')),
        )
        .every(
          ({lemma}) =>
            !containsLemma(shareTokens, lemma) ||
            containsLemma([...baseTokens, groups[1].word], lemma) ||
            MEMBER_LEMMAS.includes(lemma),
        ),
    'the question names the condition that the percentages select',
  );
  const parts = totalDirection === 0 || asksLater ? deriveParts() : [];
  if (totalDirection === 0) {
    builder.addRelation(
      'combine',
      createQuantity(after, `${later} 合計`),
      buildSum(...parts),
    );
  } else {
    const changes = groups.map(({word, base, share, direction}) => ({
      formula: builder.deriveQuantity(
        'percent',
        qualifyNoun(word.surface, direction > 0 ? '増えた 分' : '減った 分'),
        unit,
        buildProduct(base, share),
      ),
      sign: direction === totalDirection ? (1 as const) : (-1 as const),
    }));
    builder.addRelation(
      'change',
      createQuantity(
        after,
        totalDirection > 0 ? '全体で 増えた 分' : '全体で 減った 分',
      ),
      buildSignedSum(changes),
    );
  }
  builder.markStructural(...listHeadcounts(story, 1));
  builder.model.preferredUnknowns.push(...groups.map(group => group.base));
  addNamedTargets(
    builder,
    groups.map(({word, base}, index) => ({
      quantity: asksLater ? parts[index] : base,
      name: word.surface,
      lemmas: [word.lemma],
    })),
  );
}

/** Two groups with a known total, and a second total after a different percentage of each. */
export const groupPercentReader: StoryReader = {
  questionWords: defineVocabulary('[昨去今]年度?|[先今][月週]|生徒|部員'),
  handledWords: defineVocabulary(
    'より|安く|高く|多く|少なく|[変か]わ(?:らな[いか]|りません)',
  ),
  handledTags: ['discount', 'markup', 'reduce'],
  isApplicable: story =>
    listMentions(story, 'proportion').filter(isGiven).length === 2 &&
    listTotals(story).length === 2,
  buildModel,
};
