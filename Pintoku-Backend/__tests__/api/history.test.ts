import {backend, user} from './setUpBackend';

it('pages newest first without gaps or repeats while rows come and go', async () => {
  await backend.seeders.seedHistory({
    accountId: user.accountId,
    count: 25,
    dayCount: 0,
  });
  const expectedIds = await user.listExplanationIds();
  const pages = [await user.call('listExplanations', {limit: 10})];
  await user.call('deleteExplanation', {id: expectedIds[9]});
  await user.explainProblem();
  while (pages.at(-1).nextCursor) {
    pages.push(
      await user.call('listExplanations', {
        limit: 10,
        cursor: pages.at(-1).nextCursor,
      }),
    );
  }
  const items = pages.flatMap(page => page.explanations);
  const timestamps = items.map(item => item.createdAt);

  expect(pages.map(page => page.explanations.length)).toEqual([10, 10, 5]);
  expect(items.map(item => item.id)).toEqual(expectedIds);
  expect(timestamps).toEqual(timestamps.toSorted().reverse());
  expect(await user.getCode('listExplanations', {cursor: 'bad'})).toBe(
    'VALIDATION_FAILED',
  );
});

it('finds a topic by kanji or either kana, and takes wildcards as text', async () => {
  const {id, topic} = await user.explainProblem();

  for (const query of [
    'たし算',
    '足し算',
    'たしざん',
    'ﾀｼｻﾞﾝ',
    'くりあがりのたし',
    '上がりの　たし',
    topic,
    ' ',
  ]) {
    expect([query, await user.listExplanationIds({query})]).toEqual([
      query,
      [id],
    ]);
  }
  for (const query of ['%', '_', 'た%ん', 'ひきざん', "' OR 1=1 --"]) {
    expect([query, await user.listExplanationIds({query})]).toEqual([
      query,
      [],
    ]);
  }
});

it('filters by the grade at the time of sending and by profile, with one quota for siblings', async () => {
  await user.openParentGate();
  const {profile} = await user.call('createProfile', {
    nickname: 'そら',
    grade: 'E3',
  });
  const earlier = await user.explainProblem();
  await user.call('updateProfile', {id: user.profileId, grade: 'E3'});
  const later = await user.explainProblem();
  const siblings = await user.explainProblem({profileId: profile.id});

  expect(await user.listExplanationIds({grade: 'E2'})).toEqual([earlier.id]);
  expect(await user.listExplanationIds({grade: 'E3'})).toEqual([
    siblings.id,
    later.id,
  ]);
  expect(await user.listExplanationIds({profileId: user.profileId})).toEqual([
    later.id,
    earlier.id,
  ]);
  expect(await user.getUsedCount()).toBe(3);
});

it('tells a device which cached explanations are gone', async () => {
  const [kept, deleted] = [
    await user.explainProblem(),
    await user.explainProblem(),
  ];
  const foreign = await (await backend.createUser()).explainProblem();
  await user.call('deleteExplanation', {id: deleted.id});
  const {deletedIds} = await user.call('findDeletedExplanations', {
    ids: [kept.id, deleted.id, foreign.id],
  });

  expect(deletedIds).toEqual([deleted.id, foreign.id]);
});

it('never lowers the viewed slide index', async () => {
  const {id, slides} = await user.explainProblem();
  const saveProgress = maxViewedSlideIndex =>
    user.getCode('saveSlideProgress', {id, maxViewedSlideIndex});

  expect([
    await saveProgress(2),
    await saveProgress(1),
    await saveProgress(slides.length),
  ]).toEqual(['OK', 'OK', 'VALIDATION_FAILED']);
  expect((await user.waitUntilFinished({id})).maxViewedSlideIndex).toBe(2);
});
