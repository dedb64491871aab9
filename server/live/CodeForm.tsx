import { CODE_RULE, liveUrl, readLiveCode } from '@game-night/core/live';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';

interface Props {
  /** The code that was last tried, and why it led nowhere. */
  tried: string;
  problem: string | undefined;
  onCode: (code: string) => void;
}

export function CodeForm({ tried, problem, onCode }: Props): JSX.Element {
  const [typed, setTyped] = useState(tried);
  const [error, setError] = useState(problem);

  const submit = (event: Event): void => {
    event.preventDefault();
    const link = readLiveCode(typed);
    if (!link) setError(CODE_RULE);
    else if (link.origin && link.origin !== location.origin) location.assign(liveUrl(link.origin, link.code));
    else onCode(link.code);
  };

  return (
    <form class="card entry" onSubmit={submit}>
      <h1>Watch a game live</h1>
      <p>The scorekeeper finds the code under Broadcast.</p>
      <label for="code">Live code</label>
      <input
        id="code"
        value={typed}
        autofocus
        autocapitalize="characters"
        autocomplete="off"
        autocorrect="off"
        spellcheck={false}
        enterkeyhint="go"
        aria-invalid={Boolean(error)}
        aria-describedby="problem"
        onInput={({ currentTarget }) => {
          setTyped(currentTarget.value);
          setError(undefined);
        }}
      />
      <p id="problem" role="alert">
        {error}
      </p>
      <button class="pill solid">Watch</button>
    </form>
  );
}
