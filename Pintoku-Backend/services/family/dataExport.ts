import path from 'node:path';
import {Readable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import {stripRuby} from '@pintoku/common';
import {pick} from 'es-toolkit';
import {ZipFile} from 'yazl';
import {generateToken} from '../../utils/tokens';
import {getAccount} from '../accounts/accounts';
import {listProfiles} from '../accounts/profiles';
import {getTimestamp, type Context} from '../context';
import {getEntitlement} from '../entitlements';
import {parseProblemContent, selectProblems} from '../similarProblems/records';

const EXPORT_FORMAT_VERSION = 1;

const README_TEXT = `ピンとく　データの書き出し

account.json　アカウント、お子さまのプロフィール、プラン、月ごとの利用回数
history.json　解説、チャット、にた問題の解答、復習の予定、報告
photos/　　　 送信した写真（ファイル名は history.json の imageId です）

日時は協定世界時（UTC）です。$ ではさまれた部分は数式（LaTeX）です。
`;

function formatJson(value: unknown): string {
  return JSON.stringify(value, null, 2);
}

async function buildAccountRecord(context: Context, accountId: string) {
  const {database} = context;
  return {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: getTimestamp(context),
    account: await getAccount(context, accountId),
    profiles: await listProfiles(context, accountId),
    entitlement: await getEntitlement(context, accountId),
    subscriptions: await database
      .selectFrom('subscriptions')
      .select(['store', 'planId', 'status', 'expiresAt'])
      .where('accountId', '=', accountId)
      .execute(),
    usage: await database
      .selectFrom('usageMonths')
      .select(['yearMonth', 'used'])
      .where('accountId', '=', accountId)
      .orderBy('yearMonth')
      .execute(),
  };
}

async function listLearningRecords(context: Context, explanationId: string) {
  const {database} = context;
  const slides = await database
    .selectFrom('slides')
    .selectAll()
    .where('explanationId', '=', explanationId)
    .orderBy('index')
    .execute();
  const messages = await database
    .selectFrom('chatMessages')
    .select(['id', 'role', 'text', 'createdAt'])
    .where('explanationId', '=', explanationId)
    .orderBy('index')
    .execute();
  const problems = await selectProblems(context, explanationId).execute();
  return {
    slides: slides.map(({stepType, title, bodyRuby, narration}) => ({
      stepType,
      title: stripRuby(title),
      body: stripRuby(bodyRuby),
      narration,
    })),
    chatMessages: messages.map(message => ({
      ...message,
      text: stripRuby(message.text),
    })),
    similarProblems: problems.map(row => ({
      ...pick(row, ['id', 'kind', 'childAnswer', 'correct']),
      prompt: stripRuby(parseProblemContent(row).prompt),
      answer: stripRuby(parseProblemContent(row).answer.text),
    })),
    attempts: await database
      .selectFrom('attempts')
      .innerJoin('similarProblems', 'similarProblems.id', 'problemId')
      .select([
        'problemId',
        'isFirstTry',
        'isCorrect',
        'mistakeName',
        'createdAt',
      ])
      .where('explanationId', '=', explanationId)
      .execute(),
    reviews: await database
      .selectFrom('reviews')
      .select(['stageIndex', 'dueDate'])
      .where('explanationId', '=', explanationId)
      .execute(),
    reports: await database
      .selectFrom('reports')
      .select(['targetId', 'reason', 'createdAt'])
      .where('explanationId', '=', explanationId)
      .execute(),
  };
}

/** Yields a JSON array one explanation at a time, so that a long history delays no other request. */
async function* generateHistoryJson(context: Context, accountId: string) {
  const rows = await context.database
    .selectFrom('explanations')
    .select([
      'id',
      'profileId',
      'imageId',
      'createdAt',
      'grade',
      'status',
      'failureReason',
      'maxViewedSlideIndex',
      'topic',
      'problemText',
    ])
    .where('accountId', '=', accountId)
    .orderBy('createdAt')
    .execute();
  yield '[';
  for (const [index, row] of rows.entries()) {
    await setImmediate();
    const record = formatJson({
      ...row,
      topic: stripRuby(row.topic),
      problemText: stripRuby(row.problemText),
      ...(await listLearningRecords(context, row.id)),
    });
    yield `${index === 0 ? '' : ','}\n${record}`;
  }
  yield '\n]\n';
}

/** A system browser cannot send the bearer token, so the download gets a short-lived token of its own. */
export async function createExportToken(
  context: Context,
  accountId: string,
): Promise<string> {
  const token = generateToken();
  await context.rateLimiter.consumePoints('exports', accountId);
  context.exportAccountIds.set(token, accountId);
  return token;
}

/** Returns a ZIP stream, or null when `token` has expired. */
export async function createExportArchive(
  context: Context,
  token: string,
): Promise<Readable | null> {
  const accountId = context.exportAccountIds.get(token);
  if (!accountId) {
    return null;
  }
  await context.rateLimiter.consumePoints('exports', token);
  const accountRecord = await buildAccountRecord(context, accountId);
  const images = await context.database
    .selectFrom('images')
    .select(['id', 'storageKey'])
    .where('accountId', '=', accountId)
    .execute();

  const archive = new ZipFile();
  const output = archive.outputStream as Readable;
  const history = Readable.from(generateHistoryJson(context, accountId), {
    objectMode: false,
  });
  for (const source of [archive, history]) {
    source.on('error', error => output.destroy(error));
  }
  archive.addBuffer(Buffer.from(README_TEXT), 'README.txt');
  archive.addBuffer(Buffer.from(formatJson(accountRecord)), 'account.json');
  archive.addReadStream(history, 'history.json');
  for (const {id, storageKey} of images) {
    await setImmediate();
    if (context.media.hasFile(storageKey)) {
      archive.addFile(
        context.media.getPath(storageKey),
        `photos/${id}${path.extname(storageKey)}`,
        {compress: false},
      );
    }
  }
  archive.end();
  return output;
}
