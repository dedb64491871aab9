import { CLOSE_CODES } from '@game-night/core';
import { expect, test } from 'vitest';
import { describeOnEachDatabase, entry, eventually, player, score, signUp, times } from '../support';

describeOnEachDatabase('the socket', (server) => {
  test('messages sent back to back are answered in order', async () => {
    const [ana] = await signUp(server, 'Ana');
    const gameId = await ana.newGame();
    const tap = score('a', 1, 5);
    const socket = await ana.socket({ token: ana.token });
    socket.send({ type: 'subscribe', gameId });
    socket.send({ type: 'entry', gameId, entry: tap });
    socket.send({ type: 'entry', gameId, entry: tap });
    await socket.boardWith([5, 0]);
    await socket.flush();
    expect(socket.texts.slice(0, 2).map((text) => JSON.parse(text).type)).toEqual(['ready', 'subscribed']);
    expect(socket.all('ack')).toEqual(times(2, () => ({ type: 'ack', gameId, entryId: tap.id, head: 3 })));
    expect(socket.all('entry')).toMatchObject([{ gameId, entry: { ...tap, seq: 3, authorId: ana.id } }]);
  });

  test('a bad token closes it', async () => {
    expect(await (await server.guest.socket({ token: 'nope' })).closed).toBe(CLOSE_CODES.signedOut);
  });

  test('a refused entry is named, and the subscription goes on', async () => {
    const [ana] = await signUp(server, 'Ana');
    const gameId = await ana.newGame();
    const socket = await ana.subscribe({ gameId });
    for (const fault of [score('a', 0, 1), player('Bo'), score('a', 1, 1, { term: 3 })]) {
      socket.send({ type: 'entry', gameId, entry: fault });
      expect(await socket.next('error')).toMatchObject({ gameId, entryId: fault.id });
    }
    socket.send({ type: 'entry', gameId, entry: null });
    expect(await socket.next('error')).not.toHaveProperty('gameId');
    await ana.append(gameId, score('b', 1, 2));
    await socket.boardWith([0, 2]);
  });

  test('a lean subscriber gets no boards, and a nudge in place of a large batch', async () => {
    const [ana] = await signUp(server, 'Ana');
    const gameId = await ana.newGame();
    const [lean, full] = await Promise.all([
      ana.subscribe({ gameId, lean: true }),
      ana.subscribe({ gameId }),
    ]);
    await ana.append(gameId, ...times(20, (index) => score('a', index + 1, 1)));
    await ana.append(gameId, ...times(100, (index) => score('b', index + 1, 1)));
    await lean.next('changed');
    await full.boardWith([20, 100]);
    await eventually(() =>
      expect(full.all('entry').map(({ entry }) => entry.seq)).toEqual(times(120, (index) => index + 3)),
    );
    expect([lean.all('entry').length, lean.all('board').length]).toEqual([20, 0]);
  });

  test('subscribing amid writes misses nothing, and unsubscribing stops it', async () => {
    const [ana] = await signUp(server, 'Ana');
    const gameId = await ana.newGame();
    const writing = (async () => {
      for (let round = 1; round <= 30; round++) await ana.append(gameId, score('a', round, 1));
    })();
    const socket = await ana.subscribe({ gameId, lean: true });
    const { entries } = await ana.log(gameId);
    await writing;
    const seqs = () => [...entries, ...socket.all('entry').map(({ entry }) => entry)].map(({ seq }) => seq);
    await eventually(() => expect(new Set(seqs()).size).toBe(32));

    const witness = await ana.subscribe({ gameId });
    socket.send({ type: 'unsubscribe', gameId });
    await socket.flush();
    await ana.append(gameId, score('b', 1, 1));
    await witness.boardWith([30, 1]);
    await socket.flush();
    expect(seqs()).not.toContain(33);
  });

  test('a fresh tap sounds on every device, and a backlog does not', async () => {
    const [ana] = await signUp(server, 'Ana');
    const gameId = await ana.newGame({ gameType: 'bank' });
    const [keeper, spectator] = [
      await ana.subscribe({ gameId, lean: true }),
      await server.guest.watch(await ana.broadcast(gameId)),
    ];

    await ana.append(gameId, ...times(3, () => entry('roll', { total: 5 })), entry('doubles'));
    await ana.append(gameId, entry('doubles'));
    await spectator.next('board', ({ board }) => board.figure.value === '60');

    const stamp = server.clock.now();
    const doubled = entry('doubles', { updatedAt: stamp });
    await ana.append(gameId, doubled);
    await Promise.all([keeper.next('sound'), spectator.next('sound')]);
    const bust = entry('roll', { total: 7, updatedAt: stamp + 60_000 });
    keeper.send({ type: 'entry', gameId, entry: bust });
    await Promise.all([keeper.next('sound'), spectator.next('sound')]);
    expect(keeper.all('sound')).toEqual([
      { type: 'sound', gameId, entryId: doubled.id, sound: 'double' },
      { type: 'sound', gameId, entryId: bust.id, sound: 'bust' },
    ]);
    expect(spectator.all('sound')).toEqual([
      { type: 'sound', sound: 'double' },
      { type: 'sound', sound: 'bust' },
    ]);
  });
});
