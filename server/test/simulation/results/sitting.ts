import assert from 'node:assert/strict';

import {
  type Draft,
  finishGame,
  type Game,
  type GameEntry,
  type LatePlay,
  latePlays,
  reviewDrafts,
  type Verdict,
} from '@game-night/core';

import type { Dice } from '../dice';
import type { Phone } from '../phone';
import type { Paper } from './paper';

/** A play that the keeper should be asked about, and what each answer does to the paper. */
export interface Question {
  title: string;
  answers: Partial<Record<Verdict, () => void>>;
}

/** One game of an evening, played on the phones and on paper at once. */
export abstract class Sitting {
  abstract readonly paper: Paper;
  /** In the order that they sat down, which no step changes. */
  readonly seats: { player: string; claimer?: string }[];
  /** The names of all who have kept its score. */
  readonly keepers: Set<string>;
  keeper: Phone;
  isFinished = false;
  fate: 'inGroup' | 'movedOut' | 'deleted' = 'inGroup';

  constructor(
    readonly id: string,
    /** Stored as its season, which a personal copy keeps too. */
    readonly tag: string,
    readonly creator: Phone,
    players: string[],
    protected readonly dice: Dice,
  ) {
    this.seats = players.map((player) => ({ player }));
    this.keeper = creator;
    this.keepers = new Set([creator.person.name]);
  }

  /** The keeper plays on. */
  abstract step(): void;

  /** Plays on a keeper who is cut off. Returns what the next one does, who has seen none of that. */
  abstract playApart(earlier: Phone): (later: Phone, finishes: boolean) => Question[];

  /** Whatever the paper knows beyond totals and places. */
  checkDetail(_game: Game, _label: string): void {}

  gameOn(phone = this.keeper): Game {
    return phone.library!.games.log(this.id).view.get().game!;
  }

  finish(): void {
    void finishGame(this.keeper.library!, this.gameOn(), {});
    this.isFinished = true;
  }

  /** Answers each question by chance, in any order. */
  review(questions: Question[]): void {
    const asked = (): LatePlay[] =>
      latePlays(this.gameOn(), [...this.keeper.library!.games.log(this.id).entries.values()]);
    const plays = asked();
    assert.deepEqual(
      plays.map(({ title }) => title),
      questions.map(({ title }) => title),
      'the review differs',
    );
    const open = questions.map((question, index) => ({ question, firstId: plays[index].entries[0].id }));
    while (open.length > 0) {
      const [{ question, firstId }] = open.splice(this.dice.below(open.length), 1);
      const [verdict, onPaper] = this.dice.pick(Object.entries(question.answers))!;
      const play = asked().find(({ entries }) => entries[0].id === firstId)!;
      this.write(this.keeper, ...reviewDrafts(this.gameOn(), [play], verdict as Verdict));
      onPaper();
    }
    assert.deepEqual(asked(), [], 'the review did not end');
  }

  protected write(phone: Phone, ...drafts: Draft<GameEntry>[]): void {
    void phone.library!.appendGame(this.id, drafts);
  }

  protected undo(phone: Phone): void {
    this.write(phone, { kind: 'undo', target: this.gameOn(phone).undoTarget! });
  }

  protected columnId(seat: number): string {
    return this.gameOn().columns[seat].id;
  }
}
