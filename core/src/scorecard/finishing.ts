import { byPlace } from '../game/placings';
import { replayGame } from '../game/replay';
import type { Column, Game, LoggedGameEntry } from '../game/types';
import type { Roster } from '../group/roster';
import { seatsOf } from '../group/seats';
import type { GameEntry } from '../model/gameEntries';
import { type GameType, QUICK_GAME } from '../model/gameType';
import type { Draft } from '../model/log';
import { gameKey } from '../model/names';
import { counted, listed } from '../model/wording';
import { builtInTypeNamed } from '../rules';
import type { GameSetup } from '../store/tableActions';
import { type CellRef, missesScore, type Scorecard } from './cells';

/** Blanks in rounds that others scored. Those who left are not owed a zero, which could win them the game. */
export function unfilledCells(game: Scorecard): CellRef[] {
  return game.columns
    .filter((column) => !column.isSpare && !column.sittingOut)
    .flatMap((column) =>
      game.detail.rounds
        .map((_, index) => ({ columnId: column.id, round: index + 1 }))
        .filter(({ round }) => missesScore(game, column, round)),
    );
}

const MAX_LISTED = 4;

/** "Round 5 has no score for Ben and Cy." */
export function describeUnfilled({ columns }: Game, cells: readonly CellRef[]): string {
  const rounds = [...new Set(cells.map(({ round }) => round))].sort((a, b) => a - b).map(String);
  const ids = new Set(cells.map(({ columnId }) => columnId));
  const names = columns.filter(({ id }) => ids.has(id)).map(({ name }) => name);
  const who = names.length > MAX_LISTED ? counted(names.length, 'player') : listed(names);
  if (rounds.length === 1) return `Round ${listed(rounds)} has no score for ${who}.`;
  const which = rounds.length > MAX_LISTED ? counted(rounds.length, 'round') : `Rounds ${listed(rounds)}`;
  return `${which} have blanks for ${who}.`;
}

/** The game as it would stand if the keeper wrote these now. */
export function previewGame(
  game: Game,
  log: readonly LoggedGameEntry[],
  roster: Roster | undefined,
  drafts: readonly Draft<GameEntry>[],
): Game {
  const { userId: authorId, term } = game.keeper;
  const entries = drafts.map((draft, index) => {
    const updatedAt = Number.MAX_SAFE_INTEGER - drafts.length + index;
    return { ...draft, id: `preview-${index}`, updatedAt, deviceId: 'preview', authorId, term };
  });
  return replayGame(game.info, [...log, ...entries], roster);
}

/** The columns that a result lists, best first. None where no one has a place. */
export function placingsOf({ columns }: Pick<Game, 'columns'>): Column[] {
  const hasResult = columns.some(({ place }) => place !== null);
  return byPlace(columns.filter((column) => hasResult && !column.isSpare));
}

export function isTied(column: Column, { columns }: Game): boolean {
  return column.place !== null && columns.some(({ id, place }) => id !== column.id && place === column.place);
}

const MAX_SUGGESTED = 6;

/** The user's own game names first. Built-in ones are offered once something is typed. */
export function suggestGameNames(
  typed: string,
  own: readonly string[],
  builtIn: readonly GameType[],
): string[] {
  const key = gameKey(typed);
  const byKey = new Map<string, string>();
  for (const name of [...own, ...(key ? builtIn.map((type) => type.name) : [])]) {
    if (gameKey(name).includes(key) && !byKey.has(gameKey(name))) byKey.set(gameKey(name), name);
  }
  return [...byKey.values()].slice(0, MAX_SUGGESTED);
}

/** The same table and rules again. A named quick game keeps its name and stays a plain scorecard. */
export function rematchSetup(game: Game): GameSetup {
  const { name, winDirection, info } = game;
  const category = builtInTypeNamed(name)?.category ?? QUICK_GAME.category;
  const named = name === QUICK_GAME.name ? null : { ...QUICK_GAME, name, category, winDirection };
  return {
    gameType: info.gameType ?? named,
    groupId: info.groupId,
    season: info.season,
    seats: seatsOf(game),
    winDirection,
  };
}
