import { type ComponentProps, type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { opacity } from '@/constants/theme';

import { useDoubleTapGuard } from './doubleTap';
import type { TapKeyProps } from './TapKey';

/**
 * A browser turns a touch into a click only after imitating a mouse and moving the focus, and makes no click
 * of two touches that overlap. So a finger acts at `touchend`, and `click` serves every other input.
 */
export function TapKey(props: TapKeyProps): ReactElement {
  const { onPress, disabled, style, repeats = true, meaning, ...rest } = props;
  const accepts = useDoubleTapGuard({ repeats, meaning });
  const liftedHere = useRef(false);
  const events: ComponentProps<'button'> = {
    onPointerDown({ currentTarget, target, pointerId }) {
      liftedHere.current = false;
      // Uncaptured, a finger that slides off or starts a scroll never lifts on this key.
      (target as Element).releasePointerCapture(pointerId);
      if (!disabled) currentTarget.style.opacity = String(opacity.pressed);
    },
    onPointerUp({ currentTarget }) {
      liftedHere.current = true;
      currentTarget.style.removeProperty('opacity');
    },
    onPointerLeave: ({ currentTarget }) => currentTarget.style.removeProperty('opacity'),
    onTouchEnd(event) {
      if (disabled || !liftedHere.current || !event.cancelable) return;
      event.preventDefault();
      if (accepts(event.changedTouches[0])) onPress();
    },
    onClick: (event) => accepts(event) && onPress(),
  };
  return (
    <View
      role="button"
      aria-disabled={disabled}
      style={[style, disabled ? styles.disabled : styles.ready]}
      {...(events as object)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ready: { cursor: 'pointer' },
  disabled: { opacity: opacity.disabled },
});
