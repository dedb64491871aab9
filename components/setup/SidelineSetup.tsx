import {
  describeGameType,
  earlierOpponents,
  type GameSetup,
  type GameType,
  type Group,
  hasHomeSide,
  sidelineSetup,
  sidesSchema,
} from '@game-night/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import * as z from 'zod';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipChooser } from '@/components/ui/ChipChooser';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSettings } from '@/hooks/setup/useSettings';
import { usePreference } from '@/hooks/store/usePreference';
import { useSummaries } from '@/hooks/store/useSummaries';

import { formErrors } from '@/utils/formErrors';
import { SettingsSection } from './SettingsSection';
import { SetupFrame } from './SetupFrame';

interface Props {
  type: GameType;
  group: Group | undefined;
  /** Shown first. */
  children?: ReactNode;
  onStart: (setup: GameSetup) => void;
}

const ownTeamSchema = z.object({ team: z.string(), season: z.string() });
const OPPONENTS_OFFERED = 6;
const VENUES = [
  { value: true, label: 'Home (bats last)' },
  { value: false, label: 'Away (bats first)' },
];

export function SidelineSetup({ type, group, children, onStart }: Props): ReactElement {
  // One family may follow a different team in each sport.
  const [ownTeam, rememberOwnTeam] = usePreference(`setup.team.${type.id}`, ownTeamSchema);
  const [initial] = useState(() => ({
    team: '',
    season: String(new Date().getFullYear()),
    opponent: '',
    isHome: true,
    ...ownTeam,
  }));
  const [sides, setSides] = useState(initial);
  const [hasTried, setHasTried] = useState(false);
  const settings = useSettings(type, group);
  const guard = useLeaveGuard(sides !== initial);
  const opponents = earlierOpponents(useSummaries(), sides).slice(0, OPPONENTS_OFFERED);
  const errors = hasTried ? formErrors(sidesSchema, sides) : {};
  const isFaulty = Object.keys(errors).length + settings.problems.size > 0;

  function field(key: 'team' | 'opponent' | 'season', label: string): ReactElement {
    return (
      <TextField
        label={label}
        autoCapitalize="words"
        autoCorrect={false}
        value={sides[key]}
        error={errors[key]}
        onChangeText={(text) => setSides((before) => ({ ...before, [key]: text }))}
      />
    );
  }

  function start(): void {
    setHasTried(true);
    const checked = sidesSchema.safeParse(sides).data;
    if (!checked || settings.problems.size > 0) return;
    rememberOwnTeam({ team: checked.team, season: checked.season });
    onStart(sidelineSetup(settings.type, group?.id ?? null, checked));
  }

  return (
    <SetupFrame
      title={type.name}
      problem={hasTried && isFaulty && 'Check the fields marked in red.'}
      submitLabel="Start"
      onSubmit={start}
      guard={guard}
    >
      <AppText variant="small" center>
        {describeGameType(settings.type)}
      </AppText>
      {children}
      <Section title="Teams">
        {field('team', 'Your team')}
        {field('opponent', 'Opponent')}
        {opponents.length > 0 && (
          <Row wrap role="group" aria-label="Earlier opponents">
            {opponents.map((opponent) => (
              <Chip
                key={opponent}
                icon="time-outline"
                label={opponent}
                onPress={() => setSides({ ...sides, opponent })}
              />
            ))}
          </Row>
        )}
        {hasHomeSide(type) && (
          <ChipChooser
            label="Your team is"
            options={VENUES}
            value={sides.isHome}
            onChange={(isHome) => setSides({ ...sides, isHome })}
          />
        )}
        {field('season', 'Season')}
      </Section>
      <SettingsSection settings={settings} />
    </SetupFrame>
  );
}
