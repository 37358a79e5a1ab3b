import {isJuniorHigh, type Grade} from '@pintoku/common';
import type {UnitSummary} from '../curriculum/unit';
import type {Problem} from '../problem/types';
import {formatValue} from '../rules/wording/answers';
import {
  estimateNarrationSeconds,
  MAX_NARRATION_SECONDS,
} from '../verification/textLength';
import type {
  Answer,
  Explanation,
  ExplanationDraft,
  ExplanationSlide,
  Mistake,
} from './types';

const MAX_SPOKEN_VALUE_COUNT = 6;

/** Opens `narration` with the answer when it omits a value and there is time to say it. */
function announceAnswer(
  narration: string,
  {text, values, choices}: Answer,
  grade: Grade,
): string {
  const announced = `${text.includes('は') ? `${text}だよ` : `答えは${text}`}。${narration}`;
  const isNeeded =
    !choices &&
    !/^(?:答え|解)は/.test(narration) &&
    values.length <= MAX_SPOKEN_VALUE_COUNT &&
    !values.every(value => narration.includes(value));
  return isNeeded &&
    estimateNarrationSeconds(announced, grade) <= MAX_NARRATION_SECONDS
    ? announced
    : narration;
}

function buildAnswerSlide(
  {answer, conclusion}: ExplanationDraft,
  grade: Grade,
): ExplanationSlide {
  const {
    expression,
    result = answer.text,
    check,
    takeaway,
    narration,
    figure,
  } = conclusion;
  const [expressionLabel, answerLabel] =
    grade === 'E1' ? ['しき', 'こたえ'] : ['式', '答え'];
  const checkLabel = isJuniorHigh(grade) ? '確かめ' : 'たしかめ';
  const resultLines = expression
    ? [`${expressionLabel}：${expression}`, `${answerLabel}：${result}`]
    : [result];
  return {
    stepType: 'answer',
    title: answerLabel,
    body: [...resultLines, `${checkLabel}：${check}`, takeaway].join('\n'),
    narration: announceAnswer(narration, answer, grade),
    figure,
  };
}

/** For some numbers a mistake gives the right answer, or the same one as another mistake. */
function listDistinctMistakes({answer, mistakes}: ExplanationDraft): Mistake[] {
  const seenTexts = new Set([
    answer.text,
    answer.values.map(formatValue).join('、'),
  ]);
  return mistakes.filter(
    ({answerText}) => !seenTexts.has(answerText) && seenTexts.add(answerText),
  );
}

export function assembleExplanation(
  draft: ExplanationDraft,
  unit: Pick<UnitSummary, 'id' | 'grade' | 'topic' | 'parentGuide'>,
  problem: Problem,
): Explanation {
  const methodGrade = draft.grade ?? unit.grade;
  return {
    unitId: unit.id,
    topic: draft.topic ?? unit.topic,
    methodGrade,
    grade: problem.grade,
    problemText: problem.text,
    slides: [
      ...draft.hints.map(hint => ({...hint, stepType: 'hint' as const})),
      ...draft.steps.map(step => ({...step, stepType: 'solution' as const})),
      buildAnswerSlide(draft, methodGrade),
    ],
    answer: draft.answer,
    blank: draft.blank ?? draft.answer,
    expression: draft.conclusion.expression,
    check: draft.conclusion.check,
    takeaway: draft.conclusion.takeaway,
    bindings: draft.bindings ?? [],
    mistakes: listDistinctMistakes(draft),
    simplerExplanations: draft.simplerExplanations,
    alternativeMethod: draft.alternativeMethod,
    parentGuide: unit.parentGuide,
  };
}
