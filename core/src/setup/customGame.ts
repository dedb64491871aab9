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

/** History goes by a game's name, so a name that another listed game has, or had, is refused. */
export function customGameSchema(groups: readonly Group[], editing?: GameType): typeof formSchema {
  const name = nameSchema.superRefine((typed, context) => {
    const key = gameKey(typed);
    if (editing && key === gameKey(editing.name)) return;
    const twin = key === gameKey(QUICK_GAME.name) ? QUICK_GAME : findGameTypeNamed(groups, typed);
    if (!twin || (editing && gameKey(twin.name) === gameKey(editing.name))) return;
    const clash = gameKey(twin.name) === key ? 'is already listed' : 'had that name, and keeps its history';
    context.addIssue(`${twin.name} ${clash}. Play that, or choose another name.`);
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

/** Tells a home that does not list a game of its new name, for the sake of the games played there. */
function noteRename(library: Library, group: Group, type: GameType, name: string): void {
  const id = library.platform.newId();
  void library.appendGroup(
    group.id,
    [type.name, name].map((name) => ({ kind: 'gameType', gameType: { ...type, id, name }, deleted: true })),
  );
}

/** Lists the game in exactly the chosen homes. Games already played keep their rules, and take its new name. */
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
  for (const group of groups.filter((group) => !homes.includes(group))) {
    unlist(library, group, editing);
    // A group's game can be played for no group, which does not list it on the shelf.
    const mayHavePlayed = group.id === library.shelfId || copiesIn(group, editing).length > 0;
    if (editing && editing.name !== saved.name && mayHavePlayed)
      noteRename(library, group, editing, saved.name);
  }
  return saved;
}

export function deleteCustomGame(library: Library, type: GameType): void {
  for (const group of groupsOf(library)) unlist(library, group, type);
}
