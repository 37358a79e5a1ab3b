import {minBy, remove} from 'es-toolkit';

export interface QueuedJob {
  id: string;
  accountId: string;
}

interface FairQueueOptions {
  concurrency: number;
  /** Resolves with the delay before another attempt, or null when the job is finished. Never rejects. */
  runAttempt(job: QueuedJob, signal: AbortSignal): Promise<number | null>;
}

/**
 * Runs jobs in rounds that hold at most one job of each account, so that a
 * newcomer waits for one job of a busy account and not for all of them.
 */
export class FairQueue {
  private readonly waiting: (QueuedJob & {round: number})[] = [];
  private readonly running = new Map<
    string,
    {controller: AbortController; completion: Promise<void>}
  >();
  private currentRound = 0;
  private isClosed = false;

  constructor(private readonly options: FairQueueOptions) {}

  addJob({id, accountId}: QueuedJob): void {
    const previousRound =
      this.waiting.findLast(job => job.accountId === accountId)?.round ??
      this.currentRound;
    this.waiting.push({id, accountId, round: previousRound + 1});
    this.startNextJob();
  }

  cancelJob(id: string): void {
    remove(this.waiting, job => job.id === id);
    this.running.get(id)?.controller.abort();
  }

  /** Aborts the running attempts and waits for them to end. */
  async close(): Promise<void> {
    this.isClosed = true;
    const attempts = [...this.running.values()];
    attempts.forEach(({controller}) => controller.abort());
    await Promise.all(attempts.map(({completion}) => completion));
  }

  private startNextJob(): void {
    const job = minBy(this.waiting, ({round}) => round);
    if (
      !job ||
      this.isClosed ||
      this.running.size >= this.options.concurrency
    ) {
      return;
    }
    remove(this.waiting, ({id}) => id === job.id);
    this.currentRound = job.round;
    const controller = new AbortController();
    const completion = this.options
      .runAttempt(job, controller.signal)
      .then(retryDelayMs => {
        this.running.delete(job.id);
        if (retryDelayMs !== null) {
          setTimeout(() => this.addJob(job), retryDelayMs).unref();
        }
        this.startNextJob();
      });
    this.running.set(job.id, {controller, completion});
  }
}
