import {findKanjiWithoutRuby} from '@pintoku/common';
import {
  classifyChoices,
  isSmallEdit,
} from '../../services/explanations/problemTexts';
import {backend, user} from './setUpBackend';

const STORY =
  '赤い花が8本、白い花が5本あります。\n(1) 花はあわせて何本ありますか。\n(2) 赤い花は白い花より何本多いですか。';

function exhaustQuota() {
  return backend.seeders.setUsage({accountId: user.accountId, used: 5});
}

describe('choices', () => {
  it('counts each numbered calculation of a photo on its own', async () => {
    backend.generator.photoText = '計算しましょう。\n(1) 8+5\n(2) 9+7';
    const {imageId, choices, failureReason} = await user.explainProblem();
    expect([failureReason, choices.length]).toEqual(['needs_confirmation', 2]);

    const first = await user.explainProblem({imageId, problemText: choices[0]});
    expect(first.otherParts).toEqual([
      {problemText: choices[1], usesQuota: true},
    ]);
    const second = await user.explainProblem({
      imageId,
      problemText: choices[1],
    });

    expect(await user.listExplanationIds()).toEqual([second.id, first.id]);
    expect(await user.getUsedCount()).toBe(2);
  });

  it("counts a story's sub-questions once, even when sent together on the last unit of quota", async () => {
    await backend.seeders.setUsage({accountId: user.accountId, used: 4});
    backend.generator.photoText = STORY;
    const {imageId, choices} = await user.explainProblem();
    const parts = await Promise.all(
      choices.map(problemText => user.explainProblem({imageId, problemText})),
    );

    expect(parts).toMatchObject(
      choices.toReversed().map(problemText => ({
        status: 'ready',
        otherParts: [{problemText, usesQuota: false}],
      })),
    );
    expect(await user.getUsedCount()).toBe(5);
    expect(
      await user.getCode('createExplanation', {imageId, problemText: '9+7'}),
    ).toBe('QUOTA_EXCEEDED');
  });

  it('keeps the photo until its last part is deleted', async () => {
    backend.generator.photoText = '① 8+5\n② 9+7';
    const {imageId, imageUrl, choices} = await user.explainProblem();
    for (const problemText of choices) {
      await user.explainProblem({imageId, problemText});
    }
    const statuses = [];
    for (const id of await user.listExplanationIds()) {
      await user.call('deleteExplanation', {id});
      statuses.push((await user.fetchPath(imageUrl)).status);
    }

    expect(statuses).toEqual([200, 404]);
  });

  it.each([
    ['', ['$8+2$', '$8\\div 2$'], 'readings'],
    [
      '$7\\div 2$',
      [
        '$7\\div 2$\nあまりも求めましょう。',
        '$7\\div 2$\nわりきれるまで計算しましょう。',
      ],
      'readings',
    ],
    ['', ['$28+14$', '$63-37$'], 'problems'],
    [
      '',
      [
        '1本80円のペンがあります。\n3本では何円ですか。',
        '1本80円のペンがあります。\n5本では何円ですか。',
      ],
      'story',
    ],
  ])(
    'classifies the choices for "%s", %j, as %s',
    (problemText, choices, expected) => {
      expect(classifyChoices(problemText, choices, 'E4')).toBe(expected);
    },
  );
});

