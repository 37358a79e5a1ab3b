/** `value` keeps the digits as written, trailing zeros included ("2.50"). */
export type NumberNode = {type: 'number'; value: string};
/** A letter, or a geometry label such as "AB" or "∠A". */
export type VariableNode = {type: 'variable'; name: string};
export type FractionNode = {
  type: 'fraction';
  numerator: Expression;
  denominator: Expression;
};
export type MixedNode = {
  type: 'mixed';
  whole: Expression;
  numerator: Expression;
  denominator: Expression;
};
export type SignNode = {
  type: 'sign';
  sign: '+' | '-' | '±';
  operand: Expression;
};
export type BinaryOperator = '+' | '-' | '±' | '×' | '÷';
export type BinaryNode = {
  type: 'binary';
  operator: BinaryOperator;
  left: Expression;
  right: Expression;
};
/** Multiplication without a sign. It binds tighter than ÷: 12ab÷4a is 3b. */
export type ProductNode = {type: 'product'; factors: Expression[]};
export type PowerNode = {type: 'power'; base: Expression; exponent: Expression};
export type RootNode = {type: 'root'; radicand: Expression};
/** Brackets as printed. */
export type GroupNode = {
  type: 'group';
  bracket: '(' | '{' | '[';
  inner: Expression;
};
/** `25\%`, `60°`, `12\text{cm}^2`; `1\text{m}20\text{cm}` has two parts. */
export type QuantityNode = {
  type: 'quantity';
  parts: {amount: Expression; unit: string}[];
};

export type Expression =
  | NumberNode
  | VariableNode
  | {type: 'pi'}
  | {type: 'blank'}
  | FractionNode
  | MixedNode
  | SignNode
  | BinaryNode
  | ProductNode
  | PowerNode
  | RootNode
  | {type: 'absolute'; operand: Expression}
  | GroupNode
  | QuantityNode;

export type RatioNode = {type: 'ratio'; terms: Expression[]};
export type RemainderNode = {
  type: 'remainder';
  quotient: Expression;
  remainder: Expression;
};
export type PointNode = {
  type: 'point';
  name: string | null;
  coordinates: Expression[];
};
export type Operand = Expression | RatioNode | RemainderNode | PointNode;

export type RelationOperator = '=' | '≠' | '≒' | '<' | '>' | '≦' | '≧';
/** `operators[i]` stands between `operands[i]` and `operands[i + 1]`. */
export type RelationNode = {
  type: 'relation';
  operands: Operand[];
  operators: RelationOperator[];
};
/** Equations under one brace. */
export type SystemNode = {type: 'system'; relations: RelationNode[]};
/** Items separated by commas. */
export type ListNode = {type: 'list'; items: (Operand | RelationNode)[]};
/** A calculation printed as 筆算: in columns, or under a division bracket. */
export type ColumnNode = {type: 'column'; expression: BinaryNode};
/** Two values around a box that takes ＝, ＜ or ＞. */
export type ComparisonNode = {
  type: 'comparison';
  left: Expression;
  right: Expression;
};

export type Notation =
  Operand | RelationNode | SystemNode | ListNode | ColumnNode | ComparisonNode;
