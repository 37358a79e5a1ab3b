export interface ConnectivityService {
  /** `isOnline` is false when the network or the server is unreachable. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Checks again now, and reports to the listeners. */
  refresh(): void;
}
