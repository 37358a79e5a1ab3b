import {getUnit} from '../../lexicon/counters';
import {buildProduct} from '../../model/formula';
import {createMeasure, createQuantity} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {containsLemma, containsTag} from '../../parsing/tokens';
import type {Story} from '../../parsing/types';
import {getQuestion, isGiven} from '../mentions';
import type {StoryReader} from '../reader';

function listSideCounts({mentions}: Story) {
  return ['たて', '横'].flatMap(side =>
    mentions.filter(
      mention =>
        isGiven(mention) &&
        mention.amount.unit.isCounter &&
        containsLemma(mention.before, side),
    ),
  );
}

/** Things in rows and columns: たてに4まい、横に8まい. */
export const arrayReader: StoryReader = {
  isApplicable: story => new Set(listSideCounts(story)).size === 2,
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    requireThat(
      (question.amount.unit.isCounter || question.token.surface === 'いくつ') &&
        !containsTag(story.tokens, 'perimeter', 'other'),
      'the question is not the whole array',
    );
    const [rows, columns] = listSideCounts(story);
    const total = createMeasure(question, '全部の 数', getUnit('こ'));
    builder.addRelation(
      'groups',
      total,
      buildProduct(
        createQuantity(rows, 'たての 数'),
        createQuantity(columns, 'よこの 数'),
      ),
    );
    builder.addTarget(total, question);
  },
};
