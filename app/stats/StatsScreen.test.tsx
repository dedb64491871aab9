import { finishGame, startGame } from '@game-night/core';
import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { useLibrary } from '@/hooks/store/useDevice';
import { renderScreen } from '@/test/renderScreen';

import { StatsScreen } from './StatsScreen';

function PlayButton() {
  const library = useLibrary();
  const play = () => {
    const id = startGame(library, {
      gameType: null,
      groupId: null,
      seats: [{ label: 'Me' }, { label: 'Ben' }],
    });
    const game = () => library.games.log(id).view.get().game!;
    void library.appendGame(
      id,
      game().columns.map((column, index) => ({
        kind: 'score',
        columnId: column.id,
        round: 1,
        value: 10 + index,
      })),
    );
    void finishGame(library, game(), { name: 'Porch Rummy' });
  };
  return <Button label="Play" onPress={play} />;
}

test('Stats start empty, and chart a game once it is finished', async () => {
  renderScreen(
    <>
      <PlayButton />
      <StatsScreen />
    </>,
  );
  expect(await screen.findByText('No stats yet')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Play' }));

  expect(await screen.findByLabelText('Ben: 1 win in 1 game')).toBeOnTheScreen();
  expect(screen.getByText('Me averages 10 over 1 game.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Ben · 11' }));
  expect(screen.getByText('Ben averages 11 over 1 game.')).toBeOnTheScreen();
});
