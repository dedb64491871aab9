import type { Column, Game } from '../game/types';
import type { Roster } from '../group/roster';
import { newcomerColor, seatOf } from '../group/seats';
import { nameSchema } from '../model/fields';
import type { GameEntry, Seat } from '../model/gameEntries';
import type { Player } from '../model/group';
import type { Draft } from '../model/log';
import { nameKey } from '../model/names';
import { parseOrRefuse, Refusal } from '../model/refusal';
import { counted } from '../model/wording';
import { playerRange } from '../rules';
import type { Library } from '../store/library';
import { seatNamed } from '../store/players';
import { newColumnId } from '../store/tableActions';
import { isScorecard } from './cells';
import { columnDraft } from './latecomers';

/** A typed name, and the roster's player where it has one of that name. */
export interface Newcomer {
  name: string;
  player?: Player;
}

export interface PlannedSeat {
  key: string;
  /** Absent for a seat that the plan adds. */
  column?: Column;
  given?: Newcomer;
  /** The keeper wants this unnamed column, although the names are fewer. */
  isKept?: boolean;
}

/** The table as the keeper is setting it. Nothing is stored until it is done. */
export interface SeatingPlan {
  seats: readonly PlannedSeat[];
  /** The seat that the keeper claims. */
  ownKey: string | undefined;
  /** Where the search for a seat for the next name starts. */
  nextKey: string | undefined;
}

export function planOf({ columns }: Game, userId: string, tappedId: string): SeatingPlan {
  return {
    seats: columns.map((column) => ({ key: column.id, column })),
    ownKey: columns.find(({ claimedBy }) => claimedBy === userId)?.id,
    nextKey: tappedId,
  };
}

export function isBlank({ column, given }: PlannedSeat): boolean {
  return !given && !column?.isNamed;
}

export function nameOfSeat({ column, given }: PlannedSeat): string {
  return given?.name ?? column?.name ?? '';
}

export function playersOfSeat({ column, given }: PlannedSeat): readonly Player[] {
  return given ? [given.player ?? []].flat() : (column?.players ?? []);
}

/** On other boards turns depend on who has a seat, so the table is settled once play begins. */
export function canReseat(game: Game): boolean {
  return isScorecard(game) || game.columns.every(({ place }) => place === null);
}

/** The names settle how many play: once there are two, and all who have scored have one, the blanks go. */
export function playingIn({ seats, ownKey }: SeatingPlan): PlannedSeat[] {
  const blanks = seats.filter((seat) => isBlank(seat) && seat.key !== ownKey);
  const isSettled = seats.length - blanks.length > 1 && blanks.every(({ column }) => column?.isSpare);
  return seats.filter((seat) => !isSettled || !blanks.includes(seat) || seat.isKept);
}

/** The unnamed seats that so many names would take, in turn. A list goes round the table from its head. */
export function seatsFor({ seats, nextKey }: SeatingPlan, count: number): PlannedSeat[] {
  if (count === 1) {
    const from = Math.max(
      seats.findIndex(({ key }) => key === nextKey),
      0,
    );
    return [...seats.slice(from), ...seats.slice(0, from)].filter(isBlank).slice(0, 1);
  }
  const blanks = seats.filter(isBlank);
  const scoredFirst = [...blanks].sort((a, b) => Number(a.column?.isSpare) - Number(b.column?.isSpare));
  return blanks.filter((seat) => scoredFirst.indexOf(seat) < count);
}

function isSamePerson(seat: PlannedSeat, { name, player }: Newcomer): boolean {
  const players = playersOfSeat(seat);
  if (player && players.length > 0) return players.some(({ id }) => id === player.id);
  return !isBlank(seat) && nameKey(nameOfSeat(seat)) === nameKey(name);
}

