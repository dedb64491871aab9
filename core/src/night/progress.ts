import type { Group, Night } from '../group/replay';
import type { GameSummary } from '../model/game';
import type { GameType } from '../model/gameType';
import { counted } from '../model/wording';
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
  /** The game in play, or else the latest with a result. */
  summary: GameSummary | undefined;
  /** All that count for the night: more than one after Play Again, or where two tables played it. */
  results: GameResult[];
}

export interface NightProgress {
  night: Night;
  slots: NightSlot[];
  /** The game in play, or else the next one. Undefined when the night is over. */
  current: NightSlot | undefined;
  results: GameResult[];
}

type Standing = Pick<NightSlot, 'state' | 'summary'> & { finished: GameSummary[] };

/** What was finished at a position counts, whatever was started or skipped there by someone who did not know. */
function standingOf(turns: Night['turns'], byId: ReadonlyMap<string, GameSummary>): Standing {
  const summaryOf = ({ gameId }: Night['turns'][number]): GameSummary | [] => byId.get(gameId ?? '') ?? [];
  const ended = turns.flatMap(summaryOf).filter(({ status }) => status === 'finished');
  const finished = [...new Set(ended)].filter(({ placings }) => placings.some(({ place }) => place !== null));
  const sinceSkip = turns.slice(turns.map(({ gameId }) => gameId).lastIndexOf(null) + 1);
  const playing = sinceSkip
    .filter(
      (turn) => finished.length === 0 || turn.again || byId.get(turn.gameId ?? '')?.status === 'reopened',
    )
    .flatMap(summaryOf)
    .filter(({ status }) => status !== 'finished')
    .at(-1);
  if (playing) return { state: 'playing', summary: playing, finished };
  if (ended.length > 0) return { state: 'finished', summary: finished.at(-1) ?? ended.at(-1), finished };
  const state = turns.length === 0 ? 'upcoming' : sinceSkip.length === 0 ? 'skipped' : 'missing';
  return { state, summary: undefined, finished };
}

/** Where each of a group's nights has got to, newest first. Give it the group's own summaries. */
export function progressOfNights(group: Group, summaries: readonly GameSummary[]): NightProgress[] {
  const byId = new Map(summaries.map((summary) => [summary.id, summary]));
  return [...group.nights].reverse().map((night) => {
    const slots = gamesOfPlaylist(group, night).map((type, position): NightSlot => {
      const turns = night.turns.filter((turn) => turn.position === position);
      const { state, summary, finished } = standingOf(turns, byId);
      const name = summary?.name ?? type?.name ?? DELETED_GAME;
      return { position, name, type, summary, state, results: finishedResults(finished, () => group.roster) };
    });
    const current =
      slots.filter(({ state }) => state === 'playing').at(-1) ??
      slots.find(({ state, type }) => state === 'upcoming' && type);
    const results = slots.flatMap((slot) => slot.results);
    return { night, slots, current: night.isEnded ? undefined : current, results };
  });
}

/** "Game 2 of 3 · Hearts is next". */
export function describeProgress({ slots, current, results }: NightProgress): string {
  if (!current) return `${counted(results.length, 'game')} played`;
  const doing = current.state === 'playing' ? 'in play' : 'next';
  return `Game ${current.position + 1} of ${slots.length} · ${current.name} is ${doing}`;
}
