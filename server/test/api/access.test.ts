import { type ClientMessage, clientMessageSchema, type RouteName, ROUTES } from '@game-night/core';
import { beforeAll, expect, test } from 'vitest';
import {
  Client,
  column,
  describeOnEachDatabase,
  entry,
  newId,
  PASSWORD,
  player,
  score,
  signUp,
  type TestServer,
} from '../support';

/** `codeHolder` is signed in and has claimed a column by code. `nobody` has no account. */
const ROLES = [
  'creator',
  'owner',
  'seated',
  'member',
  'removed',
  'codeHolder',
  'stranger',
  'nobody',
] as const;
type Role = (typeof ROLES)[number];
type People = Record<Role | 'bystander', Client>;

const MEMBERS: Role[] = ['creator', 'owner', 'seated', 'member'];
const SIGNED_IN = ROLES.filter((role) => role !== 'nobody');

async function gather(server: TestServer): Promise<People> {
  const names = [...SIGNED_IN, 'bystander'];
  const clients = await signUp(server, ...names);
  return {
    nobody: server.guest,
    ...Object.fromEntries(names.map((name, index) => [name, clients[index]])),
  } as People;
}

/** A broadcast game in a group, with someone in each role. */
async function setScene({ creator, owner, seated, member, removed, codeHolder, bystander }: People) {
  const groupId = await owner.newGroup(creator, seated, member, removed, bystander);
  await owner.call('removeMember', { params: { id: groupId, userId: removed.id } });
  const group = await owner.group(groupId);
  const { playerId } = group.members.find(({ userId }) => userId === seated.id)!;
  const gameId = await creator.newGame({ groupId, deviceId: 'device-1' }, [
    column('a', { playerId }),
    column('b'),
    column('c'),
  ]);
  const code = await creator.broadcast(gameId);
  await codeHolder.call('claimByCode', { params: { code }, body: { columnId: 'b' } });
  return {
    groupId,
    gameId,
    code,
    group,
    bystanderId: bystander.id,
    game: { id: gameId },
    club: { id: groupId },
  };
}

type Scene = Awaited<ReturnType<typeof setScene>>;
type Case<Input> = [allowed: readonly Role[], input?: (scene: Scene, caller: Client) => Input];

const ROUTE_TABLE: Record<RouteName, Case<object>[]> = {
  health: [[ROLES]],
  serverInfo: [[ROLES]],
  signUp: [
    [ROLES, () => ({ body: { email: `${newId()}@example.com`, password: PASSWORD, displayName: 'New' } })],
  ],
  logIn: [
    [SIGNED_IN, (_, { user }) => ({ body: { email: user?.email ?? 'no@example.com', password: PASSWORD } })],
  ],
  logOut: [[SIGNED_IN]],
  getMe: [[SIGNED_IN]],
  updateMe: [[SIGNED_IN, () => ({ body: { color: '#112233' } })]],
  changePassword: [[SIGNED_IN, () => ({ body: { password: PASSWORD, newPassword: PASSWORD } })]],
  deleteAccount: [[SIGNED_IN.filter((role) => role !== 'owner'), () => ({ body: { password: PASSWORD } })]],
  createGame: [
    [SIGNED_IN, () => ({ body: { id: newId() } })],
    [MEMBERS, ({ groupId }) => ({ body: { id: newId(), groupId } })],
  ],
  listGames: [[SIGNED_IN], [MEMBERS, ({ groupId }) => ({ query: { groupId } })]],
  getGame: [[MEMBERS, ({ game }) => ({ params: game })]],
  deleteGame: [[['creator'], ({ game }) => ({ params: game })]],
  moveGame: [
    [['creator', 'owner'], ({ game }) => ({ params: game, body: { groupId: null } })],
    [['creator'], ({ game, groupId }) => ({ params: game, body: { groupId } })],
  ],
  appendGameEntries: [
    [['creator'], ({ game }) => ({ params: game, body: { entries: [score('a', 1, 1)] } })],
    [['creator'], ({ game }) => ({ params: game, body: { entries: [entry('unclaim', { columnId: 'b' })] } })],
    [MEMBERS, ({ game }) => ({ params: game, body: { entries: [entry('claim', { columnId: 'c' })] } })],
    [
      ['creator', 'owner', 'seated'],
      ({ game }) => ({ params: game, body: { entries: [entry('takeover', { term: 1 })] } }),
    ],
  ],
  readGameEntries: [[MEMBERS, ({ game }) => ({ params: game })]],
  takeOver: [[['creator', 'owner', 'seated'], ({ game }) => ({ params: game, body: { deviceId: 'd' } })]],
  claimColumn: [[MEMBERS, ({ game }) => ({ params: game, body: { columnId: 'c' } })]],
  startBroadcast: [[['creator'], ({ game }) => ({ params: game })]],
  stopBroadcast: [[['creator'], ({ game }) => ({ params: game })]],
  getLive: [[ROLES, ({ code }) => ({ params: { code } })]],
  getOwnColumn: [[SIGNED_IN, ({ code }) => ({ params: { code } })]],
  claimByCode: [[SIGNED_IN, ({ code }) => ({ params: { code }, body: { columnId: 'c' } })]],
  createGroup: [[SIGNED_IN, () => ({ body: { id: newId(), name: 'Club' } })]],
  listGroups: [[SIGNED_IN]],
  getGroup: [[MEMBERS, ({ club }) => ({ params: club })]],
  updateGroup: [[['owner'], ({ club }) => ({ params: club, body: { name: 'Mine' } })]],
  deleteGroup: [[['owner'], ({ club }) => ({ params: club })]],
  appendGroupEntries: [[MEMBERS, ({ club }) => ({ params: club, body: { entries: [player('Bo')] } })]],
  readGroupEntries: [[MEMBERS, ({ club }) => ({ params: club })]],
  readGameChanges: [[MEMBERS, ({ club }) => ({ params: club })]],
  previewInvite: [
    [ROLES, ({ club, group }) => ({ params: club, body: { inviteToken: group.inviteToken } })],
    [[], ({ club }) => ({ params: club, body: { inviteToken: 'a guess' } })],
  ],
  joinGroup: [
    [SIGNED_IN, ({ club, group }) => ({ params: club, body: { inviteToken: group.inviteToken } })],
    [[], ({ club }) => ({ params: club, body: { inviteToken: 'a guess' } })],
  ],
  rotateInvite: [[['owner'], ({ club }) => ({ params: club })]],
  linkMember: [
    [
      ['owner'],
      ({ club, bystanderId }) => ({ params: { ...club, userId: bystanderId }, body: { playerId: null } }),
    ],
    [MEMBERS, ({ club }, { user }) => ({ params: { ...club, userId: user?.id }, body: { playerId: null } })],
  ],
  removeMember: [
    [['owner'], ({ club, bystanderId }) => ({ params: { ...club, userId: bystanderId } })],
    [['creator', 'seated', 'member'], ({ club }, { user }) => ({ params: { ...club, userId: user?.id } })],
  ],
  getStats: [[SIGNED_IN], [MEMBERS, ({ groupId }) => ({ query: { groupId } })]],
};

