import {findKanjiWithoutRuby, mapFigureText} from '@pintoku/common';
import {cloneDeepWith} from 'es-toolkit';

/** Fields that hold bare LaTeX rather than markup. */
const LATEX_KEYS = new Set<unknown>(['values', 'bindings', 'labelledMistakes']);

/** Copies an explanation or its similar problems with `annotateRuby` applied to all markup. */
export function annotateContent<Content>(
  content: Content,
  annotateRuby: (markup: string) => string,
): {content: Content; kanjiWithoutRuby: string[]} {
  const kanjiWithoutRuby: string[] = [];
  const annotateMarkup = (markup: string) => {
    const annotated = annotateRuby(markup);
    kanjiWithoutRuby.push(...findKanjiWithoutRuby(annotated));
    return annotated;
  };
  const annotatedContent = cloneDeepWith(content, (value, key) => {
    if (LATEX_KEYS.has(key)) {
      return value;
    }
    if (key === 'figure' && value) {
      return mapFigureText(value, annotateMarkup);
    }
    return typeof value === 'string' ? annotateMarkup(value) : undefined;
  });
  return {content: annotatedContent, kanjiWithoutRuby};
}