describe('corrections', () => {
  it('tells a small edit from another problem', () => {
    expect(isSmallEdit('$288-3$', '２８８÷３')).toBe(true);
    expect(
      isSmallEdit('$12+\\frac{1}{3}$', '$\\frac{1}{2}+\\frac{1}{3}$'),
    ).toBe(true);
    expect(isSmallEdit('$288-3$', '3x+4=19')).toBe(false);
  });

  it('replaces a ready explanation only once the new one is ready', async () => {
    const original = await user.explainProblem();
    const resumeAttempts = backend.generator.pauseAttempts();
    const correction = await user.sendProblem({
      imageId: original.imageId,
      problemText: '8+6',
      correctedId: original.id,
    });
    expect(await user.listExplanationIds()).toEqual([
      correction.id,
      original.id,
    ]);

    resumeAttempts();
    expect((await user.waitUntilFinished(correction)).problemText).toBe(
      '$8+6$',
    );
    expect(await user.listExplanationIds()).toEqual([correction.id]);
    expect((await user.fetchPath(original.imageUrl)).status).toBe(200);
  });

  it('makes one small edit of each image free, even with no quota left', async () => {
    const {imageId, hasFreeCorrection} = await user.explainProblem();
    await exhaustQuota();
    const corrected = await user.explainProblem({imageId, problemText: '8+6'});

    expect([hasFreeCorrection, corrected.hasFreeCorrection]).toEqual([
      true,
      false,
    ]);
    expect(await user.getUsedCount()).toBe(5);
    expect(
      await user.getCode('createExplanation', {imageId, problemText: '8+7'}),
    ).toBe('QUOTA_EXCEEDED');
  });

  it('counts a correction that is another problem', async () => {
    const {imageId} = await user.explainProblem();
    await user.explainProblem({imageId, problemText: '345+278'});

    expect(await user.getUsedCount()).toBe(2);
    expect(await user.listExplanationIds()).toHaveLength(1);
  });

  it('keeps the original and the free correction when the new text is rejected', async () => {
    const original = await user.explainProblem();
    const {imageId} = original;
    expect(
      (await user.explainProblem({imageId, problemText: '8÷0'})).status,
    ).toBe('rejected');
    expect(await user.waitUntilFinished(original)).toMatchObject({
      status: 'ready',
      hasFreeCorrection: true,
    });

    const corrected = await user.explainProblem({imageId, problemText: '8+9'});
    expect(await user.listExplanationIds()).toEqual([corrected.id]);
    expect(await user.getUsedCount()).toBe(1);
  });

  it("passes an unfinished explanation's reservation to its correction", async () => {
    await backend.seeders.setUsage({accountId: user.accountId, used: 4});
    const resumeAttempts = backend.generator.pauseAttempts();
    const {imageId} = await user.sendProblem();
    const correction = await user.sendProblem({imageId, problemText: '9+7'});
    resumeAttempts();

    expect((await user.waitUntilFinished(correction)).status).toBe('ready');
    expect(await user.listExplanationIds()).toEqual([correction.id]);
    expect(await user.getUsedCount()).toBe(5);
  });

  it('leaves a rejection as it was when its typed text is refused', async () => {
    backend.generator.photoText = 'ねこ';
    const rejected = await user.explainProblem();
    await exhaustQuota();

    expect(
      await user.getCode('createExplanation', {
        imageId: rejected.imageId,
        problemText: '9+7',
      }),
    ).toBe('QUOTA_EXCEEDED');
    expect(await user.waitUntilFinished(rejected)).toEqual(rejected);
  });
});

describe('worked examples', () => {
  async function openExample(client, unitId) {
    const {explanation} = await client.call('createExample', {
      profileId: client.profileId,
      unitId,
    });
    return client.waitUntilFinished(explanation);
  }

  it('suggests units for an unsupported problem, whose examples and practice use no quota', async () => {
    backend.generator.photoText =
      '3けたのたし算をつかうお話を、自由に作りましょう。';
    const {failureReason, suggestedUnits} = await user.explainProblem();
    await exhaustQuota();
    const example = await openExample(user, suggestedUnits[0].id);

    expect(failureReason).toBe('unsupported');
    expect(
      suggestedUnits.flatMap(unit =>
        findKanjiWithoutRuby(unit.topic + unit.exampleText),
      ),
    ).toEqual([]);
    expect(example).toMatchObject({
      status: 'ready',
      isExample: true,
      imageId: null,
      unitId: suggestedUnits[0].id,
    });
    expect(
      (await user.call('listSimilarProblems', {id: example.id})).problems,
    ).toHaveLength(3);
    expect(await user.getUsedCount()).toBe(5);
  });

  it('generates an example once and gives each account its own copy', async () => {
    const otherUser = await backend.createUser();
    const own = await openExample(user, 'E1/additionWithCarry');
    expect((await openExample(user, own.unitId)).id).toBe(own.id);
    const foreign = await openExample(otherUser, own.unitId);
    await user.call('deleteExplanation', {id: own.id});

    expect(backend.generator.requests).toHaveLength(1);
    expect((await otherUser.fetchPath(foreign.slides[0].audioUrl)).status).toBe(
      200,
    );
  });
});
