import { type LabelledStat, ordinal, placeCounts } from '@game-night/core';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { size } from '@/constants/theme';

import { CountTable } from './CountTable';

/** The margins and the names. */
const RESERVED_WIDTH = 140;

export function PlacingsTable({ stats }: { stats: readonly LabelledStat[] }): ReactElement {
  const width = Math.min(useWindowDimensions().width, size.contentWidth);
  const lastPlace = Math.max(...stats.map(({ places }) => places.length));
  const columns = Math.min(lastPlace, Math.floor((width - RESERVED_WIDTH) / size.touch));
  const headings = Array.from({ length: columns }, (_, index) =>
    index === columns - 1 && columns < lastPlace ? `${ordinal(columns)}+` : ordinal(index + 1),
  );
  return (
    <CountTable
      headings={['Player', ...headings]}
      rows={stats.map(({ person, label, places }) => ({
        key: person.key,
        name: label,
        counts: placeCounts(places, columns),
      }))}
    />
  );
}
