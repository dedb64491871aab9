import { effectiveEntries, stagesInTerm } from '../game/effectiveEntries';
import { groupedBy, insertionOf, latestScores, roundOf } from '../game/lateEntries';
import { inArrivalOrder, lateAmong, termOf } from '../game/terms';
import type { Game, LoggedGameEntry } from '../game/types';
import { type Stages, stagesOf } from '../game/weave';
import type { GameEntry } from '../model/gameEntries';
import { LIMITS } from '../model/limits';
import type { Draft } from '../model/log';
import { isMove, type Stage } from '../rules';
import { isScorecard } from './cells';
import { describeEntry, describeRound, roundName } from './describeEntry';
import { describeMoves } from './describeMoves';
import { roundNumberOf } from './drafts';

/** A round, a turn, a period or a change to the table that an earlier keeper entered, and that waits. */
export interface LatePlay {
  /** "Round 2", "Pat’s turn". */
  title: string;
  /** Empty where the title says it all. */
  theirs: string;
  /** What the game has there now, if anything. */
  ours: string | undefined;
  /** Counting it overwrites `ours`. */
  replacesOurs: boolean;
  /** Two keepers scored this round, so it may have been two hands. */
  canKeepBoth: boolean;
  /** For a round, the id of the one that it goes before if it takes a row of its own, and whether it must. */
  row?: { before: number; isNeeded: boolean };
  entries: readonly LoggedGameEntry[];
}

export type Verdict = 'count' | 'ignore' | 'both';

