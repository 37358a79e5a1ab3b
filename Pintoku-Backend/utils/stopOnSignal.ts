import {once} from 'es-toolkit';

/** Ctrl-C arrives twice, from the terminal and through npm, so repeats are ignored. */
export function stopOnSignal(close: () => Promise<void>): void {
  const stopProcess = once(() => close().then(() => process.exit(0)));
  process.on('SIGINT', stopProcess);
  process.on('SIGTERM', stopProcess);
}
