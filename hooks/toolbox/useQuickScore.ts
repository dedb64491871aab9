import { BLANK_COUNTER, type Counters, stepCounter } from '@game-night/core';
import { useSyncExternalStore } from 'react';

import { tapFeedback } from '@/services/haptics';
import { quickScore } from '@/services/toolbox/quickScore';

interface QuickScore {
  counters: Counters;
  step: (index: number, by: number) => void;
  rename: (index: number, name: string) => void;
  add: () => void;
  remove: (index: number) => void;
  reset: () => void;
}

export function useQuickScore(): QuickScore {
  return {
    counters: useSyncExternalStore(quickScore.subscribe, quickScore.get),
    step: (index, by) => {
      tapFeedback();
      quickScore.update((all) => stepCounter(all, index, by));
    },
    rename: (index, name) =>
      quickScore.update((all) => all.map((counter, at) => (at === index ? { ...counter, name } : counter))),
    add: () => quickScore.update((all) => [...all, BLANK_COUNTER]),
    remove: (index) => quickScore.update((all) => all.filter((_, at) => at !== index)),
    reset: () => quickScore.update((all) => all.map((counter) => ({ ...counter, value: 0 }))),
  };
}
