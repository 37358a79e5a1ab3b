import type {Answer} from '../../explanation/types';
import type {Numeral} from '../../math/numeral';
import type {Problem} from '../../problem/types';
import {
  DECIMAL,
  FRACTION,
  matchQuestion,
  parseNumber,
  ShortQuestionReader,
} from '../shortQuestions/ShortQuestionReader';
import {buildAnswer, buildListAnswer} from '../wording/answers';

/** Regular expression source for a fraction or mixed number, any part of which may be □. */
const FRACTION_TEMPLATE = String.raw`(?:\d+|□と?)?\\frac\{(?:\d+|□)\}\{(?:\d+|□)\}`;
const FORM = '(?:[仮帯]?分数|小数|整数)';

/** One number to write in another form, which words or a template name. */
export interface ConversionQuestion {
  given: Numeral;
  /** 帯分数, 仮分数, 分数, 小数 or 整数. */
  forms: string[];
  /** LaTeX with □, when the problem prints one. */
  template?: string;
}

export function readConversionQuestion(
  problem: Problem,
): ConversionQuestion | null {
  const groups = matchQuestion(
    problem,
    `(?<given>${FRACTION}|${DECIMAL})=(?<template>(?=[^=]*□)${FRACTION_TEMPLATE})`,
    FORM,
  );
  if (groups) {
    const template = groups.template.replace('と', '');
    return {
      given: parseNumber(groups.given),
      template,
      forms: template.startsWith('\\') ? ['仮分数', '分数'] : ['帯分数'],
    };
  }
  const reader = new ShortQuestionReader(problem);
  const forms = reader
    .takeMatches(
      `${FORM}(?:(?:[かや,]|または)${FORM})?[でに](?!す)(?:なおし(?!な)|表し(?!な))?`,
    )
    .flatMap(([text]) => text.match(new RegExp(FORM, 'g'))!);
  const given = forms.length > 0 && reader.takeMatch(`${FRACTION}|${DECIMAL}`);
  return given &&
    reader.isFullyRead(
      `${FORM}|約分できる(?:とき|もの|場合)は|約分し(?:なさい|て)`,
    )
    ? {given: parseNumber(given[0]), forms}
    : null;
}

/** `latex` as an answer: whole, or its parts that are □ in `template`. Null when it does not fit. */
export function fitFractionTemplate(
  latex: string,
  template?: string,
): Answer | null {
  if (!template) {
    return buildAnswer(latex);
  }
  const match = new RegExp(
    `^${template.replace(/[\\{}]/g, '\\$&').replaceAll('□', '(\\d+)')}$`,
  ).exec(latex);
  return match && buildListAnswer(match.slice(1));
}
