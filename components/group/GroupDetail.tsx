import { type GroupView, QUICK_SETUP } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PlaylistsTab } from '@/components/playlist/PlaylistsTab';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { ActionStrip } from '@/components/ui/ActionStrip';
import { space } from '@/constants/theme';
import { useStartGame } from '@/hooks/game/useStartGame';
import { useGroupLayout } from '@/hooks/group/useGroupLayout';
import { useResults } from '@/hooks/store/useSummaries';

import { AddPlayersDialog } from './AddPlayersDialog';
import { GroupHeader } from './GroupHeader';
import { GroupNow } from './GroupNow';
import { HistoryTab } from './HistoryTab';
import { InviteDialog } from './InviteDialog';
import { listStyles } from './listStyles';
import { RosterTab } from './RosterTab';
import { RulesTab } from './RulesTab';
import { SwipeTabs } from './SwipeTabs';

interface Props {
  view: GroupView;
  /** On a tablet's Groups tab, where there is nothing to go back to. */
  isBesideList?: boolean;
}

type TabKey = 'roster' | 'rules' | 'playlists' | 'history';

const TABS: { key: TabKey; title: string }[] = [
  { key: 'roster', title: 'Roster' },
  { key: 'rules', title: 'House rules' },
  { key: 'playlists', title: 'Playlists' },
  { key: 'history', title: 'History' },
];
const WIDTH_FOR_THREE_ACTIONS = 390;

export function GroupDetail({ view, isBesideList }: Props): ReactElement {
  const { group } = view;
  const groupId = group.id;
  const navigation = useNavigation();
  const startGame = useStartGame();
  const layout = useGroupLayout();
  const { width, fontScale } = useWindowDimensions();
  const results = useResults(groupId);
  const [tab, setTab] = useState<TabKey>('roster');
  const [dialog, setDialog] = useState<'add' | 'invite' | 'play'>();
  const close = (): void => setDialog(undefined);
  const isSideways = layout === 'sideways';
  const isCramped = isSideways || layout === 'short';
  const hasRoomForInvite = tab !== 'roster' || (!isSideways && width / fontScale >= WIDTH_FOR_THREE_ACTIONS);

  function renderTab(key: TabKey): ReactElement {
    if (key === 'roster') return <RosterTab group={group} results={results} />;
    if (key === 'rules') return <RulesTab group={group} />;
    return key === 'playlists' ? (
      <PlaylistsTab group={group} />
    ) : (
      <HistoryTab group={group} results={results} />
    );
  }

  const strip = (
    <View style={listStyles.page}>
      <ActionStrip
        actions={[
          { label: 'New game', icon: 'play-outline', onPress: () => setDialog('play') },
          tab === 'roster' && {
            label: 'Add player',
            icon: 'person-add-outline',
            onPress: () => setDialog('add'),
          },
          hasRoomForInvite && {
            label: 'Invite',
            icon: 'qr-code-outline',
            onPress: () => setDialog('invite'),
          },
        ]}
      />
    </View>
  );
  return (
    <View style={[listStyles.fill, isSideways && styles.sideBySide]}>
      <View style={isSideways ? styles.side : styles.top}>
        <GroupHeader
          view={view}
          gameCount={results.length}
          back={isBesideList ? 'none' : isCramped ? 'inline' : 'above'}
          onInvite={() => setDialog('invite')}
        />
        <ScrollView style={!isSideways && styles.snug} contentContainerStyle={styles.now}>
          <GroupNow view={view} />
        </ScrollView>
        {isSideways && strip}
      </View>
      <SwipeTabs tabs={TABS} current={tab} onChange={setTab} renderTab={renderTab} />
      {!isSideways && strip}
      {dialog === 'add' && <AddPlayersDialog group={group} onClose={close} />}
      {dialog === 'invite' && <InviteDialog group={group} onClose={close} />}
      <ActionMenu
        visible={dialog === 'play'}
        title={`New game in ${group.name}`}
        onClose={close}
        actions={[
          {
            label: 'Choose a game',
            hint: 'Pick the game, then seat players from the roster',
            icon: 'albums-outline',
            onPress: () => navigation.navigate('Catalogue', { groupId }),
          },
          {
            label: 'Quick Game',
            hint: 'Four columns, and name the players as you go',
            icon: 'flash-outline',
            onPress: () => startGame({ ...QUICK_SETUP, groupId }),
          },
          {
            label: 'Play a playlist',
            hint: 'Several games with one table',
            icon: 'list-outline',
            onPress: () => setTab('playlists'),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  side: { width: '45%' },
  // However much is going on, the tabs keep most of the screen.
  top: { maxHeight: '42%' },
  snug: { flexGrow: 0 },
  now: { gap: space.sm, paddingHorizontal: space.gutter },
});
