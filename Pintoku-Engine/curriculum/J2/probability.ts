import type {ExplanationDraft, StepDraft} from '../../explanation/types';
import {getProduct, listIntegers} from '../../math/integers';
import {Polynomial} from '../../math/Polynomial';
import type {Random} from '../../math/random';
import {buildPartWholeFigure} from '../../rules/arithmetic/figures';
import {parseEvent} from '../../rules/probability/events';
import type {ProbabilityEvent} from '../../rules/probability/eventPhrases';
import {
  listOutcomes,
  readExperiment,
  type Experiment,
} from '../../rules/probability/experiments';
import {buildOutcomeFigure} from '../../rules/probability/outcomeFigure';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

interface ProbabilityQuestion {
  experiment: Experiment;
  event: ProbabilityEvent;
  eventText: string;
  asksCount: boolean;
}

const SPELLINGS: [RegExp, string][] = [
  [/サイコロ/g, 'さいころ'],
  [/コイン/g, '硬貨'],
  [/ジャンケン/g, 'じゃんけん'],
  [/([赤白青黒黄緑])(?:い|色?の)?(?:碁石|ボール|ビー玉|おはじき)/g, '$1玉'],
  [/(?:ビンゴの玉|碁石|ボール)/g, '玉'],
  [/絵札\(J,Q,K\)/g, '絵札'],
  [/(?<=[,。])(?:それ|[引ひ]いたカード|取り出した[玉球])が(?=[^\d同異])/g, ''],
  [/(?<=[,。])1回目と2回目[にで](?=同じ)/g, ''],
  [/1回じゃんけんを/g, 'じゃんけんを1回'],
  [
    /[ただし,]*(?:\d人の)?(?:どの手の|グー,チョキ,パーの)出し方[はも]同様に確からしい(?:もの)?と(?:する|します)/g,
    '',
  ],
  [/(?<=[A-E])(?:さん|君|くん)/g, ''],
  // Two players' dice are told apart as a large and a small die are.
  [
    /^([兄弟姉妹A-B])と([兄弟姉妹A-B])が,?さいころを1回ずつ投げ(?:る。|ます。|るとき,)\1の(?:出した)?目が,?\2の(?:出した)?目より/g,
    '大小2つのさいころを投げるとき,大きいさいころの目が小さいさいころの目より',
  ],
  // 「偶数なら景品がもらえる。景品がもらえる確率」 asks about the condition.
  [
    /投げ(?:て)?,([^,。]+?)(?:なら|ならば|のとき),?([^,。]+)。\2確率/g,
    '投げるとき,$1になる確率',
  ],
  [/あた(?=[りるら])|当(?=り)/g, '当た'],
  [/外れ|ハズレ/g, 'はずれ'],
  [/(?<=(当番|委員|代表|係)を.*[がも])\1に(?=選ばれ)/g, ''],
  [/(?<=(?:もど|戻)して(?:から)?,)また(?=1)/g, 'もう一度'],
  [/,?次の(?:確率を求め|問いに答え)なさい。?/g, '。'],
];
const QUESTION_PATTERN =
  /^(.*?)(?:(確率)|(?:場合|の|目の出方|出方|選び方|取り出し方|[引ひ]き方|[並な]ら?び方)(?:の数|は,?(?:全部で)?何通り))(.*)$/;

const OBSERVATIONS: Record<Experiment['kind'], string> = {
  dice: '「1と2」と「2と1」は、同じ出方かな、別の出方かな。',
  coins: '「表・裏」と「裏・表」は、同じ出方かな、別の出方かな。',
  cards: '取り出す順番を区別する問題かな。同じものが2回出ることはあるかな。',
  balls: '同じ色の玉がいくつかあるね。1個ずつ区別して数えるのは、なぜかな。',
  lots: '当たりやはずれのくじに番号をつけて、1本ずつ区別して数えるのは、なぜかな。',
  people: '順番だけがちがう2つは、同じ場合かな、別の場合かな。',
  hands: '1人の手の出し方は3通りだね。全員の出し方は、どう数えればいいかな。',
};

