import {formatLatex, listNodes, parseNotation} from '@pintoku/common';

const OPERATOR_WORDS: [RegExp, string][] = [
  [/(?<=\d)(?:たす|足す|ぷらす)(?=\d)/g, '+'],
  [/(?<=\d)(?:ひく|引く)(?=\d)/g, '-'],
  [/(?<=\d)(?:かける|掛ける|x)(?=\d)/g, '×'],
  [/(?<=\d)[^\d、。のをはが]{0,3}?、?(?:あまり|余り)[はが]?(?=\d)/g, 'あまり'],
  [/(?<=\d)(?:たい|対)(?=\d)/g, ':'],
  [/(?<=[\da-z)])の([23])(?:じょう|乗)/g, '^$1'],
  [/(?<=\d)(?:わる|割る)(?=\d)/g, '÷'],
];
const RUN_PATTERN =
  /(?:[-+±×÷=^/√π□().:\da-z]|,(?=[-\da-z])|(?<=\d)(?:あまり|余り)(?=\d)|(?<=\d)と(?=\d+\/))+/g;

const TRAILING_UNIT_PATTERN =
  /(?<=^[\d./π]+)(?:[cmk]?m(?:\^?[23])?|[km]?g|[dkm]?l)$/;

export interface NotationMention {
  /** As it stands in the folded message. */
  source: string;
  markup: string;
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
  return (foldedText.match(RUN_PATTERN) ?? []).flatMap(run => {
    const source = run
      .replace(/^[=.:]+|[=.:]+$/g, '')
      .replace(TRAILING_UNIT_PATTERN, '');
    const notation = /\d/.test(source)
      ? parseNotation(source.replace('余り', 'あまり'))
      : null;
    if (!notation) {
      return [];
    }
    const hasOperation =
      listNodes(notation).some(node => node.type === 'binary') ||
      /.{2}=/.test(source.split(',')[0]);
    return [{source, markup: `$${formatLatex(notation)}$`, hasOperation}];
  });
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
  return new RegExp(`(?<![\\d.])${escapedPart}(?!\\.?\\d)`).test(text);
}
