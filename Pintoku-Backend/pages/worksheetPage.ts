import {
  GRADES,
  isJuniorHigh,
  parseMarkup,
  shouldShowRuby,
  stripRuby,
  type ChildProfile,
  type Grade,
  type MarkupToken,
} from '@pintoku/common';
import type {SimilarProblem, UnitSummary} from '@pintoku/engine';
import {escape, sortBy, sumBy} from 'es-toolkit';
import katex from 'katex';
import type {TextAnalyzer} from '../generation/types';
import {WORKSHEET_STYLES} from './inlineAssets';
import {BRAND_HTML, renderDocument} from './layout';

interface RubySettings extends Pick<ChildProfile, 'grade' | 'furiganaMode'> {
  textAnalyzer: TextAnalyzer;
}

export interface SheetProblem extends Pick<
  SimilarProblem,
  'prompt' | 'answer'
> {
  methodGrade: Grade;
  /** Within a grade, easier problems are printed first. */
  difficulty: number;
}

interface Worksheet {
  unit: UnitSummary;
  problems: SheetProblem[];
  ruby: RubySettings;
}

export interface RenderedWorksheet {
  title: string;
  sheetsHtml: string;
}

/**
 * From the densest. `lineLength` is in full-width characters. A cell holds at least
 * one line more than `maxLineCount`, since ruby and phrase wrapping can add one.
 */
const LAYOUTS = [
  {columnCount: 2, problemCount: 10, lineLength: 15, maxLineCount: 2.5},
  {columnCount: 2, problemCount: 6, lineLength: 15, maxLineCount: 4},
  {columnCount: 1, problemCount: 4, lineLength: 35, maxLineCount: 3},
  {columnCount: 1, problemCount: 3, lineLength: 35, maxLineCount: Infinity},
];

export const MAX_SHEET_PROBLEM_COUNT = LAYOUTS[0].problemCount;

const HEAD_HTML = `<style>${WORKSHEET_STYLES}</style>
<script defer src="/assets/print.js"></script>`;

function renderToken(token: MarkupToken, ruby: RubySettings): string {
  switch (token.type) {
    case 'text':
      return escape(token.text).replaceAll('\n', '<br>');
    case 'ruby':
      return shouldShowRuby(token.base, ruby.furiganaMode, ruby.grade)
        ? `<ruby>${escape(token.base)}<rt>${escape(token.reading)}</rt></ruby>`
        : escape(token.base);
    case 'math':
      return katex.renderToString(token.latex.replace(/\\?%/g, '\\%'), {
        macros: {
          '\\frac': '\\dfrac',
          '\\square': String.raw`\boxed{\phantom{00}}`,
        },
        strict: false,
        throwOnError: false,
      });
  }
}

function getQuestionMarkup({prompt, answer}: SheetProblem): string {
  return answer.choices
    ? `${prompt}\n〔 ${answer.choices.join('、　')} 〕`
    : prompt;
}

function estimateLineCount(markup: string, lineLength: number): number {
  return sumBy(stripRuby(markup).split(/\n|\\\\/), line => {
    const characters = line.replace(/\\(?:begin|end)\{\w+\}|[${}^]/g, '');
    const width = sumBy(
      [...characters.replace(/\\[a-z]+/g, '＋')],
      character => (/[\w .,()]/.test(character) ? 0.6 : 1),
    );
    return Math.ceil(width / lineLength) + (line.includes('\\frac') ? 0.5 : 0);
  });
}

/** Renders two A4 pages: the problems, then their answers. */
export function renderWorksheet({
  unit,
  problems,
  ruby,
}: Worksheet): RenderedWorksheet {
  const renderMarkup = (markup: string) =>
    parseMarkup(ruby.textAnalyzer.annotateRuby(markup))
      .map(token => renderToken(token, ruby))
      .join('');
  const [{columnCount, problemCount}] = LAYOUTS.filter(layout =>
    problems
      .slice(0, layout.problemCount)
      .every(
        problem =>
          estimateLineCount(getQuestionMarkup(problem), layout.lineLength) <=
          layout.maxLineCount,
      ),
  );
  const printedProblems = sortBy(problems.slice(0, problemCount), [
    problem => GRADES.indexOf(problem.methodGrade),
    'difficulty',
  ]);
  const grade = printedProblems.at(-1)?.methodGrade ?? unit.grade;
  const gradeLabel = `${isJuniorHigh(grade) ? '中学' : '小学'}${grade[1]}年`;
  const renderSheet = (
    label: string,
    fieldsHtml: string,
    renderCell: (problem: SheetProblem) => string,
  ) => `<section class="sheet">
    <header>
      <div><p class="grade">${renderMarkup(`${gradeLabel}　${label}`)}</p><h1>${renderMarkup(unit.topic)}</h1></div>
      ${fieldsHtml}
    </header>
    <ol class="columns${columnCount}">${printedProblems
      .map(problem => `<li>${renderCell(problem)}</li>`)
      .join('')}</ol>
    <footer class="brand">${BRAND_HTML}</footer>
  </section>`;

  const problemSheet = renderSheet(
    '練習プリント',
    `<p class="fields"><span>${renderMarkup('　　｜月《がつ》　　｜日《にち》')}</span><span>${renderMarkup('名前')}</span></p>`,
    problem =>
      `<p>${renderMarkup(getQuestionMarkup(problem))}</p><p class="answerLine">${renderMarkup('答え')}</p>`,
  );
  const answerSheet = renderSheet(
    '答え',
    '',
    problem =>
      `<p class="question">${renderMarkup(problem.prompt)}</p><p class="answerLine answer">${renderMarkup(problem.answer.text)}</p>`,
  );
  return {
    title: `${stripRuby(unit.topic)} 練習プリント`,
    sheetsHtml: problemSheet + answerSheet,
  };
}

/** Adds the styles and fonts, which are too large to keep with each sheet. */
export function renderWorksheetPage({
  title,
  sheetsHtml,
}: RenderedWorksheet): string {
  return renderDocument(
    title,
    `<nav class="toolbar"><p>A4で2枚です。<br>2枚目は答えです。</p><button id="print">印刷する</button></nav>
    <main>${sheetsHtml}</main>`,
    HEAD_HTML,
  );
}
