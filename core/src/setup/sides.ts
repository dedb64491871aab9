import * as z from 'zod';
import { labelSchema } from '../model/fields';
import type { GameSummary } from '../model/game';
import type { Seat } from '../model/gameEntries';
import type { GameType } from '../model/gameType';
import { nameKey } from '../model/names';
import { withOption } from '../rules/options';
import type { GameSetup } from '../store/tableActions';
import { columnsOfLineup, type Lineup, type Sitter } from './lineup';

export const sidesSchema = z
  .object({ team: labelSchema, opponent: labelSchema, season: labelSchema, isHome: z.boolean() })
  .refine(({ team, opponent }) => team === '' || nameKey(team) !== nameKey(opponent), {
    path: ['opponent'],
    message: 'That is your own team. Enter the other side.',
  });
export type Sides = z.infer<typeof sidesSchema>;

/** In these games the first column bats first, so the home team is the second. */
export function hasHomeSide(type: GameType): boolean {
  return type.rulesKey === 'innings';
}

/** A match of a night has players too: `seats` holds the own side's, then the opponent's. */
export function sidelineSetup(
  type: GameType,
  groupId: string | null,
  sides: Sides,
  seats: readonly Seat[] = [],
): GameSetup {
  const ownSide = hasHomeSide(type) && sides.isHome ? 1 : 0;
  const named = [sides.team, sides.opponent].map((teamName, side) => ({
    ...seats[side],
    ...(teamName && { teamName }),
  }));
  return {
    gameType: withOption(type, 'ownSide', ownSide),
    groupId,
    season: sides.season || null,
    seats: ownSide === 0 ? named : named.reverse(),
  };
}

/** The side that a user plays on, or else the first, comes first. */
export function ownSideFirst(lineup: Lineup, userId: string): Sitter[][] {
  const isOwn = (people: Sitter[]): number =>
    Number(people.some(({ player }) => player?.linkedUserId === userId));
  return columnsOfLineup(lineup).sort((a, b) => isOwn(b) - isOwn(a));
}

/** Those whose name holds what was typed, each once: the team's own opponents first, then the latest met. */
export function earlierOpponents(
  newestFirst: readonly GameSummary[],
  { team, opponent: typed }: Pick<Sides, 'team' | 'opponent'>,
): string[] {
  const games = newestFirst
    .filter(({ category, placings }) => category === 'sideline' && placings.length === 2)
    .map(({ placings, ownSide = 0 }) => ({
      isOurs: nameKey(placings[ownSide]?.label ?? '') === nameKey(team),
      opponent: placings[1 - ownSide]?.label ?? '',
    }));
  const seen = new Set(['', nameKey(team), nameKey(typed)]);
  return [...games.filter(({ isOurs }) => isOurs), ...games]
    .map(({ opponent }) => opponent)
    .filter((name) => {
      const key = nameKey(name);
      return key.includes(nameKey(typed)) && !seen.has(key) && seen.add(key);
    });
}
