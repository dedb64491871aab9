import type { RulesKey } from '@game-night/core';
import type { ComponentType } from 'react';

import { ScorecardBoard } from '@/components/scorecard/ScorecardBoard';

import type { BoardProps } from './types';

interface BoardEntry {
  Board: ComponentType<BoardProps<never>>;
  fullscreenInLandscape?: boolean;
}

const scorecard: BoardEntry = { Board: ScorecardBoard };

const BOARDS: Partial<Record<RulesKey, BoardEntry>> = { scorecard };

export function boardFor(key: RulesKey): BoardEntry {
  return BOARDS[key] ?? scorecard;
}
