import type { WinDirection } from '../model/fields';
import type { Board, BoardRow, GameInfo, GameStatus } from '../model/game';
import type { GameEntry } from '../model/gameEntries';
import type { GameType } from '../model/gameType';
import type { Player } from '../model/group';
import type { Logged } from '../model/log';
import type { TableColumn } from '../rules/types';

export type LoggedGameEntry = Logged<GameEntry>;

/** A column as its entries describe it. */
export interface SeatedColumn extends TableColumn {
  /** What it goes by while unnamed. It keeps this when others move or leave. */
  number: number;
  /** As typed; empty until it is. */
  label: string;
  teamName: string;
  color: string;
  playerId: string | null;
  partnerIds: readonly string[];
  alwaysPlaced: boolean;
}

export interface Column extends SeatedColumn {
  claimedBy: string | null;
  /** Everyone on the roster who gets its result. */
  players: readonly Player[];
  /** The accounts that sit here, by claim or through the roster. */
  userIds: readonly string[];
  total: number;
  /** Null for a spare column, for one that missed play, and for all until there is a score. */
  place: number | null;
  /** Unnamed and without scores, so it stays out of the Result. */
  isSpare: boolean;
  missedPlay: boolean;
  note: string;
}

export interface Keeper {
  userId: string;
  deviceId: string | null;
  term: number;
  /** The name they had on taking over; empty for the creator's first term. */
  label: string;
}

export interface Game<Detail = unknown> {
  id: string;
  info: GameInfo;
  type: GameType;
  /** The game type's name, or the one given at Finish. */
  name: string;
  status: GameStatus;
  winDirection: WinDirection;
  /** In stored order. */
  columns: readonly Column[];
  over: boolean;
  progress: string;
  headline: string;
  rows: BoardRow[];
  figure: Board['figure'];
  dealerId: string | undefined;
  /** A set or round left unfinished, and whether finishing the game counts it. */
  openPlay: { description: string; counts: boolean } | undefined;
  /** How the last finish broke its ties. It decides places only while the game stays finished. */
  tieBreak: readonly string[];
  detail: Detail;
  keeper: Keeper;
  /** What the next Undo takes back. */
  undoTarget: string | undefined;
  /** Entries from an earlier term that wait for the keeper's review. */
  lateEntries: readonly LoggedGameEntry[];
  head: number;
}
