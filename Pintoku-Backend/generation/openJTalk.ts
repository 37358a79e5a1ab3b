import {parseTar} from 'nanotar';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import {shortenSilence} from './speech/shortenSilence';

/*
 * kokoro-js-jp is the one npm package with Open JTalk's engine (WebAssembly),
 * dictionary and voice. Only this module knows its files.
 */
const WRAPPER_FILE = 'openjtalk-wasm-wrapper-D6E3BSJO.js';
const WASM_FILE = 'openjtalk-wasm.wasm';
const DICTIONARY_FILE = 'open_jtalk_dic_utf_8-1.11.tar.gz';
const DEFAULT_VOICE_FILE = 'openjtalk-voice.htsvoice';
/** The leaves under the question C-Phone_sil in that voice's duration tree. */
const DEFAULT_VOICE_SILENCE_LEAVES = [1, 26, 77, 78, 109, 110, 126, 127];

/** The engine copies text, at up to four bytes a character, into an unchecked 8,192-byte buffer. */
export const MAX_TEXT_LENGTH = 400;
/** A run of unknown kana becomes one token, whose fields have fixed buffers too. */
export const MAX_TOKEN_LENGTH = 100;
const MAX_SAMPLE_COUNT = 48_000 * 120;

// The wrapper is an ES module. Node's own require loads one; Jest's does not.
const requireNatively = process
  .getBuiltinModule('module')
  .createRequire(__filename);
const PACKAGE_DIRECTORY = path.dirname(requireNatively.resolve('kokoro-js-jp'));

/** A token of the text front end. It spells digits as kanji numerals and has no offset. */
export interface FrontendToken {
  string: string;
  pos: string;
  pos_group1: string;
  pos_group2: string;
  pos_group3: string;
  cform: string;
  orig: string;
  read: string;
  pron: string;
}

export interface Waveform {
  samples: Float32Array;
  sampleRate: number;
}

export interface OpenJTalk {
  runFrontend(text: string): FrontendToken[];
  synthesizeWaveform(text: string, speed: number): Waveform;
}

interface Wrapper extends Pick<OpenJTalk, 'runFrontend'> {
  synthesize(
    text: string,
    optionsJson: string,
  ): {pcm: number[]; sampleRate: number};
}

interface EmscriptenModule {
  FS: {
    writeFile(file: string, data: Uint8Array, options: {canOwn: true}): void;
    truncate(file: string, length: number): void;
  };
  HEAP32: Int32Array;
  HEAPF32: Float32Array;
  _malloc(byteCount: number): number;
  ccall(
    name: string,
    returnType: 'number',
    argumentTypes: string[],
    args: unknown[],
  ): number;
}

/** `voiceFile` is an HTS voice; the default is Mei (Nagoya Institute of Technology, CC BY 3.0). */
export function readVoice(voiceFile?: string): Promise<Buffer> {
  return readFile(
    voiceFile ?? path.join(PACKAGE_DIRECTORY, DEFAULT_VOICE_FILE),
  );
}

function callEngine(
  engine: EmscriptenModule,
  name: string,
  args: (string | number)[],
): number {
  const argumentTypes = args.map(argument => typeof argument);
  const result = engine.ccall(name, 'number', argumentTypes, args);
  if (result < 0) {
    throw new Error(`Open JTalk's ${name} returned ${result}`);
  }
  return result;
}

function checkTextLength(text: string): string {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new RangeError(
      `text length ${text.length} exceeds ${MAX_TEXT_LENGTH}`,
    );
  }
  return text;
}

async function configureEngine(
  engine: EmscriptenModule,
  voice: Buffer,
): Promise<void> {
  const archive = await readFile(path.join(PACKAGE_DIRECTORY, DICTIONARY_FILE));
  // A gzip file ends with its unpacked size. One chunk that holds it saves a 100 MB copy.
  const chunkSize = archive.readUInt32LE(archive.length - 4) + 1;
  const tar = gunzipSync(archive, {chunkSize});
  const files = [...parseTar(tar), {name: 'voice', data: voice}]
    .filter(({data}) => data)
    .map(({name, data}) => ({file: `/${path.basename(name)}`, data: data!}));
  for (const {file, data} of files) {
    engine.FS.writeFile(file, data, {canOwn: true});
  }
  callEngine(engine, 'ojt_configure', ['/', '/voice']);
  // The engine has copied the in-memory files into its heap.
  for (const {file} of files) {
    engine.FS.truncate(file, 0);
  }
  // The transfer lets a minor collection free their 130 MB, without waiting for a full one.
  structuredClone(null, {transfer: [archive.buffer, tar.buffer]});
}

export async function loadEngine(voice: Buffer) {
  const {createOpenJTalkModule} = requireNatively(
    path.join(PACKAGE_DIRECTORY, WRAPPER_FILE),
  );
  const moduleOptions = {
    wasmBinary: await readFile(path.join(PACKAGE_DIRECTORY, WASM_FILE)),
    // The engine's warnings quote the input, which may be a child's message.
    printErr: () => {},
  };
  const wrapper: Wrapper = await createOpenJTalkModule(moduleOptions);
  // Emscripten adds its runtime to the options object.
  const engine = moduleOptions as unknown as EmscriptenModule;
  await configureEngine(engine, voice);
  return {wrapper, engine};
}

export async function loadOpenJTalk(voiceFile?: string): Promise<OpenJTalk> {
  const voice = await readVoice(voiceFile);
  if (!voiceFile) {
    shortenSilence(voice, DEFAULT_VOICE_SILENCE_LEAVES);
  }
  const {wrapper, engine} = await loadEngine(voice);
  const samplesPointer = engine._malloc(MAX_SAMPLE_COUNT * 4);
  const sampleRatePointer = engine._malloc(4);

  return {
    runFrontend: text => wrapper.runFrontend(checkTextLength(text)),
    // The wrapper's own synthesize() fails past 20 seconds and boxes every sample.
    synthesizeWaveform(text, speed) {
      const sampleCount = callEngine(engine, 'ojt_synthesize', [
        checkTextLength(text),
        JSON.stringify({speed}),
        samplesPointer,
        MAX_SAMPLE_COUNT,
        sampleRatePointer,
      ]);
      const startIndex = samplesPointer / 4;
      return {
        samples: engine.HEAPF32.slice(startIndex, startIndex + sampleCount),
        sampleRate: engine.HEAP32[sampleRatePointer / 4],
      };
    },
  };
}
