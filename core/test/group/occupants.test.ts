import { describe, expect, test } from 'vitest';

import {
  changePlayer,
  createGroup,
  EMPTY_LINEUP,
  ensurePlayer,
  finishedResults,
  finishGame,
  type GameSetup,
  historyCsv,
  type Library,
  mergePlayers,
  mergeWarnings,
  namesakesIn,
  playerStats,
  releaseGroup,
  rematchSetup,
  renamedSeat,
  respelledPlayer,
  seatLineup,
  seatOf,
  sharedResult,
  startGame,
  topRivalry,
  undoMerge,
  withTeamCount,
  withTypedNames,
} from '../../src';
import { openClub } from '../setup/club';
import { openGuest } from '../store/guest';

const resultsIn = (library: Library) =>
  finishedResults(library.games.index.summaries.get(), library.rosterOf);

/** One round, in which the seats score these in order. */
function begin(library: Library, setup: GameSetup, scores: number[]) {
  const id = startGame(library, setup);
  const game = () => library.games.log(id).view.get().game!;
  const play = (...drafts: Parameters<Library['appendGame']>[1]) => void library.appendGame(id, drafts);
  play(
    ...game().columns.map(
      ({ id: columnId }, seat) => ({ kind: 'score', columnId, round: 1, value: scores[seat]! }) as const,
    ),
  );
  const result = () => resultsIn(library).find(({ summary }) => summary.id === id)!;
  return {
    id,
    game,
    play,
    result,
    claim: (seat: number | null) =>
      play({ kind: 'claim', columnId: seat === null ? null : game().columns[seat]!.id }),
    finish: () => finishGame(library, game(), {}).then(() => library.games.settle()),
    names: () => [game().columns.map(({ name }) => name), result().lines.map(({ name }) => name)],
  };
}

function typed(library: Library, groupId: string | null, names: string, teams = 0): GameSetup {
  const lineup = withTeamCount(withTypedNames(EMPTY_LINEUP, library.rosterOf(groupId), names), teams);
  return { gameType: null, groupId, seats: seatLineup(library, groupId, lineup) };
}

describe('a guest’s claim', () => {
  async function guestTable(names: string) {
    const { device, library } = await openGuest();
    const table = begin(library, typed(library, null, names), [9, 1]);
    const claim = async (seat: number | null) => (table.claim(seat), device.followClaim(table.game()));
    return { ...table, device, library, claim };
  }

  test('leaves no trace once it is given up', async () => {
    const { library, claim, finish, names, result } = await guestTable('Ana, Ben');
    for (const seat of [1, null, 0]) await claim(seat);
    await finish();
    expect(names()).toEqual([
      ['Ana', 'Ben'],
      ['Ana', 'Ben'],
    ]);
    expect(result().lines.map(({ people }) => people[0]?.userId)).toEqual(['guest', undefined]);
    expect(library.user.displayName).toBe('Ana');
  });

  test.each(['before', 'after'])('made %s the finish makes that player me from then on', async (when) => {
    const { library, claim, finish, game } = await guestTable('Alice, Bob');
    if (when === 'before') await claim(0);
    await finish();
    if (when === 'after') await claim(0);
    for (const setup of [rematchSetup(game()), typed(library, null, 'alice, Bob')]) {
      await begin(library, setup, [9, 1]).finish();
    }
    expect(playerStats(resultsIn(library))).toMatchObject([
      { name: 'Alice', wins: 3 },
      { name: 'Bob', games: 3 },
    ]);
    expect(sharedResult(game(), 'Today').headline).toBe('Alice won');
  });

  test('is what Undo takes back, with the name that it gave', async () => {
    const { device, library, claim, play, game } = await guestTable('Ana, Ben');
    await claim(0);
    play({ kind: 'undo', target: game().undoTarget! });
    await device.followClaim(game());
    expect(game().columns).toMatchObject([{ claimedBy: null, total: 9 }, { total: 1 }]);
    expect(library.user.displayName).toBe('Me');
  });

  test('stays when the column is renamed, which renames only a guest who took their name from it', async () => {
    const { device, library, claim, play, game } = await guestTable('Ana, Ben');
    async function rename(name: string) {
      const [column] = game().columns;
      play({ kind: 'column', columnId: column!.id, ...renamedSeat(library, game(), column, name) });
      await device.followClaim(game());
      return [game().columns[0]?.name, game().columns[0]?.claimedBy, library.user.displayName];
    }
    await claim(0);
    expect(await rename('Annie')).toEqual(['Annie', 'guest', 'Annie']);
    await device.updateProfile({ displayName: 'Anastasia' });
    expect(await rename('Mom')).toEqual(['Mom', 'guest', 'Anastasia']);
  });

  test('names them in a group where they have no name, and leaves a name that they gave', async () => {
    const { device, library, claim } = await guestTable('Ana, Ben');
    const groupIds = [createGroup(library, 'Unnamed'), createGroup(library, 'Named', 'Ana')];
    const ownNames = () => groupIds.map((id) => library.rosterOf(id)?.playerOfUser('guest')?.name);
    const seen = [];
    for (const seat of [0, 1, null]) seen.push((await claim(seat), ownNames()));
    expect(seen).toEqual([
      ['Ana', 'Ana'],
      ['Ben', 'Ana'],
      ['Me', 'Ana'],
    ]);
    await device.updateProfile({ displayName: 'Ana' });
    await device.updateProfile({ displayName: 'Annie' });
    expect(ownNames()).toEqual(['Annie', 'Annie']);
  });

  test('by someone who is seated elsewhere moves them, and leaves both names', async () => {
    const { device, library } = await openGuest();
    await device.updateProfile({ displayName: 'Ben' });
    const { claim, finish, names, result } = begin(library, typed(library, null, 'Ana, Ben'), [9, 1]);
    claim(0);
    await finish();
    expect(names()).toEqual([
      ['Ana', 'Ben'],
      ['Ana', 'Ben'],
    ]);
    expect(result().lines.map(({ people }) => people[0]?.userId)).toEqual(['guest', undefined]);
  });
});

