import {generateKeyPairSync} from 'node:crypto';
import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import express, {type Request, type Response} from 'express';
import {jwtVerify, SignJWT} from 'jose';
import {parseBearerToken} from '../routes/EndpointRouter';
import {createAppStoreClient} from '../services/billing/appStore';
import {createGooglePlayClient} from '../services/billing/googlePlay';

const APP_ID = 'jp.example.app';
const ACCESS_TOKEN = 'play-access-token';
const PLAY_PATH = `/androidpublisher/v3/applications/${APP_ID}/purchases`;

const appleKeys = generateKeyPairSync('ec', {namedCurve: 'P-256'});
const googleKeys = generateKeyPairSync('rsa', {modulusLength: 2048});

type Fields = Record<string, unknown>;

export function signApplePayload(payload: Fields): Promise<string> {
  return new SignJWT(payload)
    .setProtectedHeader({alg: 'ES256'})
    .sign(appleKeys.privateKey);
}

/** Answers as the App Store Server API and the Google Play Developer API document, and checks credentials. */
export class MockStoreServer {
  /** By any transaction id of the subscription. */
  readonly appleSubscriptions = new Map<
    string,
    {host?: string; status: number; transaction: Fields; renewal?: Fields}
  >();
  readonly playPurchases = new Map<string, Fields>();
  /** Requests whose path matches get a 503. */
  failingPathPattern?: RegExp;
  private server!: Server;

  async start(): Promise<this> {
    this.server = express()
      .use((request, response, next) =>
        this.failingPathPattern?.test(request.path)
          ? response.sendStatus(503)
          : next(),
      )
      .get('/:host/inApps/v1/subscriptions/:id', (request, response) =>
        this.sendAppleStatuses(request, response),
      )
      .post('/token', express.urlencoded(), async ({body}, response) => {
        const {payload} = await jwtVerify(
          body.assertion,
          googleKeys.publicKey,
          {
            issuer: 'billing@example.com',
            audience: `${this.getUrl()}/token`,
            maxTokenAge: '1h',
          },
        );
        const isValid =
          body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
          payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
        response
          .status(isValid ? 200 : 400)
          .json({access_token: ACCESS_TOKEN, expires_in: 3599});
      })
      .use(PLAY_PATH, (request, response, next) =>
        parseBearerToken(request.get('Authorization')) === ACCESS_TOKEN
          ? next()
          : response.sendStatus(401),
      )
      .get(
        `${PLAY_PATH}/subscriptionsv2/tokens/:token`,
        ({params}, response) => {
          const purchase = this.playPurchases.get(params.token);
          response
            .status(purchase ? 200 : 400)
            .json(purchase ?? {error: {code: 400, message: 'Invalid Value'}});
        },
      )
      .post<{token: string}>(
        `${PLAY_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
        ({params: {token}}, response) => {
          this.playPurchases.get(token)!.acknowledgementState =
            'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
          response.sendStatus(204);
        },
      )
      .listen(0, '127.0.0.1');
    await once(this.server, 'listening');
    return this;
  }

  createClients(isTestPurchaseAllowed = false) {
    const baseUrl = this.getUrl();
    return {
      appStore: createAppStoreClient({
        baseUrls: {
          Production: `${baseUrl}/Production`,
          ...(isTestPurchaseAllowed && {Sandbox: `${baseUrl}/Sandbox`}),
        },
        issuerId: 'issuer',
        keyId: 'key',
        privateKey: appleKeys.privateKey,
        bundleId: APP_ID,
      }),
      googlePlay: createGooglePlayClient({
        baseUrl,
        tokenUrl: `${baseUrl}/token`,
        serviceAccountEmail: 'billing@example.com',
        privateKey: googleKeys.privateKey,
        packageName: APP_ID,
        isTestPurchaseAllowed,
      }),
    };
  }

  async close(): Promise<void> {
    await once(this.server.close(), 'close');
  }

  private getUrl(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  private async sendAppleStatuses(
    request: Request<{host: string; id: string}>,
    response: Response,
  ): Promise<void> {
    const {payload, protectedHeader} = await jwtVerify(
      parseBearerToken(request.get('Authorization')),
      appleKeys.publicKey,
      {
        issuer: 'issuer',
        audience: 'appstoreconnect-v1',
        typ: 'JWT',
        requiredClaims: ['iat', 'exp'],
      },
    );
    if (payload.bid !== APP_ID || protectedHeader.kid !== 'key') {
      response.sendStatus(401);
      return;
    }
    const {host, id} = request.params;
    const subscription = this.appleSubscriptions.get(id);
    if (!subscription || (subscription.host ?? 'Production') !== host) {
      response
        .status(404)
        .json({errorCode: 4040010, errorMessage: 'Transaction id not found.'});
      return;
    }
    const identity = {bundleId: APP_ID, environment: host};
    const lastTransaction = {
      status: subscription.status,
      originalTransactionId:
        subscription.transaction.originalTransactionId ?? id,
      signedTransactionInfo: await signApplePayload({
        ...identity,
        ...subscription.transaction,
      }),
      signedRenewalInfo: await signApplePayload({
        autoRenewStatus: 1,
        ...subscription.renewal,
      }),
    };
    response.json({
      ...identity,
      data: [
        {subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction]},
      ],
    });
  }
}
