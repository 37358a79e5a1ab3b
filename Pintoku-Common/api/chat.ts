import {z} from 'zod';
import {MAX_CHAT_MESSAGE_LENGTH} from '../limits';
import {chatOutcomeSchema} from '../teaching';
import {emptySchema, type Endpoint} from './endpoint';
import {
  createTextSchema,
  idSchema,
  markupSchema,
  mediaUrlSchema,
  timestampSchema,
} from './fields';

const chatMessageSchema = z.object({
  id: idSchema,
  explanationId: idSchema,
  role: z.enum(['child', 'tutor']),
  /** Markup from the tutor. Plain text from the child, or a notice in place of personal information. */
  text: z.string(),
  /** `outcome` and `audioUrl` are null on the child's messages. */
  outcome: chatOutcomeSchema.nullable(),
  audioUrl: mediaUrlSchema.nullable(),
  createdAt: timestampSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

const chatStateSchema = z.object({
  remainingMessageCount: z.int(),
  /** Send one as `text`; its ruby is ignored. */
  suggestedQuestions: z.array(markupSchema),
});

export const REPORT_REASONS = [
  'wrong_answer',
  'hard_to_understand',
  'inappropriate',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const CHAT_ENDPOINTS = {
  /** Oldest first. `slideIndex` is the slide to suggest questions about. */
  getChat: {
    method: 'get',
    path: '/explanations/:id/chat',
    access: 'session',
    request: z.object({
      slideIndex: z.coerce.number<number>().int().min(0).optional(),
    }),
    response: chatStateSchema.extend({messages: z.array(chatMessageSchema)}),
  },
  /** CHAT_LIMIT_REACHED. Repeating a `clientMessageId` returns the first reply and counts once. */
  sendChatMessage: {
    method: 'post',
    path: '/explanations/:id/chat',
    access: 'session',
    request: z.object({
      text: createTextSchema(MAX_CHAT_MESSAGE_LENGTH),
      slideIndex: z.int().min(0).nullish(),
      clientMessageId: idSchema.nullish(),
    }),
    response: chatStateSchema.extend({
      /** The child's message as stored. */
      childMessage: chatMessageSchema,
      reply: chatMessageSchema,
    }),
  },
  /** Reports the explanation, or one of the tutor's replies in its chat. */
  createReport: {
    method: 'post',
    path: '/explanations/:id/reports',
    access: 'session',
    request: z.object({
      reason: z.enum(REPORT_REASONS),
      chatMessageId: idSchema.nullish(),
    }),
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
