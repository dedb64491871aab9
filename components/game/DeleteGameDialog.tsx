import type { Game } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useLibrary } from '@/hooks/store/useDevice';
import { showToast } from '@/services/toast';

interface Props {
  game: Game;
  onClose(): void;
}

export function DeleteGameDialog({ game, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const library = useLibrary();

  function remove(): void {
    onClose();
    navigation.goBack();
    library.deleteGame(game.id).catch((error: Error) => showToast(error.message));
  }

  return (
    <ConfirmDialog
      destructive
      title="Delete this game?"
      message={`Its scores and result are removed for good${game.info.groupId ? ', for everyone in the group' : ''}.`}
      confirmLabel="Delete"
      onConfirm={remove}
      onClose={onClose}
    />
  );
}
