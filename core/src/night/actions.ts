import type { Game } from '../game/types';
import type { Group } from '../group/replay';
import type { Playlist } from '../model/group';
import { Refusal } from '../model/refusal';
import { LIMITS } from '../model/limits';
import { type Lineup, lineupProblem, seatLineup } from '../setup/lineup';
import type { Library } from '../store/library';
import { gamesOfPlaylist } from './playlists';

/** Each game has a player range of its own, which is checked when its turn comes. */
export const NIGHT_PLAYERS = { min: 1, max: LIMITS.columns };

export function nightLineupProblem(lineup: Lineup): string | undefined {
  return lineup.sitters.length === 0
    ? 'Pick who is playing tonight.'
    : lineupProblem(lineup, 'A night', NIGHT_PLAYERS);
}

/** Returns the night's id. It takes a copy of the playlist, so later edits leave it alone. */
export function startNight(library: Library, group: Group, playlist: Playlist, lineup: Lineup): string {
  const gameTypeIds = gamesOfPlaylist(group, playlist).flatMap((type) => type?.id ?? []);
  const problem =
    gameTypeIds.length === 0 ? 'Add a game to this playlist first.' : nightLineupProblem(lineup);
  if (problem) throw new Refusal('invalid', problem);
  const nightId = library.platform.newId();
  const seats = seatLineup(library, group.id, lineup);
  void library.appendGroup(group.id, [{ kind: 'night', nightId, name: playlist.name, gameTypeIds, seats }]);
  return nightId;
}

export interface NightPlace {
  groupId: string;
  nightId: string;
  position: number;
}

/** Says which game was started at a place in the night, or with null skips it. */
export function fillNightSlot(
  library: Library,
  { groupId, nightId, position }: NightPlace,
  gameId: string | null,
): void {
  void library.appendGroup(groupId, [{ kind: 'nightGame', nightId, position, gameId }]);
}

/** How long after a night's last game Play Again still belongs to it. */
const SAME_NIGHT_MS = 12 * 3_600_000;

/** Counts a Play Again for the night that the game before it belongs to, while that night lasts. */
export function playAgainInNight(library: Library, before: Game, gameId: string): void {
  const group = library.groups.get().get(before.info.groupId ?? '')?.group;
  const turn = group?.nights
    .flatMap(({ turns, isEnded }) => (isEnded ? [] : turns))
    .find((started) => started.gameId === before.id);
  if (!group || !turn || library.platform.clock.now() - before.info.playedAt > SAME_NIGHT_MS) return;
  const { nightId, position } = turn;
  void library.appendGroup(group.id, [{ kind: 'nightGame', nightId, position, gameId, again: true }]);
}

export function endNight(library: Library, groupId: string, nightId: string): void {
  void library.appendGroup(groupId, [{ kind: 'nightEnd', nightId }]);
}
