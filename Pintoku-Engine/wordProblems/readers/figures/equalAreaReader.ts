import {buildProduct, buildSquare, buildSum} from '../../model/formula';
import {createMeasure, createQuantity} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import {getQuestion, isGiven, listMentions} from '../mentions';
import {findAmounts} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {FIGURE_WORDS, listPartWords, listShapeWords} from './figureWords';
import {CIRCLE_AREA_REASON, SQUARE_AREA_REASON} from './planeShapes';
import {getFigureUnit} from './ShapeModel';

/** A square or a circle whose area is the sum of the areas of others, or a multiple of another's. */
export const equalAreaReader: StoryReader = {
  questionWords: defineVocabulary('和|等しい|同じ|[も持]つ'),
  vocabulary: defineVocabulary(
    ...FIGURE_WORDS,
    '和|等し|同じ|[23]つの|長く|のば',
  ),
  isApplicable: ({text}) =>
    /面積[^。]*(?:和[にと](?:等し|同じ)|\d倍)|\d倍の面積/.test(text),
  buildModel(builder) {
    const {story} = builder;
    const shape = requireOne(
      [...new Set(listShapeWords(story).map(word => word.shape))],
      'shape',
    );
    const side = requireOne(
      [...new Set(listPartWords(story.text))],
      'kind of length',
    ).replace(/^辺/, '1辺');
    requireThat(
      ['正方形1辺', '円半径'].includes(shape + side),
      `the area of a ${shape} does not follow from its ${side}`,
    );
    const question = getQuestion(story);
    const unit = getFigureUnit(story, 1);
    const [multiple] = listMentions(story, 'proportion');
    const [growth] = findAmounts(story, '<length>(?:長く|のば)');
    const asked = createMeasure(
      question,
      `${growth ? 'もと' : '新しい'}${growth ? 'の ' : ' '}${shape}の ${side}`,
      unit,
    );
    const sides = growth
      ? [asked]
      : listMentions(story, 'length')
          .filter(isGiven)
          .map(mention => createQuantity(mention, `もとの ${side}`));
    requireThat(
      (multiple ? sides.length === 1 : sides.length > 1) &&
        asked.unit.dimension === 'length' &&
        growth !== question &&
        Boolean(growth) ===
          /もとの[^。]{0,4}(?:1辺|半径)[^。]*。$/.test(story.text),
      `the question is not the ${side} of the remaining ${shape}`,
    );
    const enlarged = growth
      ? builder.deriveQuantity(
          'change',
          `新しい ${shape}の ${side}`,
          unit,
          buildSum(asked, createQuantity(growth, 'のばす 長さ')),
        )
      : asked;
    const squares = sides.map(buildSquare);
    // π is a factor of every circle's area, so it is left out of both sides.
    const area = builder.deriveQuantity(
      multiple ? 'times' : 'combine',
      `新しい ${shape === '円' ? '円の 半径の 2乗' : '正方形の 面積'}`,
      getFigureUnit(story, 2),
      multiple
        ? buildProduct(squares[0], createQuantity(multiple, '面積の 倍率'))
        : buildSum(...squares),
      {
        notice: `${multiple ? '何倍かに する' : 'たす'}のは、${side}の 長さかな、面積かな。`,
        fact: `${shape}の 面積は ${side}の 2乗で きまるから、2乗した 数${multiple ? `を ${multiple.token.surface}する` : 'どうしを たす'}よ。`,
      },
    );
    builder.addRelation('geometry', area, buildSquare(enlarged), {
      shape,
      parts: new Map([[side, enlarged]]),
      insight: {
        reason: shape === '円' ? CIRCLE_AREA_REASON : SQUARE_AREA_REASON,
      },
    });
    builder.addTarget(asked, question);
  },
};
