import {stripRuby} from '@pintoku/common';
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
  'もし|[ただ]ら(?!いい|だめ)|なら(?![なべびうっわんぶ])|だと(?!思|おも|だめ)|にしたら|になったら|(?:変|か)(?:え|わっ)たら|のときは|の場合|のばあい',
);
const OPERATOR_PATTERNS = Object.entries({
  '+': 'たし[算ざ]|足し算|\\+',
  '-': 'ひき[算ざ]|引き算|-',
  '\\times ': 'かけ[算ざ]|掛け算|×',
  '\\div ': 'わり[算ざ]|割り算|÷',
}).map(([latex, source]) => ({
  latex,
  pattern: new RegExp(
    `(?:${source})ん?(?:だったら|なら|だと|にしたら|の(?:とき|場合|ばあい))`,
  ),
}));

const COUNTER_PATTERN =
  /^\$? ?\\?([一-鿿]間?|[ck]?m(?![\^²³])|k?g|%|こ|さら|まい|にん|えん)/;

interface Variant {
  text: string;
  description: string;
}

function countSharedPrefix(left: string, right: string): number {
  const index = Array.from(left.slice(0, 3)).findIndex(
    (character, offset) => character !== right[offset],
  );
  return index < 0 ? Math.min(3, left.length) : index;
}

/** The replaced number is the one that the message names, or else the one with the same counter. */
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
    newNumbers[0] ?? (numbers.length === 2 ? numbers[1] : undefined);
  if (!newNumber || newNumbers.length > 1 || occurrences.length === 0) {
    return null;
  }
  const counter = foldedMessage.slice(
    foldedMessage.lastIndexOf(newNumber) + newNumber.length,
  );
  const namedNumber = new RegExp(
    `([\\d.]+)\\D{0,4}(?:が|を|じゃなく|でなく|ではなく|のかわり|の代わり)\\D*${newNumber}`,
  ).exec(foldedMessage)?.[1];
  const getScore = ({0: number, index}: RegExpExecArray) =>
    (number === namedNumber ? 10 : 0) +
    (numbers.includes(number) ? -4 : 0) +
    countSharedPrefix(
      foldText(problemText.slice(index + number.length)),
      counter,
    );
  const target = occurrences.reduce((best, occurrence) =>
    getScore(occurrence) >= getScore(best) ? occurrence : best,
  );
  const unit =
    COUNTER_PATTERN.exec(
      problemText.slice(target.index + target[0].length),
    )?.[1] ?? '';
  return {
    text:
      problemText.slice(0, target.index) +
      newNumber +
      problemText.slice(target.index + target[0].length),
    description: `${target[0]}${unit}が ${newNumber}${unit}`,
  };
}

function replaceOperator(
  problemText: string,
  foldedMessage: string,
): Variant | null {
  const operator = OPERATOR_PATTERNS.find(({pattern}) =>
    pattern.test(foldedMessage),
  );
  const pieces = problemText.split(/(?<=[\d})])\s*(?:[-+]|\\times|\\div)/);
  return operator && pieces.length === 2
    ? {text: pieces.join(operator.latex), description: ''}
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
  if (!CONDITION_PATTERN.test(foldedMessage)) {
    return null;
  }
  const problemText = stripRuby(explanation.problemText);
  const variant =
    replaceNumber(problemText, foldedMessage) ??
    replaceOperator(problemText, foldedMessage) ??
    removeBrackets(problemText, foldedMessage);
  if (!variant) {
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
    return refuseOtherAnswer(conversation, variant.text);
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
