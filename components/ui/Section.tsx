import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { Card } from './Card';
import { SectionTitle } from './SectionTitle';

interface Props {
  title: string;
  children: ReactNode;
}

/** A title over one card of rows or fields. */
export function Section({ title, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      <Card style={styles.section}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
});
