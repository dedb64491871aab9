import {
  describeEntry,
  describeUndone,
  type Game,
  type GameView,
  isScorecard,
  rulesKeyOf,
  stepToUndo,
} from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { boardFor } from '@/components/boards/registry';
import { Notices } from '@/components/sync/Notices';
import { SyncProblems } from '@/components/sync/SyncProblems';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { size, space } from '@/constants/theme';
import { type BoardGuard, BoardGuardContext } from '@/hooks/game/boardGuard';
import { useGameSounds } from '@/hooks/game/useGameSounds';
import { type GameTable, useGameTable } from '@/hooks/game/useGameTable';
import { useNameGuest } from '@/hooks/game/useNameGuest';
import { useLibrary } from '@/hooks/store/useDevice';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useStayAwake } from '@/hooks/useStayAwake';
import { showToast } from '@/services/toast';

import { ColumnDialog } from './ColumnDialog';
import { CurrentTable } from './CurrentTable';
import { GameActions } from './GameActions';
import { GameChips } from './GameChips';
import { type GameDialog, GameDialogs } from './GameDialogs';
import { GameStanding } from './GameStanding';

interface Props {
  game: Game;
  sync: GameView;
}

/** However many messages there are, the board keeps most of the screen. */
const MESSAGES_SHARE = 0.3;
/** In a lower window the board needs the title's room: a sideways phone, or a small one that keeps score. */
const ROOM_FOR_TITLE = 640;

/** All that surrounds a board, and is the same for every game. */
export function GameFrame({ game, sync }: Props): ReactElement {
  const navigation = useNavigation();
  const table = useGameTable(game);
  const isLandscape = useIsLandscape();
  const { width, height } = useWindowDimensions();
  const guard = useRef<BoardGuard>(null);
  const library = useLibrary();
  const [dialog, setDialog] = useState<GameDialog>();
  const [editedId, setEditedId] = useState<string>();
  useStayAwake(game.status !== 'finished');
  useGameSounds(game.id);
  useNameGuest(game);

  const { Board, fullscreenInLandscape } = boardFor(rulesKeyOf(game.type));
  const isFullscreen = isLandscape && height < ROOM_FOR_TITLE && fullscreenInLandscape === true;
  // The scorecard's keypad runs to the edges of the screen.
  const isBare = isScorecard(game);
  const isCramped = table.canScore && !isLandscape && height < ROOM_FOR_TITLE;

  function guarded(action: keyof BoardGuard, proceed: () => void): void {
    if (guard.current) guard.current[action](proceed);
    else proceed();
  }

  function undo(): void {
    // The button may have been drawn before the latest entry.
    const log = library.games.log(game.id);
    const before = log.view.get().game ?? game;
    const step = stepToUndo(before, log.entries.values());
    if (!before.undoTarget || !table.play({ kind: 'undo', target: before.undoTarget })) return;
    showToast(describeUndone(log.view.get().game ?? before, step));
  }

  const finish = (): void => guarded('finish', () => navigation.navigate('Finish', { gameId: game.id }));
  const chips = (
    <GameChips
      table={table}
      waiting={sync.waiting}
      isShort={isCramped}
      maxWidth={isCramped ? width - 2 * size.disc : isLandscape ? width / 2 : width}
    />
  );
  const menu = <IconButton icon="ellipsis-horizontal" label="Game menu" onPress={() => setDialog('menu')} />;
  const header = (
    <>
      {!isFullscreen && (
        <TopBar
          title={isCramped ? undefined : game.name}
          actions={
            <Row gap={0}>
              {(isLandscape || isCramped) && chips}
              {menu}
            </Row>
          }
        />
      )}
      {!isLandscape && !isCramped && <View style={styles.gutter}>{chips}</View>}
      <ScrollView
        style={{ maxHeight: height * MESSAGES_SHARE }}
        contentContainerStyle={[styles.gutter, styles.messages]}
      >
        <Notices />
        <SyncProblems logId={game.id} sync={sync} describe={(entry) => describeEntry(game, entry)} />
        <GameStanding table={table} isBrief={isFullscreen} />
      </ScrollView>
    </>
  );
  const actions = (
    <GameActions table={table} onUndo={() => guarded('undo', undo)} onFinish={finish} onOpen={setDialog}>
      {isFullscreen && (
        <>
          <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
          {menu}
        </>
      )}
    </GameActions>
  );

  const boardOf = (now: GameTable): ReactElement => (
    <Board
      // The registry pairs each board with the rules that make its detail.
      game={now.game as Game<never>}
      columns={now.columns}
      myColumnId={now.myColumnId}
      canScore={now.canScore}
      play={now.play}
      onColumnPress={setEditedId}
      actions={actions}
    />
  );

  function dialogsOf(now: GameTable): ReactElement {
    const edited = now.game.columns.find(({ id }) => id === editedId);
    return (
      <>
        {edited && <ColumnDialog game={now.game} column={edited} onClose={() => setEditedId(undefined)} />}
        <GameDialogs table={now} open={dialog} onOpen={setDialog} />
      </>
    );
  }

  return (
    <Screen header={header} wide={isBare || isFullscreen} bare={isBare} flushBottom={isBare}>
      <BoardGuardContext value={guard}>
        {/* The scorecard's cells and totals watch the game one by one. */}
        {isBare ? boardOf(table) : <CurrentTable game={game}>{boardOf}</CurrentTable>}
      </BoardGuardContext>
      {(dialog || editedId) && <CurrentTable game={game}>{dialogsOf}</CurrentTable>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: space.gutter },
  messages: { gap: space.xs, paddingBottom: space.xs },
});
