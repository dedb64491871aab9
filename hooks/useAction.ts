import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

export interface Action<Input> {
  run: (input: Input) => void;
  isBusy: boolean;
  /** Why the last try failed. */
  error: string | undefined;
  clearError: () => void;
}

/** A change that can be refused, here or by the server. It runs once on a double tap. */
export function useAction<Input = void>(
  change: (input: Input) => unknown,
  onDone?: () => void,
): Action<Input> {
  const isRunning = useRef(false);
  const mutation = useMutation({
    mutationFn: async (input: Input) => change(input),
    onSuccess: () => onDone?.(),
    onSettled: () => void (isRunning.current = false),
  });
  return {
    run: (input) => {
      if (isRunning.current) return;
      isRunning.current = true;
      mutation.mutate(input);
    },
    isBusy: mutation.isPending,
    error: mutation.error?.message,
    clearError: () => void (mutation.isError && mutation.reset()),
  };
}
