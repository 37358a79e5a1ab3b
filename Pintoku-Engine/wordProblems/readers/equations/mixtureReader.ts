import {getUnit} from '../../lexicon/counters';
import {
  buildProduct,
  buildSignedSum,
  buildSum,
  type SignedTerm,
} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {
  containsLemma,
  containsTag,
  hasLemma,
  hasTag,
  joinSurfaces,
} from '../../parsing/tokens';
import type {Mention, Story, Token} from '../../parsing/types';
import {addNamedTargets} from '../askedPhrases';
import {
  getParticle,
  getQuestion,
  isAsked,
  isGiven,
  listHeadcounts,
  listLeadingTokens,
  listMentions,
  listQuestionTokens,
} from '../mentions';
import {getQuestionText, listPhrases} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

interface Liquid {
  mention: Mention;
  name: string;
  concentration: Quantity;
  mass: Quantity;
  solute: Quantity;
}

const ADDITION_PATTERN =
  /加え|混ぜ|まぜ|入れ|[たと溶]か?[すしせ]|蒸発|必要|いり|うすめ/;
const GRAM = getUnit('g');

/** The solution, water or solute that a mass is of. */
function findSubstance(mention: Mention): Token | undefined {
  const isSubstance = (token: Token) =>
    hasTag(token, 'solution', 'solute') || hasLemma(token, '水');
  return (
    mention.modified.find(isSubstance) ??
    listLeadingTokens(mention).findLast(isSubstance)
  );
}

function listLiquids(story: Story): Liquid[] {
  const solutionName = story.tokens.find(token =>
    hasTag(token, 'solution'),
  )!.surface;
  return listMentions(story, 'proportion')
    .filter(
      (mention, index, all) =>
        all.findIndex(
          other => other.token.surface === mention.token.surface,
        ) === index,
    )
    .map(mention => {
      const name = isAsked(mention)
        ? `できた ${solutionName}`
        : `${mention.token.surface}の ${solutionName}`;
      return {
        mention,
        name,
        concentration: {...createQuantity(mention, '濃度'), unit: getUnit('%')},
        mass: {label: `${name}の 重さ`, unit: GRAM},
        solute: {label: `${name}の ${solutionName.slice(0, -1)}`, unit: GRAM},
      };
    });
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const liquids = listLiquids(story);
  const result = liquids.at(-1);
  requireThat(
    result && !containsTag(story.tokens, 'consume', 'remainder'),
    'the story does not simply mix',
  );
  const water: Quantity = {label: '水の 重さ', unit: GRAM};
  const solute: Quantity = {
    label: `${story.tokens.find(token => hasTag(token, 'solute'))?.surface ?? ''}の 重さ`,
    unit: GRAM,
  };
  const masses = listMentions(story, 'mass');
  const substances = [
    ...masses,
    ...listMentions(story, 'none', 'volume').filter(isAsked),
  ];
  requireThat(
    isGiven(result.mention) ||
      !liquids.some(
        ({mention}) =>
          isGiven(mention) && hasTag(mention.verb, 'become', 'result'),
      ),
    'the asked concentration is not that of the result',
  );
  requireThat(
    liquids.every(
      ({mention}) =>
        mention.after[0]?.kind !== 'verb' ||
        hasTag(mention.after[0], 'copula') ||
        /^(?:ふく|含)/.test(mention.after[0].surface),
    ),
    'a percentage is a change of concentration',
  );
  const hasWater = substances.some(mention =>
    hasLemma(findSubstance(mention), '水'),
  );
  const hasSolute = substances.some(mention =>
    hasTag(findSubstance(mention), 'solute'),
  );
  for (const mention of masses.filter(isGiven)) {
    const substance = findSubstance(mention);
    const liquid =
      liquids.findLast(
        other => other.mention.token.offset < mention.token.offset,
      ) ?? liquids[0];
    const isResult =
      getParticle(mention) === 'に' && hasTag(mention.verb, 'do', 'become');
    const quantity = isResult
      ? result.mass
      : hasTag(substance, 'solute')
        ? solute
        : hasLemma(substance, '水')
          ? water
          : liquid.mass;
    requireThat(!quantity.value, `"${quantity.label}" is given twice`);
    Object.assign(quantity, createQuantity(mention, quantity.label));
  }

  const sources = liquids.slice(0, -1);
  if (sources.length === 0) {
    result.solute = solute;
  }
  const massTerms: SignedTerm[] = [
    ...sources.map(liquid => liquid.mass),
    ...(hasSolute ? [solute] : []),
  ].map(formula => ({formula, sign: 1}));
  if (hasWater) {
    massTerms.push({
      formula: water,
      sign: containsLemma(story.tokens, '蒸発する') ? -1 : 1,
    });
  }
  if (massTerms.length > 1) {
    builder.addRelation('combine', result.mass, buildSignedSum(massTerms));
  }
  const solutes = [
    ...sources.map(liquid => liquid.solute),
    ...(hasSolute && sources.length > 0 ? [solute] : []),
  ];
  if (solutes.length === 1) {
    result.solute = solutes[0];
  }
  liquids.forEach(liquid =>
    builder.addRelation(
      'concentration',
      liquid.solute,
      buildProduct(liquid.mass, liquid.concentration),
    ),
  );
  if (solutes.length > 1) {
    builder.addRelation('combine', result.solute, buildSum(...solutes));
  }
  builder.markStructural(
    ...listMentions(story, 'proportion'),
    ...listHeadcounts(story, 2),
    ...masses.filter(({amount}) => amount.status === 'indefinite'),
  );
  builder.model.preferredUnknowns.push(
    ...sources.map(liquid => liquid.mass).filter(mass => !mass.value),
  );
  // Every solution contains water and solute, so the question must say that it means what is added.
  const isAdditionAsked =
    sources.length === 0 ||
    story.mentions
      .filter(isAsked)
      .some(question =>
        ADDITION_PATTERN.test(joinSurfaces(listQuestionTokens(question))),
      );
  addNamedTargets(builder, [
    ...liquids.flatMap(({mention, name, mass, concentration}) =>
      [mass, concentration].map(quantity => ({
        quantity,
        name: name.replace(' ', ''),
        lemmas: [mention.token.lemma],
      })),
    ),
    ...(hasWater ? [{quantity: water, name: '水', lemmas: ['水']}] : []),
    ...(hasSolute ? [{quantity: solute, lemmas: ['食塩', '塩', '砂糖']}] : []),
  ]);
  requireThat(
    isAdditionAsked ||
      !builder.model.targets.some(({quantity}) =>
        [water, solute].includes(quantity),
      ),
    'the question may be about what the solution contains',
  );
}

