import fs from 'node:fs';
import Sqlite from 'better-sqlite3';
import {MIGRATIONS} from '../../db/migrations';
import {getDatabasePath} from '../../db/openDatabase';
import {backend, user} from './setUpBackend';

/** Rewrites the database as the release with `version` migrations would have stored the same data. */
function downgradeDatabase(version) {
  const currentPath = getDatabasePath(backend.dataDirectory);
  const earlier = new Sqlite(`${currentPath}.earlier`);
  earlier.exec(MIGRATIONS.slice(0, version).join(''));
  earlier.pragma(`user_version = ${version}`);
  earlier.pragma('foreign_keys = OFF');
  const tables = earlier
    .prepare(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    )
    .pluck()
    .all();
  earlier.prepare('ATTACH ? AS source').run(currentPath);
  for (const table of tables) {
    const columns = earlier
      .pragma(`main.table_info(${table})`)
      .map(({name}) => `"${name}"`);
    earlier.exec(
      `INSERT INTO main.${table} SELECT ${columns} FROM source.${table}`,
    );
  }
  earlier.close();
  fs.renameSync(earlier.name, currentPath);
}

it('opens data stored before the family features whole, and adds them to it', async () => {
  const {id} = await user.explainProblem();
  const {problems} = await user.call('listSimilarProblems', {id});
  await user.call('sendChatMessage', {id, text: 'なんで？'});
  await user.call('answerProblem', {id: problems[0].id, childAnswer: '1'});
  const fetchEverything = () =>
    Promise.all(
      [
        'getAccount',
        'listExplanations',
        'getExplanation',
        'getChat',
        'listSimilarProblems',
      ].map(name => user.call(name, {id})),
    );
  const expected = await fetchEverything();
  await backend.stop();
  downgradeDatabase(1);
  await backend.start();

  expect(await fetchEverything()).toEqual(expected);
  await user.call('answerProblem', {id: problems[1].id, childAnswer: '1'});
  backend.clock.setTime('2028-04-02');
  expect(
    (await user.call('listReviews', {id: user.profileId})).reviews,
  ).toHaveLength(1);
  expect((await user.call('getAccount')).profiles[0].offeredGrade).toBe('E3');
});

it('refuses a database from a later release', async () => {
  await backend.stop();
  new Sqlite(getDatabasePath(backend.dataDirectory))
    .exec('PRAGMA user_version = 999')
    .close();

  await expect(backend.start()).rejects.toThrow(
    'database version 999 is newer',
  );
});
