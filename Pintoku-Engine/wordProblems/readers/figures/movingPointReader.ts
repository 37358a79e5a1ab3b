import {buildDifference, buildProduct} from '../../model/formula';
import {
  createMeasure,
  createQuantity,
  type ModelBuilder,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Mention, Story} from '../../parsing/types';
import {listMentions} from '../mentions';
import {findAmounts} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {FIGURE_WORDS} from './figureWords';
import {getFigureUnit, ShapeModel} from './ShapeModel';

interface Motion {
  name: string;
  from: string;
  to: string;
  speed: Mention;
}

function readMotion(story: Story, name: string, speeds: Mention[]): Motion {
  const start = story.text.search(new RegExp(`点${name}は`));
  const [clause] = story.text.slice(start + 1).split(/点[PQ]は|。/);
  const [, first, second] =
    /辺([A-D])([A-D])上/.exec(clause) ??
    /(?!AからC|CからA|BからD|DからB)([A-D])から([A-D])(?:へ|まで)/.exec(
      clause,
    ) ??
    [];
  const from =
    /([A-D])(?:を(?:同時に)?出発|から)/.exec(clause)?.[1] ??
    /同時に([A-D])を出発/.exec(story.text)?.[1];
  const speed =
    speeds.length === 1 &&
    /どちらも|同じ速さ|ともに|点Qは.*,同時に出発して?,?毎/.test(story.text)
      ? speeds[0]
      : speeds.find(
          ({token}) =>
            token.offset > start && token.offset <= start + clause.length,
        );
  requireThat(
    start >= 0 && speed && from && [first, second].includes(from),
    `the motion of ${name} is not along one side`,
  );
  return {name, from, to: from === first ? second : first, speed};
}

/** Finds the side by its vertices or, in a rectangle ABCD, by the opposite ones. */
function findSideLength(story: Story, {from, to}: Motion): Mention | undefined {
  const opposite = story.text.includes('方形') ? `|[^${from}${to}]{2}` : '';
  return findAmounts(
    story,
    `(?=[A-D]{2})(?:[${from}${to}]{2}${opposite})=(?:[A-D]{2}=)?<length>|1辺(?:の長さ)?が?<length>の正方形`,
  )[0];
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const corner = requireOne(
    [
      ...new Set(
        story.text.match(/(?<=△[A-Z]{0,2})[A-D](?=[A-Z]{0,2}の面積)/g),
      ),
    ],
    'corner of the triangle',
  );
  requireThat(
    /方形ABCD/.test(story.text) || story.text.includes(`∠${corner}=90°`),
    `${corner} is not a right angle`,
  );
  const time = createQuantity(
    requireOne(listMentions(story, 'time'), 'time'),
    '動いた 時間',
  );
  const unit = getFigureUnit(story, 1);
  const motions = ['P', 'Q'].map(name =>
    readMotion(story, name, listMentions(story, 'speed')),
  );
  requireThat(
    story.text.includes('同時') &&
      new Set(motions.flatMap(({from, to}) => [from, to])).size === 3,
    'the points do not start together along two sides',
  );
  const legs = motions.map(motion => {
    const {name, from, to, speed} = motion;
    const length = findSideLength(story, motion);
    requireThat(
      length && [from, to].includes(corner),
      `${name} does not move along a side at ${corner}`,
    );
    const side = createQuantity(length, from + to);
    const moved = builder.deriveQuantity(
      'speed',
      from + name,
      unit,
      buildProduct(createQuantity(speed, `${name}の 速さ`), time),
    );
    const {value} = length.amount;
    requireThat(
      value?.isRational,
      `the side "${length.token.surface}" has no numeric value`,
    );
    builder.markStructural(length);
    builder.model.orderings.push([moved, value.toNumber()]);
    return from === corner
      ? moved
      : builder.deriveQuantity(
          'change',
          name + to,
          unit,
          buildDifference(side, moved),
        );
  });
  const area = createMeasure(
    requireOne(
      listMentions(story, 'area').filter(
        ({amount}) => amount.status !== 'indefinite',
      ),
      'area',
    ),
    '三角形の 面積',
    getFigureUnit(story, 2),
  );
  const triangle = new ShapeModel(
    story,
    '直角三角形',
    '',
    new Map(Object.entries({底辺: legs[0], 高さ: legs[1], 面積: area})),
  );
  builder.model.relations.push(triangle.relations[0]);
  builder.addAskedTargets();
}

/** Two points that move along the sides at a right angle, and the triangle that they cut off. */
export const movingPointReader: StoryReader = {
  questionWords: defineVocabulary('[A-Z]'),
  vocabulary: defineVocabulary(
    ...FIGURE_WORDS,
    String.raw`=|△|∠[A-D]=90°|出発|動|向か|同時|同じ速さ|0≦x≦\d+`,
  ),
  isApplicable: ({text}) => /点Pは/.test(text) && /点Qは/.test(text),
  buildModel,
};
