import { AccessibilityInfo, Platform } from 'react-native';

type Host = (message: string | null) => void;

const SHORTEST_MS = 3000;
const MS_PER_CHARACTER = 60;

// A dialog covers the app's own host and so brings another; only the newest shows the message.
let hosts: Host[] = [];
let current: string | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

function publish(message: string | null): void {
  current = message;
  hosts.forEach((host, index) => host(index === hosts.length - 1 ? message : null));
}

/** Shows a short message over whatever is on screen. */
export function showToast(message: string): void {
  clearTimeout(timer);
  timer = setTimeout(() => publish(null), Math.max(SHORTEST_MS, message.length * MS_PER_CHARACTER));
  publish(message);
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export function hostToasts(host: Host): () => void {
  hosts = [...hosts, host];
  publish(current);
  return () => {
    hosts = hosts.filter((other) => other !== host);
    publish(current);
  };
}
