import { counted, GUEST_NAME, matchingName, nameKey } from '@game-night/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { TopBar } from '@/components/ui/TopBar';
import { size, space } from '@/constants/theme';
import type { Action } from '@/hooks/useAction';
import type { InvitePreview } from '@/hooks/group/useInvite';
import { useSession } from '@/hooks/store/useDevice';

import { SEARCH_FROM } from './ChoiceDialog';
import { ChoiceRow } from './ChoiceRow';

interface Props {
  preview: InvitePreview;
  join: Action<string | undefined>;
}

export function JoinForm({ preview: { name, memberCount, players }, join }: Props): ReactElement {
  const { mode, user } = useSession();
  const [picked, setPicked] = useState<{ id: string | undefined }>();
  const [query, setQuery] = useState('');
  const namesake = players.find(
    (player) => user.displayName !== GUEST_NAME && nameKey(player.name) === nameKey(user.displayName),
  );
  const chosen = picked ? players.find(({ id }) => id === picked.id) : namesake;
  const verb = mode === 'signedIn' ? 'Join' : 'Sign in and join';
  const footer = (
    <>
      {!!join.error && <Banner tone="error" message={join.error} />}
      <Button
        variant="action"
        label={chosen ? `${verb} as ${chosen.name}` : verb}
        busy={join.isBusy}
        onPress={() => join.run(chosen?.id)}
      />
    </>
  );
  return (
    <Screen scroll header={<TopBar title="Invite" />} footer={footer}>
      <Card style={styles.welcome}>
        <Avatar icon="people" size={size.tabBar} />
        <AppText role="heading" variant="title" center>
          Join {name}?
        </AppText>
        <AppText variant="small" muted center>
          It has {counted(memberCount, 'member')}. You will share its roster, house rules, playlists and
          history.
          {mode === 'guest' && ' Joining takes a free account, which you can create next.'}
        </AppText>
      </Card>
      {players.length > 0 && (
        <Section title="Which player are you?">
          {players.length >= SEARCH_FROM && (
            <SearchField label="Search players" value={query} onChangeText={setQuery} />
          )}
          <View role="radiogroup" aria-label="Which player are you?">
            <ChoiceRow
              choice={{ name: 'I’m new here', icon: 'person-add-outline', hint: 'Adds you to the roster' }}
              checked={!chosen}
              onPress={() => setPicked({ id: undefined })}
            />
            {matchingName(players, query)
              .sort((a, b) => a.name.localeCompare(b.name))
              .map((player) => (
                <ChoiceRow
                  key={player.id}
                  choice={{ ...player, hint: player === chosen ? 'Their games become yours' : undefined }}
                  checked={player === chosen}
                  onPress={() => setPicked(player)}
                />
              ))}
          </View>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', padding: space.edge },
});
