import type { Socket, SocketEvents } from '@game-night/core/live';

export function openSocket(server: string, events: SocketEvents): Socket {
  const socket = new WebSocket(`${server.replace(/^http/, 'ws')}/ws`);
  socket.onopen = () => events.opened();
  socket.onmessage = ({ data }) => events.received(String(data));
  socket.onclose = ({ code }) => events.closed(code);
  return socket;
}
