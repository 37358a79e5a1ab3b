import {
  INVITE_CODE_LENGTH,
  MAX_NICKNAME_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
} from '@pintoku/common';

export default {
  email: {
    label: 'メールアドレス',
    hint: '',
    invalid: 'メールアドレスを正しく入力してください。',
  },
  password: {
    label: 'パスワード',
    hint: '',
    invalid: 'パスワードを入力してください。',
  },
  newPassword: {
    label: '新しいパスワード',
    hint: `英字と数字を含む${MIN_PASSWORD_LENGTH}文字以上`,
    invalid: `英字と数字を含む${MIN_PASSWORD_LENGTH}文字以上にしてください。`,
  },
  inviteCode: {
    label: '招待コード',
    hint: `塾などから受け取った${INVITE_CODE_LENGTH}文字の英数字`,
    invalid: 'このコードは使えません。',
  },
  resetCode: {
    label: '確認コード',
    hint: `メールに書かれた${RESET_CODE_LENGTH}けたの数字`,
    invalid: 'このコードは使えません。',
  },
  nickname: {
    label: 'ニックネーム',
    hint: '本名でなくてかまいません。',
    invalid: `1〜${MAX_NICKNAME_LENGTH}文字で入力してください。`,
  },
  reveal: '入力した文字を表示',
  conceal: '入力した文字を隠す',
  backToSettings: '設定へ戻る',
  discard: {
    title: 'かいた ことを けして もどる？',
    title_junior:
      '｜入力《にゅうりょく》を｜消《け》して｜戻《もど》りますか？',
    leave: 'けして もどる',
    leave_junior: '｜消《け》して｜戻《もど》る',
    stay: 'つづける',
    stay_junior: '｜入力《にゅうりょく》を｜続《つづ》ける',
  },
};
