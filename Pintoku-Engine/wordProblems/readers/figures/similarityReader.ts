import type Fraction from 'fraction.js';
import {NO_UNIT} from '../../lexicon/counters';
import {buildDifference, buildProduct, buildRoot} from '../../model/formula';
import {
  assignMention,
  createConstant,
  createMeasure,
  createQuantity,
  type ModelBuilder,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Formula, Quantity} from '../../model/types';
import type {Mention, Story} from '../../parsing/types';
import {formatPrintedAmount, getMeasureNoun} from '../labels';
import {
  getDimension,
  getQuestion,
  isGiven,
  listGivenAmounts,
  listMentions,
} from '../mentions';
import {
  findAmounts,
  getQuestionText,
  getTextAfter,
  getTextBefore,
  listPhrases,
} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {FIGURE_WORDS, listPartWords} from './figureWords';
import {
  deriveFactor,
  MEASURE_NAMES,
  REASON_BY_EXPONENT,
  relateSimilarSizes,
} from './similarSizes';

const EXPONENT_BY_DIMENSION: Record<string, number> = {
  length: 1,
  area: 2,
  volume: 3,
};
/** L is the litre. */
const NAME_PATTERN = /[A-KM-Z]+|[大小]/g;

function findRatioExponent(text: string): number {
  const word = text.match(/相似比|[面体容]積の?比|の比/g)?.at(-1) ?? '';
  requireThat(word, `"${text}" names no ratio`);
  return 1 + Number(word.includes('積')) + Number(/[体容]/.test(word));
}

/** The terms of the ratio of lengths, from a ratio of lengths, areas or volumes. */
function readLengthTerms(builder: ModelBuilder, ratio: Mention): Quantity[] {
  const exponent = findRatioExponent(getTextBefore(builder.story, ratio));
  requireThat(
    ratio.amount.ratioTerms!.length === 2 && exponent < 3,
    'the ratio is not of two lengths or areas',
  );
  builder.markStructural(ratio);
  return ratio.amount.ratioTerms!.map((term, index) => {
    const name = ['前', '後ろ'][index];
    const given = createConstant(
      `${exponent > 1 ? '面積の 比' : '相似比'}の ${name}の 数`,
      term,
    );
    return exponent === 1
      ? given
      : builder.deriveQuantity(
          'similarity',
          `相似比の ${name}の 数`,
          NO_UNIT,
          buildRoot(given),
          {
            fact: '面積の 比は 相似比の 2乗だから、平方根を とると 相似比に もどるね。',
            reason: REASON_BY_EXPONENT[2],
          },
        );
  });
}

/** Returns 0 or 1 for the figure that `text` names, in the order of `terms`. */
function findFigureIndex(
  text: string,
  story: Story,
  terms: Fraction[],
): number {
  const names = [...new Set(story.text.match(NAME_PATTERN))].filter(name =>
    /[A-Z]/.test(name),
  );
  const word = text.match(NAME_PATTERN)?.at(-1) ?? '';
  const index = /[大小]/.test(word)
    ? Number((word === '大') === terms[0].lt(terms[1]))
    : names.indexOf(word);
  const listed = /([A-Z]+)[と,]△?([A-Z]+)の[^。,]*比/.exec(story.text);
  requireThat(
    index >= 0 && index < 2 && (!listed || listed[1] === names[0]),
    `"${text}" names neither figure`,
  );
  return index;
}

/** Two similar figures with a stated ratio. */
export const similarityReader: StoryReader = {
  questionWords: defineVocabulary('[大小][きさ][いな]|[A-Z]'),
  vocabulary: defineVocabulary(
    ...FIGURE_WORDS,
    '相似|∽|△|比|2つの|[大小][きさ][いな]',
  ),
  isApplicable: story =>
    /相似|∽/.test(story.text) && listMentions(story, 'ratio').length === 1,
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const [ratio] = listMentions(story, 'ratio');
    const terms = readLengthTerms(builder, ratio);
    const findIndex = (text: string) =>
      findFigureIndex(text, story, ratio.amount.ratioTerms!);
    const asked = getQuestionText(story);
    if (/比[をは]/.test(asked)) {
      const exponent = findRatioExponent(asked);
      const isReversed =
        asked.includes('と') &&
        /[A-Z大小]/.test(asked) &&
        findIndex(asked) === 0;
      for (const term of isReversed ? terms.toReversed() : terms) {
        const size = {
          label: term.label.replace(
            '相似比',
            `${MEASURE_NAMES[exponent]}の 比`,
          ),
          unit: NO_UNIT,
        };
        const insight = {
          fact: `${MEASURE_NAMES[exponent]}の 比は、相似比の ${exponent}乗に なるね。`,
          reason: REASON_BY_EXPONENT[exponent],
        };
        builder.addTarget(
          exponent > 1
            ? builder.addRelation(
                'similarity',
                size,
                buildProduct(...Array<Formula>(exponent).fill(term)),
                {insight},
              ).result
            : term,
          question,
        );
      }
      builder.model.answerSeparator = '：';
      return;
    }
    const given = requireOne(
      listMentions(story, 'length', 'area', 'volume').filter(isGiven),
      'given size',
    );
    const {unit} = given.amount;
    const texts = [getTextBefore(story, given, [ratio]), asked];
    const [from, to] = texts.map(findIndex);
    const [measure, askedMeasure] = texts.map(text =>
      text.match(/表面積|[面体容]積|高さ|半径|周/g)?.at(-1),
    );
    requireThat(
      from !== to && measure && measure === askedMeasure,
      'the sizes do not correspond',
    );
    const sizes = [given, question].map((mention, index) => {
      const name = texts[index].match(NAME_PATTERN)!.at(-1)!;
      return createMeasure(
        mention,
        `${name.replace('大', '大きい ほう').replace('小', '小さい ほう')}の ${measure}`,
        unit,
      );
    });
    relateSimilarSizes(
      builder,
      sizes,
      deriveFactor(builder, [terms[from], terms[to]]),
      EXPONENT_BY_DIMENSION[unit.dimension],
    );
    builder.addAskedTargets();
  },
};

