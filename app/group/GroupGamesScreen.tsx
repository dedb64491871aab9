import type { ReactElement } from 'react';

import { GroupGate } from '@/components/group/GroupGate';
import { UnfinishedGames } from '@/components/group/UnfinishedGames';

import type { ScreenProps } from '../navigation/types';

export function GroupGamesScreen({ route: { params } }: ScreenProps<'GroupGames'>): ReactElement {
  return <GroupGate groupId={params.groupId}>{({ group }) => <UnfinishedGames group={group} />}</GroupGate>;
}
