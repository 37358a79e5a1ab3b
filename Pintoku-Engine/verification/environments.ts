import {parseExpression, type Notation} from '@pintoku/common';
import type {Binding} from '../explanation/types';
import {
  Decimal,
  evaluateNumerically,
  isCloseTo,
  type Environment,
} from './evaluateNumerically';

/**
 * A free letter takes a fixed value between 1 and 3 with 16 arbitrary digits, at
 * which two different school-level expressions do not agree to 35 digits.
 */
function sampleVariable(name: string): Decimal {
  const seed = Array.from(name).reduce(
    (sum, character) => sum * 1.7 + character.charCodeAt(0),
    0,
  );
  return new Decimal(Math.sin(seed * seed)).plus(2);
}

export function createEnvironment(
  binding: Binding,
  options: Partial<Pick<Environment, 'plusMinusSign' | 'convertsUnits'>> & {
    blankValues?: Map<Notation, string>;
  } = {},
): Environment {
  const {plusMinusSign = 1, convertsUnits = true, blankValues} = options;
  const evaluateLatex = (latex: string, innerBinding: Binding) => {
    const expression = parseExpression(latex);
    return expression
      ? evaluateNumerically(
          expression,
          createEnvironment(innerBinding, {plusMinusSign, convertsUnits}),
        )
      : new Decimal(NaN);
  };
  const getVariable = (name: string) => {
    const {[name]: latex, ...otherValues} = binding;
    return latex === undefined
      ? sampleVariable(name)
      : evaluateLatex(latex, otherValues);
  };
  return {
    plusMinusSign,
    convertsUnits,
    getVariable,
    getBlank: node => {
      const latex = blankValues?.get(node);
      return latex === undefined
        ? getVariable('□')
        : evaluateLatex(latex, binding);
    },
  };
}

/** True when two LaTeX expressions are equal for all values of their letters. */
export function areExpressionsEqual(
  leftLatex: string,
  rightLatex: string,
): boolean {
  const [left, right] = [leftLatex, rightLatex].map(parseExpression);
  const environment = createEnvironment({});
  return (
    left !== null &&
    right !== null &&
    isCloseTo(
      evaluateNumerically(left, environment),
      evaluateNumerically(right, environment),
    )
  );
}
