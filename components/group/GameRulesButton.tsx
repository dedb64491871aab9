import { currentRules, describeGroupDefaults, type Game } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { useGroup } from '@/hooks/store/useGroups';

import { RulesCard } from './RulesCard';

/** A chip that shows the group's rules over a board, this game's own first. */
export function GameRulesButton({ game, iconOnly }: { game: Game; iconOnly?: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const group = useGroup(game.info.groupId)?.group;
  const [isOpen, setIsOpen] = useState(false);
  if (!group || game.info.groupId === null) return null;
  const hasNotes = !!currentRules(group, game.name) || !!describeGroupDefaults(group, game.name);
  const hasRules = !!currentRules(group);
  if (!hasNotes && !hasRules) return null;

  const Opener = iconOnly ? IconButton : Chip;
  const edit = (): void => {
    setIsOpen(false);
    navigation.navigate('Rules', { groupId: group.id, game: game.name });
  };
  return (
    <>
      <Opener icon="book-outline" label="House rules" onPress={() => setIsOpen(true)} />
      <Dialog
        visible={isOpen}
        title="House rules"
        onClose={() => setIsOpen(false)}
        actions={<Button grow icon="create-outline" label={`Edit ${game.name} rules`} onPress={edit} />}
      >
        {hasNotes && <RulesCard group={group} gameName={game.name} />}
        {hasRules && <RulesCard group={group} />}
      </Dialog>
    </>
  );
}
