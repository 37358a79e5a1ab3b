export default {
  title: 'パスワードの変更',
  introduction: '変更すると、ほかの端末ではログアウトされます。',
  currentPassword: '現在のパスワード',
  submit: '変更する',
  done: 'パスワードを変更しました',
};
