import {typesetNotation} from '../../../problem/notationRuns';
import {
  isOperation,
  listEquationSides,
  listQuantities,
  listRelatedQuantities,
} from '../../model/formula';
import type {Meaning, Relation, Step} from '../../model/types';
import {joinSurfaces} from '../../parsing/tokens';
import {formatWordFormula, hasName} from '../Presenter';
import type {DescribeStep} from './types';

export function formatWordEquation(
  relation: Relation,
  showsGivens = false,
): string {
  return listEquationSides(relation)
    .map((side, index) => formatWordFormula(side, showsGivens && index === 0))
    .reverse()
    .join('＝');
}

function describeDirection({relation, quantity, formula}: Step): string {
  if (isOperation(formula) && formula.operator === 'root') {
    return `「${quantity.label}」は 正の 数だから、2乗の 値の 正の 平方根だよ。`;
  }
  return quantity === relation.result
    ? ''
    : `ぎゃくに たどって「${quantity.label}」を 求めるよ。`;
}

// prettier-ignore
const SHAPE_EXAMPLES: [shapeAndLabel: RegExp, example: string][] = [
  [/直径$/, 'コンパスを 1cmに ひらいて 円を かくと、はしから はしまでは 2cmに なるね。'],
  [/^(?:おうぎ形|半円)/, 'まるい ピザを 4等分すると 中心の 角は 90°で、ふちの 長さも 面積も 全体の 4分の1に なるね。'],
  [/^円.*(?:円周|まわりの 長さ)$/, 'まるい かんに ひもを 1周 まいて のばすと、直径の 3倍より 少し 長く なるよ。'],
  [/^円(?:.*底|(?![柱錐]).*)面積$/, '円の 面積は、半径を 1辺と する 正方形の 3こ分より 少し 大きいよ。'],
  [/錐.*体積$/, 'とがった 容器の 水を、底面と 高さが 同じ まっすぐな 容器に うつすと、深さは 3分の1に なるよ。'],
  [/^半?球/, '半径が 1の 球なら、表面積は 円周率の 4倍、体積は その 3分の1だよ。'],
  [/[体容]積$/, '1cmの さいころを 1だんに 6こ ならべて 2だん つむと、体積は $6×2$だね。'],
  [/[表側]面積$|中心角$/, '紙の 箱や ぼうしを 切り開いて、平らに 広げた ところを 思いうかべよう。'],
  [/(?:三角形|台形|ひし形).*面積$/, 'たて 2cm、横 3cmの 紙を ななめに 半分に 切ると、1まいの 面積は $2×3÷2$だね。'],
  [/面積$/, 'たて 2cm、横 3cmの 長方形には、1cmの ますが $2×3$だけ ならぶね。'],
  [/./, 'ひごで この 形を 作る ところを 思いうかべよう。同じ 長さの ひごは、何本ずつ いるかな。'],
];

export const describeGeometry: DescribeStep = step => {
  const {relation, quantity} = step;
  const {result, shape = '長方形'} = relation;
  return {
    notice: `${shape}の「${result.label}」は、どこの 長さで きまるかな。`,
    pictureQuestion: `${shape}を 図に したよ。\nわかって いる 数から、「${quantity.label}」は どう 求められるかな。`,
    why: `${shape}だから、${formatWordEquation(relation)}だね。${describeDirection(step)}`,
    elaboration:
      result.unit.dimension === 'volume'
        ? `「${result.label}」は、いちばん 下の 1だん分を 高さの ぶんだけ つみ上げた ものなんだ。`
        : `「${result.label}」は、1辺が 1の 正方形が たてと 横に いくつ ならぶかで きまるんだ。`,
    takeaway: '形を 図に かいて、使う 長さを たしかめよう。',
    smallExample: SHAPE_EXAMPLES.find(([pattern]) =>
      pattern.test(shape + result.label),
    )![1],
  };
};

export const describePythagoras: DescribeStep = step => {
  const {relation, quantity} = step;
  const isTheorem =
    isOperation(relation.formula) && relation.formula.operator === 'root';
  return {
    notice: `「${quantity.label}」を 1辺と する 直角三角形は、どこに できるかな。`,
    pictureQuestion:
      '図に 長さを 書きこんだよ。\n直角と むかいあう 斜辺は どれかな。',
    why: `${isTheorem ? '三平方の定理より' : '辺の 比が きまって いるから'}、${formatWordEquation(relation)}だね。${describeDirection(step)}`,
    elaboration: `直角と むかいあう 斜辺は「${relation.result.label}」だね。直角三角形では、斜辺の 2乗が ほかの 2辺の 2乗の 和に 等しいんだ。`,
    takeaway: '長さは、直角三角形を 見つけて 求めよう。',
    smallExample: isTheorem
      ? '直角を はさむ 2辺が 1と 2なら、斜辺の 2乗は $1^2+2^2$だね。斜辺は その 正の 平方根だよ。'
      : '三角定規を 思いうかべよう。いちばん 短い 辺を 1と すると、ほかの 辺が その 何倍かは いつも 同じだよ。',
  };
};

