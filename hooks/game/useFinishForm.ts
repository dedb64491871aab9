import {
  BUILT_IN_TYPES,
  finishGame,
  type Game,
  labelSchema,
  previewGame,
  QUICK_GAME,
  suggestGameNames,
} from '@game-night/core';
import { useMemo, useState } from 'react';

import { attempt } from '@/hooks/store/attempt';
import { useLibrary } from '@/hooks/store/useDevice';
import { useGroup } from '@/hooks/store/useGroups';
import { useSummaries } from '@/hooks/store/useSummaries';
import { outcomeFeedback } from '@/services/haptics';

interface FinishForm {
  /** The game as saving would leave it, since finishing can change who is placed. */
  preview: Game;
  name: string;
  setName(name: string): void;
  nameError: string | undefined;
  isNameChanged: boolean;
  suggestions: string[];
  tieBreak: readonly string[];
  setTieBreak(columnIds: string[]): void;
  save(): void;
}

export function useFinishForm(game: Game): FinishForm {
  const library = useLibrary();
  const group = useGroup(game.info.groupId)?.group;
  const summaries = useSummaries();
  const givenName = game.name === QUICK_GAME.name ? '' : game.name;
  const [name, setName] = useState(givenName);
  const [tieBreak, setTieBreak] = useState([...game.tieBreak]);
  const preview = useMemo(
    () =>
      previewGame(game, [...library.games.log(game.id).entries.values()], group?.roster, [
        { kind: 'finish', tieBreak },
      ]),
    [library, game, group, tieBreak],
  );
  const ownNames = useMemo(() => {
    const names = new Set([...summaries, ...(group?.gameTypes ?? [])].map((named) => named.name));
    return [...names].filter((known) => known !== QUICK_GAME.name);
  }, [summaries, group]);
  const nameError = labelSchema.safeParse(name).error?.issues[0]?.message;

  return {
    preview,
    name,
    setName,
    nameError,
    isNameChanged: name !== givenName,
    suggestions: suggestGameNames(name, ownNames, BUILT_IN_TYPES).filter((suggestion) => suggestion !== name),
    tieBreak,
    setTieBreak,
    save() {
      const choices = { name: game.info.gameType ? undefined : name, tieBreak };
      if (!nameError && attempt(() => finishGame(library, game, choices))) outcomeFeedback('success');
    },
  };
}