/** Two alloys melted into one: the metal that they contain is conserved. */
export const alloyReader: StoryReader = {
  handledTags: ['combine', 'dissolve'],
  vocabulary: defineVocabulary('2種類'),
  isApplicable: ({text}) => text.includes('合金'),
  buildModel(builder) {
    const {story} = builder;
    const shares = listPhrases(
      story,
      '(?<metal>[銅銀金鉄]|亜鉛|すず)[をが]<proportion>',
    );
    const mass = requireOne(
      listMentions(story, 'mass').filter(isGiven),
      'mass',
    );
    const metal = requireOne(
      [...new Set(shares.map(({words}) => words.metal))],
      'metal',
    );
    requireThat(
      shares.length === 3 &&
        mass.token.offset > shares[2].offset &&
        /^(?:2種類の合金を)?それぞれ何k?g/.test(getQuestionText(story)),
      'the question is not the mass of each source',
    );
    const {unit} = mass.amount;
    const names = shares.map(
      ({amounts}) => `${amounts[0].token.surface}の 合金`,
    );
    const masses = names.map((name, index) =>
      index < 2
        ? {label: `${name}の 重さ`, unit}
        : createQuantity(mass, `${name}の 重さ`),
    );
    const metals = shares.map(({amounts}, index) =>
      builder.deriveQuantity(
        'concentration',
        `${names[index]}の ${metal}`,
        unit,
        buildProduct(
          masses[index],
          createQuantity(amounts[0], `${metal}の 割合`),
        ),
        {
          fact: `${metal}の 重さは 合金の 重さ×割合。混ぜても、その 合計は かわらないね。`,
        },
      ),
    );
    [masses, metals].forEach(([first, second, total]) =>
      builder.addRelation('combine', total, buildSum(first, second)),
    );
    [0, 1].forEach(index =>
      builder.addTarget(
        masses[index],
        getQuestion(story),
        names[index].replace(' ', ''),
      ),
    );
  },
};

/** Solutions that are made, mixed or diluted: the solute is conserved. */
export const mixtureReader: StoryReader = {
  questionWords: defineVocabulary('こさ|濃さ|でき[るた]|加え|混ぜ|蒸発|あと'),
  handledWords: defineVocabulary('あと|さらに'),
  handledTags: ['solution'],
  isApplicable: story => containsTag(story.tokens, 'solution'),
  buildModel,
};
