import {
  formatLatex,
  hasNodeType,
  isGradeAtLeast,
  isJuniorHigh,
  listNodes,
  listVariables,
  unwrapGroups,
  type Expression,
  type Grade,
} from '@pintoku/common';
import Fraction from 'fraction.js';

function unwrapSign(node: Expression): Expression {
  const inner = unwrapGroups(node);
  return inner.type === 'sign' ? unwrapSign(inner.operand) : inner;
}

function listTerms(node: Expression): Expression[] {
  const inner = unwrapSign(node);
  return inner.type === 'binary' && '+-'.includes(inner.operator)
    ? [inner.left, inner.right].flatMap(listTerms)
    : [inner];
}

/** Signs are dropped, and a power with a one-digit exponent is its base repeated. */
function listFactors(node: Expression): Expression[] {
  const inner = unwrapSign(node);
  if (inner.type === 'power' && /^\d$/.test(formatLatex(inner.exponent))) {
    return Array.from({length: Number(formatLatex(inner.exponent))}, () =>
      listFactors(inner.base),
    ).flat();
  }
  if (inner.type === 'binary' && inner.operator === '×') {
    return [inner.left, inner.right].flatMap(listFactors);
  }
  return inner.type === 'product'
    ? inner.factors.flatMap(listFactors)
    : [inner];
}

/** Equal for two products of the same factors, whatever their order and signs. */
function getFactorSignature(node: Expression): string {
  return listFactors(node)
    .map(factor =>
      listTerms(factor).length > 1
        ? `(${listTerms(factor).map(getFactorSignature).sort()})`
        : formatLatex(factor),
    )
    .sort()
    .join('×');
}

function getNumberForm(
  node: Expression,
): 'decimal' | 'fraction' | 'mixed' | null {
  const inner = unwrapSign(node);
  if (inner.type === 'fraction') {
    return [inner.numerator, inner.denominator].every(part =>
      /^-?\d+$/.test(formatLatex(part)),
    )
      ? 'fraction'
      : null;
  }
  if (inner.type === 'mixed') {
    return Number(formatLatex(inner.numerator)) <
      Number(formatLatex(inner.denominator))
      ? 'mixed'
      : null;
  }
  return inner.type === 'number' ? 'decimal' : null;
}

function getCoefficient(term: Expression): Fraction {
  const [first] = listFactors(term);
  return new Fraction(first?.type === 'number' ? first.value : 1);
}

function areFractionsReduced(node: Expression): boolean {
  return listNodes(node).every(child => {
    if (child.type !== 'fraction' && child.type !== 'mixed') {
      return true;
    }
    const coefficients = [
      ...listTerms(child.numerator),
      ...listTerms(child.denominator),
    ].map(getCoefficient);
    return (
      formatLatex(child.denominator) !== '1' &&
      coefficients.reduce((left, right) => left.gcd(right)).equals(1)
    );
  });
}

function listRequestedForms(prompt: string): string[] {
  const request =
    /(?:(?:[帯仮]?分数|小数|整数)(?:か|または|や)?)+(?:で(?:表|答|求|書|あらわ|こたえ)|に(?:なお|直|し))/.exec(
      prompt,
    )?.[0] ?? '';
  const forms = {
    mixed: /(?<!仮)分数/,
    fraction: /(?<!帯)分数/,
    decimal: /[小整]数/,
  };
  return Object.entries(forms).flatMap(([form, pattern]) =>
    !request || pattern.test(request) ? [form] : [],
  );
}

function listExpandedTerms(node: Expression): Expression[] {
  return listTerms(node).flatMap(term =>
    term.type === 'fraction' ? listTerms(term.numerator) : [term],
  );
}

/** One number at most, each letter once, and no operation left to do. */
function isMonomial(term: Expression): boolean {
  const factors = term.type === 'product' ? term.factors : [term];
  const nodes = listNodes(term);
  return (
    !hasNodeType(term, 'binary') &&
    factors.filter(getNumberForm).length <= 1 &&
    !(factors.length > 1 && formatLatex(factors[0]) === '1') &&
    nodes.every(
      node => node.type !== 'power' || node.base.type === 'variable',
    ) &&
    nodes.filter(node => node.type === 'variable').length ===
      listVariables(term).length
  );
}

function getRootSignature(node: Expression): string {
  return listNodes(node)
    .flatMap(child => {
      if (child.type === 'fraction' && hasNodeType(child.denominator, 'root')) {
        return ['denominator'];
      }
      return child.type === 'root' ? [formatLatex(child)] : [];
    })
    .sort()
    .join();
}

/** Decides whether `input`, whose value equals `expected`, is written as the problem asks. */
export function checkForm(
  input: Expression,
  expected: Expression,
  prompt: string,
  grade: Grade,
): boolean {
  const hasOperatorSign = (node: Expression) =>
    /\\(?:times|div)/.test(formatLatex(node));
  // From J1 on, 2x is written without ×.
  if (
    isJuniorHigh(grade) &&
    hasOperatorSign(input) &&
    !hasOperatorSign(expected) &&
    !prompt.includes('因数分解')
  ) {
    return false;
  }
  if (getFactorSignature(input) === getFactorSignature(expected)) {
    return true;
  }
  if (/因数分解|素数の積|通分|有効数字/.test(prompt)) {
    return false;
  }
  if (getNumberForm(expected)) {
    const requiresReduction =
      isGradeAtLeast(grade, 'E5') || prompt.includes('約分');
    return (
      listRequestedForms(
        prompt.replace(/^(.*を)約分し/, '$1分数で表'),
      ).includes(getNumberForm(input) ?? '') &&
      (!requiresReduction || areFractionsReduced(input))
    );
  }
  const [inputTerms, expectedTerms] = [input, expected].map(listExpandedTerms);
  const isSimplified =
    inputTerms.every(isMonomial) && areFractionsReduced(input);
  if (!expectedTerms.every(isMonomial)) {
    // The answer is a 式 such as x×6+15 or 2(a+b): any form of at most that length will do.
    return (
      isSimplified || listNodes(input).length <= listNodes(expected).length
    );
  }
  return (
    isSimplified &&
    inputTerms.length === expectedTerms.length &&
    getRootSignature(input) === getRootSignature(expected)
  );
}
