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
    display: flex;
    flex: 1;
    min-height: 0;
  }

  .standings {
    display: flex;
    flex: 5 1 0;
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
    flex: 6 1 0;
    flex-direction: column;
    min-width: 0;
    margin-left: 1rem;
    font-size: max(0.8rem, min(1.6rem, 12vw / (var(--columns) + 1), 36vh / (var(--rows) + 3)));
  }

  .sheet h2 {
    display: none;
  }

  th,
  td {
    padding: 0.3em;
  }

  thead,
  tfoot {
    position: sticky;
    top: 0;
    bottom: 0;
    z-index: 1;
  }
}
