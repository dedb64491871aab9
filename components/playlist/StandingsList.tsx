import { counted, formatAveragePlace, type GameResult, rankedStandings } from '@game-night/core';
import { type ReactElement, useMemo } from 'react';

import { PlacingRow } from '@/components/game/PlacingRow';

/** A card for each person, by wins and then average place. The large figure is their wins. */
export function StandingsList({ results }: { results: readonly GameResult[] }): ReactElement {
  const rows = useMemo(() => rankedStandings(results), [results]);
  return (
    <>
      {rows.map(({ person: { key, name, color }, place, wins, games, averagePlace }) => (
        <PlacingRow
          key={key}
          line={{ name, color, place, total: wins }}
          note={`${counted(wins, 'win')} in ${counted(games, 'game')} · average place ${formatAveragePlace(averagePlace)}`}
        />
      ))}
    </>
  );
}
