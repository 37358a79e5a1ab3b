export default {
  title: 'お子さまのプロフィール',
  introduction:
    '学年に合わせて、ことばと解き方が変わります。あとから設定で変更できます。',
  grade: '｜学年《がくねん》',
  gradeRequired: '学年を選んでください。',
  furigana: 'ふりがな',
  furiganaModes: {
    all: 'ぜんぶ',
    all_junior: 'すべて',
    difficult: 'むずかしい\n｜字《じ》だけ',
    difficult_junior: '｜難《むずか》しい｜字《じ》',
    none: 'なし',
  },
  furiganaSample:
    '｜円《えん》の ｜面積《めんせき》と ｜直線《ちょくせん》の ｜傾《かたむ》き',
  submit: 'はじめる',
};
