import { byPlace } from '../game/placings';
import { seatsIn } from '../game/summary';
import { occupantsOf } from '../group/occupants';
import type { Roster } from '../group/roster';
import type { GameSummary } from '../model/game';
import type { Player } from '../model/group';
import { nameKey } from '../model/names';
import { unnamedColumn } from '../model/unnamed';

/** Someone who gets results. One account is one person in every group. */
export interface Person {
  key: string;
  /** Their roster id, or the key for a typed name that the roster lacks. */
  playerId: string;
  userId: string | undefined;
  name: string;
  color: string;
}

export interface ResultLine {
  columnId: string;
  /** Today's name of its player, or the team's. */
  name: string;
  color: string;
  people: Person[];
  total: number;
  place: number | null;
}

/** A game with its columns resolved to people, best first. */
export interface GameResult {
  summary: GameSummary;
  lines: ResultLine[];
}

/** The roster of a game's group, or of the reader's shelf for null. */
export type RosterOf = (groupId: string | null) => Roster | undefined;

export function personKeyOfUser(userId: string): string {
  return `user:${userId}`;
}

export function personOf({ id, linkedUserId, groupId, name, color }: Player): Person {
  const key = linkedUserId ? personKeyOfUser(linkedUserId) : `player:${groupId}:${id}`;
  return { key, playerId: id, userId: linkedUserId, name, color };
}

export function resultOf(summary: GameSummary, roster: Roster | undefined): GameResult {
  const lines = occupantsOf(seatsIn(summary), roster).map(
    ({ seat, name, color, players }, index): ResultLine => {
      const { columnId, number = index + 1, total, place } = seat;
      const key = `name:${nameKey(name)}`;
      const strangers = name ? [{ key, playerId: key, userId: undefined, name, color }] : [];
      const people = players.length > 0 ? players.map(personOf) : strangers;
      return { columnId, name: name || unnamedColumn(summary.category, number), color, people, total, place };
    },
  );
  return { summary, lines: byPlace(lines) };
}

/** Today's names of a game's named columns, in seat order. */
export function namesAt(summary: GameSummary, roster: Roster | undefined): string[] {
  return occupantsOf(seatsIn(summary), roster).flatMap(({ name }) => name || []);
}

/** Summaries and rosters never change, and several screens ask for the same long history. */
const resolved = new WeakMap<GameSummary, { roster: Roster | undefined; result: GameResult }>();

function resolveOnce(summary: GameSummary, roster: Roster | undefined): GameResult {
  const known = resolved.get(summary);
  if (known && known.roster === roster) return known.result;
  const result = resultOf(summary, roster);
  resolved.set(summary, { roster, result });
  return result;
}

/** Only a finished game has a Result. */
export function finishedResults(summaries: readonly GameSummary[], rosterOf: RosterOf): GameResult[] {
  return summaries
    .filter((summary) => summary.status === 'finished')
    .map((summary) => resolveOnce(summary, rosterOf(summary.groupId)));
}

/** A user's own games: those on their shelf, and the group games that they played in. */
export function ownResults(results: readonly GameResult[], userId: string): GameResult[] {
  return results.filter(
    ({ summary, lines }) =>
      summary.groupId === null ||
      lines.some(({ people }) => people.some((person) => person.userId === userId)),
  );
}

/** Each placed person once, at their best place: two players merged into one may have shared a game. */
export function placedPeople({ lines }: GameResult): { person: Person; line: ResultLine; place: number }[] {
  const seen = new Set<string>();
  return lines.flatMap((line) => {
    const { place } = line;
    if (place === null) return [];
    const newcomers = line.people.filter(({ key }) => !seen.has(key) && seen.add(key));
    return newcomers.map((person) => ({ person, line, place }));
  });
}
