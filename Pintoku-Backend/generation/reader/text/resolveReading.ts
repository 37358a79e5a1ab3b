import {
  canonicalizeSentence,
  findScopeRejection,
  hasMathContent,
  typesetNotation,
} from '@pintoku/engine';
import {sumBy, uniq} from 'es-toolkit';
import type {RecognizedLine} from '../recognition/recognizeLine';
import {normalizeCandidates, type Candidate} from '../recognition/tokens';
import type {Reading} from '../types';
import {composeProblems} from './composeProblems';
import {findDoubts, listVariants} from './doubts';
import {applyHandwritingCues} from './handwriting';
import {MIN_LEGIBILITY} from './pageLine';
import {isFormula, parseLine} from './parseLine';
import type {LineSelection} from './selectLines';
import {delimitLatex} from './spelling';
import {isWellFormed, UNPAIRED_MARK_PATTERN} from './wellFormed';
import {
  findWrittenAnswer,
  readWrittenAnswer,
  weighByAnswer,
} from './writtenAnswer';

/** A reading is accepted without a question when it holds this share of the probability. */
const MIN_CERTAINTY = 0.9;
const MAX_DOUBT_COUNT = 4;
const MAX_SYMBOL_CHOICE_COUNT = 3;
const MAX_PROBLEM_CHOICE_COUNT = 8;
/** Spacing and punctuation between words, and a final equals sign, do not change the problem. */
const INSIGNIFICANT_PATTERN =
  /(?<!\d) | (?!\d)|(?<=[ぁ-ん])(?:[、。,]|\.(?!\d))|=□?$/g;
/** Returns the well-formed texts that the doubtful tokens allow, from the likeliest. */
function listReadings(lines: RecognizedLine[]): Candidate[] {
  const getText = (variant: RecognizedLine[]) =>
    composeProblems(variant).problems.join('\n');
  const doubts = findDoubts(lines, variant =>
    getText(variant).toLowerCase().replace(INSIGNIFICANT_PATTERN, ''),
  );
  if (doubts.length > MAX_DOUBT_COUNT) {
    return [];
  }
  // An unlikely digit must not become certain because everything likelier is ill-formed.
  const isBestWellFormed = isWellFormed(getText(lines));
  const readings = listVariants(lines, doubts)
    .filter(({hasUnlikelyDigit}) => isBestWellFormed || !hasUnlikelyDigit)
    .map(({variant, probability}) => ({text: getText(variant), probability}))
    .filter(reading => isWellFormed(reading.text));
  return sumBy(readings, reading => reading.probability) < 0.1
    ? []
    : normalizeCandidates(readings);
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
  const readings = weighByAnswer(
    listReadings(lines),
    findWrittenAnswer(lines, answerLines),
  );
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
