import {stripRuby} from '@pintoku/common';
import {findCommonReply} from '../commonQuestions';
import {
  buildAnswer,
  explainVariant,
  pickWording,
  type Responder,
} from '../conversation';
import {compilePattern, foldText} from '../foldText';
import {pairsProblemWithAnswer} from '../leakGuard';
import {listNumbers} from '../messageNotation';
import {refuseOtherAnswer} from './answerRequests';

const CONDITION_PATTERN = compilePattern(
  'もし|[ただ]ら(?!.*(?:いい|だめ)|[わ分]か)|なら(?![なべびうっわんぶ])|だと(?!思|おも|だめ)|にしたら|になったら|(?:変|か)(?:え|わっ)たら|のときは|の場合|のばあい',
);
const RESULT_QUESTION_PATTERN = compilePattern(
  '(?:たら|なら|だと|は)(?:[?]*$|どうな|いく[つら]|なん|何|答え|こたえ)',
);
const OPERATOR_PATTERNS = Object.entries({
  '+': 'たし[算ざ]|足し算|ぷらす|\\+',
  '-': 'ひき[算ざ]|引き算|まいなす|-',
  '\\times ': 'かけ[算ざ]|掛け算|×',
  '\\div ': 'わり[算ざ]|割り算|÷',
}).map(([latex, source]) => ({
  latex,
  pattern: new RegExp(
    `(?:${source})ん?(?:だったら|なら|だと|にしたら|の(?:とき|場合|ばあい))`,
  ),
}));

const COUNTER_PATTERN =
  /^\$? ?\\?([一-鿿]間?|ばい|[ck]?m(?![\^²³])|k?g|%|こ|さら|まい|にん|えん)/;

const REPLACEMENT_PATTERN =
  /([\d.]+)\D{0,4}(?:が|を|じゃなく|でなく|ではなく|のかわり|の代わり)\D*([\d.]+)/;

const PER_GROUP_PATTERN = /^[^\d、。]{0,3}ずつ/;

interface Variant {
  text: string;
  description: string;
}

/** In 「A、B、C、Dの4チーム」 the list changes with the count that follows `prefix`. */
function resizeLetterList(prefix: string, count: number): string {
  return prefix.replace(
    /A(?:[、, ]+[B-H])+(?=の[ $]*$)/,
    [...'ABCDEFGH'].slice(0, count).join('、'),
  );
}

/** The replaced number is the one that the message names, or else the nearest with the same counter. */
function replaceNumber(
  problemText: string,
  foldedMessage: string,
): Variant | null {
  const occurrences = [
    ...problemText.matchAll(/(?<![\d.]|\^\{?)\d+(?:\.\d+)?/g),
  ];
  const givenNumbers = occurrences.map(([number]) => number);
  const numbers = listNumbers(foldedMessage);
  const newNumbers = numbers.filter(number => !givenNumbers.includes(number));
  const newNumber =
    newNumbers[0] ??
    REPLACEMENT_PATTERN.exec(foldedMessage)?.[2] ??
    (numbers[0] === numbers[1] ? numbers[0] : undefined);
  if (!newNumber || newNumbers.length > 1 || occurrences.length === 0) {
    return null;
  }
  const counter = foldedMessage.slice(
    foldedMessage.lastIndexOf(newNumber) + newNumber.length,
  );
  const namedNumber = REPLACEMENT_PATTERN.exec(foldedMessage)?.[1];
  const getScore = ({0: number, index}: RegExpExecArray) => {
    const suffix = foldText(problemText.slice(index + number.length));
    const ratio = Number(number) / Number(newNumber);
    return (
      10 * Number(number === namedNumber) -
      4 * Number(numbers.includes(number)) +
      2 * Number(suffix[0] === counter[0]) +
      Number(
        PER_GROUP_PATTERN.test(suffix) === PER_GROUP_PATTERN.test(counter),
      ) +
      (Math.min(ratio, 1 / ratio) || 0) / 2
    );
  };
  const target = occurrences.reduce((best, occurrence) =>
    getScore(occurrence) >= getScore(best) ? occurrence : best,
  );
  const unit =
    COUNTER_PATTERN.exec(
      problemText.slice(target.index + target[0].length),
    )?.[1] ?? '';
  return {
    text:
      resizeLetterList(problemText.slice(0, target.index), Number(newNumber)) +
      newNumber +
      problemText.slice(target.index + target[0].length),
    description: `${target[0]}${unit}が ${newNumber}${unit}`,
  };
}

/** Rewrites 「もう1人きたら」 as a change of the problem's last number. */
function resolveIncrement(problemText: string, foldedMessage: string): string {
  const increment = /(?:もう|あと|さらに)(\d+)/.exec(foldedMessage)?.[1];
  const lastNumber = Number(listNumbers(foldText(problemText)).at(-1));
  return increment && Number.isInteger(lastNumber)
    ? `${lastNumber}が${lastNumber + Number(increment)}`
    : foldedMessage;
}

function replaceOperator(
  problemText: string,
  foldedMessage: string,
): Variant | null {
  const operator = OPERATOR_PATTERNS.find(({pattern}) =>
    pattern.test(foldedMessage),
  );
  const pieces = problemText.split(/(?<=[\d})a-z])\s*(?:[-+]|\\times|\\div)/);
  return operator && pieces.length === 2
    ? {text: pieces.join(operator.latex), description: ''}
    : null;
}

