import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import { colors, size as sizes } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decorative: the control or text beside it carries the name. */
export const Icon = memo(function Icon({
  name,
  size = sizes.icon,
  color = colors.text,
}: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
});
