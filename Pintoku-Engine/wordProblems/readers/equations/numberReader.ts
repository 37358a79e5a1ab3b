import {NO_UNIT} from '../../lexicon/counters';
import {
  buildDifference,
  buildProduct,
  buildSum,
  isOperation,
  isQuantity,
} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Formula, Quantity} from '../../model/types';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isParticle,
} from '../../parsing/tokens';
import type {Mention, Token} from '../../parsing/types';
import {getDimension, hasValue, isAsked} from '../mentions';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {
  addQuotientTargets,
  COMBINE_BY_NOUN,
  OPERATIONS,
} from './numberOperations';
import {createNumberSubjects, type NumberSubjects} from './numberSubjects';

const NUMBER_LEMMAS = ['数', '数字', 'ほう', 'それぞれ', 'それら'];

/**
 * Reads 「ある数の5倍から3をひいた数は…」 left to right. A particle stacks the value
 * before it, and a verb takes its operands from the stack. A value is a list,
 * since 「それぞれを2乗」 acts on several numbers.
 */
class PhraseMachine {
  private current?: Formula[];
  /** The result of the last verb, which the next one uses when its operand is left out. */
  private carried?: Formula[];
  private slots: {particle: string; value: Formula[]}[] = [];
  private intended?: Formula[];
  private quotient?: Formula;
  private isResultNoun = false;
  private phrase: Token[] = [];
  private readonly subjects: NumberSubjects;

  constructor(private readonly builder: ModelBuilder) {
    this.subjects = createNumberSubjects(builder);
  }

  readSentence(tokens: Token[]): void {
    this.slots = [];
    this.current = undefined;
    tokens.forEach((token, index) => {
      const mention = this.builder.story.mentions.find(
        other => other.token === token,
      );
      const isModifier =
        token.kind === 'adjective' &&
        !hasTag(token, 'same') &&
        !tokens[index - 1]?.amount &&
        !isParticle(tokens[index - 1], 'だけ');
      if (mention) {
        this.readAmount(mention, tokens.slice(0, index));
      } else if (token.kind === 'particle') {
        this.readParticle(token, tokens[index + 1]);
      } else if (['noun', 'determiner'].includes(token.kind) || isModifier) {
        this.readNoun(token, tokens[index + 1]);
      } else if (token.kind === 'comma') {
        this.readParticle(
          {...token, lemma: this.hasSlot('は') ? 'で' : 'の'},
          token,
        );
      } else {
        this.readPredicate(token, tokens[index + 1]);
      }
    });
  }

  private hasSlot(particle: string): boolean {
    return this.slots.some(slot => slot.particle === particle);
  }

  private takeSlot(...particles: string[]): Formula[] | undefined {
    const index = this.slots.findLastIndex(slot =>
      particles.includes(slot.particle),
    );
    return index < 0 ? undefined : this.slots.splice(index, 1)[0].value;
  }

  private takeOperand(...particles: string[]): Formula[] {
    return (
      this.takeSlot(...particles) ??
      this.carried ??
      this.subjects.findNumbers([])
    );
  }

  private setResult(value: Formula[], next: Token | undefined): void {
    this.isResultNoun =
      next?.kind === 'noun' &&
      (hasLemma(next, '数', 'もの', '値', '和', '積', '差') ||
        hasTag(next, 'answer', 'number')) &&
      next.lemma !== 'ある数';
    [this.current, this.carried] = this.isResultNoun
      ? [value, this.carried]
      : [undefined, value];
  }

  private equate(left: Formula[], right: Formula[]): void {
    requireThat(
      this.slots.every(({particle}) => particle === 'は'),
      'a phrase is left out of the equation',
    );
    const sides = [left, right].map(side =>
      requireOne(side, 'value on each side'),
    );
    const result: Quantity = isQuantity(sides[1])
      ? sides[1]
      : {label: '計算した 数', unit: NO_UNIT};
    sides
      .filter(side => side !== result)
      .forEach(side => this.builder.addRelation('phrase', result, side));
    [this.current, this.carried, this.slots] = [undefined, undefined, []];
  }

