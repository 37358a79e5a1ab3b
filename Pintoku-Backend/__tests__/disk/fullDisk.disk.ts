import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {sql} from 'kysely';
import {
  generationSettingsSchema,
  getSpeechCacheDirectory,
} from '../../generation';
import {createTaskRunner} from '../../generation/pipeline/tasks';
import {warmSpeechCache} from '../../generation/pipeline/warmSpeechCache';
import {truncateWriteAheadLog} from '../../services/erasure';
import {runMaintenance} from '../../services/maintenance';
import {createBlankImage} from '../../test/ApiClient';
import {TestBackend} from '../../test/TestBackend';
import {waitUntil} from '../../test/waitUntil';

const DISK_BYTE_COUNT = 16 * 2 ** 20;

let backend;
let user;

beforeEach(async () => {
  backend = new TestBackend();
  execFileSync('mount', [
    ...['--types', 'tmpfs', '--options', `size=${DISK_BYTE_COUNT}`, 'tmpfs'],
    backend.rootDirectory,
  ]);
  await backend.start();
  user = await backend.createUser();
});

afterEach(async () => {
  const {rows} = await sql`PRAGMA integrity_check`.execute(
    backend.context.database,
  );
  await backend.stop();
  execFileSync('umount', ['--lazy', backend.rootDirectory]);
  await backend.destroy();
  expect(rows).toEqual([{integrity_check: 'ok'}]);
});

/** Takes all free space and returns a function that gives it back. SQLite can still reuse a log that has grown before. */
async function fillDisk({canReuseLog = false} = {}) {
  const {context, rootDirectory} = backend;
  const fillerFile = path.join(rootDirectory, 'filler');
  await (canReuseLog
    ? sql`PRAGMA wal_checkpoint(RESTART)`.execute(context.database)
    : truncateWriteAheadLog(context));
  expect(() =>
    fs.writeFileSync(fillerFile, Buffer.alloc(DISK_BYTE_COUNT)),
  ).toThrow('ENOSPC');
  return () => fs.rmSync(fillerFile);
}

async function expectNarrated(explanation) {
  const {status, slides} = await user.waitUntilFinished(explanation);
  expect(status).toBe('ready');
  for (const {audioUrl} of slides) {
    expect((await user.fetchPath(audioUrl)).status).toBe(200);
  }
}

it('refuses writes and serves reads, and accepts the writes once space is back', async () => {
  const explanation = await user.explainProblem();
  const {id} = explanation;
  const imageId = await user.uploadImage();
  const {problems} = await user.call('listSimilarProblems', {id});
  const writes = Object.entries({
    signUp: {email: 'new@example.com', password: 'secret123', consent: true},
    sendChatMessage: {id, text: 'なんで？'},
    answerProblem: {id: problems[0].id, childAnswer: '1'},
    createPracticeProblems: {id},
    createExplanation: {imageId},
  });
  const listWriteCodes = () =>
    Promise.all(writes.map(([name, input]) => user.getCode(name, input)));
  const freeDisk = await fillDisk();
  // The session is then due to be extended.
  backend.clock.advanceDays(2);

  expect(await listWriteCodes()).toEqual(
    writes.map(() => 'SERVICE_UNAVAILABLE'),
  );
  expect(await user.listExplanationIds()).toEqual([id]);
  await expectNarrated(explanation);
  freeDisk();
  expect(await listWriteCodes()).toEqual(writes.map(() => 'OK'));
  expect((await user.call('getChat', {id})).messages).toHaveLength(2);
});

it.each([true, false])(
  'keeps nothing of a refused upload (canReuseLog %s)',
  async canReuseLog => {
    const image = new Blob([await createBlankImage().jpeg().toBuffer()]);
    const freeDisk = await fillDisk({canReuseLog});

    expect(await user.getCode('uploadImage', {image})).toBe(
      'SERVICE_UNAVAILABLE',
    );
    expect(backend.listMediaFiles()).toEqual([]);
    expect(
      await backend.context.database.selectFrom('images').selectAll().execute(),
    ).toEqual([]);
    freeDisk();
    await expectNarrated(await user.sendProblem());
  },
);

