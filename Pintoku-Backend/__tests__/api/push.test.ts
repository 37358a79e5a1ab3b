import {generateKeyPairSync} from 'node:crypto';
import {once} from 'node:events';
import http2 from 'node:http2';
import {json} from 'node:stream/consumers';
import {jwtVerify} from 'jose';
import {createApnsSender} from '../../services/push/apns';
import {waitUntil} from '../../test/waitUntil';
import {backend, user} from './setUpBackend';

const apnsToken = 'ab12'.repeat(16);
const {privateKey, publicKey} = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
});

let server;
let requests;
let respond;

beforeEach(async () => {
  requests = [];
  respond = response => response.end();
  server = http2.createServer(async (request, response) => {
    requests.push({
      headers: request.headers,
      session: request.stream.session,
      body: await json(request),
    });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  await backend.start({
    pushSender: createApnsSender({
      baseUrl,
      teamId: 'team',
      keyId: 'key',
      privateKey,
      bundleId: 'jp.example.app',
    }),
  });
  await user.call('registerPushDevice', {apnsToken});
});

afterEach(() => {
  server.close();
});

it('notifies the device over one connection with one provider token', async () => {
  const {id} = await user.explainProblem();
  await user.explainProblem();
  const [first, second] = await waitUntil(
    () => requests.length === 2 && requests,
  );
  const {protectedHeader} = await jwtVerify(
    first.headers.authorization.replace('bearer ', ''),
    publicKey,
    {issuer: 'team', maxTokenAge: '1h'},
  );

  expect(first.headers).toMatchObject({
    ':path': `/3/device/${apnsToken}`,
    'apns-topic': 'jp.example.app',
    'apns-push-type': 'alert',
  });
  expect(first.body).toMatchObject({
    aps: {alert: {title: 'かいせつが できたよ'}},
    explanationId: id,
  });
  expect(protectedHeader).toEqual({alg: 'ES256', kid: 'key'});
  expect(second.headers.authorization).toBe(first.headers.authorization);
  expect(second.session).toBe(first.session);
});

it('stops notifying an account whose device has signed in to another', async () => {
  const other = await backend.createUser();
  await other.call('registerPushDevice', {apnsToken});
  await user.explainProblem();
  const {id} = await other.explainProblem();
  await waitUntil(() => requests.length > 0);

  expect(requests.map(({body}) => body.explanationId)).toEqual([id]);
});

it('reconnects after a dropped connection, and forgets an unregistered device', async () => {
  respond = response =>
    requests.length === 1
      ? response.stream.session.destroy()
      : response.writeHead(410).end('{"reason":"Unregistered"}');
  await user.explainProblem();
  await waitUntil(() =>
    backend.context.database
      .selectFrom('sessions')
      .selectAll()
      .where('apnsToken', 'is', null)
      .executeTakeFirst(),
  );

  expect(requests).toHaveLength(2);
});
