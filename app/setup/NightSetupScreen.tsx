import { gamesOfPlaylist, NIGHT_PLAYERS, nightLineupProblem, startNight } from '@game-night/core';
import { type ReactElement, useRef, useState } from 'react';

import { NightRow } from '@/components/playlist/NightRow';
import { MissingScreen } from '@/components/setup/MissingScreen';
import { PlayerPicker } from '@/components/setup/PlayerPicker';
import { SeatOrder } from '@/components/setup/SeatOrder';
import { SetupFrame } from '@/components/setup/SetupFrame';
import { TeamsCard } from '@/components/setup/TeamsCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useLastTable } from '@/hooks/setup/useLastTable';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLineup } from '@/hooks/setup/useLineup';
import { useNights } from '@/hooks/setup/useNights';
import { attempt } from '@/hooks/store/attempt';
import { useLibrary } from '@/hooks/store/useDevice';
import { useGroup } from '@/hooks/store/useGroups';

import type { ScreenProps } from '../navigation/types';

export function NightSetupScreen({ route, navigation }: ScreenProps<'NightSetup'>): ReactElement {
  const { groupId, playlistId } = route.params;
  const library = useLibrary();
  const group = useGroup(groupId)?.group;
  const draft = useLineup(group?.roster);
  const lastTable = useLastTable(groupId, group?.roster);
  const guard = useLeaveGuard(draft.holdsTyping);
  const underWay = useNights(group).find(({ current }) => current);
  const [hasTried, setHasTried] = useState(false);
  const startedId = useRef<string>(undefined);
  const playlist = group?.playlists.find(({ id }) => id === playlistId);
  if (!group || !playlist) return <MissingScreen subject="playlist" />;

  const start = (): void => {
    setHasTried(true);
    const lineup = draft.addTyped();
    if (startedId.current || !lineup || nightLineupProblem(lineup)) return;
    const nightId = attempt(() => startNight(library, group, playlist, lineup));
    startedId.current = nightId;
    if (nightId) navigation.replace('Night', { groupId, nightId });
  };

  return (
    <SetupFrame
      title={playlist.name}
      summary={gamesOfPlaylist(group, playlist)
        .flatMap((type) => type?.name ?? [])
        .join(' · ')}
      problem={hasTried && (draft.typedProblem ?? nightLineupProblem(draft.lineup))}
      submitLabel="Start the night"
      onSubmit={start}
      guard={guard}
    >
      {underWay && (
        <>
          <SectionTitle title="Already under way" />
          <NightRow groupId={groupId} progress={underWay} />
        </>
      )}
      <PlayerPicker draft={draft} lastTable={lastTable} />
      <SeatOrder draft={draft} />
      <TeamsCard draft={draft} range={NIGHT_PLAYERS} />
    </SetupFrame>
  );
}
