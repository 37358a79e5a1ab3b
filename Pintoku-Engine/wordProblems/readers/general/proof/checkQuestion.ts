import {NO_UNIT} from '../../../lexicon/counters';
import {listQuantities, listRelatedQuantities} from '../../../model/formula';
import {requireThat} from '../../../model/ReadingFailure';
import type {Relation} from '../../../model/types';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isAttribute,
  isParticle,
  isPerson,
  listLemmas,
} from '../../../parsing/tokens';
import type {Mention, Story} from '../../../parsing/types';
import {
  findComparative,
  getDimension,
  hasMarker,
  hasValue,
  isAsked,
  isGiven,
  listMentions,
  listTokensBefore,
} from '../../mentions';
import {countListedParties, type Rate} from '../findRates';
import {getStatedFrame, isAttested, listWords} from '../frames';
import {isQuestion} from '../terms';
import {isBroadNoun, isUnknownWord} from '../wordRelations';
import {hasMeaning, type Reading} from './Reading';

/** A story measures things; a question about bare numbers or an unknown noun belongs to another unit. */
function checkIsStory(
  {mentions, directions}: Story,
  relations: Relation[],
  rates: Rate[],
): void {
  const used = relations
    .flatMap(listRelatedQuantities)
    .flatMap(({mention}) => mention ?? []);
  const bare = used.filter(
    mention =>
      isGiven(mention) &&
      mention.amount.unit === NO_UNIT &&
      (mention.after[0]?.kind === 'noun' ||
        !rates.some(rate => rate.mention.token === mention.token)),
  );
  requireThat(bare.length === 0, `"${bare[0]?.token.surface}" has no unit`);
  requireThat(
    !used.some(
      mention =>
        isGiven(mention) && containsLemma(mention.modified, '合計', '和'),
    ),
    'a total is named after its last part',
  );
  for (const question of mentions.filter(isAsked)) {
    const {token, before} = question;
    const head = listTokensBefore(question).at(-2);
    requireThat(
      token.surface !== '' ||
        isAttribute(head) ||
        hasTag(head, 'total', 'remainder', 'difference', 'average', 'density'),
      `the asked noun "${head?.surface}" is not a measure`,
    );
    requireThat(
      !containsTag(before, 'approximate') ||
        directions.rounding ||
        rates.length > 0 ||
        mentions.some(
          other =>
            getDimension(other) === 'proportion' ||
            (isGiven(other) && containsTag(other.before, 'approximate')),
        ),
      'an estimate names no rounding',
    );
  }
}

/** A word that only the question has may name a subset, another holder or another quantity. */
function checkNewWords(question: Mention, reading: Reading): void {
  const {story, model} = reading;
  const isBase = model.relations.some(
    ({meaning, formula}) =>
      ['times', 'percent', 'half'].includes(meaning) &&
      listQuantities(formula)[0].mention?.token === question.token,
  );
  const isResultOfNamedItems =
    model.relations.some(
      ({result}) => result.mention?.token === question.token,
    ) &&
    reading.terms.some(
      term =>
        isGiven(term) &&
        term.kind === reading.terms.find(isQuestion)?.kind &&
        listWords(term.frame, 'item').length > 0,
    );
  const isChain =
    model.relations.length > 1 || hasMeaning(reading, 'percent', 'half');
  for (const {token, slot} of getStatedFrame(question.frame)) {
    const isRestrictive =
      hasTag(token, 'name') ||
      (hasLemma(token, '利益', '儲かる') &&
        listMentions(story, 'money', 'dollar').filter(isGiven).length +
          reading.comparisons.length +
          Number(
            !containsTag(story.tokens, 'sell') &&
              !containsLemma(story.tokens, '売れる'),
          ) >
          1) ||
      (slot === 'item' &&
        !isUnknownWord(token) &&
        !isBroadNoun(token) &&
        !isPerson(token) &&
        isResultOfNamedItems) ||
      (slot === 'event' &&
        isBase &&
        hasInflection(token, 'past') &&
        token === question.clause.predicate) ||
      (slot === 'time' &&
        reading.rates.some(
          ({denominator}) => denominator.unit?.isCounter === false,
        )) ||
      (isUnknownWord(token) &&
        (isChain ||
          (slot === 'quality' && !hasMeaning(reading, 'combine', 'speed'))));
    requireThat(
      !isRestrictive ||
        isAttested(token, question.clause, story) ||
        story.mentions.some(
          other => isGiven(other) && listWords(other.frame).includes(token),
        ),
      `the ${slot} "${token.surface}" appears only in the question`,
    );
  }
}

