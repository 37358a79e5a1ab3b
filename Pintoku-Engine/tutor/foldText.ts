import {convertToHiragana, normalizeNotation} from '@pintoku/common';

/** The form that chat patterns match: hiragana, lower case, typed notation, no spaces. */
export function foldText(text: string): string {
  return convertToHiragana(normalizeNotation(text))
    .toLowerCase()
    .replace(/\\sqrt ?(?:\{([^{}]*)\})?/g, '√$1')
    .replace(/(?<=\d)\\frac(?=\{\d+\}\{\d+\})/g, 'と$&')
    .replace(/\\frac\{([^{}]*)\}\{([^{}]*)\}/g, '$1/$2')
    .replace(/(\d+)(?:ぶん|分)の(\d+)/g, '$2/$1')
    .replace(/(?:まいなす|(?<![ぁ-ん])ー)(?=\d)/g, '-')
    .replace(/るーと(?=\d)/g, '√')
    .replace(/[\s$]/g, '');
}

/** Compiles alternatives, which may be written in katakana, for folded text. */
export function compilePattern(...sources: string[]): RegExp {
  return new RegExp(convertToHiragana(sources.join('|')));
}

/** Turns a whitespace-separated word list into one group of a pattern. */
export function joinWords(words: string): string {
  return `(?:${words.trim().split(/\s+/).join('|')})`;
}

export function compileWords(words: string): RegExp {
  return compilePattern(joinWords(words));
}
