import * as z from 'zod';
import { labelSchema } from '../model/fields';
import type { GameSummary } from '../model/game';
import type { GameType } from '../model/gameType';
import { nameKey } from '../model/names';
import { withOption } from '../rules/options';
import type { GameSetup } from '../store/tableActions';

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

export function sidelineSetup(type: GameType, groupId: string | null, sides: Sides): GameSetup {
  const ownSide = hasHomeSide(type) && sides.isHome ? 1 : 0;
  const names = ownSide === 0 ? [sides.team, sides.opponent] : [sides.opponent, sides.team];
  return {
    gameType: withOption(type, 'ownSide', ownSide),
    groupId,
    season: sides.season || null,
    seats: names.map((teamName) => (teamName ? { teamName } : {})),
  };
}

/** For a sideline game that was seated like any other table: the keeper's side is the one they play on. */
export function withOwnSide(setup: GameSetup, playerId: string | undefined): GameSetup {
  const { gameType, seats } = setup;
  if (gameType?.category !== 'sideline') return setup;
  const side = seats.findIndex(
    (seat) => playerId && [seat.playerId, ...(seat.partnerIds ?? [])].includes(playerId),
  );
  return { ...setup, gameType: withOption(gameType, 'ownSide', Math.max(0, side)) };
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
