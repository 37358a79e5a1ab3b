import {getUnit} from '../../lexicon/counters';
import {buildProduct} from '../../model/formula';
import {createMeasure, createQuantity} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {containsLemma, containsTag} from '../../parsing/tokens';
import type {Story} from '../../parsing/types';
import {getQuestion, isGiven} from '../mentions';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

const ARRANGING =
  '(?:なら|並)[べびぶん]|は[りるっ]|貼|[植う]え[まてた]|しきつめ|入[っりれ]|はい[っり]';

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
  vocabulary: defineVocabulary(
    ARRANGING,
    'たて|縦|よこ|横|ずつ|すき(?:間|ま)なく',
  ),
  isApplicable: story => new Set(listSideCounts(story)).size === 2,
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    requireThat(
      (question.amount.unit.isCounter || question.token.surface === 'いくつ') &&
        !containsTag(story.tokens, 'perimeter', 'other') &&
        !containsLemma(question.before, 'たて', '横') &&
        new RegExp(ARRANGING).test(story.text) &&
        !/[あ合]わせ|べつ|別/.test(story.text),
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
