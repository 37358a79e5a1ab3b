import type {SingleFigure} from '@pintoku/common';
import {buildNumberBond} from '../../rules/arithmetic/counterFigures';
import {recognizeWholeOperands} from '../../rules/arithmetic/recognize';
import {buildAnswer} from '../../rules/wording/answers';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

export const splitMultiplication = defineUnit({
  id: 'E2/splitMultiplication',
  grade: 'E2',
  topic: '九九を こえる かけ算',
  prerequisiteId: 'E2/timesTables',
  keywords: ['かけ算', '分けて', '暗算'],
  examples: ['$12×3$', '$4×11$', '$7×10$', '暗算でしましょう。$23×4$'],
  parentGuide: {
    method:
      '九九にない数は2つに分け、それぞれにかけてから合わせます。かけ算の筆算は、この考え方を縦に書いたものです。',
    commonMistake:
      '分けた片方にだけかけて、もう片方をそのままたしてしまいがちです。',
    questions: ['「どう分けたら九九が使える？」', '「両方にかけた？」'],
  },

  recognizeProblem(problem) {
    const {left = 0, right = 0} = recognizeWholeOperands(problem, ['×']) ?? {};
    const [small, large] = [Math.min(left, right), Math.max(left, right)];
    const isMental =
      problem.calculation?.instruction.method !== undefined ||
      problem.grade === 'E2';
    const isSplittable =
      large <= 12 || (isMental && large < 100 && large % 10 > 0);
    return small > 0 && small < 10 && large >= 10 && isSplittable
      ? {left, right, small, large}
      : null;
  },

  buildExplanation({left, right, small, large}) {
    const parts = large === 10 ? [9, 1] : [large - (large % 10), large % 10];
    const products = parts.map(part => part * small);
    const facts = parts.map(part =>
      left === large ? `${part}×${small}` : `${small}×${part}`,
    );
    const product = left * right;
    const buildModel = (labels: string[]): SingleFigure => ({
      type: 'areaModel',
      rows: [{length: 1, label: `${small}`}],
      columns: parts.map((part, index) => ({
        length: 2 - index,
        label: `${part}`,
      })),
      cells: [
        labels.map((label, index) => ({
          label,
          tone: index === 0 ? 'primary' : 'secondary',
        })),
      ],
    });
    return spellDraftForGrade(large < 20 ? 'E2' : 'E3', {
      hints: [
        {
          title: '九九を 使いたい',
          body: `${large}は 九九に ないね。\nどう 分けると 計算しやすいかな。`,
          narration: `${large}を2つに分ければ、知っているかけ算が使えそうだね。`,
          figure: buildNumberBond([left, '×', right], left === large ? 0 : 2, [
            parts[0],
            '?',
          ]),
        },
        {
          title: '2つの かけ算',
          body: `${large}を ${parts.join('と ')}に 分けたよ。\nそれぞれ どんな かけ算に なるかな。`,
          narration: `図の左の部屋と右の部屋を、別々に考えよう。どちらも、縦は${small}だよ。`,
          figure: buildModel(['?', '?']),
        },
      ],
      steps: [
        {
          title: 'それぞれ かける',
          body: `分けても 全体の 数は かわらないから、べつべつに かけるよ。\n$${facts[0]}=${products[0]}$、$${facts[1]}=${products[1]}$`,
          narration: `左の部屋は${products[0]}、右の部屋は${products[1]}。どちらにも${small}をかけるのが大切だよ。`,
          reason: `${large}は ${parts.join('と ')}を あわせた 数だから、りょうほうに ${small}を かけるんだ。`,
          figure: buildModel(facts.map(fact => `$${fact}$`)),
        },
        {
          title: 'あわせる',
          body: `2つを あわせると、もとの $${left}×${right}$に なるね。\n$${products.join('+')}=□$`,
          narration: '分けた2つの部屋を、もとに戻そう。全部でいくつかな。',
          reason: `${products.join('と ')}は 分けて 計算した 数だから、たすと 全体に もどるよ。`,
          figure: buildModel(products.map(String)),
        },
      ],
      answer: buildAnswer(product),
      conclusion: {
        result: `$${left}×${right}=${product}$`,
        check: `$${small}×${large - 1}+${small}=${product}$`,
        takeaway: '大きい 数は、分けて かけてから あわせよう。',
        narration: `${products.join('と')}で、答えは${product}。分ければ、九九より大きいかけ算もできるね。`,
      },
      mistakes: [
        {
          name: '片方へのかけ忘れ',
          answerText: `${products[0] + parts[1]}`,
          hint: `${parts[1]}にも ${small}を かけたかな。`,
        },
        {
          name: '片方へのかけ忘れ',
          answerText: `${parts[0] + products[1]}`,
          hint: `${parts[0]}にも ${small}を かけたかな。`,
        },
      ],
      simplerExplanations: [
        `${large}円の あめを ${small}こ 買うよ。${parts[0]}円の ${small}こ分と、${parts[1]}円の ${small}こ分で いくらかな。`,
        `${large}を ${small}こ ならべて、たし算で 考えて みよう。`,
      ],
      alternativeMethod:
        large <= 18
          ? `${large}を ${Math.ceil(large / 2)}と ${Math.floor(large / 2)}に 分けても いいよ。どちらも 九九で 計算できるね。`
          : `${large}の 下に ${small}を 書いて、筆算で 一の位から かけても いいよ。`,
    });
  },

  generateSimilarProblems({large}, random) {
    const lead = large > 12 ? 'あんざんで しましょう。\n' : '';
    const pickLarge = () =>
      large > 12 ? random.pickInteger(21, 29) : random.pickInteger(10, 12);
    return [
      `${lead}$${pickLarge()}×${random.pickInteger(2, 5)}$`,
      `${lead}$${random.pickInteger(3, 6)}×${pickLarge()}$`,
      `${lead}$${random.pickInteger(13, 16)}×${random.pickInteger(6, 8)}$`,
    ];
  },
});
