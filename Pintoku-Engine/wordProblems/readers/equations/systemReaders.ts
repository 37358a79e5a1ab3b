import {getUnit} from '../../lexicon/counters';
import {buildProduct, buildSum} from '../../model/formula';
import {
  createConstant,
  createMeasure,
  createQuantity,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Formula, Quantity} from '../../model/types';
import {isEntity, isPerson, listLemmas} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';
import {addNamedTargets} from '../askedPhrases';
import {
  getDimension,
  getQuestion,
  isAsked,
  isGiven,
  isUnitAmount,
  listGivenAmounts,
  listLeadingTokens,
  listMentions,
} from '../mentions';
import {
  getQuestionText,
  getTextAfter,
  getTextBefore,
  listAmounts,
  listPhrases,
} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

const GAIN = '正解|勝|当た|あた|成功|表';
const LOSS = 'まちがえ|間違え|不正解|負け|はずれ|外れ|はず[すし]|失敗|裏';

/** Points won and lost over several rounds. */
export const scoreReader: StoryReader = {
  questionWords: defineVocabulary(GAIN, LOSS, '問題'),
  vocabulary: defineVocabulary(
    GAIN,
    LOSS,
    'もら[えい]|ひかれ|引かれ|減点|失[うい]|得|加点|答え|出[るたま]|投げ',
  ),
  isApplicable: story =>
    listMentions(story, '点').length >= 2 && new RegExp(LOSS).test(story.text),
  buildModel(builder) {
    const {story} = builder;
    const unit = getUnit('点');
    const rounds = story.mentions.filter(
      mention =>
        ['回', '問'].includes(getDimension(mention)) && !isUnitAmount(mention),
    );
    requireThat(
      rounds.length > 0 &&
        listLemmas(story.tokens.filter(isPerson)).length <= 1,
      'the rounds are not of one player',
    );
    const outcomes = [`(?<!不)(?:${GAIN})`, LOSS].map((source, index) => {
      const {
        amounts: [points],
        words,
      } = listPhrases(
        story,
        `(?<name>${source})[^。,\\d]*,?(?:1[問回](?:につき)?)?<点>`,
      )[0] ?? {amounts: []};
      requireThat(points?.amount.value, 'an outcome has no points');
      const name =
        index === 0
          ? words.name.replace(/^勝$/, '勝ち').replace(/^[当あ]た$/, '当たり')
          : words.name.replace(/え$/, 'い').replace(/ず.$/, 'ずれ');
      const isDeducted = /^を?(?:ひかれ|引かれ|減点|失)/.test(
        getTextAfter(story, points),
      );
      const stated = rounds.find(
        round =>
          new RegExp(`^(?:${source})`).test(getTextAfter(story, round)) ||
          new RegExp(isAsked(round) ? source : `(?:${source})が$`).test(
            getTextBefore(story, round),
          ),
      );
      const label = `${name}の 数`;
      const count = stated
        ? createQuantity(stated, label)
        : {label, unit: rounds[0].amount.unit};
      builder.markStructural(points);
      const rate = createConstant(
        `${name} 1回の 点数`,
        points.amount.value.mul(isDeducted ? -1 : 1),
        unit,
      );
      return {
        points,
        stated,
        count,
        score: builder.deriveQuantity(
          'groups',
          `${name}の 点数の 合計`,
          unit,
          buildProduct(rate, count),
        ),
      };
    });
    for (const round of rounds.filter(
      mention => !outcomes.some(({stated}) => stated === mention),
    )) {
      requireThat(!story.text.includes('じゃんけん'), 'a round may be a draw');
      builder.addRelation(
        'combine',
        createQuantity(round, '全部の 数'),
        buildSum(...outcomes.map(({count}) => count)),
      );
    }
    const total = requireOne(
      listMentions(story, '点', 'none').filter(
        mention => !outcomes.some(({points}) => points === mention),
      ),
      'total score',
    );
    builder.addRelation(
      'signed',
      createMeasure(total, '得点の 合計', unit),
      buildSum(...outcomes.map(({score}) => score)),
      {
        insight: {
          fact: 'へる 点数を 負の 数で 表すと、得点は 2つの 和に なるね。',
        },
      },
    );
    builder.markStructural(...story.mentions.filter(isUnitAmount));
    builder.model.allowsNegatives = true;
    builder.model.orderings.push(
      ...outcomes.map(({count}): [Formula, Formula] => [0, count]),
    );
    builder.addAskedTargets();
  },
};

