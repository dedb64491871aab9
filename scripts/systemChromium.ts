import which from 'which';

/** The machine's own Chromium. Without one, Playwright uses the browser that it downloads. */
export function systemChromium(): string | undefined {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
    which.sync(name, { nothrow: true }),
  );
  return process.env.CHROMIUM_PATH ?? onPath.find(Boolean) ?? undefined;
}
