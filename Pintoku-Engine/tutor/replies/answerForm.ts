import {parseExpression, stripRuby} from '@pintoku/common';
import {getFirstStep} from '../../explanation/selectSlides';
import {markProblem} from '../../marking/markProblem';
import {
  evaluateRational,
  formatDecimal,
  formatFraction,
  formatMixedNumber,
  isInteger,
} from '../../math/rational';
import {matchesMessage} from '../analyzeMessage';
import {
  buildAnswer,
  explainVariant,
  pickWording,
  type Responder,
} from '../conversation';
import {compilePattern, compileWords, foldText} from '../foldText';
import {restoreUnitSymbol, WHY_PATTERN} from '../vocabulary';

const FORM_PATTERN = compilePattern(
  '(帯分数|たいぶんすう)|(仮分数|かぶんすう|分数|ぶんすう)|(小数|しょうすう)(?!点|てん)',
);

const UNIT_PATTERN = compileWords(`
  たんいは?(?:なに|なん(?!で)|どう|どれ|どっち|[?]|.{1,5}でいい) こたえに.{1,4}(?:つけ|いる) こたえ(?:の|は)?(?:かきかた|どうかく|なんてかく)
`);
const MEASURE = '([cmk]?m|k?g|[dm]?l|時間|分|秒)';
const TARGET_UNIT_PATTERN = new RegExp(
  `(?:何|なん)${MEASURE}|${MEASURE}に(?:し|す|なお|直)`,
);
const OMISSION_PATTERN = /^(?:って|[はを])?(?:[書か]かな|つけな|つけわす|いる)/;

/** 「帯分数にしてもいい？」 */
export const respondToAnswerForm: Responder = conversation => {
  const {foldedMessage, explanation} = conversation;
  const {answer, problemText: prompt, grade} = explanation;
  const form = FORM_PATTERN.exec(foldedMessage);
  const expression =
    answer.values.length === 1 ? parseExpression(answer.values[0]) : null;
  const value = expression && evaluateRational(expression);
  if (!form || !value || isInteger(value) || WHY_PATTERN.test(foldedMessage)) {
    return null;
  }
  const latex = [formatMixedNumber, formatFraction, formatDecimal][
    form.slice(1).findIndex(Boolean)
  ](value);
  if (latex === null) {
    return buildAnswer(
      'この答えは、小数にするとわりきれなくて、どこまでも続くよ。分数なら正確に表せるね。',
    );
  }
  const {outcome} = markProblem(
    {prompt, answer, mistakes: [], hint: ''},
    latex,
    grade,
  );
  const verdict =
    outcome === 'correct'
      ? '大きさが同じだから、どちらで答えてもいいよ。'
      : '大きさは同じだけれど、問題で言われた形で答えよう。';
  return buildAnswer(
    conversation.isAnswerUnlocked &&
      `その形で書くと $${latex}$ だね。${verdict}`,
    verdict,
  );
};

/** 「たんいは？」 */
export const respondToUnitQuestion: Responder = conversation => {
  const {answer} = conversation.explanation;
  const unit = /[\d$]([^\d$]+)$/.exec(stripRuby(answer.text))?.[1];
  const asksAboutUnit =
    matchesMessage(conversation, UNIT_PATTERN) ||
    (unit &&
      OMISSION_PATTERN.test(
        conversation.foldedMessage.split(foldText(unit))[1] ?? '',
      ));
  if (unit && asksAboutUnit) {
    return buildAnswer(
      pickWording(
        conversation,
        `もんだいで きかれて いる とおりに、こたえには「${unit}」を つけよう。`,
        `答えの単位は、問題で聞かれているとおり「${unit}」にしよう。`,
      ),
    );
  }
  return null;
};

/** 「時速にしたら何km？」: converts the answer. */
export const respondToOtherUnit: Responder = conversation => {
  const {foldedMessage, explanation, isAnswerUnlocked} = conversation;
  const answer = stripRuby(explanation.answer.text);
  const rate = /[時分秒]速(?=[にでだな])/.exec(foldedMessage)?.[0] ?? '';
  const foldedUnit = TARGET_UNIT_PATTERN.exec(
    foldedMessage.replace('きろ', 'km'),
  )
    ?.slice(1)
    .join('');
  const unit = foldedUnit && restoreUnitSymbol(foldedUnit);
  const conversion =
    isAnswerUnlocked &&
    (rate || unit) &&
    !/\d/.test(foldedMessage) &&
    explainVariant(
      conversation,
      `${answer}は${rate}何${unit ?? (rate === '時速' ? 'km' : 'm')}ですか。`,
    );
  return conversion
    ? buildAnswer(
        `${answer}は、${conversion.answer.text}だよ。${getFirstStep(conversion.slides).body}`,
      )
    : null;
};
