import {
  describeGameType,
  teamNameOf,
  type GameSetup,
  type GameType,
  type Group,
  type Lineup,
  lineupProblem,
  ownSideFirst,
  playerRange,
  type Seat,
  seatLineup,
  seatTeam,
  sidelineSetup,
} from '@game-night/core';
import { type ReactElement, type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Stepper } from '@/components/ui/Stepper';
import { useLastTable } from '@/hooks/setup/useLastTable';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLineup } from '@/hooks/setup/useLineup';
import { useSettings } from '@/hooks/setup/useSettings';
import { useSides } from '@/hooks/setup/useSides';
import { attempt } from '@/hooks/store/attempt';
import { useLibrary } from '@/hooks/store/useDevice';
import { useGroup } from '@/hooks/store/useGroups';

import { PlayerPicker } from './PlayerPicker';
import { SeatOrder } from './SeatOrder';
import { SettingsSection } from './SettingsSection';
import { CHECK_FIELDS, SetupFrame } from './SetupFrame';
import { SidesSection } from './SidesSection';
import { TeamsCard } from './TeamsCard';

interface Props {
  type: GameType;
  group: Group | undefined;
  initial?: Lineup;
  /** Shown first. */
  children?: ReactNode;
  onStart: (setup: GameSetup) => void;
}

/** Players, seats, teams and settings for any game. */
export function TableSetup({ type, group, initial, children, onStart }: Props): ReactElement {
  const library = useLibrary();
  const groupId = group?.id ?? null;
  const draft = useLineup(useGroup(groupId)?.group.roster, initial);
  const lastTable = useLastTable(groupId, draft.roster);
  const settings = useSettings(type, group);
  // Only a night seats players for a sideline game. Its teams are not the ones followed from the bleachers.
  const isMatch = type.category === 'sideline';
  const match = useSides(`night.${groupId}`);
  const guard = useLeaveGuard(draft.holdsTyping || match.isChanged);
  const range = playerRange(type);
  const [blankCount, setBlankCount] = useState(Math.min(range.max, type.category === 'darts' ? 2 : 4));
  const [hasTried, setHasTried] = useState(initial !== undefined);
  const problemOf = (lineup: Lineup): string | undefined =>
    lineup.sitters.length === 0 ? undefined : lineupProblem(lineup, type.name, range);
  const fieldProblem =
    (draft.typedProblem && 'Check the names you typed.') ??
    (Object.keys(match.errors).length + settings.problems.size > 0 && CHECK_FIELDS);

  function start(): void {
    setHasTried(true);
    const lineup = draft.addTyped();
    if (!lineup || problemOf(lineup) || settings.problems.size > 0) return;
    attempt(() => (isMatch ? startMatch(lineup) : startTable(lineup)));
  }

  function startMatch(lineup: Lineup): void {
    const sides = match.submit();
    if (!sides) return;
    const seats = ownSideFirst(lineup, library.user.id).map((people) => seatTeam(library, groupId, people));
    onStart(sidelineSetup(settings.type, groupId, sides, seats));
  }

  function startTable(lineup: Lineup): void {
    const blanks = Array.from({ length: blankCount }, (): Seat => ({}));
    const seats = lineup.sitters.length === 0 ? blanks : seatLineup(library, groupId, lineup);
    onStart({ gameType: settings.type, groupId, seats });
  }

  return (
    <SetupFrame
      title={type.name}
      summary={describeGameType(settings.type)}
      problem={hasTried && (fieldProblem || problemOf(draft.lineup))}
      submitLabel="Start"
      onSubmit={start}
      guard={guard}
    >
      {children}
      <PlayerPicker draft={draft} lastTable={lastTable} />
      {draft.lineup.sitters.length === 0 && !draft.holdsTyping && (
        <Card>
          <AppText variant="small" muted>
            Or start without names, and add them as you play.
          </AppText>
          {range.min < range.max && (
            <Stepper label="Players" value={blankCount} onChange={setBlankCount} {...range} />
          )}
        </Card>
      )}
      <SeatOrder draft={draft} />
      <TeamsCard draft={draft} range={range} />
      {isMatch && (
        <SidesSection
          type={type}
          draft={match}
          standIns={ownSideFirst(draft.lineup, library.user.id).map(teamNameOf)}
        />
      )}
      <SettingsSection settings={settings} />
    </SetupFrame>
  );
}
