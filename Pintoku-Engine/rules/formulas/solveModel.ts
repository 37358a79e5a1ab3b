import {listVariables, parseExpression} from '@pintoku/common';
import {parsePolynomial} from '../../math/evaluatePolynomial';
import type {Polynomial} from '../../math/Polynomial';
import type {Problem} from '../../problem/types';
import {catchRejection} from '../algebra/catchRejection';
import {formatSubstitution} from '../algebra/display';
import {QuestionReader} from '../questions/QuestionReader';
import type {FormulaModel, FormulaRule, QuantityValues, Reading} from './types';

export interface ModelSolution extends Required<Reading> {
  /** Everything that follows from the givens. */
  values: QuantityValues;
  /** The rules that lead to the asked quantities, in order. */
  plan: FormulaRule[];
}

const inputsByFormula = new Map<string, string[]>();

export function listInputs(formula: string): string[] {
  const inputs =
    inputsByFormula.get(formula) ?? listVariables(parseExpression(formula)!);
  inputsByFormula.set(formula, inputs);
  return inputs;
}

/** Null when an input is missing or the result is undefined. */
export function evaluateFormula(
  formula: string,
  values: QuantityValues,
): Polynomial | null {
  const inputs = listInputs(formula);
  const value = inputs.every(letter => letter in values)
    ? catchRejection(() => parsePolynomial(formatSubstitution(formula, values)))
    : null;
  // A whole number loses isDecimal when it is printed and parsed again.
  return value?.isRational && inputs.some(letter => values[letter].isDecimal)
    ? value.withDecimals()
    : value;
}

function readModel(
  model: FormulaModel,
  problem: Problem,
): Required<Reading> | null {
  const reader = new QuestionReader(problem.sentence);
  const unit = reader.takeLengthUnit();
  reader.takeMatch(
    /円周率[はを]π(?:とします|とする|として|を使って|を(?:用いる|使う)(?:こと|ものとする)?|を用いなさい)/,
  );
  const special = model.readSpecialParts
    ? model.readSpecialParts(reader, problem)
    : {};
  if (!special) {
    return null;
  }
  const labelled = Object.entries(model.quantities).filter(
    ([, {label}]) => label,
  );
  const givens = {...special.givens};
  for (const [letter, quantity] of labelled.filter(
    ([name]) => !(name in givens),
  )) {
    const suffix =
      typeof quantity.unit === 'string'
        ? `(?:${quantity.unit.replace('°', '°|度')})?`
        : '';
    const value = reader.takeValue(
      `(?:${quantity.label})<is><number>${suffix}`,
    );
    Object.assign(givens, value && {[letter]: value});
  }
  // 「錯角の対頂角」 asks for one quantity of another, and 「内角と外角の和」 for one sum.
  const anyLabel = `(?:${labelled.map(([, {label}]) => label).join('|')})`;
  if (
    labelled.length > 1 &&
    reader.takeMatch(`${anyLabel}の${anyLabel}|角と[内外]角の和`)
  ) {
    return null;
  }
  const askedLetters = labelled
    .flatMap(([letter, {label}]) => {
      const match = reader.takeMatch(`(?:${label})(?:の(?:長さ|大きさ))?`);
      return match
        ? [{letter, index: problem.sentence.lastIndexOf(match[0])}]
        : [];
    })
    .sort((left, right) => left.index - right.index)
    .map(({letter}) => letter);
  const asked = [...(special.asked ?? []), ...askedLetters];
  reader.takeMatches(model.subject);
  const names = Object.entries(model.quantities).map(([letter, {name}]) => [
    letter,
    name,
  ]);
  return asked.length > 0 &&
    asked.every(letter => !(letter in givens)) &&
    reader.isFullyRead()
    ? {
        unit,
        answerPrefix: '',
        ...special,
        givens,
        asked,
        names: {...Object.fromEntries(names), ...special.names},
      }
    : null;
}

/** Reads the problem and finds the shortest chain of rules to each asked quantity. Null when the givens contradict each other. */
export function solveModel(
  model: FormulaModel,
  problem: Problem,
): ModelSolution | null {
  const reading =
    model.trigger.test(problem.sentence) && readModel(model, problem);
  if (!reading) {
    return null;
  }
  const values = {...reading.givens};
  const ruleByTarget: Record<string, FormulaRule> = {};
  const pendingRules = new Set(model.rules);
  for (let pendingCount = 0; pendingCount !== pendingRules.size;) {
    pendingCount = pendingRules.size;
    const known = {...values};
    for (const rule of pendingRules) {
      const value = evaluateFormula(rule.formula, known);
      if (value && pendingRules.delete(rule) && !(rule.target in values)) {
        values[rule.target] = value;
        ruleByTarget[rule.target] = rule;
      } else if (value && !value.equals(values[rule.target])) {
        return null;
      }
    }
  }
  const listRules = (letter: string): FormulaRule[] => {
    const rule = ruleByTarget[letter];
    return rule ? [...listInputs(rule.formula).flatMap(listRules), rule] : [];
  };
  const sizes = getSizes(values);
  const isPossible =
    Object.values(sizes).every(size => size > 0) &&
    (model.isPossible?.(sizes) ?? true);
  return isPossible && reading.asked.every(letter => letter in values)
    ? {...reading, values, plan: [...new Set(reading.asked.flatMap(listRules))]}
    : null;
}

export function getSizes(values: QuantityValues): Record<string, number> {
  return Object.fromEntries(
    Object.entries(values).map(([letter, value]) => [letter, value.toNumber()]),
  );
}
