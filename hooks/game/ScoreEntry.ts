import {
  type CellRef,
  displayColumns,
  type Draft,
  type GameEntry,
  isKeptBy,
  isScorecard,
  lastOpenRound,
  type Library,
  neighbourCell,
  nextCell,
  openCell,
  scoreAt,
  type Scorecard,
  type ScoreKey,
  typedScore,
  typeKey,
  Watchable,
} from '@game-night/core';

interface Place {
  game: Scorecard;
  /** Column ids as shown. */
  order: string[];
  /** Changes when someone joins, leaves, moves or sits out. */
  seating: string;
  /** The cell that the keypad writes to. */
  cursor: CellRef | undefined;
  /** The score that it holds. */
  saved: number | undefined;
}

export interface EntryState extends Place {
  /** Typed for the cursor's cell, and not yet saved. */
  typed: string | undefined;
}

export function isSameCell(one: CellRef | undefined, other: CellRef | undefined): boolean {
  return one?.columnId === other?.columnId && one?.round === other?.round;
}

/** The keypad's state. It lives outside React, so that a tap redraws only those who watch what it changed. */
export class ScoreEntry {
  /** Stays the same while a number is typed. */
  readonly place = new Watchable(() => this.locate());
  readonly state = new Watchable((): EntryState => ({ ...this.place.get(), typed: this.typing?.text }));
  private readonly log: ReturnType<Library['games']['log']>;
  private typing: { cell: CellRef; text: string } | undefined;
  /** A choice of cell lapses when the seating changes, so that it never rests on someone who has left. */
  private picked: { cell: CellRef | undefined; seating: string } | undefined;
  /** The columns that Next has left in this round. */
  private readonly passed = new Set<string>();

  constructor(
    private readonly library: Library,
    /** Outlasts the game's removal, which the screen takes a moment to show. */
    private lastGame: Scorecard,
    private readonly play: (draft: Draft<GameEntry>) => void,
  ) {
    this.log = library.games.log(lastGame.id);
  }

  get game(): Scorecard {
    return this.place.get().game;
  }

  /** Follows the game until cancelled. */
  follow(): () => void {
    this.refresh();
    return this.log.view.subscribe(() => this.refresh());
  }

  press(key: ScoreKey): void {
    const { cursor: cell, saved } = this.place.get();
    if (!cell) return;
    const text = typeKey(this.typing?.text, key, saved);
    this.typing = text === undefined ? undefined : { cell, text };
    this.state.invalidate();
    if (key === 'clear') this.save();
  }

  next(): void {
    const { cursor: from, order } = this.place.get();
    if (!from || !this.store()) return;
    this.passed.add(from.columnId);
    this.goTo(nextCell(this.game, order, from, this.passed));
  }

  select(cell: CellRef): void {
    if (this.store()) this.goTo(cell);
  }

  move(by: { columns: number; rounds: number }): void {
    const { cursor: from, order } = this.place.get();
    if (from && this.store()) this.goTo(neighbourCell(this.game, order, from, by));
  }

  /** Saves what is typed. False if it was refused, and so is still there to be corrected. */
  save(): boolean {
    if (!this.store()) return false;
    this.discard();
    return true;
  }

  /** Like `save`, but the text stays, so that typing can go on. */
  store(): boolean {
    const { typing } = this;
    const value = typing && typedScore(typing.text);
    if (!typing || value === undefined) return true;
    const isStored = (): boolean => (scoreAt(this.game, typing.cell) ?? null) === value;
    if (!isStored()) this.play({ kind: 'score', ...typing.cell, value });
    return isStored();
  }

  /** Drops what is typed, and says whether there was anything. */
  discard(): boolean {
    const { typing } = this;
    if (typing) this.goTo(typing.cell);
    return typing !== undefined;
  }

  /** Goes to the cell that Undo is about to take back. */
  followUndo(): void {
    const entry = this.log.entries.get(this.game.undoTarget ?? '');
    this.goTo(entry?.kind === 'score' ? { columnId: entry.columnId, round: entry.round } : undefined);
  }

  private goTo(cell: CellRef | undefined): void {
    const { cursor, seating } = this.place.get();
    if (cell?.round !== cursor?.round) this.passed.clear();
    this.typing = undefined;
    this.picked = { cell, seating };
    this.refresh();
  }

  private refresh(): void {
    this.place.invalidate();
    // Its column has left, or another device has taken over.
    if (!isSameCell(this.typing?.cell, this.place.get().cursor)) this.typing = undefined;
    this.state.invalidate();
  }

  private locate(): Place {
    const stored = this.log.view.get().game;
    const game = (this.lastGame = stored && isScorecard(stored) ? stored : this.lastGame);
    const { user, deviceId } = this.library;
    const columns = displayColumns(game.columns, user);
    const order = columns.map(({ id }) => id);
    const seating = columns.map(({ id, sittingOut }) => `${id}${sittingOut ? '!' : ''}`).join();
    const wanted = this.typing?.cell ?? (this.picked?.seating === seating ? this.picked.cell : undefined);
    const isOnCard = wanted && order.includes(wanted.columnId) && wanted.round <= lastOpenRound(game);
    const canScore = isKeptBy(game, user.id, deviceId) && game.status !== 'finished';
    const cursor = canScore ? (isOnCard ? wanted : openCell(game, order)) : undefined;
    return { game, order, seating, cursor, saved: cursor && scoreAt(game, cursor) };
  }
}
