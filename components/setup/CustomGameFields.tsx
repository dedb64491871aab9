import { type CustomGameForm, gameKey, type GameType, type Group } from '@game-night/core';
import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipChooser } from '@/components/ui/ChipChooser';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { colors } from '@/constants/theme';

interface Props {
  form: FormikProps<CustomGameForm>;
  homes: readonly Group[];
  editing: GameType | undefined;
}

const DIRECTIONS = [
  { value: 'high', label: 'High score', icon: 'arrow-up' },
  { value: 'low', label: 'Low score', icon: 'arrow-down' },
] as const;

export function CustomGameFields({ form, homes, editing }: Props): ReactElement {
  const { values, errors, touched, setFieldValue } = form;
  const isRenamed = editing && gameKey(values.name) !== gameKey(editing.name);

  function bind(field: 'name' | 'targetScore' | 'rounds'): TextInputProps & { error?: string | false } {
    return {
      value: values[field],
      error: touched[field] && errors[field],
      onChangeText: form.handleChange(field),
      onBlur: () => void (values[field] && form.setFieldTouched(field)),
    };
  }

  function toggleHome(id: string): void {
    const others = values.homeIds.filter((other) => other !== id);
    void setFieldValue('homeIds', values.homeIds.includes(id) ? others : [...others, id]);
  }

  return (
    <>
      <Card>
        <TextField
          label="Name"
          autoCapitalize="words"
          hint={isRenamed ? `Past games and house rules stay under “${editing.name}”.` : undefined}
          {...bind('name')}
        />
        <ChipChooser
          label="Who wins"
          options={DIRECTIONS}
          value={values.winDirection}
          onChange={(direction) => void setFieldValue('winDirection', direction)}
        />
        <TextField
          label="Target score"
          placeholder="None"
          hint="The game ends when someone reaches it."
          inputMode="numeric"
          {...bind('targetScore')}
        />
        <TextField label="Rounds" placeholder="Any number" inputMode="numeric" {...bind('rounds')} />
        <SwitchRow
          label="Dealer"
          hint="A marker moves one seat each round."
          value={values.hasDealer}
          onChange={(hasDealer) => void setFieldValue('hasDealer', hasDealer)}
        />
      </Card>
      {homes.length > 1 && (
        <Section title="Listed in">
          <Row wrap>
            {homes.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                selected={values.homeIds.includes(id)}
                onPress={() => toggleHome(id)}
              />
            ))}
          </Row>
          <AppText
            variant="small"
            aria-live="polite"
            color={errors.homeIds ? colors.badText : colors.textMuted}
          >
            {errors.homeIds ?? 'Every member of a group can play and edit its games.'}
          </AppText>
        </Section>
      )}
    </>
  );
}