/** Seats them all, or throws a `Refusal` that says why not. */
export function withNewcomers(plan: SeatingPlan, game: Game, newcomers: readonly Newcomer[]): SeatingPlan {
  const free = seatsFor(plan, newcomers.length);
  const most = canReseat(game) ? playerRange(game.type).max : plan.seats.length;
  return newcomers.reduce((seated, { name, player }, index) => {
    const given = { name: player?.name ?? parseOrRefuse(nameSchema, name), player };
    const twin = seated.seats.find((seat) => isSamePerson(seat, given));
    if (twin) {
      const advice = 'For someone else of that name, add an initial.';
      throw new Refusal('invalid', `${nameOfSeat(twin)} is already playing. ${advice}`);
    }
    const key = free[index]?.key;
    if (key !== undefined) {
      const seats = seated.seats.map((seat) => (seat.key === key ? { ...seat, given } : seat));
      return { ...seated, seats, nextKey: key };
    }
    if (seated.seats.length >= most) {
      throw new Refusal('over_limit', `This game has room for ${counted(most, 'player')}.`);
    }
    return { ...seated, seats: [...seated.seats, { key: `new ${player?.id ?? given.name}`, given }] };
  }, plan);
}

/** A name just given is taken back, and leaves its column as it was. Otherwise the seat goes. */
export function withoutSeat(plan: SeatingPlan, { key, column, given }: PlannedSeat): SeatingPlan {
  const left: PlannedSeat[] = given && column ? [{ key, column }] : [];
  return {
    seats: plan.seats.flatMap((seat) => (seat.key === key ? left : seat)),
    ownKey: plan.ownKey === key ? undefined : plan.ownKey,
    nextKey: key,
  };
}

export function withSeatKept(plan: SeatingPlan, key: string): SeatingPlan {
  return { ...plan, seats: plan.seats.map((seat) => (seat.key === key ? { ...seat, isKept: true } : seat)) };
}

/** Someone new to the game, who may need a starting score. */
export function isArriving({ column, given }: PlannedSeat): boolean {
  return given !== undefined && (column?.isSpare ?? true);
}

/** The colour of each seat that has a name, by its key. */
export function colorsIn({ seats }: SeatingPlan, roster: Roster | undefined): Map<string, string> {
  const colors = new Map(
    seats.flatMap((seat) => {
      const known = seat.given ? seat.given.player : isBlank(seat) ? undefined : seat.column;
      return known ? [[seat.key, known.color] as const] : [];
    }),
  );
  for (const { key } of seats.filter(({ given }) => given && !given.player)) {
    colors.set(
      key,
      newcomerColor(
        roster,
        [...colors.values()].map((color) => ({ color })),
      ),
    );
  }
  return colors;
}

/** The entries that make a plan the table. Throws a `Refusal` if too few would play. */
export function seatingDrafts(
  library: Library,
  game: Game,
  plan: SeatingPlan,
  startingScore: number | null,
): Draft<GameEntry>[] {
  const playing = playingIn(plan).map((seat) => ({
    seat,
    columnId: seat.column?.id ?? newColumnId(library),
  }));
  const { min } = playerRange(game.type);
  if (playing.length < Math.min(min, game.columns.length)) {
    throw new Refusal('invalid', `${game.name} needs at least ${counted(min, 'player')}.`);
  }
  const colors = colorsIn(plan, library.rosterOf(game.info.groupId));
  const drafts = playing.flatMap(({ seat, columnId }): Draft<GameEntry> | [] => {
    if (!seat.given) return [];
    const { name, player } = seat.given;
    const typed = (): Seat => ({
      ...seatNamed(library, game.info.groupId, name, []),
      color: colors.get(seat.key),
    });
    const fields = player ? seatOf([player]) : typed();
    const start = startingScore !== null && isArriving(seat) && { startingScore };
    return columnDraft(game, { columnId, ...fields, ...start });
  });

  const columnIds = playing.map(({ columnId }) => columnId);
  const before = game.columns.map(({ id }) => id);
  for (const columnId of before.filter((id) => !columnIds.includes(id))) {
    drafts.push({ kind: 'column', columnId, removed: true });
  }
  const unmoved = [...new Set([...before, ...columnIds])].filter((id) => columnIds.includes(id));
  if (unmoved.join() !== columnIds.join()) drafts.push({ kind: 'order', columnIds });

  const { id: userId, displayName: label, color } = library.user;
  const ownId = playing.find(({ seat }) => seat.key === plan.ownKey)?.columnId;
  if (ownId !== game.columns.find(({ claimedBy }) => claimedBy === userId)?.id) {
    drafts.push({ kind: 'claim', columnId: ownId ?? null, label, color });
  }
  return drafts;
}
