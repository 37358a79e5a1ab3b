import {initialMigration} from './001_initial';
import {familyMigration} from './002_family';

/** SQL scripts in order. A released script never changes; SQLite's `user_version` counts those applied. */
export const MIGRATIONS = [initialMigration, familyMigration];