/** Two products that use up two ingredients. */
export const recipeReader: StoryReader = {
  vocabulary: defineVocabulary('使い切|(?:残さ|あまら|余ら)(?:ず|ない)'),
  isApplicable: story =>
    listGivenAmounts(story).length === 6 &&
    story.mentions.filter(isUnitAmount).length === 2,
  buildModel(builder) {
    const {story} = builder;
    const ones = story.mentions.filter(isUnitAmount);
    const getWord = (mention: Mention) =>
      listLeadingTokens(mention).findLast(isEntity);
    const products = ones.map(one => {
      const word = getWord(one);
      const index = story.mentions.indexOf(one);
      requireThat(word, `"${one.token.surface}" names no product`);
      return {
        name: word.surface,
        lemmas: [word.lemma],
        quantity: {label: `${word.surface}の 数`, unit: one.amount.unit},
        uses: story.mentions.slice(index + 1, index + 3),
      };
    });
    const totals = listGivenAmounts(story).filter(
      mention => !products.some(({uses}) => uses.includes(mention)),
    );
    for (const total of totals) {
      const word = getWord(total);
      const terms = products.map(({name, quantity, uses}) => {
        const use = requireOne(
          uses.filter(
            mention => word && getWord(mention)?.lemma === word.lemma,
          ),
          `use of ${word?.surface}`,
        );
        return buildProduct(
          createQuantity(use, `${name} 1つの ${word!.surface}`),
          quantity,
        );
      });
      builder.addRelation(
        'groups',
        createQuantity(total, `${word!.surface}の 合計`),
        buildSum(...terms),
      );
    }
    builder.markStructural(...ones);
    addNamedTargets(builder, products);
  },
};

/** Two groups of unknown size, with the mean of each and of all. */
export const groupMeanReader: StoryReader = {
  vocabulary: defineVocabulary('平均|受け'),
  isApplicable: story =>
    listAmounts(story, '平均[^。,\\d]*<given>').length === 3,
  buildModel(builder) {
    const {story} = builder;
    const means = listPhrases(
      story,
      '(?<name>[^。,\\d]+)の平均[^。,\\d]*<given>',
    );
    const overall = requireOne(
      means.filter(({words}) => /全[体員]/.test(words.name)),
      'overall mean',
    );
    const size = requireOne(listMentions(story, '人').filter(isGiven), 'size');
    const {unit} = overall.amounts[0].amount;
    const groups = means
      .filter(mean => mean !== overall)
      .map(({words: {name}, amounts}) => ({
        name,
        mean: amounts[0],
        count: {label: `${name}の 人数`, unit: size.amount.unit},
      }));
    requireThat(
      groups.length === 2 &&
        size.token.offset <
          Math.min(...groups.map(({name}) => story.text.indexOf(name))),
      'the size is not of all',
    );
    const count = createQuantity(size, '全体の 人数');
    const deriveSum = (name: string, mean: Mention, members: Quantity) =>
      builder.deriveQuantity(
        'average',
        `${name}の 合計`,
        unit,
        buildProduct(createQuantity(mean, `${name}の 平均`), members),
      );
    builder.addRelation(
      'combine',
      count,
      buildSum(...groups.map(group => group.count)),
    );
    builder.addRelation(
      'combine',
      deriveSum('全体', overall.amounts[0], count),
      buildSum(
        ...groups.map(group => deriveSum(group.name, group.mean, group.count)),
      ),
    );
    const names =
      getQuestionText(story).match(
        new RegExp(
          groups
            .map(({name}) => name)
            .sort((left, right) => right.length - left.length)
            .join('|'),
          'g',
        ),
      ) ?? [];
    requireThat(
      /何人|人数/.test(getQuestionText(story)),
      'the question is not a size',
    );
    names.forEach(name =>
      builder.addTarget(
        groups.find(group => group.name === name)!.count,
        getQuestion(story),
        name,
      ),
    );
  },
};

/** Two solutions of unknown concentration, mixed in two ways. */
export const twoMixturesReader: StoryReader = {
  handledTags: ['solution', 'combine'],
  vocabulary: defineVocabulary('2種類'),
  isApplicable: story =>
    /濃度/.test(getQuestionText(story)) &&
    listMentions(story, 'mass').length === 4,
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const mixtures = listPhrases(
      story,
      'Aを?<mass>[と,]+(?:食塩水)?Bを?<mass>[^。\\d]*<proportion>',
    );
    const concentrations = ['A', 'B'].map(name => ({
      label: `${name}の 濃度`,
      unit: getUnit('%'),
    }));
    requireThat(
      mixtures.length === 2,
      `the story has ${mixtures.length} mixtures of A and B`,
    );
    mixtures.forEach(({amounts}, index) => {
      const name = `${index + 1}回目の`;
      const masses = ['A', 'B'].map((letter, order) =>
        createQuantity(amounts[order], `${name} ${letter}の 重さ`),
      );
      const solute = builder.deriveQuantity(
        'concentration',
        `${name} 食塩の 重さ`,
        masses[0].unit,
        buildProduct(
          buildSum(...masses),
          createQuantity(amounts[2], `${name} 濃度`),
        ),
      );
      builder.addRelation(
        'groups',
        solute,
        buildSum(
          ...masses.map((mass, order) =>
            buildProduct(mass, concentrations[order]),
          ),
        ),
      );
    });
    getQuestionText(story)
      .match(/[AB]/g)
      ?.forEach(name =>
        builder.addTarget(concentrations['AB'.indexOf(name)], question, name),
      );
  },
};
