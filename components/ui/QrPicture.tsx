import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { colors, radius, size, space } from '@/constants/theme';

interface Props {
  link: string;
  /** What a screen reader says of it: "QR code for the invite". */
  label: string;
}

export function QrPicture({ link, label }: Props): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <QRCode value={link} size={size.qr} color={colors.night} backgroundColor={colors.white} />
    </View>
  );
}

const styles = StyleSheet.create({
  code: {
    alignSelf: 'center',
    padding: space.edge,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
});
