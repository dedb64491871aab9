import { type Board, formatNumber } from '@game-night/core/live';
import type { JSX } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';

import { linesOf } from '../../utils/liveView';

export function ScoreSheet({ board }: { board: Board }): JSX.Element {
  const lines = linesOf(board);
  const scroller = useRef<HTMLDivElement>(null);
  // Nobody scrolls a TV, so a new row brings itself into view.
  const newestRow = board.rows[board.rows.length - 1]?.label;
  useLayoutEffect(() => scroller.current?.scrollTo({ top: scroller.current.scrollHeight }), [newestRow]);

  return (
    <section class="sheet">
      <h2 id="sheet">Score sheet</h2>
      <div ref={scroller} class="card" role="region" aria-labelledby="sheet" tabIndex={0}>
        <table>
          <thead>
            <tr>
              <td />
              {lines.map(({ column }) => (
                <th key={column.id} scope="col">
                  <div>
                    <span dir="auto">{column.label}</span>
                    {column.id === board.dealerId && (
                      <i class="dealer" role="img" aria-label="dealer">
                        D
                      </i>
                    )}
                  </div>
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {board.rows.map(({ label, cells }, row) => (
              <tr key={row}>
                <th scope="row">{label}</th>
                {cells.map((cell, index) => (
                  <td key={index} class="score">
                    {cell}
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
          <tfoot>
            <tr>
              <th scope="row">Total</th>
              {lines.map(({ column, place, leads }) => (
                <td key={column.id}>
                  <b class={leads ? 'score leads' : 'score'}>{formatNumber(column.total)}</b>{' '}
                  <small>{place}</small>
                </td>
              ))}
            </tr>
          </tfoot>
        </table>
      </div>
    </section>
  );
}
