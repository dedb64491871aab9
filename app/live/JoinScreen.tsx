import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QrScanner } from '@/components/ui/QrScanner';
import type { ScannerProblem } from '@/components/ui/scanner';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { TopBar } from '@/components/ui/TopBar';
import { fonts, fontSize } from '@/constants/theme';
import { useJoin } from '@/hooks/live/useJoin';

const CAMERA_PROBLEMS: Record<ScannerProblem, string> = {
  denied: 'Camera access is off. Type the code instead, or allow the camera in your settings.',
  unavailable: 'The camera is not available here. Type the code instead.',
};

export function JoinScreen(): ReactElement {
  const join = useJoin();
  const isFocused = useIsFocused();
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const [camera, setCamera] = useState<'off' | 'on' | ScannerProblem>('off');
  const isScanning = camera === 'on';

  const submit = (): void => {
    if (!join.isPending) join.mutate(typed);
  };
  const fallBackToTyping = (problem: ScannerProblem): void => {
    setCamera(problem);
    field.current?.focus();
  };
  const onScan = (text: string): void => {
    setCamera('off');
    setTyped('');
    join.mutate(text);
  };

  return (
    <Screen scroll header={<TopBar title="Join" />}>
      {isScanning && isFocused && <QrScanner onScan={onScan} onProblem={fallBackToTyping} />}
      <Button
        icon={isScanning ? 'close' : 'qr-code-outline'}
        label={isScanning ? 'Stop scanning' : 'Scan a QR code'}
        onPress={() => setCamera(isScanning ? 'off' : 'on')}
      />
      {camera !== 'on' && camera !== 'off' && (
        <Banner icon="camera-outline" message={CAMERA_PROBLEMS[camera]} />
      )}
      <Card>
        <TextField
          ref={field}
          label="Live code"
          hint="The scorekeeper finds it under Broadcast. You can also paste a live link or a group’s invite."
          error={join.error?.message}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            if (join.isError) join.reset();
          }}
          onSubmitEditing={submit}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          style={styles.code}
        />
        <Button variant="action" label="Watch" busy={join.isPending} onPress={submit} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.score, fontSize: fontSize.title, textAlign: 'center' },
});
