import {isEarlyGrade, listFigureText} from '@pintoku/common';
import {
  getLatestGrade,
  spellDraftForGrade,
} from '../rules/wording/gradeSpelling';
import {measureBodyLength} from '../verification/textLength';
import {listWorkingLines} from './listWorkingLines';
import type {Explanation, ExplanationDraft, StepDraft} from './types';

/** The sentence that hands the last step to the child. */
const INVITATION_PATTERN = /[^。]*(?:かな|みよう)。$/;

function listSteps({slides}: Explanation): StepDraft[] {
  return slides.flatMap(({stepType, reason = '', ...slide}) =>
    stepType === 'solution' ? {...slide, reason} : [],
  );
}

/** The steps of a question that another follows, with its □ filled in. */
function listWorkedSteps(part: Explanation): StepDraft[] {
  const steps = listSteps(part);
  const last = steps.at(-1)!;
  const hasBlank =
    last.figure && /□|\\square/.test(listFigureText(last.figure).join());
  return steps.with(-1, {
    ...last,
    body: part.blank.choices
      ? `${last.body}\n${part.blank.text}`
      : listWorkingLines(part).at(-1)!,
    figure: hasBlank ? part.slides.at(-1)!.figure : last.figure,
    narration: `${last.narration.replace(INVITATION_PATTERN, '')}答えは${part.answer.text}だね。`,
  });
}

/** One explanation that answers each of `parts` in turn. The hints are the first one's, and the □ is the last one's. */
export function mergeExplanations(parts: Explanation[]): ExplanationDraft {
  const [first, last] = [parts[0], parts.at(-1)!];
  const grade = getLatestGrade(...parts.map(part => part.methodGrade));
  const formatAnswer = (mistakenPart?: Explanation, mistakenText = '') =>
    parts
      .map(part => (part === mistakenPart ? mistakenText : part.answer.text))
      .join('、');
  const seenBodies = new Set<string>();
  const steps = parts.flatMap((part, partIndex) =>
    (part === last ? listSteps(part) : listWorkedSteps(part))
      .filter(
        ({body}, index, partSteps) =>
          (!seenBodies.has(body) && seenBodies.add(body)) ||
          index === partSteps.length - 1,
      )
      .map((step, index) => ({
        ...step,
        title: `${partIndex + 1}つめ：${step.title}`,
        narration: `${partIndex > 0 && index === 0 ? `次は、${partIndex + 1}つめの問いだよ。` : ''}${step.narration}`,
      })),
  );
  // The answer slide has room for one check only.
  const [{check, takeaway}] = parts.toSorted(
    (left, right) =>
      measureBodyLength(left.check + left.takeaway) -
      measureBodyLength(right.check + right.takeaway),
  );
  const hasList = parts.some(({answer}) => answer.text.includes('、'));
  const draft: ExplanationDraft = {
    topic: first.topic,
    grade,
    hints: [first.slides[0], first.slides[1]],
    steps,
    blank: last.blank,
    answer: {
      text: formatAnswer(),
      values: parts.flatMap(part => part.answer.values),
    },
    conclusion: {
      result: hasList
        ? parts
            .map(({answer}, index) => `（${index + 1}つめ）${answer.text}`)
            .join('')
        : undefined,
      check,
      takeaway,
      narration: `答えは、順に、${formatAnswer()}。聞かれたことに全部答えたか、見なおそう。`,
    },
    bindings: parts.flatMap(part => part.bindings),
    // The hints have already been verified against these.
    hintValues: first.answer.values,
    mistakes: [
      ...parts.flatMap(part =>
        part.mistakes.map(mistake => ({
          ...mistake,
          answerText: formatAnswer(part, mistake.answerText),
        })),
      ),
      {
        name: '答え忘れた問いがある',
        answerText: first.answer.text,
        hint: `きかれていることは、${parts.length}つあるよ。のこりも考えよう。`,
      },
    ],
    simplerExplanations: [
      ...new Set(parts.flatMap(part => part.simplerExplanations)),
    ],
    alternativeMethod: first.alternativeMethod,
  };
  return parts.some(part => isEarlyGrade(part.methodGrade))
    ? spellDraftForGrade(grade, draft)
    : draft;
}
