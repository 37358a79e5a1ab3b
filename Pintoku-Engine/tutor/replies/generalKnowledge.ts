import {formatLatex, stripRuby, type BinaryOperator} from '@pintoku/common';
import {parseProblem} from '../../problem/parseProblem';
import {COMMON_QUESTIONS} from '../commonQuestions';
import {matchesMessage} from '../analyzeMessage';
import {buildAnswer, foldMarkup, type Responder} from '../conversation';
import {compilePattern} from '../foldText';
import {listNotationMentions} from '../messageNotation';
import {rankPassages} from '../rankPassages';
import {isQuestion, splitSentences} from '../sentences';

const COUNTING_PATTERN = compilePattern(
  'ゆび|指[でを]|かぞえ[てたち]|数え[てたち]',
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
    ? `たし算や かけ算は、じゅんばんを いれかえても こたえは おなじだよ。$${left}${operator}${right}=${right}${operator}${left}$ だね。`
    : `ひき算や わり算は、じゅんばんを いれかえると、べつの けいさんに なるよ。もとに なる $${left}$ を、まえに かこう。`;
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
  if (COUNTING_PATTERN.test(foldedMessage)) {
    return buildAnswer(
      `かぞえても、おなじ こたえに なるよ。でも、かずが 大きく なると たいへんだね。${explanation.takeaway}`,
    );
  }
  if (
    left !== right &&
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

const COMPILED_QUESTIONS = COMMON_QUESTIONS.map(
  ([explanationSource, messageSource, reply]) => ({
    explanationPattern: compilePattern(explanationSource),
    messagePattern: compilePattern(messageSource),
    reply,
  }),
);

/** Gives the general answer, then the calculation of this problem that the message names. */
export const respondToCommonQuestion: Responder = conversation => {
  const {topic, problemText, slides} = conversation.explanation;
  const context = foldMarkup(
    [
      topic,
      problemText,
      ...slides.slice(0, -1).map(slide => slide.title + slide.body),
    ].join('。'),
  );
  const reply = COMPILED_QUESTIONS.find(
    ({explanationPattern, messagePattern}) =>
      matchesMessage(conversation, messagePattern) &&
      explanationPattern.test(context),
  )?.reply;
  if (!reply) {
    return null;
  }
  const [best] = rankPassages(
    conversation.foldedMessage,
    slides
      .slice(2, -1)
      .flatMap(slide => splitSentences(slide.body))
      .filter(sentence => /\d/.test(sentence) && !isQuestion(sentence)),
    sentence => sentence,
  );
  return buildAnswer(best?.isRelevant && reply + best.item, reply);
};
