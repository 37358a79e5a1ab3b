import {delay, Semaphore} from 'es-toolkit';
import workerpool, {type Pool} from 'workerpool';
import type {TaskRunner} from './tasks';

const CLOSE_TIMEOUT_MS = 5000;
const IDLE_DELAY_MS = 1000;
/** workerpool notices a worker that died while idle only by failing the next task with this. */
const DEAD_WORKER_MESSAGE = 'Worker is terminated';

interface WorkerPoolOptions {
  /** A TypeScript module that registers the method `runTask`. */
  workerFile: string;
  workerArguments: string[];
  workerCount: number;
  /** Counted from the start of a task. A worker that exceeds it is killed and replaced. */
  taskTimeoutMs: number;
}

/** Child processes, so that a native crash or an endless loop costs one task and not the server. */
export class WorkerPool {
  private readonly pool: Pool;
  // Tasks wait here, because workerpool can only cancel one by killing its worker.
  private readonly workerSlots: Semaphore;
  private readonly closeController = new AbortController();
  private activeTaskCount = 0;
  private lastTaskEndMs = -Infinity;
  readonly closeSignal = this.closeController.signal;

  constructor(private readonly options: WorkerPoolOptions) {
    this.workerSlots = new Semaphore(options.workerCount);
    this.pool = workerpool.pool(options.workerFile, {
      workerType: 'process',
      minWorkers: options.workerCount,
      maxWorkers: options.workerCount,
      forkArgs: options.workerArguments,
      forkOpts: {
        execArgv: ['--require', require.resolve('tsx/cjs')],
        serialization: 'advanced',
      },
    });
  }

  /** After one of `signals` aborts, tasks that have not started are rejected. */
  createTaskRunner(...signals: AbortSignal[]): TaskRunner {
    return async (name, ...args) => {
      this.activeTaskCount++;
      try {
        return await this.queueTask<never>([name, ...args], signals);
      } finally {
        this.activeTaskCount--;
        this.lastTaskEndMs = performance.now();
      }
    };
  }

  /** For background work: waits until no other task has run for IDLE_DELAY_MS. */
  readonly runTaskWhenIdle: TaskRunner = async (name, ...args) => {
    while (
      this.activeTaskCount > 0 ||
      performance.now() < this.lastTaskEndMs + IDLE_DELAY_MS
    ) {
      await delay(IDLE_DELAY_MS, {signal: this.closeSignal});
    }
    return this.queueTask<never>([name, ...args], []);
  };

  async close(): Promise<void> {
    this.closeController.abort();
    // It times out on a worker that is already dead.
    await this.pool.terminate(true, CLOSE_TIMEOUT_MS).catch(() => {});
  }

  private async queueTask<Result>(
    parameters: unknown[],
    signals: AbortSignal[],
  ): Promise<Result> {
    await this.workerSlots.acquire();
    try {
      signals.forEach(signal => signal.throwIfAborted());
      return await this.executeTask(parameters);
    } finally {
      this.workerSlots.release();
    }
  }

  private async executeTask<Result>(parameters: unknown[]): Promise<Result> {
    this.closeSignal.throwIfAborted();
    try {
      return await this.pool
        .exec('runTask', parameters)
        .timeout(this.options.taskTimeoutMs);
    } catch (error) {
      const {message} = error as Error;
      if (message === DEAD_WORKER_MESSAGE) {
        return this.executeTask(parameters);
      }
      throw new Error(`task ${parameters[0]} failed: ${message}`, {
        cause: error,
      });
    }
  }
}
