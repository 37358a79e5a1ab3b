import {isGradeAtLeast, isJuniorHigh} from '@pintoku/common';
import {isTerminating} from '../../../math/decimals';
import {getUnit, NO_UNIT} from '../../lexicon/counters';
import type {Tag} from '../../lexicon/lexicon';
import {buildProduct, buildQuotient} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {
  containsLemma,
  containsTag,
  hasLemma,
  hasTag,
  listLemmas,
} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {findRates} from '../general/findRates';
import {getRole} from '../general/getRole';
import {
  formatPrintedAmount,
  getMeasureNoun,
  getUnitNoun,
  qualifyNoun,
} from '../labels';
import {
  findComparative,
  getDimension,
  getParticle,
  getQuestion,
  hasMarker,
  hasValue,
  isAsked,
  isGiven,
  listLeadingTokens,
} from '../mentions';
import {getQuestionText} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

type Pair = [Mention, Mention];

const EQUAL_PACE =
  '(?:1[人台]が)?1(?:日|時間|[人台](?=あ))(?:に|あたりに?)[^。,]*[はが]同じ';

/** The same way or the same tank at another pace: 時速40kmで3時間、時速60kmでは何時間. */
function isPacedTask(mentions: Mention[], {text}: Story): boolean {
  return (
    mentions.filter(({amount}) => amount.perUnit).length === 2 &&
    mentions.filter(mention => getDimension(mention) === 'time').length === 2 &&
    /かかる(?:道のり|道|距離)|同じ(?:道|距離)|この(?:道のり|水そう|水槽|タンク)|いっぱいに|満水に/.test(
      text,
    ) &&
    !/より|残り|あと|往復|半分/.test(text)
  );
}

/** In a story about gears, both turn for the same 1分間. */
function listPairedMentions(story: Story): Mention[] {
  const mentions = story.mentions.filter(
    ({token}) =>
      !new RegExp(`^(?:${EQUAL_PACE})`).test(story.text.slice(token.offset)),
  );
  const unrepeated = mentions.filter(
    ({token}) =>
      mentions.length === 4 ||
      mentions.filter(other => other.token.surface === token.surface).length !==
        2,
  );
  return unrepeated.filter(
    mention =>
      unrepeated.length === 4 ||
      !(
        (isGiven(mention) && !mention.amount.value?.isRational) ||
        mention.amount.status === 'indefinite' ||
        (['つ', ''].includes(mention.amount.unit.spelling) &&
          hasValue(mention, 2))
      ),
  );
}

/** Returns a key that is the same for the amounts that correspond across the two cases. */
function createKeyFunction(
  mentions: Mention[],
  {tokens}: Story,
): (mention: Mention) => unknown {
  const listNearbyLemmas = (mention: Mention) =>
    listLemmas([...listLeadingTokens(mention).slice(-6), ...mention.modified]);
  if (containsTag(tokens, 'shadow')) {
    return mention =>
      listNearbyLemmas({...mention, modified: []}).includes('影');
  }
  if (containsTag(tokens, 'scale')) {
    return mention =>
      listNearbyLemmas({...mention, modified: []}).includes('実際');
  }
  if (containsTag(tokens, 'gear')) {
    return mention => ['回転', '回'].includes(mention.amount.unit.symbol);
  }
  const dimensions = mentions
    .filter(mention => !isAsked(mention))
    .map(getDimension);
  const lone = dimensions.find(
    dimension =>
      dimensions.indexOf(dimension) === dimensions.lastIndexOf(dimension),
  );
  return lone
    ? mention =>
        mention.amount.unit === NO_UNIT && isAsked(mention)
          ? lone
          : getDimension(mention)
    : mention => mention.item?.lemma;
}

function isInverse([first, second]: Pair, {tokens, text}: Story): boolean {
  const symbols = [first, second].map(({amount, verb}) =>
    amount.unit.dimension === 'time' ||
    (amount.unit.symbol === '回' && hasTag(verb, 'cost'))
      ? 'time'
      : amount.unit.symbol,
  );
  const hasWorkers =
    symbols.includes('time') &&
    symbols.some(symbol => ['人', '台', '本'].includes(symbol));
  if (hasWorkers && !symbols.includes('本')) {
    requireThat(
      /仕事|作業/.test(text) || containsTag(tokens, 'inverse', 'proportional'),
      'more workers may take more time or less',
    );
    return !containsTag(tokens, 'proportional');
  }
  return (
    containsTag(tokens, 'gear', 'lever', 'inverse') ||
    (hasWorkers && /管|ホース/.test(text))
  );
}

