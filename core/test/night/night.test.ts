import { expect, test } from 'vitest';
import {
  addToPlaylist,
  changePlayer,
  createPlaylist,
  deleteCustomGame,
  describeLineup,
  describeNightWinners,
  describeProgress,
  duplicatePlaylist,
  editPlaylist,
  EMPTY_LINEUP,
  endNight,
  fillNightSlot,
  finishGame,
  gamesOfPlaylist,
  type Lineup,
  playAgainInNight,
  progressOfNights,
  QUICK_GAME,
  rankedStandings,
  rematchSetup,
  reopenGame,
  seatLineup,
  startGame,
  startNight,
  tableFor,
  withTeamCount,
} from '../../src';
import { openClub, preset } from '../setup/club';
import { gameIn, openGuest } from '../store/guest';

const FARKLE = { ...QUICK_GAME, id: 'farkle', name: 'Farkle', builtIn: false };

async function openNight(gameTypeIds: string[], teams = 0) {
  const club = await openClub();
  const { library, groupId, group } = club;
  void library.appendGroup(groupId, [{ kind: 'gameType', gameType: FARKLE }]);
  createPlaylist(library, groupId, 'Classics', gameTypeIds);
  const opening = withTeamCount(club.lineup('Ana, Ben, Cy, Dee'), teams);
  const nightId = startNight(library, group(), group().playlists[0]!, opening);
  const progress = () => progressOfNights(group(), library.games.index.summaries.get())[0]!;
  const table = (position: number) => tableFor(group(), progress(), progress().slots[position]!.type!);
  const fill = (position: number, gameId: string | null) =>
    fillNightSlot(library, { groupId, nightId, position }, gameId);

  async function begin(position: number, lineup: Lineup = table(position)) {
    const gameType = progress().slots[position]!.type!;
    const id = startGame(library, { gameType, groupId, seats: seatLineup(library, groupId, lineup) });
    fill(position, id);
    await library.games.settle();
    return id;
  }

  async function finish(id: string, scores = [4, 3, 2, 1]) {
    const { columns } = await gameIn(library, id);
    const cells = columns.flatMap(({ id: columnId, sittingOut }, seat) =>
      sittingOut || scores[seat] === undefined ? [] : { columnId, round: 1, value: scores[seat] },
    );
    await library.appendGame(
      id,
      cells.map((cell) => ({ kind: 'score', ...cell })),
    );
    await finishGame(library, await gameIn(library, id), {});
    await library.games.settle();
    return id;
  }

  return { ...club, nightId, progress, table, fill, begin, finish, says: () => describeProgress(progress()) };
}

test('goes from game to game, past a skipped one, and survives a restart', async () => {
  const night = await openNight(['hearts', 'uno', 'hearts']);
  expect(night.says()).toBe('Game 1 of 3 · Hearts is next');
  const first = await night.begin(0);
  expect(night.says()).toBe('Game 1 of 3 · Hearts is in play');
  await night.finish(first);
  night.fill(1, null);

  await night.library.close();
  const { library } = await openGuest(night.storage);
  const { group } = library.groups.get().get(night.groupId)!;
  const [progress] = progressOfNights(group, library.games.index.summaries.get());
  expect(progress?.slots.map(({ state }) => state)).toEqual(['finished', 'skipped', 'upcoming']);
  expect(progress?.current?.position).toBe(2);
});

test('counts only its own finished games, and follows a reopened one', async () => {
  const { library, groupId, begin, finish, says, progress } = await openNight(['hearts']);
  await finish(startGame(library, { gameType: preset('hearts'), groupId, seats: [{ label: 'Ana' }] }));
  const id = await finish(await begin(0));
  expect(says()).toBe('1 game played');
  await reopenGame(library, id);
  await library.games.settle();
  expect([says(), progress().results]).toEqual(['Game 1 of 1 · Hearts is in play', []]);
});

