import { AppState } from 'react-native';

/** Tells everything that still listens to `AppState` that the app is in front again. */
export function comeToForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listening = calls.filter(
    ([event], at) => event === 'change' && results[at].value.remove.mock.calls.length === 0,
  );
  for (const [, listener] of listening) listener('active');
}
