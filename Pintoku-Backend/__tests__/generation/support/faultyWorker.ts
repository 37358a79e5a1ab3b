import {writeSync} from 'node:fs';
import {serveTasks} from '../../../generation/pipeline/serveTasks';

const TASKS = {
  getPid: () => process.pid,
  crash: () => process.kill(process.pid, 'SIGKILL'),
  trap: () => Promise.reject(new WebAssembly.RuntimeError()),
  blockThread(shouldPrintPid) {
    if (shouldPrintPid) {
      writeSync(1, `${process.pid}`);
    }
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  },
};

serveTasks(async () => TASKS);
