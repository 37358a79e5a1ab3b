export default {
  edit: {
    title: '｜問題《もんだい》を なおす',
    title_junior: '｜問題《もんだい》を｜直《なお》す',
    instruction: 'ちがう ところを タップして なおしてね。',
    instruction_junior:
      'ちがう｜所《ところ》をタップして｜直《なお》してください。',
  },
  type: {
    title: '｜問題《もんだい》を かく',
    title_junior: '｜問題《もんだい》を｜入力《にゅうりょく》',
    instruction: 'しゃしんと おなじように かいてね。',
    instruction_junior:
      '｜写真《しゃしん》のとおりに｜入力《にゅうりょく》してください。',
  },
  expression: {
    title: 'しきを かく',
    title_junior: '｜式《しき》を｜入力《にゅうりょく》',
    instruction: 'かんがえた しきを かいてね。けいさんを せつめいするよ。',
    instruction_junior:
      '｜自分《じぶん》で｜立《た》てた｜式《しき》の｜計算《けいさん》を｜解説《かいせつ》します。',
  },
  field: '｜問題《もんだい》の ぶん',
  field_junior: '｜問題文《もんだいぶん》',
  wordsField: 'いれる もじ',
  wordsField_junior: '｜追加《ついか》する｜文字《もじ》',
  insertWords: 'いれる',
  insertWords_junior: '｜追加《ついか》',
  showKeyboard: 'もじ',
  showKeyboard_junior: '｜文字《もじ》',
  showKeypad: 'すうじ',
  showKeypad_junior: '｜数式《すうしき》',
  send: 'おくる',
  send_junior: '｜送信《そうしん》',
  isFree: 'すこし なおすだけなら、かいすうは へらないよ。',
  isFree_junior:
    '｜少《すこ》し｜直《なお》すだけなら、｜回数《かいすう》は｜減《へ》りません。',
  usesQuota: 'おくると、のこりの かいすうが 1つ へるよ。',
  usesQuota_junior:
    '｜送信《そうしん》すると、｜残《のこ》りの｜回数《かいすう》を1｜回《かい》｜使《つか》います。',
  tooLong: 'ながすぎるよ。1もんだけに してね。',
  tooLong_junior: '｜長《なが》すぎます。1｜問《もん》だけにしてください。',
};
