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
  { name: 'Lime', hex: '#B5E853' },
  { name: 'Orchid', hex: '#EE8FFF' },
  { name: 'Cornflower', hex: '#8FA8FF' },
  { name: 'Sand', hex: '#DCCDB5' },
] as const;

export function colorAt(position: number): string {
  return (PLAYER_COLORS[position % PLAYER_COLORS.length] ?? PLAYER_COLORS[0]).hex;
}

function colorsLeftBy(holders: readonly { color?: string }[]): string[] {
  return PLAYER_COLORS.map(({ hex }) => hex).filter((hex) => holders.every(({ color }) => color !== hex));
}

/** The preferred colour unless someone has it, then the first that no one has. */
export function freeColor(preferred: string | undefined, others: readonly { color?: string }[]): string {
  if (preferred !== undefined && others.every(({ color }) => color !== preferred)) return preferred;
  return colorsLeftBy(others)[0] ?? colorAt(others.length);
}

/**
 * Where several have one colour, the first of the `favoured` keeps it, or else the first of all.
 * At a table with more seats than colours, the favoured are the last to share.
 */
export function withDistinctColors<Seat extends { color: string }>(
  seats: readonly Seat[],
  favoured: readonly Seat[],
): Seat[] {
  if (new Set(seats.map(({ color }) => color)).size === seats.length) return [...seats];
  const byRight = [...favoured, ...seats];
  const spares = [...colorsLeftBy(seats), ...colorsLeftBy(favoured)];
  let moved = 0;
  return seats.map((seat) =>
    byRight.find(({ color }) => color === seat.color) === seat
      ? seat
      : { ...seat, color: spares[moved++ % spares.length] ?? seat.color },
  );
}

/** One seat moved to the front, in a colour that is its viewer's alone. */
export function withOwnSeatFirst<Seat extends { color: string }>(
  seats: readonly Seat[],
  own: Seat,
  color: string,
): Seat[] {
  const first = { ...own, color };
  return withDistinctColors([first, ...seats.filter((seat) => seat !== own)], [first]);
}
