import { wheelStop } from '@game-night/core';
import { type ReactElement, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { colors } from '@/constants/theme';
import { outcomeFeedback } from '@/services/haptics';
import { randomInt } from '@/services/random';

import { Wheel } from './Wheel';

interface Props {
  names: readonly string[];
}

const SPIN_MS = 2200;
const BLANK_WHEEL = Array<string>(6).fill('');

export function SpinnerTool({ names }: Props): ReactElement {
  const [degrees] = useState(() => new Animated.Value(0));
  const stoppedAt = useRef(0);
  const [spinning, setSpinning] = useState(false);
  const [first, setFirst] = useState<string>();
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
    <Card>
      <Wheel names={ready ? names : BLANK_WHEEL} degrees={degrees} />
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
    </Card>
  );
}
