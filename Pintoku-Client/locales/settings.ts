export default {
  title: 'せってい',
  title_junior: '｜設定《せってい》',
  activeChild: '{{nickname}}さんの せってい',
  activeChild_junior: '{{nickname}}さんの｜設定《せってい》',
  parentSection: 'おうちの｜方《かた》へ',
  parentSection_junior: '｜保護者《ほごしゃ》の｜方《かた》へ',
  progress: '｜学習《がくしゅう》のようす',
  worksheets: '｜練習《れんしゅう》プリント',
  children: 'お｜子《こ》さまの｜管理《かんり》',
  childrenDetail: 'きょうだいの｜追加《ついか》・｜削除《さくじょ》',
  plans: 'プラン',
  inviteCode: '｜招待《しょうたい》コード',
  changePassword: 'パスワードの｜変更《へんこう》',
  aboutSection: 'このアプリについて',
  documents: {
    terms: '｜利用《りよう》｜規約《きやく》',
    privacy: 'プライバシーポリシー',
    licenses: 'ライセンス',
  },
  accountSection: 'アカウント',
  dataExport: 'データの｜書《か》き｜出《だ》し',
  deleteAccount: 'アカウントの｜削除《さくじょ》',
  signOut: {
    label: 'ログアウト',
    title: 'ログアウトする？',
    title_junior: 'ログアウトしますか？',
    message:
      'また つかう ときは、おうちの ｜人《ひと》の パスワードが いるよ。',
    message_junior:
      '｜履歴《りれき》はアカウントに｜残《のこ》ります。｜次《つぎ》に｜使《つか》うときは、パスワードが｜必要《ひつよう》です。',
    confirm: 'ログアウトする',
  },
};
