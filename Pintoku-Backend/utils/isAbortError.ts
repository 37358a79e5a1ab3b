export function isAbortError(error: unknown): boolean {
  return (error as Error).name === 'AbortError';
}
