import {isJuniorHigh} from '@pintoku/common';
import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildSum,
} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasTag,
  isPerson,
  joinSurfaces,
  listMarkedPhrases,
} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {addNamedTargets} from '../askedPhrases';
import {
  findComparative,
  getQuestion,
  hasMarker,
  isAsked,
  isGiven,
  listHeadcounts,
  listLeadingTokens,
  listMentions,
  listOwnTokens,
  listQuestionTokens,
} from '../mentions';
import {getQuestionText, getTextAfter, getTextBefore} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {createMover, type Mover, namesOneMover, sortBySpeed} from './movers';

interface Scene {
  builder: ModelBuilder;
  movers: Mover[];
  distances: Mention[];
  times: Mention[];
  createDistance(label: string): Quantity;
  createTime(label: string): Quantity;
}

function listSpeeds(story: Story): Mention[] {
  return listMentions(story, 'speed').filter(isGiven);
}

/** Two travellers who set out together: the gap between them changes by the sum or the difference of their speeds. */
function relateGap(
  {builder, movers, distances, times, createDistance, createTime}: Scene,
  isOpposite: boolean,
  headStart?: Quantity,
): void {
  const [slow, fast] = sortBySpeed(movers);
  const gap =
    headStart ??
    (distances.length > 0
      ? createQuantity(distances[0], '2人の 間の 道のり')
      : createDistance('2人の 間の 道のり'));
  const time =
    times.length > 0 && !headStart
      ? createQuantity(times[0], '進む 時間')
      : createTime('かかる 時間');
  requireThat(
    !namesOneMover(
      time.value
        ? getQuestionText(builder.story)
        : joinSurfaces(
            distances.flatMap(mention =>
              mention.clause.sentence ===
              getQuestion(builder.story).clause.sentence
                ? listMarkedPhrases(listOwnTokens(mention), 'が').flat()
                : [],
            ),
          ),
      movers,
    ),
    'the question is about one traveller, not the gap',
  );
  const {unit, perUnit} = fast.speed;
  const closing = {
    label: `速さの ${isOpposite ? '和' : '差'}`,
    unit,
    perUnit,
  };
  builder.addRelation(
    'relativeSpeed',
    closing,
    (isOpposite ? buildSum : buildDifference)(fast.speed, slow.speed),
  );
  builder.addRelation('speed', gap, buildProduct(closing, time));
  addNamedTargets(
    builder,
    [time, ...(headStart ? [] : [gap])].map(quantity => ({
      quantity,
      lemmas: [],
    })),
  );
}

