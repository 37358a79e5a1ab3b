import {convertLatexToAscii, isExpectedAnswer} from '../answerValues';

it.each([
  ['2\\frac{1}{3}', '7/3'],
  ['2\\sqrt{3}', '2*sqrt(3)'],
  ['12\\pi', '12*pi'],
  ['(x+2)(x-3)', '(x+2)*(x-3)'],
  ['-\\frac{3}{2}x+2', '-3/2*x+2'],
  ['\\frac{-1+\\sqrt{5}}{2a}', '(-1+sqrt(5))/(2*a)'],
])('converts %s to %s', (latex, expected) => {
  expect(convertLatexToAscii(latex)).toBe(expected);
});

it.each([
  [['2'], {answer: ['2.0']}, true],
  [['-3/2*x+2'], {answer: ['-3*x/2+2']}, true],
  [['sqrt(12)'], {answer: ['2*sqrt(3)']}, true],
  [['2', '7'], {answer: ['7', '2']}, false],
  [['2', '7'], {answer: ['7', '2'], ordered: false}, true],
  [['7'], {answer: ['7', '2']}, false],
  [['(x-3)*(x+2)'], {answer: ['(x+2)*(x-3)'], form: 'factored'}, true],
  [['x^2-x-6'], {answer: ['(x+2)*(x-3)'], form: 'factored'}, false],
  [['2*(x+1)'], {answer: ['2*x+2'], form: 'expanded'}, false],
])('scores %j against %j as %s', (values, expectedAnswer, expected) => {
  expect(isExpectedAnswer(values, expectedAnswer)).toBe(expected);
});