it('fails an explanation whose audio cannot be stored, without quota, and retries it', async () => {
  const resumeAttempts = backend.generator.pauseAttempts();
  const {id} = await user.sendProblem();
  const photoFiles = backend.listMediaFiles();
  const freeDisk = await fillDisk({canReuseLog: true});
  resumeAttempts();

  expect((await user.waitUntilFinished({id})).status).toBe('failed');
  expect(backend.listMediaFiles()).toEqual(photoFiles);
  expect(await user.getUsedCount()).toBe(0);
  freeDisk();
  await expectNarrated((await user.call('retryExplanation', {id})).explanation);
  expect(await user.getUsedCount()).toBe(1);
});

it('holds a job whose state cannot be stored, and finishes it once space is back', async () => {
  const resumeAttempts = backend.generator.pauseAttempts();
  const explanation = await user.sendProblem();
  const freeDisk = await fillDisk();
  resumeAttempts();
  await waitUntil(() =>
    backend.logLines.join().includes('job state was not saved'),
  );
  freeDisk();

  await expectNarrated(explanation);
  expect(await user.getUsedCount()).toBe(1);
});

it('refuses speech on demand until space is back', async () => {
  const {id} = await user.explainProblem();
  const {reply} = await user.call('sendChatMessage', {id, text: 'なんで？'});
  const freeDisk = await fillDisk();

  expect((await user.fetchPath(reply.audioUrl)).status).toBe(503);
  freeDisk();
  expect((await user.fetchPath(reply.audioUrl)).status).toBe(200);
});

it('deletes an account without space for VACUUM, and erases it once space is back', async () => {
  const other = await backend.createUser();
  await backend.seeders.seedHistory({accountId: other.accountId, count: 50});
  await truncateWriteAheadLog(backend.context);
  await other.explainProblem();
  await user.openParentGate();
  const freeDisk = await fillDisk({canReuseLog: true});
  await user.call('deleteAccount');

  expect(backend.logLines.join()).toContain('deleted data was not erased');
  expect(await user.getCode('getAccount')).toBe('UNAUTHORIZED');
  freeDisk();
  await runMaintenance(backend.context);
  expect(backend.findStoredTexts([user.email])).toEqual([]);
  expect(await other.listExplanationIds({limit: 100})).toHaveLength(51);
});

it('leaves no partial backup', async () => {
  const freeDisk = await fillDisk();

  await expect(backend.runAdmin('backup')).rejects.toMatchObject({
    code: 'SQLITE_FULL',
  });
  expect(fs.readdirSync(backend.context.backupDirectory)).toEqual([]);
  freeDisk();
  expect(await backend.runAdmin('backup')).toHaveLength(1);
});

it('narrates without the speech cache, and fills it once space is back', async () => {
  const cacheDirectory = getSpeechCacheDirectory(backend.dataDirectory);
  const runTask = createTaskRunner({
    ...generationSettingsSchema.parse({}),
    cacheDirectory,
  });
  const unitIds = ['E1/additionWithCarry'];
  const [sentence] = await runTask('listExampleSentences', unitIds[0]);
  const onError = jest.fn();
  const freeDisk = await fillDisk();
  const completion = warmSpeechCache(cacheDirectory, runTask, {
    onError,
    unitIds,
  });
  const [error] = await waitUntil(() => onError.mock.calls[0]);

  expect(error.code).toBe('ENOSPC');
  expect(fs.readdirSync(cacheDirectory)).toEqual([]);
  expect(await runTask('synthesizeSentence', sentence)).not.toHaveLength(0);
  freeDisk();
  await completion;
  expect(new Set(fs.readdirSync(cacheDirectory).map(path.extname))).toEqual(
    new Set(['.mp3']),
  );
});
