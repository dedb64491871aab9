import type { Column, Draft, Game, GameEntry } from '@game-night/core';
import type { ReactNode } from 'react';

/** Writes the drafts as one undo step, with a haptic, and says whether they were taken. */
export type Play = (...drafts: Draft<GameEntry>[]) => boolean;

/** What the Game screen hands to whichever board draws the game. */
export interface BoardProps<Detail> {
  game: Game<Detail>;
  /** In display order: mine first. */
  columns: readonly Column[];
  myColumnId: string | undefined;
  /** False for a follower, who sees the same board without controls. */
  canScore: boolean;
  play: Play;
  /** Opens naming and claiming. */
  onColumnPress(columnId: string): void;
  /** The Undo, Broadcast and Finish row, which the board places. */
  actions: ReactNode;
}
