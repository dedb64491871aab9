import { earlierOpponents, type GameType, hasHomeSide } from '@game-night/core';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipChooser } from '@/components/ui/ChipChooser';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import type { SidesDraft } from '@/hooks/setup/useSides';
import { useSummaries } from '@/hooks/store/useSummaries';

interface Props {
  type: GameType;
  draft: SidesDraft;
  /** What the own side and the opponent are called while their fields are blank. */
  standIns?: readonly string[];
}

const OPPONENTS_OFFERED = 6;
const VENUES = [
  { value: true, label: 'Home (bats last)' },
  { value: false, label: 'Away (bats first)' },
];

export function SidesSection({ type, draft: { sides, change, errors }, standIns = [] }: Props): ReactElement {
  const opponents = earlierOpponents(useSummaries(), sides).slice(0, OPPONENTS_OFFERED);

  function field(key: 'team' | 'opponent' | 'season', label: string, placeholder?: string): ReactElement {
    return (
      <TextField
        label={label}
        placeholder={placeholder}
        autoCapitalize="words"
        autoCorrect={false}
        value={sides[key]}
        error={errors[key]}
        onChangeText={(text) => change({ [key]: text })}
      />
    );
  }

  return (
    <Section title="Teams">
      {field('team', 'Your team', standIns[0])}
      {field('opponent', 'Opponent', standIns[1])}
      {opponents.length > 0 && (
        <Row wrap role="group" aria-label="Earlier opponents">
          {opponents.map((opponent) => (
            <Chip key={opponent} icon="time-outline" label={opponent} onPress={() => change({ opponent })} />
          ))}
        </Row>
      )}
      {hasHomeSide(type) && (
        <ChipChooser
          label="Your team is"
          options={VENUES}
          value={sides.isHome}
          onChange={(isHome) => change({ isHome })}
        />
      )}
      {field('season', 'Season')}
    </Section>
  );
}
