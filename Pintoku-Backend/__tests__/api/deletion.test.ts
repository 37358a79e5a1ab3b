import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {range} from 'es-toolkit';
import {strFromU8, unzipSync} from 'fflate';
import {sql} from 'kysely';
import {RATE_LIMITS} from '../../services/limits';
import {runMaintenance} from '../../services/maintenance';
import {waitUntil} from '../../test/waitUntil';
import {backend, user} from './setUpBackend';

const NICKNAME = '<b>"ひみつ"</b>';
const CHAT_TEXT = 'なんで５をわけるのかしら';

/** Uses every feature that stores something, and returns texts that identify the data. */
async function createActivity(client) {
  await client.openParentGate();
  await client.call('updateProfile', {
    id: client.profileId,
    nickname: NICKNAME,
  });
  const {id, imageId} = await client.explainProblem();
  const {reply} = await client.call('sendChatMessage', {id, text: CHAT_TEXT});
  const {problems} = await client.call('listSimilarProblems', {id});
  const apnsToken = 'ab12'.repeat(16);
  const receipt = `fake:standard_monthly:${randomUUID()}`;
  await client.fetchPath(reply.audioUrl);
  await client.call('answerProblem', {
    id: problems[0].id,
    childAnswer: '987654321',
  });
  await client.call('createReport', {id, reason: 'other'});
  await client.call('registerPushDevice', {apnsToken});
  await client.call('submitPurchase', {store: 'appStore', receipt});
  await client.call(
    'redeemInviteCode',
    await backend.seeders.seedInviteCode({}),
  );
  await client.call('requestPasswordReset', {email: client.email});
  return {
    id,
    explanationTexts: [
      id,
      imageId,
      reply.id,
      problems[0].id,
      CHAT_TEXT,
      '987654321',
    ],
    accountTexts: [
      client.email,
      client.accountId,
      client.profileId,
      NICKNAME,
      apnsToken,
      receipt,
    ],
  };
}

