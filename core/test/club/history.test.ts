import Papa from 'papaparse';
import { expect, test } from 'vitest';
import {
  filterHistory,
  type GameSummary,
  gamesPlayed,
  historyByDay,
  historyCsv,
  mergePlayers,
  type Placing,
  resultOf,
} from '../../src';
import { openClub } from '../setup/club';

function summary(name: string, playedAt: Date, ...seats: Partial<Placing>[]): GameSummary {
  return {
    id: String(playedAt.getTime()),
    groupId: 'g',
    name,
    category: 'card',
    status: 'finished',
    winDirection: 'low',
    playedAt: playedAt.getTime(),
    headline: '',
    head: 0,
    placings: seats.map((seat, index) => ({
      columnId: `c${index}`,
      label: '',
      total: 0,
      place: index + 1,
      ...seat,
    })),
  };
}

const PLAYED = [
  summary('Skip-Bo', new Date(2025, 2, 9, 0, 5), { label: 'Ana' }, { label: 'Ben' }),
  summary('Hearts', new Date(2025, 2, 8, 23, 55), { label: 'Ana' }, { label: 'Cy' }),
  summary('skipbo', new Date(2025, 2, 8, 0, 0), { label: 'Zoë' }, { label: 'Cy' }),
];

test('games fall under their local day, and spellings of one game count together', () => {
  const results = PLAYED.map((game) => resultOf(game, undefined));
  const rows = historyByDay(results).map((row) =>
    'result' in row ? row.result.summary.name : [new Date(row.day).getDate(), row.count],
  );
  expect(rows).toEqual([[9, 1], 'Skip-Bo', [8, 2], 'Hearts', 'skipbo']);
  expect(gamesPlayed(results)).toEqual([
    { name: 'Skip-Bo', count: 2 },
    { name: 'Hearts', count: 1 },
  ]);
});

test('filters combine, and the player filter follows a merge', async () => {
  const { library, group } = await openClub();
  const [ben, cy] = [group().roster.named('Ben')!, group().roster.named('Cy')!];
  const found = (gameName?: string) => {
    const { roster } = group();
    const results = PLAYED.map((game) => resultOf(game, roster));
    return filterHistory(results, roster, { playerId: cy.id, gameName }).map((result) => result.summary.name);
  };
  expect([found(), found('SKIP BO')]).toEqual([['Hearts', 'skipbo'], ['skipbo']]);
  mergePlayers(library, cy, ben);
  expect(found('Skip-Bo')).toEqual(['Skip-Bo', 'skipbo']);
});

test('the CSV keeps names as text and negative totals as numbers', () => {
  const seats = ['=1+1', 'Zoë', 'A, "B"', '-5', '@me'].map((label) => ({ label, total: -12 }));
  const game = summary('+Hearts', new Date(2025, 2, 8, 19, 5), ...seats, { label: 'Late', place: null });
  expect(historyCsv([resultOf(game, undefined)]).split('\r\n')).toEqual([
    '\uFEFFGame number,Date,Time,Game,Player,Team,Place,Total',
    `1,2025-03-08,19:05,"'+Hearts","'=1+1",,1,-12`,
    `1,2025-03-08,19:05,"'+Hearts",Zoë,,2,-12`,
    `1,2025-03-08,19:05,"'+Hearts","A, ""B""",,3,-12`,
    `1,2025-03-08,19:05,"'+Hearts","'-5",,4,-12`,
    `1,2025-03-08,19:05,"'+Hearts","'@me",,5,-12`,
    `1,2025-03-08,19:05,"'+Hearts",Late,,,0`,
  ]);
});

test('a spreadsheet that splits on semicolons finds no formula inside a name', () => {
  const game = summary('Hearts', new Date(2025, 2, 8), { label: 'x;=1+1;' });
  const cells = Papa.parse<string[]>(historyCsv([resultOf(game, undefined)]), { delimiter: ';' }).data.flat();
  expect(cells.filter((cell) => cell.startsWith('='))).toEqual([]);
});

test('each partner has a row of the CSV, with their team', async () => {
  const { roster } = (await openClub()).group();
  const team = {
    label: 'Sharks',
    teamName: 'Sharks',
    playerId: roster.named('Ana')!.id,
    partnerIds: [roster.named('Cy')!.id],
  };
  const csv = historyCsv([resultOf(summary('Spades', new Date(2025, 2, 8), team), roster)]);
  expect(
    Papa.parse<string[]>(csv)
      .data.slice(1)
      .map((row) => row.slice(4, 7)),
  ).toEqual([
    ['Ana', 'Sharks', '1'],
    ['Cy', 'Sharks', '1'],
  ]);
});
