import { useCallback } from 'react';

import { useGroups } from '@/hooks/store/useGroups';

export function useGroupNameOf(): (groupId: string | null) => string | undefined {
  const groups = useGroups();
  return useCallback((groupId) => groups.find(({ group }) => group.id === groupId)?.group.name, [groups]);
}