/** With two cards of one number, a count of cases may or may not tell them apart. */
function hasDistinctLabels({items}: Experiment): boolean {
  return new Set(items.map(item => item.label)).size === items.length;
}

function describeTotal(
  {items, drawCount, mode}: Experiment,
  total: number | string,
): string {
  const factors = listIntegers(0, drawCount - 1)
    .map(index => items.length - (mode === 'repeated' ? 0 : index))
    .join('×');
  if (drawCount === 1) {
    return `1つ1つを区別すれば、どれが出ることも同様に確からしい。全部で$${total}$通りだね。`;
  }
  return {
    repeated: `1つ目の${items.length}通りのそれぞれに、次も${items.length}通りずつある。どれも同様に確からしい。\n$${factors}=${total}$（通り）`,
    ordered: `一度出たものは次には出ないから、選べる数は1つずつ減る。どれも同様に確からしい。\n$${factors}=${total}$（通り）`,
    unordered: `順番がちがうだけの組は同じものだから、1回だけ数える。どの組も同様に確からしい。\n$${factors}÷${getProduct(listIntegers(1, drawCount))}=${total}$（通り）`,
  }[mode];
}

function buildProbabilityDraft({
  experiment,
  event,
  eventText,
  asksCount,
}: ProbabilityQuestion): ExplanationDraft {
  const outcomes = listOutcomes(experiment);
  const matches = outcomes.filter(event.occursIn);
  const [total, count] = [outcomes.length, matches.length];
  const getProbability = (numerator: number, denominator = total) =>
    Polynomial.from(numerator).div(denominator);
  const answer = asksCount
    ? buildAnswer(count, '通り')
    : buildAnswer(getProbability(count));
  const condition = `「${eventText.replace(/[!-~]*[a-z][!-~]*/g, '$$$&$$')}」`;
  const example = matches[0]?.map(item => item.label).join('と');
  const [openFigure, markedFigure] = [undefined, event].map(shown =>
    buildOutcomeFigure(experiment, shown),
  );
  const countAppearances = (list: typeof outcomes) =>
    new Set(
      list.map(
        outcome =>
          `${outcome.map(item => item.value ?? item.categories[0]).sort()}`,
      ),
    ).size;
  const dividingStep: StepDraft = {
    title: '割合で表す',
    body: `${total}通りのどれも同じ起こりやすさだから、確率は「あてはまる場合の数÷全部の場合の数」になる。\n$${count}÷${total}=\\square$`,
    narration: '分数で表して、約分できるときは約分しよう。',
    reason: `1つの場合が起こる確率は$\\frac{1}{${total}}$。それが${count}個分あるからだよ。`,
    figure: buildPartWholeFigure(`全部で${total}通り`, [
      [count, `${count}通り`],
      [total - count, 'そのほか'],
    ]),
  };
  return {
    hints: [
      {
        title: '数え方を決めよう',
        body:
          experiment.drawCount > 1
            ? OBSERVATIONS[experiment.kind]
            : '1つずつ区別すると、起こりうる場合は全部で何通りあるかな。',
        narration:
          'どの場合も同じ起こりやすさになるように分けるのが、いちばん大事なところだよ。',
      },
      {
        title: '全部を書き出そう',
        body: `起こりうる場合を整理したよ。${condition}にあてはまるのは、どれかな。`,
        narration: '順序よくならべると、数え落としも重なりも防げるね。',
        figure: openFigure,
      },
    ],
    hintValues: [`${total}`, ...experiment.items.map(item => item.label)],
    steps: [
      {
        title: '全部の場合を数える',
        body: describeTotal(experiment, total),
        narration: '見た目が同じものも、別々のものとして数えているよ。',
        reason:
          '見た目でまとめると、起こりやすい場合と起こりにくい場合が混ざって、個数の割合が使えなくなるんだ。',
        figure: openFigure,
      },
      {
        title: 'あてはまる場合を数える',
        body: `同じ図の中で数えれば、数え方がそろう。${example ? `${example}のように、` : ''}${condition}にあてはまるのは ${asksCount ? '□' : count}通り。`,
        narration: '色のついたところを、はしから順に数えよう。',
        reason: `全部の${total}通りと同じ区別のしかたで数えないと、正しくくらべられないからだよ。`,
        figure: markedFigure,
      },
      ...(asksCount ? [] : [dividingStep]),
    ],
    answer,
    conclusion: {
      check: asksCount
        ? `残りと合わせて $${count}+${total - count}=${total}$`
        : `起こらない確率との和は $${getProbability(count)}+${getProbability(total - count)}=1$`,
      takeaway: '同様に確からしい場合を、もれなく重なりなく数える。',
      narration: `答えは${answer.text}。迷ったら、表や樹形図に全部書き出そう。`,
    },
    bindings: matches
      .slice(0, 1)
      .map(outcome =>
        Object.fromEntries(
          (experiment.drawNames ?? []).map((name, index) => [
            name,
            `${outcome[index].value ?? 0}`,
          ]),
        ),
      ),
    mistakes: [
      {
        name: '見た目が同じ場合をまとめて数える',
        answerText: asksCount
          ? `${countAppearances(matches)}通り`
          : formatValue(
              getProbability(
                countAppearances(matches),
                countAppearances(outcomes),
              ),
            ),
        hint: '見た目が同じでも、別のものは区別して数えよう。表や樹形図に全部書いてみたかな。',
      },
      {
        name: '起こらない場合を答える',
        answerText: asksCount
          ? `${total - count}通り`
          : formatValue(getProbability(total - count)),
        hint: `それは、${condition}にあてはまらないほうだね。`,
      },
    ],
    simplerExplanations: [
      `${total}通りの結果を1枚ずつカードに書いて、${condition}のカードに丸をつけよう。丸は何枚あるかな。`,
      '10本のうち1本が当たりのくじなら、当たる確率は$\\frac{1}{10}$。どんな問題も、こういうくじになおして考えられるよ。',
    ],
    alternativeMethod: `${condition}にあてはまらない場合を数えて、全部の${total}通りからひいてもいいよ。`,
  };
}

