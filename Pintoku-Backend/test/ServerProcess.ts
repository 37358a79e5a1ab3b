import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

/** A command run from the repository root, with its output collected. */
export class ServerProcess {
  output = '';
  /** Resolves when the command and every process that shares its output have ended. */
  readonly exitCode: Promise<number | null>;
  private readonly child;

  constructor(
    [command, ...commandArguments]: string[],
    settings: Record<string, string> = {},
  ) {
    this.child = spawn(command, commandArguments, {
      cwd: path.join(__dirname, '../..'),
      env: {...process.env, ...settings},
    });
    this.exitCode = once(this.child, 'close').then(([code]) => code);
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.on('data', chunk => (this.output += chunk));
    }
  }

  get pid(): number {
    return this.child.pid!;
  }

  /** Resolves with the server's URL; the first group of `portPattern` finds its port in the output. */
  waitForUrl(portPattern: RegExp): Promise<string> {
    return new Promise((resolve, reject) => {
      this.child.stdout.on('data', () => {
        const port = portPattern.exec(this.output)?.[1];
        if (port) {
          resolve(`http://127.0.0.1:${port}`);
        }
      });
      this.exitCode.then(code =>
        reject(new Error(`exited with code ${code}: ${this.output}`)),
      );
    });
  }

  sendSignal(signal: NodeJS.Signals): Promise<number | null> {
    this.child.kill(signal);
    return this.exitCode;
  }
}
