import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './AppText';
import { Row } from './Row';

interface Props {
  title: string;
  /** A small control at the right. */
  action?: ReactNode;
}

export function SectionTitle({ title, action }: Props): ReactElement {
  return (
    <Row style={styles.row}>
      <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.sm, paddingLeft: space.gutter },
  title: { flex: 1 },
});
