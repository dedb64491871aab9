import { Refusal, type RefusalCode } from '@game-night/core';
import { useFormik } from 'formik';
import { useState } from 'react';
import type * as z from 'zod';

import { formErrors } from '@/utils/formErrors';

interface Options<Field extends string> {
  schema: z.ZodType;
  initialValues: Record<Field, string>;
  /** The field beside which each of these refusals is shown. */
  blame?: Partial<Record<RefusalCode, NoInfer<Field>>>;
  save: (values: Record<Field, string>) => Promise<unknown>;
}

export interface SchemaForm<Field extends string> {
  /** Props for a `TextField`. */
  field: (name: Field) => { value: string; error: string | undefined; onChangeText: (text: string) => void };
  /** Why the last try failed, when no field is at fault. */
  failure: string | undefined;
  isDirty: boolean;
  isBusy: boolean;
  submit: () => void;
  forgetErrors: () => void;
}

/** A form of text fields. It shows no error until the first try, and keeps what was typed after a failure. */
export function useSchemaForm<Field extends string>(options: Options<Field>): SchemaForm<Field> {
  const { schema, initialValues, blame, save } = options;
  const [failure, setFailure] = useState<string>();
  const form = useFormik<Record<string, string>>({
    initialValues,
    validate: (values) => formErrors(schema, values),
    onSubmit: async (values, { setFieldError }) => {
      setFailure(undefined);
      await save(values).catch((error: Error) => {
        const field = error instanceof Refusal && blame?.[error.code];
        if (field) setFieldError(field, error.message);
        else setFailure(error.message);
      });
    },
  });
  return {
    field: (name) => ({
      value: form.values[name] ?? '',
      error: form.submitCount > 0 ? form.errors[name] : undefined,
      onChangeText: (text) => void form.setFieldValue(name, text),
    }),
    failure,
    isDirty: form.dirty,
    isBusy: form.isSubmitting,
    submit: () => void (form.isSubmitting || form.submitForm()),
    forgetErrors: () => {
      setFailure(undefined);
      form.setFormikState((state) => ({ ...state, submitCount: 0 }));
    },
  };
}