function postDeletionForm(fields) {
  return backend.anonymous.fetchPath('/account-deletion', {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
}

describe('an explanation', () => {
  it('takes its photo, audio, chat and problems along at once, and leaves the usage', async () => {
    const {id, explanationTexts} = await createActivity(user);
    await user.call('deleteExplanation', {id});

    expect(backend.findStoredTexts(explanationTexts)).toEqual([]);
    expect(backend.listMediaFiles()).toEqual([]);
    expect(await user.getCode('getExplanation', {id})).toBe('NOT_FOUND');
    expect(await user.getUsedCount()).toBe(1);
  });

  it('stops its generation and frees its worker and its reservation', async () => {
    backend.generator.pauseAttempts();
    const explanations = [
      await user.sendProblem(),
      await user.sendProblem(),
      await user.sendProblem(),
    ];
    await waitUntil(() => backend.generator.requests.length === 2);
    await user.call('deleteExplanation', {id: explanations[0].id});
    await waitUntil(() => backend.generator.requests.length === 3);

    expect(backend.findStoredTexts([explanations[0].imageId])).toEqual([]);
    expect((await user.call('getAccount')).usage).toMatchObject({
      used: 0,
      reserved: 2,
    });
  });

  it('leaves no audio when it is deleted while the audio is being written', async () => {
    const {media} = backend.context;
    const resumeAttempts = backend.generator.pauseAttempts();
    const {id} = await user.sendProblem();
    const writeFile = media.writeFile.bind(media);
    let deletion;
    media.writeFile = async (...file) => {
      await (deletion ??= user.call('deleteExplanation', {id}));
      await writeFile(...file);
    };
    resumeAttempts();
    await waitUntil(() => deletion);
    await backend.stop();

    expect(backend.listMediaFiles()).toEqual([]);
  });
});

it("removes a child's history and keeps the sibling's and the last profile", async () => {
  const {explanationTexts} = await createActivity(user);
  const {profile} = await user.call('createProfile', {
    nickname: 'そら',
    grade: 'E1',
  });
  const kept = await user.explainProblem({profileId: profile.id});
  await user.call('deleteProfile', {id: user.profileId});

  expect(backend.findStoredTexts([...explanationTexts, NICKNAME])).toEqual([]);
  expect(await user.waitUntilFinished(kept)).toEqual(kept);
  expect(await user.getCode('deleteProfile', {id: profile.id})).toBe(
    'PROFILE_REQUIRED',
  );
});

describe('an account', () => {
  it('leaves nothing in the data directory, even in mid-generation', async () => {
    const other = await backend.createUser();
    const {explanationTexts, accountTexts} = await createActivity(user);
    // Interleaved rows split pages, which leaves stale copies behind.
    await Promise.all(
      [user, other].map(({accountId}) =>
        backend.seeders.seedHistory({accountId, count: 90}),
      ),
    );
    const texts = [
      ...explanationTexts,
      ...accountTexts,
      ...(await user.listExplanationIds({limit: 100})),
    ];
    const {socket} = await backend.connectSocket(user.token);
    backend.generator.pauseAttempts();
    await user.sendProblem();
    expect(backend.findStoredTexts(texts)).toEqual(texts);
    await user.call('deleteAccount');

    expect(backend.findStoredTexts(texts)).toEqual([]);
    await waitUntil(() => socket.disconnected);
    expect(await user.getCode('getAccount')).toBe('UNAUTHORIZED');
    expect(await other.listExplanationIds({limit: 100})).toHaveLength(90);
    expect(
      await backend.anonymous.getCode('signUp', {
        email: user.email,
        password: user.password,
        consent: true,
      }),
    ).toBe('OK');
  });

  it('is deleted from the web page with the password and a confirmation', async () => {
    const form = {
      email: user.email,
      password: user.password,
      confirmation: 'yes',
    };
    const echoed = await postDeletionForm({...form, email: '"><script>'});

    expect(await echoed.text()).toContain('value="&quot;&gt;&lt;script&gt;"');
    expect((await postDeletionForm({...form, confirmation: ''})).status).toBe(
      400,
    );
    expect(
      await (await postDeletionForm({...form, password: 'wrong1234'})).text(),
    ).toContain('パスワードが違います');
    expect(await user.getCode('getAccount')).toBe('OK');
    expect(await (await postDeletionForm(form)).text()).toContain(
      '削除しました',
    );
    expect(backend.findStoredTexts([user.email])).toEqual([]);
  });

  it('is exported with its photos and without secrets or other accounts', async () => {
    await (await backend.createUser()).explainProblem();
    await createActivity(user);
    const {url} = await user.call('exportAccount');
    const response = await backend.anonymous.fetchPath(url);
    const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
    const [account, history] = ['account.json', 'history.json'].map(name =>
      JSON.parse(strFromU8(files[name])),
    );

    expect(account).toMatchObject({
      account: {email: user.email},
      profiles: [{nickname: NICKNAME}],
      usage: [{used: 1}],
    });
    expect(JSON.stringify(account)).not.toMatch(/argon2|fake:/);
    expect(history).toMatchObject([
      {
        chatMessages: [{text: CHAT_TEXT}, {role: 'tutor'}],
        attempts: [{isCorrect: 0}],
        reviews: [{dueDate: '2027-06-11'}],
      },
    ]);
    expect(
      Object.keys(files).filter(name => name.startsWith('photos/')),
    ).toEqual([`photos/${history[0].imageId}.jpeg`]);
  });
});

describe('a database too large to rewrite at once', () => {
  /** Deletion frees pages, and only VACUUM returns them. */
  async function isRewritten() {
    const {rows} = await sql`PRAGMA freelist_count`.execute(
      backend.context.database,
    );
    return rows[0].freelist_count === 0;
  }

  // prettier-ignore
  it.each([
    ['at 04:00 in Japan', '06-10T12:00', ['06-10T13:00', '06-11T03:55', '06-11T04:05']],
    ['at the next 04:00 when the deletion is under an hour old', '06-11T03:45', ['06-11T04:15', '06-11T05:00', '06-12T04:55']],
    ['after a week of missed nights', '06-10T12:00', ['06-17T11:00', '06-17T13:00']],
  ])('is rewritten %s', async (_name, deletionTime, maintenanceTimes) => {
    const setTime = time => backend.clock.setTime(`2027-${time}:00+09:00`);
    setTime(deletionTime);
    const {explanationTexts, accountTexts} = await createActivity(user);
    await backend.context.rateLimiter.consumePoints(
      'vacuumedMegabytes',
      'server',
      RATE_LIMITS.vacuumedMegabytes.points,
    );
    await user.call('deleteAccount');
    for (const time of maintenanceTimes) {
      expect(await isRewritten()).toBe(false);
      setTime(time);
      await runMaintenance(backend.context);
    }

    expect(await isRewritten()).toBe(true);
    expect(backend.findStoredTexts([...explanationTexts, ...accountTexts])).toEqual([]);
  });
});

describe('maintenance', () => {
  it('removes unused uploads after a day, and rejections after a week', async () => {
    const ready = await user.explainProblem();
    const rejected = await user.explainProblem({problemText: 'ねこ'});
    const imageIds = [
      ready.imageId,
      rejected.imageId,
      await user.uploadImage(),
    ];
    const keptCounts = [];
    for (const dayCount of [0.9, 0.2, 6]) {
      backend.clock.advanceDays(dayCount);
      await runMaintenance(backend.context);
      keptCounts.push(
        imageIds.filter(id => backend.listMediaFiles().join().includes(id))
          .length,
      );
    }

    expect(keptCounts).toEqual([3, 2, 1]);
    expect(await user.waitUntilFinished(ready)).toEqual(ready);
  });

  it('removes files whose rows were deleted just before a crash', async () => {
    const other = await backend.createUser();
    await Promise.all([user.explainProblem(), other.explainProblem()]);
    const {database} = backend.context;
    await database
      .deleteFrom('accounts')
      .where('id', '=', other.accountId)
      .execute();
    await database.deleteFrom('explanations').execute();
    await runMaintenance(backend.context);

    expect(backend.listMediaFiles()).toEqual([]);
  });
});

describe('backup', () => {
  it('restores to the moment that it was taken, with an unfinished job', async () => {
    const ready = await user.explainProblem();
    backend.generator.pauseAttempts();
    const unfinished = await user.sendProblem();
    const [{directory}] = await backend.runAdmin('backup');
    await user.call('deleteExplanation', {id: ready.id});
    await backend.start({dataDirectory: directory});

    expect(await user.waitUntilFinished(ready)).toEqual(ready);
    expect((await user.waitUntilFinished(unfinished)).status).toBe('ready');
    expect(await user.getUsedCount()).toBe(2);
  });

  it('has the files of every explanation that it holds, despite concurrent deletions', async () => {
    await backend.seeders.seedHistory({accountId: user.accountId, count: 20});
    const ids = await user.listExplanationIds();
    const [[{directory}]] = await Promise.all([
      backend.runAdmin('backup'),
      ...range(10).map(index =>
        user.call('deleteExplanation', {id: ids[index]}),
      ),
    ]);
    await backend.start({dataDirectory: directory});
    const restoredIds = await user.listExplanationIds();
    const restored = await Promise.all(
      restoredIds.map(id => user.waitUntilFinished({id})),
    );

    expect(restoredIds).toEqual(expect.arrayContaining(ids.slice(10)));
    expect(
      restored.flatMap(({slides}) => slides).filter(slide => !slide.audioUrl),
    ).toEqual([]);
  });

  it('expires within 30 days', async () => {
    const [{directory}] = await backend.runAdmin('backup');
    const states = [];
    for (const dayCount of [28, 1.5]) {
      backend.clock.advanceDays(dayCount);
      await runMaintenance(backend.context);
      states.push(fs.existsSync(directory));
    }

    expect(states).toEqual([true, false]);
  });
});
