import type { Game, GameView } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useConnection } from '@/hooks/store/useConnection';
import { useLibrary } from '@/hooks/store/useDevice';
import { showToast } from '@/services/toast';

interface Props {
  gameId: string;
  view: GameView;
  children: (game: Game) => ReactElement;
}

/** Shows a game once this device has it, and until then says why not. */
export function GameLoader({ gameId, view, children }: Props): ReactElement {
  const navigation = useNavigation();
  const library = useLibrary();
  const connection = useConnection();
  if (view.game) return children(view.game);

  const { phase, parkedBecause, replacedBy } = view;
  const home = { label: 'Go to Home', onPress: () => navigation.reset({ routes: [{ name: 'Tabs' }] }) };
  const problem = (title: string, message: string, action = home): ReactElement => (
    <EmptyState icon="alert-circle-outline" title={title} message={message} action={action} />
  );

  function forget(): void {
    home.onPress();
    library.deleteGame(gameId).catch((error: Error) => showToast(error.message));
  }

  function explain(): ReactElement {
    if (replacedBy) {
      return problem('This game has moved', 'It is no longer shared with you, so you have your own copy.', {
        label: 'Open my copy',
        onPress: () => navigation.setParams({ gameId: replacedBy } as never),
      });
    }
    if (phase === 'gone')
      return problem('This game is gone', 'It was deleted, or is no longer shared with you.');
    if (parkedBecause) return problem('This game cannot be opened', parkedBecause);
    if (phase === 'loading' || connection === 'online' || connection === 'connecting')
      return <LoadingState />;
    if (phase === 'damaged') {
      return problem(
        'This game could not be read',
        'Its data on this device is damaged and was set aside. Your other games are safe.',
        library.isGuest ? { label: 'Remove it from my games', onPress: forget } : home,
      );
    }
    const remedy =
      connection === 'offline'
        ? 'It opens by itself once you are back online.'
        : 'Sign in to the account that has it.';
    return problem('This game is not on this device', remedy);
  }

  return <Screen header={<TopBar />}>{explain()}</Screen>;
}
