import {NO_UNIT} from '../../lexicon/counters';
import {buildProduct} from '../../model/formula';
import {
  createConstant,
  createQuantity,
  type ModelBuilder,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {containsLemma, containsTag, hasTag} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {
  getQuestion,
  hasValue,
  isAsked,
  isGiven,
  listLeadingTokens,
  listMentions,
} from '../mentions';
import {getQuestionText, listAmounts} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

/** How many times as long as on the map a length really is. */
export function readMagnification(
  builder: ModelBuilder,
  scale: Mention,
): Quantity {
  const {ratioTerms, value} = scale.amount;
  const reduction = ratioTerms?.[1].gt(0)
    ? ratioTerms[0].div(ratioTerms[1])
    : value?.coefficient;
  requireThat(
    reduction?.gt(0) && reduction.lt(1),
    `"${scale.token.surface}" is not a reduction`,
  );
  builder.markStructural(scale);
  return createConstant('縮尺の 分母', reduction!.inverse());
}

function listScales(story: Story): Mention[] {
  return listMentions(story, 'ratio', 'none', 'proportion').filter(
    mention => isGiven(mention) && !hasValue(mention, 2),
  );
}

/** The scale of a drawing, from one length and the length that it stands for. */
export const unknownScaleReader: StoryReader = {
  questionWords: defineVocabulary('縮図|地図'),
  vocabulary: defineVocabulary('縮尺|縮図|地図|[かえ]が?かれ|縮め'),
  isApplicable: story =>
    /縮尺[をは]/.test(getQuestionText(story)) &&
    story.directions.answerForm === 'fraction',
  buildModel(builder) {
    const {story} = builder;
    const getSize = ({amount}: Mention) => amount.value!.mul(amount.unit.size);
    const lengths = listMentions(story, 'length')
      .filter(isGiven)
      .sort((left, right) => getSize(left).compare(getSize(right)));
    requireThat(
      lengths.length === 2,
      `a scale needs two lengths, found ${lengths.length}`,
    );
    builder.addRelation(
      'times',
      createQuantity(lengths[0], '縮図の 長さ'),
      buildProduct(
        createQuantity(lengths[1], '実際の 長さ'),
        createQuantity(getQuestion(story), '縮尺'),
      ),
      {
        insight: {
          fact: '縮尺は、実際の 長さを 1と みた ときの 縮図の 長さだね。',
        },
      },
    );
    builder.addAskedTargets();
  },
};

/** A length on a map and the length that it stands for. */
export const scaleReader: StoryReader = {
  questionWords: defineVocabulary('地図|上'),
  handledTags: ['scale'],

  isApplicable: story =>
    containsTag(story.tokens, 'scale') &&
    listMentions(story, 'length').length === 2,
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const scale = requireOne(listScales(story), 'scale');
    const lengths = listMentions(story, 'length');
    const actualMention = requireOne(
      lengths
        .filter(mention => containsLemma(listLeadingTokens(mention), '実際'))
        .concat(
          containsLemma(story.tokens, '実際')
            ? []
            : lengths.filter(
                mention =>
                  !listLeadingTokens(mention).some(token =>
                    hasTag(token, 'scale'),
                  ),
              ),
        ),
      'actual length',
    );
    const [actual, drawn] = [
      actualMention,
      lengths.find(mention => mention !== actualMention)!,
    ].map((mention, index) =>
      createQuantity(mention, index === 0 ? '実際の 長さ' : '縮図の 長さ'),
    );
    requireThat(question.amount.unit !== NO_UNIT, 'the question names no unit');
    builder.addRelation(
      'scale',
      actual,
      buildProduct(drawn, readMagnification(builder, scale)),
    );
    builder.markStructural(...listAmounts(story, '(?=2地点)<none>'));
    builder.addTarget(isAsked(actualMention) ? actual : drawn, question);
  },
};
