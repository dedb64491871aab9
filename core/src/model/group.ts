import * as z from 'zod';
import { profileSchema } from './account';
import { colorSchema, dateSchema, idSchema, nameSchema } from './fields';
import { playlistContentSchema } from './groupEntries';

const memberSchema = profileSchema.extend({ userId: idSchema, playerId: idSchema });
export type Member = z.infer<typeof memberSchema>;

/** What grants access to a group. The server keeps it in tables, outside the log. */
export const groupInfoSchema = z.object({
  id: idSchema,
  name: nameSchema,
  ownerId: idSchema,
  members: z.array(memberSchema),
  /** Null until the server has the group, and for a shelf. */
  inviteToken: z.string().nullable(),
  createdAt: dateSchema,
});
export type GroupInfo = z.infer<typeof groupInfoSchema>;

export const playerSchema = z.object({
  id: idSchema,
  name: z.string(),
  color: colorSchema,
  retired: z.boolean(),
  linkedUserId: idSchema.optional(),
  groupId: idSchema,
});
export type Player = z.infer<typeof playerSchema>;

const playlistSchema = playlistContentSchema.extend({ id: idSchema, groupId: idSchema });
export type Playlist = z.infer<typeof playlistSchema>;

export const publishedGroupSchema = groupInfoSchema.extend({
  memberIds: z.array(idSchema),
  houseRules: z.string(),
  roster: z.array(playerSchema),
  playlists: z.array(playlistSchema),
});
export type PublishedGroup = z.infer<typeof publishedGroupSchema>;

const SHELF_PREFIX = 'shelf-';

/** The player who stands for its owner on a shelf. It has no entry, and follows their profile. */
export const SHELF_SELF = 'me';

/** A shelf is the one-member group that holds a person's own players, game types and games. */
export function shelfIdOf(userId: string): string {
  return SHELF_PREFIX + userId;
}

export function isShelfId(groupId: string): boolean {
  return groupId.startsWith(SHELF_PREFIX);
}
