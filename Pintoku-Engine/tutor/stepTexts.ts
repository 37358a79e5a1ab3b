import {listWorkingLines} from '../explanation/listWorkingLines';
import {getLastStep, listStepSlides} from '../explanation/selectSlides';
import type {Explanation, ExplanationSlide} from '../explanation/types';
import {foldBaseText, type Conversation} from './conversation';
import {getSimilarity} from './model/messageModel';
import {embedMarkup, scoreRelevance, sortByScore} from './relevance';
import {
  isCause,
  isFormula,
  isQuestion,
  MAX_SENTENCE_COUNT,
  splitSentences,
  stripLeadingConnective,
} from './sentences';

const MAX_SHARED_TRIGRAM_RATIO = 0.55;
const JUSTIFIED_MOVE_PATTERN = /^(?!だから|そ[これの]).+(?:から|ので)、/;

/** A body that opens with a bare formula gets its subject from the title. */
function splitBody({title, body}: ExplanationSlide): string[] {
  const [first, ...others] = splitSentences(body);
  return [
    isFormula(first) ? `「${title}」の ところは、${first}` : first,
    ...others,
  ];
}

/** What a step does, for a message that asks no why. */
export function describeStep(slide: ExplanationSlide): string {
  return [...splitBody(slide), ...splitSentences(slide.reason ?? '')]
    .filter(
      (_, index, sentences) => !sentences.slice(0, index + 1).some(isCause),
    )
    .join('\n');
}

/** The step's move, then as much of its reason as fits in a reply. */
export function explainStep(slide: ExplanationSlide): string {
  const reasons = splitSentences(slide.reason ?? '');
  const sentences = splitBody(slide);
  const moves = sentences.filter(sentence => !isFormula(sentence));
  const lead =
    moves.find(
      move => JUSTIFIED_MOVE_PATTERN.test(move) && /\d|\$/.test(move),
    ) ?? moves[0];
  return [
    ...(moves.length + reasons.length > MAX_SENTENCE_COUNT ? [lead] : moves),
    ...reasons,
    ...sentences.filter(isFormula),
  ].join('\n');
}

/** The problem's own steps, then those of a story's calculation. */
export function listSteps({
  explanation,
  calculation,
}: Conversation): ExplanationSlide[] {
  return [explanation, calculation].flatMap(source =>
    listStepSlides(source?.slides ?? []),
  );
}

function isRepetition(sentence: string, earlierText: string): boolean {
  const [text, earlier] = [sentence, earlierText].map(markup =>
    foldBaseText(markup),
  );
  const sharedCount = [...text].filter((_, index) =>
    earlier.includes(text.slice(index, index + 3)),
  ).length;
  return sharedCount > MAX_SHARED_TRIGRAM_RATIO * text.length;
}

/** The sentence of `steps`, with this problem's numbers, that goes best with a general `remark`; else ''. */
export function findNearestMove(
  conversation: Conversation,
  remark: string,
  steps: ExplanationSlide[],
  excludedText = '',
): string {
  const remarkSubject = embedMarkup(remark);
  const [move = ''] = sortByScore(
    steps
      .flatMap(({body, reason = ''}) => [body, reason].flatMap(splitSentences))
      .filter(
        sentence =>
          /\d|\$/.test(sentence) &&
          !isQuestion(sentence) &&
          !isCause(sentence) &&
          !isRepetition(sentence, remark + excludedText),
      ),
    sentence =>
      scoreRelevance(conversation, sentence) +
      getSimilarity(remarkSubject, embedMarkup(sentence)),
  );
  return stripLeadingConnective(move);
}

/** The last step's closing line: the result, or the □ that stands for it. */
export function describeLastLine({
  explanation,
}: Pick<Conversation, 'explanation'>): string {
  return splitSentences(getLastStep(explanation.slides).body).at(-1) ?? '';
}

/** `explanation` with the result in place of its last step's □. */
export function fillBlank(explanation: Explanation): Explanation {
  const {slides} = explanation;
  const lastStep = getLastStep(slides);
  const body = listWorkingLines(explanation).at(-1) ?? lastStep.body;
  return {...explanation, slides: slides.with(-2, {...lastStep, body})};
}
