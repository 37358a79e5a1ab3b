export default {
  title: 'ログイン',
  introduction: '登録したメールアドレスとパスワードを入力してください。',
  expired: 'ログインの有効期限が切れました。もう一度ログインしてください。',
  refused: 'メールアドレスまたはパスワードが違います。',
  submit: 'ログインする',
};
