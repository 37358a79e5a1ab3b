import {isJuniorHigh} from '@pintoku/common';
import {equalizeParts} from './model/equalizeParts';
import {mergeSingleItems} from './model/mergeSingleItems';
import {ModelBuilder} from './model/ModelBuilder';
import {
  catchFailure,
  ReadingFailure,
  requireThat,
} from './model/ReadingFailure';
import {solveModel} from './model/solveModel';
import type {Solution} from './model/types';
import {hasTag} from './parsing/tokens';
import type {Story} from './parsing/types';
import {checkAskedOperation} from './proof/checkAskedOperation';
import {checkWords} from './proof/checkWords';
import {listApplicableReaders} from './readers';
import {listsSeveralAmounts} from './readers/askedPhrases';
import {checkAskedPhrase} from './readers/checkAskedPhrase';
import {isAsked} from './readers/mentions';
import {GUARDED_TAGS, type StoryReader} from './readers/reader';
import {findUnsupportedSetting} from './readers/unsupportedSettings';
import {
  checkRelatingWords,
  checkResidue,
  omitVocabulary,
} from './readers/vocabulary';
import {buildStoryAnswer} from './teaching/storyAnswer';

function solveWithReader(story: Story, reader: StoryReader): Solution {
  const ownWords = reader.vocabulary ?? reader.handledWords;
  const residue = ownWords ? omitVocabulary(story, ownWords) : story;
  const unhandled = residue.tokens.find(token =>
    token.tags.some(
      tag => GUARDED_TAGS.includes(tag) && !reader.handledTags?.includes(tag),
    ),
  );
  requireThat(!unhandled, `"${unhandled?.surface}" is not modelled`);
  const setting = findUnsupportedSetting(residue);
  requireThat(!setting, `${setting}`);
  const builder = new ModelBuilder(story);
  checkWords(residue);
  if (reader.vocabulary) {
    checkResidue(builder, residue, reader.handledTags);
  } else if (reader.questionWords) {
    checkRelatingWords(story, residue);
  }
  reader.buildModel(builder);
  if (reader.vocabulary ?? reader.questionWords) {
    checkAskedPhrase(builder, reader.questionWords);
  }
  requireThat(
    builder.model.targets.length > 1 ||
      !story.mentions.filter(isAsked).some(listsSeveralAmounts),
    'the question asks for more than the reading answers',
  );
  requireThat(
    builder.model.choice ||
      !story.mentions.some(
        ({token, after}) => token.surface === '' && hasTag(after[0], 'which'),
      ),
    'the question asks for a name, not an amount',
  );
  requireThat(
    new Set(builder.model.targets.map(({quantity}) => quantity)).size ===
      builder.model.targets.length,
    'two questions have the same target',
  );
  const quantities = builder.listQuantities();
  requireThat(
    story.directions.asksExpression ||
      !quantities.some(({value}) => value?.letters.length) ||
      !builder.model.relations.some(({result}) => result.value?.isRational),
    'a letter may be an unknown of an equation',
  );
  mergeSingleItems(builder.model);
  const solution = solveModel(
    isJuniorHigh(story.grade) ? builder.model : equalizeParts(builder.model),
  );
  checkAskedOperation(solution);
  return solution;
}

/** In 「1個x円のプリンを…1個の値段は何円ですか」 the letter stands for the number that is asked. */
function hideLetters(story: Story): Story {
  return {
    ...story,
    mentions: story.mentions.map(mention =>
      mention.amount.value?.letters.length
        ? {
            ...mention,
            amount: {...mention.amount, status: 'indefinite', value: undefined},
          }
        : mention,
    ),
  };
}

/** Returns the solution or the failure of every reader that applies to `story`. */
export function listReadings(story: Story): (Solution | ReadingFailure)[] {
  const readStory = (variant: Story) =>
    listApplicableReaders(variant).map(reader =>
      catchFailure(() => solveWithReader(variant, reader)),
    );
  const hasLetters = story.mentions.some(
    ({amount}) => amount.value?.letters.length,
  );
  const numeric =
    hasLetters && !story.directions.asksExpression
      ? readStory(hideLetters(story))
      : [];
  return numeric.every(reading => reading instanceof ReadingFailure)
    ? readStory(story)
    : numeric;
}

/** Returns null unless some reader accounts for the whole story and all that do so agree. */
export function solveStory(story: Story): Solution | null {
  if (!story.mentions.some(isAsked)) {
    return null;
  }
  const readings = listReadings(story).filter(
    (reading): reading is Solution => !(reading instanceof ReadingFailure),
  );
  const complete = readings.filter(({model}) => model.isFullyRead);
  const solutions = complete.length > 0 ? complete : readings;
  const answers = new Set(
    solutions.map(solution => buildStoryAnswer(solution).values.join()),
  );
  return answers.size === 1 ? solutions[0] : null;
}
