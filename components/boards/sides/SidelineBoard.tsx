import type { SidesDetail } from '@game-night/core';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { holdLandscape } from '@/services/orientation';

import type { BoardProps } from '../types';
import { SidesBoard } from './SidesBoard';

/** Fills the screen when sideways. Its button turns a phone whose rotation is locked, which a browser cannot. */
export function SidelineBoard(props: BoardProps<SidesDetail>): ReactElement {
  const isLandscape = useIsLandscape();
  const isFocused = useIsFocused();
  const [isHeld, setIsHeld] = useState(false);
  useEffect(() => (isHeld && isFocused ? holdLandscape() : undefined), [isHeld, isFocused]);

  const tool = Platform.OS !== 'web' && (isHeld || !isLandscape) && (
    <IconButton
      icon={isHeld ? 'contract' : 'expand'}
      label={isHeld ? 'Leave full screen' : 'Full screen'}
      onPress={() => setIsHeld(!isHeld)}
    />
  );
  return (
    <>
      {isLandscape && isFocused && <StatusBar hidden style="light" />}
      <SidesBoard {...props} tool={tool} />
    </>
  );
}
