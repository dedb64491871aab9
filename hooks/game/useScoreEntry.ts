import {
  type CellRef,
  type Column,
  type Draft,
  type GameEntry,
  isScorecard,
  lastOpenRound,
  neighbourCell,
  nextCell,
  openCell,
  scoreAt,
  type Scorecard,
  type ScoreKey,
  typedScore,
  typeKey,
} from '@game-night/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useLibrary } from '@/hooks/store/useDevice';
import { useLatest } from '@/hooks/useLatest';

import { TypedScore } from './typedScore';

interface Input {
  game: Scorecard;
  columns: readonly Column[];
  canScore: boolean;
  play(...drafts: Draft<GameEntry>[]): void;
}

/** These keep their identity, so that the keypad and the cells need not redraw. */
export interface ScoreControls {
  typed: TypedScore;
  /** The game with every save so far, which the props have only after the next render. */
  readGame(): Scorecard;
  press(key: ScoreKey): void;
  next(): void;
  select(cell: CellRef): void;
  move(by: { columns: number; rounds: number }): void;
  /** Saves what is typed. False if it was refused, and so is still there to be corrected. */
  save(): boolean;
  /** Drops what is typed, and says whether there was anything. */
  discard(): boolean;
  /** Goes to the cell that Undo is about to take back. */
  followUndo(): void;
}

/** The keypad's state: which cell it writes to, and what has been typed for it. */
export function useScoreEntry(input: Input): { cursor: CellRef | undefined; controls: ScoreControls } {
  const { game, columns, canScore } = input;
  const library = useLibrary();
  const [typed] = useState(() => new TypedScore());
  const order = columns.map(({ id }) => id);
  // A choice of cell lapses when the seating changes, so that it never rests on someone who has left.
  const seating = columns.map(({ id, sittingOut }) => `${id}${sittingOut ? '!' : ''}`).join();
  const [picked, setPicked] = useState<{ cell: CellRef | undefined; seating: string }>();
  const passed = useRef(new Set<string>());

  const wanted = typed.current.get()?.cell ?? (picked?.seating === seating ? picked.cell : undefined);
  const isOnCard = wanted && order.includes(wanted.columnId) && wanted.round <= lastOpenRound(game);
  const cursor = canScore ? (isOnCard ? wanted : openCell(game, order)) : undefined;
  const latest = useLatest({ ...input, order, seating, cursor });

  const { controls, store } = useMemo(() => {
    const log = library.games.log(game.id);

    function readGame(): Scorecard {
      const stored = log.view.get().game;
      return stored && isScorecard(stored) ? stored : latest.current.game;
    }

    function pick(cell: CellRef | undefined): void {
      if (cell?.round !== latest.current.cursor?.round) passed.current.clear();
      latest.current.cursor = cell;
      setPicked({ cell, seating: latest.current.seating });
    }

    function store(): boolean {
      const typing = typed.current.get();
      const value = typing && typedScore(typing.text);
      if (!typing || value === undefined || !latest.current.canScore) return true;
      const isStored = (): boolean => (scoreAt(readGame(), typing.cell) ?? null) === value;
      if (!isStored()) latest.current.play({ kind: 'score', ...typing.cell, value });
      return isStored();
    }

    function discard(): boolean {
      const typing = typed.current.get();
      if (!typing) return false;
      typed.set(undefined);
      pick(typing.cell);
      return true;
    }

    function save(): boolean {
      if (!store()) return false;
      discard();
      return true;
    }

    function select(cell: CellRef): void {
      if (save()) pick(cell);
    }

    const controls: ScoreControls = {
      typed,
      readGame,
      save,
      discard,
      select,
      press(key) {
        const cell = latest.current.cursor;
        if (!cell) return;
        const text = typeKey(typed.current.get()?.text, key, scoreAt(readGame(), cell));
        typed.set(text === undefined ? undefined : { cell, text });
        if (key === 'clear') save();
      },
      next() {
        const { cursor: from, order: shown } = latest.current;
        if (!from || !save()) return;
        passed.current.add(from.columnId);
        pick(nextCell(readGame(), shown, from, passed.current));
      },
      move(by) {
        const { cursor: from, order: shown } = latest.current;
        if (from && save()) pick(neighbourCell(readGame(), shown, from, by));
      },
      followUndo() {
        const entry = log.entries.get(readGame().undoTarget ?? '');
        pick(entry?.kind === 'score' ? { columnId: entry.columnId, round: entry.round } : undefined);
      },
    };
    return { controls, store };
  }, [library, game.id, typed, latest]);

  useFocusEffect(useCallback(() => () => void controls.save(), [controls]));
  // The system may end a hidden app without warning. The text stays, so that typing can go on afterwards.
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => state !== 'active' && store());
    return () => listener.remove();
  }, [store]);
  const isStranded = !canScore || (wanted !== undefined && !isOnCard);
  useEffect(() => void (isStranded && controls.discard()), [isStranded, controls]);

  return { cursor, controls };
}
