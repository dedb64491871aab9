import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { RouteReply } from '@game-night/core';
import type { Settings } from './settings';

const LOOPBACK = /^(127\.|::1$|localhost$)/;
const EVERY_INTERFACE = /^(0\.0\.0\.0|::)$/;

/** Home networks use 192.168; the other private ranges are as often a VPN's or a container's. */
function wifiHost(): string | undefined {
  const hosts = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return hosts.find((host) => host.startsWith('192.168.')) ?? hosts[0];
}

/** The address to put in links. It is worked out each time, since a laptop changes networks. */
export function shareAddress({ publicUrl, host }: Settings, port: number): RouteReply<'serverInfo'> {
  if (publicUrl) return { shareUrl: publicUrl, reach: 'internet' };
  const shared = EVERY_INTERFACE.test(host) ? wifiHost() : host;
  const reach = shared === undefined || LOOPBACK.test(shared) ? 'computer' : 'wifi';
  const name = shared === undefined ? '127.0.0.1' : isIPv6(shared) ? `[${shared}]` : shared;
  return { shareUrl: `http://${name}:${port}`, reach };
}
