import {deserialize, serialize} from 'node:v8';
import type {GenerationProgress} from '../types';

export const QUEUE_NAME = 'pintoku-generation';

export type JobName =
  'generateExplanation' | 'synthesizeSpeech' | 'generateSimilarProblems';

/**
 * BullMQ copies progress and return values into an event stream that outlives
 * the job, so everything about a child's problem travels in the job's own data.
 */
export interface JobData {
  /** The call's arguments, and after the job its result. */
  payload: string;
  progress?: GenerationProgress;
}

export function encodePayload(value: unknown): string {
  return serialize(value).toString('base64');
}

export function decodePayload<Value>(payload: string): Value {
  return deserialize(Buffer.from(payload, 'base64'));
}
