import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { colors, radius, size, space } from '@/constants/theme';
import { copyText } from '@/services/clipboard';
import { shareText } from '@/services/share';

import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Row';

interface Props {
  link: string;
  /** What a screen reader says of the picture: "QR code for the invite". */
  label: string;
  /** Sent before the link: "Follow Hearts live". */
  message?: string;
}

export function QrCard({ link, label, message }: Props): ReactElement {
  return (
    <View style={styles.card}>
      <View accessible role="img" aria-label={label} style={styles.code}>
        <QRCode value={link} size={size.qr} color={colors.night} backgroundColor={colors.white} />
      </View>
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
          onPress={() => shareText(message ? `${message} ${link}` : link)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  code: {
    alignSelf: 'center',
    padding: space.edge,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  link: { maxWidth: '100%' },
});
