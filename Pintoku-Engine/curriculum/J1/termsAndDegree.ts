import {formatLatex, type Expression} from '@pintoku/common';
import {getValue} from '../../math/evaluatePolynomial';
import {Polynomial} from '../../math/Polynomial';
import {markTerms} from '../../rules/algebra/display';
import {pickBinomial} from '../../rules/algebra/practice';
import {listSummands} from '../../rules/algebra/structure';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {
  defineQuestion,
  defineUnitFromForms,
} from '../../rules/questions/problemForms';
import {
  getLetterPart,
  listTermFactors,
} from '../../rules/rewriting/letterRules';
import {formatProduct, isPlainTerm} from '../../rules/rewriting/operands';
import {buildAnswer, buildListAnswer} from '../../rules/wording/answers';

interface TermQuestion {
  expression: Expression;
  terms: Polynomial[];
  asksTerms: boolean;
  /** The terms whose coefficients are asked for. Without these or `asksTerms`, the degree is asked for. */
  coefficientTerms: Polynomial[];
  /** 次式 when the question is 「何次式」. */
  degreeUnit: string;
}

function getTermCoefficient(term: Polynomial): Polynomial {
  return term.div(getLetterPart(term));
}

function describeRequest({
  expression,
  terms,
  asksTerms,
  coefficientTerms,
  degreeUnit,
}: TermQuestion) {
  const {degree, letters} = getValue(expression);
  if (!asksTerms && coefficientTerms.length === 0) {
    return {
      hint: `次数は、かけられている文字の個数だよ。$${terms[0]}$には、文字が何個かけられているかな。`,
      rule: '次数は、かけられている文字の個数。項がいくつかあるときは、いちばん大きい次数が式の次数になる。\n次数は □',
      answer: buildAnswer(degree, degreeUnit),
      mistake: {
        name: '文字の種類の数を次数とする',
        answerText: `${letters.length}${degreeUnit}`,
        hint: '文字の種類ではなく、1つの項でかけられている個数を数えるよ。',
      },
      takeaway: '次数は、1つの項でかけられている文字の個数。',
    };
  }
  const values = [
    ...(asksTerms ? terms : []),
    ...coefficientTerms.map(getTermCoefficient),
  ];
  const names = [
    asksTerms && '項',
    coefficientTerms.length > 0 && '係数',
  ].filter(Boolean);
  return {
    hint: `たし算だけの式になおしてみよう。$${terms.at(-1)!.abs()}$の前の符号は、どの部分の仲間かな。`,
    rule: `＋で結ばれた1つ1つが項${coefficientTerms.length > 0 ? 'で、文字にかけられている数が係数' : ''}。ひき算は負の数のたし算だから、符号までふくめて答えるよ。\n${names.join('、')}は □`,
    answer: buildListAnswer(values),
    mistake: {
      name: '項の符号の見落とし',
      answerText: buildListAnswer(values.map(value => value.abs())).text,
      hint: '前についている−も、その項の一部だよ。',
    },
    takeaway: '項も係数も、符号までふくめて考える。',
  };
}

