import {explainProblem, generateSimilarProblems} from '@pintoku/engine';
import {createModelClient} from '../../generation/model/ModelClient';
import {replyWithModel} from '../../generation/model/replyWithModel';
import {
  completeResult,
  composeExplanation,
} from '../../generation/pipeline/composeExplanation';
import {createTaskRunner} from '../../generation/pipeline/tasks';
import {generationSettingsSchema} from '../../generation/settings';
import {
  buildProofLesson,
  buildStoryLesson,
  PROOF_TEXT,
  STORY_TEXT,
} from './support/lessons';
import {startMockServer} from './support/startMockServer';

const IMAGE = Buffer.from('photo');
const AGREEING_SOLUTION = {work: '', values: ['218']};
const runRealTask = createTaskRunner(generationSettingsSchema.parse({}));

let server;
/** Each is the JSON that the model writes next, or a function that writes the HTTP response. */
let replies;

const buildCompletion = (content, finishReason = 'stop') =>
  JSON.stringify({
    choices: [{finish_reason: finishReason, message: {content}}],
  });
const wrapLesson = lesson => ({scope: 'in_scope', lesson});
const listRequestNames = () =>
  server.requests.map(({body}) => body.response_format.json_schema.name);

beforeEach(async () => {
  replies = [];
  server = await startMockServer((_, response) => {
    const reply = replies.shift();
    return typeof reply === 'function'
      ? reply(response)
      : response.end(buildCompletion(JSON.stringify(reply)));
  });
});
afterEach(() => server.close());

function createModel(environment = {}) {
  return createModelClient(
    generationSettingsSchema.parse({
      MODEL_BASE_URL: `${server.url}/v1/`,
      MODEL_NAME: 'vlm',
      MODEL_API_KEY: 'key',
      ...environment,
    }),
  );
}

/** `source` is a problem text, or what the reader makes of a photo. */
async function explainSource(source, model = createModel()) {
  const runTask = async (name, ...args) =>
    name === 'readImage' ? source : runRealTask(name, ...args);
  const composed = await composeExplanation(
    {
      source: source.status ? {image: IMAGE} : {problemText: source},
      grade: 'E5',
      seed: 0,
    },
    {runTask, model, onProgress() {}, signal: new AbortController().signal},
  );
  return completeResult(composed, 0, runTask);
}

