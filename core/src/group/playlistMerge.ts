import type { PlaylistContent } from '../model/groupEntries';

/** Tells repeats of one game apart: hearts#0, hearts#1. */
function numbered(ids: readonly string[]): string[] {
  const seen = new Map<string, number>();
  return ids.map((id) => {
    const repeat = seen.get(id) ?? 0;
    seen.set(id, repeat + 1);
    return `${id}#${repeat}`;
  });
}

function mergeGames(beforeIds: string[], editedIds: string[], currentIds: string[]): string[] {
  const [before, edited, current] = [numbered(beforeIds), numbered(editedIds), numbered(currentIds)];
  const isKept = (game: string): boolean =>
    !before.includes(game) || (edited.includes(game) && current.includes(game));
  const orderOf = (games: string[]): string =>
    games.filter((game) => before.includes(game) && isKept(game)).join();
  // The side that moved games about sets the order, and the other's additions follow their neighbours.
  const [leading, other] = orderOf(edited) === orderOf(before) ? [current, edited] : [edited, current];
  const merged = leading.filter(isKept);
  let position = 0;
  for (const game of other.filter(isKept)) {
    if (!merged.includes(game)) merged.splice(position, 0, game);
    position = merged.indexOf(game) + 1;
  }
  return merged.map((game) => game.slice(0, game.indexOf('#')));
}

/** Applies what an edit changed, not what it held, so that two edits made apart both survive. */
export function mergePlaylistEdit(
  before: PlaylistContent,
  edited: PlaylistContent,
  current: PlaylistContent,
): PlaylistContent {
  const sawCurrent = before.gameTypeIds.join() === current.gameTypeIds.join();
  return {
    name: edited.name === before.name ? current.name : edited.name,
    gameTypeIds: sawCurrent
      ? edited.gameTypeIds
      : mergeGames(before.gameTypeIds, edited.gameTypeIds, current.gameTypeIds),
  };
}
