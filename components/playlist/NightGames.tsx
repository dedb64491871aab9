import { type Group, listed, type NightProgress, type NightSlot } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { Avatar } from '@/components/ui/Avatar';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { colors } from '@/constants/theme';
import { useNightActions } from '@/hooks/setup/useNightActions';

interface Props {
  group: Group;
  progress: NightProgress;
}

const STATES: Record<NightSlot['state'], { icon: IconName; text: string }> = {
  upcoming: { icon: 'ellipse-outline', text: 'To come' },
  playing: { icon: 'play', text: 'In play' },
  finished: { icon: 'checkmark', text: 'Finished' },
  skipped: { icon: 'play-skip-forward-outline', text: 'Skipped' },
  missing: { icon: 'help', text: 'Removed, or not on this device yet' },
};

export function NightGames({ group, progress }: Props): ReactElement {
  const navigation = useNavigation();
  const actions = useNightActions(group, progress);
  const [menuPosition, setMenuPosition] = useState(-1);
  const { night, slots } = progress;
  const chosen = slots[menuPosition];

  function noteOn({ state, results, type }: NightSlot): string {
    const wins = results.map(({ lines }) => {
      return `${listed(lines.filter(({ place }) => place === 1).map(({ name }) => name))} won`;
    });
    if (wins.length > 0) return [...wins, ...(state === 'playing' ? [STATES.playing.text] : [])].join(' · ');
    return state === 'upcoming' && (night.isEnded || !type) ? 'Not played' : STATES[state].text;
  }

  return (
    <>
      <SectionTitle title="Games" />
      {slots.map((slot) => {
        const { position, name, state, summary, type } = slot;
        const hasOptions = !night.isEnded && (state === 'playing' || (type && !summary));
        return (
          <ListCard
            key={position}
            leading={<Avatar icon={STATES[state].icon} color={state === 'finished' ? colors.good : null} />}
            title={name}
            subtitle={noteOn(slot)}
            onPress={summary && (() => navigation.navigate('Game', { gameId: summary.id }))}
            action={
              hasOptions && (
                <IconButton
                  disc
                  icon="ellipsis-horizontal"
                  label={`Options for ${name}`}
                  onPress={() => setMenuPosition(position)}
                />
              )
            }
          />
        );
      })}
      {chosen && (
        <ActionMenu
          title={chosen.name}
          onClose={() => setMenuPosition(-1)}
          actions={[
            !chosen.summary && { label: 'Play now', icon: 'play', onPress: () => actions.play(chosen) },
            chosen.state !== 'skipped' &&
              chosen.state !== 'finished' && {
                label: 'Skip',
                icon: 'play-skip-forward-outline',
                hint:
                  chosen.summary &&
                  'Its scores stay in the group. It counts for the night only if someone finishes it.',
                onPress: () => actions.skip(chosen),
              },
          ]}
        />
      )}
    </>
  );
}
