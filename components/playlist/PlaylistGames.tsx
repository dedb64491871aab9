import {
  DELETED_GAME,
  describeGameType,
  editPlaylist,
  gamesOfPlaylist,
  type Group,
  movedItem,
  type Playlist,
  withGroupDefaults,
} from '@game-night/core';
import type { ReactElement } from 'react';

import { ReorderButtons } from '@/components/setup/ReorderButtons';
import { ListCard } from '@/components/ui/ListCard';
import { attempt } from '@/hooks/store/attempt';
import { useLibrary } from '@/hooks/store/useDevice';

interface Props {
  group: Group;
  playlist: Playlist;
}

export function PlaylistGames({ group, playlist }: Props): ReactElement {
  const library = useLibrary();
  const ids = playlist.gameTypeIds;
  const save = (gameTypeIds: string[]): void =>
    attempt(() => editPlaylist(library, playlist, { gameTypeIds }));
  return (
    <>
      {gamesOfPlaylist(group, playlist).map((type, position) => {
        const name = type?.name ?? DELETED_GAME;
        const repeat = ids.slice(0, position).filter((id) => id === ids[position]).length;
        return (
          <ListCard
            // A row keeps its key as it moves, and so keeps the focus.
            key={`${ids[position]}#${repeat}`}
            title={`${position + 1}. ${name}`}
            subtitle={type ? describeGameType(withGroupDefaults(type, group)) : 'A night will leave it out.'}
            action={
              <ReorderButtons
                name={name}
                position={position}
                count={ids.length}
                onMove={(to) => save(movedItem(ids, position, to))}
                onRemove={() => save(ids.filter((_, index) => index !== position))}
              />
            }
          />
        );
      })}
    </>
  );
}
