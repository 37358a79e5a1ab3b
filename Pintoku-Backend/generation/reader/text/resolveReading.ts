import {parseNotation} from '@pintoku/common';
import {
  canonicalizeSentence,
  findScopeRejection,
  hasMathContent,
  typesetNotation,
} from '@pintoku/engine';
import {sumBy, uniq} from 'es-toolkit';
import type {RecognizedLine} from '../recognition/recognizeLine';
import {
  normalizeCandidates,
  NOT_TEXT,
  type Candidate,
  type Token,
} from '../recognition/tokens';
import type {Reading} from '../types';
import {JAPANESE_PATTERN} from './characters';
import {composeProblems} from './composeProblems';
import {ANSWER_FIELD_PATTERN} from './fields';
import {applyHandwritingCues, isHandwritten} from './handwriting';
import {isFormula, parseLine} from './parseLine';
import {MIN_LEGIBILITY, type LineSelection} from './selectLines';
import {delimitLatex} from './spelling';

/** A reading is accepted without a question when it holds this share of the probability. */
const MIN_CERTAINTY = 0.9;
const MIN_ANSWER_CERTAINTY = 0.95;
const MIN_ALTERNATIVE_PROBABILITY = 0.02;
const MAX_DOUBT_COUNT = 4;
const MAX_SYMBOL_CHOICE_COUNT = 3;
const MAX_PROBLEM_CHOICE_COUNT = 8;
/** Characters whose misreading changes the answer and still leaves a well-formed problem. */
const CRITICAL_PATTERN = /^[\d.+−×÷=()abckmxyπ√⌉⁰¹²³⁴-⁹ ]?$/;
const UNPAIRED_MARK_PATTERN = new RegExp(`[${NOT_TEXT}√⌉⟦⟧]`);

type Substitutions = Map<Token, Candidate>;

function substituteTokens(
  lines: RecognizedLine[],
  substitutions: Substitutions,
): RecognizedLine[] {
  return lines.map(line => ({
    ...line,
    tokens: line.tokens.map(token =>
      substitutions.has(token)
        ? {...token, candidates: [substitutions.get(token)!]}
        : token,
    ),
  }));
}

/** Returns the likeliest reading, and the others that could pass for part of a problem. */
function listPlausible({candidates: [best, ...others]}: Token): Candidate[] {
  const isAlternative = ({text, probability}: Candidate) =>
    probability >= MIN_ALTERNATIVE_PROBABILITY &&
    CRITICAL_PATTERN.test(text || best.text);
  return [best, ...others.filter(isAlternative).slice(0, 2)];
}

/** Returns the tokens that have a second plausible reading which changes the result of `getText`. */
function findDoubts(
  lines: RecognizedLine[],
  getText: (lines: RecognizedLine[]) => string | null,
): Token[] {
  const bestText = getText(lines);
  return lines
    .flatMap(line => line.tokens)
    .filter(token =>
      listPlausible(token)
        .slice(1)
        .some(
          candidate =>
            getText(substituteTokens(lines, new Map([[token, candidate]]))) !==
            bestText,
        ),
    );
}

function isWellFormedLine(line: string): boolean {
  // Words and units are the Engine's to judge.
  if (
    !isFormula(line) ||
    /[a-zA-Z]{2}|[Lgm]/.test(
      line.replace(/\\(?:begin|end)\{\w+\}|\\[a-z]+|[abcxyz]+/g, ' '),
    )
  ) {
    return !UNPAIRED_MARK_PATTERN.test(line);
  }
  // The grammar allows 07 and 3−−2, but no workbook prints them.
  const isImplausible = /(?<![\d.,:])0\d|−[+−]|\+\+/.test(line);
  return (
    !isImplausible &&
    !line.includes('√') &&
    parseNotation(line.replace(/=?\??$/, '').replace('?', '□')) !== null
  );
}

function isWellFormed(problem: string): boolean {
  const lines = problem.split('\n');
  // A number on a line of its own has come loose from a fraction or from 筆算.
  const hasLooseNumber =
    lines.some(line => /^[\d. ]+$/.test(line)) &&
    lines.filter(line => !JAPANESE_PATTERN.test(line)).length > 1;
  return !hasLooseNumber && lines.every(isWellFormedLine);
}

