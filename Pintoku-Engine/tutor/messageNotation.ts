import {formatLatex, listNodes, parseNotation} from '@pintoku/common';
import {UNIT} from './vocabulary';

const OPERATOR_WORDS: [RegExp, string][] = [
  [/(?<=\d)(?:たす|足す|ぷらす)(?=\d)/g, '+'],
  [/(?<=\d)(?:ひく|引く)(?=\d)/g, '-'],
  [/(?<=\d)(?:かける|掛ける|x)(?=\d)/g, '×'],
  [/(?<=\d)[^\d、。のをはが]{0,3}?、?(?:あまり|余り)[はが]?(?=\d)/g, 'あまり'],
  [/(?<=\d)(?:たい|対)(?=\d)/g, ':'],
  [/(?<=[\da-z)])の([23])(?:じょう|乗)/g, '^$1'],
  [/(?<=\d)(?:わる|割る)(?=\d)/g, '÷'],
];
const LATIN_UNIT = String.raw`(?<=[\dπ])(?:[cmk]?m|[km]?g|[dkm]?l|ha)(?![-+a-z])`;
const RUN_CHARACTER = [
  String.raw`(?!${LATIN_UNIT})[-+±×÷=≦≧<>^/√π□().:\da-z]`,
  String.raw`,(?=[-\da-z])`,
  String.raw`(?<=\d)(?:あまり|余り)(?=\d)`,
  String.raw`(?<=\d)と(?=\d+\/)`,
].join('|');
const RUN_PATTERN = new RegExp(`((?:${RUN_CHARACTER})+)(${UNIT})?`, 'g');

export interface NotationMention {
  /** As it stands in the folded message. */
  source: string;
  markup: string;
  unit: string;
  /** The folded message before the source and after the unit. */
  textBefore: string;
  textAfter: string;
  /** True for 7-2 and 2x=8; false for a value such as -3, 2/5 or x=4. */
  hasOperation: boolean;
}

export function replaceOperatorWords(foldedText: string): string {
  return OPERATOR_WORDS.reduce(
    (text, [pattern, operator]) => text.replace(pattern, operator),
    foldedText,
  );
}

export function listNotationMentions(foldedText: string): NotationMention[] {
  return [...foldedText.matchAll(RUN_PATTERN)].flatMap(
    ({0: match, 1: run, 2: unit = '', index}) => {
      const source = run.replace(/^[=.:×÷]+|[=.:]+$|w+$/g, '');
      const notation = /\d|[a-z][-+/=][a-z]/.test(source)
        ? parseNotation(source.replace('余り', 'あまり'))
        : null;
      if (!notation) {
        return [];
      }
      const hasOperation =
        listNodes(notation).some(node => node.type === 'binary') ||
        /.{2}=/.test(source.split(',')[0]);
      return [
        {
          source,
          markup: `$${formatLatex(notation)}$`,
          hasOperation,
          unit,
          textBefore: foldedText.slice(0, index),
          textAfter: foldedText.slice(index + match.length),
        },
      ];
    },
  );
}

export function listNumbers(foldedText: string): string[] {
  return foldedText.match(/(?<![\d.^])\d+(?:\.\d+)?/g) ?? [];
}

/** True when `source` occurs in `foldedText` other than as part of a longer number. */
export function containsNotation(foldedText: string, source: string): boolean {
  const [text, part] = [foldedText, source].map(value =>
    value.replace(/[()]/g, ''),
  );
  const escapedPart = part.replace(/[\\^$.*+?[\]{}|]/g, '\\$&');
  const boundary = /^[-+]/.test(part) ? '' : '(?<![\\d.])';
  return new RegExp(`${boundary}${escapedPart}(?!\\.?\\d)`).test(text);
}
