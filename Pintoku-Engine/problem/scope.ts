const SCHOOL_NAME =
  '(?:中学校?|高等学校|高校|高専|学園|学院|女子中|[附付]属中?)';
const ENTRANCE_EXAM_PATTERN = new RegExp(
  [
    '入試|入学試験問題|入学者選抜|過去問|中学受験',
    // A source credit in brackets, such as (2024年度 ○○中学校) or (○○高・改).
    String.raw`[(\[〈【〔][^()\[\]〈〉【】〔〕]*${SCHOOL_NAME}(?:[・,]?改題?)?[)\]〉】〕]`,
  ].join('|'),
);

const ADVANCED_NOTATION = String.raw`\\(?:int|sum|lim|vec|overrightarrow|infty|theta|binom|sqrt\[)|(?<![a-z])(?:sin|cos|tan|log|lim|ln)|[∫∑Σ∞θ]|[fg]'*\(x\)|[a-zS]_\{?n|d[xy]\}|\d!|_\{?\d+\}?[CP]_`;
const ADVANCED_TERMS =
  '微分|積分|導関数|極値|極限|ベクトル|内積|数列|一般項|漸化式|複素数|虚数|対数|三角関数|三角比|正弦|余弦|判別式|標準偏差|相関係数|期待値|必要条件|十分条件|二項定理|剰余の定理|逆行列|不等式を解|[三3四4]次方程式|数学的帰納法';
const ADVANCED_PATTERN = new RegExp(`${ADVANCED_NOTATION}|${ADVANCED_TERMS}`);

const NUMBER_PATTERN =
  /\d|[一二三四五六七八九十百千](?:つ|人|個|本|円|万|億)|ひとり|ふたり|ひとつ|ふたつ|みっつ/;
const OPERATION_PATTERN =
  /[\da-z□)}%割][+×÷=<>^]|[\da-z□)}][-/][\d□(a-z]+(?:$|=)|\\(?:frac|sqrt|overline|begin)/;
const QUESTION_PATTERN =
  /いくつ|いくら|何(?![をがでとの])|なん(?![でとの])|どれだけ|どちら|求め|あてはまる数|□/;
const MATH_TERM_PATTERN =
  /計算|[しきけり]算|筆算|がい数|四捨五入|比例|[約倍素因逆]数|数直線|[めの]もり|線分|直線|台形|[長正]方形|円周|平均|割合|絶対値|平方根|座標|四分位|[何なん]+(?:こ|個|円|本)|(?:る|す|の)数を|式[をで]|方程式|関数|面積|体積|角度|角[形柱錐]|面体|[立直]方体|[半直]径|自然数|九九|どんな形|の比を|切り[捨上]|図形|作図|証明|確率|分数|小数|整数|偶数|奇数|グラフ|合同|相似|数字|いくつ|なんじ|何時|何(?:[cmk]?m|d?L|k?g|度)|[∠△]|対称|百分率|歩合|\d円.*買えますか|不等[号式]|等しい比|[大小][きさ]い(?:数|かず)|[a-z]を使って表|標本|母集団|[全標][数本]調査|有効数字|近似値|度数|中央値|最頻値|(?:とけい|時計)を[よ読]|\d倍/;

export function findScopeRejection(
  sentence: string,
): 'entrance_exam' | 'too_advanced' | null {
  if (ENTRANCE_EXAM_PATTERN.test(sentence)) {
    return 'entrance_exam';
  }
  return ADVANCED_PATTERN.test(sentence) ? 'too_advanced' : null;
}

/** Tells a math problem that no unit explains from a kanji drill or a receipt. */
export function hasMathContent(sentence: string): boolean {
  return (
    OPERATION_PATTERN.test(sentence) ||
    MATH_TERM_PATTERN.test(sentence) ||
    (NUMBER_PATTERN.test(sentence) && QUESTION_PATTERN.test(sentence))
  );
}
