import type { WinDirection } from '../model/fields';
import type { Board, BoardRow, Sound } from '../model/game';
import type { GameType } from '../model/gameType';
import type { Move } from './moves';

export interface TableColumn {
  id: string;
  /** What to call it: its player, its team or "Player 3". */
  name: string;
  isNamed: boolean;
  sittingOut: boolean;
  startingScore: number | null;
  /** The id of the round from which it has a seat, where an entry says. */
  fromRound: number | null;
}

/** The game as it stood at a move, or stands now. Columns are in stored order. */
export interface Table {
  type: GameType;
  winDirection: WinDirection;
  columns: readonly TableColumn[];
  isFinished: boolean;
  /** The game was finished in the middle of a set or round, which counts as it stands. */
  settlesOpenPlay: boolean;
}

export interface Standing {
  /** What the game is judged on. */
  total: number;
  /** Lower places first. Give it to every column, or to none to place by total. */
  rank?: number;
  hasScored: boolean;
  /** Keeps the column unplaced until the keeper says otherwise. */
  missedPlay?: boolean;
  /** The same, even where everyone else missed something too. */
  neverPlayed?: boolean;
  /** A few words beside the name on the live page: "Banked", "To throw". */
  note?: string;
}

export interface Outcome<Detail> {
  /** One for each of the table's columns, in its order. */
  standings: Standing[];
  /** The rules have a result, so the board offers Finish. */
  over: boolean;
  /** Where play has got to: "Round 5 of 11". The headline adds who leads. */
  progress: string;
  /** Set when `progress` already tells the score. */
  tellsLead?: boolean;
  rows: BoardRow[];
  figure?: Board['figure'];
  dealerId?: string;
  /** The set or round in play, while settling it would change the totals: "Set 1 stands at 3–0". */
  openPlay?: string;
  /** What this game's own board draws. */
  detail: Detail;
}

/** The turn or period that a move belongs to. One with a `columnId` or a `period` is ended by `next`. */
export interface Stage {
  /** Whose turn it is. */
  columnId?: string;
  /** Counts up from 1. Two keepers who score the same period have each seen a part of it. */
  period?: number;
  /** "2nd quarter" */
  name?: string;
}

/**
 * A game's rules: a fold over its moves. `apply` changes the state in place, so that a move costs the
 * same in a long game; `outcome` must therefore hand out nothing that a later `apply` changes.
 */
export interface Rules<State, Detail> {
  start(type: GameType): State;
  /** An illegal move has no effect. */
  apply(state: State, move: Move, table: Table): Sound | void;
  /** Someone has come, gone or been named. */
  reseat?(state: State, table: Table): void;
  /** Where a move made now would land, for games in which that depends on the moves before it. */
  stage?(state: State, table: Table): Stage;
  outcome(state: State, table: Table): Outcome<Detail>;
}
