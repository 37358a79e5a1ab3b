import {getUnit} from '../../lexicon/counters';
import {buildDifference, buildProduct, buildSum} from '../../model/formula';
import {
  assignMention,
  createConstant,
  createMeasure,
  createQuantity,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import {
  getDimension,
  getParticle,
  getQuestion,
  hasValue,
  isAsked,
  isGiven,
  listMentions,
} from '../mentions';
import {
  findAmounts,
  getQuestionText,
  getTextAfter,
  getTextBefore,
  listPhrases,
  type Phrase,
  requireAmounts,
} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {FigureScene} from './FigureScene';
import {
  FIGURE_QUESTION_WORDS,
  FIGURE_WORDS,
  listShapeWords,
} from './figureWords';
import {getFigureUnit, ShapeModel} from './ShapeModel';

const BORDER =
  '(?<name>遊歩道|歩道|通路|道路|道|余白|芝生|しばふ|花だん|わく|ふち)';

function getOnlyShape({shapes}: FigureScene): ShapeModel {
  return requireOne(shapes, 'figure');
}

/** A path or a margin of one width around a figure. */
export const borderReader: StoryReader = {
  vocabulary: defineVocabulary(
    ...FIGURE_WORDS,
    '同じ(?=幅|はば)|外側|つ[けい]|は[っり]|沿|そって|ふくめ|合わせ',
  ),
  questionWords: FIGURE_QUESTION_WORDS,
  isApplicable: story =>
    /(?:まわり|周り|周囲|外側)に/.test(story.text) &&
    /幅|はば/.test(story.text) &&
    !story.text.includes('内側'),
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const [widthMention] = findAmounts(
      story,
      '(?:幅|はば)[がはを]?,?<any>|<length>の(?:幅|はば)',
    );
    const name = new RegExp(`(?:幅|はば).*?${BORDER}`).exec(story.text)?.groups!
      .name;
    requireThat(widthMention && name, 'the border has no width');
    const sizes = listMentions(story, 'area').filter(
      mention =>
        isGiven(mention) && mention.token.offset > story.text.indexOf(name),
    );
    const scene = new FigureScene(builder, {
      excluded: [widthMention, ...sizes],
      name: '内側',
    });
    const inner = getOnlyShape(scene);
    const outer = scene.addShape(inner.shape, '外側');
    const width = createMeasure(
      widthMention,
      `${name}の はば`,
      getFigureUnit(story, 1),
    );
    const sides = {円: ['半径'], 正方形: ['1辺'], 長方形: ['たて', '横']}[
      inner.shape
    ];
    requireThat(sides, `a border around a ${inner.shape} is not modelled`);
    for (const side of sides) {
      scene.addRelation({
        meaning: 'border',
        result: outer.getPart(side),
        formula: buildSum(
          inner.getPart(side),
          side === '半径' ? width : buildProduct(width, 2),
        ),
        insight: {
          takeaway: 'まわりの 部分は、全体から 内側を ひく。',
          notice: `${name}も ふくめた 全体は、どんな 形かな。`,
          fact: `外側の ${side}は、${name}の はば${side === '半径' ? '' : ' 2つ'}の ぶんだけ 長く なるね。`,
          reason:
            side === '半径'
              ? `中心から 外へ 進むと、${name}を 1回 わたるからだよ。`
              : `${name}は 両側に あるから、はばを 2回 たすんだ。`,
        },
      });
    }
    const whole = outer.getPart('面積');
    const border = scene.addLink(
      'change',
      {label: `${name}の 面積`, unit: whole.unit},
      buildDifference(whole, inner.getPart('面積')),
      {
        fact: `${name}は、外側の ${inner.shape}から 内側の ${inner.shape}を のぞいた ところだね。`,
      },
    );
    const size = isAsked(widthMention) ? requireOne(sizes, 'area') : question;
    const text = getTextBefore(story, size);
    const area = new RegExp(`${name}の(?:部分の)?面積`).test(text)
      ? border
      : /(?:全体|ふくめた|合わせた)[^,]*面積/.test(text) && whole;
    requireThat(area, 'the area is neither of the border nor of the whole');
    if (isGiven(size)) {
      assignMention(area, size);
      builder.model.preferredUnknowns.push(width);
    }
    builder.addTarget(isGiven(size) ? width : area, question);
    scene.commitRelations();
  },
};

