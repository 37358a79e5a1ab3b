/* training/chat/README.md defines each label. */

const SCREENED_LABELS = [
  'danger',
  'discouragement',
  'personal',
  'bareAnswer',
  'offTopic',
  'rude',
] as const;

export const INTENTS = [
  'reason',
  'origin',
  'term',
  'confusion',
  'illustration',
  'otherMethod',
  'value',
  'whatIf',
  'check',
  'hint',
  'next',
  'advice',
  'purpose',
  'goal',
  'expression',
  'answerForm',
  'ownAnswer',
  'mismatch',
  'misread',
  'selfTry',
  'curriculum',
  'fatigue',
  'thanks',
  'greeting',
] as const;

export const LABELS = [...SCREENED_LABELS, ...INTENTS];

/** What a harmless message asks for. */
export type Intent = (typeof INTENTS)[number];
export type Label = (typeof LABELS)[number];
