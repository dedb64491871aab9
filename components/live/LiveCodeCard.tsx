import { liveUrl } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { QrCard } from '@/components/ui/QrCard';
import { space } from '@/constants/theme';
import { useShareAddress } from '@/hooks/live/useShareAddress';

interface Props {
  code: string;
  gameName: string;
}

/** The three ways to pass a broadcast on: its code, a QR code and a link. */
export function LiveCodeCard({ code, gameName }: Props): ReactElement {
  const { origin, note } = useShareAddress();
  return (
    <>
      <AppText
        selectable
        role="heading"
        aria-label={`Live code ${[...code].join(' ')}`}
        variant="figure"
        center
        adjustsFontSizeToFit
        numberOfLines={1}
        style={styles.code}
      >
        {code}
      </AppText>
      <QrCard
        link={liveUrl(origin, code)}
        label="QR code for the live page"
        message={`Follow ${gameName} live:`}
      />
      {note && <Banner icon="wifi-outline" message={note} />}
    </>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: space.xs },
});
