const EVENTS = ['online', 'offline', 'visibilitychange'];

/** NetInfo listens only to `navigator.connection` where there is one, which can miss coming back online. */
export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine);
  for (const event of EVENTS) window.addEventListener(event, report);
  return () => EVENTS.forEach((event) => window.removeEventListener(event, report));
}
