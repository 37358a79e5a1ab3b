import type {Grade} from '@pintoku/common';
import {splitLinkedText} from '../problem/linkParts';
import type {MorphemeAnalyzer} from '../problem/types';
import type {Solution} from './model/types';
import {parseStory} from './parsing/parseStory';
import {isAsked} from './readers/mentions';
import {solveStory} from './solveStory';
import {buildStoryAnswer} from './teaching/storyAnswer';

/** Rewrites a solved story as statements of its result: the whole story, then its last clause alone. */
function listResultStatements(solution: Solution): string[] {
  const {story, targets} = solution.model;
  const {token, clause} = story.mentions.find(isAsked)!;
  const ending = token.surface
    ? story.text
        .slice(token.offset + token.surface.length)
        .replace(/でしょうか?。$/, 'です。')
        .replace(/か。$/, '。')
    : 'です。';
  const result =
    (token.surface ? '' : 'は') + buildStoryAnswer(solution).text + ending;
  return targets.length === 1
    ? [0, clause.tokens[0].offset].map(
        offset => story.text.slice(offset, token.offset) + result,
      )
    : [];
}

/** Solves a problem text, carrying in the result of the sub-question that it continues from. */
export function solveStoryText(
  text: string,
  grade: Grade,
  analyzeMorphemes: MorphemeAnalyzer,
): Solution | null {
  const linked = splitLinkedText(text);
  const earlier =
    linked && solveStoryText(linked.earlierText, grade, analyzeMorphemes);
  const statements = linked
    ? earlier
      ? listResultStatements(earlier)
      : []
    : [''];
  for (const statement of statements) {
    const story = parseStory(
      statement + (linked?.part ?? text),
      grade,
      analyzeMorphemes,
    );
    const solution =
      story && solveStory({...story, hasCarriedResult: linked !== null});
    if (solution) {
      return solution;
    }
  }
  return null;
}
