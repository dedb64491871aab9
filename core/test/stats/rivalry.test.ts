import { expect, test } from 'vitest';
import { hasPlaced, headToHead, topRivalry } from '../../src';
import { played, resultsOf } from './played';

test('my rival is my most frequent opponent, and the better place wins whoever took the game', () => {
  const results = resultsOf(
    played('uno', { Ana: 5, Cy: 9, Ben: 1 }),
    played('hearts', { Ana: 5, Ben: 1 }),
    played('uno', { Ana: 5, Ben: 5 }),
    played('uno', { Ana: 6, Ben: 5 }),
    played('uno', { Cy: 6, Ben: 5 }),
  );

  expect(topRivalry(results, 'me')).toMatchObject({
    opponent: { name: 'Ben' },
    games: 4,
    wins: 2,
    losses: 1,
    ties: 1,
  });
  expect(headToHead(results, 'player:table:ben', 'user:me')).toEqual({
    games: 4,
    wins: 1,
    losses: 2,
    ties: 1,
  });
  expect(headToHead(results, 'user:me', 'player:table:dee').games).toBe(0);
});

test('of opponents met equally often, the latest is the rival', () => {
  const results = resultsOf(played('uno', { Ana: 1, Cy: 2 }), played('uno', { Ana: 1, Ben: 2 }));
  expect(topRivalry(results, 'me')?.opponent.name).toBe('Cy');
});

test('teammates are not rivals', () => {
  const pairs = played('spades', { Ana: 9, Cy: 1 });
  Object.assign(pairs.placings[0]!, { playerId: 'ana', partnerIds: ['ben'] });
  const results = resultsOf(pairs, pairs, played('uno', { Ana: 1, Ben: 2 }));

  expect(topRivalry(results, 'me')).toMatchObject({ opponent: { name: 'Cy' }, wins: 2 });
  expect(headToHead(results, 'user:me', 'player:table:ben')).toEqual({
    games: 1,
    wins: 0,
    losses: 1,
    ties: 0,
  });
});

test('without a column, or without an opponent, there is no rivalry', () => {
  const watched = resultsOf(played('uno', { Ben: 1, Cy: 2 }));
  const alone = resultsOf(played('golf', { Ana: 1 }));

  expect([topRivalry(watched, 'me'), hasPlaced(watched, 'me')]).toEqual([undefined, false]);
  expect([topRivalry(alone, 'me'), hasPlaced(alone, 'me')]).toEqual([undefined, true]);
});
