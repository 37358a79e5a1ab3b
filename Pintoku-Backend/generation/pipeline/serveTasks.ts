import {Worker} from 'node:worker_threads';
import workerpool from 'workerpool';
import type {TaskRunner} from './tasks';

// workerpool exits when the server is gone, but only if no task blocks the main thread.
const ORPHAN_WATCHDOG = `setInterval(() => {
  if (process.ppid !== ${process.ppid}) process.kill(process.pid, 'SIGKILL');
}, 1000)`;

/** Makes this process a worker of a WorkerPool. */
export function serveTasks(runTask: TaskRunner): void {
  new Worker(ORPHAN_WATCHDOG, {eval: true, execArgv: []}).unref();
  // Ctrl-C reaches the whole process group; the server stops its workers itself.
  process.on('SIGINT', () => {});
  const runTaskOrExit: TaskRunner = (name, ...args) =>
    runTask(name, ...args).catch((error: Error) => {
      // After a trap the WebAssembly heap is in an unknown state, so the pool must replace this worker.
      if (error.name === 'RuntimeError') {
        process.exit(1);
      }
      throw error;
    });
  workerpool.worker({runTask: runTaskOrExit});
}
