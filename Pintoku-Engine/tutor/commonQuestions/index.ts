import {matchesMessage} from '../analyzeMessage';
import {foldMarkup, type Conversation} from '../conversation';
import {compilePattern} from '../foldText';
import {ALGEBRA_QUESTIONS} from './algebra';
import {ARITHMETIC_QUESTIONS} from './arithmetic';
import {FRACTION_QUESTIONS} from './fractions';
import {FUNCTION_AND_GEOMETRY_QUESTIONS} from './functionsAndGeometry';
import {NUMBER_AND_UNIT_QUESTIONS} from './numbersAndUnits';
import {QUANTITY_QUESTIONS} from './quantities';

export const COMMON_QUESTIONS = [
  ...FUNCTION_AND_GEOMETRY_QUESTIONS,
  ...ALGEBRA_QUESTIONS,
  ...QUANTITY_QUESTIONS,
  ...FRACTION_QUESTIONS,
  ...NUMBER_AND_UNIT_QUESTIONS,
  ...ARITHMETIC_QUESTIONS,
]
  .flatMap(({context, questions}) =>
    questions.map(([keywords, reply]) => ({
      contextPattern: compilePattern(context),
      keywordPatterns: keywords
        .split(' ')
        .map(source => compilePattern(source)),
      reply,
    })),
  )
  .sort(
    (left, right) => right.keywordPatterns.length - left.keywordPatterns.length,
  );

export function listQuestionsInContext({explanation}: Conversation) {
  const {unitId, topic, problemText, slides} = explanation;
  const texts = slides.slice(0, -1).map(({title, body}) => `${title}。${body}`);
  const context = `${unitId.replace(/^.*\//, '')} ${foldMarkup([topic, problemText, ...texts].join('。'))}`;
  return COMMON_QUESTIONS.filter(({contextPattern}) =>
    contextPattern.test(context),
  );
}

/** Returns the reply of the matching question that has the most keywords. */
export function findCommonReply(
  conversation: Conversation,
): string | undefined {
  return listQuestionsInContext(conversation).find(({keywordPatterns}) =>
    keywordPatterns.every(pattern => matchesMessage(conversation, pattern)),
  )?.reply;
}
