import {NO_UNIT} from '../../lexicon/counters';
import {buildDifference, buildSum} from '../../model/formula';
import {
  createConstant,
  createMeasure,
  createQuantity,
  type ModelBuilder,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import type {Mention, Story} from '../../parsing/types';
import {getMeasureNoun, getUnitNoun, qualifyNoun} from '../labels';
import {
  getDimension,
  getQuestion,
  isAsked,
  listGivenAmounts,
  listHeadcounts,
  listMentions,
} from '../mentions';
import {
  getQuestionText,
  getTextAfter,
  getTextBefore,
  listPhrases,
  requireAmounts,
} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

// prettier-ignore
const OPPOSITES: Record<string, string> = {東: '西', 西: '東', 南: '北', 北: '南', 右: '左', 左: '右'};

export function listSignedAmounts({mentions}: Story): Mention[] {
  return mentions.filter(({token}) => /^(?:[-+]|0(?!\.))/.test(token.surface));
}

function findName(story: Story, mention: Mention): string | undefined {
  return getTextBefore(story, mention).match(NAME_PATTERN)?.at(-1);
}

const NAME_PATTERN =
  /[A-H](?![a-z])|[月火水木金土日]曜日?|\d回目|[ぁ-ん一-鿿]{2,3}(?=さん|くん)/g;

/** Moves along a line, with one direction called positive. */
export const signedMoveReader: StoryReader = {
  handledTags: ['move', 'sign'],
  vocabulary: defineVocabulary('のび|右|左'),
  isApplicable: ({text}) =>
    /[東西南北右左](?:の方向|向き|へ進むこと)?を正/.test(text),
  buildModel(builder) {
    const {story} = builder;
    const positive = /([東西南北右左])[^東西南北右左]*を正/.exec(
      story.text,
    )![1];
    const moves = listPhrases(
      story,
      `(?<direction>[${positive}${OPPOSITES[positive]}])[へに]<given>`,
    ).map(({amounts: [mention], words}, index) => {
      builder.markStructural(mention);
      return createConstant(
        `${index + 1}回目の 移動`,
        mention.amount.value!.mul(words.direction === positive ? 1 : -1),
        mention.amount.unit,
      );
    });
    requireThat(
      moves.length > 1 &&
        /位置|地点/.test(getQuestionText(story)) &&
        !/[東西南北右左][へに]何/.test(story.text),
      'the question is not a signed position',
    );
    builder.addRelation(
      'signed',
      createMeasure(getQuestion(story), '今の 位置', moves[0].unit),
      buildSum(...moves),
      {
        insight: {
          notice: `${OPPOSITES[positive]}への 移動は、どんな 数で 表せるかな。`,
          fact: `${positive}を 正、${OPPOSITES[positive]}を 負の 数で 表すと、続けて 動いた 結果は その 和に なるね。`,
        },
      },
    );
    builder.model.allowsNegatives = true;
    builder.addAskedTargets();
  },
};

/** The hour in another city, from its time difference. */
export const timeZoneReader: StoryReader = {
  questionWords: defineVocabulary('同じ日'),
  vocabulary: defineVocabulary('同じ日'),
  isApplicable: ({text}) => text.includes('時差'),
  buildModel(builder) {
    const {story} = builder;
    const [, standard, other] =
      /([ァ-ー一-鿿]+)を基準[にと](?:した|すると,?)([ァ-ー一-鿿]+)と?の時差/.exec(
        story.text,
      ) ?? [];
    const unit = {...NO_UNIT, symbol: '時', spelling: '時', dimension: 'hour'};
    const [home, abroad] = [standard, other].map(city => {
      const [mention] = requireAmounts(
        story,
        `${city}(?:の時刻)?(?:が|は|では),?(?:同じ日の)?<clock>`,
      );
      return {
        label: `${city}の 時刻`,
        unit,
        mention,
        value: mention.amount.value?.div(60),
      };
    });
    requireThat(
      !/午[前後]|分/.test(story.text),
      'the times are not whole hours of a 24-hour clock',
    );
    builder.addRelation(
      'signed',
      abroad,
      buildSum(
        home,
        createQuantity(
          requireOne(listMentions(story, 'time'), 'time difference'),
          '時差',
        ),
      ),
      {
        insight: {
          notice: '時差の 符号は、何を 表して いるかな。',
          fact: `基準の ${standard}の 時刻に 時差を たすと、${other}の 時刻に なるね。`,
        },
      },
    );
    builder.model.allowsNegatives = true;
    builder.model.orderings.push(
      [0, home],
      [0, abroad],
      [home, 24],
      [abroad, 24],
    );
    builder.addAskedTargets();
  },
};

function relateDailyChanges(
  builder: ModelBuilder,
  changes: Quantity[],
  pair: Mention[],
): void {
  const {story} = builder;
  const getDay = (mention: Mention) =>
    '月火水木金土日'.indexOf(findName(story, mention)?.[0] ?? '?');
  const [first, last] = pair.toSorted(
    (left, right) => getDay(left) - getDay(right),
  );
  const between = changes.filter(
    ({mention}) =>
      getDay(mention!) > getDay(first) && getDay(mention!) <= getDay(last),
  );
  requireThat(
    getDay(first) >= 0 && between.length === getDay(last) - getDay(first),
    'a day between the two has no change',
  );
  const [start, end] = [first, last].map(mention =>
    createMeasure(
      mention,
      `${findName(story, mention)}の ${getUnitNoun(changes[0].unit)}`,
      changes[0].unit,
    ),
  );
  builder.addRelation('signed', end, buildSum(start, ...between), {
    insight: {
      notice: 'それぞれの 数は、いつと くらべた 差かな。',
      fact: 'どれも 前日との 差だから、1日ずつ 順に たして いくよ。',
    },
  });
}

/** Values given as signed differences from a standard or from the day before. */
export const signedDifferenceReader: StoryReader = {
  handledTags: ['more', 'less', 'difference', 'sign'],
  vocabulary: defineVocabulary(
    'より|ひいた|最も|もっとも|いちばん',
    '平均[^。,\\d]{0,3}を基準',
    '(?<=[A-Z])〜',
  ),
  isApplicable: story =>
    /基準|目標|前日/.test(story.text) && /-\d/.test(story.text),
  buildModel(builder) {
    const {story, model} = builder;
    const question = getQuestion(story);
    const signed = listSignedAmounts(story);
    builder.markStructural(...listHeadcounts(story, signed.length));
    const actuals = listGivenAmounts(story).filter(
      mention => ![...signed, ...model.structuralMentions].includes(mention),
    );
    const {unit} =
      [...actuals, ...signed].find(({amount}) => amount.unit !== NO_UNIT)
        ?.amount ?? question.amount;
    const differences = signed.map(mention =>
      createMeasure(mention, qualifyNoun(findName(story, mention), '差'), unit),
    );
    const findDifference = (name?: string) =>
      requireOne(
        differences.filter(
          ({mention}) => name && findName(story, mention!) === name,
        ),
        `difference of ${name}`,
      );
    const asked = getQuestionText(story);
    if (story.text.includes('前日')) {
      requireThat(!/より|差/.test(asked), 'the question compares two days');
      relateDailyChanges(builder, differences, [
        requireOne(actuals, 'actual value'),
        question,
      ]);
    } else if (/より|差/.test(asked)) {
      const sorted = differences.toSorted((left, right) =>
        right.value!.compare(left.value!),
      );
      const pair =
        /(?:最も|もっとも|いちばん).*(?:最も|もっとも|いちばん)/.test(asked)
          ? [sorted[0], sorted.at(-1)!]
          : (asked.match(NAME_PATTERN) ?? []).map(findDifference);
      requireThat(
        pair.length === 2,
        'the question does not compare two values',
      );
      builder.addRelation(
        'compare',
        createMeasure(question, 'ちがい', unit),
        buildDifference(...pair),
        {
          isUnordered: true,
          insight: {fact: '基準が 同じだから、差どうしを くらべれば いいね。'},
        },
      );
      builder.markDistractor(...actuals);
    } else {
      const isStandard = (mention: Mention) =>
        /^(?:を基準|を目標)/.test(getTextAfter(story, mention)) ||
        (/(?:基準|目標)[^,]*$/.test(getTextBefore(story, mention)) &&
          !findName(story, mention));
      const pair = [requireOne(actuals, 'actual value'), question];
      const stated = pair.find(isStandard);
      const standard = stated
        ? createMeasure(stated, '基準', unit)
        : {label: '基準', unit};
      for (const mention of pair.filter(other => other !== stated)) {
        const name = findName(story, mention);
        builder.addRelation(
          'signed',
          createMeasure(
            mention,
            `${name}の ${getMeasureNoun(mention, unit)}`,
            unit,
          ),
          buildSum(standard, findDifference(name)),
          {
            insight: {
              notice: '正の 数と 負の 数は、何と くらべた 差かな。',
              fact: `基準に ${name}の 差を たすと、${name}の 実際の 値に なるね。`,
            },
          },
        );
      }
    }
    builder.markDistractor(
      ...signed.filter(
        mention =>
          !builder
            .listQuantities()
            .some(quantity => quantity.mention === mention),
      ),
    );
    model.allowsNegatives = true;
    builder.addAskedTargets();
  },
};

/** One of several signed scores whose total is known. */
export const signedTotalReader: StoryReader = {
  vocabulary: defineVocabulary('合計'),
  isApplicable: ({text}) => /-\d/.test(text) && /合計[はが]/.test(text),
  buildModel(builder) {
    const {story} = builder;
    const [total] = requireAmounts(story, '合計[はが]<given>');
    const {unit} = total.amount;
    const scores = story.mentions.filter(
      mention =>
        mention !== total &&
        (isAsked(mention) || getDimension(mention) === unit.dimension),
    );
    const names = new Set(scores.map(mention => findName(story, mention)));
    const headcounts = listHeadcounts(story, scores.length);
    requireThat(
      names.size === scores.length &&
        !names.has(undefined) &&
        headcounts.length > 0,
      'the scores are not one per player',
    );
    builder.addRelation(
      'signed',
      createQuantity(total, '合計'),
      buildSum(
        ...scores.map(mention =>
          createMeasure(
            mention,
            `${findName(story, mention)}の ${getUnitNoun(unit)}`,
            unit,
          ),
        ),
      ),
      {
        insight: {
          notice: '全員の ぶんを あわせると、いくつに なるかな。',
          fact: '負の 数も そのまま たすと、全員の 合計に なるね。',
        },
      },
    );
    builder.markStructural(...headcounts);
    builder.model.allowsNegatives = true;
    builder.addAskedTargets();
  },
};
