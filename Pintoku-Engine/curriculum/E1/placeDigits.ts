import type Fraction from 'fraction.js';
import type {Answer} from '../../explanation/types';
import {getDigit, getPowerOfTen} from '../../math/decimals';
import {listIntegers} from '../../math/integers';
import type {Problem} from '../../problem/types';
import {
  buildPlaceChart,
  listExponents,
} from '../../rules/arithmetic/placeValueFigures';
import {pickDecimal, pickMatching} from '../../rules/arithmetic/variation';
import {parsePlace, PLACE} from '../../rules/shortQuestions/placeTerms';
import {
  matchQuestion,
  NUMBER,
  parseNumber,
  ShortQuestionReader,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildChoiceAnswer, buildListAnswer} from '../../rules/wording/answers';
import {
  getNumberGrade,
  spellDraftForGrade,
} from '../../rules/wording/gradeSpelling';
import {
  formatPlaceUnit,
  getPlaceLabel,
  getPlaceName,
} from '../../rules/wording/places';
import {defineUnit} from '../unit';

interface PlaceQuestion {
  value: Fraction;
  exponents: number[];
  asked: 'digit' | 'place' | 'unit';
}

function readDigitQuestion(problem: Problem): PlaceQuestion | null {
  const reader = new ShortQuestionReader(problem);
  const places = reader.takeMatches(`(${PLACE})(?:の数字?)?(?:[はが]□)?`);
  const number = places.length > 0 && reader.takeMatch(NUMBER);
  return number && !number[0].includes('frac') && reader.isFullyRead()
    ? {
        value: parseNumber(number[0]).value,
        exponents: places.map(match => parsePlace(match[1])),
        asked: 'digit',
      }
    : null;
}

function readPlaceQuestion(problem: Problem): PlaceQuestion | null {
  const groups = matchQuestion(
    problem,
    String.raw`(?<number>[\d.]+)[ので]「?(?<digit>\d)」?は(?:(?<place>[□ど]の位)|□が\k<digit>[こつ]あることを表していますか)`,
  );
  if (!groups) {
    return null;
  }
  const {value} = parseNumber(groups.number);
  const exponents = listExponents([value]).filter(
    exponent => getDigit(value, exponent) === Number(groups.digit),
  );
  return exponents.length === 1
    ? {value, exponents, asked: groups.place ? 'place' : 'unit'}
    : null;
}

function buildPlaceAnswer({value, exponents, asked}: PlaceQuestion): Answer {
  const [exponent] = exponents;
  return {
    digit: buildListAnswer(exponents.map(each => getDigit(value, each))),
    place: buildChoiceAnswer(
      getPlaceName(exponent),
      listExponents([value])
        .filter(each => Math.abs(each - exponent) <= 2)
        .map(getPlaceName),
    ),
    unit: {
      text: formatPlaceUnit(exponent),
      values: [`${getPowerOfTen(exponent)}`],
    },
  }[asked];
}

