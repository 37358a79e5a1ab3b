import {
  formatLatex,
  hasNodeType,
  isExpression,
  listVariables,
  parseExpression,
  parseNotation,
  type Expression,
  type Notation,
  type RatioNode,
} from '@pintoku/common';
import {evaluatePolynomial, getValue} from '../../math/evaluatePolynomial';
import {addBrackets, joinTerms, ONE, Polynomial} from '../../math/Polynomial';
import {markLatex, markTerms, type MarkName} from '../algebra/display';
import {
  formatBracketProduct,
  hasSum,
  listExpandedTerms,
  listSummands,
  splitProduct,
} from '../algebra/structure';

export type EquationMoveKind =
  | 'crossMultiply'
  | 'swapSides'
  | 'clearFractions'
  | 'clearDecimals'
  | 'removeBrackets'
  | 'evaluateTerms'
  | 'transpose'
  | 'combine'
  | 'reduce'
  | 'divide'
  | 'multiply';

/** `before`, `working` and `after` are LaTeX equations with colour marks. */
export interface EquationMove {
  kind: EquationMoveKind;
  before: string;
  working?: string;
  after: string;
  /** LaTeX of the factor applied to both sides, or of the summands that the move acts on. */
  operands: string[];
}

type Sides = [left: Expression, right: Expression];

/** The current equation and the equivalence moves that led to it. A move that changes nothing is not recorded. */
export class EquationDerivation {
  readonly moves: EquationMove[] = [];

  constructor(public sides: Sides) {}

  /** Returns null unless `source` is one equation or proportion whose sides have exact values. */
  static from(source: Notation | string): EquationDerivation | null {
    const node = typeof source === 'string' ? parseNotation(source) : source;
    if (node?.type !== 'relation' || node.operators.join() !== '=') {
      return null;
    }
    const [left, right] = node.operands;
    if (left.type === 'ratio' && right.type === 'ratio') {
      return EquationDerivation.fromProportion(left, right);
    }
    return isExpression(left) &&
      isExpression(right) &&
      [left, right].every(evaluatePolynomial)
      ? new EquationDerivation([left, right])
      : null;
  }

  private static fromProportion(left: RatioNode, right: RatioNode) {
    const terms = [...left.terms, ...right.terms];
    if (terms.length !== 4 || !terms.every(evaluatePolynomial)) {
      return null;
    }
    const products = [0, 1].map((index): Expression => ({
      type: 'binary',
      operator: '×',
      left: terms[index],
      right: terms[3 - index],
    })) as Sides;
    const [first, second, third, fourth] = terms.map((term, index) =>
      markLatex(formatLatex(term), index % 3 === 0 ? 'A' : 'B'),
    );
    const derivation = new EquationDerivation(products);
    derivation.recordMove('crossMultiply', derivation.scaleSides(ONE), {
      before: `${first}:${second}=${third}:${fourth}`,
      working: `${markLatex(formatLatex(products[0]))}=${markLatex(formatLatex(products[1]), 'B')}`,
      operands: terms.map(formatLatex),
    });
    return derivation;
  }

  /** Left side minus right side. */
  getDifference(): Polynomial {
    return getValue(this.sides[0]).sub(getValue(this.sides[1]));
  }

  toString(): string {
    return this.sides.map(formatLatex).join('=');
  }

  private recordMove(
    kind: EquationMoveKind,
    sideTexts: string[],
    details: Partial<EquationMove> = {},
  ): void {
    const after = sideTexts.join('=');
    this.moves.push({kind, before: `${this}`, after, operands: [], ...details});
    this.sides = sideTexts.map(text => parseExpression(text)!) as Sides;
  }

  private listProducts(side: Expression) {
    return listSummands(side).map(
      summand =>
        splitProduct(summand) ?? {multiplier: getValue(summand), brackets: []},
    );
  }

  private scaleSides(factor: Polynomial): string[] {
    return this.sides.map(side => {
      const products = this.listProducts(side).map(product => ({
        ...product,
        multiplier: product.multiplier.mul(factor).withDecimals(false),
      }));
      const scaled = parseExpression(
        joinTerms(products.map(formatBracketProduct)),
      )!;
      return formatLatex(scaled.type === 'group' ? scaled.inner : scaled);
    });
  }

  private formatBothSides(operator: string, operand: Polynomial): string {
    return this.sides
      .map(side => {
        const latex = formatLatex(side);
        return `${listSummands(side).length > 1 ? addBrackets(latex) : latex}${operator}${markLatex(operand.toOperand())}`;
      })
      .join('=');
  }

  swapSides(): void {
    const [left, right] = this.sides.map((side, index) =>
      markLatex(formatLatex(side), index ? 'A' : 'B'),
    );
    this.recordMove('swapSides', [right, left], {before: `${left}=${right}`});
  }

