import {stripRuby} from '@pintoku/common';
import {
  buildAnswer,
  foldMarkup,
  pickWording,
  splitSentences,
  type Conversation,
  type Responder,
} from '../conversation';
import {compilePattern, foldText} from '../foldText';
import {findTerm, listMentionedTerms} from '../glossary';
import {containsNotation, listNotationMentions} from '../messageNotation';
import {mentionsMath, rankPassages} from '../rankPassages';

const DEFINITION_PATTERN = compilePattern(
  '^(.+?)[」"]?(?:(?:って|とは|は|の(?=いみ|意味)|て|が)[、,]?(?:いうのは|言うのは)?(?:なに|何(?![でをがか])|なあに|なーに|なん(?:だ|です|でし|なの|なん|のこと|や|[?]|$)|ど[うー][いゆ]う|どんな|どれ|どこのこと|どっち|いみ|意味)|とは[?]*$|って[?]*$)',
);
const ORIGIN_PATTERN = compilePattern(
  'どこから|どっから|どこの|どうや?って(?:[出で]|だ[しす])|なんの(?:かず|数)|何の|って(?:なに|何|なん)|は(?:なに|何)',
);
export const WHY_PATTERN = compilePattern(
  'なんで|何で|なぜ|何故|どうして|どーして|どして|なんのため|何のため|理由|りゆう|わけは|必要|ひつよう|だめ|いけない|の[?]*$',
);
/** Below this, a passage shares no number, term or move with the message. */
const MIN_RELEVANT_SCORE = 2;

/** 「くり下がりってなに？」 */
export const respondToTermQuestion: Responder = ({
  foldedMessage,
  explanation,
}) => {
  const subject =
    DEFINITION_PATTERN.exec(foldedMessage)?.[1] ??
    foldedMessage.replace(/[?。]+$/, '');
  const entry = findTerm(subject);
  if (!entry) {
    return null;
  }
  const usage = explanation.slides.find(slide =>
    foldMarkup(slide.title + slide.body).includes(entry.names[0]),
  );
  return buildAnswer(
    entry.definition + entry.example,
    usage?.reason,
    entry.reason,
  );
};

/** 「28ってどこから出てきたの？」 */
export const respondToNumberOrigin: Responder = conversation => {
  const {foldedMessage, explanation} = conversation;
  const originIndex = foldedMessage.search(ORIGIN_PATTERN);
  const mention =
    listNotationMentions(foldedMessage.slice(0, originIndex)).at(-1) ??
    listNotationMentions(foldedMessage)[0];
  if (originIndex < 0 || !mention) {
    return null;
  }
  const {source, markup} = mention;
  const hasSource = (text: string) =>
    containsNotation(foldText(stripRuby(text)), source);
  const isResultOf = (text: string) =>
    containsNotation(
      foldText(stripRuby(text)).replace(/=/g, ' ='),
      `=${source}`,
    );
  const steps = rankPassages(
    foldedMessage,
    explanation.slides.filter(
      slide => slide.reason && hasSource(slide.body + slide.reason),
    ),
    slide => slide.body,
  )
    .map(({item}) => item)
    .sort(
      (left, right) =>
        Number(isResultOf(right.body)) - Number(isResultOf(left.body)),
    );
  const derivations = steps.flatMap(({body, reason = ''}) => {
    const sentence =
      splitSentences(body).find(isResultOf) ??
      splitSentences(body).find(hasSource);
    return sentence ? [`${sentence}\n${reason}`, body] : [reason];
  });
  const given =
    hasSource(explanation.problemText) &&
    pickWording(
      conversation,
      `${markup}は、もんだいに かいて ある かずだよ。`,
      `${markup} は、問題に書いてある数だよ。`,
    ) + (steps[0]?.reason ?? '');
  // In 「4√2の4」 the child points at a number inside a later result.
  const isGiven =
    listNotationMentions(foldedMessage).length === 1 &&
    !steps.some(step => isResultOf(step.body));
  const texts = isGiven ? [given, ...derivations] : [...derivations, given];
  return texts.some(Boolean) ? buildAnswer(...texts) : null;
};

/** The steps' reasons, starting at the slide that the child was looking at. */
function listStepsFromCurrent({
  explanation: {slides},
  slideIndex = 0,
}: Conversation) {
  return [...slides.slice(slideIndex), ...slides.slice(0, slideIndex)].filter(
    slide => slide.reason,
  );
}

/** 「なんで5をわけるの？」, and any other question that names a step. */
export const respondToStepQuestion: Responder = conversation => {
  const {foldedMessage, explanation} = conversation;
  const passages = [
    ...listStepsFromCurrent(conversation).map(({title, body, reason}) => ({
      markup: `${title}。${body}。${reason}`,
      reply: reason,
    })),
    {markup: explanation.takeaway, reply: explanation.takeaway},
  ];
  const ranked = rankPassages(
    foldedMessage,
    passages,
    passage => passage.markup,
  );
  const relevant = ranked
    .filter(({score}) => score >= MIN_RELEVANT_SCORE)
    .map(({item}) => item.reply);
  const terms = listMentionedTerms(foldedMessage);
  const isWhy = WHY_PATTERN.test(foldedMessage);
  if (
    !isWhy &&
    !(mentionsMath(foldedMessage) && relevant.length + terms.length > 0)
  ) {
    return null;
  }
  // A general reason comes first when the best step does not speak of that term.
  const termReasons = terms.map(term => term.reason);
  const isCoveredByStep = terms.every(
    ({names, reason}) =>
      !reason ||
      names.some(name => foldMarkup(ranked[0].item.markup).includes(name)),
  );
  return buildAnswer(
    ...(isCoveredByStep ? [relevant[0], ...termReasons] : termReasons),
    ...relevant,
    ...terms.map(term => term.definition + term.example),
    ...passages.map(passage => passage.reply),
  );
};
