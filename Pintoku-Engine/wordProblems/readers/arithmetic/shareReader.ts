import {isJuniorHigh} from '@pintoku/common';
import {PROPORTION_UNIT} from '../../lexicon/counters';
import {buildDifference, buildProduct, buildSum} from '../../model/formula';
import {
  createConstant,
  createMeasure,
  createQuantity,
  type ModelBuilder,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {
  containsLemma,
  containsTag,
  hasTag,
  isEntity,
} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {getDistinctName, getUnitNoun, joinName, qualifyNoun} from '../labels';
import {
  getDimension,
  isAsked,
  isGiven,
  listHeadcounts,
  listMentions,
} from '../mentions';
import {getQuestionText, getTextAfter, getTextBefore} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

const REST_PATTERN = /残|のこ|あと(?=何)|その他|ない|ません/;

interface Stage {
  /** A share of the whole, of what earlier stages left, or of the part before it. */
  base: 'whole' | 'rest' | 'part';
  shares: Mention[];
}

function listStages(story: Story): Stage[] {
  const stages: Stage[] = [];
  for (const share of listMentions(story, 'proportion').filter(isGiven)) {
    const text = getTextBefore(story, share);
    const base = /(?:残り|のこり|残った[^の,]*)の$/.test(text)
      ? 'rest'
      : /(?:その(?:うちの?|中の)?),?$/.test(text) && stages.length > 0
        ? 'part'
        : 'whole';
    const standard = /([^,はがにを]+)の$/.exec(text)?.[1];
    const firstStandard = /([^,はがにをの]+)の$/.exec(
      getTextBefore(story, stages[0]?.shares[0] ?? share),
    )?.[1];
    requireThat(
      share.amount.unit.symbol !== '倍' &&
        (base === 'whole' ? stages.length <= 1 : stages.length > 0) &&
        (base !== 'whole' ||
          stages.length === 0 ||
          !standard ||
          /全体|はじめ/.test(standard) ||
          standard.endsWith(firstStandard ?? '全体')),
      `the base of "${share.token.surface}" is unclear`,
    );
    if (base === 'whole' && stages.length > 0) {
      stages[0].shares.push(share);
    } else {
      stages.push({base, shares: [share]});
    }
  }
  return stages;
}

function createShare(mention: Mention, story: Story): Quantity {
  const others = listMentions(story, 'proportion').filter(
    other => other !== mention && isGiven(other),
  );
  const name = getDistinctName({...mention, item: undefined}, others);
  return createQuantity(
    mention,
    name || !mention.verb?.pastForm
      ? qualifyNoun(name, '割合')
      : `${mention.verb.pastForm} 割合`,
  );
}

/** 「その3/8」 narrows a part down, and the other amount is that last part. */
function relateNestedParts(
  builder: ModelBuilder,
  stages: Stage[],
  whole: Quantity,
  end: Mention,
): Quantity {
  const lastShare = stages.at(-1)!.shares[0];
  const words = lastShare.after.filter(isEntity);
  requireThat(
    stages.every(({base, shares}) => base !== 'rest' && shares.length === 1) &&
      words.length > 0 &&
      words.every(({lemma}) => containsLemma(end.clause.sentence, lemma)),
    'the other amount is not the last part',
  );
  return stages.reduce((base, {shares: [share]}) => {
    const name = joinName(share.after.filter(isEntity));
    return builder.deriveQuantity(
      'percent',
      qualifyNoun(name, getUnitNoun(whole.unit)),
      whole.unit,
      buildProduct(base, createQuantity(share, qualifyNoun(name, '割合'))),
    );
  }, whole);
}

function relateRests(
  builder: ModelBuilder,
  stages: Stage[],
  whole: Quantity,
): Quantity {
  return stages.reduce((base, {shares}, index) => {
    const name = stages.length > 1 ? `${index + 1}回目の 残り` : '残り';
    const rest = builder.deriveQuantity(
      'percentChange',
      `${name}の 割合`,
      PROPORTION_UNIT,
      buildDifference(
        1,
        ...shares.map(share => createShare(share, builder.story)),
      ),
      {
        fact: `「${base.label}」を 1と みると、残りは 1から ひいた ぶんだね。`,
      },
    );
    return builder.deriveQuantity(
      'percent',
      `${name}の ${getUnitNoun(whole.unit)}`,
      whole.unit,
      buildProduct(base, rest),
    );
  }, whole);
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const stages = listStages(story);
  const shares = stages.flatMap(stage => stage.shares);
  builder.markStructural(...listHeadcounts(story, 1));
  const amounts = story.mentions.filter(
    mention =>
      !shares.includes(mention) &&
      !builder.model.structuralMentions.includes(mention),
  );
  const getOwnText = (mention: Mention) =>
    getTextBefore(story, mention)
      .split(/と,|ところ,|ので|たら/)
      .at(-1) + getTextAfter(story, mention).split(',')[0];
  const isRest = (mention: Mention) =>
    mention.token.offset > shares.at(-1)!.token.offset &&
    REST_PATTERN.test(getOwnText(mention));
  if (amounts.length === 1) {
    requireThat(
      stages.length === 1 &&
        isRest(amounts[0]) &&
        /全体の/.test(getQuestionText(story)),
      'the question is not the remaining share',
    );
    builder.addRelation(
      'combine',
      createConstant('全体', 1, PROPORTION_UNIT),
      buildSum(
        ...shares.map(share => createShare(share, story)),
        createMeasure(amounts[0], '残りの 割合', PROPORTION_UNIT),
      ),
    );
    builder.addAskedTargets();
    return;
  }
  const isNested = stages.some(({base}) => base === 'part');
  const isDifference = (mention: Mention) =>
    /差|ちがい/.test(getOwnText(mention));
  const isWhole = (mention: Mention) =>
    isAsked(mention)
      ? /全[体部校]|はじめ|最初|もと/.test(getOwnText(mention)) &&
        mention.clause.sentence.every(
          token =>
            token.kind !== 'verb' ||
            token.offset < shares.at(-1)!.token.offset ||
            hasTag(token, 'exist', 'hold', 'copula', 'ask', 'remain', 'become'),
        )
      : mention.token.offset < shares[0].token.offset;
  const wholeMention = requireOne(
    amounts.filter(mention => isWhole(mention) && !isRest(mention)),
    'whole',
  );
  const end = requireOne(
    amounts.filter(mention => mention !== wholeMention),
    'part',
  );
  const {unit} = requireOne(amounts.filter(isGiven), 'given amount').amount;
  requireThat(
    amounts.every(mention =>
      [unit.dimension, 'none'].includes(getDimension(mention)),
    ),
    'the amounts differ in dimension',
  );
  const whole = createMeasure(
    wholeMention,
    `全体の ${getUnitNoun(unit)}`,
    unit,
  );
  let last: Quantity;
  if (isDifference(end)) {
    requireThat(
      stages.length === 1 && shares.length === 2,
      'a difference needs two shares of the whole',
    );
    const {result} = builder.addRelation(
      'compare',
      {label: '割合の ちがい', unit: PROPORTION_UNIT},
      buildDifference(...shares.map(share => createShare(share, story))),
      {isUnordered: true},
    );
    requireThat(
      shares[0].amount.value!.compare(shares[1].amount.value!) > 0 ||
        !isJuniorHigh(story.grade),
      'an equation needs the larger share first',
    );
    last = builder.deriveQuantity(
      'percent',
      'ちがい',
      unit,
      buildProduct(whole, result),
    );
  } else {
    requireThat(
      isNested !== isRest(end) &&
        !containsTag(
          end.clause.sentence.filter(
            ({offset}) => offset > shares.at(-1)!.token.offset,
          ),
          'label',
          'time',
        ),
      'the other amount is not what is left at the end',
    );
    last = isNested
      ? relateNestedParts(builder, stages, whole, end)
      : relateRests(builder, stages, whole);
  }
  Object.assign(last, createMeasure(end, last.label, unit));
  builder.addAskedTargets();
}

/** Fractions or percentages taken from a whole, from what is left, or from one another. */
export const shareReader: StoryReader = {
  questionWords: defineVocabulary(
    'あと|まだ|その他|残[っりる]|のこ[っりる]|何も[^。,]*ところ|通学している',
  ),
  handledTags: [
    'consume',
    'progress',
    'give',
    'take',
    'put',
    'pay',
    'remain',
    'remainder',
    'among',
    'difference',
  ],
  vocabulary: defineVocabulary(
    '(?<=[}%割])だけ|あと(?=何)|その他|種類別|まだ|通学|何も[^。,]*いない|(?<=まだ)[^。,]*いない',
  ),
  isApplicable: story =>
    listMentions(story, 'proportion').filter(isGiven).length > 1,
  buildModel,
};
