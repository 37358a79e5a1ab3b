import {NO_UNIT} from '../lexicon/counters';
import {
  containsLemma,
  hasInflection,
  hasTag,
  isParticle,
  isPerson,
  isPredicate,
  readPhraseAfter,
  splitTokens,
} from './tokens';
import type {Clause, Token} from './types';

function isQuestionSentence(sentence: Token[]): boolean {
  const last = sentence.at(-1);
  return (
    sentence.some(token => token.amount?.status === 'asked') ||
    hasInflection(last, 'request') ||
    (hasTag(last, 'ask') && hasInflection(last, 'potential')) ||
    isParticle(last, 'か', 'は')
  );
}

/** Gives 「代金を求めなさい」 and 「のこりは？」 the question word that they leave out. */
function insertQuestionWord(sentence: Token[]): Token[] {
  if (sentence.some(token => token.amount?.status === 'asked')) {
    return sentence;
  }
  const index = sentence.findLastIndex(
    (token, tokenIndex) =>
      isParticle(token, 'を', 'は') &&
      sentence[tokenIndex - 1]?.kind === 'noun' &&
      !hasTag(sentence[tokenIndex - 1], 'expression'),
  );
  const questionWord: Token = {
    kind: 'amount',
    surface: '',
    lemma: '',
    offset: sentence[index]?.offset,
    tags: [],
    inflections: [],
    amount: {status: 'asked', unit: NO_UNIT, printedUnits: [NO_UNIT]},
  };
  const whichIndex = sentence.findIndex(token => hasTag(token, 'which'));
  if (whichIndex >= 0) {
    return sentence.toSpliced(whichIndex, 0, {
      ...questionWord,
      offset: sentence[whichIndex].offset,
    });
  }
  return index < 0
    ? sentence
    : sentence.toSpliced(
        index,
        1,
        {...sentence[index], lemma: 'は'},
        questionWord,
      );
}

function isAttributive(sentence: Token[], index: number): boolean {
  const next = sentence[index + 1];
  return (
    hasInflection(sentence[index], 'plain') &&
    (['noun', 'amount', 'adjective', 'determiner'].includes(next?.kind) ||
      (isParticle(next, 'の') &&
        isParticle(sentence[index + 2], 'は', 'が'))) &&
    !hasTag(next, 'later', 'further', 'between', 'sequence') &&
    next.lemma !== '前'
  );
}

/** `pending` holds the tokens of the open clause before `sentence[index]`. */
function endsClause(
  sentence: Token[],
  index: number,
  pending: Token[],
): boolean {
  const [previous, token, next] = [-1, 0, 1].map(
    step => sentence[index + step],
  );
  if (isParticle(token, 'で')) {
    // 「ねだんは80円で、」 is a copula; 「1000円で、」 is a means.
    // 「34人のクラスで、2人休む」 sets the scene.
    const isScene =
      next?.kind === 'comma' &&
      pending.length === 3 &&
      pending[0].amount?.unit.symbol === '人' &&
      isParticle(pending[1], 'の') &&
      !isPerson(previous);
    return (
      isScene ||
      (next?.kind === 'comma' &&
        (previous?.kind === 'amount' || previous?.kind === 'noun') &&
        !hasTag(previous, 'total', 'everyone') &&
        pending.slice(-6).some(word => isParticle(word, 'は', 'が')) &&
        pending.some(word => word.amount))
    );
  }
  if (!isPredicate(token) || (isPredicate(next) && hasTag(next, 'copula'))) {
    return false;
  }
  if (hasInflection(token, 'adverbial') || isParticle(next, 'な')) {
    return next?.kind === 'comma';
  }
  if (!isAttributive(sentence, index)) {
    return true;
  }
  const scope = pending.slice(
    pending.findLastIndex(
      word => word.kind === 'comma' || isParticle(word, 'は'),
    ) + 1,
  );
  return (
    scope.some(word => word.amount) &&
    !isParticle(previous, 'の', 'と') &&
    (token.kind === 'verb' || containsLemma(scope, 'より'))
  );
}

function splitSentence(tokens: Token[]): Clause[] {
  const isQuestion = isQuestionSentence(tokens);
  const sentence = isQuestion ? insertQuestionWord(tokens) : tokens;
  const clauses: Clause[] = [];
  let pending: Token[] = [];
  sentence.forEach((token, index) => {
    if (
      pending.length === 0 &&
      clauses.length > 0 &&
      (['particle', 'comma'].includes(token.kind) || hasTag(token, 'copula'))
    ) {
      clauses.at(-1)!.tokens.push(token);
      return;
    }
    const isLast = endsClause(sentence, index, pending);
    pending.push(token);
    if (isLast || index === sentence.length - 1) {
      const [previous] = pending.slice(-2);
      const predicate =
        hasTag(token, 'copula') && isPredicate(previous) ? previous : token;
      clauses.push({
        tokens: pending,
        predicate: isPredicate(predicate) ? predicate : undefined,
        head: isAttributive(sentence, index)
          ? readPhraseAfter(sentence, index + 1)
          : [],
        sentence,
        isQuestion,
      });
      pending = [];
    }
  });
  return clauses;
}

/** Splits at each predicate. A relative clause without an amount stays inside its noun phrase. */
export function splitClauses(tokens: Token[]): Clause[] {
  return splitTokens(tokens, token => token.kind === 'period').flatMap(
    splitSentence,
  );
}
