import {isJuniorHigh} from '@pintoku/common';
import {getValue} from '../../../math/evaluatePolynomial';
import {PI} from '../../../math/Polynomial';
import {findUnit, NO_UNIT, type Unit} from '../../lexicon/counters';
import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildSum,
} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Formula, Quantity} from '../../model/types';
import {
  containsLemma,
  containsTag,
  hasLemma,
  hasTag,
  isParticle,
  joinSurfaces,
  listLemmas,
} from '../../parsing/tokens';
import type {Mention, Story, Token} from '../../parsing/types';
import {
  findComparative,
  getDimension,
  hasValue,
  isAsked,
  listLeadingTokens,
  listMentions,
  listTokensBefore,
} from '../mentions';
import type {StoryReader} from '../reader';

type GetPart = (name: string) => Quantity;
type Formulas = Record<string, (getPart: GetPart) => Formula>;

const PERIMETER = 'まわりの 長さ';
const EDGE_SUM = '辺の 長さの 合計';
const buildRegularFormulas = (sideCount: number): Formulas => ({
  [PERIMETER]: getPart => buildProduct(getPart('1辺'), sideCount),
});
const TRIANGLE: Formulas = {
  面積: getPart =>
    buildQuotient(buildProduct(getPart('底辺'), getPart('高さ')), 2),
};
const PRISM: Formulas = {
  体積: getPart => buildProduct(getPart('底面積'), getPart('高さ')),
};
const CIRCLE: Formulas = {
  直径: getPart => buildProduct(getPart('半径'), 2),
  [PERIMETER]: getPart => buildProduct(getPart('直径'), getPart('円周率')),
  面積: getPart =>
    buildProduct(getPart('半径'), getPart('半径'), getPart('円周率')),
};

const FORMULAS_BY_SHAPE: Record<string, Formulas> = {
  長方形: {
    面積: getPart => buildProduct(getPart('たて'), getPart('横')),
    [PERIMETER]: getPart =>
      buildProduct(buildSum(getPart('たて'), getPart('横')), 2),
  },
  正方形: {
    ...buildRegularFormulas(4),
    面積: getPart => buildProduct(getPart('1辺'), getPart('1辺')),
  },
  ひし形: {
    ...buildRegularFormulas(4),
    面積: getPart =>
      buildQuotient(
        buildProduct(getPart('対角線'), getPart('もう一方の 対角線')),
        2,
      ),
  },
  正三角形: buildRegularFormulas(3),
  正五角形: buildRegularFormulas(5),
  正六角形: buildRegularFormulas(6),
  正八角形: buildRegularFormulas(8),
  三角形: TRIANGLE,
  直角三角形: TRIANGLE,
  二等辺三角形: {
    [PERIMETER]: getPart =>
      buildSum(buildProduct(getPart('等しい 辺'), 2), getPart('残りの 辺')),
  },
  平行四辺形: {
    面積: getPart => buildProduct(getPart('底辺'), getPart('高さ')),
    [PERIMETER]: getPart =>
      buildProduct(buildSum(getPart('1辺'), getPart('となりの 辺')), 2),
  },
  台形: {
    面積: getPart =>
      buildQuotient(
        buildProduct(
          buildSum(getPart('上底'), getPart('下底')),
          getPart('高さ'),
        ),
        2,
      ),
  },
  円: CIRCLE,
  直方体: {
    [EDGE_SUM]: getPart =>
      buildProduct(
        buildSum(getPart('たて'), getPart('横'), getPart('高さ')),
        4,
      ),
    体積: getPart =>
      buildProduct(getPart('たて'), getPart('横'), getPart('高さ')),
  },
  立方体: {
    [EDGE_SUM]: getPart => buildProduct(getPart('1辺'), 12),
    体積: getPart =>
      buildProduct(getPart('1辺'), getPart('1辺'), getPart('1辺')),
  },
  円柱: {...PRISM, 直径: CIRCLE.直径, 底面積: CIRCLE.面積},
  角柱: PRISM,
  三角柱: PRISM,
  四角柱: PRISM,
};

function findShape({tokens}: Story): string | undefined {
  const named = listLemmas(tokens.filter(token => hasTag(token, 'shape')));
  if (
    containsLemma(tokens, '半径', '直径') &&
    named.every(lemma => ['球', '円'].includes(lemma))
  ) {
    return '円';
  }
  if (
    named.length === 0 &&
    containsLemma(tokens, 'たて') &&
    containsLemma(tokens, '横')
  ) {
    return containsLemma(tokens, '高さ', '深さ') ? '直方体' : '長方形';
  }
  return named.length === 1 && named[0] in FORMULAS_BY_SHAPE
    ? named[0]
    : undefined;
}

