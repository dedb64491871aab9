import type { Category } from '@game-night/core';

import type { IconName } from '@/components/ui/Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  card: 'albums-outline',
  dice: 'dice-outline',
  sideline: 'basketball-outline',
  yard: 'sunny-outline',
  darts: 'locate-outline',
  custom: 'grid-outline',
};
