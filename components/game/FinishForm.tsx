import { type Column, displayColumns, type Game, isTied, placingsOf } from '@game-night/core';
import type { ReactElement } from 'react';

import { LeaveQuestion } from '@/components/ui/LeaveQuestion';
import { Notices } from '@/components/sync/Notices';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { TopBar } from '@/components/ui/TopBar';
import { useFinishForm } from '@/hooks/game/useFinishForm';
import { useGameTable } from '@/hooks/game/useGameTable';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSession } from '@/hooks/store/useDevice';

import { CardChecks } from './CardChecks';
import { PlacingRow } from './PlacingRow';
import { SuggestionChips } from './SuggestionChips';

/** The placings as saving would leave them, and the keeper's last choices. */
export function FinishForm({ game }: { game: Game }): ReactElement {
  const table = useGameTable(game);
  const { user } = useSession();
  const form = useFinishForm(game);
  const guard = useLeaveGuard(form.isNameChanged);
  const { preview, tieBreak, setTieBreak } = form;
  const placings = placingsOf({ columns: displayColumns(preview.columns, user) });

  function controlOf(column: Column): ReactElement | undefined {
    const { id: columnId, name, missedPlay, alwaysPlaced, place } = column;
    const control = (label: string, onPress: () => void): ReactElement => (
      <Button compact label={label} aria-label={`${label}: ${name}`} onPress={onPress} />
    );
    if (!table.canScore) return undefined;
    if (isTied(column, preview))
      return control('Wins the tie', () =>
        setTieBreak([...tieBreak.filter((id) => id !== columnId), columnId]),
      );
    if (!missedPlay || (place !== null && !alwaysPlaced)) return undefined;
    return control(alwaysPlaced ? 'Leave unplaced' : 'Place anyway', () =>
      table.play({ kind: 'column', columnId, alwaysPlaced: !alwaysPlaced }),
    );
  }

  return (
    <Screen
      scroll
      header={<TopBar title="Finish" />}
      footer={
        table.canScore && <Button variant="solid" icon="checkmark" label="Save result" onPress={form.save} />
      }
    >
      <Notices />
      {table.canScore ? (
        <CardChecks table={table} />
      ) : (
        <Banner icon="eye-outline" message={`${table.keeper} is still scoring this game.`} />
      )}
      {table.canScore && game.openPlay && (
        <Card>
          <SwitchRow
            label={game.openPlay.description}
            hint={
              game.openPlay.counts
                ? 'It is unfinished, and counts for its leader.'
                : 'It is left out of the result.'
            }
            value={game.openPlay.counts}
            onChange={(counts) => table.play({ kind: 'openPlay', counts })}
          />
        </Card>
      )}
      {table.canScore && !game.info.gameType && (
        <Card>
          <TextField
            label="Game name"
            hint="Optional. A named game gets its own history and stats."
            value={form.name}
            error={form.nameError}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={form.setName}
          />
          <SuggestionChips names={form.suggestions} onPick={form.setName} />
        </Card>
      )}
      <SectionTitle
        title="Placings"
        action={
          tieBreak.length > 0 && <Button compact label="Keep the tie" onPress={() => setTieBreak([])} />
        }
      />
      {placings.length === 0 && (
        <EmptyState
          icon="grid-outline"
          title="No scores yet"
          message="Go back to enter some, or save it without a result."
        />
      )}
      {placings.map((column) => (
        <PlacingRow
          key={column.id}
          line={column}
          note={column.missedPlay ? 'Missed part of the game' : undefined}
        >
          {controlOf(column)}
        </PlacingRow>
      ))}
      <LeaveQuestion guard={guard} />
    </Screen>
  );
}
