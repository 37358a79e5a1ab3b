import {
  formatLatex,
  listVariables,
  stripDecorations,
  type Notation,
} from '@pintoku/common';
import {getValue} from '../../math/evaluatePolynomial';
import {getSum} from '../../math/integers';
import {Polynomial} from '../../math/Polynomial';
import {formatSubstitution, type LetterValues} from '../algebra/display';
import {EquationDerivation, type EquationMove} from './EquationDerivation';
import {
  isolateLetter,
  solveLinearEquation,
  type Isolation,
  type LinearSolution,
} from './solveLinear';

export type SystemMethod = 'elimination' | 'substitution';

export interface NumberedEquation {
  /** ① or ②, with a prime once it has been rearranged. */
  label: string;
  /** LaTeX as given. */
  source: string;
  moves: EquationMove[];
  left: Polynomial;
  right: Polynomial;
}

export interface Elimination {
  method: 'elimination';
  multipliers: Polynomial[];
  operator: '+' | '-';
}

export interface Substitution {
  method: 'substitution';
  /** The equation that gives an expression for the eliminated letter. */
  sourceIndex: number;
  isolation: Isolation;
}

export interface SystemSolution {
  equations: NumberedEquation[];
  eliminatedLetter: string;
  plan: Elimination | Substitution;
  /** LaTeX of the equation in one letter, and its solution. */
  reducedEquation: string;
  first: LinearSolution;
  /** The equation that takes the first value, before and after substitution. */
  backSubstitution: {label: string; source: string; latex: string};
  second: LinearSolution;
  /** By letter, in alphabetical order. */
  values: Record<string, Polynomial>;
}

/** The letter of an equation written as y＝2x−1 or 2y＝x＋3. */
function findIsolatedLetter({sides}: EquationDerivation): string | undefined {
  const letter = /^\d*([a-z])$/.exec(formatLatex(sides[0]))?.[1];
  return letter && !listVariables(sides[1]).includes(letter)
    ? letter
    : undefined;
}

export function substituteIntoEquation(
  equation: string,
  values: LetterValues,
): string {
  return equation
    .split('=')
    .map(side => formatSubstitution(side, values))
    .join('=');
}

export function formatEquation({left, right}: NumberedEquation): string {
  return `${left}=${right}`;
}

function getLetterCoefficient({left, right}: NumberedEquation, letter: string) {
  return left.sub(right).getCoefficient(letter);
}

/** Picks the letter whose coefficients match after the least multiplying, and prefers adding. */
function planElimination(equations: NumberedEquation[], letters: string[]) {
  const candidates = letters.toReversed().map(letter => {
    const [upper, lower] = equations.map(
      equation => getLetterCoefficient(equation, letter).coefficient,
    );
    const multipliers = [upper, lower].map(coefficient =>
      Polynomial.from(upper.lcm(lower).div(coefficient).abs()),
    );
    const operator = upper.mul(lower).lt(0) ? '+' : '-';
    const cost = multipliers.reduce(
      (sum, multiplier) =>
        sum + (multiplier.equals(1) ? 0 : 100 + multiplier.toNumber()),
      operator === '+' ? 0 : 0.5,
    );
    return {letter, multipliers, operator, cost} as const;
  });
  const [{letter, multipliers, operator}] = candidates.sort(
    (left, right) => left.cost - right.cost,
  );
  const combineSides = (side: 'left' | 'right') =>
    equations[0][side]
      .mul(multipliers[0])
      .add(
        equations[1][side].mul(multipliers[1]).mul(operator === '+' ? 1 : -1),
      );
  const getCost = (equation: NumberedEquation) =>
    getSum(
      [letter, ...letters].map(name =>
        getLetterCoefficient(equation, name).abs().toNumber(),
      ),
    );
  const [simplest] = equations.toSorted(
    (left, right) => getCost(left) - getCost(right),
  );
  const plan: Elimination = {method: 'elimination', multipliers, operator};
  return {
    plan,
    eliminatedLetter: letter,
    reducedEquation: `${combineSides('left')}=${combineSides('right')}`,
    target: {label: simplest.label, source: formatEquation(simplest)},
  };
}

