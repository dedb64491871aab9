import {
  type Draft,
  findGameTypeNamed,
  gameKey,
  type Group,
  type GroupEntry,
  groupSettingsOf,
  houseRulesSchema,
  type RulesVersion,
  rulesVersions,
  typedNumber,
} from '@game-night/core';
import { useState } from 'react';

import { useLibrary } from '@/hooks/store/useDevice';

export interface NumberField {
  key: string;
  label: string;
  /** What the game is played to when the field is left blank. */
  usual: number | null;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export interface RulesDraft {
  text: string;
  textError: string | undefined;
  type: (text: string) => void;
  /** A version that arrived after the typing began. */
  arrived: RulesVersion | undefined;
  numbers: NumberField[];
  isDirty: boolean;
  /** False while a field is wrong. Throws a `Refusal` if the group will not take the change. */
  save: () => boolean;
}

/** Each field follows the group until it is typed in, and from then on nothing that arrives replaces it. */
export function useRulesDraft(group: Group, gameName: string | undefined): RulesDraft {
  const library = useLibrary();
  const newest = rulesVersions(group, gameName).at(-1);
  const [typed, setTyped] = useState<{ text: string; base: RulesVersion | undefined }>();
  const [edits, setEdits] = useState<ReadonlyMap<string, string>>(new Map());
  const text = typed?.text ?? newest?.text ?? '';
  const textError = houseRulesSchema.safeParse(text).error?.issues[0]?.message;
  const isTextChanged = typed !== undefined && text !== (newest?.text ?? '');

  const gameType = gameName === undefined ? undefined : findGameTypeNamed([group], gameName);
  const stored = gameName === undefined ? undefined : group.gameDefaults.get(gameKey(gameName));
  const before = { targetScore: stored?.targetScore ?? null, rounds: stored?.rounds ?? null };
  const defaults = { ...before };
  const numbers = (gameType ? groupSettingsOf(gameType) : []).map(({ key, label, usual, schema }) => {
    const value = edits.get(key) ?? String(before[key] ?? '');
    defaults[key] = typedNumber(value);
    const error = schema.nullable().safeParse(defaults[key]).error?.issues[0]?.message;
    const onChangeText = (next: string): void => setEdits(new Map(edits).set(key, next));
    return { key, label, usual, value, error, onChangeText };
  });
  const areNumbersChanged = defaults.targetScore !== before.targetScore || defaults.rounds !== before.rounds;

  function save(): boolean {
    if (textError || numbers.some(({ error }) => error)) return false;
    const drafts: Draft<GroupEntry>[] = [];
    if (isTextChanged) drafts.push({ kind: 'houseRules', text, gameName, basedOn: typed.base?.id ?? null });
    if (areNumbersChanged && gameName) drafts.push({ kind: 'gameDefaults', gameName, ...defaults });
    if (drafts.length > 0) void library.appendGroup(group.id, drafts);
    return true;
  }

  return {
    text,
    textError,
    type: (next) => {
      const base = typed ? typed.base : newest;
      setTyped(base?.id === newest?.id && next === (base?.text ?? '') ? undefined : { text: next, base });
    },
    arrived: isTextChanged && newest?.id !== typed.base?.id ? newest : undefined,
    numbers,
    isDirty: isTextChanged || areNumbersChanged,
    save,
  };
}
