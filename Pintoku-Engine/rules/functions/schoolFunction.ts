import type {Answer, Binding} from '../../explanation/types';
import {
  addBrackets,
  Polynomial,
  type PolynomialLike,
} from '../../math/Polynomial';
import type {Random} from '../../math/random';
import {getValue} from '../../math/evaluatePolynomial';
import {createBinding} from '../algebra/display';
import {pickSigned} from '../algebra/practice';
import type {QuestionReader} from '../questions/QuestionReader';

export const FUNCTION_KINDS = {
  proportional: {template: 'ax', exponent: 1, relation: '$y$は$x$に比例し'},
  linear: {template: 'ax+b', exponent: 1, relation: '$y$は$x$の一次関数で'},
  inverse: {
    template: '\\frac{a}{x}',
    exponent: -1,
    relation: '$y$は$x$に反比例し',
  },
  quadratic: {template: 'ax^2', exponent: 2, relation: '$y$は$x$の2乗に比例し'},
};
export type FunctionKind = keyof typeof FUNCTION_KINDS;

export interface SchoolFunction {
  kind: FunctionKind;
  a: Polynomial;
  b: Polynomial;
  /** y in terms of x. */
  formula: Polynomial;
  /** LaTeX of the equation as given, such as 2x＋y＝3. */
  source: string;
}

export type Point = {x: Polynomial; y: Polynomial};

const FUNCTION_WORD_PATTERN =
  /(?:2つの|2)?(?:(?:一次|二次)?関数|直線)|反?比例(?:の関係)?|(?:[2二]元一次)?方程式|放物線|双曲線|グラフ(?![をも]書)|上にある|上|において|における|条件を(?:満|み)たす/;

export function createFunction(
  formula: Polynomial,
  source = `y=${formula}`,
): SchoolFunction | null {
  const b = formula.getCoefficient('x', 0);
  for (const [kind, {template, exponent}] of Object.entries(FUNCTION_KINDS)) {
    const a = formula.getCoefficient('x', exponent);
    if (
      !a.isZero &&
      a.isRational &&
      b.isRational &&
      getValue(template).substituteValues({a, b}).equals(formula)
    ) {
      return {kind: kind as FunctionKind, a, b, formula, source};
    }
  }
  return null;
}

/** Every equation in x and y, solved for y. Empty unless each is one of FUNCTION_KINDS. */
export function readFunctions(reader: QuestionReader): SchoolFunction[] {
  const functions = reader
    .takeAllValues('<expression>=<expression>')
    .map(([left, right]) => {
      const difference = left.sub(right);
      const [constant, coefficient] = [0, 1].map(exponent =>
        difference.getCoefficient('y', exponent),
      );
      const isSolvable =
        coefficient.terms.length === 1 &&
        constant.terms.length + 1 === difference.terms.length;
      return isSolvable
        ? createFunction(constant.neg().div(coefficient), `${left}=${right}`)
        : null;
    });
  return functions.every(item => item !== null) ? functions : [];
}

/** Takes the wording that only names a function or its graph. */
export function skipFunctionWords(reader: QuestionReader): void {
  reader.takeMatches(FUNCTION_WORD_PATTERN);
}

/** The only function in the sentence, when it is of `kind`. */
export function readFunctionOfKind(
  reader: QuestionReader,
  kind: FunctionKind,
): SchoolFunction | null {
  const functions = readFunctions(reader);
  skipFunctionWords(reader);
  return functions.length === 1 && functions[0].kind === kind
    ? functions[0]
    : null;
}

/** Every 点(2, 6) and 「x＝2のときy＝6」. */
export function readPoints(reader: QuestionReader): Point[] {
  const points = [
    ...reader.takeAllValues('[A-Z]?\\(<number>,<number>\\)'),
    ...reader.takeAllValues('x<is><number>のとき[,の]?y<is><number>(?![a-z])'),
    ...reader
      .takeAllValues('y<is><number>のとき[,の]?x<is><number>(?![a-z])')
      .map(pair => pair.reverse()),
  ];
  reader.takeMatches(
    /(?:2つの|2)?(?<![交原中])点|を通(?:る|り|っている|っています|ります)/,
  );
  return points.map(([x, y]) => ({x, y}));
}

export function getPoint({formula}: SchoolFunction, x: PolynomialLike): Point {
  return {x: Polynomial.from(x), y: formula.substituteValues({x})};
}

export function formatPoint({x, y}: Point): string {
  return `$${addBrackets(`${x},\\ ${y}`)}$`;
}

export function buildPointAnswer(...points: Point[]): Answer {
  return {
    text: points.map(formatPoint).join('、'),
    values: points.flatMap(({x, y}) => [`${x}`, `${y}`]),
  };
}

export function buildFormulaAnswer(formula: Polynomial): Answer {
  return {text: `$y=${formula}$`, values: [`${formula}`]};
}

/** Bindings under which the general form, the formula and each point's coordinates hold. */
export function listFunctionBindings(
  {a, b, formula}: SchoolFunction,
  points: Point[] = [],
): Binding[] {
  return [{y: formula}, ...points].map(values =>
    createBinding({a, b, ...values}),
  );
}

/** A function whose values are integers at 1, 2, 3 and 6 and their negatives. */
export function pickFunction(
  kind: FunctionKind,
  random: Random,
): SchoolFunction {
  const values = {
    a: pickSigned(random, 2, 4) * (kind === 'inverse' ? 6 : 1),
    b: pickSigned(random, 1, 6),
  };
  return createFunction(
    getValue(FUNCTION_KINDS[kind].template).substituteValues(values),
  )!;
}
