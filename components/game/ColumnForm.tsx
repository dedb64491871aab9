import {
  type Column,
  columnDraft,
  type Draft,
  type GameEntry,
  isScorecard,
  isTeam,
  labelSchema,
  namesakeColumn,
  newColumnId,
  renamedSeat,
  startingOffers,
  suggestPlayersToSeat,
} from '@game-night/core';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import type { GameTable } from '@/hooks/game/useGameTable';
import { useRespell } from '@/hooks/game/useRespell';
import { useLibrary } from '@/hooks/store/useDevice';

import { ClaimRow } from './ClaimRow';
import { SeatControls } from './SeatControls';
import { StartingScoreChooser } from './StartingScoreChooser';
import { SuggestionChips } from './SuggestionChips';

interface Props {
  table: GameTable;
  /** Undefined to add one. */
  column: Column | undefined;
  onClose(): void;
}

export function ColumnForm({ table, column, onClose }: Props): ReactElement {
  const { game, group, play } = table;
  const library = useLibrary();
  const respell = useRespell();
  const roster = group?.roster;
  const [typed, setTyped] = useState<string>();
  const [startingScore, setStartingScore] = useState(column?.startingScore ?? null);
  const name = typed ?? (column?.isNamed ? column.name : '');
  const error = labelSchema.safeParse(name).error?.issues[0]?.message;
  const namesake = namesakeColumn(game, column?.id, roster, name);
  const offers = isScorecard(game) ? startingOffers(game, column?.id) : undefined;
  const suggested = isTeam(game, column)
    ? []
    : suggestPlayersToSeat(game, roster, library.user.id, typed ?? '');

  /** Whatever closes the form saves it too, as one step of Undo. */
  function save(chosenName: string, ...others: Draft<GameEntry>[]): void {
    if (error) return;
    const changes = {
      ...renamedSeat(library, game, column, chosenName),
      ...(startingScore !== (column?.startingScore ?? null) && { startingScore }),
    };
    const isChanged = !column || Object.keys(changes).length > 0;
    const own = columnDraft(game, { columnId: column?.id ?? newColumnId(library), ...changes });
    const drafts = isChanged ? [own, ...others] : others;
    if (drafts.length > 0 && !play(...drafts)) return;
    respell(column, chosenName);
    onClose();
  }

  return (
    <Dialog
      title={column?.name ?? 'New column'}
      dirty={typed !== undefined}
      onClose={onClose}
      actions={<Button grow variant="action" label={column ? 'Save' : 'Add'} onPress={() => save(name)} />}
    >
      <TextField
        label={isTeam(game, column) ? 'Team name' : 'Name'}
        value={name}
        error={error}
        autoFocus={!column?.isNamed}
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setTyped}
        onSubmitEditing={() => save(name)}
      />
      {namesake && (
        <Banner
          tone="warning"
          message={`${namesake.name} already has a column. Add an initial if this is someone else.`}
        />
      )}
      {/* A latecomer still has a starting score to choose, so their name does not close the form. */}
      <SuggestionChips
        names={suggested.map((player) => player.name)}
        onPick={offers ? setTyped : (picked) => save(picked)}
      />
      {offers && <StartingScoreChooser offers={offers} value={startingScore} onChange={setStartingScore} />}
      {column && (
        <ClaimRow table={table} column={column} write={(draft) => save(name, draft)} onClaimed={onClose} />
      )}
      {column && <SeatControls table={table} column={column} write={(draft) => save(name, draft)} />}
    </Dialog>
  );
}
