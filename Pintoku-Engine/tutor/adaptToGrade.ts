import {isEarlyGrade, type Grade} from '@pintoku/common';

const KANJI_SPELLINGS: Record<string, string> = {
  おなじ: '同じ',
  かんがえ: '考え',
  けいさん: '計算',
  こたえ: '答え',
  しき: '式',
  じゅんばん: '順番',
  すうじ: '数字',
  たんい: '単位',
  もんだい: '問題',
};
const WORD_PATTERN = new RegExp(
  `(?<=^|[ 、。])(?:${Object.keys(KANJI_SPELLINGS).join('|')})(?!つめ)`,
  'g',
);

/** Texts that serve every grade are spaced and in kana; from E3 they get kanji and no spaces. */
export function adaptToGrade(markup: string, grade: Grade): string {
  return isEarlyGrade(grade)
    ? markup
    : markup
        .replace(WORD_PATTERN, word => KANJI_SPELLINGS[word])
        .replace(/(?<=[^ -~]) (?![$}])/g, '');
}
