import { effectiveEntries, stagesInTerm } from '../game/effectiveEntries';
import { groupedBy, latestScores, roundOf } from '../game/lateEntries';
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
  entries: readonly LoggedGameEntry[];
}

export type Verdict = 'count' | 'ignore' | 'both';

function capitalized(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function lateRound(
  game: Game,
  id: number,
  entries: readonly LoggedGameEntry[],
  counted: readonly LoggedGameEntry[],
): LatePlay {
  const theirs = latestScores(entries);
  const ours = latestScores(counted.filter((entry) => roundOf(entry) === id && !entries.includes(entry)));
  const isOnCard = isScorecard(game) && roundNumberOf(game, id) !== undefined;
  const rivalsOf = ({ columnId }: (typeof theirs)[number]): LoggedGameEntry[] =>
    ours.filter((score) => isOnCard && score.columnId === columnId && score.value !== null);
  const words = (scores: typeof theirs): string =>
    describeRound(game, new Map(scores.map((score) => [score.columnId, score])));
  const replacesOurs = theirs.some((score) => rivalsOf(score).length > 0);
  return {
    title: capitalized(roundName(game, id)),
    theirs: words(theirs),
    ours: replacesOurs ? words(ours) : undefined,
    replacesOurs,
    canKeepBoth: theirs.some((score) => rivalsOf(score).some((rival) => termOf(rival) > termOf(score))),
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
): LatePlay[] {
  const late = lateAmong(inArrivalOrder(log));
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
  const waiting = new Set(awaitingReview);
  const inRounds = unanswered.filter((entry) => roundOf(entry) !== undefined);
  const rounds = [...groupedBy(inRounds, (entry) => `${termOf(entry)}/${roundOf(entry)}`).values()]
    .filter((entries) => entries.some((entry) => waiting.has(entry)))
    .map((entries) => lateRound(game, (entries[0] && roundOf(entries[0])) ?? 0, entries, effective));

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
  const moves = lateMoves(game, log, others.filter(isPlayed), effective);
  return [...rounds, ...moves, ...changes].sort((a, b) => startOf(a) - startOf(b));
}

/** The id of a late round that needs a row of its own: beside ours, or where ours was deleted. */
function roundToCopy(game: Game, { entries: [first] }: LatePlay, verdict: Verdict): number | undefined {
  const id = first && roundOf(first);
  if (id === undefined || verdict === 'ignore' || !isScorecard(game)) return undefined;
  return verdict === 'both' || roundNumberOf(game, id) === undefined ? id : undefined;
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
  const copied = plays.filter((play) => roundToCopy(game, play, verdict) !== undefined);
  const rest = plays.filter((play) => !copied.includes(play));
  const copies = copied.flatMap((play, index): Draft<GameEntry>[] => {
    const round = (isScorecard(game) ? game.detail.spareRoundId : 0) - index;
    const scores = latestScores(play.entries).map(
      ({ columnId, value }) => ({ kind: 'score', columnId, round, value, replaces: null }) as const,
    );
    return [{ kind: 'insertRound', round, before: roundToCopy(game, play, verdict) ?? 0 }, ...scores];
  });
  return [
    ...reviewsOf(verdict === 'ignore' ? 'dismiss' : 'accept', rest),
    ...reviewsOf('dismiss', copied),
    ...copies,
  ];
}
