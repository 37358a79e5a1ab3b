import {shouldShowRuby, type MarkupToken} from '@pintoku/common';
import {escape} from 'es-toolkit';
import {splitPhrases} from '../../../../utils/splitPhrases';
import type {Appearance} from '../../content';
import {renderLatex} from './renderLatex';

type RubySettings = Pick<Appearance, 'furiganaMode' | 'grade'>;

/** A helpline's free number, which a child must be able to find and copy. */
const PHONE_NUMBER_PATTERN = /\b0120(?:-\d+){2}/g;

function renderToken(token: MarkupToken, settings: RubySettings): string {
  switch (token.type) {
    case 'text':
      return escape(token.text)
        .replace(
          PHONE_NUMBER_PATTERN,
          '<strong class="phoneNumber">$&</strong>',
        )
        .replace(/□/g, () => renderLatex('□'));
    case 'math':
      return renderLatex(token.latex);
    case 'ruby':
      return shouldShowRuby(token.base, settings.furiganaMode, settings.grade)
        ? `<ruby>${escape(token.base)}<rt aria-hidden="true">${escape(token.reading)}</rt></ruby>`
        : escape(token.base);
  }
}

/** Returns HTML in which all text is escaped and lines wrap between phrases. */
export function renderMarkup(markup: string, settings: RubySettings): string {
  const renderPhrase = (tokens: MarkupToken[]) => {
    const html = tokens.map(token => renderToken(token, settings)).join('');
    // A trailing space stays outside, where it collapses at the end of a line.
    const trimmedHtml = html.replace(/ +$/, '');
    return `<span class="phrase">${trimmedHtml}</span>${html.slice(trimmedHtml.length)}`;
  };
  return markup
    .split('\n')
    .map(line => splitPhrases(line).map(renderPhrase).join(''))
    .join('<br>');
}
