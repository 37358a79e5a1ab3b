/*
 * The words with which a question says where its data came from. Any other word
 * stays unread, so the question is declined. A word belongs here only if it
 * cannot select, exclude, negate or scale the data: list a verb in its
 * affirmative forms alone.
 */

const SUBJECTS = [
  '生徒|児童|[小中]学[校生]|学[校年級]|クラス|グループ|チーム',
  'ペットボトル|びん|ふた|キャップ|王[冠か]ん?|画びょう|ボタン|硬貨|コイン|さいころ|紙コップ|将棋の駒',
  '地球|太陽|荷物|品物|物体|地点間?',
];
const MEASURES = [
  '(?:通学|睡眠|家庭学習|学習|勉強|読書|運動|使用|利用|視聴)の?時間|時間',
  '記録|得点|点数|成績|[冊回本個人日]数|身長|体重|握力|(?:最高|最低)?気温',
  '[長重高]さ|距離|道のり|[直半]径|[面体]積|質量|人口',
].join('|');
const ACTIVITIES = [
  '[数科]学|国語|英語|理科|社会|漢字|計算|小?テスト|クイズ|ゲーム|試合|シュート',
  '(?:ハンド|ソフト)?ボール投げ|(?:立ち|走り)幅[と跳]び|反復横[と跳]び|垂直[と跳]び|上体起こし|なわとび',
  '[夏冬春]休み|図書[室館]|(?<=[だた])本',
];
const DATA_TERMS = [
  'データ|資料|度数分布表|ヒストグラム|階級|結果|調査|実験|試行|ことがら|(?<=る)確率|単位',
  '(?:測定|近似|真の)?値|数|形|不等号',
  '[表裏上下横]向き|[表裏]|針',
];
const VERBS = [
  '(?:調べ|まとめ|[並な]ら?べ|投げ|借り|出|得|(?:整理|調査|測定|記録|実施|表|示|成功)し)(?:ました|た|て(?=,)|ると|る)',
  '(?:測|はか|行|起こ|な|あ)(?:りました|った|って(?=,)|り(?=,)|ると|る)',
  '(?:整理|測定)?すると|した|して|読んだ|使って|入(?:る|ってい(?:ます|ました|る|た))|い(?:ました|ます|た|る)(?=[,。])',
  'でした|だった|です|もの|ところ',
];
const REQUEST_WORDS = [
  '(?:(?:小さ|大き|短|長|軽|重|低|高|少な|多)い(?:(?:ほう|方)から)?)?順に',
  'およそ|約|ど[のれ][くぐ]らい|どの程度|いくら|(?:答えは)?小数で',
  'だ?と(?:考えられ|いえ|言え|推定でき|予想され)(?:ます|る)か',
  'なさい|求め|答え|書き|表し|表せ|次の|下の|[こそ]の|うち|とき|について|それぞれ|とし(?:ます|て)|とする',
];
const UNIT = String.raw`(?<=[,(何:]|単位は)(?:[点分秒人回冊個本日℃]|°C|(?:[ckm]?m|[km]?g|[dm]?L)(?![a-z]))`;
/** What remains beside a count or a period that the unit has taken: 40人中, 1か月間. */
const SUFFIX = '(?<=,)[中間]';

export const DATA_VOCABULARY_PATTERN = new RegExp(
  [
    ...ACTIVITIES,
    ...SUBJECTS,
    ...VERBS,
    ...REQUEST_WORDS,
    MEASURES,
    ...DATA_TERMS,
    UNIT,
    SUFFIX,
    '[何:]|か(?=。|$)|と(?=,)',
  ].join('|'),
);

/** What was measured may have any name, as the subject that opens the question: 「富士山の高さ3776m」. */
export const MEASURED_OBJECT_PATTERN = new RegExp(
  `^(?:ある)?[一-鿿ァ-ー]{1,8}の(?=(?:${MEASURES})(?:[,は]|を(?:測|はか|調べ)))`,
);
