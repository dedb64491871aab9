import type { Game } from '@game-night/core';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDevice, useLibrary } from '@/hooks/store/useDevice';

export function useTakeOver(id: string): UseMutationResult<unknown, Error, void> {
  const device = useDevice();
  const { deviceId } = useLibrary();
  return useMutation({
    mutationFn: () => device.online(id, 'takeOver', { params: { id }, body: { deviceId } }),
  });
}

/** A follower's claim, or with null their giving it up. */
export function useViewerClaim(id: string): UseMutationResult<unknown, Error, string | null> {
  const device = useDevice();
  return useMutation({
    mutationFn: (columnId) => device.online(id, 'claimColumn', { params: { id }, body: { columnId } }),
  });
}

/** Hands a game back to whoever started it. They can do so offline; the group's owner needs the server. */
export function useRemoveFromGroup({ id, info }: Game): UseMutationResult<unknown, Error, void> {
  const navigation = useNavigation();
  const isOnBoard = useRoute().name === 'Game';
  const device = useDevice();
  const library = useLibrary();
  return useMutation({
    async mutationFn() {
      if (info.createdBy === library.user.id) return library.moveGame(id, null);
      await device.online(id, 'moveGame', { params: { id }, body: { groupId: null } });
      if (isOnBoard && navigation.isFocused()) navigation.goBack();
    },
  });
}
