import type { InviteLink } from '@game-night/core';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useDevice } from '@/hooks/store/useDevice';
import { useLatest } from '@/hooks/useLatest';

import { type Action, useAction } from '../useAction';

/** Opens a group over the Groups tab, so that Back does not lead through the invite again. */
export function useEnterGroup(): (groupId: string) => void {
  const navigation = useNavigation();
  return (groupId) =>
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Tabs', state: { routes: [{ name: 'Groups' }] } },
        { name: 'Group', params: { groupId } },
      ],
    });
}

/** Joins as a roster player, or with undefined as a new one. Without a session, it does so after sign-in. */
export function useJoinGroup({ groupId: id, inviteToken }: InviteLink): Action<string | undefined> {
  const device = useDevice();
  const navigation = useNavigation();
  const enter = useEnterGroup();
  const join = useAction(
    (playerId: string | undefined) =>
      device.online(null, 'joinGroup', { params: { id }, body: { inviteToken, playerId } }),
    () => enter(id),
  );
  const latestJoin = useLatest(join);
  const awaitingSignIn = useRef<{ playerId: string | undefined }>(undefined);

  useFocusEffect(
    useCallback(() => {
      const answer = awaitingSignIn.current;
      awaitingSignIn.current = undefined;
      if (answer && device.state.get().mode === 'signedIn') latestJoin.current.run(answer.playerId);
    }, [device, latestJoin]),
  );

  function run(playerId: string | undefined): void {
    if (device.state.get().mode === 'signedIn') return join.run(playerId);
    awaitingSignIn.current = { playerId };
    navigation.navigate('SignIn');
  }
  return { ...join, run };
}
