export interface NetworkMonitor {
  isOnline(): boolean;
  /** Calls `listener` when `isOnline()` changes. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
