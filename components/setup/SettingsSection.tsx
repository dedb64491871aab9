import { type Setting, settingsOf } from '@game-night/core';
import type { ReactElement } from 'react';

import { ChipChooser } from '@/components/ui/ChipChooser';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import type { SettingsDraft } from '@/hooks/setup/useSettings';

export function SettingsSection({ settings }: { settings: SettingsDraft }): ReactElement | null {
  const { type, edits, problems, edit } = settings;

  function control(setting: Setting): ReactElement {
    const { key, label } = setting;
    const onChange = (value: string | number | boolean): void => edit(key, value);
    if (setting.kind === 'switch') {
      return <SwitchRow key={key} label={label} value={setting.read(type)} onChange={onChange} />;
    }
    const value = setting.read(type);
    if (setting.kind === 'choice') {
      // A group's own number may be none of the usual ones.
      const options = [...new Set([...setting.choices, ...(value === null ? [] : [value])])]
        .sort((a, b) => a - b)
        .map((choice) => ({ value: choice, label: String(choice) }));
      return <ChipChooser key={key} label={label} options={options} value={value ?? 0} onChange={onChange} />;
    }
    return (
      <TextField
        key={key}
        label={label}
        placeholder={setting.optional ? 'None' : undefined}
        inputMode="numeric"
        selectTextOnFocus
        value={String(edits.get(key) ?? value ?? '')}
        error={problems.get(key)}
        onChangeText={onChange}
      />
    );
  }

  const controls = settingsOf(type).map(control);
  return controls.length > 0 ? <Section title="This game">{controls}</Section> : null;
}
