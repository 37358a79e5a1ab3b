import {generateKeyPairSync} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import dotenv from 'dotenv';
import {createIntegrations} from '../../createIntegrations';
import {renderPhoto} from '../../dev/seed/renderPhoto';
import {generationSettingsSchema} from '../../generation/settings';
import {serverSettingsSchema, storageSettingsSchema} from '../../settings';
import {ApiClient} from '../../test/ApiClient';
import {ServerProcess} from '../../test/ServerProcess';

let directory;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'pintoku-'));
});

afterEach(() => fs.rmSync(directory, {recursive: true}));

it('explains a photo through `npm start`, accepts no fake receipt, and stops on SIGTERM', async () => {
  const server = new ServerProcess(['npm', 'start'], {
    PORT: '0',
    LISTEN_ADDRESS: '127.0.0.1',
    DATA_DIRECTORY: directory,
    GENERATION_WORKER_COUNT: '1',
  });
  try {
    const client = new ApiClient(await server.waitForUrl(/"port":(\d+)/));
    const credentials = {email: 'parent@example.com', password: 'secret123'};
    await client.call('getHealth');
    ({token: client.token} = await client.call('signUp', {
      ...credentials,
      consent: true,
    }));
    await client.call('createProfile', {nickname: 'はる', grade: 'E2'});
    await client.openParentGate(credentials.password);
    const imageId = await client.uploadImage(await renderPhoto('47+38='));
    const {slides} = await client.explainProblem({imageId});

    expect(slides.at(-1).bodyRuby).toContain('85');
    expect((await client.fetchPath(slides[0].audioUrl)).status).toBe(200);
    expect(
      await client.getCode('submitPurchase', {
        store: 'appStore',
        receipt: 'fake:premium_monthly:1',
      }),
    ).toBe('BILLING_UNAVAILABLE');
  } finally {
    await server.sendSignal('SIGTERM');
  }
  expect(await server.exitCode).toBe(0);
}, 240_000);

it('lists every setting in env.example', () => {
  const example = dotenv.parse(
    fs.readFileSync(path.join(__dirname, '../../env.example')),
  );
  const names = [
    serverSettingsSchema,
    storageSettingsSchema.in,
    generationSettingsSchema,
  ].flatMap(schema => Object.keys(schema.shape));

  expect(Object.keys(example).sort()).toEqual(names.sort());
});

it.each([
  [{PORT: 'eighty'}, 'PORT'],
  [
    {SMTP_URL: 'https://mail.example.com', MAIL_FROM: 'a@example.com'},
    'SMTP_URL',
  ],
  [{APNS_KEY_ID: 'key'}, 'APNS_TEAM_ID and APNS_KEY_FILE missing'],
  [
    {GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: 'missing.json'},
    'cannot use missing.json: ENOENT',
  ],
])('refuses the settings %j', (environment, expected) => {
  expect(() => serverSettingsSchema.parse(environment)).toThrow(expected);
});

it('builds a client for exactly the services that have settings', () => {
  const keyFile = path.join(directory, 'key.p8');
  const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  fs.writeFileSync(keyFile, privateKey.export({type: 'pkcs8', format: 'pem'}));
  const settings = serverSettingsSchema.parse({
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_KEY_FILE: keyFile,
  });

  expect(createIntegrations(settings)).toEqual({
    storeClients: {appStore: {fetchSubscription: expect.any(Function)}},
  });
});
