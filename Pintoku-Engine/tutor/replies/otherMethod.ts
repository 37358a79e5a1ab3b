import {formatLatex, stripRuby} from '@pintoku/common';
import {listStepSlides} from '../../explanation/selectSlides';
import {parseProblem} from '../../problem/parseProblem';
import {buildAnswer, explainVariant, type Responder} from '../conversation';
import {describeFigureWorking} from '../slideStatements';
import {isGeneralMessage} from '../findSubject';
import {listMentionedTerms} from '../glossary';
import {getSimilarity} from '../model/messageModel';
import {embedMarkup, sortByScore} from '../relevance';
import {splitSentences, takeSentences} from '../sentences';

const NAMED_METHODS = [
  '代入法',
  '加減法',
  '解の公式',
  '平方完成',
  '因数分解',
  '筆算',
];

/** 「代入法でも解ける？」: solves the problem again by that method. */
export const respondToNamedMethod: Responder = conversation => {
  const {foldedMessage, explanation} = conversation;
  const terms = listMentionedTerms(foldedMessage);
  const method =
    !/どっち|どちら|じゃな|以外|いがい|なしで|わ[ずな]/.test(foldedMessage) &&
    terms.find(({term}) => NAMED_METHODS.includes(term));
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
  if (!variant) {
    return null;
  }
  const steps = listStepSlides(variant.slides).map(slide =>
    [
      takeSentences(slide.body, 1),
      ...describeFigureWorking(slide),
      ...splitSentences(slide.body).slice(1),
    ].join('\n'),
  );
  const [keyStep] = sortByScore(steps, step =>
    getSimilarity(embedMarkup(method.definition), embedMarkup(step)),
  );
  return buildAnswer(
    `${method.term}でも、同じ答えになるよ。${keyStep}`,
    ...steps.slice(steps.indexOf(keyStep) + 1),
  );
};

export const respondToOtherMethod: Responder = ({explanation}) =>
  buildAnswer(explanation.alternativeMethod);

/** 「べつのやりかたは？」, which names none. */
export const respondToAnyMethod: Responder = conversation =>
  isGeneralMessage(conversation) &&
  /べつ|ほか|ちがう|[他別違]/.test(conversation.foldedMessage)
    ? respondToOtherMethod(conversation)
    : null;
