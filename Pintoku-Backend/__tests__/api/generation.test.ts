import fs from 'node:fs';
import {findKanjiWithoutRuby} from '@pintoku/common';
import {countBy, identity, range} from 'es-toolkit';
import {sql} from 'kysely';
import {ServerProcess} from '../../test/ServerProcess';
import {waitUntil} from '../../test/waitUntil';
import {backend, user} from './setUpBackend';

async function getSendCode(client) {
  return client.getCode('createExplanation', {
    imageId: await client.uploadImage(),
  });
}

function waitForAttempts(count) {
  return waitUntil(() => backend.generator.requests.length >= count);
}

describe('a send', () => {
  it('ends in hint-first slides with ruby and audio', async () => {
    const {status, slides, topic} = await user.explainProblem();
    const audio = await user.fetchPath(slides[0].audioUrl, {
      headers: {Range: 'bytes=0-1'},
    });

    expect(status).toBe('ready');
    expect(slides.map(slide => slide.stepType).join()).toMatch(
      /^(hint,)+(solution,)+answer$/,
    );
    expect(slides.at(-1).bodyRuby).toContain('13');
    expect(
      [topic, ...slides.map(slide => slide.bodyRuby)].flatMap(
        findKanjiWithoutRuby,
      ),
    ).toEqual([]);
    expect([audio.status, audio.headers.get('Content-Type')]).toEqual([
      206,
      'audio/mpeg',
    ]);
    expect(await user.getUsedCount()).toBe(1);
  });

  it('sends its statuses in order and one notification, to its owner only', async () => {
    const otherUser = await backend.createUser();
    const own = await backend.connectSocket(user.token);
    const foreign = await backend.connectSocket(otherUser.token);
    backend.generator.failureCount = 1;
    const {id} = await user.explainProblem();
    const foreignExplanation = await otherUser.explainProblem();
    await waitUntil(() => own.readyEvents.length && foreign.readyEvents.length);

    expect(own.statusEvents.map(event => event.status)).toEqual([
      'queued',
      'reading',
      'composing',
      'voicing',
      'ready',
    ]);
    expect(own.readyEvents).toEqual([
      {
        explanationId: id,
        profileId: user.profileId,
        title: 'かいせつが できたよ',
        body: 'くりあがりの たしざん',
      },
    ]);
    expect(
      new Set(foreign.statusEvents.map(event => event.explanationId)),
    ).toEqual(new Set([foreignExplanation.id]));
  });

  it('returns the same explanation when repeated, unfinished or ready', async () => {
    const imageId = await user.uploadImage();
    const copies = await Promise.all(
      range(5).map(() => user.explainProblem({imageId})),
    );
    copies.push(await user.sendProblem({imageId}));

    expect(new Set(copies.map(({id}) => id)).size).toBe(1);
    expect(await user.getUsedCount()).toBe(1);
  });

  it('needs a profile', async () => {
    const {token} = await backend.anonymous.call('signUp', {
      email: 'new@example.com',
      password: 'secret123',
      consent: true,
    });

    expect(await getSendCode(backend.createClient(token))).toBe(
      'PROFILE_REQUIRED',
    );
  });

  it('has text-only slides when speech failed or a file is gone', async () => {
    const narrated = await user.explainProblem();
    fs.rmSync(backend.context.media.getPath(narrated.slides[0].audioKey));
    backend.generator.hasAudio = false;
    const silent = await user.explainProblem();
    const {slides} = await user.waitUntilFinished(narrated);

    expect(silent).toMatchObject({
      status: 'ready',
      slides: silent.slides.map(() => ({audioUrl: null})),
    });
    expect(slides.slice(0, 2).map(slide => slide.audioUrl)).toEqual([
      null,
      narrated.slides[1].audioUrl,
    ]);
    expect((await user.fetchPath(narrated.slides[0].audioUrl)).status).toBe(
      404,
    );
  });
});

describe('quota', () => {
  it('admits 5 of 20 concurrent sends on a free account', async () => {
    const imageIds = await Promise.all(range(20).map(() => user.uploadImage()));
    const codes = await Promise.all(
      imageIds.map(imageId => user.getCode('createExplanation', {imageId})),
    );
    const ids = await user.listExplanationIds();
    await Promise.all(ids.map(id => user.waitUntilFinished({id})));

    expect(countBy(codes, identity)).toEqual({OK: 5, QUOTA_EXCEEDED: 15});
    expect(ids).toHaveLength(5);
    expect((await user.call('getAccount')).usage).toMatchObject({
      used: 5,
      reserved: 0,
    });
  });

  it.each([
    ['standard_monthly', 50],
    ['standard_yearly', 50],
    ['premium_monthly', 200],
  ])('stops %s at %i', async (planId, monthlyQuota) => {
    const subscriber = await backend.createUser({
      planId,
      used: monthlyQuota - 1,
    });

    expect(await getSendCode(subscriber)).toBe('OK');
    expect(await getSendCode(subscriber)).toBe('QUOTA_EXCEEDED');
  });

  it('resets at midnight in Japan and counts a send in the month of its request', async () => {
    backend.clock.setTime('2027-06-30T23:55:00+09:00');
    await backend.seeders.setUsage({accountId: user.accountId, used: 4});
    const resumeAttempts = backend.generator.pauseAttempts();
    const lastOfJune = await user.sendProblem();
    expect(await getSendCode(user)).toBe('QUOTA_EXCEEDED');

    backend.clock.setTime('2027-06-30T15:00:00Z');
    resumeAttempts();
    await user.waitUntilFinished(lastOfJune);
    expect((await user.call('getAccount')).usage).toMatchObject({
      yearMonth: '2027-07',
      used: 0,
    });
    expect(await backend.runAdmin('usage --month 2027-06')).toMatchObject([
      {used: 5},
    ]);
    expect(await getSendCode(user)).toBe('OK');
  });

  it('does not count or retry a rejection', async () => {
    backend.generator.photoText = 'ねこが すきです';

    expect(await user.explainProblem()).toMatchObject({
      status: 'rejected',
      failureReason: 'no_math',
      slides: [],
    });
    expect(backend.generator.requests).toHaveLength(1);
    expect((await user.call('getAccount')).usage).toMatchObject({
      used: 0,
      reserved: 0,
    });
  });
});

