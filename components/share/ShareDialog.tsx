import { type Game, resultText, sharedResult } from '@game-night/core';
import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { type ReactElement, useRef } from 'react';
import type { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { shareImage, shareText } from '@/services/share';

import { ResultPicture } from './ResultPicture';

export function ShareDialog({ game, onClose }: { game: Game; onClose: () => void }): ReactElement {
  const picture = useRef<View>(null);
  // A full date, since "Today" stops being true in a chat.
  const result = sharedResult(game, format(game.info.playedAt, 'PP'));
  const text = resultText(result);
  const sendPicture = useMutation({
    mutationFn: async () => picture.current && shareImage(picture.current, `${game.name} result.png`, text),
  });
  const actions = (
    <>
      <Button grow icon="chatbubble-outline" label="Send text" onPress={() => shareText(text)} />
      <Button
        grow
        variant="action"
        icon="image-outline"
        label="Send picture"
        busy={sendPicture.isPending}
        onPress={() => sendPicture.mutate()}
      />
    </>
  );
  return (
    <Dialog title="Share the result" onClose={onClose} actions={actions}>
      <ResultPicture ref={picture} result={result} />
    </Dialog>
  );
}
