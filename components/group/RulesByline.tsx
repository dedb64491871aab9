import { type Group, rulesAuthor, type RulesVersion } from '@game-night/core';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useSession } from '@/hooks/store/useDevice';
import { dayAndTimeLabel } from '@/utils/dates';

export function RulesByline({ group, version }: { group: Group; version: RulesVersion }): ReactElement {
  const { user } = useSession();
  return (
    <AppText variant="caption" muted>
      {rulesAuthor(group, version, user.id)} · {dayAndTimeLabel(version.updatedAt)}
    </AppText>
  );
}
