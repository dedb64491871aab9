import { type Device, isRefusal, type Library } from '@game-night/core';
import * as z from 'zod';

export const KEPT_CODE = 'keptLiveCode';
/** The code that the keeper wants for their next game, and the game that has it now. */
export const keptCodeSchema = z.object({ code: z.string(), gameId: z.string() });

/** The kept code, once its game is finished: one still in play keeps its spectators. */
export async function codeToCarry(library: Library): Promise<string | undefined> {
  const kept = library.preferences.get(KEPT_CODE, keptCodeSchema);
  if (!kept) return undefined;
  const { game } = (await library.games.load(kept.gameId)).view.get();
  return game?.status === 'finished' ? kept.code : undefined;
}

/** False for a code that was stopped or has expired. */
export async function isOnAir(device: Device, code: string): Promise<boolean> {
  try {
    await device.callOpen()('getLive', { params: { code } });
    return true;
  } catch (error) {
    if (isRefusal(error, 'not_found')) return false;
    throw error;
  }
}

/** The server gives a new code where it cannot carry the old one. */
export async function startBroadcast(device: Device, gameId: string, carryCode?: string): Promise<string> {
  const { preferences } = device.state.get().library;
  const { code } = await device.online(gameId, 'startBroadcast', {
    params: { id: gameId },
    body: { carryCode },
  });
  if (carryCode) await preferences.set(KEPT_CODE, code === carryCode ? { code, gameId } : undefined);
  return code;
}
