import {formatLatex, stripRuby, type BinaryOperator} from '@pintoku/common';
import {parseProblem} from '../../problem/parseProblem';
import {buildAnswer, type Responder} from '../conversation';
import {compilePattern} from '../foldText';
import {listNotationMentions} from '../messageNotation';

const COUNTING_PATTERN = compilePattern(
  'ゆび(?!が)|指[でを]|かぞえ[てたち]|数え[てたち]',
);
const ESTIMATE_PATTERN = compilePattern(
  'だいたい|見当|けんとう|見積|みつも|予想|よそう',
);
const SWAP_PATTERN = compilePattern(
  '(?:ぎゃく|逆|はんたい|反対|[入い]れ[か替]え)(?!数|すう).{0,6}(?:も|たら|だめ|だと)',
);
const AS_ADDITION_PATTERN = compilePattern(
  '(?:たし|足し)(?:ざん|算|て)(?:でも|も|じゃ|で[やでと])',
);
const AS_SUBTRACTION_PATTERN = compilePattern(
  '(?:ひき|引き)(?:ざん|算)(?:でも|じゃ|で[やでと])',
);

function explainSwap(
  operator: BinaryOperator,
  left: string,
  right: string,
): string {
  return '+×'.includes(operator)
    ? `${operator === '+' ? 'たし' : 'かけ'}算は、じゅんばんを いれかえても こたえは おなじだよ。$${left}${operator}${right}=${right}${operator}${left}$ だね。`
    : `${operator === '-' ? 'ひき' : 'わり'}算は、じゅんばんを いれかえると、べつの けいさんに なるよ。${operator === '-' ? `$${left}$ から $${right}$ を ひく` : `$${left}$ を $${right}$ で わる`}から、$${left}${operator}${right}$ と かこう。`;
}

/** 「ゆびでかぞえてもいい？」, 「たしざんでもできる？」: the child's own idea for one operation. */
export const respondToArithmeticIdea: Responder = ({
  foldedMessage,
  explanation,
}) => {
  const notation = parseProblem(
    stripRuby(
      explanation.expression?.replace(/=[^$]*/, '') ?? explanation.problemText,
    ),
    explanation.grade,
  ).calculation?.notation;
  if (
    notation?.type !== 'binary' ||
    notation.left.type !== 'number' ||
    notation.right.type !== 'number'
  ) {
    return null;
  }
  const {operator} = notation;
  const [left, right] = [notation.left, notation.right].map(formatLatex);
  if (COUNTING_PATTERN.test(foldedMessage) && !/\d.?にな/.test(foldedMessage)) {
    return buildAnswer(
      `かぞえても、おなじ こたえに なるよ。でも、かずが 大きく なると たいへんだね。${explanation.takeaway}`,
    );
  }
  const roundedOperands = [left, right].map(operand =>
    Number(Number(operand).toPrecision(1)),
  );
  if (
    ESTIMATE_PATTERN.test(foldedMessage) &&
    operator !== '÷' &&
    roundedOperands.join() !== [left, right].join()
  ) {
    return buildAnswer(
      `きりの いい 数に おきかえると、見当が つくよ。$${left}${operator}${right}$ は、$${roundedOperands.join(operator)}$ に ちかい こたえに なる はずだね。`,
    );
  }
  if (
    left !== right &&
    // In a story, the order of a division follows from what the numbers mean.
    !(explanation.expression && operator === '÷') &&
    (SWAP_PATTERN.test(foldedMessage) ||
      listNotationMentions(foldedMessage).some(
        ({source}) => source === right + operator + left,
      ))
  ) {
    return buildAnswer(explainSwap(operator, left, right));
  }
  if (
    operator === '×' &&
    /^[2-9]$/.test(right) &&
    AS_ADDITION_PATTERN.test(foldedMessage)
  ) {
    const sum = Array(Number(right)).fill(left).join('+');
    return buildAnswer(
      `${left}を ${right}回 たせば できるよ。$${sum}$ を みじかく 書いたのが、かけ算の $${left}×${right}$ なんだ。`,
    );
  }
  return operator === '÷' && AS_SUBTRACTION_PATTERN.test(foldedMessage)
    ? buildAnswer(
        `${left}から${right}を何回ひけるかを数えてもできるよ。それを一度にもとめるのが、わり算なんだ。`,
      )
    : null;
};