function relateChase(scene: Scene): void {
  const {builder, movers, distances, times, createDistance, createTime} = scene;
  const [slow, fast] = sortBySpeed(movers);
  const lead = createQuantity(
    requireOne(times, 'head start'),
    '先に 進んだ 時間',
  );
  const question = getQuestion(builder.story);
  requireThat(
    question.amount.unit.dimension === 'time' ||
      !/手前|まで(?:は|の|あと)|残り/.test(
        getQuestionText(builder.story).replace('追いつくまで', ''),
      ),
    'the distance is not from the start',
  );
  requireThat(
    /追い[つ付]/.test(joinSurfaces(question.clause.sentence)) ||
      /追いつ(?:きました|いた)/.test(builder.story.text),
    'the question is not about the moment of catching up',
  );
  requireThat(
    !/^[^,\d]*追いつ/.test(getTextAfter(builder.story, times[0])),
    'the given time is that of the chase, not the head start',
  );
  const leader =
    slow.speed.mention!.clause.head.find(isPerson) ??
    builder.story.tokens.find(isPerson);
  const reference = question.lead.findLast(isPerson);
  const countsFromSlow =
    reference !== undefined &&
    reference.lemma === leader?.lemma &&
    containsTag(question.lead, 'start');
  requireThat(
    !leader ||
      !containsLemma(builder.story.clauses[0].tokens.slice(0, 3), 'と'),
    'either traveller may have left first',
  );
  const subjects = listMarkedPhrases(listQuestionTokens(question), 'は', 'が')
    .flat()
    .filter(isPerson);
  requireThat(
    countsFromSlow || !leader || subjects.at(-1)?.lemma !== leader.lemma,
    'the question is about the traveller who is caught',
  );
  if (
    !isJuniorHigh(builder.story.grade) &&
    !countsFromSlow &&
    question.amount.unit.dimension === 'time'
  ) {
    relateGap(
      scene,
      false,
      builder.addRelation(
        'speed',
        createDistance('先に 進んだ 道のり'),
        buildProduct(slow.speed, lead),
      ).result,
    );
    return;
  }
  const fastTime = createTime(fast.getLabel('時間'));
  const slowTime = builder.addRelation(
    'compare',
    createTime(slow.getLabel('時間')),
    buildSum(fastTime, lead),
  ).result;
  const distance = createDistance('追いつくまでの 道のり');
  builder.addRelation('speed', distance, buildProduct(fast.speed, fastTime));
  builder.addRelation('speed', distance, buildProduct(slow.speed, slowTime));
  builder.markDistractor(
    ...distances.filter(
      mention =>
        mention.token.offset < fast.speed.mention!.token.offset &&
        !containsLemma(mention.after, '先', '前', '進む'),
    ),
  );
  builder.model.preferredUnknowns.push(fastTime);
  addNamedTargets(
    builder,
    [countsFromSlow ? slowTime : fastTime, distance].map(quantity => ({
      quantity,
      lemmas: [],
    })),
  );
}

/** One distance at two speeds, with the sum or the difference of the times. */
function relateSameRoute({
  builder,
  movers,
  distances,
  times,
  createDistance,
  createTime,
}: Scene): void {
  const [time = getQuestion(builder.story)] = times;
  const isDifference =
    findComparative(time) !== undefined ||
    hasMarker(time, 'difference') ||
    hasTag(time.verb, 'differ');
  requireThat(
    isDifference || containsTag(builder.story.tokens, 'roundTrip'),
    'the time is neither a sum nor a difference',
  );
  requireThat(
    distances.length + times.length === 1 &&
      !distances.some(mention => hasMarker(mention, 'roundTrip')),
    'the route is not one distance or one time',
  );
  const distance =
    distances.length > 0
      ? createQuantity(distances[0], '片道の 道のり')
      : createDistance('片道の 道のり');
  requireThat(
    isDifference ||
      ![
        getQuestionText(builder.story),
        getTextBefore(builder.story, time),
      ].some(text => namesOneMover(text, movers)),
    'an amount is about one way',
  );
  const label = isDifference ? '時間の 差' : '全体の 時間';
  const total =
    times.length > 0 ? createQuantity(time, label) : createTime(label);
  const legTimes = (isDifference ? sortBySpeed(movers) : movers).map(
    mover =>
      builder.addRelation(
        'speed',
        createTime(mover.getLabel('時間')),
        buildQuotient(distance, mover.speed),
      ).result,
  );
  builder.addRelation(
    isDifference ? 'compare' : 'combine',
    total,
    (isDifference ? buildDifference : buildSum)(...legTimes),
  );
  requireThat(
    distances.length > 0 ||
      !containsTag(getQuestion(builder.story).before, 'roundTrip', 'total'),
    'the question is about both ways',
  );
  addNamedTargets(
    builder,
    [distance, total].map(quantity => ({quantity, lemmas: []})),
  );
}

