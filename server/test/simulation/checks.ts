import assert from 'node:assert/strict';

import {
  type Library,
  personalCopyId,
  publicBoard,
  publishedGroup,
  replayGame,
  replayGroup,
} from '@game-night/core';

import type { Phone } from './phone';
import type { Person, SavedEntry, World } from './world';

const asJson = (value: unknown): unknown => JSON.parse(JSON.stringify(value ?? null));

function logsOf(library: Library) {
  // A game that was asked for and refused leaves an empty log, with nothing to send or to excuse.
  const logs = [...library.groupLogs.values(), ...library.games.opened.values()];
  return logs.filter(({ state }) => state.info || state.deleted);
}

/** A log may stay parked only where the server no longer has anywhere to put it. */
function mayStayParked(world: World, logId: string): boolean {
  return world.wasRestored || world.ended.has(logId);
}

/** Returns the entries that the phone keeps and shows as not sent. */
export function checkQueues(world: World, phone: Phone, library: Library): string[] {
  return logsOf(library).flatMap((log) => {
    const { parkedBecause, refused } = log.sync;
    assert(!log.owesServer || parkedBecause, `${phone.name}: the queue of ${log.id} did not drain`);
    const trouble = parkedBecause ?? refused[0]?.reason;
    assert(!trouble || mayStayParked(world, log.id), `${phone.name}: ${log.id} was refused: ${trouble}`);
    return [...(parkedBecause ? log.entries.keys() : []), ...log.refused.keys()];
  });
}

/** A game's id, then those of the personal copies that may have taken its place. */
function homesOf({ logId, person }: SavedEntry): string[] {
  const homes = [logId];
  while (homes.length < 4) homes.push(personalCopyId(homes.at(-1)!, person.id));
  return homes;
}

export function checkNothingLost(world: World, keptOnPhones: Set<string>): void {
  const authors = world.storedAuthors();
  for (const saved of world.saved) {
    const { entryId, person, phone, isGame } = saved;
    const logId = saved.logId === 'shelf-guest' ? `shelf-${person.id}` : saved.logId;
    const homes = isGame ? homesOf(saved) : [logId];
    const author = homes.map((home) => authors.get(`${home}/${entryId}`)).find(Boolean);
    const label = `${phone.name}: ${person.name}'s ${saved.kind} ${entryId} in ${logId}`;
    assert(author === undefined || author === person.id, `${label} was stored as someone else's`);

    // A member's unsent edits to a group go with the membership, which a restore can also take back.
    const isExcused = isGame
      ? homes.some((home) => world.ended.has(home) || (world.wasRestored && phone.evicted.has(home)))
      : world.ended.has(`${logId}/${person.id}`) ||
        (world.wasRestored && world.joined.has(`${logId}/${person.id}`));
    assert(author || isExcused || keptOnPhones.has(entryId), `${label} was lost`);
  }
}

export function checkNothingCrossed(world: World): void {
  for (const [gameId, owner] of world.privateGames) {
    for (const phone of world.phones) {
      for (const [key, value] of phone.stored) {
        const isOthers = key.startsWith('game-night/account/') && !key.includes(owner.id);
        assert(
          !isOthers || !(key + value).includes(gameId),
          `${phone.name}: ${key} holds ${owner.name}'s game`,
        );
      }
    }
  }
}

/** On a phone, its user's own player wears their colour. */
function asAnyoneSees(library: Library, groupId: string) {
  const { state, entries } = library.groupLogs.get(groupId)!;
  return replayGroup(state.info!, entries.values());
}

export async function checkListsAgree(world: World, phone: Phone, person: Person): Promise<string[]> {
  const library = phone.library!;
  const read = await world.readerFor(person);
  const isParked = (id: string) => logsOf(library).some((log) => log.id === id && log.sync.parkedBecause);

  const { groups } = await read('listGroups', {});
  const held = [...library.groups.get().values()].filter(
    ({ group }) => group.id !== library.shelfId && !isParked(group.id),
  );
  const byId = <Item extends { id: string }>(items: Item[]) =>
    asJson(items.toSorted((a, b) => (a.id < b.id ? -1 : 1)));
  assert.deepEqual(
    byId(held.map(({ group }) => publishedGroup(asAnyoneSees(library, group.id)))),
    byId(groups),
    `${phone.name}: groups differ`,
  );

  const { games } = await read('listGames', { query: { limit: 500 } });
  // The server does not announce each score of a game in progress.
  // A restore can bring back a game that the phone saw go, deleted or replaced by a copy. It need not list that.
  const isRevived = (id: string) =>
    world.wasRestored && (world.ended.has(id) || library.games.isHeld(personalCopyId(id, person.id)));
  const settled = (summaries: typeof games) =>
    byId(
      summaries
        .filter(({ id, groupId }) => !isParked(id) && !isParked(groupId ?? '') && !isRevived(id))
        .map((game) =>
          game.status === 'finished' ? game : { id: game.id, groupId: game.groupId, status: game.status },
        ),
    );
  assert.deepEqual(
    settled(library.games.index.summaries.get()),
    settled(games),
    `${phone.name}: history differs`,
  );
  return games.filter(({ id, groupId }) => !isRevived(id) && !isParked(groupId ?? '')).map(({ id }) => id);
}

export async function checkGameAgrees(world: World, phone: Phone, person: Person, id: string): Promise<void> {
  const read = await world.readerFor(person);
  const { entries, info } = await read('readGameEntries', { params: { id }, query: {} });
  const log = phone.library!.games.log(id);
  const numbered = (held: Iterable<{ id: string; seq?: number }>) =>
    [...held].map(({ id, seq }) => `${seq} ${id}`).sort();
  assert.deepEqual(
    numbered(log.entries.values()),
    numbered(entries),
    `${phone.name}: the log of ${id} differs`,
  );
  assert.deepEqual(asJson(publicBoard(log.replay!.game())), asJson(publicBoard(replayGame(info, entries))));
}
