import { type InviteLink, readInvite, type RouteReply } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useOtherServer } from '@/hooks/live/useShareAddress';
import { useDevice } from '@/hooks/store/useDevice';

import { useAddress } from './useAddress';
import { useHeldInvite } from './useHeldInvite';

/** The invite in the link that opened the app, or else the one that it holds. Leaving lets it go. */
export function useInvite(readsAddress: boolean): InviteLink | undefined {
  const navigation = useNavigation();
  const address = useAddress();
  const [held, hold] = useHeldInvite();
  const linked = useMemo(
    () => (readsAddress && address ? readInvite(address) : undefined),
    [readsAddress, address],
  );
  useEffect(() => linked && hold(linked), [linked, hold]);
  useEffect(() => navigation.addListener('beforeRemove', () => hold(undefined)), [navigation, hold]);
  return linked ?? (held && { ...held, origin: held.origin });
}

export type InvitePreview = RouteReply<'previewInvite'>;

/** Only the device's own server is ever asked. For a link to another, the answer is that one's address. */
export function useInvitePreview(
  invite: InviteLink,
): UseQueryResult<InvitePreview | { otherServer: string }> {
  const device = useDevice();
  const otherServerOf = useOtherServer();
  const { groupId: id, inviteToken, origin } = invite;
  return useQuery({
    queryKey: ['invite', device.server, origin, id, inviteToken],
    gcTime: 0,
    async queryFn() {
      const otherServer = await otherServerOf(origin);
      if (otherServer) return { otherServer };
      return device.callOpen()('previewInvite', { params: { id }, body: { inviteToken } });
    },
  });
}
