import { finishGame, QUICK_SETUP, seatOf, startGame } from '@game-night/core';
import { describe, expect, it } from 'vitest';

import type { Phone } from './phone';
import {
  ana,
  ben,
  goOffline,
  groupId,
  libraryOf,
  score,
  settled,
  startShared,
  viewOn,
  wait,
  world,
} from './scene';

describe('a restored server', () => {
  const statusOn = (phone: Phone) => libraryOf(phone).games.index.summaries.get()[0]?.status;

  async function restoreAndRestart(phone: Phone) {
    await wait();
    phone.kill();
    await world.restore(world.backup!, false);
    await wait(5_000);
  }

  it('is sent a game again that had moved to a group whose changes were not yet read', async () => {
    world.takeBackup();
    const id = startGame(libraryOf(ana), QUICK_SETUP);
    await wait();
    await score(ana, id, 0, 1, 4);
    await finishGame(libraryOf(ana), viewOn(ana, id).game!, {});
    await wait(3_000);
    ana.network.silenceSockets();
    await libraryOf(ana).moveGame(id, groupId);
    await restoreAndRestart(ana);

    expect(libraryOf(ben).games.index.summaries.get()).toMatchObject([{ id, groupId, status: 'finished' }]);
  });

  it('takes back a finish that a follower had seen only in the game’s log', async () => {
    const id = await startShared();
    world.takeBackup();
    ben.network.silenceSockets();
    await finishGame(libraryOf(ana), viewOn(ana, id).game!, {});
    await wait(500);
    goOffline(ana);
    ben.show('another');
    ben.show(id);
    await wait();
    expect(statusOn(ben)).toBe('finished');
    await restoreAndRestart(ben);

    expect(statusOn(ben)).toBe('active');
  });

  it('refuses the scores of a lost take-over together, and the device keeps them', async () => {
    const id = startGame(libraryOf(ana), { ...QUICK_SETUP, groupId });
    await wait();
    world.takeBackup();
    const seat = seatOf([libraryOf(ana).rosterOf(groupId)!.named('ben')!]);
    await settled(libraryOf(ana).appendGame(id, [{ kind: 'column', columnId: 'bens', ...seat }]));
    goOffline(ana);
    ben.show(id);
    const body = { deviceId: libraryOf(ben).deviceId };
    await settled(ben.device!.online(id, 'takeOver', { params: { id }, body }));
    for (let round = 1; round <= 200; round++) await score(ben, id, 0, round, 1);
    await restoreAndRestart(ben);

    const { waiting, refused } = viewOn(ben, id);
    expect([waiting, refused.length]).toEqual([0, 201]);
  });
});
