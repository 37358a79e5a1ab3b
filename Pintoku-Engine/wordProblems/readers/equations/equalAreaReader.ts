import {buildProduct, buildSum} from '../../model/formula';
import {createQuantity} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import {hasTag, listLemmas} from '../../parsing/tokens';
import {getFigureUnit, listPartNames} from '../arithmetic/geometryReader';
import {getQuestion, isGiven, listMentions} from '../mentions';
import type {StoryReader} from '../reader';

/** A square or a circle whose area is the sum of the areas of others. */
export const equalAreaReader: StoryReader = {
  handledTags: [],
  isApplicable: ({text}) => /面積[^。]*和[にと](?:等し|同じ)/.test(text),
  buildModel(builder) {
    const {story} = builder;
    const shape = requireOne(
      listLemmas(story.tokens.filter(token => hasTag(token, 'shape'))),
      'shape',
    );
    const side = requireOne(
      [...new Set(listPartNames(story.tokens))],
      'kind of length',
    );
    requireThat(
      ['正方形1辺', '円半径'].includes(shape + side),
      `the area of a ${shape} does not follow from its ${side}`,
    );
    const question = getQuestion(story);
    const asked = {
      label: `新しい ${shape}の ${side}`,
      unit: getFigureUnit(story, 1),
    };
    const sides = listMentions(story, 'length')
      .filter(isGiven)
      .map(mention => createQuantity(mention, side));
    requireThat(sides.length > 1, `a sum of areas has ${sides.length} terms`);
    // π is a factor of every circle's area, so it is left out of both sides.
    const area = builder.deriveQuantity(
      'combine',
      shape === '円' ? '面積を πで わった 値' : '面積の 和',
      getFigureUnit(story, 2),
      buildSum(...sides.map(length => buildProduct(length, length))),
    );
    builder.addRelation('geometry', area, buildProduct(asked, asked), {shape});
    builder.markStructural(
      ...story.mentions.filter(
        ({amount}) =>
          amount.unit.isCounter && amount.value?.equals(sides.length),
      ),
    );
    builder.addTarget(asked, question);
  },
};
