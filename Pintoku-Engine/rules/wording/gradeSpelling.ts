import {
  isEarlyGrade,
  mapFigureText,
  shouldShowRuby,
  type Figure,
  type Grade,
} from '@pintoku/common';
import type {ExplanationDraft, SlideDraft} from '../../explanation/types';

/** A compound stands before the kanji that it contains. */
// prettier-ignore
const KANA_SPELLINGS = Object.entries({
  筆算: 'ひっ算', 計算: 'けいさん', 算: 'ざん', 単位: 'たんい', 位: 'くらい', 数字: 'すうじ',
  数直線: '数の線', 線: 'せん', 数え: 'かぞえ', 数: 'かず', 答え: 'こたえ', 同じ: 'おなじ',
  書: 'か', 考: 'かんが', 何: 'なん', 式: 'しき', 順: 'じゅん', 倍: 'ばい', 使: 'つか',
  次: 'つぎ', 前: 'まえ', 表す: 'あらわす', 表し: 'あらわし', 表: 'ひょう', 図: 'ず', 分け: 'わけ',
  こ分: 'こぶん', 全体: 'ぜんたい', 部分: 'ぶぶん', 求: 'もと', 多: 'おお', 読: 'よ', 時刻: '時こく',
  等号: 'しるし', 辺: 'へん', 頂点: 'ちょう点', 面: 'めん',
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
