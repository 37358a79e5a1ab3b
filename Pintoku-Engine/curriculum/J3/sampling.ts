import {
  asksForSameAttribute,
  isOppositeAttribute,
  isSameAttribute,
  readCountStory,
  type CountStory,
} from '../../rules/probability/countStory';
import {
  buildEstimationDraft,
  hasWholeEstimate,
  type Estimation,
} from '../../rules/probability/estimation';
import {defineUnit} from '../unit';

const SHARED: Pick<Estimation, 'rowNames' | 'basis'> = {
  rowNames: ['標本', '母集団'],
  basis: '無作為に取り出した標本での割合は、母集団での割合とほぼ等しい。',
};
const SAMPLING_VERB_PATTERN =
  /抽出|取り出|とり出|選|調べ|検査|捕|つかまえ|すく/;
const COLOUR_PATTERN = /[赤白青黒黄緑]|オレンジ/g;

function describeRest(
  colour: string,
  sampleCount: number,
  hitCount: number,
): string {
  return `標本の${colour}は$${sampleCount}-${hitCount}=${sampleCount - hitCount}$。${SHARED.basis}`;
}

/** Marked or differently coloured items are mixed in, and then counted in a sample. */
function readMixing(story: CountStory, sentence: string): Estimation | null {
  const {clauses, question} = story;
  const [mixed, sample, hits] = clauses;
  if (
    sample.subject ||
    hits.count >= sample.count ||
    hits.count > mixed.count ||
    /ない|なかっ|なし|無印|ふくめ|含め|合わせ/.test(hits.text + question)
  ) {
    return null;
  }
  if (
    /印.*(?:もど|戻|放|返)/.test(sentence) &&
    // Marked items that were not taken from the population enlarge it.
    (/もど|戻|返/.test(sentence) ||
      SAMPLING_VERB_PATTERN.test(sentence.split('印')[0])) &&
    /印[のがを]?(?:[つ付][いきけ]|あ[っるり])/.test(hits.text) &&
    !question.includes('印')
  ) {
    return {
      ...SHARED,
      story,
      columnNames: ['印つき', '全部'],
      sample: [hits.count, sample.count],
      whole: [mixed.count, 'x'],
    };
  }
  const [[added], [counted], asked] = [mixed.text, hits.text, question].map(
    text => text.match(COLOUR_PATTERN)?.reverse() ?? [],
  );
  return /入れ|加え/.test(mixed.text) &&
    added &&
    added === counted &&
    asked.length === 1 &&
    asked[0] !== added
    ? {
        ...SHARED,
        story,
        columnNames: [added, asked[0]],
        basis: describeRest(asked[0], sample.count, hits.count),
        sample: [hits.count, sample.count - hits.count],
        whole: [mixed.count, 'x'],
      }
    : null;
}

