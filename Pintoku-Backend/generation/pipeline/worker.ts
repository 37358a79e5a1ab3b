import sharp from 'sharp';
import {serveTasks} from './serveTasks';
import {createTasks} from './tasks';

// No photo is read twice, and none may stay in memory.
sharp.cache(false);

serveTasks(() => createTasks(JSON.parse(process.argv[2])));
