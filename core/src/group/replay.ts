import type { Seat } from '../model/gameEntries';
import type { GameType } from '../model/gameType';
import type { GroupInfo, Playlist, PublishedGroup } from '../model/group';
import type { GroupEntry, GroupEntryOf, PlaylistContent } from '../model/groupEntries';
import { LIMITS } from '../model/limits';
import { inReplayOrder, type Logged } from '../model/log';
import { gameKey } from '../model/names';
import { Refusal } from '../model/refusal';
import { mergePlaylistEdit } from './playlistMerge';
import { Roster, type RosterContext } from './roster';

export type LoggedGroupEntry = Logged<GroupEntry>;
export type RulesVersion = Logged<GroupEntryOf<'houseRules'>>;

export interface Night extends PlaylistContent {
  id: string;
  startedBy: string;
  startedAt: number;
  seats: Seat[];
  /** Every start and skip, oldest first. */
  turns: GroupEntryOf<'nightGame'>[];
  isEnded: boolean;
}

export interface Group extends GroupInfo {
  roster: Roster;
  /** Every version, oldest first, under the game's key or `WHOLE_GROUP`. */
  houseRules: ReadonlyMap<string, readonly RulesVersion[]>;
  /** Under the game's key. */
  gameDefaults: ReadonlyMap<string, GroupEntryOf<'gameDefaults'>>;
  playlists: readonly Playlist[];
  gameTypes: readonly GameType[];
  /** Oldest first. */
  nights: readonly Night[];
}

export const WHOLE_GROUP = '';

export function replayGroup(
  info: GroupInfo,
  entries: Iterable<LoggedGroupEntry>,
  context?: RosterContext,
): Group {
  const ordered = [...entries].sort(inReplayOrder);
  const houseRules = new Map<string, RulesVersion[]>();
  const gameDefaults = new Map<string, GroupEntryOf<'gameDefaults'>>();
  const playlists = new Map<string, Playlist>();
  const gameTypes = new Map<string, GameType>();
  const nights = new Map<string, Night>();

  for (const entry of ordered) {
    switch (entry.kind) {
      case 'houseRules': {
        const key = entry.gameName === undefined ? WHOLE_GROUP : gameKey(entry.gameName);
        const versions = houseRules.get(key) ?? [];
        versions.push(entry);
        houseRules.set(key, versions);
        break;
      }
      case 'gameDefaults':
        gameDefaults.set(gameKey(entry.gameName), entry);
        break;
      case 'playlist': {
        const id = entry.playlistId;
        const current = playlists.get(id);
        const { name, gameTypeIds } =
          current && entry.before ? mergePlaylistEdit(entry.before, entry, current) : entry;
        const games = gameTypeIds.slice(0, LIMITS.playlistGames);
        if (entry.deleted) playlists.delete(id);
        else playlists.set(id, { id, groupId: info.id, name, gameTypeIds: games });
        break;
      }
      case 'gameType':
        if (entry.deleted) gameTypes.delete(entry.gameType.id);
        else gameTypes.set(entry.gameType.id, entry.gameType);
        break;
      case 'night': {
        const { nightId: id, name, gameTypeIds, seats, authorId: startedBy, updatedAt: startedAt } = entry;
        nights.set(id, {
          id,
          name,
          gameTypeIds,
          seats,
          startedBy,
          startedAt,
          turns: [],
          isEnded: false,
        });
        break;
      }
      case 'nightGame':
        nights.get(entry.nightId)?.turns.push(entry);
        break;
      case 'nightEnd': {
        const night = nights.get(entry.nightId);
        if (night) night.isEnded = true;
      }
    }
  }

  return {
    ...info,
    roster: new Roster(info, ordered, context),
    houseRules,
    gameDefaults,
    playlists: [...playlists.values()],
    gameTypes: [...gameTypes.values()],
    nights: [...nights.values()],
  };
}

/** A group as the API gives it. */
export function publishedGroup(group: Group): PublishedGroup {
  const { id, name, ownerId, members, inviteToken, createdAt } = group;
  return {
    id,
    name,
    ownerId,
    members,
    inviteToken,
    createdAt,
    memberIds: members.map((member) => member.userId),
    houseRules: group.houseRules.get(WHOLE_GROUP)?.at(-1)?.text ?? '',
    roster: [...group.roster.players],
    playlists: [...group.playlists],
  };
}

/** Refuses entries that would give a group more players or playlists than it may have. */
export function checkGroupLimits(group: Group, entries: readonly GroupEntry[]): void {
  const newPlayers = new Set<string>();
  const playlists = new Set(group.playlists.map((playlist) => playlist.id));
  for (const entry of entries) {
    if (entry.kind === 'player' && !group.roster.has(entry.playerId)) {
      if (group.roster.size + newPlayers.add(entry.playerId).size > LIMITS.players) {
        throw new Refusal('over_limit', `A group has at most ${LIMITS.players} players.`, entry.id);
      }
    }
    if (entry.kind !== 'playlist') continue;
    if (entry.deleted) playlists.delete(entry.playlistId);
    else if (playlists.add(entry.playlistId).size > LIMITS.playlists) {
      throw new Refusal('over_limit', `A group has at most ${LIMITS.playlists} playlists.`, entry.id);
    }
  }
}
