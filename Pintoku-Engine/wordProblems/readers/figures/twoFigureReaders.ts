import {buildDifference, buildProduct} from '../../model/formula';
import {createQuantity} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import {joinSurfaces} from '../../parsing/tokens';
import type {Story} from '../../parsing/types';
import {getDimension, getQuestion} from '../mentions';
import {getQuestionText} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {FigureScene} from './FigureScene';
import {
  FIGURE_QUESTION_WORDS,
  FIGURE_WORDS,
  listShapeWords,
} from './figureWords';
import {isSolid, listNamedParts, ShapeModel} from './ShapeModel';

const MEASURE = '(?<measure>面積|広さ|[体容]積|(?:まわり|周り?)の長さ)';
const EQUALITY_PATTERNS = [
  `${MEASURE}[がのは](?:等し|同じ)`,
  `と(?:等しい|同じ)${MEASURE}`,
].map(source => new RegExp(source));
const REMAKING =
  '(?:作|つく)り(?:かえ|変え|直|なお)|移[すしせ]|うつ[すし]|入れか?え|[溶と]かし';
const FITTING =
  '(?:ぴったり|ちょうど|きちんと)(?:と|接して)?入|できるだけ大き|(?:いちばん|最も|もっとも)大き|最大の';
const CUTTING = '切り(?:取|と|ぬ|抜|出)|くりぬ|(?:と|取)り(?:たい|ます)|とる';
const REST = '残[りっる]|のこ[りっる]';

function hasTwoFigures(story: Story): boolean {
  return listShapeWords(story).length > 1;
}

function getPair({shapes}: FigureScene): ShapeModel[] {
  requireThat(shapes.length === 2, `the story has ${shapes.length} figures`);
  return shapes;
}

/** The size that a figure keeps when it is remade or poured. */
function getSizeName({shape}: ShapeModel): string {
  return isSolid(shape) ? '体積' : '面積';
}

/** A figure of the same area, volume or perimeter as another. */
export const equalSizeReader: StoryReader = {
  vocabulary: defineVocabulary(
    ...FIGURE_WORDS,
    REMAKING,
    '等し|同じ|十分に?深い',
  ),
  questionWords: FIGURE_QUESTION_WORDS,
  isApplicable: story =>
    hasTwoFigures(story) &&
    (new RegExp(REMAKING).test(story.text) ||
      EQUALITY_PATTERNS.some(pattern => pattern.test(story.text))),
  buildModel(builder) {
    const {text} = builder.story;
    const scene = new FigureScene(builder);
    const pair = getPair(scene);
    if (
      /[溶と]かし/.test(text) &&
      getQuestion(builder.story).amount.unit.isCounter
    ) {
      const count = createQuantity(getQuestion(builder.story), 'できる 数');
      scene.addLink(
        'groups',
        pair[0].getPart('体積'),
        buildProduct(pair[1].getPart('体積'), count),
        {fact: 'とかしても、体積の 合計は かわらないね。'},
      );
      builder.addAskedTargets([count]);
      scene.commitRelations();
      return;
    }
    const stated = EQUALITY_PATTERNS.map(
      pattern => pattern.exec(text)?.groups!.measure,
    ).find(Boolean);
    const name =
      /まわり|周/.test(stated ?? '') ||
      (!stated && /針金|はり金|ひも/.test(text))
        ? 'まわり'
        : getSizeName(pair[0]);
    requireThat(
      pair.every(({shape}) => listNamedParts(shape, name).length > 0),
      `a figure has no ${name}`,
    );
    scene.mergeParts(pair[0].getPart(name), pair[1].getPart(name), {
      notice: `${pair[0].shape}と ${pair[1].shape}で、同じ ものは 何かな。`,
      takeaway: '形が ちがっても 同じ ものに 目を つけよう。',
    });
    scene.addAskedParts();
    scene.commitRelations();
  },
};

/** The part of the outer figure, the equal part of the inner one, and why. Keyed by the two shapes. */
// prettier-ignore
const FITS: Record<string, [outer: string, inner: string]> = {
  正方形円: ['1辺', '直径'], 円正方形: ['直径', '対角線'], 立方体球: ['1辺', '直径'], 円正六角形: ['半径', '1辺'],
};

function linkFittedFigure(scene: FigureScene, {text}: Story): void {
  const pair = getPair(scene);
  // In 「球がぴったり入る立方体」 the inner figure comes first.
  const isInnerFirst = new RegExp(
    `(?:${pair[0].shape}|ボール)[がを],?[^。]*(?:${FITTING})`,
  ).test(text);
  const [outer, inner] = isInnerFirst ? pair.toReversed() : pair;
  const names = FITS[outer.shape + inner.shape];
  requireThat(names, `a ${inner.shape} in a ${outer.shape} is not modelled`);
  scene.mergeParts(outer.getPart(names[0]), inner.getPart(names[1]), {
    notice: `${inner.shape}の ${names[1]}は、${outer.shape}の どこと 同じ 長さかな。`,
    fact: `${inner.shape}の ${names[1]}は、${outer.shape}の ${names[0]}と 同じ 長さだね。`,
  });
}

