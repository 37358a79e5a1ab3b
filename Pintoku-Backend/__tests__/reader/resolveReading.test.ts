import {resolveReading} from '../../generation/reader/text/resolveReading';
import {createLines} from './support/tokens';

const resolveLines = (...texts) =>
  resolveReading({problemLines: createLines(...texts), answerLines: []});

describe('resolveReading', () => {
  it.each([
    ['⑧1辺が4cmの正方形', '1辺が4cmの正方形'],
    ['5. 6÷4', '6÷4'],
    ['5.6÷4', '5.6÷4'],
    ['(2)3+4', '3+4'],
    ['(2)×3', '(2)×3'],
    ['⟦1⟧12+9', '12+9'],
    ['2 3/4+1/4', '2 3/4+1/4'],
    ['7+1. 5', '7+1.5'],
    ['4x2', '4×2'],
    ['1O一3', '10−3'],
    ['ボ一ルがlこあります。(5点)', 'ボールが1こあります。'],
    ['円0の面積は何cm²ですか。', '円Oの面積は何cm²ですか。'],
    ['合計は何点ですか。10点', '合計は何点ですか。'],
    ['1つ5点の問題が8問あります。', '1つ5点の問題が8問あります。'],
    ['得点は(70点、80点)でした。', '得点は(70点、80点)でした。'],
    ['12 と18の最大公約数', '12 と18の最大公約数'],
    ['4cm[2]mmは何mmですか。', '4cm2mmは何mmですか。'],
    ['8.7×8[=]', '8.7×8='],
    ['x²−√12⌉', '$x^{2}-\\sqrt{12}$'],
    ['7⟌7 4 5⌉', '$7\\overline{)745}$'],
  ])('reads %s as %s', (line, text) => {
    expect(resolveLines(line)).toMatchObject({
      status: 'read',
      text,
      writtenAnswer: null,
    });
  });

  it.each([
    ['98÷7=~1~4', '98÷7=', '14'],
    ['47÷6=~7あまり~5', '47÷6=', '7あまり5'],
    ['8+⟦~5⟧=13', '8+□=13', '5'],
    ['8+(~5)=13', '8+□=13', '5'],
    ['~3~+~4~×~2~=~3~+~8~=~1~1', '3+4×2=', '11'],
    ['3x−4=11', '3x−4=11', null],
    ['~3~x~=~1~2', '3x=12', null],
    ['98÷7=~1~[49]', '98÷7=', null],
    ['98÷7=~1�', '98÷7=', null],
    ['98÷7[−=]~1~4', '98÷7=', '14'],
  ])(
    'splits %s into %s and the written answer %s',
    (line, text, writtenAnswer) => {
      expect(resolveLines(line)).toMatchObject({
        status: 'read',
        text,
        writtenAnswer,
      });
    },
  );

  it('takes the written answer from the 答え field, not from the working', () => {
    const selection = {
      problemLines: createLines('3こと4こで何こですか。'),
      answerLines: createLines('式~3~+~4', '答え(~8)'),
    };
    expect(resolveReading(selection)).toMatchObject({
      writtenAnswer: '8',
    });
  });

  it('joins wrapped prose and keeps a formula on its own line', () => {
    expect(resolveLines('次の計算をし', 'なさい。', '①3+4')).toMatchObject({
      text: '次の計算をしなさい。\n3+4',
    });
  });

  it.each([
    [['288[÷+]3'], ['$288\\div 3$', '$288+3$']],
    [['3.43−2[.]6'], ['$3.43-2.6$', '$3.43-26$']],
    [
      ['テストは2[0◎]あります。合計は何点ですか。'],
      [
        'テストは20あります。合計は何点ですか。',
        'テストは2回あります。合計は何点ですか。',
      ],
    ],
    [
      ['3[.,]5,7の平均を求めなさい。'],
      ['3.5,7の平均を求めなさい。', '3,5,7の平均を求めなさい。'],
    ],
    [['25×7=~1~7.~5'], ['$2.5\\times 7=$', '$25\\times 7=$']],
    [['98÷7~1~5'], ['$98\\div 7=$', '$98\\div 715$']],
    [
      ['計算をしましょう。', '①3+4', '②9−2'],
      ['計算をしましょう。\n$3+4$', '計算をしましょう。\n$9-2$'],
    ],
    [
      ['3+4=', '9−2='],
      ['$3+4=$', '$9-2=$'],
    ],
  ])('offers a choice for %j', (lines, choices) => {
    expect(resolveLines(...lines)).toEqual({status: 'ambiguous', choices});
  });

  it('settles a doubt when only one reading is in the grammar', () => {
    expect(resolveLines('(3+4[1)]×2')).toMatchObject({
      status: 'read',
      text: '(3+4)×2',
    });
  });

  it("settles a doubt when the child's answer solves only one reading", () => {
    expect(resolveLines('288[÷+]3=~9~6')).toMatchObject({
      status: 'read',
      text: '288÷3=',
    });
    expect(resolveLines('288[÷+]3=~9~5')).toMatchObject({status: 'ambiguous'});
  });

  it('rejects an unlikely digit even when it is the only well-formed reading', () => {
    const problemLines = createLines('12+?');
    problemLines[0].tokens.at(-1).candidates = [
      {text: ')', probability: 0.8},
      {text: '9', probability: 0.2},
    ];
    expect(resolveReading({problemLines, answerLines: []})).toMatchObject({
      status: 'rejected',
    });
  });

  it.each([
    [['①']],
    [['12+�3']],
    [['12++×3']],
    [['8+07']],
    [['√12+3']],
    [['3', '7', '1+2']],
    [['[17][17][17]+[17][17]']],
  ])('rejects %j', lines => {
    expect(resolveLines(...lines)).toMatchObject({status: 'rejected'});
  });
});
