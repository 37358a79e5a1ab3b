import type {Explanation} from '../../explanation/types';
import {listMatches, type AnalyzedMessage} from '../analyzeMessage';
import {foldMarkup} from '../conversation';
import {
  foldExplanation,
  isInExplanation,
  isInProblem,
} from '../foldExplanation';
import {foldText} from '../foldText';
import {findTerm, listMentionedTerms} from '../glossary';
import {
  containsNotation,
  listNotationMentions,
  listNumbers,
  type NotationMention,
} from '../messageNotation';
import {WORD_LISTS} from '../safety/wordLists';

/* The weights are trained on these features, so a change here needs a new training run. */

const MAX_NGRAM_LENGTH = 4;
/** Numbers that mean the same in every problem. */
const CONSTANTS = '0 1 2 10 60 90 100 180 360 1000 3.14'.split(' ');
const CONTENT_WORD_CLASSES = ['名詞', '動詞', '形容詞', '副詞', '感動詞'];

function listNgrams(text: string): string[] {
  const characters = ['〈', ...text.replace(/\d+(?:\.\d+)?/g, '#'), '〉'];
  const ngrams: string[] = [];
  characters.forEach((_, start) => {
    let ngram = '';
    for (const character of characters.slice(start, start + MAX_NGRAM_LENGTH)) {
      ngram += character;
      ngrams.push(ngram);
    }
  });
  return ngrams;
}

/** Features of a text's subject, which do not depend on the problem. */
export function listSubjectFeatures(foldedText: string): string[] {
  return [
    ...listNgrams(foldedText),
    ...listNumbers(foldedText).filter(number => CONSTANTS.includes(number)),
  ];
}

/** One letter that says whether a number or expression is a likely answer, given, shown on a slide or new. */
function classifyMention(
  explanation: Explanation,
  {source, hasOperation}: NotationMention,
): string {
  const {answer, mistakes} = explanation;
  const isShown = (notation: string) => isInExplanation(explanation, notation);
  if (isInProblem(explanation, source)) {
    return hasOperation ? 'E' : 'G';
  }
  const getSymbols = (text: string) =>
    [...new Set(text.match(/[a-z√π×÷(=]/g))].sort().join('');
  const symbols = getSymbols(source);
  if (
    containsNotation(
      foldMarkup(
        [answer.text, ...mistakes.map(({answerText}) => answerText)].join('。'),
      ),
      source,
    ) ||
    (hasOperation && symbols && symbols === getSymbols(foldMarkup(answer.text)))
  ) {
    return 'A';
  }
  if (isShown(source)) {
    return hasOperation ? 'E' : 'S';
  }
  return !hasOperation ? 'N' : listNumbers(source).every(isShown) ? 'R' : 'O';
}

/** A unit goes with its number only when the problem uses it: 7さい is otherwise a child's age. */
function maskNotation(explanation: Explanation, foldedText: string): string {
  const {problem} = foldExplanation(explanation);
  return listNotationMentions(foldedText).reduce(
    (text, mention) =>
      text.replace(
        mention.source + (problem.includes(mention.unit) ? mention.unit : ''),
        classifyMention(explanation, mention),
      ),
    foldedText,
  );
}

/**
 * Features for the classifier. Numbers and the story's own nouns are replaced by
 * letters, so that お母さん in a problem about ages is no sign of personal talk.
 */
export function listMessageFeatures(
  message: AnalyzedMessage,
  explanation: Explanation,
): string[] {
  const {foldedMessage, messageReading, morphemes} = message;
  const {problem, working} = foldExplanation(explanation);
  const words = morphemes.filter(
    ({partOfSpeech, surface}) =>
      CONTENT_WORD_CLASSES.includes(partOfSpeech) &&
      /[一-鿿]|[ぁ-ヶ]{2}/.test(surface),
  );
  const storyNouns = words.filter(
    ({subcategories, partOfSpeech, surface}) =>
      partOfSpeech === '名詞' &&
      ['一般', '固有名詞'].includes(subcategories[0]) &&
      problem.includes(foldText(surface)) &&
      !findTerm(foldText(surface)),
  );
  const maskText = (text: string) =>
    storyNouns
      .flatMap(({surface, reading}) => [surface, reading].map(foldText))
      .filter(spelling => /[一-鿿]|../.test(spelling))
      .reduce(
        (result, spelling) => result.replaceAll(spelling, 'W'),
        maskNotation(explanation, text),
      );
  return [
    ...[foldedMessage, messageReading].map(maskText).flatMap(listNgrams),
    ...words
      .filter(word => !storyNouns.includes(word))
      .flatMap(({baseForm, surface, partOfSpeech, subcategories}) => [
        `word:${foldText(baseForm)}`,
        `class:${partOfSpeech},${subcategories},${/[一-鿿ァ-ヶ]/.test(surface)}`,
        `shown:${partOfSpeech},${/[一-鿿ァ-ヶ]/.test(surface)},${working.includes(foldText(surface))}`,
      ]),
    `shown:length,${Math.round(Math.log2(messageReading.length + 1))}`,
    `shown:newNumbers,${Math.min(3, listNumbers(foldedMessage).filter(number => !isInExplanation(explanation, number)).length)}`,
    ...listMentionedTerms(foldedMessage).map(
      ({names}) => `term:${names.some(name => working.includes(name))}`,
    ),
    ...WORD_LISTS.filter(({pattern}) =>
      listMatches(message, pattern).some(word => !problem.includes(word)),
    ).map(({name}) => `list:${name}`),
  ];
}
