import type { Board } from '@game-night/core';
import { expect, test } from 'vitest';
import { standingsOf, subtitleOf, withColumnFirst } from '../../../utils/liveView';

function boardOf(
  totals: [label: string, total: number, place: number | null][],
  rest: Partial<Board> = {},
): Board {
  return {
    name: 'Hearts',
    category: 'card',
    status: 'active',
    winDirection: 'low',
    over: false,
    headline: 'Round 2',
    rows: [{ label: '1', cells: totals.map(([, total]) => String(total)) }],
    columns: totals.map(([label, total, place]) => ({
      id: label,
      label,
      total,
      place,
      color: '#FFB74D',
      note: '',
      claimed: false,
    })),
    ...rest,
  };
}

const read = (board: Board, mine?: string) =>
  standingsOf(board, mine).map(({ column, place, note }) => `${place} ${column.label} ${note}`.trim());

const hearts = boardOf([
  ['Ana', 34, 2],
  ['Dee', 0, null],
  ['Ben', 17, 1],
  ['Cy', 1164, 3],
]);

test('standings run from the leader to the unplaced, with each gap', () => {
  expect(read(hearts)).toEqual(['1st Ben Leading', '2nd Ana 17 behind', '3rd Cy 1,147 behind', 'Dee']);
  expect(read({ ...hearts, status: 'finished' })[0]).toBe('1st Ben Winner');
});

test('nobody leads a level game', () => {
  expect(
    read(
      boardOf([
        ['Ana', 0, 1],
        ['Ben', 0, 1],
      ]),
    ),
  ).toEqual(['Ana', 'Ben']);
});

test('two sides keep the order of their score, and show no gap beside it', () => {
  const figure = { label: 'Set 2', value: '18–16' };
  const match = boardOf(
    [
      ['Hawks', 0, 2],
      ['Owls', 1, 1],
    ],
    { category: 'sideline', winDirection: 'high', figure },
  );
  expect(read(match, 'Owls')).toEqual(['2nd Hawks', '1st Owls']);
});

test('the viewer’s column comes first, with its own scores and in their colour', () => {
  expect(read(hearts, 'Cy').slice(0, 2)).toEqual(['3rd Cy 1,147 behind', '1st Ben Leading']);
  const { columns, rows } = withColumnFirst(hearts, 'Ben', '#5EE6D8');
  expect(columns.map(({ label }) => label)).toEqual(['Ben', 'Ana', 'Dee', 'Cy']);
  expect(columns[0]?.color).toBe('#5EE6D8');
  expect(rows[0]?.cells).toEqual(['17', '34', '0', '1164']);
  expect(withColumnFirst(hearts, 'gone', '#5EE6D8')).toBe(hearts);
});

test('no other column keeps the viewer’s colour', () => {
  const taken = hearts.columns[0].color;
  const { columns } = withColumnFirst(hearts, 'Ben', taken);
  expect(columns.filter(({ color }) => color === taken).map(({ label }) => label)).toEqual(['Ben']);
});

test('the subtitle says when low wins, and when the game is over', () => {
  expect(subtitleOf(hearts)).toBe('Round 2 · low score wins');
  expect(subtitleOf({ ...hearts, status: 'finished', headline: 'Ben won' })).toBe('Game over · Ben won');
});
