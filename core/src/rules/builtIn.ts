import type { WinDirection } from '../model/fields';
import type { GameType } from '../model/gameType';

/** A catalogue row. Its id is the name in lower case with hyphens. */
export function builtIn(
  name: string,
  winDirection: WinDirection,
  settings: Partial<GameType> & Pick<GameType, 'category'>,
): GameType {
  const id = name.toLowerCase().replaceAll(' ', '-');
  return { id, name, winDirection, hasDealer: false, rulesKey: 'scorecard', builtIn: true, ...settings };
}
