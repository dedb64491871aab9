import * as z from 'zod';
import type { Socket, SocketEvents } from '../live/channel';
import { parseOrRefuse, Refusal } from '../model/refusal';
import { refusalSchema } from './messages';
import { type Route, type RouteInput, type RouteName, type RouteReply, ROUTES } from './routes';

export interface ApiRequest {
  server: string;
  method: Route['method'];
  path: string;
  query: object | undefined;
  body: unknown;
  token: string | undefined;
}

export interface Transport {
  /** Rejects when no answer comes in reasonable time; any status is an answer. */
  request(request: ApiRequest): Promise<{ status: number; body: unknown }>;
  openSocket(server: string, events: SocketEvents): Socket;
}

export type Call = <Name extends RouteName>(name: Name, input: RouteInput<Name>) => Promise<RouteReply<Name>>;

export function unreachable(): Refusal {
  return new Refusal('unavailable', 'Could not reach the server. Check your connection and try again.');
}

/** Calls the API as one session, or as none. Every failure is a `Refusal`. */
export function apiClient(transport: Transport, server: string, token?: string): Call {
  return async <Name extends RouteName>(name: Name, input: RouteInput<Name>) => {
    const route: Route = ROUTES[name];
    const { params, query, body } = input as {
      params?: Record<string, string>;
      query?: object;
      body?: unknown;
    };
    const path = route.path.replace(/:(\w+)/g, (_, param: string) =>
      encodeURIComponent(params?.[param] ?? ''),
    );
    const sent = { server, method: route.method, path, query, body, token: route.open ? undefined : token };
    const answer = await transport.request(sent).catch(() => undefined);

    const isSuccess = answer !== undefined && answer.status >= 200 && answer.status < 300;
    const reply = isSuccess ? route.reply.safeParse(answer.body) : undefined;
    if (reply?.success) return reply.data as RouteReply<Name>;
    // A proxy's 404 or a hotel's sign-in page is not our server speaking, and must not be acted on.
    const refusal = refusalSchema.safeParse(answer?.body).data;
    throw refusal ? new Refusal(refusal.error, refusal.message, refusal.entryId) : unreachable();
  };
}

const serverRule = 'Enter the server’s address, such as https://scores.example.com.';
const serverAddressSchema = z.string().regex(/^https?:\/\/[\w.[\]:-]+$/, serverRule);

/** Reads an address as typed or pasted. A bare numeric or local one is taken to be plain http. */
export function readServerAddress(typed: string): string {
  const [, scheme, host = ''] = /^(?:(\w+):\/\/)?([^/?#]*)/.exec(typed.trim().toLowerCase()) ?? [];
  const isLocal = /^([\d.]+|localhost|[\w.-]+\.local)(:\d+)?$/.test(host);
  return parseOrRefuse(serverAddressSchema, `${scheme ?? (isLocal ? 'http' : 'https')}://${host}`);
}
