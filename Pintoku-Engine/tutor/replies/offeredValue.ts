import {stripRuby} from '@pintoku/common';
import {getLastStep, listStepSlides} from '../../explanation/selectSlides';
import {markProblem, type MarkingResult} from '../../marking/markProblem';
import {areExpressionsEqual} from '../../verification/environments';
import {verifyStatements} from '../../verification/verifyStatements';
import {
  buildAnswer,
  explainVariant,
  foldBaseText,
  pickWording,
  type Conversation,
  type ReplyCandidates,
  type Responder,
} from '../conversation';
import {isInExplanation} from '../foldExplanation';
import {listNumbers} from '../messageNotation';
import {sortByRelevance} from '../relevance';
import {explainStep} from '../stepTexts';
import {findOfferedValue, type OfferedValue} from '../values/findOfferedValue';
import {describeCheck} from './check';
import {describeRemainingWork, replyToWrongValue} from './wrongValue';

const MIN_VALUE_PROBABILITY = 0.03;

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
        `うん、${markup} は あって いるよ。`,
        `うん、${markup} は合っているよ。`,
      )
    : (correction ??
      pickWording(
        conversation,
        `ううん、${markup} には ならないよ。`,
        `ううん、${markup} は成り立たないよ。`,
      ));
  return buildAnswer(
    ...sortByRelevance(
      conversation,
      listStepSlides(slides).map(explainStep),
    ).map(text => verdict + text),
  );
}

/** 「-3^2って9じゃないの」 */
function replyAboutPart(
  conversation: Conversation,
  subject: NonNullable<OfferedValue['subject']>,
  markup: string,
): ReplyCandidates {
  const {explanation, isAnswerUnlocked} = conversation;
  const value =
    listNumbers(subject.source).every(number =>
      isInExplanation(explanation, number),
    ) && explainVariant(conversation, subject.markup)?.answer.text;
  return replyToStatement(
    conversation,
    `${subject.markup.slice(0, -1)}=${markup.slice(1)}`,
    value && (isAnswerUnlocked || value !== explanation.answer.text)
      ? `ううん、${subject.markup} は ${value} に なるよ。`
      : undefined,
  );
}

function replyToRightValue(
  conversation: Conversation,
  markup: string,
): ReplyCandidates {
  const {takeaway} = conversation.explanation;
  // While the answer is locked the reply does not repeat it, which the leak check would hold back.
  const praise = pickWording(
    conversation,
    'せいかい、それで あって いるよ！',
    '正解、それで合っているよ！',
  );
  return buildAnswer(
    conversation.isAnswerUnlocked &&
      praise.replace('それ', () => markup) + describeCheck(conversation),
    praise + takeaway,
    praise,
  );
}

/** 「Bがこんでる？」, for an answer that is one of several choices. */
function replyToChoice(conversation: Conversation): ReplyCandidates | null {
  const {answer, slides} = conversation.explanation;
  const [choice, ...others] = (answer.choices ?? []).filter(text =>
    conversation.foldedMessage.includes(foldBaseText(text)),
  );
  if (!choice || others.length > 0) {
    return null;
  }
  return stripRuby(choice) === stripRuby(answer.text)
    ? replyToRightValue(conversation, `「${choice}」`)
    : buildAnswer(
        `こたえは「${choice}」では ないよ。${explainStep(getLastStep(slides))}`,
      );
}

function markOffer(
  {explanation, calculation}: Conversation,
  {input}: OfferedValue,
): MarkingResult {
  const {problemText, answer, mistakes, grade} = explanation;
  return markProblem(
    {
      prompt: problemText,
      answer,
      mistakes: [...mistakes, ...(calculation?.mistakes ?? [])],
      hint: '',
    },
    input,
    grade,
  );
}

