import {isJuniorHigh} from '@pintoku/common';
import type {Unit} from '../../lexicon/counters';
import {buildDifference, buildProduct, buildSum} from '../../model/formula';
import {
  createConstant,
  createMeasure,
  createQuantity,
  type ModelBuilder,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import {joinSurfaces} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {formatUnit} from '../../teaching/formatAmount';
import {formatPrintedAmount, getMeasureNoun, getUnitNoun} from '../labels';
import {
  getDimension,
  getQuestion,
  hasValue,
  isGiven,
  listMentions,
} from '../mentions';
import {
  findAmounts,
  getQuestionText,
  getTextAfter,
  getTextBefore,
  listPhrases,
} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

const RISE =
  '上が|あが|増|ふえ|のび|伸び|高くな|長くな|加え|加算|たま|入れ|貯金|かか|注';
const FALL =
  '下が|さが|低くな|短くな|減|へ[るりっ]|燃え|抜|ぬ[くき]|排水|出[すし]|消費';
const REST_PATTERN = /残|のこ/;
const EXHAUSTION_PATTERN = /燃えつき|燃え尽き|なくなる|(?:空|から)になる/;
const CAPACITY_PATTERN = /^(?:入る|の(?:空の)?(?:水そう|水槽|タンク))/;

interface Rate {
  /** The change of the input, unless 毎分 or the like gives it. */
  step?: Mention;
  change: Mention;
}

function findRate(story: Story): Rate | undefined {
  const paced = story.mentions.filter(({amount}) => amount.perUnit);
  const [step, change] = findAmounts(
    story,
    '<given>(?:(?:高くなる|増す|上がる|増える|[上登]る)?(?:ごとに|につき|あたり)|(?<=間)に)[^。\\d]{0,8}<given>',
  );
  const [fuel, range] = findAmounts(story, '<one>で<length>走');
  if (paced.length > 0) {
    return paced.length === 1 && !step ? {change: paced[0]} : undefined;
  }
  return step ? {step, change} : fuel && {step: range, change: fuel};
}

function getSign(story: Story, {change}: Rate): number {
  const text = getTextAfter(story, change);
  if (REST_PATTERN.test(story.text) || new RegExp(FALL).test(text)) {
    requireThat(
      !new RegExp(RISE).test(text) ||
        (change.amount.unit.dimension === 'volume' && !change.amount.perUnit),
      'the amount both rises and falls',
    );
    return -1;
  }
  requireThat(
    new RegExp(RISE).test(text),
    'the direction of the change is not stated',
  );
  return 1;
}

function buildModel(builder: ModelBuilder): void {
  const {story, model} = builder;
  const rate = findRate(story)!;
  const {unit, perUnit = rate.step!.amount.unit} = rate.change.amount;
  const limits = story.mentions.filter(mention =>
    getTextAfter(story, mention).startsWith('までは'),
  );
  const listValues = ({dimension}: Unit) =>
    story.mentions.filter(
      mention =>
        ![rate.step, rate.change, ...limits].includes(mention) &&
        getDimension(mention) === dimension,
    );
  const input = requireOne(listValues(perUnit), 'input');
  const values = listValues(unit);
  const capacity = values.find(mention =>
    CAPACITY_PATTERN.test(getTextAfter(story, mention)),
  );
  const isFilled = /満水|いっぱい/.test(getQuestionText(story));
  const [start, end = isFilled ? capacity : undefined] = values.filter(
    mention => mention !== capacity,
  );
  const isExhausted = EXHAUSTION_PATTERN.test(getQuestionText(story));
  requireThat(
    unit.dimension !== perUnit.dimension &&
      start &&
      isGiven(start) &&
      start.token.offset < input.token.offset &&
      Boolean(end) !== isExhausted &&
      !(
        end &&
        new RegExp(`^(?:${RISE}|${FALL}|使|走|歩|進|高|低)`).test(
          getTextAfter(story, end),
        )
      ) &&
      (unit.dimension !== 'temperature' ||
        (/地上|ふもと|はじめ|水/.test(
          getTextBefore(story, start) + joinSurfaces(start.modified),
        ) &&
          !getTextAfter(story, input).startsWith('低'))),
    'the story is not a start, an input and the value reached',
  );
  requireThat(
    !end || !/(?:のび|伸び|増加量)[はがを]$/.test(getTextBefore(story, end)),
    'the last amount is a change, not the value reached',
  );
  const sign = getSign(story, rate);
  const noun = getMeasureNoun(end ?? start, unit)
    .replace('かさ', '量')
    .replace('お金', '金額');
  const isTemperature = unit.dimension === 'temperature';
  const verb = (isTemperature ? ['上がる', '下がる'] : ['ふえる', 'へる'])[
    Number(sign < 0)
  ];
  const inputNoun =
    isTemperature && perUnit.dimension === 'length'
      ? '高さの 差'
      : getMeasureNoun(input, perUnit);
  const slope = {
    label: `1${formatUnit(perUnit)}あたりに ${verb} ${noun}`,
    unit,
    perUnit,
  };
  if (rate.step && !hasValue(rate.step, 1)) {
    builder.addRelation(
      'perUnit',
      createQuantity(
        rate.change,
        `${formatPrintedAmount(rate.step)}で ${verb} ${noun}`,
      ),
      buildProduct(slope, createQuantity(rate.step, inputNoun)),
    );
  } else {
    Object.assign(slope, {
      value: rate.change.amount.value,
      mention: rate.change,
    });
  }
  const change = builder.deriveQuantity(
    'perUnit',
    `全部で ${verb} ${noun}`,
    unit,
    buildProduct(slope, createMeasure(input, inputNoun, perUnit)),
  );
  const label = `${REST_PATTERN.test(story.text) ? '残り' : 'そのとき'}の ${noun}`;
  builder.addRelation(
    'change',
    end ? createMeasure(end, label, unit) : createConstant(label, 0, unit),
    (sign > 0 ? buildSum : buildDifference)(
      createQuantity(start, `はじめの ${noun}`),
      change,
    ),
  );
  builder.markStructural(
    ...limits,
    ...story.mentions.filter(
      mention =>
        mention === rate.step ||
        (hasValue(mention, 1) && getDimension(mention) === 'months'),
    ),
  );
  builder.markDistractor(...(capacity && !isFilled ? [capacity] : []));
  if (capacity && !isFilled) {
    requireThat(!input.amount.value?.isRational, 'the tank may overflow');
  }
  model.allowsNegatives = isTemperature;
  builder.addAskedTargets();
}

/** An amount that starts somewhere and changes at a steady rate: a water level, a candle, the air temperature. */
export const steadyChangeReader: StoryReader = {
  questionWords: defineVocabulary(
    '地点|地上|上空|高い(?:山頂|地点|ところ)|山頂|残っている',
    '満水|いっぱい|空|燃え[つ尽]き',
  ),
  handledTags: ['move', 'start', 'remain', 'remainder', 'full'],
  vocabulary: defineVocabulary(
    RISE,
    FALL,
    'ごと|につき|あたり|ずつ|入[っる]|つけ|熱[しす]|離れ|なくな|[上登]る',
    '(?<=ふもと|地上)より|高い(?=山頂|地点|ところ)',
  ),
  isApplicable: story =>
    (isJuniorHigh(story.grade) || story.text.includes('ごとに')) &&
    findRate(story) !== undefined,
  buildModel,
};

const BREAK_EVEN =
  '(?<=何.{1,2})(?:を[こ超]える|より(?:多|長)く[^。,\\d]{0,4})と,?B[^。,\\d]{0,8}が安く';

/** Two price plans, each a base fee and a rate, and the use at which they cost the same. */
export const pricePlanReader: StoryReader = {
  handledTags: ['cost'],
  vocabulary: defineVocabulary(
    'につき|あたり|ごと|等しく|同じ|2つの|ほか',
    BREAK_EVEN,
  ),
  questionWords: defineVocabulary('等しく|同じ', BREAK_EVEN),
  isApplicable: story =>
    new RegExp(`(?:等しく|同じに)なる|${BREAK_EVEN}`).test(story.text) &&
    listMentions(story, 'money').length >= 3,
  buildModel(builder) {
    const {story} = builder;
    const rates = listPhrases(
      story,
      '(?!1か月)<one>(?:につき|あたり|ごとに)?(?:の[^。,\\d]+[がは])?<money>',
    ).map(({amounts}) => amounts);
    requireThat(rates.length === 2, `the story has ${rates.length} rates`);
    requireThat(
      !new RegExp(BREAK_EVEN).test(story.text) ||
        (/^[^B]*A/.test(story.text) &&
          rates[0][1].amount.value!.compare(rates[1][1].amount.value!) > 0),
      'plan B does not have the lower rate',
    );
    const {unit} = rates[0][1].amount;
    const use = createMeasure(
      getQuestion(story),
      `使う ${getUnitNoun(rates[0][0].amount.unit)}`,
      rates[0][0].amount.unit,
    );
    requireThat(
      rates.every(([one]) => one.amount.unit.symbol === use.unit.symbol),
      'the rates are not per unit asked',
    );
    const fees = listMentions(story, 'money').filter(
      mention => !rates.flat().includes(mention),
    );
    const total = {label: '等しく なる 料金', unit};
    rates.forEach(([one, rate], index) => {
      const name = `${index + 1}つ目の`;
      const own = fees.filter(
        ({token}) =>
          token.offset < rate.token.offset &&
          token.offset > (rates[index - 1]?.[1].token.offset ?? -1),
      );
      const charge = buildProduct(
        createQuantity(rate, `${name} ${formatPrintedAmount(one)}の 料金`),
        use,
      );
      builder.addRelation(
        'groups',
        total,
        buildSum(
          ...own.map(fee => createQuantity(fee, `${name} 基本の 料金`)),
          charge,
        ),
      );
    });
    builder.markStructural(
      ...story.mentions.filter(
        mention => hasValue(mention, 1) || mention.token.surface === '2社',
      ),
    );
    builder.addAskedTargets();
  },
};
