import type { Group } from '@game-night/core';
import { useState } from 'react';
import * as z from 'zod';

import { useGroups } from '../store/useGroups';
import { usePreference } from '../store/usePreference';

const groupIdSchema = z.string().nullable();

export interface CountsFor {
  groups: Group[];
  /** Undefined for none. */
  group: Group | undefined;
  choose: (groupId: string | null) => void;
  /** Makes this choice the next game's too. */
  remember: () => void;
}

/** The group that a new game counts for: the one it was started from, or else the last game's. */
export function useCountsFor(memory: 'table' | 'sideline', startedFrom?: string): CountsFor {
  const groups = useGroups().map(({ group }) => group);
  const [remembered, setRemembered] = usePreference(`setup.group.${memory}`, groupIdSchema);
  const [groupId, choose] = useState(startedFrom ?? remembered ?? null);
  const group = groups.find(({ id }) => id === groupId);
  return { groups, group, choose, remember: () => setRemembered(group?.id ?? null) };
}
