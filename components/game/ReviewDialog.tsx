import { formatNumber, type LatePlay, previewGame, reviewDrafts, type Verdict } from '@game-night/core';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { GameTable } from '@/hooks/game/useGameTable';
import { useLatePlays } from '@/hooks/game/useLatePlays';
import { useLibrary } from '@/hooks/store/useDevice';

import { LatePlayCard } from './LatePlayCard';

interface Props {
  table: GameTable;
  onClose(): void;
}

const MOST_SHOWN = 50;

/** Asks the keeper what of an earlier keeper's play counts. */
export function ReviewDialog({ table: { game, group, play }, onClose }: Props): ReactElement {
  const library = useLibrary();
  const plays = useLatePlays(game);
  // One hand typed twice and two hands look alike, so each such round needs an answer of its own.
  const isPlain = plays.length > 0 && !plays.some(({ canKeepBoth }) => canKeepBoth);

  function answer(verdict: Verdict, answered: readonly LatePlay[]): void {
    if (play(...reviewDrafts(game, answered, verdict)) && answered.length === plays.length) onClose();
  }

  function totalsIfCounted(): string {
    const log = [...library.games.log(game.id).entries.values()];
    const { columns } = previewGame(game, log, group?.roster, reviewDrafts(game, plays, 'count'));
    const seated = columns.filter(({ isSpare }) => !isSpare);
    return seated.map(({ name, total }) => `${name} ${formatNumber(total)}`).join(', ');
  }

  const actions = isPlain && (
    <>
      <Button grow label="Ignore all" onPress={() => answer('ignore', plays)} />
      <Button grow variant="action" label="Count all" onPress={() => answer('count', plays)} />
    </>
  );
  return (
    <Dialog title="Late entries" actions={actions} onClose={onClose}>
      <AppText variant="small" muted>
        These reached the game after you took over, and do not count yet. Ignore any that you entered again
        yourself.
      </AppText>
      {plays.slice(0, MOST_SHOWN).map((late) => (
        <LatePlayCard key={late.entries[0]?.id} play={late} onAnswer={(verdict) => answer(verdict, [late])} />
      ))}
      {plays.length > MOST_SHOWN && <AppText muted>{`And ${plays.length - MOST_SHOWN} more.`}</AppText>}
      {isPlain && <AppText variant="small">{`With all counted: ${totalsIfCounted()}`}</AppText>}
    </Dialog>
  );
}
