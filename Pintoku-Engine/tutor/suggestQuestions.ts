import {stripRuby} from '@pintoku/common';
import {foldText} from './foldText';
import {foldBaseText, pickWording, type ChatRequest} from './conversation';
import {listMentionedTerms} from './glossary';
import type {Intent} from './model/labels';

const SUGGESTION_COUNT = 4;

/** The wordings for E1–E2 and for later grades, by intent. */
export const STANDARD_QUESTIONS = {
  confusion: ['もっと かんたんに', 'もっとかんたんに'],
  reason: ['なんで そうするの？', 'なぜそうするの？'],
  otherMethod: ['べつの やりかたは？', '別のやり方は？'],
  check: ['どうやって たしかめるの？', 'どうやってたしかめるの？'],
  advice: ['こつは なに？', 'コツは何？'],
} satisfies Partial<Record<Intent, [string, string]>>;

/** Plain-text questions about the current slide that the tutor can answer, unasked ones only. */
export function suggestQuestions(
  request: Pick<ChatRequest, 'explanation' | 'slideIndex' | 'history'>,
): string[] {
  const {explanation, slideIndex = 0, history} = request;
  const {title, body} = explanation.slides[slideIndex] ?? explanation.slides[0];
  const slideText = stripRuby(`${title}。${body}。${explanation.topic}`);
  const termQuestions = listMentionedTerms(foldText(slideText))
    .filter(({term}) => slideText.includes(term))
    .map(({term}) =>
      pickWording(request, `${term}って なに？`, `${term}って何？`),
    );
  const askedQuestions = new Set(history.map(({text}) => foldBaseText(text)));
  const getWording = (intent: keyof typeof STANDARD_QUESTIONS) =>
    pickWording(request, ...STANDARD_QUESTIONS[intent]);
  const unaskedQuestions = [
    getWording('reason'),
    ...termQuestions.slice(0, 1),
    getWording('otherMethod'),
    getWording('check'),
    ...termQuestions.slice(1),
    getWording('advice'),
  ].filter(question => !askedQuestions.has(foldText(question)));
  // Asking for a simpler explanation gets a new one each time.
  return [getWording('confusion'), ...unaskedQuestions].slice(
    0,
    SUGGESTION_COUNT,
  );
}
