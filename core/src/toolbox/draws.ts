import { LIMITS } from '../model/limits';
import { cleanName } from '../model/names';

/** Gives a whole number from 0 up to but not including `bound`, each equally likely. */
export type RandomInt = (bound: number) => number;

export function throwDice(count: number, sides: number, randomInt: RandomInt): number[] {
  return Array.from({ length: count }, () => randomInt(sides) + 1);
}

function shuffled<Item>(items: readonly Item[], randomInt: RandomInt): Item[] {
  const left = [...items];
  return items.flatMap(() => left.splice(randomInt(left.length), 1));
}

/** Teams whose sizes differ by one at most. None is empty, so few players make fewer teams. */
export function drawTeams<Item>(players: readonly Item[], teamCount: number, randomInt: RandomInt): Item[][] {
  const order = shuffled(players, randomInt);
  return Array.from({ length: Math.min(teamCount, players.length) }, (_, team) =>
    order.filter((_player, position) => position % teamCount === team),
  );
}

const SPIN_TURNS = 4;

/** How far a wheel must have turned clockwise, in degrees, to stop with the middle of a slice at the top. */
export function wheelStop(fromDegrees: number, slice: number, sliceCount: number): number {
  return (Math.ceil(fromDegrees / 360) + SPIN_TURNS - (slice + 0.5) / sliceCount) * 360;
}

/** A pasted list's bullet or number. */
const LIST_MARK = /^\s*([-*•–]|\d{1,2}[.)])\s+/;

/** Names typed or pasted with commas, tabs or line breaks between them. */
export function splitNames(typed: string): string[] {
  return typed
    .split(/[,;，、\t\r\n]/)
    .map((name) => cleanName(name.replace(LIST_MARK, '')))
    .filter(Boolean);
}

/** Why these names can't join a draw that has `present` people already. */
export function drawNamesProblem(names: readonly string[], present: number): string | undefined {
  if (names.length === 0) return 'Type a name first.';
  if (names.some((name) => name.length > LIMITS.nameLength))
    return `A name can have ${LIMITS.nameLength} characters at most.`;
  if (present + names.length > LIMITS.players) return `A draw can have ${LIMITS.players} players at most.`;
  return undefined;
}
