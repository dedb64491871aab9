import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';

import { setSoundOn } from './sounds';

const ignore = (): void => undefined;

/** Keeps the screen lit. A browser drops the lock whenever the page is hidden. */
function holdScreen(): () => void {
  let lock: Promise<WakeLockSentinel | void> | undefined;
  const request = (): void => {
    if (!document.hidden) lock = navigator.wakeLock?.request('screen').catch(ignore);
  };
  request();
  document.addEventListener('visibilitychange', request);
  return () => {
    document.removeEventListener('visibilitychange', request);
    void lock?.then((held) => held?.release());
  };
}

/** Both need a tap before a browser allows them. An iPhone has no fullscreen, and gets the sound alone. */
export function BigScreenButton(): JSX.Element {
  const [isOn, setIsOn] = useState(false);

  useEffect(() => {
    if (!isOn) return undefined;
    const release = holdScreen();
    const followExit = (): void => setIsOn(Boolean(document.fullscreenElement));
    document.addEventListener('fullscreenchange', followExit);
    return () => {
      document.removeEventListener('fullscreenchange', followExit);
      release();
      setSoundOn(false);
      if (document.fullscreenElement) document.exitFullscreen().catch(ignore);
    };
  }, [isOn]);

  const toggle = (): void => {
    setIsOn(!isOn);
    if (isOn) return;
    setSoundOn(true);
    if (document.fullscreenEnabled) document.documentElement.requestFullscreen().catch(ignore);
  };

  const label = document.fullscreenEnabled ? 'Fullscreen and sound' : 'Sound';
  return (
    <button
      type="button"
      class="pill toggle"
      aria-label={label}
      aria-pressed={isOn}
      title={label}
      onClick={toggle}
    >
      <svg viewBox="0 0 24 24" aria-hidden="true">
        {document.fullscreenEnabled && <path d="M2 7V2h5M17 2h5v5M22 17v5h-5M7 22H2v-5" />}
        <path d="M6.5 10v4h2.5l3.5 3V7L9 10zM15.5 9a4 4 0 0 1 0 6" />
      </svg>
      <span>{label}</span>
    </button>
  );
}
