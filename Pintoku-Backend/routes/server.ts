import {ENDPOINTS} from '@pintoku/common';
import type {Router} from 'express';
import {checkDatabase} from '../db/openDatabase';
import type {Context} from '../services/context';
import {EndpointRouter} from './EndpointRouter';

export function createServerRouter(context: Context): Router {
  return new EndpointRouter(context)
    .addRoute(ENDPOINTS.getHealth, () => checkDatabase(context.database))
    .addRoute(ENDPOINTS.getCredits, async () => ({
      voiceCredit: context.voiceCredit,
    })).router;
}
