import {NO_UNIT} from '../../lexicon/counters';
import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildSum,
} from '../../model/formula';
import {
  createConstant,
  createQuantity,
  type ModelBuilder,
} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {
  containsLemma,
  containsTag,
  hasLemma,
  hasTag,
} from '../../parsing/tokens';
import type {Mention, Story, Token} from '../../parsing/types';
import {getDistinctName, getUnitNoun, qualifyNoun} from '../labels';
import {
  getDimension,
  isAsked,
  isGiven,
  isUnitAmount,
  listHeadcounts,
  listLeadingTokens,
  listMentions,
} from '../mentions';
import {getQuestionText, getTextAfter, getTextBefore} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

const TOGETHER_PATTERN = /いっしょ|一緒|同時|両方|[23][人台本つ]/;

interface Worker {
  name: string;
  time: Mention;
  pace: Quantity;
}

/** The times that each worker needs alone stand together in the first sentence that has one. */
function listSoloTimes(story: Story): Mention[] {
  const times = listMentions(story, 'time').filter(isGiven);
  const stageOffset = story.text.search(
    /はじめ|最初|この仕事を(?![^。]*だけで[すし]ると)/,
  );
  return times.filter(
    ({token, clause}) =>
      (stageOffset < 0 || token.offset < stageOffset) && !clause.isQuestion,
  );
}

function getWorkerName(time: Mention, times: Mention[], story: Story): string {
  const verb = /(歩|走)[くるけれ][とば]$/.exec(getTextBefore(story, time))?.[1];
  return verb
    ? {歩: '歩き', 走: '走り'}[verb]!
    : getDistinctName(
        {...time, item: undefined},
        times.filter(other => other !== time),
      );
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const times = listSoloTimes(story);
  const stages = listMentions(story, 'time').filter(
    time => !times.includes(time),
  );
  requireThat(
    times.length > 1 &&
      [1, 2].includes(stages.length) &&
      isAsked(stages.at(-1)!) &&
      !containsTag(story.tokens, 'leave') &&
      !/空に|から(?:に|っぽ)|排水|休/.test(story.text) &&
      !times.some(time =>
        TOGETHER_PATTERN.test(getTextBefore(story, time, times)),
      ),
    'the story is not solo times followed by stages of work',
  );
  const listVerbs = (tokens: Token[]) =>
    tokens.filter(
      token =>
        token.kind === 'verb' &&
        !hasTag(token, 'copula', 'do', 'exist', 'move'),
    );
  const taskVerbs = listVerbs(
    story.tokens
      .filter(({offset}) => offset < times[0].token.offset)
      .concat(times[0].clause.tokens),
  );
  requireThat(
    times
      .slice(1)
      .every(
        time =>
          listVerbs(listLeadingTokens(time)).every(({lemma}) =>
            containsLemma(taskVerbs, lemma),
          ) && !hasLemma(time.verb, 'なくなる'),
      ),
    'the workers do not do the same task',
  );
  builder.model.story = {
    ...story,
    directions: {answerForm: 'fraction', ...story.directions},
  };
  const {unit} = times[0].amount;
  const whole = createConstant('全体の 量', 1);
  const paceNoun = `1${unit.symbol}あたりの 量`;
  const workers = times.map((time): Worker => {
    const name = getWorkerName(time, times, story);
    const solo = createQuantity(time, qualifyNoun(name, getUnitNoun(unit)));
    return {
      name,
      time,
      pace: builder.deriveQuantity(
        'work',
        qualifyNoun(name, paceNoun),
        NO_UNIT,
        buildQuotient(whole, solo),
      ),
    };
  });
  const findPace = (stage: Mention): Quantity => {
    const text =
      getTextBefore(story, stage, stages)
        .split(/残り|そのあと|その後/)
        .at(-1) + getTextAfter(story, stage).split(',')[0];
    const getKey = ({name}: Worker) =>
      /[A-Z]|^[歩走]/.exec(name)?.[0] ?? name.split('の ').at(-1)!;
    const named = workers.filter(
      worker => worker.name && text.includes(getKey(worker)),
    );
    const isTogether = TOGETHER_PATTERN.test(text);
    const team = named.length > 0 ? named : workers;
    const [, kind] = /([^,をはがでの]+)[23][人台本]/.exec(text) ?? [];
    requireThat(
      !kind ||
        times.filter(time => getTextBefore(story, time, times).includes(kind))
          .length !== 1,
      'the team is several workers of one kind',
    );
    requireThat(
      isTogether
        ? team.length > 1 &&
            !new RegExp(`(?!${team.length})[23][人台本つ]`).test(text)
        : named.length === 1,
      'a stage does not say who works',
    );
    return isTogether
      ? builder.deriveQuantity(
          'combine',
          `あわせた ${paceNoun}`,
          NO_UNIT,
          buildSum(...team.map(({pace}) => pace)),
        )
      : named[0].pace;
  };
  let rest = whole;
  if (stages.length > 1) {
    const done = builder.deriveQuantity(
      'perUnit',
      'はじめに できた 量',
      NO_UNIT,
      buildProduct(
        findPace(stages[0]),
        createQuantity(stages[0], `はじめの ${getUnitNoun(unit)}`),
      ),
    );
    rest = builder.deriveQuantity(
      'change',
      '残りの 量',
      NO_UNIT,
      buildDifference(whole, done),
    );
  }
  requireThat(
    stages.length > 1
      ? !/全部で|合わせて|あわせて|始めてから/.test(getQuestionText(story))
      : !containsTag(story.tokens, 'remainder'),
    'the question is not the last stage',
  );
  const time = {
    ...createQuantity(
      stages.at(-1)!,
      `${stages.length > 1 ? '残りに かかる' : 'いっしょに する'} ${getUnitNoun(unit)}`,
    ),
    unit,
  };
  builder.addRelation(
    'work',
    rest,
    buildProduct(findPace(stages.at(-1)!), time),
  );
  builder.markStructural(
    ...[1, 2, 3].flatMap(count => listHeadcounts(story, count)),
  );
  builder.addAskedTargets();
}

/** 仕事算: each works alone in a known time, and then they work together or in turn. */
export const workReader: StoryReader = {
  questionWords: defineVocabulary(
    '[A-Z]|いっぱい|満水|[終お]わ|仕上|完成|両方|残り|あと',
  ),
  handledWords: defineVocabulary('だけ|残り|のこり|あと'),
  isApplicable: story =>
    listMentions(story, 'time').filter(time => !isUnitAmount(time)).length >=
      3 &&
    story.mentions.every(
      mention =>
        (mention.amount.unit.isCounter &&
          mention.amount.value?.compare(3) !== 1) ||
        getDimension(mention) === 'time',
    ) &&
    (/仕事|作業|1人(?:で|だと)|ひとりで|一人で|だけで|だけを|機械|歩くと.*走ると/.test(
      story.text,
    ) ||
      containsTag(story.tokens, 'full')),
  buildModel,
};
