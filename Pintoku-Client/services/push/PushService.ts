import type {ExplanationReadyEvent} from '@pintoku/common';

export type PushMessage = Pick<
  ExplanationReadyEvent,
  'explanationId' | 'profileId'
>;

export interface PushService {
  /** Asks for permission. Returns the APNs token; null when refused or without remote push. */
  register(): Promise<string | null>;
  /**
   * Calls `listener` once for each tapped notification, including the one that
   * launched the app. Returns the unsubscribe function.
   */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Called when the socket reports a ready explanation that is not on screen. */
  showNotification(event: ExplanationReadyEvent): Promise<void>;
  /** True while an explanation is unfinished, so that Android keeps the socket open in the background. */
  setGenerationActive(isActive: boolean): Promise<void>;
}
