import {buildDifference, buildProduct, buildSum} from '../../model/formula';
import {createQuantity} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import {getQuestion} from '../mentions';
import {getQuestionText, listPhrases} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

// prettier-ignore
const OFFSET_BY_NEIGHBOUR: Record<string, number> = {真上: -7, 真下: 7, 左どなり: -1, 右どなり: 1, 左隣: -1, 右隣: 1};
const NEIGHBOUR = Object.keys(OFFSET_BY_NEIGHBOUR).join('|');
const NEIGHBOUR_LIST = `(?:(?:その)?(?:${NEIGHBOUR})(?:にある|の)?(?:日の?)?数?[と,]*)+`;
const MAX_DAY = 31;

/** A day of a calendar and its neighbours, of which the sum or the product is given. */
export const calendarReader: StoryReader = {
  vocabulary: defineVocabulary(NEIGHBOUR, '和|積|ある[月日数]'),
  isApplicable: ({text}) =>
    text.includes('カレンダー') && new RegExp(NEIGHBOUR).test(text),
  buildModel(builder) {
    const {story, model} = builder;
    const {
      amounts: [result],
      words,
    } = requireOne(
      listPhrases(
        story,
        `ある(?:日(?:の数)?|数)(?<particle>[との]),?(?<neighbours>${NEIGHBOUR_LIST})の(?<operation>和|積)[がは]<given>`,
      ),
      'condition on the days',
    );
    requireThat(
      /^(?:この|その)?(?:ある)?(?:日|数|日の数)[はを]/.test(
        getQuestionText(story),
      ),
      'the question is not the first day named',
    );
    const question = getQuestion(story);
    const day = {label: 'ある 日の 数', unit: question.amount.unit};
    const neighbours = words.neighbours
      .match(new RegExp(NEIGHBOUR, 'g'))!
      .map(name => {
        const offset = OFFSET_BY_NEIGHBOUR[name];
        return builder.deriveQuantity(
          'phrase',
          `${name}の 数`,
          day.unit,
          (offset > 0 ? buildSum : buildDifference)(day, Math.abs(offset)),
          {
            notice: 'カレンダーの 数は、たてと 横に いくつずつ かわるかな。',
            fact: 'カレンダーでは、右へ 1つ 進むと 1、下へ 1つ 進むと 7 大きく なるね。',
            reason: '1週間は 7日だから、同じ 曜日の 数は 7ずつ ちがうんだ。',
          },
        );
      });
    const operands =
      words.particle === 'と' ? [day, ...neighbours] : neighbours;
    requireThat(operands.length > 1, `"${words.operation}" has one operand`);
    builder.addRelation(
      'phrase',
      createQuantity(result, words.operation),
      (words.operation === '和' ? buildSum : buildProduct)(...operands),
    );
    for (const quantity of [day, ...neighbours]) {
      model.orderings.push([1, quantity], [quantity, MAX_DAY]);
    }
    model.requiresIntegers = true;
    model.preferredUnknowns.push(day);
    builder.addTarget(day, question);
  },
};
