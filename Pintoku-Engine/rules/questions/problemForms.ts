import {
  defineUnit,
  type CurriculumUnit,
  type UnitSummary,
} from '../../curriculum/unit';
import type {Problem} from '../../problem/types';
import {QuestionReader} from './QuestionReader';

/** One kind of problem within a unit. */
export type ProblemForm<Parsed = unknown> = Pick<
  CurriculumUnit<Parsed>,
  'recognizeProblem' | 'buildExplanation' | 'generateSimilarProblems'
>;

interface Question<Parsed> extends Omit<
  ProblemForm<Parsed>,
  'recognizeProblem'
> {
  /** Must match the sentence before `readQuestion` runs. */
  trigger: RegExp;
  readQuestion(
    reader: QuestionReader,
    problem: Problem,
  ): Parsed | null | undefined | false;
}

/** A form that recognizes a sentence only when `readQuestion` has taken all of it. */
export function defineQuestion<Parsed>({
  trigger,
  readQuestion,
  ...methods
}: Question<Parsed>): ProblemForm {
  return {
    ...methods,
    recognizeProblem(problem) {
      if (!trigger.test(problem.sentence)) {
        return null;
      }
      const reader = new QuestionReader(problem.sentence);
      const parsed = readQuestion(reader, problem);
      return parsed && reader.isFullyRead() ? parsed : null;
    },
  };
}

/** A given coefficient, such as the 12 of 12x, may equal the answer by coincidence. */
function listGivenNumbers(sentence: string): string[] {
  return (sentence.match(/-?(?:\\frac\{\d+\}\{\d+\}|[\d.]+)/g) ?? []).flatMap(
    latex => [latex, ...latex.match(/\\frac.*|[\d.]+/g)!],
  );
}

function combineForms(
  summary: UnitSummary,
  forms: ProblemForm[],
): CurriculumUnit {
  return defineUnit<{form: ProblemForm; parsed: unknown}>({
    ...summary,
    recognizeProblem(problem) {
      for (const form of forms) {
        const parsed = form.recognizeProblem(problem);
        if (parsed !== null) {
          return {form, parsed};
        }
      }
      return null;
    },
    buildExplanation: ({form, parsed}, problem) =>
      form.buildExplanation(parsed, problem),
    generateSimilarProblems: ({form, parsed}, random, problem) =>
      form.generateSimilarProblems(parsed, random, problem),
  });
}

/** A unit that explains a problem with the first of `forms` that recognizes it. */
export function defineUnitFromForms({
  forms,
  ...summary
}: UnitSummary & {forms: ProblemForm[]}): CurriculumUnit {
  const unit = combineForms(summary, forms);
  return {
    ...unit,
    buildExplanation(parsed, problem) {
      const draft = unit.buildExplanation(parsed, problem);
      const hintValues = [
        ...(draft.hintValues ?? []),
        ...listGivenNumbers(problem.sentence),
      ];
      return {...draft, hintValues};
    },
  };
}

/** `unit` with further kinds of problem, tried after its own. */
export function extendUnit(
  unit: CurriculumUnit,
  {forms, examples = []}: {forms: ProblemForm[]; examples?: string[]},
): CurriculumUnit {
  return combineForms({...unit, examples: [...unit.examples, ...examples]}, [
    unit,
    ...forms,
  ]);
}
