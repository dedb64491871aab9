import { isScorecard, setFlagging } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionMenu } from '@/components/ui/ActionMenu';
import type { GameTable } from '@/hooks/game/useGameTable';
import { attempt } from '@/hooks/store/attempt';
import { useSession } from '@/hooks/store/useDevice';

import type { GameDialog } from './GameDialogs';

interface Props {
  table: GameTable;
  onOpen(dialog: GameDialog): void;
  onClose(): void;
}

export function GameMenu({ table, onOpen, onClose }: Props): ReactElement {
  const { game, group, canScore, canTakeOver, canReopen } = table;
  const navigation = useNavigation();
  const { user, library } = useSession();
  const { groupId, createdBy } = game.info;
  const isCreator = createdBy === user.id;
  const names = game.columns.filter((column) => !column.sittingOut).map((column) => column.name);
  const card = canScore && isScorecard(game) && game;
  return (
    <ActionMenu
      title={game.name}
      onClose={onClose}
      actions={[
        {
          label: 'Toolbox',
          hint: 'Timer, dice, spinner and calculator',
          icon: 'dice-outline',
          onPress: () => navigation.navigate('Tools', { names, ...(groupId && { groupId }) }),
        },
        card && {
          label: 'Dealer',
          hint: 'Choose who deals, or hide the chip',
          icon: 'ellipse-outline',
          onPress: () => onOpen('dealer'),
        },
        card &&
          card.detail.rounds.length > 0 && {
            label: 'Insert or delete a round',
            icon: 'list-outline',
            onPress: () => onOpen('round'),
          },
        card && {
          label: card.detail.flagging ? 'Stop flagging doubtful scores' : 'Flag doubtful scores',
          icon: 'flag-outline',
          onPress: () => attempt(() => setFlagging(library, card, !card.detail.flagging)),
        },
        canTakeOver &&
          game.status === 'finished' &&
          !canReopen && {
            label: 'Take over',
            hint: 'To reopen and correct it',
            icon: 'create-outline',
            onPress: () => onOpen('takeOver'),
          },
        isCreator &&
          groupId === null && {
            label: 'Put into a group',
            icon: 'people-outline',
            onPress: () => onOpen('move'),
          },
        groupId !== null &&
          (isCreator || group?.ownerId === user.id) && {
            label: 'Remove from the group',
            icon: 'exit-outline',
            onPress: () => onOpen('remove'),
          },
        isCreator && {
          label: 'Delete game',
          icon: 'trash-outline',
          destructive: true,
          onPress: () => onOpen('delete'),
        },
      ]}
    />
  );
}
