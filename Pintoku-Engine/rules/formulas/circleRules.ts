import {isJuniorHigh} from '@pintoku/common';
import type {Problem} from '../../problem/types';
import type {FormulaRule, Quantity} from './types';

/** Elementary school computes circles with 3.14. */
export function usesPi({grade, sentence}: Problem): boolean {
  return isJuniorHigh(grade) || sentence.includes('π');
}

export const RADIUS_QUANTITIES: Record<string, Quantity> = {
  r: {name: '半径', label: '半径', unit: 1},
  d: {name: '直径', label: '直径', unit: 1},
};

export const RADIUS_RULE: FormulaRule = {
  target: 'r',
  formula: 'd÷2',
  hint: '公式で使うのは半径だね。直径が<d>のとき、半径はどう求めるのかな。',
  body: '公式には半径を使う。直径は半径2つ分だから、2でわろう。',
  narration:
    '問題にあるのは直径だね。そのまま公式に入れないように気をつけよう。',
  reason:
    '直径は、中心を通ってはしからはしまで。半径は、中心からはしまでだからだよ。',
  mistake: {
    formula: 'd',
    name: '直径と半径の取りちがえ',
    hint: '<d>は半径かな、直径かな。',
  },
};

/** The area of a circle of radius r, stored in `target`. */
export function createCircleAreaRule(target: string): FormulaRule {
  return {
    target,
    formula: 'π×r^2',
    hint: '半径<r>の円の面積は、どんな式で求められたかな。',
    body: '半径<r>の円の面積だから、半径×半径×円周率で求められる。円周率は$\\pi$のまま書くよ。',
    narration: '3.14をかける代わりに、文字のパイをつけておけばいいんだね。',
    reason:
      '円を細かく切ってならべると、縦が半径、横が円周の半分の長方形になるからだよ。',
    mistake: {
      formula: '2π×r',
      name: '円周と円の面積の混同',
      hint: '面積では、半径を2倍するのかな、2乗するのかな。',
    },
  };
}
