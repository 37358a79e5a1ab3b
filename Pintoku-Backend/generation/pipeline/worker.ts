import {Worker} from 'node:worker_threads';
import workerpool from 'workerpool';
import {createTaskRunner} from './tasks';

// workerpool exits when the server is gone, but only if no task blocks this thread.
const ORPHAN_WATCHDOG = `setInterval(() => {
  if (process.ppid !== ${process.ppid}) process.kill(process.pid, 'SIGKILL');
}, 1000)`;
new Worker(ORPHAN_WATCHDOG, {eval: true, execArgv: []}).unref();

// Ctrl-C reaches the whole process group; the server stops its workers itself.
process.on('SIGINT', () => {});

workerpool.worker({runTask: createTaskRunner(JSON.parse(process.argv[2]))});
