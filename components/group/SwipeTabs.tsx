import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TabView } from 'react-native-tab-view';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, size, space } from '@/constants/theme';

import { listStyles } from './listStyles';

interface Props<Key extends string> {
  tabs: { key: Key; title: string }[];
  current: Key;
  onChange: (key: Key) => void;
  renderTab: (key: Key) => ReactNode;
}

/** Below this width the labels are smaller, so that four fit. */
const NARROW = 360;
/** What four small labels need. They follow the system's text size only as far as they still fit. */
const SMALLEST = 320;

/** Underlined tabs over pages that swipe. A page is first drawn when it is first shown. */
export function SwipeTabs<Key extends string>({
  tabs,
  current,
  onChange,
  renderTab,
}: Props<Key>): ReactElement {
  const [width, setWidth] = useState(NARROW);
  const [isSwiping, setIsSwiping] = useState(false);
  const isNarrow = width < NARROW;
  const mostScale = Math.max(width / (isNarrow ? SMALLEST : NARROW), 1);
  const bar = (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" style={styles.bar}>
          {tabs.map(({ key, title }) => (
            <Touchable
              key={key}
              role="tab"
              aria-selected={key === current}
              onPress={() => onChange(key)}
              style={styles.tab}
            >
              <View style={[styles.label, key === current && styles.chosen]}>
                <AppText
                  variant={isNarrow ? 'small' : 'body'}
                  maxFontSizeMultiplier={mostScale}
                  style={key === current && styles.bold}
                >
                  {title}
                </AppText>
              </View>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
  return (
    <TabView
      lazy
      navigationState={{ index: tabs.findIndex(({ key }) => key === current), routes: tabs }}
      onIndexChange={(index) => onChange(tabs[index]?.key ?? current)}
      onSwipeStart={() => setIsSwiping(true)}
      onSwipeEnd={() => setIsSwiping(false)}
      renderTabBar={() => bar}
      renderScene={({ route: { key } }) => (
        // In a browser `inert` keeps the Tab key out of the pages that lie off to the side.
        <View style={[listStyles.fill, isSwiping && styles.swiped]} {...{ inert: key !== current }}>
          {renderTab(key)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: space.gutter },
  tab: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.gutter },
  label: { paddingVertical: space.xs, borderBottomWidth: 2, borderBottomColor: 'transparent' },
  chosen: { borderBottomColor: colors.white },
  // A button moves with the mouse that drags it, and would be clicked on release.
  swiped: { pointerEvents: 'none' },
  bold: { fontWeight: '700' },
});