function getPartName(token: Token): string {
  const aliases: Record<string, string> = {深さ: '高さ', 辺: '1辺'};
  return hasTag(token, 'perimeter')
    ? PERIMETER
    : (aliases[token.lemma] ?? token.lemma);
}

export function listPartNames(tokens: Token[]): string[] {
  return tokens
    .filter(token => hasTag(token, 'side', 'perimeter'))
    .map(getPartName);
}

/** Returns the unit of length that the figure is measured in, raised to `exponent`. */
export function getFigureUnit(story: Story, exponent: number): Unit {
  const [symbol] = listMentions(story, 'length', 'area', 'volume').flatMap(
    ({amount}) => /^[ckm]?m/.exec(amount.unit.symbol.replace('mL', '')) ?? [],
  );
  return (
    (symbol && findUnit(exponent === 1 ? symbol : `${symbol}^${exponent}`)) ||
    NO_UNIT
  );
}

/** 「横が縦より4cm長い」, 「横は縦の2倍」. Returns false for any other amount. */
export function relateSides(
  builder: ModelBuilder,
  mention: Mention,
  getPart: GetPart,
): boolean {
  const tokens = listLeadingTokens(mention);
  const comparative = findComparative(mention);
  const isMultiple = getDimension(mention) === 'proportion';
  if (!isMultiple && !(comparative && containsLemma(tokens, 'より'))) {
    return false;
  }
  const names = listPartNames(tokens).slice(-2);
  const [standard] = isMultiple
    ? names.slice(-1)
    : listPartNames(
        tokens.slice(
          0,
          tokens.findLastIndex(token => isParticle(token, 'より')),
        ),
      ).slice(-1);
  const subject = requireOne(
    names.filter(name => name !== standard),
    'compared side',
  );
  const buildComparison = hasTag(comparative, 'more')
    ? buildSum
    : buildDifference;
  builder.addRelation(
    isMultiple ? 'times' : 'compare',
    getPart(subject),
    (isMultiple ? buildProduct : buildComparison)(
      getPart(standard),
      createQuantity(mention, isMultiple ? '倍' : 'ちがい'),
    ),
  );
  return true;
}

