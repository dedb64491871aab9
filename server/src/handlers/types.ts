import type { RouteName, RouteReply, Routes } from '@game-night/core';
import type * as z from 'zod';
import type { Passwords } from '../passwords';
import type { RateLimits } from '../rateLimits';
import type { Session } from '../store/accounts';
import type { Store } from '../store/store';

export interface Tools {
  store: Store;
  passwords: Passwords;
  limits: RateLimits;
  serverInfo(): RouteReply<'serverInfo'>;
}

type Parsed<Name extends RouteName> = {
  [Part in keyof Routes[Name] & ('params' | 'query' | 'body')]: z.output<Routes[Name][Part]>;
};

/** A checked request, with its session where the route needs one. */
export type Call<Name extends RouteName> = Tools &
  Parsed<Name> & { address: string } & (Routes[Name] extends { open: true } ? unknown : Session);

export type Handlers = { [Name in RouteName]: (call: Call<Name>) => Promise<RouteReply<Name>> };