function addBrackets(
  problemText: string,
  foldedMessage: string,
): Variant | null {
  const sum = /[\d.]+[-+][\d.]+/.exec(foldedMessage)?.[0];
  return sum &&
    /(?:かっこ|括弧).?(?:つ[いけ]|付|あ[っる])/.test(foldedMessage) &&
    problemText.includes(sum)
    ? {text: problemText.replace(sum, `(${sum})`), description: ''}
    : null;
}

function removeBrackets(
  problemText: string,
  foldedMessage: string,
): Variant | null {
  const text = problemText.replace(/(?:\\left|\\right)?[()]/g, '');
  return /(?:かっこ|括弧|\(\))が?(?:な|無)/.test(foldedMessage) &&
    text !== problemText
    ? {text, description: ''}
    : null;
}

/** 「7さらだったら？」: solves the problem again with one number or its operation changed. */
export const respondToWhatIf: Responder = conversation => {
  const {foldedMessage, explanation, similarProblems, isAnswerUnlocked} =
    conversation;
  if (
    !CONDITION_PATTERN.test(foldedMessage) ||
    (!RESULT_QUESTION_PATTERN.test(foldedMessage) &&
      findCommonReply(conversation))
  ) {
    return null;
  }
  const problemText = stripRuby(explanation.problemText);
  const variant =
    addBrackets(problemText, foldedMessage) ??
    replaceNumber(problemText, resolveIncrement(problemText, foldedMessage)) ??
    replaceOperator(problemText, foldedMessage) ??
    removeBrackets(problemText, foldedMessage);
  const operators = foldedMessage.match(/(?<=\d)[-+×÷](?=\d)/g) ?? [];
  const foldedProblem = foldText(problemText + (explanation.expression ?? ''));
  if (
    !variant ||
    operators.some(operator => !foldedProblem.includes(operator))
  ) {
    return null;
  }
  const other = explainVariant(conversation, variant.text);
  if (
    other &&
    similarProblems.some(
      problem =>
        !problem.isRevealed &&
        pairsProblemWithAnswer(
          `${variant.text}。${other.answer.text}`,
          problem,
        ),
    )
  ) {
    return refuseOtherAnswer(conversation, variant.text, [
      'それは「にた もんだい」に あるから、',
      'それは「似た問題」にあるから、',
    ]);
  }
  const subject =
    variant.text
      .match(/\$[^$]+\$/g)
      ?.find(span => !problemText.includes(span) && /[-+=\\]/.test(span)) ??
    variant.description;
  if (!other) {
    return buildAnswer(
      pickWording(
        conversation,
        `${subject}だと、おなじ やりかたでは こたえが だせなかったよ。べつの かずで きいて みてね。`,
        `${subject}だと、同じやり方では答えを出せなかったよ。別の数で聞いてみてね。`,
      ),
    );
  }
  // While the answer is locked, the result for a neighbouring number would give it away.
  const result = other.slides[other.slides.length - 1].body
    .split(/\n(?:たしかめ|確かめ)/)[0]
    .replaceAll('\n', '、')
    .replaceAll('：', 'は ');
  return buildAnswer(
    isAnswerUnlocked &&
      `${result.includes('=') && !other.expression && !subject.includes('=') ? 'そのときは' : `${subject}なら`}、${result} になるよ。${other.takeaway}`,
    ...other.slides
      .slice(0, 2)
      .map(
        slide =>
          `${subject}なら、${pickWording(conversation, 'こう かんがえるよ。', 'こう考えるよ。')}${slide.body}`,
      ),
  );
};
