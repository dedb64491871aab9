import type { Game } from '../game/types';
import type { GameEntry } from '../model/gameEntries';
import { inReplayOrder } from '../model/log';
import { counted } from '../model/wording';
import { describeEntry, roundName } from './describeEntry';

/** The entries that the next Undo takes back. */
export function stepToUndo<Entry extends GameEntry>({ undoTarget }: Game, log: Iterable<Entry>): Entry[] {
  const isTarget = ({ id, step }: Entry): boolean => (step ?? id) === undoTarget;
  return [...log].filter(isTarget).sort(inReplayOrder);
}

function describeStep(game: Game, step: readonly GameEntry[]): string {
  const scores = step.filter((entry) => entry.kind === 'score');
  const [first] = step;
  if (!first) return '';
  if (first.kind === 'review' || step.length === 1) return describeEntry(game, first);
  if (first.kind === 'confirm') return `Confirm ${counted(step.length, 'score')}`;
  if (first.kind !== 'score') return 'Change who is playing';
  if (scores.length === 1) return describeEntry(game, first);
  const isOneRound = scores.every(({ round }) => round === first.round);
  return `${counted(scores.length, 'score')}${isOneRound ? ` in ${roundName(game, first.round)}` : ''}`;
}

/** "Undone: Ben, round 2: 20". Give it the game as the Undo left it. */
export function describeUndone(game: Game, step: readonly GameEntry[]): string {
  return `Undone: ${describeStep(game, step)}`;
}
