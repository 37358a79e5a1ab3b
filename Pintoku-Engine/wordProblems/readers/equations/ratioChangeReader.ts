import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildSum,
} from '../../model/formula';
import {
  createConstant,
  createMeasure,
  createQuantity,
  type ModelBuilder,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Mention, Story} from '../../parsing/types';
import {findParties} from '../arithmetic/ratioReader';
import {getUnitNoun} from '../labels';
import {
  getQuestion,
  isDistributive,
  listGivenAmounts,
  listMentions,
} from '../mentions';
import {getQuestionText, getTextBefore} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

/** Returns how each party changes: one gives to the other, or both gain or lose alike. */
function getChangeSigns({text}: Story, names: string[]): number[] {
  const [, recipient] =
    new RegExp(
      `(${names.join('|')})(?:さん|の[^,。にへかをが]{1,3})?[にへ][^。]*(?:移|渡|わた|あげ)`,
    ).exec(text) ?? [];
  if (recipient) {
    return names.map(name => (name === recipient ? 1 : -1));
  }
  const [isGain, isLoss] = [
    /追加|加え|増や|もらっ|入れ/,
    /使っ|使い|買っ|食べ/,
  ].map(pattern => pattern.test(text));
  requireThat(
    isGain !== isLoss && /ずつ|同じ/.test(text),
    'the parties do not change alike',
  );
  return names.map(() => (isGain ? 1 : -1));
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const question = getQuestion(story);
  const ratios = listMentions(story, 'ratio');
  const names = findParties(ratios[0], 2, story).map(([word]) => word.surface);
  requireThat(
    ratios.every(({amount}) => amount.ratioTerms!.length === 2),
    'a ratio has more than two terms',
  );
  const givens = listGivenAmounts(story).filter(
    mention =>
      !ratios.includes(mention) &&
      !builder.model.structuralMentions.includes(mention),
  );
  requireThat(givens.length > 0, 'no amount is given');
  const {unit} = givens[0].amount;
  const noun = getUnitNoun(unit).replace('かさ', '量');
  const createTerms = (ratio: Mention, time: string) =>
    ratio.amount.ratioTerms!.map((term, index) =>
      createConstant(`${time}の ${names[index]}の 比`, term),
    );
  const asked = getQuestionText(story);
  const hasStartRatio = ratios[0].token.offset < givens[0].token.offset;
  const signs = getChangeSigns(story, names);
  const changeLabel = `${signs[0] === signs[1] ? (signs[0] > 0 ? 'ふやす' : '使う') : 'うつす'} ${noun}`;
  const change = createMeasure(
    hasStartRatio ? requireOne(givens, 'change') : question,
    changeLabel,
    unit,
  );
  const share = {label: `比の 1に あたる ${noun}`, unit};
  const starts = names.map((name, index) => {
    const label = `はじめの ${name}の ${noun}`;
    if (hasStartRatio) {
      return builder.deriveQuantity(
        'ratio',
        label,
        unit,
        buildProduct(share, createTerms(ratios[0], 'はじめ')[index]),
      );
    }
    return createQuantity(
      givens.length === 1 && isDistributive(givens[0])
        ? givens[0]
        : requireOne(
            givens.filter(mention =>
              getTextBefore(story, mention).includes(name),
            ),
            `amount of ${name}`,
          ),
      label,
    );
  });
  const ends = starts.map((start, index) =>
    builder.deriveQuantity(
      'change',
      `あとの ${names[index]}の ${noun}`,
      unit,
      (signs[index] > 0 ? buildSum : buildDifference)(start, change),
    ),
  );
  const [endRatio] = ratios.slice(Number(hasStartRatio));
  if (endRatio) {
    requireThat(
      findParties(endRatio, 2, story)[0][0].surface === names[0],
      'the ratios list the parties in different orders',
    );
    const [first, second] = createTerms(endRatio, 'あと');
    builder.addRelation(
      'proportion',
      second,
      buildQuotient(buildProduct(ends[1], first), ends[0]),
    );
  } else {
    requireThat(
      /(?:等しく|同じに)な/.test(story.text),
      'the outcome is not stated',
    );
    builder.addRelation('compare', ends[0], ends[1]);
  }
  builder.markStructural(
    ...ratios,
    ...story.mentions.filter(({amount}) => amount.status === 'indefinite'),
  );
  requireThat(
    hasStartRatio
      ? /はじめ|最初/.test(asked)
      : /移|渡|わた|あげ|ずつ/.test(asked) && !/後|あと/.test(asked),
    'the question is neither a start nor the change',
  );
  builder.model.preferredUnknowns.push(hasStartRatio ? share : change);
  builder.addTarget(
    hasStartRatio
      ? requireOne(
          starts.filter((_, index) => asked.includes(names[index])),
          'asked party',
        )
      : change,
    question,
  );
}

/** Two amounts whose ratio changes when both gain or lose alike, or one gives to the other. */
export const ratioChangeReader: StoryReader = {
  questionWords: defineVocabulary('移した|渡した|わたした|あげた'),
  vocabulary: defineVocabulary(
    '比|移|渡|わた|あげ|追加|加え|増や|もらっ|入[れっ]|買っ|食べ|ずつ|同じ|等しく|混ぜ|2つの|2人',
  ),
  isApplicable: story =>
    listMentions(story, 'ratio').length > 0 &&
    /にな|くな|にし/.test(story.text),
  buildModel,
};
