import {buildProduct, buildQuotient, buildSum} from '../../model/formula';
import {createMeasure, createQuantity} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Mention} from '../../parsing/types';
import {getQuestion, isGiven, listMentions} from '../mentions';
import {getTextBefore, requireAmounts} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {getFigureUnit} from './ShapeModel';

/** The segment between the midpoints of two sides is half the third side. */
export const midpointReader: StoryReader = {
  vocabulary: defineVocabulary('中点|間|両端|と[りっ]|はさ'),
  isApplicable: story =>
    /[A-Z]{2}[,と][A-Z]{2}の中点/.test(story.text) &&
    listMentions(story, 'length').filter(isGiven).length === 1,
  buildModel(builder) {
    const {story} = builder;
    const [, first, second, start, end] =
      /([A-Z]{2})[,と]([A-Z]{2})の中点を?(?:それぞれ)?([A-Z])[,と]([A-Z])/.exec(
        story.text,
      ) ?? [];
    const ends = [...`${first}${second}`].filter(
      vertex => first?.includes(vertex) !== second?.includes(vertex),
    );
    const [given, question] = [
      listMentions(story, 'length').find(isGiven)!,
      getQuestion(story),
    ];
    const isAbout = (mention: Mention, pair: string[]) =>
      getTextBefore(story, mention).match(/[A-Z]/g)?.slice(-2).sort().join() ===
      pair.toSorted().join();
    requireThat(
      ends.length === 2 &&
        isAbout(given, [start, end]) &&
        isAbout(question, ends),
      'the lengths are not the midline and the third side',
    );
    builder.addRelation(
      'half',
      createQuantity(given, start + end),
      buildQuotient(
        createMeasure(question, ends.join(''), given.amount.unit),
        2,
      ),
      {
        insight: {
          notice:
            '2辺の 中点を 結んだ 線分と、残りの 辺には どんな 関係が あるかな。',
          fact: `中点連結定理より、${start + end}は ${ends.join('')}の 半分だね。`,
          reason:
            '中点で 切り取った 三角形は、もとの 三角形と 相似で、相似比が 1：2なんだ。',
        },
      },
    );
    builder.addAskedTargets();
  },
};

/** A person's shadow under a street light: the two triangles share the tip of the shadow. */
export const streetLightReader: StoryReader = {
  vocabulary: defineVocabulary('離れ|はなれ|立[っつ]|影|かげ'),
  isApplicable: ({text}) => /街灯/.test(text) && /影|かげ/.test(text),
  buildModel(builder) {
    const {story} = builder;
    const unit = getFigureUnit(story, 1);
    const [light, person, distance, shadow] = Object.entries({
      '街灯の 高さ': '高さが?<length>の街灯|街灯の高さ[はがを]?<any>',
      身長: '身長[はが]?<length>',
      '街灯からの 距離': '<length>(?:離れ|はなれ)',
      '影の 長さ': '(?:影|かげ)の長さ[はがを]?<any>',
    }).map(([label, pattern]) =>
      createMeasure(requireAmounts(story, pattern)[0], label, unit),
    );
    const reach = builder.deriveQuantity(
      'combine',
      '街灯から 影の 先まで',
      unit,
      buildSum(distance, shadow),
      {
        fact: '街灯と 人が それぞれ 影の 先と つくる 2つの 直角三角形は、相似だね。',
      },
    );
    builder.addRelation(
      'proportion',
      light,
      buildQuotient(buildProduct(person, reach), shadow),
    );
    builder.addAskedTargets();
  },
};
