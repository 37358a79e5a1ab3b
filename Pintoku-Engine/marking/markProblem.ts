import {
  isEarlyGrade,
  stripRuby,
  type Grade,
  type MarkingOutcome,
} from '@pintoku/common';
import type {Mistake, SimilarProblem} from '../explanation/types';
import {diagnoseValue} from './diagnoseValue';
import {listVariableNames, markAnswer} from './markAnswer';
import {parseAnswer} from './parseAnswer';

export type MarkableProblem = Omit<SimilarProblem, 'solution'>;

export interface MarkingResult {
  outcome: MarkingOutcome;
  /** Markup; null for a correct answer. */
  hint: string | null;
  mistakeName: string | null;
}

/** The first pattern that matches the prompt and its answer words the `wrong_form` hint. */
const FORM_HINTS: [RegExp, string][] = [
  [
    /素因数分解|素数の積/,
    'かけると元の数になるね。全部が素数になるまで分けられるかな。',
  ],
  [
    /因数分解/,
    '元の式と等しいね。これ以上分けられない式の積の形になっているかな。',
  ],
  [/通分/, '大きさは合っているよ。分母を、いちばん小さい公倍数にそろえよう。'],
  [
    /[帯仮]分数|[小分]数で|歩合|百分率/,
    '大きさは合っているよ。どんな形で答えるのか、問題をもう一度見てみよう。',
  ],
  [
    /\\sqrt/,
    '値は合っているよ。根号の中をできるだけ小さくして、分母に根号を残さない形にしよう。',
  ],
  [/\d:\d/, '等しい比だね。できるだけ小さい整数の比にできるかな。'],
  [
    /\$[^$]*(?<![\\a-z])[a-z][^$]*\$$/,
    '等しい式だね。かっこや同類項、約分できるところが残っていないかな。',
  ],
  [
    /\\frac/,
    '大きさは合っているよ。さいごまで計算したか、約分できないかを見てみよう。',
  ],
];

function getFormHint({prompt, answer}: MarkableProblem, grade: Grade): string {
  const text = stripRuby(`${prompt} ${answer.text}`);
  const defaultHint = isEarlyGrade(grade)
    ? 'おおきさは あっているよ。きかれた かたちに なおして こたえよう。'
    : '大きさは合っているよ。さいごまで計算して、聞かれた単位や形で答えよう。';
  return FORM_HINTS.find(([pattern]) => pattern.test(text))?.[1] ?? defaultHint;
}

/** Returns the mistake that gives the value of a wrong `input`. */
export function findMistake(
  {prompt, answer, mistakes}: Omit<MarkableProblem, 'hint'>,
  input: string,
  grade: Grade,
): Pick<Mistake, 'name' | 'hint'> | undefined {
  const typicalMistake = mistakes.find(({answerText}) =>
    ['correct', 'wrong_form'].includes(
      markAnswer({prompt, expected: answerText, input, grade}),
    ),
  );
  const parts = parseAnswer(
    input,
    listVariableNames(prompt + answer.text),
  )?.parts;
  const isSingleValue =
    parts?.length === 1 && answer.values.length === 1 && !answer.choices;
  return (
    typicalMistake ??
    (isSingleValue
      ? diagnoseValue(answer.values[0], parts[0].value, grade, prompt)
      : undefined)
  );
}

function markChoice(
  {choices = [], text}: MarkableProblem['answer'],
  input: string,
): MarkingOutcome | null {
  if (!choices.map(stripRuby).includes(stripRuby(input))) {
    return null;
  }
  return stripRuby(input) === stripRuby(text) ? 'correct' : 'incorrect';
}

/** Marks `input` and picks the hint that fits what went wrong. */
export function markProblem(
  problem: MarkableProblem,
  input: string,
  grade: Grade,
): MarkingResult {
  const {prompt, answer} = problem;
  const outcome =
    markChoice(answer, input) ??
    markAnswer({prompt, expected: answer.text, input, grade});
  const mistake =
    outcome === 'incorrect' ? findMistake(problem, input, grade) : undefined;
  const hints = {
    correct: null,
    incorrect: mistake?.hint ?? problem.hint,
    wrong_form: getFormHint(problem, grade),
    unparsable: isEarlyGrade(grade)
      ? 'うまく よめなかったよ。すうじで もういちど いれてね。'
      : 'うまく読み取れなかったよ。数や式の書き方をたしかめて、もう一度入れてね。',
  };
  return {outcome, hint: hints[outcome], mistakeName: mistake?.name ?? null};
}