/** For a question that only counts the outcomes. */
function buildTotalDraft(question: ProbabilityQuestion): ExplanationDraft {
  const {experiment} = question;
  const draft = buildProbabilityDraft(question);
  const [{label}] = experiment.items;
  const branchCounts = experiment.items
    .map(
      item =>
        listOutcomes(experiment).filter(([first]) => first === item).length,
    )
    .filter(Boolean);
  const swappedMode = (
    {ordered: 'unordered', unordered: 'ordered', repeated: 'repeated'} as const
  )[experiment.mode];
  return {
    ...draft,
    topic: '場合の数',
    hints: [
      draft.hints[0],
      {
        title: '1つ目を決めよう',
        body: `1つ目が「${label}」のとき、そのあとは何通りあるかな。`,
        narration: draft.hints[1].narration,
      },
    ],
    steps: [{...draft.steps[0], body: describeTotal(experiment, '\\square')}],
    conclusion: {
      ...draft.conclusion,
      check: `1つ目ごとに数えると $${branchCounts.join('+')}=${draft.answer.values[0]}$`,
    },
    mistakes: [
      {
        name: '順番の区別のまちがい',
        answerText: `${listOutcomes({...experiment, mode: swappedMode}).length}通り`,
        hint: '順番を入れかえたものは、同じ場合かな、別の場合かな。',
      },
    ],
    simplerExplanations: [
      `まず1つ目を「${label}」に決めて、全部書き出そう。終わったら、1つ目を次のものに変えるよ。`,
      '辞書のように順番を決めてならべると、書き落としも重なりもなくなるよ。',
    ],
    alternativeMethod: '樹形図の代わりに、縦と横の表を作って数えてもいいよ。',
  };
}