  /** Multiplies by a power of 10 for decimals, and by the least common denominator otherwise. */
  clearDenominators(): void {
    const denominator = this.sides
      .flatMap(side => this.listProducts(side))
      .reduce(
        (factor, {multiplier}) =>
          factor.mul(multiplier.mul(factor).getDenominator()),
        ONE,
      );
    if (denominator.equals(1)) {
      return;
    }
    const powerOfTen = /\\frac|\\div/.test(`${this}`)
      ? undefined
      : [10, 100, 1000, 10000].find(
          power => power % denominator.toNumber() === 0,
        );
    const factor = Polynomial.from(powerOfTen ?? denominator);
    this.recordMove(
      powerOfTen ? 'clearDecimals' : 'clearFractions',
      this.scaleSides(factor),
      {working: this.formatBothSides('×', factor), operands: [`${factor}`]},
    );
  }

  /** Also works out a written product, such as the 3×(−5) that a substitution leaves. */
  removeBrackets(): void {
    const hasBrackets = (summand: Expression) =>
      hasSum(summand) || hasNodeType(summand, 'group', 'binary');
    const summandsBySide = this.sides.map(listSummands);
    const bracketed = summandsBySide.flat().filter(hasBrackets);
    if (bracketed.length === 0) {
      return;
    }
    const formatSides = (formatSummand: (summand: Expression) => string) =>
      summandsBySide.map(summands =>
        markTerms(summands.map(formatSummand), (_, index) => {
          const markIndex = bracketed.indexOf(summands[index]);
          return markIndex < 0 ? null : ('ABC'[markIndex % 3] as MarkName);
        }),
      );
    this.recordMove(
      bracketed.some(hasSum) ? 'removeBrackets' : 'evaluateTerms',
      formatSides(summand => joinTerms(listExpandedTerms(summand))),
      {
        before: formatSides(formatLatex).join('='),
        operands: bracketed.map(formatLatex),
      },
    );
  }

  /** Leaves integer coefficients and no brackets. */
  simplifySides(): void {
    this.clearDenominators();
    this.removeBrackets();
    this.clearDenominators();
  }

  /** Moves each summand to the side where it belongs. */
  transposeTerms(belongsLeft: (summand: Expression) => boolean): void {
    const summandsBySide = this.sides.map(side =>
      listSummands(side).filter(summand => !getValue(summand).isZero),
    );
    const movedBySide = summandsBySide.map((summands, sideIndex) =>
      summands.filter(summand => belongsLeft(summand) === (sideIndex === 1)),
    );
    if (movedBySide.flat().length === 0) {
      return;
    }
    const markNames = ['A', 'B'] as const;
    const negateSummand = (summand: Expression) =>
      `-${formatLatex(summand)}`.replace(/^--/, '').replace(/^-\+/, '-');
    const before = summandsBySide.map((summands, sideIndex) =>
      markTerms(summands.map(formatLatex), (_, index) =>
        movedBySide[sideIndex].includes(summands[index])
          ? markNames[sideIndex]
          : null,
      ),
    );
    const after = summandsBySide.map((summands, sideIndex) => {
      const kept = summands.filter(
        summand => !movedBySide[sideIndex].includes(summand),
      );
      return markTerms(
        [
          ...kept.map(formatLatex),
          ...movedBySide[1 - sideIndex].map(negateSummand),
        ],
        (_, index) => (index < kept.length ? null : markNames[1 - sideIndex]),
      );
    });
    this.recordMove('transpose', after, {
      before: before.join('='),
      operands: movedBySide.flat().map(formatLatex),
    });
  }

  /** Moves the summands that contain any of `letters` to the left, and the rest to the right. */
  separateLetters(...letters: string[]): void {
    this.transposeTerms(summand =>
      listVariables(summand).some(letter => letters.includes(letter)),
    );
    this.combineTerms();
  }

  /** A side that is one bracketed product stays as it is. */
  combineTerms(): void {
    const isCombined = (side: Expression) => {
      const summands = listSummands(side);
      return (
        (summands.length === 1 && hasSum(side)) ||
        (summands.length === Math.max(getValue(side).terms.length, 1) &&
          !summands.some(summand => hasNodeType(summand, 'binary')))
      );
    };
    if (!this.sides.every(isCombined)) {
      this.recordMove(
        'combine',
        this.sides.map(side =>
          isCombined(side) ? formatLatex(side) : markLatex(getValue(side)),
        ),
        {
          operands: this.sides
            .filter(side => !isCombined(side))
            .map(formatLatex),
        },
      );
    }
  }

  /** A fractional `divisor` is recorded as a multiplication by its reciprocal. */
  divideSides(divisor: Polynomial, kind: 'divide' | 'reduce' = 'divide'): void {
    if (divisor.equals(1)) {
      return;
    }
    const reciprocal = ONE.div(divisor).withDecimals(false);
    const isFraction = `${divisor}`.includes('\\frac');
    const operand = isFraction ? reciprocal : divisor;
    this.recordMove(
      isFraction ? 'multiply' : kind,
      this.scaleSides(reciprocal),
      {
        working: this.formatBothSides(isFraction ? '×' : '÷', operand),
        operands: [`${operand}`, `${divisor}`],
      },
    );
  }

  /** Divides by a sum of letters, which stays in the denominator. */
  divideBySum(quotientLeft: string, divisor: Polynomial): void {
    this.recordMove(
      'divide',
      [quotientLeft, `\\frac{${formatLatex(this.sides[1])}}{${divisor}}`],
      {
        working: this.formatBothSides('÷', divisor),
        operands: [`${divisor}`, `${divisor}`],
      },
    );
  }
}
