import { expect, test } from 'vitest';
import {
  averageTrend,
  finishedResults,
  type GameResult,
  placeCounts,
  playedTypes,
  playerStats,
  publicBoard,
  rankedStats,
  resultText,
  sharedResult,
  standings,
  summarize,
} from '../../src';
import { TestGame } from '../support';
import { cardGame, finish, played, resultsOf, rosterOf } from './played';

const ranked = (results: GameResult[]) =>
  rankedStats(playedTypes(results)[0]!, 'me', (id) => id ?? undefined);

test('both tied winners get a win, and the next place is skipped', () => {
  expect(ranked(resultsOf(played('uno', { Ana: 50, Ben: 50, Cy: 40 })))).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ name: 'Ana', wins: 1, places: [1] }),
      expect.objectContaining({ name: 'Ben', wins: 1, places: [1] }),
      expect.objectContaining({ name: 'Cy', wins: 0, places: [0, 0, 1] }),
    ]),
  );
});

test('a low-wins game ranks the same in stats, in what is shared and on the public board', () => {
  const hearts = cardGame('hearts', { Ana: 1200, Ben: -3, Cy: 7 });
  const stats = ranked(resultsOf(finish(hearts)));

  expect(stats.map(({ name }) => name)).toEqual(['Ben', 'Cy', 'Ana']);
  expect(publicBoard(hearts.game).columns.map(({ place }) => place)).toEqual([3, 1, 2]);
  expect(resultText(sharedResult(hearts.game, 'Mar 4')).split('\n')).toEqual([
    'Hearts · Mar 4 · low score wins',
    expect.stringMatching(/^Ben /),
    '',
    '1st Ben: -3',
    '2nd Cy: 7',
    '3rd Ana: 1,200',
  ]);
});

test('a reopened game leaves the stats until it is finished again, and then counts once', () => {
  const uno = cardGame('uno', { Ana: 10, Ben: 20 }).play({ kind: 'finish' }, { kind: 'reopen' });
  expect(playerStats(resultsOf(summarize(uno.game)))).toEqual([]);

  uno.play({ kind: 'score', columnId: 'ana', round: 1, value: 30 });
  expect(ranked(resultsOf(finish(uno)))).toMatchObject([
    { name: 'Ana', games: 1, wins: 1, average: 30 },
    { name: 'Ben', games: 1, wins: 0, average: 20 },
  ]);
});

test('averages never mix game types, and one type has any spelling', () => {
  const types = playedTypes(
    resultsOf(
      played('skip-bo', { Ana: 500 }),
      played('hearts', { Ana: 10 }),
      played('uno', { Ana: 100 }, { name: 'skipbo' }),
    ),
  );

  expect(types.map((type) => [type.name, ranked(type.results)[0]?.average])).toEqual([
    ['Skip-Bo', 300],
    ['Hearts', 10],
  ]);
  expect(averageTrend(types[0]!, 'user:me')).toEqual([
    { total: 100, average: 100 },
    { total: 500, average: 300 },
  ]);
});

test('a game in which nobody was named lists no game type', () => {
  const game = new TestGame(null, []).play(
    { kind: 'column', columnId: 'a' },
    { kind: 'score', columnId: 'a', round: 1, value: 5 },
  );
  expect(playedTypes(resultsOf(finish(game)))).toEqual([]);
});

test('people who share a name are told apart, and one account is one person in every group', () => {
  const rosters = new Map([
    ['Friday', rosterOf('Friday', { ana: 'Ana', sam: 'Sam', sam2: 'sam' })],
    ['Work', rosterOf('Work', { ana: 'Annie', sam: 'Sam', other: 'Ana' })],
  ]);
  const friday = played('uno', { Ana: 9, Sam: 8, Other: 7 }, { groupId: 'Friday' });
  friday.placings[2]!.playerId = 'sam2';
  const work = played('uno', { Annie: 9, Sam: 1, Ana: 5 }, { groupId: 'Work' });

  const stats = ranked(finishedResults([friday, work], (id) => rosters.get(id!)));
  expect(Object.fromEntries(stats.map(({ label, games }) => [label, games]))).toEqual({
    'Ana (you)': 2,
    'Ana (Work)': 1,
    'Sam (Friday) #1': 1,
    'sam (Friday) #2': 1,
    'Sam (Work)': 1,
  });
});

test('standings span game types: by wins, then by average place', () => {
  const results = resultsOf(
    played('uno', { Cy: 1, Ben: 2, Ana: 3 }),
    played('hearts', { Cy: 1, Dee: 2, Ana: 3, Ben: 4 }),
  );
  expect(standings(results).map(({ person, ...record }) => [person.name, record])).toEqual([
    ['Ana', { games: 2, wins: 1, averagePlace: 2 }],
    ['Cy', { games: 2, wins: 1, averagePlace: 2 }],
    ['Dee', { games: 1, wins: 0, averagePlace: 2 }],
    ['Ben', { games: 2, wins: 0, averagePlace: 3 }],
  ]);
});

test('the last column of a placings table takes in the places after it', () => {
  expect(placeCounts([1, 0, 2, 3, 4], 3)).toEqual([1, 0, 9]);
  expect(placeCounts([5], 3)).toEqual([5, 0, 0]);
});
