import type { GameEntryOf } from '../model/gameEntries';
import type { Logged } from '../model/log';
import { lateAmong, overlooked, termOf } from './terms';
import type { LoggedGameEntry } from './types';

type Score = Logged<GameEntryOf<'score'>>;

export interface Triage {
  /** They count without being asked about. */
  fills: LoggedGameEntry[];
  waiting: LoggedGameEntry[];
}

/** The id of the scorecard round that an entry is part of. */
export function roundOf(entry: LoggedGameEntry): number | undefined {
  switch (entry.kind) {
    case 'score':
    case 'confirm':
    case 'next':
    case 'insertRound':
      return entry.round;
    default:
      return undefined;
  }
}

/** The late entry that inserted the round of a late score, whose id then means nothing to other keepers. */
export function insertionOf(
  entry: LoggedGameEntry,
  late: Iterable<LoggedGameEntry>,
): GameEntryOf<'insertRound'> | undefined {
  for (const other of late) {
    if (other.kind === 'insertRound' && other.round === roundOf(entry) && termOf(other) === termOf(entry))
      return other;
  }
  return undefined;
}

/** Equal for entries that write the same cell of a scorecard or a Yahtzee sheet. */
export function cellOf(entry: LoggedGameEntry): string | undefined {
  if (entry.kind === 'score') return `${entry.round}/${entry.columnId}`;
  return entry.kind === 'box' || entry.kind === 'dice' ? `${entry.box}/${entry.columnId}` : undefined;
}

export function groupedBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) if (!groups.get(keyOf(item))?.push(item)) groups.set(keyOf(item), [item]);
  return groups;
}

/** Each cell's last score. */
export function latestScores(entries: readonly LoggedGameEntry[]): Score[] {
  const scores = entries.filter((entry) => entry.kind === 'score');
  return [...new Map(scores.map((score) => [score.columnId, score])).values()];
}

/** Judges late entries against those that count. */
class Judge {
  private readonly rivals: Map<string | undefined, Score[]>;
  private readonly deletions: GameEntryOf<'deleteRound'>[];
  private readonly finishes: GameEntryOf<'finish'>[];

  constructor(
    counted: readonly LoggedGameEntry[],
    private readonly arrivals: ReadonlyMap<LoggedGameEntry, number>,
  ) {
    this.rivals = groupedBy(
      counted.filter((entry) => entry.kind === 'score'),
      cellOf,
    );
    this.deletions = counted.filter((entry) => entry.kind === 'deleteRound');
    this.finishes = counted.filter((entry) => entry.kind === 'finish');
  }

  /** Takes what one keeper entered in one round. */
  judgeRound(entries: readonly LoggedGameEntry[], id: number): Triage {
    const clashes = latestScores(entries).filter((score) => this.clashes(score));
    // Two keepers who each typed into blank cells may have scored different hands.
    const isOtherHand = clashes.some((score) => {
      const rival = this.rivalOf(score);
      return rival?.replaces !== undefined && termOf(rival) > termOf(score);
    });
    const isDeletedUnseen = this.deletions.some(
      (deletion) => deletion.round === id && entries.some((entry) => overlooked(deletion, entry)),
    );
    if (isOtherHand || isDeletedUnseen) return { fills: [], waiting: [...entries] };
    const unopposed = entries.filter((entry) => !this.rivalOf(entry));
    const held = unopposed.filter((entry) => this.finishes.some((finish) => overlooked(finish, entry)));
    const fills = unopposed.filter((entry) => !held.includes(entry));
    for (const fill of latestScores(fills)) {
      if (fill.replaces !== undefined) this.rivals.set(cellOf(fill), [fill]);
    }
    return { fills, waiting: [...clashes, ...held.filter(({ kind }) => kind === 'score')] };
  }

  private rivalOf(entry: LoggedGameEntry): Score | undefined {
    return this.rivals.get(cellOf(entry))?.at(-1);
  }

  /** The cell holds something else, which was not entered as a correction of this. */
  private clashes(score: Score): boolean {
    const rival = this.rivalOf(score);
    if (!rival || rival.value === score.value) return false;
    if (rival.replaces === undefined) {
      const cameAfter = (this.arrivals.get(score) ?? 0) < (this.arrivals.get(rival) ?? 0);
      return !(cameAfter && score.updatedAt < rival.updatedAt);
    }
    const corrects = (other: Score): boolean =>
      termOf(other) > termOf(score) && other.replaces === score.value;
    return !this.rivals.get(cellOf(score))?.some(corrects);
  }
}

/**
 * Sorts late entries that no review has answered. One may repeat what the new keeper typed again, so it
 * counts unasked only where it fills a blank cell of a game that was still in play.
 */
export function triage(
  open: readonly LoggedGameEntry[],
  counted: readonly LoggedGameEntry[],
  received: readonly LoggedGameEntry[],
): Triage {
  const judge = new Judge(counted, new Map(received.map((entry, index) => [entry, index])));
  const insertions = [...lateAmong(received)].filter(({ kind }) => kind === 'insertRound');
  const laterFirst = [...open].sort((a, b) => termOf(b) - termOf(a));
  const verdicts = [...groupedBy(laterFirst, (entry) => `${termOf(entry)}/${roundOf(entry)}`).values()].map(
    (entries): Triage => {
      const [first] = entries;
      const round = first && !insertionOf(first, insertions) ? roundOf(first) : undefined;
      return round === undefined ? { fills: [], waiting: entries } : judge.judgeRound(entries, round);
    },
  );
  const waiting = new Set(verdicts.flatMap((verdict) => verdict.waiting));
  return {
    fills: verdicts.flatMap((verdict) => verdict.fills),
    waiting: open.filter((entry) => waiting.has(entry)),
  };
}
