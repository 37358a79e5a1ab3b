export default {
  title: 'しつもん',
  title_junior: '｜質問《しつもん》',
  thread: 'やりとり',
  greeting: 'わからない ところを きいてね。',
  greeting_junior:
    'この｜問題《もんだい》で、わからないところを｜聞《き》いてね。',
  remaining: 'あと {{remainingCount}}かい きけるよ',
  remaining_junior:
    'あと{{remainingCount}}｜回《かい》｜質問《しつもん》できます',
  placeholder: 'ききたいことを かこう',
  placeholder_junior: '｜質問《しつもん》を｜入力《にゅうりょく》',
  send: 'おくる',
  send_junior: '｜送信《そうしん》',
  typing: 'かんがえて いるよ',
  typing_junior: '｜返信《へんしん》を｜考《かんが》えています',
  sendFailed: 'おくれなかったよ',
  sendFailed_junior: '｜送信《そうしん》できませんでした',
  report: 'この へんじを しらせる',
  report_junior: 'この｜返信《へんしん》を｜報告《ほうこく》する',
  limitReached:
    'この ｜問題《もんだい》で きけるのは ここまでだよ。つづきは おうちの ｜人《ひと》や ｜先生《せんせい》に きいてね。',
  limitReached_junior:
    'この｜問題《もんだい》で｜質問《しつもん》できる｜回数《かいすう》を｜使《つか》い｜切《き》りました。｜続《つづ》きは｜先生《せんせい》や｜家《いえ》の｜人《ひと》に｜聞《き》いてみましょう。',
  offline: 'ネットに つながったら しつもんできるよ。',
  offline_junior:
    '｜接続《せつぞく》が｜戻《もど》ると｜質問《しつもん》できます。',
  characterCount: '{{length}} / {{maxLength}}',
  tooLong:
    'ながすぎるよ。みじかく してね。（{{length}}\u00a0/\u00a0{{maxLength}}）',
  tooLong_junior:
    '｜長《なが》すぎます。｜短《みじか》くしてください。（{{length}}\u00a0/\u00a0{{maxLength}}）',
};
