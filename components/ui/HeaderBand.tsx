import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradients, size, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Row } from './Row';

interface Props {
  /** The tab's name; without one the band shows the wordmark. */
  title?: string;
  /** At the right of the title: the profile pill, or icon buttons. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** The violet top of a tab. Pass it to `Screen` as `band`. */
export function HeaderBand({ title, trailing, children }: Props): ReactElement {
  return (
    <LinearGradient colors={gradients.band}>
      <View style={[styles.inner, !!children && styles.tall]}>
        <Row style={styles.top}>
          <AppText role="heading" variant={title ? 'title' : 'label'} style={styles.title}>
            {title ?? 'GAME NIGHT'}
          </AppText>
          {trailing}
        </Row>
        {children}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  inner: {
    width: '100%',
    maxWidth: size.contentWidth,
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: space.edge,
    paddingVertical: space.gutter,
  },
  tall: { paddingBottom: space.edge },
  top: { minHeight: size.touch },
  title: { flex: 1 },
});
