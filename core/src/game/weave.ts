import { inReplayOrder } from '../model/log';
import { isMove, type Stage } from '../rules';
import { type FoldBasis, GameFold } from './fold';
import { cellOf } from './lateEntries';
import { termOf } from './terms';
import type { LoggedGameEntry } from './types';
import { withoutUndone } from './undo';

export type Stages = ReadonlyMap<LoggedGameEntry, Stage | undefined>;

/** Stands for a turn or period that no one ended. */
const PASS: LoggedGameEntry = { kind: 'next', id: 'pass', updatedAt: 0, deviceId: 'pass', authorId: 'pass' };

/** Where play stood as each entry was made, for someone who saw these and no others. */
export function stagesOf(info: FoldBasis, entries: readonly LoggedGameEntry[]): Stages {
  const fold = new GameFold(info);
  const stages = new Map<LoggedGameEntry, Stage | undefined>();
  for (const entry of entries) {
    stages.set(entry, fold.stage);
    fold.apply(entry);
  }
  return stages;
}

/** Both keepers' play in a period comes before the end of it. */
function periodOrder(entry: LoggedGameEntry, stage: Stage | undefined): number {
  return stage?.period === undefined ? 0 : stage.period + (entry.kind === 'next' ? 0.5 : 0);
}

function isBehind(now: Stage | undefined, wanted: Stage): boolean {
  return now?.columnId !== wanted.columnId || (now?.period ?? 0) < (wanted.period ?? 0);
}

/** Keeps each move in the turn or period that its keeper saw, whatever the other's have ended. */
function aligned(fold: GameFold, entries: readonly LoggedGameEntry[], stages: Stages): LoggedGameEntry[] {
  const played: LoggedGameEntry[] = [];
  const play = (entry: LoggedGameEntry): void => {
    fold.apply(entry);
    played.push(entry);
  };
  for (const entry of entries) {
    const stage = isMove(entry) ? stages.get(entry) : undefined;
    if (stage && entry.kind === 'next') {
      const hasEnded =
        fold.stage?.columnId !== stage.columnId || (fold.stage?.period ?? 0) > (stage.period ?? 0);
      if (hasEnded) continue;
    }
    // Bounded, since a game that is over or a set that is level cannot be passed on.
    const most = stage?.period ?? fold.columnCount;
    for (let passes = 0; stage && passes < most && isBehind(fold.stage, stage); passes++) play(PASS);
    play(entry);
  }
  return played;
}

/**
 * Puts late entries of one term among those that count, where they were played: after the rest of their term,
 * and in place of what a later keeper wrote in the same cells. `theirStages` is how their keeper saw the game.
 */
export function weave(
  info: FoldBasis,
  counted: readonly LoggedGameEntry[],
  accepted: readonly LoggedGameEntry[],
  theirStages: Stages,
): LoggedGameEntry[] {
  const [first] = accepted;
  if (!first) return [...counted];
  const term = termOf(first);
  const stages = new Map([...stagesOf(info, counted), ...theirStages]);
  const cells = new Set(accepted.flatMap((entry) => cellOf(entry) ?? []));
  const isReplaced = (entry: LoggedGameEntry): boolean =>
    termOf(entry) > term && cells.has(cellOf(entry) ?? '');

  const cut = counted.findIndex(
    (entry) => termOf(entry) > term || (termOf(entry) === term && inReplayOrder(first, entry) < 0),
  );
  const earlier = cut < 0 ? counted : counted.slice(0, cut);
  const rest = counted.slice(earlier.length).filter((entry) => entry !== PASS && !isReplaced(entry));
  const merged = [...accepted, ...rest].sort(
    (a, b) =>
      periodOrder(a, stages.get(a)) - periodOrder(b, stages.get(b)) ||
      termOf(a) - termOf(b) ||
      inReplayOrder(a, b),
  );

  const standing = new Set(withoutUndone([...earlier, ...merged]));
  const before = earlier.filter((entry) => standing.has(entry));
  const fold = new GameFold(info);
  for (const entry of before) fold.apply(entry);
  const after = merged.filter((entry) => standing.has(entry));
  return [...before, ...aligned(fold, after, stages)];
}