describe('merges and names', () => {
  test('Finish writes nothing but the finish, so undoing a merge gives the win back', async () => {
    const { library, groupId, group } = await openClub();
    const [mom, susan] = ['Mom', 'Susan'].map((name) => ensurePlayer(library, groupId, name)!);
    const { id, finish, names } = begin(library, typed(library, groupId, 'Mom, Eli'), [9, 1]);
    changePlayer(library, susan!, { retired: true });
    mergePlayers(library, mom!, susan!);
    const { entries } = library.games.log(id);
    const before = entries.size;
    await finish();
    expect([entries.size - before, names()[1], group().roster.player(susan!.id)?.retired]).toEqual([
      1,
      ['Susan', 'Eli'],
      false,
    ]);
    undoMerge(library, mom!);
    expect([names()[1], group().roster.player(susan!.id)?.retired]).toEqual([['Mom', 'Eli'], true]);
  });

  test('a merged player can still be retired', async () => {
    const { library, group } = await openClub();
    const named = (name: string) => group().roster.named(name)!;
    mergePlayers(library, named('Cy'), named('Ben'));
    changePlayer(library, named('Ben'), { retired: true });
    expect(named('Ben').retired).toBe(true);
  });

  test('a merge warns of two who have met, and of an account', async () => {
    const { library, groupId, group } = await openClub();
    await begin(library, typed(library, groupId, 'Ben, Cy'), [1, 2]).finish();
    const warnings = (one: string, other: string) =>
      mergeWarnings(resultsIn(library), group().roster.named(one)!, group().roster.named(other)!);
    expect(warnings('Ben', 'Cy')).toEqual([expect.stringContaining('played in 1 game together')]);
    expect(warnings('Ana', 'Cy')).toEqual([expect.stringContaining('Ana has an account')]);
    expect(warnings('Zoë', 'Cy')).toEqual([]);
  });

  test('a team goes by its players’ names of today, unless someone typed one', async () => {
    const { library, groupId, group } = await openClub();
    const table = begin(library, typed(library, groupId, 'Mom, Ben, Pat, Cy', 2), [9, 1]);
    table.play({ kind: 'column', columnId: table.game().columns[1]!.id, teamName: 'Sharks' });
    await table.finish();
    changePlayer(library, group().roster.named('Pat')!, { name: 'Patrick' });
    mergePlayers(library, group().roster.named('Mom')!, group().roster.named('Zoë')!);
    expect(table.names()).toEqual(Array(2).fill(['Zoë & Patrick', 'Sharks']));
    expect(historyCsv([table.result()])).toContain('Patrick,Zoë & Patrick,1');
  });

  test('a partner who gives their name later has it in the team too', async () => {
    const { device, library } = await openGuest();
    const table = begin(library, typed(library, null, 'Me, Ben, Cy, Dee', 2), [9, 1]);
    await table.finish();
    await device.updateProfile({ displayName: 'Ana' });
    expect(table.names()).toEqual(Array(2).fill(['Ana & Cy', 'Ben & Dee']));
  });

  test('a result stays with a renamed player, although someone else now has the old name', async () => {
    const { library, groupId, group } = await openClub();
    const first = begin(library, typed(library, groupId, 'Sam, Ben'), [9, 1]);
    await first.finish();
    changePlayer(library, group().roster.named('Sam')!, { name: 'Samuel' });
    const second = begin(library, typed(library, groupId, 'Sam, Ben'), [9, 1]);
    await second.finish();
    expect([first.names()[1], second.names()[1]]).toEqual([
      ['Samuel', 'Ben'],
      ['Sam', 'Ben'],
    ]);
  });

  test('a new name at two tables at once is one player', async () => {
    const { library, groupId, group } = await openClub();
    const tables = ['Sam, Ben', 'sam, Cy'].map((names) =>
      begin(library, typed(library, groupId, names), [9, 1]),
    );
    for (const { finish } of tables) await finish();
    changePlayer(library, group().roster.named('Sam')!, { name: 'Samuel' });
    expect(playerStats(resultsIn(library))[0]).toMatchObject({ name: 'Samuel', wins: 2 });
  });

  test.each([
    ['sam', 'Sam'],
    ['Jose', 'José'],
  ])('renaming %s to %s respells the player', async (from, to) => {
    const { library } = await openGuest();
    const table = begin(library, typed(library, null, `${from}, Ben`), [9, 1]);
    await table.finish();
    const column = table.game().columns[0]!;
    expect(renamedSeat(library, table.game(), column, to)).toEqual({ label: to });
    changePlayer(library, respelledPlayer(column, to)!, { name: to });
    expect(table.names()).toEqual(Array(2).fill([to, 'Ben']));
    expect(respelledPlayer(column, 'Cy')).toBeUndefined();
  });
});

