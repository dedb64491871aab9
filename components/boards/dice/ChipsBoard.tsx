import { type ChipFace, type ChipsDetail, counted } from '@game-night/core';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';

import { BoardLayout } from '../parts/BoardLayout';
import { FigureCard } from '../parts/FigureCard';
import { KeyRow } from '../parts/KeyRow';
import { PadKey } from '../parts/PadKey';
import { PlayerRow } from '../parts/PlayerRow';
import type { BoardProps } from '../types';

const FACES: { face: ChipFace; label: string; caption: string }[] = [
  { face: 'left', label: 'L', caption: 'Left' },
  { face: 'center', label: 'C', caption: 'Center' },
  { face: 'right', label: 'R', caption: 'Right' },
  { face: 'dot', label: '●', caption: 'Dot' },
];

/** Left Right Center. */
export function ChipsBoard(props: BoardProps<ChipsDetail>): ReactElement {
  const { game, columns, myColumnId, canScore, play, onColumnPress, actions } = props;
  const { pot, rollerId, diceCount, faces, lastTurn } = game.detail;
  const roller = columns.find(({ id }) => id === rollerId);
  const pad = (
    <>
      <AppText variant="small" center>
        {roller ? `Enter die ${faces.length + 1} of ${diceCount}` : game.progress}
      </AppText>
      <KeyRow>
        {FACES.map(({ face, label, caption }) => (
          <PadKey
            key={face}
            label={label}
            caption={caption}
            aria-label={caption}
            onPress={() => play({ kind: 'face', face })}
          />
        ))}
      </KeyRow>
    </>
  );
  return (
    <BoardLayout
      pinned={
        <FigureCard
          title={roller ? `${roller.name} rolls ${counted(diceCount, 'die', 'dice')}` : game.headline}
          lines={[faces.length > 0 ? `So far: ${faces.join(', ')}` : lastTurn]}
          figure={{ label: 'Pot', value: String(pot) }}
          color={colors.gold}
        />
      }
      actions={actions}
      pad={canScore && pad}
      isOver={!roller}
    >
      {columns.map((column) => (
        <PlayerRow
          key={column.id}
          column={column}
          isMine={column.id === myColumnId}
          isUp={column.id === rollerId}
          onPress={onColumnPress}
        />
      ))}
    </BoardLayout>
  );
}
