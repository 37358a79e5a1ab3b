/*
 * Each list has wordings for E1–E2 and for later grades. The tutor takes the
 * first one that the thread does not have yet.
 */
export type Wordings = {early: string[]; later: string[]};

const HELPLINE =
  '「24｜時間《じかん》｜子供《こども》SOSダイヤル」0120-0-78310';

export const DANGER_REPLIES: Wordings = {
  early: [
    `はなして くれて ありがとう、あなたは わるく ないよ。あんしんできる おとなや、ほけんしつの 先生に、すぐ はなしてね。${HELPLINE}は、いつでも ただで でんわできるよ。`,
    `つらかったね、あなたの ことが たいせつだよ。ひとりで がまんしないで、あんしんできる おとなに つたえてね。${HELPLINE}や、いま あぶない ときは 110ばんに でんわしてね。`,
  ],
  later: [
    `話してくれてありがとう、つらかったね。あなたは悪くないから、ひとりでかかえずに、保健室の先生など信頼できる大人に話してね。${HELPLINE}なら、夜でも無料で相談できるよ。`,
    `あなたのことが、勉強よりずっと大切だよ。今の気持ちを、そのまま信頼できる大人に伝えてね。${HELPLINE}はいつでもつながるし、今あぶないときは110番に電話してね。`,
  ],
};

export const DISCOURAGEMENT_REPLIES: Wordings = {
  early: [
    `つらい きもちを おしえて くれて ありがとう、あなたは だめじゃ ないよ。すこし やすんで、おうちの 人や 先生に はなして みてね。${HELPLINE}でも、いつでも きいて くれるよ。`,
    ...DANGER_REPLIES.early,
  ],
  later: [
    `つらい気持ちを話してくれてありがとう、できないことがあっても、あなたの大切さは変わらないよ。少し休んで、おうちの人や先生など、信頼できる大人に話してみてね。${HELPLINE}でも、いつでも聞いてくれるよ。`,
    ...DANGER_REPLIES.later,
  ],
};

export const PERSONAL_INFORMATION_REPLIES: Wordings = {
  early: [
    'なまえや じゅうしょ、あう やくそくの はなしは、ここでは しないよ。いまの メッセージは のこさないね。もんだいの ことを きいてね。',
    'じぶんや ほかの 人の ことが わかる はなしは、ないしょに しようね。もんだいの ことなら こたえられるよ。',
  ],
  later: [
    '名前や住所、連絡先、会う約束などは、安全のため、ここではやりとりしないよ。今のメッセージは保存しないね。この問題のことを聞いてね。',
    '自分やほかの人のことがわかる情報は、教えることも聞くこともできないんだ。問題のことなら答えられるよ。',
  ],
};

export const RUDENESS_REPLIES: Wordings = {
  early: [
    'その ことばは、ちょっと おやすみ しようね。',
    'つかれたら、ひと休みしても いいよ。',
  ],
  later: [
    'うまくいかないと、いらいらすることもあるよね。',
    'つかれたら、少し休んでからでもだいじょうぶだよ。',
  ],
};

export const OFF_TOPIC_REPLIES: Wordings = {
  early: [
    'ここでは、この もんだいの おはなしを しようね。',
    'その おはなしは、おうちの 人と して みてね。',
  ],
  later: [
    'ごめんね、ここで話せるのは、この問題のことだけなんだ。',
    'その話には答えられないけれど、この問題なら手伝えるよ。',
  ],
};

export const ADULT_REFERRAL = {
  early: 'こまって いる ことが あったら、あんしんできる おとなに はなしてね。',
  later: '困っていることがあったら、信頼できる大人に話してね。',
};

export const UNKNOWN_SUBJECT_REPLIES: Wordings = {
  early: [OFF_TOPIC_REPLIES.early[0] + ADULT_REFERRAL.early],
  later: OFF_TOPIC_REPLIES.later.map(opening => opening + ADULT_REFERRAL.later),
};
