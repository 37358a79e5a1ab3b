import {listMathSpans, stripRuby} from '@pintoku/common';
import {normalizeAnswer} from '../../marking/normalizeAnswer';
import type {Conversation} from '../conversation';
import {compilePattern, foldText, joinWords} from '../foldText';
import {listNotationMentions, type NotationMention} from '../messageNotation';
import {restoreUnitSymbol} from '../vocabulary';

const OFFER_ENDING = joinWords(`
  で(?:[あ合]っ|いい|[良よ][いく]|[正せ][解い]|しょ|すか|すよね|は(?:ない|だめ)|おわり|終わり|[とや止]め|した|おけ|ok|まる)
  でも(?:いい|正解|せいかい|まる|丸|(?:おなじ|同じ)(?!考|かんが|やり|方|よう|ふう))
  じゃ(?!なくて)[なだねいん] [だや]と(?:思|おも|だめ) だよね だった(?!ら) だけ(?:じゃ|でしょ|だと) だろ かな かも やろ やん やんな っしょ
  に?な(?:った(?!ら)|っちゃ|ってしま|りました|らない|る(?:ん[だや]|けど|よ|[。!]*$)) に(?:でき|し(?:た(?!ら)|ちゃ|ても)) (?:って|と)?し(?:たら|ちゃ)だめ
  (?:って|と)(?:[書か]い|[答こ]|[出で]た|なっ|[言い]って|思|おも) (?:は|だと)(?:なんで|どうして|なぜ)?(?:だめ|ばつ|ちがう|違|まちが|間違) [もが](?:答|こた)え のまま ちゃう [?] と?(?:ちがう|違う)[のん]?[?]*$ まで(?:は|しか)?(?:でき|いった|[き来出で]た)
  (?:です|だよ?)?[?!。]*$
`);
const OFFER_PATTERN = compilePattern(`^${OFFER_ENDING}`);
/** What stands between the parts of 1km450m, x=3、y=-1 or 大人2人で子ども3人. */
const PART_SEPARATOR_PATTERN =
  /^(?:[、,とか]?|[、,でと]+(?!答え|こたえ)[^\d、,]{1,6})$/;

export interface OfferedValue {
  /** For marking. */
  input: string;
  markup: string;
  parts: NotationMention[];
  /** The words after it offer it, as in 〜になった. */
  isExplicit: boolean;
  /** The -3^2 of 「-3^2って9じゃないの」, whose value is offered instead of the answer. */
  subject?: NotationMention;
}

function getSeparator(left: NotationMention, right: NotationMention): string {
  return right.textBefore.slice(
    left.textBefore.length + left.source.length + left.unit.length,
  );
}

/** The value that a message puts forward: 「12であってる？」, 「よんひき」, 「x=3、y=-1になった」. */
export function findOfferedValue({
  message,
  foldedMessage,
  explanation,
}: Conversation): OfferedValue | null {
  const capitals =
    listMathSpans(explanation.answer.text)
      .join('')
      .match(/(?<![a-z]{2})[A-Z]/g) ?? [];
  const restoreCapitals = (text: string) =>
    text.replace(
      /\\[a-z]+|[a-z]/g,
      letter =>
        capitals.find(capital => capital.toLowerCase() === letter) ?? letter,
    );
  const mentions = listNotationMentions(
    /\d/.test(foldedMessage) && !/\d[万億兆千]/.test(foldedMessage)
      ? foldedMessage
      : foldText(normalizeAnswer(stripRuby(message))),
  ).map(mention => ({
    ...mention,
    source: restoreCapitals(mention.source),
    markup: restoreCapitals(mention.markup),
  }));
  const last =
    mentions.findLast(({textAfter}) => OFFER_PATTERN.test(textAfter)) ??
    mentions.at(-1);
  if (!last) {
    return null;
  }
  const parts = [last];
  const earlierMentions = mentions.slice(0, mentions.indexOf(last));
  for (const mention of earlierMentions.toReversed()) {
    const separator = getSeparator(mention, parts[0]);
    const isNeeded = parts.length < explanation.answer.values.length;
    if (
      mention.hasOperation ||
      (separator && !(isNeeded && PART_SEPARATOR_PATTERN.test(separator)))
    ) {
      break;
    }
    parts.unshift(mention);
  }
  const hasUnit = parts.length > 1 || !/^[\d.]+$/.test(explanation.answer.text);
  const joinParts = (
    getText: (part: NotationMention) => string,
    comma: string,
  ) =>
    parts
      .map(
        (part, index) =>
          (index > 0 && getSeparator(parts[index - 1], part) ? comma : '') +
          getText(part) +
          restoreUnitSymbol(hasUnit ? part.unit : '')
            .replace(/\^?2/, '²')
            .replace(/\^?3/, '³'),
      )
      .join('');
  return {
    input: joinParts(({source}) => source, ', '),
    markup: joinParts(
      ({source, markup}) => (/^[\d.]+$/.test(source) ? source : markup),
      '、',
    ),
    parts,
    isExplicit: OFFER_PATTERN.test(last.textAfter),
    subject: earlierMentions.find(
      ({source, textAfter}) =>
        /.[-+×÷^]|√/.test(source) &&
        !source.includes('=') &&
        /^(?:って|[はて])/.test(textAfter),
    ),
  };
}
