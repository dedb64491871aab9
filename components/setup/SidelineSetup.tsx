import { describeGameType, type GameSetup, type GameType, type Group, sidelineSetup } from '@game-night/core';
import { type ReactElement, type ReactNode, useState } from 'react';

import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSettings } from '@/hooks/setup/useSettings';
import { useSides } from '@/hooks/setup/useSides';
import { attempt } from '@/hooks/store/attempt';

import { SettingsSection } from './SettingsSection';
import { CHECK_FIELDS, SetupFrame } from './SetupFrame';
import { SidesSection } from './SidesSection';

interface Props {
  type: GameType;
  group: Group | undefined;
  /** Shown first. */
  children?: ReactNode;
  onStart: (setup: GameSetup) => void;
}

export function SidelineSetup({ type, group, children, onStart }: Props): ReactElement {
  // One family may follow a different team in each sport.
  const draft = useSides(type.id);
  const [hasTried, setHasTried] = useState(false);
  const settings = useSettings(type, group);
  const guard = useLeaveGuard(draft.isChanged);
  const isFaulty = Object.keys(draft.errors).length + settings.problems.size > 0;

  function start(): void {
    setHasTried(true);
    const sides = draft.submit();
    if (!sides || settings.problems.size > 0) return;
    attempt(() => onStart(sidelineSetup(settings.type, group?.id ?? null, sides)));
  }

  return (
    <SetupFrame
      title={type.name}
      summary={describeGameType(settings.type)}
      problem={hasTried && isFaulty && CHECK_FIELDS}
      submitLabel="Start"
      onSubmit={start}
      guard={guard}
    >
      {children}
      <SidesSection type={type} draft={draft} />
      <SettingsSection settings={settings} />
    </SetupFrame>
  );
}
