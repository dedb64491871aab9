import type { Category, GameType } from '../model/gameType';
import { gameKey } from '../model/names';
import { counted, formatNumber } from '../model/wording';
import { BUILT_IN_TYPES, playerRange, settingsOf } from '../rules';

export const CATEGORY_TITLES: Record<Category, string> = {
  card: 'Card & Table',
  dice: 'Dice',
  sideline: 'Sideline',
  yard: 'Yard & Rec',
  darts: 'Darts',
  custom: 'Custom',
};

export interface CatalogueSection {
  category: Category;
  title: string;
  types: GameType[];
}

/** The sections that hold a match. A query finds a game by any part of its name, or a section by its start. */
export function searchCatalogue(customTypes: readonly GameType[], query: string): CatalogueSection[] {
  const key = gameKey(query);
  const own = [...customTypes].sort((a, b) => a.name.localeCompare(b.name));
  return (Object.entries(CATEGORY_TITLES) as [Category, string][])
    .map(([category, title]) => {
      const all = category === 'custom' ? own : BUILT_IN_TYPES.filter((type) => type.category === category);
      const isWanted = key.length > 2 && gameKey(title).startsWith(key);
      return { category, title, types: all.filter((type) => isWanted || gameKey(type.name).includes(key)) };
    })
    .filter(({ types }) => types.length > 0);
}

/** One line on how a game is won: "Low score wins · to 100". */
export function describeGameType(type: GameType): string {
  const { rulesKey, winDirection, targetScore, rounds } = type;
  const { min, max } = playerRange(type);
  const crowd = min === 1 ? 'Any number of players' : `${min} or more players`;
  const players = max === 2 ? 'Two sides' : crowd;
  const settings = settingsOf(type).flatMap((setting) => {
    const value = setting.read(type);
    if (!value || setting.key === 'targetScore') return [];
    const label = setting.label.toLowerCase();
    if (value === true) return [label];
    return [setting.key === 'rounds' ? counted(value, label.slice(0, -1)) : `${label} ${value}`];
  });
  const direction = winDirection === 'high' ? 'High score wins' : 'Low score wins';
  const isScorecard = rulesKey === 'scorecard';
  return [
    isScorecard ? direction : players,
    ...(targetScore ? [`to ${formatNumber(targetScore)}`] : []),
    ...(isScorecard && rounds && settings.length === 0 ? [counted(rounds, 'round')] : settings),
  ].join(' · ');
}
