import type {ServerEvents, Store} from '@pintoku/common';
import type {SimilarProblem} from '@pintoku/engine';
import type {LRUCache} from 'lru-cache';
import type {Logger} from 'pino';
import type {Server as SocketServer} from 'socket.io';
import type {Database} from '../db/schema';
import type {FairQueue} from '../generation/queue/FairQueue';
import type {
  ExplanationGenerator,
  GenerationResult,
  TextAnalyzer,
} from '../generation/types';
import type {RenderedWorksheet} from '../pages/worksheetPage';
import {addMilliseconds} from '../utils/time';
import type {StoreClient} from './billing/storeClient';
import type {SheetProblemCache} from './family/SheetProblemCache';
import type {MediaStore} from './MediaStore';
import type {PushSender} from './push/apns';
import type {RateLimiter} from './RateLimiter';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** What an entry point hands to `createServer`. */
export interface Dependencies {
  dataDirectory: string;
  backupDirectory: string;
  generator: ExplanationGenerator;
  textAnalyzer: TextAnalyzer;
  logger: Logger;
  getCurrentTime(): Date;
  maxQueueLength: number;
  /** Purchases from a store without a client are refused. */
  storeClients: Partial<Record<Store, StoreClient>>;
  /** Without one, password reset is refused. */
  mailer?: {sendMail(mail: Mail): Promise<unknown>};
  pushSender?: PushSender;
  /** The credit that the configured voice's licence requires. */
  voiceCredit: string | null;
  /** Browser origins that may call the API. */
  corsOrigins: (string | RegExp)[];
  /** Reverse proxies in front of the server, whose X-Forwarded-For is trusted. */
  proxyCount: number;
}

/** The first parameter of every service function. */
export interface Context extends Dependencies {
  database: Database;
  media: MediaStore;
  rateLimiter: RateLimiter;
  queue: FairQueue;
  sockets: SocketServer<Record<string, never>, ServerEvents>;
  /** Narrated worked examples by unit and grade. They hold nothing of any account. */
  exampleResults: LRUCache<string, GenerationResult>;
  /** By review id, or by explanation id for more practice. Null after a failure. */
  prefetchedProblems: LRUCache<string, Promise<SimilarProblem[] | null>>;
  sheetProblems: SheetProblemCache;
  /** Rendered sheets by the token in their URL. */
  worksheetPages: LRUCache<string, RenderedWorksheet>;
  /** Account ids by the token in their export URL. */
  exportAccountIds: LRUCache<string, string>;
  /** Syntheses in progress, by media key. */
  pendingSpeech: Map<string, Promise<void>>;
}

export function getTimestamp(context: Context, offsetMs = 0): string {
  return addMilliseconds(context.getCurrentTime(), offsetMs).toISOString();
}

/**
 * Calls `work` with a context whose `database` is a write transaction. There is
 * one connection, so `work` must not use the outer context or wait for I/O.
 */
export function runTransaction<Result>(
  context: Context,
  work: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  return context.database
    .transaction()
    .execute(database => work({...context, database}));
}
