import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { TapRules } from './doubleTap';
import { Touchable } from './Touchable';

export interface TapKeyProps extends TapRules {
  'aria-label'?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  children: ReactNode;
}

/** A button that enters a score, and so repeats, and acts the moment that the finger lifts, as all do on a phone. */
export function TapKey(props: TapKeyProps): ReactElement {
  return <Touchable repeats {...props} />;
}
