import { type GameType, searchCatalogue } from '@game-night/core';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { SearchField } from '@/components/ui/SearchField';
import { useCustomTypes } from '@/hooks/setup/useGameTypes';
import { useGroup } from '@/hooks/store/useGroups';

import { GameTypeList } from './GameTypeList';

interface Props {
  groupId: string | null;
  /** Does not close the picker. A custom game may not be in the group yet: see `shareGameType`. */
  onPick: (type: GameType) => void;
  onClose: () => void;
}

export function GameTypePicker({ groupId, onPick, onClose }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const group = useGroup(groupId)?.group;
  const sections = searchCatalogue(useCustomTypes(groupId), query);
  return (
    <Dialog title="Choose a game" onClose={onClose}>
      <SearchField label="Search games" value={query} onChangeText={setQuery} />
      <GameTypeList sections={sections} group={group} onPick={onPick} />
      {sections.length === 0 && <AppText>No game matches. You can build your own under New Game.</AppText>}
    </Dialog>
  );
}
