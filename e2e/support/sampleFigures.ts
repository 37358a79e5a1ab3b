import type {DigitCell, Figure, FigureOf} from '@pintoku/common';

const createCells = (digits: string): DigitCell[] =>
  Array.from(digits, digit => ({digit: digit.trim()}));
const listNumbers = (count: number) =>
  Array.from({length: count}, (_, index) => index + 1);
const createSolid = (
  shape: FigureOf<'solid'>['shape'],
  fields: Partial<FigureOf<'solid'>>,
): Figure => ({type: 'solid', shape, width: 6, depth: 4, height: 5, ...fields});

/** Every figure type, with ordinary numbers and with numbers that crowd its labels. */
export const SAMPLE_FIGURES: Figure[] = [
  {
    type: 'stack',
    figures: [
      {
        type: 'tenFrame',
        sets: [
          {
            isFramed: true,
            label: '10',
            runs: [
              {count: 1},
              {count: 9, isCrossed: true, isHighlighted: true},
            ],
          },
          {isFramed: false, runs: [{count: 3, tone: 'secondary'}]},
        ],
      },
      {
        type: 'numberBond',
        terms: ['13', '−', '9'],
        splitIndex: 0,
        parts: [
          {label: '10', tone: 'primary'},
          {label: '3', tone: 'secondary'},
        ],
      },
    ],
  },
  {
    type: 'counters',
    rows: [
      {
        label: 'あか',
        runs: [
          {count: 8},
          {count: 5, tone: 'accent', isHighlighted: true, label: 'ちがい'},
        ],
      },
      {label: 'しろ', runs: [{count: 8, tone: 'secondary', label: '8こ'}]},
    ],
  },
  {
    type: 'groups',
    groupCount: 7,
    itemCount: 4,
    remainderCount: 2,
    highlightedGroupCount: 1,
    groupLabel: '4こ',
    remainderLabel: 'あまり',
  },
  {
    type: 'array',
    cellShape: 'dot',
    rowCount: 6,
    columnCount: 7,
    leftLabel: '6こ',
    topLabel: '7れつ',
    regions: [
      {
        rowIndex: 0,
        columnIndex: 6,
        rowCount: 6,
        columnCount: 1,
        tone: 'secondary',
        isHighlighted: true,
      },
    ],
  },
  {
    type: 'array',
    cellShape: 'square',
    rowCount: 4,
    columnCount: 9,
    leftLabel: '4cm',
    topLabel: '9cm',
    regions: [{rowIndex: 0, columnIndex: 0, rowCount: 4, columnCount: 1}],
  },
  {
    type: 'placeValueBlocks',
    places: [
      {value: 100, label: '｜百《ひゃく》'},
      {value: 10, label: '｜十《じゅう》'},
      {value: 1, label: '｜一《いち》'},
    ],
    rows: [
      {
        label: '247',
        cells: [[{count: 2}], [{count: 4}], [{count: 7, isHighlighted: true}]],
      },
      {
        label: '86',
        cells: [
          [],
          [{count: 8, tone: 'secondary'}],
          [
            {count: 3, tone: 'secondary'},
            {count: 3, tone: 'secondary', isCrossed: true},
          ],
        ],
      },
    ],
  },
  {
    type: 'placeValueBlocks',
    places: [1000, 100, 10, 1].map(value => ({value, label: `${value}`})),
    rows: [
      {
        cells: [
          [{count: 3}],
          [{count: 9, tone: 'secondary'}],
          [],
          [{count: 6, tone: 'accent'}],
        ],
      },
    ],
  },
  {type: 'clock', faces: [{hour: 8, minute: 25, highlightedHand: 'minute'}]},
  {
    type: 'clock',
    faces: [
      {
        hour: 9,
        minute: 40,
        sweepMinutes: 20,
        label: '9｜時《じ》40｜分《ぷん》',
      },
      {hour: 10, minute: 0, label: '10｜時《じ》'},
    ],
  },
  {
    type: 'tapeDiagram',
    tapes: [
      {
        segments: [
          {length: 5, label: 'つかった 5こ', tone: 'primary'},
          {
            length: 120,
            label: 'のこり □こ',
            tone: 'accent',
            isHighlighted: true,
          },
        ],
        braces: [{side: 'above', from: 0, to: 125, label: 'はじめ 125こ'}],
      },
    ],
  },
  {
    type: 'tapeDiagram',
    isLine: true,
    tapes: [
      {
        label: '｜兄《あに》',
        segments: listNumbers(5).map(() => ({length: 1, tone: 'primary'})),
        braces: [
          {side: 'above', from: 0, to: 5, label: '1500｜円《えん》'},
          {side: 'above', from: 0, to: 1, label: '$\\frac{1}{5}$'},
        ],
      },
      {
        label: '｜弟《おとうと》',
        segments: [
          {length: 3, tone: 'secondary', label: '$x$｜円《えん》'},
          {length: 2, isDashed: true},
        ],
      },
    ],
  },
  {
    type: 'numberLine',
    range: [-6, 6],
    tickStep: 1,
    ticks: [-5, 0, 5].map(value => ({value, label: `$${value}$`})),
    points: [{value: -4, label: '?', isHighlighted: true}],
    arrows: [
      {from: 0, to: 3, label: '$+3$'},
      {from: 3, to: -4, label: '$-7$', tone: 'primary'},
    ],
  },
  {
    type: 'numberLine',
    range: [340000, 350000],
    tickStep: 1000,
    ticks: [340000, 345000, 350000].map(value => ({value, label: `${value}`})),
    points: [
      {value: 347200, label: '347200'},
      {value: 347300, label: '347300', isOpen: true},
    ],
    intervals: [{from: 345000, to: 350000, label: '｜切《き》り｜上《あ》げ'}],
  },
  {
    type: 'doubleNumberLine',
    topLabel: '｜代金《だいきん》（｜円《えん》）',
    bottomLabel: '｜割合《わりあい》',
    marks: [
      {
        position: 0.75,
        top: '□',
        bottom: '0.75',
        tone: 'primary',
        isHighlighted: true,
      },
      {position: 1, top: '1200', bottom: '1'},
    ],
    arrows: [{from: 1, to: 0.75, label: '$\\times 0.75$'}],
  },
  {
    type: 'fractionBars',
    bars: [
      {
        label: '$\\frac{1}{2}$',
        denominator: 6,
        coarseDenominator: 2,
        runs: [{count: 3}],
      },
      {
        label: '$1\\frac{1}{3}$',
        denominator: 6,
        coarseDenominator: 3,
        runs: [
          {count: 5, tone: 'secondary', isHighlighted: true},
          {count: 3, tone: 'secondary', isCrossed: true},
        ],
      },
    ],
  },
  {
    type: 'areaModel',
    rows: [
      {length: 5, label: '$x$'},
      {length: 2, label: '2'},
    ],
    columns: [
      {length: 5, label: '$x$'},
      {length: 3, label: '3'},
    ],
    cells: [
      [
        {label: '$x^2$', tone: 'primary'},
        {label: '$3x$', tone: 'secondary'},
      ],
      [
        {label: '$2x$', tone: 'secondary'},
        {label: '?', tone: 'accent', isHighlighted: true},
      ],
    ],
  },
  {
    type: 'relationDiagram',
    nodes: [
      {text: '□m', label: '｜赤《あか》'},
      {
        text: '?',
        label: '｜青《あお》いリボン',
        tone: 'accent',
        isHighlighted: true,
      },
      {text: '36m', label: '｜白《しろ》', tone: 'secondary'},
    ],
    links: [
      {forwardLabel: '2｜倍《ばい》'},
      {
        forwardLabel: '3｜倍《ばい》',
        backwardLabel: '$\\div 3$',
        isHighlighted: true,
      },
    ],
  },
  {
    type: 'balance',
    balances: [
      {
        label: '①',
        left: [...'xxxyy'].map(letter => ({
          label: `$${letter}$`,
          shape: 'box',
          isCrossed: letter === 'y',
        })),
        right: [{label: '13', shape: 'weight'}],
      },
      {
        label: '②',
        left: [
          {label: '$x$', shape: 'box'},
          {label: '$2y$', shape: 'box', tone: 'accent', isHighlighted: true},
        ],
        right: [{label: '7', shape: 'weight'}],
      },
    ],
  },
  {
    type: 'tree',
    levelLabels: ['1｜回目《かいめ》', '2｜回目《かいめ》'],
    paths: ['AA', 'AB', 'BA', 'BB'].map(name => ({
      nodes: [...name],
      ...(name[0] === name[1] && {label: '○', isHighlighted: true}),
    })),
  },
  {
    type: 'tree',
    paths: listNumbers(4).flatMap(first =>
      listNumbers(3).flatMap(second =>
        listNumbers(2).map(third => ({
          nodes: [first, second, third].map(String),
        })),
      ),
    ),
  },
  {
    type: 'coordinatePlane',
    xRange: [-2, 6],
    yRange: [-1, 6],
    curves: [{kind: 'line', a: 2, b: -1}],
    segments: [
      {from: [1, 1], to: [3, 1], isDashed: true, label: '｜右《みぎ》へ2'},
      {
        from: [3, 1],
        to: [3, 5],
        isDashed: true,
        label: '｜上《うえ》へ?',
        isHighlighted: true,
      },
    ],
    points: [
      {at: [1, 1], label: '$(1,1)$'},
      {at: [3, 5], label: '$(3,5)$'},
    ],
  },
  {
    type: 'coordinatePlane',
    xRange: [-5, 5],
    yRange: [-20, 40],
    curves: [
      {kind: 'parabola', a: 2, label: '$y=2x^2$'},
      {kind: 'hyperbola', a: 12, label: '$y=\\frac{12}{x}$'},
    ],
  },
  {
    type: 'barChart',
    unitLabel: '(g)',
    bars: [58, 62, 40, 65, 55].map((value, index) => ({
      value,
      label: `${index + 1}こめ`,
      valueLabel: `${value}`,
      isHighlighted: index === 3,
    })),
    referenceLine: {value: 56, label: '｜平均《へいきん》'},
  },
  {
    type: 'barChart',
    isHistogram: true,
    bars: listNumbers(6).map(index => ({
      value: (index * 5) % 7,
      label: `${135 + index * 5}〜${140 + index * 5}`,
    })),
  },
  {
    type: 'boxPlot',
    marks: [12, 13, 14, 15, 48].map((value, index) => ({
      value,
      label: `｜第《だい》${index}｜四分位数《しぶんいすう》`,
      isHighlighted: index === 2,
    })),
  },
  {
    type: 'geometry',
    elements: [
      {
        kind: 'polygon',
        points: [
          [0, 0],
          [8, 0],
          [2, 3],
        ],
        tone: 'secondary',
      },
      {
        kind: 'segment',
        from: [2, 3],
        to: [2, 0],
        isDashed: true,
        label: '3cm',
        tone: 'primary',
      },
      {
        kind: 'segment',
        from: [0, 0],
        to: [8, 0],
        label: '8cm',
        mark: 'doubleTick',
      },
      {kind: 'angle', vertex: [2, 0], from: [8, 0], to: [2, 3], isRight: true},
      {kind: 'angle', vertex: [0, 0], from: [8, 0], to: [2, 3], label: '56°'},
      {
        kind: 'angle',
        vertex: [8, 0],
        from: [0, 0],
        to: [2, 3],
        label: '$x$',
        tone: 'primary',
        isHighlighted: true,
      },
      {kind: 'point', at: [2, 3], label: 'A'},
      {kind: 'point', at: [0, 0], label: 'B'},
      {kind: 'point', at: [8, 0], label: 'C'},
    ],
  },
  {
    type: 'geometry',
    elements: [
      {
        kind: 'circle',
        center: [0, 0],
        radius: 6,
        isDashed: true,
        tone: 'muted',
      },
      {
        kind: 'sector',
        center: [0, 0],
        radius: 6,
        startDegrees: 0,
        endDegrees: 10,
        tone: 'primary',
      },
      {
        kind: 'arc',
        center: [0, 0],
        radius: 6,
        startDegrees: 0,
        endDegrees: 10,
        label: '$\\ell$',
        isHighlighted: true,
      },
      {
        kind: 'angle',
        vertex: [0, 0],
        from: [1, 0],
        to: [1, 0.176],
        label: '10°',
      },
      {kind: 'segment', from: [0, 0], to: [6, 0], label: '6cm'},
      {kind: 'point', at: [0, 0], label: 'O'},
      {kind: 'text', at: [-2, -3], label: '350°'},
    ],
  },
  createSolid('cuboid', {
    widthLabel: '6cm',
    depthLabel: '4cm',
    heightLabel: '5cm',
    hasUnitCubes: true,
  }),
  createSolid('cuboid', {
    width: 120,
    widthLabel: '120cm',
    depthLabel: '4cm',
    heightLabel: '5cm',
    diagonalLabel: '$x$',
    highlightedPart: 'base',
  }),
  createSolid('triangularPrism', {
    widthLabel: '6cm',
    depthLabel: '4cm',
    heightLabel: '5cm',
    highlightedPart: 'base',
  }),
  createSolid('pyramid', {
    widthLabel: '6cm',
    heightLabel: '5cm',
    highlightedPart: 'height',
  }),
  createSolid('cylinder', {
    radiusLabel: '3cm',
    heightLabel: '5cm',
    highlightedPart: 'side',
  }),
  createSolid('cone', {
    height: 4,
    radiusLabel: '3cm',
    heightLabel: '4cm',
    slantLabel: '5cm',
  }),
  createSolid('sphere', {radiusLabel: '3cm'}),
  createSolid('hemisphere', {widthLabel: '6cm', highlightedPart: 'base'}),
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
  {
    type: 'table',
    hasHeaderColumn: true,
    rows: [
      ['｜時間《じかん》$x$（｜分《ふん》）', '1', '2', '3', '4'],
      [
        '｜深《ふか》さ$y$（cm）',
        '4',
        '8',
        {text: '?', isHighlighted: true},
        '16',
      ],
    ],
    arrows: [
      {side: 'above', fromIndex: 1, toIndex: 2, label: '2｜倍《ばい》'},
      {side: 'above', fromIndex: 1, toIndex: 3, label: '3｜倍《ばい》'},
      {side: 'below', fromIndex: 1, toIndex: 2, label: '2｜倍《ばい》'},
    ],
  },
  {
    type: 'table',
    hasHeaderRow: true,
    hasHeaderColumn: true,
    rows: [0, ...listNumbers(6)].map(row =>
      [0, ...listNumbers(6)].map(column => ({
        text: `${row + column || ''}`,
        isHighlighted: row + column === 8,
      })),
    ),
  },
];
