import {Command} from 'commander';
import {createBackup} from '../services/backups';
import type {AdminContext} from './command';
import {addInviteCodeCommands} from './inviteCodes';
import {addListingCommands} from './listings';
import {addOrganizationCommands} from './organizations';

export function createAdminProgram(context: AdminContext): Command {
  const program = new Command('npm run admin --')
    .description('Administers the data directory; the server may be running.')
    .option('--json', 'print JSON instead of a table');
  addOrganizationCommands(program, context);
  addInviteCodeCommands(program, context);
  addListingCommands(program, context);
  program
    .command('backup')
    .description('copy the database and media into BACKUP_DIRECTORY')
    .action(async () =>
      context.printRows([{directory: await createBackup(context)}]),
    );
  return program;
}