/** Returns the well-formed texts that the doubtful tokens allow, from the likeliest. */
function listReadings(lines: RecognizedLine[]): Candidate[] {
  const getText = (variant: RecognizedLine[]) =>
    composeProblems(variant).problems.join('\n');
  // Spacing between words does not change the problem.
  const doubts = findDoubts(lines, variant =>
    getText(variant)
      .toLowerCase()
      .replace(/(?<!\d) | (?!\d)/g, ''),
  );
  if (doubts.length > MAX_DOUBT_COUNT) {
    return [];
  }
  const combinations = doubts.reduce<Substitutions[]>(
    (partial, token) =>
      partial.flatMap(chosen =>
        listPlausible(token).map(candidate =>
          new Map(chosen).set(token, candidate),
        ),
      ),
    [new Map()],
  );
  const readings = combinations
    .map(chosen => ({
      text: getText(substituteTokens(lines, chosen)),
      probability: [...chosen.values()].reduce(
        (product, candidate) => product * candidate.probability,
        1,
      ),
    }))
    .filter(reading => isWellFormed(reading.text));
  return sumBy(readings, reading => reading.probability) < 0.1
    ? []
    : normalizeCandidates(readings);
}

function findWrittenAnswer(
  problemLines: RecognizedLine[],
  answerLines: RecognizedLine[],
): string | null {
  const parsedLines = answerLines.map(line => ({
    ...parseLine(line.tokens),
    isPen: isHandwritten(line.tokens),
  }));
  const fieldIndex = parsedLines.findIndex(
    line =>
      ANSWER_FIELD_PATTERN.test(line.text) || /^\([^=式]*$/.test(line.text),
  );
  const separateAnswers = (
    fieldIndex < 0
      ? parsedLines.filter(line => line.isPen)
      : parsedLines.slice(fieldIndex)
  )
    .map(
      line =>
        line.writtenAnswers.at(-1) ??
        line.text
          .replace(ANSWER_FIELD_PATTERN, '')
          .replace(/^\((?!.*\).)|(?<!.\(.*)\)$/g, ''),
    )
    .filter(text => /\d/.test(text));
  const answers = uniq([
    ...composeProblems(problemLines).writtenAnswers,
    ...separateAnswers,
  ]);
  return answers.length === 1 &&
    /\d/.test(answers[0]) &&
    parseNotation(answers[0].replace(/[ぁ-龠]+$/, ''))
    ? answers[0]
    : null;
}

function readWrittenAnswer(
  problemLines: RecognizedLine[],
  answerLines: RecognizedLine[],
): string | null {
  const getAnswer = (lines: RecognizedLine[]) =>
    findWrittenAnswer(
      lines.slice(0, problemLines.length),
      lines.slice(problemLines.length),
    );
  const lines = [...problemLines, ...answerLines];
  const isCertain = findDoubts(lines, getAnswer).every(
    token => token.candidates[0].probability >= MIN_ANSWER_CERTAINTY,
  );
  return isCertain ? getAnswer(lines) : null;
}

const offerChoices = (texts: string[]): Reading => ({
  status: 'ambiguous',
  choices: uniq(texts.map(text => typesetNotation(delimitLatex(text)))),
});

/** Decides between one reading, a choice for the child, and a refusal. */
export function resolveReading({
  problemLines,
  answerLines,
}: Pick<LineSelection, 'problemLines' | 'answerLines'>): Reading {
  const lines = problemLines.map(line => ({
    ...line,
    tokens: applyHandwritingCues(line.tokens),
  }));
  const {problems} = composeProblems(lines);
  const fullText = problems.join('\n');
  const text = delimitLatex(
    fullText.replace(new RegExp(UNPAIRED_MARK_PATTERN, 'g'), ''),
  );
  const sentence = canonicalizeSentence(text);
  // No doubt matters in a problem that the Engine will turn down, with a more helpful reason.
  if (findScopeRejection(sentence)) {
    return {status: 'read', text, writtenAnswer: null};
  }
  const hasMath =
    lines.some(
      line =>
        line.legibility >= MIN_LEGIBILITY &&
        isFormula(parseLine(line.tokens).text),
    ) || hasMathContent(sentence);
  const rejection: Reading = {
    status: 'rejected',
    reason: hasMath ? 'unreadable' : 'no_math',
    text,
  };

  if (problems.length > 1) {
    const choices = problems.filter(isWellFormed);
    return hasMath &&
      choices.length > 0 &&
      problems.length <= MAX_PROBLEM_CHOICE_COUNT
      ? offerChoices(choices)
      : rejection;
  }
  const readings = listReadings(lines);
  if (
    readings.length === 0 ||
    lines.some(line => line.legibility < MIN_LEGIBILITY)
  ) {
    return rejection;
  }
  if (readings[0].probability < MIN_CERTAINTY) {
    return hasMath
      ? offerChoices(
          readings
            .slice(0, MAX_SYMBOL_CHOICE_COUNT)
            .map(reading => reading.text),
        )
      : rejection;
  }
  return {
    status: 'read',
    text: delimitLatex(readings[0].text),
    writtenAnswer: readWrittenAnswer(lines, answerLines),
  };
}