/** Elementary school goes by way of the amount for one, or by how many times as much when that is simpler. */
function relateDirectly(
  builder: ModelBuilder,
  [input, output]: Quantity[],
  [newInput, asked]: Quantity[],
): void {
  const {grade} = builder.story;
  const getRatio = (top: Quantity, bottom: Quantity) =>
    top.value!.coefficient.div(bottom.value!.coefficient);
  const isSimple = (top: Quantity, bottom: Quantity) =>
    isGradeAtLeast(grade, 'E5') &&
    !top.unit.isCounter &&
    top.unit.dimension !== 'money'
      ? isTerminating(getRatio(top, bottom))
      : getRatio(top, bottom).d === 1n;
  const [top, bottom, newTop, newBottom] =
    isSimple(output, input) || !isSimple(input, output)
      ? [output, input, asked, newInput]
      : [input, output, newInput, asked];
  if (!isSimple(top, bottom) && isTerminating(getRatio(newInput, input))) {
    const multiple = {label: '倍', unit: getUnit('倍')};
    builder.addRelation('times', newInput, buildProduct(input, multiple));
    builder.addRelation('times', asked, buildProduct(output, multiple));
    return;
  }
  const isSpeed =
    top.unit.dimension === 'length' &&
    bottom.unit.dimension === 'time' &&
    hasTag(top.mention!.verb, 'move');
  const rate = {
    label: isSpeed
      ? '速さ'
      : `1${bottom.unit.spelling}あたりの ${getUnitNoun(top.unit).replace('お金', 'ねだん')}`,
    unit: top.unit,
    perUnit: bottom.unit,
  };
  const meaning = bottom.unit.isCounter ? 'groups' : 'perUnit';
  builder.addRelation(
    isSpeed ? 'speed' : meaning,
    top,
    buildProduct(rate, bottom),
  );
  builder.addRelation(
    isSpeed ? 'speed' : meaning,
    newTop,
    buildProduct(rate, newBottom),
  );
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const question = getQuestion(story);
  const mentions = listPairedMentions(story);
  const getKey = createKeyFunction(mentions, story);
  const orderPair = (pair: Mention[]) =>
    (getKey(pair[0]) === getKey(question) ? pair.toReversed() : pair) as Pair;
  // The known case is the two amounts that stand together, wherever the story puts them.
  const startIndex = mentions.findIndex(
    (mention, index) =>
      mention !== question &&
      mentions[index + 1] !== question &&
      mention.clause === mentions[index + 1]?.clause,
  );
  const knownPair = mentions.slice(Math.max(startIndex, 0)).slice(0, 2);
  const [known, sought] = [
    knownPair,
    mentions.filter(mention => !knownPair.includes(mention)),
  ].map(orderPair);
  requireThat(
    sought[1] === question &&
      known.every(
        (mention, index) =>
          mention.amount.value?.isRational &&
          !mention.amount.value.isZero &&
          getKey(mention) === getKey(sought[index]),
      ) &&
      getKey(known[0]) !== getKey(known[1]) &&
      sought[0].amount.value,
    'the amounts do not form two corresponding pairs',
  );
  const isOneDimension = getDimension(known[0]) === getDimension(known[1]);
  const isPaced = isPacedTask(mentions, story);
  const isInverted = isPaced || isInverse(known, story);
  const isStated =
    isPaced ||
    containsTag(
      story.tokens,
      'proportional',
      'inverse',
      'shadow',
      'gear',
      'lever',
      'scale',
    );
  requireThat(
    (isOneDimension ||
      !mentions.some(mention => hasMarker(mention, 'among'))) &&
      !(
        isInverted &&
        hasTag(sought[0].verb, 'arrive', 'leave') &&
        sought[0].verb?.lemma !== known[0].verb?.lemma
      ),
    'a paired amount is a part or a change, not a whole case',
  );
  requireThat(
    isStated ||
      isInverted ||
      !story.mentions.some(
        mention =>
          !mentions.includes(mention) &&
          hasValue(mention, 1) &&
          known.map(getDimension).includes(getDimension(mention)),
      ),
    'an omitted 1 makes a paired amount a rate',
  );
  const hasUnreadEvent = story.tokens.some(
    token =>
      token.offset > Math.max(...known.map(mention => mention.token.offset)) &&
      (hasTag(token, 'add', 'combine') || hasLemma(token, '残高')) &&
      !containsLemma(known[0].clause.sentence, token.lemma),
  );
  requireThat(
    !hasUnreadEvent,
    'the second case has an event that the first lacks',
  );
  requireThat(
    isStated ||
      (known[0].clause.sentence === known[1].clause.sentence &&
        findRates(mentions, story).every(
          rate =>
            !rate.unitMention &&
            !rate.mention.amount.perUnit &&
            rate.denominator.noun,
        ) &&
        !containsTag(
          story.tokens,
          'remainder',
          'remain',
          'further',
          'age',
          'difference',
          'shape',
          'later',
        ) &&
        !containsLemma(
          story.tokens,
          'さらに',
          'もう',
          '合わせて',
          '合わせる',
          'より',
        ) &&
        mentions.every(
          mention =>
            ![
              'age',
              'angle',
              'clock',
              'ordinal',
              'temperature',
              'proportion',
              '階',
            ].includes(getDimension(mention)) && !findComparative(mention),
        ) &&
        !(
          getDimension(known[0]) === getDimension(known[1]) &&
          !containsTag(story.tokens, 'same', 'proportion', 'per')
        ) &&
        !(
          known.every(
            mention =>
              hasTag(mention.verb, 'hold') ||
              getRole(mention, '', story) === 'stock',
          ) &&
          ['loss', 'gain'].includes(getRole(sought[0], '', story)) &&
          known.every(mention => mention.amount.unit.isCounter)
        )),
    'the two amounts need not be proportional',
  );
  requireThat(
    isStated ||
      isInverted ||
      getDimension(question) !== 'time' ||
      !(
        getParticle(sought[0]) === 'に' ||
        /いっしょ|一緒|同時/.test(getQuestionText(story))
      ),
    'the time is not spent on each counted thing in turn',
  );
  requireThat(
    isStated || isInverted || !containsTag(story.tokens, 'full'),
    'the two cases fill one container',
  );

  const [first, second] = [known, sought].map(pair =>
    pair.map((mention, index) => {
      const {unit} =
        mention.amount.unit === NO_UNIT ? known[index].amount : mention.amount;
      const shadowNoun = getKey(mention) ? 'かげの 長さ' : '高さ';
      const ownNoun = isOneDimension
        ? qualifyNoun(known[index].item?.surface, '量')
        : getMeasureNoun(known[index]);
      const nounByTag = {
        shadow: shadowNoun,
        gear: getKey(mention) ? '回転数' : '歯の 数',
        scale: getKey(mention) ? '実際の 長さ' : '地図の 長さ',
      };
      const noun =
        Object.entries(nounByTag).find(([tag]) =>
          containsTag(story.tokens, tag as Tag),
        )?.[1] ?? ownNoun;
      const {perUnit} = mention.amount;
      requireThat(
        !isPaced || perUnit?.symbol === known[index].amount.perUnit?.symbol,
        'the two paces are per different times',
      );
      return {
        ...createQuantity(
          mention,
          perUnit
            ? unit.dimension === 'length'
              ? '速さ'
              : `1${perUnit.symbol}あたりの 量`
            : noun.replace('お金', '代金'),
        ),
        unit,
        perUnit: undefined,
      };
    }),
  );
  for (const [input, output] of [first, second]) {
    output.label = `${formatPrintedAmount(input.mention!)}の ときの ${output.label}`;
  }
  builder.markStructural(
    ...story.mentions.filter(mention => !mentions.includes(mention)),
  );
  builder.addTarget(second[1], question);
  if (isInverted) {
    const product = builder.deriveQuantity(
      'constantProduct',
      '2つの 積',
      NO_UNIT,
      buildProduct(...first),
    );
    builder.addRelation('constantProduct', product, buildProduct(...second));
  } else if (isJuniorHigh(story.grade) && second[0].value!.isRational) {
    builder.addRelation(
      'proportion',
      second[1],
      buildQuotient(buildProduct(first[1], second[0]), first[0]),
    );
  } else {
    relateDirectly(builder, first, second);
  }
}

/** Two cases of the same two quantities: 3mで240円, 5mでは何円. */
export const proportionReader: StoryReader = {
  questionWords: defineVocabulary(
    '同じ|部分|入れた|燃える|出る|たまる|使う',
    '[^。,\\d]+(?=\\d+人の)',
    '(?<=(?:の|伸)び.*)(?:の|伸)び',
  ),
  handledWords: defineVocabulary('数えず|休まず|別'),
  handledTags: [
    'proportional',
    'inverse',
    'gear',
    'lever',
    'shadow',
    'ratio',
    'opposite',
    'scale',
  ],
  isApplicable: story =>
    listPairedMentions(story).length === 4 &&
    !containsTag(story.tokens, 'number'),
  buildModel,
};
