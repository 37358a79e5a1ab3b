import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import {ApiClient} from '../../test/ApiClient';
import {ServerProcess} from '../../test/ServerProcess';
import {waitUntil} from '../../test/waitUntil';

const directory = mkdtempSync(path.join(tmpdir(), 'pintoku-redis-'));
const processes = [];

function startProcess(command, settings?) {
  processes.unshift(new ServerProcess(command, settings));
  return processes[0];
}

afterAll(async () => {
  for (const child of processes) {
    await child.sendSignal('SIGKILL');
  }
  rmSync(directory, {recursive: true, force: true});
});

it('finishes a job once after its worker is killed, and leaves none of it in Redis', async () => {
  const port = String(await getPort());
  const redis = startProcess([
    'redis-server',
    ...`--bind 127.0.0.1 --port ${port} --rdbcompression no --dir`.split(' '),
    directory,
  ]);
  await waitUntil(() => redis.output.includes('Ready to accept'));
  const startBackendProcess = file =>
    startProcess(
      [process.execPath, '--import', 'tsx', `Pintoku-Backend/${file}`],
      {
        PORT: '0',
        LISTEN_ADDRESS: '127.0.0.1',
        DATA_DIRECTORY: path.join(directory, file),
        REDIS_URL: `redis://127.0.0.1:${port}`,
        GENERATION_WORKER_COUNT: '1',
      },
    );
  const firstWorker = startBackendProcess('worker.ts');
  const client = new ApiClient(
    await startBackendProcess('index.ts').waitForUrl(/"port":(\d+)/),
  );
  client.token = (
    await client.call('signUp', {
      email: 'parent@example.com',
      password: 'secret123',
      consent: true,
    })
  ).token;
  await client.call('createProfile', {nickname: 'はる', grade: 'E4'});

  const {id} = await client.sendProblem({problemText: '8547÷37'});
  await waitUntil(
    async () =>
      (await client.call('getExplanation', {id})).explanation.status !==
      'queued',
  );
  await firstWorker.sendSignal('SIGKILL');
  expect(await client.getUsedCount()).toBe(0);
  startBackendProcess('worker.ts');

  const {status, slides} = await client.waitUntilFinished({id});
  expect(status).toBe('ready');
  expect(slides.at(-1).bodyRuby).toContain('231');
  expect((await client.fetchPath(slides[0].audioUrl)).status).toBe(200);
  expect(await client.getUsedCount()).toBe(1);

  const runRedisCommand = (...command) =>
    execFileSync('redis-cli', ['-p', port, ...command], {encoding: 'utf8'});
  expect(runRedisCommand('keys', '*')).not.toMatch(/[\da-f]{8}-/);
  runRedisCommand('save');
  const snapshot = readFileSync(path.join(directory, 'dump.rdb'));
  expect(snapshot.length).toBeLessThan(5000);
  expect(snapshot.includes('\\div')).toBe(false);
}, 180_000);
