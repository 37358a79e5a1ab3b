import {getUnit, NO_UNIT} from '../../lexicon/counters';
import {buildDifference, buildProduct, buildSum} from '../../model/formula';
import {createQuantity} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import {
  containsLemma,
  containsTag,
  hasLemma,
  listDescriptors,
} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {addNamedTargets} from '../askedPhrases';
import {getRole} from '../general/getRole';
import {getUnitNoun, joinName, qualifyNoun} from '../labels';
import {
  getDimension,
  hasMarker,
  hasValue,
  isAsked,
  isGiven,
  listLeadingTokens,
  listOwnTokens,
} from '../mentions';
import {getQuestionText, listAmounts} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {
  dropSharedWords,
  getTotalNoun,
  isGoodsComparison,
  listGoodsWords,
  relateCandidates,
} from './goods';

function listValueMentions({mentions}: Story): Mention[] {
  const givens = mentions.filter(
    mention => isGiven(mention) && !hasValue(mention, 1),
  );
  return givens.filter(
    mention =>
      givens.filter(other => getDimension(other) === getDimension(mention))
        .length >= 3 && !isGoodsComparison(mention),
  );
}

/** つるかめ算: two kinds with known sizes, their total count and their total size. */
export const twoKindsReader: StoryReader = {
  questionWords: defineVocabulary('売れた|入[館園場]'),
  handledWords: defineVocabulary('より|多|少な|おつり|余|あま|残|のこ'),
  isApplicable: story => listValueMentions(story).length >= 3,
  buildModel(builder) {
    const {story} = builder;
    const values = listValueMentions(story).filter(
      mention =>
        getDimension(mention) === getDimension(listValueMentions(story)[0]),
    );
    const isTotalFirst = values
      .slice(1)
      .every(({amount}) => amount.value!.compare(values[0].amount.value!) < 0);
    const [first, second] = values.slice(Number(isTotalFirst));
    requireThat(
      story.mentions
        .filter(isAsked)
        .every(({amount}) => amount.unit.isCounter || amount.unit === NO_UNIT),
      'the question is not a count',
    );
    const totals = values.filter(
      mention => mention !== first && mention !== second,
    );
    const ones = story.mentions.filter(mention => hasValue(mention, 1));
    const link = requireOne(
      story.mentions.filter(
        mention =>
          isGiven(mention) &&
          ![first, second, ...totals, ...ones].includes(mention) &&
          mention.amount.unit.symbol !== '種類',
      ),
      'total count',
    );
    const unit =
      story.mentions.find(
        mention =>
          (mention === link || isAsked(mention)) &&
          mention.amount.unit.isCounter,
      )?.amount.unit ??
      ones[0]?.amount.unit ??
      (/[人者]数/.test(getQuestionText(story)) ? getUnit('人') : undefined);
    requireThat(
      unit &&
        (link.amount.unit.isCounter || isGoodsComparison(link)) &&
        (isGoodsComparison(link) ||
          hasMarker(link, 'total') ||
          containsTag(listLeadingTokens(link), 'combine')),
      'the count is not of both kinds',
    );
    const wordLists = [first, second].map(mention => [
      ...(hasLemma(mention.after[0], '硬貨', '玉', '切手', '札')
        ? []
        : listGoodsWords(mention)),
      ...ones
        .filter(
          one =>
            one.after.length <= 1 &&
            story.mentions[story.mentions.indexOf(one) + 1] === mention,
        )
        .flatMap(one => listDescriptors(one.before).slice(-1)),
    ]);
    const lemmaLists = dropSharedWords(wordLists);
    const kinds = [first, second].map((mention, index) => {
      const name =
        joinName(
          wordLists[index].filter(word =>
            lemmaLists[index].includes(word.lemma),
          ),
        ) || mention.token.surface;
      return {
        name,
        lemmas: [...lemmaLists[index], mention.token.lemma],
        quantity: {label: qualifyNoun(name, getUnitNoun(unit)), unit},
      };
    });
    if (isGoodsComparison(link)) {
      relateCandidates(builder, link, kinds);
    } else {
      builder.addRelation(
        'combine',
        createQuantity(link, `${getUnitNoun(unit)}の 合計`),
        buildSum(...kinds.map(kind => kind.quantity)),
      );
    }
    const noun = getTotalNoun(first);
    const costs = [first, second].map((mention, index) =>
      builder.deriveQuantity(
        'groups',
        qualifyNoun(kinds[index].name, noun),
        first.amount.unit,
        buildProduct(
          createQuantity(mention, `${kinds[index].name} 1${unit.spelling}分`),
          kinds[index].quantity,
        ),
      ),
    );
    const restated = totals.filter(
      mention =>
        mention.clause.isQuestion &&
        [first, second].some(
          ({token}) => token.surface === mention.token.surface,
        ),
    );
    const boxes = listAmounts(
      story,
      '<money>の(?:箱|かご|ふくろ|袋)に(?:入れ|つめ|詰め)',
    );
    const [paid, change] = totals.filter(
      mention => ![...restated, ...boxes].includes(mention),
    );
    requireThat(
      paid && (!change || getRole(change, 'money', story) === 'remainder'),
      'the total is not stated',
    );
    requireThat(
      kinds.filter(({lemmas}) => containsLemma(listOwnTokens(paid), ...lemmas))
        .length !== 1,
      'the total is of one kind only',
    );
    const total = change
      ? builder.deriveQuantity(
          'change',
          `${noun}の 合計`,
          paid.amount.unit,
          buildDifference(
            createQuantity(paid, '出した お金'),
            createQuantity(change, 'おつり'),
          ),
        )
      : createQuantity(paid, `${noun}の 合計`);
    builder.addRelation(
      'combine',
      total,
      buildSum(
        ...costs,
        ...boxes.map(box => createQuantity(box, '入れ物の 代金')),
      ),
    );
    builder.markStructural(
      ...ones,
      ...restated,
      ...story.mentions.filter(
        ({amount}) =>
          amount.unit.symbol === '種類' || amount.status === 'indefinite',
      ),
    );
    builder.model.preferredUnknowns.push(...kinds.map(kind => kind.quantity));
    addNamedTargets(builder, kinds);
  },
};
