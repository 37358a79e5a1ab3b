import {existsSync} from 'node:fs';
import {getDatabasePath, openDatabase} from '../db/openDatabase';
import {loadSettings, storageSettingsSchema} from '../settings';
import {createAdminProgram} from './createAdminProgram';

const storage = loadSettings(storageSettingsSchema);
const database = openDatabase(storage.dataDirectory);
const program = createAdminProgram({
  ...storage,
  database,
  getCurrentTime: () => new Date(),
  printRows: rows =>
    program.opts().json
      ? console.log(JSON.stringify(rows, null, 2))
      : console.table(rows),
});

program
  .hook('preAction', () => {
    // A mistyped directory would otherwise be created, and backed up empty.
    if (!existsSync(getDatabasePath(storage.dataDirectory))) {
      throw new Error(
        `${storage.dataDirectory} has no database: set DATA_DIRECTORY, or start the server once`,
      );
    }
  })
  .parseAsync()
  .finally(() => database.destroy())
  .catch(error => program.error(`error: ${error.message}`));
