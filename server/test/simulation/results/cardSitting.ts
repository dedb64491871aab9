import {
  columnDraft,
  deleteRoundDraft,
  endRoundDraft,
  insertRoundDraft,
  type Scorecard,
  scoreDraft,
  seatNamed,
} from '@game-night/core';

import type { Phone } from '../phone';
import { type Hand, PaperCard } from './paper';
import { type Question, Sitting } from './sitting';

const LATECOMERS = ['Dee', 'Eli'];

export class CardSitting extends Sitting {
  readonly paper = new PaperCard(this.seats.length, this.gameOn().winDirection === 'low');

  step() {
    const { dice, paper } = this;
    const played = paper.hands.length;
    const moves = [this.playHand, this.playHand, this.arrive, this.sitOrReturn, this.insert, this.delete];
    (played === 0 ? this.playHand : dice.pick(moves)!).call(this);
  }

  playApart(earlier: Phone) {
    const { dice, paper } = this;
    const first = paper.hands.length;
    const theirs = Array.from({ length: dice.below(4) }, () => this.deal());
    theirs.forEach((hand, index) => this.enter(earlier, first + index, hand));

    return (later: Phone, finishes: boolean) => {
      // Some are the same hand, typed again.
      const ours = Array.from(
        { length: dice.below(3) },
        (_, at) => (dice.chance(0.3) && theirs[at]) || this.deal(),
      );
      ours.forEach((hand, index) => this.enter(later, first + index, hand));
      paper.hands.push(...ours);
      return theirs.flatMap((hand, index): Question | [] => {
        const title = `Round ${first + index + 1}`;
        const rival = ours[index];
        if (rival?.join() === hand.join()) return [];
        if (!rival && !finishes) return (paper.hands.push(hand), []);
        const row = rival ?? [];
        if (!rival) paper.hands.push(row);
        const at = () => paper.hands.indexOf(row);
        const count = () => void (paper.hands[at()] = hand);
        if (!rival) return { title, answers: { count, ignore: () => void paper.hands.splice(at(), 1) } };
        return { title, answers: { count, both: () => paper.insert(at(), hand), ignore() {} } };
      });
    };
  }

  /** A round that was ignored between two that count is left blank, and the keeper deletes it. */
  review(questions: Question[]) {
    super.review(questions);
    const blank = () => this.card().detail.rounds.findIndex(({ cells }) => cells.size === 0) + 1;
    while (blank() > 0) this.write(this.keeper, deleteRoundDraft(this.card(), blank()));
  }

  private card(phone = this.keeper) {
    return this.gameOn(phone) as Scorecard;
  }

  private deal(): Hand {
    return this.paper.seats.map(({ isOut }) => (isOut ? undefined : this.dice.below(8)));
  }

  /** With slips, each put right by a correction or by Undo. */
  private enter(phone: Phone, at: number, hand: Hand) {
    hand.forEach((value, seat) => {
      if (typeof value !== 'number') return;
      const cell = { columnId: this.columnId(seat), round: at + 1 };
      if (this.dice.chance(0.15)) {
        this.write(phone, scoreDraft(this.card(phone), cell, 50 + this.dice.below(1e6)));
        if (this.dice.chance(0.5)) this.undo(phone);
      }
      this.write(phone, scoreDraft(this.card(phone), cell, value));
    });
  }

  private playHand(hand = this.deal()) {
    const { paper, dice } = this;
    const playing = hand.filter((cell) => cell !== undefined).length;
    const seat = dice.below(hand.length);
    if (paper.hands.length > 1 && playing > 2 && hand[seat] !== undefined && dice.chance(0.2))
      hand[seat] = 'blank';
    this.enter(this.keeper, paper.hands.length, hand);
    paper.hands.push(hand);
    if (hand.includes('blank')) this.write(this.keeper, endRoundDraft(this.card(), paper.hands.length));
  }

  /** Between rounds or in the middle of one, with a starting score or none. */
  private arrive() {
    const { paper, dice, keeper } = this;
    const player = LATECOMERS.find((name) => this.seats.every((seat) => seat.player !== name));
    if (!player) return;
    const hand = dice.chance(0.5) ? this.deal() : undefined;
    const firstSeat = paper.seats.findIndex(({ isOut }) => !isOut);
    const early = hand?.map((cell, seat) => (seat === firstSeat ? cell : undefined));
    if (early) this.enter(keeper, paper.hands.length, early);

    const start = dice.pick([undefined, 0, dice.below(30)]);
    const seat = seatNamed(keeper.library!, this.card().info.groupId, player, []);
    this.write(keeper, columnDraft(this.card(), { columnId: player, ...seat, startingScore: start }));
    this.seats.push({ player });
    paper.seats.push({ isOut: false, start, joinedAt: paper.hands.length });
    if (!hand) return;

    hand.push(dice.chance(0.5) ? 'blank' : dice.below(8));
    this.enter(keeper, paper.hands.length, hand);
    paper.hands.push(hand);
    this.write(keeper, endRoundDraft(this.card(), paper.hands.length));
    this.playHand();
  }

  private sitOrReturn() {
    const seat = this.dice.below(this.seats.length);
    const onPaper = this.paper.seats[seat];
    if (!onPaper.isOut && this.paper.seats.filter(({ isOut }) => !isOut).length <= 2) return;
    onPaper.isOut = !onPaper.isOut;
    this.write(
      this.keeper,
      columnDraft(this.card(), { columnId: this.columnId(seat), sittingOut: onPaper.isOut }),
    );
  }

  private insert() {
    const [at, hand] = [this.dice.below(this.paper.hands.length), this.deal()];
    this.write(this.keeper, insertRoundDraft(this.card(), at + 1));
    this.enter(this.keeper, at, hand);
    this.paper.insert(at, hand);
  }

  private delete() {
    if (this.paper.hands.length < 3) return;
    const at = this.dice.below(this.paper.hands.length);
    this.write(this.keeper, deleteRoundDraft(this.card(), at + 1));
    if (this.dice.chance(0.3)) this.undo(this.keeper);
    else this.paper.delete(at);
  }
}
