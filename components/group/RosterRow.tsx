import { counted, type Group, type Player, roleOf } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { colors, fontSize } from '@/constants/theme';
import { useSession } from '@/hooks/store/useDevice';

import { PlayerMenu } from './PlayerMenu';

interface Props {
  group: Group;
  player: Player;
  wins: number;
}

export function RosterRow({ group, player, wins }: Props): ReactElement {
  const navigation = useNavigation();
  const { user } = useSession();
  const role = roleOf(group, player);
  const title = player.linkedUserId === user.id ? `${player.name} (you)` : player.name;
  const badge = (
    <AppText variant="caption" color={colors.gold}>
      <Icon name="star" size={fontSize.caption} color={colors.gold} /> {role}
    </AppText>
  );
  return (
    <ListCard
      leading={<Avatar name={player.name} color={player.color} />}
      title={title}
      label={`${title}, ${role}, ${counted(wins, 'win')}`}
      subtitle={
        <>
          {role === 'Owner' ? badge : role} · {counted(wins, 'win')}
        </>
      }
      action={<PlayerMenu disc group={group} player={player} />}
      onPress={() => navigation.navigate('Player', { groupId: group.id, playerId: player.id })}
    />
  );
}
