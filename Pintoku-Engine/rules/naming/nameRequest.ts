import type {Problem} from '../../problem/types';
import {ShortQuestionReader} from '../shortQuestions/ShortQuestionReader';

const CALL = '(?:い(?:います|うでしょう|う)|言(?:います|う)|よびます)か?';
const NOUN = '(?:[三四]角形|図形|立体|角柱|形)';
const REQUEST_PATTERN = new RegExp(
  `□という${NOUN}|どんな${NOUN}(?:ができますか|になりますか)?|□と${CALL}|名前(?:は□)?|名まえ|な前|(?<=面の形)を(?:答え|いい|書き)なさい`,
);

export const NAME_REQUEST_TRIGGER =
  /と(?:い[いう]|言|よび)|どんな[三四図立形]|名前|[名な]まえ|面の形/;

/** Takes 「何といいますか」 and its variants. False when the question asks for anything else. */
export function takeNameRequest(reader: ShortQuestionReader): boolean {
  return reader.takeMatch(REQUEST_PATTERN) !== null;
}

/** The match of `description` when the question asks only for the name of what it describes. */
export function matchDescription(
  problem: Problem,
  description: string,
): RegExpExecArray | null {
  if (!NAME_REQUEST_TRIGGER.test(problem.sentence)) {
    return null;
  }
  const reader = new ShortQuestionReader(problem);
  const match = takeNameRequest(reader) && reader.takeMatch(description);
  return match && reader.isFullyRead() ? match : null;
}
