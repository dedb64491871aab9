import * as z from 'zod';
import { findGameTypeNamed } from '../group/gameTypes';
import type { Group } from '../group/replay';
import { nameSchema, targetSchema, wholeNumberSchema, winDirectionSchema } from '../model/fields';
import { type GameType, QUICK_GAME } from '../model/gameType';
import { LIMITS } from '../model/limits';
import { gameKey } from '../model/names';
import { parseOrRefuse, Refusal } from '../model/refusal';
import type { Library } from '../store/library';
import { typedNumber } from './settings';

const formSchema = z.object({
  name: nameSchema,
  winDirection: winDirectionSchema,
  targetScore: z.string().transform(typedNumber).pipe(targetSchema.nullable()),
  rounds: z
    .string()
    .transform(typedNumber)
    .pipe(wholeNumberSchema('The number of rounds', 1, LIMITS.rounds).nullable()),
  hasDealer: z.boolean(),
  /** The shelf and the groups that list the game. */
  homeIds: z.array(z.string()).min(1, 'Choose where to list this game.'),
});

/** The builder's fields, as typed. */
export type CustomGameForm = z.input<typeof formSchema>;

/** History goes by a game's name, so a name that is already listed is refused. */
export function customGameSchema(groups: readonly Group[], editing?: GameType): typeof formSchema {
  const name = nameSchema.superRefine((typed, context) => {
    const key = gameKey(typed);
    if (editing && key === gameKey(editing.name)) return;
    const twin = key === gameKey(QUICK_GAME.name) ? QUICK_GAME : findGameTypeNamed(groups, typed);
    if (twin) context.addIssue(`${twin.name} is already listed. Play that, or choose another name.`);
  });
  return formSchema.extend({ name });
}

/** Each group keeps a copy of its own, and copies are one game when they share a name. */
function copiesIn(group: Group, type: GameType | undefined): GameType[] {
  return group.gameTypes.filter(({ name }) => type && gameKey(name) === gameKey(type.name));
}

export function homesOfCustomGame(groups: readonly Group[], type: GameType): Group[] {
  return groups.filter((group) => copiesIn(group, type).length > 0);
}

export function customGameForm(type: GameType, homeIds: string[]): CustomGameForm {
  const { name, winDirection, hasDealer, targetScore, rounds } = type;
  return {
    name,
    winDirection,
    hasDealer,
    homeIds,
    targetScore: String(targetScore ?? ''),
    rounds: String(rounds ?? ''),
  };
}

function groupsOf(library: Library): Group[] {
  return [...library.groups.get().values()].map(({ group }) => group);
}

function unlist(library: Library, group: Group, type: GameType | undefined): void {
  for (const gameType of copiesIn(group, type)) {
    void library.appendGroup(group.id, [{ kind: 'gameType', gameType, deleted: true }]);
  }
}

/** Lists the game in exactly the chosen homes. Games already played carry their own copy and stay as they are. */
export function saveCustomGame(library: Library, form: CustomGameForm, editing?: GameType): GameType {
  const groups = groupsOf(library);
  const { homeIds, ...fields } = parseOrRefuse(customGameSchema(groups, editing), form);
  const game = { ...(editing ?? QUICK_GAME), ...fields, builtIn: false };
  const homes = groups.filter(({ id }) => homeIds.includes(id));
  const [saved] = homes.flatMap((group) => {
    // A copy keeps its id, which playlists point at. No two groups share one, since each may rename its own.
    const ids = copiesIn(group, editing).map(({ id }) => id);
    const copies = (ids.length > 0 ? ids : [library.platform.newId()]).map((id) => ({ ...game, id }));
    void library.appendGroup(
      group.id,
      copies.map((gameType) => ({ kind: 'gameType', gameType })),
    );
    return copies;
  });
  if (!saved) throw new Refusal('not_found', 'That group is no longer on this device. Choose another.');
  for (const group of groups) if (!homes.includes(group)) unlist(library, group, editing);
  return saved;
}

export function deleteCustomGame(library: Library, type: GameType): void {
  for (const group of groupsOf(library)) unlist(library, group, type);
}
