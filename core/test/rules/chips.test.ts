import { expect, it } from 'vitest';
import type { ChipFace, ChipsDetail } from '../../src';
import { type GameDraft, TestGame } from '../support';

const faces = (...rolled: ChipFace[]): GameDraft[] => rolled.map((face) => ({ kind: 'face', face }));
const ALL_IN = faces('center', 'center', 'center');
const KEEPS = faces('dot', 'dot', 'dot');
const start = () => new TestGame<ChipsDetail>('left-right-center', ['Ana', 'Ben', 'Cy']);

it('passes chips left, right and to the pot, and then the turn', () => {
  const played = start().play(...faces('left', 'right', 'center'));
  expect(played.totals).toEqual([0, 4, 4]);
  expect(played.detail).toMatchObject({ pot: 1, rollerId: 'ben', diceCount: 3 });
});

it('rolls a die for each chip held when the turn began', () => {
  const played = start().play(...faces('center', 'dot', 'dot'), ...KEEPS, ...KEEPS, ...faces('left'));
  expect(played.detail).toMatchObject({ rollerId: 'ana', diceCount: 2, faces: ['left'] });
  expect(played.play(...faces('dot')).detail.rollerId).toBe('ben');
});

it('skips a player without chips, who is back in on being passed one', () => {
  const played = start().play(...ALL_IN, ...KEEPS, ...KEEPS);
  expect(played.detail.rollerId).toBe('ben');
  played.play(...faces('right', 'dot', 'dot'), ...KEEPS);
  expect(played.detail).toMatchObject({ rollerId: 'ana', diceCount: 1 });
});

it('makes the last holder first and the rest second', () => {
  const played = start().play(...ALL_IN, ...ALL_IN, ...ALL_IN);
  expect(played.game).toMatchObject({ over: true, headline: 'Cy wins' });
  expect(played.places).toEqual([2, 2, 1]);
  expect(played.totals).toEqual([0, 0, 3]);
});

it('gives the turn to the next seat when the roller is removed, and their chips to the pot', () => {
  const played = start().play(...KEEPS, ...faces('dot'), { kind: 'column', columnId: 'ben', removed: true });
  expect(played.detail).toMatchObject({ rollerId: 'cy', faces: [], pot: 3 });
});
