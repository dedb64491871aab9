import type { Column, GameType } from '@game-night/core';

import { fontSize, size, space } from '@/constants/theme';

export interface GridMetrics {
  gutter: number;
  columnWidth: number;
  rowHeight: number;
  totalsHeight: number;
  /** The system's text size, as far as the grid follows it. */
  scale: number;
}

const MAX_SCALE = 2;
const MIN_COLUMN = 60;
const LABELLED_GUTTER = 60;
/** Every glyph of Space Mono is this share of the font size wide. */
const GLYPH_WIDTH = 0.62;

export function gridMetrics(
  type: GameType,
  columns: readonly Column[],
  width: number,
  fontScale: number,
): GridMetrics {
  const scale = Math.min(Math.max(fontScale, 1), MAX_SCALE);
  const gutter = Math.round((type.wildsByRound ? LABELLED_GUTTER : size.disc) * Math.sqrt(scale));
  const longest = Math.max(...columns.map(({ total }) => String(total).length), 1);
  const needed = Math.max(
    MIN_COLUMN * Math.sqrt(scale),
    (longest * GLYPH_WIDTH * fontSize.body + space.md) * scale,
  );
  return {
    gutter,
    columnWidth: Math.floor(Math.max(needed, (width - gutter) / Math.max(columns.length, 1))),
    rowHeight: Math.max(size.touch, Math.round(fontSize.body * scale * 2)),
    totalsHeight: Math.round(size.disc * scale) + space.sm,
    scale,
  };
}

/** The largest font size, up to `most`, at which a number fits a width. A score is never cut short. */
export function fittedSize(text: string, width: number, most: number): number {
  return Math.min(most, Math.floor(width / (Math.max(text.length, 1) * GLYPH_WIDTH)));
}

/** The wash behind the user's own column. */
export function washOf(color: string): string {
  return `${color}24`;
}
