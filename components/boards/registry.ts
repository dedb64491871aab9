import type { DetailOf, RulesKey } from '@game-night/core';
import type { FunctionComponent } from 'react';

import { ScorecardBoard } from '@/components/scorecard/ScorecardBoard';

import { ClockBoard } from './darts/ClockBoard';
import { CountdownBoard } from './darts/CountdownBoard';
import { CricketBoard } from './darts/CricketBoard';
import { BankBoard } from './dice/BankBoard';
import { ChipsBoard } from './dice/ChipsBoard';
import { YahtzeeBoard } from './dice/YahtzeeBoard';
import { SidelineBoard } from './sides/SidelineBoard';
import { SidesBoard } from './sides/SidesBoard';
import type { BoardProps } from './types';

interface BoardEntry<Detail> {
  Board: FunctionComponent<BoardProps<Detail>>;
  fullscreenInLandscape?: boolean;
}

const sideline = { Board: SidelineBoard, fullscreenInLandscape: true };
const yard = { Board: SidesBoard };

/** The type holds each board to the detail that its rules make. */
const BOARDS: { [Key in RulesKey]: BoardEntry<DetailOf<Key>> } = {
  scorecard: { Board: ScorecardBoard },
  yahtzee: { Board: YahtzeeBoard },
  bank: { Board: BankBoard },
  chips: { Board: ChipsBoard },
  sets: sideline,
  periods: sideline,
  innings: sideline,
  cornhole: yard,
  kanJam: yard,
  race: yard,
  countdown: { Board: CountdownBoard },
  cricket: { Board: CricketBoard },
  clock: { Board: ClockBoard },
};

export function boardFor(key: RulesKey): BoardEntry<never> {
  return BOARDS[key];
}
