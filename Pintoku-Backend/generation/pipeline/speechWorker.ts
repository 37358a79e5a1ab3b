import {loadOpenJTalk} from '../openJTalk';
import type {WorkerSettings} from '../settings';
import {serveTasks} from './serveTasks';
import {createSpeechTasks} from './speechTasks';

const settings: WorkerSettings = JSON.parse(process.argv[2]);

serveTasks(async () =>
  createSpeechTasks(await loadOpenJTalk(settings.VOICE_FILE), settings),
);
