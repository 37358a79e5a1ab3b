import {getUnit} from '../../lexicon/counters';
import {buildDifference, buildSum} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import {CLOCK_UNIT, MINUTES_PER_HALF_DAY} from '../../parsing/scanAmount';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isEntity,
  isParticle,
  isPerson,
  listLemmas,
  listMarkedPhrases,
} from '../../parsing/tokens';
import type {Mention, Story, Token} from '../../parsing/types';
import {
  findComparative,
  findRoute,
  getDimension,
  getParticle,
  getQuestion,
  hasMarker,
  isGiven,
  listLeadingTokens,
  listMentions,
  listOwnTokens,
} from '../mentions';
import {getQuestionText} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

/** A time that is this much before the first one is more likely out of order than half a day later. */
const MAX_REVERSED_MINUTES = 90;

/** Returns -1 when the time begins the activity, 1 when it ends it, and 0 when the words do not say. */
function getEnd(mention: Mention): number {
  const {verb} = mention;
  const particle = getParticle(mention);
  if (
    particle === 'から' ||
    hasTag(verb, 'start') ||
    hasInflection(verb, 'starting') ||
    hasLemma(verb, '乗る', '寝る', 'ねる')
  ) {
    return -1;
  }
  const isEnd =
    particle === 'まで' ||
    hasTag(verb, 'finish', 'become') ||
    hasInflection(verb, 'finishing') ||
    hasLemma(verb, '帰る', 'やめる', '降りる');
  return isEnd ? 1 : 0;
}

function listEventWords(tokens: Token[]): string[] {
  return listLemmas(
    tokens.filter(
      token =>
        isEntity(token) ||
        (token.kind === 'verb' && !hasTag(token, 'copula', 'do', 'ask')),
    ),
  );
}

/** True for 「夕ごはんの20分前です。夕ごはんは何時何分ですか」. */
function isMeasuredFrom(
  duration: Mention,
  {clause: {sentence}}: Mention,
): boolean {
  const anchor = listLeadingTokens(duration).findLast(
    token => !isParticle(token, 'の', 'から', 'より'),
  );
  return (
    duration.clause.sentence !== sentence &&
    hasLemma(anchor, ...listEventWords(sentence))
  );
}

/** True when every word by which `question` refers to the story precedes the clause of `duration`. */
function isAskedBefore(
  duration: Mention,
  question: Mention,
  {tokens}: Story,
): boolean {
  const {sentence} = question.clause;
  const references = tokens.filter(
    token =>
      !sentence.includes(token) &&
      !isPerson(token) &&
      hasLemma(token, ...listEventWords(sentence)),
  );
  return (
    references.length > 0 &&
    references.every(({offset}) => offset < duration.clause.tokens[0].offset)
  );
}

