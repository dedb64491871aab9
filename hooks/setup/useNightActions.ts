import {
  describeLineup,
  fillNightSlot,
  type GameSetup,
  type Group,
  lineupProblem,
  type NightPlace,
  type NightProgress,
  type NightSlot,
  playerRange,
  seatLineup,
  tableFor,
  withGroupDefaults,
} from '@game-night/core';
import { useNavigation } from '@react-navigation/native';

import { useStartGame } from '../game/useStartGame';
import { attempt } from '../store/attempt';
import { useLibrary } from '../store/useDevice';

export interface NightActions {
  /** Who would play a game, and why they can't as they sit. */
  seating: (slot: NightSlot) => { names: string; problem: string | undefined };
  /** Starts a game with the same table. Where that does not fit, or a match needs its teams, it asks first. */
  play: (slot: NightSlot) => void;
  playWith: (slot: NightSlot, setup: GameSetup) => void;
  changeTable: (slot: NightSlot) => void;
  skip: (slot: NightSlot) => void;
}

export function useNightActions(group: Group, progress: NightProgress): NightActions {
  const library = useLibrary();
  const navigation = useNavigation();
  const startGame = useStartGame();
  const placeOf = ({ position }: NightSlot): NightPlace => ({
    groupId: group.id,
    nightId: progress.night.id,
    position,
  });

  const actions: NightActions = {
    seating({ type }) {
      if (!type) return { names: '', problem: 'This game was deleted.' };
      const table = tableFor(group, progress, type);
      return { names: describeLineup(table), problem: lineupProblem(table, type.name, playerRange(type)) };
    },
    play(slot) {
      const { type } = slot;
      if (!type || type.category === 'sideline' || actions.seating(slot).problem)
        return actions.changeTable(slot);
      const seats = attempt(() => seatLineup(library, group.id, tableFor(group, progress, type)));
      if (seats)
        actions.playWith(slot, { gameType: withGroupDefaults(type, group), groupId: group.id, seats });
    },
    playWith(slot, setup) {
      const gameId = startGame(setup);
      if (gameId) attempt(() => fillNightSlot(library, placeOf(slot), gameId));
    },
    changeTable: (slot) => navigation.navigate('NightTable', placeOf(slot)),
    skip: (slot) => attempt(() => fillNightSlot(library, placeOf(slot), null)),
  };
  return actions;
}
