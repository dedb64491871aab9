import {
  type CellRef,
  displayColumns,
  type Draft,
  endRoundDraft,
  firstOwing,
  type GameEntry,
  isKeptBy,
  isScorecard,
  lastOpenRound,
  type Library,
  neighbourCell,
  nextInRound,
  openCell,
  owing,
  restZeroDrafts,
  roundIdOf,
  roundInPlay,
  roundNumberOf,
  scoreAt,
  type Scorecard,
  scoreDraft,
  type ScoreKey,
  stepToUndo,
  typedScore,
  typeKey,
  typingProblem,
  Watchable,
} from '@game-night/core';

import { attempt } from '@/hooks/store/attempt';
import { showToast } from '@/services/toast';

interface Place {
  game: Scorecard;
  /** Column ids as shown. */
  order: string[];
  /** The cell that the keypad writes to. */
  cursor: CellRef | undefined;
  /** The score that it holds. */
  saved: number | undefined;
}

export interface EntryState extends Place {
  /** Typed for the cursor's cell, and not yet saved. */
  typed: string | undefined;
}

/** A cell, and the card as the keeper saw it on choosing that cell. */
interface Choice {
  cell: CellRef;
  game: Scorecard;
}

export function isSameCell(one: CellRef | undefined, other: CellRef | undefined): boolean {
  return one?.columnId === other?.columnId && one?.round === other?.round;
}

/** Changes when someone joins, leaves, moves or sits out, and when a round is inserted. */
function layoutOf({ columns, detail }: Scorecard): string {
  return [
    detail.spareRoundId,
    columns.map(({ id, sittingOut, userIds }) => [id, sittingOut, userIds]),
  ].join();
}

/** Where a chosen cell is now, since rounds can be inserted and deleted. */
function cellNow(game: Scorecard, { cell: { columnId, round }, game: seen }: Choice): CellRef | undefined {
  const number = roundNumberOf(game, roundIdOf(seen, round));
  const isOnCard = number && number <= lastOpenRound(game) && game.columns.some(({ id }) => id === columnId);
  return isOnCard ? { columnId, round: number } : undefined;
}

/** The keypad's state. It lives outside React, so that a tap redraws only those who watch what it changed. */
export class ScoreEntry {
  /** Stays the same while a number is typed. */
  readonly place = new Watchable(() => this.locate());
  readonly state = new Watchable((): EntryState => ({ ...this.place.get(), typed: this.typing?.text }));
  private readonly log: ReturnType<Library['games']['log']>;
  private typing: (Choice & { text: string }) | undefined;
  private picked: Choice | undefined;
  /** The columns that Next has left in a round. */
  private passed = { round: 0, ids: new Set<string>() };

  constructor(
    private readonly library: Library,
    /** Outlasts the game's removal, which the screen takes a moment to show. */
    private lastGame: Scorecard,
    private readonly play: (...drafts: Draft<GameEntry>[]) => boolean,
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
    const { cursor: cell, saved, game } = this.place.get();
    if (!cell) return;
    const text = typeKey(this.typing?.text, key, saved);
    this.typing = text === undefined ? undefined : { ...(this.typing ?? { cell, game }), text };
    this.state.invalidate();
    if (key === 'clear') this.save();
  }

  next(): void {
    const { cursor: from, order, game } = this.place.get();
    if (!from) return;
    if (this.passed.round !== from.round) this.passed = { round: from.round, ids: new Set() };
    const passed = this.passed.ids.add(from.columnId);
    const isLast = from.round === roundInPlay(game) && !nextInRound(game, order, from, passed);
    const hasScores = this.typedValue != null || from.round <= game.detail.rounds.length;
    const leavesBlanks = isLast && hasScores && owing(game, this.untyped, from.round).length > 0;
    if (!this.store(...(leavesBlanks ? [endRoundDraft(game, from.round)] : []))) return;
    this.goTo(nextInRound(this.game, order, from, passed) ?? openCell(this.game, order));
  }

