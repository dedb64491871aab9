import { formatNumber, type Group, rulesAuthor, rulesVersions } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LeaveQuestion } from '@/components/ui/LeaveQuestion';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { TopBar } from '@/components/ui/TopBar';
import { ValueRow } from '@/components/ui/ValueRow';
import { useRulesDraft } from '@/hooks/group/useRulesDraft';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { attempt } from '@/hooks/store/attempt';
import { useSession } from '@/hooks/store/useDevice';

interface Props {
  group: Group;
  gameName: string | undefined;
}

export function RulesEditor({ group, gameName }: Props): ReactElement {
  const navigation = useNavigation();
  const { user } = useSession();
  const draft = useRulesDraft(group, gameName);
  const guard = useLeaveGuard(draft.isDirty);
  const versionCount = rulesVersions(group, gameName).length;
  const { arrived } = draft;

  function save(): void {
    if (attempt(draft.save)) guard.pass(() => navigation.goBack());
  }

  return (
    <Screen
      scroll
      header={<TopBar title={gameName === undefined ? 'House rules' : `${gameName} rules`} />}
      footer={<Button variant="action" label="Save" onPress={save} />}
    >
      {draft.numbers.length > 0 && (
        <Card>
          {draft.numbers.map(({ key, usual, ...field }) => (
            <TextField
              key={key}
              {...field}
              inputMode="numeric"
              placeholder={usual === null ? 'None' : `Usually ${formatNumber(usual)}`}
            />
          ))}
          <AppText variant="caption" muted>
            New games in {group.name} start with this. Leave it blank to play the usual way.
          </AppText>
        </Card>
      )}
      <Card style={styles.grow}>
        <TextField
          containerStyle={styles.grow}
          label={gameName === undefined ? 'Rules for every game' : 'Notes'}
          placeholder={
            gameName === undefined
              ? 'The winner deals. A card laid is a card played.'
              : 'How your table plays it'
          }
          multiline
          value={draft.text}
          error={draft.textError}
          onChangeText={draft.type}
          style={styles.grow}
        />
      </Card>
      {arrived && (
        <>
          <Banner
            tone="warning"
            message={`${rulesAuthor(group, arrived, user.id)} saved the version below while you were typing. If you save, it is kept as an earlier version.`}
          />
          <Card>
            <AppText selectable>{arrived.text || 'The rules were cleared.'}</AppText>
          </Card>
        </>
      )}
      {versionCount > 0 && (
        <Card>
          <ValueRow
            icon="time-outline"
            label="Versions"
            value={formatNumber(versionCount)}
            onPress={() => navigation.navigate('RulesVersions', { groupId: group.id, game: gameName })}
          />
        </Card>
      )}
      <LeaveQuestion guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
