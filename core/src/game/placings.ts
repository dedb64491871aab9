import type { WinDirection } from '../model/fields';
import { listed } from '../model/wording';
import type { Outcome, Standing } from '../rules/types';
import type { Column } from './types';

type Unplaced = Omit<Column, 'total' | 'place' | 'isSpare' | 'missedPlay' | 'note'>;

const NO_STANDING: Standing = { total: 0, hasScored: false };

/** Ties share a place and the next is skipped: 1, 1, 3. A game without scores places no one. */
export function placeColumns(
  columns: readonly Unplaced[],
  standings: readonly Standing[],
  winDirection: WinDirection,
  tieBreak: readonly string[],
): Column[] {
  const entrants = columns.map((column, index) => {
    const { total, rank, hasScored, neverPlayed = false, note = '' } = standings[index] ?? NO_STANDING;
    const missedPlay = neverPlayed || standings[index]?.missedPlay === true;
    return {
      column: { ...column, total, note, missedPlay, isSpare: !column.isNamed && !hasScored },
      tookPart: !neverPlayed || column.alwaysPlaced,
      rank: rank ?? (winDirection === 'high' ? -total : total),
      tieRank: tieBreak.includes(column.id) ? tieBreak.indexOf(column.id) : tieBreak.length,
    };
  });
  const hasScores = standings.some(({ hasScored }) => hasScored);
  const seated = entrants.filter(({ column, tookPart }) => hasScores && tookPart && !column.isSpare);
  const eligible = seated.filter(({ column }) => !column.missedPlay || column.alwaysPlaced);
  // When everyone missed something, no one was left at a disadvantage by staying.
  const placed = eligible.length > 0 ? eligible : seated;

  return entrants.map((entrant) => {
    const ahead = placed.filter(
      ({ rank, tieRank }) => rank < entrant.rank || (rank === entrant.rank && tieRank < entrant.tieRank),
    );
    return { ...entrant.column, place: placed.includes(entrant) ? ahead.length + 1 : null };
  });
}

/** Best first, with the unplaced last. */
export function byPlace<Item extends { place: number | null }>(items: readonly Item[]): Item[] {
  const placeOf = ({ place }: Item): number => place ?? Number.MAX_SAFE_INTEGER;
  return [...items].sort((a, b) => placeOf(a) - placeOf(b));
}

const MAX_NAMED_LEADERS = 3;

export function headlineOf(
  columns: readonly Column[],
  outcome: Outcome<unknown>,
  isFinished: boolean,
): string {
  const leaders = columns.filter((column) => column.place === 1).map((column) => column.name);
  const names = leaders.length > MAX_NAMED_LEADERS ? `${leaders.length} players` : listed(leaders);
  if (isFinished || outcome.over) {
    if (leaders.length === 0) return 'No result';
    if (leaders.length > 1) return `${names} ${isFinished ? 'tied' : 'tie'}`;
    return `${names} ${isFinished ? 'won' : 'wins'}`;
  }
  const isLevel = columns.every((column) => (column.place ?? 1) === 1);
  if (outcome.tellsLead || isLevel) return outcome.progress;
  return `${outcome.progress} · ${names} ${leaders.length > 1 ? 'lead' : 'leads'}`;
}
