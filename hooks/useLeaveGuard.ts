import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  isAsking: boolean;
  stay: () => void;
  leave: () => void;
  /** Runs something that leaves the screen on purpose, such as saving, without the question. */
  pass: <Result>(act: () => Result) => Result;
}

export function useLeaveGuard(holdsTyping: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  const isPassing = useRef(false);
  usePreventRemove(holdsTyping, ({ data }) =>
    isPassing.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );
  return {
    isAsking: held !== undefined,
    stay: () => setHeld(undefined),
    leave: () => {
      setHeld(undefined);
      if (held) navigation.dispatch(held);
    },
    pass: (act) => {
      isPassing.current = true;
      try {
        return act();
      } finally {
        isPassing.current = false;
      }
    },
  };
}
