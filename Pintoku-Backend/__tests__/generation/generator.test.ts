import {findKanjiWithoutRuby} from '@pintoku/common';
import {mkdtemp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {WaveFile} from 'wavefile';
import {
  createExplanationGenerator,
  generationSettingsSchema,
} from '../../generation';
import {createTaskRunner} from '../../generation/pipeline/tasks';
import {warmSpeechCache} from '../../generation/pipeline/warmSpeechCache';
import {startMockServer} from './support/startMockServer';

const PHOTO_FILE = path.join(
  __dirname,
  '../../../Pintoku-Client/dev/samplePhotos/addition.jpg',
);
/** MPEG-1 Layer III at 96 kbit/s and 48 kHz. */
const FRAME = {header: 'fffb74', byteCount: 288, seconds: 0.024};

const getSettings = (environment = {}) =>
  generationSettingsSchema.parse({
    GENERATION_WORKER_COUNT: '1',
    ...environment,
  });

function generateFromSource(generator, source, options = {}) {
  return generator.generateExplanation(
    {source, grade: 'E1', seed: 1},
    {onProgress() {}, signal: new AbortController().signal, ...options},
  );
}

describe('with the built-in voice', () => {
  let generator;
  beforeAll(async () => {
    generator = await createExplanationGenerator(
      getSettings({GENERATION_WORKER_COUNT: '2'}),
    );
  });
  afterAll(() => generator.close());

  it('turns a photo into narrated slides with ruby and similar problems', async () => {
    const onProgress = jest.fn();
    const {explanation, speeches, similarProblems} = await generateFromSource(
      generator,
      {image: await readFile(PHOTO_FILE)},
      {onProgress},
    );
    expect(onProgress.mock.calls.flat()).toEqual([
      {stage: 'reading'},
      {stage: 'composing'},
      {stage: 'voicing', problemText: explanation.problemText},
    ]);
    expect(similarProblems).toHaveLength(3);
    expect(await generator.generateSimilarProblems(explanation, 1)).toEqual(
      similarProblems,
    );
    expect(findKanjiWithoutRuby(explanation.parentGuide.method)).toEqual([]);
    expect(speeches).toHaveLength(explanation.slides.length);

    speeches.forEach(({audio, segments, durationSec, narration}, index) => {
      const frameCount = audio.length / FRAME.byteCount;
      const headers = Array.from({length: frameCount}, (_, frameIndex) =>
        audio.subarray(frameIndex * FRAME.byteCount).toString('hex', 0, 3),
      );
      expect(new Set(headers)).toEqual(new Set([FRAME.header]));
      expect(durationSec).toBeCloseTo(frameCount * FRAME.seconds);
      expect([0, ...segments.map(({endSec}) => endSec)]).toEqual([
        ...segments.map(({startSec}) => startSec),
        durationSec,
      ]);
      expect(segments.map(({textRuby}) => textRuby).join('')).toBe(
        explanation.slides[index].narration,
      );
      expect(narration).not.toMatch(/[$｜]/);
    });
  });

  it('returns the choices of a rejection with ruby', async () => {
    const problemText = '計算しましょう。\n(1) 8+5\n(2) 9+4';
    const {reason, choices} = await generateFromSource(generator, {
      problemText,
    });
    expect(reason).toBe('needs_confirmation');
    expect(choices).toEqual(
      Array(2).fill(expect.stringContaining('《けいさん》')),
    );
  });

  it('rejects the attempt for bytes that are not an image', async () => {
    await expect(
      generateFromSource(generator, {image: Buffer.from('text')}),
    ).rejects.toThrow('task readImage failed');
  });

  it('rejects an attempt that is aborted while voicing', async () => {
    const controller = new AbortController();
    const onProgress = ({stage}) => stage === 'voicing' && controller.abort();
    await expect(
      generateFromSource(
        generator,
        {problemText: '8+5'},
        {onProgress, signal: controller.signal},
      ),
    ).rejects.toThrow('aborted');
  });

  it('reads markup aloud and refuses one past the length limit', async () => {
    const {narration, durationSec} = await generator.synthesizeSpeech(
      '$\\frac{3}{4}$L',
      'E3',
    );
    expect(narration).toBe('4分の3リットル。');
    expect(durationSec).toBeGreaterThan(1);
    await expect(
      generator.synthesizeSpeech('あ'.repeat(8001), 'E3'),
    ).rejects.toThrow('exceeds 8000');
  });
});

it('leaves only the slide whose audio fails text-only', async () => {
  const wave = new WaveFile();
  wave.fromScratch(1, 24_000, '16', [0, 9000, -9000, 0]);
  const server = await startMockServer(({url}, response) => {
    response.statusCode = url.searchParams.get('text')?.startsWith('答え')
      ? 500
      : 200;
    response.end(
      url.pathname === '/synthesis'
        ? wave.toBuffer()
        : '{"outputSamplingRate":24000}',
    );
  });
  const onError = jest.fn();
  const generator = await createExplanationGenerator({
    ...getSettings({VOICEVOX_URL: server.url}),
    onError,
  });
  const {speeches} = await generateFromSource(generator, {problemText: '8+5'})
    .finally(generator.close)
    .finally(server.close);

  expect(speeches.slice(0, -1).every(({audio}) => audio)).toBe(true);
  expect(speeches.at(-1)).toMatchObject({
    audio: null,
    durationSec: 0,
    narration: expect.stringContaining('13'),
  });
  expect(onError.mock.calls[0][0].message).toContain('status 500');
});

it('fails to start with a VOICE_FILE that does not exist', async () => {
  await expect(
    createExplanationGenerator(getSettings({VOICE_FILE: 'missing.htsvoice'})),
  ).rejects.toThrow('missing.htsvoice');
});

it('caches the fixed sentences of units and nothing else', async () => {
  const cacheDirectory = await mkdtemp(path.join(tmpdir(), 'speech-cache-'));
  const staleFile = `${'0'.repeat(64)}.mp3`;
  await writeFile(path.join(cacheDirectory, staleFile), '');
  const runTask = createTaskRunner({...getSettings(), cacheDirectory});
  await warmSpeechCache(cacheDirectory, runTask, {
    onError: console.error,
    unitIds: ['E1/additionWithCarry'],
  });
  const files = await readdir(cacheDirectory);
  expect(files).not.toContain(staleFile);
  await Promise.all(
    files.map(file => writeFile(path.join(cacheDirectory, file), 'cached')),
  );

  const {explanation} = await runTask('explainText', {
    text: '9+8',
    grade: 'E1',
  });
  const sentences = (await runTask('prepareNarration', explanation)).at(-1);
  const isCached = async sentence =>
    String(await runTask('synthesizeSentence', sentence)) === 'cached';
  expect(await isCached(sentences.at(-1))).toBe(true);
  expect(
    await isCached(sentences.find(({markup}) => markup.includes('17'))),
  ).toBe(false);
  expect(await readdir(cacheDirectory)).toEqual(files);
  await rm(cacheDirectory, {recursive: true});
});
