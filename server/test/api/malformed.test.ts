import { LIMITS, type Route, type RouteName, ROUTES } from '@game-night/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { column, describeOnEachDatabase, entry, newId, PASSWORD, player, score, signUp } from '../support';

const SEED = 20_270_106;

const oddValue = fc.oneof(
  fc.constantFrom(
    null,
    '',
    '\0',
    'a\0b',
    '\ud800',
    '__proto__',
    "' or 1=1 --",
    'x'.repeat(3_000),
    true,
    [],
    {},
  ),
  fc.constantFrom(-1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, LIMITS.stamp),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.constant(undefined),
);

function pathsIn(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);
}

/** A sound input with one part spoiled gets further into the server than noise does. */
function spoiled<Input>(input: Input, pick: number, value: unknown): Input {
  const paths = pathsIn(input);
  const copy = structuredClone(input);
  const path = paths[pick % paths.length];
  const parent = path.slice(0, -1).reduce((part, key) => part[key], copy as never);
  Object.assign(parent, { [path.at(-1)!]: value });
  return copy;
}

const anySpoiling = (numRuns: number) => fc.sample(fc.tuple(fc.nat(), oddValue), { seed: SEED, numRuns });

/** A URL cannot carry half a surrogate pair. */
const asText = (parts: object) =>
  Object.fromEntries(
    Object.entries(parts).map(([key, value]) => [
      key,
      Buffer.from(typeof value === 'string' ? value : `${JSON.stringify(value)}`).toString(),
    ]),
  );

describeOnEachDatabase('malformed input', (server) => {
  const takesInput = Object.entries<Route>(ROUTES).filter(
    ([, route]) => route.params ?? route.query ?? route.body,
  );

  test.each(takesInput)('%s answers without failing', async (name, route) => {
    const [ana] = await signUp(server, 'Ana');
    const groupId = await ana.newGroup();
    const gameId = await ana.newGame({ groupId });
    const [code, { inviteToken }] = [await ana.broadcast(gameId), await ana.group(groupId)];
    const isGroup = route.path.startsWith('/groups');
    const gameType = {
      id: 'own',
      name: 'Own',
      winDirection: 'low',
      rulesKey: 'bank',
      rounds: 3,
      options: { deck: 52 },
    };
    const only = (schema: Route['body'], fields: object) => {
      const shape = (schema as Route['query'])?.shape ?? fields;
      return schema && Object.fromEntries(Object.entries(fields).filter(([key]) => key in shape));
    };

    for (const [pick, value] of anySpoiling(60)) {
      const entries = isGroup
        ? [player('Bo'), entry('gameType', { gameType })]
        : [column('c'), score('a', 1, 1, { term: 0 })];
      const fields = {
        ...{
          email: `${newId()}@example.com`,
          password: 'not the password',
          newPassword: PASSWORD,
          displayName: 'Bo',
          color: '#112233',
        },
        ...{
          id: newId(),
          name: 'Club',
          groupId,
          gameType,
          season: '2027',
          playedAt: 1,
          deviceId: 'd',
          ownerId: ana.id,
        },
        ...{ entries, inviteToken, playerId: 'Bo', columnId: 'a', carryCode: code },
      };
      const sound = JSON.parse(
        JSON.stringify({
          params: only(route.params, { id: isGroup ? groupId : gameId, userId: ana.id, code }),
          query: only(route.query, {
            groupId,
            after: 1,
            afterId: 'a',
            afterReceivedAt: 1,
            limit: 5,
            before: '5.a',
          }),
          body: only(route.body, fields),
        }),
      );
      const { params, query, body } = spoiled(sound, pick, value);
      const input = { params: asText(params ?? {}), query: asText(query ?? {}), body };
      if (Object.values(input.params).some((part) => /^\.*$/.test(part))) continue;
      const { status } = await ana.attempt(name as RouteName, input);
      expect(status, JSON.stringify(input)).toBeLessThan(500);
    }
    // Whatever was stored can still be read.
    await Promise.all([ana.call('listGames'), ana.call('listGroups'), ana.call('getStats')]);
  });

  test('a body or an address that cannot be read gets a refusal', async () => {
    const post = (path: string, body: string, type = 'application/json') =>
      fetch(server.url + path, { method: 'POST', body, headers: { 'content-type': type } });
    const answers = await Promise.all([
      post('/auth/login', '{"email'),
      post('/auth/login', ''),
      post('/auth/login', 'email=a', 'application/x-www-form-urlencoded'),
      post('/auth/login', '{}', ';;'),
      post('/auth/login', '['.repeat(200_000) + ']'.repeat(200_000)),
      fetch(`${server.url}/live/%E0%A4%A`),
    ]);
    for (const answer of answers) {
      expect([answer.status, await answer.json()]).toEqual([
        400,
        { error: 'invalid', message: expect.any(String) },
      ]);
    }
  });

  test('an overlong address gets a refusal', async () => {
    const answer = await server.guest.attempt('getLive', { params: { code: 'A'.repeat(20_000) } });
    expect(answer).toMatchObject({ status: 413, message: expect.stringContaining('16 KB') });
  });

  test('a socket outlives any message', async () => {
    const [ana] = await signUp(server, 'Ana');
    const groupId = await ana.newGroup();
    const gameId = await ana.newGame();
    const socket = await ana.subscribe({ gameId });
    for (const [pick, value] of anySpoiling(150)) {
      socket.send(value ?? null);
      socket.send(spoiled({ type: 'subscribe', gameId, lean: false }, pick, value));
      socket.send(spoiled({ type: 'entry', gameId, entry: score('a', 1, 1) }, pick, value));
      socket.send(spoiled({ type: 'entry', groupId, entry: player('Bo') }, pick, value));
    }
    socket.ws.send('{"type');
    socket.ws.send(Buffer.from([0xff, 0, 1]));
    await socket.flush();
    expect(socket.all('error').length).toBeGreaterThan(400);
  });
});
