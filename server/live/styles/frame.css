/* build.ts supplies the font, and the colour variables from constants/theme.ts. */
@font-face {
  font-family: 'Space Mono';
  font-weight: 700;
  font-display: swap;
  src: url('space-mono.woff2');
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  background: var(--night);
  color: var(--text);
  color-scheme: dark;
  font-family: system-ui, sans-serif;
  line-height: 1.25;
  -webkit-text-size-adjust: 100%;
}

:focus-visible {
  outline: 2px solid var(--white);
  outline-offset: -2px;
}

.page {
  min-height: 100vh;
  padding: 0 env(safe-area-inset-right) env(safe-area-inset-bottom) env(safe-area-inset-left);
  background: linear-gradient(to bottom right, var(--screen));
}

header {
  display: flex;
  align-items: center;
  min-height: 4rem;
  padding: 0.5rem 0.625rem 0.5rem 1.25rem;
  background: linear-gradient(var(--band));
}

header .pill {
  margin-left: 0.5rem;
}

.wordmark {
  flex: 1;
  font-size: 0.875rem;
}

main {
  max-width: 45rem;
  margin: 0 auto;
  padding: 0.625rem;
}

h1 {
  font-size: 1.5rem;
  overflow-wrap: anywhere;
}

.card {
  border-radius: 0.625rem;
  background: var(--card);
}

.score,
input {
  font-family: 'Space Mono', ui-monospace, monospace;
  font-weight: 700;
}

.pill {
  min-width: 44px;
  min-height: 44px;
  padding: 0 0.75rem;
  border: 0;
  border-radius: 2rem;
  background: var(--tint);
  color: inherit;
  font: inherit;
  font-size: 0.875rem;
  cursor: pointer;
}

.pill:active {
  opacity: 0.6;
}

.pill.solid,
.pill[aria-pressed='true'] {
  background: var(--white);
  color: var(--textOnLight);
  font-weight: 700;
}

.toggle {
  display: flex;
  align-items: center;
  padding: 0 0.625rem;
}

.toggle svg {
  width: 1.5rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.toggle span {
  display: none;
}

.notice:not(:empty) {
  position: sticky;
  top: 0.5rem;
  z-index: 3;
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 0.5rem;
  padding: 0.625rem 0.75rem;
  border: 1px solid var(--gold);
  border-radius: 0.625rem;
  background: var(--dialog);
}

.entry {
  display: grid;
  grid-gap: 0.625rem;
  max-width: 27.5rem;
  margin: 6vh auto 0;
  padding: 1.25rem;
}

.entry label {
  margin-top: 0.5rem;
  font-weight: 700;
}

.entry input {
  width: 100%;
  padding: 0.5rem;
  border: 1px solid var(--outline);
  border-radius: 0.625rem;
  background: var(--card);
  color: inherit;
  font-size: 2rem;
  letter-spacing: 0.15em;
  text-align: center;
  text-transform: uppercase;
}

.entry [role='alert'] {
  color: var(--badText);
}

.entry .pill {
  font-size: 1rem;
}
