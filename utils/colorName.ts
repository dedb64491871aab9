const HUES: readonly (readonly [upTo: number, name: string])[] = [
  [20, 'Coral'],
  [43, 'Orange'],
  [65, 'Yellow'],
  [105, 'Lime'],
  [155, 'Green'],
  [185, 'Teal'],
  [212, 'Sky blue'],
  [240, 'Blue'],
  [275, 'Lavender'],
  [315, 'Orchid'],
  [350, 'Pink'],
  [360, 'Coral'],
];

/** A word for a `#RRGGBB` colour, for screen readers. */
export function colorName(hex: string): string {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
  const hue =
    ((Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI + 360) % 360;
  return HUES.find(([upTo]) => hue < upTo)?.[1] ?? hex;
}
