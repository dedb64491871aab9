import type { MoveOf, YahtzeeBox } from './moves';
import { isSeated, playingAt, rowOf } from './table';
import type { Outcome, Rules, Table } from './types';
import {
  EXTRA_YAHTZEE_BONUS,
  isJoker,
  LOWER_BOXES,
  UPPER_BONUS,
  UPPER_BOXES,
  YAHTZEE_BOX_RULES,
  YAHTZEE_BOXES,
  YAHTZEE_SCORE,
  yahtzeeOffers,
  type YahtzeeScores,
} from './yahtzeeBoxes';

interface Card {
  scores: Map<YahtzeeBox, number>;
  /** The boxes that a joker filled. Correcting one takes its bonus with it. */
  jokers: Set<YahtzeeBox>;
}

type YahtzeeState = Map<string, Card>;

export interface YahtzeeSheet {
  scores: YahtzeeScores;
  upperSum: number;
  upperBonus: number;
  extraBonus: number;
  total: number;
}

export interface YahtzeeDetail {
  /** One for each column. */
  sheets: ReadonlyMap<string, YahtzeeSheet>;
  rollerId: string | undefined;
}

function cardOf(cards: YahtzeeState, columnId: string): Card {
  return cards.get(columnId) ?? { scores: new Map(), jokers: new Set() };
}

function scoreDice({ scores, jokers }: Card, { box, dice }: MoveOf<'dice'>): void {
  const value = yahtzeeOffers(scores, dice).get(box);
  if (value === undefined) return;
  if (isJoker(scores, dice)) jokers.add(box);
  scores.set(box, value);
}

function writeBox({ scores, jokers }: Card, { box, value }: MoveOf<'box'>): void {
  if (value === scores.get(box)) return;
  if (value === null) scores.delete(box);
  else if (YAHTZEE_BOX_RULES[box].values.includes(value)) scores.set(box, value);
  else return;
  jokers.delete(box);
}

function sheetOf({ scores, jokers }: Card): YahtzeeSheet {
  const sumOf = (boxes: readonly YahtzeeBox[]): number =>
    boxes.reduce((sum, box) => sum + (scores.get(box) ?? 0), 0);
  const upperSum = sumOf(UPPER_BOXES);
  const upperBonus = upperSum >= UPPER_BONUS.from ? UPPER_BONUS.worth : 0;
  const extraBonus = scores.get('yahtzee') === YAHTZEE_SCORE ? jokers.size * EXTRA_YAHTZEE_BONUS : 0;
  const total = upperSum + upperBonus + sumOf(LOWER_BOXES) + extraBonus;
  return { scores: new Map(scores), upperSum, upperBonus, extraBonus, total };
}

function outcome(cards: YahtzeeState, table: Table): Outcome<YahtzeeDetail> {
  const sheets = new Map(table.columns.map(({ id }) => [id, sheetOf(cardOf(cards, id))]));
  const filled = (id: string): number => sheets.get(id)?.scores.size ?? 0;
  // The first of those with the fewest boxes rolls, so a latecomer catches up.
  const [next] = playingAt(table).sort((a, b) => filled(a.id) - filled(b.id));
  const roundsPlayed = next ? filled(next.id) : 0;
  const over = roundsPlayed === YAHTZEE_BOXES.length;
  const rollerId = over || table.isFinished ? undefined : next?.id;
  const boxRows = (boxes: readonly YahtzeeBox[]): Outcome<unknown>['rows'] =>
    boxes.map((box) => rowOf(table, YAHTZEE_BOX_RULES[box].label, (id) => sheets.get(id)?.scores.get(box)));

  return {
    standings: [...sheets].map(([id, { total, scores }]) => ({
      total,
      hasScored: scores.size > 0,
      note: id === rollerId ? 'To roll' : undefined,
    })),
    over,
    progress: `Round ${over ? roundsPlayed : roundsPlayed + 1} of ${YAHTZEE_BOXES.length}`,
    rows: [
      ...boxRows(UPPER_BOXES),
      rowOf(table, 'Upper sum', (id) => sheets.get(id)?.upperSum),
      rowOf(table, 'Upper bonus', (id) => sheets.get(id)?.upperBonus),
      ...boxRows(LOWER_BOXES),
      rowOf(table, 'Extra Yahtzees', (id) => sheets.get(id)?.extraBonus),
    ],
    detail: { sheets, rollerId },
  };
}

export const yahtzeeRules: Rules<YahtzeeState, YahtzeeDetail> = {
  start: () => new Map(),

  apply(cards, move, table) {
    if ((move.kind !== 'dice' && move.kind !== 'box') || !isSeated(table, move.columnId)) return;
    const card = cardOf(cards, move.columnId);
    cards.set(move.columnId, card);
    if (move.kind === 'dice') scoreDice(card, move);
    else writeBox(card, move);
  },

  outcome,
};
