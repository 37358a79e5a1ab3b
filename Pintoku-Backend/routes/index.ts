import cors from 'cors';
import express, {type Express, type RequestHandler} from 'express';
import helmet from 'helmet';
import type {Context} from '../services/context';
import {MAX_BODY_BYTES} from '../services/limits';
import {ApiError} from '../utils/ApiError';
import {createAccountRouter} from './account';
import {createAuthRouter} from './auth';
import {createBillingRouter} from './billing';
import {createChatRouter} from './chat';
import {createErrorHandler} from './errors';
import {createExplanationRouter} from './explanations';
import {createFamilyRouter} from './family';
import {createMediaRouter} from './media';
import {createPageRouter} from './pages';
import {createProfileRouter} from './profiles';
import {createServerRouter} from './server';
import {createSimilarProblemRouter} from './similarProblems';

const PREFLIGHT_LIFETIME_SEC = 7200;

const ROUTER_FACTORIES = [
  createServerRouter,
  createAuthRouter,
  createAccountRouter,
  createBillingRouter,
  createProfileRouter,
  createMediaRouter,
  createExplanationRouter,
  createChatRouter,
  createSimilarProblemRouter,
  createFamilyRouter,
  createPageRouter,
];

/** Logs the route's pattern and not the URL, which may hold a token or a search. */
function createRequestLogger({logger}: Context): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () =>
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      }),
    );
    next();
  };
}

export function createApp(context: Context): Express {
  return (
    express()
      .set('trust proxy', context.proxyCount)
      .set('etag', false)
      .use(createRequestLogger(context))
      // TLS ends at the proxy, and a phone on a development network has none.
      .use(
        helmet({
          contentSecurityPolicy: {directives: {upgradeInsecureRequests: null}},
        }),
      )
      .use(cors({origin: context.corsOrigins, maxAge: PREFLIGHT_LIFETIME_SEC}))
      .use((_request, response, next) => {
        // An HTTP cache would keep a child's photos and text after sign-out.
        response.set('Cache-Control', 'no-store');
        next();
      })
      .use(express.json({limit: MAX_BODY_BYTES}))
      .use(ROUTER_FACTORIES.map(createRouter => createRouter(context)))
      .use(() => {
        throw new ApiError('NOT_FOUND', 'the route does not exist');
      })
      .use(createErrorHandler(context))
  );
}
