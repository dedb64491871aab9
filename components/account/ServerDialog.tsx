import type { ReactElement } from 'react';
import * as z from 'zod';

import { TextField } from '@/components/ui/TextField';
import { useDevice, useSession } from '@/hooks/store/useDevice';

import { FormDialog } from './FormDialog';
import { useSchemaForm } from '@/hooks/useSchemaForm';

/** The device reads the address, and says what is wrong with it. */
const typedAddressSchema = z.object({ address: z.string() });

export function ServerDialog({ onClose }: { onClose: () => void }): ReactElement {
  const device = useDevice();
  const { server } = useSession();
  const form = useSchemaForm({
    schema: typedAddressSchema,
    initialValues: { address: server },
    blame: { invalid: 'address' },
    save: ({ address }) => device.setServer(address.trim() || null).then(onClose),
  });
  return (
    <FormDialog title="Server" form={form} onClose={onClose}>
      <TextField
        label="Server address"
        hint={`Leave it empty for ${device.platform.defaultServer}.`}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field('address')}
      />
    </FormDialog>
  );
}
