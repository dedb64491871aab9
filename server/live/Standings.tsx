import { type Board, formatNumber } from '@game-night/core/live';
import type { JSX } from 'preact';

import { initialOf } from '../../utils/initial';
import { standingsOf } from '../../utils/liveView';

export function Standings({ board }: { board: Board }): JSX.Element {
  return (
    <section class="standings" aria-label="Standings" tabIndex={0}>
      <ol>
        {standingsOf(board).map(({ column, place, note, leads }) => (
          <li key={column.id} class="card">
            <span class="place">{place}</span>{' '}
            <span class="avatar" aria-hidden="true" style={{ backgroundColor: column.color }}>
              {initialOf(column.label)}
            </span>
            <span class="who">
              <b dir="auto">{column.label}</b> <small>{note}</small>
            </span>{' '}
            <b class={leads ? 'score leads' : 'score'}>{formatNumber(column.total)}</b>
          </li>
        ))}
      </ol>
    </section>
  );
}
