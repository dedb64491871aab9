import { profileSchema } from '@game-night/core';
import type { ReactElement } from 'react';

import { ColorPicker } from '@/components/ui/ColorPicker';
import { TextField } from '@/components/ui/TextField';
import { useDevice, useSession } from '@/hooks/store/useDevice';

import { FormDialog } from './FormDialog';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export function ProfileDialog({ onClose }: { onClose: () => void }): ReactElement {
  const device = useDevice();
  const { displayName, color } = useSession().user;
  const form = useSchemaForm({
    schema: profileSchema,
    initialValues: { displayName, color },
    save: (profile) => device.updateProfile(profile).then(onClose),
  });
  const colorField = form.field('color');
  return (
    <FormDialog title="Name and colour" form={form} onClose={onClose}>
      <TextField
        label="Name"
        autoComplete="given-name"
        autoCapitalize="words"
        selectTextOnFocus
        onSubmitEditing={form.submit}
        {...form.field('displayName')}
      />
      <ColorPicker label="Colour" value={colorField.value} onChange={colorField.onChangeText} />
    </FormDialog>
  );
}
