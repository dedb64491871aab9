import { mergePlayers, namesakesIn, type Roster } from '@game-night/core';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useDismissed } from '@/hooks/group/useDismissed';
import { useMergeWarnings } from '@/hooks/group/useMergeWarnings';
import { useGroupNameOf } from '@/hooks/stats/useGroupNameOf';
import { attempt } from '@/hooks/store/attempt';
import { useLibrary } from '@/hooks/store/useDevice';
import { showToast } from '@/services/toast';

import { MergeDialog } from './MergeDialog';

/** Offers to merge players who share a name, one pair at a time. */
export function NamesakeOffers({ roster }: { roster: Roster }): ReactElement | null {
  const library = useLibrary();
  const groupNameOf = useGroupNameOf();
  const warningsFor = useMergeWarnings();
  const { isDismissed, dismiss } = useDismissed();
  const [askedId, setAskedId] = useState<string>();
  const pair = namesakesIn(roster).find(({ player }) => !isDismissed(player.id));
  if (!pair) return null;
  const { player, into } = pair;

  function merge(): void {
    if (warningsFor(player, into).length > 0) return setAskedId(player.id);
    mergePlayers(library, player, into);
    showToast(`Merged. You can undo it on ${into.name}’s page.`);
  }

  const where =
    into.groupId === player.groupId
      ? 'on the roster twice'
      : `in your own games and in ${groupNameOf(into.groupId)}`;
  return (
    <>
      <Banner
        icon="git-merge-outline"
        message={`${into.name} is ${where}. Are they one person?`}
        action={{ label: 'Merge', onPress: () => attempt(merge) }}
        onDismiss={() => dismiss(player.id)}
      />
      {askedId === player.id && (
        <MergeDialog player={player} into={into} onClose={() => setAskedId(undefined)} />
      )}
    </>
  );
}
