import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Redraws its children once the rest of a change is on screen, so that they never hold up a score. */
export function AfterPaint({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children);
}
