import { turnTotalSchema, WHOLE_NUMBERS_ONLY } from '@game-night/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { colors, size, space } from '@/constants/theme';
import { useHardwareKeys } from '@/hooks/useHardwareKeys';

import { KeyRow } from '../parts/KeyRow';
import { PadKey } from '../parts/PadKey';
import type { Play } from '../types';

const MAX_DIGITS = 3;

export function TurnTotalPad({ play }: { play: Play }): ReactElement {
  const [typed, setTyped] = useState('');
  const isWhole = !/[.,]/.test(typed);
  const parsed = typed && isWhole ? turnTotalSchema.safeParse(Number(typed)) : undefined;
  const problem = isWhole ? parsed?.error?.issues[0]?.message : WHOLE_NUMBERS_ONLY;

  const type = (key: string): void =>
    setTyped((text) => (text + key).replace(/^0(?=\d)/, '').slice(0, MAX_DIGITS));
  const erase = (): void => setTyped((text) => text.slice(0, -1));
  function enter(): void {
    if (!parsed?.success) return;
    play({ kind: 'turn', total: parsed.data });
    setTyped('');
  }

  useHardwareKeys((key) => {
    if (/^[\d.,]$/.test(key)) type(key);
    else if (key === 'Backspace') erase();
    else if (key === 'Enter' && typed) enter();
    else return false;
    return true;
  });

  const digitKeys = (digits: string): ReactElement[] =>
    [...digits].map((digit) => <PadKey key={digit} label={digit} onPress={() => type(digit)} />);

  return (
    <>
      <Row style={styles.display}>
        <AppText aria-live="polite" variant="small" color={problem && colors.badText} style={styles.prompt}>
          {problem ?? 'The whole turn’s score'}
        </AppText>
        <AppText variant="total">{typed || '_'}</AppText>
      </Row>
      <KeyRow>
        {digitKeys('789')}
        <PadKey label="Delete" icon="backspace-outline" onPress={erase} />
      </KeyRow>
      <KeyRow>{digitKeys('4560')}</KeyRow>
      <KeyRow>
        {digitKeys('123')}
        <PadKey label="Enter" tone="action" disabled={!parsed?.success} onPress={enter} />
      </KeyRow>
    </>
  );
}

const styles = StyleSheet.create({
  display: { minHeight: size.touch, paddingHorizontal: space.xs },
  prompt: { flex: 1 },
});