function findPartName(
  mention: Mention,
  shape: string,
  hasCount: boolean,
): string | undefined {
  const dimension = getDimension(mention);
  const name = listPartNames(listLeadingTokens(mention)).at(-1);
  if (dimension === 'area' || dimension === 'volume') {
    return dimension === 'volume'
      ? '体積'
      : /底面/.test(joinSurfaces(listLeadingTokens(mention)))
        ? '底面積'
        : '面積';
  }
  const {sentence} = mention.clause;
  if (
    shape.endsWith('方体') &&
    isAsked(mention) &&
    (containsTag(sentence, 'total') || containsLemma(sentence, '和')) &&
    containsLemma(sentence, '辺', 'ひご', '針金')
  ) {
    return EDGE_SUM;
  }
  if (hasCount && !['半径', '直径', PERIMETER].includes(name ?? '')) {
    return '全体の 長さ';
  }
  if (name === '1辺' || (shape === '二等辺三角形' && name === '底辺')) {
    const leading = joinSurfaces(listLeadingTokens(mention));
    const isoscelesName = /等しい|同じ/.test(leading)
      ? '等しい 辺'
      : /残り|のこり|もう|底辺/.test(leading)
        ? '残りの 辺'
        : undefined;
    return shape === '二等辺三角形'
      ? isoscelesName
      : /となり|隣/.test(leading)
        ? 'となりの 辺'
        : name;
  }
  if (
    shape === '円' &&
    containsLemma(listLeadingTokens(mention), 'こんぱす') &&
    !name
  ) {
    return '半径';
  }
  const isOutline =
    hasLemma(mention.item, 'ひも', '針金', 'ろーぷ') ||
    (shape === '円' && hasTag(mention.verb, 'move'));
  return name ?? (isOutline ? PERIMETER : undefined);
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const shape = findShape(story)!;
  const formulas = FORMULAS_BY_SHAPE[shape];
  const parts = new Map<string, Quantity>();
  const statedNames = listPartNames(story.tokens);
  const getPart: GetPart = name => {
    if (!parts.has(name)) {
      const exponent = {面積: 2, 底面積: 2, 体積: 3}[name] ?? 1;
      const pi =
        story.directions.pi ??
        (isJuniorHigh(story.grade) ? PI : getValue('3.14'));
      parts.set(
        name,
        name === '円周率'
          ? {label: name, unit: NO_UNIT, value: pi}
          : {label: name, unit: getFigureUnit(story, exponent)},
      );
      const needsRadius = statedNames.includes('半径') || parts.has('半径');
      if (
        name in formulas &&
        (name !== '直径' || needsRadius) &&
        (name !== '底面積' || statedNames.some(stated => stated.endsWith('径')))
      ) {
        builder.addRelation(
          'geometry',
          parts.get(name)!,
          formulas[name](getPart),
          {shape},
        );
      }
    }
    return parts.get(name)!;
  };
  requireThat(
    (shape === '二等辺三角形' ||
      !containsTag(
        story.tokens,
        'remainder',
        'remain',
        'distributive',
        'per',
      )) &&
      !/表面|側面|対角線.*[求何]|厚さ|しずめ|沈め|石/.test(
        story.text.replace(/ひし形.*|対角線.*ひし形.*/, ''),
      ),
    'the figure is not measured whole',
  );
  if (
    statedNames.includes('直径') &&
    listMentions(story, 'area', 'volume').length > 0
  ) {
    getPart('半径');
  }
  const counts = story.mentions.filter(
    mention => mention.amount.unit.isCounter && !hasValue(mention, 1),
  );
  const repeats =
    shape === '円'
      ? counts.filter(({amount}) =>
          ['回転', '回', '周', '個'].includes(amount.unit.symbol),
        )
      : [];
  for (const mention of story.mentions) {
    if (mention.amount.status === 'indefinite') {
      builder.markStructural(mention);
    } else if (repeats.includes(mention)) {
      const isRow = mention.amount.unit.symbol === '個';
      requireThat(
        repeats.length === 1 &&
          (!isRow ||
            /1列|一列|(?:たて|縦|横)に|つつ|筒|ならん|ならべ|並/.test(
              story.text,
            )),
        'the circles are not in one row',
      );
      const count = createQuantity(
        mention,
        isRow ? 'ならんだ 数' : 'まわった 数',
      );
      builder.addRelation(
        'groups',
        getPart('全体の 長さ'),
        buildProduct(getPart(isRow ? '直径' : PERIMETER), count),
      );
      if (isAsked(mention)) {
        builder.addTarget(count, mention);
      }
    } else if (mention.amount.unit.isCounter) {
      requireThat(
        hasValue(mention, 1) ||
          (hasTag(mention.item, 'animal', 'person') &&
            !containsTag(story.tokens, 'divide') &&
            !isAsked(mention)),
        `the count "${mention.token.surface}" may matter`,
      );
      builder[hasValue(mention, 1) ? 'markStructural' : 'markDistractor'](
        mention,
      );
    } else if (isAsked(mention)) {
      const sides = [...new Set(listPartNames(listTokensBefore(mention)))];
      const extreme =
        shape === '長方形'
          ? mention.before.find(token => hasTag(token, 'more', 'less'))
          : undefined;
      const isPair =
        sides.length === 2 &&
        containsLemma(mention.before, 'と') &&
        getDimension(mention) === 'length';
      const names = extreme
        ? [hasTag(extreme, 'less') ? 'たて' : '横']
        : isPair
          ? sides
          : [findPartName(mention, shape, repeats.length > 0)];
      requireThat(
        names[0] &&
          !findComparative(mention) &&
          getDimension(mention) !== 'proportion',
        'the question names no part',
      );
      names.forEach(name => builder.addTarget(getPart(name!), mention, name));
      if (extreme) {
        builder.model.orderings.push([getPart('たて'), getPart('横')]);
      }
    } else if (!relateSides(builder, mention, getPart)) {
      const stated = findPartName(mention, shape, repeats.length > 0);
      const name =
        parts.get('対角線')?.value && (stated ?? '対角線') === '対角線'
          ? 'もう一方の 対角線'
          : stated;
      requireThat(
        name && !getPart(name).value && !findComparative(mention),
        `"${mention.token.surface}" is not a new part of the figure`,
      );
      Object.assign(getPart(name), createQuantity(mention, name));
    }
  }
}

/** One figure described in words, with any of its measurements unknown. */
export const geometryReader: StoryReader = {
  handledTags: [],
  isApplicable: story =>
    findShape(story) !== undefined &&
    !(
      containsLemma(story.tokens, '球') &&
      containsTag(story.tokens, 'area', 'volume')
    ),
  buildModel,
};
