import type { Category } from './gameType';

const COLUMN = 'Column';
const TEAM = 'Team';
const UNNAMED = new RegExp(`^(?:${COLUMN}|${TEAM}) (\\d{1,2})$`);

export function unnamedColumn(category: Category, position: number): string {
  return `${category === 'sideline' ? TEAM : COLUMN} ${position + 1}`;
}

/** "C3" for "Column 3": unnamed columns share their first letter, so their number tells them apart. */
export function unnamedInitial(name: string): string | undefined {
  const number = UNNAMED.exec(name)?.[1];
  return number && name.charAt(0) + number;
}
