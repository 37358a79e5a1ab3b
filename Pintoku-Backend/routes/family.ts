import {ENDPOINTS} from '@pintoku/common';
import type {Router} from 'express';
import {getProfile} from '../services/accounts/profiles';
import type {Context} from '../services/context';
import {getReadyExplanation} from '../services/explanations/records';
import {buildAnswerPage} from '../services/family/answerPage';
import {listPrerequisiteUnits} from '../services/family/attempts';
import {getLearningProgress} from '../services/family/progress';
import {listDueReviews, openReview} from '../services/family/reviews';
import {createWorksheet} from '../services/family/worksheets';
import {listUnits} from '../services/units';
import {EndpointRouter} from './EndpointRouter';

export function createFamilyRouter(context: Context): Router {
  return new EndpointRouter(context)
    .addRoute(ENDPOINTS.getAnswerPage, async ({accountId, id}) => {
      const {content} = await getReadyExplanation(context, accountId, id);
      return {answerPage: buildAnswerPage(content)};
    })
    .addRoute(ENDPOINTS.listReviews, async ({accountId, id}) => {
      await getProfile(context, accountId, id);
      return {
        reviews: await listDueReviews(context, accountId, id),
        prerequisiteUnits: await listPrerequisiteUnits(context, id),
      };
    })
    .addRoute(ENDPOINTS.openReview, async ({accountId, id}) => ({
      problem: await openReview(context, accountId, id),
    }))
    .addRoute(ENDPOINTS.getLearningProgress, async ({accountId, id, input}) => {
      await getProfile(context, accountId, id);
      return {progress: await getLearningProgress(context, id, input.weeksAgo)};
    })
    .addRoute(ENDPOINTS.listUnits, async ({input}) => ({
      units: listUnits(context, input.grade),
    }))
    .addRoute(ENDPOINTS.createWorksheet, async ({accountId, input}) => ({
      url: `/worksheets/${await createWorksheet(context, accountId, input)}`,
    })).router;
}
