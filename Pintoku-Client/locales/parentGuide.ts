export default {
  title: 'おうちの方へ',
  method: '学校での教え方',
  commonMistake: 'よくあるまちがい',
  questions: 'こう聞いてみてください',
  openAnswerPage: '式と答えを見る',
  printWorksheet: 'この単元のプリント',
  offline: '式と答えの確認と印刷には、通信が必要です。',
  answerPage: {
    title: '式と答え',
    expression: '式',
    answer: '答え',
    working: '途中の考え方',
    blank: 'ここに入るのは',
    check: '確かめ',
    aiNote: 'AIが書いた解説です。まちがいがあるかもしれません。',
    lockNote: 'お子さまの画面では、順に見終わるまで答えは開きません。',
  },
};
