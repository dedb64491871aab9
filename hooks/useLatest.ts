import { type RefObject, useLayoutEffect, useRef } from 'react';

/** A ref to the newest value, for a long-lived listener that should not restart on every render. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
