import type {Figure} from '@pintoku/common';

export const COUNTING_FIGURES: Figure[] = [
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
];
