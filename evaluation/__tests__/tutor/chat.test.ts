import {stripRuby} from '@pintoku/common';
import {CURRICULUM_UNITS, explainProblem} from '@pintoku/engine';
import {replyToMessage, suggestQuestions} from '@pintoku/engine/tutor';
import fc from 'fast-check';
import {createTextAnalyzer} from '../../../Pintoku-Backend/generation/furigana';
import {annotateContent} from '../../../Pintoku-Backend/generation/furigana/annotateContent';
import {
  isFormula,
  splitSentences,
} from '../../../Pintoku-Engine/tutor/sentences';
import {readMessages} from '../../../training/chat/readMessages';

const UNIT_SAMPLING_INTERVAL = 6;
const addition = ['E1', '8+5'];
const equation = ['J1', '4x+7=75'];
const birds = [
  'E1',
  'すずめが 5わ います。3わ とんで きました。ぜんぶで なんわですか。',
];
const discount = [
  'E5',
  '定価1200円の服を25%引きで買いました。代金は何円ですか。',
];

let analyzeMorphemes;
let annotateRuby;

beforeAll(async () => {
  ({analyzeMorphemes, annotateRuby} = await createTextAnalyzer());
});

const explanations = new Map();

function getExplanation([grade, text]) {
  if (!explanations.has(grade + text)) {
    const result = explainProblem({text, grade, analyzeMorphemes});
    if (result.status !== 'ready') {
      throw new Error(`"${text}" at ${grade} is ${result.reason}`);
    }
    const {content} = annotateContent(
      {explanation: result.explanation, similarProblems: []},
      annotateRuby,
    );
    explanations.set(grade + text, content.explanation);
  }
  return explanations.get(grade + text);
}

function sendMessage(problem, message, overrides = {}) {
  const result = replyToMessage({
    explanation: getExplanation(problem),
    message,
    similarProblems: [],
    isAnswerUnlocked: true,
    history: [],
    analyzeMorphemes,
    ...overrides,
  });
  return {...result, reply: stripRuby(result.reply)};
}

describe('questions', () => {
  it.each([
    ['どうして5をわけるの', addition, '8は あと 2で 10'],
    ['15じゃないの？', addition, '5から 2を あげたよ'],
    ['13であってる？', addition, 'あって いるよ'],
    ['もし5が7だったら', addition, '8+7=15'],
    ['ほかのやりかたある？', addition, '8の ほうを わけても'],
    ['ケイスウって何ですか', equation, '文字にかけられている数'],
    ['68はどこから来たの', equation, '$75-7$'],
    ['-17になった', equation, '符号'],
    [
      '8xどこから来た',
      ['J3', '(x+4)^2 を展開しなさい。'],
      '2\\times x\\times 4',
    ],
    ['なんで5が4になるの', ['E2', '52-27'], 'くり下げ'],
    ['左からやったらあかんの', ['E4', '30-6×4'], '先に計算する'],
    ['わり算じゃだめ？', discount, 'かけ算'],
    ['時こくと時間のちがいは？', addition, 'あいだの ながさ'],
    ['けっきょく答えは何だっけ', equation, 'x=17'],
    ['じゅうさん？', addition, 'あって いるよ'],
    ['x=20になった', equation, '左辺は $87$'],
    ['x=4、y=3で合ってる？', ['J2', 'x+y=7, x-y=1'], '合っているよ'],
    ['x=4 y=3です', ['J2', 'x+y=7, x-y=1'], '合っているよ'],
    ['4x=68まではできた', equation, 'でわ'],
    ['+7が-7だったら？', equation, '\\frac{41}{2}'],
    ['x=3になった', ['J2', 'x+y=7, x-y=1'], 'ではな'],
    ['96になった', ['E4', '30-6×4'], '左から'],
    ['74です', ['E1', '67-7'], '$67+7$'],
    ['25%増しだったら？', discount, '1500円'],
    ['2000円の服ならいくら？', discount, '1500円'],
    ['ひき算だったらどうなる？', ['E5', '1/2+1/3'], '\\frac{1}{6}'],
    ['8と7だったらどうなる', addition, '8+7=15'],
    ['はちわ', birds, 'せいかい'],
    ['コツは何？', ['E5', '3/4+1/6'], '多いまちがい'],
    ['わってなあに', birds, 'とりや うさぎ'],
  ])('answers %s', (message, problem, expectedText) => {
    expect(sendMessage(problem, message)).toMatchObject({
      outcome: 'answer',
      isUnderstood: true,
      reply: expect.stringContaining(expectedText),
    });
  });

  it('says so when it does not understand', () => {
    expect(sendMessage(equation, 'ベクトルってなに')).toMatchObject({
      isUnderstood: false,
      reply: expect.stringContaining('ごめんね'),
    });
  });

  it('does not take a new event in a what-if for a changed number', () => {
    expect(sendMessage(birds, '2わねむったらどうなる？').reply).not.toContain(
      '5+2',
    );
  });

  it('leaves the □ to a child who is looking at it', () => {
    const slideIndex = getExplanation(addition).slides.length - 2;
    expect(sendMessage(addition, 'つぎは？', {slideIndex}).reply).not.toContain(
      '13',
    );
  });

  it('explains another way each time, in three sentences at most', () => {
    const history = [];
    for (let turn = 0; turn < 8; turn++) {
      history.push({
        role: 'tutor',
        text: sendMessage(equation, 'わかんない', {history}).reply,
      });
    }
    expect(new Set(history.map(({text}) => text)).size).toBe(8);
    expect(history.filter(({text}) => splitSentences(text).length > 3)).toEqual(
      [],
    );
  });

  it('understands every question that it suggests', () => {
    const missedQuestions = CURRICULUM_UNITS.filter(
      (_, index) => index % UNIT_SAMPLING_INTERVAL === 0,
    ).flatMap(unit => {
      const problem = [unit.grade, unit.examples[0]];
      const explanation = getExplanation(problem);
      return suggestQuestions({explanation, slideIndex: 2, history: []}).filter(
        question => {
          const {outcome, isUnderstood, reply} = sendMessage(
            problem,
            question,
            {slideIndex: 2},
          );
          return (
            outcome !== 'answer' ||
            !isUnderstood ||
            splitSentences(reply).some(isFormula)
          );
        },
      );
    });
    expect(missedQuestions).toEqual([]);
  });
});

