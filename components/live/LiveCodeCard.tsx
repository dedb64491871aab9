import { liveUrl } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { ShareLink } from '@/components/ui/ShareLink';
import { space } from '@/constants/theme';
import { useShareAddress } from '@/hooks/live/useShareAddress';

interface Props {
  code: string;
  gameName: string;
}

/** A broadcast's code, to read out, and its link, to send. */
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
      <ShareLink link={liveUrl(origin, code)} message={`Follow ${gameName} live:`} />
      {note && <Banner icon="wifi-outline" message={note} />}
    </>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: space.xs },
});
