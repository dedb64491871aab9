import { YAHTZEE_BOX_RULES, type YahtzeeBox } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { size, space } from '@/constants/theme';

import { PadKey } from '../parts/PadKey';

interface Props {
  name: string;
  box: YahtzeeBox;
  value: number | undefined;
  /** What the entered dice would score here. */
  offer: number | undefined;
  onPick(value: number | null): void;
  onTakeOffer(): void;
  onClose(): void;
}

/** Scores or corrects a Yahtzee box without the dice. */
export function BoxDialog({ name, box, value, offer, onPick, onTakeOffer, onClose }: Props): ReactElement {
  const { label, values } = YAHTZEE_BOX_RULES[box];
  const closing = (act: () => void) => (): void => {
    act();
    onClose();
  };
  return (
    <Dialog title={`${label} for ${name}`} onClose={onClose}>
      {offer !== undefined && (
        <Button variant="action" label={`Score the dice: ${offer}`} onPress={closing(onTakeOffer)} />
      )}
      <Row wrap gap={space.xs}>
        {values.map((option) => (
          <PadKey
            repeats={false}
            key={option}
            label={String(option)}
            tone={option === value ? 'chosen' : 'plain'}
            style={styles.value}
            onPress={option === value ? onClose : closing(() => onPick(option))}
          />
        ))}
      </Row>
      {box === 'yahtzee' && value !== undefined && (
        <AppText variant="small" muted>
          For an extra Yahtzee, close this and enter the five dice.
        </AppText>
      )}
      {value !== undefined && <Button label="Clear the box" onPress={closing(() => onPick(null))} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 0, flexBasis: size.touch },
});
