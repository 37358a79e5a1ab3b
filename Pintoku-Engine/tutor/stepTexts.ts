import {listMathSpans, stripRuby} from '@pintoku/common';
import type {Explanation, ExplanationSlide} from '../explanation/types';
import {explainVariant, foldMarkup, type Conversation} from './conversation';
import {foldText} from './foldText';
import {rankPassages} from './rankPassages';
import {
  isCause,
  isFormula,
  isQuestion,
  MAX_SENTENCE_COUNT,
  splitSentences,
} from './sentences';

const MIN_BIGRAM_SCORE = 2;
const MAX_SHARED_BIGRAM_RATIO = 0.6;
const JUSTIFIED_MOVE_PATTERN = /^(?!だから|そ[これの]).+(?:から|ので)、/;

/** A body that opens with a bare formula gets its subject from the title. */
export function splitBody({title, body}: ExplanationSlide): string[] {
  const [first, ...others] = splitSentences(body);
  return [
    isFormula(first) ? `「${title}」の ところは、${first}` : first,
    ...others,
  ];
}

/** What a step does, for a message that asks no why. */
export function describeStep(slide: ExplanationSlide): string {
  return [...splitBody(slide), ...splitSentences(slide.reason ?? '')]
    .filter(
      (_, index, sentences) => !sentences.slice(0, index + 1).some(isCause),
    )
    .join('\n');
}

/** The step's move, then as much of its reason as fits in a reply. */
export function explainStep(slide: ExplanationSlide): string {
  const reasons = splitSentences(slide.reason ?? '');
  const sentences = splitBody(slide);
  const moves = sentences.filter(sentence => !isFormula(sentence));
  const lead =
    moves.find(move => JUSTIFIED_MOVE_PATTERN.test(move)) ?? moves[0];
  return [
    ...(moves.length + reasons.length > MAX_SENTENCE_COUNT ? [lead] : moves),
    ...reasons,
    ...sentences.filter(isFormula),
  ].join('\n');
}

/** A story's slides leave out how its last expression or its equations are worked. */
export function explainCalculation(
  conversation: Conversation,
): Explanation | null {
  const formulas = listMathSpans(conversation.explanation.expression ?? '');
  if (formulas.length === 0) {
    return null;
  }
  const problem = /[a-z]/.test(foldText(formulas[0]))
    ? formulas.join(', ')
    : formulas[formulas.length - 1].split('=')[0];
  return explainVariant(conversation, `$${problem}$`);
}

export function listCalculationSteps(
  conversation: Conversation,
): ExplanationSlide[] {
  return explainCalculation(conversation)?.slides.slice(2, -1) ?? [];
}

function isParaphrase(sentence: string, remark: string): boolean {
  const text = foldText(stripRuby(sentence));
  const foldedRemark = foldMarkup(remark);
  const sharedCount = Array.from(text).filter((_, index) =>
    foldedRemark.includes(text.slice(index, index + 2)),
  ).length;
  return sharedCount > MAX_SHARED_BIGRAM_RATIO * text.length;
}

/** The sentence of the steps, with this problem's numbers, that goes with a general `remark`; else ''. */
export function findNearestMove(
  {foldedMessage, explanation}: Conversation,
  remark: string,
): string {
  const best = rankPassages(
    `${foldedMessage}。${foldMarkup(remark.replace(/\$[^$]*\$|\d/g, '。'))}`,
    explanation.slides
      .slice(2, -1)
      .flatMap(slide => splitSentences(slide.body))
      .filter(
        sentence =>
          /\d|\$/.test(sentence) &&
          !isFormula(sentence) &&
          !isQuestion(sentence) &&
          !isCause(sentence) &&
          !isParaphrase(sentence, remark),
      ),
    sentence => sentence,
  ).at(0);
  return best && (best.isRelevant || best.score > MIN_BIGRAM_SCORE)
    ? best.item.replace(/^だから、?/, '')
    : '';
}
