import { useState } from 'react';

export interface DrawPlayer {
  name: string;
  playing: boolean;
}

export interface DrawPlayers {
  everyone: DrawPlayer[];
  /** The names that the spinner and the shuffler draw from. */
  playing: string[];
  add: (names: readonly string[]) => void;
  replace: (names: readonly string[]) => void;
  toggle: (index: number) => void;
}

function playersOf(names: readonly string[]): DrawPlayer[] {
  return names.map((name) => ({ name, playing: true }));
}

/** Shows `initialNames`, which may still be loading, until the user changes the list. */
export function useDrawPlayers(initialNames: readonly string[]): DrawPlayers {
  const [changed, setChanged] = useState<DrawPlayer[]>();
  const everyone = changed ?? playersOf(initialNames);
  return {
    everyone,
    playing: everyone.filter(({ playing }) => playing).map(({ name }) => name),
    add: (names) => setChanged([...everyone, ...playersOf(names)]),
    replace: (names) => setChanged(playersOf(names)),
    toggle: (index) =>
      setChanged(
        everyone.map((player, at) => (at === index ? { ...player, playing: !player.playing } : player)),
      ),
  };
}