/** The size of the population is known, and the question counts what the sample counted, or the other of two colours. */
function readSurvey(story: CountStory, sentence: string): Estimation | null {
  const [hits, sample, population] = story.clauses.toSorted(
    (left, right) => left.count - right.count,
  );
  const isInOrder = story.clauses.indexOf(sample) < story.clauses.indexOf(hits);
  const [allColours, counted, asked] = [
    sentence,
    hits.text,
    story.question,
  ].map(text => [...new Set(text.match(COLOUR_PATTERN))]);
  const isOtherColour =
    allColours.length === 2 &&
    counted.length === 1 &&
    asked.length === 1 &&
    counted[0] !== asked[0];
  const isComplement =
    isOtherColour || isOppositeAttribute(hits.text, story.question);
  const restName = isOtherColour ? asked[0] : 'それ以外';
  const isRestated =
    (hits === story.clauses[2] && asksForSameAttribute(story.question)) ||
    (/と答え/.test(hits.text) && /そう答え[るた]/.test(story.question));
  // 「犬が好きな生徒」 cannot be cut down to its last noun.
  const hitName =
    hits.subject && hits.text.startsWith(`${hits.subject}が${hits.count}`)
      ? hits.subject
      : 'あてはまる数';
  // In 「白玉500個と黒玉」 the count is of one colour, not of the population.
  const [beforePopulation] = population.text.split(`${population.count}`);
  const isWholePopulation =
    allColours.length < 2 ||
    !population.text.match(COLOUR_PATTERN) ||
    /[合あ]わせて|全部で|合計/.test(beforePopulation) ||
    allColours.every(colour => beforePopulation.includes(colour));
  return isInOrder &&
    isWholePopulation &&
    !sample.subject &&
    !(population.subject && isSameAttribute(hits.text, population.text)) &&
    SAMPLING_VERB_PATTERN.test(sample.text) &&
    (isComplement ||
      isRestated ||
      isSameAttribute(hits.text, story.question)) &&
    !/入れ|加え|印/.test(population.text + sample.text)
    ? {
        ...SHARED,
        story,
        columnNames: [isComplement ? restName : hitName, '全部'],
        ...(isComplement && {
          basis: describeRest(restName, sample.count, hits.count),
        }),
        sample: [
          isComplement ? sample.count - hits.count : hits.count,
          sample.count,
        ],
        whole: ['x', population.count],
      }
    : null;
}

export const sampling = defineUnit<Estimation>({
  id: 'J3/sampling',
  grade: 'J3',
  topic: '標本調査',
  prerequisiteId: 'J1/proportionEquations',
  keywords: ['標本', '無作為', '抽出', '推定', 'およそ何'],
  examples: [
    '6000個の製品から200個を無作為に抽出したところ，不良品が3個ありました。不良品は全部でおよそ何個あると推定できますか。',
    '池の魚を40匹捕まえて印をつけ，池にもどしました。数日後に50匹を捕まえたところ，印のついた魚が8匹いました。池の魚はおよそ何匹と推定できますか。',
    '白玉がたくさん入った袋に，黒玉を100個入れてよく混ぜました。60個を無作為に取り出すと，黒玉が10個ありました。白玉はおよそ何個と推定できますか。',
  ],
  parentGuide: {
    method:
      'かたよりなく選んだ標本での割合は、全体での割合とほぼ等しいと考え、比例式で全体の数を推定します。',
    commonMistake: '比例式で、部分と全体の対応を左右で逆にしてしまいがちです。',
    questions: [
      '「実際に調べたのは、どの部分？」',
      '「何と何の割合が同じになる？」',
    ],
  },

  recognizeProblem({sentence}) {
    const story = SAMPLING_VERB_PATTERN.test(sentence)
      ? readCountStory(sentence)
      : null;
    const estimation =
      story && (readMixing(story, sentence) ?? readSurvey(story, sentence));
    return estimation && hasWholeEstimate(estimation) ? estimation : null;
  },

  buildExplanation: buildEstimationDraft,

  generateSimilarProblems({whole}, random) {
    const [hits, scale] = [random.pickInteger(3, 8), random.pickInteger(5, 9)];
    const survey = `${scale * 1000}個の製品から${random.pickItem([100, 200, 250])}個を無作為に抽出したところ，不良品が${hits}個ありました。不良品は全部でおよそ何個あると推定できますか。`;
    const recapture = `池の魚を${10 * random.pickInteger(3, 8)}匹捕まえて印をつけ，池にもどしました。数日後に${hits * scale}匹を捕まえたところ，印のついた魚が${hits}匹いました。池の魚はおよそ何匹と推定できますか。`;
    const mixing = `白玉がたくさん入った袋に，黒玉を${50 * random.pickInteger(1, 4)}個入れてよく混ぜました。${hits * scale}個を無作為に取り出すと，黒玉が${hits}個ありました。白玉はおよそ何個と推定できますか。`;
    return whole[0] === 'x'
      ? [survey, recapture, mixing]
      : [recapture, survey, mixing];
  },
});
