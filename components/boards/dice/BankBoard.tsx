import { type BankDetail, formatNumber } from '@game-night/core';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { colors } from '@/constants/theme';

import { BoardLayout } from '../parts/BoardLayout';
import { FigureCard } from '../parts/FigureCard';
import { PlayerRow } from '../parts/PlayerRow';
import type { BoardProps } from '../types';
import { BankPad } from './BankPad';

export function BankBoard(props: BoardProps<BankDetail>): ReactElement {
  const { game, columns, myColumnId, canScore, play, onColumnPress, actions } = props;
  const { pot, roll, phase, rollerId, mayBank, lastRoll } = game.detail;
  const roller = columns.find(({ id }) => id === rollerId);
  const isPlaying = canScore && !game.over;
  const phaseLine = `Roll ${roll} · ${phase === 'safe' ? 'Safe' : 'Danger zone'}`;
  return (
    <BoardLayout
      pinned={
        <FigureCard
          title={roller ? `${roller.name} to roll` : game.headline}
          lines={roller ? [phaseLine, game.progress, lastRoll] : [lastRoll]}
          figure={roller && { label: 'Pot', value: formatNumber(pot) }}
          color={phase === 'safe' ? colors.gold : colors.badText}
        />
      }
      actions={actions}
      pad={canScore && <BankPad phase={phase} play={play} />}
      isOver={game.over}
    >
      {columns.map((column) => (
        <PlayerRow
          key={column.id}
          column={column}
          isMine={column.id === myColumnId}
          isUp={column.id === rollerId}
          onPress={onColumnPress}
          action={
            isPlaying && (
              <Button
                compact
                variant="solid"
                label="Bank"
                aria-label={`Bank for ${column.name}`}
                disabled={!mayBank.has(column.id)}
                onPress={() => play({ kind: 'bank', columnId: column.id })}
              />
            )
          }
        />
      ))}
    </BoardLayout>
  );
}
