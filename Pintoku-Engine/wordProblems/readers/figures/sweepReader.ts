import {getUnit} from '../../lexicon/counters';
import {buildProduct} from '../../model/formula';
import {
  assignMention,
  createConstant,
  createQuantity,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import {formatPrintedAmount} from '../labels';
import {getDimension, getQuestion, isGiven, listMentions} from '../mentions';
import {getQuestionText} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {FigureScene} from './FigureScene';
import {FIGURE_WORDS} from './figureWords';

/** The tip of a clock hand, a pendulum or a tethered animal traces part of a circle. */
export const sweepReader: StoryReader = {
  questionWords: defineVocabulary(
    'おもり|先端|えがく|動[けくい]|通る|はんい|範囲|部分',
  ),
  vocabulary: defineVocabulary(
    ...FIGURE_WORDS,
    '[長短]い?(?:針|はり)|動|ふれ|振れ|通[っる]|つなが|はんい|範囲|回[っる]',
  ),
  isApplicable: story =>
    /[長短]い?(?:針|はり)|振り子|ふりこ|ワイパー|くいにつなが/.test(
      story.text,
    ) &&
    listMentions(story, 'length').some(isGiven) &&
    listMentions(story, 'exponent').length === 0,
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const radius = requireOne(
      listMentions(story, 'length').filter(isGiven),
      'radius',
    );
    const [turn] = listMentions(story, 'angle', 'time');
    requireThat(
      Boolean(turn) !== story.text.includes('くいにつなが') &&
        !/小屋|建物|かべ|壁|へい|さく/.test(story.text),
      'the turn is not stated',
    );
    const scene = new FigureScene(builder, {
      excluded: [radius, turn],
      shapeWords: [{shape: turn ? 'おうぎ形' : '円', offset: 0}],
    });
    const [sector] = scene.shapes;
    assignMention(sector.getPart('半径'), radius);
    if (turn && getDimension(turn) === 'angle') {
      assignMention(sector.getPart('中心角'), turn);
    } else if (turn) {
      const hand = requireOne(
        [...new Set(story.text.match(/[長短](?=い?(?:針|はり))/g))],
        'hand',
      );
      const perUnit = getUnit(hand === '長' ? '分' : '時間');
      const pace = {
        ...createConstant(
          `1${perUnit.symbol}で 回る 角度`,
          hand === '長' ? 6 : 30,
          getUnit('°'),
        ),
        perUnit,
      };
      scene.addLink(
        'perUnit',
        sector.getPart('中心角'),
        buildProduct(pace, createQuantity(turn, '時間')),
      );
    }
    const asked = getQuestionText(story);
    const name = asked.includes('面積')
      ? '面積'
      : turn && /動|弧/.test(asked) && '弧';
    requireThat(
      name &&
        ['none', sector.getPart(name).unit.dimension].includes(
          getDimension(question),
        ),
      'the question is neither the arc nor the area',
    );
    builder.addTarget(sector.getPart(name), question);
    scene.commitRelations();
    Object.assign(builder.model.relations.at(-1)!.insight!, {
      notice: '動いた あとは、どんな 形に なるかな。',
      fact: `半径 ${formatPrintedAmount(radius)}の ${sector.shape}が できるね。`,
    });
  },
};
