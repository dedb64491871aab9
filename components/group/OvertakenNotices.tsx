import { type Group, rulesAuthor } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useDismissed } from '@/hooks/group/useDismissed';
import { useOvertakenEdits } from '@/hooks/group/useOvertakenEdits';
import { useSession } from '@/hooks/store/useDevice';

export function OvertakenNotices({ group }: { group: Group }): ReactElement {
  const navigation = useNavigation();
  const { user } = useSession();
  const { dismiss } = useDismissed();
  return (
    <>
      {useOvertakenEdits(group).map(({ edit, winner }) => (
        <Banner
          key={edit.id}
          tone="warning"
          message={`${rulesAuthor(group, winner, user.id)} changed the ${edit.gameName ?? 'house'} rules without seeing your edit. Yours is kept as an earlier version.`}
          action={{
            label: 'Compare',
            onPress: () => {
              dismiss(edit.id);
              navigation.navigate('RulesVersions', { groupId: group.id, game: edit.gameName });
            },
          }}
        />
      ))}
    </>
  );
}
