import { expect, test } from 'vitest';
import { type Client, column, describeOnEachDatabase, entry, player, score, signUp } from '../support';

describeOnEachDatabase('whose result it is', (server) => {
  /** Kit keeps a game in Olga's group, in which Ben beats Kit and Mom. Max is a member who does not play. */
  async function played(...more: unknown[]) {
    const [olga, kit, ben, max] = await signUp(server, 'Olga', 'Kit', 'Ben', 'Max');
    const groupId = await olga.newGroup(kit, ben, max);
    await olga.edit(groupId, player('Mom'));
    const { roster } = await olga.group(groupId);
    const seats = ['Kit', 'Ben', 'Mom'].map((name) =>
      column(name, { playerId: roster.find((one) => one.name === name)!.id }),
    );
    const id = await kit.newGame({ groupId }, seats);
    await kit.append(
      id,
      score('Kit', 1, 1),
      score('Ben', 1, 9),
      score('Mom', 1, 5),
      ...more.map((kind) => entry(kind as string)),
    );
    const claim = (who: Client, columnId: string) =>
      who.attempt('claimColumn', { params: { id }, body: { columnId } });
    const headline = async () => (await kit.call('getGame', { params: { id } })).board.headline;
    return { olga, kit, ben, max, id, claim, headline, code: await kit.broadcast(id) };
  }

  test('another member’s seat is refused with the reason, by every way of asking', async () => {
    const { max, id, code, claim, headline } = await played('finish');
    const stranger = await server.guest.signUp('Sam');
    const raw = entry('claim', { columnId: 'Ben' });
    const refusal = {
      status: 409,
      message: expect.stringMatching(/^That column is (Ben|Kit)’s. Only the scorekeeper/),
    };
    expect(await claim(max, 'Ben')).toMatchObject(refusal);
    expect(await max.tryAppend(id, raw)).toMatchObject({ ...refusal, entryId: raw.id });
    for (const who of [max, stranger]) {
      expect(await who.attempt('claimByCode', { params: { code }, body: { columnId: 'Kit' } })).toMatchObject(
        refusal,
      );
    }
    expect(await headline()).toBe('Ben won');
    expect(await max.attempt('takeOver', { params: { id }, body: { deviceId: 'phone' } })).toMatchObject({
      status: 403,
    });
    expect(await max.tryAppend(id, raw, entry('takeover', { term: 5 }))).toMatchObject(refusal);
  });

  test('the keeper’s own column in a game outside any group is refused by live code', async () => {
    const [kit, stranger] = await signUp(server, 'Kit', 'Sam');
    const code = await kit.broadcast(
      await kit.newGame({}, [column('Kit', { playerId: 'me' }), column('Sam')]),
    );
    const claim = (columnId: string) =>
      stranger.attempt('claimByCode', { params: { code }, body: { columnId } });
    expect([(await claim('Kit')).status, (await claim('Sam')).status]).toEqual([409, 200]);
  });

  test('a member can be a player who has no account during play, but not once the result is saved', async () => {
    const [inPlay, saved] = [await played(), await played('finish')];
    expect((await inPlay.claim(inPlay.max, 'Mom')).status).toBe(200);
    expect((await saved.claim(saved.max, 'Mom')).status).toBe(409);
  });

  test('the group’s owner and the keeper can reassign a seat', async () => {
    const { olga, kit, claim, headline } = await played('finish');
    expect([(await claim(olga, 'Ben')).status, await headline()]).toEqual([200, 'Olga won']);
    expect((await claim(kit, 'Mom')).status).toBe(200);
  });

  test('a claim by live code shows to each of the claimer’s sessions, and follows their name', async () => {
    const { kit, ben, id, code } = await played();
    await kit.append(id, column('spare', { label: '' }));
    const sam = await server.guest.signUp('Sam');
    const ownColumn = (who: Client) => who.call('getOwnColumn', { params: { code } });
    expect(await ownColumn(sam)).toEqual({ columnId: null, claimed: false });
    await sam.call('claimByCode', { params: { code }, body: { columnId: 'spare' } });
    expect(await ownColumn(await sam.logIn())).toEqual({ columnId: 'spare', claimed: true });
    expect(await ownColumn(ben)).toEqual({ columnId: 'Ben', claimed: false });

    await sam.call('updateMe', { body: { displayName: 'Samira' } });
    expect((await sam.call('getLive', { params: { code } })).board.columns.at(-1)?.label).toBe('Samira');
  });

  test('a game taken out of its group is still its players’, in the stats too', async () => {
    const { kit, id } = await played('finish');
    await kit.call('moveGame', { params: { id }, body: { groupId: null } });
    await kit.call('updateMe', { body: { displayName: 'Katherine' } });
    const { stats } = await kit.call('getStats', { query: {} });
    expect(stats).toMatchObject([
      { name: 'Ben', wins: 1 },
      { name: 'Mom' },
      { name: 'Katherine', playerId: 'me' },
    ]);
  });

  test('a late score does not change a result that was saved without it, until a review accepts it', async () => {
    const { kit, ben, id, headline } = await played();
    const term = await ben.takeOver(id);
    await ben.append(id, entry('finish', { term }));
    const late = score('Kit', 2, 100);
    await kit.append(id, late);
    expect(await headline()).toBe('Ben won');
    await ben.append(id, entry('review', { term, accept: [late.id], dismiss: [] }));
    expect(await headline()).toBe('Kit won');
  });
});
