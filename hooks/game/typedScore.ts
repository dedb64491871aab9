import { type CellRef, Watchable } from '@game-night/core';

export interface Typing {
  cell: CellRef;
  text: string;
}

/** What is typed but not saved. It lives outside React, so that a digit redraws only those who watch it. */
export class TypedScore {
  readonly current = new Watchable(() => this.typing);
  private typing: Typing | undefined;

  set(typing: Typing | undefined): void {
    this.typing = typing;
    this.current.invalidate();
  }
}