/** A journey in two legs, with its whole distance and its whole time. */
function relateLegs({
  builder,
  movers,
  distances,
  times,
  createDistance,
  createTime,
}: Scene): void {
  requireThat(
    !findComparative(times[0]) &&
      [distances[0], times[0]].every(
        mention =>
          !movers.some(
            ({speed}) =>
              speed.mention!.clause === mention.clause &&
              speed.mention!.token.offset < mention.token.offset,
          ),
      ),
    'an amount belongs to one leg',
  );
  requireThat(
    !builder.story.mentions
      .filter(isAsked)
      .some(question =>
        listLeadingTokens(question).some(token =>
          hasInflection(token, 'starting', 'finishing'),
        ),
      ),
    'the question is about the end of a leg, not its size',
  );
  const legs = movers.map(mover => ({
    mover,
    distance: createDistance(mover.getLabel('道のり')),
    time: createTime(mover.getLabel('時間')),
  }));
  builder.addRelation(
    'combine',
    createQuantity(distances[0], '全体の 道のり'),
    buildSum(...legs.map(leg => leg.distance)),
  );
  addNamedTargets(
    builder,
    legs.flatMap(({mover, distance, time}) =>
      [distance, time].map(quantity => ({
        quantity,
        lemmas: mover.lemmas,
        name: quantity.label.replaceAll(' ', ''),
      })),
    ),
  );
  const asksTime = builder.model.targets[0].quantity.unit.dimension === 'time';
  for (const {mover, distance, time} of legs) {
    builder.addRelation(
      'speed',
      ...((asksTime
        ? [distance, buildProduct(mover.speed, time)]
        : [time, buildQuotient(distance, mover.speed)]) as [
        Quantity,
        Quantity,
      ]),
    );
    builder.model.preferredUnknowns.push(asksTime ? time : distance);
  }
  builder.addRelation(
    'combine',
    createQuantity(times[0], '全体の 時間'),
    buildSum(...legs.map(leg => leg.time)),
  );
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const {tokens, text} = story;
  const speeds = listSpeeds(story);
  requireThat(
    !/流れ|風|動く歩道|エスカレーター/.test(text),
    'one speed carries the other',
  );
  const {unit, perUnit} = speeds[0].amount;
  const [distances, times] = ['length', 'time'].map(dimension =>
    listMentions(story, dimension).filter(mention => !isAsked(mention)),
  );
  const scene: Scene = {
    builder,
    movers: speeds.map((speed, index) => createMover(speed, speeds[1 - index])),
    distances,
    times,
    createDistance: label => ({label, unit}),
    createTime: label => ({label, unit: perUnit!}),
  };
  builder.markStructural(
    ...listHeadcounts(story, 2),
    ...listHeadcounts(story, 1),
  );
  const isParallel = /同じ(?:方向|向き)/.test(text);
  const isOpposite =
    containsTag(tokens, 'opposite') ||
    /向かい合|向かいあ/.test(text) ||
    (containsTag(tokens, 'meet') && !isParallel);
  if (containsTag(tokens, 'chase') && times.length > 0) {
    relateChase(scene);
  } else if (isOpposite || containsTag(tokens, 'chase') || isParallel) {
    requireThat(
      distances.length + times.length === 1 && !/回目/.test(text),
      'the travellers do not simply set out together',
    );
    relateGap(scene, isOpposite);
  } else if (distances.length === 0 || times.length === 0) {
    relateSameRoute(scene);
  } else {
    requireThat(
      distances.length === 1 &&
        times.length === 1 &&
        !containsTag(tokens, 'roundTrip'),
      'the journey is not two legs',
    );
    relateLegs(scene);
  }
}

/** Two speeds: catching up, meeting, a round trip, or a journey in two legs. */
export const motionReader: StoryReader = {
  questionWords: defineVocabulary('往復|地点|ところ|所|間|(?<=1周の?)差'),
  handledWords: defineVocabulary(
    '(?<=(?:峠|山|丘|とうげ)を)(?:こえ|越え)',
    'より|多く|長く|早く|おそく|遅く|差|ちが|残り',
    '(?:帰|もど|戻)(?=.*往復)|(?<=往復.*)(?:帰|もど|戻)',
  ),
  handledTags: ['chase', 'meet', 'opposite', 'roundTrip'],
  isApplicable: story => listSpeeds(story).length === 2,
  buildModel,
};
