import { LIMITS } from '@game-night/core';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';

interface Props extends ComponentProps<typeof TextField> {
  /** A password being chosen: a password manager offers to make one, and it can be shown to check it. */
  isNew?: boolean;
}

export function PasswordField({ isNew, ...rest }: Props): ReactElement {
  const [isShown, setIsShown] = useState(false);
  return (
    <View>
      <TextField
        secureTextEntry={!(isNew && isShown)}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        hint={isNew ? `At least ${LIMITS.passwordMinLength} characters.` : undefined}
        {...rest}
      />
      {isNew && (
        <Chip
          label="Show password"
          icon="eye-outline"
          selected={isShown}
          onPress={() => setIsShown(!isShown)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start' },
});
