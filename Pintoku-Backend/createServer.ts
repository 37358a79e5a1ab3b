import {once} from 'node:events';
import http from 'node:http';
import type {AddressInfo} from 'node:net';
import {LRUCache} from 'lru-cache';
import {Server as SocketServer} from 'socket.io';
import {checkDatabase, openDatabase} from './db/openDatabase';
import {FairQueue} from './generation/queue/FairQueue';
import {
  resumeUnfinishedJobs,
  runGenerationAttempt,
} from './generation/queue/runGenerationAttempt';
import {createApp} from './routes';
import {authenticateSockets} from './routes/sockets';
import type {Context, Dependencies} from './services/context';
import {SheetProblemCache} from './services/family/SheetProblemCache';
import {MAX_BODY_BYTES} from './services/limits';
import {startMaintenance} from './services/maintenance';
import {MediaStore} from './services/MediaStore';
import {RateLimiter} from './services/RateLimiter';
import {isAbortError} from './utils/isAbortError';
import {HOUR_MS, MINUTE_MS} from './utils/time';

/** Longer than a proxy keeps an idle connection, so that the server never closes one in use. */
const KEEP_ALIVE_TIMEOUT_MS = 130_000;
const SHUTDOWN_TIMEOUT_MS = 2000;

export interface RunningServer {
  port: number;
  context: Context;
  /** Prepares the sheets' problems and then the speech cache, whenever the workers are idle. Never rejects. */
  warmCaches(): Promise<void>;
  /** Also closes the generator and the push sender. Unfinished jobs resume at the next start. */
  close(): Promise<void>;
}

function createContext(dependencies: Dependencies): Context {
  const context: Context = {
    ...dependencies,
    database: openDatabase(dependencies.dataDirectory),
    media: new MediaStore(dependencies.dataDirectory),
    rateLimiter: new RateLimiter(),
    queue: new FairQueue({
      concurrency: dependencies.generator.concurrency,
      runAttempt: (job, signal) => runGenerationAttempt(context, job, signal),
    }),
    sockets: new SocketServer({
      cors: {origin: dependencies.corsOrigins},
      maxHttpBufferSize: MAX_BODY_BYTES,
      serveClient: false,
    }),
    exampleResults: new LRUCache({max: 100}),
    prefetchedProblems: new LRUCache({
      max: 1000,
      ttl: HOUR_MS,
      ttlAutopurge: true,
    }),
    sheetProblems: new SheetProblemCache(dependencies.generator),
    worksheetPages: new LRUCache({max: 500, ttl: HOUR_MS}),
    exportAccountIds: new LRUCache({max: 10_000, ttl: 5 * MINUTE_MS}),
    pendingSpeech: new Map(),
  };
  return context;
}

async function warmCaches({sheetProblems, generator, logger}: Context) {
  await sheetProblems.fillWhenIdle().catch(err => {
    if (!isAbortError(err)) {
      logger.warn({err}, 'sheet problems were not prepared');
    }
  });
  await generator.warmSpeechCache?.();
}

/** Opens the data directory and listens; `port` 0 picks a free one. */
export async function createServer(
  dependencies: Dependencies,
  address: {port: number; host?: string},
): Promise<RunningServer> {
  const context = createContext(dependencies);
  await checkDatabase(context.database);
  const httpServer = http.createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    createApp(context),
  );
  authenticateSockets(context);
  context.sockets.attach(httpServer);
  // Listening comes first, so that a second server on the same port touches no job.
  await once(httpServer.listen(address), 'listening');
  await resumeUnfinishedJobs(context);
  const stopMaintenance = startMaintenance(context);

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    warmCaches: () => warmCaches(context),
    async close() {
      const timer = setTimeout(
        () => httpServer.closeAllConnections(),
        SHUTDOWN_TIMEOUT_MS,
      );
      await Promise.all([
        context.sockets.close(),
        context.queue.close(),
        stopMaintenance(),
      ]);
      clearTimeout(timer);
      context.pushSender?.close();
      await context.generator.close();
      await context.database.destroy();
    },
  };
}
