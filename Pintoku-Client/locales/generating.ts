export default {
  title: 'つくっているよ',
  title_junior: '｜解説《かいせつ》を｜作成中《さくせいちゅう》',
  steps: {
    uploading: 'しゃしんを おくる',
    uploading_junior: '｜写真《しゃしん》を｜送《おく》る',
    reading: '｜問題《もんだい》を よむ',
    reading_junior: '｜問題《もんだい》を｜読《よ》み｜取《と》る',
    composing: 'スライドを つくる',
    composing_junior: 'スライドを｜作《つく》る',
    voicing: 'こえを いれる',
    voicing_junior: '｜音声《おんせい》を｜入《い》れる',
  },
  problemAsRead: 'よんだ ｜問題《もんだい》',
  problemAsRead_junior: '｜読《よ》み｜取《と》った｜問題《もんだい》',
  exampleProblem: 'にた ｜問題《もんだい》の おてほん',
  exampleProblem_junior: '｜似《に》た｜問題《もんだい》（｜例題《れいだい》）',
  correct: 'なおす',
  correct_junior: '｜直《なお》す',
  willNotify: 'できたら おしらせするよ',
  willNotify_junior: 'できあがったら｜通知《つうち》します',
  failed: {
    header: 'つくれなかったよ',
    header_junior: '｜作成《さくせい》できません',
    title: 'ごめんね、とちゅうで とまっちゃった',
    title_junior: '｜途中《とちゅう》で｜止《と》まりました',
    message: 'しゃしんは そのままで、もういちど ためせるよ。',
    message_junior:
      '｜同《おな》じ｜写真《しゃしん》のまま、やり｜直《なお》せます。',
  },
  quotaUnchanged: 'のこりの かずは へって いないよ',
  quotaUnchanged_junior:
    '｜残《のこ》りの｜回数《かいすう》は｜減《へ》っていません',
  rejected: {
    no_math: {
      header: 'とりなおそう',
      header_junior: '｜撮《と》り｜直《なお》そう',
      title: '｜算数《さんすう》の ｜問題《もんだい》が みつからないよ',
      title_junior:
        '｜数学《すうがく》の｜問題《もんだい》が｜見《み》つかりません',
      message:
        'しきや ｜問題《もんだい》の ｜文《ぶん》が はいるように とってね。',
      message_junior:
        '｜式《しき》や｜問題文《もんだいぶん》が｜入《はい》るように｜撮《と》ってください。',
    },
    unreadable: {
      header: 'とりなおそう',
      header_junior: '｜撮《と》り｜直《なお》そう',
      title: '｜字《じ》が よく よめなかったよ',
      title_junior: '｜文字《もじ》を｜読《よ》み｜取《と》れません',
      message: 'あかるい ところで、ちかづいて とってね。',
      message_junior:
        '｜明《あか》るい｜場所《ばしょ》で、｜近《ちか》づいて｜撮《と》ってください。',
    },
    too_advanced: {
      header: 'むずかしい ｜問題《もんだい》',
      header_junior: '｜範囲外《はんいがい》の｜問題《もんだい》',
      title: '｜高校《こうこう》で ならう ｜問題《もんだい》みたい',
      title_junior:
        '｜高校《こうこう》｜以上《いじょう》の｜問題《もんだい》のようです',
      message:
        'せつめい できるのは ｜中学《ちゅうがく》までの ｜問題《もんだい》だよ。｜先生《せんせい》に きいて みよう。',
      message_junior:
        '｜解説《かいせつ》できるのは｜中学《ちゅうがく》までの｜問題《もんだい》です。｜先生《せんせい》に｜聞《き》いてみましょう。',
    },
    entrance_exam: {
      header: 'むずかしい ｜問題《もんだい》',
      header_junior: '｜範囲外《はんいがい》の｜問題《もんだい》',
      title: '｜入試《にゅうし》の ｜問題《もんだい》みたい',
      title_junior: '｜入試《にゅうし》｜問題《もんだい》のようです',
      message:
        'きょうかしょや ドリルの ｜問題《もんだい》なら せつめい できるよ。',
      message_junior:
        '｜教科書《きょうかしょ》やワーク、｜定期《ていき》テストの｜問題《もんだい》なら｜解説《かいせつ》できます。',
    },
    needs_confirmation: {
      header: 'おしえてね',
      header_junior: '｜問題《もんだい》の｜確認《かくにん》',
      title: 'どの ｜問題《もんだい》かな？',
      title_junior: 'どの｜問題《もんだい》ですか？',
      message: 'しゃしんと くらべて、1つ えらんでね。',
      message_junior:
        '｜写真《しゃしん》と｜比《くら》べて、1つ｜選《えら》んでください。',
    },
    unsupported: {
      header: 'ヒントを さがそう',
      header_junior: 'ヒントを｜探《さが》そう',
      title: 'ごめんね、まだ せつめい できないよ',
      title_junior:
        'この｜問題《もんだい》は、まだ｜解説《かいせつ》できません',
      message:
        'しゃしんの せいでは ないよ。ピンとくが べんきょう｜中《ちゅう》なんだ。',
      message_junior:
        '｜写真《しゃしん》のせいではなく、ピンとくがまだ｜対応《たいおう》していない｜問題《もんだい》です。',
    },
  },
  takeAnother: 'ほかの ｜問題《もんだい》を とる',
  takeAnother_junior: '｜別《べつ》の｜問題《もんだい》を｜撮《と》る',
  typeProblem: 'じぶんで かく',
  typeProblem_junior: '｜自分《じぶん》で｜入力《にゅうりょく》する',
  noneOfThese: 'どれも ちがう',
  noneOfThese_junior: 'どれでもない',
  typeExpression: 'じぶんの しきを いれる',
  typeExpression_junior:
    '｜自分《じぶん》の｜式《しき》を｜入力《にゅうりょく》する',
  suggestedUnits: 'にた ｜問題《もんだい》で かんがえよう',
  suggestedUnits_junior: '｜似《に》た｜問題《もんだい》で｜考《かんが》えよう',
  watchExample: 'おてほん',
  watchExample_junior: '｜例題《れいだい》',
  practice: 'れんしゅう',
  practice_junior: '｜練習《れんしゅう》',
};
