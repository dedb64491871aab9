import { logInSchema } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { ValueRow } from '@/components/ui/ValueRow';
import { useDevice, useSession } from '@/hooks/store/useDevice';
import { useGroups } from '@/hooks/store/useGroups';
import { showToast } from '@/services/toast';

import { FormDialog } from './FormDialog';
import { PasswordField } from './PasswordField';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const confirmationSchema = logInSchema.pick({ password: true });

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const device = useDevice();
  const { user } = useSession();
  const owned = useGroups().filter(({ group }) => group.ownerId === user.id);
  const form = useSchemaForm({
    schema: confirmationSchema,
    initialValues: { password: '' },
    blame: { wrong_password: 'password' },
    save: async ({ password }) => {
      await device.deleteAccount(password);
      onClose();
      showToast('Your account is deleted.');
    },
  });

  if (owned.length > 0 && !form.isBusy) {
    const open = (groupId: string): void => {
      onClose();
      navigation.navigate('Group', { groupId });
    };
    return (
      <Dialog title="Your groups need an owner" onClose={onClose}>
        <AppText>Before you delete your account, pass each of these to another member or delete it.</AppText>
        {owned.map(({ group }) => (
          <ValueRow key={group.id} icon="people-outline" label={group.name} onPress={() => open(group.id)} />
        ))}
      </Dialog>
    );
  }
  return (
    <FormDialog
      title="Delete your account?"
      submitLabel="Delete for good"
      destructive
      form={form}
      onClose={onClose}
    >
      <AppText>
        Your sign-in, your own games, players and custom games are deleted from the server and this device.
        This cannot be undone.
      </AppText>
      <AppText variant="small" muted>
        You leave your groups. They keep the games played there, with your name and results.
      </AppText>
      <PasswordField label="Password" {...form.field('password')} />
    </FormDialog>
  );
}
