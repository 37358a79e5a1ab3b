import {
  formatLatex,
  listMathSpans,
  listNodes,
  parseNotation,
  stripDecorations,
} from '@pintoku/common';
import type {Explanation, ExplanationSlide} from '../../explanation/types';
import {parsePolynomial} from '../../math/evaluatePolynomial';
import {joinTerms, type Polynomial} from '../../math/Polynomial';
import {areExpressionsEqual} from '../../verification/environments';
import {foldBaseText} from '../conversation';
import {containsNotation, listNumbers} from '../messageNotation';
import {listStatements} from '../slideStatements';

const MAX_OPERAND_COUNT = 6;

export function mentionsNotation(markup: string, source: string): boolean {
  return containsNotation(foldBaseText(markup), source);
}

/** The first calculation in a formula of `slide`, or in a part of one, that yields `source`. */
export function findShownCalculation(
  slide: ExplanationSlide,
  source: string,
): string | undefined {
  return [...listStatements(slide), slide.reason ?? '']
    .flatMap(listMathSpans)
    .flatMap(latex => stripDecorations(latex).split('='))
    .flatMap(side => parseNotation(side) ?? [])
    .flatMap(listNodes)
    .filter(node => ['binary', 'power'].includes(node.type))
    .map(node => formatLatex(node))
    .find(
      latex =>
        !mentionsNotation(latex, source.replace(/^\+/, '')) &&
        areExpressionsEqual(latex, source),
    );
}

function listCalculations(left: Polynomial, right: Polynomial): string[] {
  return [
    joinTerms([left, right]),
    joinTerms([left, right.neg()]),
    joinTerms([left.neg(), right.neg()]),
    ...[...'×÷'].map(operator => `${left}${operator}${right.toOperand()}`),
  ];
}

/** The calculation of two `operands` that yields `source`. With several, any one might be a coincidence. */
function findOnlyCalculation(
  operands: string[],
  source: string,
): string | undefined {
  const terms = [...new Set(operands)]
    .slice(0, MAX_OPERAND_COUNT)
    .flatMap(latex => parsePolynomial(latex) ?? []);
  const calculations = terms.flatMap((left, index) =>
    terms
      .slice(index + 1)
      .flatMap(
        right =>
          [
            ...listCalculations(left, right),
            ...listCalculations(right, left),
          ].find(latex => areExpressionsEqual(latex, source)) ?? [],
      ),
  );
  return calculations.length === 1 ? calculations[0] : undefined;
}

function listTerms(latex: string): Polynomial[] {
  return parsePolynomial(latex)?.splitTerms() ?? [];
}

/** -3×2x and -3×(-1) for 4x-3(2x-1). */
function listDistributedProducts(latex: string): string[] {
  return [...latex.matchAll(/(-?[\d.]+[a-z]?)\(([^()]+)\)(?![(^])/g)].flatMap(
    ([, factor, sum]) =>
      listTerms(sum).map(term => `${factor}×${term.toOperand()}`),
  );
}

/** How a term that is new in a line of the slide's working follows from the line above it. */
export function findLineCalculation(
  {figure}: ExplanationSlide,
  source: string,
): string | undefined {
  const lines = figure?.type === 'expression' ? figure.lines : [];
  const index = lines.findIndex(({text}) => mentionsNotation(text, source));
  if (index < 1) {
    return undefined;
  }
  const sides = listMathSpans(
    lines[index - 1].text + (lines[index].note ?? ''),
  ).flatMap(latex => stripDecorations(latex).split('='));
  return sides.some(side => side.includes('('))
    ? sides
        .flatMap(listDistributedProducts)
        .find(latex => areExpressionsEqual(latex, source))
    : findOnlyCalculation(sides.flatMap(listTerms).map(String), source);
}

/** For a story's number that the slides do not show, but another method would. One digit is too likely a coincidence. */
export function findGivenCalculation(
  {problemText, expression}: Explanation,
  source: string,
): string | undefined {
  const problem = foldBaseText(problemText);
  return expression && /\d.*\d/.test(source) && !problem.includes('/')
    ? findOnlyCalculation(
        listNumbers(problem).filter(number => number !== '1'),
        source,
      )
    : undefined;
}
