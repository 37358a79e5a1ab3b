import {formatLatex, parseExpression, type Expression} from '@pintoku/common';
import {applyRule} from './applyRule';
import {EXPANSION_RULES} from './expansionRules';
import {LETTER_RULES} from './letterRules';
import {NUMBER_RULES} from './numberRules';
import type {NamedRewrite} from './rewriteSlides';
import {ROOT_RULES} from './rootRules';
import {SHORTCUT_RULES} from './shortcutRules';

const MAX_REWRITE_COUNT = 30;
const RULES = {
  ...NUMBER_RULES,
  ...LETTER_RULES,
  ...EXPANSION_RULES,
  ...ROOT_RULES,
  ...SHORTCUT_RULES,
};
type RuleName = keyof typeof RULES;

export interface Simplification {
  rewrites: NamedRewrite[];
  resultLatex: string;
}

/** These apply at any depth, before the order of operations matters. */
const PREPARING_RULE_NAMES: RuleName[] = [
  'asFractions',
  'negatedPower',
  'power',
  'absolute',
  'cancelRoots',
  'simplifyRoot',
];

/** Multiplication before addition; tried inside brackets first. */
const OPERATION_RULE_NAMES: RuleName[] = [
  'innerSum',
  'reciprocal',
  'signedProduct',
  'multiplyRoots',
  'rationalize',
  'monomialQuotient',
  'monomialProduct',
  ...(Object.keys(EXPANSION_RULES) as RuleName[]),
  'divideTerms',
  'cancelDenominator',
  'commonDenominator',
  'distribute',
  'subtractionAsAddition',
  'listTerms',
  'alignDenominators',
  'gatherSigns',
  'signedSum',
];

const FINISHING_RULE_NAMES: RuleName[] = [
  'simplestForm',
  'combineLikeTerms',
  'reduceFraction',
  'directEvaluation',
];

function findRewrite(
  expression: Expression,
  ruleNames: RuleName[],
  isNestedOnly = false,
): NamedRewrite | null {
  for (const ruleName of ruleNames) {
    const rewrite = applyRule(RULES[ruleName], expression, isNestedOnly);
    if (rewrite) {
      return {...rewrite, ruleName};
    }
  }
  return null;
}

/**
 * Rewrites `source`, which must have an exact value, until no rule applies.
 * Returns null when that takes more than MAX_REWRITE_COUNT rewrites or an
 * intermediate line outgrows the notation limits.
 */
export function simplifyExpression(
  source: Expression,
  {usesShortcuts = false} = {},
): Simplification | null {
  const shortcutNames = usesShortcuts
    ? (Object.keys(SHORTCUT_RULES) as RuleName[])
    : (['distributeOverFractions'] as RuleName[]);
  const rewrites: NamedRewrite[] = [];
  let expression: Expression | null = source;
  while (expression && rewrites.length <= MAX_REWRITE_COUNT) {
    // Some shortcuts undo each other, so only factoring may follow the first rewrite.
    const openingNames = shortcutNames.filter(
      name => rewrites.length === 0 || name === 'factorSquares',
    );
    const rewrite: NamedRewrite | null =
      findRewrite(expression, [...openingNames, ...PREPARING_RULE_NAMES]) ??
      findRewrite(
        expression,
        [...OPERATION_RULE_NAMES, 'combineLikeTerms'],
        true,
      ) ??
      findRewrite(expression, [
        ...OPERATION_RULE_NAMES,
        ...FINISHING_RULE_NAMES,
      ]);
    if (!rewrite) {
      return {rewrites, resultLatex: formatLatex(expression)};
    }
    rewrites.push(rewrite);
    expression = parseExpression(rewrite.after);
  }
  return null;
}