const MAX_NAMED_OPERAND_COUNT = 3;

/** For a relation whose reader supplies the fact behind it. */
export const describeByFormula: DescribeStep = (step, presenter) => {
  const {relation, quantity} = step;
  const operands = [...new Set(listQuantities(step.formula))].filter(hasName);
  const operandsText =
    operands
      .slice(0, MAX_NAMED_OPERAND_COUNT)
      .map(operand => presenter.formatNamedValue(operand))
      .join('と ') + (operands.length > MAX_NAMED_OPERAND_COUNT ? 'など' : '');
  return {
    notice: `「${quantity.label}」は、どの 数から きまるかな。`,
    pictureQuestion: `関係を 整理したよ。\n「${quantity.label}」は どう すれば わかるかな。`,
    why:
      describeDirection(step) || `これで「${quantity.label}」が 求められるよ。`,
    elaboration: `${relation.insight?.fact ?? ''}だから、${operandsText}から「${quantity.label}」が きまるんだ。`,
    takeaway: TAKEAWAYS[relation.meaning]!,
    smallExample: SMALL_EXAMPLES[relation.meaning]!,
  };
};

const TAKEAWAYS: Partial<Record<Meaning, string>> = {
  angle: '角は、三角形の 180°を もとに 考えよう。',
  similarity: '面積は 2乗、体積は 3乗で かわる。',
  pattern: '少ない 数で ためして、きまりを 見つけよう。',
  signed: '反対の 向きの 量は、負の 数で 表せる。',
  function: '式を きめてから、値を 代入しよう。',
};

const SMALL_EXAMPLES: Partial<Record<Meaning, string>> = {
  angle:
    '三角形の 紙の 3つの 角を ちぎって ならべると、一直線の 180°に なるよ。',
  similarity:
    '1辺が 1cmの 正方形を 1辺 2cmに すると、もとの 正方形が 4まい 入るね。',
  pattern:
    '1つの とき、2つの とき、3つの ときを 絵に かいて 数えると、ふえ方の きまりが 見えるよ。',
  signed:
    '3歩 進んで 5歩 もどる ことは、$3+(-5)$と 書けるね。もどる 向きを 負の 数で 表して いるよ。',
  function:
    '式は、数を 1つ 入れると 答えが 1つ 出る きかいの ような ものだよ。まず $x$に 1や 2を 入れて、かわり方を 見て みよう。',
};

export const describePhrase: DescribeStep = (
  {relation, quantity},
  presenter,
) => {
  const sentence = quoteSentence(relation);
  const isForward = quantity === relation.result;
  const isDivisionCheck =
    /商/.test(sentence) &&
    isOperation(relation.formula) &&
    relation.formula.operator === '+';
  const forward = isDivisionCheck
    ? [
        'わる数×商＋あまり が、わられる数に なるね。',
        'わり算の たしかめの 式を 使うと、わる 前の 数に もどせるからだよ。',
      ]
    : [
        `わかった 数を、文の とおりに 式に あてはめると「${quantity.label}」だよ。`,
        `${listQuantities(relation.formula)
          .filter(hasName)
          .map(
            operand =>
              `「${operand.label}」が ${presenter.formatValue(operand)}`,
          )
          .join(
            '、',
          )}だと わかったね。あとは 文に ある 計算を そのまま すれば、「${quantity.label}」に なるんだ。`,
      ];
  const [why, elaboration] = isForward
    ? forward
    : [
        'あとに した 計算から 順に、ぎゃくの 計算で もとに もどすよ。',
        `${presenter.formatValue(relation.result)}は、「${quantity.label}」に 計算を した あとの 数だね。たした ものは ひき、かけた ものは わると、計算する 前に もどるんだ。`,
      ];
  return {
    notice: 'どの 数に、どんな 順で 計算を して いるかな。',
    pictureQuestion:
      '文の とおりに 式に したよ。\n□は どう すれば わかるかな。',
    why,
    elaboration,
    takeaway: 'まず 文の とおりに 式に しよう。',
    smallExample:
      'ある数に 1を たしたら 3に なったよ。もとの 数は、ぎゃくに ひいて $3-1$だね。',
  };
};

/** The sentence of the story that states `relation`, as markup. */
export function quoteSentence(relation: Relation): string {
  const sentence =
    listRelatedQuantities(relation).find(({mention}) => mention)?.mention!
      .clause.sentence ?? [];
  return typesetNotation(joinSurfaces(sentence)).replaceAll(',', '、');
}
