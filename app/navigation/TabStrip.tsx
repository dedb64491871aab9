import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, size } from '@/constants/theme';

import type { TabParams } from './types';

const IN_A_DISC: keyof TabParams = 'NewGame';

/** See-through, over the foot of each tab's gradient; `Screen` keeps content clear of it. */
export function TabStrip({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View style={[styles.strip, { bottom: insets.bottom, left: insets.left, right: insets.right }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const focused = index === state.index;
          const inDisc = route.name === IN_A_DISC;
          const color = inDisc && focused ? colors.textOnLight : colors.text;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={options?.title}
              aria-selected={focused}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <View style={[styles.icon, inDisc && styles.disc, inDisc && focused && styles.chosenDisc]}>
                {options?.tabBarIcon?.({ focused, color, size: size.icon })}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', alignItems: 'center' },
  tabs: { width: '100%', maxWidth: size.contentWidth, height: size.tabBar, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  icon: { width: size.disc, height: size.disc, alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radius.pill, backgroundColor: colors.tintStrong },
  chosenDisc: { backgroundColor: colors.white },
});
