import {
  canReseat,
  colorsIn,
  counted,
  isArriving,
  isScorecard,
  movedItem,
  type PlannedSeat,
  playersOfSeat,
  playingIn,
  seatsFor,
  startingOffers,
  withoutSeat,
  withSeatKept,
} from '@game-night/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { size, space } from '@/constants/theme';
import type { GameTable } from '@/hooks/game/useGameTable';
import { useRecentPlayers } from '@/hooks/game/useRecentPlayers';
import { useSeatingPlan } from '@/hooks/game/useSeatingPlan';
import { usePlayerLabel } from '@/hooks/group/usePlayerLabel';
import { useSession } from '@/hooks/store/useDevice';

import { PlannedSeatRow } from './PlannedSeatRow';
import { StartingScoreChooser } from './StartingScoreChooser';

interface Props {
  table: GameTable;
  /** The unnamed column that was tapped. */
  tappedId: string;
  /** Opens that column's own form. */
  onMore(): void;
  onClose(): void;
}

const MOST_OFFERED = 8;

/** Names the whole table at once, which also settles how many play. */
export function PlayersSheet({ table, tappedId, onMore, onClose }: Props): ReactElement {
  const { game, group } = table;
  const { user } = useSession();
  const draft = useSeatingPlan(table, tappedId);
  const [startingScore, setStartingScore] = useState<number | null>(null);
  const { plan, change } = draft;
  const playing = playingIn(plan);
  const colors = colorsIn(plan, group?.roster);
  const seated = plan.seats.flatMap(playersOfSeat);
  const recent = useRecentPlayers(group);
  const labelOf = usePlayerLabel(recent);
  const offered = recent
    .filter(
      ({ id, linkedUserId }) =>
        !seated.some((player) => player.id === id) && !(plan.ownKey && linkedUserId === user.id),
    )
    .slice(0, MOST_OFFERED);
  const offers = isScorecard(game) && plan.seats.some(isArriving) ? startingOffers(game) : undefined;
  const [next] = seatsFor(plan, 1);
  const isOwnPlayer = (seat: PlannedSeat): boolean =>
    seat.column?.claimedBy !== user.id &&
    playersOfSeat(seat).some(({ linkedUserId }) => linkedUserId === user.id);
  const ownKey = plan.ownKey ?? plan.seats.find(isOwnPlayer)?.key;
  const tapped = game.columns.find(({ id }) => id === tappedId);

  function rowOf(seat: PlannedSeat, place: number): ReactElement {
    const { key, column, given } = seat;
    const isFree = !column?.userIds.some((id) => id !== user.id) && !given?.player?.linkedUserId;
    const canClaim = ownKey === undefined ? isFree : plan.ownKey === key;
    const canMove = canReseat(game) && place > 0;
    return (
      <PlannedSeatRow
        key={key}
        seat={seat}
        color={key === ownKey ? user.color : colors.get(key)}
        isPlaying={playing.includes(seat)}
        isNext={seat === next}
        isOwn={key === ownKey}
        onClaim={
          canClaim ? () => change((now) => ({ ...now, ownKey: key === ownKey ? undefined : key })) : undefined
        }
        onChoose={() => change((now) => ({ ...now, nextKey: key }))}
        onMoveUp={
          canMove
            ? () => change((now) => ({ ...now, seats: movedItem(now.seats, place, place - 1) }))
            : undefined
        }
        onKeep={() => change((now) => withSeatKept(now, key))}
        onRemove={given || canReseat(game) ? () => change((now) => withoutSeat(now, seat)) : undefined}
      />
    );
  }

  const actions = (
    <>
      <TextField
        label="Add names"
        placeholder="Names, with commas"
        // One line would turn the breaks of a pasted list into spaces.
        multiline
        numberOfLines={1}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        value={draft.typed}
        error={draft.problem}
        onChangeText={draft.type}
        containerStyle={styles.field}
        style={styles.input}
      />
      <Button
        grow
        variant="solid"
        label={`Done · ${counted(playing.length, 'player')}`}
        onPress={() => draft.save(startingScore) && onClose()}
      />
    </>
  );
  return (
    <Dialog sheet title="Who’s playing?" dirty={draft.isChanged} actions={actions} onClose={onClose}>
      <View>{plan.seats.map(rowOf)}</View>
      {offers && <StartingScoreChooser offers={offers} value={startingScore} onChange={setStartingScore} />}
      {offered.length > 0 && (
        <View>
          <AppText variant="caption" muted>
            Played lately
          </AppText>
          <Row wrap gap={0} style={styles.chips}>
            {offered.map((player) => (
              <Chip key={player.id} icon="add" label={labelOf(player)} onPress={() => draft.add(player)} />
            ))}
          </Row>
        </View>
      )}
      {tapped && !tapped.isSpare && !draft.isChanged && (
        <Button compact variant="plain" label={`More for ${tapped.name}`} onPress={onMore} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: { width: '100%' },
  input: { minHeight: size.disc, paddingVertical: space.md },
  chips: { columnGap: space.sm },
});
