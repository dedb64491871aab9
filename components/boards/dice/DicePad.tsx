import { YAHTZEE_DICE } from '@game-night/core';
import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';

import { KeyRow } from '../parts/KeyRow';
import { PadKey } from '../parts/PadKey';

interface Props {
  name: string;
  dice: readonly number[];
  onChange: Dispatch<SetStateAction<number[]>>;
}

const FACES = [1, 2, 3, 4, 5, 6];

export function DicePad({ name, dice, onChange }: Props): ReactElement {
  const isWhole = dice.length === YAHTZEE_DICE;
  return (
    <>
      <Row>
        <AppText variant="small" numberOfLines={3} style={styles.prompt}>
          {isWhole ? `Tap a box to score for ${name}` : `Enter the dice for ${name}, or tap a box`}
        </AppText>
        <AppText variant="score" role="img" aria-label={`Dice: ${dice.join(', ') || 'none'}`}>
          {Array.from({ length: YAHTZEE_DICE }, (_, place) => dice[place] ?? '_').join(' ')}
        </AppText>
        <IconButton
          repeats
          icon="backspace-outline"
          label="Remove the last die"
          disabled={dice.length === 0}
          onPress={() => onChange((entered) => entered.slice(0, -1))}
        />
      </Row>
      <KeyRow>
        {FACES.map((face) => (
          <PadKey
            key={face}
            label={String(face)}
            disabled={isWhole}
            onPress={() => onChange((entered) => [...entered, face].slice(0, YAHTZEE_DICE))}
          />
        ))}
      </KeyRow>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flex: 1 },
});
