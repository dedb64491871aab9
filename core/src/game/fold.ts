import { occupantsOf } from '../group/occupants';
import type { Roster } from '../group/roster';
import type { WinDirection } from '../model/fields';
import type { GameInfo, GameStatus, Sound } from '../model/game';
import { SETUP_STEP } from '../model/gameEntries';
import { type GameType, QUICK_GAME } from '../model/gameType';
import { builtInTypeNamed, rulesFor, type Rules, type Stage, type Table } from '../rules';
import type { Claim } from './claims';
import { headlineOf, placeColumns } from './placings';
import { Seating } from './seating';
import type { Column, Game, LoggedGameEntry, SeatedColumn } from './types';

/** All of a game's info that bears on its replay. */
export type FoldBasis = Pick<GameInfo, 'gameType' | 'createdBy'>;

type FoldedGame = Omit<Game, 'id' | 'info' | 'keeper' | 'lateEntries' | 'head'>;
type Occupied = SeatedColumn & Pick<Column, 'claimedBy' | 'players' | 'userIds'>;

/** Adds who sits in each column now. */
function occupy(
  columns: readonly SeatedColumn[],
  claims: ReadonlyMap<string, Claim>,
  roster: Roster | undefined,
  isInPlay: boolean,
): Occupied[] {
  const seats = columns.map((column) => {
    const claim = claims.get(column.id);
    return {
      ...column,
      claim: claim && { userId: claim.authorId, label: claim.label ?? '', color: claim.color },
    };
  });
  return occupantsOf(seats, roster, isInPlay).map(({ seat: { claim, ...column }, name, ...occupant }) => ({
    ...column,
    ...occupant,
    name: name || column.name,
    isNamed: column.isNamed || claim !== undefined,
    claimedBy: claim?.userId ?? null,
  }));
}

/** A game's state, built by applying the entries that count in order. */
export class GameFold {
  lastSound: { entryId: string; sound: Sound } | undefined;
  private readonly gameType: GameType | null;
  private readonly type: GameType;
  private readonly rules: Rules<unknown, unknown>;
  private readonly state: unknown;
  private readonly seating: Seating;
  private keeper: { term: number; userId: string };
  private winDirection: WinDirection;
  private status: GameStatus = 'active';
  private givenName = '';
  private tieBreak: readonly string[] = [];
  private countsOpenPlay = true;
  private undoTarget: string | undefined;

  constructor({ gameType, createdBy }: FoldBasis) {
    this.gameType = gameType;
    this.keeper = { term: 0, userId: createdBy };
    this.type = gameType ?? QUICK_GAME;
    this.seating = new Seating(this.type.category);
    this.rules = rulesFor(this.type);
    this.state = this.rules.start(this.type);
    this.winDirection = this.type.winDirection;
  }

  get stage(): Stage | undefined {
    return this.rules.stage?.(this.state, this.tableOf(this.seating.columns));
  }

  get columnCount(): number {
    return this.seating.columns.length;
  }

  apply(entry: LoggedGameEntry): void {
    switch (entry.kind) {
      case 'takeover':
        if (entry.term > this.keeper.term) this.keeper = { term: entry.term, userId: entry.authorId };
        return;
      case 'claim':
        // A follower's claim is not the keeper's to undo.
        if (entry.authorId !== this.keeper.userId) return;
        break;
      case 'undo':
        return;
      case 'finish':
        this.status = 'finished';
        this.givenName = entry.name ?? this.givenName;
        this.tieBreak = entry.tieBreak ?? [];
        return;
      case 'reopen':
        if (this.status === 'finished') this.status = 'reopened';
        return;
      case 'column':
        this.seating.change(entry);
        this.rules.reseat?.(this.state, this.tableOf(this.seating.columns));
        break;
      case 'order':
        this.seating.reorder(entry.columnIds);
        break;
      case 'direction':
        this.winDirection = entry.winDirection;
        break;
      case 'openPlay':
        this.countsOpenPlay = entry.counts;
        break;
      case 'review':
      case 'unclaim':
        break;
      default: {
        const sound = this.rules.apply(this.state, entry, this.tableOf(this.seating.columns));
        if (sound) this.lastSound = { entryId: entry.id, sound };
      }
    }
    if (entry.step !== SETUP_STEP) this.undoTarget = entry.step ?? entry.id;
  }

  read(claims: ReadonlyMap<string, Claim>, roster: Roster | undefined): FoldedGame {
    const occupied = occupy(this.seating.columns, claims, roster, this.status !== 'finished');
    const table = this.tableOf(occupied);
    const outcome = this.rules.outcome(this.state, table);
    const tieBreak = table.isFinished ? this.tieBreak : [];
    const columns = placeColumns(occupied, outcome.standings, this.winDirection, tieBreak);
    const givenName = this.givenName && (builtInTypeNamed(this.givenName)?.name ?? this.givenName);
    return {
      type: this.type,
      name: this.gameType?.name ?? (givenName || QUICK_GAME.name),
      status: this.status,
      winDirection: this.winDirection,
      columns,
      over: outcome.over,
      progress: outcome.progress,
      headline: headlineOf(columns, outcome, table.isFinished),
      rows: outcome.rows,
      figure: outcome.figure,
      dealerId: outcome.dealerId,
      openPlay: outcome.openPlay ? { description: outcome.openPlay, counts: this.countsOpenPlay } : undefined,
      tieBreak: this.tieBreak,
      detail: outcome.detail,
      undoTarget: this.undoTarget,
    };
  }

  private tableOf(columns: Table['columns']): Table {
    return {
      type: this.type,
      winDirection: this.winDirection,
      columns,
      isFinished: this.status === 'finished',
      settlesOpenPlay: this.status === 'finished' && this.countsOpenPlay,
    };
  }
}
