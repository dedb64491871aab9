import { changePasswordSchema } from '@game-night/core';
import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useDevice } from '@/hooks/store/useDevice';
import { showToast } from '@/services/toast';

import { FormDialog } from './FormDialog';
import { PasswordField } from './PasswordField';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export function ChangePasswordDialog({ onClose }: { onClose: () => void }): ReactElement {
  const device = useDevice();
  const newInput = useRef<TextInput>(null);
  const form = useSchemaForm({
    schema: changePasswordSchema,
    initialValues: { password: '', newPassword: '' },
    blame: { wrong_password: 'password' },
    save: async (body) => {
      await device.online(null, 'changePassword', { body });
      onClose();
      showToast('Password changed. Your other devices are signed out.');
    },
  });
  return (
    <FormDialog title="Change password" form={form} onClose={onClose}>
      <AppText variant="small" muted>
        Your other devices will have to sign in again.
      </AppText>
      <PasswordField
        label="Current password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => newInput.current?.focus()}
        {...form.field('password')}
      />
      <PasswordField
        ref={newInput}
        isNew
        label="New password"
        onSubmitEditing={form.submit}
        {...form.field('newPassword')}
      />
    </FormDialog>
  );
}
