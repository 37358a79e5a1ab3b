import {getUnit, PROPORTION_UNIT} from '../../lexicon/counters';
import {
  buildDifference,
  buildProduct,
  buildSum,
  listRelatedQuantities,
} from '../../model/formula';
import {
  createMeasure,
  createQuantity,
  type ModelBuilder,
} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Quantity, Relation} from '../../model/types';
import type {Mention} from '../../parsing/types';
import {getDimension, listHeadcounts} from '../mentions';
import {getQuestionText, getTextBefore, listAmounts} from '../phrases';
import type {StoryReader} from '../reader';
import {selectRelations} from '../selectRelations';
import {defineVocabulary} from '../vocabulary';

const COST = '(?:原価|仕入れ(?:値|ね|た(?:ねだん|値段)))';
const PROFIT = '(?:利益|もうけ)';
const IS = '[がはを]?,?';

/** The phrases that state each amount of a trade. */
const PATTERNS = {
  markup: `<proportion|money>の${PROFIT}を(?:見込|見こ|みこ|加え|つけ|ふくめ|上乗せ)|<proportion>(?:増し|まし)`,
  discount:
    '<proportion|money>を?(?:引き|びき|引いて|ひいて|値引き|ね引き|安く)',
  profit: `${PROFIT}[がは](?:${COST}の)?<proportion|money>|<proportion|money>の${PROFIT}(?:があ|が出|[にと]な|を得)|${PROFIT}${IS}<asked>`,
  loss: `<money>の(?:損|赤字)|損失?[がは]<any>`,
  cost: `${COST}${IS}<money|asked>|<money>で仕入れ`,
  list: `定価${IS}<money|asked>(?!引|ひ)|<money>の定価`,
  sale: `(?:売り?[値ね]|売価|売[るっ]た?(?:ねだん|値段))${IS}<money|asked>|<money>で売`,
};

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const unit = getUnit('円');
  const findMention = (name: keyof typeof PATTERNS) =>
    listAmounts(story, PATTERNS[name]).at(0);
  const createPrice = (
    name: keyof typeof PATTERNS,
    label: string,
  ): Quantity => {
    const mention = findMention(name);
    return mention && getDimension(mention) !== 'proportion'
      ? createMeasure(mention, label, unit)
      : {label, unit};
  };
  const [markup, discount, gain, loss] = (
    ['markup', 'discount', 'profit', 'loss'] as const
  ).map(findMention);
  const cost = createPrice(
    'cost',
    story.text.includes('原価') ? '原価' : '仕入れ値',
  );
  const sale = createPrice(
    findMention('sale') || discount ? 'sale' : 'list',
    discount || !story.text.includes('定価') ? '売り値' : '定価',
  );
  const list = discount ? createPrice('list', '定価') : sale;
  const profit = loss
    ? createPrice('loss', '損')
    : createPrice('profit', '利益');
  const relations: Relation[] = [
    {
      meaning: 'compare',
      result: profit,
      formula: loss ? buildDifference(cost, sale) : buildDifference(sale, cost),
      insight: {
        fact: `${profit.label}は、${sale.label}と ${cost.label}の ちがいだね。`,
        reason: `お店は 先に ${cost.label}を はらい、売った ときに ${sale.label}を 受け取るからだよ。`,
      },
    },
  ];
  const relateChange = (
    mention: Mention | undefined,
    [from, to]: Quantity[],
    name: string,
    combine: typeof buildSum,
  ) => {
    if (mention && getDimension(mention) === 'proportion') {
      const factor = {label: `${to.label}の 割合`, unit: PROPORTION_UNIT};
      relations.push(
        {
          meaning: 'percentChange',
          result: factor,
          formula: combine(1, createQuantity(mention, `${name}の 割合`)),
        },
        {meaning: 'percent', result: to, formula: buildProduct(from, factor)},
      );
    } else if (mention) {
      relations.push({
        meaning: 'change',
        result: to,
        formula: combine(from, createQuantity(mention, name)),
      });
    }
  };
  relateChange(markup, [cost, list], '見こんだ 利益', buildSum);
  relateChange(discount, [list, sale], '値引き', buildDifference);
  if (gain && getDimension(gain) === 'proportion') {
    relations.push({
      meaning: 'percent',
      result: profit,
      formula: buildProduct(cost, createQuantity(gain, '利益の 割合')),
    });
  }
  requireThat(
    [markup, gain].every(
      mention =>
        !mention || !/(?:定価|売り?値)の$/.test(getTextBefore(story, mention)),
    ) &&
      !(
        discount &&
        new RegExp(`${COST}の$`).test(getTextBefore(story, discount))
      ),
    'a percentage is of another price',
  );
  requireThat(
    !/[見み][込こ]んだ/.test(getQuestionText(story)),
    'the question is the planned profit',
  );
  builder.markStructural(...listHeadcounts(story, 1));
  builder.model.preferredUnknowns.push(cost);
  builder.addAskedTargets(relations.flatMap(listRelatedQuantities));
  selectRelations(builder, relations);
}

/** Cost, list price, sale price and profit of one article. */
export const tradeReader: StoryReader = {
  vocabulary: defineVocabulary(
    `${PROFIT}|見込|見こ|みこ|加え|つけ|ふくめ|上乗せ|増し|まし|仕入れ|売[っりる]|得|出[たま]`,
    '引き|びき|引い|ひい|値引き|ね引き|安く|売れな[いか]',
  ),
  isApplicable: ({text}) => /原価|仕入れ/.test(text),
  buildModel,
};
