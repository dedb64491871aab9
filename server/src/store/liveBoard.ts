import { type Board, isRefusal, publicBoard } from '@game-night/core';
import type { BroadcastRow } from '../db/schema';
import { noLiveGame, requireBroadcast } from './broadcasts';
import { gameWithRoster, requireGame } from './games';
import type { Reader } from './store';

export interface LiveBoard extends BroadcastRow {
  homeId: string;
  board: Board;
}

export async function readLiveBoard(reader: Reader, typedCode: string): Promise<LiveBoard> {
  const broadcast = await requireBroadcast(reader, typedCode);
  try {
    const game = await requireGame(reader, broadcast.gameId);
    return { ...broadcast, homeId: game.homeId, board: publicBoard(await gameWithRoster(reader, game)) };
  } catch (error) {
    // Another node may have deleted the game since the first query.
    throw isRefusal(error, 'deleted') ? noLiveGame() : error;
  }
}
