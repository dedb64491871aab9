import { formatNumber, type GameResult, resultHeadline } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Dialog } from '@/components/ui/Dialog';
import { ListCard } from '@/components/ui/ListCard';
import { useSession } from '@/hooks/store/useDevice';
import { dayLabel, timeLabel } from '@/utils/dates';

import { PlacingRow } from './PlacingRow';

interface Props {
  result: GameResult;
  /** Under a heading that names the day, the card gives the time. */
  isUnderDay?: boolean;
}

/** A finished game. One claimed by live code has no card to open, so it shows its placings instead. */
export function ResultCard({ result, isUnderDay }: Props): ReactElement {
  const navigation = useNavigation();
  const { user } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const { summary, lines } = result;
  const winner = lines.find(({ place }) => place === 1);
  const open = (): void =>
    summary.createdBy ? navigation.navigate('Game', { gameId: summary.id }) : setIsOpen(true);
  return (
    <>
      <ListCard
        leading={winner ? <Avatar name={winner.name} color={winner.color} /> : <Avatar icon="flag-outline" />}
        title={summary.name}
        subtitle={`${(isUnderDay ? timeLabel : dayLabel)(summary.playedAt)} · ${resultHeadline(result, user.id)}`}
        trailing={winner && <AppText variant="score">{formatNumber(winner.total)}</AppText>}
        onPress={open}
      />
      {isOpen && (
        <Dialog title={summary.name} onClose={() => setIsOpen(false)}>
          {lines.map((line) => (
            <PlacingRow key={line.columnId} line={line} />
          ))}
        </Dialog>
      )}
    </>
  );
}
