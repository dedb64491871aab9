import { gameKey, nameKey } from '../model/names';
import { type PlayerStat, playerStats } from './playerStats';
import { type GameResult, placedPeople } from './results';

export interface PlayedType {
  key: string;
  name: string;
  results: GameResult[];
}

/** The game types in which someone was placed, in the order of their first results. */
export function playedTypes(results: readonly GameResult[]): PlayedType[] {
  const types = new Map<string, PlayedType>();
  for (const result of results) {
    if (placedPeople(result).length === 0) continue;
    const { name } = result.summary;
    const key = gameKey(name);
    const type = types.get(key) ?? { key, name, results: [] };
    types.set(key, type);
    type.results.push(result);
  }
  return [...types.values()];
}

export type LabelledStat = PlayerStat & {
  /** The name, with whatever it takes to tell namesakes apart. */
  label: string;
};

function placeSum({ places }: PlayerStat): number {
  return places.reduce((sum, count, index) => sum + count * (index + 1), 0);
}

/** Adds to each label that another row has too. */
function tellApart(rows: LabelledStat[], markOf: (row: LabelledStat, position: number) => string): void {
  const namesakes = new Map<string, LabelledStat[]>();
  for (const row of rows) {
    const key = nameKey(row.label);
    namesakes.set(key, [...(namesakes.get(key) ?? []), row]);
  }
  for (const alike of namesakes.values()) {
    if (alike.length > 1) alike.forEach((row, position) => (row.label += markOf(row, position)));
  }
}

/**
 * One game type's players: most wins first, then the best average place. Namesakes are marked as the user,
 * by the group that they played in, or failing those by number.
 */
export function rankedStats(
  { results }: PlayedType,
  userId: string,
  groupNameOf: (groupId: string | null) => string | undefined,
): LabelledStat[] {
  const rows = playerStats(results).map((stat) => ({ ...stat, label: stat.name }));
  rows.sort((a, b) => (a.person.key < b.person.key ? -1 : 1));
  tellApart(rows, ({ person }) => {
    const latest = results.find((result) =>
      placedPeople(result).some((each) => each.person.key === person.key),
    );
    const mark = person.userId === userId ? 'you' : groupNameOf(latest?.summary.groupId ?? null);
    return mark ? ` (${mark})` : '';
  });
  tellApart(rows, (_, position) => ` #${position + 1}`);
  return rows.sort(
    (a, b) => b.wins - a.wins || placeSum(a) / a.games - placeSum(b) / b.games || b.games - a.games,
  );
}

/** A count for each of the first `columns` places; the last takes in all the places after it. */
export function placeCounts(places: readonly number[], columns: number): number[] {
  return Array.from({ length: columns }, (_, index) =>
    places.slice(index, index === columns - 1 ? undefined : index + 1).reduce((sum, count) => sum + count, 0),
  );
}

export interface TrendPoint {
  total: number;
  /** Of this game and all before it. */
  average: number;
}

/** A person's totals in one game type, oldest first. The type's results are newest first. */
export function averageTrend({ results }: PlayedType, personKey: string): TrendPoint[] {
  let sum = 0;
  return results
    .flatMap((result) => placedPeople(result).find(({ person }) => person.key === personKey) ?? [])
    .reverse()
    .map(({ line: { total } }, index) => {
      sum += total;
      return { total, average: sum / (index + 1) };
    });
}
