import { expect, test } from 'vitest';
import {
  ensurePlayer,
  finishGame,
  matchToRoster,
  moveToGroup,
  QUICK_SETUP,
  type Seat,
  seatOf,
  startGame,
} from '../../src';
import { openClub } from '../setup/club';
import { gameIn } from '../store/guest';

/** A personal quick game, in which the first three columns have scored. */
async function played(club: Awaited<ReturnType<typeof openClub>>, seats: Seat[]) {
  const { library, group } = club;
  const id = startGame(library, { ...QUICK_SETUP, seats });
  const game = () => gameIn(library, id);
  const scored = (await game()).columns.slice(0, 3);
  void library.appendGame(
    id,
    scored.map(({ id: columnId }, value) => ({ kind: 'score', columnId, round: 1, value })),
  );
  const matches = async () => matchToRoster(await game(), group().roster);
  const seated = async () =>
    (await game()).columns.map(({ players }) => players.map(({ name }) => name).join('+'));
  return { game, matches, seated };
}

test('a finished game is matched by account and name, adds who is new, and brings its type', async () => {
  const club = await openClub();
  const { library, groupId, group } = club;
  const { game, matches, seated } = await played(club, [
    { label: 'Me' },
    { label: 'zoe' },
    { label: 'Dee' },
    {},
  ]);
  await finishGame(library, await game(), { name: 'Backyard Nertz' });
  await moveToGroup(library, await game(), groupId, await matches());

  expect(await seated()).toEqual(['Ana', 'Zoë', 'Dee', '']);
  expect(await game()).toMatchObject({ status: 'finished', info: { groupId } });
  expect((await game()).columns.map(({ total }) => total)).toEqual([0, 1, 2, 0]);
  expect(group().gameTypes.map(({ name }) => name)).toEqual(['Backyard Nertz']);
});

test('partners are matched one by one, and an unnamed column adds nobody', async () => {
  const club = await openClub();
  const { library, groupId, group } = club;
  const pair = seatOf(['cy', 'Eli'].map((name) => ensurePlayer(library, null, name)!));
  const { game, matches, seated } = await played(club, [pair, {}]);
  await moveToGroup(library, await game(), groupId, await matches());
  expect(await seated()).toEqual(['Cy+Eli', '']);
  expect(group().roster.players).toHaveLength(5);
  expect(group().gameTypes).toEqual([]);
});

test('one player in two columns is refused, and nothing changes', async () => {
  const club = await openClub();
  const { library, groupId, group } = club;
  const { game, matches } = await played(club, [{ label: 'Dee' }, { label: 'Ben' }, { label: 'BEN' }]);
  await expect(moveToGroup(library, await game(), groupId, await matches())).rejects.toThrow(
    'Ben is in this game twice',
  );
  expect((await game()).info.groupId).toBeNull();
  expect(group().roster.named('Dee')).toBeUndefined();
});
