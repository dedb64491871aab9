import { occupantsOf, type SeatFacts, teamNameOf } from '../group/occupants';
import type { Roster } from '../group/roster';
import { playsOn, seatOf } from '../group/seats';
import { nameSchema } from '../model/fields';
import type { Seat } from '../model/gameEntries';
import type { Player } from '../model/group';
import { LIMITS } from '../model/limits';
import { nameKey } from '../model/names';
import { parseOrRefuse, Refusal } from '../model/refusal';
import { counted, listed } from '../model/wording';
import type { PlayerRange } from '../rules';
import type { Library } from '../store/library';
import { ensurePlayer, seatNamed } from '../store/players';
import { splitNames } from '../toolbox/draws';

export interface Sitter {
  name: string;
  /** Absent for a typed name that the roster lacks. */
  player?: Player;
  /** From 0. It counts only while the lineup has teams. */
  team: number;
}

/** Who is about to play, in seat order. */
export interface Lineup {
  sitters: readonly Sitter[];
  /** 0 when everyone has a column of their own. */
  teamCount: number;
}

export const EMPTY_LINEUP: Lineup = { sitters: [], teamCount: 0 };

export function sitterKey({ name, player }: Omit<Sitter, 'team'>): string {
  return player ? `player:${player.id}` : `name:${nameKey(name)}`;
}

export function movedItem<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const moved = [...items];
  moved.splice(Math.max(0, to), 0, ...moved.splice(from, 1));
  return moved;
}

/** The people in each column, empty teams included. */
export function columnsOfLineup({ sitters, teamCount }: Lineup): Sitter[][] {
  if (teamCount === 0) return sitters.map((sitter) => [sitter]);
  return Array.from({ length: teamCount }, (_, team) => sitters.filter((sitter) => sitter.team === team));
}

/** Seats someone last, in the smallest team. */
function withSitter(lineup: Lineup, newcomer: Omit<Sitter, 'team'>): Lineup {
  if (lineup.sitters.length >= LIMITS.columns) {
    throw new Refusal('over_limit', `A table seats at most ${LIMITS.columns} players.`);
  }
  const sizes = columnsOfLineup(lineup).map((team) => team.length);
  const team = lineup.teamCount === 0 ? 0 : sizes.indexOf(Math.min(...sizes));
  return { ...lineup, sitters: [...lineup.sitters, { ...newcomer, team }] };
}

export function withoutSitter(lineup: Lineup, key: string): Lineup {
  return { ...lineup, sitters: lineup.sitters.filter((sitter) => sitterKey(sitter) !== key) };
}

export function withPlayerToggled(lineup: Lineup, player: Player): Lineup {
  const sitter = { name: player.name, player };
  const without = withoutSitter(lineup, sitterKey(sitter));
  return without.sitters.length < lineup.sitters.length ? without : withSitter(lineup, sitter);
}

/** Seats all the names typed, as the roster's players where it knows them, or refuses them all. */
export function withTypedNames(lineup: Lineup, roster: Roster | undefined, typed: string): Lineup {
  return splitNames(typed).reduce((seated, text) => {
    const player = roster?.named(text);
    const sitter = { name: player?.name ?? parseOrRefuse(nameSchema, text), player };
    const twin = seated.sitters.find((other) => sitterKey(other) === sitterKey(sitter));
    if (!twin) return withSitter(seated, sitter);
    const fault = lineup.sitters.includes(twin) ? 'is already playing' : 'is there twice';
    throw new Refusal('invalid', `${twin.name} ${fault}. For someone else of that name, add an initial.`);
  }, lineup);
}

/** Deals the seats round the teams, so that partners sit across from each other. */
export function withTeamCount({ sitters }: Lineup, teamCount: number): Lineup {
  return {
    teamCount,
    sitters: sitters.map((sitter, seat) => ({ ...sitter, team: teamCount === 0 ? 0 : seat % teamCount })),
  };
}

