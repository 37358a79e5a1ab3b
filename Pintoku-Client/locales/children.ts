export default {
  title: 'お子さまの管理',
  introduction:
    '{{maxCount}}人まで登録できます。\n学年、ふりがな、履歴はお子さまごとに分かれ、毎月の回数はご家族で共有します。',
  add: 'お子さまを追加',
  limitReached: '登録できるのは{{maxCount}}人までです。',
  edit: '{{nickname}}さんのプロフィールを編集',
  editTitle: 'プロフィール',
  submitNew: '追加する',
  submitChanges: '保存する',
  removal: {
    label: '{{nickname}}さんのプロフィールを削除',
    title: '{{nickname}}さんの\u200bプロフィールを\u200b削除しますか？',
    message:
      'このお子さまの写真、解説、チャット、学習の記録をすべて削除します。\n元に戻すことはできません。',
    confirm: '削除する',
  },
};