function capitalized(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function lateRound(
  game: Game,
  entries: readonly LoggedGameEntry[],
  counted: readonly LoggedGameEntry[],
  late: ReadonlySet<LoggedGameEntry>,
): LatePlay {
  const [first] = entries;
  const id = (first && roundOf(first)) ?? 0;
  const insertedBefore = first && insertionOf(first, late)?.before;
  const isOnCard = insertedBefore === undefined && isScorecard(game) && roundNumberOf(game, id) !== undefined;
  const theirs = latestScores(entries);
  const ours = latestScores(
    counted.filter((entry) => isOnCard && roundOf(entry) === id && !entries.includes(entry)),
  );
  const rivals = ours.filter(
    ({ columnId, value }) => value !== null && theirs.some((one) => one.columnId === columnId),
  );
  const words = (scores: typeof theirs): string =>
    describeRound(game, new Map(scores.map((score) => [score.columnId, score])));
  return {
    title: insertedBefore
      ? `A round before ${roundName(game, insertedBefore)}`
      : capitalized(roundName(game, id)),
    theirs: words(theirs),
    ours: rivals.length > 0 ? words(ours) : undefined,
    replacesOurs: rivals.length > 0,
    canKeepBoth: rivals.some((rival) => first && termOf(rival) > termOf(first)),
    row: { before: insertedBefore ?? id, isNeeded: !isOnCard },
    entries,
  };
}

interface Run {
  stage: Stage | undefined;
  /** Equal for two keepers' runs in one period, or for the nth turn that each gave a player. */
  key: string;
  moves: LoggedGameEntry[];
}

/** Moves in runs, each of one turn or period. */
function runsOf(moves: readonly LoggedGameEntry[], stages: Stages): Run[] {
  const runs: Run[] = [];
  const visits = new Map<string, number>();
  let previous: string | undefined;
  for (const move of moves) {
    const stage = stages.get(move);
    const place = JSON.stringify(stage ?? null);
    if (place !== previous) {
      visits.set(place, (visits.get(place) ?? 0) + 1);
      runs.push({ stage, key: `${place}${visits.get(place)}`, moves: [] });
    }
    runs.at(-1)?.moves.push(move);
    previous = place;
  }
  return runs;
}

function lateMoves(
  game: Game,
  log: readonly LoggedGameEntry[],
  moves: readonly LoggedGameEntry[],
  counted: readonly LoggedGameEntry[],
  late: ReadonlySet<LoggedGameEntry>,
): LatePlay[] {
  return [...groupedBy(moves, termOf)].flatMap(([term, waiting]) => {
    const since = counted.filter((entry) => isMove(entry) && termOf(entry) > term);
    const ourRuns = runsOf(since, stagesOf(game.info, counted));
    const stages = stagesInTerm(game.info, log, term);
    // Those already answered too, since they part one turn from the next.
    const theirRuns = runsOf(
      [...stages.keys()].filter((entry) => isMove(entry) && late.has(entry)),
      stages,
    );
    const isWaiting = new Set(waiting);
    return theirRuns.flatMap(({ stage, key, moves: all }) => {
      const entries = all.filter((entry) => isWaiting.has(entry));
      if (entries.length === 0) return [];
      const thrower = game.columns.find(({ id }) => id === stage?.columnId);
      const ours = ourRuns.find((run) => run.key === key)?.moves;
      return {
        title: thrower ? `${thrower.name}’s turn` : (stage?.name ?? 'Scores'),
        theirs: describeMoves(game, entries),
        ours: ours && describeMoves(game, ours),
        replacesOurs: false,
        canKeepBoth: false,
        entries,
      };
    });
  });
}

/** What waits for the keeper's review, in the order of play. */
export function latePlays(game: Game, log: readonly LoggedGameEntry[]): LatePlay[] {
  if (game.lateEntries.length === 0) return [];
  const { effective, unanswered, awaitingReview } = effectiveEntries(game.info, log);
  const [waiting, late] = [new Set(awaitingReview), lateAmong(inArrivalOrder(log))];
  const inRounds = unanswered.filter((entry) => roundOf(entry) !== undefined);
  const rounds = [...groupedBy(inRounds, (entry) => `${termOf(entry)}/${roundOf(entry)}`).values()]
    .filter((entries) => entries.some((entry) => waiting.has(entry)))
    .map((entries) => lateRound(game, entries, effective, late));

  const others = awaitingReview.filter((entry) => roundOf(entry) === undefined);
  const isPlayed = (entry: LoggedGameEntry): boolean => isMove(entry) && !isScorecard(game);
  const changes = others
    .filter((entry) => !isPlayed(entry))
    .map((entry): LatePlay => {
      const undone = entry.kind === 'undo' && log.find(({ id, step }) => [id, step].includes(entry.target));
      const title = undone ? `Undo: ${describeEntry(game, undone)}` : describeEntry(game, entry);
      return {
        title,
        theirs: '',
        ours: undefined,
        replacesOurs: false,
        canKeepBoth: false,
        entries: [entry],
      };
    });

  const startOf = ({ entries }: LatePlay): number => entries[0]?.updatedAt ?? 0;
  const moves = lateMoves(game, log, others.filter(isPlayed), effective, late);
  return [...rounds, ...moves, ...changes].sort((a, b) => startOf(a) - startOf(b));
}

function reviewsOf(verdict: 'accept' | 'dismiss', plays: readonly LatePlay[]): Draft<GameEntry>[] {
  const ids = plays.flatMap(({ entries }) => entries.map(({ id }) => id));
  return Array.from({ length: Math.ceil(ids.length / LIMITS.batchEntries) }, (_, part) => ({
    kind: 'review',
    accept: [],
    dismiss: [],
    [verdict]: ids.slice(part * LIMITS.batchEntries, (part + 1) * LIMITS.batchEntries),
    inPlace: true,
  }));
}

/** The keeper's answer to these plays, as one step of Undo. */
export function reviewDrafts(game: Game, plays: readonly LatePlay[], verdict: Verdict): Draft<GameEntry>[] {
  if (verdict === 'ignore') return reviewsOf('dismiss', plays);
  // A round that takes a row of its own is entered anew.
  const copied = plays.filter(({ row }) => row && (row.isNeeded || verdict === 'both'));
  const copies = copied.flatMap(({ row, entries }, index): Draft<GameEntry>[] => {
    if (!row || !isScorecard(game)) return [];
    const round = game.detail.spareRoundId - index;
    const scores = latestScores(entries).map(
      ({ columnId, value }) => ({ kind: 'score', columnId, round, value, replaces: null }) as const,
    );
    return [{ kind: 'insertRound', round, before: row.before }, ...scores];
  });
  const rest = plays.filter((play) => !copied.includes(play));
  return [...reviewsOf('accept', rest), ...reviewsOf('dismiss', copied), ...copies];
}
