import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: { label: string; icon?: IconName; busy?: boolean; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Avatar icon={icon} size={size.tabBar} />
      <AppText variant="heading" center>
        {title}
      </AppText>
      {!!message && (
        <AppText variant="small" muted center style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button variant="solid" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: space.edge, paddingVertical: space.xl },
  message: { maxWidth: size.dialogWidth },
});
