export default {
  title: 'ふくしゅう',
  title_junior: '｜復習《ふくしゅう》',
  card: 'きょうの ふくしゅう',
  card_junior: '｜今日《きょう》の｜復習《ふくしゅう》',
  problemCount: '{{problemCount}}もん',
  problemCount_junior: '{{problemCount}}｜問《もん》',
  schedule:
    'ふくしゅうは、べつの ｜日《ひ》に {{stageCount}}かい つづけて できたら おしまいだよ。',
  schedule_junior:
    '｜復習《ふくしゅう》は、｜日《ひ》をあけて{{stageCount}}｜回《かい》｜続《つづ》けて｜正解《せいかい》すると｜完了《かんりょう》です。',
  empty: 'きょうの ふくしゅうは おわったよ',
  empty_junior: '｜今日《きょう》の｜復習《ふくしゅう》は｜終《お》わりました',
  prerequisite: 'おさらい しよう',
  prerequisite_junior: 'おさらいしよう',
  unit: {
    title: 'おさらい',
    heading: 'ここが わかると、\nつぎも わかるよ',
    heading_junior:
      'ここを｜固《かた》めると、｜次《つぎ》が｜楽《らく》になります',
    message: 'のこりの かいすうは へらないよ。',
    message_junior: '｜残《のこ》りの｜回数《かいすう》は｜減《へ》りません。',
  },
};
