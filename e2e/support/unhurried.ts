import type { Page } from '@playwright/test';

/**
 * The app takes a second tap on one spot within a moment for a double tap, and a test is that quick. This covers
 * the spot for that moment, so that Playwright waits before it taps there again. Keys that repeat stay bare,
 * and so does everything while the page's root has `data-hurried`.
 */
export function tapUnhurriedly(page: Page) {
  return page.addInitScript(() => {
    function cover(target: EventTarget | null, { clientX, clientY }: { clientX: number; clientY: number }) {
      const control = (target as Element).closest('[role=button]');
      const name = control?.getAttribute('aria-label') ?? control?.textContent ?? '';
      if (
        !clientX ||
        'hurried' in document.documentElement.dataset ||
        /^(\d|Next)$|^(Plus|Minus) for |, now \d+$/.test(name)
      )
        return;
      const shield = document.body.appendChild(document.createElement('div'));
      shield.style.cssText = `position:fixed;z-index:99999;width:66px;height:66px;left:${clientX - 33}px;top:${clientY - 33}px`;
      requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(() => shield.remove(), 310)));
    }
    addEventListener('click', (event) => cover(event.target, event), true);
    addEventListener(
      'touchend',
      (event) => event.defaultPrevented && cover(event.target, event.changedTouches[0]!),
    );
  });
}
