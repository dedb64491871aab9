import { type Group, inRosterOrder, type Member, type Player } from '@game-night/core';
import { type ReactElement, useState } from 'react';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { Avatar } from '@/components/ui/Avatar';
import { ConfirmAction, type Question } from '@/components/ui/ConfirmAction';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { useDevice, useSession } from '@/hooks/store/useDevice';

import { ChoiceDialog } from './ChoiceDialog';

interface Props {
  group: Group;
  member: Member;
}

/** An account in the group, with what the owner, or the member themselves, can do about it. */
export function MemberRow({ group, member }: Props): ReactElement {
  const device = useDevice();
  const { user, mode } = useSession();
  const [step, setStep] = useState<'menu' | 'link' | Question>();
  const close = (): void => setStep(undefined);
  const { id } = group;
  const { userId, displayName: name } = member;
  const player = group.roster.playerOfUser(userId);
  const playerName = player?.name ?? name;
  const role = userId === group.ownerId ? 'Owner' : 'Member';
  const isSelf = userId === user.id;
  const isManaged = group.ownerId === user.id && !isSelf;

  const relink = (to: Player | undefined): Question => ({
    title: `Link ${name} to ${to?.name ?? 'a new player'}?`,
    message: `${playerName} stays on the roster with their games, and no account.${to ? ` ${to.name}’s games will count for ${name}.` : ''}`,
    confirmLabel: 'Change player',
    act: () =>
      device.online(id, 'linkMember', { params: { id, userId }, body: { playerId: to?.id ?? null } }),
  });
  const passOn: Question = {
    title: `Make ${name} the owner?`,
    message: `${name} will manage the members and the invite, and can delete the group. You stay a member, and only they can pass it back.`,
    confirmLabel: 'Make owner',
    act: () => device.online(id, 'updateGroup', { params: { id }, body: { ownerId: userId } }),
  };
  const remove: Question = {
    title: `Remove ${name}?`,
    message: `${name} loses access at once, and the invite is replaced so that the old one can’t bring them back. Their player and results stay here, and their device keeps copies of the games they scored.`,
    confirmLabel: 'Remove',
    destructive: true,
    act: () => device.online(id, 'removeMember', { params: { id, userId } }),
  };

  return (
    <>
      <ListCard
        leading={<Avatar name={name} color={player?.color ?? member.color} />}
        title={isSelf ? `${name} (you)` : name}
        subtitle={playerName === name ? role : `${role} · plays as ${playerName}`}
        action={
          mode !== 'guest' &&
          (isManaged || isSelf) && (
            <IconButton
              disc
              icon="ellipsis-horizontal"
              label={`Manage ${name}`}
              onPress={() => setStep('menu')}
            />
          )
        }
      />
      <ActionMenu
        visible={step === 'menu'}
        title={name}
        onClose={close}
        actions={[
          {
            label: 'Change player',
            hint: `If ${playerName} was the wrong one`,
            icon: 'swap-horizontal',
            onPress: () => setStep('link'),
          },
          isManaged && { label: 'Make owner', icon: 'star-outline', onPress: () => setStep(passOn) },
          isManaged && {
            label: 'Remove from group',
            icon: 'person-remove-outline',
            destructive: true,
            onPress: () => setStep(remove),
          },
        ]}
      />
      {step === 'link' && (
        <ChoiceDialog
          title={`Which player is ${name}?`}
          none={{ name: 'A new player', icon: 'person-add-outline' }}
          options={inRosterOrder(group.roster.players, user.id).filter(({ linkedUserId }) => !linkedUserId)}
          onPick={(to) => setStep(relink(to))}
          onClose={close}
        />
      )}
      {typeof step === 'object' && <ConfirmAction {...step} onClose={close} />}
    </>
  );
}
