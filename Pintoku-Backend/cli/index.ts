import {openDatabase} from '../db/openDatabase';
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
  .parseAsync()
  .finally(() => database.destroy())
  .catch(error => program.error(`error: ${error.message}`));
