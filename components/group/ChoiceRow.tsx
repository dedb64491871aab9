import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/theme';

import { listStyles } from './listStyles';

export interface Choice {
  id: string;
  name: string;
  color?: string;
  icon?: IconName;
  hint?: string;
}

interface Props {
  choice: Omit<Choice, 'id'>;
  /** Given either way, the row is a radio button. */
  checked?: boolean;
  onPress: () => void;
}

export function ChoiceRow({ choice, checked, onPress }: Props): ReactElement {
  const isRadio = checked !== undefined;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={checked}
      onPress={onPress}
      style={styles.row}
    >
      <Avatar name={choice.name} color={choice.color} icon={choice.icon} />
      <View style={listStyles.fill}>
        <AppText numberOfLines={2}>{choice.name}</AppText>
        {!!choice.hint && (
          <AppText variant="caption" muted>
            {choice.hint}
          </AppText>
        )}
      </View>
      {isRadio && <Icon name={checked ? 'radio-button-on' : 'radio-button-off'} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.disc,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
});
