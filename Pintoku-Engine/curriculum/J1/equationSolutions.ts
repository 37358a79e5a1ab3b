import type {Polynomial} from '../../math/Polynomial';
import {
  createBinding,
  formatList,
  formatSubstitution,
} from '../../rules/algebra/display';
import {pickBinomial} from '../../rules/algebra/practice';
import {
  defineQuestion,
  defineUnitFromForms,
} from '../../rules/questions/problemForms';
import {buildListAnswer, formatValue} from '../../rules/wording/answers';

const candidateQuestion = defineQuestion<{
  sides: Polynomial[];
  candidates: Polynomial[];
  solutions: Polynomial[];
}>({
  trigger: /(?:うち|中).*解/,
  readQuestion(reader) {
    const sides = reader.takeValues('<expression>=<expression>');
    const candidates = reader.takeValues('<numbers>');
    reader.takeMatches(
      /うち|中(?:から|で)|(?:[一二]次)?方程式|解|どれ|すべて|選びなさい|数/,
    );
    const solutions = candidates.filter(
      x => sides[0]?.sub(sides[1]).substituteValues({x}).isZero,
    );
    return (
      solutions.length > 0 &&
      candidates.length <= 7 && {sides, candidates, solutions}
    );
  },
  buildExplanation({sides, candidates, solutions}) {
    const equation = `$${sides.join('=')}$`;
    const buildTable = (showsValues: boolean) => ({
      type: 'table' as const,
      hasHeaderRow: true,
      hasHeaderColumn: true,
      rows: [
        ['$x$', ...candidates.map(formatValue)],
        ...sides.map((side, index) => [
          ['左辺', '右辺'][index],
          ...candidates.map(x =>
            showsValues ? formatValue(side.substituteValues({x})) : '?',
          ),
        ]),
      ],
    });
    return {
      hints: [
        {
          title: '「解」の意味',
          body: `${equation}の解とは、$x$に入れるとどうなる数のことかな。`,
          narration: '式を変形しなくても、候補を1つずつためせば調べられるよ。',
        },
        {
          title: '代入してくらべる',
          body: `$x$が$${candidates[0]}$のとき、左辺と右辺はそれぞれいくつになるかな。`,
          narration: '左と右を別々に計算して、表に書きこもう。',
          figure: buildTable(false),
        },
      ],
      steps: [
        {
          title: '左右が等しい列を探す',
          body: `解は、等式を成り立たせる値。${formatList(candidates)}を代入して、左辺と右辺が同じになるものを選ぼう。\n解は □`,
          narration: '表を縦に見て、下の2つの数をくらべるよ。',
          reason: `${equation}は、どんな$x$でも成り立つわけではない。成り立たせる特別な値だけを、解とよぶんだ。`,
          figure: buildTable(true),
        },
      ],
      answer: buildListAnswer(solutions),
      conclusion: {
        check: `$${sides.map(side => formatSubstitution(side, {x: solutions[0]})).join('=')}$`,
        takeaway: '解かどうかは、代入すれば確かめられる。',
        narration: `答えは${formatList(solutions)}。この方法は、方程式を解いたあとの確かめにも使えるよ。`,
      },
      bindings: [createBinding({x: solutions[0]})],
      mistakes: candidates
        .filter(x => !solutions.includes(x))
        .map(x => ({
          name: '代入したあとの符号のまちがい',
          answerText: formatValue(x),
          hint: `$${x}$を入れると、左辺は$${sides[0].substituteValues({x})}$だよ。右辺と等しいかな。`,
        })),
      simplerExplanations: [
        `式の$x$を全部$${candidates[0]}$に書きかえて、正しい式になるか見てみよう。だめなら次の数だよ。`,
        'かぎを1本ずつ差して、開くものを探すのと同じだよ。左右がぴったり合う数が解なんだ。',
      ],
      alternativeMethod: `${equation}を実際に解いて、出てきた解が候補の中にあるかを見てもいいよ。`,
    };
  },
  generateSimilarProblems(_, random) {
    const formatProblem = (x: number, slopeFactor: number) => {
      const left = pickBinomial(random);
      const value = left.substituteValues({x});
      return `$-2$，$-1$，$0$，$1$，$2$ のうち，方程式 $${left}=${left.sub(value).mul(slopeFactor).add(value)}$ の解はどれですか。`;
    };
    return [
      formatProblem(random.pickInteger(1, 2), 0),
      formatProblem(random.pickInteger(0, 2), 2),
      formatProblem(-random.pickInteger(1, 2), -1),
    ];
  },
});

export const equationSolutions = defineUnitFromForms({
  id: 'J1/equationSolutions',
  grade: 'J1',
  topic: '方程式とその解',
  prerequisiteId: 'J1/expressionValues',
  keywords: ['解はどれ', '解であるもの'],
  examples: ['0，1，2，3のうち，方程式$4x-3=x+3$の解はどれですか。'],
  parentGuide: {
    method:
      '解き方を習う前に、「解とは、代入すると左右が等しくなる値」という意味を、実際に代入して確かめます。',
    commonMistake:
      '片方の辺だけを計算したり、負の数の代入で符号をまちがえたりしがちです。',
    questions: [
      '「左辺はいくつ？ 右辺はいくつ？」',
      '「解って、どういう数のこと？」',
    ],
  },
  forms: [candidateQuestion],
});
