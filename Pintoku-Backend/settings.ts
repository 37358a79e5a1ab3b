import {createPrivateKey} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import dotenv from 'dotenv';
import {pickBy} from 'es-toolkit';
import {z} from 'zod';
import {DEFAULT_MAX_QUEUE_LENGTH} from './services/limits';

/** Settings that work only together. */
const SETTING_GROUPS = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID', 'APP_STORE_KEY_FILE'],
  ['APNS_TEAM_ID', 'APNS_KEY_ID', 'APNS_KEY_FILE'],
] as const;

/** A path, whose parsed value is what `parseContent` makes of the file. */
function createFileSchema<Content>(parseContent: (text: string) => Content) {
  return z.string().transform((filePath, refinement) => {
    try {
      return parseContent(readFileSync(filePath, 'utf8'));
    } catch (error) {
      // A parser's message may quote the key.
      const {code, name} = error as NodeJS.ErrnoException;
      refinement.addIssue(`cannot use ${filePath}: ${code ?? name}`);
      return z.NEVER;
    }
  });
}

const keyFileSchema = createFileSchema(createPrivateKey);

const serviceAccountFileSchema = createFileSchema(text => {
  const account = z
    .object({client_email: z.string(), private_key: z.string()})
    .parse(JSON.parse(text));
  return {
    serviceAccountEmail: account.client_email,
    privateKey: createPrivateKey(account.private_key),
  };
});

export const storageSettingsSchema = z
  .object({
    DATA_DIRECTORY: z.string().default('data'),
    BACKUP_DIRECTORY: z.string().optional(),
  })
  .transform(({DATA_DIRECTORY, BACKUP_DIRECTORY}) => {
    const dataDirectory = path.resolve(DATA_DIRECTORY);
    return {
      dataDirectory,
      backupDirectory: BACKUP_DIRECTORY ?? `${dataDirectory}-backups`,
    };
  });

export const serverSettingsSchema = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65535).default(8080),
    LISTEN_ADDRESS: z.string().optional(),
    PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    CORS_ORIGINS: z
      .string()
      .transform(list => list.split(/\s*,\s*/))
      .pipe(z.array(z.url()))
      .default([]),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
    MAX_QUEUE_LENGTH: z.coerce
      .number()
      .int()
      .min(1)
      .default(DEFAULT_MAX_QUEUE_LENGTH),
    SMTP_URL: z.url({protocol: /^smtps?$/}).optional(),
    MAIL_FROM: z.string().optional(),
    APP_ID: z.string().default('jp.pintoku.app'),
    ALLOW_TEST_PURCHASES: z.stringbool().default(false),
    APP_STORE_ISSUER_ID: z.string().optional(),
    APP_STORE_KEY_ID: z.string().optional(),
    APP_STORE_KEY_FILE: keyFileSchema.optional(),
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema.optional(),
    APNS_TEAM_ID: z.string().optional(),
    APNS_KEY_ID: z.string().optional(),
    APNS_KEY_FILE: keyFileSchema.optional(),
    APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  })
  .superRefine((settings, refinement) => {
    for (const names of SETTING_GROUPS) {
      const missingNames = names.filter(name => settings[name] === undefined);
      if (missingNames.length > 0 && missingNames.length < names.length) {
        refinement.addIssue(
          `${missingNames.join(' and ')} missing: set all or none of ${names.join(', ')}`,
        );
      }
    }
  });
export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** Parses the environment and `Pintoku-Backend/.env`; exits with the faults listed. An empty value is unset. */
export function loadSettings<Schema extends z.ZodType>(
  schema: Schema,
): z.output<Schema> {
  dotenv.config({path: path.join(__dirname, '.env'), quiet: true});
  const result = schema.safeParse(pickBy(process.env, Boolean));
  if (!result.success) {
    console.error(`Invalid settings:\n${z.prettifyError(result.error)}`);
    process.exit(1);
  }
  return result.data;
}
