import { expect, test } from 'vitest';
import {
  describeLineup,
  EMPTY_LINEUP,
  lineupIn,
  lineupOfSeats,
  lineupProblem,
  playerRange,
  seatLineup,
  sitterKey,
  withNextTeam,
  withPlayerToggled,
  withTeamCount,
  withTypedNames,
} from '../../src';
import { openClub, preset } from './club';

test('typed names find their roster players and keep their order', async () => {
  const { lineup } = await openClub();
  expect(lineup(' zoe ,Dee;\nBEN,,').sitters.map(({ name, player }) => [name, !!player])).toEqual([
    ['Zoë', true],
    ['Dee', false],
    ['Ben', true],
  ]);
});

test('refuses a repeated name, an overlong one and a 65th player', async () => {
  const { lineup, group } = await openClub();
  expect(() => lineup('Dee, dée')).toThrow('Dee is there twice');
  expect(() => withTypedNames(lineup('Zoë'), group().roster, 'Eli, ZOE')).toThrow('Zoë is already playing');
  expect(() => lineup('x'.repeat(81))).toThrow('at most 80 characters');
  expect(() => lineup(Array.from({ length: 65 }, (_, seat) => `P${seat}`).join())).toThrow('at most 64');
});

test('partners sit across, a newcomer joins the smaller team, and a tap moves someone on', async () => {
  const { lineup, group } = await openClub();
  const three = withTeamCount(lineup('Ana, Ben, Cy'), 2);
  const four = withPlayerToggled(three, group().roster.named('Zoë')!);
  expect(describeLineup(four)).toBe('Ana & Cy vs Ben & Zoë');
  expect(describeLineup(withNextTeam(four, sitterKey(four.sitters[3]!)))).toBe('Ana & Cy & Zoë vs Ben');
  expect(withPlayerToggled(four, group().roster.named('Zoë')!)).toEqual(three);
});

test.each([
  ['wizard', 'Ana, Ben', 0, 'Wizard needs at least 3 players. Add 1 more.'],
  ['wizard', 'Ana, Ben, Cy', 0, undefined],
  ['cornhole', 'Ana, Ben, Cy', 0, 'Cornhole has room for 2 sides. Play in teams, or take out 1.'],
  ['cornhole', 'Ana, Ben, Cy', 2, undefined],
  ['cornhole', 'Ana, Ben, Cy, Dee', 3, 'Cornhole has room for 2 sides. Make fewer teams.'],
  ['spades', 'Ana', 2, 'Team 2 has nobody in it.'],
])('%s for %s in %i teams: %s', async (id, names, teams, problem) => {
  const { lineup } = await openClub();
  const type = preset(id);
  expect(lineupProblem(withTeamCount(lineup(names), teams), type.name, playerRange(type))).toBe(problem);
});

test('a typed partner joins the roster at once, a typed single does not, and seats read back', async () => {
  const { library, groupId, group, lineup } = await openClub();
  const seats = seatLineup(library, groupId, withTeamCount(lineup('Ana, Eli, Dee'), 2));
  expect(seats.map(({ label }) => label)).toEqual(['Ana & Dee', 'Eli']);
  expect(seats[0]?.partnerIds).toEqual([group().roster.named('Dee')?.id]);
  expect(group().roster.named('Eli')).toBeUndefined();
  expect(describeLineup(lineupOfSeats([...seats, {}], group().roster))).toBe('Ana & Dee vs Eli');
});

test('the user stays themselves when the game moves from their shelf to a group', async () => {
  const { library, group } = await openClub();
  const onShelf = withTypedNames(EMPTY_LINEUP, library.rosterOf(null), 'Me, ben, Ana');
  const { sitters } = lineupIn(onShelf, group().roster);
  expect(sitters.map(({ player }) => player?.name)).toEqual(['Ana', 'Ben']);
});