export const placeDigits = defineUnit({
  id: 'E1/placeDigits',
  grade: 'E1',
  topic: 'くらいの すうじ',
  prerequisiteId: 'E1/placeValue',
  keywords: ['の位', 'のくらい', '数字'],
  examples: [
    '68の 十のくらいの すうじは □',
    '3.456の5は何の位の数字ですか。',
    '47253000の百万の位の数字は何ですか。',
    '2.735の3は何が3こあることを表していますか。',
  ],
  parentGuide: {
    method:
      '一の位を出発点にして、位の名前を順にたどります。大きい数は右から4けたごとに区切ると、万・億・兆が見つけやすくなります。',
    commonMistake: '左はしから位を数えたり、1けたずれたりしがちです。',
    questions: ['「一の位はどれ？」', '「そのとなりは何の位？」'],
  },

  recognizeProblem(problem) {
    const question = readPlaceQuestion(problem) ?? readDigitQuestion(problem);
    return question?.exponents.every(exponent =>
      listExponents([question.value]).includes(exponent),
    )
      ? question
      : null;
  },

  buildExplanation(question) {
    const {value, exponents, asked} = question;
    const [exponent] = exponents;
    const digit = getDigit(value, exponent);
    const answer = buildPlaceAnswer(question);
    const chart = buildPlaceChart([value], exponents);
    const path =
      exponent < 0
        ? `小数点の 右へ ${getPlaceName(-1)}、${getPlaceName(-2)}`
        : `左へ ${listIntegers(0, Math.min(4, Math.max(1, exponent)))
            .map(getPlaceLabel)
            .join('、')}`;
    const goal = {
      digit: exponents.map(each => `${getPlaceName(each)}は □`).join('、'),
      place: `${digit}が あるのは どの 位かな。`,
      unit: `${digit}は、□が ${digit}こ`,
    }[asked];
    return spellDraftForGrade(getNumberGrade([value]), {
      topic: '位の 数字',
      hints: [
        {
          title: '一の位を さがそう',
          body: `${value}の 一の位は、どこに あるかな。`,
          narration: `位を調べるときは、一の位から出発するよ。${value.d === 1n ? '右と左、どちらのはしだったかな。' : '小数点の、どちら側だったかな。'}`,
          figure: {...buildPlaceChart([value]), placeLabels: undefined},
        },
        {
          title: '位を たどろう',
          body: `位は、${path}と ならぶよ。\n${asked === 'digit' ? getPlaceName(exponent) : digit}は、いくつめかな。`,
          narration: '位の名前を言いながら、指を1つずつ動かしてみよう。',
          figure: {...buildPlaceChart([value], [0]), placeLabels: undefined},
        },
      ],
      steps: [
        {
          title: '位の 表で 見る',
          body: `位は 場所で きまるから、表に 入れると わかるよ。\n${goal}`,
          narration: '色のついた数字と、その上の位の名前を見てみよう。',
          reason: `${value}の 数字は、1つ 左へ いくごとに、10こ あつまった 大きさを 表すからだよ。`,
          figure: chart,
        },
      ],
      answer,
      conclusion: {
        check: `${getPlaceName(exponent)}の ${digit}は、${formatPlaceUnit(exponent)}が ${digit}こ`,
        takeaway: '位は、一の位から 順に たどろう。',
        narration: `答えは${answer.text}。一の位からたどれば、どんな数でも位が分かるね。`,
        figure: chart,
      },
      mistakes: [1, -1]
        .filter(offset =>
          exponents.every(each =>
            listExponents([value]).includes(each + offset),
          ),
        )
        .map(offset => ({
          name: '位の数えまちがい',
          answerText: buildPlaceAnswer({
            ...question,
            exponents: exponents.map(each => each + offset),
          }).text,
          hint: 'となりの 位を 見て いないかな。一の位から もう いちど たどろう。',
        })),
      simplerExplanations: [
        `${value}の 数字の 上に、一の位から 順に 位の なまえを 書いて みよう。`,
        '25なら、右の 5が 一の位、その 左の 2が 十の位だね。',
      ],
      alternativeMethod: `${value}を、位ごとの たし算に 分けて 書いて みても わかるよ。`,
    });
  },

  generateSimilarProblems({value, exponents: [exponent]}, random) {
    const pickValue = (template: string) =>
      pickMatching(
        () => pickDecimal(template.replace(/\d/g, '1'), random),
        candidate =>
          `${candidate}`.split(`${getDigit(candidate, exponent)}`).length === 2,
      );
    const other = pickValue(`${value}`);
    return [
      `${pickValue(`${value}`)}の ${getPlaceName(exponent)}の すうじは □`,
      `${other}の ${getDigit(other, exponent)}は なんの くらいの すうじですか。`,
      `${pickValue(`${value}`).add(getPowerOfTen(listExponents([value])[0] + 1))}の ${getPlaceName(exponent + 1)}の すうじは □`,
    ];
  },
});