/** 「合わせて」, 「両方で」 and 「2日で」 ask for a sum, which a comparison alone does not give. */
function checkAskedScope(
  question: Mention,
  {model: {relations, structuralMentions}}: Reading,
): void {
  const {sentence} = question.clause;
  const coversSeveral =
    sentence.some(
      (token, index) =>
        hasLemma(token, '両方', '合わせて', '合わせる') ||
        (hasTag(token, 'everyone') &&
          (isParticle(sentence[index + 1], 'で') || hasLemma(token, '彼ら'))),
    ) ||
    structuralMentions.some(
      mention =>
        mention.clause.sentence === sentence &&
        isGiven(mention) &&
        !hasValue(mention, 1) &&
        !hasTag(mention.token, 'half') &&
        mention.modified.length === 0,
    );
  requireThat(
    !coversSeveral ||
      findComparative(question) ||
      containsTag(sentence, 'difference', 'differ') ||
      relations.some(
        ({meaning}) =>
          !['compare', 'times', 'half', 'percent', 'percentChange'].includes(
            meaning,
          ),
      ),
    'the question covers several amounts, but none are added',
  );
}

function checkQuestionCount(
  questions: Mention[],
  {model, rates}: Reading,
): void {
  requireThat(
    questions.length === 1 ||
      model.relations.some(relation => relation.remainder) ||
      new Set(questions.map(({clause}) => clause.sentence)).size ===
        model.targets.length,
    'several amounts are asked at once',
  );
  requireThat(
    model.targets.length > 1 ||
      !questions.some(
        mention =>
          containsLemma(mention.clause.tokens, 'それぞれ') &&
          (!rates.some(rate => isAsked(rate.term) && !rate.unitMention) ||
            countListedParties(mention) > 1),
      ),
    'the question asks for several amounts',
  );
}

/** The solved quantity must be the one that the question describes. */
export function checkQuestion(reading: Reading): void {
  const {story, model, rates} = reading;
  const {tokens} = story;
  const questions = story.mentions.filter(isAsked);
  checkIsStory(story, model.relations, rates);
  requireThat(
    !containsTag(tokens, 'perimeter', 'side', 'area', 'volume') ||
      // 「たてに4こずつ、12れつ」 counts items.
      (!containsTag(tokens, 'perimeter', 'shape', 'area', 'volume') &&
        containsTag(tokens, 'distributive') &&
        model.relations.length === 1 &&
        story.mentions.every(({amount}) => amount.unit.isCounter) &&
        story.mentions.some(({amount}) => amount.unit.symbol === '列')) ||
      (!containsTag(tokens, 'shape') &&
        !containsLemma(tokens, '半径', '直径', '1辺', 'たて')) ||
      (model.relations.length === 1 &&
        reading.comparisons.length === 1 &&
        !containsTag(tokens, 'perimeter', 'area', 'volume')),
    'the story measures a figure',
  );
  requireThat(
    listLemmas(
      tokens.filter(token =>
        hasLemma(token, '長さ', '幅', '厚さ', '高さ', '深さ'),
      ),
    ).length < 3,
    'the lengths are of different dimensions',
  );
  checkQuestionCount(questions, reading);
  for (const question of questions) {
    checkNewWords(question, reading);
    checkAskedScope(question, reading);
    requireThat(
      !hasLemma(question.after[0], '増やす', '減らす') ||
        hasMeaning(
          reading,
          'change',
          'compare',
          'combine',
          'shortage',
          'percent',
        ),
      'a change is asked, but none is modelled',
    );
    requireThat(
      !hasMarker(question, 'average') || rates.some(({term}) => isAsked(term)),
      'a mean is asked, but the question is not a rate',
    );
  }
}
