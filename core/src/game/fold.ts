import type { Roster } from '../group/roster';
import { withDistinctColors } from '../model/colors';
import type { WinDirection } from '../model/fields';
import type { GameInfo, GameStatus, Sound } from '../model/game';
import { SETUP_STEP } from '../model/gameEntries';
import { type GameType, QUICK_GAME } from '../model/gameType';
import { builtInTypeNamed, rulesFor, type Rules, type Table } from '../rules';
import type { Claim } from './claims';
import { headlineOf, placeColumns } from './placings';
import { Seating } from './seating';
import type { Column, Game, LoggedGameEntry, SeatedColumn } from './types';

type FoldedGame = Omit<Game, 'id' | 'info' | 'keeper' | 'lateEntries' | 'head'>;
type Occupied = SeatedColumn & Pick<Column, 'claimedBy' | 'userIds'>;

/** Adds who sits in a column now: its claim, and its players as the roster knows them today. */
function occupy(column: SeatedColumn, claim: Claim | undefined, roster: Roster | undefined): Occupied {
  const claimedBy = claim?.authorId ?? null;
  const players = roster?.playersIn({ ...column, claimedBy }) ?? [];
  const only = players.length === 1 && column.partnerIds.length === 0 ? players[0] : undefined;
  const name =
    column.teamName || (column.playerId && only?.name) || column.label || only?.name || claim?.label;
  const userIds = [claimedBy, ...players.map((player) => player.linkedUserId)].filter((id) => id != null);
  return {
    ...column,
    name: name || column.name,
    isNamed: column.isNamed || claim !== undefined,
    color: claim?.color ?? only?.color ?? column.color,
    claimedBy,
    userIds: [...new Set(userIds)],
  };
}

/** A game's state, built by applying the entries that count in order. */
export class GameFold {
  lastSound: { entryId: string; sound: Sound } | undefined;
  private readonly type: GameType;
  private readonly rules: Rules<unknown, unknown>;
  private readonly state: unknown;
  private readonly seating: Seating;
  private winDirection: WinDirection;
  private status: GameStatus = 'active';
  private givenName = '';
  private tieBreak: readonly string[] = [];
  private countsOpenPlay = true;
  private undoTarget: string | undefined;

  constructor(private readonly gameType: GameInfo['gameType']) {
    this.type = gameType ?? QUICK_GAME;
    this.seating = new Seating(this.type.category);
    this.rules = rulesFor(this.type);
    this.state = this.rules.start(this.type);
    this.winDirection = this.type.winDirection;
  }

  apply(entry: LoggedGameEntry): void {
    switch (entry.kind) {
      case 'claim':
      case 'unclaim':
      case 'takeover':
      case 'undo':
        return;
      case 'finish':
        this.status = 'finished';
        this.givenName = entry.name ?? this.givenName;
        this.tieBreak = entry.tieBreak ?? [];
        return;
      case 'reopen':
        if (this.status === 'finished') this.status = 'reopened';
        this.tieBreak = [];
        return;
      case 'column':
        this.seating.change(entry);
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
        break;
      default: {
        const sound = this.rules.apply(this.state, entry, this.tableOf(this.seating.columns));
        if (sound) this.lastSound = { entryId: entry.id, sound };
      }
    }
    if (entry.step !== SETUP_STEP) this.undoTarget = entry.step ?? entry.id;
  }

  read(claims: ReadonlyMap<string, Claim>, roster: Roster | undefined): FoldedGame {
    const seated = this.seating.columns.map((column) => occupy(column, claims.get(column.id), roster));
    const people = seated.filter(({ claimedBy, playerId }) => claimedBy !== null || playerId !== null);
    const occupied = withDistinctColors(seated, people);
    const table = this.tableOf(occupied);
    const outcome = this.rules.outcome(this.state, table);
    const columns = placeColumns(occupied, outcome.standings, this.winDirection, this.tieBreak);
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
