import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, fontSize, radius, size, space } from '@/constants/theme';

interface Props {
  id: string;
  name: string;
  isNamed: boolean;
  /** Given for the user's own column. */
  ownColor: string | undefined;
  isDealer: boolean;
  sittingOut: boolean;
  width: number;
  onPress: (columnId: string) => void;
}

/** About the width of a bold letter. */
const LETTER_WIDTH = 8.5;

function wrapsBetweenWords(name: string, width: number): boolean {
  return name.split(' ').every((word) => word.length * LETTER_WIDTH < width);
}

export const ColumnHeader = memo(function ColumnHeader(props: Props): ReactElement {
  const { id, name, isNamed, ownColor, isDealer, sittingOut, width, onPress } = props;
  const facts = [name, ownColor && 'you', isDealer && 'dealer', sittingOut && 'sitting out'];
  return (
    <Touchable
      aria-label={`Edit ${facts.filter(Boolean).join(', ')}`}
      onPress={() => onPress(id)}
      style={[styles.header, { width }]}
    >
      <AppText
        variant={isNamed ? 'label' : 'caption'}
        color={ownColor}
        muted={!isNamed || sittingOut}
        center
        numberOfLines={!isDealer && !sittingOut && wrapsBetweenWords(name, width) ? 2 : 1}
        style={styles.name}
      >
        {name}
      </AppText>
      {sittingOut && <Icon name="pause" size={fontSize.small} color={colors.textMuted} />}
      {isDealer && (
        <View style={styles.chip}>
          <AppText variant="label" allowFontScaling={false} color={colors.textOnLight} style={styles.letter}>
            D
          </AppText>
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
    paddingHorizontal: 2,
  },
  name: { maxWidth: '100%' },
  chip: {
    width: size.iconInline,
    height: size.iconInline,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
  letter: { fontSize: fontSize.caption },
});
