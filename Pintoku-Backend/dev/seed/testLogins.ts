import {findAccountByEmail} from '../../services/accounts/accounts';
import type {Context} from '../../services/context';
import {seedAccount, seedInviteCode, TEST_PASSWORD} from './accounts';
import {seedExplanation} from './explanations';
import {listSampleProblemTexts, seedAnsweredExplanation} from './history';

const FREE_EMAIL = 'free@example.com';
const PREMIUM_EMAIL = 'premium@example.com';
const INVITE_CODE = 'JUKU2345';
const EXPIRED_INVITE_CODE = 'EXPIRED2';

export const TEST_LOGINS_TEXT = `Test logins (password: ${TEST_PASSWORD})
  ${FREE_EMAIL}      free plan, grade E2
  ${PREMIUM_EMAIL}   premium plan, grade E5, with a history
Invite code: ${INVITE_CODE} (expired: ${EXPIRED_INVITE_CODE})`;

/** Creates whichever test login or invite code the data directory lacks. */
export async function seedTestLogins(context: Context): Promise<void> {
  const storedCodes = await context.database
    .selectFrom('inviteCodes')
    .select('code')
    .execute();
  for (const code of [INVITE_CODE, EXPIRED_INVITE_CODE]) {
    if (storedCodes.every(row => row.code !== code)) {
      await seedInviteCode(context, {
        code,
        isExpired: code === EXPIRED_INVITE_CODE,
      });
    }
  }
  if (!(await findAccountByEmail(context, FREE_EMAIL))) {
    await seedAccount(context, {email: FREE_EMAIL, grade: 'E2'});
  }
  if (await findAccountByEmail(context, PREMIUM_EMAIL)) {
    return;
  }
  const problemTexts = listSampleProblemTexts('E5');
  const {accountId} = await seedAccount(context, {
    email: PREMIUM_EMAIL,
    nickname: 'そら',
    grade: 'E5',
    planId: 'premium_monthly',
    used: problemTexts.length,
  });
  for (const [daysAgo, problemText] of problemTexts.entries()) {
    const seed = {accountId, problemText, daysAgo, isNarrated: true};
    await (daysAgo === 0
      ? seedExplanation(context, seed)
      : seedAnsweredExplanation(context, {...seed, missCount: daysAgo % 3}));
  }
}
