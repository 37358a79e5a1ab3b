import {renderMarkup} from '../components/slide/document/markup/renderMarkup';
import {parseAnswerBody} from '../components/slide/document/views/parseAnswerBody';
import {parseProps, serializeProps} from '../components/slide/messages';
import {splitPhrases} from '../utils/splitPhrases';

const renderForE2 = (markup, furiganaMode = 'all') =>
  renderMarkup(markup, {furiganaMode, grade: 'E2'});

describe('renderMarkup', () => {
  it.each([
    ['all', ['かず', 'ひっさん']],
    ['difficult', ['ひっさん']],
    ['none', []],
  ])('shows the readings of mode %s', (mode, expected) => {
    const html = renderForE2('｜数《かず》の｜筆算《ひっさん》', mode);
    expect(
      Array.from(html.matchAll(/<rt[^>]*>(.*?)</g), match => match[1]),
    ).toEqual(expected);
  });

  it.each([
    '<img src=x onerror=alert(1)>',
    '｜<img>《<img>》',
    String.raw`$\frac{<img>$`,
    String.raw`$\includegraphics{x.png}\href{x}{y}$`,
  ])('creates no element from %s', markup => {
    expect(renderForE2(markup)).not.toMatch(/<(img|a)\b/);
  });

  it('shows stray marks and broken LaTeX as text', () => {
    expect(renderForE2('a｜b《c $5').replace(/<[^>]*>/g, '')).toBe(
      'a｜b《c $5',
    );
    expect(renderForE2('$x^{2$')).toContain('>x^{2<');
  });

  it.each([
    String.raw`3x\markA{+4}\markB{-1}=\markC{\square}`,
    String.raw`\frac{\cancelAbove{1}{4}}{\cancelBelow{2}{8}}`,
    '○×△=□',
  ])('typesets %s', latex => {
    expect(renderForE2(`$${latex}$`)).toContain('class="katex"');
  });

  it("sets a helpline's number apart, in one piece", () => {
    const html = renderForE2('「SOSダイヤル」0120-0-78310なら、10120-4-5');
    expect(html.match(/(?<="phoneNumber">)[^<]*/g)).toEqual(['0120-0-78310']);
  });

  it('does not read a percent sign as a comment', () => {
    expect(renderForE2('$25%=0.25$')).toContain('<mn>0.25</mn>');
  });

  it('lets no formula define a macro for a later one', () => {
    renderForE2(String.raw`$\gdef\times{+}$`);
    expect(renderForE2(String.raw`$2\times 3$`)).toContain('<mo>×</mo>');
  });
});

describe('splitPhrases', () => {
  it.each([
    '8は、|あと |いくつで |10に |なるかな。',
    '0を|のぞいた|数を|先に|かけるよ。',
    'もう一度|考えよう。',
    '等式は|成り立つ。',
    'ぜんぶで|なんこですか。',
    '回数を|使い切りました。',
    '8+5 を|計算しよう。',
    '定価1200円が|100%だよ。',
    'もう\u200b|いちど',
  ])('breaks as %s', expected => {
    const phrases = splitPhrases(expected.replaceAll('|', ''));
    expect(phrases.map(([token]) => token.text).join('|')).toBe(expected);
  });

  it('keeps a formula and a ruby word with their particles', () => {
    const phrases = splitPhrases('$x+1$を ｜求《もと》めよう。');
    expect(phrases.map(tokens => tokens.map(token => token.type))).toEqual([
      ['math', 'text'],
      ['ruby', 'text'],
    ]);
  });
});

describe('parseAnswerBody', () => {
  it('separates the result, the check and the sentence to remember', () => {
    expect(
      parseAnswerBody('｜式《しき》：2：3\n6\nたしかめ：a\nb\nこつ'),
    ).toEqual({
      results: [{label: '｜式《しき》', text: '2：3'}, {text: '6'}],
      check: {label: 'たしかめ', text: 'a\nb'},
      takeaway: 'こつ',
    });
  });

  it('returns null for a body of another shape', () => {
    expect(parseAnswerBody('13\nよく できたね')).toBeNull();
  });
});

it('calls the matching callback across the web view boundary', () => {
  const actions = [{onPress: jest.fn()}, {onPress: jest.fn()}];
  const {json, callbacks} = serializeProps({actions});
  const received = parseProps(json, ({path, argument}) =>
    callbacks.get(path)(argument),
  );
  received.actions[1].onPress(3);
  expect(actions.map(action => action.onPress.mock.calls)).toEqual([[], [[3]]]);
});
