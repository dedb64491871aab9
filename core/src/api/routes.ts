import * as z from 'zod';
import {
  changePasswordSchema,
  logInSchema,
  passwordSchema,
  profileSchema,
  signUpSchema,
  userSchema,
} from '../model/account';
import { countSchema, dateSchema, idSchema, labelSchema, nameSchema, storedFields } from '../model/fields';
import { boardSchema, gameInfoSchema, gameSummarySchema } from '../model/game';
import { gameEntrySchema } from '../model/gameEntries';
import { gameTypeSchema } from '../model/gameType';
import { groupInfoSchema, playerSchema, publishedGroupSchema } from '../model/group';
import { groupEntrySchema } from '../model/groupEntries';
import { LIMITS } from '../model/limits';
import { formatNumber } from '../model/wording';
import { playerStatSchema } from '../stats/playerStats';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Set where no token is needed. */
  open?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  reply: z.ZodType;
}

const byId = z.object({ id: idSchema });
const byMember = z.object({ id: idSchema, userId: idSchema });
const byCode = z.object({ code: z.string() });
const done = z.object({});
const session = z.object({ token: z.string(), user: userSchema });
const oneGroup = z.object({ group: publishedGroupSchema });
const head = z.object({ head: countSchema });
const inviteToken = z.string().max(200);
const queryCount = z.coerce.number<number>().int().min(0);

/** Asks for what follows a position. `afterId` is the id last seen there, which exposes a restored server. */
const cursorQuery = z.object({
  after: queryCount.optional(),
  afterId: idSchema.optional(),
  afterReceivedAt: queryCount.optional(),
  limit: queryCount.min(1).optional(),
});

/** `reset` says that the cursor did not match, so the answer starts from the beginning. */
const logPage = head.extend({ reset: z.boolean() });

const batchRule = `A batch holds at most ${formatNumber(LIMITS.batchEntries)} entries.`;

export const storedGameEntrySchema = z.intersection(gameEntrySchema, storedFields);
export const storedGroupEntrySchema = z.intersection(groupEntrySchema, storedFields);