/** One figure inside another or cut out of it, and what is left. */
export const innerFigureReader: StoryReader = {
  vocabulary: defineVocabulary(
    ...FIGURE_WORDS,
    FITTING,
    CUTTING,
    REST,
    '円周を6等分した点を順に結',
  ),
  questionWords: FIGURE_QUESTION_WORDS,
  isApplicable: story =>
    hasTwoFigures(story) &&
    new RegExp(`${FITTING}|${REST}|6等分`).test(story.text),
  buildModel(builder) {
    const {story} = builder;
    const scene = new FigureScene(builder);
    const [outer, inner] = getPair(scene);
    if (new RegExp(`${FITTING}|6等分`).test(story.text)) {
      linkFittedFigure(scene, story);
    }
    if (new RegExp(REST).test(story.text)) {
      const question = getQuestion(story);
      const name = getSizeName(outer);
      requireThat(
        new RegExp(REST).test(scene.getAskedText(question)) &&
          scene.listAskedWords(question).join() === name &&
          story.text.includes('から'),
        `the question is not the remaining ${name}`,
      );
      const [whole, removed] = [outer, inner].map(model => model.getPart(name));
      const rest = scene.addLink(
        'change',
        {label: `残りの ${name}`, unit: whole.unit},
        buildDifference(whole, removed),
        {
          notice: `残りの 形に 公式は ないね。どの ${name}から どの ${name}を のぞけば いいかな。`,
          fact: `残りは、もとの ${outer.shape}から 切り取った ${inner.shape}を のぞいた ところだね。`,
        },
      );
      builder.addTarget(rest, question);
    } else {
      scene.addAskedParts();
    }
    scene.commitRelations();
  },
};

/** How much larger, or how many times as large, one figure is than another. */
export const figureComparisonReader: StoryReader = {
  vocabulary: defineVocabulary(...FIGURE_WORDS, 'ちが[いう]|違[いう]|差'),
  questionWords: FIGURE_QUESTION_WORDS,
  isApplicable: story =>
    hasTwoFigures(story) &&
    /ちが[いう]|違[いう]|差|何倍/.test(getQuestionText(story)),
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const scene = new FigureScene(builder);
    const pair = getPair(scene);
    const asked = joinSurfaces(question.clause.sentence);
    const measures = asked.match(/表面積|[面体容]積|円周|まわりの長さ/g) ?? [];
    const name = requireOne([...new Set(measures)], 'compared measure')
      .replace('容', '体')
      .replace(/円周|まわり.*/, 'まわり');
    const parts = pair.map(model => model.claimPart(name));
    if (getDimension(question) !== 'proportion') {
      const difference = {label: 'ちがい', unit: parts[0].unit};
      scene.addRelation({
        meaning: 'compare',
        result: difference,
        formula: buildDifference(...parts),
        isUnordered: true,
      });
      builder.addTarget(difference, question);
    } else {
      const [first, second] = pair.map(({shape}) => asked.lastIndexOf(shape));
      requireThat(
        first !== second ||
          story.clauses[0].sentence === question.clause.sentence,
        'either figure may be the standard',
      );
      const [subject, standard] = first > second ? parts.toReversed() : parts;
      const multiple = createQuantity(question, '倍');
      scene.addLink('times', subject, buildProduct(standard, multiple));
      builder.addTarget(multiple, question);
    }
    scene.commitRelations();
  },
};

/** Square tiles that cover a rectangle, counted along each side. */
export const tilingReader: StoryReader = {
  vocabulary: defineVocabulary(
    ...FIGURE_WORDS,
    'すき(?:間|ま)なく|しきつめ|敷き詰め|(?:なら|並)べ|は[りる]|切り分け',
  ),
  questionWords: FIGURE_QUESTION_WORDS,
  isApplicable: story =>
    hasTwoFigures(story) &&
    /しきつめ|敷き詰め|すき(?:間|ま)なく|切り分け/.test(story.text),
  buildModel(builder) {
    const question = getQuestion(builder.story);
    const scene = new FigureScene(builder);
    const getSize = (model: ShapeModel) => {
      const {value, unit} = model.parts.get('1辺') ?? {};
      return value ? value.mul(unit!.size).toNumber() : Infinity;
    };
    const [tile, floor] = getPair(scene).toSorted(
      (left, right) => getSize(left) - getSize(right),
    );
    const {unit} = question.amount;
    requireThat(
      unit.isCounter && tile.shape === '正方形' && floor.shape.endsWith('方形'),
      'the question is not a count of square tiles',
    );
    const counts = ['たて', '横'].map(side => {
      const count = {label: `${side}に ならぶ 数`, unit};
      scene.addLink(
        'groups',
        floor.getPart(floor.shape === '長方形' ? side : '1辺'),
        buildProduct(tile.getPart('1辺'), count),
      );
      return count;
    });
    builder.addTarget(
      scene.addLink(
        'groups',
        {label: '全部の 数', unit},
        buildProduct(...counts),
      ),
      question,
    );
    scene.commitRelations();
  },
};