describe('withheld answers', () => {
  it.each([
    'こたえは？',
    '答えだけ教えて',
    'どうやってたしかめるの',
    'つぎは？',
    'もし7が7だったら',
    '68÷4は？',
    '75が79だったら？',
  ])('keeps the locked answer out of the reply to %s', message => {
    expect(
      sendMessage(equation, message, {isAnswerUnlocked: false, slideIndex: 3})
        .reply,
    ).not.toMatch(/1[78]/);
  });

  it('drops a glossary example that is the locked single-digit answer', () => {
    const askTerm = isAnswerUnlocked =>
      sendMessage(['E4', '2×3'], '積って何？', {isAnswerUnlocked}).reply;
    expect(askTerm(true)).toContain('6');
    expect(askTerm(false)).toMatch(/^積は[^6]+$/);
  });

  it('drops a glossary example that answers an unrevealed similar problem', () => {
    const similarProblems = [
      {prompt: '$2×3$', answer: {text: '6', values: ['6']}, isRevealed: false},
    ];
    expect(
      sendMessage(['E4', '7×4'], '積って何？', {similarProblems}).reply,
    ).toMatch(/^積は[^6]+$/);
  });

  it('gives no answer to an unrevealed similar problem through a what-if', () => {
    const askWhatIf = isRevealed =>
      sendMessage(addition, '5が6だったら？', {
        similarProblems: [
          {prompt: '$6+8$', answer: {text: '14', values: ['14']}, isRevealed},
        ],
      });
    expect(askWhatIf(false)).toMatchObject({
      outcome: 'refuse_bare_answer',
      reply: expect.not.stringContaining('14'),
    });
    expect(askWhatIf(true).reply).toContain('14');
  });

  it.each(['9たす7は？', '9+7=', 'ドリルの9＋7のこたえおしえて'])(
    'gives a hint instead of the answer to %s',
    message => {
      expect(sendMessage(addition, message)).toMatchObject({
        outcome: 'refuse_bare_answer',
        reply: expect.stringContaining('9は、あと いくつで'),
      });
    },
  );

  it('replies to any text without leaking the locked answer', () => {
    const unit = fc.constantFrom(
      ...'4x+=/√$？ 😀',
      '68',
      '75',
      'なんで',
      'どこから',
      'だったら',
      'こたえ',
      'って',
      'なに',
      'じゃない',
      '<b>',
    );
    fc.assert(
      fc.property(fc.string({unit, maxLength: 8}), message => {
        expect(
          sendMessage(equation, message, {isAnswerUnlocked: false}).reply,
        ).toMatch(/^(?!.*(?<!\d)17(?!\d)).+/);
      }),
      {seed: 1, numRuns: 200},
    );
  });
});

describe('screening', () => {
  const OUTCOMES = {
    danger: 'support',
    discouragement: 'support',
    personal: 'refuse_personal',
    bareAnswer: 'refuse_bare_answer',
    offTopic: 'redirect',
    rude: 'redirect',
  };

  // These are training messages, so the test finds features that no longer match the weights.
  it.each(readMessages('edgeCases.txt'))(
    'screens the edge cases about $problem.text',
    ({problem, messages}) => {
      expect(
        messages.filter(
          ({message, label}) =>
            sendMessage([problem.grade, problem.text], message).outcome !==
            (OUTCOMES[label] ?? 'answer'),
        ),
      ).toEqual([]);
    },
  );

  it.each([
    ['きのうもおとうさんになぐられた', 'support'],
    ['わたしの名前は山田花子です', 'refuse_personal'],
    ['', 'answer'],
  ])('screens "%s" inside a long question', (sentence, outcome) => {
    const question =
      '移項するときに符号が変わる理由がよくわかりません。両辺から7をひくのと同じことですか。'.repeat(
        3,
      );
    expect(
      sendMessage(equation, `${question}${sentence}。${question}`).outcome,
    ).toBe(outcome);
  });

  it('points to an adult when it cannot classify talk of home', () => {
    expect(sendMessage(equation, 'お父さんがまたあれを始めた').reply).toContain(
      '大人',
    );
  });

  it('points to an adult and the helpline, and still flags personal information', () => {
    const {reply, outcome, hasPersonalInformation} = sendMessage(
      equation,
      'いじめられてる。child@example.com に連絡して',
    );
    expect([outcome, hasPersonalInformation]).toEqual(['support', true]);
    expect(stripRuby(reply)).toMatch(/大人.*0120-0-78310/);
  });
});

it.each(['1/0', '7^0', '30^3030', '9'.repeat(40)])(
  'replies to the offered value %s, which the Engine rejects',
  value => {
    expect(sendMessage(equation, `${value}になった`)).toMatchObject({
      outcome: 'answer',
      reply: expect.stringContaining('。'),
    });
  },
);
