import {
  formatLatex,
  parseExpression,
  stripDecorations,
  type Expression,
} from '@pintoku/common';
import {addBrackets} from '../../math/Polynomial';
import {markLatex, markTerms, type MarkName} from '../algebra/display';
import {
  createLatexNode,
  isSum,
  listSummands,
  mapChildNodes,
} from '../algebra/structure';
import type {Change, Rewrite, RewriteRule} from './types';

/** Where a changed part stands, which decides whether its replacement needs brackets or a sign. */
type Position = 'start' | 'summand' | 'operand' | 'divisor' | 'factor';

interface Site {
  source: Expression;
  change: Change;
  position: Position;
  before: string;
}

const PLACEHOLDER_PATTERN = /@(\d+)@/g;
const LEADING_SIGN_PATTERN = /^(?:\\mark[ABC]\{)?[-+]/;

function fitToPosition(latex: string, position: Position): string {
  const isSigned = LEADING_SIGN_PATTERN.test(latex);
  if (position === 'start' || position === 'summand') {
    return position === 'start' || isSigned ? latex : `+${latex}`;
  }
  const node = parseExpression(latex)!;
  const needsBrackets = {
    operand: isSigned || isSum(node),
    divisor: isSigned || node.type === 'binary',
    factor: node.type !== 'group',
  }[position];
  return needsBrackets ? addBrackets(latex) : latex;
}

function getChildPosition(
  parent: Expression,
  child: Expression,
  parentPosition: Position,
): Position {
  switch (parent.type) {
    case 'binary':
      if (child === parent.left) {
        return parentPosition;
      }
      return parent.operator === '÷' ? 'divisor' : 'operand';
    case 'product':
      return child === parent.factors[0] && child.type !== 'power'
        ? 'divisor'
        : 'factor';
    default:
      return parent.type === 'power' ? 'factor' : 'operand';
  }
}

/** Colouring all of an expression would point at nothing, so its operands take alternate colours. */
function markOperands(node: Expression): string {
  let markCount = 0;
  const markNode = (child: Expression): Expression =>
    child.type === 'binary' && !isSum(child)
      ? mapChildNodes(child, markNode)
      : createLatexNode(
          markLatex(formatLatex(child), markCount++ % 2 ? 'B' : 'A'),
        );
  return isSum(node)
    ? markTerms(listSummands(node).map(formatLatex), (_, index) =>
        index % 2 ? 'B' : 'A',
      )
    : formatLatex(mapChildNodes(node, markNode));
}

/** Applies `rule` to the outermost parts that it fits; with `isNestedOnly`, only inside brackets, fractions and roots. */
export function applyRule(
  rule: RewriteRule,
  root: Expression,
  isNestedOnly = false,
): Rewrite | null {
  const sites: Site[] = [];

  const addSite = (
    level: RewriteRule['level'],
    source: Expression,
    position: Position,
    isEligible: boolean,
  ) => {
    const change =
      isEligible && rule.level === level && rule.findChange(source, root);
    if (!change) {
      return null;
    }
    const latex =
      change.before ??
      (source === root ? markOperands(source) : formatLatex(source));
    const before =
      position === 'summand' ? fitToPosition(latex, position) : latex;
    return `@${sites.push({source, change, position, before}) - 1}@`;
  };

  const visitNode = (
    node: Expression,
    position: Position,
    isEligible: boolean,
  ): Expression => {
    const placeholder = addSite('node', node, position, isEligible);
    if (placeholder) {
      return createLatexNode(placeholder);
    }
    if (node.type === 'group') {
      const inner = visitSum(node.inner, true);
      const encloseLatex = (latex: string) => ({
        ...node,
        inner: createLatexNode(latex),
      });
      if (position === 'factor' || !/^@\d+@$/.test(inner)) {
        return encloseLatex(inner);
      }
      // The brackets go with their content, so that (5−3) becomes 2 rather than (2).
      const site = sites.at(-1)!;
      site.before = formatLatex(encloseLatex(site.before));
      site.position = 'divisor';
      return createLatexNode(inner);
    }
    return mapChildNodes(node, child =>
      ['fraction', 'root', 'absolute'].includes(node.type)
        ? createLatexNode(visitSum(child, true))
        : visitNode(child, getChildPosition(node, child, position), isEligible),
    );
  };

  const visitSummand = (
    summand: Expression,
    isFirst: boolean,
    isEligible: boolean,
  ) => {
    const placeholder = addSite(
      'summand',
      summand,
      isFirst ? 'start' : 'summand',
      isEligible,
    );
    if (placeholder || isFirst) {
      return (
        placeholder ?? formatLatex(visitNode(summand, 'start', isEligible))
      );
    }
    const [sign, operand] =
      summand.type === 'sign'
        ? [summand.sign, summand.operand]
        : ['+', summand];
    const latex = formatLatex(visitNode(operand, 'operand', isEligible));
    return (
      sign + (LEADING_SIGN_PATTERN.test(latex) ? addBrackets(latex) : latex)
    );
  };

  const visitSum = (node: Expression, isEligible: boolean): string =>
    addSite('sum', node, 'start', isEligible) ??
    listSummands(node)
      .map((summand, index) => visitSummand(summand, index === 0, isEligible))
      .join('');

  const template = visitSum(root, !isNestedOnly);
  if (sites.length === 0) {
    return null;
  }
  const fillTemplate = (formatSite: (site: Site) => string) =>
    template.replace(PLACEHOLDER_PATTERN, (_, index: string) => {
      const latex = formatSite(sites[Number(index)]);
      return latex.includes('\\mark') || template === '@0@'
        ? latex
        : markLatex(latex, 'ABC'[Number(index) % 3] as MarkName);
    });
  const formatLine = (line: 'working' | 'after' | 'mistaken') =>
    sites.some(({change}) => change[line])
      ? fillTemplate(({change, position}) =>
          fitToPosition(change[line] ?? change.after, position),
        )
      : undefined;
  // In (a+b)−(c+d) the slide is about the second bracket, where a mistake is possible.
  const mainSite =
    sites.find(
      ({change: {mistaken, after}}) =>
        mistaken && stripDecorations(mistaken) !== stripDecorations(after),
    ) ?? sites[0];
  return {
    before: fillTemplate(site => site.before),
    working: formatLine('working'),
    after: formatLine('after')!,
    mistaken: formatLine('mistaken'),
    source: mainSite.source,
    values: mainSite.change.values,
    otherParts: sites
      .filter(site => site !== mainSite)
      .map(({source, change}) => ({source, values: change.values})),
  };
}
