import type {Answer} from '../explanation/types';

/** What a value must not contain to have each form. */
const FORBIDDEN_PATTERN_BY_FORM = {
  小数: /\\frac/,
  分数: /\./,
  整数: /\\frac|\./,
};
const FORM = '[帯仮]?[小分整]数';
const REQUEST_PATTERN = new RegExp(
  `(?:${FORM}(?:か|や|または|,))*${FORM}[でに](?:(?:表し|なおし|答え|求め|書き)なさい|(?:表|なお)すと)`,
);
/** 「わりきれないときは分数で」 and 「分数は小数に、小数は分数に」 ask for a form in some cases only. */
const CONDITION_PATTERN = new RegExp(
  `(?:とき|場合|もの|${FORM})は|${FORM}[にで],`,
);

const SECOND_REQUEST_PATTERN = new RegExp(`^また|[数率合]と${FORM}[でに]`);

/** Checks the answer against each form that `sentence`, in canonical spelling, asks for. */
export function verifyAnswerForm(sentence: string, {values}: Answer): string[] {
  return sentence.split('。').flatMap(clause => {
    const value = values.at(SECOND_REQUEST_PATTERN.test(clause) ? -1 : 0) ?? '';
    const request = REQUEST_PATTERN.exec(clause)?.[0];
    const isHonoured =
      !request ||
      CONDITION_PATTERN.test(clause) ||
      Object.entries(FORBIDDEN_PATTERN_BY_FORM).some(
        ([form, pattern]) => request.includes(form) && !pattern.test(value),
      );
    return isHonoured
      ? []
      : [`value ${value} ignores the request "${request}"`];
  });
}
