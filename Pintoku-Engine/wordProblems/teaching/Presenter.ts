import {type Grade, isJuniorHigh} from '@pintoku/common';
import {OPERATION_NAMES} from '../../rules/arithmetic/checks';
import type {Unit} from '../lexicon/counters';
import {writeArithmetic} from '../model/evaluateFormula';
import {isOperation, isQuantity, listRelatedQuantities} from '../model/formula';
import type {Formula, Quantity, Solution, Written} from '../model/types';
import {getWorkingUnit} from '../model/workingUnits';
import {formatPrintedAmount} from '../readers/labels';
import {formatAmount} from './formatAmount';

const OPERATOR_SIGNS = {
  '+': '＋',
  '-': '−',
  '×': '×',
  '÷': '÷',
  lcm: 'と',
  gcd: 'と',
};
const STORY_OPERATION_NAMES = {
  ...OPERATION_NAMES,
  lcm: '最小公倍数',
  gcd: '最大公約数',
  power: '2乗',
  root: '平方根',
};

/** Writes the quantities and formulas of one solution as markup. */
export class Presenter {
  constructor(
    readonly solution: Solution,
    /** The grade whose method is taught. */
    readonly grade: Grade,
  ) {}

  get isJuniorHigh(): boolean {
    return isJuniorHigh(this.grade);
  }

  write(formula: Formula): Written {
    return writeArithmetic(formula, quantity =>
      this.solution.values.get(quantity)!,
    );
  }

  /** For drawing to scale. A letter stands for a middling amount. */
  getSize(formula: Formula): number {
    const {value} = this.write(formula);
    const sample = value.substituteValues(
      Object.fromEntries(value.letters.map(letter => [letter, 4])),
    );
    return Math.abs(sample.toNumber());
  }

  getUnit(unit: Unit): Unit {
    return getWorkingUnit(unit, this.solution.workingUnits);
  }

  /** The value in working units, with its unit. */
  formatValue(formula: Formula, latex = this.write(formula).latex): string {
    if (!isQuantity(formula)) {
      return `$${latex}$`;
    }
    const {unit, perUnit, label} = formula;
    return formatAmount(
      latex,
      this.getUnit(unit),
      perUnit && label.endsWith('速さ') ? this.getUnit(perUnit) : undefined,
    );
  }

  /** A value with its name, for a sentence that is read without the figure: 「はじめの 数」の 8こ. */
  formatNamedValue(formula: Formula): string {
    return isQuantity(formula) && hasName(formula)
      ? `「${formula.label}」の ${this.formatValue(formula)}`
      : this.formatValue(formula);
  }

  /** The value as the story prints it. */
  formatGiven(quantity: Quantity): string {
    return quantity.mention
      ? formatPrintedAmount(quantity.mention)
      : this.formatValue(quantity);
  }

  /** The given quantities that the working uses, in story order. */
  listGivens(): Quantity[] {
    const {steps, algebra} = this.solution;
    const quantities = [...steps, ...(algebra?.equations ?? [])].flatMap(
      ({relation}) => listRelatedQuantities(relation),
    );
    const getOffset = ({mention}: Quantity) => mention?.token.offset ?? 0;
    return [...new Set(quantities)]
      .filter(({value}) => value)
      .sort((left, right) => getOffset(left) - getOffset(right));
  }
}

/** False for a bare number of a puzzle or a printed function. */
export function hasName({label}: Quantity): boolean {
  return /[^-\d$.\\{}a-z倍]/.test(label);
}

export function getLabel(formula: Formula): string {
  return isQuantity(formula) ? formula.label : formatWordFormula(formula);
}

/** ことばの式: 「1こ分の ねだん×買った 数」. */
export function formatWordFormula(
  formula: Formula,
  showsGivens = false,
): string {
  if (typeof formula === 'number') {
    return `${formula}`;
  }
  if (!isOperation(formula)) {
    const {label, value, mention, unit} = formula;
    const isInlined =
      label === '倍' ||
      (showsGivens && (unit.isCounter || /^(?:ちがい|差|年数)$/.test(label)));
    return isInlined && value && mention?.amount.latex
      ? `$${mention.amount.latex}$`
      : label;
  }
  const {operator, left, right} = formula;
  const formatSide = (side: Formula, needsBrackets: boolean) => {
    const words = formatWordFormula(side, showsGivens);
    return needsBrackets ? `（${words}）` : words;
  };
  if (operator === 'power' || operator === 'root') {
    const operand = formatSide(left, isOperation(left));
    return operator === 'power'
      ? `${operand}²`
      : typeof left === 'number'
        ? `$\\sqrt{${left}}$`
        : `${operand}の 平方根`;
  }
  const hasOperator = (side: Formula, operators: string) =>
    isOperation(side) && operators.includes(side.operator);
  return (
    formatSide(left, '×÷'.includes(operator) && hasOperator(left, '+-')) +
    OPERATOR_SIGNS[operator] +
    formatSide(right, hasOperator(right, operator === '÷' ? '+-×÷' : '+-'))
  );
}

export function getOperationName(formula: Formula): string {
  return isOperation(formula)
    ? STORY_OPERATION_NAMES[formula.operator]
    : '同じ 数';
}
