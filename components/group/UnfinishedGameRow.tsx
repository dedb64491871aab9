import type { GameSummary } from '@game-night/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { GameCard } from '@/components/game/GameCard';
import { RemoveFromGroupDialog } from '@/components/game/RemoveFromGroupDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';
import { useGame } from '@/hooks/store/useGame';

import { listStyles } from './listStyles';

interface Props {
  summary: GameSummary;
  canRemove: boolean;
}

export function UnfinishedGameRow({ summary, canRemove }: Props): ReactElement {
  const { game } = useGame(summary.id);
  const [isRemoving, setIsRemoving] = useState(false);
  return (
    <Row gap={space.xs}>
      <View style={listStyles.fill}>
        <GameCard summary={summary} />
      </View>
      {canRemove && (
        <IconButton
          disc
          icon="trash-outline"
          label={`Remove ${summary.name} from the group`}
          disabled={!game}
          onPress={() => setIsRemoving(true)}
        />
      )}
      {isRemoving && game && <RemoveFromGroupDialog game={game} onClose={() => setIsRemoving(false)} />}
    </Row>
  );
}
