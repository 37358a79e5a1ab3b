export default {
  title: 'データの書き出し',
  introduction: 'お預かりしているデータを、1つのZIPファイルにまとめます。',
  contents: {
    account: 'アカウントとプランの情報',
    history: '解説、チャット、練習の記録',
    photos: '送信した写真',
  },
  caution: '個人情報を含みます。保存先や送り先にご注意ください。',
  submit: '書き出す',
  done: 'ファイルを作成しました。',
};
