import type { BoardRow } from '../model/game';
import type { Move, MoveOf } from './moves';
import { isSeated, playingAt, type Points, pointsOf } from './table';
import type { Outcome, Table } from './types';

/** One way for a side to score: its move, short of the column. */
export interface SideTap {
  label: string;
  move: { kind: 'point'; value: number } | { kind: 'instantWin' };
}

/** What the board of any game between sides draws. */
export interface SidesDetail {
  /** Where play has got to, without the score: "Set 2". */
  stage: string;
  /** The large number on each side. */
  scores: Points;
  /** The side batting or throwing, in a game that has one. */
  activeId?: string;
  /** The first is what a tap on a side scores. Empty once no more can be scored. */
  taps: readonly SideTap[];
  /** What `next` would do now, if anything: "End set". */
  nextLabel?: string;
}

export function tapFor(value: number, name = ''): SideTap {
  return { label: `${name} +${value}`.trim(), move: { kind: 'point', value } };
}

export function isPoint(move: Move, table: Table): move is MoveOf<'point'> {
  return move.kind === 'point' && move.value > 0 && isSeated(table, move.columnId);
}

export interface Lead {
  columnId: string;
  points: number;
  /** Over the next best. */
  margin: number;
}

/** Undefined while the best are level. */
export function leadOf(points: Points, table: Table): Lead | undefined {
  const [best, next] = playingAt(table).sort((a, b) => pointsOf(points, b.id) - pointsOf(points, a.id));
  const top = pointsOf(points, best?.id);
  const margin = top - pointsOf(points, next?.id);
  return best && margin > 0 ? { columnId: best.id, points: top, margin } : undefined;
}

/** Who has reached the target with the lead that it takes. */
export function winnerOf(points: Points, table: Table, target: number, winBy: number): string | undefined {
  const lead = leadOf(points, table);
  return lead && lead.points >= target && lead.margin >= winBy ? lead.columnId : undefined;
}

/** Within a point of the target or past it, and level, where it takes two clear points. */
export function isDeuce(points: Points, table: Table, target: number): boolean {
  return !leadOf(points, table) && table.columns.some(({ id }) => pointsOf(points, id) >= target - 1);
}

/** "3–0", in the order of the columns. */
export function scoreLineOf(points: Points, table: Table): string {
  return table.columns.map(({ id }) => pointsOf(points, id)).join('–');
}

interface SidesView extends Omit<SidesDetail, 'scores'> {
  totals: Points;
  /** Where the large numbers are not the totals. */
  scores?: Points;
  over: boolean;
  hasBegun: boolean;
  rows?: BoardRow[];
  openPlay?: string;
  noteOf?(columnId: string): string | undefined;
  rankOf?(columnId: string): number;
}

export function sidesOutcome(table: Table, view: SidesView): Outcome<SidesDetail> {
  const { stage, totals, scores = totals, over, activeId, taps, nextLabel } = view;
  const scoreLine = scoreLineOf(scores, table);
  return {
    standings: table.columns.map(({ id }) => ({
      total: pointsOf(totals, id),
      rank: view.rankOf?.(id),
      // A side that never scores has still played.
      hasScored: view.hasBegun,
      note: view.noteOf?.(id),
    })),
    over,
    progress: scoreLine ? `${stage} · ${scoreLine}` : stage,
    tellsLead: true,
    rows: view.rows ?? [],
    openPlay: view.openPlay,
    // Spectators see the sides listed by place, so the label says which number is whose.
    figure: { label: table.columns.map(({ name }) => name).join(' – '), value: scoreLine },
    detail: { stage, scores: new Map(scores), activeId, taps, nextLabel },
  };
}
