export default {
  title: 'アカウントを作る',
  introduction:
    '保護者の方が登録してください。\nパスワードは、購入やアカウント削除の確認にも使います。',
  password: 'パスワード',
  optionalInviteCode: '招待コード（お持ちの方のみ）',
  consent: '保護者として、利用規約とプライバシーポリシーに同意します',
  submit: '同意して登録する',
};
