import {buildAnswer, pickWording, type Responder} from '../conversation';
import {compilePattern} from '../foldText';

const THANKS_PATTERN = compilePattern(
  'ありがと|あざ[すっ]|サンキュ|[わ分]かった|[わ分]かりました|なるほど|できた|[解と]けた|そっか|そうか|そういうことか|りょうかい|了解|^(?:ok|おっけ|おけ|うん|はい|やった)',
);
const GREETING_PATTERN = compilePattern(
  '^(?:こんにち[はわ]|こんばん[はわ]|おはよ|よろしく|やっほ|はじめまして)[^?]{0,8}$',
);

export const respondToCourtesy: Responder = conversation => {
  const {foldedMessage, explanation} = conversation;
  if (GREETING_PATTERN.test(foldedMessage)) {
    return buildAnswer(
      pickWording(
        conversation,
        'きて くれて ありがとう。この もんだいで、きに なる ところは どこかな。',
        '来てくれてありがとう。この問題で、気になるところはどこかな。',
      ),
    );
  }
  if (
    !THANKS_PATTERN.test(foldedMessage) ||
    /けど|でも|[?]|なんで|どうして/.test(foldedMessage)
  ) {
    return null;
  }
  return buildAnswer(
    pickWording(
      conversation,
      'よく かんがえたね！「にた もんだい」も やって みよう。',
      'よく考えたね！「似た問題」で、自分でもできるか試してみよう。',
    ),
    pickWording(conversation, 'その ちょうしだよ！', 'その調子だよ！') +
      explanation.takeaway,
  );
};
