import { createPlaylist, DELETED_GAME, gamesOfPlaylist, type Group } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { listStyles } from '@/components/group/listStyles';
import { NameDialog } from '@/components/group/NameDialog';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useNights } from '@/hooks/setup/useNights';
import { useLibrary } from '@/hooks/store/useDevice';

import { NightRow } from './NightRow';

const NIGHTS_AT_A_TIME = 10;

export function PlaylistsTab({ group }: { group: Group }): ReactElement {
  const navigation = useNavigation();
  const library = useLibrary();
  const [isNaming, setIsNaming] = useState(false);
  const [nightCount, setNightCount] = useState(NIGHTS_AT_A_TIME);
  const pastNights = useNights(group).filter(({ current, results }) => !current && results.length > 0);
  const groupId = group.id;
  const create = { label: 'New playlist', icon: 'add', onPress: () => setIsNaming(true) } as const;

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={listStyles.page}>
      {group.playlists.map((playlist) => {
        const games = gamesOfPlaylist(group, playlist);
        const params = { groupId, playlistId: playlist.id };
        return (
          <ListCard
            key={playlist.id}
            icon="list"
            title={playlist.name}
            subtitle={games.map((type) => type?.name ?? DELETED_GAME).join(' · ') || 'No games yet'}
            onPress={() => navigation.navigate('Playlist', params)}
            action={
              games.some(Boolean) && (
                <IconButton
                  disc
                  icon="play"
                  label={`Start ${playlist.name}`}
                  onPress={() => navigation.navigate('NightSetup', params)}
                />
              )
            }
          />
        );
      })}
      {group.playlists.length > 0 ? (
        <Button {...create} />
      ) : (
        <EmptyState
          icon="list"
          title="Plan a game night"
          message="Line up some games, play them with one table, and see who wins the night."
          action={create}
        />
      )}
      {pastNights.length > 0 && <SectionTitle title="Past nights" />}
      {pastNights.slice(0, nightCount).map((progress) => (
        <NightRow key={progress.night.id} groupId={groupId} progress={progress} />
      ))}
      {pastNights.length > nightCount && (
        <Button label="Show earlier nights" onPress={() => setNightCount(nightCount + NIGHTS_AT_A_TIME)} />
      )}
      {isNaming && (
        <NameDialog
          label="Playlist name"
          title="New playlist"
          placeholder="Friday classics"
          submitLabel="Create"
          onClose={() => setIsNaming(false)}
          onSubmit={(name) =>
            navigation.navigate('Playlist', { groupId, playlistId: createPlaylist(library, groupId, name) })
          }
        />
      )}
    </ScrollView>
  );
}
