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
  /** The content's length, with room for the last items to scroll into line. */
  length: number;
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
    if (near > offset.current - 1 && near + itemSize < offset.current + viewport + 1) return undefined;
    // It stops on a whole item, since a number cut off at its start reads as another number.
    const fitting = Math.max(Math.floor(viewport / itemSize), 1);
    const target = near < offset.current ? near : Math.max(focus + 1 - fitting, 0) * itemSize;
    setStart(strideAt(target, itemSize));
    // On a phone the content has its new size only after the next layout.
    const frame = requestAnimationFrame(() => ref.current?.scrollTo({ [name]: target, animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [name, focus, itemSize, viewport]);

  return {
    ref,
    first: Math.max(Math.min(start, count) - spare, 0),
    end: Math.min(start + STRIDE + Math.ceil(viewport / itemSize) + spare, count),
    length: count * itemSize + (count * itemSize > viewport ? viewport % itemSize : 0),
    onOffset(next) {
      offset.current = next;
      setStart(strideAt(next, itemSize));
    },
  };
}

function strideAt(offset: number, itemSize: number): number {
  return Math.floor(Math.max(offset, 0) / itemSize / STRIDE) * STRIDE;
}