/** Returns 1 when the asked time is after the given one. */
function getDirection(
  given: Mention,
  question: Mention,
  durations: Mention[],
  {tokens}: Story,
): number {
  const stated = durations.map(duration => {
    const next = duration.after[0];
    if (hasLemma(next, '前') || hasTag(findComparative(duration), 'earlier')) {
      return -1;
    }
    return hasTag(next, 'later', 'further', 'slower') ||
      hasLemma(duration.verb, '立つ', 'おくれる', '遅れる')
      ? 1
      : 0;
  });
  // 「その20分後の9時に着きました」 measures from the asked time instead.
  const isFromGiven = durations.every(
    duration => duration.token.offset > given.token.offset,
  );
  requireThat(
    !stated.some(Boolean) ||
      durations.every(
        duration => duration.token.offset < question.token.offset,
      ),
    'the duration is measured from the asked time',
  );
  requireThat(
    !durations.some(
      (duration, index) =>
        stated[index] !== 0 && isMeasuredFrom(duration, question),
    ),
    'the duration is measured from the asked event',
  );
  if (stated.some(Boolean) && isFromGiven) {
    return requireOne(
      // A duration with no stated direction runs forward.
      [...new Set(stated.map(direction => direction || 1))],
      'direction in time',
    );
  }
  requireThat(
    !durations.some(findComparative) && !containsLemma(tokens, 'より'),
    'the given time is compared with an unstated time',
  );
  const askedEnd = getEnd(question);
  // In 「4時に帰り、30分しゅくだいをしました」 coming home begins the activity.
  const givenEnd =
    isFromGiven &&
    hasLemma(given.verb, '帰る') &&
    hasTag(question.verb, 'finish') &&
    durations.every(({clause}) => clause.sentence === given.clause.sentence)
      ? -1
      : getEnd(given);
  // Leaving a place ends the stay that arriving there began.
  const isStay =
    givenEnd !== askedEnd &&
    containsLemma(tokens, '着く', '入る', '来る') &&
    containsLemma(tokens, '出る') &&
    durations.every(({verb}) => hasTag(verb, 'exist', 'progress'));
  const direction = Math.sign(askedEnd - givenEnd) * (isStay ? -1 : 1);
  const {sentence} = question.clause;
  // 「10時に着き、5分止まって出発します」 tells the asked event last.
  const isToldLast =
    isFromGiven &&
    tokens.some(
      token =>
        token.kind === 'verb' &&
        token.offset > durations.at(-1)!.token.offset &&
        token !== durations.at(-1)!.verb &&
        !sentence.includes(token) &&
        hasLemma(token, ...listEventWords(sentence)),
    );
  requireThat(
    direction > 0 || (direction < 0 && !isToldLast),
    'the asked time may be before or after',
  );
  return direction;
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const question = getQuestion(story);
  const clocks = listMentions(story, 'clock').filter(isGiven);
  const durations = listMentions(story, 'time').filter(isGiven);
  requireThat(
    !containsTag(story.tokens, 'distributive', 'every', 'daily', 'each'),
    'a duration repeats',
  );
  requireThat(
    !/[曜よ]う?[日び].*[曜よ]う?[日び]|\d日.*\d日|あさって|おととい|翌々/.test(
      story.text,
    ),
    'the times are on different days',
  );
  if (getDimension(question) !== 'clock') {
    requireThat(
      clocks.length === 2 &&
        ['time', 'none'].includes(getDimension(question)) &&
        !/午[前後]|正午/.test(getQuestionText(story)),
      'a duration needs two times',
    );
    const [start, end] = (
      (getEnd(clocks[0]) > getEnd(clocks[1]) ||
        (hasMarker(clocks[1], 'current') &&
          /あと|まで/.test(getQuestionText(story)))) &&
      clocks[0].amount.value!.compare(clocks[1].amount.value!) > 0
        ? clocks.toReversed()
        : clocks
    ).map((mention, index) =>
      createQuantity(
        mention,
        index === 0 ? 'はじめの 時こく' : 'おわりの 時こく',
      ),
    );
    // 「午後3時から5時まで」 names the half of the day once; 「午後9時から午前6時まで」 passes midnight.
    if (end.value!.compare(start.value!) < 0) {
      requireThat(
        start.value!.sub(end.value!).compare(MAX_REVERSED_MINUTES) > 0 ||
          /朝|夜|(?:次|つぎ)の日|翌/.test(story.text),
        'the second time may be the earlier one',
      );
      end.value = end.value!.add(
        MINUTES_PER_HALF_DAY *
          (/午前/.test(end.mention!.token.surface) ? 2 : 1),
      );
    }
    requireThat(!end.value!.equals(start.value!), 'the two times are the same');
    const minute = getUnit('分');
    const elapsed = builder.deriveQuantity(
      'clock',
      'かかった 時間',
      minute,
      buildDifference(end, start),
    );
    builder.addTarget(elapsed, question);
    if (
      question.amount.unit.dimension !== 'time' &&
      end.value!.sub(start.value!).compare(60) > 0
    ) {
      builder.model.targets[0].units = [getUnit('時間'), minute];
    }
    return;
  }
  const given = requireOne(clocks, 'given time');
  requireThat(
    durations.length > 0 &&
      !containsTag(listLeadingTokens(question), 'sequence'),
    'a time needs a duration',
  );
  const direction = getDirection(given, question, durations, story);
  requireThat(
    new Set(
      durations.flatMap(duration =>
        listLemmas(
          listMarkedPhrases(listOwnTokens(duration), 'は')
            .flat()
            .filter(isPerson),
        ),
      ),
    ).size < 2,
    'the durations are of different people, so they may overlap',
  );
  const [origin] = findRoute(durations[0]);
  requireThat(
    direction < 0 ||
      (durations.length > 1
        ? !isAskedBefore(durations.at(-1)!, question, story)
        : !origin ||
          ![given, question].every(({clause}) =>
            containsLemma(clause.sentence, origin.lemma),
          ) ||
          given.clause.sentence === question.clause.sentence),
    'the asked time is not the end of the last duration',
  );
  const spans = durations.map(mention =>
    createQuantity(
      mention,
      mention.verb?.pastForm && !hasTag(mention.verb, 'finish', 'start', 'ask')
        ? `${mention.verb.pastForm} 時間`
        : 'あいだの 時間',
    ),
  );
  const span =
    spans.length > 1
      ? builder.deriveQuantity(
          'combine',
          '全部の 時間',
          getUnit('分'),
          buildSum(...spans),
        )
      : spans[0];
  const labels = ['はじめの 時こく', 'おわりの 時こく'];
  const [givenLabel, askedLabel] = direction > 0 ? labels : labels.toReversed();
  const asked = {...createQuantity(question, askedLabel), unit: CLOCK_UNIT};
  builder.addRelation(
    'clock',
    asked,
    (direction > 0 ? buildSum : buildDifference)(
      createQuantity(given, givenLabel),
      span,
    ),
  );
  builder.addTarget(asked, question);
}

/** A start, an end and the time between them. */
export const clockReader: StoryReader = {
  questionWords: defineVocabulary(
    '[^。,はをに]*[たるだくむ](?:時(?:間|こく|刻)|じ(?:かん|こく)|のは)',
    'あと|前',
  ),
  handledWords: defineVocabulary('より|早|はや|おそ|遅|あと|帰|もど|戻'),
  isApplicable: story => listMentions(story, 'clock').length > 0,
  buildModel,
};
