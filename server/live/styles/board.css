.title {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0.25rem 0.625rem 0.75rem;
}

.title p {
  font-size: 0.875rem;
  overflow-wrap: anywhere;
}

.badge {
  flex: none;
  margin-left: 0.5rem;
  padding: 0.3em 0.7em;
  border-radius: 1em;
  background: var(--good);
  color: var(--textOnLight);
  font-size: 0.75rem;
}

.badge:not(.final)::before {
  content: '';
  display: inline-block;
  width: 0.7em;
  height: 0.7em;
  margin-right: 0.35em;
  border-radius: 50%;
  background: currentColor;
}

.badge.final {
  background: var(--gold);
}

.leads {
  color: var(--gold);
}

small {
  display: block;
  color: var(--textMuted);
  font-size: 0.75em;
}

/* Within the standings and the sheet, sizes are in em: the wide layout scales each as a whole. */
.figure {
  margin-bottom: 0.5em;
  padding: 0.75em;
  text-align: center;
}

.figure b {
  display: block;
  font-size: 3.5em;
  line-height: 1.15;
  overflow-wrap: anywhere;
}

.standings ol {
  display: grid;
  grid-gap: 0.5em;
  grid-template-columns: minmax(0, 1fr);
  padding: 0;
}

.standings li {
  display: flex;
  align-items: center;
  min-height: 4.25em;
  padding: 0 0.75em;
}

.place {
  flex: none;
  width: 2.6em;
  font-size: 0.8125em;
}

.avatar {
  flex: none;
  width: 2.3em;
  height: 2.3em;
  overflow: hidden;
  border-radius: 50%;
  color: var(--textOnLight);
  font-size: 1.1em;
  font-weight: 700;
  line-height: 2.3;
  text-align: center;
}

.who {
  flex: 1;
  min-width: 0;
  padding: 0 0.75em;
}

.who b,
.who small {
  display: block;
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.standings li > .score {
  font-size: 2em;
}

.sheet h2 {
  padding: 1rem 0.625rem 0.5rem;
  font-size: 1.125rem;
}

.sheet .card {
  overflow: auto;
}

table {
  width: 100%;
  border-spacing: 0;
  text-align: center;
  white-space: nowrap;
}

th,
td {
  padding: 0.55em 0.4em;
}

tbody th,
tbody td {
  border-top: 1px solid var(--line);
}

thead th {
  width: calc(90% / var(--columns));
  min-width: 3.6em;
  max-width: 0;
  font-size: 0.875em;
}

thead div {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
}

thead span {
  display: -webkit-box;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: normal;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

tr > :first-child {
  position: sticky;
  left: 0;
  background: var(--dialog);
  font-size: 0.75em;
  font-weight: 400;
}

thead th,
tfoot td {
  background: var(--dialog);
}

tfoot b {
  font-size: 1.35em;
}

.dealer {
  flex: none;
  width: 1.5em;
  margin-left: 0.3em;
  border-radius: 50%;
  background: var(--white);
  color: var(--textOnLight);
  font-size: 0.75em;
  font-style: normal;
  line-height: 1.5;
}
