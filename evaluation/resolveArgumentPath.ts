import path from 'node:path';

/** npm runs scripts in the repository root and keeps the caller's directory in INIT_CWD. */
export function resolveArgumentPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}
