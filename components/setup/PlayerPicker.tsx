import {
  activePlayers,
  describeLineup,
  type Lineup,
  matchingName,
  withPlayerToggled,
} from '@game-night/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NamesakeOffers } from '@/components/group/NamesakeOffers';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/theme';
import { usePlayerLabel } from '@/hooks/group/usePlayerLabel';
import type { LineupDraft } from '@/hooks/setup/useLineup';
import { attempt } from '@/hooks/store/attempt';

interface Props {
  draft: LineupDraft;
  /** Offered in one tap while nobody is seated. */
  lastTable: Lineup;
}

const FIRST_PLAYERS = 16;

export function PlayerPicker({ draft, lastTable }: Props): ReactElement {
  const { lineup, roster, change, typed } = draft;
  const [showsAll, setShowsAll] = useState(false);
  const active = roster ? activePlayers(roster) : [];
  const labelOf = usePlayerLabel(active);
  const isLong = active.length > FIRST_PLAYERS;
  // In a long roster the name field doubles as its search.
  const search = isLong ? typed.trim() : '';
  const matches = matchingName(active, search);
  const shown = showsAll ? matches : matches.slice(0, FIRST_PLAYERS);

  return (
    <Section title="Who is playing?">
      {lineup.sitters.length === 0 && lastTable.sitters.length > 1 && (
        <Chip
          icon="repeat"
          label={`Same as last: ${describeLineup(lastTable)}`}
          style={styles.last}
          onPress={() => change(lastTable)}
        />
      )}
      {roster && <NamesakeOffers roster={roster} />}
      <View style={styles.chips}>
        {shown.map((player) => (
          <Chip
            key={player.id}
            label={labelOf(player)}
            selected={lineup.sitters.some((sitter) => sitter.player?.id === player.id)}
            onPress={() => {
              attempt(() => change(withPlayerToggled(lineup, player)));
              if (search) draft.type('');
            }}
          />
        ))}
        {shown.length < matches.length && (
          <Chip
            icon="chevron-down"
            label={`${matches.length - shown.length} more`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </View>
      <TextField
        label="Add names"
        placeholder="One, or several with commas"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        value={typed}
        error={draft.typedProblem}
        onChangeText={draft.type}
        onSubmitEditing={draft.addTyped}
      />
      {typed.trim() !== '' && <Button icon="person-add-outline" label="Add" onPress={draft.addTyped} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  last: { alignSelf: 'flex-start', maxWidth: '100%' },
});
