import {gradeSchema} from '@pintoku/common';
import {defineUnit, type CurriculumUnit} from '../../curriculum/unit';
import {createRandom} from '../../math/random';
import type {Problem} from '../../problem/types';
import type {Solution} from '../model/types';
import {solveStoryText} from '../solveStoryText';
import {explainStory} from '../teaching/explainStory';
import {classifySolution} from './classifySolution';
import {renumberStory} from './renumberStory';
import type {StoryTopic} from './storyTopic';

/** Every story unit is asked about the same problem, which is parsed and solved once. */
const readingsByProblem = new WeakMap<
  Problem,
  {unitId: string; solution: Solution} | null
>();

function readProblem(problem: Problem) {
  if (!readingsByProblem.has(problem)) {
    const {text, grade, analyzeMorphemes, calculation} = problem;
    readingsByProblem.set(problem, null);
    const solution =
      analyzeMorphemes && !calculation
        ? solveStoryText(text, grade, analyzeMorphemes)
        : null;
    readingsByProblem.set(
      problem,
      solution && {unitId: classifySolution(solution), solution},
    );
  }
  return readingsByProblem.get(problem);
}

export function defineStoryUnit(
  id: string,
  {templates, parentGuide, ...summary}: StoryTopic,
): CurriculumUnit {
  const grade = gradeSchema.parse(id.split('/')[0]);
  const [method, commonMistake, ...questions] = parentGuide;
  return defineUnit<Solution>({
    ...summary,
    id,
    grade,
    examples: templates.map(writeStory => writeStory(createRandom(0))),
    parentGuide: {method, commonMistake, questions},
    recognizeProblem(problem) {
      const reading = readProblem(problem);
      return reading?.unitId === id ? reading.solution : null;
    },
    buildExplanation: solution => explainStory(solution, grade),
    generateSimilarProblems: (solution, random, {text}) => [
      renumberStory(solution, text, random) ?? templates[0](random),
      templates[1](random),
      templates[2](random),
    ],
  });
}
