import { LIMITS } from '../model/limits';

export interface Cell {
  value: number;
  confirmed: boolean;
}

/** Replaced whole on each change, so a screen can skip the rows that it has already drawn. */
export interface Round {
  /** What entries call it, for good. It is also its number, until a round is inserted or deleted. */
  id: number;
  cells: ReadonlyMap<string, Cell>;
  /** The columns in play when the round got its first score, and those who joined after that. */
  present: ReadonlySet<string>;
}

function blankRound(id: number): Round {
  return { id, cells: new Map(), present: new Set() };
}

/** The rounds that have been dealt. The last is the one in play. */
export class Rounds {
  private readonly byId = new Map<number, Round>();
  /** Deleted rounds keep their place, since a later entry may still name one. */
  private readonly order: number[] = [];
  private readonly used = new Set<number>();
  private lastId = 0;

  constructor() {
    this.deal();
  }

  get all(): Round[] {
    return this.order.flatMap((id) => this.byId.get(id) ?? []);
  }

  get inPlay(): Round {
    return this.byId.get(this.lastId) ?? blankRound(this.lastId);
  }

  get nextId(): number {
    return this.firstUnused(this.lastId + 1, 1);
  }

  /** For a round to insert. It counts down from the limit, clear of the ids that another keeper may deal. */
  get spareId(): number {
    return this.firstUnused(LIMITS.rounds, -1);
  }

  isToCome(id: number): boolean {
    return id > this.lastId && !this.used.has(id);
  }

  get(id: number): Round | undefined {
    return this.byId.get(id);
  }

  /** From 1. A deleted round has the number of the one that took its place. */
  numberOf(id: number): number {
    const place = this.order.indexOf(id);
    if (place < 0) return this.byId.size + 1;
    return this.order.slice(0, place).filter((earlier) => this.byId.has(earlier)).length + 1;
  }

  deal(): void {
    this.lastId = this.nextId;
    this.add(this.lastId, this.order.length);
  }

  replace(round: Round): void {
    this.byId.set(round.id, round);
  }

  /** Says whether it could, as it cannot under an id that has been used. */
  insert(id: number, beforeId: number): boolean {
    const place = this.order.indexOf(beforeId);
    if (place < 0 || this.used.has(id)) return false;
    this.add(id, place);
    return true;
  }

  /** The round in play is dealt again. */
  delete(id: number): void {
    this.byId.delete(id);
    if (id === this.lastId) this.deal();
  }

  private firstUnused(from: number, step: number): number {
    let id = from;
    while (this.used.has(id)) id += step;
    return id;
  }

  private add(id: number, place: number): void {
    this.used.add(id);
    this.order.splice(place, 0, id);
    this.byId.set(id, blankRound(id));
  }
}
