import {markProblem} from '../../marking/markProblem';
import {areExpressionsEqual} from '../../verification/environments';
import {verifyStatements} from '../../verification/verifyStatements';
import {
  buildAnswer,
  explainVariant,
  foldMarkup,
  pickWording,
  type Conversation,
  type ReplyCandidates,
  type Responder,
} from '../conversation';
import {listStatements} from '../slideStatements';
import {compilePattern} from '../foldText';
import {inferMistake} from '../inferMistake';
import {
  containsNotation,
  listNotationMentions,
  listNumbers,
  type NotationMention,
} from '../messageNotation';
import {sortByRelevance} from '../rankPassages';
import {WHY_PATTERN} from '../vocabulary';
import {isInExplanation} from './answerRequests';
import {describeCheck} from './check';
import {explainStep, findNearestMove} from '../stepTexts';

const UNIT =
  '(?:[a-z]+\\^?\\d?|[%°]|(?!倍[はを])[一-鿿]り?|こ|つ|にん|えん|[ほぼぽ]ん|まい|さつ|[ひびぴ]き|だい|わ|かい|さい|[ふぷ]ん|ど|せんち|ぱーせんと)?';
const TIME_PATTERN = /\d+(?:時間?|じ(?:かん)?)\d+(?:分|[ふぷ]ん)/;
const OFFER_PATTERN = compilePattern(
  `^${UNIT}(?:` +
    [
      'で(?:[あ合]って|いい|正解|せいかい|しょ|すか|すよね|は(?:ない|だめ)|も(?:いい|正解|まる|(?:おなじ|同じ)(?!考|かんが|やり|方|よう|ふう)))',
      'じゃ(?:ない|だめ|ね|あかん|いけな)|だと(?:思|おも|だめ|ばつ)|だよね|かな|かも|ちゃう|やろ',
      'にな(?:った|っちゃ|ってしま|りました|らない|る(?:んだ|けど|よ))|に(?:でき|し(?:た|ちゃ|ても))|(?:って|と)(?:[書か]い|[答こ]|[出で]た|なっ|[言い]って)|は(?:だめ|ちがう|違|まちが|間違)',
      '[もが](?:答|こた)え|だけ(?:じゃ|でしょ|だと)|のまま|まで(?:は|しか)?(?:でき|[いき]った|[き来]た|[出で]た)|で(?:おわり|終わり|[とや止]め)|(?:って|と)(?:思|おも)|でした|だった(?!ら)|なった',
      '(?:です|だ)?[?!。]*$',
    ].join('|') +
    ')',
);

function replyToStatement(
  conversation: Conversation,
  markup: string,
  correction?: string,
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
        `ううん、${markup} には ならないよ。`,
        `ううん、${markup} は成り立たないよ。`,
      );
  const texts = sortByRelevance(
    conversation.foldedMessage,
    slides.slice(2, -1).map(explainStep),
  );
  return buildAnswer(
    !isTrue && correction && correction + texts[0],
    ...texts.map(text => verdict + text),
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
    takeaway,
  } = explanation;
  const time = TIME_PATTERN.exec(foldedMessage)?.[0];
  const mentions = time
    ? [{source: time, markup: time, hasOperation: false}]
    : listNotationMentions(foldedMessage);
  const getOffer = ({source}: NotationMention) =>
    OFFER_PATTERN.exec(
      foldedMessage.slice(foldedMessage.lastIndexOf(source) + source.length),
    );
  const mention = mentions.findLast(getOffer);
  if (!mention) {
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
      isAnswerUnlocked && praise + describeCheck(conversation),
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
      hasOperation && !/[a-z√]/.test(source)
        ? opening + takeaway
        : `${hint}\n${slides[slides.length - 2].body}`,
      hint,
    );
  }
  // 「-3^2って9じゃないの」 offers the value of a part, not the answer.
  const subject = mentions.find(
    other =>
      other !== mention &&
      /.[-+×÷^]|√/.test(other.source) &&
      !other.source.includes('=') &&
      /^(?:って|[はて])/.test(foldedMessage.split(other.source)[1]),
  );
  if (subject && !mistakeName && !source.includes('=')) {
    const value =
      listNumbers(subject.source).every(number =>
        isInExplanation(conversation, number),
      ) && explainVariant(conversation, subject.markup)?.answer.text;
    return replyToStatement(
      conversation,
      `${subject.markup.slice(0, -1)}=${markup.slice(1)}`,
      value ? `ううん、${subject.markup} は ${value} に なるよ。` : undefined,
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
        'その値は答えの1つだけれど、それだけでは全部そろっていないよ。',
      ) + takeaway,
    );
  }
  if (!diagnosis && hasOperation && source.includes('=')) {
    return replyToStatement(conversation, markup);
  }
  const isQuestionAboutStep =
    (isInExplanation(conversation, source) &&
      (hasOperation || WHY_PATTERN.test(foldedMessage))) ||
    (containsNotation(foldMarkup(prompt), source) &&
      /(?<!答え?|こたえ)[はが]$/.test(foldedMessage.split(source)[0]));
  const isNewProblem =
    hasOperation &&
    !explanation.expression &&
    !/[a-z]/.test(answer.values.join('').replaceAll('frac', ''));
  if (
    outcome === 'unparsable' ||
    (!diagnosis && (isQuestionAboutStep || isNewProblem))
  ) {
    return null;
  }
  const verdict = pickWording(
    conversation,
    `${hasOperation && explanation.expression ? 'しき' : 'こたえ'}は ${markup}では ないよ。`,
    `${hasOperation && explanation.expression ? '式' : '答え'}は ${markup} ではないよ。`,
  );
  const isIntermediate =
    !containsNotation(foldMarkup(prompt), source) && source.length > 1;
  const stepIndex = isIntermediate
    ? slides.findIndex(
        slide =>
          slide.reason &&
          listStatements(slide).some(sentence =>
            containsNotation(foldMarkup(sentence), source),
          ),
      )
    : -1;
  const working =
    stepIndex >= 0 && slides[Math.min(stepIndex + 1, slides.length - 2)].body;
  return buildAnswer(
    diagnosis &&
      `${verdict}${diagnosis}\n${findNearestMove(conversation, diagnosis) || takeaway}`,
    working &&
      `${verdict}${pickWording(conversation, 'それは、とちゅうで でてくる かずだね。', 'それは、とちゅうで出てくる数だね。')}${working}`,
    ...[
      ...sortByRelevance(
        hasOperation ? foldedMessage : '',
        slides.slice(2, -1).map(({body}) => `${body}\n${takeaway}`),
      ),
      slides[0].body,
      slides[1].body,
    ].map(
      text =>
        verdict +
        (inferMistake(explanation, source.replace(/^[a-z]=/, '')) ?? '') +
        text,
    ),
  );
};
