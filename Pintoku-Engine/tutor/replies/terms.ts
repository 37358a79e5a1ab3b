import {stripRuby} from '@pintoku/common';
import {listStepSlides} from '../../explanation/selectSlides';
import {matchesMessage} from '../analyzeMessage';
import {buildAnswer, foldMarkup, type Responder} from '../conversation';
import {hasUnknownNoun} from '../findSubject';
import {compilePattern, joinWords} from '../foldText';
import {findTerm, listMentionedTerms} from '../glossary';
import {describeTermInstance} from '../glossary/describeTermInstance';
import {splitSentences} from '../sentences';
import {WHY_PATTERN} from '../vocabulary';

const TOPIC_PARTICLE = `${joinWords('って とは [はてがわ] の(?=いみ|意味)')}?[、,]?`;
const FILLER = `${joinWords('いうのは そもそも けっきょく つまり いったい さ')}?`;
const WHAT_IS = joinWords(`
  (?:なに|何)(?![をがかの算ざで]) な[あー]に (?:なん|何)(?:[だすや]|です|でし|なの|なん|のこと|[?]|$) ど[うー]?[いゆ][うー]
  どんな ど[のんれ]くらい どこのこと いみ 意味 (?:どれ|どっち|どこ)(?:のこと)?(?:だっけ|ですか)?[?]*$
`);
const IS_UNKNOWN =
  '(?:よく)?(?:わか[らん]|しらな|おしえて|(?<!だん|段|九九|くく|こうしき|公式)わすれ)[^?]{0,4}$';
const DEFINITION_PATTERN = compilePattern(
  `^(.+?)[」"]?(?:${TOPIC_PARTICLE}${FILLER}(?:${WHAT_IS}|${IS_UNKNOWN})|(?:とは|って)(?:[?]*$|なに|何|なん[のて]|どう[やす]|\\D{1,4}[?]\\D{1,4}[?]|\\D{1,8}(?:のこと|だっけ)))`,
);

const COMPARISON_PATTERN =
  /^(.+)と(.*?)(?:の|って|[はが])?(?:どう|なにが|何が)?(?:ごっちゃ|くべつ|区別|ちが|違|おなじ|同じ|いっしょ)/;

function findAskedTerm(spelling: string) {
  const subject = DEFINITION_PATTERN.exec(spelling)?.[1];
  if (subject) {
    // 「80xって何」 asks about a term of this problem's expression, not about letters.
    return /\d[a-z]$/.test(subject)
      ? undefined
      : findTerm(subject.replace(/[←、の]?(?:読み方|よみかた)と$/, ''));
  }
  const word = spelling.replace(/[?。]+$/, '');
  const entry = findTerm(word);
  return entry?.names.includes(word) ? entry : undefined;
}

/** 「くり下がりってなに？」: the definition, an example, and the term's use in this problem. */
export const respondToTermQuestion: Responder = conversation => {
  const {foldedMessage, messageReading, explanation} = conversation;
  const entry = findAskedTerm(foldedMessage) ?? findAskedTerm(messageReading);
  // 「高さってどこ？」 is better served by how to find it than by what it is.
  if (
    !entry ||
    COMPARISON_PATTERN.test(foldedMessage) ||
    /どこ|どれ|どっち|どう[やす]/.test(foldedMessage)
  ) {
    return null;
  }
  if (entry.reason && matchesMessage(conversation, WHY_PATTERN)) {
    return buildAnswer(entry.reason + entry.definition);
  }
  const instance = describeTermInstance(entry.term, explanation);
  const usage = listStepSlides(explanation.slides)
    .flatMap(({body}) => splitSentences(body).slice(0, 1))
    .find(
      sentence =>
        /(?<!\^)[2-9]|\d\d/.test(sentence) &&
        !stripRuby(sentence).startsWith(entry.term) &&
        foldMarkup(sentence).includes(entry.names[0]),
    );
  return buildAnswer(
    instance && entry.definition + instance,
    usage && `${entry.definition}${entry.example}ここでは、${usage}`,
    entry.definition + entry.example,
    entry.definition,
    entry.reason,
  );
};

/** 「じこくとじかんのちがいは？」 */
export const respondToTermComparison: Responder = conversation => {
  const [, ...subjects] =
    COMPARISON_PATTERN.exec(conversation.foldedMessage) ?? [];
  const [ownTerm] = listMentionedTerms(
    foldMarkup(conversation.explanation.problemText),
  ).filter(({term}) =>
    conversation.explanation.slides.some(({body}) =>
      foldMarkup(body).includes(term),
    ),
  );
  const entries = [
    ...new Set(
      subjects.flatMap(
        subject => (subject ? findTerm(subject) : ownTerm) ?? [],
      ),
    ),
  ];
  return entries.length === 2
    ? buildAnswer(
        entries.map(({definition}) => definition).join('') + entries[1].example,
      )
    : null;
};

/** 「ベクトルってなに」 */
export const respondToUnknownTerm: Responder = conversation => {
  const {morphemes, explanation} = conversation;
  const index = morphemes.findIndex(({surface}) =>
    /^(?:って|と)/.test(surface),
  );
  return index > 0 &&
    hasUnknownNoun(
      {...conversation, morphemes: [morphemes[index - 1]]},
      explanation,
    )
    ? {
        ...buildAnswer(
          `ごめんね、その ことばは せつめいできないよ。${explanation.takeaway}`,
        ),
        isGuess: true,
      }
    : null;
};
