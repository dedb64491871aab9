import { isIP } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { RouteReply } from '@game-night/core';
import proxyAddress from 'proxy-addr';

export type ServerInfo = RouteReply<'serverInfo'>;

const isLoopback = proxyAddress.compile('loopback');
const isPrivate = proxyAddress.compile(['uniquelocal', 'linklocal']);
const EVERY_ADDRESS = new Set(['0.0.0.0', '::']);
/** Containers, virtual machines and VPNs, which a phone on the Wi-Fi cannot reach. */
const VIRTUAL = /^(docker|br-|veth|vEthernet|virbr|vmnet|vbox|u?tun|tailscale|wg)/;

function wifiAddress(): string | undefined {
  const interfaces = Object.entries(networkInterfaces());
  return interfaces
    .sort(([a], [b]) => Number(VIRTUAL.test(a)) - Number(VIRTUAL.test(b)))
    .flatMap(([, addresses = []]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

function urlOf(host: string, port: number): string {
  return `http://${isIP(host) === 6 ? `[${host}]` : host}:${port}`;
}

function reachOf(url: string): ServerInfo['reach'] {
  const host = new URL(url).hostname.replace(/[[\]]/g, '');
  if (host === 'localhost' || isLoopback(host, 0)) return 'computer';
  return host.endsWith('.local') || isPrivate(host, 0) ? 'wifi' : 'internet';
}

/** Where to open the app on the computer that runs the server. */
export function localUrl(host: string, port: number): string {
  return urlOf(EVERY_ADDRESS.has(host) || host === '127.0.0.1' ? 'localhost' : host, port);
}

export function serverInfoFor(host: string, port: number, publicUrl: string | undefined): ServerInfo {
  const wifi = EVERY_ADDRESS.has(host) ? wifiAddress() : undefined;
  const shareUrl = publicUrl ?? (wifi ? urlOf(wifi, port) : localUrl(host, port));
  return { shareUrl, reach: reachOf(shareUrl) };
}
