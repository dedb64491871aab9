import { type GameResult, type Person, personKeyOfUser, placedPeople } from './results';

/** One side's record against another. A win is the better place, whoever took the game. */
export interface HeadToHead {
  games: number;
  wins: number;
  losses: number;
  ties: number;
}

export interface Rivalry extends HeadToHead {
  opponent: Person;
}

export const NO_MEETINGS: Readonly<HeadToHead> = { games: 0, wins: 0, losses: 0, ties: 0 };

export function countMeeting(record: HeadToHead, ownPlace: number, theirPlace: number): void {
  record.games += 1;
  if (ownPlace < theirPlace) record.wins += 1;
  else if (ownPlace > theirPlace) record.losses += 1;
  else record.ties += 1;
}

function rivalriesOf(results: readonly GameResult[], personKey: string): Map<string, Rivalry> {
  const rivalries = new Map<string, Rivalry>();
  for (const result of results) {
    const placed = placedPeople(result);
    const own = placed.find(({ person }) => person.key === personKey);
    if (!own) continue;
    for (const { person, line, place } of placed) {
      if (line === own.line) continue;
      const rivalry = rivalries.get(person.key) ?? { ...NO_MEETINGS, opponent: person };
      rivalries.set(person.key, rivalry);
      countMeeting(rivalry, own.place, place);
    }
  }
  return rivalries;
}

/** The first person's record against the second. Games as teammates do not count. */
export function headToHead(results: readonly GameResult[], personKey: string, otherKey: string): HeadToHead {
  const { games, wins, losses, ties } = rivalriesOf(results, personKey).get(otherKey) ?? NO_MEETINGS;
  return { games, wins, losses, ties };
}

/** The user against their most frequent opponent, or the latest of several. Give results newest first. */
export function topRivalry(results: readonly GameResult[], userId: string): Rivalry | undefined {
  return [...rivalriesOf(results, personKeyOfUser(userId)).values()].sort((a, b) => b.games - a.games)[0];
}

export function hasPlaced(results: readonly GameResult[], userId: string): boolean {
  return results.some((result) => placedPeople(result).some(({ person }) => person.userId === userId));
}
