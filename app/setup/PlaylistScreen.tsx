import { addToPlaylist, duplicatePlaylist, editPlaylist, gamesOfPlaylist } from '@game-night/core';
import { type ReactElement, useState } from 'react';

import { PlaylistGames } from '@/components/playlist/PlaylistGames';
import { NameDialog } from '@/components/group/NameDialog';
import { GameTypePicker } from '@/components/setup/GameTypePicker';
import { MissingScreen } from '@/components/setup/MissingScreen';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { attempt } from '@/hooks/store/attempt';
import { useLibrary } from '@/hooks/store/useDevice';
import { useGroup } from '@/hooks/store/useGroups';
import { showToast } from '@/services/toast';

import type { ScreenProps } from '../navigation/types';

/** Every change is saved as it is made. */
export function PlaylistScreen({ route, navigation }: ScreenProps<'Playlist'>): ReactElement {
  const { groupId, playlistId } = route.params;
  const library = useLibrary();
  const group = useGroup(groupId)?.group;
  const [open, setOpen] = useState<'menu' | 'picker' | 'rename' | 'delete'>();
  const playlist = group?.playlists.find(({ id }) => id === playlistId);
  if (!group || !playlist) return <MissingScreen subject="playlist" />;

  const close = (): void => setOpen(undefined);
  const add = { label: 'Add a game', icon: 'add', onPress: () => setOpen('picker') } as const;
  const duplicate = (): void =>
    attempt(() => {
      navigation.setParams({ playlistId: duplicatePlaylist(library, group, playlist) });
      showToast('You are now editing the copy');
    });
  const remove = (): void =>
    attempt(() => {
      editPlaylist(library, playlist, { deleted: true });
      navigation.goBack();
    });
  const menu = (
    <IconButton icon="ellipsis-horizontal" label="Playlist options" onPress={() => setOpen('menu')} />
  );
  const start = gamesOfPlaylist(group, playlist).some(Boolean) && (
    <Button
      variant="action"
      icon="play"
      label="Pick tonight’s players"
      onPress={() => navigation.navigate('NightSetup', { groupId, playlistId })}
    />
  );

  return (
    <Screen scroll header={<TopBar title={playlist.name} actions={menu} />} footer={start}>
      <PlaylistGames group={group} playlist={playlist} />
      {playlist.gameTypeIds.length > 0 ? (
        <Button {...add} />
      ) : (
        <EmptyState
          icon="list"
          title="No games yet"
          message="Add them in the order you want to play."
          action={add}
        />
      )}
      <ActionMenu
        visible={open === 'menu'}
        title={playlist.name}
        onClose={close}
        actions={[
          { label: 'Rename', icon: 'create-outline', onPress: () => setOpen('rename') },
          { label: 'Duplicate', icon: 'copy-outline', onPress: duplicate },
          { label: 'Delete', icon: 'trash-outline', destructive: true, onPress: () => setOpen('delete') },
        ]}
      />
      {open === 'picker' && (
        <GameTypePicker
          groupId={groupId}
          onClose={close}
          onPick={(type) => {
            attempt(() => addToPlaylist(library, playlist, type));
            close();
          }}
        />
      )}
      {open === 'rename' && (
        <NameDialog
          label="Playlist name"
          title="Rename playlist"
          initial={playlist.name}
          submitLabel="Save"
          onSubmit={(name) => editPlaylist(library, playlist, { name })}
          onClose={close}
        />
      )}
      <ConfirmDialog
        visible={open === 'delete'}
        title={`Delete ${playlist.name}?`}
        message={`It goes for everyone in ${group.name}. Nights and games already started are kept.`}
        confirmLabel="Delete"
        destructive
        onConfirm={remove}
        onClose={close}
      />
    </Screen>
  );
}
