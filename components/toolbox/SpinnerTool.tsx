import { wheelStop } from '@game-night/core';
import { type ReactElement, useRef, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { colors, space } from '@/constants/theme';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { outcomeFeedback } from '@/services/haptics';
import { randomInt } from '@/services/random';

import { Wheel } from './Wheel';

interface Props {
  names: readonly string[];
}

const SPIN_MS = 2200;
const RADIUS = { least: 60, most: 115 };
/** The header, the choice of tools, the pointer and the tab bar. */
const HEIGHT_AROUND_WHEEL = 225;
const BLANK_WHEEL = Array<string>(6).fill('');

export function SpinnerTool({ names }: Props): ReactElement {
  const [degrees] = useState(() => new Animated.Value(0));
  const stoppedAt = useRef(0);
  const [spinning, setSpinning] = useState(false);
  const [first, setFirst] = useState<string>();
  const isLandscape = useIsLandscape();
  const room = useWindowDimensions().height - HEIGHT_AROUND_WHEEL;
  const radius = Math.min(RADIUS.most, Math.max(RADIUS.least, room / 2));
  const ready = names.length >= 2;

  async function spin(): Promise<void> {
    setSpinning(true);
    setFirst(undefined);
    const slice = randomInt(names.length);
    stoppedAt.current = wheelStop(stoppedAt.current, slice, names.length);
    Animated.timing(degrees, {
      toValue: stoppedAt.current,
      duration: (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : SPIN_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start(() => {
      outcomeFeedback('success');
      setSpinning(false);
      setFirst(names[slice]);
    });
  }

  const prompt = ready ? 'Who goes first?' : 'Add two or more players below';
  return (
    <Card style={isLandscape && styles.sideBySide}>
      <Wheel names={ready ? names : BLANK_WHEEL} degrees={degrees} radius={radius} />
      <View style={[styles.controls, isLandscape && styles.beside]}>
        <AppText
          role="status"
          aria-live="polite"
          variant="heading"
          center
          color={first ? colors.gold : colors.text}
        >
          {first ? `${first} goes first` : prompt}
        </AppText>
        <Button variant="solid" icon="refresh" label="Spin" disabled={!ready || spinning} onPress={spin} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.edge },
  controls: { gap: space.md },
  beside: { flex: 1 },
});
