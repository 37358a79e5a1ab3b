import {render, screen} from '@testing-library/react-native';
import RubyText from '../components/RubyText';
import {escapeMarkup, getPlainText} from '../components/text/plainText';
import {ReadingLevelContext} from '../screens/Contexts/ReadingLevelContext';

function renderReadings(markup, readingLevel) {
  render(
    <ReadingLevelContext value={readingLevel}>
      <RubyText>{markup}</RubyText>
    </ReadingLevelContext>,
  );
  return screen
    .queryAllByTestId('ruby-reading', {includeHiddenElements: true})
    .map(element => element.props.children);
}

describe('RubyText', () => {
  it.each([
    ['all', 'E1', ['えん', 'めんせき', 'かたむ']],
    ['difficult', 'E1', ['めんせき', 'かたむ']],
    ['difficult', 'J1', ['かたむ']],
    ['none', 'E1', []],
  ])(
    'shows ruby in mode %s at %s, and exposes each word once',
    (furiganaMode, grade, expected) => {
      expect(
        renderReadings('｜円《えん》の｜面積《めんせき》と｜傾《かたむ》き', {
          grade,
          furiganaMode,
        }),
      ).toEqual(expected);
      expect(screen.getByText(/./)).toHaveTextContent('円の面積と傾き');
    },
  );

  it('shows escaped user text unchanged', () => {
    const nickname = '｜春《はる》$x$';
    expect(
      renderReadings(escapeMarkup(nickname), {
        grade: 'E1',
        furiganaMode: 'all',
      }),
    ).toEqual([]);
    expect(screen.getByText(nickname)).toBeVisible();
  });
});

describe('getPlainText', () => {
  it.each([
    ['$8\\div 2-1=\\square$', '8÷2−1＝□'],
    ['$2\\frac{1}{3}$', '2と3分の1'],
    ['$\\left(x+1\\right)^{2}$', '(x＋1)の2乗'],
    ['$\\sqrt{12}\\times 30^\\circ$', '√12×30°'],
    ['$\\begin{cases}x=1 \\\\ y=2\\end{cases}$', 'x＝1、y＝2'],
    ['$\\begin{array}{r}47 \\\\ +38 \\\\ \\hline\\end{array}$', '47＋38'],
    ['$1{,}250\\mathrm{cm}$', '1,250cm'],
    ['$\\frac{1$', '分の1'],
  ])('reads %s', (markup, expected) => {
    expect(getPlainText(markup)).toBe(expected);
  });
});
