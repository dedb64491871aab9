/** Light enough to read as text on the navy cards, and to carry navy text. */
export const PLAYER_COLORS = [
  { name: 'Amber', hex: '#FFB74D' },
  { name: 'Sky', hex: '#6FD3FF' },
  { name: 'Mint', hex: '#7EE0A1' },
  { name: 'Pink', hex: '#FF9EC4' },
  { name: 'Lilac', hex: '#C9B8FF' },
  { name: 'Lemon', hex: '#F5E663' },
  { name: 'Coral', hex: '#FF9F8A' },
  { name: 'Teal', hex: '#5EE6D8' },
] as const;

export function colorAt(position: number): string {
  return (PLAYER_COLORS[position % PLAYER_COLORS.length] ?? PLAYER_COLORS[0]).hex;
}

/** The preferred colour unless someone has it, then the first that no one has. */
export function freeColor(preferred: string | undefined, others: readonly { color: string }[]): string {
  const taken = new Set(others.map(({ color }) => color));
  const choices = [preferred, ...PLAYER_COLORS.map(({ hex }) => hex)];
  return choices.find((hex) => hex !== undefined && !taken.has(hex)) ?? colorAt(others.length);
}