test('a game in play when the night is ended still counts', async () => {
  const { library, groupId, nightId, begin, finish, says } = await openNight(['hearts', 'uno']);
  const id = await begin(0);
  endNight(library, groupId, nightId);
  expect(says()).toBe('0 games played');
  await finish(id);
  expect(says()).toBe('1 game played');
});

test('neither a deleted game nor a deleted type holds the night up', async () => {
  const { library, begin, says, progress } = await openNight(['hearts', 'farkle', 'uno']);
  await library.deleteGame(await begin(0));
  deleteCustomGame(library, FARKLE);
  expect(progress().slots.map(({ name, state }) => [name, state])).toEqual([
    ['Hearts', 'missing'],
    ['Deleted game', 'upcoming'],
    ['Uno', 'upcoming'],
  ]);
  expect(says()).toBe('Game 3 of 3 · Uno is next');
});

test('ranks by wins, then average place, and lets people share a place', async () => {
  const { begin, finish, progress } = await openNight(['uno', 'uno', 'uno']);
  async function play(position: number, scores: number[]) {
    await finish(await begin(position), scores);
    return rankedStandings(progress().results).map(({ place, person }) => `${place} ${person.name}`);
  }
  await play(0, [4, 3, 2, 1]);
  expect(await play(1, [3, 4, 2, 1])).toEqual(['1 Ana', '1 Ben', '3 Cy', '4 Dee']);
  expect(describeNightWinners(progress().results)).toBe('Ana and Ben share the night');
  expect(await play(2, [1, 2, 3, 4])).toEqual(['1 Ben', '2 Ana', '3 Dee', '4 Cy']);
  expect(describeNightWinners(progress().results)).toBe('Ben wins the night');
});

test('a changed table carries on to the next game', async () => {
  const { begin, finish, table, lineup } = await openNight(['hearts', 'uno', 'skyjo']);
  await finish(await begin(0));
  expect(describeLineup(table(1))).toBe('Ana, Ben, Cy and Dee');
  await finish(await begin(1, lineup('Zoë, Ana')));
  expect(describeLineup(table(2))).toBe('Zoë and Ana');
});

test.each([
  [0, 'Ana, Ben, Cy and Dee'],
  [2, 'Ana & Cy vs Ben & Dee'],
])('after a game of two sides, a night that began in %i teams seats %s', async (teams, names) => {
  const { begin, finish, table } = await openNight(['cornhole', 'hearts', 'pool'], teams);
  await finish(await begin(0, withTeamCount(table(0), 2)));
  expect(describeLineup(table(1))).toBe(names);
  expect(describeLineup(table(2))).toBe('Ana & Cy vs Ben & Dee');
});

test.each([0, 2])('teams made for Spades break up for Hearts, in a night that began in %i', async (teams) => {
  const { begin, finish, table } = await openNight(['spades', 'hearts', 'euchre', 'spades'], teams);
  await finish(await begin(0, withTeamCount(table(0), 2)));
  expect([1, 2, 3].map((position) => describeLineup(table(position)))).toEqual([
    'Ana, Ben, Cy and Dee',
    'Ana & Cy vs Ben & Dee',
    'Ana & Cy vs Ben & Dee',
  ]);
});

test('someone who sat out or was retired is seated neither in the next game nor by Play Again', async () => {
  const { library, group, begin, finish, table } = await openNight(['hearts', 'skyjo']);
  changePlayer(library, group().roster.named('Cy')!, { retired: true });
  expect(describeLineup(table(0))).toBe('Ana, Ben and Dee');
  const id = await begin(0);
  const columnId = (await gameIn(library, id)).columns[1]!.id;
  await library.appendGame(id, [{ kind: 'column', columnId, sittingOut: true }]);
  await finish(id);
  expect(describeLineup(table(1))).toBe('Ana and Dee');
  changePlayer(library, group().roster.named('Dee')!, { retired: true });
  expect(describeLineup(table(1))).toBe('Ana');
  expect(rematchSetup(await gameIn(library, id)).seats).toMatchObject([{ label: 'Ana' }]);
});

