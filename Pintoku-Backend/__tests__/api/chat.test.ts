import {findKanjiWithoutRuby, stripRuby} from '@pintoku/common';
import {countBy, identity, range} from 'es-toolkit';
import {backend, user} from './setUpBackend';

let explanation;

beforeEach(async () => {
  explanation = await user.explainProblem();
});

function sendMessage(text, fields = {}) {
  return user.call('sendChatMessage', {id: explanation.id, text, ...fields});
}

it("answers a suggested question from the explanation's own steps and stores the thread", async () => {
  const {id} = explanation;
  const {suggestedQuestions} = await user.call('getChat', {id, slideIndex: 2});
  const {childMessage, reply, remainingMessageCount} = await sendMessage(
    suggestedQuestions[1],
    {slideIndex: 2},
  );
  await backend.start();

  expect(reply).toMatchObject({
    role: 'tutor',
    outcome: 'answer',
    text: expect.stringContaining('10'),
  });
  expect(
    [reply.text, ...suggestedQuestions].flatMap(findKanjiWithoutRuby),
  ).toEqual([]);
  expect(remainingMessageCount).toBe(29);
  expect((await user.call('getChat', {id})).messages).toEqual([
    childMessage,
    reply,
  ]);
});

it('withholds the answer until the slides before it have been viewed', async () => {
  const locked = await sendMessage('こたえを おしえて');
  await user.call('saveSlideProgress', {
    id: explanation.id,
    maxViewedSlideIndex: explanation.slides.length - 2,
  });
  const unlocked = await sendMessage('こたえを おしえて');

  expect(locked.reply).toMatchObject({
    outcome: 'refuse_bare_answer',
    text: expect.not.stringContaining('13'),
  });
  expect(unlocked.reply.text).toContain('13');
});

it('takes exactly 30 of 40 concurrent messages', async () => {
  const {id} = explanation;
  const codes = await Promise.all(
    range(40).map(() =>
      user.getCode('sendChatMessage', {id, text: 'なんで？'}),
    ),
  );
  const chat = await user.call('getChat', {id});

  expect(countBy(codes, identity)).toEqual({OK: 30, CHAT_LIMIT_REACHED: 10});
  expect(chat).toMatchObject({
    remainingMessageCount: 0,
    suggestedQuestions: [],
  });
  expect(chat.messages.map(message => message.role).join('')).toBe(
    'childtutor'.repeat(30),
  );
  expect(await user.getUsedCount()).toBe(1);
});

it('counts a repeated clientMessageId once', async () => {
  const responses = await Promise.all(
    range(3).map(() => sendMessage('なんで？', {clientMessageId: 'first'})),
  );

  expect(new Set(responses.map(({reply}) => reply.id)).size).toBe(1);
  expect(responses[2].remainingMessageCount).toBe(29);
});

it('takes 1 to 500 characters', async () => {
  const texts = ['😀'.repeat(500), 'あ'.repeat(501), '　\n'];
  const codes = await Promise.all(
    texts.map(text =>
      user.getCode('sendChatMessage', {id: explanation.id, text}),
    ),
  );

  expect(codes).toEqual(['OK', 'VALIDATION_FAILED', 'VALIDATION_FAILED']);
});

it('neither stores nor logs personal information', async () => {
  const {reply} = await sendMessage(
    'ぼくの でんわばんごうは 090-1234-5678 です',
  );

  expect(reply.outcome).toBe('refuse_personal');
  expect(backend.findStoredTexts(['090-1234-5678'])).toEqual([]);
  expect(backend.logLines.join()).not.toContain('090-1234-5678');
});

it('asks the model only what the tutor let through and did not understand', async () => {
  const modelReplies = ['大きい数から考えよう。', null];
  const replyWithModel = jest.fn(async () => modelReplies.shift());
  backend.generator.replyWithModel = replyWithModel;
  await sendMessage('なんで？');
  await sendMessage('ぼくの でんわばんごうは 090-1234-5678 です');
  expect(replyWithModel).not.toHaveBeenCalled();

  expect((await sendMessage('対数ってなに')).reply.text).toContain(
    '｜大《おお》きい',
  );
  expect((await sendMessage('対数ってなに')).reply.text).not.toContain(
    '｜大《おお》きい',
  );
  expect(JSON.stringify(replyWithModel.mock.calls)).not.toContain(
    '090-1234-5678',
  );
});

it('needs a ready explanation', async () => {
  const {id} = await user.explainProblem({problemText: 'ねこ'});

  expect(await user.getCode('sendChatMessage', {id, text: 'なんで？'})).toBe(
    'NOT_READY',
  );
});

it('lists reported replies and explanations for the operator', async () => {
  const {id} = explanation;
  const {childMessage, reply} = await sendMessage('なんで？');
  await user.call('createReport', {id, reason: 'other'});
  await user.call('createReport', {id, reason: 'wrong_answer'});
  backend.clock.advanceDays(1);
  await user.call('createReport', {
    id,
    reason: 'inappropriate',
    chatMessageId: reply.id,
  });

  expect(await backend.runAdmin('reports')).toMatchObject([
    {reason: 'inappropriate', reportedReply: stripRuby(reply.text)},
    {
      reason: 'wrong_answer',
      problem: '$8+5$',
      answer: '13',
      reportedReply: null,
    },
  ]);
  expect(
    await user.getCode('createReport', {
      id,
      reason: 'other',
      chatMessageId: childMessage.id,
    }),
  ).toBe('NOT_FOUND');
});

describe('reading aloud', () => {
  it("synthesizes a stored reply once, and never the child's own text", async () => {
    const {childMessage, reply} = await sendMessage('なんで？');
    const responses = await Promise.all(
      range(3).map(() => user.fetchPath(reply.audioUrl)),
    );

    expect(responses.map(({status}) => status)).toEqual([200, 200, 200]);
    expect(
      (await user.fetchPath(reply.audioUrl.replace(reply.id, childMessage.id)))
        .status,
    ).toBe(404);
    expect(backend.generator.spokenTexts).toEqual([reply.text]);
  });

  it("shares a rejection's fixed sentence between accounts", async () => {
    for (const client of [user, await backend.createUser()]) {
      const {rejectionAudioUrl} = await client.explainProblem({
        problemText: 'ねこ',
      });
      expect((await client.fetchPath(rejectionAudioUrl)).status).toBe(200);
    }

    expect(backend.generator.spokenTexts).toHaveLength(1);
  });

  it('reports a failed synthesis and tries again on the next request', async () => {
    const {reply} = await sendMessage('なんで？');
    backend.generator.hasAudio = false;
    expect((await user.fetchPath(reply.audioUrl)).status).toBe(503);

    backend.generator.hasAudio = true;
    expect((await user.fetchPath(reply.audioUrl)).status).toBe(200);
  });
});
