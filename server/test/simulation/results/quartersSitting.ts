import assert from 'node:assert/strict';

import type { Game } from '@game-night/core';

import type { Phone } from '../phone';
import { PaperQuarters } from './paper';
import { type Question, Sitting } from './sitting';

const QUARTERS = ['1st quarter', '2nd quarter', '3rd quarter', '4th quarter'];

type Basket = [quarter: number, side: number, value: number];

/** Basketball, one against one. A basket is for the quarter that its keeper's board showed. */
export class QuartersSitting extends Sitting {
  readonly paper = new PaperQuarters();

  step() {
    for (const basket of this.play(this.keeper, 2)) this.paper.basket(...basket);
  }

  playApart(earlier: Phone) {
    const { dice, paper } = this;
    const theirs = this.play(earlier, dice.below(6));
    return (later: Phone) => {
      for (const basket of this.play(later, dice.below(6))) paper.basket(...basket);
      return [...new Set(theirs.map(([quarter]) => quarter))].map((quarter): Question => {
        const count = () => theirs.forEach((basket) => basket[0] === quarter && paper.basket(...basket));
        return { title: QUARTERS[quarter], answers: { count, ignore() {} } };
      });
    };
  }

  checkDetail({ rows }: Game, label: string) {
    const shown = QUARTERS.map((_, quarter) => rows[quarter]?.cells.map(Number) ?? [0, 0]);
    assert.deepEqual(shown, this.paper.points, `${label}: the quarters differ`);
  }

  private play(phone: Phone, count: number): Basket[] {
    return Array.from({ length: count }, () => {
      const quarter = this.gameOn(phone).rows.length - 1;
      const [side, value] = [this.dice.below(2), 1 + this.dice.below(3)];
      this.write(phone, { kind: 'point', columnId: this.columnId(side), value });
      if (quarter < 3 && this.dice.chance(0.25)) this.write(phone, { kind: 'next' });
      return [quarter, side, value];
    });
  }
}
