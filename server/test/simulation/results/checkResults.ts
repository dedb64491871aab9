import assert from 'node:assert/strict';

import { finishedResults, type GameSummary } from '@game-night/core';

import type { Phone } from '../phone';
import type { World } from '../world';
import type { PaperPeople } from './paper';
import type { Sitting } from './sitting';

interface Placed {
  name: string;
  total: number;
  place: number | null;
}

const linesOf = (columns: readonly Placed[]) =>
  columns.map(({ name, total, place }) => `${place} ${name} ${total}`).sort();

/** A game that left the group stays with those who kept its score. */
function isVisibleTo({ fate, keepers }: Sitting, name: string): boolean {
  return fate === 'inGroup' || (fate === 'movedOut' && keepers.has(name));
}

function expectEachOnce(summaries: readonly GameSummary[], visible: Sitting[], label: string): void {
  assert.deepEqual(
    summaries.map(({ season, status }) => `${season} ${status}`).sort(),
    visible.map(({ tag }) => `${tag} finished`).sort(),
    `${label}: the games listed differ`,
  );
}

async function checkPhone(world: World, phone: Phone, expected: Map<Sitting, Placed[]>): Promise<void> {
  const library = phone.library!;
  const summaries = library.games.index.summaries.get();
  expectEachOnce(summaries, [...expected.keys()], phone.name);
  for (const [sitting, placed] of expected) {
    const label = `${phone.name}, ${sitting.tag}`;
    const summary = summaries.find(({ season }) => season === sitting.tag)!;
    const [{ lines }] = finishedResults([summary], library.rosterOf);
    assert.deepEqual(linesOf(lines), linesOf(placed), `${label}: the history differs`);
    phone.show(summary.id);
    await world.clock.advance(500);
    const game = library.games.log(summary.id).view.get().game!;
    assert.deepEqual(linesOf(game.columns), linesOf(placed), `${label}: the card differs`);
    sitting.checkDetail(game, label);
  }
}

async function checkServer(world: World, { person }: Phone, expected: Map<Sitting, Placed[]>): Promise<void> {
  const read = await world.readerFor(person);
  const { games } = await read('listGames', { query: {} });
  const { stats } = await read('getStats', { query: {} });
  expectEachOnce(games, [...expected.keys()], `the server, to ${person.name}`);
  for (const [sitting, placed] of expected) {
    const label = `the server, to ${person.name}, ${sitting.tag}`;
    const { id, name: type } = games.find(({ season }) => season === sitting.tag)!;
    const { board } = await read('getGame', { params: { id } });
    const columns = board.columns.map(({ label: name, ...column }) => ({ name, ...column }));
    assert.deepEqual(linesOf(columns), linesOf(placed), `${label}: the board differs`);

    const isOwn = sitting.fate === 'movedOut' || placed.some(({ name }) => name === person.name);
    const winners = new Set(placed.flatMap(({ name, place }) => (isOwn && place === 1 ? name : [])));
    const rows = stats.filter(({ gameTypeName }) => gameTypeName === type);
    assert(
      rows.every((row) => row.games === 1),
      `${label}: the stats count it twice`,
    );
    const won = rows.flatMap(({ name, wins }) => (wins > 0 ? name : []));
    assert.deepEqual(won.sort(), [...winners].sort(), `${label}: the winners in the stats differ`);
  }
}

/** Returns how many results it compared. */
export async function checkResults(world: World, sittings: Sitting[], people: PaperPeople): Promise<number> {
  let compared = 0;
  for (const phone of world.phones) {
    const expected = new Map(
      sittings
        .filter((sitting) => isVisibleTo(sitting, phone.person.name))
        .map((sitting) => {
          const lines = sitting.paper.lines();
          return [sitting, sitting.seats.map((seat, at) => ({ name: people.nameOf(seat), ...lines[at] }))];
        }),
    );
    await checkPhone(world, phone, expected);
    await checkServer(world, phone, expected);
    compared += 2 * expected.size;
  }
  return compared;
}