describe('failure', () => {
  it('fails after two retries without using quota, and retries the same text on request', async () => {
    backend.generator.failureCount = 3;
    const failed = await user.explainProblem({problemText: '9+7'});

    expect(failed).toMatchObject({
      status: 'failed',
      failureReason: 'generation_failed',
    });
    expect(backend.generator.requests).toHaveLength(3);
    expect(await user.getUsedCount()).toBe(0);

    const {explanation} = await user.call('retryExplanation', {id: failed.id});
    expect(await user.waitUntilFinished(explanation)).toMatchObject({
      status: 'ready',
      problemText: '$9+7$',
    });
    expect(await user.listExplanationIds()).toEqual([explanation.id]);
    expect(await user.getUsedCount()).toBe(1);
  });

  it('spends no attempt on an orderly restart', async () => {
    backend.generator.pauseAttempts();
    const explanation = await user.sendProblem();
    const {generator} = backend;
    for (const attemptCount of [1, 2, 3]) {
      await waitUntil(() => generator.requests.length === attemptCount);
      await backend.start({generator});
    }
    await backend.start();

    expect((await user.waitUntilFinished(explanation)).status).toBe('ready');
  });

  it('resumes after SIGKILL in mid-generation and counts each explanation once', async () => {
    // The child process has the real clock.
    backend.clock.setTime(new Date().toISOString());
    const client = await backend.createUser();
    await backend.stop();
    const server = new ServerProcess([
      process.execPath,
      ...'--import tsx Pintoku-Backend/dev/index.ts --port 0 --generator succeed'.split(
        ' ',
      ),
      `--data-directory=${backend.dataDirectory}`,
    ]);
    let explanations;
    try {
      backend.redirectClients(await server.waitForUrl(/http:\S+:(\d+)/));
      const imageIds = await Promise.all(
        range(5).map(() => client.uploadImage()),
      );
      explanations = await Promise.all(
        imageIds.map(imageId => client.sendProblem({imageId})),
      );
    } finally {
      await server.sendSignal('SIGKILL');
    }
    await backend.start();
    const finished = await Promise.all(
      explanations.map(explanation => client.waitUntilFinished(explanation)),
    );

    expect(backend.generator.requests.length).toBeGreaterThan(0);
    expect(finished.map(({status}) => status)).toEqual(Array(5).fill('ready'));
    expect(await client.getUsedCount()).toBe(5);
  }, 180_000);

  it('refuses writes and keeps serving reads while the database cannot grow', async () => {
    const {id, imageId} = await user.explainProblem();
    const {database} = backend.context;
    const sendLongText = () =>
      user.getCode('createExplanation', {
        imageId,
        problemText: '𠮷'.repeat(1000),
      });
    await sql`VACUUM`.execute(database);
    await sql`PRAGMA max_page_count = 1`.execute(database);

    expect(await sendLongText()).toBe('SERVICE_UNAVAILABLE');
    expect(await user.listExplanationIds()).toEqual([id]);
    await sql`PRAGMA max_page_count = 100000`.execute(database);
    expect(await sendLongText()).toBe('OK');
  });
});

describe('queue', () => {
  it("starts a newcomer's job before a busy account's backlog", async () => {
    const busyUser = await backend.createUser({
      planId: 'premium_monthly',
      grade: 'E1',
    });
    const resumeAttempts = backend.generator.pauseAttempts();
    await Promise.all(
      range(10).map(() => busyUser.sendProblem({problemText: '8+5'})),
    );
    await user.sendProblem({problemText: '8+5'});
    resumeAttempts();
    await waitForAttempts(11);

    // Two jobs were already running, and one more of the busy account shares the newcomer's round.
    expect(
      backend.generator.requests.findIndex(({grade}) => grade === 'E2'),
    ).toBe(3);
  });

  it('refuses past its limit and accepts the same upload later', async () => {
    await backend.start({maxQueueLength: 2});
    const resumeAttempts = backend.generator.pauseAttempts();
    const first = await user.sendProblem();
    await user.sendProblem();
    const imageId = await user.uploadImage();

    expect(await user.getCode('createExplanation', {imageId})).toBe(
      'QUEUE_FULL',
    );
    resumeAttempts();
    await user.waitUntilFinished(first);
    expect(await user.getCode('createExplanation', {imageId})).toBe('OK');
  });

  it('limits the generations that quota does not count', async () => {
    const {rateLimiter} = backend.context;
    await Promise.all(
      range(199).map(() =>
        rateLimiter.consumePoints('uncountedGenerations', user.accountId),
      ),
    );

    expect((await user.explainProblem()).status).toBe('ready');
    expect((await user.explainProblem({problemText: 'ねこ'})).status).toBe(
      'rejected',
    );
    expect(await getSendCode(user)).toBe('RATE_LIMITED');
  });
});
