import {pickMatching, varyDigits} from '../../rules/arithmetic/variation';
import {
  buildComparisonDraft,
  readComparables,
} from '../../rules/comparison/comparables';
import {KNOWN_QUANTITY} from '../../rules/quantities/quantity';
import {
  NUMBER,
  ShortQuestionReader,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

const ITEM = `(?:${KNOWN_QUANTITY}|${NUMBER})`;
const REQUEST =
  '(?<!□[^。,]{0,3})(?:(大きい|長い|重い|多い|広い)|小さい|短い|軽い|少ない|せまい)(順に?|(?:ほう|数|もの)から(?:順に)?)?';
const IGNORED =
  /どちら|どっち|どれ|いちばん|ほう|うち|[中な]か?で|ならべ(?:かえ)?(?:なさい|て)?|選びなさい|[○◯]を?(?:で|つけなさい)|かこみなさい|[2-5]つの|[分小]数|長さ|かさ|重さ|左から|通分して|(?:大きさを)?(?:比|くら)べ(?:て|なさい)/;

export const ordering = defineUnit({
  id: 'E1/ordering',
  grade: 'E1',
  topic: '大きさくらべ',
  prerequisiteId: 'E1/placeValue',
  keywords: ['大きいほう', 'いちばん大きい', '順にならべ'],
  examples: [
    '大きい ほうの かずを かきましょう。\n（47、74）',
    '6と 9では どちらが 小さいですか。',
    '小さい じゅんに ならべましょう。\n85、58、80',
    '次の数を大きい順にならべましょう。\n$\\frac{2}{3}$、0.6、$\\frac{3}{4}$',
  ],
  parentGuide: {
    method:
      '10までの数はブロックを並べて、それより大きい数は大きい位から順にくらべます。',
    commonMistake:
      '一の位の大きな数字につられたり、「大きい順」と「小さい順」を読みちがえたりしがちです。',
    questions: ['「どの位から見る？」', '「数の線で右にあるのはどれ？」'],
  },

  recognizeProblem(problem) {
    const reader = new ShortQuestionReader(problem);
    const [request, ...otherRequests] = reader.takeMatches(REQUEST);
    const list = request && reader.takeMatch(`${ITEM}(?:[,と ]${ITEM}){1,5}`);
    const sources =
      list && otherRequests.length === 0 && reader.isFullyRead(IGNORED)
        ? list[0].split(/[,と ]/)
        : null;
    const comparables = sources && readComparables(sources);
    // 「いちばん大きい小数」 leaves out the fractions of a mixed list.
    const askedForm = /い([小分])数/.exec(problem.sentence)?.[1];
    if (
      !comparables ||
      (askedForm &&
        sources.some(source =>
          source.includes(askedForm === '小' ? 'frac' : '.'),
        )) ||
      new Set(comparables.numerals.map(({value}) => value.toFraction())).size <
        sources.length
    ) {
      return null;
    }
    return {
      comparables,
      sources,
      isDescending: Boolean(request[1]),
      asksAll: Boolean(request[2]),
    };
  },

  buildExplanation({comparables, isDescending, asksAll}) {
    const {texts, numerals, unit} = comparables;
    const word = isDescending ? '大きい' : '小さい';
    const indexes = [...texts.keys()].sort(
      (left, right) =>
        numerals[left].value.compare(numerals[right].value) *
        (isDescending ? -1 : 1),
    );
    const buildOrderAnswer = (order: number[]) => {
      const chosen = order.slice(0, asksAll ? undefined : 1);
      return {
        text: chosen.map(index => texts[index]).join('、'),
        values: chosen.flatMap(index =>
          unit ? texts[index].match(/[\d.]+/g)! : numerals[index].latex,
        ),
      };
    };
    const answer = buildOrderAnswer(indexes);
    const reversed = buildOrderAnswer(indexes.toReversed());
    const swapped = buildOrderAnswer([
      indexes[1],
      indexes[0],
      ...indexes.slice(2),
    ]);
    const choices = asksAll
      ? [...new Set([answer, reversed, swapped].map(({text}) => text))].sort()
      : texts;
    const {takeaway, ...draft} = buildComparisonDraft(
      comparables,
      asksAll
        ? `${word} 順に なって いるのは どれかな。`
        : `${texts.length > 2 ? 'いちばん ' : ''}${word}のは どれかな。`,
    );
    return spellDraftForGrade(draft.grade, {
      ...draft,
      topic: '大きさくらべ',
      answer: {...answer, choices},
      conclusion: {
        check: `数直線で ${texts[indexes[0]]}が ${isDescending ? '右' : '左'}はし`,
        takeaway,
        narration: `答えは${answer.text}。数の線に並べると、右にあるものほど大きいよ。`,
      },
      mistakes: [
        {
          name: '大小の読みちがえ',
          answerText: reversed.text,
          hint: `きかれて いるのは ${word} ${asksAll ? '順' : 'ほう'}だよ。${takeaway}`,
        },
        {
          name: '大きさのくらべまちがい',
          answerText: swapped.text,
          hint: `${texts[indexes[1]]}を、ほかの ものと もう いちど くらべよう。`,
        },
      ],
    });
  },

  generateSimilarProblems({sources, isDescending, asksAll}, random) {
    const pickProblem = (
      templates: string[],
      descends: boolean,
      isSorting: boolean,
    ) => {
      const {texts} = pickMatching(
        () =>
          readComparables(
            templates.map(template => varyDigits(template, random)),
          )!,
        ({numerals}) =>
          new Set(numerals.map(({value}) => value.toFraction())).size ===
          templates.length,
      );
      const word = descends ? '大きい' : '小さい';
      return `${isSorting ? `${word} じゅんに ならべましょう。` : `いちばん ${word}のは どれですか。`}\n${texts.join('、')}`;
    };
    const longer = [
      ...sources.slice(0, 3),
      sources.find(source => source !== '0')!,
    ];
    return [
      pickProblem(sources, isDescending, asksAll),
      pickProblem(sources, !isDescending, asksAll),
      pickProblem(longer, isDescending, true),
    ];
  },
});
