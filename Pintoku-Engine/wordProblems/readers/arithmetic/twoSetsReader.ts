import {buildDifference, buildSum} from '../../model/formula';
import {createQuantity} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import {containsLemma} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';
import {getDistinctName, qualifyNoun} from '../labels';
import {
  getQuestion,
  isNegated,
  listLeadingTokens,
  listMentions,
} from '../mentions';
import type {StoryReader} from '../reader';
import {defineVocabulary, NEGATED_PREDICATE} from '../vocabulary';

function isAboutBoth(mention: Mention): boolean {
  return listLeadingTokens(mention).some(({surface}) =>
    /^(?:どちらも|両方|りょうほう)$/.test(surface),
  );
}

function isDenied(mention: Mention): boolean {
  return (
    isNegated(mention) ||
    listLeadingTokens(mention).some(({surface}) =>
      /ない|きらい|嫌い/.test(surface),
    )
  );
}

/** Two overlapping groups within a whole: those in both, and those in neither. */
export const twoSetsReader: StoryReader = {
  questionWords: defineVocabulary(NEGATED_PREDICATE),
  handledWords: defineVocabulary(NEGATED_PREDICATE),
  isApplicable: story =>
    listMentions(story, '人').length === 5 &&
    story.mentions.filter(isAboutBoth).length === 2,
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const [whole, ...groups] = story.mentions.filter(
      mention => !isAboutBoth(mention),
    );
    requireThat(
      groups.length === 2 &&
        !groups.some(isDenied) &&
        !groups.includes(question) &&
        !containsLemma(story.tokens, 'だけ'),
      'the groups are not two whole sets',
    );
    const [both, neither] = [
      '両方に 入る 人数',
      'どちらにも 入らない 人数',
    ].map((label, index) =>
      createQuantity(
        requireOne(
          story.mentions.filter(
            mention =>
              isAboutBoth(mention) && isDenied(mention) === (index === 1),
          ),
          label,
        ),
        label,
      ),
    );
    const sizes = groups.map((group, index) =>
      createQuantity(
        group,
        qualifyNoun(getDistinctName(group, [groups[1 - index]]), '人数'),
      ),
    );
    const sum = builder.deriveQuantity(
      'combine',
      '2つを たした 人数',
      both.unit,
      buildSum(...sizes),
    );
    const either = builder.deriveQuantity(
      'overlap',
      'どちらかに 入る 人数',
      both.unit,
      buildDifference(sum, both),
    );
    builder.addRelation(
      'combine',
      createQuantity(whole, '全体の 人数'),
      buildSum(either, neither),
    );
    builder.addTarget(
      requireOne(
        builder.listQuantities().filter(({mention}) => mention === question),
        'asked quantity',
      ),
      question,
    );
  },
};
