import {shouldShowRuby, type MarkupToken} from '@pintoku/common';
import {splitPhrases} from '../../../../utils/splitPhrases';
import type {Appearance} from '../../content';
import {escapeHtml} from './escapeHtml';
import {renderLatex} from './renderLatex';

export type RubySettings = Pick<Appearance, 'furiganaMode' | 'grade'>;

function renderToken(token: MarkupToken, settings: RubySettings): string {
  switch (token.type) {
    case 'text':
      return escapeHtml(token.text).replace(/□/g, () => renderLatex('□'));
    case 'math':
      return renderLatex(token.latex);
    case 'ruby':
      return shouldShowRuby(token.base, settings.furiganaMode, settings.grade)
        ? `<ruby>${escapeHtml(token.base)}<rt aria-hidden="true">${escapeHtml(token.reading)}</rt></ruby>`
        : escapeHtml(token.base);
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
