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
import {findOfferedValue} from '../findOfferedValue';
import {inferMistake} from '../inferMistake';
import {
  containsNotation,
  listNotationMentions,
  listNumbers,
} from '../messageNotation';
import {sortByRelevance} from '../rankPassages';
import {WHY_PATTERN} from '../vocabulary';
import {isInExplanation} from './answerRequests';
import {describeCheck} from './check';
import {
  explainCalculation,
  explainStep,
  findNearestMove,
  splitBody,
} from '../stepTexts';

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
  const mention = findOfferedValue(conversation);
  if (!mention) {
    return null;
  }

  const {source, markup, hasOperation} = mention;
  const {outcome, hint, mistakeName} = markProblem(
    {
      prompt,
      answer,
      mistakes: [
        ...mistakes,
        ...(explainCalculation(conversation)?.mistakes ?? []),
      ],
      hint: slides[0].body,
    },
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
  const subject = listNotationMentions(foldedMessage).find(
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
      value && (isAnswerUnlocked || value !== answer.text)
        ? `ううん、${subject.markup} は ${value} に なるよ。`
        : undefined,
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
    isInExplanation(conversation, source) &&
    (hasOperation || WHY_PATTERN.test(foldedMessage));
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
      `${pickWording(conversation, verdict, `答えは ${markup} ではなくて、「${mistakeName}」が原因かもしれないよ。`)}${diagnosis}\n${findNearestMove(conversation, diagnosis) || takeaway}`,
    working &&
      `${verdict}${pickWording(conversation, 'それは、とちゅうで でてくる かずだね。', 'それは、とちゅうで出てくる数だね。')}${working}`,
    ...[
      ...sortByRelevance(
        hasOperation ? foldedMessage : '',
        slides
          .slice(2, -1)
          .map(slide => [...splitBody(slide), takeaway].join('\n')),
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
