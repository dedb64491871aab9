import { type Group, namesAt, type NightProgress, type NightSlot } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import { useNightActions } from '@/hooks/setup/useNightActions';

interface Props {
  group: Group;
  progress: NightProgress;
  slot: NightSlot;
  children?: ReactNode;
}

/** The night's game in play, or the next one with its table. */
export function UpNext({ group, progress, slot, children }: Props): ReactElement {
  const navigation = useNavigation();
  const actions = useNightActions(group, progress);
  const { name, summary, position } = slot;
  const { names, problem } = actions.seating(slot);
  return (
    <Card>
      <View>
        <AppText variant="caption" muted>
          {summary ? 'In play' : 'Up next'} · game {position + 1} of {progress.slots.length}
        </AppText>
        <AppText variant="title" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="small" muted>
          {summary ? namesAt(summary, group.roster).join(', ') : names}
        </AppText>
      </View>
      {summary ? (
        <Button
          variant="action"
          label={`Open ${name}`}
          onPress={() => navigation.navigate('Game', { gameId: summary.id })}
        />
      ) : (
        <>
          {!!problem && (
            <AppText variant="small" color={colors.gold}>
              {problem}
            </AppText>
          )}
          <Button
            variant="action"
            icon={problem ? 'people' : 'play'}
            label={problem ? 'Change table' : `Start ${name}`}
            onPress={() => actions.play(slot)}
          />
          <Row>
            {!problem && (
              <Button
                grow
                compact
                icon="people-outline"
                label="Change table"
                onPress={() => actions.changeTable(slot)}
              />
            )}
            <Button
              grow
              compact
              icon="play-skip-forward-outline"
              label="Skip"
              aria-label={`Skip ${name}`}
              onPress={() => actions.skip(slot)}
            />
          </Row>
        </>
      )}
      {children}
    </Card>
  );
}
