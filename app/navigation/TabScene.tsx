import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';

interface Props {
  children: ReactNode;
}

/** In a browser the other tabs merely lie behind the chosen one, where the Tab key still reaches them. */
export function TabScene({ children }: Props): ReactElement {
  const { key } = useRoute();
  const chosen = useNavigationState((state) => state.routes[state.index]?.key === key);
  return (
    <View style={chosen ? styles.shown : styles.hidden}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
