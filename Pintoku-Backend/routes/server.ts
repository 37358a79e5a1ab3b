import {ENDPOINTS} from '@pintoku/common';
import type {Router} from 'express';
import {sql} from 'kysely';
import type {Context} from '../services/context';
import {EndpointRouter} from './EndpointRouter';

export function createServerRouter(context: Context): Router {
  return new EndpointRouter(context)
    .addRoute(ENDPOINTS.getHealth, async () => {
      await sql`SELECT 1`.execute(context.database);
    })
    .addRoute(ENDPOINTS.getCredits, async () => ({
      voiceCredit: context.voiceCredit,
    })).router;
}
