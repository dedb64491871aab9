import type { Game } from '../game/types';
import { findGameTypeNamed } from '../group/gameTypes';
import type { Roster } from '../group/roster';
import { seatOf } from '../group/seats';
import { type GameEntry, SETUP_STEP } from '../model/gameEntries';
import type { Player } from '../model/group';
import type { Draft } from '../model/log';
import { nameKey } from '../model/names';
import { Refusal } from '../model/refusal';
import type { Library } from '../store/library';
import { ensurePlayer } from '../store/players';
import { shareGameType } from '../store/tableActions';

/** One person of a game, and who they are in the group that it is going to. */
export interface RosterMatch {
  key: string;
  columnId: string;
  name: string;
  /** Without one, a named person joins the roster and an unnamed column stays as it is. */
  player: Player | undefined;
  isNamed: boolean;
  /** A member claimed the column, and it counts for them whatever it is called. */
  isClaimed: boolean;
}

/** Matches by account first, then by name. Spare columns and teams without players need no match. */
export function matchToRoster(game: Game, to: Roster): RosterMatch[] {
  return game.columns.flatMap((column): RosterMatch[] => {
    const { id: columnId, name, isNamed, claimedBy, partnerIds, players: seated } = column;
    if (column.isSpare || (column.teamName && seated.length === 0)) return [];
    const claimer = claimedBy && partnerIds.length === 0 ? to.playerOfUser(claimedBy) : undefined;
    if (claimer || seated.length === 0) {
      const player = claimer ?? (isNamed ? to.named(name) : undefined);
      return [{ key: columnId, columnId, name, player, isNamed, isClaimed: claimer !== undefined }];
    }
    return seated.map((known) => ({
      key: `${columnId}:${known.id}`,
      columnId,
      name: known.name,
      player: (known.linkedUserId && to.playerOfUser(known.linkedUserId)) || to.named(known.name),
      isNamed: true,
      isClaimed: false,
    }));
  });
}

function refuseDoubles(matches: readonly RosterMatch[]): void {
  const seen = new Set<string>();
  for (const { player, name, isNamed } of matches) {
    const key = player ? `id:${player.id}` : isNamed && `name:${nameKey(name)}`;
    if (!key) continue;
    if (seen.has(key)) {
      throw new Refusal('conflict', `${player?.name ?? name} is in this game twice. Change one of them.`);
    }
    seen.add(key);
  }
}

/** Seats the group's players in a game of this user's, lists its type there, and moves it. */
export async function moveToGroup(
  library: Library,
  game: Game,
  groupId: string,
  matches: readonly RosterMatch[],
): Promise<void> {
  if (game.info.createdBy !== library.user.id || game.keeper.userId !== library.user.id) {
    throw new Refusal('forbidden', 'Only the person who started a game, and keeps its score, can move it.');
  }
  refuseDoubles(matches);
  const seats = game.columns.flatMap(({ id: columnId }): Draft<GameEntry>[] => {
    const players = matches
      .filter((match) => match.columnId === columnId)
      .flatMap(
        ({ player, name, isNamed }) => player ?? ((isNamed && ensurePlayer(library, groupId, name)) || []),
      );
    return players.length > 0 ? [{ kind: 'column', columnId, ...seatOf(players) }] : [];
  });
  const home = library.groups.get().get(game.info.groupId ?? library.shelfId)?.group;
  const type = (home && findGameTypeNamed([home], game.name)) ?? game.info.gameType;
  if (type) shareGameType(library, groupId, type);
  if (seats.length > 0) void library.appendGame(game.id, seats, SETUP_STEP);
  await library.moveGame(game.id, groupId);
}
