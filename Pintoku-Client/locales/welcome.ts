export default {
  appName: 'ピンとく',
  tagline: '写真をとるだけ。\nヒントから、じぶんで解ける。',
  steps: {photo: 'とる', hint: 'ヒント', understood: 'わかった'},
  scope: '小1〜中3の算数・数学　広告なし',
  signUp: 'アカウントを作る',
  signIn: 'ログイン',
  hasInviteCode: '招待コードをお持ちの方',
  accountDeleted: 'アカウントを削除しました。ご利用ありがとうございました。',
};
