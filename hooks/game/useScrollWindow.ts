import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

interface Axis {
  name: 'x' | 'y';
  count: number;
  itemSize: number;
  viewport: number;
  /** How many items to draw beyond each edge. */
  spare: number;
  /** The item to keep in view. */
  focus: number | undefined;
}

interface ScrollWindow {
  ref: RefObject<ScrollView | null>;
  first: number;
  /** One past the last item to draw. */
  end: number;
  onOffset(offset: number): void;
}

/** The window moves this many items at a time, so that most scroll events draw nothing. */
const STRIDE = 4;

/** One axis of a grid of equal items. A `FlatList` windows one axis, and cannot pin the other's labels. */
export function useScrollWindow({ name, count, itemSize, viewport, spare, focus }: Axis): ScrollWindow {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [start, setStart] = useState(0);

  useLayoutEffect(() => {
    if (focus === undefined) return undefined;
    const near = focus * itemSize;
    // Half of the next item shows too, as a sign that there is more.
    const peek = Math.min(itemSize / 2, Math.max(viewport - itemSize, 0) / 2);
    const wanted = Math.min(Math.max(offset.current, near + itemSize + peek - viewport), near - peek);
    const target = Math.max(Math.min(wanted, count * itemSize - viewport), 0);
    if (Math.abs(target - offset.current) < 1) return undefined;
    setStart(strideAt(target, itemSize));
    // On a phone the content has its new size only after the next layout.
    const frame = requestAnimationFrame(() => ref.current?.scrollTo({ [name]: target, animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [name, focus, count, itemSize, viewport]);

  return {
    ref,
    first: Math.max(Math.min(start, count) - spare, 0),
    end: Math.min(start + STRIDE + Math.ceil(viewport / itemSize) + spare, count),
    onOffset(next) {
      offset.current = next;
      setStart(strideAt(next, itemSize));
    },
  };
}

function strideAt(offset: number, itemSize: number): number {
  return Math.floor(Math.max(offset, 0) / itemSize / STRIDE) * STRIDE;
}