/** 「12であってる？」: marks the value, and names the mistake that gives it. */
export const respondToOfferedValue: Responder = conversation => {
  const {explanation, isAnswerUnlocked} = conversation;
  const {answer, slides, takeaway, expression} = explanation;
  const offer = findOfferedValue(conversation);
  if (!offer) {
    return replyToChoice(conversation);
  }
  const {markup, parts, subject} = offer;
  const [{hasOperation, source}] = parts;
  const lastStep = getLastStep(slides).body;
  if (
    subject &&
    !source.includes('=') &&
    !answer.values.some(value => areExpressionsEqual(value, subject.source))
  ) {
    return replyAboutPart(conversation, subject, parts[0].markup);
  }

  const marking = markOffer(conversation, offer);
  if (marking.outcome === 'correct') {
    return replyToRightValue(conversation, markup);
  }
  const isProgressReport =
    /^まで|^[にと](?:なお|直|なら|並)/.test(parts[0].textAfter) ||
    (hasOperation && !marking.mistakeName);
  const remainingWork =
    isProgressReport && describeRemainingWork(conversation, source);
  if (remainingWork) {
    return buildAnswer(
      pickWording(
        conversation,
        'うん、そこまで あって いるよ。',
        'うん、そこまで合っているよ。',
      ) + remainingWork,
    );
  }
  if (marking.outcome === 'wrong_form') {
    const opening = pickWording(
      conversation,
      `${markup}でも、おなじ かずに なるね。`,
      `${markup}でも、同じ大きさになるね。`,
    );
    return buildAnswer(
      hasOperation && !/[a-z√]/.test(source) && !/[×^]|times/.test(answer.text)
        ? opening + takeaway
        : `${marking.hint}\n${lastStep}`,
      marking.hint,
    );
  }
  const isEveryPartRight =
    answer.values.length > 1 &&
    parts.every(part =>
      part.source.includes('=')
        ? verifyStatements([part.markup], explanation).length === 0 &&
          !part.hasOperation
        : answer.values.some(value => areExpressionsEqual(value, part.source)),
    );
  if (isEveryPartRight && !marking.mistakeName) {
    const opening = pickWording(
      conversation,
      'おしい、その かずは こたえに 入って いるよ。',
      'おしい、その数は答えに入っているよ。',
    );
    return buildAnswer(
      isAnswerUnlocked && `${opening}ぜんぶ かくと、${answer.text}だね。`,
      `${opening}なにの かずか、ほかにも こたえる ことが ないかを たしかめよう。`,
    );
  }
  // A story's 「5×5=25」 can be a true statement and still the wrong 式.
  if (
    !marking.mistakeName &&
    hasOperation &&
    source.includes('=') &&
    (!expression || /[a-z]/.test(source))
  ) {
    return replyToStatement(conversation, parts[0].markup);
  }
  const isAboutWorking =
    !marking.mistakeName &&
    (hasOperation
      ? isInExplanation(explanation, source)
      : parts[0].textAfter.startsWith('でも'));
  return marking.outcome === 'unparsable' || isAboutWorking
    ? null
    : replyToWrongValue(conversation, offer, marking);
};

/** 「5あまり10はなんでバツ？」: a question about a value of the child's that can be diagnosed. */
export const respondToKnownValue: Responder = conversation => {
  const offer = findOfferedValue(conversation);
  if (!offer?.isExplicit) {
    return null;
  }
  const [{source, textAfter}] = offer.parts;
  const isOfferedAsAnswer =
    !isInExplanation(conversation.explanation, source) ||
    /^で(?:おわ|終わ)/.test(textAfter);
  const mistakeName =
    isOfferedAsAnswer && markOffer(conversation, offer).mistakeName;
  // A general diagnosis fits many short numbers, so for those it needs the classifier's support.
  const isDiagnosed =
    conversation.probabilities.value >= MIN_VALUE_PROBABILITY ||
    /\.\d{2,}$/.test(source)
      ? mistakeName
      : conversation.explanation.mistakes.some(
          ({name}) => name === mistakeName,
        );
  return offer.subject || isDiagnosed
    ? respondToOfferedValue(conversation)
    : null;
};
