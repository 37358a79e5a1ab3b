import {
  hasNodeType,
  listNodes,
  normalizeNotation,
  parseMarkup,
  parseNotation,
  stripRuby,
  type Notation,
  type RelationNode,
} from '@pintoku/common';
import type {Binding} from '../explanation/types';
import {MEASUREMENT_UNIT_SOURCE} from '../math/measurementUnits';
import {checkRelation} from './checkRelation';
import {createEnvironment} from './environments';

export interface StatementContext {
  bindings: Binding[];
  /** Fills the □ of the last statement that has exactly this many. */
  blankValues?: string[];
  labelledMistakes?: string[];
}

const RELATION_SIGN = '[=≠≒<>≦≧]';
const RELATION_PATTERN = new RegExp(`[^ ]\\s*${RELATION_SIGN}\\s*[^ ]`);
const CONTINUATION_PATTERN = new RegExp(`^${RELATION_SIGN}.`);

// Prose may state a relation between quantities: 1時間25分＝85分, 120円×3＝360円.
const PROSE_UNIT = `(?:${MEASUREMENT_UNIT_SOURCE}|[円人個本枚点])`;
const PROSE_AMOUNT = String.raw`(?:\d+(?:\.\d+)?(?![\d.])|□)`;
const PROSE_OPERAND = String.raw`\(*-?(?:${PROSE_AMOUNT}${PROSE_UNIT}?)+\)*`;
const PROSE_SIDE = `${PROSE_OPERAND}(?: ?[-+×÷:] ?${PROSE_OPERAND})*`;
const PROSE_RELATION_PATTERN = new RegExp(
  String.raw`(?<![-+×÷\d.万億兆時])${PROSE_SIDE}(?: ?${RELATION_SIGN} ?${PROSE_SIDE})+(?: ?あまり ?${PROSE_OPERAND})?(?![-+×÷\d万億兆厘時])`,
  'g',
);
const PROSE_UNIT_PATTERN = new RegExp(`(?<=[\\d□])${PROSE_UNIT}`, 'g');

/** Drops the bracket of a remark that the relation stands in: （3＋4＝7）. */
function trimEnclosingBrackets(statement: string): string {
  const candidates = [
    statement,
    statement.slice(1),
    statement.slice(0, -1),
    statement.slice(1, -1),
  ];
  const [hasOpening, hasClosing] = [
    statement.startsWith('('),
    statement.endsWith(')'),
  ];
  const isAllowed = [true, hasOpening, hasClosing, hasOpening && hasClosing];
  return (
    candidates.find(
      (candidate, index) => isAllowed[index] && parseNotation(candidate),
    ) ?? statement
  );
}

function listProseStatements(prose: string): string[] {
  // In 3割5分, 分 is a hundredth rather than a minute.
  const normalized = normalizeNotation(prose).replace(/(?<=割[\d□])分/g, '%');
  return (normalized.match(PROSE_RELATION_PATTERN) ?? []).map(statement =>
    trimEnclosingBrackets(statement.replace(PROSE_UNIT_PATTERN, '\\text{$&}')),
  );
}

/** Lists the relations in `texts`. A span that starts with ＝ continues the previous chain. */
export function listStatements(texts: string[]): string[] {
  const statements: string[] = [];
  let previousOperand = '';
  for (const token of texts.flatMap(text => parseMarkup(stripRuby(text)))) {
    if (token.type === 'math') {
      const span = normalizeNotation(token.latex);
      const statement = CONTINUATION_PATTERN.test(span)
        ? previousOperand + span
        : span;
      previousOperand = statement.split(new RegExp(RELATION_SIGN)).at(-1) ?? '';
      statements.push(statement);
    } else if (token.type === 'text' && /[=＝≒<>＜＞]/.test(token.text)) {
      statements.push(...listProseStatements(token.text));
    }
  }
  return statements.filter(statement => RELATION_PATTERN.test(statement));
}

function listBlanks(notation: Notation): Notation[] {
  return listNodes(notation).filter(node => node.type === 'blank');
}

function isRelationTrue(
  relation: RelationNode,
  bindings: Binding[],
  blankValues?: Map<Notation, string>,
): boolean {
  const nodes = listNodes(relation);
  const units = new Set(
    nodes.flatMap(node =>
      node.type === 'quantity' ? node.parts.map(part => part.unit) : [],
    ),
  );
  const hasPlusMinus = nodes.some(
    node =>
      (node.type === 'sign' && node.sign === '±') ||
      (node.type === 'binary' && node.operator === '±'),
  );
  const signs =
    hasPlusMinus || blankValues ? ([1, -1] as const) : ([1] as const);
  // A □ without a known value asks a question and claims nothing.
  const areBlanksKnown =
    blankValues !== undefined || bindings.some(binding => '□' in binding);

  return signs.every(plusMinusSign =>
    [...bindings, {}].some(binding =>
      (units.size === 1 ? [true, false] : [true]).some(convertsUnits => {
        const environment = createEnvironment(binding, {
          plusMinusSign,
          convertsUnits,
          blankValues,
        });
        return relation.operators.every((operator, index) => {
          const [left, right] = relation.operands.slice(index);
          const isQuestion =
            !areBlanksKnown &&
            (hasNodeType(left, 'blank') || hasNodeType(right, 'blank'));
          return (
            isQuestion || checkRelation(left, operator, right, environment)
          );
        });
      }),
    ),
  );
}

/** Returns one message for each statement in the markup `texts` that is false or unparsable. */
export function verifyStatements(
  texts: string[],
  context: StatementContext,
): string[] {
  const {bindings, blankValues = [], labelledMistakes = []} = context;
  const mistakes = labelledMistakes.map(normalizeNotation);
  const statements = listStatements(texts).map(source => ({
    source,
    notation: parseNotation(source),
  }));
  const blankStatement = statements.findLast(
    ({notation}) =>
      notation &&
      blankValues.length > 0 &&
      listBlanks(notation).length === blankValues.length,
  );

  return statements.flatMap(statement => {
    const {source, notation} = statement;
    if (!notation) {
      return [`statement "${source}" is outside the notation grammar`];
    }
    const values =
      statement === blankStatement
        ? new Map(
            listBlanks(notation).map((node, index) => [
              node,
              blankValues[index],
            ]),
          )
        : undefined;
    const isTrue = listNodes(notation).every(
      node =>
        node.type !== 'relation' || isRelationTrue(node, bindings, values),
    );
    if (mistakes.includes(source)) {
      return isTrue
        ? [`statement "${source}" is labelled as a mistake but is true`]
        : [];
    }
    return isTrue
      ? []
      : [
          `statement "${source}" is false${values ? ` for □ = ${blankValues.join(', ')}` : ''}`,
        ];
  });
}
