import { columnsOfLineup, type PlayerRange, sitterKey, withNextTeam, withTeamCount } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { space } from '@/constants/theme';
import type { LineupDraft } from '@/hooks/setup/useLineup';

interface Props {
  draft: LineupDraft;
  range: PlayerRange;
}

export function TeamsCard({ draft: { lineup, change }, range }: Props): ReactElement | null {
  const { sitters, teamCount } = lineup;
  const fewest = Math.max(2, range.min);
  const most = Math.max(teamCount, Math.min(range.max, sitters.length - 1));
  const hasTeams = teamCount > 0;
  if (!hasTeams && most < fewest) return null;
  return (
    <Card>
      <SwitchRow
        label="Play in teams"
        hint={
          hasTeams ? 'Tap a name to move it to the next team.' : 'Partners share a column and its result.'
        }
        value={hasTeams}
        onChange={(isOn) => change(withTeamCount(lineup, isOn ? fewest : 0))}
      />
      {hasTeams && most > fewest && (
        <Stepper
          label="Teams"
          value={teamCount}
          min={fewest}
          max={most}
          onChange={(count) => change(withTeamCount(lineup, count))}
        />
      )}
      {hasTeams &&
        columnsOfLineup(lineup).map((people, team) => (
          <View key={team} role="group" aria-label={`Team ${team + 1}`} style={styles.team}>
            <AppText variant="label">Team {team + 1}</AppText>
            {people.map((sitter) => (
              <Chip
                key={sitterKey(sitter)}
                icon="swap-vertical"
                label={sitter.name}
                aria-label={`Move ${sitter.name} to the next team`}
                onPress={() => change(withNextTeam(lineup, sitterKey(sitter)))}
              />
            ))}
            {people.length === 0 && <Chip label="Nobody yet" />}
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  team: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
