import type { GameType } from '../model/gameType';
import { Deal } from './deal';
import type { Move, MoveOf } from './moves';
import { Rounds } from './rounds';
import { playingAt } from './table';
import type { Table } from './types';

/** A scorecard as its entries leave it. */
export class Card {
  readonly rounds = new Rounds();
  readonly deal = new Deal();
  /** The round that was in play when each column was first named. */
  readonly namedIn = new Map<string, number>();
  showsDealer: boolean;
  flagging = true;
  /** Dealers chosen for rounds still to come. */
  private readonly chosenDealers = new Map<number, string>();

  constructor(type: GameType) {
    this.showsDealer = type.hasDealer;
  }

  apply(move: Move, table: Table): void {
    const { rounds, deal } = this;
    switch (move.kind) {
      case 'score':
        return this.score(move, table);
      case 'confirm':
        return this.confirm(move);
      case 'next':
        if (move.round === rounds.inPlay.id) this.endRound(table);
        return;
      case 'insertRound':
        if (rounds.insert(move.round, move.before)) deal.shift(table, 1);
        return;
      case 'deleteRound':
        if (rounds.get(move.round) && move.round !== rounds.inPlay.id) deal.shift(table, -1);
        return rounds.delete(move.round);
      case 'dealer':
        return this.chooseDealer(move, table);
      case 'flagging':
        this.flagging = move.on;
    }
  }

  reseat(table: Table): void {
    const round = this.rounds.inPlay;
    for (const { id, isNamed } of table.columns) {
      if (isNamed && !this.namedIn.has(id)) this.namedIn.set(id, round.id);
    }
    const joiners = playingAt(table).flatMap(({ id, fromRound }) => (fromRound === round.id ? id : []));
    this.rounds.replace({ ...round, present: new Set([...round.present, ...joiners]) });
    this.endIfComplete(table);
  }

  private score({ columnId, round: id, value }: MoveOf<'score'>, table: Table): void {
    while (value !== null && this.rounds.isToCome(id)) this.endRound(table);
    const round = this.rounds.get(id);
    if (!round) return;
    const cells = new Map(round.cells);
    if (value === null) cells.delete(columnId);
    else cells.set(columnId, { value, confirmed: false });
    const present = round.cells.size > 0 ? round.present : new Set(playingAt(table).map(({ id }) => id));
    this.rounds.replace({ id, cells, present });
    if (id !== this.rounds.inPlay.id || value === null) return;
    this.deal.make(table);
    this.endIfComplete(table);
  }

  private confirm({ columnId, round: id }: MoveOf<'confirm'>): void {
    const round = this.rounds.get(id);
    const cell = round?.cells.get(columnId);
    if (!round || !cell) return;
    const cells = new Map(round.cells).set(columnId, { ...cell, confirmed: true });
    this.rounds.replace({ ...round, cells });
  }

  private chooseDealer({ columnId, round }: MoveOf<'dealer'>, table: Table): void {
    const { rounds, deal } = this;
    this.showsDealer = columnId !== null;
    if (columnId === null) return;
    if (rounds.isToCome(round)) return void this.chosenDealers.set(round, columnId);
    deal.giveTo(columnId, table);
    deal.shift(table, rounds.numberOf(rounds.inPlay.id) - rounds.numberOf(round));
  }

  private endIfComplete(table: Table): void {
    const { cells } = this.rounds.inPlay;
    const hasScore = ({ id }: { id: string }): boolean => cells.has(id);
    if (table.columns.some(hasScore) && playingAt(table).every(hasScore)) this.endRound(table);
  }

  private endRound(table: Table): void {
    this.rounds.deal();
    this.deal.pass(table);
    this.deal.giveTo(this.chosenDealers.get(this.rounds.inPlay.id), table);
  }
}
