import { colorAt, drawTeams, listed } from '@game-night/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { space } from '@/constants/theme';
import { tapFeedback } from '@/services/haptics';
import { randomInt } from '@/services/random';

interface Props {
  names: readonly string[];
}

const FEWEST = 2;

export function TeamsTool({ names }: Props): ReactElement {
  const [wanted, setWanted] = useState(FEWEST);
  const [teams, setTeams] = useState<string[][]>([]);
  const most = Math.max(FEWEST, names.length);
  const count = Math.min(wanted, most);
  const ready = names.length >= FEWEST;

  function shuffle(): void {
    tapFeedback();
    setTeams(drawTeams(names, count, randomInt));
  }

  return (
    <Card>
      <Stepper label="Teams" value={count} onChange={setWanted} min={FEWEST} max={most} />
      <Button variant="solid" icon="shuffle" label="Shuffle" disabled={!ready} onPress={shuffle} />
      <View role="status" aria-live="polite" style={styles.teams}>
        {teams.length === 0 && (
          <AppText variant="small" muted center>
            {ready ? 'Shuffle deals the players into even teams.' : 'Add two or more players below.'}
          </AppText>
        )}
        {teams.map((team, index) => (
          <Row key={index} gap={space.md}>
            <Avatar icon="people" color={colorAt(index)} />
            <View style={styles.words}>
              <AppText variant="caption" muted>
                Team {index + 1}
              </AppText>
              <AppText variant="strong">{listed(team)}</AppText>
            </View>
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  teams: { gap: space.md },
  words: { flex: 1 },
});
