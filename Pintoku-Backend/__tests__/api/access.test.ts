import {ENDPOINTS} from '@pintoku/common';
import {backend, user} from './setUpBackend';

const ENDPOINT_ENTRIES = Object.entries(ENDPOINTS);
const OWNED_ID_FIELDS = ['imageId', 'profileId'];

/** Returns a valid input for any endpoint, made of the ids that `user` owns, and its media URLs. */
async function createResources() {
  const explanation = await user.explainProblem();
  const rejected = await user.explainProblem({problemText: 'ねこ'});
  const {id, imageId, profileId, unitId} = explanation;
  const {reply} = await user.call('sendChatMessage', {id, text: 'なんで？'});
  const {problems} = await user.call('listSimilarProblems', {id});
  const {problem} = await user.call('revealSolution', {id: problems[0].id});
  backend.clock.advanceDays(1);
  const {reviews} = await user.call('listReviews', {id: profileId});
  const pathIds = {
    explanations: id,
    profiles: profileId,
    similar: problem.id,
    reviews: reviews[0].id,
  };
  const fields = {
    imageId,
    profileId,
    unitId,
    maxViewedSlideIndex: 1,
    childAnswer: '1',
    text: 'なんで？',
    reason: 'other',
    isAccepted: true,
  };
  return {
    buildInput: ({path}) => ({...fields, id: pathIds[path.split('/')[1]]}),
    mediaUrls: [
      explanation.imageUrl,
      explanation.thumbnailUrl,
      explanation.slides[0].audioUrl,
      rejected.rejectionAudioUrl,
      reply.audioUrl,
      problem.promptAudioUrl,
      problem.hintAudioUrl,
      problem.solutionAudioUrl,
    ],
  };
}

it('needs a session on every private route, and the parent token on the gated ones', async () => {
  const unknownSession = backend.createClient('unknown');
  const gatedNames = [];
  for (const [name, {access}] of ENDPOINT_ENTRIES.filter(
    ([, endpoint]) => endpoint.access !== 'public',
  )) {
    expect([
      name,
      await backend.anonymous.getCode(name),
      await unknownSession.getCode(name),
    ]).toEqual([name, 'UNAUTHORIZED', 'UNAUTHORIZED']);
    if (
      access === 'parent' &&
      (await user.getCode(name)) === 'PARENT_GATE_REQUIRED'
    ) {
      gatedNames.push(name);
    }
  }

  expect(gatedNames).toEqual([
    'deleteAccount',
    'exportAccount',
    'submitPurchase',
    'deleteProfile',
    'getAnswerPage',
    'getLearningProgress',
  ]);
});

it("returns NOT_FOUND on every route called with another account's ids", async () => {
  const {buildInput} = await createResources();
  const otherUser = await backend.createUser();
  await Promise.all([user.openParentGate(), otherUser.openParentGate()]);
  const entries = ENDPOINT_ENTRIES.filter(
    ([, {path, request}]) =>
      path.includes(':id') ||
      OWNED_ID_FIELDS.some(field => field in request.shape),
  );

  for (const [name, endpoint] of entries) {
    expect([name, await otherUser.getCode(name, buildInput(endpoint))]).toEqual(
      [name, 'NOT_FOUND'],
    );
  }
  expect(
    await otherUser.getCode('createExplanation', {
      imageId: await otherUser.uploadImage(),
      profileId: user.profileId,
    }),
  ).toBe('NOT_FOUND');
  for (const [name, endpoint] of entries.filter(
    ([, {method}]) => method !== 'delete',
  )) {
    expect([name, await user.getCode(name, buildInput(endpoint))]).toEqual([
      name,
      'OK',
    ]);
  }
});

it('serves media to its owner only, and uncached', async () => {
  const {mediaUrls} = await createResources();
  const clients = [user, await backend.createUser(), backend.anonymous];

  for (const url of mediaUrls) {
    const responses = await Promise.all(
      clients.map(client => client.fetchPath(url)),
    );
    expect([url, ...responses.map(({status}) => status)]).toEqual([
      url,
      200,
      404,
      401,
    ]);
    expect(responses[0].headers.get('Cache-Control')).toBe('no-store');
  }
});

it('answers no odd value of any field with a server error', async () => {
  const {buildInput} = await createResources();
  await user.openParentGate();
  const oddValues = [
    null,
    -1,
    1e21,
    0.5,
    true,
    [],
    {a: {}},
    '',
    '\0',
    '$\\frac{$｜《',
    '__proto__',
    '('.repeat(90),
    '9^9^9^9',
    'x'.repeat(3000),
  ];

  for (const [name, endpoint] of ENDPOINT_ENTRIES) {
    const fieldNames = [
      ...Object.keys(endpoint.request.shape),
      ...(endpoint.path.includes(':id') ? ['id'] : []),
    ];
    for (const field of fieldNames) {
      const codes = await Promise.all(
        oddValues.map(value =>
          user.getCode(name, {...buildInput(endpoint), [field]: value}),
        ),
      );
      expect([name, field, codes.indexOf('INTERNAL_ERROR')]).toEqual([
        name,
        field,
        -1,
      ]);
    }
  }
}, 180_000);

it('refuses a malformed request with a code', async () => {
  const json = {'Content-Type': 'application/json'};
  const cases = [
    ['/auth/login', json, '{"email":', 400, 'VALIDATION_FAILED'],
    ['/auth/login', json, '[]', 400, 'VALIDATION_FAILED'],
    ['/auth/login', {}, 'plain text', 400, 'VALIDATION_FAILED'],
    [
      '/auth/login',
      {...json, 'Content-Encoding': 'gzip'},
      '{}',
      400,
      'VALIDATION_FAILED',
    ],
    ['/auth/login', json, `"${'x'.repeat(200_000)}"`, 413, 'PAYLOAD_TOO_LARGE'],
    [
      '/images',
      {'Content-Type': 'multipart/form-data'},
      'x',
      400,
      'VALIDATION_FAILED',
    ],
    [
      '/images',
      {'Content-Type': 'multipart/form-data; boundary=b'},
      '--b\r\n',
      400,
      'VALIDATION_FAILED',
    ],
    ['/explanations/%E0%A4/retry', json, '{}', 400, 'VALIDATION_FAILED'],
    ['/unknown', json, '{}', 404, 'NOT_FOUND'],
  ];

  for (const [path, headers, body, status, code] of cases) {
    const response = await user.fetchPath(path, {
      method: 'POST',
      headers,
      body,
    });
    expect([path, response.status, await response.json()]).toEqual([
      path,
      status,
      {success: false, code, message: expect.any(String)},
    ]);
  }
});

it('logs routes without credentials, tokens, searches or chat text', async () => {
  await createResources();
  await user.openParentGate();
  await user.call('signIn', {email: user.email, password: user.password});
  await user.call('listExplanations', {query: 'secret-search'});
  const {url} = await user.call('exportAccount');
  await (await user.fetchPath(url)).arrayBuffer();
  const log = backend.logLines.join('');

  expect(log).toContain('"route":"/explanations/:id/chat"');
  expect(
    [
      user.email,
      user.password,
      user.token,
      user.parentToken,
      url,
      'secret-search',
      'なんで',
    ].filter(secret => log.includes(secret)),
  ).toEqual([]);
});
