const TAKES_ITS_OWN_KEYS = 'input, textarea, select, [aria-modal="true"]';

export function listenForKeys(onKey: (key: string) => boolean): () => void {
  // Enter belongs to a control that was reached with Tab, but not to one that was merely clicked last.
  let tabbing = false;

  function onKeyDown(event: KeyboardEvent): void {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    if (event.target instanceof Element && event.target.closest(TAKES_ITS_OWN_KEYS)) return;
    if (event.key === 'Tab') tabbing = true;
    if (tabbing && (event.key === 'Enter' || event.key === ' ')) return;
    if (!onKey(event.key)) return;
    tabbing = false;
    event.preventDefault();
    event.stopPropagation();
  }

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  document.addEventListener('keydown', onKeyDown, options);
  document.addEventListener('pointerdown', () => (tabbing = false), options);
  return () => listening.abort();
}
