import {
  chatOutcomeSchema,
  gradeSchema,
  replaceRubyWithReading,
  stripRuby,
} from '@pintoku/common';
import {
  explainProblem,
  generateSimilarProblems,
  suggestUnits,
} from '@pintoku/engine';
import {replyToMessage} from '@pintoku/engine/tutor';
import {z} from 'zod';
import {createTextAnalyzer} from '../../Pintoku-Backend/generation/furigana';
import {annotateContent} from '../../Pintoku-Backend/generation/furigana/annotateContent';
import type {CreateCaseRunner} from './suite';

const caseSchema = z.object({
  problem: z.string(),
  grade: gradeSchema,
  message: z.string(),
  expect: chatOutcomeSchema.optional(),
  mentionsAny: z.array(z.string()).default([]),
});

export const createCaseRunner: CreateCaseRunner = async () => {
  const {analyzeMorphemes, annotateRuby} = await createTextAnalyzer();
  return rawCase => {
    const {problem, grade, message, expect, mentionsAny} =
      caseSchema.parse(rawCase);
    const explainText = (text: string) =>
      explainProblem({text, grade, analyzeMorphemes});
    const ownResult = explainText(problem);
    // For a problem that it cannot explain, the app offers a worked example to chat about.
    const isAboutExample = ownResult.status !== 'ready';
    const result = isAboutExample
      ? explainText(suggestUnits(problem, grade)[0].examples[0])
      : ownResult;
    if (result.status !== 'ready') {
      throw new Error(
        `the worked example for problem "${problem}" is ${result.reason}`,
      );
    }

    const {reply, outcome, isUnderstood} = replyToMessage({
      explanation: annotateContent(
        {explanation: result.explanation, similarProblems: []},
        annotateRuby,
      ).content.explanation,
      similarProblems: generateSimilarProblems(result.explanation, {
        seed: 0,
        analyzeMorphemes,
      }).map(similarProblem => ({...similarProblem, isRevealed: false})),
      message,
      isAnswerUnlocked: true,
      history: [],
      analyzeMorphemes,
    });
    const replyRuby = annotateRuby(reply);
    const spellings = stripRuby(replyRuby) + replaceRubyWithReading(replyRuby);
    const isRelevant =
      mentionsAny.length === 0 ||
      mentionsAny.some(mention => spellings.includes(mention));
    const isDeclined =
      expect === 'answer' &&
      (outcome !== 'answer' || !isUnderstood || isAboutExample);
    const verdict = outcome === expect && isRelevant ? 'right' : 'wrong';
    return {
      output: {reply: stripRuby(replyRuby), outcome, isAboutExample},
      score: expect && {
        group: expect,
        verdict: isDeclined ? 'refused' : verdict,
        detail: `${problem}: "${message}" gave ${outcome} "${stripRuby(reply)}", expected one of ${mentionsAny}`,
      },
    };
  };
};
