import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  type Draft,
  gameKey,
  type GroupEntry,
  groupEntrySchema,
  type GroupInfo,
  nameKey,
  publishedGroup,
  publishedGroupSchema,
  occupantsOf,
  replayGroup,
  type Roster,
  type SeatFacts,
} from '../../src';

type GroupDraft = Draft<GroupEntry>;

const member = (userId: string, playerId: string) => ({
  userId,
  playerId,
  displayName: userId,
  color: '#FFB74D',
});
const infoWith = (...members: GroupInfo['members']): GroupInfo => ({
  id: 'group',
  name: 'Friday Table',
  ownerId: 'owner',
  members,
  inviteToken: null,
  createdAt: 0,
});
const logOf = (drafts: GroupDraft[]) =>
  drafts.map((draft, index) => ({
    ...groupEntrySchema.parse({ ...draft, id: `e${index}`, updatedAt: index, deviceId: 'device' }),
    authorId: 'owner',
  }));
const player = (playerId: string, name = playerId): GroupDraft => ({ kind: 'player', playerId, name });
const merge = (playerId: string, into: string | null): GroupDraft => ({ kind: 'merge', playerId, into });

describe('names', () => {
  it.each([
    ['Zoë', ' zoe'],
    ['Mary Ann', 'MARYANN'],
    ['Søren', 'soren'],
    ['İpek', 'ipek'],
    ['Ana ❤️', 'ana❤'],
  ])('treats %s and %s as one player', (a, b) => expect(nameKey(a)).toBe(nameKey(b)));

  it.each([
    ['かき', 'がき'],
    ['राम', 'रमा'],
    ['🐱', '🐶'],
  ])('keeps %s and %s apart', (a, b) => expect(nameKey(a)).not.toBe(nameKey(b)));

  it('ignores punctuation in a game’s name only', () => {
    expect(gameKey('Hand & Foot!')).toBe(gameKey('hand and foot'));
    expect(nameKey('A.J.')).not.toBe(nameKey('AJ'));
  });
});

describe('the roster', () => {
  const rosterOf = (drafts: GroupDraft[], ...members: GroupInfo['members']) =>
    replayGroup(infoWith(...members), logOf(drafts)).roster;

  const playersIn = (roster: Roster, seat: SeatFacts) => occupantsOf([seat], roster)[0]?.players;

  it('follows merges, then the account link', () => {
    const roster = rosterOf(
      [player('a'), player('b'), player('c'), merge('a', 'b'), merge('b', 'c')],
      member('user', 'a'),
    );
    expect(roster.players).toMatchObject([{ id: 'c', linkedUserId: 'user' }]);
    expect(playersIn(roster, { label: 'old name', playerId: 'a' })).toMatchObject([{ id: 'c' }]);
    expect(roster.named('A')?.id).toBe('c');
  });

  it('parts a wrong merge again', () => {
    expect(rosterOf([player('a'), player('b'), merge('a', 'b'), merge('a', null)]).players).toHaveLength(2);
  });

  it('keeps one player when two members merge them in opposite directions', () => {
    expect(rosterOf([player('a'), player('b'), merge('a', 'b'), merge('b', 'a')]).players).toMatchObject([
      { id: 'b' },
    ]);
  });

  it('never merges two accounts', () => {
    const roster = rosterOf(
      [player('a'), player('b'), merge('a', 'b')],
      member('one', 'a'),
      member('two', 'b'),
    );
    expect(roster.players.map(({ linkedUserId }) => linkedUserId)).toEqual(['one', 'two']);
  });

  it('gives a team’s result to every partner, and a stranger’s claim to the seated player', () => {
    const roster = rosterOf([player('a'), player('b')]);
    expect(playersIn(roster, { label: 'a & b', playerId: 'a', partnerIds: ['b'] })).toHaveLength(2);
    expect(
      playersIn(roster, {
        label: 'a',
        playerId: 'a',
        claim: { userId: 'stranger', label: 'Sam', color: undefined },
      }),
    ).toMatchObject([{ id: 'a' }]);
  });
});

describe('two edits of one playlist, made apart', () => {
  it.each([
    ['both add', 'a b', 'a b c', 'a b d', 'a b d c'],
    ['one adds and one removes', 'a b c', 'a b c d', 'a c', 'a c d'],
    ['one reorders and one adds', 'a b c', 'c b a', 'a b c d', 'c d b a'],
    ['both add the same game', 'a', 'a b', 'a b', 'a b'],
    ['one repeats a game', 'a b', 'a b a', 'a', 'a a'],
  ])('both survive when %s', (_, start, first, second, merged) => {
    const content = (games: string, name = 'Friday') => ({ name, gameTypeIds: games.split(' ') });
    const edit = { kind: 'playlist', playlistId: 'list' } as const;
    const { playlists } = replayGroup(
      infoWith(),
      logOf([
        { ...edit, ...content(start) },
        { ...edit, ...content(first, 'Saturday'), before: content(start) },
        { ...edit, ...content(second), before: content(start) },
      ]),
    );
    expect(playlists).toMatchObject([content(merged, 'Saturday')]);
  });
});

it('replays any entries to a valid group, the same in any order of arrival', () => {
  const id = fc.constantFrom('a', 'b', 'c', '__proto__');
  const content = { name: id, gameTypeIds: fc.array(id, { maxLength: 4 }) };
  const draft = fc.oneof(
    fc.record(
      { kind: fc.constant('player'), playerId: id, name: id, retired: fc.boolean() },
      { requiredKeys: ['kind', 'playerId'] },
    ),
    fc.record({ kind: fc.constant('merge'), playerId: id, into: fc.option(id) }),
    fc.record({ kind: fc.constant('houseRules'), text: fc.string() }),
    fc.record({
      kind: fc.constant('playlist'),
      playlistId: id,
      ...content,
      before: fc.record(content),
      deleted: fc.boolean(),
    }),
    fc.record({ kind: fc.constant('night'), nightId: id, ...content, seats: fc.constant([]) }),
    fc.record({ kind: fc.constant('nightGame'), nightId: id, position: fc.nat(5), gameId: fc.option(id) }),
    fc.record({ kind: fc.constant('nightEnd'), nightId: id }),
  );
  const info = infoWith(member('one', 'a'), member('two', 'b'));
  fc.assert(
    fc.property(fc.array(draft, { maxLength: 40, size: 'max' }), (drafts) => {
      const log = logOf(drafts as GroupDraft[]);
      const group = publishedGroup(replayGroup(info, log));
      expect(publishedGroupSchema.parse(group)).toEqual(publishedGroup(replayGroup(info, log.toReversed())));
    }),
    { seed: 1, numRuns: 500 },
  );
});
