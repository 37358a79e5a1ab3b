import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {WorkerPool} from '../../generation/pipeline/WorkerPool';
import {waitUntil} from '../../test/waitUntil';

const WORKER_GROUP = {
  workerFile: require.resolve('./support/faultyWorker'),
  workerCount: 1,
};
const OPTIONS = {
  workerGroups: [WORKER_GROUP],
  workerArguments: [],
  taskTimeoutMs: 50_000,
};

function isProcessAlive(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

describe('WorkerPool', () => {
  let options, pool, runTask;
  beforeEach(() => {
    options = {...OPTIONS};
    pool = new WorkerPool(options);
    runTask = pool.createTaskRunner();
  });
  afterEach(() => pool.close());

  it.each(['crash', 'trap'])(
    'fails only the task that ends in a %s',
    async fault => {
      const [before, crashed, after] = await Promise.allSettled(
        ['getPid', fault, 'getPid'].map(name => runTask(name)),
      );
      expect(crashed.reason.message).toMatch(`task ${fault} failed`);
      expect(after.value).toEqual(expect.any(Number));
      expect(after.value).not.toBe(before.value);
    },
  );

  it('replaces a worker that died while idle without failing a task', async () => {
    const pid = await runTask('getPid');
    process.kill(pid, 'SIGKILL');
    await waitUntil(() => !isProcessAlive(pid));
    expect(await runTask('getPid')).not.toBe(pid);
  });

  it('kills and replaces a worker that exceeds taskTimeoutMs', async () => {
    const pid = await runTask('getPid');
    options.taskTimeoutMs = 100;
    await expect(runTask('blockThread')).rejects.toThrow('timed out');
    options.taskTimeoutMs = OPTIONS.taskTimeoutMs;
    expect(await runTask('getPid')).not.toBe(pid);
    expect(isProcessAlive(pid)).toBe(false);
  });

  it('drops the waiting tasks of an aborted attempt and keeps the worker', async () => {
    const controller = new AbortController();
    const first = runTask('getPid');
    const aborted = pool.createTaskRunner({signals: [controller.signal]})(
      'crash',
    );
    controller.abort(new Error('abandoned'));
    await expect(aborted).rejects.toThrow('abandoned');
    expect(await runTask('getPid')).toBe(await first);
  });

  it('starts a task of higher priority ahead of those that wait', async () => {
    const finishOrder = [];
    await Promise.all(
      [0, 0, 1].map(async priority => {
        await pool.createTaskRunner({priority})('getPid');
        finishOrder.push(priority);
      }),
    );
    expect(finishOrder).toEqual([0, 1, 0]);
  });

  it('stops its workers on close and starts no others', async () => {
    const pid = await runTask('getPid');
    await pool.close();
    await waitUntil(() => !isProcessAlive(pid));
    await expect(runTask('getPid')).rejects.toThrow('aborted');
  });
});

it('runs a task once, in the first free group that lists it', async () => {
  const pool = new WorkerPool({
    ...OPTIONS,
    workerGroups: [{...WORKER_GROUP, taskNames: ['getPid']}, WORKER_GROUP],
  });
  const runTask = pool.createTaskRunner();
  try {
    const pids = await Promise.all([runTask('getPid'), runTask('getPid')]);
    await expect(runTask('crash')).rejects.toThrow('task crash failed');

    expect(pids.map(isProcessAlive)).toEqual([true, false]);
    expect(await runTask('getPid')).toBe(pids[0]);
  } finally {
    await pool.close();
  }
});

it('leaves no blocked worker behind when the server is killed', async () => {
  const script = `
    const {WorkerPool} = require(process.argv[1]);
    new WorkerPool(${JSON.stringify(OPTIONS)}).createTaskRunner()('blockThread', true);`;
  const server = spawn(process.execPath, [
    ...['--require', require.resolve('tsx/cjs'), '--eval', script],
    require.resolve('../../generation/pipeline/WorkerPool'),
  ]);
  const [workerPid] = await once(server.stdout, 'data');
  expect(isProcessAlive(Number(workerPid))).toBe(true);
  server.kill('SIGKILL');
  // The worker shares the server's stdout, which closes only when both have exited.
  expect(await once(server, 'close')).toEqual([null, 'SIGKILL']);
});
