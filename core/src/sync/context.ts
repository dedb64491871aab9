import type { Call } from '../api/client';
import { Refusal } from '../model/refusal';
import type { Library } from '../store/library';
import type { Lanes } from './lanes';

/** The lane for the profile and the list of groups. No log can have this id. */
export const ACCOUNT_LANE = '/account';

/** What a lane's pass works with. `call` speaks for one session, and rejects once that has ended. */
export interface SyncContext {
  library: Library;
  call: Call;
  lanes: Lanes;
}

/** The server understood and said no, so asking again unchanged is of no use. */
export function isFinalRefusal(error: unknown): error is Refusal {
  return error instanceof Refusal && !['unavailable', 'rate_limited', 'signed_out'].includes(error.code);
}
