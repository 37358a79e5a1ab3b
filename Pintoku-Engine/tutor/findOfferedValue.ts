import {findCommonReply} from './commonQuestions';
import {foldMarkup, type Conversation} from './conversation';
import {compilePattern, compileWords, joinWords} from './foldText';
import {
  containsNotation,
  listNotationMentions,
  type NotationMention,
} from './messageNotation';
import {WHY_PATTERN} from './vocabulary';

const UNIT = joinWords(String.raw`
  °?[a-z]+\^?\d? [%°] (?!倍[はを])[一-鿿]り? こ つ にん えん [ほぼぽ]ん まい さつ [ひびぴ]き だい わ かい さい [ふぷ]ん ど とおり センチ パーセント
`);
const OFFER_ENDING = joinWords(`
  で(?:[あ合]っ|いい|[良よ][いく]|[正せ][解い]|しょ|すか|すよね|は(?:ない|だめ)|おわり|終わり|[とや止]め|した|おけ|ok|まる)
  でも(?:いい|正解|せいかい|まる|丸|(?:おなじ|同じ)(?!考|かんが|やり|方|よう|ふう))
  じゃ(?!なくて)[なだねいん] [だや]と(?:思|おも|だめ) だよね だった(?!ら) だけ(?:じゃ|でしょ|だと) だろ かな かも やろ やん やんな っしょ
  に?な(?:った(?!ら)|っちゃ|ってしま|りました|らない|る(?:ん[だや]|けど|よ|[。!]*$)) に(?:でき|し(?:た(?!ら)|ちゃ|ても)) (?:って|と)?し(?:たら|ちゃ)だめ
  (?:って|と)(?:[書か]い|[答こ]|[出で]た|なっ|[言い]って|思|おも) は(?:だめ|ちがう|違|まちが|間違) [もが](?:答|こた)え のまま ちゃう [?] と?(?:ちがう|違う)[のん]?[?]*$ まで(?:は|しか)?(?:でき|いった|[き来出で]た)
  (?:です|だよ?)?[?!。]*$
`);
const OFFER_PATTERN = compilePattern(`^${UNIT}?${OFFER_ENDING}`);
const TIME_PATTERN = /\d+(?:時間?|じ(?:かん)?)\d+(?:分|[ふぷ]ん)/;
/** Words before a number that make it a part of the working: 「ルートの中5になる」, 「なんの4」. */
const PART_PATTERN = compileWords(
  String.raw`(?:なんの|何の|中|なか|たらあまり|分[母子]|ぶん[ぼし])[がは]?$ ^あまり$ のに${WHY_PATTERN.source}$ ^[\d.]+は$ (?:倍|ばい)にし`,
);

/** The value that a message puts forward as the answer: 「12であってる？」, 「2/5になった」. */
export function findOfferedValue(
  conversation: Conversation,
): NotationMention | undefined {
  const {foldedMessage, explanation} = conversation;
  const time = TIME_PATTERN.exec(foldedMessage)?.[0];
  const mentions = time
    ? [{source: time, markup: time, hasOperation: false}]
    : listNotationMentions(foldedMessage);
  return mentions.findLast(({source, hasOperation}) => {
    const index = foldedMessage.lastIndexOf(source);
    const before = foldedMessage.slice(0, index);
    const isGiven = containsNotation(
      foldMarkup(explanation.problemText),
      source,
    );
    return (
      OFFER_PATTERN.test(foldedMessage.slice(index + source.length)) &&
      !/[\d.]$/.test(before) &&
      !PART_PATTERN.test(before) &&
      !(
        isGiven &&
        (/(?<!答え?|こたえ)[はが]$/.test(before) || WHY_PATTERN.test(before))
      ) &&
      !(hasOperation && !/[a-z]/.test(source) && findCommonReply(conversation))
    );
  });
}
