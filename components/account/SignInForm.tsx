import { GUEST_NAME, logInSchema, signUpSchema } from '@game-night/core';
import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipChooser } from '@/components/ui/ChipChooser';
import { TextField } from '@/components/ui/TextField';
import { useDevice, useSession } from '@/hooks/store/useDevice';

import { PasswordField } from './PasswordField';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const CHOICES = [
  { value: false, label: 'I have an account' },
  { value: true, label: 'I’m new' },
];

export function SignInForm(): ReactElement {
  const device = useDevice();
  const { mode, user } = useSession();
  const [isNew, setIsNew] = useState(false);
  const emailInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  const hasChosenName = mode === 'guest' && user.displayName !== GUEST_NAME;
  const form = useSchemaForm({
    schema: isNew ? signUpSchema : logInSchema,
    initialValues: {
      displayName: hasChosenName ? user.displayName : '',
      email: user.email ?? '',
      password: '',
    },
    blame: { email_taken: 'email', wrong_credentials: 'password' },
    save: ({ displayName, ...login }) =>
      isNew ? device.signUp({ ...login, displayName }) : device.logIn(login),
  });
  const choose = (choice: boolean): void => {
    setIsNew(choice);
    form.forgetErrors();
  };
  return (
    <Card>
      <ChipChooser label="Account" hideLabel options={CHOICES} value={isNew} onChange={choose} />
      {isNew && (
        <TextField
          label="Name"
          hint="What other players see."
          autoComplete="given-name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => emailInput.current?.focus()}
          {...form.field('displayName')}
        />
      )}
      <TextField
        ref={emailInput}
        label="Email"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
        {...form.field('email')}
      />
      <PasswordField
        ref={passwordInput}
        label="Password"
        isNew={isNew}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      {!!form.failure && <Banner tone="error" message={form.failure} />}
      <Button
        variant="action"
        label={isNew ? 'Create account' : 'Sign in'}
        busy={form.isBusy}
        onPress={form.submit}
      />
    </Card>
  );
}
