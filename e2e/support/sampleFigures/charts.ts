import type {Figure} from '@pintoku/common';

const listNumbers = (count: number) =>
  Array.from({length: count}, (_, index) => index + 1);

export const CHART_FIGURES: Figure[] = [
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
