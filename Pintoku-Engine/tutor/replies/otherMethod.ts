import {formatLatex, stripRuby} from '@pintoku/common';
import {parseProblem} from '../../problem/parseProblem';
import {matchesMessage} from '../analyzeMessage';
import {
  buildAnswer,
  explainVariant,
  foldMarkup,
  type Responder,
} from '../conversation';
import {describeFigureWorking} from '../slideStatements';
import {compileWords} from '../foldText';
import {listMentionedTerms} from '../glossary';
import {sortByRelevance} from '../rankPassages';
import {splitSentences, takeSentences} from '../sentences';
import {WHY_PATTERN} from '../vocabulary';

const OTHER_METHOD_PATTERN = compileWords(`
  (?:ほか|べつ|ちがう)の?.{0,3}(?:やり|ほう|とき|かんがえ|しかた|もとめ|だしかた|しき) べっかい うらわざ ほかに[はも?] いがい[でのに]
  (?:はや|らく|かんたんな).{0,5}(?:やり|ほうほう|と[きけ]|でき) (?:やりかた|ならったの)(?:と|が)ちが
  (?:[でて]も|ずに|ないで|なしで)(?:でき|いけ|とけ|いい|もとめ|けいさん|おなじ|だせ) で(?:やる|とく|かんがえる)と で(?:でき|とけ)[るなま] [じち]ゃだめ
`);
const NAMED_METHODS = [
  '代入法',
  '加減法',
  '解の公式',
  '平方完成',
  '因数分解',
  '筆算',
];

/** 「代入法でも解ける？」, 「べつのやりかたは？」 */
export const respondToOtherMethod: Responder = conversation => {
  const {foldedMessage, explanation} = conversation;
  if (
    !matchesMessage(conversation, OTHER_METHOD_PATTERN) ||
    matchesMessage(conversation, WHY_PATTERN)
  ) {
    return null;
  }
  const terms = listMentionedTerms(foldedMessage);
  const method = terms.find(({term}) => NAMED_METHODS.includes(term));
  const notation =
    method &&
    parseProblem(stripRuby(explanation.problemText), explanation.grade)
      .calculation?.notation;
  const variant =
    notation &&
    explainVariant(
      conversation,
      `${method.term}で計算しなさい。$${formatLatex(notation)}$`,
    );
  if (variant) {
    const steps = variant.slides
      .slice(2, -1)
      .map(slide =>
        [
          takeSentences(slide.body, 1),
          ...describeFigureWorking(slide),
          ...splitSentences(slide.body).slice(1),
        ].join('\n'),
      );
    const [keyStep] = sortByRelevance(foldMarkup(method.definition), steps);
    return buildAnswer(
      `${method.term}でも、同じ答えになるよ。${keyStep}`,
      ...steps.slice(steps.indexOf(keyStep) + 1),
    );
  }
  // 「そろえなくてもいい？」 questions a step rather than asking for another method.
  if (
    /なくても|だめ|てもいい/.test(foldedMessage) &&
    !/ゆび|指|かぞえ|数え|わけ|分け|表|ひょう|図|ぐらふ|つかっ|使っ/.test(
      foldedMessage,
    )
  ) {
    return null;
  }
  return buildAnswer(
    ...sortByRelevance(
      conversation.messageReading
        .replace(OTHER_METHOD_PATTERN, '。')
        .replace(/つかっ?|やりかた|ほうほう/g, '。'),
      [explanation.alternativeMethod, ...explanation.simplerExplanations],
    ),
  );
};
