import {
  compareGrades,
  isEarlyGrade,
  mapFigureText,
  shouldShowRuby,
  type Figure,
  type Grade,
} from '@pintoku/common';
import type Fraction from 'fraction.js';
import type {ExplanationDraft, SlideDraft} from '../../explanation/types';
import {isTerminating} from '../../math/decimals';

/** A compound stands before the kanji that it contains. */
// prettier-ignore
const KANA_SPELLINGS = Object.entries({
  全部: 'ぜんぶ', 人数: 'にんずう', 回数: 'かいすう', ページ数: 'ページの かず', 日数: 'にっすう', 点数: 'てんすう', 代金: 'だい金', 考え方: 'かんがえかた', やり方: 'やりかた',
  残: 'のこ', 今の: 'いまの', 話: 'はなし', 動: 'うご', 聞: 'き', 長さ: 'ながさ', 重さ: 'おもさ', 合っ: 'あっ', 一度: 'いちど', 見当: 'けんとう', 区切: 'くぎ', 少な: 'すくな',
  分は: 'ぶんは', 分の: 'ぶんの', '分 ある': 'ぶん ある', 絵に: 'えに', 半分: 'はんぶん',
  筆算: 'ひっ算', 順番: 'じゅんばん', 計算: 'けいさん', 算: 'ざん', 単位: 'たんい', 位: 'くらい', 数字: 'すうじ',
  数直線: '数の線', 線: 'せん', 数え: 'かぞえ', 数: 'かず', 答え: 'こたえ', 同じ: 'おなじ',
  書: 'か', 考: 'かんが', 何: 'なん', 式: 'しき', 順: 'じゅん', 倍: 'ばい', 使: 'つか',
  次: 'つぎ', 前: 'まえ', 表す: 'あらわす', 表し: 'あらわし', 表: 'ひょう', 図: 'ず', 分け: 'わけ',
  こ分: 'こぶん', 全体: 'ぜんたい', 部分: 'ぶぶん', 求: 'もと', 多: 'おお', 読: 'よ', 時刻: '時こく',
  等号: 'しるし', 辺: 'へん', 頂点: 'ちょう点', 面: 'めん', 場所: 'ばしょ', 番: 'ばん', 回: 'かい', 少: 'すこ',
});

function spellForGrade(markup: string, grade: Grade): string {
  if (!isEarlyGrade(grade)) {
    return markup.replace(/(\$[^$]+\$)| /g, '$1');
  }
  return KANA_SPELLINGS.reduce(
    (text, [word, kana]) =>
      text.includes(word) && shouldShowRuby(word, 'difficult', grade)
        ? text.replaceAll(word, kana)
        : text,
    markup,
  );
}

/**
 * For a unit that spans grades, written once with kanji and a space between
 * phrases: E1 and E2 get kana for the kanji that they have not met, and later
 * grades lose the spaces.
 */
export function spellDraftForGrade(
  grade: Grade,
  draft: ExplanationDraft,
): ExplanationDraft {
  const spellText = (markup: string) => spellForGrade(markup, grade);
  const spellFigure = (figure?: Figure) =>
    figure && mapFigureText(figure, spellText);
  const spellSlide = (slide: SlideDraft) => ({
    ...slide,
    title: spellText(slide.title),
    body: spellText(slide.body),
    narration: spellForGrade(slide.narration, 'E6'),
    figure: spellFigure(slide.figure),
  });
  const {conclusion} = draft;
  return {
    ...draft,
    grade,
    topic: draft.topic && spellText(draft.topic),
    hints: [spellSlide(draft.hints[0]), spellSlide(draft.hints[1])],
    steps: draft.steps.map(step => ({
      ...spellSlide(step),
      reason: spellText(step.reason),
    })),
    conclusion: {
      ...conclusion,
      result: conclusion.result && spellText(conclusion.result),
      check: spellText(conclusion.check),
      takeaway: spellText(conclusion.takeaway),
      narration: spellForGrade(conclusion.narration, 'E6'),
      figure: spellFigure(conclusion.figure),
    },
    mistakes: draft.mistakes.map(mistake => ({
      ...mistake,
      hint: spellText(mistake.hint),
    })),
    simplerExplanations: draft.simplerExplanations.map(spellText),
    alternativeMethod: spellText(draft.alternativeMethod),
  };
}

export function getLatestGrade(...grades: Grade[]): Grade {
  return grades.toSorted(compareGrades).at(-1)!;
}

/** The first grade that has met numbers of the size and precision of `values`. */
export function getNumberGrade(values: Fraction[]): Grade {
  const years = values.map(value =>
    value.d === 1n
      ? 1 + [130, 10_000, 100_000_000].filter(limit => value.gt(limit)).length
      : 4 - Number(isTerminating(value, 1)),
  );
  return `E${Math.max(...years)}` as Grade;
}
