import {getUnit} from '../../lexicon/counters';
import {buildDifference, buildProduct, buildSum} from '../../model/formula';
import {createMeasure, createQuantity} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import {getUnitNoun} from '../labels';
import {
  getDimension,
  getQuestion,
  isGiven,
  isUnitAmount,
  listGivenAmounts,
  listMentions,
} from '../mentions';
import {
  getQuestionText,
  getTextAfter,
  getTextBefore,
  listAmounts,
  listPhrases,
  requireAmounts,
} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

/** 「子ねこの体重を1とすると、親ねこの体重はいくつにあたりますか」. */
export const unitStandardReader: StoryReader = {
  questionWords: defineVocabulary('(?<=を1と[^。]*).'),
  vocabulary: defineVocabulary('1と(?:する|み|した)|いっぱい|のば[すし]|前'),
  isApplicable: ({text}) => /を1と(?:する|み|した)/.test(text),
  buildModel(builder) {
    const {story, model} = builder;
    const givens = story.mentions.filter(
      mention =>
        isGiven(mention) && !model.structuralMentions.includes(mention),
    );
    const [, standardText, askedText] =
      /([^。]*)を1と[^,]*,([^。]*)/.exec(story.text) ?? [];
    requireThat(
      standardText &&
        givens.length === 2 &&
        getDimension(givens[0]) === getDimension(givens[1]),
      'the story is not two amounts of one dimension',
    );
    const names = givens.map(mention =>
      getTextBefore(story, mention).replace(/^.*,|[はが]$/g, ''),
    );
    const isStretched =
      /のば[すし]/.test(getTextAfter(story, givens[0])) &&
      /^(?:もと|のばす前)の/.test(standardText);
    const index = isStretched ? 0 : names.indexOf(standardText);
    requireThat(
      index >= 0 &&
        (isStretched || askedText.startsWith(names[1 - index])) &&
        /いくつ|割合|どれだけ/.test(askedText),
      'the standard is not one of the amounts',
    );
    const labels = isStretched ? ['もとの 長さ', 'のばした 長さ'] : names;
    const [standard, compared] = [index, 1 - index].map(order =>
      createQuantity(givens[order], labels[order]),
    );
    builder.addRelation(
      'times',
      compared,
      buildProduct(standard, createQuantity(getQuestion(story), '割合')),
    );
    builder.addAskedTargets();
  },
};

/** A population, an area and the density, with any one unknown. */
export const densityReader: StoryReader = {
  vocabulary: defineVocabulary('人口密度|あたり'),
  isApplicable: ({text}) =>
    /人口密度[がは](?:約|1km\^2あたり)*\d+人/.test(text),
  buildModel(builder) {
    const {story} = builder;
    const [density] = requireAmounts(
      story,
      String.raw`人口密度[がは](?:約|1km\^2あたり)*<人>`,
    );
    const [area] = requireAmounts(story, '面積[がはを](?:約|およそ)?<any>');
    const [population] = requireAmounts(
      story,
      '人口[がはを](?:約|およそ)?<any>',
    );
    const perUnit = getUnit('km^2');
    builder.addRelation(
      'perUnit',
      createMeasure(population, '人口', getUnit('人')),
      buildProduct(
        {...createQuantity(density, '人口密度'), perUnit},
        createMeasure(area, '面積', perUnit),
      ),
    );
    builder.markStructural(...story.mentions.filter(isUnitAmount));
    builder.addAskedTargets();
  },
};

/** Two machines, each with its own output in its own time, working together. */
export const jointOutputReader: StoryReader = {
  handledTags: ['put', 'acquire', 'cost', 'simultaneous'],
  vocabulary: defineVocabulary('2[台つ本]|両方|動か|印刷|生産|いっしょ'),
  isApplicable: story =>
    /同時に|いっしょに/.test(story.text) &&
    listPhrases(story, '<time>[でに]<count|volume>').length === 2,
  buildModel(builder) {
    const {story, model} = builder;
    const cases = listPhrases(story, '<time>[でに]<count|volume>').map(
      ({amounts}) => amounts,
    );
    const [perUnit, unit] = cases[0].map(({amount}) => amount.unit);
    const paceNoun = `1${perUnit.symbol}あたりの ${getUnitNoun(unit)}`;
    const paces = cases.map(([time, output], index) => {
      const name =
        /[A-Z]/.exec(getTextBefore(story, time).slice(-8))?.[0] ??
        `${index + 1}つ目`;
      const pace = {label: `${name}の ${paceNoun}`, unit, perUnit};
      builder.addRelation(
        'perUnit',
        createQuantity(output, `${name}の ${getUnitNoun(unit)}`),
        buildProduct(pace, createQuantity(time, `${name}の 時間`)),
      );
      return pace;
    });
    const [time, output] = [perUnit, unit].map(({dimension}) =>
      requireOne(
        listMentions(story, dimension).filter(
          mention =>
            ![...cases.flat(), ...model.structuralMentions].includes(mention),
        ),
        `joint ${dimension}`,
      ),
    );
    const {result} = builder.addRelation(
      'combine',
      {label: `あわせた ${paceNoun}`, unit, perUnit},
      buildSum(...paces),
    );
    builder.addRelation(
      'perUnit',
      createQuantity(output, `全部の ${getUnitNoun(unit)}`),
      buildProduct(result, createQuantity(time, 'いっしょに 使う 時間')),
    );
    builder.addAskedTargets();
  },
};

/** One price with a percentage off in one shop and an amount off in another. */
export const twoShopsReader: StoryReader = {
  questionWords: defineVocabulary('店'),
  handledTags: ['sell', 'difference', 'differ'],
  vocabulary: defineVocabulary('引き|びき|同じ|2つの店'),
  isApplicable: story =>
    listAmounts(story, '<proportion|money>(?:引き|びき)').length === 2 &&
    /ちが|差/.test(getQuestionText(story)),
  buildModel(builder) {
    const {story} = builder;
    const offers = listPhrases(
      story,
      '(?<shop>[A-Z東西南北]店)では[^。\\d]*<proportion|money>(?:引き|びき)',
    );
    const list = requireOne(
      listGivenAmounts(story).filter(
        mention =>
          getDimension(mention) === 'money' &&
          !offers.some(({amounts}) => amounts[0] === mention),
      ),
      'price',
    );
    const price = createQuantity(list, 'もとの ねだん');
    requireThat(offers.length === 2, 'the story does not name two shops');
    const discounts = offers.map(({amounts: [offer], words: {shop}}) =>
      getDimension(offer) === 'money'
        ? createQuantity(offer, `${shop}の 値引き`)
        : builder.deriveQuantity(
            'percent',
            `${shop}の 値引き`,
            price.unit,
            buildProduct(price, createQuantity(offer, `${shop}で 引く 割合`)),
          ),
    );
    builder.addRelation(
      'compare',
      createMeasure(getQuestion(story), 'ちがい', price.unit),
      buildDifference(...discounts),
      {
        isUnordered: true,
        insight: {
          fact: 'もとの ねだんが 同じだから、値引きの ちがいが ねだんの ちがいだね。',
        },
      },
    );
    builder.addAskedTargets();
  },
};
