import {buildDifference, buildProduct, buildSum} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {joinSurfaces} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {
  getDimension,
  getQuestion,
  isAsked,
  isGiven,
  listMentions,
} from '../mentions';
import {getQuestionText, requireAmounts} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

function relateCombinedSpeeds(
  builder: ModelBuilder,
  speeds: Quantity[],
  distance: Quantity,
  cases: [name: string, time: Mention, fact: string][],
): void {
  cases.forEach(([name, time, fact], index) => {
    const {result} = builder.addRelation(
      'relativeSpeed',
      {
        ...speeds[0],
        label: `${name}の 速さ`,
        value: undefined,
        mention: undefined,
      },
      (index === 0 ? buildSum : buildDifference)(...speeds),
      {insight: {fact}},
    );
    builder.addRelation(
      'speed',
      distance,
      buildProduct(result, createQuantity(time, `${name}の 時間`)),
    );
  });
}

function createSpeed(story: Story, label: string): Quantity {
  const {unit, perUnit} = story.mentions.findLast(isAsked)!.amount;
  return {
    label,
    unit: perUnit ? unit : listMentions(story, 'length')[0].amount.unit,
    perUnit: perUnit ?? listMentions(story, 'time')[0].amount.unit,
  };
}

function hasOneDistanceAndTwoTimes(story: Story): boolean {
  return (
    listMentions(story, 'length').filter(isGiven).length === 1 &&
    listMentions(story, 'time').filter(isGiven).length === 2
  );
}

/** A boat up and down a river: its own speed and that of the current. */
export const riverReader: StoryReader = {
  questionWords: defineVocabulary('静水|川|流れのないところ'),
  handledTags: ['move', 'cost'],
  vocabulary: defineVocabulary(
    '[上下][りるっ]|往復|沿|離れ|流れ(?:のない)?|同じ',
  ),
  isApplicable: story =>
    story.text.includes('流れ') && hasOneDistanceAndTwoTimes(story),
  buildModel(builder) {
    const {story} = builder;
    const [down, up] = ['下', '上'].map(
      direction =>
        requireAmounts(story, `${direction}[りる][^。\\d]*<time>`)[0],
    );
    const speeds = ['船', '流れ'].map(name =>
      createSpeed(story, `${name}の 速さ`),
    );
    relateCombinedSpeeds(
      builder,
      speeds,
      createQuantity(listMentions(story, 'length')[0], '片道の 道のり'),
      [
        [
          '下り',
          down,
          '下りは 流れの ぶんだけ 速く、上りは 流れの ぶんだけ おそく なるね。',
        ],
        ['上り', up, '上りは 流れに おし返される ぶんだけ おそく なるね。'],
      ],
    );
    for (const name of new Set(
      getQuestionText(story).match(/船|流れ(?!のない)/g),
    )) {
      builder.addTarget(
        speeds[Number(name === '流れ')],
        getQuestion(story),
        name,
      );
    }
  },
};

/** Two people around a pond, once in opposite directions and once in the same. */
export const pondReader: StoryReader = {
  handledTags: [
    'move',
    'start',
    'meet',
    'chase',
    'opposite',
    'same',
    'simultaneous',
    'perimeter',
    'turn',
  ],
  vocabulary: defineVocabulary(
    '1周(?:遅れ|おくれ|差)?|2人|はじめて|初めて|追い[こ越ぬ抜]',
  ),
  isApplicable: story =>
    /反対|逆/.test(story.text) && hasOneDistanceAndTwoTimes(story),
  buildModel(builder) {
    const {story} = builder;
    const [opposite, same] = ['(?:反対|逆)', '同じ(?:方向|向き)'].map(
      word => requireAmounts(story, `${word}[^。\\d]*<time>`)[0],
    );
    const party = '([A-Z]|[兄弟姉妹父母])(?:さん|君|くん)?';
    const names = new RegExp(
      `${party}[がは][^。A-Z]*?${party}[にを][^。]*追い[つこ越ぬ抜](?![かさ]れ)`,
    )
      .exec(story.text)
      ?.slice(1);
    requireThat(names, 'the faster one is not named');
    const speeds = names.map(name => createSpeed(story, `${name}の 速さ`));
    relateCombinedSpeeds(
      builder,
      speeds,
      createQuantity(listMentions(story, 'length')[0], '1周の 道のり'),
      [
        [
          '反対向き',
          opposite,
          '出会う ときは 2人の 道のりの 和が、追いつく ときは 差が 1周に なるね。',
        ],
        [
          '同じ 向き',
          same,
          '追いつく ときは、2人の 道のりの 差が 1周に なるね。',
        ],
      ],
    );
    const listNames = (text: string) => [
      ...new Set(text.match(new RegExp(names.join('|'), 'g'))),
    ];
    const asked = listNames(joinSurfaces(getQuestion(story).clause.sentence));
    requireThat(
      getDimension(getQuestion(story)) === 'speed',
      'the question is not a speed',
    );
    (asked.length > 0 ? asked : listNames(story.text)).forEach(name =>
      builder.addTarget(speeds[names.indexOf(name)], getQuestion(story), name),
    );
  },
};
