import {delay, range} from 'es-toolkit';
import PQueue from 'p-queue';
import workerpool, {type Pool} from 'workerpool';
import type {TaskName, TaskRunner} from './tasks';

const CLOSE_TIMEOUT_MS = 5000;
const IDLE_DELAY_MS = 1000;
/** workerpool notices a worker that died while idle only by failing the next task with this. */
const DEAD_WORKER_MESSAGE = 'Worker is terminated';

const WORKER_NODE_OPTIONS = [
  `--require=${require.resolve('tsx/cjs')}`,
  // Every core has a worker, so more threads for compiling and collecting only add memory.
  '--v8-pool-size=1',
];

interface WorkerGroupOptions {
  /** A TypeScript module that calls serveTasks. */
  workerFile: string;
  workerCount: number;
  /** The default is every task. */
  taskNames?: TaskName[];
}

interface WorkerPoolOptions {
  /** Among idle workers, one of an earlier group takes the task. */
  workerGroups: WorkerGroupOptions[];
  workerArguments: string[];
  /** Counted from the start of a task. A worker that exceeds it is killed and replaced. */
  taskTimeoutMs: number;
}

interface WorkerGroup extends WorkerGroupOptions {
  pool: Pool;
  /** Tasks wait here, because workerpool can only cancel one by killing its worker. */
  queue: PQueue;
}

interface TaskOptions {
  /** After one of them aborts, tasks that have not started are rejected. */
  signals?: AbortSignal[];
  /** A higher one starts first. */
  priority?: number;
}

type TaskCall = [name: TaskName, ...args: unknown[]];

/** Child processes, so that a native crash or an endless loop costs one task and not the server. */
export class WorkerPool {
  private readonly groups: WorkerGroup[];
  private readonly closeController = new AbortController();
  /** Neither counts background tasks. */
  private unfinishedTaskCount = 0;
  private lastTaskEndMs = -Infinity;
  readonly closeSignal = this.closeController.signal;

  constructor(private readonly options: WorkerPoolOptions) {
    this.groups = options.workerGroups
      .filter(({workerCount}) => workerCount > 0)
      .map(group => ({
        ...group,
        queue: new PQueue({concurrency: group.workerCount}),
        pool: workerpool.pool(group.workerFile, {
          workerType: 'process',
          minWorkers: group.workerCount,
          maxWorkers: group.workerCount,
          forkArgs: options.workerArguments,
          forkOpts: {
            execArgv: WORKER_NODE_OPTIONS,
            serialization: 'advanced',
          },
        }),
      }));
  }

  /** Resolves when every worker has loaded its models. */
  async warmUpWorkers(): Promise<void> {
    await Promise.all(
      this.groups.map(({queue, pool, workerCount}) =>
        queue.addAll(
          range(workerCount).map(
            () => () => this.executeTask(pool, ['warmUp']),
          ),
        ),
      ),
    );
  }

  createTaskRunner(taskOptions: TaskOptions = {}): TaskRunner {
    return (name, ...args) => {
      this.unfinishedTaskCount++;
      return this.queueTask<never>([name, ...args], taskOptions).finally(() => {
        this.unfinishedTaskCount--;
        this.lastTaskEndMs = performance.now();
      });
    };
  }

  /** For background work: waits until no other task has run for IDLE_DELAY_MS. */
  readonly runTaskWhenIdle: TaskRunner = async (name, ...args) => {
    while (
      this.unfinishedTaskCount > 0 ||
      performance.now() < this.lastTaskEndMs + IDLE_DELAY_MS
    ) {
      await delay(IDLE_DELAY_MS, {signal: this.closeSignal});
    }
    return this.queueTask<never>([name, ...args], {});
  };

  async close(): Promise<void> {
    this.closeController.abort();
    // terminate times out on a worker that is already dead.
    await Promise.allSettled(
      this.groups.map(({pool}) => pool.terminate(true, CLOSE_TIMEOUT_MS)),
    );
  }

  /** The task waits in the queue of each group that can run it, and the first free worker takes it. */
  private queueTask<Result>(
    call: TaskCall,
    {signals = [], priority = 0}: TaskOptions,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      let hasStarted = false;
      const startTask = async (pool: Pool) => {
        if (!hasStarted) {
          hasStarted = true;
          signals.forEach(signal => signal.throwIfAborted());
          resolve(await this.executeTask<Result>(pool, call));
        }
      };
      for (const {queue, pool, taskNames} of this.groups) {
        if (taskNames?.includes(call[0]) ?? true) {
          queue.add(() => startTask(pool), {priority}).catch(reject);
        }
      }
    });
  }

  private async executeTask<Result>(
    pool: Pool,
    call: TaskCall,
  ): Promise<Result> {
    this.closeSignal.throwIfAborted();
    try {
      return await pool
        .exec('runTask', call)
        .timeout(this.options.taskTimeoutMs);
    } catch (error) {
      this.closeSignal.throwIfAborted();
      const {message} = error as Error;
      if (message === DEAD_WORKER_MESSAGE) {
        return this.executeTask(pool, call);
      }
      throw new Error(`task ${call[0]} failed: ${message}`, {cause: error});
    }
  }
}