/** Every socket has said hello already: with its token, or without an account with the code. */
const MESSAGE_TABLE: Record<ClientMessage['type'], Case<object>[]> = {
  hello: [[[], ({ code }) => ({ code })]],
  ping: [[ROLES]],
  subscribe: [
    [MEMBERS, ({ gameId }) => ({ gameId })],
    [MEMBERS, ({ groupId }) => ({ groupId })],
  ],
  unsubscribe: [[SIGNED_IN, ({ gameId }) => ({ gameId })]],
  entry: [
    [['creator'], ({ gameId }) => ({ gameId, entry: score('a', 1, 1) })],
    [MEMBERS, ({ groupId }) => ({ groupId, entry: player('Bo') })],
  ],
};

const ENDS_SESSION: string[] = ['logOut', 'deleteAccount'];

describeOnEachDatabase('access', (server) => {
  let regulars: People;
  beforeAll(async () => void (regulars = await gather(server)));

  test.each(Object.keys(ROUTES) as RouteName[])('%s', async (name) => {
    expect(ROUTE_TABLE[name], 'a row in the table').toBeDefined();
    for (const [allowed, input] of ROUTE_TABLE[name]) {
      const people = ENDS_SESSION.includes(name) ? await gather(server) : regulars;
      let scene = await setScene(people);
      const mayChangeScene = ROUTES[name].method !== 'GET' && !ENDS_SESSION.includes(name) && input?.length;
      for (const role of ROLES) {
        const { status, message } = await people[role].attempt(name, input?.(scene, people[role]));
        // The owner is stopped only by having to pass the group on first.
        const refused =
          role === 'owner' && message?.startsWith('Pass')
            ? 409
            : role === 'nobody' && name !== 'previewInvite'
              ? 401
              : 403;
        expect(status, `${role}: ${message}`).toBe(allowed.includes(role) ? 200 : refused);
        if (status === 200 && mayChangeScene) scene = await setScene(people);
      }
    }
  });

  test.each(clientMessageSchema.options.map(({ shape }) => shape.type.value))(
    'the %s message',
    async (type) => {
      expect(MESSAGE_TABLE[type], 'a row in the table').toBeDefined();
      const scene = await setScene(regulars);
      for (const [allowed, input] of MESSAGE_TABLE[type]) {
        for (const role of ROLES) {
          const { token } = regulars[role];
          const socket = await server.guest.socket(token ? { token } : { code: scene.code });
          socket.send({ type, ...input?.(scene, regulars[role]) });
          await socket.flush();
          expect(socket.all('error').length, role).toBe(allowed.includes(role) ? 0 : 1);
          socket.ws.close();
        }
      }
    },
  );

  test('nothing that a code holder receives has a private id or an email', async () => {
    const people = await gather(server);
    const { creator, seated, codeHolder } = people;
    const { gameId, groupId, code, group } = await setScene(people);
    const spectator = await codeHolder.watch(code);
    spectator.send({ type: 'subscribe' });
    await seated.call('claimColumn', { params: { id: gameId }, body: { columnId: 'a' } });
    const term = await seated.takeOver(gameId);
    await seated.append(gameId, score('b', 1, 3, { term }), entry('finish', { term, updatedAt: term + 9 }));
    await spectator.next('board', ({ board }) => board.status === 'finished');

    const received = JSON.stringify([
      spectator.texts,
      await codeHolder.call('getLive', { params: { code } }),
      await codeHolder.changes(codeHolder.shelfId),
      await codeHolder.call('listGames'),
      await codeHolder.call('getStats'),
    ]);
    expect(received).toContain('"total":3');
    const entryIds = (await creator.log(gameId)).entries.map(({ id }) => id);
    const playerIds = group.roster.map(({ id }) => id);
    for (const secret of [
      gameId,
      groupId,
      group.inviteToken!,
      'device-',
      '@',
      ...group.memberIds,
      ...playerIds,
      ...entryIds,
    ]) {
      expect(received).not.toContain(secret);
    }
  });
});
