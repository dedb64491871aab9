import * as z from 'zod';
import { gameKey } from '../model/names';
import { type GameResult, type Person, placedPeople } from './results';

export const playerStatSchema = z.object({
  playerId: z.string(),
  name: z.string(),
  gameTypeName: z.string(),
  games: z.int(),
  wins: z.int(),
  average: z.number(),
  /** How many times in each place: firsts, then seconds, and so on. */
  places: z.array(z.int()),
});
export type PlayerStat = z.infer<typeof playerStatSchema> & { person: Person };

/** A row for each person and game type, so that averages never mix games. Give results newest first. */
export function playerStats(results: readonly GameResult[]): PlayerStat[] {
  const types = new Map<string, { name: string; rows: Map<string, { stat: PlayerStat; sum: number }> }>();
  for (const result of results) {
    const key = gameKey(result.summary.name);
    const type = types.get(key) ?? { name: result.summary.name, rows: new Map() };
    types.set(key, type);
    for (const { person, line, place } of placedPeople(result)) {
      const { playerId, name } = person;
      const row = type.rows.get(person.key) ?? {
        stat: { person, playerId, name, gameTypeName: type.name, games: 0, wins: 0, average: 0, places: [] },
        sum: 0,
      };
      type.rows.set(person.key, row);
      const { stat } = row;
      row.sum += line.total;
      stat.games += 1;
      stat.wins += place === 1 ? 1 : 0;
      stat.average = row.sum / stat.games;
      while (stat.places.length < place) stat.places.push(0);
      stat.places[place - 1] = (stat.places[place - 1] ?? 0) + 1;
    }
  }
  return [...types.values()].flatMap(({ rows }) => [...rows.values()].map(({ stat }) => stat));
}
