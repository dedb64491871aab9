import { ClockBoard } from './darts/ClockBoard';
import { CountdownBoard } from './darts/CountdownBoard';
import { CricketBoard } from './darts/CricketBoard';
import { BankBoard } from './dice/BankBoard';
import { ChipsBoard } from './dice/ChipsBoard';
import { YahtzeeBoard } from './dice/YahtzeeBoard';
import { SidelineBoard } from './sides/SidelineBoard';
import { SidesBoard } from './sides/SidesBoard';

const SIDELINE = { Board: SidelineBoard, fullscreenInLandscape: true };
const YARD = { Board: SidesBoard };

export const SPECIALIST_BOARDS = {
  yahtzee: { Board: YahtzeeBoard },
  bank: { Board: BankBoard },
  chips: { Board: ChipsBoard },
  sets: SIDELINE,
  periods: SIDELINE,
  innings: SIDELINE,
  cornhole: YARD,
  kanJam: YARD,
  race: YARD,
  countdown: { Board: CountdownBoard },
  cricket: { Board: CricketBoard },
  clock: { Board: ClockBoard },
};