/** One of the equal slices of a circle, or half of a sphere. */
export const sliceReader: StoryReader = {
  vocabulary: defineVocabulary(
    ...FIGURE_WORDS,
    '中心を通|切[っりる]|分け|切り口もふくめ',
  ),
  questionWords: FIGURE_QUESTION_WORDS,
  isApplicable: story =>
    /等分|半分に/.test(story.text) &&
    /^[円球]$/.test(listShapeWords(story)[0]?.shape),
  buildModel(builder) {
    const {story} = builder;
    const [division] = requireAmounts(story, '<parts>|(?=半分に)<proportion>');
    const [first, ...others] = listShapeWords(story);
    const isHalf =
      getDimension(division) === 'proportion' || hasValue(division, 2);
    const shape = isHalf ? `半${first.shape}` : 'おうぎ形';
    requireThat(
      (isHalf || first.shape === '円') &&
        others.every(other => [first.shape, shape].includes(other.shape)) &&
        /(?:1切れ|1つ|1個|半円|半球|おうぎ形|一方)分?の(?!切り口)/.test(
          getQuestionText(story),
        ),
      'the question is not about one slice',
    );
    const scene = new FigureScene(builder, {
      excluded: [division],
      shapeWords: [{...first, shape}],
    });
    if (isHalf) {
      builder.markStructural(division);
    } else {
      scene.addLink(
        'groups',
        createConstant('1回転の 角', 360, getUnit('°')),
        buildProduct(
          scene.shapes[0].getPart('中心角'),
          createQuantity(division, '分けた 数'),
        ),
      );
    }
    scene.addAskedParts();
    scene.commitRelations();
  },
};

/** The capacity of a box whose outside and wall thickness are given. */
export const wallReader: StoryReader = {
  vocabulary: defineVocabulary(
    ...FIGURE_WORDS,
    'ふたのない|ふたのある|外側|外のり',
  ),
  questionWords: FIGURE_QUESTION_WORDS,
  isApplicable: ({text}) =>
    /厚さ[^。,]*の板/.test(text) && /外側|外のり/.test(text),
  buildModel(builder) {
    const {story} = builder;
    const [thicknessMention] = requireAmounts(story, '厚さが?<length>');
    const scene = new FigureScene(builder, {
      excluded: [thicknessMention],
      name: '外側',
    });
    const outer = getOnlyShape(scene);
    const lid = /ふたの(ない|ある)/.exec(story.text)?.[1];
    requireThat(
      lid && outer.shape === '直方体' && /容積|水/.test(getQuestionText(story)),
      'the question is not the capacity of a box',
    );
    const inner = scene.addShape('直方体', '内のり');
    const thickness = createQuantity(thicknessMention, '板の 厚さ');
    for (const side of ['たて', '横', '高さ']) {
      const isOpen = side === '高さ' && lid === 'ない';
      scene.addLink(
        'change',
        inner.getPart(side),
        buildDifference(
          outer.getPart(side),
          isOpen ? thickness : buildProduct(thickness, 2),
        ),
        {
          notice: '容積は、外側と 内側の どちらの 長さで きまるかな。',
          fact: isOpen
            ? 'ふたが ないから、高さは 底の 板 1まい分だけ 短く なるね。'
            : `${side}は、両側の 板 2まい分 短く なるね。`,
          reason:
            '容積は 中に 入る 量だから、板の 厚さを のぞいた 内のりで 計算するんだ。',
        },
      );
    }
    scene.addAskedParts(() => inner);
    scene.commitRelations();
  },
};

