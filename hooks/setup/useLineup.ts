import { EMPTY_LINEUP, type Lineup, lineupIn, Refusal, type Roster, withTypedNames } from '@game-night/core';
import { useMemo, useState } from 'react';

export interface LineupDraft {
  lineup: Lineup;
  roster: Roster | undefined;
  change: (lineup: Lineup) => void;
  typed: string;
  type: (text: string) => void;
  typedProblem: string | undefined;
  /** Seats the names in the field and gives the new lineup, or undefined if they were refused. */
  addTyped: () => Lineup | undefined;
  /** Whether leaving would lose a name that was typed. */
  holdsTyping: boolean;
}

export function useLineup(roster: Roster | undefined, initial = EMPTY_LINEUP): LineupDraft {
  const [chosen, change] = useState(initial);
  const [typed, setTyped] = useState('');
  const [typedProblem, setTypedProblem] = useState<string>();
  const lineup = useMemo(() => lineupIn(chosen, roster), [chosen, roster]);

  function type(text: string): void {
    setTyped(text);
    setTypedProblem(undefined);
  }

  function addTyped(): Lineup | undefined {
    try {
      const next = withTypedNames(lineup, roster, typed);
      change(next);
      type('');
      return next;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      setTypedProblem(error.message);
      return undefined;
    }
  }

  const holdsTyping = typed.trim() !== '' || lineup.sitters.some(({ player }) => !player);
  return { lineup, roster, change, typed, type, typedProblem, addTyped, holdsTyping };
}
