import type {Dependencies, Mail} from '../services/context';
import {DEFAULT_MAX_QUEUE_LENGTH} from '../services/limits';
import {createLogger} from '../utils/logger';
import {AdjustableClock} from './AdjustableClock';
import {createFakeStore} from './fakeStore';

const LOOPBACK_ORIGIN_PATTERN =
  /^https?:\/\/(?:localhost|127\.0\.0\.1|\[::1\])(?::\d+)?$/;

/** Stand-ins for the clock, both stores and mail. */
export function createDevDependencies(
  dataDirectory: string,
  printText: (text: string) => void,
) {
  const clock = new AdjustableClock();
  const store = createFakeStore(clock.getCurrentTime);
  const resetCodes = new Map<string, string | undefined>();
  const dependencies: Omit<Dependencies, 'generator' | 'textAnalyzer'> = {
    dataDirectory,
    backupDirectory: `${dataDirectory}-backups`,
    logger: createLogger('warn'),
    getCurrentTime: clock.getCurrentTime,
    maxQueueLength: DEFAULT_MAX_QUEUE_LENGTH,
    storeClients: {appStore: store, googlePlay: store},
    mailer: {
      async sendMail({to, text}: Mail) {
        resetCodes.set(to, /\d{6}/.exec(text)?.[0]);
        printText(
          `Mail to ${to}: the password reset code is ${resetCodes.get(to)}`,
        );
      },
    },
    corsOrigins: [LOOPBACK_ORIGIN_PATTERN],
    proxyCount: 0,
    voiceCredit: null,
  };
  return {dependencies, clock, resetCodes};
}
