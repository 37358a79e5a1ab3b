import {listQuantities} from '../../model/formula';
import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
} from '../../parsing/tokens';
import {formatPrintedAmount} from '../labels';
import {isAsked, isGiven} from '../mentions';
import {findConflict} from './frames';
import {checkSameQuantity} from './proof/checkSameQuantity';
import {keepTerms, selectTerms} from './selectTerms';
import {
  actsOnRemainder,
  hasRole,
  isCloser,
  isDiscarded,
  isMoney,
  isQuestion,
  type Term,
} from './terms';
import {getCashDirection, isSameEvent} from './wordRelations';

function requalify(quantity: Quantity, qualifier: string): void {
  quantity.label = `${qualifier}の ${quantity.label.split(' ').at(-1)}`;
}

/**
 * Returns what is left of `account` to close. A product with no total or balance
 * to enter equals the one other amount of its kind, or the balance of several.
 */
export function equateProduct(builder: ModelBuilder, account: Term[]): Term[] {
  const {relations, targets} = builder.model;
  const product = account.findLast(term => term.isProduct);
  const relation = relations.find(({result}) => result === product?.quantity);
  if (!product || !relation) {
    return account;
  }
  const factors = listQuantities(relation.formula);
  const isDivision = factors.some(
    factor =>
      targets.some(({quantity}) => quantity === factor) ||
      (!factor.mention &&
        !factor.value &&
        builder.listQuantities().filter(quantity => quantity === factor)
          .length === 1),
  );
  const leftover = account.find(
    term => isDivision && isQuestion(term) && hasRole(term, 'remainder'),
  );
  if (leftover) {
    leftover.quantity.label = 'あまり';
    Object.assign(relation, {
      remainder: leftover.quantity,
      quotientRounding: 'down',
    });
  }
  const all = account.filter(term => term !== product && term !== leftover);
  // 「ボール40個と卵6個があります。ボールを5人に分けると」
  const areListed = all.every(
    term =>
      isGiven(term) && hasRole(term, 'stock') && term.clause === all[0].clause,
  );
  const others = areListed
    ? keepTerms(
        builder,
        all,
        selectTerms(product.frame, all, ['item'], builder.story),
      )
    : all;
  const [first] = others;
  if (
    builder.listQuantities().filter(quantity => quantity === product.quantity)
      .length > 1
  ) {
    // A comparison has already related the product.
    return account;
  }
  if (others.length === 1) {
    requireThat(
      !hasRole(first, 'difference', 'remainder', 'shortage') ||
        (hasRole(first, 'remainder', 'shortage') &&
          factors.some(factor => !factor.mention)),
      `a ${first.role} has one term`,
    );
    checkSameQuantity(
      first,
      product.sources[0].frame.filter(
        ({slot}) => slot !== 'party' || !isDivision,
      ),
      builder.story,
    );
    requireThat(
      !isMoney(first.kind) ||
        !hasRole(product, 'cost', 'gain') ||
        getCashDirection(first.verb) * getCashDirection(product.verb) >= 0 ||
        findConflict(first.frame, product.frame, ['party']) ||
        isDivision ||
        hasLemma(product.verb, '作る'),
      'money received is taken for money spent',
    );
    relation.result = first.quantity;
    if (first.isProduct) {
      requalify(first.quantity, '全体');
    } else if (
      relation.meaning === 'perUnit' &&
      factors[1]?.value &&
      factors[1].mention
    ) {
      requalify(first.quantity, formatPrintedAmount(factors[1].mention));
    } else if (hasRole(first, 'final')) {
      requalify(first.quantity, '全部');
    }
    return [];
  }
  // 「のこりは42まいです。のこりを6人で分けると」
  const stated = others.findLast(
    term =>
      hasRole(term, 'remainder') &&
      term.token.offset < product.clause.tokens[0].offset,
  );
  if (stated && actsOnRemainder(product.clause.tokens)) {
    relation.result = stated.quantity;
    return others;
  }
  const opened = others.map((term): Term =>
    term === first && hasRole(term, 'total', 'goal') && !isQuestion(term)
      ? {...term, role: 'stock'}
      : term,
  );
  const isPaidFor =
    isMoney(product.kind) &&
    opened.some(
      term =>
        !term.isDerived &&
        hasRole(term, 'cost') &&
        (!term.item || term.isItemElided),
    ) &&
    !opened.some(term => hasRole(term, 'stock', 'gain'));
  if (
    others.length === 0 ||
    isPaidFor ||
    opened.some(term => isCloser(term) || isQuestion(term))
  ) {
    requireThat(!leftover, 'a remainder follows another balance');
    return account;
  }
  const question = builder.story.mentions.find(isAsked)!;
  const isOutflow = (term: Term) =>
    hasRole(term, 'loss', 'cost') || hasTag(term.verb, 'leave');
  // After 「12枚使いました」, 「いくつ作りましたか」 is about the 12.
  const isPastEvent = [question, ...product.sources].some(({verb}) =>
    hasInflection(verb, 'past'),
  );
  const isRest =
    containsTag(
      builder.story.tokens.filter(token => token.offset < product.token.offset),
      'remainder',
      'remain',
      'other',
      'further',
    ) ||
    (hasRole(first, 'total') && isMoney(first.kind)) ||
    (opened.slice(1).some(isOutflow) &&
      (!isPastEvent || opened.slice(1).every(isDiscarded)) &&
      !isOutflow(first) &&
      !others.some(term => isSameEvent(term.verb, question.verb)) &&
      others.at(-1)!.token.offset < product.sources[0].token.offset) ||
    containsTag(product.clause.tokens, 'remain');
  requireThat(
    isRest ||
      factors.every(factor => factor.mention) ||
      !isDivision ||
      containsTag(question.clause.sentence, 'total', 'average', 'combine'),
    'the rate may be of one case or of all of them',
  );
  requalify(product.quantity, isRest ? '残り' : '全部');
  return [
    ...opened.map((term, index): Term =>
      hasRole(first, 'total') && index > 0 ? {...term, role: 'subset'} : term,
    ),
    {
      ...product,
      role: isRest ? 'remainder' : 'total',
      verb: undefined,
      descriptors: [
        ...question.descriptors.filter(word => word !== question.item),
        ...product.sources.flatMap(source =>
          source.isItemElided ? [] : (source.item ?? []),
        ),
      ],
      frame: [...question.frame, ...product.frame],
      lead: [],
      isItemElided: true,
    },
  ];
}
