import fc from 'fast-check';
import {formatLatex, parseNotation} from '..';

describe('parseNotation and formatLatex', () => {
  it.each([
    ['８＋５', '8+5'],
    ['2と3/4', '2\\frac{3}{4}'],
    ['1½', '1\\frac{1}{2}'],
    ['(x+1)/2', '\\frac{x+1}{2}'],
    ['y=1/2x+3', 'y=\\frac{1}{2}x+3'],
    ['2√3', '2\\sqrt{3}'],
    ['3,600', '3600'],
    ['(3, 9)', '(3,\\ 9)'],
    ['47÷6=7あまり5', '47\\div 6=7\\text{ あまり }5'],
    ['5:8=x:56', '5:8=x:56'],
    ['\\left\\{2-(3+1)\\right\\}\\times 2', '\\{2-(3+1)\\}\\times 2'],
    ['12\\,\\mathrm{cm^2}', '12\\text{cm}^2'],
    ['\\angle\\mathrm{ABC}=60^\\circ', '\\angle \\mathrm{ABC}=60^\\circ'],
    [
      '\\frac{\\cancelAbove{2}{6}}{\\cancelBelow{3}{9}}\\times\\markA{x}',
      '\\frac{6}{9}\\times x',
    ],
    ['7\\overline{)745}', '7\\overline{)745}'],
    [
      '\\begin{array}{r}38\\\\+47\\\\\\hline\\end{array}',
      '\\begin{array}{r}38 \\\\ +47 \\\\ \\hline\\end{array}',
    ],
    [
      '\\begin{cases}x+y=3\\\\x-y=1\\end{cases}',
      '\\begin{cases}x+y=3 \\\\ x-y=1\\end{cases}',
    ],
  ])(
    'prints %s as LaTeX that parses to the same tree',
    (source, expectedLatex) => {
      const notation = parseNotation(source);
      expect(formatLatex(notation)).toBe(expectedLatex);
      expect(parseNotation(expectedLatex)).toEqual(notation);
    },
  );

  it.each([
    ['−3²', {type: 'sign', operand: {type: 'power'}}],
    ['(−3)²', {type: 'power', base: {type: 'group'}}],
    ['12ab÷4a', {operator: '÷', right: {type: 'product'}}],
    ['8-3-2', {left: {type: 'binary'}, right: {value: '2'}}],
    ['0.7□3/4', {type: 'comparison'}],
  ])('binds %s as school notation does', (source, expected) => {
    expect(parseNotation(source)).toMatchObject(expected);
  });

  it.each([
    '',
    '3+',
    '2/3/4',
    '6/2(1+2)',
    '3 4',
    '1.2.3',
    '\\frac{1}',
    '('.repeat(13) + '1' + ')'.repeat(13),
  ])('returns null for "%s"', source => {
    expect(parseNotation(source)).toBeNull();
  });

  it('brackets the operands of a constructed tree', () => {
    const [left, right] = ['1+2', '-3'].map(parseNotation);
    expect(formatLatex({type: 'binary', operator: '×', left, right})).toBe(
      '(1+2)\\times (-3)',
    );
  });

  it('never throws, and prints what it parses in a stable form', () => {
    const unit = fc.constantFrom(
      ...'0129xy+-×÷/^=()□√.,: {}',
      '\\frac{1}{2}',
      '\\markA{',
    );
    fc.assert(
      fc.property(fc.string({unit, maxLength: 8}), source => {
        const notation = parseNotation(source);
        const latex = notation && formatLatex(notation);
        expect(latex && formatLatex(parseNotation(latex))).toBe(latex);
      }),
      {seed: 1, numRuns: 5000},
    );
  });
});
