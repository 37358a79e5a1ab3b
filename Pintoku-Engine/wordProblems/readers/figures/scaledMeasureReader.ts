import {getUnit} from '../../lexicon/counters';
import {buildProduct} from '../../model/formula';
import {createQuantity} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {getQuestion} from '../mentions';
import {
  findAmounts,
  getQuestionText,
  getTextBefore,
  listPhrases,
} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {FIGURE_WORDS, listPartWords, listShapeWords} from './figureWords';

/** How many times each length is a factor of a measure. Keyed by the shape and the measure. */
// prettier-ignore
const EXPONENTS: Record<string, Record<string, number>> = {
  円柱体積: {半径: 2, 高さ: 1}, 円錐体積: {半径: 2, 高さ: 1}, 正四角柱体積: {辺: 2, 高さ: 1}, 正四角錐体積: {辺: 2, 高さ: 1},
  直方体体積: {たて: 1, 横: 1, 高さ: 1}, 立方体体積: {辺: 3}, 立方体表面積: {辺: 2}, 球体積: {半径: 3}, 球表面積: {半径: 2},
  円柱側面積: {半径: 1, 高さ: 1}, 円面積: {半径: 2, 直径: 2}, 円円周: {半径: 1, 直径: 1}, 正方形面積: {辺: 2},
  長方形面積: {たて: 1, 横: 1}, 三角形面積: {底辺: 1, 高さ: 1}, 平行四辺形面積: {底辺: 1, 高さ: 1},
};

/** How many times an area or a volume grows when lengths are multiplied. */
export const scaledMeasureReader: StoryReader = {
  vocabulary: defineVocabulary(...FIGURE_WORDS),
  isApplicable: story =>
    /何倍/.test(story.text) &&
    findAmounts(story, '<proportion|none>に(?:し|す)').length > 0,
  buildModel(builder) {
    const {story} = builder;
    const asked = getQuestionText(story);
    const shape = requireOne(
      [...new Set(listShapeWords(story).map(word => word.shape))],
      'shape',
    );
    const measure = requireOne(
      [...new Set(asked.match(/[表側]?面積|体積|円周/g))],
      'measure',
    );
    const names = asked.match(/[A-Z](?=の)/g) ?? [];
    requireThat(
      names.length === 0 || names.at(-1) === /[A-Z]/.exec(story.text)![0],
      'the standard is not the original figure',
    );
    const factors = listPhrases(
      story,
      'を,?<proportion|none>に?[しす,]',
    ).flatMap(({amounts: [mention]}) => {
      const word = requireOne(
        listPartWords(
          getTextBefore(story, mention).replace(
            /.*(?:そのまま|ずに|ないで)/,
            '',
          ),
        ),
        'scaled part',
      );
      const exponent = EXPONENTS[shape + measure]?.[word];
      requireThat(
        exponent,
        `${word} is no factor of the ${measure} of a ${shape}`,
      );
      return Array<Quantity>(exponent).fill({
        ...createQuantity(mention, `${word}の 倍率`),
        unit: getUnit('倍'),
      });
    });
    requireThat(factors.length > 1, 'the measure has one factor');
    builder.addRelation(
      'similarity',
      createQuantity(getQuestion(story), `${measure}の 倍率`),
      buildProduct(...factors),
      {
        insight: {
          notice: `${shape}の ${measure}の 公式で、それぞれの 長さは 何回 かけるかな。`,
          fact: `${shape}の ${measure}の 公式で かける 回数だけ、倍率も かかるね。`,
          reason: `${measure}は 長さの 積だから、かける 長さの 1つが 2倍に なるたびに、全体も 2倍に なるんだ。`,
        },
      },
    );
    builder.markStructural(
      ...story.mentions.filter(({token}) =>
        /^[a-z](?:c?m)?$/.test(token.surface),
      ),
    );
    builder.addAskedTargets();
  },
};
