import type { Board } from '@game-night/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LiveBadge } from '@/components/ui/LiveBadge';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { space } from '@/constants/theme';
import { useWatchedColumn } from '@/hooks/live/useWatchedColumn';
import { useSession } from '@/hooks/store/useDevice';
import { useStayAwake } from '@/hooks/useStayAwake';
import { standingsOf, subtitleOf, withColumnFirst } from '@/utils/liveView';

import { ClaimDialog } from './ClaimDialog';
import { LiveSheet } from './LiveSheet';
import { StandingCard } from './StandingCard';

interface Props {
  server: string;
  code: string;
  board: Board;
  isConnected: boolean;
  hasEnded: boolean;
}

/** Any game's public board, read-only, with the viewer's column first. */
export function LiveBoard({ server, code, board, isConnected, hasEnded }: Props): ReactElement {
  useStayAwake();
  const { user } = useSession();
  const watched = useWatchedColumn(server, code, board);
  const [openId, setOpenId] = useState<string>();
  const { myColumnId } = watched;

  const shown = withColumnFirst(board, myColumnId, user.color);
  const opened = board.columns.find(({ id }) => id === openId);
  const close = (): void => {
    setOpenId(undefined);
    watched.claim.reset();
  };

  return (
    <>
      <Row style={styles.heading}>
        <View style={styles.words}>
          <AppText role="heading" variant="title">
            {board.name}
          </AppText>
          <AppText variant="small" aria-live="polite">
            {subtitleOf(board)}
          </AppText>
        </View>
        {isConnected && board.status !== 'finished' && <LiveBadge />}
      </Row>
      {board.figure && (
        <Card style={styles.figure}>
          <AppText variant="small">{board.figure.label}</AppText>
          <AppText variant="giant" adjustsFontSizeToFit numberOfLines={1}>
            {board.figure.value}
          </AppText>
        </Card>
      )}
      {standingsOf(board, myColumnId).map((line) => {
        const isMine = line.column.id === myColumnId;
        return (
          <StandingCard
            key={line.column.id}
            line={isMine ? { ...line, column: { ...line.column, color: user.color } } : line}
            isMine={isMine}
            isHeld={isMine && watched.heldBy !== undefined}
            onPress={hasEnded ? undefined : () => setOpenId(line.column.id)}
          />
        );
      })}
      {!(watched.canShare ? watched.heldBy : myColumnId) && !hasEnded && (
        <AppText variant="small" center>
          Playing? Tap your name to claim your column.
        </AppText>
      )}
      {board.rows.length > 0 && (
        <>
          <SectionTitle title="Score sheet" />
          <LiveSheet board={shown} myColumnId={myColumnId} />
        </>
      )}
      {opened && <ClaimDialog column={opened} watched={watched} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.gutter },
  words: { flex: 1 },
  figure: { alignItems: 'center', gap: 0 },
});
