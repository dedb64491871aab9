import { type Sides, sidesSchema } from '@game-night/core';
import { useState } from 'react';
import * as z from 'zod';

import { formErrors } from '@/utils/formErrors';

import { usePreference } from '../store/usePreference';

export interface SidesDraft {
  sides: Sides;
  change: (changes: Partial<Sides>) => void;
  /** Empty until the first try. */
  errors: Partial<Record<string, string>>;
  isChanged: boolean;
  /** Gives the sides and remembers the team and season, or shows what is wrong and gives undefined. */
  submit: () => Sides | undefined;
}

const ownTeamSchema = z.object({ team: z.string(), season: z.string() });

/** A match's team, opponent and season, starting from those last used under the same `memory`. */
export function useSides(memory: string): SidesDraft {
  const [ownTeam, rememberOwnTeam] = usePreference(`setup.team.${memory}`, ownTeamSchema);
  const [initial] = useState(() => ({
    team: '',
    season: String(new Date().getFullYear()),
    opponent: '',
    isHome: true,
    ...ownTeam,
  }));
  const [sides, setSides] = useState(initial);
  const [hasTried, setHasTried] = useState(false);
  return {
    sides,
    change: (changes) => setSides((before) => ({ ...before, ...changes })),
    errors: hasTried ? formErrors(sidesSchema, sides) : {},
    isChanged: sides !== initial,
    submit() {
      setHasTried(true);
      const checked = sidesSchema.safeParse(sides).data;
      if (checked) rememberOwnTeam({ team: checked.team, season: checked.season });
      return checked;
    },
  };
}
