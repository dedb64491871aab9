import { startOfDay } from 'date-fns/startOfDay';
import type { Roster } from '../group/roster';
import { gameKey } from '../model/names';
import type { GameResult } from '../stats/results';

export interface HistoryFilter {
  /** Followed through merges. */
  playerId?: string;
  gameName?: string;
}

export function filterHistory(
  results: readonly GameResult[],
  roster: Roster,
  { playerId, gameName }: HistoryFilter,
): GameResult[] {
  const id = playerId && (roster.player(playerId)?.id ?? playerId);
  const key = gameName && gameKey(gameName);
  return results.filter(
    ({ summary, lines }) =>
      (!id || lines.some(({ people }) => people.some((person) => person.playerId === id))) &&
      (!key || gameKey(summary.name) === key),
  );
}

/** Each game that was played, the most played first, under its newest spelling. */
export function gamesPlayed(results: readonly GameResult[]): { name: string; count: number }[] {
  const games = new Map<string, { name: string; count: number }>();
  for (const { summary } of results) {
    const key = gameKey(summary.name);
    const { name, count } = games.get(key) ?? { name: summary.name, count: 0 };
    games.set(key, { name, count: count + 1 });
  }
  return [...games.values()].sort((a, b) => b.count - a.count || a.name.localeCompare(b.name));
}

export type HistoryRow = { key: string; day: number; count: number } | { key: string; result: GameResult };

/** One flat list in which each local day's heading leads its games. Give results newest first. */
export function historyByDay(results: readonly GameResult[]): HistoryRow[] {
  const days = new Map<number, GameResult[]>();
  for (const result of results) {
    const day = startOfDay(result.summary.playedAt).getTime();
    if (!days.get(day)?.push(result)) days.set(day, [result]);
  }
  return [...days].flatMap(([day, played]): HistoryRow[] => [
    { key: `day:${day}`, day, count: played.length },
    ...played.map((result) => ({ key: result.summary.id, result })),
  ]);
}
