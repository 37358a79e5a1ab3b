import {parseProblem, verifyExplanation} from '..';
import {findResultLeak} from '../verification/findResultLeak';
import {verifyAnswer} from '../verification/verifyAnswer';
import {verifyStatements} from '../verification/verifyStatements';
import {getExplanation} from './support/unitAssertions';

describe('verifyStatements', () => {
  it.each([
    ['$0.1+0.2=0.3$', '$0.1+0.2=0.30000000001$', []],
    [
      '$9999999999999999+1=10000000000000000$',
      '$9999999999999999+2=10000000000000000$',
      [],
    ],
    ['$\\frac{1}{3}\\fallingdotseq 0.33$', '$\\frac{1}{3}=0.3333333333$', []],
    ['$264900\\fallingdotseq 260000$', '$264900\\fallingdotseq 270000$', []],
    ['$47\\div 6=7\\text{ あまり }5$', '$47\\div 6=6\\text{ あまり }11$', []],
    ['$9.4\\div 3=3.1あまり0.1$', '$9.4\\div 3=3.1あまり1$', []],
    ['$(x+1)^2=x^2+2x+1$', '$(x+1)^2=x^2+1$', []],
    ['$2(x+3)$\n$=2x+6$', '$2(x+3)$\n$=2x+3$', []],
    ['$3x\\markA{+4}=10$', '$3x=14$', [{x: '2'}]],
    [
      '$x=\\pm\\sqrt{2}$',
      '$x=1\\pm\\sqrt{2}$',
      [{x: '\\sqrt{2}'}, {x: '-\\sqrt{2}'}],
    ],
    ['$y-3=2x$', '$y=2x$', [{y: '2x+3'}]],
    ['$12:18=2:3$', '$12:18=3:2$', []],
    ['$0.25=25\\%$', '$0.25=2.5\\%$', []],
    ['1時間25分＝85分だね', '1時間25分＝125分だね', []],
    ['（1m²＝10000cm²）', '（1m²＝100cm²）', []],
    ['0.35＝3割5分', '0.3＝3割5分', []],
    ['$8+\\square=10$', '$8+1=10=\\square$', []],
    ['$-3<2$', '$8\\div 0=8\\div 0$', []],
  ])('accepts %s and refuses %s', (trueText, falseText, bindings) => {
    expect(verifyStatements([trueText], {bindings})).toEqual([]);
    expect(verifyStatements([falseText], {bindings})).toHaveLength(1);
  });

  it('requires a labelled mistake to be false', () => {
    const verifyMistake = latex =>
      verifyStatements([`$${latex}$`], {
        bindings: [],
        labelledMistakes: [latex],
      });
    expect(verifyMistake('-3^2=9')).toEqual([]);
    expect(verifyMistake('-3^2=-9')).toHaveLength(1);
  });
});

describe('verifyAnswer', () => {
  it.each([
    ['12ab÷4a', ['3b'], ['3a^2b']],
    ['47÷6', ['7', '5'], ['7', '4']],
    [
      '商は四捨五入して、上から2けたのがい数で求めましょう。9.4÷2.7',
      ['3.5'],
      ['3.4'],
    ],
    ['□−28=45', ['73'], ['17']],
    ['x^2-5x+6=0', ['2', '3'], ['2', '-3']],
    ['x+y=3\nx-y=1', ['2', '1'], ['1', '2']],
    ['3/4 □ 0.7', ['>'], ['<']],
  ])('recomputes %s', (text, rightValues, wrongValues) => {
    const {calculation} = parseProblem(text, 'J3');
    expect(verifyAnswer(calculation, {text: '', values: rightValues})).toEqual(
      [],
    );
    expect(
      verifyAnswer(calculation, {text: '', values: wrongValues}),
    ).not.toEqual([]);
  });
});

describe('findResultLeak', () => {
  it.each([
    ['13に なるかな。', '$8+5$', '13', '13'],
    ['130と 2.13', '$8+5$', '13', null],
    ['14を わけよう', '$28-14$', '14', null],
    ['$28-14=14$', '$28-14$', '14', '14'],
    ['$x=3$ かな', '$2x=6$', '3', '3'],
    ['3つの数', '$2x=6$', '3', null],
  ])('in "%s" for %s', (text, problemText, value, expected) => {
    expect(
      findResultLeak(text, {text: value, values: [value]}, [problemText]),
    ).toBe(expected);
  });
});

describe('verifyExplanation', () => {
  it.each([
    ['slide order', ({slides}) => slides.reverse()],
    [
      'no slide has a figure',
      ({slides}) => slides.forEach(slide => delete slide.figure),
    ],
    [
      'hint presents the result',
      ({slides}) => (slides[1].narration = '13になるね。'),
    ],
    [
      'does not end in a question',
      ({slides}) => (slides[0].body = '10を つくるよ。'),
    ],
    ['neither a □', ({slides}) => (slides.at(-2).body = '10と 3だね。')],
    ['is false for □', ({slides}) => (slides.at(-2).body = '$10+4=\\square$')],
    ['body length', ({slides}) => (slides[2].body = 'あ'.repeat(61))],
    ['narration', ({slides}) => (slides[2].narration = 'あ'.repeat(200))],
    ['unformatted value', ({slides}) => (slides[2].title = `${undefined}`)],
  ])('reports "%s"', (expectedFault, corruptExplanation) => {
    const explanation = getExplanation('8+5', 'E1');
    corruptExplanation(explanation);
    expect(
      verifyExplanation(explanation, {calculation: null}).join('\n'),
    ).toContain(expectedFault);
  });
});
