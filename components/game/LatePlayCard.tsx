import type { LatePlay, Verdict } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';

interface Props {
  play: LatePlay;
  onAnswer(verdict: Verdict): void;
}

export function LatePlayCard({ play, onAnswer }: Props): ReactElement {
  const { title, theirs, ours, replacesOurs, canKeepBoth } = play;
  const choice = (label: string, verdict: Verdict, isMain: boolean): ReactElement => (
    <Button
      compact
      grow
      variant={isMain ? 'solid' : 'soft'}
      label={label}
      aria-label={`${label}: ${title}`}
      onPress={() => onAnswer(verdict)}
    />
  );
  return (
    <Card style={styles.card}>
      <AppText variant="strong">{title}</AppText>
      {!!theirs && <AppText variant="small">{ours ? `Theirs: ${theirs}` : theirs}</AppText>}
      {!!ours && <AppText variant="small" muted>{`Yours: ${ours}`}</AppText>}
      <Row>
        {choice(replacesOurs ? 'Keep mine' : 'Ignore', 'ignore', false)}
        {choice(replacesOurs ? 'Use theirs' : 'Count', 'count', !replacesOurs)}
      </Row>
      {canKeepBoth && choice('Keep both rounds', 'both', true)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.tint },
});