  private readNoun(token: Token, next: Token | undefined): void {
    this.phrase.push(token);
    const isResultNoun = this.isResultNoun;
    this.isResultNoun = false;
    // 「それぞれを2乗した和」 still has its operands to combine.
    if (
      isResultNoun &&
      !(token.lemma in COMBINE_BY_NOUN && this.current!.length > 1)
    ) {
      return;
    }
    if (token.lemma in COMBINE_BY_NOUN) {
      const operands = [
        ...(this.takeSlot('と') ?? []),
        ...(this.current ?? this.takeOperand('と')),
      ];
      requireThat(operands.length >= 2, `"${token.surface}" has one operand`);
      // The members are listed from the smallest.
      const isOfMembers =
        token.lemma === '差' &&
        operands[0] === this.subjects.findNumbers([])[0];
      this.current = [
        COMBINE_BY_NOUN[token.lemma](
          ...(isOfMembers ? operands.toReversed() : operands),
        ),
      ];
    } else if (token.lemma === '平方') {
      this.current = (this.current ?? this.takeOperand('を')).map(value =>
        buildProduct(value, value),
      );
    } else if (
      hasTag(token, 'number', 'digit') ||
      (hasLemma(token, ...NUMBER_LEMMAS) &&
        !(hasTag(token, 'each') && next?.kind === 'verb'))
    ) {
      requireThat(
        !containsLemma(this.phrase.slice(1), '次の', '次'),
        'the phrase names a neighbour of a number',
      );
      this.current = this.subjects.findNumbers(this.phrase);
    } else {
      requireThat(
        token.kind !== 'noun' ||
          token.tags.length > 0 ||
          /^(?:かれんだー|大小|中央|[真ま]ん中|各?位|計算|つもり|はず)$/.test(
            token.lemma,
          ),
        `"${token.surface}" is not about numbers`,
      );
    }
  }

  private readParticle({lemma}: Token, next: Token | undefined): void {
    const isCopula =
      (lemma === 'で' && !hasLemma(next, '割る')) || lemma === 'とき';
    if (lemma !== 'の') {
      this.phrase = [];
    }
    if (!this.current || lemma === 'の' || lemma === 'だけ') {
      return;
    }
    if (isCopula) {
      this.equate(this.takeOperand('は'), this.current);
    } else {
      this.slots.push({
        particle: lemma === 'が' ? 'は' : lemma,
        value: this.current,
      });
      this.current = undefined;
    }
  }

  private readQuestion(question: Mention, preceding: Token[]): void {
    const isIntended = containsLemma(preceding, '正しい');
    const asked = isIntended ? this.intended : this.takeOperand('は');
    requireThat(asked, 'the question names no number');
    if (containsLemma(question.before, 'あまり')) {
      addQuotientTargets(
        this.builder,
        question,
        requireOne(this.carried ?? [], 'division'),
      );
      return;
    }
    const isDescending =
      /大小/.test(this.builder.story.text) &&
      !/連続/.test(this.builder.story.text) &&
      this.builder.story.directions.order !== 'ascending';
    const values = [
      ...(this.takeSlot('と') ?? []),
      ...(isDescending || this.builder.story.directions.order === 'descending'
        ? asked.toReversed()
        : asked),
    ];
    for (const value of values) {
      const label = isIntended ? '正しい 答え' : '求める 数';
      this.builder.addTarget(
        isQuantity(value)
          ? value
          : this.builder.deriveQuantity('phrase', label, NO_UNIT, value),
        question,
      );
    }
    [this.current, this.carried, this.slots] = [undefined, undefined, []];
  }

  private readAmount(mention: Mention, preceding: Token[]): void {
    const dimension = getDimension(mention);
    const number = {
      ...createQuantity(mention, mention.token.surface),
      unit: NO_UNIT,
    };
    const subject = preceding.at(-2);
    if (isAsked(mention) && mention.amount.latex) {
      // 「xの値を求めなさい」 makes one of the x's the question.
      this.current = this.subjects.findNumbers([]);
      this.builder.addTarget(
        requireOne(this.subjects.findNumbers([]), 'number'),
        mention,
      );
    } else if (isAsked(mention)) {
      this.readQuestion(mention, preceding);
    } else if (dimension === 'exponent' || dimension === 'proportion') {
      requireThat(
        dimension === 'proportion'
          ? mention.amount.unit.size.equals(1)
          : hasValue(mention, 2),
        `"${mention.token.surface}" is not a multiple or a square`,
      );
      this.builder.markStructural(mention);
      this.current = (this.current ?? this.takeOperand('を')).map(value =>
        buildProduct(value, dimension === 'exponent' ? value : number),
      );
    } else if (dimension !== 'none' || !number.value) {
      this.builder.markStructural(mention);
      this.current =
        dimension === 'none' ? this.subjects.findNumbers([]) : this.current;
    } else if (
      (hasLemma(subject, '商') &&
        containsTag(mention.clause.sentence, 'remainder', 'remain')) ||
      (hasTag(mention.after[0], 'remainder') && mention.after.length === 1)
    ) {
      this.quotient = number;
    } else if (this.quotient) {
      const [division] = this.carried ?? [];
      requireThat(
        division && isOperation(division) && division.operator === '÷',
        'a remainder follows no division',
      );
      const check = buildSum(
        buildProduct(division.right, this.quotient),
        number,
      );
      this.quotient = undefined;
      this.equate([check], [division.left]);
    } else {
      this.current = [number];
    }
  }

