import { type Group, mergePlayers, namesakesIn } from '@game-night/core';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useDismissed } from '@/hooks/group/useDismissed';
import { attempt } from '@/hooks/store/attempt';
import { useLibrary } from '@/hooks/store/useDevice';
import { showToast } from '@/services/toast';

/** Offers to merge players who share a name, one pair at a time. */
export function NamesakeOffers({ group }: { group: Group }): ReactElement | null {
  const library = useLibrary();
  const { isDismissed, dismiss } = useDismissed();
  const pair = namesakesIn(group.roster).find(({ player }) => !isDismissed(player.id));
  if (!pair) return null;
  const { player, into } = pair;

  function merge(): void {
    mergePlayers(library, player, into);
    showToast(`Merged. You can undo it on ${into.name}’s page.`);
  }

  return (
    <Banner
      icon="git-merge-outline"
      message={`${into.name} is on the roster twice. Are they one person?`}
      action={{ label: 'Merge', onPress: () => attempt(merge) }}
      onDismiss={() => dismiss(player.id)}
    />
  );
}
