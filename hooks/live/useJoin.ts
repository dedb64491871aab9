import { CODE_RULE, readInvite, readLiveCode, Refusal } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useOpenInvite } from '@/hooks/group/useOpenInvite';
import { useDevice } from '@/hooks/store/useDevice';

import { useOtherServer } from './useShareAddress';

/** Opens whatever was typed, pasted or scanned: a live code, a live link or a group's invite. */
export function useJoin(): UseMutationResult<void, Error, string> {
  const device = useDevice();
  const navigation = useNavigation();
  const otherServer = useOtherServer();
  const openInvite = useOpenInvite();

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
