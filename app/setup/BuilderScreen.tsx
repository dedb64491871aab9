import {
  type CustomGameForm,
  customGameForm,
  customGameSchema,
  homesOfCustomGame,
  QUICK_GAME,
  saveCustomGame,
} from '@game-night/core';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';

import { CustomGameFields } from '@/components/setup/CustomGameFields';
import { formErrors } from '@/utils/formErrors';
import { MissingScreen } from '@/components/setup/MissingScreen';
import { CHECK_FIELDS, SetupFrame } from '@/components/setup/SetupFrame';
import { useGameType, useTypeHomes } from '@/hooks/setup/useGameTypes';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { attempt } from '@/hooks/store/attempt';
import { useLibrary } from '@/hooks/store/useDevice';
import { showToast } from '@/services/toast';

import type { ScreenProps } from '../navigation/types';

export function BuilderScreen({ route, navigation }: ScreenProps<'Builder'>): ReactElement {
  const { gameTypeId, groupId, name = '' } = route.params ?? {};
  const library = useLibrary();
  const homes = useTypeHomes(groupId);
  const current = useGameType(gameTypeId, groupId);
  // If another member deletes the game meanwhile, the form stays and Save lists it again.
  const [opened] = useState(current);
  const editing = current ?? opened;
  const [initialValues] = useState(() => {
    const listedIn = editing ? homesOfCustomGame(homes, editing) : homes.slice(0, 1);
    return customGameForm(
      editing ?? { ...QUICK_GAME, name },
      listedIn.map(({ id }) => id),
    );
  });

  const form = useFormik<CustomGameForm>({
    initialValues,
    validate: (values) => formErrors(customGameSchema(homes, editing), values),
    onSubmit: (values, { setSubmitting }) => {
      const saved = attempt(() => saveCustomGame(library, values, editing));
      if (!saved) return setSubmitting(false);
      showToast(`Saved ${saved.name}`);
      guard.pass(() =>
        editing ? navigation.goBack() : navigation.replace('Setup', { gameTypeId: saved.id, groupId }),
      );
    },
  });
  const guard = useLeaveGuard(form.dirty);

  if (gameTypeId && (!editing || editing.builtIn)) return <MissingScreen subject="game" />;
  return (
    <SetupFrame
      title={editing ? 'Edit game' : 'Custom game'}
      problem={form.submitCount > 0 && !form.isValid && CHECK_FIELDS}
      submitLabel="Save"
      onSubmit={() => void (form.isSubmitting || form.submitForm())}
      guard={guard}
    >
      <CustomGameFields form={form} homes={homes} editing={editing} />
    </SetupFrame>
  );
}
