import {getUnit} from '../../lexicon/counters';
import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildSum,
} from '../../model/formula';
import {
  createConstant,
  createMeasure,
  createQuantity,
  type ModelBuilder,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {CLOCK_UNIT} from '../../parsing/scanAmount';
import type {Mention, Story} from '../../parsing/types';
import {
  getDimension,
  getQuestion,
  isAsked,
  isGiven,
  listMentions,
} from '../mentions';
import {
  findAmounts,
  getQuestionText,
  getTextBefore,
  listPhrases,
} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

const PARTY_PATTERN =
  /[兄弟姉妹父母]|[A-Z](?=さん|君|くん|[はが])|[ぁ-ん一-鿿]{2,3}(?=さん|君|くん)/;

/** The traveller who is the subject of the text before `offset`. */
function findSubject({text}: Story, offset: number): string | undefined {
  const sentence = text.slice(0, offset);
  const subjects = Array.from(
    sentence.matchAll(
      new RegExp(
        `(${PARTY_PATTERN.source})(?:さん|君|くん)?(?:は|が(?![^,。]*(?:出発した|出発してから|出てから|出た)\\d))`,
        'g',
      ),
    ),
  );
  return subjects.at(-1)?.[1];
}

/** The one who starts later, and by how long. */
function readDelay(
  builder: ModelBuilder,
  clocks: Mention[],
): {name?: string; delay?: Quantity} {
  const {story} = builder;
  const [stated] = findAmounts(
    story,
    '(?<!何.?)<time>(?:後に|たってから|遅れて|おくれて)',
  ).filter(isGiven);
  if (stated) {
    const speed = listMentions(story, 'speed').find(
      ({token}) => token.offset > stated.token.offset,
    );
    return {
      name: speed && findSubject(story, speed.token.offset),
      delay: createQuantity(stated, '出発の 時間の 差'),
    };
  }
  if (clocks.length < 2) {
    requireThat(
      story.text.includes('同時'),
      'the order of the starts is not stated',
    );
    return {};
  }
  builder.markStructural(...clocks);
  return {
    name: findSubject(story, clocks[1].token.offset),
    delay: createConstant(
      '出発の 時間の 差',
      clocks[1].amount.value!.sub(clocks[0].amount.value!),
      getUnit('分'),
    ),
  };
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const question = getQuestion(story);
  const clocks = listMentions(story, 'clock').filter(isGiven);
  const {name: lateName, delay} = readDelay(builder, clocks);
  const speeds = listMentions(story, 'speed');
  const names = speeds.map(({token}) => findSubject(story, token.offset));
  requireThat(
    names[0] &&
      names[1] &&
      names[0] !== names[1] &&
      (!delay || lateName === names[1]),
    'the travellers are not named in the order of their starts',
  );
  const {unit, perUnit} = speeds[0].amount;
  const time = {
    label: delay ? `${names[1]}の 時間` : 'かかる 時間',
    unit: perUnit!,
  };
  const times = [
    delay
      ? builder.deriveQuantity(
          'compare',
          `${names[0]}の 時間`,
          time.unit,
          buildSum(time, delay),
          {fact: `先に 出た ${names[0]}は、その ぶん 長く 進んで いるね。`},
        )
      : time,
    time,
  ];
  const isMeeting = /出会|出あ/.test(story.text);
  const common = {label: '追いつくまでの 道のり', unit};
  const distances = speeds.map(
    (speed, index) =>
      builder.addRelation(
        'speed',
        isMeeting ? {label: `${names[index]}の 道のり`, unit} : common,
        buildProduct(
          createQuantity(speed, `${names[index]}の 速さ`),
          times[index],
        ),
      ).result,
  );
  if (isMeeting) {
    const gap = requireOne(
      listMentions(story, 'length').filter(isGiven),
      'distance',
    );
    builder.addRelation(
      'combine',
      createQuantity(gap, '全体の 道のり'),
      buildSum(...distances),
      {
        insight: {
          fact: '出会った とき、2人の 道のりの 和は 全体の 道のりに なるね。',
        },
      },
    );
  }
  builder.model.preferredUnknowns.push(time);
  const asked = getQuestionText(story);
  if (getDimension(question) === 'clock') {
    requireThat(clocks.length > 0, 'no start has a time of day');
    builder.addTarget(
      builder.deriveQuantity(
        'clock',
        `${isMeeting ? '出会う' : '追いつく'} 時こく`,
        CLOCK_UNIT,
        buildSum(
          createQuantity(clocks.at(-1)!, '出発の 時こく'),
          findSubject(
            story,
            Math.max(clocks.at(-1)!.token.offset, speeds[0].token.offset),
          ) === names[0] && clocks.length === 1
            ? times[0]
            : time,
        ),
      ),
      question,
    );
  } else if (getDimension(question) === 'time') {
    const index = delay
      ? names.findIndex(name =>
          new RegExp(
            `${name}(?:さん|君|くん)?[がは][^,]*(?:出発して|出て)から`,
          ).test(asked),
        )
      : 0;
    requireThat(
      index >= 0,
      'the question does not say whose start it counts from',
    );
    builder.addTarget(times[index], question);
  } else {
    const origin = /([A-Z]|家|駅|学校)[地点町]*から/.exec(asked)?.[1];
    const starts = speeds.map(
      speed =>
        /([A-Z]|家|駅|学校)[地点町]*(?:から|を出)[^。]*$/.exec(
          getTextBefore(story, speed, speeds),
        )?.[1],
    );
    requireThat(
      getDimension(question) === 'length' &&
        origin &&
        starts.includes(origin) &&
        (!isMeeting || starts[0] !== starts[1]),
      'the question is not a distance from a start',
    );
    builder.addTarget(distances[starts.indexOf(origin)], question);
  }
}

/** Meeting or catching up, with times of day, a later start or a question about the place. */
export const encounterReader: StoryReader = {
  questionWords: defineVocabulary(
    '地点|ところ|出会う|追いつく|離れた|はなれた',
  ),
  handledTags: ['move', 'start', 'meet', 'chase', 'simultaneous'],
  vocabulary: defineVocabulary(
    '同じ道|離れ|はなれ|2人|向かい合|遅れて|おくれて|たってから',
  ),
  isApplicable: story =>
    listMentions(story, 'speed').filter(isGiven).length === 2 &&
    (/出[会あ]/.test(story.text)
      ? !story.text.includes('同時') ||
        !story.mentions.some(
          mention => isAsked(mention) && getDimension(mention) === 'time',
        )
      : story.text.includes('追いつ') &&
        listMentions(story, 'clock').length > 0),
  buildModel,
};

/** One way at two speeds, arriving late at one and early at the other. */
export const scheduleReader: StoryReader = {
  handledTags: ['move', 'start', 'finish', 'earlier', 'slower'],
  vocabulary: defineVocabulary('遅れ|おくれ|遅刻|同じ|前(?=に)'),
  isApplicable: story =>
    listMentions(story, 'speed').length === 2 &&
    listMentions(story, 'time').length === 2 &&
    /時刻|予定/.test(story.text),
  buildModel(builder) {
    const {story} = builder;
    const cases = listPhrases(
      story,
      '<speed>[^。\\d]*<time>(?:(?<late>遅|おく|おそ|後に)|早|前に)',
    );
    requireThat(
      cases.length === 2 && getDimension(getQuestion(story)) === 'length',
      'the story does not ask for the distance of two arrivals',
    );
    const {unit, perUnit} = cases[0].amounts[0].amount;
    const distance = createMeasure(getQuestion(story), '道のり', unit);
    const allowed = {label: '予定の 時刻までの 時間', unit: perUnit!};
    for (const {
      amounts: [speed, offset],
      words,
    } of cases) {
      const time = builder.deriveQuantity(
        'speed',
        `${speed.token.surface}で かかる 時間`,
        perUnit!,
        buildQuotient(
          distance,
          createQuantity(
            speed,
            `${words.late ? 'おくれる' : '早く 着く'} ときの 速さ`,
          ),
        ),
      );
      builder.addRelation(
        'shortage',
        allowed,
        (words.late ? buildDifference : buildSum)(
          time,
          createQuantity(
            offset,
            `${words.late ? 'おくれる' : '早く 着く'} 時間`,
          ),
        ),
        {
          insight: {
            fact: 'かかる 時間から おくれる ぶんを ひいても、早く 着く ぶんを たしても、予定の 時刻までの 時間に なるね。',
          },
        },
      );
    }
    builder.addAskedTargets();
  },
};

/** The mean speed of a round trip is the whole distance over the whole time. */
export const meanSpeedReader: StoryReader = {
  questionWords: defineVocabulary('往復'),
  handledTags: ['move', 'outward', 'homeward', 'roundTrip'],
  vocabulary: defineVocabulary('平均の速さ|離れ|はなれ'),
  isApplicable: story =>
    /往復.*平均の速さ/.test(story.text) &&
    listMentions(story, 'speed').length === 3,
  buildModel(builder) {
    const {story} = builder;
    const length = requireOne(listMentions(story, 'length'), 'distance');
    requireThat(
      !/往復で?$/.test(getTextBefore(story, length)),
      'the distance is of both ways',
    );
    const distance = createQuantity(length, '片道の 道のり');
    const speeds = listMentions(story, 'speed').filter(isGiven);
    const {unit, perUnit} = speeds[0].amount;
    const times = speeds.map((speed, index) => {
      const name = ['行き', '帰り'][index];
      return builder.deriveQuantity(
        'speed',
        `${name}の 時間`,
        perUnit!,
        buildQuotient(distance, createQuantity(speed, `${name}の 速さ`)),
      );
    });
    const mean = {
      label: '平均の 速さ',
      unit,
      perUnit: getQuestion(story).amount.perUnit ?? perUnit,
    };
    builder.addRelation(
      'speed',
      builder.deriveQuantity(
        'combine',
        '往復の 道のり',
        distance.unit,
        buildSum(distance, distance),
      ),
      buildProduct(
        mean,
        builder.deriveQuantity(
          'combine',
          '往復の 時間',
          perUnit!,
          buildSum(...times),
        ),
      ),
      {
        insight: {
          fact: '平均の 速さは、往復の 道のりを 往復の 時間で わった ものだね。',
          reason:
            '行きと 帰りでは かかる 時間が ちがうから、速さを たして 2で わっては いけないんだ。',
        },
      },
    );
    builder.addTarget(mean, getQuestion(story));
  },
};
