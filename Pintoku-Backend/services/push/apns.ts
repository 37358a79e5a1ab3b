import type {KeyObject} from 'node:crypto';
import http2 from 'node:http2';
import {text} from 'node:stream/consumers';
import type {ExplanationReadyEvent} from '@pintoku/common';
import {SignJWT} from 'jose';
import {cacheToken} from '../../utils/cacheToken';
import {MINUTE_MS} from '../../utils/time';

/** APNs refuses a token older than 60 minutes, and one replaced within 20. */
const PROVIDER_TOKEN_LIFETIME_MS = 40 * MINUTE_MS;
const REQUEST_TIMEOUT_MS = 10_000;

export interface PushSender {
  /** Resolves with `unregistered` when the device token should be forgotten. */
  sendPush(
    deviceToken: string,
    event: ExplanationReadyEvent,
  ): Promise<'sent' | 'unregistered'>;
  close(): void;
}

interface ApnsOptions {
  baseUrl: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  bundleId: string;
}

export function createApnsSender(options: ApnsOptions): PushSender {
  const getProviderToken = cacheToken(PROVIDER_TOKEN_LIFETIME_MS, () =>
    new SignJWT()
      .setProtectedHeader({alg: 'ES256', kid: options.keyId})
      .setIssuer(options.teamId)
      .setIssuedAt()
      .sign(options.privateKey),
  );

  // Apple treats a connection for each notification as an attack.
  let session: http2.ClientHttp2Session | undefined;
  const getSession = () => {
    if (!session || session.closed || session.destroyed) {
      // A connection error also reaches each open request, which reports it.
      session = http2.connect(options.baseUrl).on('error', () => {});
    }
    return session;
  };

  const postNotification = async (
    deviceToken: string,
    {title, body, ...ids}: ExplanationReadyEvent,
  ) => {
    const payload = {aps: {alert: {title, body}, sound: 'default'}, ...ids};
    const authorization = `bearer ${await getProviderToken()}`;
    const usedSession = getSession();
    try {
      const request = usedSession.request(
        {
          ':method': 'POST',
          ':path': `/3/device/${deviceToken}`,
          authorization,
          'apns-topic': options.bundleId,
          'apns-push-type': 'alert',
          // A retry, or a local notification with the same id, shows once.
          'apns-collapse-id': ids.explanationId,
        },
        {signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)},
      );
      let status: number | undefined;
      request.on('response', headers => (status = headers[':status']));
      request.end(JSON.stringify(payload));
      const responseBody = await text(request);
      if (!status) {
        throw new Error('the APNs stream closed without a response');
      }
      return {status, body: responseBody};
    } catch (error) {
      usedSession.destroy();
      throw error;
    }
  };

  return {
    async sendPush(deviceToken, event) {
      // An idle connection may have been dropped silently; the retry opens a new one.
      const response = await postNotification(deviceToken, event).catch(() =>
        postNotification(deviceToken, event),
      );
      if (response.status !== 200 && response.status !== 410) {
        throw new Error(`APNs returned ${response.status}: ${response.body}`);
      }
      return response.status === 200 ? 'sent' : 'unregistered';
    },
    close: () => session?.close(),
  };
}
