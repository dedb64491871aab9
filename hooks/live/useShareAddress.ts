import type { Device, RouteReply } from '@game-night/core';
import { queryOptions, useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';

import { useDevice, useSession } from '@/hooks/store/useDevice';

type ServerInfo = RouteReply<'serverInfo'>;

export interface ShareAddress {
  /** What links and QR codes start with. */
  origin: string;
  /** Set when not everyone can reach that address. */
  note: string | undefined;
}

const REACH_NOTES: Record<ServerInfo['reach'], string | undefined> = {
  internet: undefined,
  wifi: 'This link works only on this Wi-Fi.',
  // Word joiners keep the option from breaking across lines.
  computer:
    'This link works only on this computer. Start the server with -\u2060-\u2060lan to open it to your Wi-Fi.',
};

function serverInfoQuery(device: Device): UseQueryOptions<ServerInfo, Error, ServerInfo, string[]> {
  return queryOptions({
    queryKey: ['serverInfo', device.server],
    queryFn: () => device.callOpen()('serverInfo', {}),
  });
}

/** Gives a link's origin back unless it is the device's own server, which may go by its Wi-Fi address in links. */
export function useOtherServer(): (origin: string | undefined) => Promise<string | undefined> {
  const device = useDevice();
  const queries = useQueryClient();
  return async (origin) => {
    if (origin === undefined || origin === device.server) return undefined;
    const own = await queries.fetchQuery(serverInfoQuery(device)).catch(() => undefined);
    return origin === own?.shareUrl ? undefined : origin;
  };
}

/** Until the server has said how others reach it, this is the address that the device itself uses. */
export function useShareAddress(): ShareAddress {
  const { mode, server } = useSession();
  const { data } = useQuery({ ...serverInfoQuery(useDevice()), enabled: mode === 'signedIn' });
  return { origin: data?.shareUrl ?? server, note: data && REACH_NOTES[data.reach] };
}
