import {range, sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {WaveFile} from 'wavefile';
import {annotateRuby} from '../../generation/furigana';
import {loadEngine, loadOpenJTalk, readVoice} from '../../generation/openJTalk';
import {
  createClipEncoder,
  getDurationSeconds,
  masterWaveform,
} from '../../generation/speech/audio';
import {
  getPronunciation,
  normalizePronunciation,
  spellForSynthesizer,
} from '../../generation/speech/pronunciation';
import {
  assembleSpeech,
  prepareSentences,
} from '../../generation/speech/sentences';
import {createVoicevoxVoice} from '../../generation/speech/voices';
import {startMockServer} from './support/startMockServer';

let openJTalk;
beforeAll(async () => {
  openJTalk = await loadOpenJTalk();
});

function pronounceMarkup(markup, grade) {
  return prepareSentences(annotateRuby(openJTalk, markup), grade)
    .flatMap(({spokenMarkup}) => spellForSynthesizer(openJTalk, spokenMarkup))
    .map(text => getPronunciation(openJTalk, text))
    .join('');
}

describe('pronunciation', () => {
  // prettier-ignore
  it.each([
    ['E1', '$0+7=\\square$', 'れい たす なな わ しかく'],
    ['E1', 'はこに あめは 8こ。がっこうへ 4にん', 'はこに あめわ はっこ がっこうえ よにん'],
    ['E2', '1m20cm＝□cm', 'いちめーとる にじゅっせんちめーとる わ しかく せんちめーとる'],
    ['E2', '$3<5$だから', 'さんわ ごより ちいさいから'],
    ['E2', '$\\begin{array}{r}68\\\\-47\\\\\\hline\\end{array}$', 'ろくじゅうはち ひく よんじゅうなな'],
    ['E3', '2人で3日、$6$匹と何本、10分後', 'ふたりで みっか ろっぴきと なんぼん じゅっぷんご'],
    ['E3', '1箱と2けた', 'ひとはこと ふたけた'],
    ['E4', '2.46と1,250.5と0.08', 'にてんよんろくと せんにひゃくごじゅってんごと れいてんれいはち'],
    ['E4', '$7\\overline{)800}$', 'はっぴゃく わる なな'],
    ['E4', '$2\\frac{3}{10}$', 'にと じゅうぶんの さん'],
    ['E4', '3aは300m²', 'さんあーるわ さんびゃく へいほうめーとる'],
    ['E5', '120円×3＝360円', 'ひゃくにじゅうえん かける さん わ さんびゃくろくじゅうえん'],
    ['E5', '3/4Lと5m/秒と75（%）', 'よんぶんのさんりっとると ごめーとるまいびょうと ななじゅうごぱーせんと'],
    ['J1', '−3×4', 'まいなすさん かける よん'],
    ['J1', '$(+5)-\\markA{(-3)}$', 'ぷらすご ひく まいなすさん'],
    ['J1', '$(-3)^2$', 'かっこ まいなすさん かっことじの にじょう'],
    ['J1', '$|-5|+2$', 'まいなすごの ぜったいち たす に'],
    ['J1', '$36\\pi\\text{cm}^3$', 'さんじゅうろく ぱい りっぽうせんちめーとる'],
    ['J1', '$\\mathrm{A}(3,120)$', 'えー さん ひゃくにじゅう'],
    ['J1', '直線mと$3$m', 'ちょくせん えむと さんめーとる'],
    ['J2', '①−②', 'まるいち ひく まるに'],
    ['J2', '$\\ell/\\!/m$', 'える へいこう えむ'],
    ['J2', '$\\begin{cases}x=2\\\\-y=1\\end{cases}$', 'えっくす いこーる に まいなすわい いこーる いち'],
    ['J3', '$\\frac{-1\\pm\\sqrt{5}}{2}$', 'にぶんの まいなすいち ぷらすまいなす るーとご'],
    ['J3', '$\\overset{\\frown}{AB}$の角の数', 'こ えーびーの かくの かず'],
    ['J3', '電話（0120-0-783）', 'でんわ ぜろいちにぜろの ぜろの ななはちさん'],
    ['J3', '<b>実は</b>😀', 'じつわ'],
  ])('%s says %s as %s', (grade, markup, expected) => {
    expect(normalizePronunciation(pronounceMarkup(markup, grade))).toBe(
      normalizePronunciation(expected),
    );
  });

  it.each([
    ['箱と、', 'はこと'],
    ['ア', 'あ'],
    ['1', 'いち'],
  ])('says all of "%s" repeated past the engine buffers', (text, expected) => {
    expect(pronounceMarkup(text.repeat(600), 'E3')).toBe(expected.repeat(600));
  });

  it('gives only kana for odd text', () => {
    const unit = fc.constantFrom(
      ...'分人はっー 01.,xA+-=<|/^_(){}$｜《》。\n😀①',
      '\\frac',
      '\\sqrt',
      '\\text{',
      '\\',
    );
    fc.assert(
      fc.property(
        fc.string({unit, maxLength: 14}),
        fc.constantFrom('E1', 'J3'),
        (text, grade) => {
          expect(pronounceMarkup(`${text}$${text}$`, grade)).toMatch(
            /^[ぁ-ゔー]*$/,
          );
        },
      ),
      {seed: 1, numRuns: 500},
    );
  });
});

describe('prepareSentences', () => {
  it('pauses longer after a question and speaks slower in the early grades', () => {
    const text = '「なぜ？」と考えよう。いくつかな。';
    const [statement, question, ...rest] = prepareSentences(text, 'E1');
    expect(rest).toEqual([]);
    expect(question.pauseSeconds).toBeGreaterThan(statement.pauseSeconds);
    expect(statement.speed).toBeLessThan(prepareSentences(text, 'E3')[0].speed);
  });

  it.each(['', ' 。\n', '😀'])('finds nothing to say in "%s"', text => {
    expect(assembleSpeech(prepareSentences(text, 'E1'), [])).toEqual({
      narration: '',
      segments: [],
      audio: null,
      durationSec: 0,
    });
  });
});

describe('audio', () => {
  const getPeak = samples =>
    samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

  it('gives a quiet and a loud waveform the same level, below full scale', () => {
    const waveform = openJTalk.synthesizeWaveform('答えは13。', 1);
    const [quietPeak, loudPeak] = [0.001, 4].map(gain =>
      getPeak(
        masterWaveform({
          ...waveform,
          samples: waveform.samples.map(sample => sample * gain),
        }),
      ),
    );
    expect(quietPeak).toBeCloseTo(loudPeak);
    expect(loudPeak).toBeGreaterThan(0.3);
    expect(loudPeak).toBeLessThan(0.9);
  });

  it('speaks as the unchanged voice does, with less silence to trim', async () => {
    const text = 'ブロックを見て、考えよう。';
    const {wrapper} = await loadEngine(await readVoice());
    const {pcm, sampleRate} = wrapper.synthesize(text, '{}');
    const waveform = openJTalk.synthesizeWaveform(text, 1);
    const [expected, actual] = [
      {samples: Float32Array.from(pcm), sampleRate},
      waveform,
    ].map(masterWaveform);
    // The noise of unvoiced sounds differs, so levels are compared and not samples.
    const windowLength = sampleRate / 10;
    const offsets = range(0, expected.length, windowLength);
    const getLevel = (samples, offset) =>
      Math.hypot(...samples.subarray(offset, offset + windowLength));

    expect((pcm.length - waveform.samples.length) / sampleRate).toBeGreaterThan(
      0.3,
    );
    expect(actual.length / expected.length).toBeCloseTo(1, 2);
    expect(
      sumBy(offsets, offset =>
        Math.abs(getLevel(actual, offset) - getLevel(expected, offset)),
      ),
    ).toBeLessThan(0.05 * sumBy(offsets, offset => getLevel(expected, offset)));
  });

  it('speaks through VOICEVOX with its two documented calls', async () => {
    const audioQuery = {
      accent_phrases: [],
      speedScale: 1,
      outputSamplingRate: 24_000,
    };
    const wave = new WaveFile();
    wave.fromScratch(
      1,
      24_000,
      '16',
      Array.from({length: 24_000}, (_, index) =>
        Math.round(9000 * Math.sin(index / 9)),
      ),
    );
    const server = await startMockServer(({url}, response) =>
      response.end(
        url.pathname === '/synthesis'
          ? wave.toBuffer()
          : JSON.stringify(audioQuery),
      ),
    );
    const waveform = await createVoicevoxVoice(server.url, 3)
      .synthesizeWaveform('1足す2&3', 0.9)
      .finally(server.close);

    expect(
      server.requests.map(({url, body}) => [
        url.pathname,
        Object.fromEntries(url.searchParams),
        body,
      ]),
    ).toEqual([
      ['/audio_query', {text: '1足す2&3', speaker: '3'}, ''],
      [
        '/synthesis',
        {speaker: '3'},
        {...audioQuery, speedScale: 0.9, outputStereo: false},
      ],
    ]);
    const clip = (await createClipEncoder())(waveform, 0.5);
    expect(Math.abs(getDurationSeconds(clip.length) - 1.5)).toBeLessThan(0.1);
  });
});
