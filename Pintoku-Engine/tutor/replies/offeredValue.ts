import {markProblem} from '../../marking/markProblem';
import {areExpressionsEqual} from '../../verification/environments';
import {verifyStatements} from '../../verification/verifyStatements';
import {
  buildAnswer,
  pickWording,
  takeSentences,
  type Conversation,
  type ReplyCandidates,
  type Responder,
} from '../conversation';
import {compilePattern} from '../foldText';
import {listNotationMentions, type NotationMention} from '../messageNotation';
import {isInExplanation} from './answerRequests';

const OFFER_PATTERN = compilePattern(
  '^([^\\d]{0,5}?|[a-z]+\\^\\d)(?:' +
    [
      'で(?:[あ合]って|いい|正解|せいかい|しょ|すか|すよね|は(?:ない|だめ)|も(?:いい|正解|まる|(?:おなじ|同じ)(?!考|かんが|やり|方|よう|ふう)))',
      'じゃ(?:ない|だめ|ね|あかん|いけな)|だと(?:思|おも|だめ|ばつ)|だよね|かな|かも|ちゃう|やろ',
      'にな(?:った|っちゃ|りました|らない)|に(?:でき|し(?:た|ちゃ|ても))|(?:って|と)(?:[書か]い|[答こ]|[出で]た|なっ)|は(?:だめ|ちがう|違|まちが|間違)',
      '(?:です|だ)?[?!。]*$',
    ].join('|') +
    ')',
);

function replyToStatement(
  conversation: Conversation,
  {markup}: NotationMention,
): ReplyCandidates {
  const {bindings, slides} = conversation.explanation;
  const isTrue = verifyStatements([markup], {bindings}).length === 0;
  const verdict = isTrue
    ? pickWording(
        conversation,
        `うん、${markup} は ただしいよ。`,
        `うん、${markup} は成り立つよ。`,
      )
    : pickWording(
        conversation,
        `${markup} には ならないよ。`,
        `${markup} は成り立たないよ。`,
      );
  return buildAnswer(
    ...slides.slice(0, 2).map(slide => verdict + takeSentences(slide.body, 2)),
  );
}

/** 「12であってる？」: marks the value, and names the mistake that gives it. */
export const respondToOfferedValue: Responder = conversation => {
  const {foldedMessage, explanation, isAnswerUnlocked} = conversation;
  const {
    problemText: prompt,
    answer,
    mistakes,
    slides,
    grade,
    check,
    takeaway,
  } = explanation;
  const mentions = listNotationMentions(foldedMessage);
  const getOffer = ({source}: NotationMention) =>
    OFFER_PATTERN.exec(
      foldedMessage.slice(foldedMessage.lastIndexOf(source) + source.length),
    );
  const mention = mentions.findLast(getOffer);
  const unit = (mention && getOffer(mention)?.[1]) ?? '';
  if (!mention || /[はをがの]|って|なに|どこ|なん|たら|なら|でわ/.test(unit)) {
    return null;
  }

  const {source, markup, hasOperation} = mention;
  const {outcome, hint, mistakeName} = markProblem(
    {prompt, answer, mistakes, hint: slides[0].body},
    source,
    grade,
  );
  if (outcome === 'correct') {
    // The reply does not repeat the value, which the leak check would hold back.
    const praise = pickWording(
      conversation,
      'うん、あって いるよ！',
      'うん、それで合っているよ！',
    );
    return buildAnswer(
      isAnswerUnlocked && `${praise}たしかめ：${check}`,
      praise + takeaway,
      praise,
    );
  }
  if (outcome === 'wrong_form') {
    const opening = pickWording(
      conversation,
      `${markup}でも、おなじ かずに なるね。`,
      `${markup}でも、同じ大きさになるね。`,
    );
    return buildAnswer(
      hasOperation && !/[a-z√]/.test(source) ? opening + takeaway : hint,
      hint,
    );
  }
  const diagnosis = mistakeName && hint;
  if (
    !diagnosis &&
    answer.values.length > 1 &&
    answer.values.some(value =>
      areExpressionsEqual(value, source.replace(/^[a-z]=/, '')),
    )
  ) {
    return buildAnswer(
      pickWording(
        conversation,
        'おしい、こたえる ことが まだ あるよ。',
        'おしい、その値だけでは答えが全部そろっていないよ。',
      ) + takeaway,
    );
  }
  if (!diagnosis && hasOperation && source.includes('=')) {
    return replyToStatement(conversation, mention);
  }
  const isQuestionAboutStep =
    isInExplanation(conversation, source) &&
    /なんで|どうして|なぜ/.test(foldedMessage);
  const isNewProblem =
    hasOperation &&
    (/でも(?:おなじ|同じ)/.test(foldedMessage) ||
      foldedMessage.replace(/[=?]/g, '').endsWith(source)) &&
    !/[a-z]/.test(answer.values.join('').replaceAll('frac', ''));
  if (
    outcome === 'unparsable' ||
    (!diagnosis && (isQuestionAboutStep || isNewProblem))
  ) {
    return null;
  }
  const verdict = pickWording(
    conversation,
    `こたえは ${markup}では ないよ。`,
    `答えは ${markup} ではないよ。`,
  );
  return buildAnswer(
    ...[diagnosis, slides[2].reason, slides[0].body, slides[1].body].map(
      text => text && verdict + takeSentences(text, 2),
    ),
  );
};