  /** Gives the round's remaining cells zero, and moves on. */
  restZero(): void {
    const { cursor: from, order, game } = this.place.get();
    if (from && this.store(...restZeroDrafts(game, this.untyped, from.round))) {
      this.goTo(openCell(this.game, order));
    }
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

  /** Like `save`, but the text stays, so that typing can go on. What `follows` is undone with it. */
  store(...follows: Draft<GameEntry>[]): boolean {
    const problem = this.typing && typingProblem(this.typing.text);
    if (problem) {
      showToast(problem);
      return false;
    }
    const drafts = [...this.typedDrafts(this.place.get().saved), ...follows];
    if (drafts.length > 0 && !this.play(...drafts)) return false;
    const { cursor: cell, game } = this.place.get();
    if (this.typing && cell) this.typing = { ...this.typing, cell, game };
    return true;
  }

  /** Drops what is typed, and says whether there was anything. */
  discard(): boolean {
    const { typing } = this;
    if (typing) this.goTo(this.place.get().cursor);
    return typing !== undefined;
  }

  /** Goes to the cell that an Undo takes back. */
  followUndo(undo: () => void): void {
    const [entry] = stepToUndo(this.game, this.log.entries.values());
    undo();
    const round = entry?.kind === 'score' && roundNumberOf(this.game, entry.round);
    this.goTo(round ? { columnId: entry.columnId, round } : undefined);
  }

  private get typedValue(): number | null | undefined {
    return this.typing && typedScore(this.typing.text);
  }

  /** The columns as shown, but for the one whose score is being typed. */
  private get untyped(): string[] {
    const typedId = this.typedValue == null ? undefined : this.typing?.cell.columnId;
    return this.place.get().order.filter((columnId) => columnId !== typedId);
  }

  private typedDrafts(saved: number | undefined): Draft<GameEntry>[] {
    const { typing, typedValue: value } = this;
    const isChange = typing && value !== undefined && value !== (saved ?? null);
    return isChange ? [scoreDraft(typing.game, typing.cell, value)] : [];
  }

  private goTo(cell: CellRef | undefined): void {
    this.typing = undefined;
    this.picked = cell && { cell, game: this.game };
    this.refresh();
  }

  private refresh(): void {
    this.place.invalidate();
    const { typing } = this;
    const { game, cursor } = this.place.get();
    if (typing && !(cursor && cellNow(game, typing))) {
      const { term } = typing.game.keeper;
      const drafts = this.typedDrafts(scoreAt(typing.game, typing.cell));
      this.typing = undefined;
      // Another device has taken over. What was typed goes to its keeper like any other late score.
      const isOvertaken = game.keeper.term > term && drafts.length > 0;
      if (isOvertaken) attempt(() => this.library.appendGame(game.id, drafts, undefined, term));
    }
    this.state.invalidate();
  }

  /** A choice lapses rather than rest on someone who has left, or on a score that has just arrived. */
  private chosenCell(game: Scorecard): CellRef | undefined {
    const { typing, picked } = this;
    if (typing) return cellNow(game, typing);
    const cell = picked && cellNow(game, picked);
    if (!cell || layoutOf(game) !== layoutOf(picked.game)) return undefined;
    return scoreAt(game, cell) === scoreAt(picked.game, picked.cell) ? cell : undefined;
  }

  /** A round that has just been inserted is the one to fill in. */
  private insertedCell(game: Scorecard, order: readonly string[]): CellRef | undefined {
    const latest = this.log.entries.get(game.undoTarget ?? '');
    const round = latest?.kind === 'insertRound' && roundNumberOf(game, latest.round);
    return round ? firstOwing(game, order, round) : undefined;
  }

  private locate(): Place {
    const stored = this.log.view.get().game;
    const game = (this.lastGame = stored && isScorecard(stored) ? stored : this.lastGame);
    const { user, deviceId } = this.library;
    const order = displayColumns(game.columns, user).map(({ id }) => id);
    const canScore = isKeptBy(game, user.id, deviceId) && game.status !== 'finished';
    const cursor = canScore
      ? (this.chosenCell(game) ?? this.insertedCell(game, order) ?? openCell(game, order))
      : undefined;
    return { game, order, cursor, saved: cursor && scoreAt(game, cursor) };
  }
}
