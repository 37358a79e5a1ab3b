import {SentenceReader} from '../../problem/SentenceReader';
import {DECIMAL} from '../shortQuestions/ShortQuestionReader';

/** What may follow the asked term besides request wording: the data, its unit and the answer's usual form. */
const REQUEST_ENDING_SOURCE = [
  String.raw`\([^()]*\)|(?<=。.*)-?${DECIMAL}[^\d,。]{0,2}|単位[はが:][^,。]{1,2}`,
  '(?:答えは)?小数で|不等号(?:を使って|で)|順に|およそ|約|ど[のれ][くぐ]らい|どの程度',
  '(?:いくら|どれだけ)?(?:である|だ|になる)?と(?:考えられ|いえ|言え|推定でき|予想され)(?:ます|る)か',
].join('|');
/** Captures the noun that the asked term belongs to: the 半径 of 「半径の真の値aの範囲」. */
const OWNER_PATTERN =
  /。.*?([一-鿿ァ-ーA-Z]+)さ?の(?:第.|相対|(?:真の)?値[a-z]?の)?$/;
const GENERIC_OWNER_PATTERN =
  /データ|資料|階級|記録|結果|得点|[点回]数|時間|全[体員]|クラス|生徒|値|真|誤差/;
/** 「次のデータは…です。」, or else what stands before the first number other than a school year. */
const INTRODUCTION_PATTERN =
  /^[次下右]の(?:データ|資料)は[^。]*(?:です|である)。|^(?:\D|\d[年組])*/;
/** After these words a noun derives another value: 「ある数aの平方根」, 「階級の外」. */
const DERIVED_VALUE_PATTERN =
  /階級|ある数|(?<![\da-z(])[a-z]|(?:さ|値)の(?!記録|測定値|小数第)/;
const NOUN_PATTERN =
  /[一-鿿ァ-ーA-Z]+(?=[のがをでに\d]|から|まで|$)|から(?=.+までの)|まで(?=の)/g;

/**
 * The nouns by which `sentence` introduces its whole data. They may be any
 * nouns, whereas a later 女子 or 前半 would select a part.
 */
export function listIntroductoryNouns(
  sentence: string,
  askedTerm: RegExp,
): string[] {
  const [introduction] = INTRODUCTION_PATTERN.exec(sentence)!;
  return askedTerm.test(introduction) ||
    DERIVED_VALUE_PATTERN.test(introduction)
    ? []
    : (introduction.match(NOUN_PATTERN) ?? []);
}

/** True when the last match of `askedTerm` is asked of the described data, in its unit, and nothing else is asked. */
export function asksAboutDescribedData(
  sentence: string,
  askedTerm: RegExp,
): boolean {
  const isMentionedOnce = (word?: string) =>
    word !== undefined && sentence.split(word).length === 2;
  const parts = sentence.split(askedTerm);
  const owner = OWNER_PATTERN.exec(parts.slice(0, -1).join())?.[1];
  const endingReader = new SentenceReader(parts.at(-1)!);
  const askedUnit = endingReader.takeMatch(/何([a-z]+|[一-鿿℃])/)?.[1];
  endingReader.takeMatches(REQUEST_ENDING_SOURCE);
  return (
    endingReader.isFullyRead() &&
    !isMentionedOnce(askedUnit) &&
    (GENERIC_OWNER_PATTERN.test(owner ?? '') || !isMentionedOnce(owner))
  );
}
