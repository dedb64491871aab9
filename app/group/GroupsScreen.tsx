import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupDetail } from '@/components/group/GroupDetail';
import { GroupList } from '@/components/group/GroupList';
import { NewGroupDialog } from '@/components/group/NewGroupDialog';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { Screen } from '@/components/ui/Screen';
import { colors, space } from '@/constants/theme';
import { useGroupLayout } from '@/hooks/group/useGroupLayout';
import { useGroups } from '@/hooks/store/useGroups';

const LIST_WIDTH = 320;

export function GroupsScreen(): ReactElement {
  const navigation = useNavigation();
  const views = useGroups();
  const isTablet = useGroupLayout() === 'tablet';
  const [chosenId, setChosenId] = useState<string>();
  const [isCreating, setIsCreating] = useState(false);
  const beside = isTablet ? (views.find(({ group }) => group.id === chosenId) ?? views[0]) : undefined;

  function open(groupId: string): void {
    setChosenId(groupId);
    if (!isTablet) navigation.navigate('Group', { groupId });
  }

  const band = <HeaderBand title="Groups" />;
  return (
    <Screen bare wide={!!beside} band={!beside && band}>
      <View style={styles.panes}>
        <View style={beside ? styles.list : styles.fill}>
          {beside && band}
          <GroupList
            groups={views.map(({ group }) => group)}
            openId={beside?.group.id}
            onOpen={open}
            onCreate={() => setIsCreating(true)}
          />
        </View>
        {beside && (
          <View style={[styles.fill, styles.detail]}>
            <GroupDetail key={beside.group.id} view={beside} isBesideList />
          </View>
        )}
      </View>
      {isCreating && <NewGroupDialog onCreated={open} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: LIST_WIDTH, borderRightWidth: 1, borderRightColor: colors.line },
  detail: { paddingTop: space.xs },
});
