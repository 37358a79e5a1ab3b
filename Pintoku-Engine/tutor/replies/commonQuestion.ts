import {findCommonReply} from '../commonQuestions';
import {buildAnswer, type Responder} from '../conversation';
import {findNearestMove} from '../stepTexts';

/** Gives the general answer, then the sentence of this problem's steps that is nearest to it. */
export const respondToCommonQuestion: Responder = conversation => {
  const reply = findCommonReply(conversation);
  if (!reply) {
    return null;
  }
  return buildAnswer(reply + findNearestMove(conversation, reply), reply);
};
