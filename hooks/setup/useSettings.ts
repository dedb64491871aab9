import {
  applySettings,
  type GameType,
  type Group,
  type SettingEdits,
  withGroupDefaults,
} from '@game-night/core';
import { useState } from 'react';

export interface SettingsDraft {
  /** The game as it will be played. */
  type: GameType;
  edits: SettingEdits;
  problems: ReadonlyMap<string, string>;
  edit: (key: string, value: string | number | boolean) => void;
}

/** A setting follows the group's own default until the table changes it. */
export function useSettings(listed: GameType, group: Group | undefined): SettingsDraft {
  const [edits, setEdits] = useState<SettingEdits>(new Map());
  return {
    ...applySettings(withGroupDefaults(listed, group), edits),
    edits,
    edit: (key, value) => setEdits((before) => new Map(before).set(key, value)),
  };
}
