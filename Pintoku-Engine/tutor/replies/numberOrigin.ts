import {listHintSlides, listStepSlides} from '../../explanation/selectSlides';
import type {ExplanationSlide} from '../../explanation/types';
import {areExpressionsEqual} from '../../verification/environments';
import {
  buildAnswer,
  pickWording,
  type Conversation,
  type Responder,
} from '../conversation';
import {
  foldExplanation,
  isInExplanation,
  isInProblem,
} from '../foldExplanation';
import {listNotationMentions, type NotationMention} from '../messageNotation';
import {isCause, isFormula, splitSentences} from '../sentences';
import {listStatements} from '../slideStatements';
import {describeStep, explainStep, fillBlank} from '../stepTexts';
import {
  findGivenCalculation,
  findLineCalculation,
  findShownCalculation,
  mentionsNotation,
} from '../values/findDerivation';

const TOPIC_PATTERN =
  /^(?:って|[はがわて]|ど[こっ]|な[にん]|何|の(?:いみ|意味))/;
const PLACE_PATTERN =
  /(?:商|しょう|分母|筆算|ひっさん|[上下横]|うえ|した|よこ)[のに]|(?:小さい|ちいさい|残った|のこった)$/;

function findAskedMention({
  foldedMessage,
  explanation,
}: Conversation): NotationMention | undefined {
  // In 「8/3の8」 and 「3xの3」 the whole term is what a calculation yields.
  const mentions = listNotationMentions(
    foldedMessage.replace(
      /(?<![-+=\d√])(-?(\d+)(?:[a-z]|\/\d+|√\d+))の\2(?!\d)/,
      '$1',
    ),
  );
  const newMentions = mentions.filter(
    ({source}) => !isInProblem(explanation, source),
  );
  const mention =
    [...newMentions, ...mentions].find(({textAfter}) =>
      TOPIC_PATTERN.test(textAfter),
    ) ??
    newMentions.at(-1) ??
    mentions.at(-1);
  // The child says 75 where the slides show only its ratio, 0.75.
  const ratio = String(Number(mention?.source) / 100);
  return mention &&
    explanation.problemText.includes('%') &&
    !isInExplanation(explanation, mention.source) &&
    isInExplanation(explanation, ratio)
    ? {
        ...mention,
        source: ratio,
        markup: `${mention.source}%、つまり $${ratio}$`,
      }
    : mention;
}

/** The sentences of `slides` that use the number in words, not in a bare formula. */
function listUses(slides: ExplanationSlide[], source: string): string[] {
  return slides
    .flatMap(({body, reason = ''}) => [body, reason].flatMap(splitSentences))
    .filter(
      sentence =>
        mentionsNotation(sentence, source) &&
        !isFormula(sentence) &&
        !isCause(sentence),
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
      ?.find(text => mentionsNotation(text, source));
  const location = clause ? `の「${clause.trim()}」` : '';
  return pickWording(
    conversation,
    `その ${markup}は、もんだい${location}に でて くる かずだよ。`,
    `その ${markup} は、問題${location}に出てくる数だよ。`,
  );
}

/** 「28ってどこから出てきたの？」: the calculation that yields the number, and what it is for. */
export const respondToNumberOrigin: Responder = conversation => {
  const {explanation, calculation} = conversation;
  const {slides, expression = ''} = explanation;
  const mention = findAskedMention(conversation);
  // One digit occurs in many places, and only the words before it say which one is meant.
  if (
    !mention ||
    (/^\d$/.test(mention.source) && PLACE_PATTERN.test(mention.textBefore))
  ) {
    return null;
  }
  const {source, markup} = mention;
  const steps = listStepSlides(slides);
  const uses = listUses([...steps, ...listHintSlides(slides)], source);
  const describeCalculation = (latex?: string, context = '') =>
    latex &&
    pickWording(
      conversation,
      `その ${markup}は、$${latex}$ の こたえだよ。`,
      `その ${markup} は、$${latex}$ を計算したものだよ。`,
    ) +
      splitSentences(context)
        .filter(sentence => !isFormula(sentence))
        .join('\n');
  const listDerivations = (sourceSteps: ExplanationSlide[]) =>
    sourceSteps.map(step =>
      describeCalculation(
        findShownCalculation(step, source) ?? findLineCalculation(step, source),
        [...listUses([step], source).slice(0, 1), explainStep(step)].join('\n'),
      ),
    );
  const showsNumber = (step: ExplanationSlide) =>
    listStatements(step).some(text => mentionsNotation(text, source));
  const firstStep = steps.find(showsNumber);
  const calculationSteps = calculation
    ? fillBlank(calculation).slides.slice(1, -1).filter(showsNumber)
    : [];
  // 「80xって何？」
  const [, coefficient, letter] = /^([\d.]+)([a-z])$/.exec(source) ?? [];

  const isAnswer = explanation.answer.values.some(value =>
    areExpressionsEqual(value, source),
  );
  const describeMention = (step: ExplanationSlide) =>
    [
      listStatements(step).find(text => mentionsNotation(text, source)),
      explainStep(step),
    ].join('\n');
  const candidates = buildAnswer(
    letter &&
      mentionsNotation(expression, source) &&
      `${markup} は $${coefficient}×${letter}$ のことだよ。${uses[0] ?? ''}\n${describeStep(steps[0])}`,
    isInProblem(explanation, source) &&
      (expression || !/[/√]/.test(foldExplanation(explanation).problem)) &&
      !/とちゅう|途中|最後|さいご|\dの$/.test(mention.textBefore) &&
      describeGivenNumber(conversation, mention) +
        [...uses, describeStep(steps[0])].join('\n'),
    // Every line of a calculation equals its answer, and the last one says most.
    ...listDerivations(
      isAnswer ? steps.toReversed() : steps.filter(showsNumber),
    ),
    ...listDerivations(steps),
    !calculation &&
      firstStep &&
      listUses([firstStep], source).length === 0 &&
      describeMention(firstStep),
    uses.length > 0 &&
      [...uses.slice(0, 2), firstStep && explainStep(firstStep)].join('\n'),
    ...(/[a-z]/.test(source) || firstStep
      ? listDerivations(calculationSteps)
      : []),
    describeCalculation(
      findGivenCalculation(explanation, source),
      describeStep(firstStep ?? steps[0]),
    ),
    ...listDerivations(calculationSteps),
    firstStep && describeMention(firstStep),
    ...calculationSteps.map(describeMention),
  );
  return candidates.texts.length > 0 ? candidates : null;
};

/** 「7ってなに」 has the form of a question about a word. */
export const respondToNumberAsTerm: Responder = conversation =>
  /^(?:って|[はて]|な[にん]|何)/.test(
    findAskedMention(conversation)?.textAfter ?? '',
  )
    ? respondToNumberOrigin(conversation)
    : null;
