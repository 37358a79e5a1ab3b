import {normalizeWidth} from '@pintoku/common';
import type {Morpheme, MorphemeAnalyzer} from '../problem/types';
import {foldText} from './foldText';
import {replaceOperatorWords} from './messageNotation';

export interface AnalyzedMessage {
  foldedMessage: string;
  /** `foldedMessage` with its kanji replaced by their readings. */
  messageReading: string;
  morphemes: Morpheme[];
  /** Offsets of `messageReading` that lie inside a word. */
  innerOffsets: Set<number>;
}

/** As in しにたーい. */
const DRAWL_PATTERN = /(?<=[ぁ-ん])[ー〜～]+(?![\d０-９])/g;

/** Dialect and chat spellings, with the standard words that patterns use. */
const COLLOQUIALISMS: [RegExp, string][] = [
  [
    /あかん|(?<=たら|ちゃ|と)(?:いかん|まずい)|ばつ(?=[?。]*$|[なにだでや])/g,
    'だめ',
  ],
  [/(?<=\d[^\dをでら]{0,2}|ざん|算)や(?=ったら|と)|(?<=だめ)や(?=った)/g, 'だ'],
  [/(?<=[てでもは])ええ/g, 'いい'],
  [/(?<=[さかけらえせ])んでも?(?=いい)/g, 'なくても'],
  [/てしも[うー]?た|てもう?た/g, 'ちゃった'],
  [/(?<=\d)なっ/g, 'になっ'],
  [/(?<=もう|あと)(?:ひと[りつ]|いっこ)(?=.{1,6}たら)/g, '1こ'],
  [/(?<=もう|あと)ふた[りつ]/g, '2こ'],
  [/すりゃ/g, 'すれば'],
  [/(?<=ても)(?:へいき|平気|だいじょうぶ|大丈夫|おけ|ok)/g, 'いい'],
  [/^な[しじ]て/g, 'なんで'],
  [/(?<=の[はも])あり(?=[?]|$)/g, 'いい'],
  [/おんなじ/g, 'おなじ'],
  [/ど[うーお]?[いゆ][うー]?(?=こと|いみ|意味)/g, 'どういう'],
  [/ち(?:っちゃ|っさ|いちゃ)/g, 'ちいさ'],
  [/(?<=[すや]|[にう]な)んの/g, 'るの'],
  [/(?<=[\da-z)]|ざん|算)ちゃう(?=ん|の|[?])/g, 'じゃない'],
];

/** Folding drops spaces, which would join 「x=2 y=3」 and 「1 2/3」 into other values. */
function separateValues(text: string): string {
  return normalizeWidth(text)
    .replace(/(?<![/\d])(\d+) +(?=\d+\/\d)/g, '$1と')
    .replace(/(?<=\d)\s+(?=\d|[a-z] ?=|-\d)/gi, '、');
}

function standardizeText(text: string): string {
  return COLLOQUIALISMS.reduce(
    (result, [pattern, word]) => result.replace(pattern, word),
    replaceOperatorWords(foldText(separateValues(text))),
  );
}

function getReading({surface, reading}: Morpheme): string {
  return (/[一-鿿]/.test(surface) && reading) || surface;
}

/** The analysis of kanji and katakana words is reliable; that of hiragana is not. */
function findInnerOffsets(messageReading: string, morphemes: Morpheme[]) {
  const offsets = new Set<number>();
  let end = 0;
  for (const morpheme of morphemes) {
    const reading = foldText(getReading(morpheme)).replace(/^お/, '');
    const start = messageReading.indexOf(reading, end);
    if (
      /[一-鿿ァ-ヶ]/.test(morpheme.surface) &&
      morpheme.reading &&
      start >= 0
    ) {
      end = start + reading.length;
      for (let offset = start + 1; offset < end; offset++) {
        offsets.add(offset);
      }
    }
  }
  return offsets;
}

export function analyzeMessage(
  message: string,
  analyzeMorphemes: MorphemeAnalyzer,
): AnalyzedMessage {
  const morphemes = analyzeMorphemes(message);
  const [foldedMessage, messageReading] = [
    message,
    morphemes.map(getReading).join('').replace(DRAWL_PATTERN, ''),
  ].map(standardizeText);
  const innerOffsets = findInnerOffsets(messageReading, morphemes);
  return {foldedMessage, messageReading, morphemes, innerOffsets};
}

/**
 * Searches both spellings, so that a pattern in kana matches kanji too, though
 * not from the middle of a word (いたい in 携帯).
 */
export function listMatches(
  {foldedMessage, messageReading, innerOffsets}: AnalyzedMessage,
  pattern: RegExp,
): string[] {
  const globalPattern = new RegExp(pattern, 'g');
  return [
    ...foldedMessage.matchAll(globalPattern),
    ...[...messageReading.matchAll(globalPattern)].filter(
      ({index}) => !innerOffsets.has(index),
    ),
  ].map(([match]) => match);
}

export function matchesMessage(
  message: AnalyzedMessage,
  pattern: RegExp,
): boolean {
  return listMatches(message, pattern).length > 0;
}
