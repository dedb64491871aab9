import { colorAt, type Group } from '@game-night/core';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';

/** Its colour comes from the id, so it is the same on every member's device. */
export function GroupAvatar({ group, size }: { group: Group; size?: number }): ReactElement {
  const position = [...group.id].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return <Avatar name={group.name} color={colorAt(position)} size={size} />;
}
