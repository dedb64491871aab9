import { listed } from '../model/wording';
import type { GameResult } from '../stats/results';
import { type PersonStanding, standings } from '../stats/standings';

export type RankedStanding = PersonStanding & { place: number };

/** People level on both wins and average place share a place, and the next is skipped. */
export function rankedStandings(results: readonly GameResult[]): RankedStanding[] {
  const rows = standings(results);
  return rows.map((row) => ({
    ...row,
    place:
      rows.findIndex(({ wins, averagePlace }) => wins === row.wins && averagePlace === row.averagePlace) + 1,
  }));
}

/** "1.67", "3.0". Two decimals, since it breaks ties. */
export function formatAveragePlace(place: number): string {
  return place.toFixed(2).replace(/0$/, '');
}

/** "Ana wins the night". Undefined while nobody has a result. */
export function describeNightWinners(results: readonly GameResult[]): string | undefined {
  const names = rankedStandings(results).flatMap(({ place, person }) => (place === 1 ? [person.name] : []));
  if (names.length === 0) return undefined;
  return `${listed(names)} ${names.length === 1 ? 'wins' : 'share'} the night`;
}
