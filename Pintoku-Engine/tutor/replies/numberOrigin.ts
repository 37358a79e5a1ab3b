import {
  formatLatex,
  listMathSpans,
  listNodes,
  parseExpression,
  stripDecorations,
  stripRuby,
} from '@pintoku/common';
import type {ExplanationSlide} from '../../explanation/types';
import {areExpressionsEqual} from '../../verification/environments';
import {matchesMessage} from '../analyzeMessage';
import {
  buildAnswer,
  foldMarkup,
  pickWording,
  type Conversation,
  type Responder,
} from '../conversation';
import {findCommonReply} from '../commonQuestions';
import {listStatements} from '../slideStatements';
import {compileWords, foldText} from '../foldText';
import {findGivenCalculation} from '../inferMistake';
import {
  containsNotation,
  listNotationMentions,
  type NotationMention,
} from '../messageNotation';
import {isCause, isFormula, splitSentences, takeSentences} from '../sentences';
import {describeStep, explainStep, listCalculationSteps} from '../stepTexts';
import {WHY_PATTERN} from '../vocabulary';
import {isInExplanation} from './answerRequests';

const ORIGIN_PATTERN = compileWords(String.raw`
  ど[こっ]から でどころ 出どころ どこの(?!うえ|上|した|下|くらい|位) どこにあ どうや?って(?:で[たてる]|だ[しす]|もとめ) なんの(?:かず|すう|こと|\d) 何の[数こ\d]
  (?:って|[はて])(?:な[あー]?に|何|なん(?:なの|です|だ|[?]|$)|どういう)(?![をがでに]) \d(?:なに|何|って)[?]*$ のいみ
`);
/** 「3が9になったのはなぜ」 and 「なんで12なの」 ask where the new number comes from. */
const CHANGE_PATTERN = compileWords(String.raw`
  ^${WHY_PATTERN.source}[-\d./√]+[^\d]{0,2}(?:な[のん]|です|[?]|$) \d[^\d]{0,3}(?:にな|にかわ|がでて|がある)
`);

const REMARK_PATTERN = compileWords(String.raw`
  [\da-z][^\d]{0,3}(?:わか[らん]|いみ|なぞ|って|なんて|いきなり|きゅうに|でてき|でてく|なの|なん[?]*$|になる)
`);
const OUTCOME_PATTERN =
  /こ?(?:にな[るっ]|に[わ分]け|にする|。|だ[ねよ])|と(?=\d+(?:だ|に[わ分]け))/g;

/** The child says 75 where the slides show only its ratio, 0.75. */
function resolvePercentage(
  conversation: Conversation,
  mention: NotationMention,
): NotationMention {
  const ratio = String(Number(mention.source) / 100);
  return conversation.explanation.problemText.includes('%') &&
    !isInExplanation(conversation, mention.source) &&
    isInExplanation(conversation, ratio)
    ? {
        ...mention,
        source: ratio,
        markup: `${mention.source}%、つまり $${ratio}$`,
      }
    : mention;
}

function mentions(markup: string, source: string): boolean {
  return containsNotation(foldText(stripRuby(markup)), source);
}

/** Returns the first calculation in a formula of `slide`, or in a part of one, that yields `source`. */
function findCalculation(
  slide: ExplanationSlide,
  source: string,
): string | undefined {
  return [...listStatements(slide), slide.reason ?? '']
    .flatMap(listMathSpans)
    .flatMap(latex => stripDecorations(latex).split('='))
    .flatMap(side => parseExpression(side) ?? [])
    .flatMap(expression => listNodes(expression))
    .filter(node => ['binary', 'power'].includes(node.type))
    .map(node => formatLatex(node))
    .find(
      latex =>
        !mentions(latex, source.replace(/^\+/, '')) &&
        areExpressionsEqual(latex, source),
    );
}

/** True when `sentence` arrives at the number (「12になるよ」, 「14は10と4だね」) rather than uses it. */
function yieldsNumber(sentence: string, source: string): boolean {
  const text = foldText(stripRuby(sentence));
  return (
    containsNotation(text.replace(OUTCOME_PATTERN, '→ '), `${source}→`) ||
    (containsNotation(text, source) &&
      !containsNotation(text.split('=')[0], source))
  );
}

/** `strength` is 2 for a calculation of the number, 1 for a sentence that yields it, 0 for a mention. */
function findOrigin(
  conversation: Conversation,
  slide: ExplanationSlide,
  {source, markup}: NotationMention,
): {text: string; strength: number} | null {
  const context = splitSentences(
    matchesMessage(conversation, WHY_PATTERN)
      ? explainStep(slide)
      : describeStep(slide),
  ).filter(sentence => !isFormula(sentence));
  const calculation = findCalculation(slide, source);
  if (calculation) {
    const opening = pickWording(
      conversation,
      `その ${markup}は、$${calculation}$ の こたえだよ。`,
      `その ${markup} は、$${calculation}$ を計算したものだよ。`,
    );
    return {text: [opening, ...context].join('\n'), strength: 2};
  }
  const statements = [
    ...listStatements(slide),
    ...splitSentences(slide.reason ?? ''),
  ]
    .filter(sentence => mentions(sentence, source) && !isCause(sentence))
    .sort((left, right) => Number(isFormula(left)) - Number(isFormula(right)));
  const outcome = statements.find(sentence => yieldsNumber(sentence, source));
  const statement = outcome ?? statements.at(0);
  if (!statement) {
    return null;
  }
  const sentences = isFormula(statement)
    ? [...context.slice(0, 2), statement]
    : [statement, ...context.slice(context.indexOf(statement) + 1)];
  return {text: sentences.join('\n'), strength: outcome ? 1 : 0};
}

