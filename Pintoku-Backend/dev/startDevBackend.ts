import {noop} from 'es-toolkit';
import {createServer} from '../createServer';
import {
  createExplanationGenerator,
  createTextAnalyzer,
  generationSettingsSchema,
  getSpeechCacheDirectory,
  type ExplanationGenerator,
} from '../generation';
import {loadSettings} from '../settings';
import {createDevDependencies} from './createDevDependencies';
import {describeResult} from './describeResult';
import {createSeeders} from './seed';
import {createTimerGenerator, TIMER_OUTCOMES} from './timerGenerator';

export const GENERATOR_MODES = ['real', ...TIMER_OUTCOMES] as const;
type GeneratorMode = (typeof GENERATOR_MODES)[number];

export interface DevBackendOptions {
  dataDirectory: string;
  /** The default is a free port. */
  port?: number;
  host?: string;
  /** The real pipeline's workers start only when a mode first needs them. */
  generator?: GeneratorMode;
  /** Receives each reading with its outcome, and each reset code. */
  printText?(text: string): void;
}

/** Starts the backend in this process with the development stand-ins. */
export async function startDevBackend(options: DevBackendOptions) {
  const {
    dataDirectory,
    port = 0,
    host = '127.0.0.1',
    printText = noop,
  } = options;
  const {dependencies, clock, resetCodes} = createDevDependencies(
    dataDirectory,
    printText,
  );
  const modesByAccountId = new Map<string, GeneratorMode>();
  let defaultMode = options.generator ?? 'real';
  let realGenerator: Promise<ExplanationGenerator> | undefined;

  const textAnalyzer = createTextAnalyzer();
  const getGenerator = async (mode = defaultMode) => {
    if (mode !== 'real') {
      return createTimerGenerator(await textAnalyzer, mode);
    }
    realGenerator ??= createExplanationGenerator({
      ...loadSettings(generationSettingsSchema),
      cacheDirectory: getSpeechCacheDirectory(dataDirectory),
      onError: err => dependencies.logger.warn({err}, 'generation error'),
    });
    return realGenerator;
  };
  /** A job's seed is its row's sequence, which leads to the account. */
  const findAccountMode = async (
    seed: number,
  ): Promise<GeneratorMode | undefined> => {
    const row =
      modesByAccountId.size > 0 &&
      (await server.context.database
        .selectFrom('explanations')
        .select('accountId')
        .where('sequence', '=', seed)
        .executeTakeFirst());
    return row ? modesByAccountId.get(row.accountId) : undefined;
  };
  const generator: ExplanationGenerator = {
    ...(await getGenerator()),
    async generateExplanation(request, generationOptions) {
      const selected = await getGenerator(await findAccountMode(request.seed));
      const result = await selected.generateExplanation(
        request,
        generationOptions,
      );
      // Seeded explanations have no job, and their seed is 0.
      if (request.seed > 0) {
        printText(describeResult(result));
      }
      return result;
    },
    close: async () => (await realGenerator)?.close(),
  };
  const server = await createServer(
    {...dependencies, generator, textAnalyzer: await textAnalyzer},
    {port, host},
  );

  return {
    ...server,
    url: `http://${host}:${server.port}`,
    /** Every parameter and result is JSON, so that `connectDevControls` offers the same calls. */
    controls: {
      ...createSeeders(server.context),
      /** For one account when `accountId` is given, else for every other. */
      async setGeneratorMode(mode: GeneratorMode, accountId?: string) {
        if (accountId) {
          modesByAccountId.set(accountId, mode);
        } else {
          defaultMode = mode;
        }
      },
      /** The clock is the whole backend's, and keeps running. */
      setTime: async (timestamp: string) => clock.setTime(timestamp),
      advanceDays: async (dayCount: number) => clock.advanceDays(dayCount),
      fillSheetProblems: () => server.context.sheetProblems.fillWhenIdle(),
      getResetCode: async (email: string) => resetCodes.get(email),
    },
  };
}

export type DevControls = Awaited<
  ReturnType<typeof startDevBackend>
>['controls'];
