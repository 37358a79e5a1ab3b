import type {ProblemForm} from '../questions/problemForms';
import {defineGraphQuestion} from './graphQuestion';
import {defineRangeQuestion} from './rangeQuestion';
import {defineRateQuestion} from './rateQuestion';
import type {FunctionKind} from './schoolFunction';
import {defineValueQuestion} from './valueQuestions';

/** The questions that are asked about every kind of function once its formula is given. */
export function listFunctionForms(kind: FunctionKind): ProblemForm[] {
  return [
    defineValueQuestion,
    defineRateQuestion,
    defineRangeQuestion,
    defineGraphQuestion,
  ].map(defineForm => defineForm(kind));
}
