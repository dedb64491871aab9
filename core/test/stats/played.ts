import { finishedResults, type GameSummary, Roster, summarize } from '../../src';
import { type GameDraft, TestGame } from '../support';

let games = 0;

export function finish(game: TestGame, changes: Partial<GameSummary> = {}): GameSummary {
  return { ...summarize(game.play({ kind: 'finish' }).game), id: `g${++games}`, ...changes };
}

/** One round of a card game, in which each name scores its total. */
export function cardGame(type: string, totals: Record<string, number>) {
  return new TestGame(type, Object.keys(totals)).play(
    ...Object.entries(totals).map(([name, value]): GameDraft => ({
      kind: 'score',
      columnId: name.toLowerCase(),
      round: 1,
      value,
    })),
  );
}

export function played(type: string, totals: Record<string, number>, changes?: Partial<GameSummary>) {
  return finish(cardGame(type, totals), changes);
}

/** Each player's id is their key in `names`. The account "me" is the player `ana`, if there is one. */
export function rosterOf(id: string, names: Record<string, string>) {
  const members = [{ userId: 'me', playerId: 'ana', displayName: 'Ana', color: '#FFB74D' }];
  return new Roster(
    { id, name: id, ownerId: 'me', members, inviteToken: null, createdAt: 0 },
    Object.entries(names).map(([playerId, name]) => ({
      kind: 'player',
      id: playerId,
      updatedAt: 1,
      deviceId: 'device',
      playerId,
      name,
    })),
  );
}

const roster = rosterOf('table', { ana: 'Ana', ben: 'Ben', cy: 'Cy', dee: 'Dee' });

/** Takes summaries newest first, as the store gives them. */
export function resultsOf(...summaries: GameSummary[]) {
  return finishedResults(summaries, () => roster);
}
