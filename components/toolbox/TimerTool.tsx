import { countdownText } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipChooser } from '@/components/ui/ChipChooser';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { colors, radius, space } from '@/constants/theme';
import { useTimer } from '@/hooks/toolbox/useTimer';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const SECONDS_STEP = 5;
const PRESETS = [0.5, 1, 2, 5, 10].map((minutes) => ({
  value: minutes * MINUTE,
  label: countdownText(minutes * MINUTE),
}));

export function TimerTool(): ReactElement {
  const { lengthMs, leftMs, running, start, pause, setLength } = useTimer();
  const minutes = Math.floor(lengthMs / MINUTE);
  const seconds = (lengthMs % MINUTE) / SECOND;
  const over = leftMs === 0;
  const paused = !running && !over && leftMs < lengthMs;
  const startLabel = paused ? 'Resume' : 'Start';

  function set(newMinutes: number, newSeconds: number): void {
    setLength(Math.max(SECONDS_STEP * SECOND, newMinutes * MINUTE + newSeconds * SECOND));
  }

  return (
    <>
      <Card>
        <AppText
          role="timer"
          variant="giant"
          center
          maxFontSizeMultiplier={1.2}
          color={over ? colors.gold : colors.text}
        >
          {countdownText(leftMs)}
        </AppText>
        <View style={styles.track}>
          <View style={[styles.left, { width: `${(100 * leftMs) / lengthMs}%` }]} />
        </View>
        <Row>
          <Button
            grow
            variant="solid"
            icon={running ? 'pause' : 'play'}
            label={running ? 'Pause' : startLabel}
            onPress={running ? pause : start}
          />
          <Button
            grow
            icon="refresh"
            label="Reset"
            disabled={!running && leftMs === lengthMs}
            onPress={() => setLength(lengthMs)}
          />
        </Row>
      </Card>
      <Card>
        {running ? (
          <AppText variant="small" muted center>
            The buzzer sounds on any screen while Game Night is open.
          </AppText>
        ) : (
          <>
            <ChipChooser label="Length" options={PRESETS} value={lengthMs} onChange={setLength} />
            <Stepper
              label="Minutes"
              value={minutes}
              min={0}
              max={99}
              onChange={(value) => set(value, seconds)}
            />
            <Stepper
              label="Seconds"
              value={seconds}
              min={minutes === 0 ? SECONDS_STEP : 0}
              max={60 - SECONDS_STEP}
              step={SECONDS_STEP}
              onChange={(value) => set(minutes, value)}
            />
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    height: space.sm,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.tintStrong,
  },
  left: { height: '100%', backgroundColor: colors.good },
});
