import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';

/** Stands in for a screen whose subject was deleted, or has not reached this device. */
export function MissingScreen({ subject }: { subject: 'game' | 'playlist' | 'game night' }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen scroll header={<TopBar />}>
      <EmptyState
        icon="help-outline"
        title={`This ${subject} is not here`}
        message="It was deleted, or it has not reached this device yet."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
