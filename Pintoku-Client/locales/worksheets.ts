export default {
  title: '練習プリント',
  introduction:
    '単元を選ぶと、お子さまの学年に合わせてA4のプリントを作ります。答えは2枚目です。毎月の回数は減りません。',
  grade: '学年',
  units: '{{grade}}の単元',
  print: '{{topic}}のプリントを印刷',
};
