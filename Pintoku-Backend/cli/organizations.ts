import {randomUUID} from 'node:crypto';
import {emailSchema} from '@pintoku/common';
import type {Command} from 'commander';
import {z} from 'zod';
import type {Row} from '../db/schema';
import {
  createValueParser,
  describeMissingRow,
  parseCount,
  type AdminContext,
} from './command';

type OrganizationFields = Pick<Row<'organizations'>, 'name' | 'monthlyQuota'>;

const NAME_OPTION = [
  '--name <name>',
  'shown to its members in the app',
  createValueParser(z.string().trim().min(1).max(100)),
] as const;
const QUOTA_OPTION = [
  '--monthly-quota <count>',
  'explanations a month for each member account',
  parseCount,
] as const;

export function getOrganization({database}: AdminContext, id: string) {
  return database
    .selectFrom('organizations')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(describeMissingRow('organization', id));
}

function removeMember({database}: AdminContext, orgId: string, email: string) {
  return database.transaction().execute(async transaction => {
    const account = await transaction
      .updateTable('accounts')
      .set({orgId: null})
      .where(build => build.and({orgId, email}))
      .returning(['id', 'email'])
      .executeTakeFirstOrThrow(describeMissingRow('member', email));
    await transaction
      .updateTable('inviteRedemptions')
      .set({isRemoved: 1})
      .where('accountId', '=', account.id)
      .where('code', 'in', build =>
        build
          .selectFrom('inviteCodes')
          .select('code')
          .where('orgId', '=', orgId),
      )
      .execute();
    return account;
  });
}

export function addOrganizationCommands(
  program: Command,
  context: AdminContext,
): void {
  const {database, printRows} = context;
  const updateOrganization = async (
    id: string,
    changes: Partial<Row<'organizations'>>,
  ) => {
    await database
      .updateTable('organizations')
      .set({...changes, id})
      .where('id', '=', id)
      .execute();
    printRows([await getOrganization(context, id)]);
  };

  const group = program
    .command('organization')
    .description('manage cram schools and other organizations');
  group
    .command('create')
    .requiredOption(...NAME_OPTION)
    .requiredOption(...QUOTA_OPTION)
    .action(async (fields: OrganizationFields) =>
      printRows(
        await database
          .insertInto('organizations')
          .values({...fields, id: randomUUID()})
          .returningAll()
          .execute(),
      ),
    );
  group
    .command('list')
    .action(async () =>
      printRows(
        await database
          .selectFrom('organizations')
          .selectAll()
          .orderBy('name')
          .execute(),
      ),
    );
  group
    .command('edit <organizationId>')
    .option(...NAME_OPTION)
    .option(...QUOTA_OPTION)
    .action(updateOrganization);
  group
    .command('deactivate <organizationId>')
    .description(
      'its codes stop working and its members return to their own plans',
    )
    .action((id: string) => updateOrganization(id, {active: 0}));
  group
    .command('activate <organizationId>')
    .action((id: string) => updateOrganization(id, {active: 1}));
  group
    .command('remove-member <organizationId>')
    .description('the account cannot rejoin with a code that it has used')
    .argument('<email>', "the parent's email", createValueParser(emailSchema))
    .action(async (orgId: string, email: string) =>
      printRows([await removeMember(context, orgId, email)]),
    );
}
