import {getUnit} from '../../lexicon/counters';
import {buildProduct, buildSum} from '../../model/formula';
import {
  createConstant,
  createMeasure,
  createQuantity,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import {containsLemma} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';
import {getDimension, hasValue, isAsked, isGiven} from '../mentions';
import {getQuestionText, getTextBefore} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {listSignedAmounts} from './signedReaders';

/** 仮平均: values given as signed differences from a standard, and their mean or total. */
export const deviationReader: StoryReader = {
  questionWords: defineVocabulary('平均|売れた'),
  handledWords: defineVocabulary('より|差|ちがい|[高低多少重軽長短]'),
  handledTags: ['average'],
  isApplicable: ({text}) =>
    /平均|合計/.test(text) && /基準|目標|仮/.test(text) && /-\d/.test(text),
  buildModel(builder) {
    const {story} = builder;
    const deviations = listSignedAmounts(story);
    const sizes = story.mentions.filter(
      mention =>
        hasValue(mention, deviations.length) &&
        !deviations.includes(mention) &&
        (mention.amount.unit.isCounter || getDimension(mention) === 'time'),
    );
    const others = story.mentions.filter(
      mention =>
        ![...deviations, ...sizes].includes(mention) && !hasValue(mention, 1),
    );
    const findSummaryWord = (mention: Mention) =>
      /(?<!仮の?)(平均|合計)[^,]*,?$/.exec(
        getTextBefore(story, mention, others),
      )?.[1];
    const summary = requireOne(others.filter(findSummaryWord), 'mean or total');
    requireThat(
      !/[A-Z](?:さん)?と[A-Z]|から.*まで|差の(?:平均|合計)/.test(
        getTextBefore(story, summary).replace(/月曜日?から金曜日?まで/, ''),
      ),
      'the summary is of some values only',
    );
    const standards = others.filter(mention => mention !== summary);
    requireThat(
      standards.length > 0 &&
        standards.every(
          ({token}) => token.surface === standards[0].token.surface,
        ) &&
        (isAsked(summary) || /基準|目標|仮/.test(getQuestionText(story))) &&
        !containsLemma(story.tokens, '前日', '前回'),
      'the differences are not from one standard',
    );
    const given = others.find(isGiven);
    requireThat(given, 'neither the standard nor the summary is given');
    const {unit} = given.amount;
    const standard = createMeasure(standards[0], '基準', unit);
    const count = createConstant(
      '個数',
      deviations.length,
      sizes[0]?.amount.unit ?? getUnit('個'),
    );
    const differences = deviations.map((mention, index) => ({
      ...createQuantity(mention, `${index + 1}つ目の 差`),
      unit,
    }));
    const sum = builder.deriveQuantity(
      'signed',
      '差の 合計',
      unit,
      buildSum(...differences),
      {
        notice: '実際の 値を 全部 求めなくても すむ 方法は あるかな。',
        fact: '基準との 差だけを たせば、正と 負が 打ち消し合って 計算が 楽だね。',
      },
    );
    const result = createMeasure(summary, findSummaryWord(summary)!, unit);
    if (result.label === '合計') {
      const base = builder.deriveQuantity(
        'groups',
        '基準どおりの 合計',
        unit,
        buildProduct(standard, count),
      );
      builder.addRelation('signed', result, buildSum(base, sum), {
        insight: {
          fact: '基準どおりの 合計に 差の 合計を たすと、実際の 合計に なるね。',
        },
      });
    } else {
      const meanDifference = {label: '差の 平均', unit};
      builder.addRelation('average', sum, buildProduct(meanDifference, count));
      builder.addRelation(
        'signed',
        result,
        buildSum(standard, meanDifference),
        {insight: {fact: '基準に 差の 平均を たすと、実際の 平均に なるね。'}},
      );
    }
    builder.markStructural(
      ...sizes,
      ...standards,
      ...story.mentions.filter(mention => hasValue(mention, 1)),
    );
    builder.model.allowsNegatives = true;
    builder.addAskedTargets();
  },
};
