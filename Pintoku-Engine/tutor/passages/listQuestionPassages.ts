import {compareGrades, gradeSchema, stripRuby} from '@pintoku/common';
import type {ExplanationSlide} from '../../explanation/types';
import type {Conversation} from '../conversation';
import {getQuestionEmbedding, getSimilarity} from '../model/messageModel';
import {COMMON_QUESTIONS, type CommonQuestion} from '../questionBank';
import {
  embedMarkup,
  getNotationOverlap,
  scoreIntents,
  scoreRelevance,
  sortByScore,
} from '../relevance';
import {describeCheck} from '../replies/check';
import {splitSentences} from '../sentences';
import {listStatements} from '../slideStatements';
import {describeLastLine, findNearestMove, listSteps} from '../stepTexts';
import type {Passage} from './types';

const OTHER_UNIT_QUESTION_COUNT = 5;
const MIN_OTHER_UNIT_SIMILARITY = 0.5;
const MIN_MOVE_RELEVANCE = 0.3;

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
  if (conversation.probabilities.whatIf > 0.25) {
    return '';
  }
  if (
    intent === 'check' &&
    conversation.probabilities.check > 0.5 &&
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
    findNearestMove(conversation, reply, slides.slice(2, -1)),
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
    notationOverlap: getNotationOverlap(
      conversation,
      [...listStatements(step), step.reason].join('。'),
    ),
  }));
  const isOwn = ({unitIds}: CommonQuestion) =>
    unitIds.some(id => id === unitId || id === calculation?.unitId);
  const otherQuestions = sortByScore(
    QUESTIONS.filter(
      question =>
        getSimilarity(subject, question.subject) >= MIN_OTHER_UNIT_SIMILARITY &&
        !isOwn(question) &&
        [grade, methodGrade].some(
          limit => compareGrades(question.grade, limit) <= 0,
        ),
    ),
    question =>
      2 * getSimilarity(subject, question.subject) +
      getSimilarity(context, question.subject),
  ).slice(0, OTHER_UNIT_QUESTION_COUNT);

  return [...QUESTIONS.filter(isOwn), ...otherQuestions].map(question => {
    const {stepPhrases, unitIds} = question;
    const matches = steps.filter(({text}) =>
      stepPhrases.some(phrase => text.includes(phrase.replaceAll(' ', ''))),
    );
    const isOfOtherUnit = !isOwn(question);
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
