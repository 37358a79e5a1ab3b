import {buildProduct} from '../../model/formula';
import {createMeasure, createQuantity} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Mention, Story} from '../../parsing/types';
import {
  getQuestion,
  hasValue,
  isAsked,
  isGiven,
  listMentions,
} from '../mentions';
import {getTextBefore} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {FigureScene} from './FigureScene';
import {FIGURE_WORDS, listPartWords, listShapeWords} from './figureWords';
import {getFigureUnit} from './ShapeModel';

function isRound(story: Story): boolean {
  const shapes = listShapeWords(story);
  return shapes.length > 0 && shapes.every(({shape}) => /^[円球]$/.test(shape));
}

/** Turns of a wheel or laps of a round track. */
export const rollingReader: StoryReader = {
  vocabulary: defineVocabulary(
    ...FIGURE_WORDS,
    '進|すす|走|歩|回[っりるら]|まわ[っりる]|転が|ころが',
  ),
  isApplicable: story =>
    isRound(story) &&
    listMentions(story, '回転', '周', '回').some(
      mention => !hasValue(mention, 1),
    ),
  buildModel(builder) {
    const {story} = builder;
    const turns = requireOne(
      listMentions(story, '回転', '周', '回').filter(
        mention => !hasValue(mention, 1),
      ),
      'count of turns',
    );
    const distance = requireOne(
      listMentions(story, 'length', 'none').filter(
        mention => !/[半直]径/.test(getTextBefore(story, mention)),
      ),
      'distance',
    );
    const scene = new FigureScene(builder, {
      excluded: [turns, distance],
      shapeWords: [{shape: '円', offset: 0}],
    });
    const quantities = [
      createQuantity(turns, 'まわった 数'),
      createMeasure(distance, '進んだ 道のり', getFigureUnit(story, 1)),
    ];
    scene.addLink(
      'groups',
      quantities[1],
      buildProduct(scene.shapes[0].getPart('まわり'), quantities[0]),
      {
        notice: '1回 まわると、円の どこの 長さだけ 進むかな。',
        fact: '1回 まわるごとに、円周の 長さだけ 進むね。',
      },
    );
    const asked = quantities.find(({mention}) => isAsked(mention!));
    if (asked) {
      builder.addTarget(asked, getQuestion(story));
    } else {
      scene.addAskedParts();
    }
    scene.commitRelations();
  },
};

/** Equal balls that fill a tube or a box, so that a length is a number of diameters. */
export const packedBallsReader: StoryReader = {
  questionWords: defineVocabulary('内(?:がわ|側)'),
  vocabulary: defineVocabulary(
    ...FIGURE_WORDS,
    '同じ大きさ|すき(?:間|ま)なく|(?:なら|並)[べんび]|[1一]列|(?<=横に.{2,3})ずつ|つ[めま]',
  ),
  isApplicable: story =>
    /ボール|球|円|玉/.test(story.text) &&
    /ぴったり|きちんと|すき(?:間|ま)なく|[1一]列/.test(story.text) &&
    listMentions(story, 'length').length > 0,
  buildModel(builder) {
    const {story} = builder;
    const counts = listMentions(story, '個').filter(
      mention => !hasValue(mention, 1),
    );
    const findSide = (mention: Mention) =>
      listPartWords(getTextBefore(story, mention)).at(-1) ?? '';
    const spans = listMentions(story, 'length', 'none').filter(
      mention => !findSide(mention).endsWith('径'),
    );
    requireThat(
      counts.length === 2 ||
        /[1一]列(?!.*高さ)|(?:たて|縦|横)に|つつ|筒/.test(story.text),
      'the balls are not in one row',
    );
    const scene = new FigureScene(builder, {
      excluded: [...counts, ...spans],
      shapeWords: [{shape: '円', offset: 0}],
    });
    const rows = spans.map(span => {
      const side = findSide(span);
      const count = requireOne(
        counts.filter(other => counts.length === 1 || findSide(other) === side),
        `count along ${side}`,
      );
      requireThat(
        (['', findSide(count), '高さ'].includes(side) &&
          (side !== '高さ' || !/横/.test(findSide(count)))) ||
          (!findSide(count) &&
            /たて|横/.test(side) &&
            spans.length === 1 &&
            isGiven(span)),
        `the balls do not lie along ${side}`,
      );
      const row = [
        createMeasure(
          span,
          `${side.replace('高さ', '') || '全体'}の 長さ`,
          getFigureUnit(story, 1),
        ),
        createQuantity(count, `${side.replace(/高さ|^$/, '1列')}に ならぶ 数`),
      ];
      scene.addLink(
        'groups',
        row[0],
        buildProduct(scene.shapes[0].getPart('直径'), row[1]),
        {
          notice: '1こ分の はばは、半径と 直径の どちらかな。',
          fact: 'すきまが ないから、1こに つき 直径の 長さずつ ならぶね。',
        },
      );
      return row;
    });
    builder.markDistractor(
      ...counts.filter(
        count => !rows.flat().some(({mention}) => mention === count),
      ),
    );
    const asked = rows.flat().find(({mention}) => isAsked(mention!));
    if (asked) {
      builder.addTarget(asked, getQuestion(story));
    } else {
      scene.addAskedParts();
    }
    scene.commitRelations();
  },
};
