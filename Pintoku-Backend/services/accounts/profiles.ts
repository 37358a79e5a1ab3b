import {randomUUID} from 'node:crypto';
import {
  getDefaultFuriganaMode,
  GRADES,
  MAX_PROFILE_COUNT,
  type ChildProfile,
  type ENDPOINTS,
  type RequestOf,
} from '@pintoku/common';
import {pick} from 'es-toolkit';
import type {Row} from '../../db/schema';
import {ApiError} from '../../utils/ApiError';
import {getSchoolYear} from '../../utils/time';
import {getTimestamp, runTransaction, type Context} from '../context';
import {requireParentToken, type Session} from './sessions';

type ProfileFields = RequestOf<typeof ENDPOINTS.createProfile>;

function serializeProfile(
  context: Context,
  row: Row<'profiles'>,
): ChildProfile {
  const isNewSchoolYear =
    getSchoolYear(context.getCurrentTime()) >
    getSchoolYear(new Date(row.gradeConfirmedAt ?? row.createdAt));
  const nextGrade = GRADES.at(GRADES.indexOf(row.grade) + 1) ?? null;
  return {
    ...pick(row, ['id', 'accountId', 'nickname', 'grade', 'furiganaMode']),
    offeredGrade: isNewSchoolYear ? nextGrade : null,
  };
}

export async function listProfiles(
  context: Context,
  accountId: string,
): Promise<ChildProfile[]> {
  const rows = await context.database
    .selectFrom('profiles')
    .selectAll()
    .where('accountId', '=', accountId)
    .orderBy('sequence')
    .execute();
  return rows.map(row => serializeProfile(context, row));
}

/** Without `profileId`, returns the account's first profile. */
export async function getProfile(
  context: Context,
  accountId: string,
  profileId?: string,
): Promise<ChildProfile> {
  const profiles = await listProfiles(context, accountId);
  const profile = profiles.find(({id}) => !profileId || id === profileId);
  if (!profile) {
    throw profileId
      ? new ApiError('NOT_FOUND', 'profileId does not exist')
      : new ApiError('PROFILE_REQUIRED', 'the account has no profile');
  }
  return profile;
}

export function createProfile(
  context: Context,
  session: Session,
  {nickname, grade, furiganaMode}: ProfileFields,
  parentToken: string,
): Promise<ChildProfile> {
  return runTransaction(context, async transaction => {
    const profiles = await listProfiles(transaction, session.accountId);
    if (profiles.length > 0) {
      await requireParentToken(transaction, session, parentToken);
    }
    if (profiles.length >= MAX_PROFILE_COUNT) {
      throw new ApiError(
        'PROFILE_LIMIT_REACHED',
        `an account has at most ${MAX_PROFILE_COUNT} profiles`,
      );
    }
    const row = await transaction.database
      .insertInto('profiles')
      .values({
        id: randomUUID(),
        accountId: session.accountId,
        nickname,
        grade,
        furiganaMode: furiganaMode ?? getDefaultFuriganaMode(grade),
        createdAt: getTimestamp(transaction),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return serializeProfile(transaction, row);
  });
}

async function saveProfile(
  context: Context,
  {id, nickname, grade, furiganaMode}: ChildProfile,
  isGradeConfirmed: boolean,
): Promise<ChildProfile> {
  const row = await context.database
    .updateTable('profiles')
    .set({
      nickname,
      grade,
      furiganaMode,
      gradeConfirmedAt: isGradeConfirmed ? getTimestamp(context) : undefined,
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return serializeProfile(context, row);
}

export function updateProfile(
  context: Context,
  accountId: string,
  profileId: string,
  changes: Partial<ProfileFields>,
): Promise<ChildProfile> {
  return runTransaction(context, async transaction => {
    const profile = await getProfile(transaction, accountId, profileId);
    const updated = {...profile, ...changes};
    return saveProfile(transaction, updated, updated.grade !== profile.grade);
  });
}

export function answerGradeOffer(
  context: Context,
  accountId: string,
  profileId: string,
  isAccepted: boolean,
): Promise<ChildProfile> {
  return runTransaction(context, async transaction => {
    const profile = await getProfile(transaction, accountId, profileId);
    const grade = (isAccepted && profile.offeredGrade) || profile.grade;
    // A mode that the parent never changed follows the child into junior high.
    const furiganaMode =
      profile.furiganaMode === getDefaultFuriganaMode(profile.grade)
        ? getDefaultFuriganaMode(grade)
        : profile.furiganaMode;
    return saveProfile(transaction, {...profile, grade, furiganaMode}, true);
  });
}
