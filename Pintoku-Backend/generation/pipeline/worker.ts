import {serveTasks} from './serveTasks';
import {createTaskRunner} from './tasks';

serveTasks(createTaskRunner(JSON.parse(process.argv[2])));
