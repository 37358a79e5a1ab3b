import {listFigureText, stripRuby} from '@pintoku/common';
import {
  buildAnswer,
  foldMarkup,
  pickWording,
  splitSentences,
  takeSentences,
  type Conversation,
  type Responder,
} from '../conversation';
import {findWorking} from '../findWorking';
import {compilePattern, foldText} from '../foldText';
import {findTerm, listMentionedTerms} from '../glossary';
import {containsNotation, listNotationMentions} from '../messageNotation';
import {mentionsMath, rankPassages} from '../rankPassages';

const TOPIC_PARTICLE =
  '(?:って|とは|[はてが]|の(?=いみ|意味))?[、,]?(?:[い言]うのは|そもそも|結局|けっきょく|つまり|いったい|一体)?';
const WHAT_IS =
  '(?:なに|何)(?![をがかの算ざ]|で[^すし])|な[あー]に|なん(?:[だすや]|です|でし|なの|なん|のこと|[?]|$)|ど[うー][いゆ]う|どんな|どこのこと|いみ|意味|(?:どれ|どっち)(?:のこと)?[?]*$';
const IS_UNKNOWN = '(?:よく)?(?:[わ分]か[らん]|[知し]らな)[^?]{0,4}$';
const DEFINITION_PATTERN = compilePattern(
  `^(.+?)[」"]?(?:${TOPIC_PARTICLE}(?:${WHAT_IS}|${IS_UNKNOWN})|(?:とは|って)[?]*$)`,
);
const ORIGIN_PATTERN = compilePattern(
  'どこから|どっから|どこの|どうや?って(?:[出で]|だ[しす])|なんの(?:かず|数)|何の|って(?:なに|何|なん)|は(?:なに|何)',
);
const HOW_PATTERN = compilePattern(
  'どこ|どっち|どちら|どれ|どの|いつ|なんの|何の|どうや|どうす|なにを|何を|[方]|かた',
);
const WHY_PATTERN = compilePattern(
  'なんで|何で|なぜ|何故|どうして|どーして|どして|なんのため|何のため|理由|りゆう|わけは|必要|ひつよう|だめ|いけない|の[?]*$',
);
/** Below this, a passage shares no number, term or move with the message. */
const MIN_RELEVANT_SCORE = 2;

/** 「くり下がりってなに？」 */
export const respondToTermQuestion: Responder = ({
  foldedMessage,
  explanation,
}) => {
  const isQuestion = DEFINITION_PATTERN.test(foldedMessage);
  const subject =
    DEFINITION_PATTERN.exec(foldedMessage)?.[1] ??
    foldedMessage.replace(/[?。]+$/, '');
  const entry = findTerm(subject);
  if (!entry || !(isQuestion || entry.names.includes(subject))) {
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
  const sources = listNotationMentions(foldedMessage).map(({source}) => source);
  const derivations = explanation.slides
    .slice(0, -1)
    .flatMap(slide => {
      const working = findWorking(slide, sources);
      return working
        ? [{...working, text: `${working.sentence}\n${slide.reason ?? ''}`}]
        : [];
    })
    .sort((left, right) => right.score - left.score);
  const texts = derivations.map(({text}) => text);
  if (
    containsNotation(
      foldText(stripRuby(explanation.problemText)),
      mention.source,
    ) &&
    sources.length === 1
  ) {
    texts.unshift(
      pickWording(
        conversation,
        `${mention.markup}は、もんだいに かいて ある かずだよ。`,
        `${mention.markup} は、問題に書いてある数だよ。`,
      ) + (texts[0] ?? ''),
    );
  }
  // The last step hides the answer behind a □, so no slide shows where it comes from.
  const {body, reason} = explanation.slides[explanation.slides.length - 2];
  if (
    explanation.answer.values.some(value =>
      sources.includes(foldText(value)),
    ) &&
    !derivations.some(({score}) => score > 3 * sources.length)
  ) {
    texts.unshift(`${body}\n${reason}`);
  }
  return texts.length > 0 ? buildAnswer(...texts) : null;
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
  const sources = listNotationMentions(foldedMessage).map(({source}) => source);
  // 「3が9になったのはなぜ」 asks about the step that first shows the 9.
  const changedValue =
    /^(?:なんで|どうして|なぜ)[\d./]+(?:な|です|[?]|$)|[がはてと].*(?:にな|おなじ|同じ|[出で]てく)/.test(
      foldedMessage,
    )
      ? sources.findLast(
          source =>
            !containsNotation(foldMarkup(explanation.problemText), source),
        )
      : undefined;
  const changingStep = explanation.slides.find(
    ({body, reason, figure}) =>
      reason &&
      changedValue &&
      containsNotation(
        foldMarkup(
          [body, ...(figure ? listFigureText(figure) : [])].join('。'),
        ),
        changedValue,
      ),
  );
  const isHow = HOW_PATTERN.test(foldedMessage);
  const passages = [
    ...listStepsFromCurrent(conversation).map(slide => {
      const {title, body, narration, reason = ''} = slide;
      // The working leads in to the reason, so that the reply names this problem's numbers.
      const working = findWorking(slide, sources)?.sentence ?? '';
      return {
        markup: `${title}。${body}。${narration}。${working}。${reason}`,
        reply: [
          ...new Set(
            splitSentences(
              (isHow ? [body, reason] : [working, reason, body]).join('\n'),
            ),
          ),
        ].join('\n'),
      };
    }),
    ...[
      explanation.takeaway,
      explanation.alternativeMethod,
      ...explanation.simplerExplanations,
    ].map(text => ({markup: text, reply: text})),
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
  const termReasons =
    isHow && relevant.length > 0 ? [] : terms.map(term => term.reason);
  // 「xが出たあとは？」 asks for the step after the one that it names.
  const nextStep =
    /(?:あと|後|たら|てから).{0,2}(?:どう|なに|何|つぎ|次|[?]|$)/.test(
      foldedMessage,
    ) &&
    passages[
      Math.min(
        passages.indexOf(ranked[0].item) + 1,
        explanation.slides.length - 4,
      )
    ];
  const isCoveredByStep = terms.every(
    ({names, reason}) =>
      !reason ||
      names.some(name => foldMarkup(ranked[0].item.reply).includes(name)),
  );
  return buildAnswer(
    nextStep && nextStep.reply,
    changingStep &&
      `${takeSentences(changingStep.body, 2)}${changingStep.reason}`,
    ...(isCoveredByStep ? [relevant[0], ...termReasons] : termReasons),
    ...relevant,
    ...(isWhy
      ? [ranked[0].score > 0.5 && ranked[0].item.reply, passages[0].reply]
      : []),
    ...terms.map(term => term.definition + term.example),
    ...passages.map(passage => passage.reply),
  );
};
