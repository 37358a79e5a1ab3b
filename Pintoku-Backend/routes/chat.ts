import {ENDPOINTS} from '@pintoku/common';
import type {Router} from 'express';
import {getChat, sendChatMessage} from '../services/chat';
import type {Context} from '../services/context';
import {createReport} from '../services/reports';
import {EndpointRouter} from './EndpointRouter';

export function createChatRouter(context: Context): Router {
  return new EndpointRouter(context)
    .addRoute(ENDPOINTS.getChat, ({accountId, id, input}) =>
      getChat(context, accountId, id, input.slideIndex),
    )
    .addRoute(ENDPOINTS.sendChatMessage, ({accountId, id, input}) =>
      sendChatMessage(context, accountId, id, input),
    )
    .addRoute(ENDPOINTS.createReport, ({accountId, id, input}) =>
      createReport(context, accountId, id, input),
    ).router;
}
