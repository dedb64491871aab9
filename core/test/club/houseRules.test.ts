import { expect, test } from 'vitest';
import { describeGroupDefaults, gamesWithRules, overtakenEdits, replayGroup } from '../../src';
import { openClub } from '../setup/club';

const INFO = { id: 'g', name: 'Club', ownerId: 'ana', members: [], inviteToken: null, createdAt: 0 };

/** Versions in time order, each as "id<basedOn". An id starts with its author, and is its text too. */
function overtaken(reader: string, ...versions: string[]) {
  const entries = versions.map((version, updatedAt) => {
    const [id = '', basedOn] = version.split('<');
    const author = id.slice(0, 1);
    const seen = basedOn === '' ? null : basedOn;
    return {
      kind: 'houseRules',
      id,
      text: id,
      basedOn: seen,
      updatedAt,
      authorId: author,
      deviceId: author,
    } as const;
  });
  return overtakenEdits(replayGroup(INFO, entries), reader, reader).map(({ edit }) => edit.id);
}

test.each([
  ['an edit that was built on', ['a1<', 'b1<a1'], [], []],
  ['two first versions', ['a1<', 'b1<'], ['a1'], []],
  ['two edits of one version', ['c1<', 'b1<c1', 'a1<c1'], [], ['b1']],
  ['interleaved edits', ['a1<', 'b1<', 'a2<a1'], [], ['b1']],
  ['a loser who was offline while others went on', ['a1<', 'b1<', 'c1<b1'], ['a1'], []],
  ['a loser who has edited since', ['a1<', 'b1<', 'a2<b1'], [], []],
  ['a client that does not say what it saw', ['a1<', 'b1'], [], []],
])('who is told: %s', (_, versions, toldA, toldB) => {
  expect([overtaken('a', ...versions), overtaken('b', ...versions)]).toEqual([toldA, toldB]);
});

test('a game is listed once while it has notes or numbers of the group’s own', async () => {
  const { library, groupId, group } = await openClub();
  void library.appendGroup(groupId, [
    { kind: 'houseRules', text: 'For every game' },
    { kind: 'houseRules', gameName: 'spades', text: 'No blind nil' },
    { kind: 'gameDefaults', gameName: 'Spades', targetScore: 3000, rounds: null },
    { kind: 'gameDefaults', gameName: 'Baseball', targetScore: null, rounds: 6 },
    { kind: 'houseRules', gameName: 'Hearts', text: 'Shoot the moon' },
    { kind: 'houseRules', gameName: 'Hearts', text: ' ' },
  ]);
  expect(gamesWithRules(group()).map((name) => [name, describeGroupDefaults(group(), name)])).toEqual([
    ['Baseball', '6 innings'],
    ['Spades', 'To 3,000'],
  ]);
});