/** The REST API. The server, its OpenAPI document and the app's client all read this table. */
export const ROUTES = {
  health: { method: 'GET', path: '/health', summary: 'Answers when ready', open: true, reply: done },
  serverInfo: {
    method: 'GET',
    path: '/server',
    summary: 'The address to put in links, and how far it reaches',
    open: true,
    reply: z.object({ shareUrl: z.string(), reach: z.enum(['internet', 'wifi', 'computer']) }),
  },

  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account',
    open: true,
    body: signUpSchema,
    reply: session,
  },
  logIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Start a session',
    open: true,
    body: logInSchema,
    reply: session,
  },
  logOut: { method: 'POST', path: '/auth/logout', summary: 'End this session', reply: done },
  getMe: { method: 'GET', path: '/me', summary: 'My account', reply: z.object({ user: userSchema }) },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change my name or colour',
    body: profileSchema.partial(),
    reply: z.object({ user: userSchema }),
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: 'Change my password and end my other sessions',
    body: changePasswordSchema,
    reply: done,
  },
  deleteAccount: {
    method: 'POST',
    path: '/me/delete',
    summary: 'Delete my account and its data',
    body: z.object({ password: passwordSchema }),
    reply: done,
  },

  createGame: {
    method: 'POST',
    path: '/games',
    summary: 'Create a game; repeating the call changes nothing',
    body: z.object({
      id: idSchema,
      gameType: z.union([idSchema, gameTypeSchema]).nullish(),
      groupId: idSchema.nullish(),
      season: labelSchema.nullish(),
      playedAt: dateSchema.optional(),
      deviceId: idSchema.nullish(),
    }),
    reply: z.object({ game: gameInfoSchema }),
  },
  listGames: {
    method: 'GET',
    path: '/games',
    summary: "My games and my groups', or one group's, newest first; pass `next` as `before` for more",
    query: z.object({
      groupId: idSchema.optional(),
      before: z.string().max(100).optional(),
      limit: queryCount.min(1).max(500).optional(),
    }),
    reply: z.object({ games: z.array(gameSummarySchema), next: z.string().nullable() }),
  },
  getGame: {
    method: 'GET',
    path: '/games/:id',
    summary: "A game's board",
    params: byId,
    reply: z.object({ board: boardSchema }),
  },
  deleteGame: {
    method: 'DELETE',
    path: '/games/:id',
    summary: 'Delete a game for good',
    params: byId,
    reply: done,
  },
  moveGame: {
    method: 'PUT',
    path: '/games/:id/group',
    summary: 'Put a game into a group, or with null give it back to its creator',
    params: byId,
    body: z.object({ groupId: idSchema.nullable() }),
    reply: done,
  },
  appendGameEntries: {
    method: 'POST',
    path: '/games/:id/entries',
    summary: 'Store entries, all or none; repeats count once',
    params: byId,
    body: z.object({ entries: z.array(gameEntrySchema).max(LIMITS.batchEntries, batchRule) }),
    reply: head,
  },
  readGameEntries: {
    method: 'GET',
    path: '/games/:id/entries',
    summary: "A game's log",
    params: byId,
    query: cursorQuery,
    reply: logPage.extend({ entries: z.array(storedGameEntrySchema), info: gameInfoSchema }),
  },
  takeOver: {
    method: 'POST',
    path: '/games/:id/take-over',
    summary: 'Start a new term as the keeper',
    params: byId,
    body: z.object({ deviceId: idSchema }),
    reply: z.object({ term: countSchema }),
  },
  claimColumn: {
    method: 'POST',
    path: '/games/:id/claim',
    summary: 'Claim a column for myself, or with null give mine up',
    params: byId,
    body: z.object({ columnId: idSchema.nullable() }),
    reply: done,
  },

  startBroadcast: {
    method: 'POST',
    path: '/games/:id/broadcast',
    summary: 'Get a live code, or carry one on from an earlier game of mine',
    params: byId,
    body: z.object({ carryCode: z.string().max(20).optional() }).nullish(),
    reply: byCode,
  },
  stopBroadcast: {
    method: 'DELETE',
    path: '/games/:id/broadcast',
    summary: 'End the broadcast',
    params: byId,
    reply: z.object({ code: z.string().nullable() }),
  },
  getLive: {
    method: 'GET',
    path: '/live/:code',
    summary: 'The public board',
    open: true,
    params: byCode,
    reply: z.object({ board: boardSchema }),
  },
  getOwnColumn: {
    method: 'GET',
    path: '/live/:code/claim',
    summary: 'The column of a broadcast game whose result will be mine, and whether by my claim',
    params: byCode,
    reply: z.object({ columnId: idSchema.nullable(), claimed: z.boolean() }),
  },
  claimByCode: {
    method: 'POST',
    path: '/live/:code/claim',
    summary: 'Claim a column of a broadcast game, or with null give mine up',
    params: byCode,
    body: z.object({ columnId: idSchema.nullable() }),
    reply: done,
  },

  createGroup: {
    method: 'POST',
    path: '/groups',
    summary: "Create a group; `playerId` names the owner's player where the client will add it",
    body: z.object({ id: idSchema, name: nameSchema, playerId: idSchema.optional() }),
    reply: oneGroup,
  },
  listGroups: {
    method: 'GET',
    path: '/groups',
    summary: 'My groups',
    reply: z.object({ groups: z.array(publishedGroupSchema) }),
  },
  getGroup: { method: 'GET', path: '/groups/:id', summary: 'A group', params: byId, reply: oneGroup },
  updateGroup: {
    method: 'PATCH',
    path: '/groups/:id',
    summary: 'Rename a group or pass it on',
    params: byId,
    body: z.object({ name: nameSchema.optional(), ownerId: idSchema.optional() }),
    reply: oneGroup,
  },
  deleteGroup: {
    method: 'DELETE',
    path: '/groups/:id',
    summary: 'Delete a group and its games',
    params: byId,
    reply: done,
  },
  appendGroupEntries: {
    method: 'POST',
    path: '/groups/:id/entries',
    summary: 'Store entries, all or none; repeats count once',
    params: byId,
    body: z.object({ entries: z.array(groupEntrySchema).max(LIMITS.batchEntries, batchRule) }),
    reply: head,
  },
  readGroupEntries: {
    method: 'GET',
    path: '/groups/:id/entries',
    summary: "A group's log",
    params: byId,
    query: cursorQuery,
    reply: logPage.extend({ entries: z.array(storedGroupEntrySchema), info: groupInfoSchema }),
  },
  readGameChanges: {
    method: 'GET',
    path: '/groups/:id/changes',
    summary: "The group's games that changed after a count; a null summary has left the group",
    params: byId,
    query: cursorQuery,
    reply: z.object({
      changes: z.array(z.object({ gameId: idSchema, summary: gameSummarySchema.nullable() })),
      cursor: z.object({ after: countSchema, afterId: idSchema.optional() }),
      more: z.boolean(),
      reset: z.boolean(),
    }),
  },
  previewInvite: {
    method: 'POST',
    path: '/groups/:id/invite-preview',
    summary: "The group's name, and the players that a newcomer could be",
    open: true,
    params: byId,
    body: z.object({ inviteToken }),
    reply: z.object({
      name: z.string(),
      memberCount: countSchema,
      players: z.array(playerSchema.pick({ id: true, name: true, color: true })),
    }),
  },
  joinGroup: {
    method: 'POST',
    path: '/groups/:id/join',
    summary: 'Join as the given player, or as a new one',
    params: byId,
    body: z.object({ inviteToken, playerId: idSchema.optional() }),
    reply: oneGroup,
  },
  rotateInvite: {
    method: 'POST',
    path: '/groups/:id/rotate-token',
    summary: 'Replace the invite',
    params: byId,
    reply: z.object({ inviteToken }),
  },
  linkMember: {
    method: 'PUT',
    path: '/groups/:id/members/:userId',
    summary: 'Say which player a member is; null makes them a new one',
    params: byMember,
    body: z.object({ playerId: idSchema.nullable() }),
    reply: oneGroup,
  },
  removeMember: {
    method: 'DELETE',
    path: '/groups/:id/members/:userId',
    summary: 'Remove a member, or leave',
    params: byMember,
    reply: done,
  },

  getStats: {
    method: 'GET',
    path: '/stats',
    summary: "Stats of my own games, or of a group's",
    query: z.object({ groupId: idSchema.or(z.literal('')).optional() }),
    reply: z.object({ stats: z.array(playerStatSchema) }),
  },
} as const satisfies Record<string, Route>;

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;
export type RouteReply<Name extends RouteName> = z.output<Routes[Name]['reply']>;
export type RouteInput<Name extends RouteName> = {
  [Part in keyof Routes[Name] & ('params' | 'query' | 'body')]: z.input<Routes[Name][Part]>;
};
