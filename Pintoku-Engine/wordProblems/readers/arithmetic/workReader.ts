import {ONE} from '../../../math/Polynomial';
import {NO_UNIT} from '../../lexicon/counters';
import {buildProduct, buildQuotient, buildSum} from '../../model/formula';
import {createQuantity} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {containsLemma, containsTag} from '../../parsing/tokens';
import {getDistinctName, qualifyNoun} from '../labels';
import {
  getDimension,
  getQuestion,
  isGiven,
  listHeadcounts,
  listMentions,
} from '../mentions';
import type {StoryReader} from '../reader';

/** 仕事算: each works alone in a known time, and then all work together. */
export const workReader: StoryReader = {
  handledTags: [],
  isApplicable: story =>
    listMentions(story, 'time').length >= 3 &&
    story.mentions.every(
      mention =>
        mention.amount.unit.isCounter || getDimension(mention) === 'time',
    ) &&
    (/仕事|作業|1人で|ひとりで|一人で|だけで|だけを/.test(story.text) ||
      containsTag(story.tokens, 'full')),
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const times = listMentions(story, 'time').filter(isGiven);
    const {sentence} = question.clause;
    const headcounts = listHeadcounts(story, times.length);
    requireThat(
      getDimension(question) === 'time' &&
        times.every(time => time.clause.sentence !== sentence) &&
        (containsLemma(sentence, 'いっしょ', '同時', '両方') ||
          headcounts.some(({clause}) => clause.sentence === sentence)) &&
        !containsTag(story.tokens, 'remainder', 'leave') &&
        !/空|から(?:に|っぽ)|排水/.test(story.text),
      'the workers do not simply work together',
    );
    builder.model.story = {
      ...story,
      directions: {answerForm: 'fraction', ...story.directions},
    };
    const whole = {label: '全体の 量', unit: NO_UNIT, value: ONE};
    const paceNoun = `1${times[0].amount.unit.symbol}あたりの 量`;
    const paces = times.map(time => {
      const name = getDistinctName(
        time,
        times.filter(other => other !== time),
      );
      return builder.deriveQuantity(
        'work',
        qualifyNoun(name, paceNoun),
        NO_UNIT,
        buildQuotient(whole, createQuantity(time, qualifyNoun(name, '時間'))),
      );
    });
    const jointPace = builder.deriveQuantity(
      'combine',
      `あわせた ${paceNoun}`,
      NO_UNIT,
      buildSum(...paces),
    );
    const jointTime = {
      ...createQuantity(question, 'いっしょに する 時間'),
      unit: times[0].amount.unit,
    };
    builder.addRelation('work', whole, buildProduct(jointPace, jointTime));
    builder.markStructural(...headcounts, ...listHeadcounts(story, 1));
    builder.addTarget(jointTime, question);
  },
};
