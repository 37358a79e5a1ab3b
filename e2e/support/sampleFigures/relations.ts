import type {Figure} from '@pintoku/common';

export const RELATION_FIGURES: Figure[] = [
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
        segments: Array.from({length: 5}, () => ({length: 1, tone: 'primary'})),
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
];
