import {delay} from 'es-toolkit';
import PQueue from 'p-queue';
import workerpool, {type Pool} from 'workerpool';
import type {TaskRunner} from './tasks';

const CLOSE_TIMEOUT_MS = 5000;
const IDLE_DELAY_MS = 1000;
/** workerpool notices a worker that died while idle only by failing the next task with this. */
const DEAD_WORKER_MESSAGE = 'Worker is terminated';

interface WorkerPoolOptions {
  /** A TypeScript module that calls serveTasks. */
  workerFile: string;
  workerArguments: string[];
  workerCount: number;
  /** Counted from the start of a task. A worker that exceeds it is killed and replaced. */
  taskTimeoutMs: number;
}

interface TaskOptions {
  /** After one of them aborts, tasks that have not started are rejected. */
  signals?: AbortSignal[];
  /** A higher one starts first. */
  priority?: number;
}

/** Child processes, so that a native crash or an endless loop costs one task and not the server. */
export class WorkerPool {
  private readonly pool: Pool;
  // Tasks wait here, because workerpool can only cancel one by killing its worker.
  private readonly queue: PQueue;
  private readonly closeController = new AbortController();
  private lastTaskEndMs = -Infinity;
  readonly closeSignal = this.closeController.signal;

  constructor(private readonly options: WorkerPoolOptions) {
    this.queue = new PQueue({concurrency: options.workerCount});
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

  createTaskRunner(taskOptions: TaskOptions = {}): TaskRunner {
    return (name, ...args) =>
      this.queueTask<never>([name, ...args], taskOptions).finally(() => {
        this.lastTaskEndMs = performance.now();
      });
  }

  /** For background work: waits until no other task has run for IDLE_DELAY_MS. */
  readonly runTaskWhenIdle: TaskRunner = async (name, ...args) => {
    await this.queue.onIdle();
    while (performance.now() < this.lastTaskEndMs + IDLE_DELAY_MS) {
      await delay(IDLE_DELAY_MS, {signal: this.closeSignal});
      await this.queue.onIdle();
    }
    return this.queueTask<never>([name, ...args], {});
  };

  async close(): Promise<void> {
    this.closeController.abort();
    // It times out on a worker that is already dead.
    await this.pool.terminate(true, CLOSE_TIMEOUT_MS).catch(() => {});
  }

  private queueTask<Result>(
    parameters: unknown[],
    {signals = [], priority = 0}: TaskOptions,
  ): Promise<Result> {
    const startTask = async () => {
      signals.forEach(signal => signal.throwIfAborted());
      return this.executeTask<Result>(parameters);
    };
    return this.queue.add(startTask, {priority});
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