function listPractice(
  {kind, drawCount}: Experiment,
  random: Random,
): [string, string, string] {
  const [few, many] = [random.pickInteger(2, 3), random.pickInteger(3, 4)];
  const problems = {
    dice:
      drawCount === 1
        ? `1つのさいころを投げるとき，${random.pickInteger(2, 5)}以上の目が出る`
        : `大小2つのさいころを同時に投げるとき，出る目の和が${random.pickInteger(4, 10)}になる`,
    coins: `${random.pickInteger(3, 4)}枚の硬貨を同時に投げるとき，表が${random.pickInteger(1, 2)}枚出る`,
    cards: `1から${many + 1}までのカードが1枚ずつあります。続けて2枚引いて2けたの整数をつくるとき，${random.pickItem(['偶数', '奇数', '3の倍数'])}になる`,
    balls: `赤玉${few}個と白玉${many}個が入った袋から，同時に2個取り出すとき，2個とも白玉である`,
    lots: `${few + many}本のうち${few}本の当たりが入っているくじがあります。同時に2本引くとき，少なくとも1本は当たる`,
    people: `男子${few}人と女子${many}人の中から，くじで2人を選ぶとき，男子と女子が1人ずつ選ばれる`,
    hands: `${few}人でじゃんけんを1回するとき，${random.pickItem(['あいこになる', '1人だけが勝つ'])}`,
  };
  const harder = `赤玉${many}個と白玉${few}個が入った袋から，同時に2個取り出すとき，少なくとも1個は白玉である`;
  return [
    problems[kind],
    problems[kind === 'cards' ? 'balls' : 'cards'],
    harder,
  ].map(text => `${text}確率を求めなさい。`) as [string, string, string];
}

export const probability = defineUnit<ProbabilityQuestion>({
  id: 'J2/probability',
  grade: 'J2',
  topic: '確率',
  keywords: ['確率', 'さいころ', '硬貨', 'くじ', '取り出'],
  examples: [
    '大小2つのさいころを同時に投げるとき，出る目の和が8になる確率を求めなさい。',
    '3枚の硬貨を同時に投げるとき，少なくとも1枚は裏が出る確率を求めなさい。',
    '赤玉3個と白玉2個が入った袋から，同時に2個取り出すとき，2個とも赤玉である確率を求めなさい。',
    '1，2，3，4の4枚のカードから続けて2枚引いて2けたの整数をつくるとき，3の倍数になる確率を求めなさい。',
    '5本のうち2本の当たりが入っているくじを，A，Bの2人がこの順に1本ずつ引くとき，Bが当たる確率を求めなさい。',
    'A，B，C，D，Eの5人の中から，くじで2人を選ぶとき，Aが選ばれる確率を求めなさい。',
    'A，Bの2人でじゃんけんを1回するとき，Aが勝つ確率を求めなさい。',
  ],
  parentGuide: {
    method:
      '起こりうる場合を表や樹形図に全部書き出し、あてはまる場合の割合を求めます。同じ色の玉も区別して、どの場合も同じ起こりやすさにそろえます。',
    commonMistake:
      '「表・裏」と「裏・表」のような場合を、1つにまとめて数えてしまいがちです。',
    questions: [
      '「全部で何通りあるか、書き出せる？」',
      '「どの場合も、同じくらい起こりやすい？」',
    ],
  },

  recognizeProblem({sentence}) {
    const normalized = SPELLINGS.reduce(
      (text, [pattern, spelling]) => text.replace(pattern, spelling),
      sentence,
    );
    const [, statement = '', probabilityWord, ending] =
      QUESTION_PATTERN.exec(normalized) ?? [];
    for (const {0: separator, index} of statement.matchAll(
      /とき[の,]?|。|[てで],/g,
    )) {
      const setup = statement.slice(0, index + separator.length);
      const eventText = statement.slice(setup.length);
      const experiment = readExperiment(`${setup},${ending}`);
      const event = experiment && parseEvent(eventText, experiment);
      if (
        event &&
        (probabilityWord ? !event.isCertain : hasDistinctLabels(experiment)) &&
        listOutcomes(experiment).length > 0
      ) {
        return {experiment, event, eventText, asksCount: !probabilityWord};
      }
    }
    return null;
  },

  buildExplanation: question =>
    (question.event.isCertain ? buildTotalDraft : buildProbabilityDraft)(
      question,
    ),
  generateSimilarProblems: ({experiment}, random) =>
    listPractice(experiment, random),
});
