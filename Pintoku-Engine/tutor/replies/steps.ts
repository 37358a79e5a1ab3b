import {isEarlyGrade} from '@pintoku/common';
import type {ExplanationSlide} from '../../explanation/types';
import {matchesMessage} from '../analyzeMessage';
import {listQuestionsInContext} from '../commonQuestions';
import {buildAnswer, type Conversation, type Responder} from '../conversation';
import {listStatements} from '../slideStatements';
import {compileWords} from '../foldText';
import {listMentionedTerms} from '../glossary';
import {mentionsMath, rankPassages} from '../rankPassages';
import {sharesNounWithProblem} from '../relevance';
import {
  isCause,
  isQuestion,
  MAX_SENTENCE_COUNT,
  splitSentences,
  takeSentences,
} from '../sentences';
import {describeStep, explainStep, listCalculationSteps} from '../stepTexts';
import {DOUBT_PATTERN, WHY_PATTERN} from '../vocabulary';

const NEXT_STEP_PATTERN = compileWords(
  '(?:あと|たら|てから)は?(?:どう[すし]|なに|つぎ) (?:あと|てから)は?[?]*$',
);
const LAST_STEP_PATTERN = compileWords('さいご おわりに');
/** A hint or a side remark is chosen only when it fits clearly better than any step. */
const ASIDE_WEIGHT = 0.7;
/** About one shared word of four kana. */
const MIN_BIGRAM_SCORE = 2;
const MIN_WORDING_GAIN = 1;

interface Passage {
  sentences: string[];
  reply: string;
  weight: number;
  step?: ExplanationSlide;
}

/** Of the ways to word a step, picks the one that says most of what the message names. */
function answerAboutStep(
  {foldedMessage, explanation}: Conversation,
  step: ExplanationSlide,
  isWhy: boolean,
): string {
  const {body, narration, reason} = step;
  // Narration has kanji that the early grades have not learnt.
  const statements = splitSentences(
    isEarlyGrade(explanation.grade) ? '' : narration,
  ).filter(text => !isQuestion(text));
  const wordings = [
    ...(isWhy
      ? [explainStep(step), `${body}\n${reason}`]
      : [describeStep(step)]),
    [splitSentences(body)[0], ...statements].join('\n'),
    [
      splitSentences(body)[0],
      ...splitSentences(reason ?? '').filter(text => isWhy || !isCause(text)),
    ].join('\n'),
  ].map(text => takeSentences(text, MAX_SENTENCE_COUNT));
  const ranked = rankPassages(foldedMessage, wordings, text => text);
  const [best] = ranked;
  const preferredScore =
    ranked.find(({item}) => item === wordings[0])?.score ?? 0;
  return best.score > preferredScore + MIN_WORDING_GAIN
    ? best.item
    : wordings[0];
}

function listPassages(conversation: Conversation, isWhy: boolean): Passage[] {
  const {explanation, slideIndex = 0} = conversation;
  const {slides, takeaway, alternativeMethod, simplerExplanations} =
    explanation;
  const namedStep =
    matchesMessage(conversation, LAST_STEP_PATTERN) && slides.at(-2);
  // Ties go to the slide that the child was looking at.
  const steps = [
    ...slides.slice(slideIndex),
    ...slides.slice(0, slideIndex),
    ...listCalculationSteps(conversation),
  ]
    .filter(slide => slide.reason)
    .map(step => ({
      step,
      sentences: [
        step.title,
        ...listStatements(step),
        ...splitSentences(step.reason ?? ''),
      ],
      reply: answerAboutStep(conversation, step, isWhy),
      weight:
        (step === namedStep ? 2 : 1) *
        (slides.includes(step) ? 1 : ASIDE_WEIGHT),
    }));
  const asides = [
    ...(isWhy ? [] : slides.slice(0, 2).map(slide => slide.body)),
    takeaway,
    alternativeMethod,
    ...simplerExplanations,
    // Common questions of which the message has only the first keyword.
    ...listQuestionsInContext(conversation)
      .filter(({keywordPatterns}) =>
        matchesMessage(conversation, keywordPatterns[0]),
      )
      .map(({reply}) => reply),
  ].map(reply => ({
    sentences: splitSentences(reply),
    reply,
    weight: ASIDE_WEIGHT,
  }));
  return [...steps, ...asides];
}

/** Averages a passage's score with its best sentence's, since words that occur together say more. */
function rankByBestSentence(foldedMessage: string, passages: Passage[]) {
  const rankedSentences = rankPassages(
    foldedMessage,
    passages.flatMap(passage =>
      passage.sentences.map(sentence => ({passage, sentence})),
    ),
    ({sentence}) => sentence,
  );
  return rankPassages(foldedMessage, passages, ({sentences}) =>
    sentences.join('。'),
  )
    .map(({item, score, isRelevant}) => ({
      ...item,
      isRelevant,
      score:
        item.weight *
        (score +
          (rankedSentences.find(ranked => ranked.item.passage === item)
            ?.score ?? 0)),
    }))
    .sort((left, right) => right.score - left.score);
}

/** 「なんで5をわけるの？」, and any other message that names a step. */
export const respondToStepQuestion: Responder = conversation => {
  const {foldedMessage, explanation} = conversation;
  const isWhy = [WHY_PATTERN, DOUBT_PATTERN].some(pattern =>
    matchesMessage(conversation, pattern),
  );
  const passages = listPassages(conversation, isWhy);
  const isAboutStory = sharesNounWithProblem(conversation);
  const relevant = rankByBestSentence(foldedMessage, passages).filter(
    ({isRelevant, step, score}) =>
      isRelevant || score >= MIN_BIGRAM_SCORE || (isAboutStory && step),
  );
  const terms = listMentionedTerms(foldedMessage);
  if (
    relevant.length + terms.length === 0 &&
    !matchesMessage(conversation, WHY_PATTERN) &&
    !(isWhy && mentionsMath(foldedMessage))
  ) {
    return null;
  }
  const best = relevant.at(0);
  const nextStep =
    best?.step &&
    matchesMessage(conversation, NEXT_STEP_PATTERN) &&
    explanation.slides[explanation.slides.indexOf(best.step) + 1];
  return buildAnswer(
    nextStep && nextStep.reason && describeStep(nextStep),
    best?.reply,
    ...(matchesMessage(conversation, WHY_PATTERN)
      ? terms.map(({reason}) => reason)
      : []),
    ...relevant.map(({reply}) => reply),
    ...terms.map(term => term.definition + takeSentences(passages[0].reply, 2)),
    ...passages.map(({reply}) => reply),
  );
};
