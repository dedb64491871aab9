import { type Group, type RulesVersion, rulesVersions } from '@game-night/core';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import { attempt } from '@/hooks/store/attempt';
import { useLibrary } from '@/hooks/store/useDevice';
import { showToast } from '@/services/toast';

import { listStyles } from './listStyles';
import { RulesByline } from './RulesByline';

interface Props {
  group: Group;
  gameName: string | undefined;
}

/** Newest first. Restoring one adds it as the newest, so no version is ever lost. */
export function RulesVersionList({ group, gameName }: Props): ReactElement {
  const library = useLibrary();
  const versions = [...rulesVersions(group, gameName)].reverse();
  const [current] = versions;

  function restore({ text }: RulesVersion): void {
    void library.appendGroup(group.id, [{ kind: 'houseRules', text, gameName, basedOn: current?.id }]);
    showToast('Version restored');
  }

  return (
    <FlatList
      data={versions}
      contentContainerStyle={listStyles.page}
      ListEmptyComponent={<EmptyState icon="time-outline" title="Nothing written yet" />}
      renderItem={({ item }) => (
        <Card>
          <Row>
            <View style={listStyles.fill}>
              <AppText variant="label" color={item === current ? colors.gold : undefined}>
                {item === current ? 'Current' : 'Earlier'}
              </AppText>
              <RulesByline group={group} version={item} />
            </View>
            {item.text !== current?.text && (
              <Button
                compact
                icon="arrow-undo-outline"
                label="Restore"
                onPress={() => attempt(() => restore(item))}
              />
            )}
          </Row>
          <AppText selectable muted={!item.text}>
            {item.text || 'Cleared'}
          </AppText>
        </Card>
      )}
    />
  );
}