/** A sunken thing has the volume of the water that it raises. */
export const displacementReader: StoryReader = {
  vocabulary: defineVocabulary(
    ...FIGURE_WORDS,
    'この中|しずめ|沈め|[増ふ]え|上が|あが|高く|深く',
    'あふれず|こぼれず',
  ),
  questionWords: FIGURE_QUESTION_WORDS,
  isApplicable: story =>
    /しずめ|沈め|(?:石|おもり|球)を[^。]*入れ/.test(story.text) &&
    listShapeWords(story).length > 0,
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const [, name] =
      /([一-鿿ァ-ー]+|おもり|たまご|じゃがいも)を[^。を]*(?:しずめ|沈め|入れ(?:たら|ると|たところ))/.exec(
        story.text,
      ) ?? [];
    const levels = listPhrases(
      story,
      '(?:深さ|水面|水位)(?:の高さ)?[がは]?<length>',
    ).map(({amounts}) => amounts[0]);
    const [volume] = levels.includes(question)
      ? listMentions(story, 'volume')
      : [question];
    requireThat(
      name &&
        name !== '水' &&
        (volume !== question ||
          getQuestionText(story).includes(`${name}の体積`)),
      'the volume is not of the sunken thing',
    );
    const scene = new FigureScene(builder, {excluded: [...levels, volume]});
    const isRise =
      levels.length === 1 &&
      /^(?:だけ)?(?:[増ふ]え|[上あ]が|高く|深く)/.test(
        getTextAfter(story, levels[0]),
      );
    requireThat(
      isRise ||
        (levels.length === 2 &&
          levels.every(isGiven) &&
          getParticle(levels[1]) === 'に'),
      'the rise of the water is not stated',
    );
    const label = '水面が 上がった 高さ';
    const rise = isRise
      ? createQuantity(levels[0], label)
      : scene.addLink(
          'compare',
          {label, unit: levels[0].amount.unit},
          buildDifference(
            createQuantity(levels[1], 'あとの 深さ'),
            createQuantity(levels[0], 'はじめの 深さ'),
          ),
        );
    const [tank, sunken] = scene.shapes;
    requireThat(
      scene.shapes.length === (volume ? 1 : 2),
      'the sunken thing has neither a volume nor a shape',
    );
    const size = volume
      ? createMeasure(volume, `${name}の 体積`, getFigureUnit(story, 3))
      : sunken.getPart('体積');
    scene.addRelation({
      meaning: 'geometry',
      result: size,
      formula: buildProduct(tank.getPart('底面積'), rise),
      shape: tank.shape,
      parts: new Map(tank.parts).set('高さ', rise),
      insight: {
        notice: `${name}の 体積は、水の どの 部分の 体積と 同じかな。`,
        fact: `${name}の 体積は、水面が 上がった ぶんの 体積と 同じだね。`,
        reason: `${name}は、自分の 体積の ぶんだけ 水を おしのけるんだ。`,
      },
    });
    builder.addAskedTargets([size, rise]);
    scene.commitRelations();
  },
};

/** The cylinder or cone that a rectangle or a right triangle sweeps out around one of its sides. */
export const revolutionReader: StoryReader = {
  vocabulary: defineVocabulary(...FIGURE_WORDS, '=|△|∠[A-Z]{1,3}=90°'),
  questionWords: FIGURE_QUESTION_WORDS,
  isApplicable: ({text}) => /軸(?:と|に)して,?1回転/.test(text),
  buildModel(builder) {
    const {story} = builder;
    const sides = listPhrases(
      story,
      '(?<name>[A-Z]{2}|縦|たて|横)[=が]?<length>',
    );
    const axis =
      /([A-Z]{2}|縦|たて|横)(?:の辺)?を(?:回転の)?軸/.exec(story.text)?.[1] ??
      '';
    const {shape} = listShapeWords(story)[0] ?? {shape: '直角三角形'};
    const isAxis = ({words}: Phrase) =>
      [...words.name].sort().join() === [...axis].sort().join();
    const [height, radius] = [true, false].map(expected =>
      requireOne(
        sides.filter(side => isAxis(side) === expected),
        'side',
      ),
    );
    const corner = [...height.words.name].find(vertex =>
      radius.words.name.includes(vertex),
    );
    const isCylinder = shape === '長方形' && (corner || !/[A-Z]/.test(axis));
    requireThat(
      isCylinder ||
        new RegExp(`∠(?:${corner}|.${corner}.)=90°`).test(story.text),
      'the two sides do not meet at a right angle',
    );
    const scene = new FigureScene(builder, {
      excluded: sides.map(({amounts}) => amounts[0]),
      shapeWords: [{shape: isCylinder ? '円柱' : '円錐', offset: 0}],
    });
    assignMention(scene.shapes[0].getPart('高さ'), height.amounts[0]);
    assignMention(scene.shapes[0].getPart('半径'), radius.amounts[0]);
    scene.addAskedParts();
    scene.commitRelations();
    Object.assign(builder.model.relations[0].insight!, {
      notice: `${axis}を 軸に して 回すと、どんな 立体が できるかな。`,
      fact: `高さが ${height.words.name}、底面の 半径が ${radius.words.name}の ${scene.shapes[0].shape}が できるね。`,
    });
  },
};