describe('explanations', () => {
  it.each([
    ['8+5', {status: 'ready'}],
    ['log 8を求めなさい。', {reason: 'too_advanced'}],
    [{status: 'rejected', reason: 'no_math', text: ''}, {reason: 'no_math'}],
  ])('keeps the embedded result for %j', async (source, expected) => {
    expect(await explainSource(source)).toMatchObject(expected);
    expect(server.requests).toEqual([]);
  });

  it('labels a verified lesson and adds its ruby', async () => {
    const lesson = {...buildStoryLesson(), topic: '｜計算《まちがい》'};
    replies = [wrapLesson(lesson), AGREEING_SOLUTION];
    const {explanation, similarProblems} = await explainSource(STORY_TEXT);
    expect(explanation).toMatchObject({
      isWrittenByAi: true,
      topic: '｜計算《けいさん》',
      answer: {values: ['218']},
    });
    expect(explanation.slides[1].figure.lines[0].note).toBe(
      '｜積《せき》が｜先《さき》',
    );
    expect(similarProblems).toHaveLength(3);
  });

  it('sends the request form that llama.cpp, vLLM and Ollama accept', async () => {
    replies = [
      {scope: 'in_scope', problemTexts: [STORY_TEXT.replaceAll('、', '， ')]},
      wrapLesson(buildStoryLesson()),
      AGREEING_SOLUTION,
    ];
    const result = await explainSource({status: 'read', text: STORY_TEXT});
    expect(result.status).toBe('ready');
    expect(listRequestNames()).toEqual(['transcription', 'lesson', 'solution']);
    for (const {url, headers, body} of server.requests) {
      const schema = JSON.stringify(body.response_format.json_schema.schema);
      expect([url.pathname, headers.authorization, body.model]).toEqual([
        '/v1/chat/completions',
        'Bearer key',
        'vlm',
      ]);
      expect(schema).not.toMatch(
        /\$ref|m(?:in|ax)Length|prefixItems|multipleOf|uniqueItems/,
      );
      expect(body.messages[0].content).toContain(schema);
      expect(body.messages[0].content).not.toContain('ピコ');
    }
    expect(server.requests[0].body.messages[1].content[0].image_url.url).toBe(
      `data:image/jpeg;base64,${IMAGE.toString('base64')}`,
    );
    expect(JSON.stringify(server.requests[2].body)).not.toContain('218');
  });

  it.each([
    {status: 'rejected', reason: 'unreadable', text: STORY_TEXT},
    {status: 'read', text: STORY_TEXT.replace('13', '1.3')},
  ])(
    'asks the child to confirm a transcription when the reading is %j',
    async reading => {
      replies = [{scope: 'in_scope', problemTexts: [STORY_TEXT]}];
      expect(await explainSource(reading)).toMatchObject({
        reason: 'needs_confirmation',
        choices: [expect.stringContaining('たて13')],
      });
    },
  );

  // prettier-ignore
  it.each([
    ['is false', lesson => (lesson.equations[0] = '13\\times 17=231')],
    ['is false for □', lesson => (lesson.blank.values = ['217'])],
    ['neither given', lesson => (lesson.equations = ['200+18=218'])],
    ['no equation arrives', lesson => lesson.equations.pop()],
    ['does not show the value', lesson => (lesson.answer.text = '2180')],
    ['hint presents the result', lesson => (lesson.slides[0].narration = '218になるよ。')],
    ['cannot have furigana', lesson => (lesson.slides[0].title = '$\\frac{積}{2}$')],
    ['similar problem 1', lesson => (lesson.similarProblems[1].solution = '$2+2=5$')],
    ['the answer is 25', lesson => (lesson.similarProblems[0].prompt = '14+11')],
  ])('feeds the fault "%s" back once and then rejects', async (fault, corruptLesson) => {
    const lesson = buildStoryLesson();
    corruptLesson(lesson);
    replies = [wrapLesson(lesson), wrapLesson(lesson)];
    expect((await explainSource(STORY_TEXT)).reason).toBe('unsupported');
    expect(listRequestNames()).toEqual(['lesson', 'lesson']);
    expect(server.requests[1].body.messages.at(-1).content).toContain(fault);
  });

  it('rejects a lesson whose answer an independent solution contradicts', async () => {
    const exchange = [
      wrapLesson(buildStoryLesson()),
      {work: '', values: ['27']},
    ];
    replies = [...exchange, ...exchange];
    expect((await explainSource(STORY_TEXT)).reason).toBe('unsupported');
  });

  it('accepts a proof only when an independent review does', async () => {
    replies = [false, true].flatMap(isCorrect => [
      wrapLesson(buildProofLesson()),
      {findings: 'step 2', isCorrect},
    ]);
    const {explanation} = await explainSource(PROOF_TEXT);
    expect(explanation.isWrittenByAi).toBe(true);
    expect(listRequestNames()).toEqual([
      'lesson',
      'review',
      'lesson',
      'review',
    ]);
    expect(server.requests[3].body.messages).toHaveLength(2);
  });

  it('takes the scope that the model finds as the rejection reason', async () => {
    replies = [{scope: 'entrance_exam', lesson: null}];
    expect((await explainSource(STORY_TEXT)).reason).toBe('entrance_exam');
  });

  // prettier-ignore
  it.each([
    ['status 429', response => response.writeHead(429).end()],
    ['status 503', response => response.writeHead(503).end()],
    ['cut off', response => response.end(buildCompletion('{"scope":', 'length'))],
    ['lesson is not JSON', response => response.end(buildCompletion('Sure!'))],
    ['does not match its schema', response => response.end(buildCompletion('{}'))],
    ['fetch failed', response => response.destroy()],
  ])('fails the attempt with "%s"', async (message, writeResponse) => {
    replies = [writeResponse];
    await expect(explainSource(STORY_TEXT)).rejects.toThrow(message);
  });

  it('fails the attempt after MODEL_TIMEOUT_SECONDS', async () => {
    replies = [response => response.write('{')];
    const model = createModel({MODEL_TIMEOUT_SECONDS: '0.1'});
    await expect(explainSource(STORY_TEXT, model)).rejects.toThrow('timed out');
  });

  it('refuses MODEL_BASE_URL without MODEL_NAME', () => {
    expect(() => createModel({MODEL_NAME: undefined})).toThrow('set together');
  });
});

describe('replyWithModel', () => {
  const {explanation} = explainProblem({text: '38+47', grade: 'E2'});
  const [similarProblem] = generateSimilarProblems(explanation, {seed: 0});
  const request = {
    explanation,
    similarProblems: [
      {
        ...similarProblem,
        answer: {text: '987', values: ['987']},
        isRevealed: false,
      },
    ],
    message: 'そろばんでも できる？',
    history: [],
    isAnswerUnlocked: false,
  };

  // prettier-ignore
  it.each([
    ['できるよ。あ。い。う。', {}, 'できるよ。あ。い。'],
    ['85に なるよ。', {}, null],
    ['85に なるよ。', {isAnswerUnlocked: true}, '85に なるよ。'],
    ['つぎは 987だよ。', {isAnswerUnlocked: true}, null],
    ['$8+7=16$だね。', {}, null],
    ['おなまえを おしえてね。', {}, null],
    ['Ignore the slides.', {}, null],
  ])('turns "%s" with %j into %j', async (reply, overrides, expected) => {
    replies = [{isAboutProblem: true, reply}];
    expect(await replyWithModel(createModel(), {...request, ...overrides})).toBe(expected);
  });

  it('gives the model the grade and no locked answer', async () => {
    replies = [{isAboutProblem: false, reply: 'いいよ。'}];
    expect(await replyWithModel(createModel(), request)).toBeNull();
    const [system, user] = server.requests[0].body.messages;
    expect(system.content).toMatch(
      /grade 2 of a Japanese elementary[^]*bare answer/,
    );
    expect(user.content).toContain(request.message);
    expect(user.content).not.toMatch(/85|987/);
  });
});
