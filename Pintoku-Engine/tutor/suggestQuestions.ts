import {stripRuby} from '@pintoku/common';
import {foldText} from './foldText';
import {foldBaseText, pickWording, type ChatRequest} from './conversation';
import {listMentionedTerms} from './glossary';

const SUGGESTION_COUNT = 4;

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
  const unaskedQuestions = [
    pickWording(request, 'なんで そうするの？', 'なぜそうするの？'),
    ...termQuestions.slice(0, 1),
    pickWording(request, 'べつの やりかたは？', '別のやり方は？'),
    pickWording(
      request,
      'どうやって たしかめるの？',
      'どうやってたしかめるの？',
    ),
    ...termQuestions.slice(1),
    pickWording(request, 'こつは なに？', 'コツは何？'),
  ].filter(question => !askedQuestions.has(foldText(question)));
  // Asking for a simpler explanation gets a new one each time.
  return [
    pickWording(request, 'もっと かんたんに', 'もっとかんたんに'),
    ...unaskedQuestions,
  ].slice(0, SUGGESTION_COUNT);
}
