import { activePlayers, counted, type GroupView } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncChip } from '@/components/sync/SyncChip';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { TopBar } from '@/components/ui/TopBar';
import { size, space } from '@/constants/theme';

import { Fact } from './Fact';
import { GroupAvatar } from './GroupAvatar';

interface Props {
  view: GroupView;
  gameCount: number;
  /** `inline` shares the name's line, to save height; beside the list there is none. */
  back: 'above' | 'inline' | 'none';
  onInvite: () => void;
}

export function GroupHeader({ view: { group, waiting }, gameCount, back, onInvite }: Props): ReactElement {
  const navigation = useNavigation();
  const isInline = back === 'inline';
  return (
    <View>
      {back === 'above' && <TopBar />}
      <Row gap={0} style={[styles.top, isInline && styles.inline]}>
        {isInline ? (
          <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
        ) : (
          <GroupAvatar group={group} size={size.disc} />
        )}
        <AppText
          role="heading"
          variant={isInline ? 'heading' : 'title'}
          numberOfLines={isInline ? 1 : 2}
          style={[styles.name, !isInline && styles.besideAvatar]}
        >
          {group.name}
        </AppText>
        <IconButton icon="qr-code-outline" label="Show the QR code" onPress={onInvite} />
        <IconButton
          icon="settings-outline"
          label="Group settings"
          onPress={() => navigation.navigate('GroupSettings', { groupId: group.id })}
        />
      </Row>
      <Row wrap style={styles.facts}>
        <Fact icon="people-outline" text={counted(activePlayers(group.roster).length, 'player')} />
        <Fact icon="trophy-outline" text={counted(gameCount, 'game')} />
        <SyncChip waiting={waiting} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { paddingLeft: space.edge, paddingRight: space.xs, paddingTop: space.xs },
  inline: { paddingLeft: space.xs },
  name: { flex: 1 },
  besideAvatar: { marginLeft: space.md },
  facts: { columnGap: space.md, rowGap: 0, paddingLeft: space.edge },
});
