import {NO_UNIT, PROPORTION_UNIT} from '../../lexicon/counters';
import {buildDifference, buildProduct, buildSum} from '../../model/formula';
import {createMeasure, createQuantity} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Relation} from '../../model/types';
import {containsTag, joinSurfaces} from '../../parsing/tokens';
import {getMeasureNoun} from '../labels';
import {
  getQuestion,
  hasValue,
  isGiven,
  listHeadcounts,
  listMentions,
} from '../mentions';
import {
  findListStart,
  getQuestionText,
  listPhrases,
  requireAmounts,
} from '../phrases';
import type {StoryReader} from '../reader';
import {selectRelations} from '../selectRelations';
import {defineVocabulary} from '../vocabulary';

const QUARTILE_NAMES = [
  '最小値',
  '第1四分位数',
  '中央値',
  '第3四分位数',
  '最大値',
  '四分位範囲',
  '範囲',
];

/** The range and the interquartile range, from the values of a box plot or back. */
export const spreadReader: StoryReader = {
  vocabulary: defineVocabulary(QUARTILE_NAMES.join('|'), '箱ひげ図'),
  isApplicable: ({text}) => /(?:四分位数|最大値|最小値)[はが]?\d/.test(text),
  buildModel(builder) {
    const {story} = builder;
    const stated = listPhrases(
      story,
      `(?<name>${QUARTILE_NAMES.join('|')})[はが]?<given>`,
    );
    const {unit} = stated[0]?.amounts[0].amount ?? getQuestion(story).amount;
    const [min, first, median, third, max, interquartile, range] =
      QUARTILE_NAMES.map(label => {
        const [mention] =
          stated.find(({words}) => words.name === label)?.amounts ?? [];
        return mention ? createQuantity(mention, label) : {label, unit};
      });
    const relations: Relation[] = [
      {
        meaning: 'compare',
        result: range,
        formula: buildDifference(max, min),
        insight: {
          notice: '範囲は、どの 値から どの 値までの はばかな。',
          fact: '範囲は、最小値から 最大値までの はばだね。',
        },
      },
      {
        meaning: 'compare',
        result: interquartile,
        formula: buildDifference(third, first),
        insight: {
          notice: '四分位範囲は、箱ひげ図の どの 部分の はばかな。',
          fact: '四分位範囲は、第1四分位数から 第3四分位数までの はばだね。',
        },
      },
    ];
    const sentence = joinSurfaces(getQuestion(story).clause.sentence).replace(
      /.*\d[^四]*?(?:とき|で),?/,
      '',
    );
    for (const name of sentence.match(
      new RegExp(QUARTILE_NAMES.join('|'), 'g'),
    ) ?? []) {
      builder.addTarget(
        [min, first, median, third, max, interquartile, range][
          QUARTILE_NAMES.indexOf(name)
        ],
        getQuestion(story),
        name,
      );
    }
    selectRelations(builder, relations);
    builder.markStructural(
      ...story.mentions.filter(({token}) => /^[13]?四分$/.test(token.surface)),
    );
    builder.markDistractor(
      ...stated
        .map(({amounts}) => amounts[0])
        .filter(
          mention =>
            !builder
              .listQuantities()
              .some(quantity => quantity.mention === mention),
        ),
    );
  },
};

/** How often something of a known probability happens in many trials. */
export const expectedCountReader: StoryReader = {
  vocabulary: defineVocabulary('確率|相対度数|投げ|[ひ引]くと|予想|予測|期待'),
  isApplicable: story =>
    /(?:確率|相対度数)[はが](?:約|およそ)?[\d\\]/.test(story.text) &&
    /(?:およそ|約)何回/.test(story.text),
  buildModel(builder) {
    const {story} = builder;
    const {
      amounts: [probability],
      words,
    } = requireOne(
      listPhrases(
        story,
        '(?<event>[^。,]+?)(?:確率|相対度数)[はが](?:約|およそ)?<given>',
      ),
      'probability',
    );
    requireThat(
      getQuestionText(story).includes(words.event),
      `the question is not about "${words.event}"`,
    );
    const trials = requireOne(
      listMentions(story, '回').filter(
        mention => isGiven(mention) && !hasValue(mention, 1),
      ),
      'count of trials',
    );
    builder.addRelation(
      'percent',
      createQuantity(getQuestion(story), '起こる 回数'),
      buildProduct(createQuantity(trials, '全部の 回数'), {
        ...createQuantity(probability, '確率'),
        unit: PROPORTION_UNIT,
      }),
      {
        insight: {
          notice: '確率は、何に 対する 何の 割合かな。',
          fact: '何度も くり返すと、起こる 割合は 確率に 近づくね。',
        },
      },
    );
    builder.markStructural(...listHeadcounts(story, 1));
    builder.addAskedTargets();
  },
};

