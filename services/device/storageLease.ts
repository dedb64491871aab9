export interface StorageLease {
  isHeld(): boolean;
  release(): void;
}

/** Gives this copy of the app the sole use of storage. On a phone there is no other to lose it to. */
export function takeStorageLease(_onLost: () => void): StorageLease {
  return { isHeld: () => true, release: () => undefined };
}

/** Calls back when the user comes back to a copy that lost its lease. */
export function onReturn(_resume: () => void): () => void {
  return () => undefined;
}