export function withNextTeam(lineup: Lineup, key: string): Lineup {
  const sitters = lineup.sitters.map((sitter) =>
    sitterKey(sitter) === key ? { ...sitter, team: (sitter.team + 1) % lineup.teamCount } : sitter,
  );
  return { ...lineup, sitters };
}

/** The same people as a roster knows them now: after a rename or a merge, or in another group. */
export function lineupIn(lineup: Lineup, roster: Roster | undefined): Lineup {
  const byKey = new Map<string, Sitter>();
  for (const { name, player: was, team } of lineup.sitters) {
    const sameAccount = was?.linkedUserId ? roster?.playerOfUser(was.linkedUserId) : undefined;
    const player = (was && roster?.player(was.id)) ?? sameAccount ?? roster?.named(name);
    const sitter = { name: player?.name ?? name, player, team };
    if (!byKey.has(sitterKey(sitter))) byKey.set(sitterKey(sitter), sitter);
  }
  return { ...lineup, sitters: [...byKey.values()] };
}

/** Who plays on from an earlier table. Columns that were never named hold nobody, and nor does a club's name. */
export function lineupOfSeats(
  seats: readonly (SeatFacts & { sittingOut?: boolean })[],
  roster: Roster | undefined,
): Lineup {
  const columns = occupantsOf(seats, roster)
    .filter(({ seat, players }) => playsOn({ ...seat, players }))
    .map(({ seat, name, players }): Omit<Sitter, 'team'>[] => {
      if (players.length === 0) return name && !seat.teamName ? [{ name }] : [];
      return players.filter(({ retired }) => !retired).map((player) => ({ name: player.name, player }));
    })
    .filter((people) => people.length > 0);
  const depth = Math.max(0, ...columns.map((people) => people.length));
  const sitters = Array.from({ length: depth }, (_, row) =>
    columns.flatMap((people, team) => (people[row] ? [{ ...people[row], team }] : [])),
  ).flat();
  return lineupIn({ sitters, teamCount: depth > 1 ? columns.length : 0 }, roster);
}

/** "Ana, Ben and Cy", or "Ana & Cy vs Ben & Dee". */
export function describeLineup(lineup: Lineup): string {
  const columns = columnsOfLineup(lineup).map(teamNameOf);
  return lineup.teamCount === 0 ? listed(columns) : columns.join(' vs ');
}

/** Why this lineup can't play a game, and what would mend it. */
export function lineupProblem(lineup: Lineup, name: string, { min, max }: PlayerRange): string | undefined {
  const columns = columnsOfLineup(lineup);
  const emptyTeam = columns.findIndex((people) => people.length === 0);
  if (emptyTeam >= 0) return `Team ${emptyTeam + 1} has nobody in it.`;
  const { length } = columns;
  if (length >= min && length <= max) return undefined;
  const unit = lineup.teamCount === 0 ? 'player' : 'team';
  if (length < min) return `${name} needs at least ${counted(min, unit)}. Add ${min - length} more.`;
  const way = lineup.teamCount === 0 ? `Play in teams, or take out ${length - max}.` : 'Make fewer teams.';
  return `${name} has room for ${counted(max, max === 2 ? 'side' : unit)}. ${way}`;
}

/** Seats people by id alone, so a typed name joins the roster now rather than at Finish. */
export function seatTeam(library: Library, groupId: string | null, people: readonly Sitter[]): Seat {
  return seatOf(
    people.map(({ name, player }) => {
      const partner = player ?? ensurePlayer(library, groupId, name);
      if (partner) return partner;
      throw new Refusal('over_limit', `The roster is full, so ${name} can't join a team.`);
    }),
  );
}

export function seatLineup(library: Library, groupId: string | null, lineup: Lineup): Seat[] {
  const known = lineup.sitters.flatMap(({ player }) => player ?? []);
  return columnsOfLineup(lineup).reduce<Seat[]>((seats, people) => {
    const [only] = people;
    const isTypedAlone = only && !only.player && people.length === 1;
    const seat = isTypedAlone
      ? seatNamed(library, groupId, only.name, [...known, ...seats])
      : seatTeam(library, groupId, people);
    return [...seats, seat];
  }, []);
}
