import { describe, expect, it } from 'vitest';

import {
  createGroup,
  finishGame,
  type Library,
  LIMITS,
  QUICK_GAME,
  QUICK_SETUP,
  reopenGame,
  shareGameType,
  startGame,
} from '../../src';
import { STORAGE_FORMAT } from '../../src/sync/deviceRecord';
import { drainPromises } from './fakes';
import { gameIn, openGuest } from './guest';

async function startNamed(library: Library, names = ['Ana', 'Ben'], groupId: string | null = null) {
  const id = startGame(library, { ...QUICK_SETUP, groupId, seats: names.map((label) => ({ label })) });
  const { columns } = await gameIn(library, id);
  const score = (column: number, round: number, value: number | null) =>
    library.appendGame(id, [{ kind: 'score', columnId: columns[column].id, round, value }]);
  await drainPromises();
  return { id, score };
}

const totalsOf = async (library: Library, id: string) =>
  (await gameIn(library, id)).columns.map((column) => column.total);

describe('storing', () => {
  it('keeps an entry when the app is closed right after it, and lists the game as it stood', async () => {
    const { library, storage } = await openGuest();
    const { id, score } = await startNamed(library);
    expect(await score(1, 1, 7)).toBe(true);

    const reopened = (await openGuest(storage)).library;
    expect(reopened.games.index.summaries.get().map((summary) => summary.headline)).toEqual([
      'Round 1 · Ben leads',
    ]);
    expect(await totalsOf(reopened, id)).toEqual([0, 7]);
  });

  it('loses no saved entry, whichever write the app is killed at', async () => {
    for (let fatalWrite = 1; fatalWrite <= 80; fatalWrite++) {
      const { library, storage } = await openGuest();
      const { id, score } = await startNamed(library);
      let writes = 0;
      let saved = 0;
      storage.fault = () => (++writes >= fatalWrite ? 'hang' : undefined);
      for (let round = 1; round <= 75 && writes < fatalWrite; round++) {
        void score(0, round, 1).then(() => (saved += 1));
        await drainPromises();
      }
      expect((await totalsOf((await openGuest(storage)).library, id))[0]).toBe(saved);
    }
  });

  it('writes no more for a tap in a long game than in a short one', async () => {
    const { library, storage } = await openGuest();
    const { score } = await startNamed(library);
    const bytesFor = async (from: number) => {
      const before = storage.bytesWritten;
      for (let round = from; round < from + 128; round++) await score(0, round, 5);
      return storage.bytesWritten - before;
    };
    const early = await bytesFor(100);
    for (let round = 228; round < 800; round++) await score(0, round, 5);
    expect(await bytesFor(800)).toBeLessThan(early * 1.1);
  });

  it('reads no game log at start-up once the scoring has paused', async () => {
    const { library, storage, clock } = await openGuest();
    await (await startNamed(library)).score(0, 1, 3);
    await clock.advance(1_000);

    const restarted = await openGuest(storage);
    expect(restarted.library.games.index.summaries.get()).toHaveLength(1);
    expect(restarted.storage.keysRead.filter((key) => key.includes('/game/'))).toEqual([]);
  });

  it('shows a failed write, keeps the score, and stores it when there is room', async () => {
    const { library, storage, clock } = await openGuest();
    const { id, score } = await startNamed(library);
    storage.fault = () => 'fail';
    expect(await score(0, 1, 9)).toBe(false);
    expect(library.disk.isFailing.get()).toBe(true);
    expect(await totalsOf(library, id)).toEqual([9, 0]);

    storage.fault = () => undefined;
    await clock.advance(5_000);
    expect(library.disk.isFailing.get()).toBe(false);
    expect(await totalsOf((await openGuest(storage)).library, id)).toEqual([9, 0]);
  });

  it('undoes step by step after a restart, down to the table as it was laid', async () => {
    const { library, storage } = await openGuest();
    const { id, score } = await startNamed(library);
    await score(0, 1, 12);
    await score(0, 1, 21);

    const reopened = (await openGuest(storage)).library;
    const seen = [await totalsOf(reopened, id)];
    for (let target; (target = (await gameIn(reopened, id)).undoTarget);) {
      await reopened.appendGame(id, [{ kind: 'undo', target }]);
      seen.push(await totalsOf(reopened, id));
    }
    expect(seen).toEqual([
      [21, 0],
      [12, 0],
      [0, 0],
    ]);
  });

  it('leaves no trace of a deleted game', async () => {
    const { library, storage } = await openGuest();
    const { id, score } = await startNamed(library, ['Zelda']);
    for (let round = 1; round < 100; round++) await score(0, round, 1);
    await library.deleteGame(id);
    expect([...storage.values].flat().join()).not.toMatch(new RegExp(`${id}|Zelda`));
  });
});

