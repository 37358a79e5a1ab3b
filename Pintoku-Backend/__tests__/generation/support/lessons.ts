const buildProblemText = (width, height) =>
  `ピコ星では、たて${width}、よこ${height}の「ピコ数」を、2つの積から3をひいた数と決めています。このピコ数を求めなさい。`;

export const STORY_TEXT = buildProblemText(13, 17);
export const PROOF_TEXT =
  'たこ形の2本の対角線が垂直に交わるわけを証明しなさい。';

const buildSlide = (body, figure = null) => ({
  title: '考え方',
  body,
  narration: '決まりのとおりに考えよう。',
  reason: '問題の決まりだからだよ。',
  figure,
});

/** A reply that passes every check, for a problem that no curriculum unit can explain. */
export function buildStoryLesson() {
  return {
    equations: ['13\\times 17=221', '221-3=218'],
    bindings: [],
    answer: {text: '$218$', values: ['218']},
    topic: '決まりにしたがう計算',
    grade: 'E5',
    slides: [
      buildSlide('ピコ数の決まりは何かな。'),
      buildSlide('先にするのはどの計算かな。', {
        type: 'expression',
        lines: [{text: '$13\\times 17-3$', note: '積が先'}],
      }),
      buildSlide('積は$13\\times 17=221$。3をひくと$221-3=\\square$'),
    ],
    blank: {text: '218', values: ['218'], choices: []},
    conclusion: {
      check: '$218+3=221$',
      takeaway: '決まりを式にしよう。',
      narration: '答えは218。',
    },
    mistakes: [],
    simplerExplanations: ['まず、かけ算をしよう。', '小さい数でためそう。'],
    alternativeMethod: '1つの式に書いてもいいよ。',
    parentGuide: {
      method: '決まりを式にします。',
      commonMistake: 'ひき算を忘れがちです。',
      questions: ['決まりは何？', '先に何をする？'],
    },
    similarProblems: [14, 15, 16].map(width => ({
      prompt: buildProblemText(width, 11),
      equations: [`${width}\\times 11-3=${width * 11 - 3}`],
      bindings: [],
      answer: {text: `${width * 11 - 3}`, values: [`${width * 11 - 3}`]},
      hint: '先に積を求めよう。',
      solution: `$${width}\\times 11-3=${width * 11 - 3}$`,
    })),
  };
}

export function buildProofLesson() {
  const lesson = buildStoryLesson();
  return {
    ...lesson,
    equations: [],
    answer: {text: '対角線は垂直に交わる。', values: []},
    slides: [
      ...lesson.slides.slice(0, 2),
      buildSlide('頂角の二等分線は、底辺と□に交わる。'),
    ],
    blank: {text: '垂直', values: [], choices: ['垂直', '平行']},
  };
}
