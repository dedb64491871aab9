import { findGameType } from '../group/gameTypes';
import type { Group } from '../group/replay';
import type { GameType } from '../model/gameType';
import type { Playlist } from '../model/group';
import type { PlaylistContent } from '../model/groupEntries';
import { LIMITS } from '../model/limits';
import { nameKey } from '../model/names';
import type { Library } from '../store/library';
import { shareGameType } from '../store/tableActions';

export const DELETED_GAME = 'Deleted game';

/** Each game of a playlist, or undefined where the group no longer lists it. */
export function gamesOfPlaylist(group: Group, { gameTypeIds }: PlaylistContent): (GameType | undefined)[] {
  return gameTypeIds.map((id) => findGameType([group], id));
}

/** Records what its author saw too, so that an edit made apart from another's keeps both. */
export function editPlaylist(
  library: Library,
  { id: playlistId, groupId, name, gameTypeIds }: Playlist,
  change: Partial<PlaylistContent> | { deleted: true },
): void {
  const before = { name, gameTypeIds };
  void library.appendGroup(groupId, [{ kind: 'playlist', playlistId, ...before, ...change, before }]);
}

/** Returns its id. */
export function createPlaylist(
  library: Library,
  groupId: string,
  name: string,
  gameTypeIds: string[] = [],
): string {
  const id = library.platform.newId();
  editPlaylist(library, { id, groupId, name, gameTypeIds: [] }, { gameTypeIds });
  return id;
}

/** Lists a custom game in the group first, so that every member can play it. */
export function addToPlaylist(library: Library, playlist: Playlist, type: GameType): void {
  const { id } = shareGameType(library, playlist.groupId, type);
  editPlaylist(library, playlist, { gameTypeIds: [...playlist.gameTypeIds, id] });
}

/** Returns the id of the copy, which is named "Friday 2", or the next number free. */
export function duplicatePlaylist(library: Library, group: Group, { name, gameTypeIds }: Playlist): string {
  const taken = new Set(group.playlists.map((playlist) => nameKey(playlist.name)));
  for (let number = 2; ; number += 1) {
    const suffix = ` ${number}`;
    const copyName = [...name].slice(0, LIMITS.nameLength - suffix.length).join('') + suffix;
    if (!taken.has(nameKey(copyName))) return createPlaylist(library, group.id, copyName, gameTypeIds);
  }
}
