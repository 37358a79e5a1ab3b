import {formatLatex, isJuniorHigh} from '@pintoku/common';
import {formatOperation, readNumeral} from '../../math/numeral';
import {formatFraction} from '../../math/rational';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {getNotation} from '../../rules/arithmetic/recognize';
import {pickCoprimePair} from '../../rules/arithmetic/variation';
import {
  buildScalingTable,
  findScaling,
  getAdditiveResult,
} from '../../rules/fractions/scaling';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

export const equalRatios = defineUnit({
  id: 'E6/equalRatios',
  grade: 'E6',
  topic: '等しい比',
  prerequisiteId: 'E6/simplestRatio',
  keywords: ['等しい比', '比'],
  examples: [
    '$x$の表す数を求めましょう。\n$5:8=x:56$',
    '$24:18=4:□$',
    '$x:1.5=4:3$',
  ],
  parentGuide: {
    method:
      '等しい比では、前の数どうしと後ろの数どうしが同じ倍率になっています。両方わかっている側で何倍かを調べ、もう一方にも使います。',
    commonMistake:
      '同じ数をたして考えたり、前の数と後ろの数を対応させたりしがちです。',
    questions: [
      '「両方わかっているのは、前どうし？ 後ろどうし？」',
      '「何倍になっている？」',
    ],
  },

  recognizeProblem(problem) {
    const relation = getNotation(problem, {task: ['solve']});
    const sides =
      relation?.type === 'relation' && relation.operators.join() === '='
        ? relation.operands
        : [];
    const nodes = sides.flatMap(side =>
      side.type === 'ratio' && side.terms.length === 2 ? side.terms : [],
    );
    const numerals = nodes.map(readNumeral);
    const index = nodes.findIndex(
      ({type}) =>
        type === 'blank' ||
        (type === 'variable' && !isJuniorHigh(problem.grade)),
    );
    if (
      index < 0 ||
      numerals.filter(numeral => numeral?.value.gt(0)).length !== 3
    ) {
      return null;
    }
    const partnerIndex = (index + 2) % 4;
    const getNeighbour = (termIndex: number) =>
      numerals[termIndex + (termIndex % 2 ? -1 : 1)]!;
    return {
      terms: nodes.map(formatLatex),
      index,
      scaling: findScaling(
        getNeighbour(partnerIndex),
        getNeighbour(index),
        numerals[partnerIndex]!,
      ),
    };
  },

  buildExplanation({terms, index, scaling}) {
    const {from, to, operation, result, action} = scaling;
    const symbol = terms[index].replace('\\square', '□');
    const name = formatValue(symbol);
    const layout = {
      headers: ['前の数', '後ろの数'],
      askedRowIndex: index % 2,
      unknown: name,
    };
    const [askedSide, givenSide] = index % 2 ? ['後ろ', '前'] : ['前', '後ろ'];
    const formatRatios = ([first, second, third, fourth]: string[]) =>
      `${first}:${second}=${third}:${fourth}`;
    const [fromText, toText] = [from, to].map(({latex}) => formatValue(latex));
    const value =
      index % 2 ? to.value.div(result.value) : result.value.div(to.value);
    return {
      hints: [
        {
          title: '対応する数はどれ？',
          body: `前の数どうし、後ろの数どうしが対応するよ。\n両方ともわかっているのは、どちらの組かな。`,
          narration: '同じ色の数どうしを、見比べてみよう。',
          figure: buildWorkingFigure(
            formatRatios(
              terms.map(
                (term, termIndex) => `\\mark${'AB'[termIndex % 2]}{${term}}`,
              ),
            ),
          ),
        },
        {
          title: '何倍になっている？',
          body: `${fromText}を${toText}にするには、どんなかけ算やわり算をすればいいかな。`,
          narration: 'たし算やひき算ではなくて、何倍かで考えよう。',
          figure: buildScalingTable(scaling, layout, false),
        },
      ],
      steps: [
        {
          title: `${givenSide}の数をくらべる`,
          body: `わかっている組で、変わり方を調べるよ。\n$${from.latex}${operation.operator}${operation.right.latex}=${to.latex}$`,
          narration: `${fromText}は、${action}と${toText}になるね。`,
          reason: `${fromText}と${toText}は、どちらも比の${givenSide}の数で、対応しているからだよ。`,
          figure: buildScalingTable(scaling, layout, true),
        },
        {
          title: `${askedSide}の数も同じように`,
          body: `両方の数に同じことをすると等しい比になるから、${askedSide}の数${action.includes('かけ') ? 'に' : ''}も${action}よ。\n$${formatOperation(operation)}=□$`,
          narration: '上の矢印と同じ計算を、下の矢印でもしてみよう。',
          reason: `片方だけ変えると割合が変わってしまうよ。${formatValue(operation.left.latex)}も同じだけ倍にすると、割合が同じままなんだ。`,
          figure: buildScalingTable(scaling, layout, true),
        },
      ],
      answer:
        symbol === '□'
          ? buildAnswer(result.latex)
          : {text: `$${symbol}=${result.latex}$`, values: [result.latex]},
      blank: buildAnswer(result.latex),
      bindings: [{[symbol]: result.latex}],
      conclusion: {
        result: `$${formatRatios(terms.with(index, `\\markA{${result.latex}}`))}$`,
        check: `比の値は、どちらも${formatValue(formatFraction(value))}`,
        takeaway:
          '両方の数に同じ数をかけても、同じ数でわっても、比は等しいよ。',
        narration: `答えは${formatValue(result.latex)}。比の値が同じになるから、等しい比だね。`,
      },
      mistakes: [
        {
          name: '同じ数をたす・ひく',
          answerText: formatValue(getAdditiveResult(scaling)),
          hint: '同じ数をたしたりひいたりすると、比は変わるよ。何倍かで考えよう。',
        },
        {
          name: '対応する数のとりちがえ',
          answerText: formatValue(
            formatFraction(to.value.mul(from.value).div(operation.left.value)),
          ),
          hint: `${toText}は${givenSide}の数だね。対応するのは、どの数かな。`,
        },
      ],
      simplerExplanations: [
        `ドレッシングの材料の一方を${fromText}から${toText}にするよ。同じ味にするには、もう一方をどうするかな。`,
        '$1:2$の両方を3倍すると$3:6$。どちらも、後ろが前の2倍のままだね。',
      ],
      alternativeMethod: `比の値が${formatValue(formatFraction(value))}になることから、${name}を求めてもいいよ。`,
    };
  },

  generateSimilarProblems(_parsed, random) {
    const pickProblem = (index: number, scales: number[]) => {
      const pair = pickCoprimePair(random);
      const terms = scales
        .flatMap(scale => pair.map(term => `${term * scale}`))
        .with(index, 'x');
      return `$x$の表す数を求めましょう。\n$${terms[0]}:${terms[1]}=${terms[2]}:${terms[3]}$`;
    };
    return [
      pickProblem(2, [1, random.pickInteger(3, 9)]),
      pickProblem(3, [random.pickInteger(3, 9), 1]),
      pickProblem(2, [2, 5]),
    ];
  },
});
