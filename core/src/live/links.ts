/** No I or O, which read as digits. */
export const CODE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
export const CODE_LENGTH = 6;
export const NO_LIVE_GAME = 'No live game with that code.';
export const CODE_RULE = 'A code is 6 letters, with no I or O.';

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

/** Pasted text may have a message around its link, and other links too. */
function findLink(
  text: string,
  pattern: RegExp,
): { parts: string[]; origin: string | undefined } | undefined {
  for (const word of text.split(/\s+/)) {
    const parts = pattern.exec(word)?.slice(1);
    if (parts) return { parts, origin: readOrigin(word) };
  }
  return undefined;
}

export function readOrigin(text: string): string | undefined {
  return /https?:\/\/(?:[\w.-]+|\[[\da-f:.]+\])(?::\d{1,5})?(?=[/?#\s]|$)/i.exec(text)?.[0].toLowerCase();
}

export function liveUrl(origin: string, code: string): string {
  return `${origin}/live?code=${code}`;
}

/** Reads a code as people type it (any case, spaces, hyphens), or the link that carries one. */
export function readLiveCode(typed: string): LiveLink | undefined {
  const link = findLink(typed, /(?:[?&]code=|\/live\/|\/app\/watch\/)([a-z\d]+)/i);
  const code = (link?.parts[0] ?? typed)
    .normalize('NFKC')
    .replace(/[\s\p{P}\p{Cf}]/gu, '')
    .toUpperCase();
  const isCode = code.length === CODE_LENGTH && [...code].every((letter) => CODE_LETTERS.includes(letter));
  return isCode ? { code, origin: link?.origin } : undefined;
}

/** The token rides in the fragment, which browsers never send to a server. */
export function inviteUrl(origin: string, groupId: string, inviteToken: string): string {
  return `${origin}/app/invite#${groupId}.${inviteToken}`;
}

export function readInvite(typed: string): InviteLink | undefined {
  const link = findLink(typed, /invite\/?(?:\?[^#]*)?#([\w-]{1,64})\.([\w-]{1,200})/i);
  const [groupId, inviteToken] = link?.parts ?? [];
  return groupId && inviteToken ? { groupId, inviteToken, origin: link?.origin } : undefined;
}
