import type {ExplanationSummary} from './explanations';

export interface StatusEvent extends Pick<
  ExplanationSummary,
  'profileId' | 'status' | 'problemText' | 'failureReason'
> {
  explanationId: string;
}

/** An APNs notification carries the same two ids beside `aps`. */
export interface ExplanationReadyEvent {
  explanationId: string;
  profileId: string;
  /** Plain Japanese text for the notification. */
  title: string;
  body: string;
}

/** socket.io events for every explanation of the account. Connect with `auth: {token}`. */
export interface ServerEvents {
  status(event: StatusEvent): void;
  explanationReady(event: ExplanationReadyEvent): void;
}
