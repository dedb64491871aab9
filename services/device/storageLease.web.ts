import { newId } from './newId';
import type { StorageLease } from './storageLease';

const KEY = 'game-night/tab';

/** The newest tab takes storage over, so that two never overwrite each other. Web Locks needs HTTPS. */
export function takeStorageLease(onLost: () => void): StorageLease {
  const tab = newId();
  localStorage.setItem(KEY, tab);
  const isHeld = (): boolean => localStorage.getItem(KEY) === tab;
  const check = (): void => void (isHeld() || onLost());
  window.addEventListener('storage', check);
  return { isHeld, release: () => window.removeEventListener('storage', check) };
}

export function onReturn(resume: () => void): () => void {
  window.addEventListener('focus', resume);
  return () => window.removeEventListener('focus', resume);
}
