import {stripRuby} from '@pintoku/common';
import type {Explanation} from '../../explanation/types';
import {foldText} from '../foldText';

type Instance = [pattern: RegExp, describe: (...numbers: string[]) => string];

const FRACTION_PATTERN = /(\d+)\/(\d+)/;

function matchOperands(operator: string): RegExp {
  return new RegExp(`^\\D*([\\d.]+)[${operator}]([\\d.]+)(?![-+×÷/\\d.a-z])`);
}

/** Keyed by glossary term. Each pattern matches the problem's folded expression. */
const INSTANCES: Record<string, Instance> = {
  たされる数: [
    matchOperands('+'),
    (left, right) => `${left}が たされる数、${right}が たす数だよ。`,
  ],
  ひかれる数: [
    matchOperands('-'),
    (left, right) => `${left}が ひかれる数、${right}が ひく数だよ。`,
  ],
  かけられる数: [
    matchOperands('×'),
    (left, right) => `${left}が かけられる数、${right}が かける数だよ。`,
  ],
  わられる数: [
    matchOperands('÷'),
    (left, right) => `${left}がわられる数、${right}がわる数だよ。`,
  ],
  商: [
    matchOperands('÷'),
    (left, right) => `$${left}÷${right}$ の答えが商だよ。`,
  ],
  分母: [
    FRACTION_PATTERN,
    (numerator, denominator) =>
      `$\\frac{${numerator}}{${denominator}}$ の分母は${denominator}だよ。`,
  ],
  分子: [
    FRACTION_PATTERN,
    (numerator, denominator) =>
      `$\\frac{${numerator}}{${denominator}}$ の分子は${numerator}だよ。`,
  ],
  逆数: [
    /÷([2-9]|\d{2,})\/(\d+)/,
    (numerator, denominator) =>
      `$\\frac{${numerator}}{${denominator}}$ の逆数は $\\frac{${denominator}}{${numerator}}$ だよ。`,
  ],
  絶対値: [/\(-([\d.]+)\)/, value => `$-${value}$ の絶対値は${value}だよ。`],
  係数: [
    /(?:^|[^-\d./^√])(-?[\d.]+)([a-z](?:\^\d)?[a-z]?)(?![\^/a-z])/,
    (value, letters) => `$${value}${letters}$ の係数は $${value}$ だよ。`,
  ],
};

/** Points out the term's instance in this problem, for terms that name a part of an expression. */
export function describeTermInstance(
  term: string,
  {expression, problemText}: Explanation,
): string | null {
  const markup = stripRuby(expression ?? problemText);
  // The patterns would take a mixed number's fraction for the whole value.
  if (!(term in INSTANCES) || /\d\s*\\frac/.test(markup)) {
    return null;
  }
  const [pattern, describe] = INSTANCES[term];
  const match = pattern.exec(foldText(markup));
  return match && `ここでは、${describe(...match.slice(1))}`;
}
