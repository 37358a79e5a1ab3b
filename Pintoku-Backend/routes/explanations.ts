import {ENDPOINTS} from '@pintoku/common';
import type {Router} from 'express';
import {getProfile} from '../services/accounts/profiles';
import type {Context} from '../services/context';
import {
  findDeletedExplanationIds,
  listExplanations,
} from '../services/explanations/history';
import {getExplanationDetail} from '../services/explanations/presentation';
import {
  retryExplanation,
  submitExample,
  submitExplanation,
} from '../services/explanations/submission';
import {markBlank, saveSlideProgress} from '../services/explanations/viewing';
import {deleteExplanation} from '../services/deletion';
import {EndpointRouter} from './EndpointRouter';

export function createExplanationRouter(context: Context): Router {
  const buildResponse = async (accountId: string, id: string) => ({
    explanation: await getExplanationDetail(context, accountId, id),
  });
  return new EndpointRouter(context)
    .addRoute(ENDPOINTS.createExplanation, async ({accountId, input}) =>
      buildResponse(
        accountId,
        await submitExplanation(context, accountId, input),
      ),
    )
    .addRoute(ENDPOINTS.retryExplanation, async ({accountId, id}) =>
      buildResponse(accountId, await retryExplanation(context, accountId, id)),
    )
    .addRoute(ENDPOINTS.createExample, async ({accountId, input}) =>
      buildResponse(accountId, await submitExample(context, accountId, input)),
    )
    .addRoute(ENDPOINTS.listExplanations, async ({accountId, input}) => {
      if (input.profileId) {
        await getProfile(context, accountId, input.profileId);
      }
      return listExplanations(context, accountId, input);
    })
    .addRoute(
      ENDPOINTS.findDeletedExplanations,
      async ({accountId, input}) => ({
        deletedIds: await findDeletedExplanationIds(
          context,
          accountId,
          input.ids,
        ),
      }),
    )
    .addRoute(ENDPOINTS.getExplanation, ({accountId, id}) =>
      buildResponse(accountId, id),
    )
    .addRoute(ENDPOINTS.deleteExplanation, ({accountId, id}) =>
      deleteExplanation(context, accountId, id),
    )
    .addRoute(ENDPOINTS.saveSlideProgress, ({accountId, id, input}) =>
      saveSlideProgress(context, accountId, id, input.maxViewedSlideIndex),
    )
    .addRoute(ENDPOINTS.markBlank, ({accountId, id, input}) =>
      markBlank(context, accountId, id, input.childAnswer),
    ).router;
}