const termQuestion = defineQuestion<TermQuestion>({
  trigger: /項[をとは]|係数|次数|何次式/,
  readQuestion(reader) {
    const degreeRequest = reader.takeMatch(/次数|何(次式)/);
    const asksDegree = degreeRequest !== null;
    const letterPart = reader.takeValue(
      '(?<=[,のでて])((?:[a-z](?:\\^\\d)?)+)の係数',
    );
    const asksCoefficients = reader.takeMatch(
      /(?:文字を(?:ふく|含)む項(?:について(?:は)?|の),?(?:その)?)?係数も?/,
    );
    reader.takeMatches(/[単多]項式|一次式|式/);
    const asksTerms = reader.takeMatch(/項と?(?:を?すべて)?/) !== null;
    if (asksTerms) {
      reader.rejectCountRequest();
    }
    const [expression] = reader.takeExpressions('<expression>');
    const summands = expression ? listSummands(expression) : [];
    const terms = summands.map(getValue);
    const coefficientTerms = terms.filter(term =>
      letterPart
        ? getLetterPart(term).equals(letterPart)
        : asksCoefficients && term.degree > 0,
    );
    const isSimplified =
      expression &&
      summands.every(isPlainTerm) &&
      (asksTerms || getValue(expression).terms.length === terms.length);
    return (
      isSimplified &&
      getValue(expression).getDenominator().isRational &&
      asksDegree !== (asksTerms || coefficientTerms.length > 0) && {
        expression,
        terms,
        asksTerms,
        coefficientTerms,
        degreeUnit: degreeRequest?.[1] ?? '',
      }
    );
  },
  buildExplanation(question) {
    const {expression, terms} = question;
    const {hint, rule, answer, mistake, takeaway} = describeRequest(question);
    const source = formatLatex(expression);
    const isTermListOnly =
      question.asksTerms && question.coefficientTerms.length === 0;
    const asSum = terms.map(term => term.toOperand()).join('+');
    const marked = markTerms(terms, (_, index) => (index % 2 ? 'B' : 'A'));
    return {
      hintValues: terms.map(String),
      hints: [
        {
          title: '式を区切ろう',
          body: `$${source}$は、いくつの項からできているかな。`,
          narration: 'かけ算だけでつながった部分が、1つの項だよ。',
          figure: buildWorkingFigure(source),
        },
        {
          title: '1つの項を見る',
          body: hint,
          narration: '省かれている記号を、頭の中でもどしてみよう。',
          figure: buildWorkingFigure(marked),
        },
      ],
      steps: [
        {
          title: isTermListOnly ? 'たし算の式になおす' : '項を積の形で見る',
          body: rule,
          narration: isTermListOnly
            ? 'たし算の記号のところで、式を区切ってみよう。'
            : 'かけ算の記号をもどすと、数の部分と、文字の個数がはっきり見えるね。',
          reason: `ひき算は負の数のたし算だから、この式は$${asSum}$と同じなんだ。`,
          figure: isTermListOnly
            ? buildWorkingFigure(source, asSum)
            : {
                type: 'table',
                hasHeaderRow: true,
                rows: [
                  ['項', '積の形'],
                  ...terms.map(term => [
                    `$${term}$`,
                    `$${formatProduct(listTermFactors(term))}$`,
                  ]),
                ],
              },
        },
      ],
      answer,
      conclusion: {
        check: `$${terms.map(term => formatProduct(listTermFactors(term))).join('+')}=${source}$`,
        takeaway,
        narration: `答えは${answer.text}。迷ったら、省かれた記号をもどして、式のつくりを見なおそう。`,
      },
      mistakes: [mistake],
      simplerExplanations: [
        `$${source}$の＋と−の手前に、たて線を引いてみよう。区切られた1つ1つが項だよ。`,
        '$7mn$なら$7×m×n$。数の7が係数で、文字が2個だから次数は2、というように見るよ。',
      ],
      alternativeMethod:
        '項ごとに、数の部分を丸で囲み、文字の指数をたして調べてもいいよ。書かれていない係数や指数は1だね。',
    };
  },
  generateSimilarProblems({asksTerms, coefficientTerms}, random) {
    const degreeProblem = `$${pickBinomial(random, `a^${random.pickInteger(2, 3)}`, 'a')}$ は何次式ですか。`;
    const termProblem = `$${pickBinomial(random, 'x', 'y').sub(random.pickInteger(1, 9))}$ の項を答えなさい。`;
    const harder = `$${pickBinomial(random, 'x^2y', 'xy').add(1)}$ の次数を答えなさい。`;
    return asksTerms || coefficientTerms.length > 0
      ? [termProblem, degreeProblem, harder]
      : [degreeProblem, termProblem, harder];
  },
});

export const termsAndDegree = defineUnitFromForms({
  id: 'J1/termsAndDegree',
  grade: 'J1',
  topic: '項・係数・次数',
  prerequisiteId: 'J1/expressionNotation',
  keywords: ['係数', '次数', '何次式', '単項式'],
  examples: [
    '$3x-y+5$の項を答えなさい。',
    '$4a-b$で，$b$の係数を答えなさい。',
    '$2x^2y-5xy+1$は何次式ですか。',
  ],
  parentGuide: {
    method:
      '式をたし算だけの形に見なおして「項」に分け、項の中の数を係数、文字の個数を次数とよびます。同類項をまとめる準備です。',
    commonMistake:
      '項や係数の−を落としたり、文字の種類の数を次数と答えたりしがちです。',
    questions: [
      '「この式は、どこで区切れる？」',
      '「×をもどすと、文字は何個ある？」',
    ],
  },
  forms: [termQuestion],
});
