import {getUnit} from '../../lexicon/counters';
import {buildProduct} from '../../model/formula';
import {
  assignMention,
  createMeasure,
  createQuantity,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import {readMagnification} from '../arithmetic/scaleReader';
import {getQuestion, isGiven, listMentions} from '../mentions';
import {getQuestionText, getTextBefore, requireAmounts} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {FigureScene} from './FigureScene';
import {FIGURE_WORDS, listPartWords, listShapeWords} from './figureWords';
import {REASON_BY_EXPONENT, relateSimilarSizes} from './similarSizes';

/** A figure on a scale drawing, or one enlarged by a stated factor or to a stated side. */
export const enlargementReader: StoryReader = {
  vocabulary: defineVocabulary(
    ...FIGURE_WORDS,
    '縮尺|縮図|地図|拡大図?|縮小|形を[変か]え(?:ずに|ないで)|かかれ',
  ),
  isApplicable: story =>
    /縮尺|縮図|地図|拡大|縮小/.test(story.text) &&
    (listShapeWords(story).length > 0 ||
      listMentions(story, 'area').length === 2),
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const asked = getQuestionText(story);
    const [scale] = listMentions(story, 'ratio', 'proportion', 'none').filter(
      mention =>
        isGiven(mention) && !builder.model.structuralMentions.includes(mention),
    );
    const isMap = asked.includes('実際');
    requireThat(
      isMap
        ? scale && !/実際.*実際/.test(story.text)
        : !/実際|縮尺|もとの/.test(story.text),
      'the direction of the scale is unclear',
    );
    const factor = isMap
      ? readMagnification(builder, scale)
      : scale && createMeasure(scale, '長さの 倍率', getUnit('倍'));
    if (listShapeWords(story).length === 0) {
      const drawn = requireOne(
        listMentions(story, 'area').filter(isGiven),
        'area',
      );
      requireThat(isMap, 'the question is not an actual area');
      relateSimilarSizes(
        builder,
        [
          createQuantity(drawn, '地図の 上の 面積'),
          {label: '実際の 面積', unit: drawn.amount.unit, mention: question},
        ],
        factor,
        2,
      );
      builder.addAskedTargets();
      return;
    }
    const [newSide] = scale
      ? []
      : requireAmounts(story, '(?:拡大|縮小)[^。\\d]*<length>に');
    const scene = new FigureScene(builder, {
      excluded: [scale, newSide],
      name: isMap ? '縮図' : 'もと',
    });
    const original = requireOne(scene.shapes, 'figure');
    const copy = scene.addShape(
      original.shape,
      isMap ? '実際' : story.text.includes('拡大') ? '拡大図' : '縮図',
    );
    const multiple = factor ?? {label: '長さの 倍率', unit: getUnit('倍')};
    if (newSide) {
      assignMention(
        copy.claimPart(
          listPartWords(getTextBefore(story, newSide)).at(-1) ?? '',
        ),
        newSide,
      );
    }
    for (const [name, part] of original.parts) {
      if (
        part.unit.dimension === 'length' &&
        (part.value || name === 'まわり')
      ) {
        scene.addLink(
          isMap ? 'scale' : 'times',
          copy.getPart(name),
          buildProduct(part, multiple),
          {reason: REASON_BY_EXPONENT[1]},
        );
      }
    }
    scene.addAskedParts(() => copy);
    scene.commitRelations();
  },
};
