import {buildAnswer, type Responder} from '../conversation';
import {compilePattern, joinWords} from '../foldText';
import {findTerm} from '../glossary';
import {describeTermInstance} from '../glossary/describeTermInstance';

const TOPIC_PARTICLE = `${joinWords('って とは [はてがわ] の(?=いみ|意味)')}?[、,]?`;
const FILLER = `${joinWords('いうのは そもそも けっきょく つまり いったい さ')}?`;
const WHAT_IS = joinWords(`
  (?:なに|何)(?![をがかの算ざで]) な[あー]に (?:なん|何)(?:[だすや]|です|でし|なの|なん|のこと|[?]|$) ど[うー]?[いゆ][うー]
  どんな どこのこと いみ 意味 (?:どれ|どっち|どこ)(?:のこと)?(?:だっけ|ですか)?[?]*$
`);
const IS_UNKNOWN = '(?:よく)?(?:わか[らん]|しらな|おしえて)[^?]{0,4}$';
const DEFINITION_PATTERN = compilePattern(
  `^(.+?)[」"]?(?:${TOPIC_PARTICLE}${FILLER}(?:${WHAT_IS}|${IS_UNKNOWN})|(?:とは|って)[?]*$)`,
);

function findAskedTerm(spelling: string) {
  const subject = DEFINITION_PATTERN.exec(spelling)?.[1];
  if (subject) {
    return findTerm(subject);
  }
  const word = spelling.replace(/[?。]+$/, '');
  const entry = findTerm(word);
  return entry?.names.includes(word) ? entry : undefined;
}

/** 「くり下がりってなに？」: the definition, an example, and the term's use in this problem. */
export const respondToTermQuestion: Responder = ({
  foldedMessage,
  messageReading,
  explanation,
}) => {
  const entry = findAskedTerm(foldedMessage) ?? findAskedTerm(messageReading);
  if (!entry) {
    return null;
  }
  const instance = describeTermInstance(entry.term, explanation);
  return buildAnswer(
    instance && entry.definition + instance,
    entry.definition + entry.example,
    entry.definition,
    entry.reason,
  );
};
