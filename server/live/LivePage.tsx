import { readLiveCode } from '@game-night/core/live';
import type { JSX } from 'preact';
import { useEffect } from 'preact/hooks';

import { CONNECTION_NOTICES, subtitleOf } from '../../utils/liveView';
import { BigScreenButton } from './BigScreenButton';
import { CodeForm } from './CodeForm';
import { ScoreSheet } from './ScoreSheet';
import { Standings } from './Standings';
import { useAddressCode } from './useAddressCode';
import { useLiveGame } from './useLiveGame';

export function LivePage(): JSX.Element {
  const [visit, go] = useAddressCode();
  const { connection, board } = useLiveGame(visit);
  const notice = CONNECTION_NOTICES[connection];
  const asksForCode = !visit.typed || connection === 'unknown';

  useEffect(() => {
    document.title = board ? `${board.name} · Game Night live` : 'Game Night live';
  }, [board]);

  // The wide layout sizes its type from these, so that every player fits without scrolling.
  const counts = board && {
    '--lines': board.columns.length,
    '--columns': board.columns.length,
    '--rows': board.rows.length + (board.figure ? 4 : 0),
  };

  return (
    <div class={board ? 'page playing' : 'page'} style={counts}>
      <header>
        <b class="wordmark">GAME NIGHT</b>
        {!asksForCode && (
          <button type="button" class="pill" title="Enter another code" onClick={() => go('')}>
            Code <b class="score">{readLiveCode(visit.typed)?.code}</b>
          </button>
        )}
        {board && <BigScreenButton />}
      </header>
      <main>
        {asksForCode ? (
          <CodeForm key={visit} tried={visit.typed} problem={visit.typed ? notice : undefined} onCode={go} />
        ) : (
          <p role="status" class="notice">
            {notice ?? (board ? undefined : 'Connecting…')}
            {connection === 'ended' && (
              <button type="button" class="pill solid" onClick={() => go('')}>
                Enter another code
              </button>
            )}
          </p>
        )}
        {board && (
          <>
            <div class="title">
              <div>
                <h1 dir="auto">{board.name}</h1>
                <p aria-live="polite">{subtitleOf(board)}</p>
              </div>
              {board.status === 'finished' && <b class="badge final">FINAL</b>}
              {board.status !== 'finished' && connection === 'live' && <b class="badge">LIVE</b>}
            </div>
            <div class="board">
              {board.figure && (
                <p class="card figure">
                  <span>{board.figure.label}</span> <b class="score">{board.figure.value}</b>
                </p>
              )}
              <Standings board={board} />
              {board.rows.length > 0 && <ScoreSheet board={board} />}
            </div>
          </>
        )}
      </main>
    </div>
  );
}
