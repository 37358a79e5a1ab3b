interface TheoremWording {
  title: string;
  statement: string;
  /** Where to look in the figure. */
  narration: string;
  /** Why it holds, in other words. */
  reason: string;
  /** Replaces `title` below junior high. */
  elementaryTitle?: string;
  /** Below junior high, it is used only when nothing else reaches the angle. */
  isJunior?: boolean;
}

// prettier-ignore
const WORDINGS = {
  straight: {title: '一直線の角', statement: '一直線になる角をあわせると180°だよ。', narration: 'まっすぐな線を指でなぞると、その上に角がならんでいるね。', reason: '一直線は半回転で、直角2つ分だからだよ。'},
  fullTurn: {title: '1回転の角', statement: '1つの点のまわりの角をあわせると360°だよ。', narration: '色のついた角を順にたどると、ぐるっとひと回りするね。', reason: '1回転は、直角4つ分だからだよ。'},
  parts: {title: '角を分けて見る', statement: 'となり合う2つの角をあわせると、大きい角になるよ。', narration: '大きい角の中に、小さい角が2つ入っているね。', reason: '角の大きさは、長さと同じように、たしたりひいたりできるからだよ。'},
  vertical: {title: '対頂角', elementaryTitle: '向かい合う角', statement: '2本の直線が交わるとき、向かい合う角は等しいよ。', narration: 'はさみを開いたときのように、反対側も同じだけ開いているね。', reason: 'どちらも、180°から同じとなりの角をひいた残りだからだよ。'},
  triangle: {title: '三角形の角の和', statement: '三角形の3つの角の和は180°だよ。', narration: '色のついた角をもつ三角形を、1つだけ取り出して見よう。', reason: '3つの角を切って1か所に集めると、一直線になるからだよ。'},
  exterior: {title: '三角形の外角', statement: '三角形の外角は、となりにない2つの内角の和に等しいよ。', narration: '辺をのばした所の角に、遠いほうの2つの角がぴったり入るんだ。', reason: 'どちらも、180°から残りの内角をひいた大きさだからだよ。', isJunior: true},
  baseAngles: {title: '二等辺三角形の角', statement: '2つの辺が等しい三角形では、2つの角も等しいよ。', narration: '等しい2つの辺を指でなぞって、その先にある角を見よう。', reason: '等しい辺が重なるように折ると、2つの角もぴったり重なるからだよ。'},
  apex: {title: '二等辺三角形の角', statement: '2つの辺が等しいから、2つの角も等しいよ。3つの角の和は180°だね。', narration: '等しい辺の間の角が1つと、同じ大きさの角が2つあるね。', reason: '二等辺三角形では、180°の中に同じ大きさの角が2つあるからだよ。'},
  regular: {title: '正多角形の角', statement: '角はみな等しいから、角の和を角の数でわるよ。', narration: '回してもぴったり重なる形だから、どの角も同じ開き方だね。', reason: '辺の長さも角の大きさも、すべて等しい形だからだよ。'},
  polygon: {title: '多角形の角の和', statement: '対角線で三角形に分けると、角の和は180°のいくつ分かでわかるよ。', narration: '1つの頂点から線をひいて、三角形がいくつできるか見てみよう。', reason: '1つの頂点から分けると、辺の数より2つ少ない三角形ができるからだよ。'},
  exteriorSum: {title: '外角の和', statement: '多角形の外角の和は、いつも360°だよ。', narration: '辺にそって歩きながら、曲がる角を全部集めてみよう。', reason: '辺にそって1周すると、向きがちょうど1回転するからだよ。', isJunior: true},
  dent: {title: 'へこんだ四角形', statement: 'へこみの角は、ほかの3つの角の和に等しいよ。', narration: 'ブーメランの形をさがして、とがった3つの角に注目しよう。', reason: 'へこみの辺をのばすと、三角形の外角の性質を2回使えるからだよ。', isJunior: true},
  corresponding: {title: '平行線の同位角', elementaryTitle: '平行な直線と角', statement: '平行な直線は、ほかの直線と等しい角度で交わるよ。', narration: '2つの交わる所を見くらべて、同じ位置の角をさがそう。', reason: '一方の直線をそのままずらすと、もう一方にぴったり重なるからだよ。'},
  alternate: {title: '平行線の錯角', elementaryTitle: '平行な直線と角', statement: '平行な直線の内側で、ななめに向かい合う角は等しいよ。', narration: '平行な直線の間に、ゼットの形をなぞってみよう。', reason: '同じ位置の角が等しく、それと向かい合う角も等しいからだよ。'},
  interior: {title: '平行な直線の内側の角', statement: '平行な直線の内側で、同じ側の2つの角をあわせると180°だよ。', narration: '平行な直線の間に、コの字の形をなぞってみよう。', reason: '一方の角を平行にずらすと、もう一方とならんで一直線になるからだよ。'},
  bend: {title: '平行な補助線', statement: '折れ目を通る平行線をひくと、折れ目の角は2つの錯角の和になるよ。', narration: '折れ目に線を1本たすと、ゼットの形が上と下にできるね。', reason: '補助線で分けた2つの角が、上と下の角にそれぞれ等しいからだよ。', isJunior: true},
  zigzag: {title: '2本の平行な補助線', statement: '2つの折れ目を通る平行線をひくと、右に開く角の和と左に開く角の和が等しいとわかるよ。', narration: '角を、開いている向きで2つの仲間に分けてみよう。', reason: '補助線で分けた角が、錯角として左右に1つずつ現れるからだよ。', isJunior: true},
  central: {title: '円周角と中心角', statement: '円周角は、同じ弧に対する中心角の半分だよ。', narration: '同じ弧を、中心から見た角と、円周から見た角だね。', reason: '半径でできる二等辺三角形の外角が、底角の2倍になるからだよ。'},
  sameArc: {title: '同じ弧の円周角', statement: '同じ弧に対する円周角は等しいよ。', narration: '2つの角の辺をたどると、同じ2点に着くね。', reason: 'どちらも、同じ中心角の半分だからだよ。'},
  diameter: {title: '直径と円周角', statement: '半円の弧に対する円周角は直角だよ。', narration: '角の辺をたどると、直径の両はしに着くね。', reason: '中心角が180°で、円周角はその半分だからだよ。'},
  cyclic: {title: '向かい合う円周角', statement: '円周上の四角形では、向かい合う角の和は180°だよ。', narration: '2つの角が見ている弧を合わせると、円周全体になるね。', reason: '2つの中心角の和が360°で、円周角はその半分だからだよ。'},
  stated: {title: '等しい角', statement: 'この2つの角は等しいと、問題に書いてあるね。', narration: '問題の条件を、同じ印で図に表してみよう。', reason: '問題の条件は、そのまま使っていいからだよ。'},
  bisector: {title: '角の二等分線', statement: '二等分された角は、もとの角の半分だよ。', narration: '真ん中の線で折ると、両側の角がぴったり重なるね。', reason: '等しい2つの角をあわせると、もとの角になるからだよ。'},
  incenter: {title: '2本の二等分線', statement: '二等分された2つの角の和を考えると、交点の角は、180°と残りの角の和の半分だよ。', narration: '1つずつの角はわからなくても、2つの和がわかれば進めるよ。', reason: '小さい三角形の2つの角の和が、もとの2つの角の和の半分になるからだよ。'},
} satisfies Record<string, TheoremWording>;

export type Theorem = keyof typeof WORDINGS;
export const THEOREMS: Record<Theorem, TheoremWording> = WORDINGS;
