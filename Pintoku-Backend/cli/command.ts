import {InvalidArgumentError} from 'commander';
import {z} from 'zod';
import type {Context} from '../services/context';

export interface AdminContext extends Pick<
  Context,
  'database' | 'dataDirectory' | 'backupDirectory' | 'getCurrentTime'
> {
  printRows(rows: object[]): void;
}

/** Returns a Commander parser for an argument or option. */
export function createValueParser<Value>(schema: z.ZodType<Value>) {
  return (text: string): Value => {
    const result = schema.safeParse(text);
    if (!result.success) {
      throw new InvalidArgumentError(result.error.issues[0].message);
    }
    return result.data;
  };
}

export const parseCount = createValueParser(
  z.coerce.number().int().min(1).max(1_000_000),
);

/** For `executeTakeFirstOrThrow`. */
export function describeMissingRow(kind: string, key: string): () => Error {
  return () => new Error(`${kind} ${key} does not exist`);
}
