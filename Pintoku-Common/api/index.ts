import {ACCOUNT_ENDPOINTS} from './accounts';
import {CHAT_ENDPOINTS} from './chat';
import {EXPLANATION_ENDPOINTS} from './explanations';
import {FAMILY_ENDPOINTS} from './family';
import {PROFILE_ENDPOINTS} from './profiles';
import {SERVER_ENDPOINTS} from './server';
import {SIMILAR_PROBLEM_ENDPOINTS} from './similarProblems';

/** Every JSON call of the API. The server validates by this table and the app calls by it. */
export const ENDPOINTS = {
  ...ACCOUNT_ENDPOINTS,
  ...PROFILE_ENDPOINTS,
  ...EXPLANATION_ENDPOINTS,
  ...CHAT_ENDPOINTS,
  ...SIMILAR_PROBLEM_ENDPOINTS,
  ...FAMILY_ENDPOINTS,
  ...SERVER_ENDPOINTS,
};

export type {Account, Entitlement, Store, UsageMonth} from './accounts';
export {REPORT_REASONS, type ChatMessage, type ReportReason} from './chat';
export {
  PARENT_TOKEN_HEADER,
  type Endpoint,
  type RequestOf,
  type ResponseOf,
} from './endpoint';
export * from './errors';
export {
  isUnfinished,
  UNFINISHED_STATUSES,
  type ExplanationDetail,
  type ExplanationStatus,
  type ExplanationSummary,
  type Slide,
} from './explanations';
export type {AnswerPage, LearningProgress, Review} from './family';
export {
  codeSchema,
  emailSchema,
  newPasswordSchema,
  nicknameSchema,
  passwordSchema,
} from './fields';
export type {ChildProfile} from './profiles';
export type {SimilarProblem} from './similarProblems';
export type * from './socketEvents';
export type {Unit} from './units';
