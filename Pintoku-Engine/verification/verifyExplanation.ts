import {
  figureSchema,
  listFigureText,
  stripRuby,
  type Figure,
} from '@pintoku/common';
import type {Explanation, ExplanationSlide} from '../explanation/types';
import {canonicalizeSentence} from '../problem/canonicalizeSentence';
import {splitLinkedText} from '../problem/linkParts';
import type {Calculation} from '../problem/types';
import {findResultLeak} from './findResultLeak';
import {
  estimateNarrationSeconds,
  getMaxBodyLength,
  MAX_NARRATION_SECONDS,
  measureBodyLength,
} from './textLength';
import {verifyAnswer} from './verifyAnswer';
import {verifyAnswerForm} from './verifyAnswerForm';
import {verifyStatements} from './verifyStatements';

/** Eight slides is the norm; a long procedure may take up to this many. */
const MAX_SLIDE_COUNT = 20;
const SLIDE_ORDER_PATTERN = /^hint hint (solution )+answer$/;
const QUESTION_END_PATTERN = /(?:[?？]|(?:かな|だろう|でしょう|か|っけ)。)$/;
const BLANK_PATTERN = /□|\\square/;
const INTERPOLATION_FAULT_PATTERN =
  /undefined|NaN|Infinity|null|\[object|\de[-+]\d{2}|\.\d*(?:0{9}|9{9})\d|[\t\f\v\r]/;

/** Notes between the lines of an expression figure must not break its chain of ＝. */
function listFigureTextGroups(figure: Figure | undefined): string[][] {
  switch (figure?.type) {
    case undefined:
      return [];
    case 'stack':
      return figure.figures.flatMap(listFigureTextGroups);
    case 'expression':
      return [
        figure.lines.map(line => line.text),
        figure.lines.map(line => line.note ?? ''),
      ];
    default:
      return [listFigureText(figure!)];
  }
}

function listSlideText(slide: ExplanationSlide): string[] {
  return [
    slide.title,
    slide.body,
    slide.narration,
    ...listFigureTextGroups(slide.figure).flat(),
  ];
}

function verifyStructure({slides, blank}: Explanation): string[] {
  const stepTypes = slides.map(slide => slide.stepType).join(' ');
  if (!SLIDE_ORDER_PATTERN.test(stepTypes) || slides.length > MAX_SLIDE_COUNT) {
    return [
      `slide order "${stepTypes}" is not two hints, solutions and the answer within ${MAX_SLIDE_COUNT} slides`,
    ];
  }
  const faults: string[] = [];
  if (!slides.some(slide => slide.figure)) {
    faults.push('no slide has a figure');
  }
  if (!blank.choices && !BLANK_PATTERN.test(slides[slides.length - 2].body)) {
    faults.push(
      'the last solution slide has neither a □ in its body nor choices',
    );
  }
  return faults;
}

function verifyPresentation(
  slide: ExplanationSlide,
  {grade, methodGrade}: Explanation,
): string[] {
  const faults: string[] = [];
  const maxBodyLength = Math.max(
    getMaxBodyLength(grade),
    getMaxBodyLength(methodGrade),
  );
  const bodyLength = measureBodyLength(slide.body);
  if (bodyLength > maxBodyLength) {
    faults.push(`body length ${bodyLength} exceeds ${maxBodyLength}`);
  }
  const seconds = estimateNarrationSeconds(slide.narration, methodGrade);
  if (seconds === 0 || seconds > MAX_NARRATION_SECONDS) {
    faults.push(
      `narration of about ${seconds.toFixed(1)} s is empty or exceeds ${MAX_NARRATION_SECONDS} s`,
    );
  }
  const figureError =
    slide.figure && figureSchema.safeParse(slide.figure).error;
  if (figureError) {
    faults.push(`figure is invalid: ${figureError.message}`);
  }
  for (const text of listSlideText(slide)) {
    if (
      INTERPOLATION_FAULT_PATTERN.test(text) ||
      /[\\$]/.test(text.replace(/\$[^$]+\$/g, ''))
    ) {
      faults.push(
        `text "${text}" has an unformatted value or LaTeX outside $…$`,
      );
    }
  }
  return faults;
}

function verifyHint(
  slide: ExplanationSlide,
  explanation: Explanation,
  hintValues: string[],
): string[] {
  const faults = QUESTION_END_PATTERN.test(stripRuby(slide.body))
    ? []
    : ['hint body does not end in a question'];
  const leakedValue = findResultLeak(
    listSlideText(slide).join('\n'),
    explanation.answer,
    [explanation.problemText, ...hintValues],
  );
  return leakedValue === null
    ? faults
    : [...faults, `hint presents the result ${leakedValue}`];
}

function verifySlideStatements(
  slide: ExplanationSlide,
  {bindings, blank, slides}: Explanation,
): string[] {
  const context = {bindings, labelledMistakes: slide.labelledMistakes};
  const blankValues =
    slide === slides.at(-2) && !blank.choices ? blank.values : [];
  return [
    ...verifyStatements([slide.body], {...context, blankValues}),
    ...[
      [slide.title],
      [slide.narration],
      [slide.reason ?? ''],
      ...listFigureTextGroups(slide.figure),
    ].flatMap(texts => verifyStatements(texts, context)),
  ];
}

/**
 * Checks the teaching rules on an explanation, whoever composed it, and returns
 * one message per fault. Ruby is checked where it is added, in the backend.
 */
export function verifyExplanation(
  explanation: Explanation,
  {
    calculation,
    hintValues = [],
  }: {calculation: Calculation | null; hintValues?: string[]},
): string[] {
  const {slides, answer, bindings, problemText} = explanation;
  const answerFaults = [
    ...(calculation ? verifyAnswer(calculation, answer) : []),
    ...verifyAnswerForm(
      canonicalizeSentence(splitLinkedText(problemText)?.part ?? problemText),
      answer,
    ),
  ];
  const tutorTexts = [
    ...explanation.simplerExplanations,
    explanation.alternativeMethod,
    ...explanation.mistakes.map(mistake => mistake.hint),
  ];
  return [
    ...verifyStructure(explanation),
    ...answerFaults.map(fault => `answer: ${fault}`),
    ...slides.flatMap((slide, slideIndex) =>
      [
        ...verifyPresentation(slide, explanation),
        ...verifySlideStatements(slide, explanation),
        ...(slide.stepType === 'hint'
          ? verifyHint(slide, explanation, hintValues)
          : []),
      ].map(fault => `slide ${slideIndex}: ${fault}`),
    ),
    ...tutorTexts.flatMap(text =>
      verifyStatements([text], {bindings}).map(fault => `tutor text: ${fault}`),
    ),
  ];
}
