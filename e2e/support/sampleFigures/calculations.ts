import type {DigitCell, Figure} from '@pintoku/common';

const createCells = (digits: string): DigitCell[] =>
  Array.from(digits, digit => ({digit: digit.trim()}));

export const CALCULATION_FIGURES: Figure[] = [
  {
    type: 'column',
    placeLabels: ['｜百《ひゃく》', '｜十《じゅう》', '｜一《いち》'],
    rows: [
      {
        cells: [
          {digit: '4'},
          {digit: '3', isCrossed: true, carry: '2'},
          {digit: '2', carry: '10', isHighlighted: true},
        ],
      },
      {
        operator: '-',
        cells: [{digit: '1'}, {digit: '8', isHighlighted: true}],
        hasRuleBelow: true,
      },
      {cells: createCells('□□4'), note: '$12-8$'},
    ],
  },
  {
    type: 'longDivision',
    divisor: [{digit: '2', point: 'crossed'}, {digit: '4'}],
    dividend: [
      {digit: '8', point: 'crossed'},
      {digit: '6', point: 'shown'},
      {digit: '4'},
    ],
    quotient: [
      {digit: '3', point: 'shown'},
      {digit: '□', isHighlighted: true},
    ],
    rows: [
      {cells: createCells('72 '), hasRuleBelow: true, note: 'かける'},
      {cells: createCells('144'), note: 'おろす'},
    ],
  },
  {
    type: 'divisionLadder',
    rows: [
      {divisor: '2', values: ['24', '36']},
      {divisor: '6', values: ['12', '18'], isHighlighted: true},
      {values: ['2', '3']},
    ],
  },
  {
    type: 'expression',
    lines: [
      {
        text: '$(\\markA{x}\\markB{+2})(\\markC{x}\\markC{-3})$',
        arcs: [0, 1].flatMap(fromIndex =>
          [2, 3].map(toIndex => ({fromIndex, toIndex})),
        ),
      },
      {
        text: '$\\frac{\\cancelAbove{1}{4}}{9}\\times\\frac{5}{\\cancelBelow{2}{8}}=\\square$',
        note: '｜約分《やくぶん》する',
        isHighlighted: true,
      },
    ],
  },
  {
    type: 'alignedEquations',
    rows: [
      {terms: ['3x', '+\\cancel{2y}', '=', '13'], label: '…①'},
      {
        operator: '-',
        terms: ['x', '+\\cancel{2y}', '=', '7'],
        label: '…②',
        hasRuleBelow: true,
      },
      {terms: ['2x', '', '=', '6'], isHighlighted: true},
    ],
  },
];
