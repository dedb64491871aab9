import { type Game, liveUrl } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignInPrompt } from '@/components/account/SignInPrompt';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { LoadingState } from '@/components/ui/LoadingState';
import { QrPicture } from '@/components/ui/QrPicture';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { space } from '@/constants/theme';
import { useBroadcast } from '@/hooks/live/useBroadcast';
import { useShareAddress } from '@/hooks/live/useShareAddress';
import { useSession } from '@/hooks/store/useDevice';
import { showToast } from '@/services/toast';

import { LiveCodeCard } from './LiveCodeCard';

interface Props {
  game: Game;
  onClose: () => void;
}

export function BroadcastDialog({ game, onClose }: Props): ReactElement {
  const { mode } = useSession();
  const { origin } = useShareAddress();
  const { code, mayManage, start, stop, isKept, setKept } = useBroadcast(game);

  if (mode !== 'signedIn') {
    const message =
      'With an account, anyone you give the code to can follow this game on a phone or a TV. They need no account and no app.';
    return <SignInPrompt title="Broadcast" message={message} onClose={onClose} />;
  }

  const onStopped = (): void => {
    showToast('Broadcast stopped');
    onClose();
  };
  const stopButton = mayManage && (code || stop.isPending) && (
    <View style={styles.stop}>
      {stop.error && <Banner tone="error" message={`Still live. ${stop.error.message}`} />}
      <Button
        variant="destructive"
        icon="stop-circle-outline"
        label="Stop"
        busy={stop.isPending}
        onPress={() => stop.mutate(undefined, { onSuccess: onStopped })}
      />
    </View>
  );
  const isStarting = start.isIdle || start.isPending;

  const picture = code && <QrPicture link={liveUrl(origin, code)} label="QR code for the live page" />;

  return (
    <Dialog title="Broadcast" onClose={onClose} picture={picture} actions={stopButton}>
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

const styles = StyleSheet.create({
  stop: { flex: 1, gap: space.sm },
});
