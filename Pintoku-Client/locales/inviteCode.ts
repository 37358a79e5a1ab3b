export default {
  title: '招待コード',
  introduction: '塾などの団体に参加すると、その団体のプランで利用できます。',
  billingContinues:
    '団体に参加しても、ご契約中のプランの請求は続きます。不要な場合は、ストアで解約してください。',
  submit: 'コードを使う',
  done: '{{organizationName}}に参加しました',
  quota: '毎月{{monthlyQuota}}回まで解説を作れます。',
};
