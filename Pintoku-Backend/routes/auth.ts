import {ENDPOINTS} from '@pintoku/common';
import type {Router} from 'express';
import {signUp} from '../services/accounts/accounts';
import {
  requestPasswordReset,
  resetPassword,
} from '../services/accounts/passwordReset';
import {
  changePassword,
  openParentGate,
  signIn,
} from '../services/accounts/passwords';
import {endSession} from '../services/accounts/sessions';
import type {Context} from '../services/context';
import {EndpointRouter} from './EndpointRouter';

export function createAuthRouter(context: Context): Router {
  return new EndpointRouter(context)
    .addRoute(ENDPOINTS.signUp, ({input, address}) =>
      signUp(context, input, address),
    )
    .addRoute(ENDPOINTS.signIn, ({input, address}) =>
      signIn(context, input, address),
    )
    .addRoute(ENDPOINTS.signOut, ({session}) => endSession(context, session))
    .addRoute(ENDPOINTS.verifyPassword, async ({session, input}) => ({
      parentToken: await openParentGate(context, session, input.password),
    }))
    .addRoute(ENDPOINTS.changePassword, ({session, input}) =>
      changePassword(context, session, input),
    )
    .addRoute(ENDPOINTS.requestPasswordReset, ({input, address}) =>
      requestPasswordReset(context, input.email, address),
    )
    .addRoute(ENDPOINTS.resetPassword, ({input, address}) =>
      resetPassword(context, input, address),
    ).router;
}
