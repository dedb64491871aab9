import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from './Touchable';

export interface TapKeyProps {
  'aria-label'?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  children: ReactNode;
}

/** A button that enters a score, and so acts the moment that the finger lifts. On a phone every button does. */
export function TapKey(props: TapKeyProps): ReactElement {
  return <Touchable {...props} />;
}
