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

export function DiceTool(): ReactElement {
  const [count, setCount] = useState(2);
  const [sides, setSides] = useState(6);
  const [faces, setFaces] = useState<number[]>([]);

  function roll(): void {
    tapFeedback();
    setFaces(Array.from({ length: count }, () => randomInt(sides) + 1));
  }

  return (
    <Card>
      <Row wrap style={styles.dice}>
        {faces.length === 0 && <AppText muted>Tap Roll to throw the dice.</AppText>}
        {faces.map((value, index) => (
          <Die key={index} value={value} pips={value <= 6 && sides === 6} />
        ))}
      </Row>
      <Button variant="solid" icon="dice" label="Roll" onPress={roll} />
      <Stepper label="Dice" value={count} onChange={setCount} min={1} max={12} />
      <ChipChooser label="Sides" options={SIDES} value={sides} onChange={setSides} />
    </Card>
  );
}

const styles = StyleSheet.create({
  dice: { justifyContent: 'center' },
});
