import { type ScorecardDetail, scoreDraft } from '../../src';
import { TestGame } from '../support';

export type Card = TestGame<ScorecardDetail>;

/** Enters a score for every column in order; null leaves a cell as it is. */
export function enter(card: Card, round: number, scores: (number | null)[]): Card {
  scores.forEach((value, seat) => {
    if (value !== null) card.play(scoreDraft(card.game, { columnId: orderOf(card)[seat]!, round }, value));
  });
  return card;
}

/** A scorecard with these rounds. */
export function cardOf(
  names: string[],
  rounds: (number | null)[][],
  type: ConstructorParameters<typeof TestGame>[0] = null,
): Card {
  const card = new TestGame<ScorecardDetail>(type, names);
  rounds.forEach((scores, index) => enter(card, index + 1, scores));
  return card;
}

export const orderOf = (card: Card) => card.game.columns.map(({ id }) => id);
