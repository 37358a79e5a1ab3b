import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type {ExplanationReadyEvent, StatusEvent} from '@pintoku/common';
import {noop, once} from 'es-toolkit';
import {io} from 'socket.io-client';
import {createAdminProgram} from '../cli/createAdminProgram';
import {createServer, type RunningServer} from '../createServer';
import {openDatabase} from '../db/openDatabase';
import {createDevDependencies} from '../dev/createDevDependencies';
import {createSeeders} from '../dev/seed';
import type {AccountSeed} from '../dev/seed/accounts';
import {createTextAnalyzer} from '../generation/furigana';
import type {Dependencies} from '../services/context';
import {createLogger} from '../utils/logger';
import {ApiClient} from './ApiClient';
import {ScriptedGenerator} from './ScriptedGenerator';

const getTextAnalyzer = once(createTextAnalyzer);

/** The real server on a temporary SQLite file, with the development stand-ins and a scripted generator. */
export class TestBackend {
  readonly rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pintoku-'));
  readonly dataDirectory = path.join(this.rootDirectory, 'data');
  readonly standIns = createDevDependencies(this.dataDirectory, noop);
  readonly clock = this.standIns.clock;
  readonly logLines: string[] = [];
  readonly anonymous = new ApiClient('');
  generator!: ScriptedGenerator;
  private server?: RunningServer;
  private readonly clients = [this.anonymous];

  get context() {
    return this.server!.context;
  }

  get seeders() {
    return createSeeders(this.context);
  }

  /** Starts or restarts the server; existing clients follow it to its new port. */
  async start(overrides: Partial<Dependencies> = {}): Promise<this> {
    await this.stop();
    const textAnalyzer = await getTextAnalyzer();
    this.generator = new ScriptedGenerator(textAnalyzer);
    this.server = await createServer(
      {
        ...this.standIns.dependencies,
        generator: this.generator,
        textAnalyzer,
        logger: createLogger('info', {write: line => this.logLines.push(line)}),
        ...overrides,
      },
      {port: 0, host: '127.0.0.1'},
    );
    this.redirectClients(`http://127.0.0.1:${this.server.port}`);
    return this;
  }

  redirectClients(baseUrl: string): void {
    this.clients.forEach(client => (client.baseUrl = baseUrl));
  }

  async stop(): Promise<void> {
    await this.server?.close();
    this.server = undefined;
  }

  async destroy(): Promise<void> {
    await this.stop();
    fs.rmSync(this.rootDirectory, {recursive: true});
  }

  createClient(token: string): ApiClient {
    const client = new ApiClient(this.anonymous.baseUrl, token);
    this.clients.push(client);
    return client;
  }

  /** Returns a signed-in client that also has the account's ids and credentials. */
  async createUser(seed: AccountSeed = {}) {
    const account = await this.seeders.seedAccount(seed);
    return Object.assign(this.createClient(account.token), account);
  }

  /** Runs an admin command on a connection of its own, and returns the rows that it prints. */
  async runAdmin(commandLine: string): Promise<object[]> {
    const rows: object[] = [];
    const database = openDatabase(this.dataDirectory);
    await createAdminProgram({
      ...this.standIns.dependencies,
      database,
      printRows: printed => rows.push(...printed),
    })
      .parseAsync(commandLine.split(' '), {from: 'user'})
      .finally(() => database.destroy());
    return rows;
  }

  /** Resolves once connected, with the lists that the socket's events are appended to. */
  async connectSocket(token: string) {
    const socket = io(this.anonymous.baseUrl, {
      auth: {token},
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    const statusEvents: StatusEvent[] = [];
    const readyEvents: ExplanationReadyEvent[] = [];
    socket.on('status', event => statusEvents.push(event));
    socket.on('explanationReady', event => readyEvents.push(event));
    await new Promise<void>((resolve, reject) =>
      socket.on('connect', resolve).on('connect_error', reject),
    );
    return {socket, statusEvents, readyEvents};
  }

  /** Returns the paths of the files in the data directory, relative to it. */
  listDataFiles(): string[] {
    return fs
      .readdirSync(this.dataDirectory, {recursive: true, encoding: 'utf8'})
      .filter(name =>
        fs.statSync(path.join(this.dataDirectory, name)).isFile(),
      );
  }

  listMediaFiles(): string[] {
    return this.listDataFiles().filter(name => name.startsWith('media'));
  }

  /** Returns those of `texts` that occur in the name or the bytes of a file in the data directory. */
  findStoredTexts(texts: string[]): string[] {
    const names = this.listDataFiles();
    const contents = names.map(name =>
      fs.readFileSync(path.join(this.dataDirectory, name)),
    );
    return texts.filter(text =>
      [...names, ...contents].some(content => content.includes(text)),
    );
  }
}
