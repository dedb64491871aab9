import { currentRules, describeGroupDefaults, type Group } from '@game-night/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';

import { listStyles } from './listStyles';
import { RulesByline } from './RulesByline';

interface Props {
  group: Group;
  /** Leave it out for the rules of every game. */
  gameName?: string;
  onEdit?: () => void;
}

export function RulesCard({ group, gameName, onEdit }: Props): ReactElement {
  const rules = currentRules(group, gameName);
  const defaults = gameName === undefined ? '' : describeGroupDefaults(group, gameName);
  return (
    <Card style={listStyles.stack}>
      <Row>
        <View style={listStyles.fill}>
          <AppText role="heading" aria-level={2} variant="strong">
            {gameName ?? 'Every game'}
          </AppText>
          {!!defaults && (
            <AppText variant="label" color={colors.gold}>
              {defaults}
            </AppText>
          )}
        </View>
        {onEdit && (
          <IconButton
            disc
            icon="pencil"
            label={`Edit rules for ${gameName ?? 'every game'}`}
            onPress={onEdit}
          />
        )}
      </Row>
      {rules && <AppText selectable>{rules.text}</AppText>}
      {rules && <RulesByline group={group} version={rules} />}
    </Card>
  );
}
