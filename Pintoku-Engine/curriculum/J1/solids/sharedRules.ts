import type {FormulaRule, Quantity} from '../../../rules/formulas/types';

export const SOLID_QUANTITIES: Record<string, Quantity> = {
  h: {name: '高さ', label: '高さ', unit: 1},
  B: {name: '底面積', label: '底面(?:の面)?積', unit: 2},
  L: {name: '側面積', label: '側面(?:の面)?積', unit: 2},
  S: {name: '表面積', label: '表面積', unit: 2},
  V: {name: '体積', label: '体積|容積', unit: 3},
};

/** Pattern source for 「円柱の形をした容器」 and 「1回転させてできる立体」. */
export const SOLID_WORDS =
  '底面(?:とする)?|円|の形(?:をした|の)|置物|容器|ボール|立体|(?:回転の)?軸(?:として|に(?:して)?),?1回転(?:させて|して|させたときに)できる|回転体';

export const HIGHLIGHTED_PARTS: Record<string, 'base' | 'side' | 'height'> = {
  B: 'base',
  L: 'side',
  h: 'height',
};

export const PRISM_RULES: FormulaRule[] = [
  {
    target: 'V',
    formula: 'B×h',
    hint: '底面を高さ<h>まで積み重ねた形だね。体積は、底面積の何倍かな。',
    body: '柱は、同じ底面をまっすぐ積み重ねた形。だから体積は、底面積×高さで求められる。',
    narration:
      '高さ1の分の体積が底面積と同じ数で、それが高さの分だけあるんだね。',
    reason: 'どの高さで切っても、切り口の面積が<B>で変わらないからだよ。',
    mistake: {
      formula: 'B×h÷3',
      name: '柱と錐の体積の混同',
      hint: '3でわるのは、先がとがった立体のときだけだよ。',
    },
  },
  {
    target: 'h',
    formula: 'V÷B',
    hint: '体積<V>は、底面積<B>の何倍かな。',
    body: '体積は底面積×高さ。だから体積を底面積でわれば、高さにもどる。',
    narration: '底面が何段分積み重なっているかを求めるよ。',
    reason: '高さが1ふえるごとに、体積は<B>ずつふえるからだよ。',
  },
  {
    target: 'S',
    formula: 'B×2+L',
    hint: '展開図をかくと、底面は何枚あるかな。',
    body: '表面積は、展開図全体の面積。柱には底面が上と下に2つあるから、底面積の2倍に側面積をたす。',
    narration: 'ふたの分も忘れずに数えよう。',
    reason: '外から見える面を全部合わせたものが、表面積だからだよ。',
    mistake: {
      formula: 'B+L',
      name: '底面の数え忘れ',
      hint: '底面は、いくつあるかな。',
    },
  },
];

export const PYRAMID_RULES: FormulaRule[] = [
  {
    target: 'V',
    formula: '\\frac{1}{3}×B×h',
    hint: '底面積<B>、高さ<h>の柱とくらべると、先がとがった立体の体積は何分のいくつかな。',
    body: '錐の体積は、底面と高さが同じ柱のちょうど$\\frac{1}{3}$。底面積×高さに$\\frac{1}{3}$をかけよう。',
    narration:
      '先が細くなっている分だけ、柱より小さいんだね。かける前に約分しよう。',
    reason:
      '錐の形の容器で水をくむと、底面と高さが同じ柱の容器が、ちょうど3ばいでいっぱいになるんだ。',
    mistake: {
      formula: 'B×h',
      name: '錐の体積で3でわり忘れる',
      hint: 'それは柱の体積だね。先がとがっていると、どうなるかな。',
    },
  },
  {
    target: 'h',
    formula: 'V×3÷B',
    hint: '体積<V>の錐と、底面も高さも同じ柱の体積はいくつかな。',
    body: '体積を3倍すると、同じ底面と高さの柱の体積になる。それを底面積でわれば高さがわかる。',
    narration: 'いったん柱になおしてから考えるよ。',
    reason: '錐の体積を求める計算を、後ろから逆にたどっているんだ。',
    mistake: {
      formula: 'V÷B',
      name: '柱と錐の体積の混同',
      hint: '錐の体積の式には、$\\frac{1}{3}$があったね。',
    },
  },
  {
    target: 'S',
    formula: 'B+L',
    hint: '展開図をかくと、底面は何枚あるかな。',
    body: '表面積は、展開図全体の面積。錐の底面は1つだけだから、底面積と側面積をたす。',
    narration: '側面だけで終わりにせず、底の分も合わせよう。',
    reason: '外から見える面を全部合わせたものが、表面積だからだよ。',
    mistake: {
      formula: 'L',
      name: '底面の数え忘れ',
      hint: 'それは側面積だね。底面もたしたかな。',
    },
  },
];
