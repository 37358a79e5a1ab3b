import {listMathSpans, stripRuby} from '@pintoku/common';
import {
  assembleExplanation,
  explainProblem,
  findResultLeak,
  parseProblem,
  verifyExplanation,
  verifyStatements,
  type ExplanationDraft,
  type ExplanationRequest,
  type SimilarProblem,
} from '@pintoku/engine';
import {cloneDeepWith, omit, pick} from 'es-toolkit';
import {annotateContent} from '../furigana/annotateContent';
import {moveWordsOutOfMath} from '../furigana/moveWordsOutOfMath';
import type {GeneratedExplanation} from '../types';
import type {Lesson} from './schemas';
import {
  areValuesEqual,
  convertBindings,
  verifyDerivation,
} from './verifyDerivation';

/** Stored as the `unitId` of an explanation that no curriculum unit wrote. */
const MODEL_UNIT_ID = 'model';

export interface CheckedLesson {
  explanation: GeneratedExplanation;
  similarProblems: SimilarProblem[];
  /** In English, for the model. The lesson is usable only when there is none. */
  faults: string[];
}

export function areAnswersEqual(left: string[], right: string[]): boolean {
  return (
    left.length === right.length &&
    left.every((value, index) => areValuesEqual(value, right[index]))
  );
}

function convertToDraft(lesson: Lesson): ExplanationDraft {
  const [firstHint, secondHint, ...steps] = lesson.slides.map(slide => ({
    ...slide,
    figure: slide.figure ?? undefined,
  }));
  const {blank} = lesson;
  return {
    ...lesson,
    hints: [omit(firstHint, ['reason']), omit(secondHint, ['reason'])],
    steps,
    blank: blank.choices.length > 0 ? blank : omit(blank, ['choices']),
    bindings: convertBindings(lesson),
  };
}

function verifySimilarProblem(
  problem: Lesson['similarProblems'][number],
  request: ExplanationRequest,
): string[] {
  const {prompt, answer, hint, solution} = problem;
  const faults = [
    ...verifyDerivation(problem, prompt),
    ...verifyStatements([hint, solution], {bindings: convertBindings(problem)}),
  ];
  if (answer.values.length === 0) {
    faults.push('answer.values is empty');
  }
  if (findResultLeak(hint, answer, [prompt])) {
    faults.push('hint presents the result');
  }
  const result = explainProblem({...request, text: prompt});
  if (
    result.status === 'ready' &&
    !areAnswersEqual(result.explanation.answer.values, answer.values)
  ) {
    faults.push(`the answer is ${result.explanation.answer.values.join(', ')}`);
  }
  return faults;
}

/** Turns the model's lesson into an explanation and recomputes all of it that is computable. */
export function checkLesson(
  rawLesson: Lesson,
  request: ExplanationRequest,
): CheckedLesson {
  // Authored ruby would override the lexicon, and a model's readings are unchecked.
  const lesson = cloneDeepWith(rawLesson, value =>
    typeof value === 'string' ? stripRuby(value) : undefined,
  );
  const problem = parseProblem(request.text, request.grade);
  const draft = convertToDraft(lesson);
  const explanation = assembleExplanation(
    draft,
    {...lesson, id: MODEL_UNIT_ID},
    problem,
  );
  const faults = [
    ...verifyDerivation(lesson, request.text),
    ...verifyExplanation(explanation, {calculation: problem.calculation}),
    ...lesson.similarProblems.flatMap((similarProblem, index) =>
      verifySimilarProblem(similarProblem, request).map(
        fault => `similar problem ${index}: ${fault}`,
      ),
    ),
  ];
  if (
    lesson.blank.choices.length > 0 &&
    !lesson.blank.choices.includes(lesson.blank.text)
  ) {
    faults.push('blank.choices does not include blank.text');
  }
  // Only math is left of each text, so any kanji found is one that ruby cannot reach.
  const {kanjiWithoutRuby} = annotateContent(lesson, markup =>
    listMathSpans(moveWordsOutOfMath(markup)).join(''),
  );
  if (kanjiWithoutRuby.length > 0) {
    faults.push(`${kanjiWithoutRuby.join('')} inside $…$ cannot have furigana`);
  }
  return {
    explanation: {...explanation, isWrittenByAi: true},
    similarProblems: lesson.similarProblems.map(similarProblem => ({
      ...pick(similarProblem, ['prompt', 'answer', 'hint', 'solution']),
      mistakes: [],
    })),
    faults,
  };
}
