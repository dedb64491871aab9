import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, size, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { afterDialogCloses, noteDialogClosed } from './dialogTurn';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface MenuAction {
  label: string;
  icon: IconName;
  hint?: string;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface Props {
  visible?: boolean;
  title: string;
  /** `false` and `undefined` are skipped, so an item can be written `canDelete && {...}`. */
  actions: readonly (MenuAction | false | null | undefined)[];
  onClose: () => void;
}

/** Closes itself and then runs the chosen action, which may open another dialog or the share sheet. */
export function ActionMenu({ visible, title, actions, onClose }: Props): ReactElement {
  function choose(action: MenuAction): void {
    onClose();
    noteDialogClosed();
    afterDialogCloses(action.onPress);
  }

  return (
    <Dialog visible={visible} title={title} onClose={onClose}>
      <View>
        {actions.map((action, index) => {
          if (!action) return null;
          const ink = action.destructive ? colors.badText : colors.text;
          return (
            <Touchable
              key={index}
              disabled={action.disabled}
              onPress={() => choose(action)}
              style={styles.item}
            >
              <Icon name={action.icon} color={ink} />
              <View style={styles.words}>
                <AppText color={ink}>{action.label}</AppText>
                {!!action.hint && (
                  <AppText variant="caption" muted>
                    {action.hint}
                  </AppText>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: size.disc,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
