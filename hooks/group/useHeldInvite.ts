import type { InviteLink } from '@game-night/core';
import * as z from 'zod';

import { useDevicePreference } from '@/hooks/store/usePreference';

const inviteSchema = z.object({
  groupId: z.string(),
  inviteToken: z.string(),
  origin: z.string().optional(),
});

type HeldInvite = z.infer<typeof inviteSchema>;

/** The invite being answered. The device holds it, so it outlasts a sign-up and is never a route's param. */
export function useHeldInvite(): [HeldInvite | undefined, (invite: InviteLink | undefined) => void] {
  return useDevicePreference('invite', inviteSchema);
}
