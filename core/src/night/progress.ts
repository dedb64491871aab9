import type { Group, Night } from '../group/replay';
import type { GameSummary } from '../model/game';
import type { GameType } from '../model/gameType';
import { counted } from '../model/wording';
import { playerRange } from '../rules';
import { type Lineup, lineupOfSeats, lineupProblem, withTeamCount } from '../setup/lineup';
import { finishedResults, type GameResult } from '../stats/results';
import { DELETED_GAME, gamesOfPlaylist } from './playlists';

/** One place in a night's order of games. */
export interface NightSlot {
  position: number;
  name: string;
  /** Undefined once the group no longer lists it. */
  type: GameType | undefined;
  /** `missing` was started, but its game has left the group or has yet to reach this device. */
  state: 'upcoming' | 'playing' | 'finished' | 'skipped' | 'missing';
  summary: GameSummary | undefined;
}

export interface NightProgress {
  night: Night;
  slots: NightSlot[];
  /** The game in play, or else the next one. Undefined when the night is over. */
  current: NightSlot | undefined;
  results: GameResult[];
}

function stateOf(gameId: string | null | undefined, summary: GameSummary | undefined): NightSlot['state'] {
  if (summary) return summary.status === 'finished' ? 'finished' : 'playing';
  if (gameId === null) return 'skipped';
  return gameId === undefined ? 'upcoming' : 'missing';
}

/** Where each of a group's nights has got to, newest first. Give it the group's own summaries. */
export function progressOfNights(group: Group, summaries: readonly GameSummary[]): NightProgress[] {
  const byId = new Map(summaries.map((summary) => [summary.id, summary]));
  return [...group.nights].reverse().map((night) => {
    const slots = gamesOfPlaylist(group, night).map((type, position): NightSlot => {
      const gameId = night.games.get(position);
      const summary = gameId ? byId.get(gameId) : undefined;
      const name = summary?.name ?? type?.name ?? DELETED_GAME;
      return { position, name, type, summary, state: stateOf(gameId, summary) };
    });
    const current =
      slots.filter(({ state }) => state === 'playing').at(-1) ??
      slots.find(({ state, type }) => state === 'upcoming' && type);
    const played = slots.flatMap(({ summary }) => summary ?? []);
    return {
      night,
      slots,
      current: night.isEnded ? undefined : current,
      results: finishedResults(played, () => group.roster),
    };
  });
}

/** "Game 2 of 3 · Hearts is next". */
export function describeProgress({ slots, current, results }: NightProgress): string {
  if (!current) return `${counted(results.length, 'game')} played`;
  const doing = current.state === 'playing' ? 'in play' : 'next';
  return `Game ${current.position + 1} of ${slots.length} · ${current.name} is ${doing}`;
}

/** The table as the night's latest game left it, so that someone who came or went stays that way. */
export function tableFor(group: Group, { night, slots }: NightProgress, type: GameType): Lineup {
  const opening = lineupOfSeats(night.seats, group.roster);
  const [latest] = slots
    .filter(({ summary }) => summary?.placings.some(({ label }) => label))
    .sort((a, b) => (b.summary?.playedAt ?? 0) - (a.summary?.playedAt ?? 0) || b.position - a.position);
  if (!latest?.summary) return opening;
  const table = lineupOfSeats(latest.summary.placings, group.roster);
  // Teams that were made only because a game has two sides break up after it.
  const wereForced = opening.teamCount === 0 && latest.type && playerRange(latest.type).max === 2;
  const singles = withTeamCount(table, 0);
  return wereForced && !lineupProblem(singles, type.name, playerRange(type)) ? singles : table;
}
