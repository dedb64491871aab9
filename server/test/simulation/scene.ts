// Gives each test of a file that imports it a fault-free world, in which Ana and Ben share a group.
import { createGroup, type Library, seatOf, startGame } from '@game-night/core';
import { afterEach, beforeEach, expect } from 'vitest';

import type { Phone } from './phone';
import { World } from './world';

export let world: World;
export let ana: Phone, ben: Phone, guest: Phone;
export let groupId: string;

export const libraryOf = (phone: Phone): Library => phone.library!;
export const viewOn = (phone: Phone, id: string) => libraryOf(phone).games.log(id).view.get();
export const totalsOn = (phone: Phone, id: string) =>
  viewOn(phone, id).game?.columns.map(({ total }) => total);
export const wait = (milliseconds = 1_500) => world.clock.advance(milliseconds);

export async function settled<Result>(action: Promise<Result>): Promise<Result> {
  action.catch(() => undefined);
  await wait();
  return action;
}

export function score(phone: Phone, id: string, column: number, round: number, value: number) {
  const columnId = viewOn(phone, id).game!.columns[column].id;
  return libraryOf(phone).appendGame(id, [{ kind: 'score', columnId, round, value }]);
}

export function goOffline({ network }: Phone) {
  network.isDown = true;
  network.silenceSockets();
}

export function goOnline(phone: Phone) {
  phone.network.isDown = false;
  phone.device!.wake();
}

/** A group game with Ana and Ben seated, open on both phones. */
export async function startShared(keeper = ana) {
  const seats = libraryOf(keeper)
    .rosterOf(groupId)!
    .players.map((player) => seatOf([player]));
  const id = startGame(libraryOf(keeper), { gameType: null, groupId, seats });
  await wait();
  for (const phone of [ana, ben]) phone.show(id);
  await wait();
  return id;
}

beforeEach(async () => {
  world = new World(1, false);
  await world.start();
  [ana, ben, , guest] = world.phones;
  await settled(Promise.all([ana.signIn(), ben.signIn()]));
  groupId = createGroup(libraryOf(ana), 'Friday Table');
  await wait();
  const inviteToken = libraryOf(ana).groups.get().get(groupId)!.group.inviteToken!;
  await settled(ben.device!.online(null, 'joinGroup', { params: { id: groupId }, body: { inviteToken } }));
});

afterEach(async () => {
  await world.stop();
  expect(world.failures).toEqual([]);
});
