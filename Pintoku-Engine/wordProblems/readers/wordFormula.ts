import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildRoot,
  buildSquare,
  buildSum,
} from '../model/formula';
import type {Formula, Quantity} from '../model/types';

const BUILDERS = {
  '+': buildSum,
  '-': buildDifference,
  '×': buildProduct,
  '÷': buildQuotient,
};

/**
 * Parses a formula in words, such as 「(上底+下底)×高さ÷2」 or 「√(たて²+横²)」.
 * Without `usesPowers` a square is a product, as elementary school writes it.
 */
export function parseWordFormula(
  source: string,
  getQuantity: (name: string) => Quantity,
  usesPowers: boolean,
): Formula {
  const symbols = source.match(/[-+×÷()√²]|[^-+×÷()√²]+/g)!;
  const parseChain = (operators: string, parseOperand: () => Formula) => {
    let formula = parseOperand();
    while (symbols.length > 0 && operators.includes(symbols[0])) {
      formula = BUILDERS[symbols.shift() as keyof typeof BUILDERS](
        formula,
        parseOperand(),
      );
    }
    return formula;
  };
  const parseSum = (): Formula =>
    parseChain('+-', () => parseChain('×÷', parseFactor));
  function parseAtom(): Formula {
    const symbol = symbols.shift()!;
    if (symbol === '√') {
      return buildRoot(parseAtom());
    }
    if (symbol !== '(') {
      return /^\d+$/.test(symbol) ? Number(symbol) : getQuantity(symbol);
    }
    const inner = parseSum();
    symbols.shift();
    return inner;
  }
  function parseFactor(): Formula {
    const base = parseAtom();
    if (symbols[0] !== '²') {
      return base;
    }
    symbols.shift();
    return usesPowers ? buildSquare(base) : buildProduct(base, base);
  }
  return parseSum();
}