describe('people from my groups', () => {
  test('are on offer outside them, so that there is one rivalry', async () => {
    const { library, groupId } = await openClub();
    expect(library.rosterOf(null)?.players.map(({ name }) => name)).toEqual(['Me', 'Ben', 'Cy', 'Zoë']);
    for (const setup of [typed(library, groupId, 'Ana, Ben'), typed(library, null, 'Me, ben')]) {
      await begin(library, setup, [9, 1]).finish();
    }
    expect(topRivalry(resultsIn(library), 'guest')).toMatchObject({ opponent: { name: 'Ben' }, games: 2 });
  });

  test('can be made one with a namesake from my own games, and parted again', async () => {
    const { library } = await openGuest();
    await begin(library, typed(library, null, 'Me, Ben'), [9, 1]).finish();
    const groupId = createGroup(library, 'Friday Table');
    await begin(library, typed(library, groupId, 'Me, Ben'), [9, 1]).finish();
    const [{ player, into }] = namesakesIn(library.rosterOf(null)!) as [ReturnType<typeof namesakesIn>[0]];
    const meetings = () => topRivalry(resultsIn(library), 'guest')?.games;
    expect([meetings(), into.groupId]).toEqual([1, groupId]);
    mergePlayers(library, player, into);
    expect(meetings()).toBe(2);
    undoMerge(library, player);
    expect(meetings()).toBe(1);
  });

  test('cannot be made mine by a merge on my shelf', async () => {
    const { library, group } = await openClub();
    mergePlayers(library, library.rosterOf(null)!.playerOfUser('guest')!, group().roster.named('Ben')!);
    expect(library.rosterOf(null)?.playerOfUser('guest')?.name).toBe('Me');
    expect(group().roster.named('Ben')?.linkedUserId).toBeUndefined();
  });

  test('a game that leaves its group is still mine, also once the group is gone', async () => {
    const { library, groupId } = await openClub();
    const table = begin(library, typed(library, groupId, 'Ana, Ben'), [9, 1]);
    await table.finish();
    await begin(library, typed(library, null, 'Me, Ben'), [9, 1]).finish();
    const expectOneOfEach = () =>
      expect(playerStats(resultsIn(library))).toMatchObject([
        { name: 'Me', wins: 2 },
        { name: 'Ben', games: 2 },
      ]);
    await library.moveGame(table.id, null);
    expectOneOfEach();
    await releaseGroup(library, library.groupLog(groupId));
    expectOneOfEach();
  });
});

test('each player has one colour on the card, in the result and on the roster, and mine is my own', async () => {
  const { device, library, groupId, group } = await openClub();
  const color = group().roster.named('Cy')!.color;
  await device.updateProfile({ color });
  const table = begin(library, typed(library, groupId, 'Eli, Cy, Ana, Fay'), [4, 3, 2, 1]);
  const inPlay = table.game().columns.map((column) => column.color);
  await table.finish();
  expect([new Set(inPlay).size, inPlay[2]]).toEqual([4, color]);
  expect(table.result().lines.map((line) => line.color)).toEqual(inPlay);
  expect(['Eli', 'Cy', 'Ana', 'Fay'].map((name) => group().roster.named(name)?.color)).toEqual(inPlay);
  expect(seatOf([group().roster.named('Ana')!]).color).toBe(color);
});
