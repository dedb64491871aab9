import { reopenGame } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';
import type { GameTable } from '@/hooks/game/useGameTable';
import { attempt } from '@/hooks/store/attempt';
import { useLibrary } from '@/hooks/store/useDevice';

import type { GameDialog } from './GameDialogs';

interface Props {
  table: GameTable;
  onUndo(): void;
  onFinish(): void;
  onOpen(dialog: GameDialog): void;
  /** Controls that go first in the row. */
  children?: ReactNode;
}

export function GameActions({ table, onUndo, onFinish, onOpen, children }: Props): ReactElement {
  const { game, isKeeper, canScore, canReopen, canTakeOver } = table;
  const navigation = useNavigation();
  const library = useLibrary();
  const isFinished = game.status === 'finished';
  const code = game.info.broadcastCode;
  return (
    <Row wrap gap={space.xs}>
      {children}
      {canScore && (
        <Button
          compact
          grow
          repeats
          icon="arrow-undo"
          label="Undo"
          disabled={!game.undoTarget}
          onPress={onUndo}
        />
      )}
      {canReopen && (
        <Button
          compact
          grow
          icon="lock-open-outline"
          label="Reopen"
          onPress={() => attempt(() => reopenGame(library, game.id))}
        />
      )}
      {(canScore || (isKeeper && !!code)) && (
        <Button
          compact
          grow
          icon="radio-outline"
          variant={code ? 'action' : 'soft'}
          label={code ?? 'Broadcast'}
          aria-label={code ? `Broadcast, live on code ${code}` : undefined}
          onPress={() => onOpen('broadcast')}
        />
      )}
      {canScore && (
        <Button
          compact
          grow
          icon="flag-outline"
          variant={game.over ? 'solid' : 'soft'}
          label="Finish"
          onPress={onFinish}
        />
      )}
      {canTakeOver && !isFinished && (
        <Button compact grow icon="create-outline" label="Take over" onPress={() => onOpen('takeOver')} />
      )}
      {isFinished && (
        <Button
          compact
          grow
          variant="solid"
          icon="trophy-outline"
          label="Result"
          onPress={() => navigation.navigate('Finish', { gameId: game.id })}
        />
      )}
    </Row>
  );
}
