import type { GameType } from '../model/gameType';
import { settingsOf } from '../rules';

/** What the table changed, under each setting's key. A number field holds the text as typed. */
export type SettingEdits = ReadonlyMap<string, string | number | boolean>;

/** Null for a blank field, and NaN for anything but a whole number. Takes "5,000" and " 500 ". */
export function typedNumber(typed: string): number | null {
  const text = typed.normalize('NFKC').trim();
  if (text === '') return null;
  return /^(\d+|\d{1,3}([, ]\d{3})+)$/.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}

/** The type as it will be played, and what is wrong with any setting, under its key. */
export function applySettings(
  usual: GameType,
  edits: SettingEdits,
): { type: GameType; problems: Map<string, string> } {
  let type = usual;
  const problems = new Map<string, string>();
  for (const setting of settingsOf(usual)) {
    const edit = edits.get(setting.key);
    if (setting.kind === 'switch' && typeof edit === 'boolean') type = setting.write(type, edit);
    if (setting.kind === 'choice' && typeof edit === 'number') type = setting.write(type, edit);
    if (setting.kind !== 'number' || typeof edit !== 'string') continue;
    const checked = setting.schema.safeParse(typedNumber(edit));
    if (checked.success) type = setting.write(type, checked.data);
    else problems.set(setting.key, checked.error.issues[0]?.message ?? checked.error.message);
  }
  return { type, problems };
}
