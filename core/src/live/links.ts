/** No I or O, which read as digits. */
export const CODE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
export const CODE_LENGTH = 6;
export const NO_LIVE_GAME = 'No live game with that code.';

export interface LiveLink {
  code: string;
  /** The server that a pasted or scanned link names. */
  origin: string | undefined;
}

export interface InviteLink {
  groupId: string;
  inviteToken: string;
  origin: string | undefined;
}

/** Finds the link in pasted text, which may have a message around it. */
function originOf(text: string): string | undefined {
  return /https?:\/\/[^\s/?#]+/i.exec(text)?.[0].toLowerCase();
}

export function liveUrl(origin: string, code: string): string {
  return `${origin}/live?code=${code}`;
}

/** Reads a code as people type it (any case, spaces, hyphens), or the link that carries one. */
export function readLiveCode(typed: string): LiveLink | undefined {
  const linked = /(?:[?&]code=|\/live\/)([a-z]+)/i.exec(typed)?.[1];
  const code = (linked ?? typed)
    .normalize('NFKC')
    .replace(/[\s\p{P}\p{Cf}]/gu, '')
    .toUpperCase();
  const isCode = code.length === CODE_LENGTH && [...code].every((letter) => CODE_LETTERS.includes(letter));
  return isCode ? { code, origin: originOf(typed) } : undefined;
}

/** The token rides in the fragment, which browsers never send to a server. */
export function inviteUrl(origin: string, groupId: string, inviteToken: string): string {
  return `${origin}/app/invite#${groupId}.${inviteToken}`;
}

export function readInvite(typed: string): InviteLink | undefined {
  const [, groupId, inviteToken] = /invite\/?(?:\?[^\s#]*)?#([\w-]{1,64})\.([\w-]{1,200})/i.exec(typed) ?? [];
  return groupId && inviteToken ? { groupId, inviteToken, origin: originOf(typed) } : undefined;
}
