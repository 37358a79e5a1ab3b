import pino, {type DestinationStream, type Logger} from 'pino';

const EMAIL_ADDRESS = String.raw`[\w.+'-]+@[\w.-]+`;
const NON_ASCII_TEXT = String.raw`\P{ASCII}+`;
const PHONE_NUMBER = String.raw`\d[\d-]{8,}`;
const PERSONAL_TEXT_PATTERN = new RegExp(
  [EMAIL_ADDRESS, NON_ASCII_TEXT, PHONE_NUMBER].join('|'),
  'gu',
);

/** Libraries quote their input in messages and properties: a recipient, or a child's text. */
function serializeError(error: Error) {
  const {type, code, stack} = pino.stdSerializers.err(error) ?? {};
  return {
    type,
    code,
    stack: stack?.replace(PERSONAL_TEXT_PATTERN, '[removed]'),
  };
}

/** Writes JSON lines, to standard output by default. Pass an error as `err`. */
export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination({sync: false}),
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
