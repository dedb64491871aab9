import { inReplayOrder } from '../model/log';
import type { FoldBasis } from './fold';
import { groupedBy, triage } from './lateEntries';
import { inArrivalOrder, lateAmong, termOf } from './terms';
import type { LoggedGameEntry } from './types';
import { withoutUndone } from './undo';
import { type Stages, stagesOf, weave } from './weave';

export interface EffectiveEntries {
  /** What counts, in the order that it counts. */
  effective: LoggedGameEntry[];
  /** The late entries that no review has answered, and those of them that wait for one. */
  unanswered: LoggedGameEntry[];
  awaitingReview: LoggedGameEntry[];
  hasLate: boolean;
}

/** Where play stood at each entry of a term, as its keeper saw the game. `known` saves working it out again. */
export function stagesInTerm(
  info: FoldBasis,
  log: readonly LoggedGameEntry[],
  term: number,
  known = new Map<number, Stages>(),
): Stages {
  const found = known.get(term);
  if (found) return found;
  const soFar = log.filter((entry) => termOf(entry) <= term);
  const all = stagesOf(info, effectiveEntries(info, soFar, known).effective);
  const stages = new Map([...all].filter(([entry]) => termOf(entry) === term));
  known.set(term, stages);
  return stages;
}

/** Decides which of a log's entries count. Unsent ones must come in the order that they were written. */
export function effectiveEntries(
  info: FoldBasis,
  log: readonly LoggedGameEntry[],
  stagesByTerm = new Map<number, Stages>(),
): EffectiveEntries {
  const ordered = [...log].sort(inReplayOrder);
  const received = log.some(({ kind }) => kind === 'takeover') ? inArrivalOrder(log) : [];
  const late = lateAmong(received);
  if (late.size === 0) {
    return { effective: withoutUndone(ordered), unanswered: [], awaitingReview: [], hasLate: false };
  }

  const timely = withoutUndone(ordered.filter((entry) => !late.has(entry)));
  const open = new Map(withoutUndone(ordered.filter((entry) => late.has(entry))).map((one) => [one.id, one]));
  const accepted = new Map<LoggedGameEntry, LoggedGameEntry[]>();
  for (const review of timely.filter((entry) => entry.kind === 'review')) {
    accepted.set(
      review,
      review.accept.flatMap((id) => open.get(id) ?? []),
    );
    for (const id of [...review.accept, ...review.dismiss]) open.delete(id);
  }
  const isInPlace = (entry: LoggedGameEntry): boolean => entry.kind === 'review' && entry.inPlace === true;
  const wovenBy = (entry: LoggedGameEntry): LoggedGameEntry[] =>
    isInPlace(entry) ? (accepted.get(entry) ?? []) : [];

  const unanswered = [...open.values()];
  const rivals = timely.flatMap((entry) => [...wovenBy(entry), entry]);
  const { fills, waiting } = triage(unanswered, rivals, received);
  const isFill = new Set(fills);
  const counted = ordered
    .filter((entry) => !late.has(entry) || isFill.has(entry))
    .flatMap((entry) => (isInPlace(entry) ? entry : [...(accepted.get(entry) ?? []), entry]));

  let effective: LoggedGameEntry[] = [];
  for (const entry of withoutUndone(counted)) {
    for (const [term, entries] of groupedBy(wovenBy(entry).sort(inReplayOrder), termOf)) {
      effective = weave(info, effective, entries, stagesInTerm(info, log, term, stagesByTerm));
    }
    effective.push(entry);
  }
  return { effective, unanswered, awaitingReview: waiting, hasLate: true };
}
