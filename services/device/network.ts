import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo would otherwise probe an address of its own, even for a guest.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports each change of network, and a return to the foreground as one. */
export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && onChange(true));
  return () => {
    stopNetInfo();
    foreground.remove();
  };
}
