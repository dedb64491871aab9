// What a table with paper would write down. It imports nothing, so it shares no fault with the replay.

export interface Line {
  total: number;
  place: number | null;
}

export interface Paper {
  /** For each seat, in the order that they sat down. */
  lines(): Line[];
}

/** Ties share a place, and the next is skipped. */
function placed(totals: number[], isLowBest: boolean, isPlaced = totals.map(() => true)): Line[] {
  const beats = (other: number, total: number) => (isLowBest ? other < total : other > total);
  return totals.map((total, seat) => ({
    total,
    place: isPlaced[seat]
      ? 1 + totals.filter((other, at) => isPlaced[at] && beats(other, total)).length
      : null,
  }));
}

/** By seat: a score, a blank left at the table, or nothing for someone who was away. */
export type Hand = (number | 'blank' | undefined)[];

export class PaperCard implements Paper {
  readonly hands: Hand[] = [];
  readonly seats: { isOut: boolean; start?: number; joinedAt: number }[];

  constructor(
    count: number,
    readonly isLowBest: boolean,
  ) {
    this.seats = Array.from({ length: count }, () => ({ isOut: false, joinedAt: 0 }));
  }

  insert(at: number, hand: Hand) {
    this.hands.splice(at, 0, hand);
    for (const seat of this.seats) if (seat.joinedAt > 0 && seat.joinedAt >= at) seat.joinedAt += 1;
  }

  delete(at: number) {
    this.hands.splice(at, 1);
    for (const seat of this.seats) if (seat.joinedAt > at) seat.joinedAt -= 1;
  }

  lines() {
    const cellsOf = (seat: number) => this.hands.map((hand) => hand[seat]);
    const scoresOf = (seat: number) => cellsOf(seat).filter((cell) => typeof cell === 'number');
    const totals = this.seats.map(({ start = 0 }, seat) => scoresOf(seat).reduce((a, b) => a + b, start));
    const hasPlayed = this.seats.map(
      (_, seat) => scoresOf(seat).length > 0 || cellsOf(seat).filter((cell) => cell === 'blank').length > 1,
    );
    const missedNone = this.seats.map(({ start, joinedAt }, seat) => {
      const owed = cellsOf(seat).slice(start === undefined ? 0 : joinedAt);
      return hasPlayed[seat] && !owed.includes(undefined) && !(this.isLowBest && owed.includes('blank'));
    });
    return placed(totals, this.isLowBest, missedNone.includes(true) ? missedNone : hasPlayed);
  }
}

export class PaperDarts implements Paper {
  readonly left: number[];

  constructor(count: number) {
    this.left = Array<number>(count).fill(501);
  }

  turn(seat: number, darts: number[]) {
    for (const dart of darts) this.left[seat] -= dart;
  }

  lines() {
    return placed(this.left, true);
  }
}

export class PaperQuarters implements Paper {
  /** By quarter, then by side. */
  readonly points = Array.from({ length: 4 }, () => [0, 0]);

  basket(quarter: number, side: number, value: number) {
    this.points[quarter][side] += value;
  }

  lines() {
    const totals = [0, 1].map((side) => this.points.reduce((sum, quarter) => sum + quarter[side], 0));
    return placed(totals, false);
  }
}

/** Who sat where, and who that is today. */
export class PaperPeople {
  readonly mergedInto = new Map<string, string>();
  readonly renamed = new Map<string, string>();

  nameOf({ player, claimer }: { player: string; claimer?: string }): string {
    const person = claimer ?? this.mergedInto.get(player) ?? player;
    return this.renamed.get(person) ?? person;
  }
}
