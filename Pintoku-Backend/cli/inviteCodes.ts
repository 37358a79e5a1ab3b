import {codeSchema, INVITE_CODE_LENGTH} from '@pintoku/common';
import type {Command} from 'commander';
import {addMilliseconds, DAY_MS} from '../utils/time';
import {generateCode} from '../utils/tokens';
import {
  createValueParser,
  describeMissingRow,
  parseCount,
  type AdminContext,
} from './command';
import {getOrganization} from './organizations';

/** Without 0, O, 1 and I, which are confused on a printed handout. */
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export function addInviteCodeCommands(
  program: Command,
  context: AdminContext,
): void {
  const {database, getCurrentTime, printRows} = context;
  const group = program.command('code').description('manage invite codes');
  group
    .command('issue <organizationId>')
    .requiredOption('--max-uses <count>', 'accounts that can join', parseCount)
    .option('--days <count>', 'days until it expires', parseCount, 30)
    .action(
      async (
        orgId: string,
        {maxUses, days}: {maxUses: number; days: number},
      ) => {
        await getOrganization(context, orgId);
        const code = generateCode(CODE_ALPHABET, INVITE_CODE_LENGTH);
        const expiresAt = addMilliseconds(
          getCurrentTime(),
          days * DAY_MS,
        ).toISOString();
        printRows(
          await database
            .insertInto('inviteCodes')
            .values({code, orgId, maxUses, expiresAt})
            .returningAll()
            .execute(),
        );
      },
    );
  group.command('list <organizationId>').action(async (orgId: string) => {
    await getOrganization(context, orgId);
    printRows(
      await database
        .selectFrom('inviteCodes')
        .selectAll()
        .where('orgId', '=', orgId)
        .orderBy('expiresAt')
        .execute(),
    );
  });
  group
    .command('revoke')
    .description('accounts that have joined stay members')
    .argument('<code>', 'the invite code', createValueParser(codeSchema))
    .action(async (code: string) =>
      printRows([
        await database
          .updateTable('inviteCodes')
          .set({isRevoked: 1})
          .where('code', '=', code)
          .returningAll()
          .executeTakeFirstOrThrow(describeMissingRow('code', code)),
      ]),
    );
}
