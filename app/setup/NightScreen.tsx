import { endNight } from '@game-night/core';
import { type ReactElement, useState } from 'react';

import { NightGames } from '@/components/playlist/NightGames';
import { NightStandings } from '@/components/playlist/NightStandings';
import { UpNext } from '@/components/playlist/UpNext';
import { MissingScreen } from '@/components/setup/MissingScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmAction } from '@/components/ui/ConfirmAction';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useNights } from '@/hooks/setup/useNights';
import { useLibrary } from '@/hooks/store/useDevice';
import { useGroup } from '@/hooks/store/useGroups';
import { dayLabel } from '@/utils/dates';

import type { ScreenProps } from '../navigation/types';

export function NightScreen({ route }: ScreenProps<'Night'>): ReactElement {
  const { groupId, nightId } = route.params;
  const library = useLibrary();
  const group = useGroup(groupId)?.group;
  const progress = useNights(group).find(({ night }) => night.id === nightId);
  const [isEnding, setIsEnding] = useState(false);
  if (!group || !progress) return <MissingScreen subject="game night" />;
  const { night, current } = progress;

  return (
    <Screen scroll header={<TopBar title={night.name} />}>
      <AppText variant="small" center>
        {group.name} · {dayLabel(night.startedAt)}
      </AppText>
      {current && <UpNext group={group} progress={progress} slot={current} />}
      <NightStandings progress={progress} />
      <NightGames group={group} progress={progress} />
      {current && <Button icon="flag-outline" label="End the night" onPress={() => setIsEnding(true)} />}
      {isEnding && (
        <ConfirmAction
          title="End the night now?"
          message="The games still to come are dropped for everyone. A game in play counts if it is finished later."
          confirmLabel="End it"
          cancelLabel="Keep playing"
          onClose={() => setIsEnding(false)}
          act={() => endNight(library, groupId, nightId)}
        />
      )}
    </Screen>
  );
}
