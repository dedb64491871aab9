import type { Preferences } from '@game-night/core';
import { useCallback, useMemo } from 'react';
import type * as z from 'zod';

import { useDevice, useLibrary } from './useDevice';
import { useWatched } from './useWatched';

type Preference<Value> = [value: Value | undefined, set: (value: Value | undefined) => void];

function useStored<Value>(
  preferences: Preferences,
  name: string,
  schema: z.ZodType<Value>,
): Preference<Value> {
  const stored = useWatched(preferences.values).get(name);
  const value = useMemo(() => schema.safeParse(stored).data, [schema, stored]);
  return [value, useCallback((next) => void preferences.set(name, next), [preferences, name])];
}

/** A choice that this user made on this device. */
export function usePreference<Value>(name: string, schema: z.ZodType<Value>): Preference<Value> {
  return useStored(useLibrary().preferences, name, schema);
}

/** A choice that holds for whoever uses the device. */
export function useDevicePreference<Value>(name: string, schema: z.ZodType<Value>): Preference<Value> {
  return useStored(useDevice().preferences, name, schema);
}