test('an empty, deleted or resultless game never displaces a finished one', async () => {
  const { library, begin, finish, says, progress } = await openNight(['uno', 'hearts']);
  await finish(await begin(0));
  const expectUnmoved = () =>
    expect([says(), describeNightWinners(progress().results)]).toEqual([
      'Game 2 of 2 · Hearts is next',
      'Ana wins the night',
    ]);
  const stray = await begin(0);
  expectUnmoved();
  await finish(stray, []);
  expectUnmoved();
  await library.deleteGame(stray);
  expectUnmoved();
});

test('a game that is finished counts, although it was skipped meanwhile', async () => {
  const { begin, finish, fill, says, progress } = await openNight(['uno']);
  const id = await begin(0);
  fill(0, null);
  expect([progress().slots[0]?.state, says()]).toEqual(['skipped', '0 games played']);
  await finish(id);
  expect([progress().slots[0]?.state, says()]).toEqual(['finished', '1 game played']);
});

test('Play Again counts for the night, but not on a later day', async () => {
  const { library, clock, begin, finish, says, progress } = await openNight(['uno', 'hearts']);
  async function again(id: string) {
    const before = await gameIn(library, id);
    const gameId = startGame(library, rematchSetup(before));
    playAgainInNight(library, before, gameId);
    await library.games.settle();
    return gameId;
  }
  const second = await again(await finish(await begin(0)));
  expect(says()).toBe('Game 1 of 2 · Uno is in play');
  await finish(second, [1, 9, 2, 3]);
  expect([says(), describeNightWinners(progress().results)]).toEqual([
    'Game 2 of 2 · Hearts is next',
    'Ben wins the night',
  ]);
  await clock.advance(24 * 3_600_000);
  await finish(await again(second));
  expect(progress().results).toHaveLength(2);
});

test('keeps its games when the playlist is edited or deleted', async () => {
  const { library, group, says } = await openNight(['hearts', 'gone', 'uno']);
  editPlaylist(library, group().playlists[0]!, { deleted: true });
  expect([group().playlists, says()]).toEqual([[], 'Game 1 of 2 · Hearts is next']);
});

test('needs a game and a player', async () => {
  const { library, groupId, group, lineup } = await openClub();
  createPlaylist(library, groupId, 'Empty', ['gone']);
  createPlaylist(library, groupId, 'Short', ['uno']);
  const [empty, short] = group().playlists;
  expect(() => startNight(library, group(), empty!, lineup('Ana'))).toThrow('Add a game');
  expect(() => startNight(library, group(), short!, EMPTY_LINEUP)).toThrow('Pick who is playing');
});

test('two edits made from the same playlist both survive, and a custom game reaches the group', async () => {
  const { library, groupId, group } = await openClub();
  createPlaylist(library, groupId, 'Classics', ['hearts', 'uno']);
  const seen = group().playlists[0]!;
  addToPlaylist(library, seen, FARKLE);
  editPlaylist(library, seen, { name: 'Friday', gameTypeIds: ['uno'] });
  const merged = group().playlists[0]!;
  expect([merged.name, ...gamesOfPlaylist(group(), merged).map((type) => type?.name)]).toEqual([
    'Friday',
    'Uno',
    'Farkle',
  ]);
});

test('a copy takes the next free number, within the length of a name', async () => {
  const { library, groupId, group } = await openClub();
  createPlaylist(library, groupId, '🎲'.repeat(80), ['uno']);
  duplicatePlaylist(library, group(), group().playlists[0]!);
  duplicatePlaylist(library, group(), group().playlists[0]!);
  expect(group().playlists.slice(1)).toMatchObject(
    [2, 3].map((number) => ({ name: `${'🎲'.repeat(78)} ${number}`, gameTypeIds: ['uno'] })),
  );
});
