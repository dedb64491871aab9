import { type Game, SIGN_IN_TO_SHARE } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { LoadingState } from '@/components/ui/LoadingState';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useBroadcast } from '@/hooks/live/useBroadcast';
import { useSession } from '@/hooks/store/useDevice';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { showToast } from '@/services/toast';

import { LiveCodeCard } from './LiveCodeCard';

interface Props {
  game: Game;
  onClose: () => void;
}

export function BroadcastDialog({ game, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const { mode } = useSession();
  const isLandscape = useIsLandscape();
  const { code, mayManage, start, stop, isKept, setKept } = useBroadcast(game);

  if (mode !== 'signedIn') {
    const signIn = (): void => {
      onClose();
      navigation.navigate('SignIn');
    };
    return (
      <Dialog
        title="Broadcast"
        onClose={onClose}
        actions={<Button grow variant="action" label={SIGN_IN_TO_SHARE} onPress={signIn} />}
      >
        <AppText>
          With an account, anyone you give the code to can follow this game on a phone or a TV. They need no
          account and no app.
        </AppText>
      </Dialog>
    );
  }

  const onStopped = (): void => {
    showToast('Broadcast stopped');
    onClose();
  };
  const stopButton = mayManage && (code || stop.isPending) && (
    <Button
      grow
      variant="destructive"
      icon="stop-circle-outline"
      label="Stop"
      busy={stop.isPending}
      onPress={() => stop.mutate(undefined, { onSuccess: onStopped })}
    />
  );
  const isStarting = start.isIdle || start.isPending;

  // In a short window, a button that stays in view would cover the QR code.
  return (
    <Dialog title="Broadcast" onClose={onClose} actions={!isLandscape && stopButton}>
      {stop.error && <Banner tone="error" message={`Still live. ${stop.error.message}`} />}
      {code && start.error && !stop.error && (
        <Banner
          tone="warning"
          message={`Spectators may not see your latest scores. ${start.error.message}`}
        />
      )}
      {code && <LiveCodeCard code={code} gameName={game.name} />}
      {code && mayManage && (
        <SwitchRow
          label="Keep this code for my next game"
          hint="Once this one is finished, so that a TV follows the whole evening."
          value={isKept}
          onChange={setKept}
        />
      )}
      {isLandscape && stopButton}
      {!code && !mayManage && <AppText>This game is not live. Its scorekeeper can broadcast it.</AppText>}
      {!code && mayManage && isStarting && <LoadingState />}
      {!code && mayManage && !isStarting && stop.isIdle && (
        <Banner
          tone={start.error ? 'error' : 'notice'}
          message={start.error?.message ?? 'This game is not live.'}
          action={{ label: start.error ? 'Try again' : 'Go live', onPress: () => start.mutate() }}
        />
      )}
    </Dialog>
  );
}
