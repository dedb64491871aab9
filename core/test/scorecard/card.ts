import type { ScorecardDetail } from '../../src';
import { TestGame } from '../support';

export type Card = TestGame<ScorecardDetail>;

/** A scorecard with these rounds, each a score for every column in order; null leaves a blank. */
export function cardOf(
  names: string[],
  rounds: (number | null)[][],
  type: ConstructorParameters<typeof TestGame>[0] = null,
): Card {
  const card = new TestGame<ScorecardDetail>(type, names);
  rounds.forEach((scores, index) =>
    scores.forEach((value, seat) => {
      if (value !== null)
        card.play({ kind: 'score', columnId: orderOf(card)[seat]!, round: index + 1, value });
    }),
  );
  return card;
}

export const orderOf = (card: Card) => card.game.columns.map(({ id }) => id);
