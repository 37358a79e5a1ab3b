import {serveTasks} from './serveTasks';
import {createTasks} from './tasks';

serveTasks(() => createTasks(JSON.parse(process.argv[2])));
