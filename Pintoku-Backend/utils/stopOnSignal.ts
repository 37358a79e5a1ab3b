import {once} from 'es-toolkit';

/** Ctrl-C arrives twice, from the terminal and through npm, so repeats are ignored. */
export function stopOnSignal(close: () => Promise<void>): void {
  const stop = once(() => close().then(() => process.exit(0)));
  process.on('SIGINT', stop);
  process.on('SIGTERM', stop);
}
