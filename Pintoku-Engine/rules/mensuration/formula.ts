import type {Grade, SingleFigure} from '@pintoku/common';

export type Measure = 'まわりの長さ' | '円周' | '面積' | '体積';

export interface FormulaDimension {
  name: string;
  /** Regular expression source for its label; the default is `name`. */
  label?: string;
  /** 2 for an area, such as 底面積. */
  power?: 2;
  /** Other measurements that give this one, such as 直径 for 半径. */
  sources?: {name: string; suffix: string; explanation: string}[];
}

/** Written for spellDraftForGrade. */
export interface FormulaWording {
  /** What to notice; a question. */
  notice: string;
  /** Asked beside the picture of the idea. */
  question: string;
  /** Why the formula holds. */
  explanation: string;
  reason: string;
  simpler: string;
  alternative: string;
}

/** A formula for a measure of one shape. In LaTeX that it returns, 3.14 stands for the problem's 円周率. */
export interface Formula {
  shape: string;
  /** Regular expression source for the shape; the default is `shape`. */
  shapeLabel?: string;
  measure: Measure;
  grade: Grade;
  dimensions: FormulaDimension[];
  /** 底辺×高さ÷2. */
  words: string;
  /** LaTeX; `values` has one entry per dimension. */
  formatExpression(values: string[]): string;
  /** `labels` are the dimensions with their units. */
  describe(labels: string[]): FormulaWording;
  buildFigure(
    sizes: number[],
    labels: string[],
    showsIdea: boolean,
  ): SingleFigure;
  listMistakes(values: string[]): [name: string, latex: string, hint: string][];
}

export const MEASURE_POWERS: Record<Measure, number> = {
  まわりの長さ: 1,
  円周: 1,
  面積: 2,
  体積: 3,
};

export const RADIUS: FormulaDimension = {
  name: '半径',
  sources: [
    {name: '直径', suffix: '÷2', explanation: '半径は、直径の半分だよ。'},
    {
      name: '円周',
      suffix: '÷3.14÷2',
      explanation: '円周を円周率でわると直径、その半分が半径だよ。',
    },
  ],
};
