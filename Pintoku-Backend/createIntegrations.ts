import nodemailer from 'nodemailer';
import {createAppStoreClient} from './services/billing/appStore';
import {createGooglePlayClient} from './services/billing/googlePlay';
import type {Dependencies} from './services/context';
import {createApnsSender} from './services/push/apns';
import type {ServerSettings} from './settings';

/** The app gives up on a request after 15 seconds. */
const SMTP_TIMEOUT_MS = 10_000;

const APNS_URLS = {
  production: 'https://api.push.apple.com',
  sandbox: 'https://api.sandbox.push.apple.com',
};

function createMailer({SMTP_URL: url, MAIL_FROM: from}: ServerSettings) {
  const timeouts = {
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  return url
    ? nodemailer.createTransport({url, ...timeouts}, {from})
    : undefined;
}

function configureAppStore(settings: ServerSettings) {
  const {
    APP_STORE_ISSUER_ID: issuerId,
    APP_STORE_KEY_ID: keyId,
    APP_STORE_KEY_FILE: privateKey,
    APP_ID: bundleId,
  } = settings;
  const baseUrls = {
    Production: 'https://api.storekit.apple.com',
    ...(settings.ALLOW_TEST_PURCHASES && {
      Sandbox: 'https://api.storekit-sandbox.apple.com',
    }),
  };
  return issuerId && keyId && privateKey
    ? createAppStoreClient({baseUrls, issuerId, keyId, privateKey, bundleId})
    : undefined;
}

function configureGooglePlay(settings: ServerSettings) {
  return (
    settings.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE &&
    createGooglePlayClient({
      ...settings.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,
      baseUrl: 'https://androidpublisher.googleapis.com',
      tokenUrl: 'https://oauth2.googleapis.com/token',
      packageName: settings.APP_ID,
      isTestPurchaseAllowed: settings.ALLOW_TEST_PURCHASES,
    })
  );
}

function configureApns(settings: ServerSettings) {
  const {
    APNS_TEAM_ID: teamId,
    APNS_KEY_ID: keyId,
    APNS_KEY_FILE: privateKey,
    APP_ID: bundleId,
  } = settings;
  const baseUrl = APNS_URLS[settings.APNS_ENVIRONMENT];
  return teamId && keyId && privateKey
    ? createApnsSender({baseUrl, teamId, keyId, privateKey, bundleId})
    : undefined;
}

/** Builds a client for each outside service that has settings. */
export function createIntegrations(
  settings: ServerSettings,
): Pick<Dependencies, 'mailer' | 'storeClients' | 'pushSender'> {
  return {
    mailer: createMailer(settings),
    storeClients: {
      appStore: configureAppStore(settings),
      googlePlay: configureGooglePlay(settings),
    },
    pushSender: configureApns(settings),
  };
}
