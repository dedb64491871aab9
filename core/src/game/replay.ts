import type { Roster } from '../group/roster';
import type { GameInfo, Sound } from '../model/game';
import type { GameEntry, GameEntryOf } from '../model/gameEntries';
import { inReplayOrder, type Logged } from '../model/log';
import { type Claim, claimsByColumn } from './claims';
import { effectiveEntries } from './effectiveEntries';
import { GameFold } from './fold';
import { withSeen } from './terms';
import type { Game, Keeper, LoggedGameEntry } from './types';

interface Built {
  fold: GameFold;
  claims: Map<string, Claim>;
  lateEntries: LoggedGameEntry[];
  hasLate: boolean;
  newest: LoggedGameEntry | undefined;
}

/** Kinds that change what earlier entries mean. */
const REACH_BACK = new Set<GameEntry['kind']>(['undo', 'review', 'takeover', 'claim', 'unclaim']);

/** A game's log and what follows from it. Adding the newest entry does not replay the rest. */
export class GameReplay {
  private readonly entries = new Map<string, LoggedGameEntry>();
  private readonly takeovers = new Map<string, Logged<GameEntryOf<'takeover'>>>();
  private readonly undone = new Set<string | undefined>();
  private head = 0;
  private built: Built | undefined;

  /** Only the game type and the creator bear on replay, so other info may be replaced at any time. */
  constructor(
    public info: GameInfo,
    entries: Iterable<LoggedGameEntry> = [],
  ) {
    for (const entry of entries) this.add(entry);
  }

  /** Adding an entry again updates its `seq`. */
  add(entry: LoggedGameEntry): void {
    const isRepeat = this.entries.has(entry.id);
    this.entries.set(entry.id, entry);
    this.head = Math.max(this.head, entry.seq ?? 0);
    if (entry.kind === 'takeover') this.takeovers.set(entry.id, entry);
    if (entry.kind === 'undo') this.undone.add(entry.target);

    const { built } = this;
    if (!built) return;
    const isPlain = !REACH_BACK.has(entry.kind) && (entry.term ?? 0) === this.keeper.term && !built.hasLate;
    if (isPlain && isRepeat) return;
    const isNewest = !built.newest || inReplayOrder(built.newest, entry) < 0;
    const isUndone = this.undone.has(entry.id) || this.undone.has(entry.step);
    if (isPlain && isNewest && !isUndone) {
      built.fold.apply(entry);
      built.newest = entry;
    } else {
      this.built = undefined;
    }
  }

  get keeper(): Keeper {
    let keeper: Keeper = { userId: this.info.createdBy, deviceId: this.info.deviceId, term: 0, label: '' };
    for (const { term, authorId, deviceId, label = '' } of this.takeovers.values()) {
      if (term > keeper.term) keeper = { userId: authorId, deviceId, term, label };
    }
    return keeper;
  }

  /** The one user who may write entries in a term, if it has begun. */
  keeperOfTerm(term: number): string | undefined {
    if (term === 0) return this.info.createdBy;
    return [...this.takeovers.values()].find((takeover) => takeover.term === term)?.authorId;
  }

  /** An entry as it is stored if it is added now. */
  completed<Entry extends GameEntry>(entry: Entry): Entry {
    return withSeen(entry, this.entries.values());
  }

  /** The sound of an entry, if it is the latest to have made one. */
  soundOf(entryId: string): Sound | undefined {
    const { lastSound } = this.build().fold;
    return lastSound?.entryId === entryId ? lastSound.sound : undefined;
  }

  /** With a roster, columns take their players' present names, colours and accounts. */
  game(roster?: Roster): Game {
    const { fold, claims, lateEntries } = this.build();
    const { info, keeper, head } = this;
    return { ...fold.read(claims, roster), id: info.id, info, keeper, lateEntries, head };
  }

  private build(): Built {
    if (this.built) return this.built;
    const log = [...this.entries.values()];
    const { effective, awaitingReview, hasLate } = effectiveEntries(this.info, log);
    const fold = new GameFold(this.info);
    for (const entry of effective) fold.apply(entry);
    this.built = {
      fold,
      claims: claimsByColumn(effective),
      lateEntries: awaitingReview,
      hasLate,
      newest: log.reduce(
        (newest, entry) => (newest && inReplayOrder(newest, entry) > 0 ? newest : entry),
        log[0],
      ),
    };
    return this.built;
  }
}

export function replayGame(info: GameInfo, entries: Iterable<LoggedGameEntry>, roster?: Roster): Game {
  return new GameReplay(info, entries).game(roster);
}
