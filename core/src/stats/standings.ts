import { type GameResult, type Person, placedPeople } from './results';

export interface PersonStanding {
  person: Person;
  games: number;
  wins: number;
  averagePlace: number;
}

/** Everyone's record over games of any type: most wins first, then the best average place. */
export function standings(results: readonly GameResult[]): PersonStanding[] {
  const tallies = new Map<string, { person: Person; games: number; wins: number; placeSum: number }>();
  for (const { person, place } of results.flatMap(placedPeople)) {
    const tally = tallies.get(person.key) ?? { person, games: 0, wins: 0, placeSum: 0 };
    tallies.set(person.key, tally);
    tally.games += 1;
    tally.wins += place === 1 ? 1 : 0;
    tally.placeSum += place;
  }
  return [...tallies.values()]
    .map(({ placeSum, ...tally }) => ({ ...tally, averagePlace: placeSum / tally.games }))
    .sort((a, b) => b.wins - a.wins || a.averagePlace - b.averagePlace || b.games - a.games);
}
