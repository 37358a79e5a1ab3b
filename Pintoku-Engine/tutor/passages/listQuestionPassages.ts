import {compareGrades, gradeSchema, stripRuby} from '@pintoku/common';
import {listStepSlides} from '../../explanation/selectSlides';
import type {ExplanationSlide} from '../../explanation/types';
import type {Conversation} from '../conversation';
import {getQuestionEmbedding, getSimilarity} from '../model/messageModel';
import {COMMON_QUESTIONS, type CommonQuestion} from '../questionBank';
import {
  embedMarkup,
  getStepOverlap,
  scoreIntents,
  scoreRelevance,
  sortByScore,
} from '../relevance';
import {describeCheck} from '../replies/check';
import {splitSentences} from '../sentences';
import {describeLastLine, findNearestMove, listSteps} from '../stepTexts';
import type {Passage} from './types';

const OTHER_UNIT_QUESTION_COUNT = 5;
const MIN_OTHER_UNIT_SIMILARITY = 0.5;
/** In ranking other units' questions, the message counts this many times as much as the explanation. */
const MESSAGE_WEIGHT = 2;
const MIN_MOVE_RELEVANCE = 0.3;
const MAX_WHAT_IF_PROBABILITY = 0.25;
const MIN_CHECK_PROBABILITY = 0.5;

const QUESTIONS = COMMON_QUESTIONS.map(question => ({
  ...question,
  subject: getQuestionEmbedding(question.id),
  grade: question.unitIds
    .map(id => gradeSchema.parse(id.split('/')[0]))
    .sort(compareGrades)[0],
}));

/** A common question's reply is general, so one sentence on this problem's numbers follows it. */
function describeInstance(
  conversation: Conversation,
  {reply, intent}: CommonQuestion,
  steps: ExplanationSlide[],
): string {
  const {slides, alternativeMethod} = conversation.explanation;
  // After a what-if, this problem's numbers would read as the changed problem's.
  if (conversation.probabilities.whatIf > MAX_WHAT_IF_PROBABILITY) {
    return '';
  }
  if (
    intent === 'check' &&
    conversation.probabilities.check > MIN_CHECK_PROBABILITY &&
    conversation.isAnswerUnlocked
  ) {
    return describeCheck(conversation);
  }
  if (steps.length > 0) {
    return findNearestMove(conversation, reply, steps);
  }
  const sentences = [
    ...(intent === 'otherMethod'
      ? splitSentences(alternativeMethod).filter(text => /\d/.test(text))
      : []),
    findNearestMove(conversation, reply, listStepSlides(slides)),
  ];
  return (
    sentences.find(
      sentence => scoreRelevance(conversation, sentence) >= MIN_MOVE_RELEVANCE,
    ) ??
    (['otherMethod', 'answerForm', 'expression'].includes(intent)
      ? describeLastLine(conversation)
      : '')
  );
}

/** The common questions of the problem's units, and the few of other units that are nearest. */
export function listQuestionPassages(conversation: Conversation): Passage[] {
  const {explanation, calculation, subject} = conversation;
  const {unitId, topic, problemText, slides, grade, methodGrade} = explanation;
  const context = embedMarkup(
    [topic, problemText, ...slides.map(({body}) => body)].join('。'),
  );
  const steps = listSteps(conversation).map(step => ({
    step,
    text: stripRuby(`${step.title}。${step.body}。${step.reason}`).replaceAll(
      ' ',
      '',
    ),
    notationOverlap: getStepOverlap(conversation, step),
  }));
  const isOfOwnUnit = ({unitIds}: CommonQuestion) =>
    unitIds.some(id => id === unitId || id === calculation?.unitId);
  // 「図にすると？」 resembles a question of every unit.
  const minSimilarity =
    conversation.probabilities.illustration > 0.5
      ? Infinity
      : MIN_OTHER_UNIT_SIMILARITY;
  const otherQuestions = sortByScore(
    QUESTIONS.filter(
      question =>
        getSimilarity(subject, question.subject) >= minSimilarity &&
        !isOfOwnUnit(question) &&
        [grade, methodGrade].some(
          limit => compareGrades(question.grade, limit) <= 0,
        ),
    ),
    question =>
      MESSAGE_WEIGHT * getSimilarity(subject, question.subject) +
      getSimilarity(context, question.subject),
  ).slice(0, OTHER_UNIT_QUESTION_COUNT);

  return [...QUESTIONS.filter(isOfOwnUnit), ...otherQuestions].map(question => {
    const {stepPhrases, unitIds} = question;
    const matches = steps.filter(({text}) =>
      stepPhrases.some(phrase => text.includes(phrase.replaceAll(' ', ''))),
    );
    const isOfOtherUnit = !isOfOwnUnit(question);
    return {
      similarity: getSimilarity(subject, question.subject),
      signals: {
        intent: scoreIntents(conversation, question.intent),
        notationOverlap: Math.max(
          0,
          ...matches.map(match => match.notationOverlap),
        ),
        context: getSimilarity(context, question.subject),
        gradeGap: isOfOtherUnit ? compareGrades(grade, question.grade) : 0,
        isOfCalculation: !isOfOtherUnit && !unitIds.includes(unitId),
        isOfOtherUnit,
        hasStep: matches.length > 0,
        lacksStep: stepPhrases.length > 0 && matches.length === 0,
      },
      composeReply: () =>
        question.reply +
        describeInstance(
          conversation,
          question,
          matches.map(({step}) => step),
        ),
    };
  });
}