/** 「80xって何？」: the step that puts a story's quantities into letters names it. */
function describeStoryTerm(
  {explanation: {expression = '', slides}}: Conversation,
  {source, markup}: NotationMention,
): string | null {
  const [, coefficient, letter] = /^([\d.]+)([a-z])$/.exec(source) ?? [];
  return letter && mentions(expression, source)
    ? `${takeSentences(slides[2].body, 1)}${markup} は $${coefficient}×${letter}$ のことだね。${slides[2].reason}`
    : null;
}

function describeUnshownNumber(
  {explanation}: Conversation,
  {source, markup}: NotationMention,
): string | null {
  const calculation = findGivenCalculation(explanation, source);
  return (
    calculation &&
    `その ${markup}は、$${calculation}$ を 計算すると 出て くるよ。${explanation.slides.at(-2)?.body}`
  );
}

/** Quotes the clause of a story that gives the number. */
function describeGivenNumber(
  conversation: Conversation,
  {source, markup}: NotationMention,
): string {
  const {problemText, expression} = conversation.explanation;
  const clause =
    expression &&
    problemText
      .match(/(?:\$[^$]*\$|[^、。\n])+/g)
      ?.find(text => mentions(text, source));
  const location = clause ? `の「${clause.trim()}」` : '';
  return pickWording(
    conversation,
    `その ${markup}は、もんだい${location}に でて くる かずだよ。`,
    `その ${markup} は、問題${location}に出てくる数だよ。`,
  );
}

/** 「28ってどこから出てきたの？」: the step that first shows the number. */
export const respondToNumberOrigin: Responder = conversation => {
  const {foldedMessage, explanation} = conversation;
  const {slides, problemText, answer} = explanation;
  const isOriginQuestion = matchesMessage(conversation, ORIGIN_PATTERN);
  const isChangeQuestion = [WHY_PATTERN, CHANGE_PATTERN].every(pattern =>
    matchesMessage(conversation, pattern),
  );
  const numbers = listNotationMentions(foldedMessage).map(number =>
    resolvePercentage(conversation, number),
  );
  const isGiven = ({source}: NotationMention) =>
    containsNotation(foldMarkup(problemText), source);
  const mention = isOriginQuestion
    ? (numbers.find(({source}) => /^\d+[a-z]$/.test(source)) ?? numbers.at(-1))
    : numbers.findLast(number => !isGiven(number));
  if (
    !mention ||
    ((isGiven(mention) || !isOriginQuestion) && findCommonReply(conversation))
  ) {
    return null;
  }
  const showsNumber = (slide: ExplanationSlide) =>
    Number(
      listStatements(slide).some(sentence =>
        mentions(sentence, mention.source),
      ),
    );
  const origins = [
    ...slides
      .slice(2, -1)
      .sort((left, right) => showsNumber(right) - showsNumber(left)),
    ...slides.slice(0, 2),
    ...listCalculationSteps(conversation),
  ]
    .flatMap(slide => findOrigin(conversation, slide, mention) ?? [])
    .sort(
      (left, right) => Math.sign(right.strength) - Math.sign(left.strength),
    );
  const texts = origins.map(({text}) => text);
  const strength = origins[0]?.strength ?? 0;
  // Any other remark on a calculated number (「8がわからん」) is taken to ask for that calculation.
  const isRemark =
    strength === 2 && matchesMessage(conversation, REMARK_PATTERN);
  if (!isOriginQuestion && !isChangeQuestion && !isRemark) {
    return null;
  }
  if (isGiven(mention) && numbers.length === 1) {
    texts.unshift(
      describeGivenNumber(conversation, mention) + (texts[0] ?? ''),
    );
  } else if (
    strength === 0 &&
    answer.values.some(value => mentions(value, numbers[0].source))
  ) {
    // The last step hides the answer behind a □, so no slide shows where it comes from.
    texts.unshift(
      pickWording(
        conversation,
        `その ${mention.markup}は、さいごの けいさんで でて くるよ。`,
        `その ${mention.markup} は、最後の計算で出てくるよ。`,
      ) +
        splitSentences(slides[slides.length - 2].body)
          .slice(-2)
          .join('\n'),
      describeStep(slides[slides.length - 2]),
    );
  }
  const candidates = buildAnswer(
    describeStoryTerm(conversation, mention),
    ...texts,
    isOriginQuestion && describeUnshownNumber(conversation, mention),
  );
  return candidates.texts.length > 0 ? candidates : null;
};
