import Fraction from 'fraction.js';
import type {Answer} from '../../explanation/types';
import {getDigit, isTerminating} from '../../math/decimals';
import {buildAnswer, buildCompoundAnswer} from '../wording/answers';
import {DECIMAL} from './ShortQuestionReader';

export type RateForm = 'decimal' | 'percent' | 'buai';

/* Regular expression sources for 35% or 3割5分, and for their blanks. */
export const RATE = String.raw`(?:${DECIMAL}%|\d+割(?!合)(?:\d分)?(?:\d厘)?|\d分\d厘)`;
export const ASKED_RATE = '(?:□%|□割(?:□分)?(?:□厘)?)';

export const RATE_FACTS: Record<RateForm, string> = {
  decimal: '',
  percent: '1%は0.01',
  buai: '1割は0.1、1｜分《ぶ》は0.01、1厘は0.001',
};

export function getRateForm(text: string): RateForm {
  return /割(?!合)|厘|歩合/.test(text)
    ? 'buai'
    : /%|百分率/.test(text)
      ? 'percent'
      : 'decimal';
}

/** Parses a match of RATE. */
export function parseRate(text: string): Fraction {
  const divisors: Record<string, number> = {
    割: 10,
    分: 100,
    '%': 100,
    厘: 1000,
  };
  return Array.from(text.matchAll(/([\d.]+)([割分%厘])/g)).reduce(
    (sum, [, amount, unit]) =>
      sum.add(new Fraction(amount).div(divisors[unit])),
    new Fraction(0),
  );
}

/** Returns null when `form` cannot write `rate` exactly. */
export function buildRateAnswer(rate: Fraction, form: RateForm): Answer | null {
  if (!isTerminating(rate, form === 'buai' ? 3 : 6)) {
    return null;
  }
  const buaiParts: [number, string][] = [
    [Number(rate.mul(10).floor()), '割'],
    [getDigit(rate, -2), '｜分《ぶ》'],
    [getDigit(rate, -3), '厘'],
  ];
  return {
    decimal: buildAnswer(rate),
    percent: buildAnswer(rate.mul(100), '%'),
    buai: buildCompoundAnswer(buaiParts.filter(([amount]) => amount > 0)),
  }[form];
}
