import type { Category } from './gameType';

const PLAYER = 'Player';
const TEAM = 'Team';
const UNNAMED = new RegExp(`^(?:${PLAYER}|${TEAM}) (\\d{1,2})$`);

export function unnamedColumn(category: Category, number: number): string {
  return `${category === 'sideline' ? TEAM : PLAYER} ${number}`;
}

/** "P3" for "Player 3": unnamed columns share their first letter, so their number tells them apart. */
export function unnamedInitial(name: string): string | undefined {
  const number = UNNAMED.exec(name)?.[1];
  return number && name.charAt(0) + number;
}
