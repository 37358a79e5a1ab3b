export default {
  link: 'パスワードを忘れた方',
  title: 'パスワードの再設定',
  requestIntroduction: '登録したメールアドレスに、確認コードをお送りします。',
  request: '確認コードを送る',
  resetIntroduction:
    '{{email}}が登録されていれば、確認コードが届きます。迷惑メールフォルダもご確認ください。',
  submit: '再設定する',
  restart: 'コードを送り直す',
};
