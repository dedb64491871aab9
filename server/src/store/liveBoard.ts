import { type Board, isRefusal, publicBoard } from '@game-night/core';
import { noLiveGame, requireBroadcast } from './broadcasts';
import { gameWithRoster, requireGame } from './games';
import type { Reader } from './store';

export async function readLiveBoard(reader: Reader, typedCode: string): Promise<Board> {
  const { gameId } = await requireBroadcast(reader, typedCode);
  try {
    return publicBoard(await gameWithRoster(reader, await requireGame(reader, gameId)));
  } catch (error) {
    // Another node may have deleted the game since the first query.
    throw isRefusal(error, 'deleted') ? noLiveGame() : error;
  }
}
