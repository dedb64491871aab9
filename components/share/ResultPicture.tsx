import type { SharedResult } from '@game-night/core';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Backdrop } from '@/components/ui/Backdrop';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { colors, space } from '@/constants/theme';

export function ResultPicture({ result, ref }: { result: SharedResult; ref: Ref<View> }): ReactElement {
  return (
    <View ref={ref} collapsable={false}>
      <Backdrop style={styles.picture}>
        <View>
          <AppText variant="title">{result.title}</AppText>
          <AppText variant="caption">{result.subtitle}</AppText>
        </View>
        <Card>
          <AppText variant="strong">{result.headline}</AppText>
          {result.lines.map(({ id, place, name, color, total, isWinner }) => {
            const ink = isWinner ? colors.gold : colors.text;
            return (
              <Row key={id} accessible role="group" aria-label={`${place} ${name}: ${total}`}>
                <AppText variant="label" color={ink} style={styles.place}>
                  {place}
                </AppText>
                <Avatar name={name} color={color} size={space.xl} />
                <AppText variant="strong" style={styles.name}>
                  {name}
                </AppText>
                <AppText variant="score" color={ink}>
                  {total}
                </AppText>
              </Row>
            );
          })}
        </Card>
        <AppText variant="label">GAME NIGHT</AppText>
      </Backdrop>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { gap: space.md, padding: space.md },
  place: { minWidth: space.xl },
  name: { flex: 1, minWidth: 0 },
});
