export default {
  title: 'プラン',
  names: {
    free: '｜無料《むりょう》プラン',
    standard: 'スタンダード',
    premium: 'プレミアム',
    org: '｜団体《だんたい》プラン',
  },
  periods: {month: '月額', year: '年額', none: ''},
  freePrice: '0円',
  quota: '毎月{{monthlyQuota}}回',
  current: 'ご利用中',
  currentPlan: '現在のプラン',
  usage: '今月は{{monthlyQuota}}回のうち{{used}}回使いました。',
  renewsAt: '{{date}}に自動で更新されます。',
  endsAt: '{{date}}まで利用できます。',
  grace:
    '更新のお支払いを確認できていません。ストアのお支払い方法をご確認ください。',
  organization:
    '団体のプランが優先されます。個人で購入しても、回数は増えません。',
  benefits:
    'どのプランも広告はありません。チャットと似た問題は、回数に数えません。回数は毎月1日に戻ります。',
  purchase: '{{period}}{{price}}で購入する',
  selectPlan: 'プランを選んでください',
  restore: '購入を復元',
  manage: 'ストアで管理・解約',
  storeUnavailable:
    'ストアに接続できませんでした。通信できる場所で、もう一度お試しください。',
  reloadPrices: '価格を読み込み直す',
  unverified:
    '購入をまだ確認できていません。しばらくしてから「購入を復元」を押してください。',
  outcomes: {
    purchased: 'ご購入ありがとうございます。',
    restored: '購入を復元しました。',
    pending: '購入は承認待ちです。承認されたら「購入を復元」を押してください。',
    nothingToRestore: '復元できる購入はありませんでした。',
  },
  renewalTerms:
    '料金はストアのアカウントに請求され、解約するまで自動で更新されます。更新を止めるには、期間が終わる24時間前までにストアで解約してください。',
};
