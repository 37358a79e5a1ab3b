import {formatOperation} from '../../math/numeral';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {recognizeChain} from '../../rules/arithmetic/recognize';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

export const zero = defineUnit({
  id: 'E3/zero',
  grade: 'E3',
  topic: '0のかけ算・わり算',
  prerequisiteId: 'E2/timesTables',
  keywords: ['0のかけ算', '0点', 'とく点'],
  examples: ['$7×0$', '$0×4$', '$0÷6$'],
  parentGuide: {
    method:
      '点とりゲームや空の箱など、「1つもない」場面を式にして考えます。きまりとして暗記する前に、式の意味から答えを出します。',
    commonMistake: '0をたすときと混同して、もとの数をそのまま答えがちです。',
    questions: ['「この式をお話にすると？」', '「0は、何がないということ？」'],
  },

  recognizeProblem(problem) {
    const chain = recognizeChain(problem, {method: ['column'], division: true});
    if (chain?.operators.length !== 1 || '+-'.includes(chain.operators[0])) {
      return null;
    }
    const [left, right] = chain.operands;
    return left.value.mul(right.value).equals(0)
      ? {left, right, operator: chain.operators[0]}
      : null;
  },

  buildExplanation(operation) {
    const {left, right, operator} = operation;
    const [first, second] = [left, right].map(operand =>
      formatValue(operand.latex),
    );
    const other = left.value.equals(0) ? right : left;
    const expression = formatOperation(operation);
    const isDivision = operator === '÷';
    const story = isDivision
      ? `0このあめを${second}人で分ける`
      : `${first}点のまとに${second}回当たる`;
    const cause = isDivision
      ? '分けるものが1こもない'
      : other === left
        ? '1回も当たっていない'
        : '何回当たっても点が入らない';
    const plateCount = Number(right.latex);
    return {
      hints: [
        {
          title: 'お話にしよう',
          body: `$${expression}$の0は、何が「ない」ことを表しているかな。`,
          narration: `${isDivision ? 'わり算は、全部の数を同じ数ずつ分ける計算' : 'かけ算は、1つ分の数かける、いくつ分'}だったね。0は、どこにあるかな。`,
          figure: buildWorkingFigure(
            expression.replace(/^0(?=[×÷])|(?<=×)0$/g, '\\markA{0}'),
          ),
        },
        {
          title: '場面で考えよう',
          body: `${story}と考えよう。\n${isDivision ? '1人分は何こ' : 'とく点は何点'}かな。`,
          narration: `${story}ところを、思いうかべてみよう。`,
          figure: /^[1-9]$/.test(right.latex)
            ? {type: 'groups', groupCount: plateCount, itemCount: 0}
            : undefined,
        },
      ],
      steps: [
        {
          title: '式にもどす',
          body: `${cause}から、${isDivision ? 'だれももらえない' : 'とく点はふえない'}ね。\n$${expression}=□$`,
          narration: `${cause}んだね。何もないことは、どんな数で表すかな。`,
          reason: `$${expression}$は、${story}ときの式だからだよ。`,
          figure: buildWorkingFigure(expression, '□'),
        },
      ],
      answer: buildAnswer(0),
      conclusion: {
        result: `$${expression}=0$`,
        check: `$${right.latex}×${left.latex}=0$`,
        takeaway: isDivision
          ? '0を、0でないどんな数でわっても0だよ。'
          : 'かけ算に0があると、答えはいつも0だよ。',
        narration: `答えは0。${cause}ことも、式に表せるんだね。`,
      },
      mistakes: [
        {
          name: '0のたし算との混同',
          answerText: formatValue(other.latex),
          hint: `たし算なら数は変わらないね。でも、これは${story}ときの式だよ。`,
        },
      ],
      simplerExplanations: [
        isDivision
          ? '空っぽの箱からあめを配ると、1人何こもらえるかな。'
          : right.value.equals(0)
            ? `あめが${formatValue(other.latex)}こ入ったふくろを、1ふくろももらえなかったよ。あめは何こ持っているかな。`
            : `空っぽのふくろを${formatValue(other.latex)}ふくろもらったよ。あめは何こ持っているかな。`,
        `おはじきで、${story}ところをやってみよう。手もとに何こあるかな。`,
      ],
      alternativeMethod: isDivision
        ? `$${right.latex}×□=0$の□をさがしてもいいよ。`
        : `$${other.latex}×1$からかける数を1へらすと、答えは${formatValue(other.latex)}へると考えてもいいよ。`,
    };
  },

  generateSimilarProblems({operator}, random) {
    const pickDigit = () => random.pickInteger(2, 9);
    return [
      `$0${operator}${pickDigit()}$`,
      `$${pickDigit()}×0$`,
      `$${pickDigit()}0${pickDigit()}×${pickDigit()}$`,
    ];
  },
});
