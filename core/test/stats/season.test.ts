import { expect, test } from 'vitest';
import { publicSummary, summarize, teamSeasons } from '../../src';
import { type GameDraft, TestGame } from '../support';
import { finish, played } from './played';

function soccer(first: string, firstGoals: number, second: string, secondGoals: number) {
  const goals = (columnId: string, count: number) =>
    Array<GameDraft>(count).fill({ kind: 'point', columnId, value: 1 });
  return new TestGame('soccer', []).play(
    { kind: 'column', columnId: 'a', teamName: first },
    { kind: 'column', columnId: 'b', teamName: second },
    ...goals('a', firstGoals),
    ...goals('b', secondGoals),
  );
}

test('a soccer draw is a draw, and "Owls" and "owls " are one opponent', () => {
  const matches = [
    soccer('Hawks', 2, 'Owls', 2),
    soccer('hawks', 3, 'owls ', 1),
    soccer('Hawks', 0, 'ÓWLS', 0),
    soccer('Hawks', 0, 'Bears', 1),
  ];
  expect(teamSeasons(matches.map((match) => finish(match)))).toMatchObject([
    {
      team: 'Hawks',
      sport: 'Soccer',
      wins: 1,
      losses: 1,
      ties: 2,
      opponents: [
        { opponent: 'Owls', wins: 1, losses: 0, ties: 2 },
        { opponent: 'Bears', wins: 0, losses: 1, ties: 0 },
      ],
    },
  ]);
});

test('our team may be the second side', () => {
  expect(teamSeasons([finish(soccer('Owls', 0, 'Hawks', 1), { ownSide: 1 })])).toMatchObject([
    { team: 'Hawks', wins: 1, opponents: [{ opponent: 'Owls' }] },
  ]);
});

test('someone who claimed a side by live code sees the match from that side', () => {
  const summary = finish(soccer('Hawks', 2, 'Owls', 1));
  summary.placings[1]!.claimedBy = 'visitor';
  expect(teamSeasons([publicSummary(summary, 'public', 'visitor')])).toMatchObject([
    { team: 'Owls', losses: 1 },
  ]);
});

test('seasons, sports and groups are kept apart, and table games stay out', () => {
  const changes = [{}, { season: 'Fall' }, { season: 'fall' }, { name: 'Basketball' }, { groupId: 'club' }];
  const summaries = changes.map((change) => finish(soccer('Hawks', 1, 'Owls', 0), change));
  const seasons = teamSeasons([...summaries, played('uno', { Hawks: 1, Owls: 0 })]);

  expect(seasons.map(({ season, games }) => [season, games])).toEqual([
    ['', 1],
    ['Fall', 2],
    ['', 1],
    ['', 1],
  ]);
});

test('a reopened match leaves the season until it is finished again, and then counts once', () => {
  const match = soccer('Hawks', 1, 'Owls', 0).play({ kind: 'finish' }, { kind: 'reopen' });
  expect(teamSeasons([summarize(match.game)])).toEqual([]);

  match.play({ kind: 'point', columnId: 'b', value: 1 });
  expect(teamSeasons([finish(match)])).toMatchObject([{ games: 1, wins: 0, ties: 1 }]);
});
