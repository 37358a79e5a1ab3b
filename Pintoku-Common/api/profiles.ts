import {z} from 'zod';
import {furiganaModeSchema, gradeSchema} from '../grades';
import {emptySchema, type Endpoint} from './endpoint';
import {idSchema, nicknameSchema} from './fields';

export const profileSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  /** Plain text, never markup. */
  nickname: z.string(),
  grade: gradeSchema,
  furiganaMode: furiganaModeSchema,
  /** The grade to offer from 1 April, until the offer is answered or the grade is changed. */
  offeredGrade: gradeSchema.nullable(),
});
export type ChildProfile = z.infer<typeof profileSchema>;

const profileRequestSchema = z.object({
  nickname: nicknameSchema,
  grade: gradeSchema,
  furiganaMode: furiganaModeSchema.optional(),
});
const profileResponseSchema = z.object({profile: profileSchema});

export const PROFILE_ENDPOINTS = {
  /** Every profile after the first needs the parent token. PROFILE_LIMIT_REACHED. */
  createProfile: {
    method: 'post',
    path: '/profiles',
    access: 'session',
    request: profileRequestSchema,
    response: profileResponseSchema,
  },
  updateProfile: {
    method: 'patch',
    path: '/profiles/:id',
    access: 'session',
    request: profileRequestSchema.partial(),
    response: profileResponseSchema,
  },
  /** Removes the child's whole history. PROFILE_REQUIRED for the last profile. */
  deleteProfile: {
    method: 'delete',
    path: '/profiles/:id',
    access: 'parent',
    request: emptySchema,
    response: emptySchema,
  },
  /** Accepts or declines `offeredGrade`. Without an offer it changes nothing. */
  answerGradeOffer: {
    method: 'post',
    path: '/profiles/:id/grade-offer',
    access: 'session',
    request: z.object({isAccepted: z.boolean()}),
    response: profileResponseSchema,
  },
} as const satisfies Record<string, Endpoint>;
