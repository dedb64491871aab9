import * as z from 'zod';

import { usePreference } from '@/hooks/store/usePreference';

const idsSchema = z.array(z.string());
const REMEMBERED = 200;

/** The suggestions and notices that this user has already answered on this device. */
export function useDismissed(): { isDismissed: (id: string) => boolean; dismiss: (id: string) => void } {
  const [ids = [], setIds] = usePreference('dismissedInGroups', idsSchema);
  return {
    isDismissed: (id) => ids.includes(id),
    dismiss: (id) => setIds([...ids, id].slice(-REMEMBERED)),
  };
}
