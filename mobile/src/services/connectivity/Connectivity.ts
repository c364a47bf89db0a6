export interface Connectivity {
  /** An unknown state counts as online. */
  checkOnline(): Promise<boolean>;
  /** Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
