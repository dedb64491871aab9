import { CODE_RULE, readInvite, readLiveCode, Refusal } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useOpenInvite } from '@/hooks/group/useOpenInvite';
import { useDevice } from '@/hooks/store/useDevice';

import { serverInfoQuery } from './useShareAddress';

/** Opens whatever was typed, pasted or scanned: a live code, a live link or a group's invite. */
export function useJoin(): UseMutationResult<void, Error, string> {
  const device = useDevice();
  const navigation = useNavigation();
  const queries = useQueryClient();
  const openInvite = useOpenInvite();

  /** The device's own server may go by another address in links, such as its Wi-Fi one. */
  async function otherServer(origin: string | undefined): Promise<string | undefined> {
    if (origin === undefined || origin === device.server) return undefined;
    const own = await queries.fetchQuery(serverInfoQuery(device)).catch(() => undefined);
    return origin === own?.shareUrl ? undefined : origin;
  }

  return useMutation({
    async mutationFn(text: string) {
      const invite = readInvite(text);
      if (invite) return openInvite(invite);
      const link = readLiveCode(text);
      if (!link)
        throw new Refusal('invalid', /:\/\//.test(text) ? 'That is not a Game Night link.' : CODE_RULE);
      const { code } = link;
      const server = await otherServer(link.origin);
      await device.callOpen(server)('getLive', { params: { code } });
      navigation.navigate('Watch', server ? { code, server } : { code });
    },
  });
}
