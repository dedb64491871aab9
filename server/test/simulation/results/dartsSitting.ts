import type { DartsDetail, Game } from '@game-night/core';

import type { Phone } from '../phone';
import { PaperDarts } from './paper';
import { type Question, Sitting } from './sitting';

/** 501, in too few turns for anyone to bust or go out. A dart is for whoever its keeper's board showed. */
export class DartsSitting extends Sitting {
  readonly paper = new PaperDarts(this.seats.length);

  step() {
    const { columns } = this.gameOn();
    const { id: columnId, sittingOut } = this.dice.pick(columns)!;
    const mayRest = sittingOut || columns.filter((column) => !column.sittingOut).length > 2;
    const hasBegun = this.paper.left.some((left) => left < 501);
    if (hasBegun && mayRest && this.dice.chance(0.25)) {
      return this.write(this.keeper, { kind: 'column', columnId, sittingOut: !sittingOut });
    }
    this.paper.turn(...this.throwTurn(this.keeper, 1 + this.dice.below(3)));
  }

  playApart(earlier: Phone) {
    const { dice, paper } = this;
    const theirs = Array.from({ length: dice.below(5) }, () => this.throwTurn(earlier, 1 + dice.below(3)));
    return (later: Phone) => {
      // A turn of no darts is how a keeper catches up with the table.
      for (let turns = dice.below(5); turns > 0; turns--) paper.turn(...this.throwTurn(later, dice.below(4)));
      return theirs.map(([seat, darts]): Question => ({
        title: `${this.gameOn(later).columns[seat].name}’s turn`,
        answers: { count: () => paper.turn(seat, darts), ignore() {} },
      }));
    };
  }

  private throwTurn(phone: Phone, count: number): [seat: number, darts: number[]] {
    const { columns, detail } = this.gameOn(phone) as Game<DartsDetail>;
    const darts = Array.from({ length: count }, () => 1 + this.dice.below(5));
    for (const segment of darts) this.write(phone, { kind: 'dart', segment, multiplier: 1 });
    if (count + detail.darts.length < 3) this.write(phone, { kind: 'next' });
    return [columns.findIndex(({ id }) => id === detail.throwerId), darts];
  }
}
