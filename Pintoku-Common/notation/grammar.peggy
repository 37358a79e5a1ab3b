// School notation, after normalizeNotation has unified the spelling of symbols.
// The node shapes are in types.ts.
{{
  const foldBinary = (head, tail) =>
    tail.reduce((left, [operator, right]) => ({type: 'binary', operator, left, right}), head);
  const buildProduct = factors => (factors.length === 1 ? factors[0] : {type: 'product', factors});
  const unwrapGroup = node => (node.type === 'group' ? node.inner : node);
  const buildFraction = (numerator, denominator) => ({type: 'fraction', numerator, denominator});
}}

Start = _ @(System / Column / LongDivision / Comparison / List) _

System = "\\begin{cases}" _ relations:Relation|2.., RowBreak| RowBreak? _ "\\end{cases}"
  { return {type: 'system', relations}; }

Column = "\\begin{array}{r}" _ head:Number middle:(RowBreak @Number)* RowBreak operator:[-+×] _ last:Number RowBreak "\\hline" _ "\\end{array}"
  &{ return middle.length === 0 || operator === '+'; }
  { return {type: 'column', expression: foldBinary(head, [...middle, last].map(row => [operator, row]))}; }

LongDivision = right:Number _ "\\overline{)" _ left:Number _ "}"
  { return {type: 'column', expression: {type: 'binary', operator: '÷', left, right}}; }

RowBreak = _ "\\\\" _

// "3□-2" compares 3 with -2: a box is never a factor without a sign.
Comparison = left:Sum _ "□" _ right:Sum _ !.
  { return {type: 'comparison', left, right}; }

List = items:(Relation / Operand)|1.., _ "," _|
  { return items.length === 1 ? items[0] : {type: 'list', items}; }

Relation = head:Operand tail:(_ @[=≠≒<>≦≧] _ @Operand)+
  {
    return {
      type: 'relation',
      operands: [head, ...tail.map(pair => pair[1])],
      operators: tail.map(pair => pair[0]),
    };
  }

Operand = Point / Remainder / Ratio / Sum

Point = name:$([A-Z] "'"?)? "(" _ coordinates:Sum|2..3, _ "," _| _ ")"
  { return {type: 'point', name: name || null, coordinates}; }

Remainder = quotient:Sum _ ("あまり" / "…") _ remainder:Sum
  { return {type: 'remainder', quotient, remainder}; }

Ratio = terms:Sum|2.., _ ":" _| { return {type: 'ratio', terms}; }

Sum = head:Term tail:(_ @[-+±] _ @Term)* { return foldBinary(head, tail); }

Term = head:Signed tail:(_ @[×÷] _ @Signed)* { return foldBinary(head, tail); }

Signed
  = sign:[-+±] _ operand:Measured { return {type: 'sign', sign, operand}; }
  / Measured

Measured
  = parts:(amount:Slashed _ unit:Unit { return {amount, unit}; })|1.., _| { return {type: 'quantity', parts}; }
  / Slashed

Unit
  = [%°]
  / "\\text{" name:$[^}]+ "}" exponent:$("^" [23])? { return name + exponent; }

Slashed
  = whole:Integer (_ "と" _ / " ") numerator:Integer "/" denominator:Integer
    { return {type: 'mixed', whole, numerator, denominator}; }
  // Typed "1/2x" is a coefficient. "6/2(1+2)" has two readings and does not parse.
  / numerator:Number "/" denominator:Number &(_ ("(" [^a-z)]*)? [a-zπ]) rest:(_ @Factor)+
    { return buildProduct([buildFraction(numerator, denominator), ...rest]); }
  / numerator:Product _ "/" _ denominator:Power
    { return buildFraction(unwrapGroup(numerator), unwrapGroup(denominator)); }
  / Product

Product = head:Power tail:(_ @Factor)* { return buildProduct([head, ...tail]); }

Factor = !([0-9□|] / "\\frac") @Power

Power = base:Atom exponent:(_ "^" _ @Exponent)?
  { return exponent ? {type: 'power', base, exponent} : base; }

Exponent = Argument / Integer / Letter / Blank / "(" _ @Sum _ ")"

Atom = Mixed / Number / Fraction / Root / Group / Absolute / Blank / Label / Letter
  / "π" { return {type: 'pi'}; }

Mixed = whole:MixedPart _ ("と" _)? "\\frac{" numerator:MixedPart "}{" denominator:MixedPart "}"
  { return {type: 'mixed', whole, numerator, denominator}; }

MixedPart = Integer / Blank

Fraction = "\\frac" numerator:Argument denominator:Argument
  { return buildFraction(numerator, denominator); }

Root = "\\sqrt" _ radicand:(Argument / Number / Letter / "(" _ @Sum _ ")")
  { return {type: 'root', radicand}; }

Argument = "{" _ @Sum _ "}"

Group
  = "(" _ inner:Sum _ ")" { return {type: 'group', bracket: '(', inner}; }
  / "[" _ inner:Sum _ "]" { return {type: 'group', bracket: '[', inner}; }
  / inner:Argument { return {type: 'group', bracket: text()[0], inner}; }

Absolute = "|" _ operand:Sum _ "|" { return {type: 'absolute', operand}; }

Blank = "□" { return {type: 'blank'}; }

Label = name:$([∠△] (Vertex+ / [a-z]) / Vertex|2..| / [A-Z] "'") { return {type: 'variable', name}; }

Vertex = [A-Z] "'"?

Letter = name:[a-zA-Zℓ○△] { return {type: 'variable', name}; }

Number = value:$(Digits ("." [0-9]+)?) { return {type: 'number', value: value.replace(/,/g, '')}; }

Digits = [1-9] [0-9]|0..2| ("," [0-9]|3|)+ ![0-9] / [0-9]+

Integer = value:$[0-9]+ !"." { return {type: 'number', value}; }

_ = " "*
