import { counted, drawNamesProblem, splitNames } from '@game-night/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import type { DrawPlayers } from '@/hooks/toolbox/useDrawPlayers';

interface Props {
  players: DrawPlayers;
}

export function DrawPlayersCard({ players }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const [choosingRoster, setChoosingRoster] = useState(false);

  function add(): void {
    const names = splitNames(typed);
    const refusal = drawNamesProblem(names, players.everyone.length);
    setProblem(refusal);
    if (refusal) return;
    players.add(names);
    setTyped('');
  }

  return (
    <Section title="Players">
      {players.everyone.length > 0 && (
        <Row wrap style={styles.chips}>
          {players.everyone.map(({ name, playing }, index) => (
            <Chip
              key={index}
              label={name}
              icon={playing ? 'checkmark' : 'remove'}
              selected={playing}
              onPress={() => players.toggle(index)}
            />
          ))}
        </Row>
      )}
      <TextField
        label="Add names"
        hint="Put commas between several. Tap a name to leave it out."
        error={problem}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={add}
        blurOnSubmit={false}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Row wrap>
        <Button grow compact variant="action" icon="add" label="Add" onPress={add} />
        {players.rosters.length > 0 && (
          <Button
            grow
            compact
            icon="people-outline"
            label="Use a roster"
            onPress={() => setChoosingRoster(true)}
          />
        )}
        {players.everyone.length > 0 && (
          <Button grow compact label="Clear list" onPress={() => players.replace([])} />
        )}
      </Row>
      <ActionMenu
        visible={choosingRoster}
        title="Use a roster"
        actions={players.rosters.map(({ groupName, names }) => ({
          label: groupName,
          hint: counted(names.length, 'player'),
          icon: 'people-outline',
          onPress: () => players.replace(names),
        }))}
        onClose={() => setChoosingRoster(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
