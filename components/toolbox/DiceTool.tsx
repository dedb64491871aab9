import { throwDice } from '@game-night/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipChooser } from '@/components/ui/ChipChooser';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { tapFeedback } from '@/services/haptics';
import { randomInt } from '@/services/random';

import { Die } from './Die';

const SIDES = [4, 6, 8, 10, 12, 20].map((value) => ({ value, label: String(value) }));
const MAX_DICE = 12;

export function DiceTool(): ReactElement {
  const [count, setCount] = useState(2);
  const [sides, setSides] = useState(6);
  // Rolls are counted, so that the same faces twice still show as a new roll.
  const [last, setLast] = useState<{ number: number; sides: number; faces: number[] }>();
  const roll = last?.sides === sides && last.faces.length === count ? last : undefined;

  function rollDice(): void {
    tapFeedback();
    setLast({ number: (roll?.number ?? 0) + 1, sides, faces: throwDice(count, sides, randomInt) });
  }

  return (
    <>
      <Card>
        <Row wrap style={styles.dice}>
          {Array.from({ length: count }, (_, index) => (
            <Die key={index} value={roll?.faces[index]} pips={sides === 6} />
          ))}
        </Row>
        <AppText role="status" aria-live="polite" variant="heading" center>
          {roll
            ? `Roll ${roll.number}: total ${roll.faces.reduce((sum, face) => sum + face)}`
            : 'Ready to roll'}
        </AppText>
        <Button variant="solid" icon="dice" label="Roll" onPress={rollDice} />
      </Card>
      <Card>
        <Stepper label="Dice" value={count} onChange={setCount} min={1} max={MAX_DICE} />
        <ChipChooser label="Sides" options={SIDES} value={sides} onChange={setSides} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  dice: { justifyContent: 'center' },
});
