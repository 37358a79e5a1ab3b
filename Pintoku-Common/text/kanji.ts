import {GRADES, type FuriganaMode, type Grade} from '../grades';
// MEXT's 1,026 elementary kanji by grade, as listed in KANJIDIC2 (EDRDG).
import kanjiByGrade from './kanjiByGrade.json';
import {parseMarkup} from './markup';

const KANJI_PATTERN = /[\u3400-\u9fff\uf900-\ufaff]/g;

const gradeIndexByKanji = new Map(
  Object.values(kanjiByGrade).flatMap((kanjiList, gradeIndex) =>
    Array.from(kanjiList, kanji => [kanji, gradeIndex] as const),
  ),
);

export function listKanji(text: string): string[] {
  return text.match(KANJI_PATTERN) ?? [];
}

/** Decides per word: one kanji above `grade` shows the whole word's ruby. */
export function shouldShowRuby(
  base: string,
  mode: FuriganaMode,
  grade: Grade,
): boolean {
  if (mode !== 'difficult') {
    return mode === 'all';
  }
  const gradeIndex = GRADES.indexOf(grade);
  return listKanji(base).some(
    kanji => (gradeIndexByKanji.get(kanji) ?? Infinity) > gradeIndex,
  );
}

export function findKanjiWithoutRuby(markup: string): string[] {
  return parseMarkup(markup).flatMap(token =>
    token.type === 'ruby'
      ? []
      : listKanji(token.type === 'text' ? token.text : token.latex),
  );
}
