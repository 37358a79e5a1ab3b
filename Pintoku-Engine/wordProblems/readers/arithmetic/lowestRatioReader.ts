import {Polynomial} from '../../../math/Polynomial';
import {getUnit, NO_UNIT} from '../../lexicon/counters';
import {COMPLEMENTS} from '../../lexicon/things';
import {buildGcd, buildProduct, buildSum} from '../../model/formula';
import {
  createConstant,
  createQuantity,
  type ModelBuilder,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {
  containsLemma,
  containsTag,
  isParticle,
  listDescriptors,
  listLemmas,
  readPhraseAfter,
  readPhraseBefore,
} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';
import {
  getDistinctName,
  getMeasureNoun,
  joinName,
  qualifyNoun,
} from '../labels';
import {
  findComparative,
  getDimension,
  getQuestion,
  isGiven,
  listMentions,
} from '../mentions';
import {getQuestionText} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

const LOWEST_PATTERN =
  /比を[^。]*(?:簡単|かんたん|かん単)|(?:簡単|かんたん|かん単)な(?:整数の)?比/;

const DERIVED_MEASURE_PATTERN = /^(?:面積|表面積|体積|速さ|時間|回転数)$/;

/** The amounts of the two things that the question names. One may be the whole, or what the other leaves of it. */
function listTerms(builder: ModelBuilder, givens: Mention[]): Quantity[] {
  const {story} = builder;
  const {sentence} = getQuestion(story).clause;
  const index = sentence.findLastIndex(token => isParticle(token, 'と'));
  const phrases = [
    readPhraseBefore(sentence, index),
    readPhraseAfter(sentence, index + 1),
  ];
  const words = phrases
    .map(listDescriptors)
    .map((own, order, pair) =>
      own.filter(
        ({lemma}) => lemma !== '比' && !containsLemma(pair[1 - order], lemma),
      ),
    );
  const noun = getMeasureNoun(givens[0]);
  const {unit} = givens[0].amount;
  const findGiven = (...lemmas: string[]) =>
    givens.filter(({descriptors}) => containsLemma(descriptors, ...lemmas));
  const sides = COMPLEMENTS.find(pair => findGiven(...pair).length > 0) ?? [];
  const parts = findGiven(...sides);
  const wholeMention =
    parts.length === 1 && parts[0] === givens[1] ? givens[0] : undefined;
  const createPart = (mention: Mention) =>
    createQuantity(
      mention,
      qualifyNoun(
        getDistinctName(
          mention,
          givens.filter(other => other !== mention),
        ),
        noun,
      ),
    );
  const whole = wholeMention && createQuantity(wholeMention, `全体の ${noun}`);
  return phrases.map((phrase, order) => {
    const lemmas = listLemmas(words[order]);
    const label = qualifyNoun(joinName(words[order]), noun);
    if (containsTag(phrase, 'total')) {
      requireThat(whole ?? parts.length === 2, 'the whole is unknown');
      return (
        whole ??
        builder.deriveQuantity(
          'combine',
          `全体の ${noun}`,
          unit,
          buildSum(...givens.map(createPart)),
        )
      );
    }
    if (
      !whole ||
      findGiven(...lemmas).length > 0 ||
      !lemmas.some(lemma => sides.includes(lemma))
    ) {
      return createQuantity(
        requireOne(findGiven(...lemmas), `amount of ${label}`),
        label,
      );
    }
    const rest = {label, unit};
    builder.addRelation('combine', whole, buildSum(createPart(parts[0]), rest));
    return rest;
  });
}

/** Two amounts whose ratio is asked for in lowest terms, or as a value. */
export const lowestRatioReader: StoryReader = {
  questionWords: defineVocabulary(
    '\\d年生|整数|最も|もっとも|できるだけ|簡単|かんたん|小さ',
  ),
  handledWords: defineVocabulary('最も|もっとも|できるだけ'),
  handledTags: ['ratio'],
  isApplicable: story =>
    (LOWEST_PATTERN.test(story.text) || story.text.includes('比の値')) &&
    listMentions(story, 'ratio').length === 0,
  buildModel(builder) {
    const {story, model} = builder;
    const question = getQuestion(story);
    const givens = story.mentions.filter(isGiven);
    requireThat(
      givens.length === 2 &&
        givens.every(({amount}) => amount.value?.isRational) &&
        getDimension(givens[0]) === getDimension(givens[1]),
      'a ratio needs two amounts of one dimension',
    );
    const askedNoun =
      /([^のと,。]+)の比/.exec(getQuestionText(story))?.[1] ?? '';
    requireThat(
      !givens.some(findComparative) &&
        (!DERIVED_MEASURE_PATTERN.test(askedNoun) ||
          getMeasureNoun(givens[0]) === askedNoun ||
          (askedNoun === '速さ' && givens[0].amount.perUnit)),
      `the given amounts are not the two values of "${askedNoun}"`,
    );
    const terms = listTerms(builder, givens);
    if (!LOWEST_PATTERN.test(story.text)) {
      const value = {label: '比の 値', unit: NO_UNIT};
      builder.addRelation('times', terms[0], buildProduct(terms[1], value), {
        insight: {
          fact: '比の 値は、後ろの 量を 1と みた ときの 前の 量の 大きさだね。',
        },
      });
      builder.addTarget(value, question);
      model.story = {
        ...story,
        directions: {answerForm: 'fraction', ...story.directions},
      };
      return;
    }
    requireThat(
      !story.text.includes('比の値'),
      'the question asks for a ratio and its value',
    );
    const [first, second] = givens.map(
      ({amount}) =>
        Polynomial.from(Number(amount.value!.coefficient.d)).coefficient,
    );
    const multiplier = createConstant(
      '整数に する ための 倍',
      first.lcm(second),
      getUnit('倍'),
    );
    const integers = terms.map(term =>
      multiplier.value!.equals(1) ||
      givens[0].amount.unit.symbol !== givens[1].amount.unit.symbol
        ? term
        : builder.deriveQuantity(
            'times',
            `${term.label}の ${multiplier.value}倍`,
            NO_UNIT,
            buildProduct(term, multiplier),
            {
              fact: '両方に 同じ 数を かけても 比は かわらないから、整数に なおすよ。',
            },
          ),
    );
    const divisor = builder.deriveQuantity(
      'commonDivisor',
      '最大公約数',
      integers[0].unit,
      buildGcd(...integers),
      {
        notice: '両方を わりきれる 数は 何かな。',
        fact: '両方を 最大公約数で わると、いちばん かんたんな 比に なるね。',
      },
    );
    integers.forEach((integer, index) => {
      const term = {
        label: terms[index].label.replace(/[^ ]+$/, '比'),
        unit: NO_UNIT,
      };
      builder.addRelation('times', integer, buildProduct(divisor, term));
      builder.addTarget(term, question);
    });
    model.answerSeparator = '：';
  },
};
