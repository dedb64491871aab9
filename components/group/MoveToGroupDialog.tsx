import {
  type Game,
  type Group,
  inRosterOrder,
  matchToRoster,
  moveToGroup,
  type Player,
  type RosterMatch,
} from '@game-night/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChipChooser } from '@/components/ui/ChipChooser';
import { Dialog } from '@/components/ui/Dialog';
import { ValueRow } from '@/components/ui/ValueRow';
import { useAction } from '@/hooks/useAction';
import { useLibrary } from '@/hooks/store/useDevice';
import { useGroups } from '@/hooks/store/useGroups';
import { showToast } from '@/services/toast';

import { ChoiceDialog } from './ChoiceDialog';
import { NewGroupDialog } from './NewGroupDialog';

interface Props {
  /** One that this user started. */
  game: Game;
  onClose: () => void;
}

function withoutMatch({ isNamed }: RosterMatch): string {
  return isNamed ? 'New player' : 'Nobody';
}

/** Puts a game into a group, in play or afterwards, matching its columns to the roster. */
export function MoveToGroupDialog({ game, onClose }: Props): ReactElement {
  const library = useLibrary();
  const [homeId] = useState(game.info.groupId);
  const groups = useGroups()
    .map((view) => view.group)
    .filter(({ id }) => id !== homeId);
  const [chosenId, setChosenId] = useState<string>();
  const [picks, setPicks] = useState<ReadonlyMap<string, Player | undefined>>(new Map());
  const [asked, setAsked] = useState<RosterMatch>();
  const [isCreating, setIsCreating] = useState(false);
  const group = groups.find(({ id }) => id === chosenId) ?? groups[0];
  const matches = (group ? matchToRoster(game, group.roster) : []).map((match) =>
    picks.has(match.key) ? { ...match, player: picks.get(match.key) } : match,
  );
  const move = useAction(async ({ id, name }: Group) => {
    await moveToGroup(library, game, id, matches);
    showToast(`Added to ${name}`);
  }, onClose);

  function chooseGroup(id: string): void {
    setChosenId(id);
    setPicks(new Map());
    move.clearError();
  }

  if (isCreating) return <NewGroupDialog onCreated={chooseGroup} onClose={() => setIsCreating(false)} />;
  if (group && asked) {
    return (
      <ChoiceDialog
        title={`Who is ${asked.name}?`}
        none={
          asked.isNamed && group.roster.named(asked.name)
            ? undefined
            : { name: withoutMatch(asked), icon: asked.isNamed ? 'person-add-outline' : 'remove' }
        }
        options={inRosterOrder(group.roster.players, library.user.id)}
        onPick={(player) => {
          setPicks(new Map(picks).set(asked.key, player));
          setAsked(undefined);
          move.clearError();
        }}
        onClose={() => setAsked(undefined)}
      />
    );
  }
  const action = group ? (
    <Button
      grow
      variant="action"
      label={`Add to ${group.name}`}
      busy={move.isBusy}
      onPress={() => move.run(group)}
    />
  ) : (
    <Button grow variant="action" label="New group" onPress={() => setIsCreating(true)} />
  );
  return (
    <Dialog title="Put into a group" dirty={picks.size > 0} onClose={onClose} actions={action}>
      {!group && <AppText>A group keeps a roster and a shared history. Make one for this game.</AppText>}
      {!!move.error && <Banner tone="error" message={move.error} />}
      {group && groups.length > 1 && (
        <ChipChooser
          label="Group"
          options={groups.map(({ id, name }) => ({ value: id, label: name }))}
          value={group.id}
          onChange={chooseGroup}
        />
      )}
      {group && (
        <AppText variant="small">
          Every member of {group.name} will see this game.
          {matches.length > 0 && ' Check who is who on its roster.'}
        </AppText>
      )}
      <View>
        {matches.map((match) => (
          <ValueRow
            key={match.key}
            label={match.name}
            value={match.player?.name ?? withoutMatch(match)}
            onPress={match.isClaimed ? undefined : () => setAsked(match)}
          />
        ))}
      </View>
    </Dialog>
  );
}
