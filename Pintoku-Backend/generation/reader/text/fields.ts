import {JAPANESE} from './characters';

const OPENING = String.raw`[(\[【〈]`;
const CLOSING = String.raw`[)\]】〉]`;

export const ANSWER_FIELD_PATTERN = new RegExp(
  `^${OPENING}?(?:答え?|こたえ|Answer)(?![ぁ-ん]{2}|[はをがもの])${CLOSING}?[: ]*`,
);
const WORKING_FIELD_PATTERN = new RegExp(
  `^${OPENING}?(?:式|しき)(?![${JAPANESE},])`,
);

/** True for a line that begins with the label of a 式 or 答え field. */
export const isField = (text: string) =>
  ANSWER_FIELD_PATTERN.test(text) || WORKING_FIELD_PATTERN.test(text);

const POINTS = String.raw`\d{1,3} ?(?:点|てん)(?:×\d+)?`;
const SHARE =
  '(?:(?:式|しき|答え?|こたえ|各|かく|1つ|1問|1もん|完答)[・、, ]*)+';
const SHARE_COUNT = String.raw`${SHARE}\d{1,2} ?(?:点|てん)? ?`;
/** 5点, 各5点 or 式5点、答え5点. */
const POINT_LIST = `(?:${POINTS}|(?:${SHARE}${POINTS}[・、, ]*)+)`;
const PAGE_REFERENCE = String.raw`教.書[上下 ]*(?:[pP]\.? ?)?\d+(?:[〜・−]\d+)? ?(?:ページ)?`;
/** Small print, in which a bracket is easily lost or misread. */
const ANNOTATION = `${OPENING}? ?(?:${[
  `${SHARE_COUNT}.?${POINTS}`,
  `${POINTS} ?.?${SHARE_COUNT}`,
  POINT_LIST,
  PAGE_REFERENCE,
].join('|')}) ?[^${JAPANESE},\\n]?`;
const ANNOTATION_PATTERN = new RegExp(`^${ANNOTATION}$`);
/** Elsewhere, points without brackets may be a story's data. */
const FINAL_ANNOTATION_PATTERN = new RegExp(
  `(?<=[かうよい][。?])\\s*${ANNOTATION}$`,
);
const BRACKETED_POINTS_PATTERN = new RegExp(
  `(?:(?<=^|[。?] ?)${SHARE_COUNT})?${OPENING} ?${POINT_LIST}${CLOSING}`,
  'g',
);

/** True for a point value or a reference to the textbook. */
export const isAnnotation = (text: string) =>
  ANNOTATION_PATTERN.test(text.trim());

/** True for points that could as well be a score in a story. */
export const isBareScore = (text: string) =>
  /^(?:各|1[つ問])?\d+(?:点|てん)$/.test(text);

export const removeBracketedPoints = (text: string) =>
  text.replace(BRACKETED_POINTS_PATTERN, '');

export const removeAnnotations = (text: string) =>
  removeBracketedPoints(text.trim().replace(FINAL_ANNOTATION_PATTERN, ''));
