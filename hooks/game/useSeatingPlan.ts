import {
  type Newcomer,
  planOf,
  type Player,
  Refusal,
  seatingDrafts,
  type SeatingPlan,
  splitNames,
  withNewcomers,
} from '@game-night/core';
import { useState } from 'react';

import { useLibrary } from '@/hooks/store/useDevice';

import type { GameTable } from './useGameTable';

export interface SeatingDraft {
  /** With the names in the field seated, as far as they can be. */
  plan: SeatingPlan;
  typed: string;
  problem: string | undefined;
  isChanged: boolean;
  /** A line break, typed or pasted, seats the names before it. */
  type(text: string): void;
  /** Each of these seats the names in the field first, and does nothing if they are refused. */
  change(edit?: (plan: SeatingPlan) => SeatingPlan): void;
  add(player: Player): void;
  save(startingScore: number | null): boolean;
}

export function useSeatingPlan({ game, group, play }: GameTable, tappedId: string): SeatingDraft {
  const library = useLibrary();
  const [opening] = useState(() => planOf(game, library.user.id, tappedId));
  const [settled, setSettled] = useState(opening);
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();

  function withTyped(text: string): SeatingPlan {
    const newcomers = splitNames(text).map((name): Newcomer => ({ name, player: group?.roster.named(name) }));
    return withNewcomers(settled, game, newcomers);
  }

  function orRefusal<Result>(work: () => Result): Result | Refusal {
    try {
      return work();
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  }

  function settle(text: string, edit = (plan: SeatingPlan): SeatingPlan => plan): void {
    const next = orRefusal(() => edit(withTyped(text)));
    const isRefused = next instanceof Refusal;
    setProblem(isRefused ? next.message : undefined);
    setTyped(isRefused ? splitNames(text).join(', ') : '');
    if (!isRefused) setSettled(next);
  }

  const preview = orRefusal(() => withTyped(typed));
  return {
    plan: preview instanceof Refusal ? settled : preview,
    typed,
    problem,
    isChanged: typed !== '' || settled !== opening,
    type(text) {
      if (text.includes('\n')) return settle(text);
      setTyped(text);
      setProblem(undefined);
    },
    change: (edit) => settle(typed, edit),
    add: (player) => settle(typed, (plan) => withNewcomers(plan, game, [{ name: player.name, player }])),
    save(startingScore) {
      const drafts = orRefusal(() => seatingDrafts(library, game, withTyped(typed), startingScore));
      if (!(drafts instanceof Refusal)) return drafts.length === 0 || play(...drafts);
      setProblem(drafts.message);
      return false;
    },
  };
}
