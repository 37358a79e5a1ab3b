import {buildProduct} from '../../model/formula';
import type {ModelBuilder} from '../../model/ModelBuilder';
import type {Meaning, Quantity, Relation} from '../../model/types';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isParticle,
} from '../../parsing/tokens';
import type {Story} from '../../parsing/types';
import {getMeasureNoun, getUnitNoun, qualifyNoun} from '../labels';
import {isAsked} from '../mentions';
import {getTermLabel} from './createTerm';
import {getStatedFrame, listWords} from './frames';
import {getRole} from './getRole';
import type {KindedRate, RateTerm} from './linkRates';
import {checkProduct} from './proof/checkProduct';
import {
  hasRole,
  insertTerm,
  isChange,
  isMoney,
  isQuestion,
  type Term,
} from './terms';

function getMeaning(
  {kind, denominatorKind}: KindedRate,
  count: Quantity,
): Meaning {
  if (
    ['length', 'mile'].includes(kind) &&
    denominatorKind === 'time' &&
    count.unit.size.lte(3600)
  ) {
    return 'speed';
  }
  const isWholeCount =
    count.unit.isCounter ||
    ['parts', 'none'].includes(count.unit.dimension) ||
    count.unit.size.gt(3600);
  return isWholeCount ? 'groups' : 'perUnit';
}

/** 「全員がすわるには何きゃく」 and 「何日で読めますか」 need one more; 「何束できますか」 leaves the rest. */
function getQuotientRounding(
  count: Term,
  {tokens}: Story,
): Relation['quotientRounding'] {
  const {verb, clause} = count;
  if (
    hasTag(verb, 'need', 'cost', 'suffice') ||
    isParticle(count.after[0], 'で') ||
    containsTag(clause.sentence, 'finish') ||
    hasInflection(verb, 'finishing', 'conditional') ||
    clause.sentence.some(token => hasInflection(token, 'finishing'))
  ) {
    return 'up';
  }
  const coversAll = tokens.some(
    (token, index) =>
      hasLemma(token, '全部', '全員', 'みんな') &&
      !containsLemma([tokens[index + 1]], 'で'),
  );
  if (coversAll && !hasTag(verb, 'result')) {
    return 'up';
  }
  return !coversAll &&
    (hasTag(verb, 'result') ||
      hasInflection(verb, 'potential', 'passive') ||
      hasLemma(verb, 'とれる', '入る'))
    ? 'down'
    : undefined;
}

/** Gives the rate its denominator, and names both factors by their part in the product. */
function labelFactors(rate: RateTerm, count: Term, meaning: Meaning): void {
  const {term, kind} = rate;
  const {unit} = term.quantity;
  const perUnit = {
    ...(rate.denominator.unit ?? count.quantity.unit),
    dimension: count.quantity.unit.dimension,
  };
  const noun =
    isMoney(kind) && getMeasureNoun(term, unit) === 'お金'
      ? 'ねだん'
      : getMeasureNoun(term, unit);
  const perName =
    perUnit.isCounter || meaning !== 'groups' || perUnit.dimension === 'time'
      ? `1${perUnit.spelling}`
      : '1つ';
  term.quantity.perUnit = perUnit;
  if (
    (isQuestion(count) || (!count.isDerived && !isChange(count))) &&
    count.quantity.unit.isCounter
  ) {
    const {symbol, spelling} = count.quantity.unit;
    const name =
      /^[箱袋皿束列組班]$/.test(symbol) &&
      !hasTag(rate.denominator.noun, 'container')
        ? spelling
        : (
            rate.denominator.noun ??
            (count.isItemElided ? undefined : count.item)
          )?.surface;
    count.quantity.label = qualifyNoun(
      symbol === '人' ? '' : name,
      getUnitNoun(count.quantity.unit),
    );
  }
  term.quantity.label =
    meaning === 'speed'
      ? '速さ'
      : `${rate.unitMention?.token.surface ?? perName}${meaning === 'groups' ? '分' : 'あたり'}の ${noun}`;
}

/** What the story says of the product, and its role in the account of `terms`. */
function describeProduct(
  {term, kind}: RateTerm,
  count: Term,
  terms: Term[],
  story: Story,
): Term {
  const {unit} = term.quantity;
  // 「1個は80円です。3個買いました」: the event is in the clause of the count.
  const event =
    hasRole(term, 'stock', 'cost', 'final') &&
    (isChange(count) || hasTag(count.verb, 'divide')) &&
    !(hasRole(term, 'cost') && hasRole(count, 'activity', 'moved')) &&
    !count.isDerived &&
    !isAsked(count)
      ? count
      : term;
  const goods =
    term.isItemElided && !unit.isCounter && !count.isItemElided && count.item
      ? count
      : term;
  const description = {
    ...term,
    item: goods.item,
    descriptors: goods.descriptors,
    token: event.token,
    clause: event.clause,
    verb: event.verb,
    owner: event.owner,
    before: [],
    after: [],
    isItemElided: false,
  };
  const eventRole = getRole(
    {...description, amount: {...term.amount, status: 'given'}},
    kind,
    story,
  );
  const isSpent =
    (hasTag(event.verb, 'divide') && !hasLemma(event.verb, '出し合う')) ||
    eventRole === 'goal' ||
    eventRole === 'final' ||
    (eventRole === 'gain' &&
      hasLemma(event.verb, '作る', '乗る', '並ぶ', '入る', 'とれる') &&
      terms.some(
        other =>
          other.kind === kind && hasRole(other, 'remainder') && !isAsked(other),
      ));

  return {
    ...description,
    frame: [
      ...term.frame.filter(
        ({isInherited}) =>
          !isInherited ||
          (event === term &&
            listWords(getStatedFrame(count.frame), 'party').length === 0),
      ),
      ...count.frame.filter(
        ({slot, isInherited}) =>
          (!isInherited || event === count) &&
          (slot !== 'item' || !unit.isCounter),
      ),
    ],
    role: isSpent ? 'loss' : eventRole,
  };
}

/** Relates `rate` and `count` to their product, and adds it to `terms`. */
export function multiplyRate(
  builder: ModelBuilder,
  rate: RateTerm,
  count: Term,
  terms: Term[],
): void {
  const {story} = builder;
  const {term, kind} = rate;
  const {unit} = term.quantity;
  checkProduct(rate, count, story);
  const meaning = getMeaning(rate, count.quantity);
  labelFactors(rate, count, meaning);
  const description = describeProduct(rate, count, terms, story);
  const peers = terms.filter(other => other.kind === kind);
  const quantity = builder.deriveQuantity(
    meaning,
    getTermLabel(description, description.role, unit, peers),
    unit,
    buildProduct(term.quantity, count.quantity),
  );
  if (isQuestion(count) && meaning === 'groups') {
    builder.model.relations.at(-1)!.quotientRounding = getQuotientRounding(
      count,
      story,
    );
  }
  insertTerm(terms, {
    ...description,
    quantity,
    sources: [term, ...count.sources],
    isDerived: true,
    isProduct: true,
  });
}
