import {buildProduct, buildQuotient} from '../../model/formula';
import {
  createConstant,
  createQuantity,
  type ModelBuilder,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import type {Mention, Story} from '../../parsing/types';
import {formatPrintedAmount, getUnitNoun} from '../labels';
import {getDimension, getQuestion, hasValue, listMentions} from '../mentions';
import {findAmounts, getQuestionText} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {FigureScene} from './FigureScene';
import {
  FIGURE_QUESTION_WORDS,
  FIGURE_WORDS,
  listShapeWords,
} from './figureWords';

const COMPARISON_WORDS = 'より|(?<=より[^。,]*)(?:長|短|みじか|なが)|比(?!例)';
/** Ways to walk or to lay something along a part, which leave the question about that part. */
const TRACING_WORDS = [
  '(?<=対角線[^。]*)(?:沿|そ[っい]|横切|歩|進|端|はし)',
  '(?<=[1一](?:周|しゅう|回転)[^。]*)(?:歩|進|すす|走|回|動)',
  '(?<=(?:表面|の面に|側面).*)(?:ぬ[りるっ]|塗|は[りるっ]|[巻ま][きく]|重ならないように)',
  '(?:重ならないように)?(?:丸|まる)め(?=て円(?:錐|すい))',
  '(?:残さず|あまらないように|余らないように)(?:切り分け|切)?',
  'はみ出さ(?:ずに|ない)|(?<=はみ出さ.*)最大|細い(?=棒)',
];

/** The sum of two sides is half the perimeter, which lets a ratio be shared out without an equation. */
function linkHalfPerimeter(scene: FigureScene, story: Story): void {
  const [rectangle] = scene.shapes;
  const terms = listMentions(story, 'ratio')[0]?.amount.ratioTerms;
  const share = scene.findQuantity('比の 1に あたる 長さ');
  if (!terms || !share || !rectangle.getPart('まわり').value) {
    return;
  }
  const half = scene.addLink(
    'half',
    {label: 'たてと 横の 和', unit: share.unit},
    buildQuotient(rectangle.getPart('まわり'), 2),
    {
      notice: 'まわりの 長さの 中に、たてと 横は 何本ずつ あるかな。',
      fact: 'たてと 横は 2本ずつ あるから、1本ずつの 和は まわりの 半分だね。',
    },
  );
  scene.addLink(
    'ratio',
    half,
    buildProduct(share, createConstant('全体の 比', terms[0].add(terms[1]))),
  );
}

function orderSides(scene: FigureScene, {story, model}: ModelBuilder): void {
  const sides = ['たて', '横'].map(name => scene.shapes[0].getPart(name));
  const [, standard, adjective] =
    /(縦|たて|横)(?:の長さ)?より(長|短)/.exec(story.text) ?? [];
  if (standard || /[短長]い(?:ほうの|方の)?辺/.test(story.text)) {
    const isReversed = standard && (standard === '横') === (adjective === '長');
    model.orderings.push(
      (isReversed ? sides.toReversed() : sides) as [Quantity, Quantity],
    );
  }
}

/** 「1m²あたり0.8kg」 turns a measurement of the figure into what is asked. */
function findRate(story: Story): Mention[] {
  const rate = findAmounts(
    story,
    '<area|volume|length>(?:あたり|当たり|につき|の(?:重さ|ねだん|値段)[がは])[^。\\d]*?<mass|money>',
  );
  return rate.length > 0 && hasValue(rate[0], 1) ? rate : [];
}

function addRateTarget(
  scene: FigureScene,
  builder: ModelBuilder,
  [one, rate]: Mention[],
): void {
  const question = getQuestion(builder.story);
  const {unit} = rate.amount;
  const part = {area: '面積', volume: '体積'}[getDimension(one)];
  requireThat(
    part && getDimension(question) === unit.dimension,
    'the rate is not per area or volume',
  );
  const noun = unit.dimension === 'money' ? 'ねだん' : getUnitNoun(unit);
  const perOne = {
    ...createQuantity(rate, `${formatPrintedAmount(one)}あたりの ${noun}`),
    perUnit: one.amount.unit,
  };
  builder.markStructural(one);
  builder.addTarget(
    scene.addLink(
      'perUnit',
      {label: `全体の ${noun}`, unit},
      buildProduct(perOne, scene.shapes[0].claimPart(part)),
    ),
    question,
  );
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const rate = findRate(story);
  const scene = new FigureScene(builder, {excluded: rate});
  const model = requireOne(scene.shapes, 'figure');
  requireThat(
    model.shape !== '直角三角形' ||
      /斜辺|直角をはさむ|3(?:つの)?辺|底辺/.test(story.text),
    'a given side may be the hypotenuse',
  );
  if (model.shape === '長方形') {
    linkHalfPerimeter(scene, story);
    orderSides(scene, builder);
  }
  if (rate.length > 0) {
    addRateTarget(scene, builder, rate);
  } else if (story.text.includes('はみ出さ')) {
    requireThat(
      /棒の長さ/.test(getQuestionText(story)),
      'the question is not the longest rod',
    );
    builder.addTarget(model.claimPart('対角線'), getQuestion(story));
  } else {
    scene.addAskedParts();
  }
  scene.commitRelations();
}

/** One figure described in words, with any of its measurements unknown. */
export const singleFigureReader: StoryReader = {
  vocabulary: defineVocabulary(
    ...FIGURE_WORDS,
    COMPARISON_WORDS,
    ...TRACING_WORDS,
    String.raw`(?<=1c?m\^[23])(?:あたり|当たり|につき)`,
  ),
  questionWords: FIGURE_QUESTION_WORDS,
  isApplicable: story => listShapeWords(story).length > 0,
  buildModel,
};