/** Water in a cone that stands on its tip is similar to the cone. */
export const coneWaterReader: StoryReader = {
  vocabulary: defineVocabulary(...FIGURE_WORDS, 'あと|注[ぐい]'),
  isApplicable: story =>
    /円(?:錐|すい)/.test(story.text) &&
    /深さ/.test(story.text) &&
    listMentions(story, 'volume').some(isGiven),
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const given = requireOne(
      listMentions(story, 'volume').filter(isGiven),
      'volume',
    );
    const {unit} = given.amount;
    const [share] = findAmounts(
      story,
      '(?:深さ|高さ)の(?:ちょうど)?<proportion>|<proportion>の深さ',
    );
    const depths = listPhrases(story, '(?:深さ|高さ)が?<length>|<length>の深さ')
      .flatMap(({amounts}) =>
        amounts.filter(mention => mention && isGiven(mention)),
      )
      .sort((left, right) => right.amount.value!.compare(left.amount.value!));
    requireThat(
      share || depths.length === 2,
      'the depth of the water is not given',
    );
    requireThat(
      !/底面を下|頂点を上/.test(story.text),
      'the cone stands on its base',
    );
    const factor = share
      ? createQuantity(share, '長さの 倍率')
      : deriveFactor(builder, [
          createQuantity(depths[0], '容器の 深さ'),
          createQuantity(depths[1], '水の 深さ'),
        ]);
    const [capacity, water] = ['容器の 容積', '水の 体積'].map(
      (label): Quantity => ({label, unit}),
    );
    const isCapacity = (text: string) =>
      /容積|容器の体積|満水|いっぱい/.test(text);
    assignMention(
      isCapacity(getTextBefore(story, given)) ||
        /^入る/.test(getTextAfter(story, given))
        ? capacity
        : water,
      given,
    );
    relateSimilarSizes(builder, [capacity, water], factor, 3);
    const asked = getQuestionText(story);
    requireThat(
      getDimension(question) === 'volume',
      'the question is not a volume',
    );
    builder.addTarget(
      asked.includes('あと')
        ? builder.deriveQuantity(
            'shortage',
            'あと 入る 水',
            unit,
            buildDifference(capacity, water),
          )
        : isCapacity(asked)
          ? capacity
          : water,
      question,
    );
  },
};

/** A price or a weight that follows the area or the volume of two things of one shape. */
export const sizeProportionReader: StoryReader = {
  vocabulary: defineVocabulary(...FIGURE_WORDS, '比例|相似|同じ'),
  isApplicable: story =>
    /[面体容]積に比例|相似/.test(story.text) &&
    listMentions(story, 'length').length === 2,
  buildModel(builder) {
    const {story} = builder;
    const lengths = listMentions(story, 'length');
    const question = getQuestion(story);
    const given = requireOne(
      listGivenAmounts(story).filter(mention => !lengths.includes(mention)),
      'given amount',
    );
    const part = requireOne(
      [
        ...new Set(
          lengths.map(length =>
            listPartWords(getTextBefore(story, length)).at(-1),
          ),
        ),
      ],
      'measured part',
    );
    requireThat(
      part &&
        lengths[0].clause.sentence === given.clause.sentence &&
        given.token.offset < lengths[1].token.offset,
      'the amounts do not form two cases',
    );
    const names = lengths.map(length => part + formatPrintedAmount(length));
    const sizes = [given, question].map((mention, index) =>
      createMeasure(
        mention,
        `${names[index]}の ${getMeasureNoun(given)}`,
        given.amount.unit,
      ),
    );
    const factor = deriveFactor(
      builder,
      lengths.map((length, index) =>
        createQuantity(length, `${index + 1}つ目の ${part}`),
      ),
    );
    const stated = /([面体容])積に比例/.exec(story.text)?.[1];
    const exponent = stated
      ? 2 + Number(stated !== '面')
      : EXPONENT_BY_DIMENSION[getDimension(given)];
    const [measure, askedMeasure] = [given, question].map(mention =>
      getTextBefore(story, mention)
        .match(/[表側底]?面積|[体容]積/g)
        ?.at(-1),
    );
    requireThat(
      exponent && (stated ?? (measure && measure === askedMeasure)),
      'the sizes do not correspond',
    );
    relateSimilarSizes(builder, sizes, factor, exponent);
    builder.addAskedTargets();
  },
};
