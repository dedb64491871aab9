import assert from 'node:assert/strict';

import {
  createGroup,
  finishGame,
  type Game,
  type Group,
  isKeptBy,
  isShelfId,
  type Library,
  reopenGame,
  type ScorecardDetail,
  seatOf,
  startGame,
} from '@game-night/core';

import type { Phone } from './phone';
import type { World } from './world';

export type Action = (world: World, phone: Phone, library: Library) => unknown;

/** Makes a change, and notes each of its entries once the phone says that it is stored. */
async function writing(world: World, phone: Phone, library: Library, change: () => unknown): Promise<void> {
  const logs = () => [...library.games.opened.values(), ...library.groupLogs.values()];
  const before = new Set(logs().flatMap((log) => [...log.unsent.keys()]));
  change();
  const person = world.people.find(({ id }) => id === library.user.id) ?? phone.person;
  const notes = logs().map(async (log) => {
    const fresh = [...log.unsent.values()].filter(({ id }) => !before.has(id));
    if (fresh.length === 0) return;
    world.trace(phone.name, 'wrote', log.id, fresh.map(({ id, kind }) => `${kind}:${id}`).join(' '));
    if (!(await log.record([]))) return;
    const isGame = !library.groupLogs.has(log.id);
    for (const { id: entryId, kind } of fresh)
      world.saved.push({ logId: log.id, isGame, entryId, kind, person, phone });
  });
  await Promise.all(notes);
}

function groupsOf(library: Library): Group[] {
  return [...library.groups.get().values()].map(({ group }) => group).filter(({ id }) => !isShelfId(id));
}

/** Opens a game from the phone's list and acts on it. */
function onGame(act: (world: World, phone: Phone, library: Library, game: Game) => unknown): Action {
  return async (world, phone, library) => {
    const summary = world.dice.pick(library.games.index.summaries.get());
    if (!summary) return;
    phone.show(summary.id);
    const { game } = (await library.games.load(summary.id)).view.get();
    if (game && phone.library === library) await act(world, phone, library, game);
  };
}

function asKeeper(change: (world: World, library: Library, game: Game) => unknown): Action {
  return onGame(async (world, phone, library, game) => {
    if (isKeptBy(game, library.user.id, library.deviceId)) {
      await writing(world, phone, library, () => change(world, library, game));
    } else {
      const { deviceId } = library;
      if (world.dice.chance(0.5))
        await phone.device?.online(game.id, 'takeOver', { params: game, body: { deviceId } });
    }
  });
}

function onGroup(act: (world: World, phone: Phone, library: Library, group: Group) => unknown): Action {
  return (world, phone, library) => {
    const group = world.dice.pick(groupsOf(library));
    return group && act(world, phone, library, group);
  };
}

const score = asKeeper(({ dice }, library, game) => {
  for (let taps = 1 + dice.below(dice.chance(0.05) ? 80 : 3); taps > 0 && game.columns.length > 0; taps--) {
    const cell = { columnId: dice.pick(game.columns)!.id, round: 1 + dice.below(3), value: dice.below(50) };
    void library.appendGame(game.id, [{ kind: 'score', ...cell }]);
    const { rounds } = library.games.log(game.id).view.get().game!.detail as ScorecardDetail;
    assert.equal(
      rounds[cell.round - 1]?.cells.get(cell.columnId)?.value,
      cell.value,
      'a new score did not show',
    );
  }
});

const start: Action = (world, phone, library) =>
  writing(world, phone, library, () => {
    const group = world.dice.chance(0.75) ? world.dice.pick(groupsOf(library)) : undefined;
    const seats = [
      ...(group?.roster.players.slice(0, 3) ?? []).map((player) => seatOf([player])),
      { label: 'Dee' },
    ];
    const id = startGame(library, { gameType: null, groupId: group?.id ?? null, seats });
    if (!group)
      world.privateGames.set(id, world.people.find(({ id }) => id === library.user.id) ?? phone.person);
    phone.show(id);
  });

export const makeGroup: Action = (world, phone, library) =>
  writing(world, phone, library, () => createGroup(library, 'Friday Table'));

export const join: Action = async (world, phone, { user }) => {
  const invited = world.phones.flatMap(({ library }) => (library ? groupsOf(library) : []));
  const group = world.dice.pick(invited.filter(({ inviteToken }) => inviteToken));
  const body = { inviteToken: group?.inviteToken ?? '' };
  if (!group || group.ownerId === user.id) return;
  world.joined.add(`${group.id}/${user.id}`);
  await phone.device?.online(null, 'joinGroup', { params: group, body });
};

/** Each with how often it happens. */
export const USER_ACTIONS: Record<string, [weight: number, Action]> = {
  start: [8, start],
  score: [26, score],
  undo: [
    3,
    asKeeper(
      (_, library, { id, undoTarget }) =>
        undoTarget && library.appendGame(id, [{ kind: 'undo', target: undoTarget }]),
    ),
  ],
  finishOrReopen: [
    7,
    asKeeper((_, library, game) =>
      game.status === 'finished'
        ? reopenGame(library, game.id)
        : finishGame(library, game, { name: 'Oh Hell' }),
    ),
  ],
  claim: [
    2,
    onGame(({ dice }, phone, _, game) =>
      phone.device?.online(game.id, 'claimColumn', {
        params: game,
        body: { columnId: dice.pick(game.columns)?.id ?? null },
      }),
    ),
  ],
  move: [
    2,
    onGame((world, _, library, game) => {
      if (game.info.createdBy !== library.user.id) return undefined;
      world.privateGames.delete(game.id);
      return library.moveGame(game.id, world.dice.pick(groupsOf(library))?.id ?? null);
    }),
  ],
  deleteGame: [
    1,
    onGame((world, _, library, game) => {
      if (game.info.createdBy !== library.user.id) return undefined;
      world.ended.add(game.id);
      return library.deleteGame(game.id);
    }),
  ],
  makeGroup: [1, makeGroup],
  join: [3, join],
  editGroup: [
    8,
    onGroup((world, phone, library, group) =>
      writing(world, phone, library, () => {
        const word = `w${world.dice.below(100)}`;
        const before = group.playlists[0] ?? { name: 'Friday', gameTypeIds: [] };
        const drafts = [
          { kind: 'player', playerId: library.platform.newId(), name: word },
          { kind: 'houseRules', text: word },
          {
            kind: 'playlist',
            playlistId: 'list',
            name: before.name,
            gameTypeIds: [...before.gameTypeIds, word],
            before,
          },
        ] as const;
        return library.appendGroup(group.id, [structuredClone(world.dice.pick(drafts)) as never]);
      }),
    ),
  ],
  removeMember: [
    2,
    onGroup((world, phone, library, { id, ownerId, members }) => {
      const others = members.filter(({ userId }) => userId !== ownerId);
      const userId = ownerId === library.user.id ? world.dice.pick(others)?.userId : library.user.id;
      if (!userId) return undefined;
      world.ended.add(`${id}/${userId}`);
      return phone.device?.online(id, 'removeMember', { params: { id, userId } });
    }),
  ],
  signIn: [6, (_, phone) => phone.signIn()],
  switchAccount: [
    2,
    async (world, phone) => {
      const { device } = phone;
      const hasGuestData = [...phone.stored.keys()].some((key) =>
        /^game-night\/guest\/(game|group\/(?!shelf))/.test(key),
      );
      if (!device || device.state.get().mode === 'guest' || hasGuestData) return;
      const person = world.dice.pick(world.people)!;
      phone.person = person;
      await phone.signIn(person);
    },
  ],
};