  private readPredicate(token: Token, next: Token | undefined): void {
    requireThat(
      !hasInflection(token, 'negative'),
      `"${token.surface}" is negated`,
    );
    this.phrase = [];
    if (token.lemma in OPERATIONS) {
      const [firstParticle, secondParticle, combine] = OPERATIONS[token.lemma];
      const second = this.current ?? this.takeSlot(secondParticle);
      requireThat(second, `"${token.surface}" has no operand`);
      const first =
        second.length > 1 ? [] : this.takeOperand(firstParticle, 'と');
      this.setResult(
        second.length > 1
          ? [combine(...second)]
          : first.map(value => combine(value, second[0])),
        next,
      );
    } else if (hasTag(token, 'more', 'less')) {
      const standard = requireOne(
        this.takeSlot('より') ?? this.intended ?? [],
        'standard',
      );
      const value = (hasTag(token, 'more') ? buildSum : buildDifference)(
        standard,
        requireOne(this.current ?? [], 'difference'),
      );
      if (next?.kind === 'noun') {
        this.setResult([value], next);
      } else {
        this.equate(this.takeOperand('は'), [value]);
      }
    } else if (hasTag(token, 'swap') && this.subjects.getSwapped) {
      this.slots = this.slots.filter(
        slot => !['と', 'を'].includes(slot.particle),
      );
      this.setResult(
        [this.subjects.getSwapped()],
        hasTag(next, 'result') ? {...token, kind: 'noun', lemma: '数'} : next,
      );
    } else if (hasTag(token, 'mistake')) {
      [this.intended, this.carried, this.slots] = [this.carried, undefined, []];
    } else if (hasTag(token, 'do') && this.current) {
      this.setResult(this.current, next);
    } else if (hasTag(token, 'copula', 'become', 'same')) {
      const right = this.current ?? this.takeSlot('に', 'と');
      if (right) {
        this.equate(
          this.takeSlot(...(token.lemma === 'とする' ? ['を'] : [])) ??
            this.takeOperand('は'),
          right,
        );
      }
    } else {
      requireThat(
        hasTag(token, 'exist', 'ask', 'continue', 'result', 'do') ||
          hasLemma(token, '並ぶ'),
        `"${token.surface}" is not an operation`,
      );
      this.slots = hasTag(token, 'exist') ? [] : this.slots;
    }
  }
}

/** Puzzles about an unknown number, consecutive numbers, or the digits of a number. */
export const numberReader: StoryReader = {
  questionWords: defineVocabulary(
    'いちばん|一番|最[も大小]|もっとも|大きい|小さい|[真ま]ん中|中央|このうち|そのうち',
    '自然数|整数|[和差積商]|[正負]の|できる|あまり|余り|わった|入れかえた',
  ),
  handledWords: defineVocabulary(
    'いちばん|一番|最[も大小]|もっとも|より|だけ|大き|小さ|多|少な|差|あま|余',
  ),
  handledTags: ['digit', 'mistake', 'swap', 'continue'],
  isApplicable: ({mentions, tokens}) =>
    mentions.every(mention =>
      ['none', 'proportion', 'exponent', 'digits', '個'].includes(
        getDimension(mention),
      ),
    ) &&
    tokens.some(
      (token, index) =>
        hasTag(token, 'number') ||
        (token.lemma === '数' &&
          isParticle(tokens[index - 1], 'の') &&
          /つ|正|負/.test(tokens[index - 2]?.surface ?? '')),
    ),
  buildModel(builder) {
    const machine = new PhraseMachine(builder);
    new Set(builder.story.clauses.map(clause => clause.sentence)).forEach(
      sentence => machine.readSentence(sentence),
    );
  },
};
