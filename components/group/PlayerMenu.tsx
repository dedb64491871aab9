import { canMerge, changePlayer, type Group, inRosterOrder, type Player, roleOf } from '@game-night/core';
import { type ReactElement, useState } from 'react';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { IconButton } from '@/components/ui/IconButton';
import { attempt } from '@/hooks/store/attempt';
import { useLibrary } from '@/hooks/store/useDevice';
import { showToast } from '@/services/toast';

import { ChoiceDialog } from './ChoiceDialog';
import { EditPlayerDialog } from './EditPlayerDialog';
import { MergeDialog } from './MergeDialog';

interface Props {
  group: Group;
  player: Player;
  disc?: boolean;
}

/** The button that opens what any member can do to a player. */
export function PlayerMenu({ group, player, disc }: Props): ReactElement {
  const library = useLibrary();
  const [step, setStep] = useState<'menu' | 'edit' | 'merge' | { into: Player }>();
  const close = (): void => setStep(undefined);
  const { name, retired } = player;
  const mergeable = (): Player[] => group.roster.players.filter((other) => canMerge(player, other));

  function toggleRetired(): void {
    changePlayer(library, player, { retired: !retired });
    showToast(retired ? `${name} is back on the roster` : `${name} is retired. Their history stays.`);
  }

  return (
    <>
      <IconButton
        disc={disc}
        icon="ellipsis-horizontal"
        label={`Options for ${name}`}
        onPress={() => setStep('menu')}
      />
      {step === 'menu' && (
        <ActionMenu
          title={name}
          onClose={close}
          actions={[
            { label: 'Rename or recolour', icon: 'pencil-outline', onPress: () => setStep('edit') },
            mergeable().length > 0 && {
              label: 'Merge into another player',
              hint: 'Makes their games one record',
              icon: 'git-merge-outline',
              onPress: () => setStep('merge'),
            },
            {
              label: retired ? 'Bring back' : 'Retire',
              hint: retired
                ? 'Offers them for new games again'
                : 'Leaves them out of new games, and keeps their history',
              icon: retired ? 'arrow-undo-outline' : 'archive-outline',
              onPress: () => attempt(toggleRetired),
            },
          ]}
        />
      )}
      {step === 'edit' && <EditPlayerDialog group={group} player={player} onClose={close} />}
      {step === 'merge' && (
        <ChoiceDialog
          title={`Merge ${name} into…`}
          message="The player you choose keeps their name and colour."
          options={inRosterOrder(mergeable(), library.user.id).map((into) => ({
            ...into,
            hint: roleOf(group, into),
          }))}
          onPick={(into) => setStep(into && { into })}
          onClose={close}
        />
      )}
      {typeof step === 'object' && <MergeDialog player={player} into={step.into} onClose={close} />}
    </>
  );
}
