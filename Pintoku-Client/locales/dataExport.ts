export default {
  title: 'データの書き出し',
  introduction: 'お預かりしているデータを、1つのZIPファイルにまとめます。',
  contents: {
    account: 'アカウント、プロフィール、プラン',
    history: '解説、チャット、練習と復習の記録',
    photos: '送信した写真',
  },
  caution:
    'メールアドレスとお子さまの記録を含みます。保存先や送り先にご注意ください。',
  submit: '書き出す',
  done: 'ファイルを作成しました。',
};
