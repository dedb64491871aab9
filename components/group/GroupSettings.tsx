import { formatNumber, type Group } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { ConfirmAction, type Question } from '@/components/ui/ConfirmAction';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TopBar } from '@/components/ui/TopBar';
import { ValueRow } from '@/components/ui/ValueRow';
import { useActiveGames } from '@/hooks/group/useActiveGames';
import { useGroupAdmin } from '@/hooks/group/useGroupAdmin';
import { useSession } from '@/hooks/store/useDevice';
import { dayLabel } from '@/utils/dates';

import { InviteDialog } from './InviteDialog';
import { MemberRow } from './MemberRow';
import { NameDialog } from './NameDialog';

export function GroupSettings({ group }: { group: Group }): ReactElement {
  const navigation = useNavigation();
  const { user, mode } = useSession();
  const admin = useGroupAdmin(group);
  const activeCount = useActiveGames(group.id).length;
  const [step, setStep] = useState<'rename' | 'invite' | Question>();
  const close = (): void => setStep(undefined);
  const { name } = group;
  const isOwner = group.ownerId === user.id;
  const isGuest = mode === 'guest';

  const rotate: Question = {
    title: 'Replace the invite?',
    message: 'The current QR code and link stop working. Everyone who has joined stays a member.',
    confirmLabel: 'Replace',
    act: admin.replaceInvite,
  };
  const leave: Question = {
    title: `Leave ${name}?`,
    message:
      'The group keeps your player and results. Its history leaves this device, except for personal copies of the games you scored. You need an invite to come back.',
    confirmLabel: 'Leave',
    destructive: true,
    act: admin.leave,
  };
  const erase: Question = {
    title: `Delete ${name}?`,
    message: isGuest
      ? 'Its roster, house rules, playlists and all of its games are deleted. This can’t be undone.'
      : 'Its roster, house rules, playlists and all of its games are deleted for everyone. Each member’s device keeps personal copies of the games they scored. This can’t be undone.',
    confirmLabel: 'Delete',
    destructive: true,
    act: admin.erase,
  };

  return (
    <Screen scroll header={<TopBar title="Group settings" />}>
      {mode === 'lapsed' && (
        <Banner
          message="You are signed out. Sign in to change these settings."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
      )}
      <Section title="Group">
        <ValueRow label="Name" value={name} onPress={isOwner ? () => setStep('rename') : undefined} />
        <ValueRow label="Started" value={dayLabel(group.createdAt)} />
        <ValueRow
          label="Games in progress"
          value={formatNumber(activeCount)}
          onPress={() => navigation.navigate('GroupGames', { groupId: group.id })}
        />
        <ValueRow label="Invite someone" onPress={() => setStep('invite')} />
      </Section>
      <SectionTitle title="Members" />
      {group.members.map((member) => (
        <MemberRow key={member.userId} group={group} member={member} />
      ))}
      {isOwner ? (
        <Section title="Owner’s controls">
          {!isGuest && <ValueRow icon="refresh" label="Replace the invite" onPress={() => setStep(rotate)} />}
          <ValueRow destructive icon="trash-outline" label="Delete group" onPress={() => setStep(erase)} />
          {group.members.length > 1 && (
            <AppText variant="caption" muted>
              To leave, first make another member the owner.
            </AppText>
          )}
        </Section>
      ) : (
        <Section title="Membership">
          <ValueRow destructive icon="exit-outline" label="Leave group" onPress={() => setStep(leave)} />
        </Section>
      )}
      {step === 'rename' && (
        <NameDialog
          title="Rename group"
          label="Group name"
          initial={name}
          submitLabel="Save"
          onSubmit={admin.rename}
          onClose={close}
        />
      )}
      {step === 'invite' && <InviteDialog group={group} onClose={close} />}
      {typeof step === 'object' && <ConfirmAction {...step} onClose={close} />}
    </Screen>
  );
}