/** Picks a letter that already stands alone, or else the one with the smallest coefficient. */
function planSubstitution(equations: NumberedEquation[], letters: string[]) {
  const candidates = equations.flatMap((equation, sourceIndex) =>
    letters.flatMap(letter => {
      const size = getLetterCoefficient(equation, letter).abs().toNumber();
      const isAlone = equation.left.letters.join() === letter;
      const isInBoth = equations.every(
        other => !getLetterCoefficient(other, letter).isZero,
      );
      return isInBoth
        ? [{sourceIndex, letter, cost: isAlone ? size - 1e6 : size}]
        : [];
    }),
  );
  const [best] = candidates.sort((left, right) => left.cost - right.cost);
  if (!best) {
    return null;
  }
  const {sourceIndex, letter} = best;
  const source = equations[sourceIndex];
  const isolation = isolateLetter(formatEquation(source), letter)!;
  const plan: Substitution = {method: 'substitution', sourceIndex, isolation};
  return {
    plan,
    eliminatedLetter: letter,
    reducedEquation: substituteIntoEquation(
      formatEquation(equations[1 - sourceIndex]),
      {[letter]: getValue(isolation.resultLatex)},
    ),
    target: {
      label: isolation.moves.length > 0 ? '③' : source.label,
      source: `${letter}=${isolation.resultLatex}`,
    },
  };
}

/** True when the letter that `source` isolates can go into `other` without making a fraction. */
function isReadyToSubstitute(
  source: EquationDerivation,
  other: EquationDerivation,
): boolean {
  const letter = findIsolatedLetter(source);
  const coefficient = getValue(source.sides[0]).coefficient;
  return (
    letter !== undefined &&
    (coefficient.equals(1) ||
      other.getDifference().getCoefficient(letter).div(coefficient).isInteger)
  );
}

/** Solves two linear equations in two letters. Returns null unless there is exactly one solution. */
export function solveSystem(
  sources: (Notation | string)[],
  requestedMethod?: SystemMethod,
): SystemSolution | null {
  const derivations = sources
    .map(source => EquationDerivation.from(source))
    .filter(derivation => derivation !== null);
  const differences = derivations.map(derivation => derivation.getDifference());
  const letters = [...new Set(differences.flatMap(value => value.letters))];
  const isLinear = (value: Polynomial) =>
    value.degree === 1 && !value.hasRoot && value.getDenominator().isRational;
  if (
    sources.length !== 2 ||
    letters.sort().length !== 2 ||
    differences.filter(isLinear).length !== 2
  ) {
    return null;
  }
  const [a, b, c, d] = differences.flatMap(difference =>
    letters.map(letter => difference.getCoefficient(letter)),
  );
  if (a.mul(d).equals(b.mul(c))) {
    return null;
  }

  const readyFlags = derivations.map(
    (derivation, index) =>
      requestedMethod !== 'elimination' &&
      isReadyToSubstitute(derivation, derivations[1 - index]),
  );
  const equations = derivations.map((derivation, index): NumberedEquation => {
    const source = stripDecorations(
      derivation.moves[0]?.before ?? `${derivation}`,
    );
    if (!readyFlags[index]) {
      derivation.simplifySides();
      derivation.separateLetters(...letters);
      const commonFactor = derivation.getDifference().getCommonFactor();
      if (commonFactor.isInteger && commonFactor.compare(10) >= 0) {
        derivation.divideSides(commonFactor, 'reduce');
      }
    }
    const [left, right] = derivation.sides.map(getValue);
    const {moves} = derivation;
    const label = '①②'[index] + (moves.length > 0 ? '′' : '');
    return {label, source, moves, left, right};
  });
  const usesSubstitution =
    requestedMethod === 'substitution' ||
    readyFlags.includes(true) ||
    Polynomial.product([a, b, c, d]).isZero;
  const planned = (usesSubstitution ? planSubstitution : planElimination)(
    equations,
    letters,
  );
  if (!planned) {
    return null;
  }
  const {target, ...reduction} = planned;
  const first = solveLinearEquation(reduction.reducedEquation)!;
  const latex = substituteIntoEquation(target.source, {
    [first.letter]: first.value,
  });
  const second = solveLinearEquation(latex)!;
  return {
    ...reduction,
    equations,
    first,
    backSubstitution: {...target, latex},
    second,
    values: Object.fromEntries(
      letters.map(letter => [
        letter,
        (letter === first.letter ? first : second).value,
      ]),
    ),
  };
}
