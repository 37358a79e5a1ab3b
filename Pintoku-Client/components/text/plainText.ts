import {parseMarkup, type MarkupToken} from '@pintoku/common';
import {formatMathText, parseMathNodes} from './mathNodes';

/** Zero-width space: a line may break here. */
export const PHRASE_BREAK = '\u200b';

const MARKUP_MARKS = '｜《》$';
const ESCAPED_MARKS = '\ue000\ue001\ue002\ue003';

const translateCharacters = (text: string, from: string, to: string) =>
  Array.from(text, character => to[from.indexOf(character)] ?? character).join(
    '',
  );

/** Keeps a user's text, such as a nickname, from being parsed as ruby or LaTeX by RubyText. */
export const escapeMarkup = (text: string) =>
  translateCharacters(text, MARKUP_MARKS, ESCAPED_MARKS);

export function getTokenText(token: MarkupToken): string {
  switch (token.type) {
    case 'math':
      return formatMathText(parseMathNodes(token.latex));
    case 'ruby':
      return token.base;
    case 'text':
      return translateCharacters(
        token.text.replaceAll(PHRASE_BREAK, ''),
        ESCAPED_MARKS,
        MARKUP_MARKS,
      );
  }
}

/** For accessibility labels, placeholders and notifications: each ruby word appears once. */
export function getPlainText(markup: string): string {
  return parseMarkup(markup).map(getTokenText).join('');
}
