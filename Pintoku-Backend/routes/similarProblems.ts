import {ENDPOINTS} from '@pintoku/common';
import type {Router} from 'express';
import type {Context} from '../services/context';
import {
  answerProblem,
  revealSolution,
} from '../services/similarProblems/answers';
import {
  createPracticeProblems,
  listSimilarProblems,
} from '../services/similarProblems/practice';
import {EndpointRouter} from './EndpointRouter';

export function createSimilarProblemRouter(context: Context): Router {
  return new EndpointRouter(context)
    .addRoute(ENDPOINTS.listSimilarProblems, async ({accountId, id}) => ({
      problems: await listSimilarProblems(context, accountId, id),
    }))
    .addRoute(ENDPOINTS.createPracticeProblems, async ({accountId, id}) => ({
      problems: await createPracticeProblems(context, accountId, id),
    }))
    .addRoute(ENDPOINTS.answerProblem, ({accountId, id, input}) =>
      answerProblem(context, accountId, id, input.childAnswer),
    )
    .addRoute(ENDPOINTS.revealSolution, async ({accountId, id}) => ({
      problem: await revealSolution(context, accountId, id),
    })).router;
}
