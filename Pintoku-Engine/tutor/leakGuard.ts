import {listMathSpans} from '@pintoku/common';
import {getLastStep} from '../explanation/selectSlides';
import type {Answer} from '../explanation/types';
import {findResultLeak} from '../verification/findResultLeak';
import {foldBaseText, type Conversation} from './conversation';
import {foldText} from './foldText';
import {containsNotation, listNumbers} from './messageNotation';
import {splitSentences} from './sentences';

interface WithheldAnswer {
  prompt: string;
  answer: Answer;
}

function listMarkupNumbers(markup: string): string[] {
  return listNumbers(foldBaseText(markup));
}

/**
 * True when `text` has a problem's numbers and, besides them, its answer's.
 * Unlike findResultLeak, this tells a single-digit result from a chance digit.
 */
export function pairsProblemWithAnswer(
  text: string,
  {prompt, answer}: WithheldAnswer,
): boolean {
  const numbers = listMarkupNumbers(text);
  const answerNumbers = answer.values.flatMap(listMarkupNumbers);
  // A story's 1 (1さら, 1人分) is not an operand.
  const operandIndices = listMarkupNumbers(prompt)
    .filter(number => number !== '1')
    .map(number => numbers.indexOf(number));
  // A result follows its operands, unless it fills a gap as in 7×□=49.
  const startIndex = prompt.includes('=') ? 0 : Math.max(...operandIndices);
  const otherNumbers = numbers.filter(
    (_, index) => index >= startIndex && !operandIndices.includes(index),
  );
  return (
    answerNumbers.length > 0 &&
    operandIndices.length > 0 &&
    !operandIndices.includes(-1) &&
    answerNumbers.every(number => otherNumbers.includes(number))
  );
}

/** findResultLeak lets 90 or 180 pass as a method's numbers; here they pass only once a slide has shown them. */
function hasUnshownValue(
  sentence: string,
  {values}: Answer,
  shownText: string,
): boolean {
  return values
    .map(foldText)
    .some(
      value =>
        /^\d{2,}$/.test(value) &&
        containsNotation(foldBaseText(sentence), value) &&
        !containsNotation(shownText, value),
    );
}

/** True when `reply` gives the locked answer or that of an unrevealed similar problem. */
export function leaksAnswer(
  conversation: Conversation,
  reply: string,
): boolean {
  const {
    explanation,
    similarProblems,
    isAnswerUnlocked,
    foldedMessage,
    slideIndex = 0,
  } = conversation;
  const {problemText, slides, answer, blank} = explanation;
  const slideTexts = slides
    .slice(0, isAnswerUnlocked ? undefined : -1)
    .map(({body, narration}) => `${body.replaceAll('\n', '。')}。${narration}`);
  const shownText = foldBaseText([problemText, ...slideTexts].join('。'));
  // A similar problem that has this problem's own numbers is already answered by the slides.
  const withheldAnswers: WithheldAnswer[] = similarProblems.filter(
    problem =>
      !problem.isRevealed &&
      !pairsProblemWithAnswer(`${problemText}。${answer.text}`, problem),
  );
  if (!isAnswerUnlocked) {
    const viewedTexts = [problemText, ...slideTexts.slice(0, slideIndex + 1)];
    if (
      findResultLeak(reply, answer, viewedTexts) !== null ||
      hasUnshownValue(reply, answer, `${shownText}。${foldedMessage}`)
    ) {
      return true;
    }
    const lastFormula = listMathSpans(getLastStep(slides).body).at(-1);
    withheldAnswers.push(
      {prompt: problemText, answer},
      {prompt: lastFormula ?? '', answer: blank},
    );
  }
  return splitSentences(reply)
    .filter(
      sentence =>
        !shownText.includes(foldBaseText(sentence).replace(/。$/, '')),
    )
    .some(sentence =>
      withheldAnswers.some(withheld =>
        pairsProblemWithAnswer(sentence, withheld),
      ),
    );
}
