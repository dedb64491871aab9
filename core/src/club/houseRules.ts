import type * as z from 'zod';
import { findGameTypeNamed } from '../group/gameTypes';
import { type Group, type RulesVersion, WHOLE_GROUP } from '../group/replay';
import { wholeNumberSchema } from '../model/fields';
import type { GameType } from '../model/gameType';
import { LIMITS } from '../model/limits';
import { gameKey } from '../model/names';
import { counted, formatNumber } from '../model/wording';
import { settingsOf } from '../rules';

/** Oldest first: one game's notes, or with no name the whole group's rules. */
export function rulesVersions(group: Group, gameName?: string): readonly RulesVersion[] {
  return group.houseRules.get(gameName === undefined ? WHOLE_GROUP : gameKey(gameName)) ?? [];
}

/** Undefined where there are none, or they were cleared. */
export function currentRules(group: Group, gameName?: string): RulesVersion | undefined {
  const newest = rulesVersions(group, gameName).at(-1);
  return newest?.text.trim() ? newest : undefined;
}

/** "You", the name that the group knows a member by, or "A former member". */
export function rulesAuthor(group: Group, { authorId }: RulesVersion, userId: string): string {
  return authorId === userId ? 'You' : (group.roster.playerOfUser(authorId)?.name ?? 'A former member');
}

export interface OvertakenEdit {
  edit: RulesVersion;
  /** The rules as they stand. */
  winner: RulesVersion;
}

/** This device's latest edits that lost to a newer one whose author had not seen them. */
export function overtakenEdits(group: Group, userId: string, deviceId: string): OvertakenEdit[] {
  return [...group.houseRules.values()].flatMap((versions) => {
    const winner = versions.at(-1);
    const edit = versions.filter((own) => own.authorId === userId && own.deviceId === deviceId).at(-1);
    if (!winner || !edit || edit.text === winner.text) return [];
    // A client that does not say what it saw is taken to have seen everything.
    const wasSeen = versions
      .slice(versions.indexOf(edit) + 1)
      .some(({ basedOn, text }) => basedOn === undefined || basedOn === edit.id || text === edit.text);
    return wasSeen ? [] : [{ edit, winner }];
  });
}

export interface GroupSetting {
  key: 'targetScore' | 'rounds';
  label: string;
  usual: number | null;
  schema: z.ZodNumber;
}

/** The settings of a game that a group can make its own: the target and the round count. */
export function groupSettingsOf(type: GameType): GroupSetting[] {
  return settingsOf(type).flatMap(({ key, label }) => {
    if (key !== 'targetScore' && key !== 'rounds') return [];
    const schema = wholeNumberSchema('This', 1, key === 'rounds' ? LIMITS.rounds : LIMITS.score);
    return [{ key, label, usual: type[key] ?? null, schema }];
  });
}

/** "To 300 · 9 holes", or empty where the group plays the usual way. */
export function describeGroupDefaults(group: Group, gameName: string): string {
  const { targetScore, rounds } = group.gameDefaults.get(gameKey(gameName)) ?? {};
  const type = findGameTypeNamed([group], gameName);
  const plural = (type && groupSettingsOf(type).find(({ key }) => key === 'rounds')?.label) ?? 'Rounds';
  const length = rounds && counted(rounds, plural.toLowerCase().slice(0, -1));
  return [targetScore && `To ${formatNumber(targetScore)}`, length].filter(Boolean).join(' · ');
}

/** The names of the games that have notes, a target or a round count of the group's own. */
export function gamesWithRules(group: Group): string[] {
  const entries = [...[...group.houseRules.values()].flat(), ...group.gameDefaults.values()];
  const names = new Map(entries.flatMap(({ gameName }) => (gameName ? [[gameKey(gameName), gameName]] : [])));
  return [...names.values()]
    .filter((name) => currentRules(group, name) || describeGroupDefaults(group, name))
    .sort((a, b) => a.localeCompare(b));
}
