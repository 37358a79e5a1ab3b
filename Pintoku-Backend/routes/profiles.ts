import {ENDPOINTS} from '@pintoku/common';
import type {Router} from 'express';
import {
  answerGradeOffer,
  createProfile,
  updateProfile,
} from '../services/accounts/profiles';
import type {Context} from '../services/context';
import {deleteProfile} from '../services/deletion';
import {EndpointRouter} from './EndpointRouter';

export function createProfileRouter(context: Context): Router {
  return new EndpointRouter(context)
    .addRoute(
      ENDPOINTS.createProfile,
      async ({session, input, parentToken}) => ({
        profile: await createProfile(context, session, input, parentToken),
      }),
    )
    .addRoute(ENDPOINTS.updateProfile, async ({accountId, id, input}) => ({
      profile: await updateProfile(context, accountId, id, input),
    }))
    .addRoute(ENDPOINTS.deleteProfile, ({accountId, id}) =>
      deleteProfile(context, accountId, id),
    )
    .addRoute(ENDPOINTS.answerGradeOffer, async ({accountId, id, input}) => ({
      profile: await answerGradeOffer(context, accountId, id, input.isAccepted),
    })).router;
}