/** A population's total, estimated from the mean of a listed sample. */
export const sampleMeanReader: StoryReader = {
  handledTags: ['choose'],
  vocabulary: defineVocabulary('無作為|抽出|取り出|推定|推測'),
  isApplicable: story => /無作為/.test(story.text) && story.mentions.length > 6,
  buildModel(builder) {
    const {story} = builder;
    const [population, sample] = requireAmounts(
      story,
      '<count>[^。\\d]*から,?<count>を?無作為',
    );
    const values = story.mentions.filter(
      mention =>
        isGiven(mention) &&
        mention !== sample &&
        mention.token.surface !== population.token.surface,
    );
    requireThat(
      hasValue(sample, values.length) &&
        values.every(value => findListStart(story, value) === values[0]) &&
        /全体|全部|総/.test(getQuestionText(story)),
      'the story is not a listed sample and a question about the total',
    );
    const {unit} =
      values
        .map(({amount}) => amount)
        .find(amount => amount.unit !== NO_UNIT) ?? getQuestion(story).amount;
    const sum = builder.deriveQuantity(
      'combine',
      '標本の 合計',
      unit,
      buildSum(
        ...values.map((value, index) =>
          createMeasure(value, `${index + 1}つ目の 値`, unit),
        ),
      ),
    );
    const mean = {label: '標本の 平均', unit, perUnit: sample.amount.unit};
    builder.addRelation(
      'average',
      sum,
      buildProduct(mean, createQuantity(sample, '標本の 大きさ')),
    );
    builder.addRelation(
      'average',
      {label: '全体の 合計', unit, mention: getQuestion(story)},
      buildProduct(mean, createQuantity(population, '母集団の 大きさ')),
      {
        insight: {
          fact: '無作為に 選んだ 標本の 平均は、母集団の 平均と ほぼ 等しいね。',
        },
      },
    );
    builder.markStructural(
      ...story.mentions.filter(
        ({token}) => token.surface === population.token.surface,
      ),
    );
    builder.addAskedTargets();
  },
};

/** The difference between the largest and the smallest of listed values. */
export const extremesReader: StoryReader = {
  questionWords: defineVocabulary('(?:いちばん|最も|もっとも)[^とのい]+'),
  handledTags: ['more', 'less', 'difference'],
  vocabulary: defineVocabulary('いちばん|最も|もっとも'),
  isApplicable: story =>
    /(?:いちばん|最も|もっとも).*と,?(?:いちばん|最も|もっとも).*(?:差|ちがい)/.test(
      getQuestionText(story),
    ),
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const values = story.mentions
      .filter(isGiven)
      .sort(
        (left, right) =>
          left.amount.value?.compare(right.amount.value ?? 0) ?? 0,
      );
    requireThat(
      values.length > 2 &&
        new Set(values.map(({amount}) => amount.unit.symbol)).size === 1 &&
        (['more', 'less'] as const).every(tag =>
          containsTag(question.clause.sentence, tag),
        ),
      'the story is not one list and its two extremes',
    );
    const noun = getMeasureNoun(values[0]);
    builder.addRelation(
      'compare',
      createMeasure(question, 'ちがい', values[0].amount.unit),
      buildDifference(
        createQuantity(values.at(-1)!, `いちばん 上の ${noun}`),
        createQuantity(values[0], `いちばん 下の ${noun}`),
      ),
    );
    builder.markStructural(...values);
    builder.addAskedTargets();
  },
};
