import {stripRuby} from '@pintoku/common';
import {getLastStep, listStepSlides} from '../../explanation/selectSlides';
import type {ArithmeticOperator} from '../../math/rational';
import {OPERATION_NAMES} from '../../rules/arithmetic/checks';
import {matchesMessage} from '../analyzeMessage';
import {
  buildAnswer,
  foldMarkup,
  pickWording,
  type Responder,
} from '../conversation';
import {compileWords} from '../foldText';
import {listStatements} from '../slideStatements';
import {splitSentences} from '../sentences';
import {explainStep} from '../stepTexts';

const OPERATION_CHOICE_PATTERN = compileWords(
  '(?:なに|なん)(?:ざん|さん) 何算 ざん.*どっち どっち.*ざん',
);
const OPERATION_WORDS: [ArithmeticOperator, string][] = [
  ['+', 'たしざん たす[のん] たし(?:ちゃ|たら|ても) たさな'],
  ['-', 'ひきざん ひく[のん] ひい(?:ちゃ|たら|ても) ひかな'],
  ['×', 'かけざん かける[のん] かけ(?:ちゃ|たら|ても) かけな'],
  ['÷', 'わりざん わる[のん] わっ(?:ちゃ|たら|ても) わらな'],
];
const OPERATIONS = OPERATION_WORDS.map(([operator, words]) => ({
  operator,
  name: OPERATION_NAMES[operator],
  pattern: compileWords(words),
}));

/** 「なにをもとめるの？」 */
export const respondToGoalQuestion: Responder = conversation => {
  const {problemText, slides} = conversation.explanation;
  const question = splitSentences(problemText).at(-1)?.replace(/。$/, '');
  return buildAnswer(
    pickWording(
      conversation,
      `きかれて いるのは「${question}」だね。`,
      `聞かれているのは「${question}」だね。`,
    ) + slides[1].body,
  );
};

/** 「しきはどうなるの？」, 「公式なんだっけ」 */
export const respondToExpressionQuestion: Responder = ({explanation}) => {
  const {expression, slides, takeaway} = explanation;
  if (!expression) {
    const formula = [
      takeaway,
      ...slides.slice(0, -1).flatMap(listStatements),
    ].find(sentence => /[一-鿿さり][＝×÷]|公式/.test(stripRuby(sentence)));
    return formula
      ? buildAnswer(`${formula}\n${getLastStep(slides).body}`)
      : null;
  }
  const steps = listStepSlides(slides);
  const index = steps.findIndex(({body}) => /\$[^$]*=/.test(body));
  return index < 0
    ? null
    : buildAnswer(
        ...steps
          .slice(index)
          .map(({body, reason = ''}) =>
            [body, splitSentences(reason)[0]].join('\n'),
          ),
      );
};

/** 「なんでかけ算？」, 「たし算じゃだめ？」: why the story calls for its operation. */
export const respondToOperationQuestion: Responder = conversation => {
  const {expression, slides} = conversation.explanation;
  const namedOperations = OPERATIONS.filter(({pattern}) =>
    matchesMessage(conversation, pattern),
  );
  const isChoice = matchesMessage(conversation, OPERATION_CHOICE_PATTERN);
  if (
    !expression ||
    // A question that points at a number is about one move, not the choice of operation.
    /\d/.test(conversation.foldedMessage) ||
    /[a-z]/.test(foldMarkup(expression)) ||
    !(isChoice || namedOperations.length > 0)
  ) {
    return null;
  }
  const usedOperations = OPERATIONS.filter(({operator}) =>
    foldMarkup(expression).includes(operator),
  );
  const operation =
    namedOperations.find(item => usedOperations.includes(item)) ??
    usedOperations.at(-1);
  const steps = slides.filter(
    ({title, body, reason}) =>
      reason && operation?.pattern.test(foldMarkup(title + body)),
  );
  if (!operation || steps.length === 0) {
    return null;
  }
  const correction =
    namedOperations.length > 0 && !namedOperations.includes(operation)
      ? `ここでは、${namedOperations[0].name}では なく ${operation.name}を つかうよ。`
      : '';
  return buildAnswer(...steps.map(step => correction + explainStep(step)));
};
