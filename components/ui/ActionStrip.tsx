import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

import { Button } from './Button';
import type { IconName } from './Icon';

export interface StripAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface Props {
  actions: readonly (StripAction | false | null | undefined)[];
}

/** The dark strip of main actions. Pass it to `Screen` as `footer`, where it covers no content. */
export function ActionStrip({ actions }: Props): ReactElement {
  return (
    <View style={styles.strip}>
      {actions.map(
        (action) => action && <Button key={action.label} variant="plain" style={styles.action} {...action} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.card,
    backgroundColor: colors.dialog,
  },
  action: { paddingHorizontal: space.md },
});
