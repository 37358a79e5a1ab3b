import {
  NUMBER_OR_BLANK,
  parseNumber,
  type ShortQuestionReader,
} from '../shortQuestions/ShortQuestionReader';
import {getUnit} from './quantity';

export const MOVERS = '自動車|自転車|電車|列車|バス|新幹線|飛行機|車|人';
export const MOTION_WORDS = `${MOVERS}|(?:進[みむめん]|走[りるっ]|歩[きくい])(?:ました|ますか?|[ただ])?|かか(?:る|りますか?|りました)|速さ|道のり|時間`;

export function takeSpeeds(reader: ShortQuestionReader) {
  return reader
    .takeMatches(
      `([時分秒])速(?:(?:に(?:なお)?すると|で|は)?(${NUMBER_OR_BLANK})([ck]?m))?`,
    )
    .map(([, prefix, amount = '□', symbol]) => ({
      name: `${prefix}速`,
      timeUnit: getUnit(prefix.replace('時', '時間')),
      amount: amount === '□' ? undefined : parseNumber(amount),
      lengthUnit: symbol ? getUnit(symbol) : undefined,
    }));
}
