import type {Intent} from '../model/labels';
import {QUESTION_GROUPS} from './groups';

export interface CommonQuestion {
  /** The key of its embedding in the weights. */
  id: string;
  unitIds: string[];
  intent: Intent;
  examples: string[];
  reply: string;
  stepPhrases: string[];
  mistakeNames: string[];
}

function splitList(list = ''): string[] {
  return list.split(' | ').filter(Boolean);
}

export const COMMON_QUESTIONS: CommonQuestion[] = QUESTION_GROUPS.flatMap(
  ({unitIds, rows}) =>
    rows.map(([intent, examples, reply, stepPhrases, mistakeNames]) => ({
      id: `${unitIds[0]}:${splitList(examples)[0]}`,
      unitIds,
      intent,
      examples: splitList(examples),
      reply,
      stepPhrases: splitList(stepPhrases),
      mistakeNames: splitList(mistakeNames),
    })),
);
