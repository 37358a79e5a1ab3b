export default {
  title: '1つだけ かこもう',
  title_junior: '1｜問《もん》だけ｜囲《かこ》もう',
  hint: 'まるを うごかして、｜問題《もんだい》に あわせてね',
  hint_junior:
    '｜角《かど》を｜動《うご》かして、｜問題《もんだい》に｜合《あ》わせよう',
  photo: 'とった しゃしん',
  photo_junior: '｜撮影《さつえい》した｜写真《しゃしん》',
  retake: 'とりなおす',
  retake_junior: '｜撮《と》り｜直《なお》す',
  rotate: 'まわす',
  rotate_junior: '｜回転《かいてん》',
  send: 'おくる',
  send_junior: '｜送信《そうしん》',
};
