import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { gradients } from '@/constants/theme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The diagonal gradient behind every screen. */
export function Backdrop(props: ViewProps): ReactElement {
  return <LinearGradient colors={gradients.screen} start={TOP_LEFT} end={BOTTOM_RIGHT} {...props} />;
}
