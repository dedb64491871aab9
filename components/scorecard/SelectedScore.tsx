import { typedScore } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import type { TypedScore } from '@/hooks/game/typedScore';
import { useWatched } from '@/hooks/store/useWatched';

import { ScoreText } from './ScoreText';

interface Props {
  typed: TypedScore;
  saved: number | undefined;
  color: string;
  width: number;
  most: number;
}

/** The inside of the selected cell: the one part of the grid that follows each digit. */
export function SelectedScore({ typed, saved, color, width, most }: Props): ReactElement {
  const typing = useWatched(typed.current);
  const text = String((typing ? (typedScore(typing.text) ?? typing.text) : saved) ?? '');
  return (
    <View style={[styles.ring, { borderColor: color }]}>
      <ScoreText text={text} width={width - space.sm} most={most} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.card,
  },
});
