import { type Group, matchingName } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Notices } from '@/components/sync/Notices';
import { ActionStrip } from '@/components/ui/ActionStrip';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { useHeldInvite } from '@/hooks/group/useHeldInvite';
import { useSession } from '@/hooks/store/useDevice';

import { SEARCH_FROM } from './ChoiceDialog';
import { GroupRow } from './GroupRow';
import { listStyles } from './listStyles';

interface Props {
  groups: readonly Group[];
  openId: string | undefined;
  onOpen: (groupId: string) => void;
  onCreate: () => void;
}

export function GroupList({ groups, openId, onOpen, onCreate }: Props): ReactElement {
  const navigation = useNavigation();
  const { mode } = useSession();
  const [invite, hold] = useHeldInvite();
  const [query, setQuery] = useState('');
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={listStyles.page}>
        <Notices />
        {invite && (
          <Banner
            icon="mail-outline"
            message="You have an invite to answer."
            action={{ label: 'Open', onPress: () => navigation.navigate('Invite', { from: 'app' }) }}
            onDismiss={() => hold(undefined)}
          />
        )}
        {(groups.length >= SEARCH_FROM || query !== '') && (
          <SearchField label="Search groups" value={query} onChangeText={setQuery} />
        )}
        {matchingName(groups, query).map((group) => (
          <GroupRow
            key={group.id}
            group={group}
            isOpen={group.id === openId}
            onPress={() => onOpen(group.id)}
          />
        ))}
        {groups.length === 0 && (
          <EmptyState
            icon="people-outline"
            title="Gather your table"
            message="A group keeps your players, house rules, playlists and every result in one place. Start one, or join with a friend’s invite."
          />
        )}
        {mode !== 'signedIn' && groups.length > 0 && (
          <Banner
            icon="phone-portrait-outline"
            message="Sign in to invite members and sync. Your groups come with you."
            action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
          />
        )}
      </ScrollView>
      <View style={listStyles.page}>
        <ActionStrip
          actions={[
            { label: 'New group', icon: 'add-circle-outline', onPress: onCreate },
            { label: 'Join', icon: 'qr-code-outline', onPress: () => navigation.navigate('Join') },
          ]}
        />
      </View>
    </>
  );
}
