import { memo, type ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';

interface Props {
  /** Whose score it is, and in which row. */
  place: string;
  text: string | undefined;
  style: StyleProp<ViewStyle>;
}

/** Every score brings a whole new board, in which one cell has changed. */
export const LiveCell = memo(function LiveCell({ place, text, style }: Props): ReactElement {
  return (
    <View accessible role="group" aria-label={`${place}: ${text || 'blank'}`} style={style}>
      <AppText variant="score" numberOfLines={1}>
        {text}
      </AppText>
    </View>
  );
});
