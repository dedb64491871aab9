/* A TV or a laptop: one screenful, with the standings beside the sheet. */
@media (min-width: 900px) and (min-height: 500px) and (orientation: landscape) {
  html {
    font-size: max(100%, min(2.4vh, 1.4vw));
  }

  .playing {
    display: flex;
    flex-direction: column;
    height: 100vh;
  }

  .playing header {
    min-height: 0;
    padding: 0.4rem 1.25rem 0.4rem 1.875rem;
  }

  .toggle span {
    display: inline;
    margin-left: 0.5rem;
  }

  .playing main {
    display: flex;
    flex: 1;
    flex-direction: column;
    width: 100%;
    max-width: none;
    min-height: 0;
    padding: 0.5rem 1.25rem 1.25rem;
  }

  h1 {
    font-size: 2rem;
  }

  .title p,
  .badge {
    font-size: 1.125rem;
  }

  .board {
    display: grid;
    flex: 1;
    grid-column-gap: 1rem;
    grid-template: 'standings figure' auto 'standings sheet' minmax(0, 1fr) / minmax(0, 5fr) minmax(0, 6fr);
    min-height: 0;
  }

  .figure {
    grid-area: figure;
    padding: 0.4em;
    font-size: 1.75rem;
  }

  .standings:only-child {
    grid-column-end: -1;
  }

  .standings {
    display: flex;
    grid-area: standings;
    flex-direction: column;
    overflow: auto;
    font-size: max(0.8rem, min(2.3rem, 20vh / var(--lines)));
  }

  .standings ol {
    flex: 1;
    grid-auto-rows: minmax(2.6em, 6em);
    grid-gap: 0.3em;
    min-height: 0;
  }

  .standings li {
    min-height: 0;
  }

  .avatar {
    font-size: 0.9em;
  }

  .who {
    font-size: 1.15em;
    line-height: 1.15;
  }

  .who small {
    font-size: 0.65em;
  }

  .sheet {
    display: flex;
    grid-area: sheet;
    flex-direction: column;
    font-size: max(0.8rem, min(1.6rem, 12vw / (var(--columns) + 1), 36vh / (var(--rows) + 3)));
  }

  .sheet h2 {
    display: none;
  }

  th,
  td {
    padding: 0.3em;
  }

  tbody td {
    height: 1.85em;
  }

  thead,
  tfoot {
    position: sticky;
    top: 0;
    bottom: 0;
    z-index: 1;
  }
}