describe('damaged storage', () => {
  it('opens the other games, and keeps the damaged one’s data', async () => {
    const { library, storage, clock } = await openGuest();
    const [broken, whole] = [await startNamed(library), await startNamed(library)];
    await whole.score(0, 1, 4);
    await clock.advance(1_000);
    storage.values.set(`game-night/guest/game/${broken.id}`, '{"chunks":0,"reco');

    const restarted = await openGuest(storage);
    expect((await restarted.library.games.load(broken.id)).view.get().phase).toBe('damaged');
    expect(await totalsOf(restarted.library, whole.id)).toEqual([4, 0]);
    expect([...restarted.storage.values.values()]).toContain('{"chunks":0,"reco');
  });

  it('rebuilds damaged summaries from the logs', async () => {
    const { library, storage, clock } = await openGuest();
    const { id } = await startNamed(library);
    await clock.advance(1_000);
    for (const key of storage.values.keys()) if (key.includes('/summaries/')) storage.values.set(key, '[1');
    expect((await openGuest(storage)).library.games.index.summaries.get()).toMatchObject([{ id }]);
  });

  it('refuses storage from a newer release without touching it', async () => {
    const { storage } = await openGuest();
    storage.values.set('game-night/device/record', JSON.stringify({ format: STORAGE_FORMAT + 1 }));
    await expect(openGuest(storage)).rejects.toThrow('saved by a newer Game Night');
  });
});

describe('limits', () => {
  it('takes the largest score and refuses the next, storing nothing', async () => {
    const { library } = await openGuest();
    const { id, score } = await startNamed(library);
    await score(0, LIMITS.rounds, LIMITS.score);
    expect(() => score(1, 1, LIMITS.score + 1)).toThrow('-9,999,999 to 9,999,999');
    expect(() => score(1, LIMITS.rounds + 1, 1)).toThrow('1 to 1,000');
    expect(await totalsOf(library, id)).toEqual([LIMITS.score, 0]);
  });

  it('seats 64 columns and refuses one more', async () => {
    const { library } = await openGuest();
    const id = startGame(library, { ...QUICK_SETUP, seats: Array(LIMITS.columns).fill({}) });
    expect(() => library.appendGame(id, [{ kind: 'column', columnId: 'more' }])).toThrow(
      'at most 64 columns',
    );
    expect((await gameIn(library, id)).columns).toHaveLength(64);
  });

  it('counts an emoji as one character of a name', async () => {
    const { library } = await openGuest();
    const id = createGroup(library, '🎲'.repeat(80));
    expect(library.groups.get().get(id)?.group.name).toBe('🎲'.repeat(80));
    expect(() => createGroup(library, '🎲'.repeat(81))).toThrow('at most 80 characters');
  });
});

describe('finishing', () => {
  const finishAs = async (library: Library, name: string, names?: string[], groupId?: string) => {
    const { id } = await startNamed(library, names, groupId);
    await finishGame(library, await gameIn(library, id), { name });
    return gameIn(library, id);
  };

  it('counts "skipbo " as the built-in Skip-Bo', async () => {
    const { library } = await openGuest();
    expect((await finishAs(library, 'skipbo ')).name).toBe('Skip-Bo');
    expect(library.groups.get().get(library.shelfId)?.group.gameTypes).toEqual([]);
  });

  it('lists a new name once, however it is typed', async () => {
    const { library } = await openGuest();
    await finishAs(library, 'Oh Hell!');
    expect((await finishAs(library, ' oh  hell')).name).toBe('Oh Hell!');
    expect(library.groups.get().get(library.shelfId)?.group.gameTypes).toMatchObject([{ name: 'Oh Hell!' }]);
  });

  it('does not overwrite a renamed type when its old name is played again', async () => {
    const { library } = await openGuest();
    const groupId = createGroup(library, 'Friday Table');
    const farkle = shareGameType(library, groupId, { ...QUICK_GAME, id: 'farkle', name: 'Farkle' });
    await library.appendGroup(groupId, [{ kind: 'gameType', gameType: { ...farkle, name: 'Zilch' } }]);
    startGame(library, { ...QUICK_SETUP, gameType: farkle, groupId });
    expect(library.groups.get().get(groupId)?.group.gameTypes).toMatchObject([
      { name: 'Zilch' },
      { name: 'Farkle' },
    ]);
  });

  it('matches typed names to the roster and adds the new ones', async () => {
    const { library } = await openGuest();
    const groupId = createGroup(library, 'Friday Table', 'Zoë');
    const game = await finishAs(library, '', [' ZOE', 'Ben', ''], groupId);
    const roster = library.rosterOf(groupId)?.players ?? [];
    expect(roster.map((player) => player.name)).toEqual(['Zoë', 'Ben']);
    expect(game.columns.map((column) => column.players)).toEqual([[roster[0]], [roster[1]], []]);
  });

  it('takes the result away on reopening, and keeps the name', async () => {
    const { library } = await openGuest();
    const { id } = await finishAs(library, 'Hearts');
    await reopenGame(library, id);
    expect(library.games.index.summaries.get()).toMatchObject([{ status: 'reopened', name: 'Hearts' }]);
  });
});
