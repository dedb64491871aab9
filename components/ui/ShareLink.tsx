import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { copyText } from '@/services/clipboard';
import { shareText } from '@/services/share';

import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Row';

interface Props {
  link: string;
  /** Sent before the link: "Follow Hearts live". */
  message: string;
}

export function ShareLink({ link, message }: Props): ReactElement {
  return (
    <View style={styles.card}>
      <AppText selectable variant="caption" center numberOfLines={2} style={styles.link}>
        {link}
      </AppText>
      <Row wrap>
        <Button
          grow
          compact
          icon="copy-outline"
          label="Copy link"
          onPress={() => copyText(link, 'Link copied')}
        />
        <Button
          grow
          compact
          variant="action"
          icon="share-outline"
          label="Send link"
          onPress={() => shareText(`${message} ${link}`)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  link: { maxWidth: '100%' },
});
