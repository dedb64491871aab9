import fc from 'fast-check';
import { chipFaceSchema, LIMITS, turnTotalSchema, YAHTZEE_BOXES } from '../../src';
import type { GameDraft } from './testGame';

/** The columns that `anyDraft` names. A game seats some of them, and its drafts may seat the rest. */
export const DRAFT_COLUMNS = ['Ana', 'Ben', 'Cy', '__proto__'];

const columnId = fc.constantFrom(...DRAFT_COLUMNS.map((name) => name.toLowerCase()));
const between = (min: number, max: number) => fc.integer({ min, max });
const value = fc.oneof(between(1, 3), between(0, 30), between(-LIMITS.score, LIMITS.score));
const box = fc.constantFrom(...YAHTZEE_BOXES);
const dice = fc.oneof(
  fc.array(between(1, 6), { minLength: 5, maxLength: 5 }),
  between(1, 6).map((face) => Array<number>(5).fill(face)),
);

function draft(kind: GameDraft['kind'], fields: Record<string, fc.Arbitrary<unknown>> = {}) {
  return fc.record({ kind: fc.constant(kind), ...fields }) as fc.Arbitrary<GameDraft>;
}

const anyMove = fc.oneof(
  draft('score', { columnId, round: between(1, 5), value: fc.option(value) }),
  draft('point', { columnId, value }),
  draft('next'),
  draft('next', { round: between(1, 5) }),
  draft('dart', { segment: fc.oneof(between(0, 20), fc.constant(25)), multiplier: between(1, 3) }),
  draft('turn', { total: between(0, 180).filter((total) => turnTotalSchema.safeParse(total).success) }),
  draft('hit'),
  draft('dice', { columnId, box, dice }),
  draft('box', { columnId, box, value: fc.option(value) }),
  draft('roll', { total: between(2, 12) }),
  draft('doubles'),
  draft('bank', { columnId }),
  draft('face', { face: fc.constantFrom(...chipFaceSchema.options) }),
);

const anyUpset = fc.oneof(
  draft('column', { columnId, removed: fc.boolean() }),
  draft('column', { columnId, sittingOut: fc.boolean() }),
  draft('order', { columnIds: fc.array(columnId, { maxLength: 4 }) }),
  draft('direction', { winDirection: fc.constantFrom('high', 'low') }),
  draft('insertRound', { round: between(1, 8), before: between(1, 5) }),
  draft('deleteRound', { round: between(1, 5) }),
  draft('dealer', { columnId: fc.option(columnId), round: between(1, 5) }),
  draft('instantWin', { columnId }),
  draft('openPlay', { counts: fc.boolean() }),
);

/** Any game's moves, legal or not, with the table changing now and then. */
export const anyDraft = fc.oneof({ weight: 12, arbitrary: anyMove }, { weight: 1, arbitrary: anyUpset });
